import type { Academy, AcademySummary } from '@jiu-jitsu/domain/schemas/academies';
import type { AthleteSummary } from '@jiu-jitsu/domain/schemas/athletes';
import type { Page } from '@jiu-jitsu/domain/schemas/common';

import { baseApi, BY_CURSOR } from './baseApi';

export const academyPath = (id: string) => `/academies/${encodeURIComponent(id)}`;

export const { useAcademyQuery, useOwnedAcademiesQuery, useFollowedAcademiesInfiniteQuery, useFollowersInfiniteQuery } =
  baseApi.injectEndpoints({
    endpoints: (build) => ({
      academy: build.query<Academy, string>({ query: (id) => ({ url: academyPath(id) }), providesTags: ['Academies'] }),
      ownedAcademies: build.query<Page<AcademySummary>, void>({
        query: () => ({ url: '/me/academies' }),
        providesTags: ['Academies'],
      }),
      followedAcademies: build.infiniteQuery<Page<AcademySummary>, string, string>({
        infiniteQueryOptions: BY_CURSOR,
        query: ({ queryArg, pageParam }) => ({
          url: `/users/${encodeURIComponent(queryArg)}/academies`,
          params: { cursor: pageParam },
        }),
        providesTags: ['Academies'],
      }),
      followers: build.infiniteQuery<Page<AthleteSummary>, string, string>({
        infiniteQueryOptions: BY_CURSOR,
        query: ({ queryArg, pageParam }) => ({
          url: `${academyPath(queryArg)}/followers`,
          params: { cursor: pageParam },
        }),
        providesTags: ['Academies'],
      }),
    }),
  });
