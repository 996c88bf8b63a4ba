import type { Belt } from '@jiu-jitsu/domain/belts';
import { longitudeRanges, type Box } from '@jiu-jitsu/domain/mapFrame';
import { sql, type RawBuilder } from 'kysely';

import type { AthleteRow } from '../athletes/tables';
import { blockedWith } from '../athletes/visibility';
import type { Db } from '../db/database';
import type { RequestContext } from '../http/route';
import { hasBelt } from './area';
import type { Dot } from './cluster';

/** A cell is 2^level degrees wide, from about 1,800 km to 110 m. Powers of two divide without rounding. */
const LEVELS = [4, 2, 0, -2, -4, -6, -8, -10];
const FINEST = Math.min(...LEVELS);
const MILLIONTHS = 1e6;

/** The coarsest level whose cells are at most `degrees` wide. */
export const levelFor = (degrees: number) => LEVELS.find((level) => 2 ** level <= degrees) ?? FINEST;

/** The rows of `map_cells` for `people`, a query of `shown_lat`, `shown_lng`, `belt` and a `sign` of 1 or -1. */
function cellsOf(people: RawBuilder<unknown>, levels = LEVELS): RawBuilder<unknown> {
  const sizes = levels.map((level) => sql.raw(`(${level}, ${2 ** level}::float8)`));
  return sql`
    select level, floor(shown_lng / size)::int as x, floor(shown_lat / size)::int as y, belt,
      sum(sign)::int as athletes,
      sum(sign * round(shown_lat * ${sql.lit(MILLIONTHS)})::int) as lat_sum,
      sum(sign * round(shown_lng * ${sql.lit(MILLIONTHS)})::int) as lng_sum
    from (${people}) people, (values ${sql.join(sizes)}) levels (level, size)
    group by 1, 2, 3, 4`;
}

const onMap = (sign: 1 | -1) => sql`
  select shown_lat, shown_lng, belt, ${sql.lit(sign)} as sign from athletes
  where shown_lat is not null and not suspended`;

export async function recountCells(db: Db): Promise<void> {
  await sql`truncate map_cells`.execute(db);
  for (const level of LEVELS) {
    await sql`insert into map_cells ${cellsOf(onMap(1), [level])} order by 1, 2, 3, 4`.execute(db);
  }
}

const countedAs = (athlete: AthleteRow | null) =>
  athlete && athlete.shownLat !== null && !athlete.suspended
    ? [athlete.shownLat, athlete.shownLng, athlete.belt]
    : undefined;

/** Moves an athlete's count from where they were to where they are. Either may be nowhere. */
export async function moveInCells(db: Db, before: AthleteRow | null, after: AthleteRow | null): Promise<void> {
  const [from, to] = [countedAs(before), countedAs(after)];
  if (String(from) === String(to)) return;
  const rows = [from, to].flatMap((place, at) =>
    place ? [sql`(${place[0]}::float8, ${place[1]}::float8, ${place[2]}::text, ${sql.lit(at * 2 - 1)})`] : [],
  );
  const people = sql`select * from (values ${sql.join(rows)}) moved (shown_lat, shown_lng, belt, sign)`;
  // One statement in key order, so that two moves cannot each hold a cell that the other needs.
  await sql`
    insert into map_cells ${cellsOf(people)} order by 1, 2, 3, 4
    on conflict (level, x, y, belt) do update set
      athletes = map_cells.athletes + excluded.athletes,
      lat_sum = map_cells.lat_sum + excluded.lat_sum,
      lng_sum = map_cells.lng_sum + excluded.lng_sum`.execute(db);
  // An empty cell would still tell where someone once stood.
  await sql`delete from map_cells where athletes = 0`.execute(db);
}

/** The athletes of each cell that touches `box`, less the viewer and everyone blocked either way. */
export async function countCells(
  { db, viewer }: RequestContext,
  box: Box,
  level: number,
  belts?: Belt[],
): Promise<Dot[]> {
  const size = 2 ** level;
  const index = (degrees: number) => Math.floor(degrees / size);
  const columns = longitudeRanges(box).flatMap(([from, to]) =>
    Array.from({ length: index(to) - index(from) + 1 }, (_, step) => index(from) + step),
  );
  const unseen = sql`${onMap(-1)} and id = any(array(select ${viewer.id}::text union all ${blockedWith(viewer.id)}))`;
  const { rows } = await sql<{ x: number; y: number; athletes: number; latSum: number; lngSum: number }>`
    select x, y, sum(athletes) as athletes, sum(lat_sum) as lat_sum, sum(lng_sum) as lng_sum
    from (select * from map_cells union all ${cellsOf(unseen, [level])}) cells
    where level = ${level} and x = any(${`{${columns}}`}::text::int[])
      and y between ${index(box.south)} and ${index(box.north)} and ${hasBelt(belts)}
    group by x, y having sum(athletes) > 0`.execute(db);

  return rows.map(({ x, y, athletes, latSum, lngSum }) => ({
    location: { lat: latSum / athletes / MILLIONTHS, lng: lngSum / athletes / MILLIONTHS },
    bounds: {
      west: Math.max(-180, x * size),
      south: Math.max(-90, y * size),
      east: Math.min(180, (x + 1) * size),
      north: Math.min(90, (y + 1) * size),
    },
    athletes,
    academies: 0,
  }));
}
