import { checkInWindow } from '@jiu-jitsu/domain/attendance';
import { isoWeekday, shiftDays, type CalendarDate } from '@jiu-jitsu/domain/calendar';
import { dateAt, instantIn, zoneFrom } from '@jiu-jitsu/domain/localTime';
import type { Academy } from '@jiu-jitsu/domain/schemas/academies';
import type { ScheduledLesson, WeeklyClass } from '@jiu-jitsu/domain/schemas/classes';
import { useMemo } from 'react';

import { addClass, changeClass, isSameLesson, removeClass, scheduleRead, setConfirmed } from '@/api/classes';
import { useRead } from '@/hooks/useRead';
import { useWithQueuedWrites } from '@/hooks/useWrite';
import { overlay, type Shown } from '@/store/outbox/overlays';

type Lessons = Shown<ScheduledLesson>[];

/** A change leaves alone the lessons that have started. */
const withoutComing = (lessons: Lessons, { id }: WeeklyClass) =>
  lessons.filter(({ classId, startAt }) => classId !== id || new Date(startAt) <= new Date());

function overlaysFor(academyId: string, utcOffsets: Academy['utcOffsets'], from?: CalendarDate) {
  function withClass(lessons: Lessons, weekly: WeeklyClass, isWaiting: boolean): Lessons {
    const today = dateAt({ utcOffsets }, new Date());
    const first = from ?? today;
    const date = shiftDays(first, (weekly.weekday - isoWeekday(first) + 7) % 7);
    const key = { classId: weekly.id, date };
    const kept = withoutComing(lessons, weekly);
    if (weekly.academyId !== academyId || date < today || kept.some((each) => isSameLesson(each, key))) return kept;

    const start = instantIn(zoneFrom(utcOffsets), date, weekly.startTime);
    const lesson = {
      ...weekly,
      ...key,
      ...checkInWindow(start, weekly.durationMin),
      id: `${weekly.id}:${date}`,
      startAt: start.toISOString(),
      ownStatus: lessons.find((each) => isSameLesson(each, key))?.ownStatus ?? null,
      isWaiting,
    };
    return [...kept, lesson].sort((a, b) => Date.parse(a.startAt) - Date.parse(b.startAt));
  }

  return [
    overlay(addClass, withClass),
    overlay(changeClass, withClass),
    overlay(removeClass, withoutComing),
    overlay(setConfirmed, (lessons: Lessons, change, isWaiting): Lessons => {
      const ownStatus = change.isConfirmed ? 'confirmed' : null;
      return lessons.map((lesson) =>
        isSameLesson(lesson, change) && lesson.ownStatus !== 'checked_in'
          ? { ...lesson, ownStatus, isWaiting }
          : lesson,
      );
    }),
  ];
}

/** Seven days of lessons, starting today unless `from` is given, with the queued changes. */
export function useLessons({ id: academyId, utcOffsets }: Academy, from?: CalendarDate) {
  const query = useRead(scheduleRead, { academyId, from });
  const overlays = useMemo(() => overlaysFor(academyId, utcOffsets, from), [academyId, utcOffsets, from]);
  return { query, lessons: useWithQueuedWrites<Lessons | undefined>(query.currentData?.items, overlays) ?? [] };
}
