import type { OwnProfile, ProfileChanges, ProfileInput, PublicProfile } from '@jiu-jitsu/domain/schemas/athletes';

import { defineWrite } from '@/store/outbox/defineWrite';

import { baseApi, TAGS } from './baseApi';

export const athletesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    ownProfile: build.query<OwnProfile, void>({ query: () => ({ url: '/me' }), providesTags: ['Me'] }),
    athlete: build.query<PublicProfile, string>({
      query: (id) => ({ url: `/users/${encodeURIComponent(id)}` }),
      providesTags: ['Athletes'],
    }),
  }),
});

export const { useOwnProfileQuery, useAthleteQuery } = athletesApi;

export const createProfile = defineWrite<ProfileInput, OwnProfile>({
  kind: 'profile.create',
  label: 'profile.change',
  needsConnection: true,
  request: (data) => ({ method: 'PUT', url: '/me', data }),
  invalidates: [],
});

export interface ProfileEdit {
  changes: ProfileChanges;
  /** What the server will derive from the changes, to show until it has. */
  preview?: Partial<OwnProfile>;
}

export const changeProfile = defineWrite<ProfileEdit, OwnProfile>({
  kind: 'profile.change',
  label: 'profile.change',
  request: ({ changes }) => ({ method: 'PATCH', url: '/me', data: changes }),
  // Belt, city, position and language each colour most replies.
  invalidates: TAGS,
  typedText: ({ changes }) => changes.displayName,
  reopen: () => ({ name: 'EditProfile' }),
});
