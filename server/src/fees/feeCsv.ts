import { dueDate, feeStatusOn, periodOf, type Period } from '@jiu-jitsu/domain/fees';

import type { AcademyRow } from '../academies/tables';
import type { CsvRows } from '../csv';
import type { RequestContext } from '../http/route';
import { inNameOrder } from '../members/lookup';
import { dateIn } from '../timeZones';
import { textOf } from '../translations';
import { refuseBeyondNextMonth } from './changes';
import { feesBetween, FIRST_PERIOD, IS_UNSETTLED, monthOf } from './months';

const HEADINGS = [
  'fees.columns.month',
  'members.fields.name',
  'fees.columns.amount',
  'members.fields.currency',
  'fees.columns.dueOn',
  'fees.columns.status',
  'fees.columns.paidOn',
];

/** A month's fees, after those of earlier months that are still unsettled. */
export async function feeCsv(
  { db, now, language }: RequestContext,
  academy: AcademyRow,
  asked: Period | undefined,
): Promise<CsvRows> {
  const today = dateIn(academy.timeZone, now);
  const period = asked ?? periodOf(today);
  refuseBeyondNextMonth(period, today);
  const fees = feesBetween(db, academy.id, FIRST_PERIOD, period)
    .innerJoin('members', 'members.id', 'memberId')
    .selectAll('months')
    .select('name')
    .where(({ or, eb }) => or([eb('period', '=', period), IS_UNSETTLED]))
    .orderBy('period');
  const statusOf = feeStatusOn(today);
  const lines = (await inNameOrder(fees, null).execute()).map((fee) => [
    fee.period,
    fee.name,
    fee.amount,
    fee.currency,
    dueDate(fee.period, fee.dueDay),
    textOf(language, `fees.status.${statusOf(monthOf(fee))}`),
    fee.paidAt && dateIn(academy.timeZone, fee.paidAt),
  ]);
  return [HEADINGS.map((key) => textOf(language, key)), ...lines];
}
