import type { Language } from '@jiu-jitsu/domain/languages';
import { LIMITS } from '@jiu-jitsu/domain/limits';
import type { PlaceMatch } from '@jiu-jitsu/domain/schemas/discovery';
import { tidyLine } from '@jiu-jitsu/domain/text';
import { sql } from 'kysely';

import type { AcademyRow } from '../academies/tables';
import type { Db } from '../db/database';
import type { RequestContext } from '../http/route';
import { academiesOf } from '../members/fellows';
import { presentRegion, regionLabel } from '../regions/gazetteer';
import { suggestRegions } from '../regions/suggest';
import { isNamedLike } from '../search/findAcademies';
import { ownPosition } from './area';
import { boxOfRegion } from './regionBoxes';

const ACADEMIES_SUGGESTED = 6;
const REGIONS_SUGGESTED = 6;
const OWN_OFFERED = 100;

export const academyPlaces = (db: Db) => db.selectFrom('academies').select(['id', 'name', 'lat', 'lng', 'cityId']);

export function presentAcademy(
  { id, name, lat, lng, cityId }: Pick<AcademyRow, 'id' | 'name' | 'lat' | 'lng' | 'cityId'>,
  language: Language,
): PlaceMatch {
  return { id, kind: 'academy', name, regionLabel: regionLabel(cityId, language), location: { lat, lng } };
}

const isOwnTo = (athleteId: string) =>
  sql<boolean>`id in (select academy_id from follows where athlete_id = ${athleteId} union ${academiesOf(athleteId)})`;

/** Those where the viewer is a member, an owner's own among them, and then those that they only follow. */
export async function ownAcademies({ db, viewer, language }: RequestContext): Promise<PlaceMatch[]> {
  const rows = await academyPlaces(db)
    .select(sql<boolean>`id in ${academiesOf(viewer.id)}`.as('isMember'))
    .where(isOwnTo(viewer.id))
    .orderBy('isMember', 'desc')
    .orderBy('name')
    .limit(OWN_OFFERED)
    .execute();
  return rows.map((row) => ({ ...presentAcademy(row, language), isMember: row.isMember }));
}

/** The viewer's own first, then the nearest. */
async function suggestAcademies(context: RequestContext, typed: string) {
  const isNamed = isNamedLike(typed);
  if (!isNamed) return [];
  const { lat, lng } = await ownPosition(context);
  return academyPlaces(context.db)
    .where(isNamed)
    .orderBy(isOwnTo(context.viewer.id), 'desc')
    .orderBy(sql`point(lng, lat) <-> point(${lng}, ${lat})`)
    .limit(ACADEMIES_SUGGESTED)
    .execute();
}

/** The academies that match typed text, then the regions. */
export async function searchPlaces(context: RequestContext, typed: string): Promise<PlaceMatch[]> {
  const { language } = context;
  const text = tidyLine(typed);
  if (text.length < LIMITS.searchText.min) return [];
  const academies = await suggestAcademies(context, text);
  const regions = suggestRegions(text)
    .slice(0, REGIONS_SUGGESTED)
    .map(({ region, alias }): PlaceMatch => {
      const { id, kind, name, label, location } = presentRegion(region, language, alias);
      return { id, kind, name, regionLabel: label, location, bounds: boxOfRegion(region) };
    });
  return [...academies.map((row) => presentAcademy(row, language)), ...regions];
}
