import { BELTS, beltRank } from '@jiu-jitsu/domain/belts';
import { shiftDays } from '@jiu-jitsu/domain/calendar';
import { FIGHT_RESULTS } from '@jiu-jitsu/domain/record';
import { RATING_DAYS, SKILLS } from '@jiu-jitsu/domain/ratings';
import { weekRuns, type SessionType } from '@jiu-jitsu/domain/training';
import { sql, type Expression } from 'kysely';

import type { AthleteRow } from '../athletes/tables';
import { bulkInsert } from '../db/bulkInsert';
import { madeUpPerson } from '../seed/names';
import type { World } from '../seed/world';
import { dateIn } from '../timeZones';
import { recountAllScores } from './totals';

const ATHLETES_WITH_LOGS = 1000;
const TYPES: SessionType[] = ['class', 'sparring', 'open_mat', 'drilling', 'private'];
const NOTES = ['', '', 'Knee cut passing.', 'Half guard sweeps.', 'Six hard rounds.', 'Back escapes.'];

/** A repeatable whole number from 0 to `below` - 1, the same for the same text. */
const pickFor = (text: Expression<unknown>, below: number) => sql`((hashtext(${text}) & 65535) % ${sql.lit(below)})`;

/** Each completed meetup, once from each party's side. */
const completedSides = sql`
  meetups, lateral (values (from_id, to_id, 'from', from_method), (to_id, from_id, 'to', to_method))
    party (own_id, other_id, side, method), athletes
  where status = 'completed' and athletes.id = own_id`;

async function seedFromMeetups({ db, now }: World): Promise<void> {
  await sql`
    insert into fights (id, athlete_id, challenge_id, opponent_id, date, result, method, created_at)
    select meetups.id || side, own_id, meetups.id, other_id, (start_at at time zone athletes.time_zone)::date,
      case from_verdict when 'draw' then 'draw' when side then 'win' else 'loss' end, method, completed_at
    from ${completedSides} and kind = 'challenge'`.execute(db);

  // A score follows the belt, a strength of the athlete's own, and a little noise. Recent meetups are left to rate.
  const scores = SKILLS.map(
    (skill) => sql`least(10, array_position(${[...BELTS]}::text[], belt::text) + 1
      + ${pickFor(sql`own_id || ${sql.lit(skill)}`, 4)} + ${pickFor(sql`meetups.id || ${sql.lit(skill)}`, 3)})`,
  );
  await sql`
    insert into ratings (id, rater_id, ratee_id, source_id, oss, created_at, ${sql.join(SKILLS.map((skill) => sql.ref(skill)))})
    select meetups.id || side, other_id, own_id, meetups.id, ${pickFor(sql`meetups.id || side`, 4)} > 0,
      completed_at + interval '1 hour', ${sql.join(scores)}
    from ${completedSides} and other_id is not null
      and completed_at < ${now}::timestamptz - make_interval(days => ${RATING_DAYS})`.execute(db);
}

function* madeUpSessions({ now, random, athletes }: World) {
  for (const [index, { id: athleteId, timeZone }] of athletes.slice(0, ATHLETES_WITH_LOGS).entries()) {
    const today = dateIn(timeZone, now);
    const keenness = index === 0 ? 0.4 : random.fraction() * 0.3;
    for (let daysAgo = index === 0 ? 700 : random.between(0, 365); daysAgo > 0; daysAgo--) {
      while (random.chance(keenness)) {
        yield {
          id: random.id(),
          athleteId,
          date: shiftDays(today, -daysAgo),
          durationMin: random.pick([60, 75, 90]),
          type: random.pickSkewed(TYPES),
          attire: random.pick(['gi', 'gi', 'no_gi'] as const),
          notes: random.pick(NOTES),
        };
      }
    }
  }
}

async function seedLogs(world: World): Promise<void> {
  const { db } = world;
  await bulkInsert(db, 'trainingSessions', madeUpSessions(world));
  await sql`
    insert into training_sessions (id, athlete_id, date, duration_min, type, notes, class_id, class_date)
    select md5(logged_for || class_id || date), logged_for, date, duration_min, 'class', '', class_id, date
    from attendance join lessons using (class_id, date) where logged_for is not null`.execute(db);

  const { rows } = await sql<{ athleteId: string; dates: string[] }>`
    select athlete_id, array_agg(date::text) as dates from training_sessions group by athlete_id`.execute(db);
  await bulkInsert(
    db,
    'progressTotals',
    rows.map(({ athleteId, dates }) => ({ athleteId, ...weekRuns(dates) })),
  );
}

async function seedPast({ db, now, random }: World, athlete: AthleteRow): Promise<void> {
  const joined = dateIn(athlete.timeZone, athlete.createdAt);
  const belts = BELTS.slice(0, beltRank(athlete.belt) + Number(athlete.stripes > 0));
  const promotions = belts.map((belt, index) => ({
    id: random.id(),
    athleteId: athlete.id,
    belt,
    stripes: 0,
    date: shiftDays(joined, -600 * (belts.length - index) + random.between(0, 200)),
    isCurrent: false,
  }));
  const fights = Array.from({ length: 5 }, () => ({
    id: random.id(),
    athleteId: athlete.id,
    opponentName: madeUpPerson(random).displayName,
    date: shiftDays(dateIn(athlete.timeZone, now), -random.between(10, 600)),
    result: random.pickSkewed(FIGHT_RESULTS),
    method: random.pick(['Armbar', 'Points', 'Triangle']),
    event: random.pick(['Spring Open', 'City Cup']),
    createdAt: now,
  }));
  await bulkInsert(db, 'promotions', promotions);
  await bulkInsert(db, 'fights', fights);
}

export async function seedProgress(world: World): Promise<void> {
  const { db, athletes } = world;
  await sql`analyze athletes, meetups`.execute(db);
  await sql`
    insert into promotions (id, athlete_id, belt, stripes, date, is_current, sequence, is_joined_as)
    select id, id, belt, stripes, (created_at at time zone time_zone)::date, true, 1, id <> ${athletes[0]?.id ?? ''}
    from athletes order by id`.execute(db);
  await seedFromMeetups(world);
  await seedLogs(world);
  if (athletes[0]) await seedPast(world, athletes[0]);
  await sql`analyze fights, ratings`.execute(db);
  await recountAllScores(db);
}
