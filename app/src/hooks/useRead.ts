import type { Page } from '@jiu-jitsu/domain/schemas/common';
import { copyWithStructuralSharing, skipToken } from '@reduxjs/toolkit/query/react';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useStore } from 'react-redux';

import { baseApi, copyToStartWith, type ReadCall } from '@/api/baseApi';
import { callOf, type BlockFilter, type Read } from '@/api/defineRead';
import { asFailure, NOT_AVAILABLE, type Failure } from '@/api/failure';
import type { RootState } from '@/store';
import { selectIsBlocked } from '@/store/blocked';
import { useStoreDispatch, useStoreSelector } from '@/store/hooks';
import { afterPaint } from '@/utils/timing';

import { useWhileAwake } from './useWhileAwake';

export interface ReadResult<Data> {
  /** The reply to the current argument. What the server now calls unavailable is never shown from memory. */
  currentData?: Data;
  /** The same, or while it loads, the reply to the argument before. */
  data?: Data;
  error?: Failure;
  /** A first load, a retry or a next page is under way. A refresh is not told of, so that it redraws nothing. */
  isFetching: boolean;
  refetch(): void;
}

export interface PagedResult<Reply> extends ReadResult<{ pages: Reply[] }> {
  hasNextPage: boolean;
  fetchNextPage(): void;
}

interface ReadOptions {
  skip?: boolean;
  /** False, or an age in seconds, spares the request that each mount otherwise makes. */
  refetchOnMountOrArgChange?: boolean | number;
}

type ReadArgs<Arg> = undefined extends Arg ? [arg?: Arg, options?: ReadOptions] : [arg: Arg, options?: ReadOptions];

interface QueryState {
  data?: unknown;
  currentData?: unknown;
  error?: unknown;
  isFetching: boolean;
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
}

function selectFromResult(state: QueryState & { isUninitialized: boolean }) {
  const { data, currentData, error, hasNextPage, isFetchingNextPage } = state;
  // A read is asked for just after its first render.
  const isFetching = state.isFetching || state.isUninitialized;
  const isRefresh = currentData !== undefined && !error && !isFetchingNextPage;
  return { data, currentData, error, isFetching: isFetching && !isRefresh, hasNextPage };
}

interface Source {
  endpoint: keyof typeof baseApi.endpoints;
  isBrief: boolean | undefined;
}

/** Asks for the reply and keeps it fresh, except while its tab is hidden. Gives the function that asks again. */
function useSubscription(
  { endpoint, isBrief }: Source,
  call: ReadCall | null,
  hasReply: boolean,
  options: ReadOptions = {},
): () => void {
  const { refetchOnMountOrArgChange = true } = options;
  const dispatch = useStoreDispatch();
  const callJson = JSON.stringify(call);
  const ask = useCallback(
    (how: { subscribe?: boolean; forceRefetch: boolean | number }) => {
      // Both endpoints are started in the same way.
      const { initiate } = baseApi.endpoints[endpoint as 'reply'];
      const sameCall = JSON.parse(callJson) as ReadCall | null;
      return sameCall && dispatch(initiate(sameCall, how));
    },
    [dispatch, endpoint, callJson],
  );
  const isOnShow = useRef(hasReply);
  useEffect(() => void (isOnShow.current = hasReply));

  useWhileAwake(
    useCallback(() => {
      let subscription: ReturnType<typeof ask> = null;
      const subscribe = () => (subscription = ask({ forceRefetch: refetchOnMountOrArgChange }));
      // A screen that has something to show is painted before it asks for anything newer.
      const callOff = isOnShow.current ? afterPaint(subscribe) : void subscribe();
      return () => {
        callOff?.();
        subscription?.unsubscribe();
      };
    }, [ask, refetchOnMountOrArgChange]),
  );
  // A hidden tab keeps a brief reply too, or its list would come back with one page.
  useEffect(() => {
    const sameCall = isBrief && (JSON.parse(callJson) as ReadCall | null);
    if (!sameCall) return;
    return () => void dispatch(baseApi.util.removeQueryData(endpoint as 'reply', sameCall, { onlyIfUnused: true }));
  }, [dispatch, endpoint, isBrief, callJson]);
  return useCallback(() => void ask({ subscribe: false, forceRefetch: true }), [ask]);
}

/** The reply in memory. Until there is one: the last that this call showed, or else the device's copy. */
function useLatestReply(callKey: string | null, inMemory: unknown, readCopy: () => unknown): unknown {
  const start = () => ({ callKey, inMemory, reply: inMemory ?? (callKey ? readCopy() : undefined) });
  const [held, setHeld] = useState(start);
  if (held.callKey === callKey && held.inMemory === inMemory) return held.reply;

  const next =
    held.callKey === callKey
      ? { callKey, inMemory, reply: copyWithStructuralSharing(held.reply, inMemory ?? held.reply) }
      : start();
  setHeld(next);
  return next.reply;
}

interface Shape<Data> extends Source {
  /** What the query's data would be if the server gave this reply. */
  fromCopy(copy: unknown): unknown;
  withoutBlocked: BlockFilter<Data>;
}

/** What screens see of a query. This is the one place where blocked people leave what was read. */
function useResult<Data>(
  call: ReadCall | null,
  query: QueryState,
  { fromCopy, withoutBlocked, ...source }: Shape<Data>,
  options: ReadOptions | undefined,
): ReadResult<Data> {
  const isBlocked = useStoreSelector(selectIsBlocked);
  const { error } = query;
  const current = useLatestReply(call && JSON.stringify(call), query.currentData, () => {
    const copy = call ? copyToStartWith(call) : undefined;
    return copy && fromCopy(copy);
  });
  const latest = current ?? query.data;
  const data = useMemo(
    () => (latest === undefined ? undefined : withoutBlocked(latest as Data, isBlocked)),
    [latest, withoutBlocked, isBlocked],
  );
  const isCurrent = current !== undefined;
  const refetch = useSubscription(source, call, isCurrent, options);
  const isTheirPage = isBlocked(call?.url.match(/^\/users\/([^/]+)/)?.[1]);
  const isFetching =
    call !== null && query.isFetching && (!isCurrent || query.currentData !== undefined || error !== undefined);

  return useMemo(() => {
    const failure = isTheirPage || (isCurrent && data === null) ? NOT_AVAILABLE : asFailure(error);
    const shown = failure?.status === 404 ? undefined : (data ?? undefined);
    return { data: shown, currentData: isCurrent ? shown : undefined, error: failure, isFetching, refetch };
  }, [data, error, isCurrent, isFetching, isTheirPage, refetch]);
}

/** What a read gives, from the device's copy at once and then from the server, without blocked people. */
export function useRead<Arg, Reply>(
  read: Read<Arg, Reply>,
  ...[arg, options]: ReadArgs<NoInfer<Arg>>
): ReadResult<Reply> {
  const call = callOf(read, arg as Arg);
  const query = baseApi.endpoints.reply.useQueryState(options?.skip ? skipToken : call, { selectFromResult });
  return useResult(
    options?.skip ? null : call,
    query,
    { endpoint: 'reply', isBrief: read.isBrief, fromCopy: (copy) => copy, withoutBlocked: read.withoutBlocked },
    options,
  );
}

const fromCopy = (firstPage: unknown) => ({ pages: [firstPage], pageParams: [''] });

/** The same for a list that is paged by cursor. */
export function usePagedRead<Arg, Reply extends Page<unknown>>(
  read: Read<Arg, Reply>,
  ...[arg, options]: ReadArgs<NoInfer<Arg>>
): PagedResult<Reply> {
  const dispatch = useStoreDispatch();
  const call = callOf(read, arg as Arg);
  const query = baseApi.endpoints.pages.useInfiniteQueryState(options?.skip ? skipToken : call, { selectFromResult });
  const withoutBlocked = useCallback<BlockFilter<{ pages: Reply[] }>>(
    ({ pages }, isBlocked) => {
      const kept = pages.flatMap((page) => read.withoutBlocked(page, isBlocked) ?? []);
      return kept.length > 0 ? { pages: kept } : null;
    },
    [read],
  );
  const result = useResult(
    options?.skip ? null : call,
    query,
    { endpoint: 'pages', isBrief: read.isBrief, fromCopy, withoutBlocked },
    options,
  );

  const callJson = JSON.stringify(call);
  const fetchNextPage = useCallback(() => {
    const sameCall = JSON.parse(callJson) as ReadCall;
    void dispatch(async (_dispatch, getState) => {
      // RTK Query ignores this while a refresh runs, and a list reports its end only once.
      const refresh = () => dispatch(baseApi.util.getRunningQueryThunk('pages', sameCall));
      const isAsked = () => baseApi.endpoints.pages.select(sameCall)(getState()).isFetchingNextPage;
      while (refresh() && !isAsked()) await refresh();
      await dispatch(baseApi.endpoints.pages.initiate(sameCall, { direction: 'forward', subscribe: false }));
    });
  }, [dispatch, callJson]);

  const hasNextPage = Boolean(result.currentData && query.hasNextPage);
  return useMemo(() => ({ ...result, hasNextPage, fetchNextPage }), [result, hasNextPage, fetchNextPage]);
}

/** Loads a list to its end while `isWanted`, so that all of it is on the device when the signal goes. */
export function useEveryPage(query: PagedResult<unknown>, isWanted = true): void {
  const { hasNextPage, isFetching, error, fetchNextPage, currentData } = query;
  const needsMore = isWanted && hasNextPage && !isFetching && !error;
  useEffect(() => {
    if (needsMore) fetchNextPage();
  }, [needsMore, fetchNextPage, currentData]);
}

/** The item with this id from the loaded pages of a list, so that a screen opens offline on the row that led to it. */
export function useListedItem<Arg, Reply extends Page<{ id: string }>>(
  read: Read<Arg, Reply>,
  id: string,
): Reply['items'][number] | undefined {
  const store = useStore<RootState>();
  const isBlocked = useStoreSelector(selectIsBlocked);
  return useMemo(() => {
    const state = store.getState();
    return baseApi.util
      .selectCachedArgsForQuery(state, 'pages')
      .filter(({ readId }) => readId === read.id)
      .map((call) => baseApi.endpoints.pages.select(call)(state))
      .sort((first, second) => (second.fulfilledTimeStamp ?? 0) - (first.fulfilledTimeStamp ?? 0))
      .flatMap(({ data }) => data?.pages ?? [])
      .flatMap((page) => read.withoutBlocked(page as Reply, isBlocked)?.items ?? [])
      .find((item) => item.id === id);
  }, [store, read, id, isBlocked]);
}
