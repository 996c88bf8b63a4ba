// What each change does to one member's months. They are in order, and the newest recurs unless it `isLast`.
import type { CalendarDate } from './calendar';
import { feeStatusOn, isSameTerms, shiftMonths, termsOf, totalsOf, type Period } from './fees';
import type { FeeMonth, FeeTerms } from './schemas/fees';

const isSettled = ({ paidAt, isWaived }: FeeMonth) => paidAt !== null || isWaived;

function unpaid(period: Period, terms: FeeTerms): FeeMonth {
  return { period, ...termsOf(terms), paidAt: null, isWaived: false, isLast: false };
}

/** Adds the months up to `through` in which the fee recurs. */
export function extendFee(months: FeeMonth[], through: Period): FeeMonth[] {
  const newest = months.at(-1);
  if (!newest || newest.isLast) return months;
  const extended = [...months];
  for (let period = shiftMonths(newest.period, 1); period <= through; period = shiftMonths(period, 1)) {
    extended.push(unpaid(period, newest));
  }
  return extended;
}

export function feeIn(months: FeeMonth[], period: Period): FeeMonth | undefined {
  return extendFee(months, period).find((month) => month.period === period);
}

/** The first month after `period` that has other terms, such as a planned rise. */
export function changeAfter(months: FeeMonth[], period: Period): FeeMonth | undefined {
  const current = feeIn(months, period);
  return months.find((month) => month.period > period && !(current && isSameTerms(month, current)));
}

/** Where a change asked for from `from` really starts: after the last month that is paid or waived. */
export function changeStart(months: FeeMonth[], from: Period): Period {
  const settled = months.filter((month) => month.period >= from && isSettled(month)).at(-1);
  return settled ? shiftMonths(settled.period, 1) : from;
}

/** The first month that is no longer owed if the fee is ended from `from`. An overdue month stays owed. */
export function endStart(months: FeeMonth[], from: Period, today: CalendarDate): Period {
  const start = changeStart(months, from);
  const first = feeIn(months, start);
  return first && feeStatusOn(today)(first) === 'overdue' ? shiftMonths(start, 1) : start;
}

/** The month that a change asked for from `from` alters first. There is none once the fee has ended. */
export function firstChangeable(months: FeeMonth[], from: Period): FeeMonth | undefined {
  const start = changeStart(months, from);
  return extendFee(months, start).find(({ period }) => period >= start);
}

/** Changes some of a fee's terms. A later month keeps a price or a due day that was set for it. */
export function changeFee(months: FeeMonth[], from: Period, changes: Partial<FeeTerms>): FeeMonth[] {
  const before = firstChangeable(months, from);
  if (!before) return months;
  const { amount, currency, dueDay } = { ...before, ...changes };
  return extendFee(months, before.period).map((month) => {
    if (month.period < before.period) return month;
    const hadSamePrice = month.amount === before.amount && month.currency === before.currency;
    return { ...month, ...(hadSamePrice && { amount, currency }), ...(month.dueDay === before.dueDay && { dueDay }) };
  });
}

/** Gives a fee, or changes the one that there is and lets it run on. */
export function setFee(months: FeeMonth[], from: Period, terms: FeeTerms): FeeMonth[] {
  const start = changeStart(months, from);
  const changed = feeIn(months, start)
    ? changeFee(months, from, termsOf(terms))
    : [...months.filter(({ period }) => period < start), unpaid(start, terms)];
  const monthBefore = shiftMonths(start, -1);
  return changed.map((month) => (month.period >= monthBefore ? { ...month, isLast: false } : month));
}

export function endFee(months: FeeMonth[], from: Period, today: CalendarDate): FeeMonth[] {
  const last = shiftMonths(endStart(months, from, today), -1);
  return extendFee(months, last)
    .filter(({ period }) => period <= last)
    .map((month, index, kept) => (index === kept.length - 1 ? { ...month, isLast: true } : month));
}

/**
 * One person's months from two records. A settled month beats an unsettled one, and otherwise `kept` decides.
 * A month that was paid on both is added up, so that the academy's totals stay the same.
 */
export function mergeFees(kept: FeeMonth[], removed: FeeMonth[]): FeeMonth[] {
  const through = [...kept, ...removed].reduce((latest, { period }) => (period > latest ? period : latest), '');
  const next = through && shiftMonths(through, 1);
  const byPeriod = new Map(extendFee(removed, next).map((month) => [month.period, month]));
  const weight = (month: FeeMonth) => (month.paidAt ? 2 : Number(month.isWaived));
  for (const month of extendFee(kept, next)) {
    const other = byPeriod.get(month.period);
    if (other?.paidAt && month.paidAt && other.currency === month.currency) {
      const [total] = totalsOf([month, other].map((each) => ({ ...each, status: 'paid' })));
      byPeriod.set(month.period, { ...month, amount: total?.paid ?? month.amount });
    } else if (!other || weight(month) >= weight(other)) byPeriod.set(month.period, month);
  }
  return [...byPeriod.values()]
    .sort((first, second) => (first.period < second.period ? -1 : 1))
    .map((month) => ({ ...month, isLast: month.period !== next && !byPeriod.has(shiftMonths(month.period, 1)) }));
}

export type FeeMark = 'pay' | 'unpay' | 'waive' | 'unwaive';

export function marked(month: FeeMonth, mark: FeeMark, now: Date): FeeMonth {
  if (mark === 'pay') return { ...month, paidAt: month.paidAt ?? now.toISOString(), isWaived: false };
  if (mark === 'unpay') return { ...month, paidAt: null };
  return { ...month, isWaived: mark === 'waive' && !month.paidAt };
}
