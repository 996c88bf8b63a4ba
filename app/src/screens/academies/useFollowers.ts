import { matchName, readQuery } from '@jiu-jitsu/domain/names/match';
import { useEffect, useMemo } from 'react';

import { useFollowersInfiniteQuery } from '@/api/academies';
import { useItems, type PagedQuery } from '@/components/PagedList';
import { useIsBlocked } from '@/hooks/useIsBlocked';
import { useLanguage } from '@/i18n';

/** Loads a list to its end, so that all of it is on the device when the signal goes. */
export function useEveryPage({ hasNextPage, isFetching, error, fetchNextPage }: PagedQuery<unknown>): void {
  useEffect(() => {
    if (hasNextPage && !isFetching && !error) fetchNextPage();
  }, [hasNextPage, isFetching, error, fetchNextPage]);
}

/** The admin's followers by name, narrowed on the device to those whom `typed` matches. */
export function useFollowers(academyId: string, typed = '') {
  const query = useFollowersInfiniteQuery(academyId);
  useEveryPage(query);
  const loaded = useItems(query);
  const language = useLanguage();
  const isBlocked = useIsBlocked();

  const sorted = useMemo(() => {
    const { compare } = new Intl.Collator(language);
    return [...loaded].sort((first, second) => compare(first.displayName, second.displayName));
  }, [loaded, language]);
  const matching = useMemo(() => {
    const readings = readQuery(typed);
    const matches = (name: string) => (matchName(name, readings)?.tier ?? 'typo') !== 'typo';
    return typed ? sorted.filter(({ displayName }) => matches(displayName)) : sorted;
  }, [sorted, typed]);

  return { query, followers: matching.filter(({ id }) => !isBlocked(id)) };
}
