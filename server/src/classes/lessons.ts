import { windowPhase } from '@jiu-jitsu/domain/attendance';
import { isoWeekday, shiftDays, type CalendarDate } from '@jiu-jitsu/domain/calendar';
import type { Role } from '@jiu-jitsu/domain/members';
import type { Closure, StoredLesson } from '@jiu-jitsu/domain/schemas/classes';
import { lessonOn, timeLesson, TIMETABLE_LIMITS, type Lesson, type LessonKey } from '@jiu-jitsu/domain/timetable';
import { sql } from 'kysely';

import type { AcademyRow } from '../academies/tables';
import type { Db } from '../db/database';
import { ApiError, notFound } from '../http/errors';
import type { RequestContext } from '../http/route';
import { requireRole } from '../members/roles';
import type { Context } from '../services';
import { dateIn, zoneNamed } from '../timeZones';
import type { ClassRow } from './tables';

export type ClassAtAcademy = ClassRow & { academy: AcademyRow };

/** Whether somebody has checked in to the `lessons` row. */
export const HAS_CHECK_INS = sql<boolean>`exists (
  select from attendance as came
  where (came.class_id, came.date) = (lessons.class_id, lessons.date) and came.checked_in_at is not null)`;

export const isLesson = ({ classId, date }: LessonKey) => sql<boolean>`(class_id = ${classId} and date = ${date})`;

/**
 * A class, removed or not, at an academy where the viewer has at least the role `least`.
 * A write holds the academy until its commit: staff alone, and students together. So attendance and edits take turns.
 */
export async function requireClass(context: RequestContext, id: string, least: Role): Promise<ClassAtAcademy> {
  const { db } = context;
  const found = db.selectFrom('classes').where('id', '=', id);
  const academy =
    least === 'visitor'
      ? await db
          .selectFrom('academies')
          .selectAll()
          .where('id', '=', found.select('academyId'))
          .$if(db.isTransaction, (query) => query.forShare())
          .executeTakeFirstOrThrow(notFound)
      : await requireRole(
          context,
          (await found.select('academyId').executeTakeFirstOrThrow(notFound)).academyId,
          least,
        );
  // Read after the lock, since an edit may have been waited for.
  return { ...(await found.selectAll().executeTakeFirstOrThrow(notFound)), academy };
}

export function closuresFrom(db: Db, academyId: string, date: CalendarDate): Promise<Closure[]> {
  return db
    .selectFrom('closures')
    .select(['id', 'firstDate', 'fromTime', 'lastDate', 'note'])
    .where('academyId', '=', academyId)
    .where('lastDate', '>=', date)
    .orderBy('firstDate')
    .orderBy('id')
    .execute();
}

/** The stored lesson if there is one, or else the one that the weekly schedule promised at `at`. */
export async function findLesson(db: Db, weekly: ClassAtAcademy, date: CalendarDate, at: Date): Promise<Lesson | null> {
  const stored = await db
    .selectFrom('lessons')
    .selectAll()
    .where(isLesson({ classId: weekly.id, date }))
    .executeTakeFirst();
  const isScheduled = isoWeekday(date) === weekly.weekday && (weekly.removedAt === null || weekly.removedAt > at);
  if (stored ? stored.isDropped : !isScheduled) return null;
  const closures = await closuresFrom(db, weekly.academyId, date);
  return timeLesson(stored ?? lessonOn(weekly, date), closures, zoneNamed(weekly.academy.timeZone));
}

export async function requireLesson(db: Db, weekly: ClassAtAcademy, date: CalendarDate, at: Date): Promise<Lesson> {
  const lesson = await findLesson(db, weekly, date, at);
  if (!lesson) throw new ApiError(422, 'no_class_that_day', `This class is not held on ${date}.`);
  return lesson;
}

/** A lesson that is neither over nor too far ahead to plan for. */
export async function requireComingLesson({ db, now }: Context, weekly: ClassAtAcademy, date: CalendarDate) {
  const limit = TIMETABLE_LIMITS.daysAhead;
  if (date > shiftDays(dateIn(weekly.academy.timeZone, now), limit)) {
    throw new ApiError(422, 'too_far_ahead', `A class can be planned ${limit} days ahead.`, { values: { limit } });
  }
  const lesson = await requireLesson(db, weekly, date, now);
  if (windowPhase(lesson, now) === 'closed') throw new ApiError(422, 'class_over', 'This class is over.');
  return lesson;
}

export function refuseCancelled({ isCancelled }: Lesson): void {
  if (isCancelled) throw new ApiError(422, 'lesson_cancelled', 'This class is cancelled on that date.');
}

/** Stores the lesson as its class promises it, unless it is stored already, and then applies `changes`. */
export async function storeLesson(db: Db, weekly: ClassRow, date: CalendarDate, changes?: Partial<StoredLesson>) {
  await db
    .insertInto('lessons')
    .values({ ...lessonOn(weekly, date), ...changes, academyId: weekly.academyId })
    .onConflict((conflict) =>
      changes ? conflict.columns(['classId', 'date']).doUpdateSet(changes) : conflict.doNothing(),
    )
    .execute();
}
