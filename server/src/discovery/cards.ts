import { ageOn } from '@jiu-jitsu/domain/age';
import { shiftDays } from '@jiu-jitsu/domain/calendar';
import { RECENT_TRAINING_DAYS } from '@jiu-jitsu/domain/deck';
import { roundKm } from '@jiu-jitsu/domain/directions';
import type { DeckCard } from '@jiu-jitsu/domain/schemas/discovery';
import { sql } from 'kysely';

import { isMinor } from '../athletes/lookup';
import { STANDING_COLUMNS, standingOf } from '../athletes/standing';
import { summarize, SUMMARY_COLUMNS } from '../athletes/summary';
import type { RequestContext } from '../http/route';
import { isUnstartedSql } from '../meetups/status';
import { dateIn } from '../timeZones';
import { nearestTable, type Nearness } from './nearest';

/** The academy that the athlete has followed longest. Memberships are private, so they play no part. */
const FOLLOWED_ACADEMY = sql<string | null>`(
  select name from follows join academies on academies.id = academy_id
  where athlete_id = athletes.id order by follows.created_at, academy_id limit 1)`;

/** The kind of the next invite or challenge that the viewer has with each athlete. */
async function plansOf({ db, now, viewer }: RequestContext, ids: string[]) {
  const plans = await db
    .selectFrom('meetups')
    .select(['kind', 'fromId', 'toId'])
    .where(
      sql<boolean>`(from_id = ${viewer.id} and to_id = any(${ids}::text[])
        or to_id = ${viewer.id} and from_id = any(${ids}::text[]))`,
    )
    .where(isUnstartedSql(now))
    .orderBy('startAt', 'desc')
    .execute();
  return new Map(plans.map(({ kind, fromId, toId }) => [fromId === viewer.id ? toId : fromId, kind]));
}

/** The cards of the athletes found, in order. They show nothing that the athletes' profiles do not. */
export async function cardsOf(context: RequestContext, found: Nearness[]): Promise<DeckCard[]> {
  const { db, now, language } = context;
  // "Today" depends on each athlete's city, so this reads a day more than it needs.
  const earliest = shiftDays(dateIn('UTC', now), -RECENT_TRAINING_DAYS);
  const recentDates = sql<string | null>`(
    select string_agg(to_char(date, 'YYYY-MM-DD'), ' ') from training_sessions
    where athlete_id = athletes.id and date >= ${earliest})`;
  const [rows, plans] = await Promise.all([
    db
      .selectFrom(nearestTable(found))
      .innerJoin('athletes', 'athletes.id', 'nearest.id')
      .leftJoin('progressTotals', 'progressTotals.athleteId', 'athletes.id')
      .select([...SUMMARY_COLUMNS, ...STANDING_COLUMNS])
      .select(['metres', 'weightKg', 'style', 'birthDate', 'adultAt', 'timeZone', 'bio', 'wins', 'losses', 'draws'])
      .select([FOLLOWED_ACADEMY.as('academyName'), recentDates.as('recentDates')])
      .orderBy('metres')
      .orderBy('athletes.id')
      .execute(),
    plansOf(
      context,
      found.map(({ id }) => id),
    ),
  ]);

  return rows.map((row) => {
    const today = dateIn(row.timeZone, now);
    const before = shiftDays(today, -RECENT_TRAINING_DAYS);
    return {
      ...summarize(row, language),
      ...standingOf(row, now),
      weightKg: row.weightKg,
      style: row.style,
      age: isMinor(row, now) ? null : ageOn(row.birthDate, today),
      distanceKm: roundKm(row.metres / 1000),
      bio: row.bio,
      academyName: isMinor(row, now) ? null : row.academyName,
      wins: row.wins ?? 0,
      losses: row.losses ?? 0,
      draws: row.draws ?? 0,
      recentSessions: row.recentDates?.split(' ').filter((date) => date > before).length ?? 0,
      planned: plans.get(row.id) ?? null,
    };
  });
}
