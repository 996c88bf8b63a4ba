import { BELTS, type Belt } from '@jiu-jitsu/domain/belts';
import { boxHolds, frameOf } from '@jiu-jitsu/domain/mapFrame';
import type { MapPin, MapQuery } from '@jiu-jitsu/domain/schemas/discovery';
import { characters } from '@jiu-jitsu/domain/text';
import { sql, type RawBuilder } from 'kysely';

import type { RequestContext } from '../http/route';
import { discoverableBy, hasBelt, insideBox, POSITION_COLUMNS, type MappedTable } from './area';
import { countCells, levelFor, type CellKind } from './cells';
import { cluster, dotOf, presentDot, sizeOf, type Dot } from './cluster';

const TABLES = ['athletes', 'academies'] as const;
const PINS_PER_VIEW = 150;
const MOST_PINS_IN_A_LINE = 30;
/** Up to this many athletes or academies are read one by one, which makes the box's edges and clusters' bounds exact. */
const FEW = 300;
/** A box whose shorter side is at most this many degrees, about 150 km, shows a city. */
const CITY_DEGREES = 1.5;
/** In a city, academies keep their own pins while they need at most this share of the view's room for pins. */
const ACADEMIES_SHARE = 0.4;
/** Keeps a reply small whatever the names are. */
const PIN_NAME_LENGTH = 40;

function pinName(name: string): string {
  return name.length <= PIN_NAME_LENGTH
    ? name
    : `${characters(name)
        .slice(0, PIN_NAME_LENGTH / 2)
        .join('')}…`;
}

/** How far apart pins stand, on the Mercator square. */
function pinSpacing(query: MapQuery): number {
  const { left, top, right, bottom } = frameOf(query);
  const [width, height] = [right - left, bottom - top];
  return Math.max(
    width / (query.columns ?? Infinity),
    Math.sqrt((width * height) / PINS_PER_VIEW),
    Math.max(width, height) / MOST_PINS_IN_A_LINE,
    // Beyond 85° the square is flat, so there the box's real height has to bound the cells.
    (query.north - query.south) / 360 / MOST_PINS_IN_A_LINE,
  );
}

/** The athletes or academies that meet `condition`, for each row of `points` if that is given. */
async function readDots(
  { db, viewer }: RequestContext,
  query: MapQuery,
  table: MappedTable,
  condition: RawBuilder<unknown>,
  points = sql`(select) everywhere`,
): Promise<Dot[]> {
  const found =
    table === 'academies'
      ? sql`select id, name, null as belt, lat, lng from academies where ${condition}`
      : sql`select id, display_name as name, belt, shown_lat as lat, shown_lng as lng from athletes
          where ${condition} and ${hasBelt(query.belt)} and ${discoverableBy(viewer.id)}`;
  const { rows } = await sql<{ id: string; name: string; belt: Belt | null; lat: number; lng: number }>`
    select found.* from ${points}, lateral (${found} offset 0) found order by id`.execute(db);
  return rows.map(({ id, name, belt, lat, lng }) =>
    dotOf({
      id,
      name: pinName(name),
      location: { lat, lng },
      ...(belt ? { kind: 'athlete', belt } : { kind: 'academy' }),
    }),
  );
}

/** Looks up who or what each cell of one is. The mean of one is its own position, to a millionth of a degree. */
async function nameLoneDots(context: RequestContext, query: MapQuery, dots: Dot[]): Promise<Dot[]> {
  const isUnnamed = (dot: Dot) => sizeOf(dot) === 1 && !dot.pin;
  const named = await Promise.all(
    TABLES.map((table) => {
      const lone = dots.filter((dot) => isUnnamed(dot) && dot[table] > 0);
      if (lone.length === 0) return [];
      const positions = JSON.stringify(lone.map(({ location }) => ({ at_lat: location.lat, at_lng: location.lng })));
      const [lat, lng] = POSITION_COLUMNS[table].map((column) => sql.ref(column));
      return readDots(
        context,
        query,
        table,
        sql`${lat} between at_lat - 6e-7 and at_lat + 6e-7 and ${lng} between at_lng - 6e-7 and at_lng + 6e-7`,
        sql`json_to_recordset(${positions}::text::json) lone (at_lat float8, at_lng float8)`,
      );
    }),
  );
  return [...dots.filter((dot) => !isUnnamed(dot)), ...named.flat()];
}

function kindsAsked({ only, belt }: MapQuery): CellKind[] {
  const belts = only === 'academies' ? [] : belt?.length ? belt : BELTS;
  return only === 'athletes' ? [...belts] : [...belts, 'academy'];
}

export async function findPins(context: RequestContext, query: MapQuery): Promise<MapPin[]> {
  const spacing = pinSpacing(query);
  const cells = await countCells(context, query, levelFor(spacing * 360 * 1.5), kindsAsked(query));

  async function dotsOf(table: MappedTable): Promise<Dot[]> {
    const own = cells.filter((cell) => cell[table] > 0);
    const total = own.reduce((sum, cell) => sum + cell[table], 0);
    if (total > FEW) return own.filter(({ location }) => boxHolds(query, location));
    return total === 0 ? [] : readDots(context, query, table, insideBox(query, table));
  }

  // Naming comes between two rounds, since few cells are still alone after the first.
  const grouped = async (dots: Dot[]) => cluster(await nameLoneDots(context, query, cluster(dots, spacing)), spacing);

  const [athletes, academies] = await Promise.all([dotsOf('athletes'), dotsOf('academies')]);
  const { left, top, right, bottom } = frameOf(query);
  const [width, height] = [right - left, bottom - top];
  if (Math.min(width * 360, query.north - query.south) > CITY_DEGREES)
    return (await grouped([...academies, ...athletes])).map(presentDot);

  const haveRoom =
    academies.every(({ pin }) => pin) && academies.length * spacing ** 2 <= ACADEMIES_SHARE * width * height;
  return [...(await grouped(athletes)), ...(haveRoom ? academies : await grouped(academies))].map(presentDot);
}
