import { attendanceStatus } from '@jiu-jitsu/domain/attendance';
import { shiftDays, type CalendarDate } from '@jiu-jitsu/domain/calendar';
import type { ClassLists, Regulars } from '@jiu-jitsu/domain/schemas/classes';
import { sql } from 'kysely';

import type { AcademyRow } from '../academies/tables';
import { keysetPaging } from '../http/paging';
import type { RequestContext } from '../http/route';
import { accountSeenBy, LINKED_COLUMNS, linkedMember, listedMember } from '../members/listed';
import { inNameOrder, NamePosition } from '../members/lookup';
import type { Context } from '../services';
import { dateIn, utcOffsetsOf } from '../timeZones';
import { attendedLessons } from './history';
import { isLesson, requireLesson, type ClassAtAcademy } from './lessons';
import type { DateRange } from './schedule';

const paging = keysetPaging(NamePosition, 250);
const REGULAR_WITHIN_DAYS = 28;

export async function classList(context: RequestContext, weekly: ClassAtAcademy, date: CalendarDate, cursor?: string) {
  const { db, viewer, now, language } = context;
  const lesson = await requireLesson(db, weekly, date, now);
  const listed = db
    .selectFrom('attendance')
    .innerJoin('members', 'members.id', 'memberId')
    .select([...LINKED_COLUMNS, accountSeenBy(viewer.id), 'hasConfirmed', 'checkedInAt'])
    .where(isLesson(lesson));
  const page = paging.page(
    await inNameOrder(listed, paging.read(cursor)).limit(paging.limit).execute(),
    ({ sortName, id }) => [sortName, id],
    (row) => ({
      ...listedMember(row, language),
      hasConfirmed: row.hasConfirmed,
      status: attendanceStatus(row.checkedInAt !== null, lesson, now),
    }),
  );
  const { id: academyId, timeZone } = weekly.academy;
  return { ...page, lesson: { ...lesson, academyId, timeZone, utcOffsets: utcOffsetsOf(timeZone, now) } };
}

export function entriesIn({ db }: Context, academyId: string, { first, last }: DateRange) {
  return attendedLessons(db)
    .where('lessons.academyId', '=', academyId)
    .where((row) => row.between('lessons.date', first, last))
    .where('isDropped', '=', false);
}

export async function classLists(context: Context, academyId: string, range: DateRange): Promise<ClassLists> {
  const entries = entriesIn(context, academyId, range);
  const idsWhere = (condition: string) =>
    sql<string[]>`coalesce(json_agg(member_id) filter (where ${sql.raw(condition)}), '[]')`;
  const [lists, guests] = await Promise.all([
    entries
      .select(['lessons.classId', 'lessons.date'])
      .select([idsWhere('has_confirmed').as('confirmed'), idsWhere('checked_in_at is not null').as('present')])
      .groupBy(['lessons.classId', 'lessons.date'])
      .execute(),
    context.db
      .selectFrom('members')
      .select(LINKED_COLUMNS)
      .where('academyId', '=', academyId)
      .where('status', 'in', ['visitor', 'left'])
      .where('id', 'in', entries.select('memberId'))
      .execute(),
  ]);
  return { lists, guests: guests.map(linkedMember) };
}

/** Who came to each class in the four weeks before today. Today's ticks are left out, so an open list keeps its order. */
export async function regularsOf(context: Context, academy: AcademyRow): Promise<Regulars> {
  const today = dateIn(academy.timeZone, context.now);
  const recent = { first: shiftDays(today, -REGULAR_WITHIN_DAYS), last: shiftDays(today, -1) };
  const items = await entriesIn(context, academy.id, recent)
    .select(['lessons.classId', sql<string[]>`json_agg(distinct member_id)`.as('memberIds')])
    .where('checkedInAt', 'is not', null)
    .groupBy('lessons.classId')
    .execute();
  return { items };
}
