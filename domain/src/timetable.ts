import { checkInWindow, windowPhase, type CheckInWindow } from './attendance';
import { isoWeekday, shiftDays, type CalendarDate } from './calendar';
import { instantIn, wallClock, type Zone } from './localTime';
import type { Problem } from './problems';
import type { ClassDetails, Closure, StoredLesson, Timetable, TimetableClass } from './schemas/classes';

export const CLASS_KINDS = ['gi', 'no_gi', 'open_mat', 'children', 'women_only'] as const;
export type ClassKind = (typeof CLASS_KINDS)[number];

/** The start times that each part of the day holds, from the first up to the second. */
export const DAY_PARTS = {
  morning: ['00:00', '12:00'],
  afternoon: ['12:00', '17:00'],
  evening: ['17:00', '24:00'],
} as const;
export type DayPart = keyof typeof DAY_PARTS;

export const TIMETABLE_LIMITS = {
  daysAhead: 366,
  closures: 100,
  note: { min: 0, max: 140 },
  nearKm: 25,
  csvDays: 366,
  usualCsvDays: 30,
} as const;

/** A class of the longest duration that starts late can still be open two dates later. */
export const SPILL_OVER_DAYS = 2;
/** How far back a timetable reaches unless a week is named: far enough to hold all of this week. */
export const RECENT_DAYS = 7;

export const UNSET_DETAILS = { kind: null, welcomesVisitors: false, instructorId: null };

export interface LessonKey {
  classId: string;
  date: CalendarDate;
}

/** A class on one date, with the instants that its academy's zone gives it. */
export interface Lesson extends StoredLesson, CheckInWindow {
  id: string;
  startAt: string;
  isCancelled: boolean;
  /** The closure that cancels it, whose note is then the `cancelNote`. */
  closureId: string | null;
}

export const lessonId = ({ classId, date }: LessonKey) => `${classId}:${date}`;
export const isSameLesson = (first: LessonKey, second: LessonKey) => lessonId(first) === lessonId(second);

export const mondayOf = (date: CalendarDate) => shiftDays(date, 1 - isoWeekday(date));
export const datesFrom = (first: CalendarDate, count: number) =>
  Array.from({ length: count }, (_, days) => shiftDays(first, days));

export function detailsOf(held: ClassDetails): ClassDetails {
  const { title, startTime, durationMin, kind, welcomesVisitors, instructorId } = held;
  return { title, startTime, durationMin, kind, welcomesVisitors, instructorId };
}

/** The lesson that a weekly class promises on `date`. */
export function lessonOn(weekly: TimetableClass, date: CalendarDate): StoredLesson {
  const untouched = { cancelNote: null, hasSubstitute: false, isDropped: false, wasMovedLate: false };
  return { classId: weekly.id, date, ...detailsOf(weekly), ...untouched };
}

export function timeLesson<Stored extends StoredLesson>(lesson: Stored, closures: Closure[], zone: Zone) {
  const { date, startTime } = lesson;
  const start = instantIn(zone, date, startTime);
  const closure = closures.find((each) => date + startTime >= each.firstDate + each.fromTime && date <= each.lastDate);
  const cancelNote = closure?.note ?? lesson.cancelNote;
  return {
    ...lesson,
    ...checkInWindow(start, lesson.durationMin),
    id: lessonId(lesson),
    startAt: start.toISOString(),
    cancelNote,
    isCancelled: cancelNote !== null,
    closureId: closure?.id ?? null,
  } satisfies Lesson;
}

/**
 * The lessons on `dates`, by time. Before `promisedFrom` only stored lessons count, since the weekly classes
 * may have been different then.
 */
export function lessonsOn(timetable: Timetable, dates: CalendarDate[], zone: Zone, promisedFrom: CalendarDate) {
  const stored = timetable.lessons.filter(({ date }) => dates.includes(date));
  const storedIds = new Set(stored.map(lessonId));
  const promised = dates
    .filter((date) => date >= promisedFrom)
    .flatMap((date) => {
      const weekday = isoWeekday(date);
      return timetable.classes.filter((weekly) => weekly.weekday === weekday).map((weekly) => lessonOn(weekly, date));
    })
    .filter((lesson) => !storedIds.has(lessonId(lesson)))
    .map((lesson) => ({ ...lesson, own: null, hasCheckIns: false }));
  return [...stored, ...promised]
    .filter(({ isDropped }) => !isDropped)
    .map((lesson) => timeLesson(lesson, timetable.closures, zone))
    .sort((first, second) => (first.startAt + first.id < second.startAt + second.id ? -1 : 1));
}

/**
 * A stored lesson once its class has changed to `weekly`, or been removed. One that has a check-in, or has really
 * started, stays as it was. One that is no longer held is only marked, so correcting a slip restores its confirmations.
 */
export function rescheduled<Stored extends StoredLesson & { hasCheckIns: boolean }>(
  lesson: Stored,
  weekly: TimetableClass | null,
  zone: Zone,
  now: Date,
): Stored {
  const start = instantIn(zone, lesson.date, lesson.startTime);
  const hasStarted = start <= now && !lesson.isDropped && !lesson.wasMovedLate;
  if (lesson.hasCheckIns || hasStarted || lesson.date < wallClock(zone, now).date) return lesson;
  if (weekly?.weekday !== isoWeekday(lesson.date)) return { ...lesson, isDropped: true };

  const moved = {
    ...lesson,
    ...detailsOf(weekly),
    instructorId: lesson.hasSubstitute ? lesson.instructorId : weekly.instructorId,
    wasMovedLate: instantIn(zone, lesson.date, weekly.startTime) <= now,
    isDropped: false,
  };
  return windowPhase(timeLesson(moved, [], zone), now) === 'closed' ? { ...lesson, isDropped: true } : moved;
}

type Slot = Pick<TimetableClass, 'weekday' | 'startTime' | 'title' | 'instructorId'>;

/** Two classes at one time are different ones only if their titles or their instructors differ. */
export function isSameClass(first: Slot, second: Slot): boolean {
  const key = (each: Slot) => [each.weekday, each.startTime, each.instructorId, each.title.toLowerCase()].join();
  return key(first) === key(second);
}

type DateRange = Pick<Closure, 'firstDate' | 'lastDate'>;

export function checkClosure({ firstDate, lastDate }: DateRange, today: CalendarDate): Problem | undefined {
  const limit = TIMETABLE_LIMITS.daysAhead;
  if (lastDate < firstDate) return { code: 'before_first_day' };
  if (lastDate < today) return { code: 'day_has_passed' };
  return lastDate > shiftDays(today, limit) ? { code: 'too_many_days_ahead', limit } : undefined;
}

export function checkExportRange(first: CalendarDate, last: CalendarDate): Problem | undefined {
  const limit = TIMETABLE_LIMITS.csvDays;
  if (last < first) return { code: 'before_first_day' };
  return last >= shiftDays(first, limit) ? { code: 'too_many_days', limit } : undefined;
}

/** A closure leaves alone the lessons that started before it was made. */
export function closureStart(firstDate: CalendarDate, zone: Zone, now: Date): Pick<Closure, 'firstDate' | 'fromTime'> {
  const { date, time } = wallClock(zone, now);
  return firstDate > date ? { firstDate, fromTime: '00:00' } : { firstDate: date, fromTime: time };
}
