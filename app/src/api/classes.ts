import type { CalendarDate } from '@jiu-jitsu/domain/calendar';
import type { Point } from '@jiu-jitsu/domain/geo';
import type { NearbyLesson, NearbyQuery, NewClosure, TimetableClass } from '@jiu-jitsu/domain/schemas/classes';
import type { LessonKey } from '@jiu-jitsu/domain/timetable';

import { defineRead, keepAll } from './defineRead';
import { changesIn, defineWrite, type Edit, type WriteSubject } from './defineWrite';
import { route } from './route';

declare module './baseApi' {
  interface Tags {
    Classes: true;
    Attendance: true;
  }
}

/** Without `from`, the recent days and all that is planned. With it, that week. */
interface AcademyWeek {
  academyId: string;
  from?: CalendarDate;
}

export const timetableRead = defineRead({
  request: ({ academyId, from }: AcademyWeek) =>
    route('GET /academies/:id/timetable', { params: { id: academyId }, query: { from } }),
  tags: ['Classes', 'Academies'],
  withoutBlocked: (timetable, isBlocked) => ({
    ...timetable,
    instructors: timetable.instructors.filter(({ id }) => !isBlocked(id)),
  }),
});

export const classListsRead = defineRead({
  request: ({ academyId, from }: AcademyWeek) =>
    route('GET /academies/:id/attendance', { params: { id: academyId }, query: { from } }),
  tags: ['Attendance'],
  withoutBlocked: keepAll,
});

export const regularsRead = defineRead({
  request: (id: string) => route('GET /academies/:id/regulars', { params: { id } }),
  tags: [],
  withoutBlocked: keepAll,
});

export const memberAttendanceRead = defineRead({
  request: ({ academyId, memberId, since }: { academyId: string; memberId: string; since?: CalendarDate }) =>
    route('GET /academies/:id/members/:memberId/attendance', { params: { id: academyId, memberId }, query: { since } }),
  tags: ['Attendance'],
  withoutBlocked: keepAll,
});

export const nearbyLessonsRead = defineRead({
  request: (query: NearbyQuery) => route('GET /lessons', { query }),
  tags: ['Classes'],
  withoutBlocked: keepAll,
});

export const attendanceFile = (id: string, query: { from: CalendarDate; to: CalendarDate }) =>
  route('GET /academies/:id/attendance.csv', { params: { id }, query });

export type AcademyClass = TimetableClass & { academyId: string };

/** A write that 0.1.0 queued has no `academyId`. */
export type NamedLesson = LessonKey & { title: string; academyId?: string };

const scheduleLink = (id: string | undefined, date?: CalendarDate): WriteSubject['link'] =>
  id ? { name: 'Schedule', params: { id, ...(date && { date }) } } : { name: 'Academies' };
const aboutLesson = ({ title, date, academyId }: NamedLesson) => ({
  name: title,
  date,
  link: scheduleLink(academyId, date),
});

const PLANS = ['Classes', 'Attendance', 'Meetups'] as const;
const classEditor = {
  label: 'classes.change',
  invalidates: PLANS,
  about: ({ title, academyId }: AcademyClass) => ({ name: title, link: scheduleLink(academyId) }),
} as const;

export const addClass = defineWrite({
  ...classEditor,
  kind: 'class.add',
  request: ({ academyId, ...body }: AcademyClass) =>
    route('POST /academies/:id/classes', { params: { id: academyId }, body }),
  reopen: ({ academyId }) => ({ name: 'ClassEditor', params: { id: academyId } }),
});

export const changeClass = defineWrite({
  ...classEditor,
  kind: 'class.change',
  request: ({ academyId, ...edit }: Edit<AcademyClass>) =>
    route('PATCH /classes/:id', { params: { id: edit.id }, body: changesIn(edit) }),
  reopen: ({ id, academyId }) => ({ name: 'ClassEditor', params: { id: academyId, classId: id } }),
});

export const removeClass = defineWrite({
  ...classEditor,
  kind: 'class.remove',
  request: ({ id }: AcademyClass) => route('DELETE /classes/:id', { params: { id } }),
});

/** A `note` of null undoes the cancellation. */
export const setCancelled = defineWrite({
  kind: 'lesson.cancel',
  label: 'classes.lessonChange',
  request: ({ classId: id, date, note }: NamedLesson & { note: string | null }) =>
    note === null
      ? route('POST /classes/:id/restore', { params: { id }, body: { date } })
      : route('POST /classes/:id/cancel', { params: { id }, body: { date, note } }),
  invalidates: PLANS,
  about: (input) => ({
    ...aboutLesson(input),
    details: [input.note === null ? 'classes.restore' : 'classes.cancelDate'],
  }),
  typedText: ({ note }) => note ?? undefined,
});

export const setSubstitute = defineWrite({
  kind: 'lesson.instructor',
  label: 'classes.lessonChange',
  request: ({ classId, date, instructorId }: NamedLesson & { instructorId: string | null }) =>
    route('PUT /classes/:id/instructor', { params: { id: classId }, body: { date, instructorId } }),
  invalidates: PLANS,
  about: (input) => ({ ...aboutLesson(input), details: ['classes.substitute'] }),
});

type AcademyClosure = Required<NewClosure> & { academyId: string };
const closing = {
  invalidates: PLANS,
  about: ({ academyId, firstDate }: AcademyClosure) => ({ date: firstDate, link: scheduleLink(academyId, firstDate) }),
};

export const closeAcademy = defineWrite({
  ...closing,
  kind: 'academy.close',
  label: 'classes.close',
  request: ({ academyId, ...body }: AcademyClosure) =>
    route('POST /academies/:id/closures', { params: { id: academyId }, body }),
  typedText: ({ note }) => note,
});

export const reopenAcademy = defineWrite({
  ...closing,
  kind: 'academy.reopen',
  label: 'classes.reopen',
  request: ({ academyId, id }: AcademyClosure) =>
    route('DELETE /academies/:id/closures/:closureId', { params: { id: academyId, closureId: id } }),
});

export interface Confirmation extends LessonKey, Pick<NearbyLesson, 'title' | 'startAt' | 'durationMin' | 'academy'> {
  isConfirmed: boolean;
}

/** One that 0.1.0 queued names only the lesson. */
type QueuedConfirmation = Partial<Confirmation> & Pick<Confirmation, 'classId' | 'date' | 'title' | 'isConfirmed'>;

export const setConfirmed = defineWrite({
  kind: 'class.confirm',
  label: 'attendance.change',
  request: ({ classId, date, isConfirmed }: QueuedConfirmation) =>
    route(`POST /classes/:id/${isConfirmed ? 'confirm' : 'withdraw'}`, { params: { id: classId }, body: { date } }),
  invalidates: PLANS,
  about: (input) => aboutLesson({ ...input, academyId: input.academy?.id }),
});

export const checkIn = defineWrite({
  kind: 'class.checkIn',
  label: 'attendance.change',
  needsConnection: true,
  request: ({ classId, ...body }: LessonKey & { location: Point | null }) =>
    route('POST /classes/:id/check-in', { params: { id: classId }, body }),
  invalidates: ['Classes', 'Attendance', 'Training', 'Me'],
});

interface StudentTick extends LessonKey {
  academyId?: string;
  /** The id is a member's record's, or an athlete's. */
  student: { id: string; displayName: string };
  isPresent: boolean;
  tickedAt: string;
}

export const tickStudent = defineWrite({
  kind: 'class.tick',
  label: 'attendance.change',
  request: ({ classId, student, academyId, ...body }: StudentTick) =>
    route('PUT /classes/:id/attendance/:userId', { params: { id: classId, userId: student.id }, body }),
  invalidates: ['Attendance', 'Training', 'Me'],
  about: ({ student, ...lesson }) => aboutLesson({ ...lesson, title: student.displayName }),
});
