import Type, { type Static } from 'typebox';

import { LIMITS } from '../limits';
import { ATTIRES } from '../meetups';
import { SESSION_TYPES } from '../training';
import { CalendarDate, Cursor, Id, NewId, Nullable, OneOf, Text, Whole } from './common';

const SessionType = OneOf(SESSION_TYPES);
const Attire = Nullable(OneOf(ATTIRES));

export const TrainingSession = Type.Object({
  id: Id,
  userId: Id,
  date: CalendarDate,
  durationMin: Type.Integer(),
  type: SessionType,
  attire: Attire,
  notes: Type.String(),
  inviteId: Nullable(Id),
  classId: Nullable(Id),
});
export type TrainingSession = Static<typeof TrainingSession>;

const editableFields = {
  date: CalendarDate,
  durationMin: Whole(LIMITS.durationMin),
  type: SessionType,
  attire: Type.Optional(Attire),
  notes: Type.Optional(Text(LIMITS.longText)),
};

export const SessionInput = Type.Object({
  id: Type.Optional(NewId),
  ...editableFields,
  inviteId: Type.Optional(Nullable(Id)),
});
export type SessionInput = Static<typeof SessionInput>;

export const SessionChanges = Type.Partial(Type.Object(editableFields));
export type SessionChanges = Static<typeof SessionChanges>;

export const LogQuery = Type.Object({
  q: Type.Optional(Text({ min: 0, max: LIMITS.searchText.max })),
  date: Type.Optional(CalendarDate),
  cursor: Cursor,
});
export type LogQuery = Static<typeof LogQuery>;

export const SuggestedSession = Type.Object({ inviteId: Id, date: CalendarDate, durationMin: Type.Integer() });
export type SuggestedSession = Static<typeof SuggestedSession>;

export const Activity = Type.Object({
  today: CalendarDate,
  currentStreak: Type.Integer(),
  bestStreak: Type.Integer(),
  days: Type.Array(
    Type.Object({
      date: CalendarDate,
      count: Type.Integer(),
      sessionIds: Type.Array(Id, { description: 'Empty for other people.' }),
      minutes: Type.Array(Type.Integer(), { description: 'The length of each of `sessionIds`.' }),
    }),
    { description: 'The days of the last 52 weeks that have a session.' },
  ),
  earlierWeeks: Type.Array(CalendarDate, {
    description:
      'The Monday of each earlier week with a session, for counting streaks offline. Empty for other people.',
  }),
  promotedOn: Nullable(Type.String({ format: 'date', description: 'Your last promotion, if its date is known.' })),
  earlierMinutes: Type.Array(Type.Object({ date: CalendarDate, durationMin: Type.Integer() }), {
    description:
      'Your time before `days`, summed from each month’s first session, and again from the first after `promotedOn`.',
  }),
});
export type Activity = Static<typeof Activity>;
