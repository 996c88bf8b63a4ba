import type { Page } from '@jiu-jitsu/domain/schemas/common';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';

import type { ConnectionState } from '@/store/connection';

import { client, currentToken, send } from './client';
import { isTemporary, isUnreachable, type Failure } from './failure';
import { cachedReply, cacheReply, forgetReplies } from './readCache';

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

/** Every read: from the server when it answers, and from the device's copy when it does not. */
const readThroughCache: BaseQueryFn<Read, unknown, Failure> = async (
  { url, params, cacheAs },
  { dispatch, getState, signal },
) => {
  const address = cacheAs ?? client.getUri({ baseURL: '', url, params });
  const { isOnline } = (getState() as { connection: ConnectionState }).connection;
  const offlineCopy = isOnline ? undefined : cachedReply(address);
  if (offlineCopy !== undefined) return { data: offlineCopy };

  const token = currentToken();
  const { data, error } = await send(dispatch, { url, params, signal });
  if (!error) {
    // A reply that outlived its session, or was called off, must not be kept.
    if (token === currentToken() && !signal.aborted) cacheReply(address, data);
    return { data };
  }
  if (!isTemporary(error)) await forgetReplies((each) => each === address);
  const lastCopy = isUnreachable(error) ? cachedReply(address) : undefined;
  return lastCopy === undefined ? { error } : { data: lastCopy };
};

/** Reads only: writes go through `defineWrite`. Each resource's module injects its endpoints. */
export const baseApi = createApi({
  baseQuery: readThroughCache,
  tagTypes: TAGS,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  refetchOnFocus: true,
  endpoints: () => ({}),
});

/** The `infiniteQueryOptions` of a list that is paged by cursor. An empty cursor asks for the first page. */
export const BY_CURSOR = { initialPageParam: '', getNextPageParam: (page: Page<unknown>) => page.nextCursor };
