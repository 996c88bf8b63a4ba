import type { Page } from '@jiu-jitsu/domain/schemas/common';
import type { Activity, SuggestedSession, TrainingSession } from '@jiu-jitsu/domain/schemas/training';

import { defineWrite } from '@/store/outbox/defineWrite';

import { baseApi, BY_CURSOR } from './baseApi';

export const { useTrainingLogInfiniteQuery, useSessionQuery, useActivityQuery, useSuggestedSessionsQuery } =
  baseApi.injectEndpoints({
    endpoints: (build) => ({
      trainingLog: build.infiniteQuery<Page<TrainingSession>, void, string>({
        infiniteQueryOptions: BY_CURSOR,
        query: ({ pageParam }) => ({ url: '/training-sessions', params: { cursor: pageParam } }),
        providesTags: ['Training'],
      }),
      session: build.query<TrainingSession, string>({
        query: (id) => ({ url: `/training-sessions/${encodeURIComponent(id)}` }),
        providesTags: ['Training'],
      }),
      activity: build.query<Activity, string>({
        query: (athleteId) => ({ url: `/users/${encodeURIComponent(athleteId)}/activity` }),
        providesTags: ['Training'],
      }),
      suggestedSessions: build.query<Page<SuggestedSession>, void>({
        query: () => ({ url: '/suggested-sessions' }),
        providesTags: ['Training', 'Meetups'],
      }),
    }),
  });

export type SessionEntry = Pick<TrainingSession, 'id' | 'date' | 'durationMin' | 'type' | 'notes'> & {
  inviteId?: string | null;
};

const invalidates = ['Training', 'Me'] as const;

export const logSession = defineWrite<SessionEntry, TrainingSession>({
  kind: 'session.log',
  label: 'training.add',
  request: (data) => ({ method: 'POST', url: '/training-sessions', data }),
  invalidates,
  typedText: ({ notes }) => notes,
  reopen: () => ({ name: 'NewSession' }),
});

export const editSession = defineWrite<SessionEntry, TrainingSession>({
  kind: 'session.edit',
  label: 'training.edit',
  request: ({ id, ...data }) => ({ method: 'PATCH', url: `/training-sessions/${id}`, data }),
  invalidates,
  typedText: ({ notes }) => notes,
  reopen: ({ id }) => ({ name: 'EditSession', params: { id } }),
});

export const deleteSession = defineWrite<{ id: string }>({
  kind: 'session.delete',
  label: 'training.delete',
  request: ({ id }) => ({ method: 'DELETE', url: `/training-sessions/${id}` }),
  invalidates,
});
