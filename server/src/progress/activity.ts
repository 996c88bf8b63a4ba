import type { CalendarDate } from '@jiu-jitsu/domain/calendar';
import { IdParams } from '@jiu-jitsu/domain/schemas/common';
import { Activity } from '@jiu-jitsu/domain/schemas/training';
import { heatmapStart } from '@jiu-jitsu/domain/training';
import { sql } from 'kysely';

import { requireVisibleAthlete } from '../athletes/lookup';
import type { Db } from '../db/database';
import { route } from '../http/route';
import { dateIn } from '../timeZones';
import { profileTotals, trainedWeeks } from './totals';

/** The app adds the later sessions itself, so that those still in its queue count too. */
async function earlierMatTime(db: Db, athleteId: string, before: CalendarDate) {
  const promotion = await db
    .selectFrom('promotions')
    .select('date')
    .where((row) => row.and({ athleteId, isCurrent: true, isJoinedAs: false }))
    .where('loweredFrom', 'is', null)
    .executeTakeFirst();
  const promotedOn = promotion?.date ?? null;
  const earlierMinutes = await db
    .selectFrom('trainingSessions')
    .select(({ fn }) => [fn.min('date').as('date'), fn.sum<number>('durationMin').as('durationMin')])
    .where('athleteId', '=', athleteId)
    .where('date', '<', before)
    .groupBy([sql`date - extract(day from date)::int`, sql`date >= ${promotedOn}::date`])
    .execute();
  return { promotedOn, earlierMinutes };
}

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

    const [{ currentStreak, bestStreak }, sessions, earlier, matTime] = await Promise.all([
      profileTotals(context, athlete),
      db
        .selectFrom('trainingSessions')
        .select(['id', 'date', 'durationMin'])
        .where('athleteId', '=', athlete.id)
        .where('date', '>=', start)
        .orderBy('date')
        .orderBy('id')
        .execute(),
      isOwn ? trainedWeeks(db, athlete.id).where('date', '<', start).execute() : [],
      isOwn ? earlierMatTime(db, athlete.id, start) : { promotedOn: null, earlierMinutes: [] },
    ]);

    const days: Activity['days'] = [];
    for (const { id, date, durationMin } of sessions) {
      let day = days.at(-1);
      if (day?.date !== date) days.push((day = { date, count: 0, sessionIds: [], minutes: [] }));
      day.count++;
      if (!isOwn) continue;
      day.sessionIds.push(id);
      day.minutes.push(durationMin);
    }
    return { today, currentStreak, bestStreak, days, earlierWeeks: earlier.map(({ monday }) => monday), ...matTime };
  },
);
