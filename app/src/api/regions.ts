import type { Page } from '@jiu-jitsu/domain/schemas/common';
import type { Region } from '@jiu-jitsu/domain/schemas/regions';

import { baseApi } from './baseApi';

export const { useRegionSuggestionsQuery, useRegionQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    regionSuggestions: build.query<Page<Region>, { q: string; kind?: 'city' }>({
      query: (params) => ({ url: '/regions', params }),
      providesTags: ['Regions'],
    }),
    region: build.query<Region, string>({
      query: (id) => ({ url: `/regions/${encodeURIComponent(id)}` }),
      providesTags: ['Regions'],
    }),
  }),
});
