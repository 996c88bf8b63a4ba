import { inJourneyOrder } from '@jiu-jitsu/domain/journey';
import { isHeld, type KeptStep } from '@jiu-jitsu/domain/rankChange';
import type { Promotion } from '@jiu-jitsu/domain/schemas/belts';

import type { AthleteRow } from '../athletes/tables';
import type { Db } from '../db/database';
import type { RequestContext } from '../http/route';
import type { Vouching } from './tables';
import { vouchersOf } from './vouchers';

/** There are 25 ranks, so only changing one's belt back and forth makes this many steps. */
export const MOST_STEPS = 200;

/** An athlete's latest steps, the corrected ones included. */
export async function storedSteps(db: Db, athleteId: string) {
  const rows = await db
    .selectFrom('promotions')
    .selectAll()
    .where('athleteId', '=', athleteId)
    .orderBy('isCurrent', 'desc')
    .orderBy('date', 'desc')
    .limit(MOST_STEPS)
    .execute();
  return rows.map((row) => ({ ...row, heldUntil: row.heldUntil?.toISOString() ?? null }));
}

export async function insertSteps(db: Db, athleteId: string, steps: (KeptStep & Partial<Vouching>)[]): Promise<void> {
  const rows = steps.map(({ isCurrent = false, heldUntil, ...step }) => ({
    ...step,
    athleteId,
    isCurrent,
    heldUntil: heldUntil ? new Date(heldUntil) : null,
  }));
  await db.insertInto('promotions').values(rows).execute();
}

/** The journey as the viewer sees it, oldest first. A lowering is marked only while it is held. */
export async function journeyOf(context: RequestContext, athlete: AthleteRow): Promise<Promotion[]> {
  const steps = (await storedSteps(context.db, athlete.id)).filter(({ correctedOn }) => !correctedOn);
  const vouchers = steps.some(({ coachId }) => coachId) ? await vouchersOf(context, athlete, 'promotions') : undefined;
  return inJourneyOrder(steps).map((step) => ({
    ...step,
    ...(!isHeld(step, context.now) && { loweredFrom: null, heldUntil: null }),
    promotedBy: vouchers?.get(step.id) ?? null,
  }));
}
