import type { CalendarDate } from '@jiu-jitsu/domain/calendar';
import { extendFee } from '@jiu-jitsu/domain/feeMonths';
import {
  changeablePeriods,
  dueDate,
  feeStatusOn,
  isSameTerms,
  lastOverdue,
  periodOf,
  shiftMonths,
  type FeeStatus,
  type Period,
} from '@jiu-jitsu/domain/fees';
import { Id, type Page } from '@jiu-jitsu/domain/schemas/common';
import {
  Period as PeriodSchema,
  type Fee,
  type FeeAccount,
  type FeeMonth,
  type MonthOfFees,
} from '@jiu-jitsu/domain/schemas/fees';
import { sql } from 'kysely';
import Type from 'typebox';

import type { AcademyRow } from '../academies/tables';
import { keysetPaging } from '../http/paging';
import type { RequestContext } from '../http/route';
import { accountSeenBy, LINKED_COLUMNS, linkedMember, listedMember } from '../members/listed';
import { inNameOrder, NamePosition, requireMember, SORT_NAME } from '../members/lookup';
import type { MemberRow } from '../members/tables';
import type { Context } from '../services';
import { dateIn } from '../timeZones';
import { isOverdueOn, feesBetween, FIRST_PERIOD, groupByMember, IS_UNSETTLED, loadMonths, monthOf } from './months';

const byMemberAndMonth = keysetPaging(Type.Tuple([Type.String(), Id, PeriodSchema]), 50);
const byMonth = keysetPaging(PeriodSchema);
// Large pages, because the app keeps every account, to filter and change them with no signal.
const byMember = keysetPaging(NamePosition, 500);

function feePresenter(academyId: string, today: CalendarDate) {
  const statusOf = feeStatusOn(today);
  return ({ id, athleteId }: Pick<MemberRow, 'id' | 'athleteId'>, month: FeeMonth): Fee => ({
    ...month,
    id: `${academyId}:${athleteId ?? id}:${month.period}`,
    academyId,
    memberId: athleteId ?? id,
    dueDate: dueDate(month.period, month.dueDay),
    status: statusOf(month),
  });
}

/** A month's fees. The overdue ones include the debts of earlier months. */
export async function monthOfFees(
  { db, now, viewer, language }: RequestContext,
  academy: AcademyRow,
  filter: { period?: Period; status?: FeeStatus; cursor?: string },
): Promise<MonthOfFees> {
  const today = dateIn(academy.timeZone, now);
  const period = filter.period ?? periodOf(today);
  const isOverdue = isOverdueOn(today);
  const status = sql<FeeStatus>`case
    when paid_at is not null then 'paid' when is_waived then 'waived' when ${isOverdue} then 'overdue' else 'due' end`;
  const sumOf = <Status extends FeeStatus>(wanted: Status) =>
    sql<number>`coalesce(sum(amount) filter (where ${status} = ${wanted}), 0)`.as(wanted);
  const month = feesBetween(db, academy.id, period, period);
  const latest = lastOverdue(today).period;
  const debtsThrough = (last: Period) =>
    feesBetween(db, academy.id, FIRST_PERIOD, last < latest ? last : latest).where(isOverdue);

  let listed = filter.status === 'overdue' ? debtsThrough(period) : month;
  if (filter.status) listed = listed.where(status, '=', filter.status);
  let named = listed
    .innerJoin('members', 'members.id', 'memberId')
    .selectAll('months')
    .select([...LINKED_COLUMNS, accountSeenBy(viewer.id)])
    .where('members.academyId', '=', academy.id);
  const after = byMemberAndMonth.read(filter.cursor);
  if (after) named = named.where(sql<boolean>`(${SORT_NAME}, members.id, period) > (${sql.join(after)})`);

  const [rows, totals, earlierDebts] = await Promise.all([
    inNameOrder(named, null).orderBy('period').limit(byMemberAndMonth.limit).execute(),
    month
      .select(['currency', sumOf('paid'), sumOf('due'), sumOf('overdue')])
      .groupBy('currency')
      .orderBy('currency')
      .execute(),
    debtsThrough(shiftMonths(period, -1))
      .select(['currency', sql<number>`sum(amount)`.as('overdue')])
      .groupBy('currency')
      .orderBy('currency')
      .execute(),
  ]);
  const present = feePresenter(academy.id, today);
  const page = byMemberAndMonth.page(
    rows,
    (row) => [row.sortName, row.id, row.period],
    (row) => ({ ...present(row, monthOf(row)), member: listedMember(row, language) }),
  );
  return { ...page, period, totals, earlierDebts };
}

/** Each member's months from last month on, with all that is unsettled, and any `period` named. Or all of one member's. */
export async function feeAccounts(
  { db, now }: Context,
  academy: AcademyRow,
  { period, memberId, cursor }: { period?: Period; memberId?: string; cursor?: string },
): Promise<Page<FeeAccount>> {
  const lastMonth = shiftMonths(periodOf(dateIn(academy.timeZone, now)), -1);
  const member = memberId === undefined ? null : await requireMember(db, academy.id, memberId);
  const isRecent = sql<boolean>`(period >= ${member ? FIRST_PERIOD : lastMonth} or period = ${period ?? lastMonth})`;
  // A last month comes along, so that an unsettled one before it is not taken to recur.
  const wanted = db.selectFrom('fees').where(sql<boolean>`(${isRecent} or (${IS_UNSETTLED} or recurs or is_last))`);
  const members = db
    .selectFrom('members')
    .select(LINKED_COLUMNS)
    .where((row) => row.and({ academyId: academy.id, ...(member && { id: member.id }) }))
    .where(
      'id',
      'in',
      wanted
        .select('memberId')
        .where('academyId', '=', academy.id)
        .where(sql<boolean>`(${isRecent} or ${IS_UNSETTLED} or recurs)`),
    );
  const rows = await inNameOrder(members, byMember.read(cursor)).limit(byMember.limit).execute();
  const months = groupByMember(
    await wanted
      .select(['academyId', 'memberId', 'period', 'amount', 'currency', 'dueDay', 'paidAt', 'isWaived', 'isLast'])
      .where(sql<boolean>`member_id = any(${rows.map(({ id }) => id)})`)
      .orderBy('period')
      .execute(),
  );
  return byMember.page(
    rows,
    ({ sortName, id }) => [sortName, id],
    (row) => ({ ...linkedMember(row), months: (months.get(row.id) ?? []).map(monthOf) }),
  );
}

/** One member's fees, newest first. A coming month shows once it is settled, or if new terms start with it. */
export async function feesOf({ db, now }: Context, academy: AcademyRow, member: MemberRow, cursor?: string) {
  const today = dateIn(academy.timeZone, now);
  const [thisMonth] = changeablePeriods(today);
  const stored = (await loadMonths(db, [member.id], FIRST_PERIOD)).get(member.id) ?? [];
  const before = byMonth.read(cursor);
  const months = extendFee(stored.map(monthOf), thisMonth).filter((month, index, all) => {
    const earlier = all[index - 1];
    const isNews = month.paidAt || month.isWaived || !earlier || earlier.isLast || !isSameTerms(earlier, month);
    return (month.period <= thisMonth || isNews) && (!before || month.period < before);
  });
  const present = feePresenter(academy.id, today);
  return byMonth.page(
    months.reverse(),
    ({ period }) => period,
    (month) => present(member, month),
  );
}
