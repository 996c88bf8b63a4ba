import { HOUR_MS, type CalendarDate } from '@jiu-jitsu/domain/calendar';
import { periodOf } from '@jiu-jitsu/domain/fees';
import type { FeeMonth } from '@jiu-jitsu/domain/schemas/fees';
import { sql } from 'kysely';

import type { AcademyRow } from '../academies/tables';
import { pushService } from '../notifications/pushService';
import type { Context } from '../services';
import { dateIn } from '../timeZones';
import { isOverdueOn, storeMonths } from './months';

export interface FeeNotice extends Pick<FeeMonth, 'period' | 'amount' | 'currency'> {
  memberId: string;
  kind: 'fee_set' | 'fee_changed' | 'fee_overdue';
}

const ACADEMIES_A_SWEEP = 50;
const EARLIEST_ZONE_MS = 14 * HOUR_MS;

/** Tells those who have an account and have not left. */
export async function tellMembers(context: Context, academy: AcademyRow, notices: FeeNotice[]): Promise<void> {
  if (notices.length === 0) return;
  const members = await context.db
    .selectFrom('members')
    .select(['id', 'athleteId'])
    .where(sql<boolean>`id = any(${notices.map(({ memberId }) => memberId)})`)
    .where('status', '=', 'active')
    .execute();
  const athleteIds = new Map(members.map(({ id, athleteId }) => [id, athleteId]));
  await pushService(context).notifyMany(
    notices.flatMap(({ memberId, kind, period, amount, currency }) => {
      const userId = athleteIds.get(memberId);
      const details = { academyId: academy.id, academy: academy.name, period, amount, currency };
      return userId ? { userId, kind, subjectId: academy.id, details } : [];
    }),
  );
}

const isUntoldDebt = (today: CalendarDate) => sql<boolean>`(${isOverdueOn(today)} and not is_overdue_told)`;

async function catchUp(context: Context, academy: AcademyRow): Promise<void> {
  const { db, now } = context;
  const today = dateIn(academy.timeZone, now);
  await storeMonths(db, academy.id, periodOf(today));
  const debts = await db
    .updateTable('fees')
    .set({ isOverdueTold: true })
    .where('academyId', '=', academy.id)
    .where(isUntoldDebt(today))
    .returning(['memberId', 'period', 'amount', 'currency'])
    .execute();
  const owed = debts.filter(({ amount }) => amount > 0);
  await tellMembers(
    context,
    academy,
    owed.map((debt) => ({ ...debt, kind: 'fee_overdue' })),
  );
}

/** The academies with a month to store or a debt to announce by the date `today`. */
const behindOn = (today: CalendarDate) => sql<boolean>`academies.id in (
  select academy_id from fees where recurs and period < ${periodOf(today)}
  union select academy_id from fees where ${isUntoldDebt(today)})`;

/** Stores each month as it begins, and tells each member once that a fee is overdue, by their academy's date. */
export async function sweepFees(context: Context): Promise<void> {
  const { db, now } = context;
  const latestDate = dateIn('UTC', new Date(now.getTime() + EARLIEST_ZONE_MS));
  const zones = await db.selectFrom('academies').select('timeZone').distinct().where(behindOn(latestDate)).execute();
  for (const { timeZone } of zones) {
    const behind = await db
      .selectFrom('academies')
      .select('id')
      .where('timeZone', '=', timeZone)
      .where(behindOn(dateIn(timeZone, now)))
      .limit(ACADEMIES_A_SWEEP)
      .execute();
    for (const { id } of behind) {
      await db.transaction().execute(async (tx) => {
        const locked = tx.selectFrom('academies').selectAll().where('id', '=', id).forNoKeyUpdate().skipLocked();
        const academy = await locked.executeTakeFirst();
        if (academy) await catchUp({ ...context, db: tx }, academy);
      });
    }
  }
}
