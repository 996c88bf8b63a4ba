import Type, { type Static } from 'typebox';

import { CalendarDate, Id, Instant } from './common';
import { Meetup, PlaceZone } from './meetups';

/** One date of a class, which the athlete has confirmed. */
export const PlannedLesson = Type.Object({
  id: Id,
  classId: Id,
  date: CalendarDate,
  title: Type.String(),
  startAt: Instant,
  durationMin: Type.Integer(),
  academyId: Id,
  academyName: Type.String(),
  ...PlaceZone.properties,
});
export type PlannedLesson = Static<typeof PlannedLesson>;

export const Agenda = Type.Object({
  meetups: Type.Array(Meetup, {
    description: 'The soonest 500 of those under Upcoming, and of invites whose agreed time can still be kept.',
  }),
  lessons: Type.Array(PlannedLesson),
});
export type Agenda = Static<typeof Agenda>;

export const CalendarLink = Type.Object({ url: Type.String({ description: 'Whoever has it can read the calendar.' }) });
export const CalendarFeed = Type.Object({ isOn: Type.Boolean() });
