import { checkPromotion, inJourneyOrder } from '@jiu-jitsu/domain/journey';
import { IdParams, Page } from '@jiu-jitsu/domain/schemas/common';
import { Promotion, PromotionInput } from '@jiu-jitsu/domain/schemas/record';
import Type from 'typebox';

import { requireVisibleAthlete } from '../athletes/lookup';
import type { AthleteRow } from '../athletes/tables';
import type { Db } from '../db/database';
import { newId } from '../db/ids';
import { ApiError, notFound, refuseProblems } from '../http/errors';
import { route, type RequestContext } from '../http/route';
import type { Context } from '../services';
import { dateIn } from '../timeZones';
import { lockViewer } from './lifetime';
import type { PromotionRow } from './tables';

// There are 25 ranks; only changing one's belt back and forth makes more steps.
const MOST_STEPS = 200;

async function journeyOf(db: Db, athleteId: string): Promise<PromotionRow[]> {
  const steps = db.selectFrom('promotions').selectAll().where('athleteId', '=', athleteId);
  return inJourneyOrder(await steps.orderBy('isCurrent', 'desc').orderBy('date', 'desc').limit(MOST_STEPS).execute());
}

/** Keeps the rank that a profile starts with, and every change to it. */
export async function keepRankChange({ db, now }: Context, athlete: AthleteRow, before: AthleteRow | null) {
  const { id: athleteId, belt, stripes, timeZone } = athlete;
  if (before?.belt === belt && before.stripes === stripes) return;
  await db
    .updateTable('promotions')
    .set({ isCurrent: false })
    .where((row) => row.and({ athleteId, isCurrent: true }))
    .execute();
  await db
    .insertInto('promotions')
    .values({ id: newId(), athleteId, belt, stripes, date: dateIn(timeZone, now), isCurrent: true })
    .execute();
}

async function lockOwnStep(context: RequestContext, id: string) {
  const lifetime = await lockViewer(context);
  const journey = await journeyOf(context.db, context.viewer.id);
  const step = journey.find((each) => each.id === id);
  if (!step) throw notFound();
  return { step, journey, lifetime };
}

const one = { url: '/promotions/:id', params: IdParams };

export const promotionRoutes = [
  route(
    {
      method: 'GET',
      url: '/users/:id/promotions',
      summary: 'An athlete’s belt journey, oldest first',
      params: IdParams,
      reply: Page(Promotion),
    },
    async (context, { params }) => {
      const athlete = await requireVisibleAthlete(context, params.id);
      return { items: await journeyOf(context.db, athlete.id), nextCursor: null };
    },
  ),
  route(
    {
      method: 'POST',
      url: '/promotions',
      summary: 'Add an earlier promotion',
      body: PromotionInput,
      reply: Promotion,
      status: 201,
    },
    async (context, { body }) => {
      const { db, viewer } = context;
      const lifetime = await lockViewer(context);
      const step = { id: newId(), ...body, athleteId: viewer.id, isCurrent: false };
      refuseProblems(checkPromotion(step, await journeyOf(db, viewer.id), lifetime));
      await db.insertInto('promotions').values(step).execute();
      return step;
    },
  ),
  route(
    {
      ...one,
      method: 'PATCH',
      summary: 'Correct a promotion’s date',
      body: Type.Pick(PromotionInput, ['date']),
      reply: Promotion,
    },
    async (context, { params, body: { date } }) => {
      const { step, journey, lifetime } = await lockOwnStep(context, params.id);
      refuseProblems(checkPromotion({ ...step, date }, journey, lifetime));
      await context.db.updateTable('promotions').set({ date }).where('id', '=', step.id).execute();
      return { ...step, date };
    },
  ),
  route({ ...one, method: 'DELETE', summary: 'Delete a mistaken promotion' }, async (context, { params }) => {
    const { step } = await lockOwnStep(context, params.id);
    if (step.isCurrent) throw new ApiError(403, 'rank_is_current', 'Your current rank is changed in your profile.');
    await context.db.deleteFrom('promotions').where('id', '=', step.id).execute();
  }),
];
