import type { Academy, AcademyInput, AcademySummary } from '@jiu-jitsu/domain/schemas/academies';
import type { AthleteSummary } from '@jiu-jitsu/domain/schemas/athletes';
import type { Page } from '@jiu-jitsu/domain/schemas/common';

import { defineWrite } from '@/store/outbox/defineWrite';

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

interface AcademyEdit {
  input: AcademyInput;
  /** The academy as it will be, to show until the server has it. */
  preview: Academy;
}

const editor = {
  label: 'academy.change',
  invalidates: ['Academies', 'Classes', 'Discovery'],
  typedText: ({ input }: AcademyEdit) => [input.name, input.description].join('\n').trim(),
} as const;

export const createAcademy = defineWrite<AcademyEdit, Academy>({
  ...editor,
  kind: 'academy.create',
  request: ({ input, preview }) => ({ method: 'POST', url: '/academies', data: { ...input, id: preview.id } }),
  reopen: () => ({ name: 'NewAcademy' }),
});

export const changeAcademy = defineWrite<AcademyEdit, Academy>({
  ...editor,
  kind: 'academy.change',
  request: ({ input, preview }) => ({ method: 'PATCH', url: academyPath(preview.id), data: input }),
  reopen: ({ preview }) => ({ name: 'EditAcademy', params: { id: preview.id } }),
});

export const deleteAcademy = defineWrite<string>({
  kind: 'academy.delete',
  label: 'academy.delete',
  request: (id) => ({ method: 'DELETE', url: academyPath(id) }),
  invalidates: editor.invalidates,
});

export const setFollowing = defineWrite<{ academy: AcademySummary; isFollowing: boolean }>({
  kind: 'academy.follow',
  label: 'academy.followChange',
  request: ({ academy, isFollowing }) => ({
    method: isFollowing ? 'PUT' : 'DELETE',
    url: `${academyPath(academy.id)}/follow`,
  }),
  invalidates: ['Academies', 'Discovery'],
  typedText: ({ academy }) => academy.name,
});
