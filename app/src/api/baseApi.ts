import type { Page } from '@jiu-jitsu/domain/schemas/common';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';

import { client, currentToken, send, type Dispatch } from './client';
import type { ConnectionState } from './connection';
import { isTemporary, isUnreachable, type Answer, type Failure } from './failure';
import { cachedReply, cacheReply, copiesStoredBy, forgetReplies } from './readCache';

/** The kinds of data that reads show and writes outdate. Each resource's module declares its own. */
export interface Tags {
  /** Outdates every read that has a tag. */
  All: true;
}
export type Tag = keyof Tags;

/** One call of a read. Calls that are equal share their reply. */
export interface ReadCall {
  /** Which `defineRead` made it. */
  readId?: number;
  url: string;
  params?: object;
  tags: readonly Tag[];
  /** Where the offline copy is kept, if not under the request's own address. */
  cacheAs?: string;
}

const COPIES_REFRESHED = 20;
// A hidden tab is not subscribed, and should come back with all its pages.
const KEPT_SECONDS = 30 * 60;

const addressOf = ({ url, params, cacheAs }: ReadCall) => cacheAs ?? client.getUri({ baseURL: '', url, params });

export const isOutdatedBy = ({ tags }: Pick<ReadCall, 'tags'>, outdated: readonly Tag[]) =>
  tags.some((tag) => outdated.includes(tag) || outdated.includes('All'));

/** Asks the server, and keeps its reply as the offline copy. */
export async function fetchAndKeep(dispatch: Dispatch, call: ReadCall, signal?: AbortSignal): Promise<Answer<unknown>> {
  const { url, params, tags, cacheAs } = call;
  const address = addressOf(call);
  const token = currentToken();
  const answer = await send(dispatch, { method: 'GET', url, params }, { signal });
  // A reply that outlived its session, or was called off, must not be kept.
  if (token !== currentToken() || signal?.aborted) return answer;
  if (!answer.error) cacheReply(address, answer.data, cacheAs ? undefined : { read: { url, params }, tags });
  else if (!isTemporary(answer.error)) await forgetReplies((each) => each === address);
  return answer;
}

/** Every read: from the server when it answers, and from the device's copy when it does not. */
const readThroughCache: BaseQueryFn<ReadCall, unknown, Failure> = async (call, { dispatch, getState, signal }) => {
  const { isOnline } = (getState() as { connection: ConnectionState }).connection;
  const offlineCopy = isOnline ? undefined : cachedReply(addressOf(call));
  if (offlineCopy !== undefined) return { data: offlineCopy };

  const { data, error } = await fetchAndKeep(dispatch, call, signal);
  if (!error) return { data };
  const lastCopy = isUnreachable(error) ? cachedReply(addressOf(call)) : undefined;
  return lastCopy === undefined ? { error } : { data: lastCopy };
};

const lastWrittenAt = new Map<Tag, number>();

/** Notes that the server has taken a write, which the copies stored so far under its tags do not show. */
export function noteWritten(tags: readonly Tag[]): void {
  for (const tag of tags) lastWrittenAt.set(tag, Date.now());
}

/** The device's copy, to show while the server is asked, unless it would take back the person's own change. */
export function copyToStartWith(call: ReadCall): unknown {
  // A copy kept under another address may be of a different request.
  if (call.cacheAs) return undefined;
  const writtenAt = [...lastWrittenAt].flatMap(([tag, instant]) => (isOutdatedBy(call, [tag]) ? instant : []));
  return cachedReply(addressOf(call), Math.max(...writtenAt));
}

/** Renews the latest offline copies under `tags` that were stored by `instant`. Gives false if that must be tried again. */
export async function refreshCopies(dispatch: Dispatch, tags: readonly Tag[], instant: number): Promise<boolean> {
  const sources = copiesStoredBy(instant).filter((source) => isOutdatedBy(source, tags));
  const answers = await Promise.all(
    sources.slice(0, COPIES_REFRESHED).map((source) => fetchAndKeep(dispatch, { ...source.read, tags: source.tags })),
  );
  return !answers.some(({ error }) => error && isUnreachable(error));
}

const asRtkTags = (tags: readonly Tag[]) => tags.map((id) => ({ type: 'Read' as const, id }));

function providesTags(_reply: unknown, _error: unknown, { tags }: ReadCall) {
  return asRtkTags(tags.length > 0 ? [...tags, 'All'] : []);
}

const oneReply = { query: (call: ReadCall) => call, providesTags };
const pageByPage = {
  infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (page: Page<unknown>) => page.nextCursor },
  query: ({ queryArg: call, pageParam: cursor }: { queryArg: ReadCall; pageParam: string }): ReadCall =>
    cursor
      ? { ...call, params: { ...call.params, cursor }, cacheAs: call.cacheAs && `${call.cacheAs} ${cursor}` }
      : call,
  providesTags,
};

/** Holds the replies of all reads. Screens reach it through `useRead`, and writes through `defineWrite`. */
export const baseApi = createApi({
  baseQuery: readThroughCache,
  tagTypes: ['Read'],
  // By default one slow read would hold up every refetch, a new message's too.
  invalidationBehavior: 'immediately',
  keepUnusedDataFor: KEPT_SECONDS,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  refetchOnFocus: true,
  endpoints: (build) => ({
    reply: build.query<unknown, ReadCall>(oneReply),
    pages: build.infiniteQuery<Page<unknown>, ReadCall, string>(pageByPage),
  }),
});

/** The action that has the reads under `tags` fetched again. */
export const invalidate = (tags: readonly Tag[]) => baseApi.util.invalidateTags(asRtkTags(tags));
