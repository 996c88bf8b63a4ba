import { shiftDays, type CalendarDate } from './calendar';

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

/** Adds in whole cents, so that the sum is exact. */
export function addAmounts(first: number, second: number): number {
  return (Math.round(first * 100) + Math.round(second * 100)) / 100;
}
