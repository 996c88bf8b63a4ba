import { dueDate, type FeeStatus, type Period } from '@jiu-jitsu/domain/fees';
import type { FeeMonth, FeeTotal } from '@jiu-jitsu/domain/schemas/fees';

import type { Format } from '@/i18n/format';

export const FEE_TONES = { paid: 'success', due: 'warning', overdue: 'danger', waived: 'brand' } as const;

export const monthName = (format: Format, period: Period) =>
  format.date(`${period}-01`, { month: 'long', year: 'numeric' });

export const dueDayName = (format: Format, { period, dueDay }: FeeMonth) =>
  format.date(dueDate(period, dueDay), { day: 'numeric', month: 'short' });

/** The sum in each currency that has any, or else a zero. */
export function sumsOf(format: Format, totals: FeeTotal[], status: FeeStatus): string {
  const some = totals.filter((total) => total[status] > 0);
  return (some.length > 0 ? some : totals.slice(0, 1))
    .map((total) => format.money(total[status], total.currency))
    .join(' + ');
}
