import { BELTS, type Belt } from '@jiu-jitsu/domain/belts';
import type { Point } from '@jiu-jitsu/domain/geo';
import { longitudeRanges, type Box } from '@jiu-jitsu/domain/mapFrame';
import { sql, type RawBuilder } from 'kysely';

import { givenPosition } from '../athletes/row';
import { visibleTo } from '../athletes/visibility';
import { findAthlete } from '../athletes/lookup';
import { notFound, refuseProblems } from '../http/errors';
import type { RequestContext } from '../http/route';
import { findCity } from '../regions/gazetteer';

export function refuseSouthAboveNorth({ south, north }: Box): void {
  refuseProblems({ south: south > north ? { code: 'too_large', limit: north } : undefined });
}

export const POSITION_COLUMNS = { athletes: ['shown_lat', 'shown_lng'], academies: ['lat', 'lng'] } as const;
export type MappedTable = keyof typeof POSITION_COLUMNS;

export function insideBox(box: Box, table: MappedTable): RawBuilder<boolean> {
  const [lat, lng] = POSITION_COLUMNS[table].map((column) => sql.ref(column));
  const ranges = longitudeRanges(box).map(([from, to]) => sql`${lng} between ${from} and ${to}`);
  return sql<boolean>`(${lat} between ${box.south} and ${box.north} and (${sql.join(ranges, sql` or `)}))`;
}

/** Without `belts` it names them all, since the indexes of athletes' positions start with the belt. */
export function hasBelt(belts?: Belt[]): RawBuilder<boolean> {
  return sql<boolean>`belt in (${sql.join(belts?.length ? [...new Set(belts)] : BELTS)})`;
}

/** The athletes whom the map and the deck may show to `viewerId`. */
export function discoverableBy(viewerId: string): RawBuilder<boolean> {
  return sql<boolean>`(athletes.shown_lat is not null and athletes.id <> ${viewerId} and ${visibleTo(viewerId)})`;
}

/** Where the viewer's distances start. Only they get what is computed from it, so it is not snapped. */
export async function ownPosition({ db, viewer }: RequestContext): Promise<Point> {
  const athlete = await findAthlete(db, viewer.id);
  const position = athlete && (givenPosition(athlete) ?? findCity(athlete.cityId)?.location);
  if (!position) throw notFound();
  return position;
}
