import type { LogQuery, TrainingSession } from '@jiu-jitsu/domain/schemas/training';

import { defineRead, keepAll } from './defineRead';
import { changesIn, defineWrite, type Edit, type WriteSubject } from './defineWrite';
import { route } from './route';

declare module './baseApi' {
  interface Tags {
    Training: true;
  }
}

export type LogFilter = Omit<LogQuery, 'cursor'>;

export const trainingLogRead = defineRead({
  request: (query?: LogFilter) => route('GET /training-sessions', { query }),
  tags: ['Training'],
  withoutBlocked: keepAll,
});

export const sessionRead = defineRead({
  request: (id: string) => route('GET /training-sessions/:id', { params: { id } }),
  tags: ['Training'],
  withoutBlocked: keepAll,
});

export const activityRead = defineRead({
  request: (id: string) => route('GET /users/:id/activity', { params: { id } }),
  tags: ['Training'],
  withoutBlocked: keepAll,
});

export const suggestedSessionsRead = defineRead({
  request: () => route('GET /suggested-sessions'),
  tags: ['Training', 'Meetups'],
  withoutBlocked: keepAll,
});

export type SessionEntry = Pick<TrainingSession, 'id' | 'date' | 'durationMin' | 'type' | 'attire' | 'notes'> & {
  inviteId?: string | null;
};

const onSession = {
  invalidates: ['Training', 'Me'],
  about: ({ type, date }: SessionEntry): WriteSubject => ({
    details: [`training.types.${type}`],
    date,
    link: { name: 'TrainingLog' },
  }),
} as const;

export const logSession = defineWrite({
  ...onSession,
  kind: 'session.log',
  label: 'training.add',
  request: (body: SessionEntry) => route('POST /training-sessions', { body }),
  typedText: ({ notes }) => notes,
  reopen: () => ({ name: 'NewSession' }),
});

export const editSession = defineWrite({
  ...onSession,
  kind: 'session.edit',
  label: 'training.edit',
  request: ({ inviteId, ...edit }: Edit<SessionEntry>) =>
    route('PATCH /training-sessions/:id', { params: { id: edit.id }, body: changesIn(edit) }),
  typedText: ({ notes }) => notes,
  reopen: ({ id }) => ({ name: 'EditSession', params: { id } }),
});

export const deleteSession = defineWrite({
  ...onSession,
  kind: 'session.delete',
  label: 'training.delete',
  request: ({ id }: SessionEntry) => route('DELETE /training-sessions/:id', { params: { id } }),
});
