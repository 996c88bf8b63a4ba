import type { Belt } from '@jiu-jitsu/domain/belts';
import { boxHolds, frameOf, type Box } from '@jiu-jitsu/domain/mapFrame';
import type { MapPin, MapQuery } from '@jiu-jitsu/domain/schemas/discovery';
import { characters } from '@jiu-jitsu/domain/text';
import { sql, type RawBuilder } from 'kysely';

import type { RequestContext } from '../http/route';
import { discoverableBy, hasBelt, insideBox } from './area';
import { countCells, levelFor } from './cells';
import { cluster, dotOf, presentDot, sizeOf, type Dot } from './cluster';

const PINS_PER_VIEW = 150;
const MOST_PINS_IN_A_LINE = 30;
/** Up to this many athletes are read one by one, which makes the box's edges and clusters' bounds exact. */
const FEW_ATHLETES = 300;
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

async function athleteDots(
  { db, viewer }: RequestContext,
  belts: Belt[] | undefined,
  where: RawBuilder<unknown>,
): Promise<Dot[]> {
  const { rows } = await sql<{ id: string; name: string; belt: Belt; lat: number; lng: number }>`
    select id, display_name as name, belt, shown_lat as lat, shown_lng as lng
    from ${where} and ${hasBelt(belts)} and ${discoverableBy(viewer.id)}`.execute(db);
  return rows.map(({ id, name, belt, lat, lng }) =>
    dotOf({ kind: 'athlete', id, name: pinName(name), belt, location: { lat, lng } }),
  );
}

/** The mean of one is that athlete's own position, to a millionth of a degree. */
function standingAt(dots: Dot[]): RawBuilder<unknown> {
  const positions = JSON.stringify(dots.map(({ location }) => ({ at_lat: location.lat, at_lng: location.lng })));
  return sql`
    json_to_recordset(${positions}::text::json) lone (at_lat float8, at_lng float8),
    lateral (
      select * from athletes
      where shown_lat between at_lat - 6e-7 and at_lat + 6e-7 and shown_lng between at_lng - 6e-7 and at_lng + 6e-7
        and ${hasBelt()} and not suspended offset 0
    ) athletes where true`;
}

async function academyDots({ db }: RequestContext, box: Box, cellDegrees: number): Promise<Dot[]> {
  const { rows } = await sql<Box & { id: string; name: string; lat: number; lng: number; academies: number }>`
    select cells.*, name from (
      select min(id) as id, count(*) as academies, avg(lat) as lat, avg(lng) as lng,
        min(lng) as west, min(lat) as south, max(lng) as east, max(lat) as north
      from academies where ${insideBox(box, 'lat', 'lng')}
      group by floor(lng / ${cellDegrees}), floor(lat / ${cellDegrees})
    ) cells, lateral (select name from academies where id = cells.id offset 0) first`.execute(db);
  return rows.map(({ id, name, lat, lng, academies, ...bounds }) =>
    academies === 1
      ? dotOf({ kind: 'academy', id, name: pinName(name), location: { lat, lng } })
      : { location: { lat, lng }, bounds, athletes: 0, academies },
  );
}

export async function findPins(context: RequestContext, query: MapQuery): Promise<MapPin[]> {
  const spacing = pinSpacing(query);
  const level = levelFor(spacing * 360 * 1.5);
  const [cells, academies] = await Promise.all([
    query.only === 'academies' ? [] : countCells(context, query, level, query.belt),
    query.only === 'athletes' ? [] : academyDots(context, query, Math.max(spacing * 180, 1e-6)),
  ]);

  const total = cells.reduce((sum, { athletes }) => sum + athletes, 0);
  if (total <= FEW_ATHLETES) {
    const inView = sql`athletes where ${insideBox(query, 'shown_lat', 'shown_lng')}`;
    const athletes = total === 0 ? [] : await athleteDots(context, query.belt, inView);
    return cluster([...academies, ...athletes], spacing).map(presentDot);
  }

  const dots = cluster([...academies, ...cells.filter(({ location }) => boxHolds(query, location))], spacing);
  const isUnnamed = (dot: Dot) => sizeOf(dot) === 1 && !dot.pin;
  const lone = dots.filter(isUnnamed);
  const named = lone.length === 0 ? [] : await athleteDots(context, query.belt, standingAt(lone));
  return cluster([...dots.filter((dot) => !isUnnamed(dot)), ...named], spacing).map(presentDot);
}
