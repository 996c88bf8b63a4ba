import type { Page } from '@jiu-jitsu/domain/schemas/common';
import type { SearchResult } from '@jiu-jitsu/domain/schemas/search';

import { baseApi, BY_CURSOR } from './baseApi';

export interface SearchTerms {
  /** Empty for everyone in the region. */
  q: string;
  region?: string;
}

export const { useSearchInfiniteQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    search: build.infiniteQuery<Page<SearchResult>, SearchTerms, string>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg: { q, region }, pageParam }) => ({
        url: '/search',
        params: { q: q || undefined, region, cursor: pageParam || undefined },
        cacheAs: `/search ${JSON.stringify([q.toLowerCase(), region, pageParam])}`,
      }),
      // Dropping a superseded search also cancels its request.
      keepUnusedDataFor: 0,
      providesTags: ['Athletes'],
    }),
  }),
});
