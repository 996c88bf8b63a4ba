import { roundKm } from '@jiu-jitsu/domain/directions';
import { distanceKm } from '@jiu-jitsu/domain/geo';
import { frameOf, middleOf, unflatten, type Box } from '@jiu-jitsu/domain/mapFrame';
import type { Page } from '@jiu-jitsu/domain/schemas/common';
import type { MapEntry, SpotQuery } from '@jiu-jitsu/domain/schemas/discovery';
import Type from 'typebox';

import { summarize, SUMMARY_COLUMNS } from '../athletes/summary';
import { keysetPaging } from '../http/paging';
import type { RequestContext } from '../http/route';
import { regionLabel } from '../regions/gazetteer';
import { discoverableBy, hasBelt, insideBox } from './area';
import { findNearest, Nearness, nearestTable } from './nearest';

const paging = keysetPaging(Type.Object({ ...Nearness.properties, isAthlete: Type.Boolean() }));

/** The box's middle as a map shows it, and how far it reaches from there, unless it spans half the world. */
function extentOf(box: Box) {
  const frame = frameOf(box);
  const origin = unflatten(middleOf(frame));
  const cornersKm = [box.south, box.north].map((lat) => distanceKm(origin, { lat, lng: box.west }));
  return { origin, farthestM: frame.right - frame.left < 0.5 ? Math.max(...cornersKm) * 1000 + 1 : undefined };
}

type Found = Nearness & { entry: Omit<MapEntry, 'id' | 'distanceKm'> };

async function nextAcademies({ db, language }: RequestContext, box: Box, after: Nearness | null): Promise<Found[]> {
  const conditions = [insideBox(box, 'academies')];
  const found = await findNearest(db, { table: 'academies', ...extentOf(box), conditions, after, limit: paging.limit });
  const rows = await db
    .selectFrom(nearestTable(found))
    .innerJoin('academies', 'academies.id', 'nearest.id')
    .select(['academies.id', 'metres', 'name', 'address', 'cityId'])
    .orderBy('metres')
    .orderBy('academies.id')
    .execute();
  return rows.map(({ id, metres, name, address, cityId }) => ({
    id,
    metres,
    entry: { kind: 'academy', name, place: address || regionLabel(cityId, language) },
  }));
}

async function nextAthletes(context: RequestContext, query: SpotQuery, after: Nearness | null): Promise<Found[]> {
  const { db, viewer, language } = context;
  const conditions = [insideBox(query, 'athletes'), hasBelt(query.belt), discoverableBy(viewer.id)];
  const found = await findNearest(db, {
    table: 'athletes',
    ...extentOf(query),
    conditions,
    after,
    limit: paging.limit,
  });
  const rows = await db
    .selectFrom(nearestTable(found))
    .innerJoin('athletes', 'athletes.id', 'nearest.id')
    .select([...SUMMARY_COLUMNS, 'metres'])
    .orderBy('metres')
    .orderBy('athletes.id')
    .execute();
  return rows.map((row) => {
    const { id, displayName: name, regionLabel: place, belt, stripes, photoUrl } = summarize(row, language);
    return { id, metres: row.metres, entry: { kind: 'athlete', name, place, belt, stripes, photoUrl } };
  });
}

/** The academies in a box and then its athletes, each from the box's middle outwards. */
export async function listInView(context: RequestContext, query: SpotQuery): Promise<Page<MapEntry>> {
  const after = paging.read(query.cursor);
  const academies = query.only === 'athletes' || after?.isAthlete ? [] : await nextAcademies(context, query, after);
  const athletes =
    query.only === 'academies' || academies.length === paging.limit
      ? []
      : await nextAthletes(context, query, after?.isAthlete ? after : null);
  return paging.page(
    [...academies, ...athletes],
    ({ id, metres, entry }) => ({ id, metres, isAthlete: entry.kind === 'athlete' }),
    ({ id, metres, entry }) => ({ ...entry, id, distanceKm: roundKm(metres / 1000) }),
  );
}
