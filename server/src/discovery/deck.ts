import { ADULT_AGE, ageOn } from '@jiu-jitsu/domain/age';
import { DAY_MS, shiftDays, shiftYears } from '@jiu-jitsu/domain/calendar';
import { checkDeckRanges, fitsAgeRange, SKIP_DAYS, stylesMatching } from '@jiu-jitsu/domain/deck';
import { roundKm } from '@jiu-jitsu/domain/directions';
import type { Point } from '@jiu-jitsu/domain/geo';
import type { Box } from '@jiu-jitsu/domain/mapFrame';
import { Id, type Page } from '@jiu-jitsu/domain/schemas/common';
import type { DeckCard, DeckQuery } from '@jiu-jitsu/domain/schemas/discovery';
import { sql, type RawBuilder } from 'kysely';
import Type from 'typebox';

import { isMinor, requireVisibleAthlete } from '../athletes/lookup';
import { STANDING_COLUMNS, standingOf } from '../athletes/standing';
import { summarize, SUMMARY_COLUMNS } from '../athletes/summary';
import { refuseProblems } from '../http/errors';
import { keysetPaging } from '../http/paging';
import type { RequestContext } from '../http/route';
import { dateIn } from '../timeZones';
import { discoverableBy, hasBelt, insideBox, ownPosition } from './area';

const EARTH_RADIUS_M = 6_371_008.8;
const FIRST_REACH_M = 1500;
const WHOLE_WORLD_M = 21_000_000;

const paging = keysetPaging(Type.Object({ metres: Type.Integer({ minimum: 0, maximum: WHOLE_WORLD_M }), id: Id }));

/** A box that holds every point within `metres`. */
function boxAround({ lat, lng }: Point, metres: number): Box {
  const angle = (metres + 1) / EARTH_RADIUS_M;
  const [south, north] = [lat - (angle * 180) / Math.PI, lat + (angle * 180) / Math.PI];
  if (south <= -90 || north >= 90) return { west: -180, south, east: 180, north };
  const across = (Math.asin(Math.sin(angle) / Math.cos((lat * Math.PI) / 180)) * 180) / Math.PI;
  return { west: ((lng - across + 540) % 360) - 180, south, east: ((lng + across + 540) % 360) - 180, north };
}

function metresFrom({ lat, lng }: Point): RawBuilder<number> {
  return sql`round(${2 * EARTH_RADIUS_M} * asin(least(1, sqrt(
    sin(radians(shown_lat - ${lat}) / 2) ^ 2 +
    ${Math.cos((lat * Math.PI) / 180)} * cos(radians(shown_lat)) * sin(radians(shown_lng - ${lng}) / 2) ^ 2))))::int`;
}

/** Birth dates get two days' slack, since "today" depends on each athlete's city. `fitsAgeRange` has the last word. */
function filterConditions(filters: DeckQuery, now: Date): RawBuilder<unknown>[] {
  const { minWeightKg, maxWeightKg, minAge = 0, maxAge } = filters;
  const bornYearsAgo = (years: number, slack: number) => shiftDays(shiftYears(dateIn('UTC', now), -years), slack);
  const styles = stylesMatching(filters.style);
  return [
    hasBelt(filters.belt),
    styles && sql`style in (${sql.join(styles)})`,
    minWeightKg !== undefined && sql`weight_kg >= ${minWeightKg}`,
    maxWeightKg !== undefined && sql`weight_kg <= ${maxWeightKg}`,
    minAge >= ADULT_AGE && sql`adult_at <= ${now} and birth_date <= ${bornYearsAgo(minAge, 2)}`,
    maxAge !== undefined &&
      (maxAge < ADULT_AGE ? sql`adult_at > ${now}` : sql`birth_date > ${bornYearsAgo(maxAge + 1, -2)}`),
  ].filter((condition) => !!condition);
}

export async function dealCards(context: RequestContext, query: DeckQuery): Promise<Page<DeckCard>> {
  const { db, now, viewer, language } = context;
  refuseProblems(checkDeckRanges(query));
  const after = paging.read(query.cursor) ?? { metres: 0, id: '' };
  const origin = await ownPosition(context);

  const cardsWithin = (metres: number) => {
    const nearest = sql<{ id: string; metres: number }>`(
      select * from (
        select id, ${metresFrom(origin)} as metres from athletes
        where ${insideBox(boxAround(origin, metres), 'shown_lat', 'shown_lng')}
          and ${sql.join(filterConditions(query, now), sql` and `)}
          and ${discoverableBy(viewer.id)}
          and id not in (select skipped_id from skips where athlete_id = ${viewer.id} and ends_at > ${now})
        offset 0
      ) matches
      where metres <= ${metres} and (metres, id) > (${after.metres}, ${after.id})
      order by metres, id limit ${paging.limit})`;
    return db
      .selectFrom(nearest.as('nearest'))
      .innerJoin('athletes', 'athletes.id', 'nearest.id')
      .select([
        ...SUMMARY_COLUMNS,
        ...STANDING_COLUMNS,
        'metres',
        'weightKg',
        'style',
        'birthDate',
        'adultAt',
        'timeZone',
      ])
      .orderBy('metres')
      .orderBy('athletes.id')
      .execute();
  };

  // Sorting everyone by distance would be slow, so each try looks farther: by less, the fuller its page is.
  let reach = FIRST_REACH_M;
  let rows = await cardsWithin(after.metres + reach);
  while (rows.length < paging.limit && reach < WHOLE_WORLD_M) {
    reach = Math.min(WHOLE_WORLD_M, reach * (rows.length < paging.limit / 4 ? 7 : 3));
    rows = await cardsWithin(after.metres + reach);
  }
  const { items, nextCursor } = paging.page(
    rows,
    ({ metres, id }) => ({ metres, id }),
    (row): DeckCard => ({
      ...summarize(row, language),
      ...standingOf(row, now),
      weightKg: row.weightKg,
      style: row.style,
      age: isMinor(row, now) ? null : ageOn(row.birthDate, dateIn(row.timeZone, now)),
      distanceKm: roundKm(row.metres / 1000),
    }),
  );
  return { items: items.filter(({ age }) => fitsAgeRange(age, query)), nextCursor };
}

export async function skipAthlete(context: RequestContext, id: string): Promise<void> {
  await requireVisibleAthlete(context, id);
  const endsAt = new Date(context.now.getTime() + SKIP_DAYS * DAY_MS);
  // The lock makes a deletion that is under way leave nothing to insert, instead of breaking the foreign key.
  await sql`
    insert into skips select ${context.viewer.id}, id, ${endsAt} from athletes where id = ${id} for key share
    on conflict (athlete_id, skipped_id) do update set ends_at = excluded.ends_at`.execute(context.db);
}
