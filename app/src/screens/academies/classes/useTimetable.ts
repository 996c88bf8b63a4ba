import { attendanceStatus, CORRECTION_DAYS, type AttendanceStatus } from '@jiu-jitsu/domain/attendance';
import { shiftDays, type CalendarDate } from '@jiu-jitsu/domain/calendar';
import { dateAt, zoneFrom, type Zone } from '@jiu-jitsu/domain/localTime';
import { hasRole } from '@jiu-jitsu/domain/members';
import type { Academy } from '@jiu-jitsu/domain/schemas/academies';
import type { Timetable, TimetableClass } from '@jiu-jitsu/domain/schemas/classes';
import {
  closureStart,
  isSameLesson,
  lessonId,
  lessonOn,
  lessonsOn,
  mondayOf,
  RECENT_DAYS,
  rescheduled,
  SPILL_OVER_DAYS,
  UNSET_DETAILS,
  type Lesson,
  type LessonKey,
} from '@jiu-jitsu/domain/timetable';
import { useMemo } from 'react';

import {
  addClass,
  changeClass,
  closeAcademy,
  removeClass,
  reopenAcademy,
  setCancelled,
  setConfirmed,
  setSubstitute,
  timetableRead,
} from '@/api/classes';
import { changesIn } from '@/api/defineWrite';
import { useNow } from '@/hooks/useNow';
import { useRead } from '@/hooks/useRead';
import { useWithQueuedWrites } from '@/hooks/useWrite';
import { overlay, upsertById, withoutId, type Shown } from '@/store/outbox/overlays';

export type ShownLesson = Shown<Lesson> & { instructorName?: string; ownStatus: AttendanceStatus | null };

/** `waitingIds` are the classes, lessons and closures whose change has not been sent. */
type Planned = Timetable & { waitingIds?: string[] };
type Stored = Timetable['lessons'][number];

const marking = (planned: Planned, id: string, isWaiting: boolean): Planned =>
  isWaiting ? { ...planned, waitingIds: [...(planned.waitingIds ?? []), id] } : planned;

function withClass(planned: Planned, id: string, weekly: TimetableClass | null, zone: Zone): Planned {
  return {
    ...planned,
    classes: weekly ? upsertById(planned.classes, weekly) : withoutId(planned.classes, id),
    lessons: planned.lessons.map((each) => (each.classId === id ? rescheduled(each, weekly, zone, new Date()) : each)),
  };
}

function withLesson(planned: Planned, key: LessonKey, isWaiting: boolean, change: (lesson: Stored) => Partial<Stored>) {
  const weekly = planned.classes.find(({ id }) => id === key.classId);
  const lesson =
    planned.lessons.find((each) => isSameLesson(each, key)) ??
    (weekly && { ...lessonOn(weekly, key.date), own: null, hasCheckIns: false });
  if (!lesson) return planned;
  const lessons = [...planned.lessons.filter((each) => each !== lesson), { ...lesson, ...change(lesson) }];
  return marking({ ...planned, lessons }, lessonId(key), isWaiting);
}

const overlaysFor = (ownId: string, zone: Zone) => [
  overlay(addClass, (planned: Planned, { academyId, ...weekly }, isWaiting) =>
    academyId === ownId
      ? marking(withClass(planned, weekly.id, { ...UNSET_DETAILS, ...weekly }, zone), weekly.id, isWaiting)
      : planned,
  ),
  overlay(changeClass, (planned: Planned, edit, isWaiting) => {
    const weekly = planned.classes.find(({ id }) => id === edit.id);
    if (!weekly) return planned;
    return marking(withClass(planned, weekly.id, { ...weekly, ...changesIn(edit) }, zone), weekly.id, isWaiting);
  }),
  overlay(removeClass, (planned: Planned, { id }) => withClass(planned, id, null, zone)),
  overlay(setCancelled, (planned: Planned, input, isWaiting) =>
    withLesson(planned, input, isWaiting, () => ({ cancelNote: input.note })),
  ),
  overlay(setSubstitute, (planned: Planned, input, isWaiting) =>
    withLesson(planned, input, isWaiting, () => ({ instructorId: input.instructorId, hasSubstitute: true })),
  ),
  overlay(setConfirmed, (planned: Planned, input, isWaiting) =>
    withLesson(planned, input, isWaiting, ({ own }) =>
      own === 'checked_in' ? {} : { own: input.isConfirmed ? 'confirmed' : null },
    ),
  ),
  overlay(closeAcademy, (planned: Planned, { academyId, ...input }, isWaiting) => {
    if (academyId !== ownId) return planned;
    const closures = upsertById(planned.closures, { ...input, ...closureStart(input.firstDate, zone, new Date()) });
    return marking({ ...planned, closures }, input.id, isWaiting);
  }),
  overlay(reopenAcademy, (planned: Planned, { id }) => ({ ...planned, closures: withoutId(planned.closures, id) })),
];

export const isStaff = ({ role }: Academy) => hasRole(role, 'coach');

/** Which read holds the week of `date`. One read holds this week and all later ones, so they open with no signal. */
export function weekToRead(academy: Academy, date: CalendarDate | undefined, now: Date) {
  const monday = date && mondayOf(date);
  const isOld = monday && monday < shiftDays(dateAt(academy, now), -RECENT_DAYS);
  return { academyId: academy.id, from: isOld ? monday : undefined };
}

/** An academy's timetable for the week of `date`, or else from this week on, with the queued changes. */
export function useTimetable(academy: Academy, date?: CalendarDate) {
  const now = useNow();
  const today = dateAt(academy, now);
  const query = useRead(timetableRead, weekToRead(academy, date, now));
  const zone = useMemo(() => zoneFrom(academy.utcOffsets), [academy.utcOffsets]);
  const overlays = useMemo(() => overlaysFor(academy.id, zone), [academy.id, zone]);
  const timetable = useWithQueuedWrites<Planned | undefined>(query.currentData, overlays);

  function lessonsFor(dates: CalendarDate[]): ShownLesson[] {
    if (!timetable) return [];
    const promisedFrom = shiftDays(today, isStaff(academy) ? -CORRECTION_DAYS : -SPILL_OVER_DAYS);
    return lessonsOn(timetable, dates, zone, promisedFrom).map((lesson) => ({
      ...lesson,
      instructorName: timetable.instructors.find(({ id }) => id === lesson.instructorId)?.displayName,
      ownStatus: lesson.own && attendanceStatus(lesson.own === 'checked_in', lesson, now),
      isWaiting: timetable.waitingIds?.some((id) => [lesson.id, lesson.classId, lesson.closureId].includes(id)),
    }));
  }

  return { query, timetable, lessonsFor, now, today, zone };
}
