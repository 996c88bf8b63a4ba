import { newId } from '../db/ids';
import type { Feature } from '../services';
import { dateIn } from '../timeZones';
import { coachRoutes } from './coachRoutes';
import { insertSteps } from './journey';
import { journeyRoutes } from './journeyRoutes';

export const belts: Feature = {
  routes: [...journeyRoutes, ...coachRoutes],

  async onAthleteSaved(context, { id, belt, stripes, timeZone }, before) {
    if (before) return;
    const date = dateIn(timeZone, context.now);
    await insertSteps(context.db, id, [
      { id: newId(), belt, stripes, date, isCurrent: true, sequence: 1, isJoinedAs: true },
    ]);
  },

  async onMembersMerged({ db }, kept, removed) {
    await db
      .updateTable('promotionOffers')
      .set({ memberId: kept.id })
      .where('memberId', '=', removed.id)
      .where(({ not, exists }) =>
        not(exists(db.selectFrom('promotionOffers').where('memberId', '=', kept.id).select('id'))),
      )
      .execute();
  },
};
