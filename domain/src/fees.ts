import { shiftDays, type CalendarDate } from './calendar';
import { decimalsOf, MOST_DECIMALS } from './money';
import { checkNumber, type Problem } from './problems';
import type { FeeMonth, FeeTerms, FeeTotal } from './schemas/fees';

/** A month, `YYYY-MM`. It sorts as text. */
export type Period = string;

export const PERIOD_PATTERN = '^2\\d{3}-(0[1-9]|1[0-2])$';
export const FEE_STATUSES = ['paid', 'due', 'overdue', 'waived'] as const;
export type FeeStatus = (typeof FEE_STATUSES)[number];

export const FEE_AMOUNT = { min: 0, max: 999_999_999 } as const;
const GRACE_DAYS = 5;

export function checkFeeAmount(amount: number | null, currency: string): Problem | undefined {
  return checkNumber(amount, FEE_AMOUNT, decimalsOf(currency));
}

export function periodOf(date: CalendarDate): Period {
  return date.slice(0, 7);
}

export function shiftMonths(period: Period, months: number): Period {
  const first = new Date(`${period}-01`);
  first.setUTCMonth(first.getUTCMonth() + months);
  return periodOf(first.toISOString());
}

/** A due day past the month's end means its last day. */
export function dueDate(period: Period, dueDay: number): CalendarDate {
  const named = shiftDays(`${period}-01`, dueDay - 1);
  return periodOf(named) === period ? named : shiftDays(`${periodOf(named)}-01`, -1);
}

/** The latest month and due day whose fee is overdue by `today`, if it is unpaid. */
export function lastOverdue(today: CalendarDate): { period: Period; dueDay: number } {
  const due = shiftDays(today, -GRACE_DAYS);
  const period = periodOf(due);
  return { period, dueDay: due === dueDate(period, 31) ? 31 : Number(due.slice(8)) };
}

/** Gives the status of a month's fee on `today`. */
export function feeStatusOn(today: CalendarDate): (month: FeeMonth) => FeeStatus {
  const last = lastOverdue(today);
  return ({ period, dueDay, paidAt, isWaived }) => {
    if (paidAt) return 'paid';
    if (isWaived) return 'waived';
    return period < last.period || (period === last.period && dueDay <= last.dueDay) ? 'overdue' : 'due';
  };
}

/** The months from which a fee can be set, changed or ended, so that earlier ones are left alone. */
export function changeablePeriods(today: CalendarDate): [Period, Period] {
  return [periodOf(today), shiftMonths(periodOf(today), 1)];
}

/** When a new fee starts unless the owner says otherwise: next month, if this month's due day has passed. */
export function usualStart(dueDay: number, today: CalendarDate): Period {
  const [thisMonth, nextMonth] = changeablePeriods(today);
  return dueDate(thisMonth, dueDay) < today ? nextMonth : thisMonth;
}

export const termsOf = ({ amount, currency, dueDay }: FeeTerms): FeeTerms => ({ amount, currency, dueDay });
const isSamePrice = (first: FeeTerms, second: FeeTerms) =>
  first.amount === second.amount && first.currency === second.currency;
export const isSameTerms = (first: FeeTerms, second: FeeTerms) =>
  isSamePrice(first, second) && first.dueDay === second.dueDay;

/** The totals of each currency. It adds whole numbers of the smallest unit, so the sums are exact. */
export function totalsOf(fees: { amount: number; currency: string; status: FeeStatus }[]): FeeTotal[] {
  const scale = 10 ** MOST_DECIMALS;
  const byCurrency = new Map<string, FeeTotal>();
  for (const { amount, currency, status } of fees) {
    const total = byCurrency.get(currency) ?? { currency, paid: 0, due: 0, overdue: 0, waived: 0 };
    total[status] = (Math.round(total[status] * scale) + Math.round(amount * scale)) / scale;
    byCurrency.set(currency, total);
  }
  return [...byCurrency.values()].sort((first, second) => (first.currency < second.currency ? -1 : 1));
}
