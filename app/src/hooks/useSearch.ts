import type { Page } from '@jiu-jitsu/domain/schemas/common';
import { useMemo } from 'react';

import type { Read } from '@/api/defineRead';
import type { SearchTerms } from '@/api/search';
import type { PagedQuery } from '@/components/PagedList';

import { usePagedRead } from './useRead';
import { useUntilNext } from './useUntilNext';

/**
 * The athletes or academies that the terms find. Each search has its own cache entry, so a late reply cannot replace a
 * newer one. The last results stay until the next arrive: `answered` holds the terms that they are for.
 */
export function useSearch<Item extends { id: string }>(
  read: Read<SearchTerms, Page<Item>>,
  { q, region, challengeable }: SearchTerms,
) {
  const terms = useMemo(() => ({ q, region, challengeable }), [q, region, challengeable]);
  const isAsked = q !== '' || region !== undefined;
  const search = usePagedRead(read, terms, { skip: !isAsked });
  const data = isAsked ? search.currentData : undefined;
  const current = useMemo(() => data && { data, terms }, [data, terms]);
  const shown = useUntilNext(current, isAsked && !search.error);

  const items = useMemo(() => {
    const found = shown?.data.pages.flatMap((page) => page.items) ?? [];
    // Someone who is renamed between two pages can be on both.
    return [...new Map(found.map((item) => [item.id, item])).values()];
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
    items,
    answered: shown?.terms,
    hasMore: Boolean(shown?.data.pages.at(-1)?.nextCursor),
  };
}

export type Search<Item extends { id: string }> = ReturnType<typeof useSearch<Item>>;
