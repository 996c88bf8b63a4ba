import { checkInWindow, type CheckInWindow } from '@jiu-jitsu/domain/attendance';
import { isoWeekday, type CalendarDate } from '@jiu-jitsu/domain/calendar';

import type { AcademyRow } from '../academies/tables';
import type { Db } from '../db/database';
import { ApiError, notFound } from '../http/errors';
import { instantAt } from '../timeZones';
import type { ClassRow, LessonRow } from './tables';

/** A class on one date, with the instants that its academy's time zone gives it. */
export interface Lesson extends LessonRow, CheckInWindow {
  startAt: string;
}

export type ClassAtAcademy = ClassRow & Pick<AcademyRow, 'ownerId' | 'timeZone' | 'lat' | 'lng'>;

export function timeLesson(lesson: LessonRow, timeZone: string): Lesson {
  const start = instantAt(timeZone, lesson.date, lesson.startTime);
  return { ...lesson, startAt: start.toISOString(), ...checkInWindow(start, lesson.durationMin) };
}

export function lessonOn(weekly: Omit<ClassRow, 'weekday' | 'removedAt'>, date: CalendarDate): LessonRow {
  const { id, academyId, title, startTime, durationMin, instructorId } = weekly;
  return { classId: id, date, academyId, title, startTime, durationMin, instructorId };
}

/** A class, removed or not. A write holds it until the commit, so that attendance and edits take turns. */
export async function requireClass(db: Db, id: string): Promise<ClassAtAcademy> {
  const found = await db
    .selectFrom('classes')
    .innerJoin('academies', 'academies.id', 'academyId')
    .selectAll('classes')
    .select(['ownerId', 'timeZone', 'lat', 'lng'])
    .where('classes.id', '=', id)
    .$if(db.isTransaction, (query) => query.forNoKeyUpdate('classes'))
    .executeTakeFirst();
  if (!found) throw notFound();
  return found;
}

export async function requireOwnClass(db: Db, id: string, ownerId: string): Promise<ClassAtAcademy> {
  const found = await requireClass(db, id);
  if (found.ownerId !== ownerId) throw notFound();
  return found;
}

/** The stored lesson if there is one, or else the one that the weekly schedule promised at `at`. */
export async function findLesson(db: Db, weekly: ClassAtAcademy, date: CalendarDate, at: Date): Promise<Lesson | null> {
  const stored = await db
    .selectFrom('lessons')
    .selectAll()
    .where((row) => row.and({ classId: weekly.id, date }))
    .executeTakeFirst();
  const isScheduled = isoWeekday(date) === weekly.weekday && (weekly.removedAt === null || weekly.removedAt > at);
  return stored || isScheduled ? timeLesson(stored ?? lessonOn(weekly, date), weekly.timeZone) : null;
}

export async function requireLesson(db: Db, weekly: ClassAtAcademy, date: CalendarDate, at: Date): Promise<Lesson> {
  const lesson = await findLesson(db, weekly, date, at);
  if (!lesson) throw new ApiError(422, 'no_class_that_day', `This class is not held on ${date}.`);
  return lesson;
}

export async function storeLesson(db: Db, lesson: Lesson): Promise<void> {
  await db
    .insertInto('lessons')
    .values(lessonOn({ ...lesson, id: lesson.classId }, lesson.date))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
