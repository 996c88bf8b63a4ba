import type { CalendarDate } from '@jiu-jitsu/domain/calendar';
import { lastOverdue, periodOf, shiftMonths, termsOf, type Period } from '@jiu-jitsu/domain/fees';
import type { FeeMonth, FeeTerms } from '@jiu-jitsu/domain/schemas/fees';
import { sql, type RawBuilder } from 'kysely';

import type { AcademyRow } from '../academies/tables';
import { bulkInsert } from '../db/bulkInsert';
import type { Db } from '../db/database';
import { dateIn } from '../timeZones';
import type { FeeRow } from './tables';

type MonthRow = Omit<FeeRow, 'recurs' | 'isOverdueTold'>;
const COLUMNS = sql`academy_id, member_id, period, amount, currency, due_day, paid_at, is_waived, is_last`;

export const FIRST_PERIOD = '2000-01';
export const IS_UNSETTLED = sql<boolean>`(paid_at is null and not is_waived)`;

export function isOverdueOn(today: CalendarDate) {
  const { period, dueDay } = lastOverdue(today);
  return sql<boolean>`(${IS_UNSETTLED} and (period, due_day) <= (${period}, ${dueDay}))`;
}

export function monthOf(row: MonthRow): FeeMonth {
  const { period, paidAt, isWaived, isLast } = row;
  return { period, ...termsOf(row), paidAt: paidAt?.toISOString() ?? null, isWaived, isLast };
}

/** The months from `first` to `last` in which the `source` rows recur. */
const recurrences = (source: RawBuilder<unknown>, first: Period, last: Period) => sql`
  select academy_id, member_id, to_char(first_day, 'YYYY-MM')::month as period, amount, currency, due_day,
         null::timestamptz as paid_at, false as is_waived, false as is_last
  from ${source} as newest, generate_series(
    greatest((newest.period || '-01')::timestamp + '1 month', ${`${first}-01`}::timestamp),
    ${`${last}-01`}::timestamp, '1 month') as first_day`;

/** An academy's fees from month `first` to `last`, whether or not those months have been stored yet. */
export function feesBetween(db: Db, academyId: string, first: Period, last: Period) {
  const recurring = sql`(select * from fees where academy_id = ${academyId} and recurs and period < ${last})`;
  const months = sql<MonthRow>`(
    select ${COLUMNS} from fees where academy_id = ${academyId} and period between ${first} and ${last}
    union all ${recurrences(recurring, first, last)})`;
  return db.selectFrom(months.as('months'));
}

/** Stores the recurring months up to `through`: everyone's, or one member's. The caller holds the academy. */
export async function storeMonths(db: Db, academyId: string, through: Period, memberId?: string): Promise<void> {
  await sql`
    with overtaken as (
      update fees set recurs = false
      where academy_id = ${academyId} and recurs and period < ${through} ${memberId ? sql`and member_id = ${memberId}` : sql``}
      returning *
    )
    insert into fees (${COLUMNS}, recurs)
    select *, period = ${through} from (${recurrences(sql`overtaken`, FIRST_PERIOD, through)}) as months`.execute(db);
}

const ofMembers = (memberIds: string[], since: Period) =>
  sql<boolean>`(member_id = any(${memberIds}) and period >= ${since})`;

export function groupByMember<Row extends MonthRow>(rows: Row[]): Map<string, Row[]> {
  const byMember = new Map<string, Row[]>();
  for (const row of rows) {
    if (!byMember.has(row.memberId)) byMember.set(row.memberId, []);
    byMember.get(row.memberId)?.push(row);
  }
  return byMember;
}

/** The members' stored months from `since` on, in order. */
export async function loadMonths(db: Db, memberIds: string[], since: Period): Promise<Map<string, FeeRow[]>> {
  return groupByMember(
    await db.selectFrom('fees').selectAll().where(ofMembers(memberIds, since)).orderBy('period').execute(),
  );
}

export interface Rewrite {
  memberId: string;
  before: FeeRow[];
  after: FeeMonth[];
}

/** Replaces the members' stored months from `since` on. */
export async function rewriteMonths(db: Db, academyId: string, since: Period, rewrites: Rewrite[]): Promise<void> {
  const memberIds = rewrites.map(({ memberId }) => memberId);
  await db.deleteFrom('fees').where(ofMembers(memberIds, since)).execute();
  const rows = rewrites.flatMap(({ memberId, before, after }) =>
    after.map((month, index) => ({
      ...month,
      academyId,
      memberId,
      paidAt: month.paidAt ? new Date(month.paidAt) : null,
      recurs: index === after.length - 1 && !month.isLast,
      isOverdueTold: before.some(({ period, isOverdueTold }) => period === month.period && isOverdueTold),
    })),
  );
  await bulkInsert(db, 'fees', rows);
}

/** The terms on which each member's fee runs on: those of next month. */
export async function currentFees(db: Db, academy: AcademyRow, now: Date): Promise<Map<string, FeeTerms>> {
  const nextMonth = shiftMonths(periodOf(dateIn(academy.timeZone, now)), 1);
  const rows = await feesBetween(db, academy.id, nextMonth, nextMonth).selectAll().execute();
  return new Map(rows.map((row) => [row.memberId, termsOf(row)]));
}
