import { type CalendarDate } from '@jiu-jitsu/domain/calendar';
import { streaksOn, weekRuns } from '@jiu-jitsu/domain/training';
import { sql, type Expression } from 'kysely';

import type { AthleteRow } from '../athletes/tables';
import type { Db } from '../db/database';
import type { DerivedTable } from '../db/migrate';
import type { Context } from '../services';
import { dateIn } from '../timeZones';

const NO_COUNTS = { ossCount: 0, ossGiverCount: 0, wins: 0, losses: 0, draws: 0, opponentCount: 0, beatenCount: 0 };
const COUNT_COLUMNS = Object.keys(NO_COUNTS) as (keyof typeof NO_COUNTS)[];

export async function profileTotals({ db, now }: Context, athlete: AthleteRow) {
  const totals = await db
    .selectFrom('progressTotals')
    .select([...COUNT_COLUMNS, 'lastWeek', 'lastRun', 'bestStreak'])
    .where('athleteId', '=', athlete.id)
    .executeTakeFirst();
  const { lastWeek, lastRun, bestStreak, ...counts } = totals ?? { ...NO_COUNTS, ...weekRuns([]) };
  return { ...counts, ...streaksOn({ lastWeek, lastRun, bestStreak }, dateIn(athlete.timeZone, now)) };
}

/**
 * Of `rows`, each from a `person`: their number, how many people they come from, the ranking's score, which counts
 * one from each person in a calendar month, and when that score was reached.
 */
const tally = (rows: Expression<unknown>) => sql`lateral (
  select coalesce(sum(size), 0) as total, count(distinct person) as people, count(*) as score, max(first_at) as reached_at
  from (
    select person, count(*) as size, min(created_at) as first_at from (${rows}) each_one
    group by person, date_trunc('month', created_at at time zone 'UTC')) months)`;

const OWN_CHALLENGES = sql`
  select coalesce(opponent_id, deleted_opponent_key, '') as person, result, created_at
  from fights where athlete_id = athletes.id and challenge_id is not null`;

const RECOUNTED = Object.entries({
  ossCount: sql`oss.total`,
  ossGiverCount: sql`oss.people`,
  ossScore: sql`oss.score`,
  ossAt: sql`oss.reached_at`,
  wins: sql`won.total`,
  beatenCount: sql`won.people`,
  winsScore: sql`won.score`,
  winsAt: sql`won.reached_at`,
  losses: sql`results.losses`,
  draws: sql`results.draws`,
  opponentCount: sql`results.people`,
  belt: sql`belt`,
  cityId: sql`city_id`,
  stateId: sql`state_id`,
  countryId: sql`country_id`,
  listedFrom: sql`case when suspended then null when location_visibility = 'hidden' then adult_at else 'epoch' end`,
});

/** Recounts the Oss, the results and the place in rankings of athletes whom the caller has locked. */
export async function recountScores(db: Db, athleteIds: string[] | Expression<unknown>): Promise<void> {
  const chosen = Array.isArray(athleteIds) ? sql`select unnest(${athleteIds}::text[])` : athleteIds;
  const columns = RECOUNTED.map(([name]) => sql.ref(name));
  await sql`
    insert into progress_totals (athlete_id, ${sql.join(columns)})
    select id, ${sql.join(RECOUNTED.map(([, value]) => value))}
    from athletes,
      ${tally(sql`select rater_id as person, created_at from ratings where ratee_id = athletes.id and oss`)} oss,
      ${tally(sql`${OWN_CHALLENGES} and result = 'win'`)} won,
      lateral (
        select count(*) filter (where result = 'loss') as losses, count(*) filter (where result = 'draw') as draws,
          count(distinct person) as people
        from (${OWN_CHALLENGES}) each_one) results
    where id in (${chosen})
    on conflict (athlete_id) do update set ${sql.join(columns.map((column) => sql`${column} = excluded.${column}`))}`.execute(
    db,
  );
}

/** Everyone who has fought a challenge or has been rated. */
export const recountAllScores = (db: Db) =>
  recountScores(db, sql`select athlete_id from fights union select ratee_id from ratings`);

export const scoreTotals: DerivedTable = { name: 'the rankings', rebuild: recountAllScores };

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
