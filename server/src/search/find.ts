import { isWholeName, matchName, type Readings } from '@jiu-jitsu/domain/names/match';
import { isOneTypoApart, typoKeys } from '@jiu-jitsu/domain/names/typos';

import type { SummaryRow } from '../athletes/summary';
import type { RequestContext } from '../http/route';
import { findCity, type RegionRecord } from '../regions/gazetteer';
import { keyOf, planListing, planSearch, type Scan } from './plan';
import { readIndex, type Candidate, type Position } from './readIndex';
import type { Corrections } from './restFilter';
import { scopesFor } from './scopes';

export interface Search {
  /** With none, the region's athletes are listed. */
  readings: Readings;
  region: RegionRecord | undefined;
  after: Position | null;
  limit: number;
}

export interface Hit {
  athlete: SummaryRow;
  nearMatch: boolean;
  position: Position;
}

/** The index only proposes. The matcher has the last word, and gives each athlete one place in the results. */
function isHit(candidate: Candidate, { lookup }: Scan, readings: Readings): boolean {
  if (!lookup || (lookup.isProof && !candidate.isHiddenMinor)) return true;
  const match = matchName(candidate.athlete.displayName, readings);
  if (!match || keyOf(match, lookup) !== candidate.key) return false;
  return !candidate.isHiddenMinor || isWholeName(match);
}

/** Adds to `hits` until there are enough. If the scans end first, gives the indexed words under `keys`. */
async function collect(context: RequestContext, search: Search, planned: Scan[], keys: string[], hits: Hit[]) {
  let { after } = search;
  for (let round = 0; ; round++) {
    const scans = planned.filter(({ name }) => name >= (after?.[0] ?? ''));
    if (scans.length + keys.length === 0) return [];
    const { candidates, nearWords } = await readIndex(context, { scans, after, typoKeys: keys, round });
    for (const candidate of candidates) {
      const scan = scans[candidate.scan] as Scan;
      after = [scan.name, candidate.key, candidate.size, candidate.athlete.id];
      if (!isHit(candidate, scan, search.readings)) continue;
      hits.push({ athlete: candidate.athlete, nearMatch: scan.lookup?.tier === 'typo', position: after });
      if (hits.length === search.limit) return [];
    }
    if (nearWords) return nearWords;
  }
}

function correctionsFor(typedWords: string[], nearWords: string[]): Corrections {
  const known = [...new Set(nearWords)];
  return new Map(
    typedWords.map((typed) => [typed, known.filter((word) => !word.startsWith(typed) && isOneTypoApart(typed, word))]),
  );
}

/** The next athletes that the viewer may see, in the order of the results. */
export async function findAthletes(context: RequestContext, search: Search): Promise<Hit[]> {
  const { readings } = search;
  const scopes = scopesFor(findCity(context.viewer.cityId), search.region);
  const hits: Hit[] = [];
  if (readings.length === 0) {
    await collect(context, search, planListing(scopes), [], hits);
    return hits;
  }

  const words = [...new Set(readings.flat())];
  const asTyped = planSearch(readings, ['whole', 'prefix'], scopes);
  const nearWords = await collect(context, search, asTyped, words.flatMap(typoKeys), hits);
  if (nearWords.length > 0) {
    await collect(context, search, planSearch(readings, ['typo'], scopes, correctionsFor(words, nearWords)), [], hits);
  }
  return hits;
}
