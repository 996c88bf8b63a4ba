import type { Language } from '@jiu-jitsu/domain/languages';
import { LIMITS } from '@jiu-jitsu/domain/limits';
import type { PlaceMatch } from '@jiu-jitsu/domain/schemas/discovery';
import { tidyLine } from '@jiu-jitsu/domain/text';
import { sql, type RawBuilder } from 'kysely';

import type { AcademyRow } from '../academies/tables';
import { requireVisibleAthlete } from '../athletes/lookup';
import type { Db } from '../db/database';
import type { RequestContext } from '../http/route';
import { presentRegion, regionLabel } from '../regions/gazetteer';
import { suggestRegions } from '../regions/suggest';
import { ownPosition } from './area';

const ACADEMIES_SUGGESTED = 6;
const REGIONS_SUGGESTED = 6;
const FOLLOWED_OFFERED = 100;

export const academyPlaces = (db: Db) => db.selectFrom('academies').select(['id', 'name', 'lat', 'lng', 'cityId']);

export function presentAcademy(
  { id, name, lat, lng, cityId }: Pick<AcademyRow, 'id' | 'name' | 'lat' | 'lng' | 'cityId'>,
  language: Language,
): PlaceMatch {
  return { id, kind: 'academy', name, regionLabel: regionLabel(cityId, language), location: { lat, lng } };
}

const followedBy = (athleteId: string) =>
  sql<boolean>`id in (select academy_id from follows where athlete_id = ${athleteId})`;

/** The academies that the viewer follows; with `partnerId`, those that both do. */
export async function followedAcademies(context: RequestContext, partnerId?: string): Promise<PlaceMatch[]> {
  let query = academyPlaces(context.db).where(followedBy(context.viewer.id));
  if (partnerId) query = query.where(followedBy((await requireVisibleAthlete(context, partnerId)).id));
  const rows = await query.orderBy('name').limit(FOLLOWED_OFFERED).execute();
  return rows.map((row) => presentAcademy(row, context.language));
}

const folded = (text: RawBuilder<string>) =>
  sql`lower(regexp_replace(normalize(${text}, nfkd), '[\u0300-\u036f]', '', 'g'))`;

/** Academies with every typed word in their name, the followed and then the nearest first; then regions. */
export async function searchPlaces(context: RequestContext, typed: string): Promise<PlaceMatch[]> {
  const { db, viewer, language } = context;
  const text = tidyLine(typed);
  if (text.length < LIMITS.searchText.min) return [];
  const { lat, lng } = await ownPosition(context);
  const academies = await academyPlaces(db)
    .where(({ and }) =>
      and(text.split(' ').map((word) => sql<boolean>`strpos(${folded(sql`name`)}, ${folded(sql`${word}::text`)}) > 0`)),
    )
    .orderBy(followedBy(viewer.id), 'desc')
    .orderBy(sql`(lat - ${lat}) ^ 2 + (lng - ${lng}) ^ 2`)
    .limit(ACADEMIES_SUGGESTED)
    .execute();
  const regions = suggestRegions(text)
    .slice(0, REGIONS_SUGGESTED)
    .map((region) => presentRegion(region, language));
  return [
    ...academies.map((row) => presentAcademy(row, language)),
    ...regions.map(({ id, kind, name, label, location }) => ({ id, kind, name, regionLabel: label, location })),
  ];
}
