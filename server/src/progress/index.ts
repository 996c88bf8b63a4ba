import { lockAthletes } from '../athletes/lookup';
import { newId } from '../db/ids';
import type { Feature } from '../services';
import { activityRoute } from './activity';
import { fightRoutes } from './fights';
import { rankingRoute } from './ranking';
import { ratingRoutes } from './ratings';
import { sessionRoutes } from './sessions';
import { skillsRoute } from './skills';
import { recountScores } from './totals';

export const progress: Feature = {
  routes: [...sessionRoutes, activityRoute, ...ratingRoutes, skillsRoute, ...fightRoutes, rankingRoute],

  async onAthleteSaved(context, athlete, before) {
    // The belt, the city, the visibility, the birth date and a suspension all bear on the rankings.
    if (before) await recountScores(context.db, [athlete.id]);
  },

  async onAthleteDeleting({ db }, athlete) {
    await db.updateTable('fights').set({ deletedOpponentKey: newId() }).where('opponentId', '=', athlete.id).execute();
    const removed = await db
      .deleteFrom('ratings')
      .where((row) => row.and({ raterId: athlete.id, oss: true }))
      .returning('rateeId')
      .execute();
    const rateeIds = [...new Set(removed.map(({ rateeId }) => rateeId))];
    if (rateeIds.length === 0) return;
    await lockAthletes(db, rateeIds);
    await recountScores(db, rateeIds);
  },
};
