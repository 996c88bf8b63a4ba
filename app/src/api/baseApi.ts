import type { Page } from '@jiu-jitsu/domain/schemas/common';
import type { UnknownAction } from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';

import type { ConnectionState } from '@/store/connection';

import { client, currentToken, send } from './client';
import { isTemporary, isUnreachable, type Answer, type Failure } from './failure';
import { cachedReply, cacheReply, forgetReplies, outdatedSources } from './readCache';

export const TAGS = [
  'Me',
  'Athletes',
  'Regions',
  'Blocks',
  'Meetups',
  'Messages',
  'Notifications',
  'Discovery',
  'Ratings',
  'Record',
  'Training',
  'Academies',
  'Classes',
  'Fees',
] as const;
export type Tag = (typeof TAGS)[number];

export interface Read {
  url: string;
  params?: object;
  /** Where the offline copy is kept, if not under the request's own address. */
  cacheAs?: string;
}

const COPIES_REFRESHED = 20;

const addressOf = ({ url, params, cacheAs }: Read) => cacheAs ?? client.getUri({ baseURL: '', url, params });

/** The tags that an endpoint lists, which RTK Query shows only to an enhancer. */
function tagsOf(endpoint: string): string[] {
  let tags: unknown;
  const look = (definition: { providesTags?: unknown }) => void (tags = definition.providesTags);
  baseApi.enhanceEndpoints({ endpoints: { [endpoint]: look } });
  return Array.isArray(tags) ? (tags as string[]) : [];
}

async function fetchAndKeep(
  dispatch: (action: UnknownAction) => unknown,
  read: Read,
  tags: string[],
  signal?: AbortSignal,
): Promise<Answer<unknown>> {
  const address = addressOf(read);
  const token = currentToken();
  const answer = await send(dispatch, { url: read.url, params: read.params, signal });
  // A reply that outlived its session, or was called off, must not be kept.
  if (token !== currentToken() || signal?.aborted) return answer;
  if (!answer.error) cacheReply(address, answer.data, read.cacheAs ? undefined : { read, tags });
  else if (!isTemporary(answer.error)) await forgetReplies((each) => each === address);
  return answer;
}

/** Every read: from the server when it answers, and from the device's copy when it does not. */
const readThroughCache: BaseQueryFn<Read, unknown, Failure> = async (
  read,
  { dispatch, getState, signal, endpoint },
) => {
  const { isOnline } = (getState() as { connection: ConnectionState }).connection;
  const offlineCopy = isOnline ? undefined : cachedReply(addressOf(read));
  if (offlineCopy !== undefined) return { data: offlineCopy };

  const { data, error } = await fetchAndKeep(dispatch, read, tagsOf(endpoint), signal);
  if (!error) return { data };
  const lastCopy = isUnreachable(error) ? cachedReply(addressOf(read)) : undefined;
  return lastCopy === undefined ? { error } : { data: lastCopy };
};

/** Renews the latest offline copies under `tags` that were stored by `instant`. Gives false if that must be tried again. */
export async function refreshCopies(
  dispatch: (action: UnknownAction) => unknown,
  tags: readonly Tag[],
  instant: number,
): Promise<boolean> {
  const sources = outdatedSources(tags, instant).slice(0, COPIES_REFRESHED);
  const answers = await Promise.all(sources.map((source) => fetchAndKeep(dispatch, source.read, source.tags)));
  return !answers.some(({ error }) => error && isUnreachable(error));
}

/** Reads only: writes go through `defineWrite`. Each resource's module injects its endpoints. */
export const baseApi = createApi({
  baseQuery: readThroughCache,
  tagTypes: TAGS,
  // By default one slow read would hold up every refetch, a new message's too.
  invalidationBehavior: 'immediately',
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  refetchOnFocus: true,
  endpoints: () => ({}),
});

/** The `infiniteQueryOptions` of a list that is paged by cursor. An empty cursor asks for the first page. */
export const BY_CURSOR = { initialPageParam: '', getNextPageParam: (page: Page<unknown>) => page.nextCursor };
