import type { Page } from '@jiu-jitsu/domain/schemas/common';
import type { Region, RegionDetails } from '@jiu-jitsu/domain/schemas/regions';

import { baseApi } from './baseApi';

export const { useRegionSuggestionsQuery, useRegionQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    regionSuggestions: build.query<Page<Region>, { q: string; kind?: 'city' }>({
      query: (params) => ({ url: '/regions', params }),
      // Dropping superseded suggestions also cancels their request.
      keepUnusedDataFor: 0,
      providesTags: ['Regions'],
    }),
    region: build.query<RegionDetails, string>({
      query: (id) => ({ url: `/regions/${encodeURIComponent(id)}` }),
      providesTags: ['Regions'],
    }),
  }),
});
