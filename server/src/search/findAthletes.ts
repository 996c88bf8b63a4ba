import { beltsOpenTo, eligibility } from '@jiu-jitsu/domain/challengeRule';
import { isWholeName } from '@jiu-jitsu/domain/names/match';
import { spellingsOf } from '@jiu-jitsu/domain/names/words';

import type { RequestContext } from '../http/route';
import { findCity, type RegionRecord } from '../regions/gazetteer';
import type { Card } from './card';
import { searchedParts } from './entries';
import { exactLookups, firstMatch, isNear, nearLookups, type Lookup, type Match } from './lookups';
import { readIndex, type Candidate, type Position } from './readIndex';
import { readTyped } from './readings';
import { listsEveryEntry, listsMatch, scansFor, scansForListing, type Scan } from './scans';
import { vocabularyQuery, type VocabularyQuery } from './vocabulary';

export interface AthleteSearch {
  /** With none, the region's athletes are listed. */
  typed: string;
  region: RegionRecord | undefined;
  onlyChallengeable: boolean;
  after: Position | null;
  limit: number;
}

export interface Hit {
  athlete: Card;
  nearMatch: boolean;
  position: Position;
}

/** A hidden child is never a near match, and only fellow members find them by less than their whole name. */
function mayBeFound({ hiddenChild, athlete }: Candidate, typed: string, nearMatch: boolean): boolean {
  if (!hiddenChild) return true;
  return !nearMatch && (hiddenChild === 'fellowMember' || isWholeName(athlete.displayName, typed));
}

/** Gives the check of whether a scan lists a candidate. Namesakes lie together in the index, and are matched once. */
function matcherFor(lookups: Lookup[]): (candidate: Candidate, scan: Scan) => boolean {
  let last: { athlete: Card; match: Match | undefined } | undefined;
  return ({ athlete, key }, scan) => {
    if (listsEveryEntry(scan, lookups)) return true;
    if (last?.athlete.displayName !== athlete.displayName || last.athlete.alsoKnownAs !== athlete.alsoKnownAs) {
      last = { athlete, match: firstMatch(spellingsOf(searchedParts(athlete)), lookups) };
    }
    return last.match !== undefined && listsMatch(scan, last.match, key);
  };
}

/** The next athletes that the viewer may see, in the order of the results. */
export async function findAthletes(context: RequestContext, search: AthleteSearch): Promise<Hit[]> {
  const { viewer, now } = context;
  const { typed, region, onlyChallengeable, limit } = search;
  const belts = onlyChallengeable ? beltsOpenTo(viewer, now) : undefined;
  const hits: Hit[] = [];

  function consider(candidate: Candidate, scan: Scan, position: Position): void {
    const { athlete } = candidate;
    const nearMatch = scan.lookup !== undefined && isNear(scan.lookup.tier);
    if (onlyChallengeable && !eligibility(viewer, athlete, now).allowed) return;
    if (mayBeFound(candidate, typed, nearMatch)) hits.push({ athlete, nearMatch, position });
  }

  /** Reads until there are enough hits, and then gives null. If the scans end first, gives the vocabulary's answer. */
  async function collect(planned: Scan[], lookups: Lookup[], vocabulary?: VocabularyQuery) {
    const isListed = matcherFor(lookups);
    let { after } = search;
    for (let round = 0; ; round++) {
      const scans = planned.filter(({ name }) => name >= (after?.[0] ?? ''));
      if (scans.length === 0 && !vocabulary) return null;
      const { candidates, vocabularyRows } = await readIndex(context, { scans, after, belts, vocabulary }, round);
      for (const candidate of candidates) {
        const scan = scans[candidate.scan] as Scan;
        after = [scan.name, candidate.key, candidate.size, candidate.athlete.id];
        // The index only proposes. The matcher has the last word, and lists each athlete under one entry only.
        if (isListed(candidate, scan)) consider(candidate, scan, after);
        if (hits.length === limit) return null;
      }
      if (vocabularyRows) return vocabularyRows;
    }
  }

  const ownCity = findCity(viewer.cityId);
  const readings = readTyped(typed);
  if (!readings) {
    if (region && !typed) await collect(scansForListing(ownCity, region), []);
    return hits;
  }

  const exact = exactLookups(readings);
  const vocabulary = vocabularyQuery(readings);
  const vocabularyRows = await collect(scansFor(exact, ownCity, region), exact, vocabulary);
  if (vocabularyRows) {
    const near = nearLookups(readings, vocabulary.findings(vocabularyRows));
    await collect(scansFor(near, ownCity, region), [...exact, ...near]);
  }
  return hits;
}
