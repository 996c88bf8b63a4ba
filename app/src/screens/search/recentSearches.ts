import { matchName, readQuery } from '@jiu-jitsu/domain/names/match';
import type { Region } from '@jiu-jitsu/domain/schemas/regions';
import { useSyncExternalStore } from 'react';

import { cachedReply, cacheReply } from '@/api/readCache';

// Kept with the read cache, so that they leave the device with the account.
const ADDRESS = 'recent-searches';
const KEPT = 8;

/** It holds what was typed and no names, so it can never show someone who has since blocked the reader. */
export interface RecentSearch {
  q: string;
  region: Region | null;
  /** Whom it led to, so that blocking them removes it. */
  openedIds: string[];
}

const listeners = new Set<() => void>();
const read = () => cachedReply<RecentSearch[]>(ADDRESS) ?? [];

function write(searches: RecentSearch[]): void {
  cacheReply(ADDRESS, searches);
  for (const listener of listeners) listener();
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export const recentKey = ({ q, region }: RecentSearch) => `${region?.id ?? ''} ${q.toLowerCase()}`;

export function useRecentSearches(): RecentSearch[] {
  return JSON.parse(useSyncExternalStore(subscribe, () => JSON.stringify(read()))) as RecentSearch[];
}

export function rememberSearch(search: RecentSearch): void {
  const searches = read();
  const earlier = searches.find((each) => recentKey(each) === recentKey(search));
  const openedIds = [...new Set([...search.openedIds, ...(earlier?.openedIds ?? [])])];
  write([{ ...search, openedIds }, ...searches.filter((each) => each !== earlier)].slice(0, KEPT));
}

export function forgetSearches(matches: (search: RecentSearch) => boolean = () => true): void {
  write(read().filter((search) => !matches(search)));
}

/** Forgets the searches that led to this person or that spell their name. */
export function forgetSearchesFor(id: string, name: string | null): void {
  forgetSearches(({ q, openedIds }) => openedIds.includes(id) || matchName(name ?? '', readQuery(q)) !== null);
}
