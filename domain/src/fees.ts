import { shiftDays, type CalendarDate } from './calendar';
import type { Fee, FeeTotal } from './schemas/fees';

/** A month, `YYYY-MM`. It sorts as text. */
export type Period = string;

export const PERIOD_PATTERN = '^2\\d{3}-(0[1-9]|1[0-2])$';
export const FEE_STATUSES = ['paid', 'due', 'overdue'] as const;
export type FeeStatus = (typeof FEE_STATUSES)[number];

const GRACE_DAYS = 5;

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

export function unpaidStatus(period: Period, dueDay: number, today: CalendarDate): FeeStatus {
  return today >= shiftDays(dueDate(period, dueDay), GRACE_DAYS) ? 'overdue' : 'due';
}

/** The months from which a fee can be set, changed or ended, so that earlier ones are left alone. */
export function changeablePeriods(today: CalendarDate): [Period, Period] {
  return [periodOf(today), shiftMonths(periodOf(today), 1)];
}

export function feeId(academyId: string, memberId: string, period: Period): string {
  return `${academyId}:${memberId}:${period}`;
}

type Counted = Pick<Fee, 'amount' | 'currency' | 'status'>;

/** The totals once the fees `before` have become those `after`. It adds in whole cents, so the sums are exact. */
export function retotal(totals: FeeTotal[], before: Counted[], after: Counted[]): FeeTotal[] {
  const byCurrency = new Map(totals.map((total) => [total.currency, total]));
  function count({ amount, currency, status }: Counted, sign: 1 | -1): void {
    const total = byCurrency.get(currency) ?? { currency, paid: 0, due: 0, overdue: 0 };
    const cents = Math.round(total[status] * 100) + sign * Math.round(amount * 100);
    byCurrency.set(currency, { ...total, [status]: cents / 100 });
  }
  for (const fee of before) count(fee, -1);
  for (const fee of after) count(fee, 1);
  return [...byCurrency.values()];
}
