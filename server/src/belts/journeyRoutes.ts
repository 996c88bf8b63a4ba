import { checkPromotion } from '@jiu-jitsu/domain/journey';
import { HOLD_DAYS } from '@jiu-jitsu/domain/rankChange';
import { Promotion, PromotionInput } from '@jiu-jitsu/domain/schemas/belts';
import { IdParams, Page } from '@jiu-jitsu/domain/schemas/common';
import Type from 'typebox';

import { lifetimeOf, lockViewer, requireVisibleAthlete } from '../athletes/lookup';
import { newId } from '../db/ids';
import { ApiError, notFound, refuseProblems } from '../http/errors';
import { route, type RequestContext } from '../http/route';
import { insertSteps, journeyOf } from './journey';

async function lockOwnJourney(context: RequestContext) {
  const athlete = await lockViewer(context);
  return { journey: await journeyOf(context, athlete), lifetime: lifetimeOf(athlete, context.now) };
}

function stepIn(journey: Promotion[], id: string): Promotion {
  const step = journey.find((each) => each.id === id);
  if (!step) throw notFound();
  return step;
}

const stepIsHeld = () =>
  new ApiError(403, 'step_is_held', `A lowering stays in the journey for ${HOLD_DAYS} days.`, {
    values: { limit: HOLD_DAYS },
  });

const one = { url: '/promotions/:id', params: IdParams };

export const journeyRoutes = [
  route(
    {
      method: 'GET',
      url: '/users/:id/promotions',
      summary: 'An athlete’s belt journey, oldest first',
      params: IdParams,
      reply: Page(Promotion),
    },
    async (context, { params }) => ({
      items: await journeyOf(context, await requireVisibleAthlete(context, params.id)),
      nextCursor: null,
    }),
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
      const { journey, lifetime } = await lockOwnJourney(context);
      const step = { id: newId(), ...body, isCurrent: false, sequence: 0, isJoinedAs: false };
      refuseProblems(checkPromotion(step, journey, lifetime));
      await insertSteps(context.db, context.viewer.id, [step]);
      return { ...step, loweredFrom: null, heldUntil: null, promotedBy: null };
    },
  ),
  route(
    {
      ...one,
      method: 'PATCH',
      summary: 'Give or correct a promotion’s date',
      body: Type.Pick(PromotionInput, ['date']),
      reply: Promotion,
    },
    async (context, { params, body: { date } }) => {
      const { journey, lifetime } = await lockOwnJourney(context);
      const step = stepIn(journey, params.id);
      if (step.loweredFrom) throw stepIsHeld();
      refuseProblems(checkPromotion({ ...step, date }, journey, lifetime));
      const changes = { date, isJoinedAs: false };
      await context.db.updateTable('promotions').set(changes).where('id', '=', step.id).execute();
      return { ...step, ...changes };
    },
  ),
  route({ ...one, method: 'DELETE', summary: 'Delete a mistaken promotion' }, async (context, { params }) => {
    const step = stepIn((await lockOwnJourney(context)).journey, params.id);
    if (step.isCurrent) throw new ApiError(403, 'rank_is_current', 'Your current rank is changed in your profile.');
    if (step.heldUntil) throw stepIsHeld();
    await context.db.deleteFrom('promotions').where('id', '=', step.id).execute();
  }),
];
