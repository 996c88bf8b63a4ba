import { attendanceStatus } from '@jiu-jitsu/domain/attendance';
import type { CalendarDate } from '@jiu-jitsu/domain/calendar';
import type { RosterEntry, WeeklyClass } from '@jiu-jitsu/domain/schemas/classes';
import { useMemo } from 'react';

import {
  addClass,
  changeClass,
  isSameLesson,
  removeClass,
  rosterRead,
  tickStudent,
  weeklyClassesRead,
} from '@/api/classes';
import { useItems } from '@/components/PagedList';
import { useEveryPage, usePagedRead, useRead } from '@/hooks/useRead';
import { useWithQueuedWrites } from '@/hooks/useWrite';
import { overlay, recordOverlays, upsertById, type Shown } from '@/store/outbox/overlays';

type Classes = Shown<WeeklyClass>[];
type Students = Shown<RosterEntry>[];
const NONE: never[] = [];

const ON_CLASSES = recordOverlays<WeeklyClass>({ add: addClass, edit: changeClass, remove: removeClass });

export function useWeeklyClasses(academyId: string) {
  const query = useRead(weeklyClassesRead, academyId);
  const classes = useWithQueuedWrites<Classes>(query.currentData?.items ?? NONE, ON_CLASSES)
    .filter((weekly) => weekly.academyId === academyId)
    .sort((first, second) => first.weekday - second.weekday || first.startTime.localeCompare(second.startTime));
  return { query, classes };
}

export function useRoster(classId: string, date: CalendarDate) {
  const query = usePagedRead(rosterRead, { classId, date });
  useEveryPage(query);
  const lesson = query.currentData?.pages[0]?.lesson;
  const overlays = useMemo(
    () => [
      overlay(tickStudent, (students: Students, { student, isPresent, ...ticked }, isWaiting) => {
        if (!lesson || !isSameLesson(lesson, ticked)) return students;
        const hasConfirmed = students.some(({ id, hasConfirmed }) => id === student.id && hasConfirmed);
        if (!isPresent && !hasConfirmed) return students.filter(({ id }) => id !== student.id);
        const status = attendanceStatus(isPresent, lesson, new Date());
        return upsertById(students, { ...student, hasConfirmed, status, isWaiting });
      }),
    ],
    [lesson],
  );
  return { query, lesson, students: useWithQueuedWrites<Students>(useItems(query), overlays) };
}
