import { IdParams } from '@jiu-jitsu/domain/schemas/common';
import { Activity } from '@jiu-jitsu/domain/schemas/training';
import { heatmapStart } from '@jiu-jitsu/domain/training';

import { requireVisibleAthlete } from '../athletes/lookup';
import { route } from '../http/route';
import { dateIn } from '../timeZones';
import { profileTotals, trainedWeeks } from './totals';

export const activityRoute = route(
  {
    method: 'GET',
    url: '/users/:id/activity',
    summary: 'An athlete’s heatmap and streaks',
    params: IdParams,
    reply: Activity,
  },
  async (context, { params }) => {
    const { db, viewer, now } = context;
    const athlete = await requireVisibleAthlete(context, params.id);
    const isOwn = athlete.id === viewer.id;
    const today = dateIn(athlete.timeZone, now);
    const start = heatmapStart(today);

    const [{ currentStreak, bestStreak }, sessions, earlier] = await Promise.all([
      profileTotals(context, athlete),
      db
        .selectFrom('trainingSessions')
        .select(['id', 'date'])
        .where('athleteId', '=', athlete.id)
        .where('date', '>=', start)
        .orderBy('date')
        .execute(),
      isOwn ? trainedWeeks(db, athlete.id).where('date', '<', start).execute() : [],
    ]);

    const days: Activity['days'] = [];
    for (const { id, date } of sessions) {
      let day = days.at(-1);
      if (day?.date !== date) days.push((day = { date, count: 0, sessionIds: [] }));
      day.count++;
      if (isOwn) day.sessionIds.push(id);
    }
    return { today, currentStreak, bestStreak, days, earlierWeeks: earlier.map(({ monday }) => monday) };
  },
);
