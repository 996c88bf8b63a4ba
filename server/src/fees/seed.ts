import { dueDate, periodOf, shiftMonths } from '@jiu-jitsu/domain/fees';
import { currencyOf } from '@jiu-jitsu/domain/money';

import { academiesWithHistory } from '../academies/seed';
import type { AcademyRow } from '../academies/tables';
import { bulkInsert } from '../db/bulkInsert';
import type { Tables } from '../db/database';
import { findCity } from '../regions/gazetteer';
import type { World } from '../seed/world';
import { dateIn } from '../timeZones';
import type { FeeTermsRow } from './tables';

const FEE_MONTHS = 6;
const AMOUNTS = [89.9, 120, 149.9];
const DUE_DAYS = [1, 5, 10, 15, 31];

/** Fees for the last `months`, raised once a year and mostly paid. */
export async function seedFees(
  { db, now, random }: Pick<World, 'db' | 'now' | 'random'>,
  academy: AcademyRow,
  memberIds: string[],
  months: number,
): Promise<void> {
  const today = dateIn(academy.timeZone, now);
  const ago = (count: number) => shiftMonths(periodOf(today), -count);
  const currency = currencyOf(findCity(academy.cityId)?.countryId ?? '');
  const terms: FeeTermsRow[] = [];
  const payments: Tables['feePayments'][] = [];

  for (const memberId of memberIds) {
    const member = { academyId: academy.id, memberId };
    const dueDay = random.pick(DUE_DAYS);
    for (let since = months; since > 0; since -= 12) {
      const endsBefore = since > 12 ? ago(since - 12) : null;
      terms.push({ ...member, startsIn: ago(since), endsBefore, amount: random.pick(AMOUNTS), currency, dueDay });
    }
    for (let count = months; count >= 0; count--) {
      const due = dueDate(ago(count), dueDay);
      if (!random.chance(count > 0 ? 0.97 : 0.5)) continue;
      payments.push({ ...member, period: ago(count), paidAt: due < today ? new Date(due) : now });
    }
  }
  await bulkInsert(db, 'feeTerms', terms);
  await bulkInsert(db, 'feePayments', payments);
}

export async function seedFeeHistory(world: World): Promise<void> {
  for (const { academy, memberIds } of await academiesWithHistory(world)) {
    await seedFees(world, academy, memberIds, FEE_MONTHS);
  }
}
