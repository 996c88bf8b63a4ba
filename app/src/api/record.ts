import type { Fight, RankingQuery } from '@jiu-jitsu/domain/schemas/record';

import { defineRead, dropItems, unnameItems } from './defineRead';
import { changesIn, defineWrite, type Edit } from './defineWrite';
import { route } from './route';

declare module './baseApi' {
  interface Tags {
    Record: true;
  }
}

export const recordRead = defineRead({
  request: (id: string) => route('GET /users/:id/fights', { params: { id } }),
  tags: ['Record', 'Athletes'],
  withoutBlocked: unnameItems(({ opponentId }) => opponentId, { opponentId: null, opponentName: '' }),
});

export const fightRead = defineRead({
  request: (id: string) => route('GET /fights/:id', { params: { id } }),
  tags: ['Record'],
  withoutBlocked: (fight, isBlocked) => (isBlocked(fight.opponentId) ? null : fight),
});

export const rankingRead = defineRead({
  request: (query: RankingQuery) => route('GET /rankings', { query }),
  tags: ['Athletes'],
  withoutBlocked: dropItems(({ id }) => id),
});

export type FightEntry = Pick<Fight, 'id' | 'opponentName' | 'date' | 'result' | 'method' | 'event'>;

const onFight = {
  invalidates: ['Record'],
  about: ({ opponentName, date }: FightEntry) => ({ name: opponentName, date, link: { name: 'Record' } }) as const,
} as const;
const typedText = ({ method, event }: FightEntry) => [method, event].filter(Boolean).join('\n');

export const logFight = defineWrite({
  ...onFight,
  kind: 'fight.log',
  label: 'record.add',
  request: (body: FightEntry) => route('POST /fights', { body }),
  typedText,
  reopen: () => ({ name: 'NewFight' }),
});

export const editFight = defineWrite({
  ...onFight,
  kind: 'fight.edit',
  label: 'record.edit',
  request: (edit: Edit<FightEntry>) => route('PATCH /fights/:id', { params: { id: edit.id }, body: changesIn(edit) }),
  typedText,
  reopen: ({ id }) => ({ name: 'EditFight', params: { id } }),
});

export const deleteFight = defineWrite({
  ...onFight,
  kind: 'fight.delete',
  label: 'record.delete',
  request: ({ id }: FightEntry) => route('DELETE /fights/:id', { params: { id } }),
});
