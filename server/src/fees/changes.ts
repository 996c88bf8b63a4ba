import type { CalendarDate } from '@jiu-jitsu/domain/calendar';
import * as rules from '@jiu-jitsu/domain/feeMonths';
import {
  changeablePeriods,
  checkFeeAmount,
  isSameTerms,
  periodOf,
  shiftMonths,
  termsOf,
  usualStart,
  type Period,
} from '@jiu-jitsu/domain/fees';
import type { FeeChanges, FeeInput, FeeMonth, FeeTerms } from '@jiu-jitsu/domain/schemas/fees';

import type { AcademyRow } from '../academies/tables';
import { ApiError, notFound, refuseProblems } from '../http/errors';
import type { RequestContext } from '../http/route';
import { enrol } from '../members/admit';
import { requireMember } from '../members/lookup';
import { lockAcademy } from '../members/roles';
import type { MemberRow } from '../members/tables';
import type { Context } from '../services';
import { dateIn } from '../timeZones';
import { FIRST_PERIOD, loadMonths, monthOf, rewriteMonths, storeMonths } from './months';
import { tellMembers, type FeeNotice } from './notices';

type Change = (months: FeeMonth[], memberId: string, today: CalendarDate) => FeeMonth[];

/** The first month that a change gave new terms, if there is one. */
function noticeOf(memberId: string, before: FeeMonth[], after: FeeMonth[]): FeeNotice[] {
  for (const month of after) {
    const old = rules.feeIn(before, month.period);
    if (!old || !isSameTerms(old, month)) return [{ ...month, memberId, kind: old ? 'fee_changed' : 'fee_set' }];
  }
  return [];
}

/** Applies `change` to each member's recent months, and tells those whose terms it alters. */
async function changeFees(context: Context, academy: AcademyRow, memberIds: string[], change: Change): Promise<void> {
  const { db, now } = context;
  const today = dateIn(academy.timeZone, now);
  // Last month is included, since ending a fee can make it the last.
  const since = shiftMonths(periodOf(today), -1);
  await storeMonths(db, academy.id, periodOf(today));
  const stored = await loadMonths(db, memberIds, since);
  const rewrites = memberIds.map((memberId) => {
    const before = stored.get(memberId) ?? [];
    return { memberId, before, after: change(before.map(monthOf), memberId, today) };
  });
  await rewriteMonths(db, academy.id, since, rewrites);
  const notices = rewrites.flatMap(({ memberId, before, after }) => noticeOf(memberId, before.map(monthOf), after));
  await tellMembers(context, academy, notices);
}

function requireChangeable({ now }: Context, academy: AcademyRow, from: Period | undefined): Period {
  const periods = changeablePeriods(dateIn(academy.timeZone, now));
  refuseProblems({ from: !from || periods.includes(from) ? undefined : { code: 'this_or_next_month' } });
  return from ?? periods[0];
}

export function refuseBeyondNextMonth(period: Period, today: CalendarDate): void {
  refuseProblems({ period: period > changeablePeriods(today)[1] ? { code: 'beyond_next_month' } : undefined });
}

function checkedPrice({ amount, currency }: Pick<FeeTerms, 'amount' | 'currency'>) {
  refuseProblems({ amount: checkFeeAmount(amount, currency) });
  return { amount, currency: currency.toUpperCase() };
}

/** Gives the members a fee, or changes the one that they have. */
export async function setFee(context: RequestContext, academy: AcademyRow, input: FeeInput): Promise<void> {
  const from = requireChangeable(context, academy, input.from);
  const terms = { ...checkedPrice(input), dueDay: input.dueDay };
  const memberIds = (await enrol(context, academy, input.memberIds)).map(({ id }) => id);
  await changeFees(context, academy, memberIds, (months) => rules.setFee(months, from, terms));
}

/** Gives active members each their own fee, as an import does. A fee whose due day has passed starts next month. */
export async function setFees(context: Context, academy: AcademyRow, fees: (FeeTerms & { memberId: string })[]) {
  const byMember = new Map(fees.map((fee) => [fee.memberId, { ...termsOf(fee), ...checkedPrice(fee) }]));
  await changeFees(context, academy, [...byMember.keys()], (months, memberId, today) => {
    const terms = byMember.get(memberId);
    const newest = months.at(-1);
    if (!terms || (newest && !newest.isLast && isSameTerms(newest, terms))) return months;
    const [, nextMonth] = changeablePeriods(today);
    // This month's fee is left alone if there is one, since the member has been told of it.
    return rules.setFee(
      months,
      rules.feeIn(months, periodOf(today)) ? nextMonth : usualStart(terms.dueDay, today),
      terms,
    );
  });
}

export async function changeFee(context: RequestContext, academy: AcademyRow, memberId: string, input: FeeChanges) {
  const { from: asked, ...changes } = input;
  const from = requireChangeable(context, academy, asked);
  const { id } = await requireMember(context.db, academy.id, memberId);
  await enrol(context, academy, [id]);
  await changeFees(context, academy, [id], (months) => {
    const current = rules.firstChangeable(months, from);
    if (!current) throw new ApiError(422, 'fee_has_ended', 'This member has no fee to change from that month.');
    const { amount = current.amount, currency = current.currency } = changes;
    const isRepriced = amount !== current.amount || currency !== current.currency;
    return rules.changeFee(months, from, { ...changes, ...(isRepriced && checkedPrice({ amount, currency })) });
  });
}

export async function endFee(context: Context, academy: AcademyRow, memberId: string, asked?: Period): Promise<void> {
  const from = requireChangeable(context, academy, asked);
  const { id } = await requireMember(context.db, academy.id, memberId);
  await changeFees(context, academy, [id], (months, _, today) => rules.endFee(months, from, today));
}

/** The month in which a member leaves is their last. */
export async function endFeeOnLeaving(context: Context, member: MemberRow): Promise<void> {
  const academy = await lockAcademy(context.db, member.academyId);
  await changeFees(context, academy, [member.id], (months, _, today) =>
    rules.endFee(months, changeablePeriods(today)[1], today),
  );
}

export async function mergeFees({ db }: Context, kept: MemberRow, removed: MemberRow): Promise<void> {
  const stored = await loadMonths(db, [kept.id, removed.id], FIRST_PERIOD);
  const [ofKept = [], ofRemoved] = [stored.get(kept.id), stored.get(removed.id)];
  if (!ofRemoved) return;
  const after = rules.mergeFees(ofKept.map(monthOf), ofRemoved.map(monthOf));
  await rewriteMonths(db, kept.academyId, FIRST_PERIOD, [
    { memberId: kept.id, before: [...ofKept, ...ofRemoved], after },
  ]);
}

/** Marks a month paid or waived, or takes such a mark back. */
export async function settle(
  { db, now }: Context,
  academy: AcademyRow,
  { memberId, period }: { memberId: string; period: Period },
  mark: rules.FeeMark,
): Promise<void> {
  refuseBeyondNextMonth(period, dateIn(academy.timeZone, now));
  const { id } = await requireMember(db, academy.id, memberId);
  await storeMonths(db, academy.id, period, id);
  const key = { memberId: id, period };
  const row = await db
    .selectFrom('fees')
    .selectAll()
    .where((fee) => fee.and(key))
    .executeTakeFirst();
  if (!row && (mark === 'pay' || mark === 'waive')) throw notFound();
  if (!row) return;
  if (mark === 'waive' && row.paidAt) throw new ApiError(422, 'fee_is_paid', 'A month that is paid cannot be waived.');
  const { paidAt, isWaived } = rules.marked(monthOf(row), mark, now);
  await db
    .updateTable('fees')
    .set({ paidAt: paidAt ? new Date(paidAt) : null, isWaived })
    .where((fee) => fee.and(key))
    .execute();
}
