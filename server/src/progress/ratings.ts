import { RATING_DAYS, ratingClosesAt } from '@jiu-jitsu/domain/ratings';
import { DAY_MS } from '@jiu-jitsu/domain/calendar';
import { Page } from '@jiu-jitsu/domain/schemas/common';
import { OpenRating, Rating, RatingInput } from '@jiu-jitsu/domain/schemas/ratings';

import { lockAthletes } from '../athletes/lookup';
import { summarize, SUMMARY_COLUMNS, type SummaryRow } from '../athletes/summary';
import { newId } from '../db/ids';
import { ApiError, notFound } from '../http/errors';
import { route } from '../http/route';
import { requireMeetup } from '../meetups/lookup';
import { publish } from '../realtime/publish';
import { completedAtSql, completedMeetups } from './completedMeetups';
import { recountScores } from './totals';

export const ratingRoutes = [
  route(
    { method: 'GET', url: '/ratings/open', summary: 'The partners whom you may rate now', reply: Page(OpenRating) },
    async (context) => {
      const { db, viewer, now, language } = context;
      const rows = await completedMeetups(context)
        .select(['meetups.id as sourceId', 'meetups.kind', completedAtSql.as('completedAt'), ...SUMMARY_COLUMNS])
        .where('athletes.id', 'is not', null)
        .where(completedAtSql, '>=', new Date(now.getTime() - RATING_DAYS * DAY_MS))
        .where('meetups.id', 'not in', db.selectFrom('ratings').select('sourceId').where('raterId', '=', viewer.id))
        .$narrowType<SummaryRow>()
        .execute();
      const items = rows.map((row) => ({
        sourceType: row.kind,
        sourceId: row.sourceId,
        partner: summarize(row, language),
        closesAt: ratingClosesAt(row.completedAt).toISOString(),
      }));
      return { items, nextCursor: null };
    },
  ),
  route(
    { method: 'POST', url: '/ratings', summary: 'Rate a partner', body: RatingInput, reply: Rating, status: 201 },
    async (context, { body }) => {
      const { db, viewer, now } = context;
      const { sourceType, sourceId, scores, oss } = body;
      const { kind, otherId } = await requireMeetup(context, sourceId);
      if (kind !== sourceType || !otherId) throw notFound();

      await lockAthletes(db, [viewer.id, otherId]);
      // Again, since a block may have come first.
      const { completedAt } = await requireMeetup(context, sourceId);
      if (!completedAt) throw new ApiError(422, 'rating_not_open', `This ${kind} is not completed.`);
      if (now > ratingClosesAt(completedAt)) {
        const values = { limit: RATING_DAYS };
        throw new ApiError(422, 'rating_closed', `A partner can be rated for ${RATING_DAYS} days.`, { values });
      }

      const rating = { id: newId(), raterId: viewer.id, rateeId: otherId };
      const stored = await db
        .insertInto('ratings')
        .values({ ...rating, ...scores, sourceId, oss, createdAt: now })
        .onConflict((conflict) => conflict.columns(['raterId', 'sourceId']).doNothing())
        .returning('id')
        .executeTakeFirst();
      if (!stored) throw new ApiError(409, 'already_rated', `You have already rated this ${kind}.`);
      if (oss) await recountScores(db, [otherId]);
      await publish(context, [otherId], { type: 'profile:update' });
      return { ...rating, ...body, createdAt: now.toISOString() };
    },
  ),
];
