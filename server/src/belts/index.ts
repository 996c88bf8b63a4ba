import { newId } from '../db/ids';
import type { Feature } from '../services';
import { dateIn } from '../timeZones';
import { insertSteps } from './journey';
import { journeyRoutes } from './journeyRoutes';

export const belts: Feature = {
  routes: [...journeyRoutes],

  async onAthleteSaved(context, { id, belt, stripes, timeZone }, before) {
    if (before) return;
    const date = dateIn(timeZone, context.now);
    await insertSteps(context.db, id, [
      { id: newId(), belt, stripes, date, isCurrent: true, sequence: 1, isJoinedAs: true },
    ]);
  },
};
