import Type, { type Static } from 'typebox';

import { ACADEMY_LIMITS } from '../academy';
import { ATTENDANCE_STATUSES } from '../attendance';
import { LIMITS } from '../limits';
import { CLASS_KINDS, DAY_PARTS, TIMETABLE_LIMITS, type DayPart } from '../timetable';
import { Title } from './academies';
import {
  CalendarDate,
  Cursor,
  Id,
  Instant,
  Latitude,
  Longitude,
  NewId,
  Nullable,
  OneOf,
  Page,
  Point,
  Text,
  UtcOffsets,
  Whole,
} from './common';
import { LinkedMember, ListedMember } from './members';

const Status = OneOf(ATTENDANCE_STATUSES);
const Kind = OneOf(CLASS_KINDS);
const Weekday = Whole(ACADEMY_LIMITS.weekday);
const Time = Type.String({ pattern: '^([01]\\d|2[0-3]):[0-5]\\d$', description: 'HH:mm, at the academy.' });
const Note = Text(TIMETABLE_LIMITS.note);

const slot = { title: Title, startTime: Time, durationMin: Whole(LIMITS.durationMin) };
const audience = { kind: Nullable(Kind), welcomesVisitors: Type.Boolean() };
const optional = Type.Partial(Type.Object({ ...audience, instructorId: Nullable(Id) })).properties;
const instructorName = Nullable(Type.String());

export const ClassDetails = Type.Object({ ...slot, ...audience, instructorId: Nullable(Id) });
export type ClassDetails = Static<typeof ClassDetails>;

export const ClassInput = Type.Object({ ...slot, weekday: Weekday, ...optional });
export type ClassInput = Static<typeof ClassInput>;
export const NewClass = Type.Object({ id: Type.Optional(NewId), ...ClassInput.properties });
export const ClassChanges = Type.Partial(ClassInput);
export type ClassChanges = Static<typeof ClassChanges>;

export const TimetableClass = Type.Object({ id: Id, weekday: Weekday, ...ClassDetails.properties });
export type TimetableClass = Static<typeof TimetableClass>;
export const WeeklyClass = Type.Object({ ...TimetableClass.properties, academyId: Id, instructorName });
export type WeeklyClass = Static<typeof WeeklyClass>;

const key = { classId: Id, date: CalendarDate };
const cancelNote = Nullable(Type.String({ description: 'Null unless it is cancelled. It may be empty.' }));

/** A class on one date, which is stored once somebody confirms, attends or changes it. */
export const StoredLesson = Type.Object({
  ...key,
  ...ClassDetails.properties,
  cancelNote,
  hasSubstitute: Type.Boolean({ description: 'Whether its instructor was chosen for this date alone.' }),
  isDropped: Type.Boolean({ description: 'Whether a change to its class took it off the timetable.' }),
  wasMovedLate: Type.Boolean({ description: 'Whether it was moved to a time that had passed, perhaps by a slip.' }),
});
export type StoredLesson = Static<typeof StoredLesson>;

const range = { firstDate: CalendarDate, lastDate: CalendarDate };
export const NewClosure = Type.Object({ id: Type.Optional(NewId), ...range, note: Type.Optional(Note) });
export type NewClosure = Static<typeof NewClosure>;
export const Closure = Type.Object({ id: Id, ...range, fromTime: Time, note: Type.String() });
export type Closure = Static<typeof Closure>;

/** All that is needed to work out the lessons of any week. */
export const Timetable = Type.Object({
  classes: Type.Array(TimetableClass),
  closures: Type.Array(Closure),
  lessons: Type.Array(
    Type.Object({
      ...StoredLesson.properties,
      hasCheckIns: Type.Boolean(),
      own: Nullable(OneOf(['confirmed', 'checked_in'])),
    }),
  ),
  instructors: Type.Array(Type.Object({ id: Id, displayName: Type.String() })),
});
export type Timetable = Static<typeof Timetable>;

const lesson = {
  ...key,
  ...slot,
  ...audience,
  startAt: Instant,
  opensAt: Instant,
  closesAt: Instant,
  isCancelled: Type.Boolean(),
  cancelNote,
};

export const ScheduledLesson = Type.Object({
  id: Id,
  ...lesson,
  instructorId: Nullable(Id),
  instructorName,
  ownStatus: Nullable(Status),
});
export type ScheduledLesson = Static<typeof ScheduledLesson>;

export const NearbyQuery = Type.Object({
  region: Type.Optional(
    Type.String({ maxLength: 100, description: 'A city, state or country. Without one, give `lat` and `lng`.' }),
  ),
  lat: Type.Optional(Latitude),
  lng: Type.Optional(Longitude),
  date: CalendarDate,
  kind: Type.Optional(Type.Array(Kind, { maxItems: CLASS_KINDS.length })),
  part: Type.Optional(OneOf(Object.keys(DAY_PARTS) as DayPart[])),
  welcomesVisitors: Type.Optional(Type.Boolean()),
  cursor: Cursor,
});
export type NearbyQuery = Static<typeof NearbyQuery>;

export const NearbyLesson = Type.Object({
  id: Id,
  ...lesson,
  academy: Type.Object({ id: Id, name: Type.String(), timeZone: Type.String(), utcOffsets: UtcOffsets }),
  distanceKm: Type.Number({
    description: 'From the city’s centre or the given position. In a state or country, from you.',
  }),
  ownStatus: Nullable(Status),
});
export type NearbyLesson = Static<typeof NearbyLesson>;

export const Attendance = Type.Object({ id: Id, ...key, userId: Id, status: Status });
export type Attendance = Static<typeof Attendance>;

export const ClassList = Type.Object({
  ...Page(Type.Object({ ...ListedMember.properties, status: Status, hasConfirmed: Type.Boolean() })).properties,
  lesson: Type.Object({ academyId: Id, timeZone: Type.String(), utcOffsets: UtcOffsets, ...lesson }),
});

/** The class lists of many lessons, by the ids of members' records. */
export const ClassLists = Type.Object({
  lists: Type.Array(Type.Object({ ...key, confirmed: Type.Array(Id), present: Type.Array(Id) })),
  guests: Type.Array(LinkedMember, { description: 'Those on a list who are visitors, or have left.' }),
});
export type ClassLists = Static<typeof ClassLists>;

export const Regulars = Type.Object({ items: Type.Array(Type.Object({ classId: Id, memberIds: Type.Array(Id) })) });
export type Regulars = Static<typeof Regulars>;

export const MemberAttendance = Type.Object({
  ...Page(Type.Object({ id: Id, ...key, title: Title, startTime: Time })).properties,
  total: Type.Integer(),
  totalSince: Type.Integer({ description: 'After the date `since`, or in all without one.' }),
});
export type MemberAttendance = Static<typeof MemberAttendance>;

export const FromQuery = Type.Object({ from: Type.Optional(CalendarDate) });
export const OnDate = Type.Object({ date: CalendarDate });
export const Cancellation = Type.Object({ date: CalendarDate, note: Type.Optional(Note) });
export const Substitution = Type.Object({ date: CalendarDate, instructorId: Nullable(Id) });
export const CheckIn = Type.Object({ date: CalendarDate, location: Type.Optional(Nullable(Point)) });
export const Tick = Type.Object({ date: CalendarDate, isPresent: Type.Boolean(), tickedAt: Type.Optional(Instant) });
export type Tick = Static<typeof Tick>;
