import { dueDate, periodOf, shiftMonths } from '@jiu-jitsu/domain/fees';
import { currencyOf, decimalsOf } from '@jiu-jitsu/domain/money';

import { academiesWithHistory } from '../academies/seed';
import type { AcademyRow } from '../academies/tables';
import { bulkInsert } from '../db/bulkInsert';
import { findCity } from '../regions/gazetteer';
import type { World } from '../seed/world';
import { dateIn } from '../timeZones';
import type { FeeRow } from './tables';

const FEE_MONTHS = 6;
const AMOUNTS = [89.9, 120, 149.9];
const DUE_DAYS = [1, 5, 10, 15, 31];

/** Fees for the last `months`, changed once a year and mostly paid. */
export async function seedFees(
  { db, now, random }: Pick<World, 'db' | 'now' | 'random'>,
  academy: AcademyRow,
  memberIds: string[],
  months: number,
): Promise<void> {
  const today = dateIn(academy.timeZone, now);
  const currency = currencyOf(findCity(academy.cityId)?.countryId ?? '');
  const anAmount = () => (decimalsOf(currency) === 0 ? Math.round(random.pick(AMOUNTS) * 100) : random.pick(AMOUNTS));
  const fees: FeeRow[] = [];

  for (const memberId of memberIds) {
    const dueDay = random.pick(DUE_DAYS);
    let amount = anAmount();
    for (let ago = months; ago >= 0; ago--) {
      const period = shiftMonths(periodOf(today), -ago);
      const due = dueDate(period, dueDay);
      if (ago % 12 === 11) amount = anAmount();
      const isPaid = random.chance(ago > 0 ? 0.97 : 0.5);
      fees.push({
        ...{ academyId: academy.id, memberId, period, amount, currency, dueDay },
        paidAt: isPaid ? new Date(due < today ? due : now) : null,
        isWaived: !isPaid && random.chance(0.1),
        isLast: false,
        recurs: ago === 0,
        isOverdueTold: due < today,
      });
    }
  }
  await bulkInsert(db, 'fees', fees);
}

export async function seedFeeHistory(world: World): Promise<void> {
  for (const { academy, memberIds } of await academiesWithHistory(world)) {
    await seedFees(world, academy, memberIds, FEE_MONTHS);
  }
}
