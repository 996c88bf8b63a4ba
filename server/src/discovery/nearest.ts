import type { Point } from '@jiu-jitsu/domain/geo';
import type { Box } from '@jiu-jitsu/domain/mapFrame';
import { Id } from '@jiu-jitsu/domain/schemas/common';
import { sql, type RawBuilder } from 'kysely';
import Type, { type Static } from 'typebox';

import type { Db } from '../db/database';
import { insideBox, POSITION_COLUMNS, type MappedTable } from './area';

const EARTH_RADIUS_M = 6_371_008.8;
const FIRST_REACH_M = 1500;
const WHOLE_WORLD_M = 21_000_000;

/** A row's place in a list by distance. */
export const Nearness = Type.Object({ metres: Type.Integer({ minimum: 0, maximum: WHOLE_WORLD_M }), id: Id });
export type Nearness = Static<typeof Nearness>;

interface NearestSearch {
  table: MappedTable;
  origin: Point;
  conditions: RawBuilder<unknown>[];
  after: Nearness | null;
  limit: number;
  /** Nothing that meets the conditions is farther than this. */
  farthestM?: number;
}

/** A box that holds every point within `metres`. */
export function boxAround({ lat, lng }: Point, metres: number): Box {
  const angle = (metres + 1) / EARTH_RADIUS_M;
  const [south, north] = [lat - (angle * 180) / Math.PI, lat + (angle * 180) / Math.PI];
  if (south <= -90 || north >= 90) return { west: -180, south, east: 180, north };
  const across = (Math.asin(Math.sin(angle) / Math.cos((lat * Math.PI) / 180)) * 180) / Math.PI;
  return { west: ((lng - across + 540) % 360) - 180, south, east: ((lng + across + 540) % 360) - 180, north };
}

export function metresFrom({ lat, lng }: Point, table: MappedTable): RawBuilder<number> {
  const [rowLat, rowLng] = POSITION_COLUMNS[table].map((column) => sql.ref(column));
  return sql`round(${2 * EARTH_RADIUS_M} * asin(least(1, sqrt(
    sin(radians(${rowLat} - ${lat}) / 2) ^ 2 +
    ${Math.cos((lat * Math.PI) / 180)} * cos(radians(${rowLat})) * sin(radians(${rowLng} - ${lng}) / 2) ^ 2))))::int`;
}

/** The rows that come next by distance from `origin`. */
export async function findNearest(db: Db, search: NearestSearch): Promise<Nearness[]> {
  const { table, origin, conditions, limit, farthestM = WHOLE_WORLD_M } = search;
  const after = search.after ?? { metres: 0, id: '' };

  // Sorting everyone by distance would be slow, so each try looks farther: by less, the fuller its page is.
  for (let step = FIRST_REACH_M; ;) {
    const reach = Math.min(WHOLE_WORLD_M, after.metres + step);
    const { rows } = await sql<Nearness>`
      select * from (
        select id, ${metresFrom(origin, table)} as metres from ${sql.table(table)}
        where ${insideBox(boxAround(origin, reach), table)} and ${sql.join(conditions, sql` and `)}
        offset 0
      ) matches
      where metres <= ${reach} and (metres, id) > (${after.metres}, ${after.id})
      order by metres, id limit ${limit}`.execute(db);
    if (rows.length === limit || reach >= farthestM) return rows;
    step *= rows.length < limit / 4 ? 7 : 3;
  }
}

/** `found` as a table of `id` and `metres` to join on. */
export function nearestTable(found: Nearness[]) {
  return sql<Nearness>`(
    select * from unnest(${found.map(({ id }) => id)}::text[], ${found.map(({ metres }) => metres)}::int[])
      as found (id, metres))`.as('nearest');
}
