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
import type { Lesson } from '@jiu-jitsu/domain/timetable';
import { sql } from 'kysely';

import { ApiError } from '../http/errors';
import type { RequestContext } from '../http/route';
import { recordOf } from '../members/admit';
import { findOwnRecord } from '../members/lookup';
import { staffIds } from '../members/roles';
import type { MemberRow } from '../members/tables';
import { publish } from '../realtime/publish';
import type { Context } from '../services';
import { dateIn } from '../timeZones';
import { logAttendance } from './history';
import {
  findLesson,
  isLesson,
  refuseCancelled,
  requireComingLesson,
  requireLesson,
  storeLesson,
  type ClassAtAcademy,
} from './lessons';
import type { AttendanceRow } from './tables';

export const isEntry = (classId: string, date: CalendarDate, member: MemberRow) =>
  sql<boolean>`(${isLesson({ classId, date })} and member_id = ${member.id})`;

/** Has open class lists, and the student's own timetable, fetched again. */
export async function announceEntry(context: Context, { academy }: ClassAtAcademy, member: MemberRow): Promise<void> {
  await publish(context, await staffIds(context.db, academy), { type: 'attendance:update' });
  await publish(context, [member.athleteId], { type: 'timetable:update' });
}

/** Puts the member on the lesson's list: checked in at `checkedInAt`, or confirmed if that is null. */
export async function addEntry(
  context: Context,
  weekly: ClassAtAcademy,
  { classId, date }: Lesson,
  member: MemberRow,
  { checkedInAt, isOwnVisit }: Pick<AttendanceRow, 'checkedInAt' | 'isOwnVisit'>,
) {
  await storeLesson(context.db, weekly, date);
  await announceEntry(context, weekly, member);
  return context.db
    .insertInto('attendance')
    .values({
      classId,
      date,
      memberId: member.id,
      hasConfirmed: !checkedInAt,
      checkedInAt,
      isOwnVisit,
      loggedFor: null,
    })
    .onConflict((conflict) =>
      conflict.columns(['classId', 'date', 'memberId']).doUpdateSet({
        hasConfirmed: sql`attendance.has_confirmed or excluded.has_confirmed`,
        checkedInAt: sql`greatest(attendance.checked_in_at, excluded.checked_in_at)`,
        isOwnVisit: sql`attendance.is_own_visit or excluded.is_own_visit`,
      }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

async function addOwnEntry(context: RequestContext, weekly: ClassAtAcademy, lesson: Lesson, checkedInAt: Date | null) {
  const { classId, date } = lesson;
  const userId = context.viewer.id;
  refuseCancelled(lesson);
  const member = await recordOf(context, weekly.academyId, userId);
  const entry = await addEntry(context, weekly, lesson, member, { checkedInAt, isOwnVisit: checkedInAt !== null });
  if (checkedInAt) await logAttendance(context, member, lesson);
  const status = attendanceStatus(entry.checkedInAt !== null, lesson, context.now);
  return { id: `${lesson.id}:${userId}`, classId, date, userId, status } satisfies Attendance;
}

export async function confirm(context: RequestContext, weekly: ClassAtAcademy, date: CalendarDate) {
  return addOwnEntry(context, weekly, await requireComingLesson(context, weekly, date), null);
}

export async function withdraw(context: RequestContext, weekly: ClassAtAcademy, date: CalendarDate): Promise<void> {
  const { db, viewer, now } = context;
  const member = await findOwnRecord(db, weekly.academyId, viewer.id);
  if (!member) return;
  // A refusal below undoes this, with the rest of the transaction.
  const entry = await db
    .deleteFrom('attendance')
    .where(isEntry(weekly.id, date, member))
    .returningAll()
    .executeTakeFirst();
  if (!entry) return;
  if (entry.checkedInAt) throw new ApiError(422, 'already_checked_in', 'You have checked in to this class.');
  if (await findLesson(db, weekly, date, now)) await requireComingLesson(context, weekly, date);
  await announceEntry(context, weekly, member);
}

export function tooEarly(): ApiError {
  const minutes = CHECK_IN_MARGIN_MIN;
  return new ApiError(422, 'too_early', `Check-in opens ${minutes} minutes before the class.`, { values: { minutes } });
}

/** A window can reach across midnight, so today's date also names the open lesson of the day before or after. */
async function lessonToCheckIn({ db, now }: Context, weekly: ClassAtAcademy, date: CalendarDate): Promise<Lesson> {
  if (date === dateIn(weekly.academy.timeZone, now)) {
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
) {
  const lesson = await lessonToCheckIn(context, weekly, date);
  refuseCancelled(lesson);
  const phase = windowPhase(lesson, context.now);
  if (phase === 'early') throw tooEarly();
  if (phase === 'closed') {
    const minutes = CHECK_IN_MARGIN_MIN;
    throw new ApiError(422, 'too_late', `Check-in closed ${minutes} minutes after the class.`, { values: { minutes } });
  }
  if (!location) throw new ApiError(422, 'location_needed', 'Without your location, ask the admin to check you in.');
  const metres = metresTooFar(location, weekly.academy);
  if (metres !== null) {
    const limit = CHECK_IN_RADIUS_M;
    throw new ApiError(422, 'too_far_away', `You are ${metres} m from the academy; check in within ${limit} m.`, {
      values: { metres, limit },
    });
  }
  return addOwnEntry(context, weekly, lesson, context.now);
}
