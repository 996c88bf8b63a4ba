// One member's attendance over time.
import type { CalendarDate } from '@jiu-jitsu/domain/calendar';
import type { MemberAttendance } from '@jiu-jitsu/domain/schemas/classes';
import { CalendarDate as DateSchema, Id } from '@jiu-jitsu/domain/schemas/common';
import { lessonId, type LessonKey } from '@jiu-jitsu/domain/timetable';
import { sql } from 'kysely';
import Type from 'typebox';

import type { AthleteRow } from '../athletes/tables';
import type { Db } from '../db/database';
import { keysetPaging } from '../http/paging';
import type { MemberRow } from '../members/tables';
import { logClassSessions, unlogClassSessions } from '../progress/classSessions';
import type { Context } from '../services';

const byLesson = keysetPaging(Type.Tuple([DateSchema, Id]));

/** The date on which the `members` row last came to a class. */
export const LAST_ATTENDED = sql<CalendarDate | null>`(
  select max(date) from attendance where member_id = members.id and checked_in_at is not null)`;

export const attendedLessons = (db: Db) =>
  db
    .selectFrom('attendance')
    .innerJoin('lessons', (join) =>
      join.onRef('lessons.classId', '=', 'attendance.classId').onRef('lessons.date', '=', 'attendance.date'),
    );

/** Brings the record's check-ins into its athlete's training log: that of one lesson, or all. */
export async function logAttendance(context: Context, member: MemberRow, only?: LessonKey): Promise<void> {
  if (!member.athleteId) return;
  const unlogged = context.db
    .updateTable('attendance')
    .set({ loggedFor: member.athleteId })
    .from('lessons')
    .whereRef('lessons.classId', '=', 'attendance.classId')
    .whereRef('lessons.date', '=', 'attendance.date')
    .where('memberId', '=', member.id)
    .where('loggedFor', 'is distinct from', member.athleteId)
    .where('checkedInAt', 'is not', null);
  const chosen = only
    ? unlogged.where('lessons.classId', '=', only.classId).where('lessons.date', '=', only.date)
    : unlogged;
  const visits = await chosen.returning(['lessons.classId', 'lessons.date', 'durationMin']).execute();
  if (visits.length > 0) await logClassSessions(context, member.athleteId, visits);
}

/** Takes out of the athlete's log what only their link to this record put there. */
export async function unlogAttendance(context: Context, { id, athleteId }: MemberRow): Promise<void> {
  if (!athleteId) return;
  const { db } = context;
  const visits = await db
    .selectFrom('attendance')
    .select(['classId', 'date'])
    .where((row) => row.and({ memberId: id, loggedFor: athleteId, isOwnVisit: false }))
    .execute();
  await db.updateTable('attendance').set({ loggedFor: null, isOwnVisit: false }).where('memberId', '=', id).execute();
  if (visits.length > 0) await unlogClassSessions(context, athleteId, visits);
}

export async function mergeAttendance({ db }: Context, kept: MemberRow, removed: MemberRow): Promise<void> {
  await sql`
    insert into attendance (class_id, date, member_id, has_confirmed, checked_in_at, is_own_visit, logged_for)
    select class_id, date, ${kept.id}, has_confirmed, checked_in_at, is_own_visit, logged_for
    from attendance where member_id = ${removed.id}
    on conflict (class_id, date, member_id) do update set
      has_confirmed = attendance.has_confirmed or excluded.has_confirmed,
      checked_in_at = greatest(attendance.checked_in_at, excluded.checked_in_at),
      is_own_visit = attendance.is_own_visit or excluded.is_own_visit,
      logged_for = coalesce(attendance.logged_for, excluded.logged_for)`.execute(db);
  await sql`
    insert into unticks (member_id, class_id, date, unticked_at)
    select ${kept.id}, class_id, date, unticked_at from unticks where member_id = ${removed.id}
    on conflict (member_id, class_id, date) do update set
      unticked_at = greatest(unticks.unticked_at, excluded.unticked_at)`.execute(db);
}

export async function forgetAttendance({ db }: Context, athlete: AthleteRow): Promise<void> {
  const records = db.selectFrom('members').select('id').where('athleteId', '=', athlete.id);
  await db.deleteFrom('attendance').where('memberId', 'in', records).execute();
  await db.deleteFrom('unticks').where('memberId', 'in', records).execute();
}

export async function attendanceOf(
  db: Db,
  member: MemberRow,
  { since, cursor }: { since?: CalendarDate; cursor?: string },
): Promise<MemberAttendance> {
  const attended = attendedLessons(db).where('memberId', '=', member.id).where('checkedInAt', 'is not', null);
  const totals = await attended
    .select([
      sql<number>`count(*)`.as('total'),
      sql<number>`count(*) filter (where ${since ? sql`lessons.date > ${since}` : sql`true`})`.as('totalSince'),
    ])
    .executeTakeFirstOrThrow();
  const before = byLesson.read(cursor);
  const rest = before
    ? attended.where(sql<boolean>`(lessons.date, lessons.class_id) < (${before[0]}, ${before[1]})`)
    : attended;
  const rows = await rest
    .select(['lessons.classId', 'lessons.date', 'title', 'startTime'])
    .orderBy('lessons.date', 'desc')
    .orderBy('lessons.classId', 'desc')
    .limit(byLesson.limit)
    .execute();
  const page = byLesson.page(
    rows,
    ({ date, classId }) => [date, classId],
    (row) => ({ ...row, id: lessonId(row) }),
  );
  return { ...page, ...totals };
}
