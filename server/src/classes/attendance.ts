import { ACADEMY_LIMITS } from '@jiu-jitsu/domain/academy';
import {
  attendanceStatus,
  CHECK_IN_MARGIN_MIN,
  CHECK_IN_RADIUS_M,
  metresTooFar,
  windowPhase,
} from '@jiu-jitsu/domain/attendance';
import { shiftDays, type CalendarDate } from '@jiu-jitsu/domain/calendar';
import type { Point } from '@jiu-jitsu/domain/geo';
import type { Attendance } from '@jiu-jitsu/domain/schemas/classes';

import { requireVisibleAthlete } from '../athletes/lookup';
import type { Db } from '../db/database';
import { ApiError, notFound } from '../http/errors';
import type { RequestContext } from '../http/route';
import { logClassSession, unlogClassSession } from '../progress/classSessions';
import type { Context } from '../services';
import { dateIn } from '../timeZones';
import { findLesson, requireLesson, storeLesson, type ClassAtAcademy, type Lesson } from './lessons';
import type { AttendanceRow } from './tables';

type Key = Pick<AttendanceRow, 'classId' | 'date' | 'athleteId'>;

const keyOf = ({ classId, date }: Lesson, athleteId: string): Key => ({ classId, date, athleteId });

function findAttendance(db: Db, key: Key): Promise<AttendanceRow | undefined> {
  return db
    .selectFrom('attendance')
    .selectAll()
    .where((row) => row.and(key))
    .executeTakeFirst();
}

async function deleteAttendance(db: Db, key: Key): Promise<void> {
  await db
    .deleteFrom('attendance')
    .where((row) => row.and(key))
    .execute();
}

async function record(
  { db, now }: Context,
  lesson: Lesson,
  athleteId: string,
  change: { hasConfirmed: true } | { checkedInAt: Date | null },
): Promise<Attendance> {
  const { classId, date } = lesson;
  await storeLesson(db, lesson);
  const { checkedInAt } = await db
    .insertInto('attendance')
    .values({ classId, date, athleteId, hasConfirmed: false, ...change })
    .onConflict((conflict) => conflict.columns(['classId', 'date', 'athleteId']).doUpdateSet(change))
    .returning('checkedInAt')
    .executeTakeFirstOrThrow();
  const status = attendanceStatus(checkedInAt !== null, lesson, now);
  return { id: `${classId}:${date}:${athleteId}`, classId, date, userId: athleteId, status };
}

/** Logs the training session the first time only, so that one which the student deleted stays deleted. */
async function markPresent(context: Context, lesson: Lesson, athleteId: string, at: Date): Promise<Attendance> {
  const key = keyOf(lesson, athleteId);
  const earlier = (await findAttendance(context.db, key))?.checkedInAt;
  if (!earlier) await logClassSession(context, { ...key, durationMin: lesson.durationMin });
  return record(context, lesson, athleteId, { checkedInAt: earlier ?? at });
}

function requireOpen(lesson: Lesson, at: Date): void {
  const phase = windowPhase(lesson, at);
  const minutes = CHECK_IN_MARGIN_MIN;
  const extra = { values: { minutes } };
  if (phase === 'early')
    throw new ApiError(422, 'too_early', `Check-in opens ${minutes} minutes before the class.`, extra);
  if (phase === 'closed')
    throw new ApiError(422, 'too_late', `Check-in closed ${minutes} minutes after the class.`, extra);
}

async function requireLessonNotOver({ db, now }: Context, weekly: ClassAtAcademy, date: CalendarDate): Promise<Lesson> {
  const lesson = await requireLesson(db, weekly, date, now);
  if (windowPhase(lesson, now) === 'closed') throw new ApiError(422, 'class_over', 'This class is over.');
  return lesson;
}

export async function confirm(
  context: RequestContext,
  weekly: ClassAtAcademy,
  date: CalendarDate,
): Promise<Attendance> {
  const limit = ACADEMY_LIMITS.confirmDaysAhead;
  if (date > shiftDays(dateIn(weekly.timeZone, context.now), limit)) {
    throw new ApiError(422, 'too_far_ahead', `A class can be confirmed ${limit} days ahead.`, { values: { limit } });
  }
  return record(context, await requireLessonNotOver(context, weekly, date), context.viewer.id, { hasConfirmed: true });
}

export async function withdraw(context: RequestContext, weekly: ClassAtAcademy, date: CalendarDate): Promise<void> {
  const key = { classId: weekly.id, date, athleteId: context.viewer.id };
  const attendance = await findAttendance(context.db, key);
  if (!attendance) return;
  if (attendance.checkedInAt) throw new ApiError(422, 'already_checked_in', 'You have checked in to this class.');
  await requireLessonNotOver(context, weekly, date);
  await deleteAttendance(context.db, key);
}

/** A window can reach across midnight, so today's date also names the open lesson of the day before or after. */
async function lessonToCheckIn({ db, now }: Context, weekly: ClassAtAcademy, date: CalendarDate): Promise<Lesson> {
  if (date === dateIn(weekly.timeZone, now)) {
    for (const days of [0, -1, 1]) {
      const lesson = await findLesson(db, weekly, shiftDays(date, days), now);
      if (lesson && windowPhase(lesson, now) === 'open') return lesson;
    }
  }
  return requireLesson(db, weekly, date, now);
}

export async function checkIn(
  context: RequestContext,
  weekly: ClassAtAcademy,
  date: CalendarDate,
  location: Point | null,
): Promise<Attendance> {
  const lesson = await lessonToCheckIn(context, weekly, date);
  requireOpen(lesson, context.now);
  if (!location) throw new ApiError(422, 'location_needed', 'Without your location, ask the admin to check you in.');
  const metres = metresTooFar(location, weekly);
  if (metres !== null) {
    const limit = CHECK_IN_RADIUS_M;
    throw new ApiError(422, 'too_far_away', `You are ${metres} m from the academy; check in within ${limit} m.`, {
      values: { metres, limit },
    });
  }
  return markPresent(context, lesson, context.viewer.id, context.now);
}

async function requireFollower(context: RequestContext, academyId: string, athleteId: string): Promise<void> {
  await requireVisibleAthlete(context, athleteId);
  const follow = await context.db
    .selectFrom('follows')
    .select('athleteId')
    .where((row) => row.and({ academyId, athleteId }))
    .executeTakeFirst();
  if (!follow) throw notFound();
}

/** The admin's tick or its removal, judged at `tickedAt`, since it may have waited for a signal. */
export async function tick(
  context: RequestContext,
  weekly: ClassAtAcademy,
  athleteId: string,
  { date, isPresent, tickedAt }: { date: CalendarDate; isPresent: boolean; tickedAt?: string },
): Promise<void> {
  const { db, now } = context;
  const at = tickedAt && new Date(tickedAt) < now ? new Date(tickedAt) : now;
  const lesson = await requireLesson(db, weekly, date, at);
  requireOpen(lesson, at);
  const key = keyOf(lesson, athleteId);
  const listed = await findAttendance(db, key);

  if (isPresent) {
    if (!listed) await requireFollower(context, weekly.academyId, athleteId);
    await markPresent(context, lesson, athleteId, at);
  } else if (listed?.checkedInAt) {
    await unlogClassSession(context, key);
    if (listed.hasConfirmed) await record(context, lesson, athleteId, { checkedInAt: null });
    else await deleteAttendance(db, key);
  }
}
