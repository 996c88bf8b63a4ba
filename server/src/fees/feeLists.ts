import { ACADEMY_LIMITS } from '@jiu-jitsu/domain/academy';
import { type CalendarDate } from '@jiu-jitsu/domain/calendar';
import {
  changeablePeriods,
  dueDate,
  feeId,
  periodOf,
  shiftMonths,
  unpaidStatus,
  type FeeStatus,
  type Period,
} from '@jiu-jitsu/domain/fees';
import type { Page } from '@jiu-jitsu/domain/schemas/common';
import { Period as PeriodSchema, type Fee, type MonthOfFees } from '@jiu-jitsu/domain/schemas/fees';
import { sql } from 'kysely';

import { inNameOrder, NamePosition } from '../academies/nameOrder';
import type { AcademyRow } from '../academies/tables';
import { summarize, SUMMARY_COLUMNS } from '../athletes/summary';
import { keysetPaging } from '../http/paging';
import type { RequestContext } from '../http/route';
import { dateIn } from '../timeZones';
import { termsIn } from './feeTerms';
import type { FeeTermsRow } from './tables';

const byMember = keysetPaging(NamePosition, 50);
const byMonth = keysetPaging(PeriodSchema);
const DUE_DAYS = Array.from({ length: ACADEMY_LIMITS.dueDay.max }, (_, index) => index + 1);

/** The terms' `endsBefore`, unless new terms take over from then. */
const ENDED_BEFORE = sql<Period | null>`(
  select fee_terms.ends_before where not exists (
    select from fee_terms as later
    where (later.academy_id, later.member_id, later.starts_in)
      = (fee_terms.academy_id, fee_terms.member_id, fee_terms.ends_before)))`.as('endedBefore');

type Owed = FeeTermsRow & { endedBefore: Period | null; paidAt: Date | null };

function presentFee(owed: Owed, period: Period, today: CalendarDate): Fee {
  const { academyId, memberId, amount, currency, dueDay, paidAt, endedBefore } = owed;
  return {
    id: feeId(academyId, memberId, period),
    academyId,
    memberId,
    period,
    amount,
    currency,
    dueDay,
    dueDate: dueDate(period, dueDay),
    status: paidAt ? 'paid' : unpaidStatus(period, dueDay, today),
    paidAt: paidAt?.toISOString() ?? null,
    isLast: endedBefore !== null && endedBefore === shiftMonths(period, 1),
  };
}

export async function monthOfFees(
  { db, now, language }: RequestContext,
  academy: AcademyRow,
  filter: { period?: Period; status?: FeeStatus; cursor?: string },
): Promise<MonthOfFees> {
  const today = dateIn(academy.timeZone, now);
  const period = filter.period ?? periodOf(today);
  const overdueUpTo = DUE_DAYS.findLast((day) => unpaidStatus(period, day, today) === 'overdue') ?? 0;
  const status = sql<FeeStatus>`
    case when paid_at is not null then 'paid' when due_day <= ${overdueUpTo} then 'overdue' else 'due' end`;
  const sumOf = (wanted: FeeStatus) => sql<number>`coalesce(sum(amount) filter (where ${status} = ${wanted}), 0)`;

  const fees = termsIn(db, academy.id, period).leftJoin('feePayments', (join) =>
    join
      .onRef('feePayments.academyId', '=', 'feeTerms.academyId')
      .onRef('feePayments.memberId', '=', 'feeTerms.memberId')
      .on('period', '=', period),
  );
  const totals = fees
    .select(['currency', sumOf('paid').as('paid'), sumOf('due').as('due'), sumOf('overdue').as('overdue')])
    .groupBy('currency')
    .orderBy('currency');
  // No visibleTo: the admin keeps a blocked member on this list.
  const members = (filter.status ? fees.where(status, '=', filter.status) : fees)
    .innerJoin('athletes', 'athletes.id', 'feeTerms.memberId')
    .selectAll('feeTerms')
    .select([...SUMMARY_COLUMNS, 'paidAt', ENDED_BEFORE]);
  const rows = inNameOrder(members, byMember.read(filter.cursor)).limit(byMember.limit);

  const [foundTotals, foundRows] = await Promise.all([totals.execute(), rows.execute()]);
  const page = byMember.page(
    foundRows,
    ({ sortName, id }) => [sortName, id],
    (row) => ({ ...presentFee(row, period, today), member: summarize(row, language) }),
  );
  return { ...page, period, totals: foundTotals };
}

/** The viewer's own fees, newest first. Next month's shows once it is paid, or if new terms start with it. */
export async function ownFees(
  { db, now, viewer }: RequestContext,
  academy: AcademyRow,
  cursor: string | undefined,
): Promise<Page<Fee>> {
  const today = dateIn(academy.timeZone, now);
  const [thisMonth, nextMonth] = changeablePeriods(today);
  const own = { academyId: academy.id, memberId: viewer.id };
  const allTerms = await db
    .selectFrom('feeTerms')
    .selectAll()
    .select(ENDED_BEFORE)
    .where((row) => row.and(own))
    .orderBy('startsIn')
    .execute();
  const payments = await db
    .selectFrom('feePayments')
    .select(['period', 'paidAt'])
    .where((row) => row.and(own))
    .execute();

  const fees: Fee[] = [];
  const before = byMonth.read(cursor) ?? shiftMonths(nextMonth, 1);
  for (const terms of allTerms) {
    for (let period = terms.startsIn; period < before && period !== terms.endsBefore; period = shiftMonths(period, 1)) {
      const paidAt = payments.find((payment) => payment.period === period)?.paidAt ?? null;
      if (period <= thisMonth || paidAt || period === terms.startsIn) {
        fees.unshift(presentFee({ ...terms, paidAt }, period, today));
      }
    }
  }
  return byMonth.page(
    fees,
    ({ period }) => period,
    (fee) => fee,
  );
}
