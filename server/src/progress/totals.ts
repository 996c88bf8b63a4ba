import { type CalendarDate } from '@jiu-jitsu/domain/calendar';
import { streaksOn, weekRuns } from '@jiu-jitsu/domain/training';
import { sql, type Expression } from 'kysely';

import type { AthleteRow } from '../athletes/tables';
import type { Db } from '../db/database';
import type { Context } from '../services';
import { dateIn } from '../timeZones';

const NOTHING_YET = { ossCount: 0, wins: 0, losses: 0, draws: 0, ...weekRuns([]) };

export async function profileTotals({ db, now }: Context, athlete: AthleteRow) {
  const totals = await db
    .selectFrom('progressTotals')
    .select(['ossCount', 'wins', 'losses', 'draws', 'lastWeek', 'lastRun', 'bestStreak'])
    .where('athleteId', '=', athlete.id)
    .executeTakeFirst();
  const { ossCount, wins, losses, draws, ...runs } = totals ?? NOTHING_YET;
  return { ossCount, wins, losses, draws, ...streaksOn(runs, dateIn(athlete.timeZone, now)) };
}

/** Recounts the Oss, the results and the place in rankings of athletes whom the caller has locked. */
export async function recountScores(db: Db, athleteIds: string[] | Expression<unknown>): Promise<void> {
  const chosen = Array.isArray(athleteIds) ? sql`select unnest(${athleteIds}::text[])` : athleteIds;
  await sql`
    insert into progress_totals
      (athlete_id, oss_count, oss_at, wins, wins_at, losses, draws, city_id, state_id, country_id, listed_from)
    select id, oss.*, results.*, city_id, state_id, country_id,
      case when suspended then null when location_visibility = 'hidden' then adult_at else 'epoch' end
    from athletes,
      lateral (select count(*), max(created_at) from ratings where ratee_id = athletes.id and oss) oss,
      lateral (
        select count(*) filter (where result = 'win'), max(created_at) filter (where result = 'win'),
          count(*) filter (where result = 'loss'), count(*) filter (where result = 'draw')
        from fights where athlete_id = athletes.id and challenge_id is not null) results
    where id in (${chosen})
    on conflict (athlete_id) do update set
      (oss_count, oss_at, wins, wins_at, losses, draws, city_id, state_id, country_id, listed_from) =
      (excluded.oss_count, excluded.oss_at, excluded.wins, excluded.wins_at, excluded.losses, excluded.draws,
       excluded.city_id, excluded.state_id, excluded.country_id, excluded.listed_from)`.execute(db);
}

/** The Monday of each week in which the athlete trained. */
export function trainedWeeks(db: Db, athleteId: string) {
  return db
    .selectFrom('trainingSessions')
    .select(sql<CalendarDate>`date_trunc('week', date::timestamp)::date`.as('monday'))
    .distinct()
    .where('athleteId', '=', athleteId);
}

/** Recounts the streaks of an athlete whom the caller has locked. */
export async function recountStreaks(db: Db, athleteId: string): Promise<void> {
  const runs = weekRuns((await trainedWeeks(db, athleteId).execute()).map(({ monday }) => monday));
  await db
    .insertInto('progressTotals')
    .values({ athleteId, ...runs })
    .onConflict((conflict) => conflict.column('athleteId').doUpdateSet(runs))
    .execute();
}
