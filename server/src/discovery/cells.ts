import type { Belt } from '@jiu-jitsu/domain/belts';
import { longitudeRanges, type Box } from '@jiu-jitsu/domain/mapFrame';
import { sql, type RawBuilder } from 'kysely';

import type { AcademyRow } from '../academies/tables';
import type { AthleteRow } from '../athletes/tables';
import { blockedWith } from '../athletes/visibility';
import type { Db } from '../db/database';
import type { DerivedTable } from '../db/migrate';
import type { RequestContext } from '../http/route';
import type { Dot } from './cluster';

export type CellKind = Belt | 'academy';
type Counted = [lat: number, lng: number, kind: CellKind];

/** A cell is 2^level degrees wide, from about 1,800 km to 110 m. Powers of two divide without rounding. */
const LEVELS = [4, 2, 0, -2, -4, -6, -8, -10];
const FINEST = Math.min(...LEVELS);
const MILLIONTHS = 1e6;

/** The coarsest level whose cells are at most `degrees` wide. */
export const levelFor = (degrees: number) => LEVELS.find((level) => 2 ** level <= degrees) ?? FINEST;

/** The rows of `map_cells` for `points`, a query of a latitude, a longitude, a kind and a sign of 1 or -1. */
function cellsOf(points: RawBuilder<unknown>, levels = LEVELS): RawBuilder<unknown> {
  const sizes = levels.map((level) => sql.raw(`(${level}, ${2 ** level}::float8)`));
  return sql`
    select level, floor(lng / size)::int as x, floor(lat / size)::int as y, kind,
      sum(sign)::int as total,
      sum(sign * round(lat * ${sql.lit(MILLIONTHS)})::int) as lat_sum,
      sum(sign * round(lng * ${sql.lit(MILLIONTHS)})::int) as lng_sum
    from (${points}) points (lat, lng, kind, sign), (values ${sql.join(sizes)}) levels (level, size)
    group by 1, 2, 3, 4`;
}

const athletesOnMap = (sign: 1 | -1) => sql`
  select shown_lat, shown_lng, belt::text, ${sql.lit(sign)} from athletes
  where shown_lat is not null and not suspended`;

export async function recountCells(db: Db): Promise<void> {
  const everything = sql`${athletesOnMap(1)} union all select lat, lng, 'academy', 1 from academies`;
  await sql`truncate map_cells`.execute(db);
  for (const level of LEVELS) {
    await sql`insert into map_cells ${cellsOf(everything, [level])} order by 1, 2, 3, 4`.execute(db);
  }
}

export const mapCells: DerivedTable = { name: 'the map’s counts', rebuild: recountCells };

/** Moves one count from where it was to where it is. Either may be nowhere. */
async function moveCount(db: Db, from: Counted | null, to: Counted | null): Promise<void> {
  if (String(from) === String(to)) return;
  const rows = [from, to].flatMap((place, at) =>
    place ? [sql`(${place[0]}::float8, ${place[1]}::float8, ${place[2]}::text, ${sql.lit(at * 2 - 1)})`] : [],
  );
  // One statement in key order, so that two moves cannot each hold a cell that the other needs.
  await sql`
    insert into map_cells ${cellsOf(sql`values ${sql.join(rows)}`)} order by 1, 2, 3, 4
    on conflict (level, x, y, kind) do update set
      total = map_cells.total + excluded.total,
      lat_sum = map_cells.lat_sum + excluded.lat_sum,
      lng_sum = map_cells.lng_sum + excluded.lng_sum`.execute(db);
  // An empty cell would still tell where someone once stood.
  await sql`delete from map_cells where total = 0`.execute(db);
}

export function moveAthleteCount(db: Db, before: AthleteRow | null, after: AthleteRow | null): Promise<void> {
  const counted = (row: AthleteRow | null): Counted | null =>
    row && row.shownLat !== null && row.shownLng !== null && !row.suspended
      ? [row.shownLat, row.shownLng, row.belt]
      : null;
  return moveCount(db, counted(before), counted(after));
}

export function moveAcademyCount(db: Db, before: AcademyRow | null, after: AcademyRow | null): Promise<void> {
  const counted = (row: AcademyRow | null): Counted | null => row && [row.lat, row.lng, 'academy'];
  return moveCount(db, counted(before), counted(after));
}

/**
 * For each cell that touches `box`, a dot for its academies and one for its athletes, less the viewer and everyone
 * blocked either way.
 */
export async function countCells(
  { db, viewer }: RequestContext,
  box: Box,
  level: number,
  kinds: CellKind[],
): Promise<Dot[]> {
  const size = 2 ** level;
  const index = (degrees: number) => Math.floor(degrees / size);
  const columns = longitudeRanges(box).flatMap(([from, to]) =>
    Array.from({ length: index(to) - index(from) + 1 }, (_, step) => index(from) + step),
  );
  const unseen = sql`${athletesOnMap(-1)}
    and id = any(array(select ${viewer.id}::text union all ${blockedWith(viewer.id)}))`;
  const { rows } = await sql<Record<'x' | 'y' | 'total' | 'latSum' | 'lngSum', number> & { isAcademy: boolean }>`
    select x, y, kind = 'academy' as is_academy, sum(total) as total, sum(lat_sum) as lat_sum, sum(lng_sum) as lng_sum
    from (select * from map_cells union all ${cellsOf(unseen, [level])}) cells
    where level = ${level} and x = any(${`{${columns}}`}::text::int[])
      and y between ${index(box.south)} and ${index(box.north)} and kind in (${sql.join(kinds)})
    group by 1, 2, 3 having sum(total) > 0`.execute(db);

  return rows.map(({ x, y, isAcademy, total, latSum, lngSum }) => ({
    location: { lat: latSum / total / MILLIONTHS, lng: lngSum / total / MILLIONTHS },
    bounds: {
      west: Math.max(-180, x * size),
      south: Math.max(-90, y * size),
      east: Math.min(180, (x + 1) * size),
      north: Math.min(90, (y + 1) * size),
    },
    athletes: isAcademy ? 0 : total,
    academies: isAcademy ? total : 0,
  }));
}
