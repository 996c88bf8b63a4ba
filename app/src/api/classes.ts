import type { CalendarDate } from '@jiu-jitsu/domain/calendar';
import type { Point } from '@jiu-jitsu/domain/geo';
import type { AthleteSummary } from '@jiu-jitsu/domain/schemas/athletes';
import type { WeeklyClass } from '@jiu-jitsu/domain/schemas/classes';

import { defineRead, keepAll, unnameItems } from './defineRead';
import { defineWrite } from './defineWrite';
import { route } from './route';

declare module './baseApi' {
  interface Tags {
    Classes: true;
  }
}

interface LessonKey {
  classId: string;
  date: CalendarDate;
}

export const isSameLesson = (first: LessonKey, second: LessonKey) =>
  first.classId === second.classId && first.date === second.date;

const NO_INSTRUCTOR = { instructorId: null, instructorName: null };

export const weeklyClassesRead = defineRead({
  request: (id: string) => route('GET /academies/:id/classes', { params: { id } }),
  tags: ['Classes', 'Academies'],
  withoutBlocked: unnameItems(({ instructorId }) => instructorId, NO_INSTRUCTOR),
});

export const scheduleRead = defineRead({
  request: ({ academyId, from }: { academyId: string; from?: CalendarDate }) =>
    route('GET /academies/:id/schedule', { params: { id: academyId }, query: { from } }),
  tags: ['Classes', 'Academies'],
  withoutBlocked: unnameItems(({ instructorId }) => instructorId, NO_INSTRUCTOR),
});

export const rosterRead = defineRead({
  request: ({ classId, date }: LessonKey) =>
    route('GET /classes/:id/attendance', { params: { id: classId }, query: { date } }),
  tags: ['Classes'],
  withoutBlocked: keepAll,
});

const classEditor = {
  label: 'classes.change',
  invalidates: ['Classes'],
  about: ({ title, academyId }: WeeklyClass) =>
    ({ name: title, link: { name: 'Schedule', params: { id: academyId } } }) as const,
} as const;

const classInput = ({ id, academyId, instructorName, ...input }: WeeklyClass) => input;

export const addClass = defineWrite({
  ...classEditor,
  kind: 'class.add',
  request: (weekly: WeeklyClass) =>
    route('POST /academies/:id/classes', {
      params: { id: weekly.academyId },
      body: { ...classInput(weekly), id: weekly.id },
    }),
  reopen: ({ academyId }) => ({ name: 'ClassEditor', params: { id: academyId } }),
});

export const changeClass = defineWrite({
  ...classEditor,
  kind: 'class.change',
  request: (weekly: WeeklyClass) => route('PUT /classes/:id', { params: { id: weekly.id }, body: classInput(weekly) }),
  reopen: ({ id, academyId }) => ({ name: 'ClassEditor', params: { id: academyId, classId: id } }),
});

export const removeClass = defineWrite({
  ...classEditor,
  kind: 'class.remove',
  request: ({ id }: WeeklyClass) => route('DELETE /classes/:id', { params: { id } }),
});

export const setConfirmed = defineWrite({
  kind: 'class.confirm',
  label: 'attendance.change',
  request: ({ classId, date, isConfirmed }: LessonKey & { title: string; isConfirmed: boolean }) =>
    route(`POST /classes/:id/${isConfirmed ? 'confirm' : 'withdraw'}`, { params: { id: classId }, body: { date } }),
  invalidates: ['Classes'],
  about: ({ title, date }) => ({ name: title, date, link: { name: 'Academies' } }),
});

const LOGS_A_SESSION = ['Classes', 'Training', 'Me'] as const;

export const checkIn = defineWrite({
  kind: 'class.checkIn',
  label: 'attendance.change',
  needsConnection: true,
  request: ({ classId, ...body }: LessonKey & { location: Point | null }) =>
    route('POST /classes/:id/check-in', { params: { id: classId }, body }),
  invalidates: LOGS_A_SESSION,
});

export const tickStudent = defineWrite({
  kind: 'class.tick',
  label: 'attendance.change',
  request: ({
    classId,
    student,
    ...body
  }: LessonKey & { student: AthleteSummary; isPresent: boolean; tickedAt: string }) =>
    route('PUT /classes/:id/attendance/:userId', { params: { id: classId, userId: student.id }, body }),
  invalidates: LOGS_A_SESSION,
  about: ({ student, classId, date }) => ({
    name: student.displayName,
    date,
    link: { name: 'CheckIn', params: { classId, date } },
  }),
});
