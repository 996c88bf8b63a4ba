import { useMemo } from 'react';

import { usePagedRead } from './useRead';
import { searchRead, type SearchTerms } from '@/api/search';
import type { PagedQuery } from '@/components/PagedList';

import { useUntilNext } from './useUntilNext';

/**
 * The athletes that `terms` find. Each search has its own cache entry, so a late reply cannot replace a
 * newer one. The last results stay until the next arrive: `answered` holds the terms that they are for.
 */
export function useAthleteSearch({ q, region }: SearchTerms) {
  const isAsked = q !== '' || region !== undefined;
  const search = usePagedRead(searchRead, { q, region }, { skip: !isAsked });
  const data = isAsked ? search.currentData : undefined;
  const current = useMemo(() => data && { data, terms: { q, region } }, [data, q, region]);
  const shown = useUntilNext(current, isAsked && !search.error);

  const athletes = useMemo(() => {
    const found = shown?.data.pages.flatMap((page) => page.items) ?? [];
    // Someone who is renamed between two pages can be on both.
    return [...new Map(found.map((athlete) => [athlete.id, athlete])).values()];
  }, [shown]);

  const query: PagedQuery<unknown> = {
    currentData: shown?.data,
    // A failed refresh leaves good results alone.
    error: data && !search.hasNextPage ? undefined : search.error,
    isFetching: search.isFetching,
    hasNextPage: search.hasNextPage,
    fetchNextPage: search.fetchNextPage,
    refetch: search.hasNextPage ? search.fetchNextPage : search.refetch,
  };
  return {
    isAsked,
    isLoading: isAsked && !data && !search.error,
    query,
    athletes,
    answered: shown?.terms,
    hasMore: Boolean(shown?.data.pages.at(-1)?.nextCursor),
  };
}

export type AthleteSearch = ReturnType<typeof useAthleteSearch>;
