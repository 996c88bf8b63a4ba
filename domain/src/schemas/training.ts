import Type, { type Static } from 'typebox';

import { LIMITS } from '../limits';
import { SESSION_TYPES } from '../training';
import { CalendarDate, Id, NewId, Nullable, OneOf, Text, Whole } from './common';

const SessionType = OneOf(SESSION_TYPES);

export const TrainingSession = Type.Object({
  id: Id,
  userId: Id,
  date: CalendarDate,
  durationMin: Type.Integer(),
  type: SessionType,
  notes: Type.String(),
  inviteId: Nullable(Id),
  classId: Nullable(Id),
});
export type TrainingSession = Static<typeof TrainingSession>;

const editableFields = {
  date: CalendarDate,
  durationMin: Whole(LIMITS.durationMin),
  type: SessionType,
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
    }),
    { description: 'The days of the last 52 weeks that have a session.' },
  ),
  earlierWeeks: Type.Array(CalendarDate, {
    description:
      'The Monday of each earlier week with a session, for counting streaks offline. Empty for other people.',
  }),
});
export type Activity = Static<typeof Activity>;
