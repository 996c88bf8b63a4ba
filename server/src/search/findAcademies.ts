import type { Term } from '@jiu-jitsu/domain/names/match';
import { sql, type RawBuilder } from 'kysely';

import { selectSummaries } from '../academies/present';
import type { Db } from '../db/database';
import { ownPosition } from '../discovery/area';
import type { RequestContext } from '../http/route';
import type { RegionRecord } from '../regions/gazetteer';
import { clip } from './keys';
import { exactLookups, nearLookups, TIERS, type Lookup } from './lookups';
import { readTyped, type Readings } from './readings';
import { vocabularyQuery } from './vocabulary';
import { parseRows, readVocabulary } from './vocabularyStore';

/** A place in the results. The tier is an index into `TIERS`. */
export type AcademyPosition = [tier: number, distance: number, id: string];

export interface AcademySearch {
  /** With none, academies are listed. */
  typed: string;
  region: RegionRecord | undefined;
  after: AcademyPosition | null;
  limit: number;
}

function fitsAny(lookups: Lookup[]): RawBuilder<boolean> {
  const anyOf = (terms: Term[]) => terms.map(({ text, isPrefix }) => clip(text) + (isPrefix ? ':*' : '')).join(' | ');
  const query = lookups.map(({ words }) => words.map((terms) => `(${anyOf(terms)})`).join(' & ')).join(' | ');
  return sql<boolean>`name_words @@ ${query}::text::tsquery`;
}

/** Whether each typed word starts a word of the academy's name. Null if nothing typed is a word. */
export function isNamedLike(typed: string): RawBuilder<boolean> | null {
  const readings = readTyped(typed);
  return readings && fitsAny(exactLookups(readings));
}

async function allLookups(db: Db, readings: Readings): Promise<Lookup[]> {
  const { keys, keyStarts, findings } = vocabularyQuery(readings);
  const read = readVocabulary('academyVocabulary', sql`${keys}::text`, sql`${keyStarts}::text`);
  const { lines } = await db.selectNoFrom(read.as('lines')).executeTakeFirstOrThrow();
  return [...exactLookups(readings), ...nearLookups(readings, findings(parseRows(lines)))];
}

function firstFittingTier(lookups: Lookup[]): RawBuilder<number> {
  const cases = TIERS.flatMap((tier, at) => {
    const ofTier = lookups.filter((lookup) => lookup.tier === tier);
    return ofTier.length > 0 ? sql`when ${fitsAny(ofTier)} then ${sql.lit(at)}` : [];
  });
  return sql<number>`case ${sql.join(cases, sql` `)} end`;
}

/** The next academies: the closest matches first, and among equal ones the nearest to the viewer. */
export async function findAcademies(context: RequestContext, { typed, region, after, limit }: AcademySearch) {
  const readings = readTyped(typed);
  if (typed && !readings) return [];
  const lookups = readings && (await allLookups(context.db, readings));
  const { lat, lng } = await ownPosition(context);
  const tier = lookups ? firstFittingTier(lookups) : sql<number>`0::int`;
  const distance = sql<number>`(point(lng, lat) <-> point(${lng}, ${lat}))`;

  let academies = selectSummaries(context.db).select([tier.as('tier'), distance.as('distance')]);
  if (lookups) academies = academies.where(fitsAny(lookups));
  if (region) academies = academies.where(sql<boolean>`region_ids @> array[${region.id}::text]`);
  if (after) academies = academies.where(sql<boolean>`(${tier}, ${distance}, academies.id) > (${sql.join(after)})`);
  return academies.orderBy('tier').orderBy('distance').orderBy('academies.id').limit(limit).execute();
}
