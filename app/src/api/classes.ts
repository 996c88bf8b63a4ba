import type { CalendarDate } from '@jiu-jitsu/domain/calendar';
import type { Point } from '@jiu-jitsu/domain/geo';
import type { AthleteSummary } from '@jiu-jitsu/domain/schemas/athletes';
import type { Attendance, Roster, ScheduledLesson, WeeklyClass } from '@jiu-jitsu/domain/schemas/classes';
import type { Page } from '@jiu-jitsu/domain/schemas/common';

import { defineWrite } from '@/store/outbox/defineWrite';

import { academyPath } from './academies';
import { baseApi, BY_CURSOR } from './baseApi';

const classPath = (id: string) => `/classes/${encodeURIComponent(id)}`;

interface LessonKey {
  classId: string;
  date: CalendarDate;
}

export const isSameLesson = (first: LessonKey, second: LessonKey) =>
  first.classId === second.classId && first.date === second.date;

export const { useWeeklyClassesQuery, useScheduleQuery, useRosterInfiniteQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    weeklyClasses: build.query<Page<WeeklyClass>, string>({
      query: (academyId) => ({ url: `${academyPath(academyId)}/classes` }),
      providesTags: ['Classes', 'Academies'],
    }),
    schedule: build.query<Page<ScheduledLesson>, { academyId: string; from?: CalendarDate }>({
      query: ({ academyId, from }) => ({ url: `${academyPath(academyId)}/schedule`, params: { from } }),
      providesTags: ['Classes', 'Academies'],
    }),
    roster: build.infiniteQuery<Roster, LessonKey, string>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg: { classId, date }, pageParam }) => ({
        url: `${classPath(classId)}/attendance`,
        params: { date, cursor: pageParam },
      }),
      providesTags: ['Classes'],
    }),
  }),
});

const classEditor = {
  label: 'classes.change',
  invalidates: ['Classes'],
  typedText: ({ title }: WeeklyClass) => title,
} as const;

export const addClass = defineWrite<WeeklyClass, WeeklyClass>({
  ...classEditor,
  kind: 'class.add',
  request: (data) => ({ method: 'POST', url: `${academyPath(data.academyId)}/classes`, data }),
  reopen: ({ academyId }) => ({ name: 'ClassEditor', params: { id: academyId } }),
});

export const changeClass = defineWrite<WeeklyClass, WeeklyClass>({
  ...classEditor,
  kind: 'class.change',
  request: (data) => ({ method: 'PUT', url: classPath(data.id), data }),
  reopen: ({ id, academyId }) => ({ name: 'ClassEditor', params: { id: academyId, classId: id } }),
});

export const removeClass = defineWrite<WeeklyClass>({
  ...classEditor,
  kind: 'class.remove',
  request: ({ id }) => ({ method: 'DELETE', url: classPath(id) }),
});

export const setConfirmed = defineWrite<LessonKey & { title: string; isConfirmed: boolean }, unknown>({
  kind: 'class.confirm',
  label: 'attendance.change',
  request: ({ classId, date, isConfirmed }) => ({
    method: 'POST',
    url: `${classPath(classId)}/${isConfirmed ? 'confirm' : 'withdraw'}`,
    data: { date },
  }),
  invalidates: ['Classes'],
  typedText: ({ title }) => title,
});

const LOGS_A_SESSION = ['Classes', 'Training', 'Me'] as const;

export const checkIn = defineWrite<LessonKey & { location: Point | null }, Attendance>({
  kind: 'class.checkIn',
  label: 'attendance.change',
  needsConnection: true,
  request: ({ classId, ...data }) => ({ method: 'POST', url: `${classPath(classId)}/check-in`, data }),
  invalidates: LOGS_A_SESSION,
});

export const tickStudent = defineWrite<LessonKey & { student: AthleteSummary; isPresent: boolean; tickedAt: string }>({
  kind: 'class.tick',
  label: 'attendance.change',
  request: ({ classId, student, ...data }) => ({
    method: 'PUT',
    url: `${classPath(classId)}/attendance/${student.id}`,
    data,
  }),
  invalidates: LOGS_A_SESSION,
  typedText: ({ student }) => student.displayName,
});
