import Type, { type Static } from 'typebox';

import { ACADEMY_LIMITS } from '../academy';
import { ATTENDANCE_STATUSES } from '../attendance';
import { LIMITS } from '../limits';
import { Title } from './academies';
import { AthleteSummary } from './athletes';
import { CalendarDate, Id, Instant, NewId, Nullable, OneOf, Page, Point, Whole } from './common';

const Status = OneOf(ATTENDANCE_STATUSES);

const slot = {
  title: Title,
  startTime: Type.String({ pattern: '^([01]\\d|2[0-3]):[0-5]\\d$', description: 'HH:mm, at the academy.' }),
  durationMin: Whole(LIMITS.durationMin),
};
const Weekday = Whole(ACADEMY_LIMITS.weekday);
const taughtBy = { instructorId: Nullable(Id), instructorName: Nullable(Type.String()) };

export const ClassInput = Type.Object({ ...slot, weekday: Weekday, instructorId: Type.Optional(Nullable(Id)) });
export type ClassInput = Static<typeof ClassInput>;
export const NewClass = Type.Object({ id: Type.Optional(NewId), ...ClassInput.properties });

export const WeeklyClass = Type.Object({ id: Id, academyId: Id, weekday: Weekday, ...slot, ...taughtBy });
export type WeeklyClass = Static<typeof WeeklyClass>;

/** A class on one date. */
const lesson = { classId: Id, date: CalendarDate, ...slot, startAt: Instant, opensAt: Instant, closesAt: Instant };

export const ScheduledLesson = Type.Object({
  id: Id,
  ...lesson,
  ...taughtBy,
  ownStatus: Nullable(Status),
});
export type ScheduledLesson = Static<typeof ScheduledLesson>;

export const Attendance = Type.Object({ id: Id, classId: Id, date: CalendarDate, userId: Id, status: Status });
export type Attendance = Static<typeof Attendance>;

export const RosterEntry = Type.Object({ ...AthleteSummary.properties, status: Status, hasConfirmed: Type.Boolean() });
export type RosterEntry = Static<typeof RosterEntry>;

export const Roster = Type.Object({
  ...Page(RosterEntry).properties,
  lesson: Type.Object({ academyId: Id, timeZone: Type.String(), ...lesson }),
});
export type Roster = Static<typeof Roster>;

export const OnDate = Type.Object({ date: CalendarDate });
export const CheckIn = Type.Object({ date: CalendarDate, location: Type.Optional(Nullable(Point)) });
export const Tick = Type.Object({
  date: CalendarDate,
  isPresent: Type.Boolean(),
  tickedAt: Type.Optional(Instant),
});
