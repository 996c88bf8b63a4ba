// Turns lookups into ranges of the athletes' index, in the order of the results.
import type { Term } from '@jiu-jitsu/domain/names/match';

import { isCity, type City, type RegionRecord } from '../regions/gazetteer';
import { clip, listKey, mayBeClipped, pairKey, pairStart, regionPath, WORLD, wordKey } from './keys';
import { distanceOf, isNear, TIERS, type Lookup, type Match } from './lookups';

/** Whose athletes a scan reads. */
export interface Area {
  region: RegionRecord | undefined;
  /** The searcher's city, when an earlier scan has read it. */
  except?: City;
}

/** The keys from `from` on that start with `start`. Without a start, that key alone. */
interface KeyRange {
  from: string;
  start: string | undefined;
  like: string | undefined;
}

/** What an entry in the range must pass. Many scans share one. */
export interface EntryFilter {
  inPath: string;
  exceptPath: string | undefined;
  minSize: number;
  /** For each typed word that the keys leave out, the LIKE patterns of which the entry's other words must fit one. */
  otherWordsLike: string[][];
}

export interface Scan {
  /** Results come in the order of their scans' names. A cursor holds one, so it tells nothing of other scans. */
  name: string;
  keys: KeyRange;
  filter: EntryFilter;
  area: Area;
  /** A region's list has none. */
  lookup: Lookup | undefined;
  /** One term of the lookup's first word, and for pair keys one of its second. */
  terms: Term[];
}

const LARGE_CITY = 2_000_000;
/** From this length on, few words start with the typed one. */
const SELECTIVE_LETTERS = 4;

const exactly = (key: string): KeyRange => ({ from: key, start: undefined, like: undefined });
const startingWith = (key: string): KeyRange => ({ from: key, start: key, like: undefined });
/** Without the word itself: `!` sorts after the space that ends a word, and before any letter. */
const longerThan = (key: string, like?: string): KeyRange => ({ from: `${key}!`, start: key, like });

/** The searcher's own city, if it lies in the region, then the rest of the region or of the world. */
function ownCityFirst(ownCity: City | undefined, region: RegionRecord | undefined): Area[] {
  const isInside = ownCity && !isCity(region) && regionPath(ownCity).startsWith(region ? regionPath(region) : '');
  return isInside ? [{ region: ownCity }, { region, except: ownCity }] : [{ region }];
}

/** Pair keys span the world. In a city, it is often quicker to read one word's own keys and check the others. */
function prefersWordKeys(lookup: Lookup, { region }: Area): boolean {
  const { tier, words } = lookup;
  if (!sortsByCity(lookup) || !isCity(region)) return false;
  return region.population < LARGE_CITY || (tier === 'prefix' && (words[0]?.[0]?.text.length ?? 0) < SELECTIVE_LETTERS);
}

function wordRange({ tier, words }: Lookup, regionId: string, { text, isPrefix }: Term): KeyRange {
  const key = wordKey(regionId, text);
  if (!isPrefix) return exactly(key);
  // The whole tier has listed those who have a lone typed word itself.
  return tier === 'prefix' && words.length === 1 && !mayBeClipped(text) ? longerThan(key) : startingWith(key);
}

function pairRanges(first: Term, second: Term): KeyRange[] {
  const key = pairKey(first.text, second.text);
  const withFirstWhole = second.isPrefix ? startingWith(key) : exactly(key);
  if (!first.isPrefix) return [withFirstWhole];
  return [withFirstWhole, longerThan(pairStart(first.text, second.text), `% % ${clip(second.text)}%`)];
}

/** Folded words need no escaping. Typed words that share a start need as many words of the name. */
function likePatterns(terms: Term[], otherWords: Term[][]): string[] {
  return terms.map(({ text, isPrefix }) => {
    if (!isPrefix) return `% ${clip(text)} %`;
    const sharing = otherWords.filter((word) => word === terms || word.every((term) => term.text.startsWith(text)));
    return `${`% ${clip(text)}`.repeat(sharing.length)}%`;
  });
}

function filterFor({ region, except }: Area, words: Term[][], wordsInKey: number): EntryFilter {
  return {
    inPath: region ? regionPath(region) : '',
    exceptPath: except && regionPath(except),
    minSize: words.length,
    otherWordsLike: words.slice(wordsInKey, wordsInKey + 2).map((word) => likePatterns(word, words.slice(1))),
  };
}

/** A word that is known in full leads its pair, which makes the range exact. */
const isSwapped = (terms: Term[]) => terms[0]?.isPrefix === true && terms[1]?.isPrefix === false;

function scansInArea(lookup: Lookup, area: Area, areaName: string): Scan[] {
  const [firstWord = [], secondWord, ...laterWords] = lookup.words;
  const scans: Scan[] = [];
  function add(terms: Term[], filter: EntryFilter, ranges: KeyRange[]): void {
    let name = `${areaName} ${String(distanceOf(terms)).padStart(3, '0')} ${lookup.label}`;
    for (const { text, isPrefix } of terms) name += isPrefix ? ` ${text}!` : ` ${text}`;
    for (const keys of ranges) scans.push({ name, keys, filter, area, lookup, terms });
  }

  if (!secondWord || prefersWordKeys(lookup, area)) {
    const filter = filterFor(area, lookup.words, 1);
    for (const term of firstWord) add([term], filter, [wordRange(lookup, area.region?.id ?? WORLD, term)]);
    return scans;
  }
  const filter = filterFor(area, lookup.words, 2);
  const swappedFilter = laterWords.length > 0 ? filterFor(area, [secondWord, firstWord, ...laterWords], 2) : filter;
  for (const first of firstWord) {
    for (const second of secondWord) {
      const terms = [first, second];
      if (isSwapped(terms)) add(terms, swappedFilter, pairRanges(second, first));
      else add(terms, filter, pairRanges(first, second));
    }
  }
  return scans;
}

/** Whether this scan, and no other, lists the match, and under this key. */
export function listsMatch({ lookup, terms, area }: Scan, match: Match, key: string): boolean {
  if (match.lookup !== lookup || terms.some((term, at) => term !== match.claims[at]?.term)) return false;
  const [word = '', otherWord = ''] = match.claims.map(({ spelling }) => spelling.text);
  if (terms.length === 1) return key === wordKey(area.region?.id ?? WORLD, word);
  return key === (isSwapped(terms) ? pairKey(otherWord, word) : pairKey(word, otherWord));
}

/** Whether the scan lists all its entries: a region's list does, and so does the first lookup for one whole word. */
export function listsEveryEntry({ lookup, terms }: Scan, lookups: Lookup[]): boolean {
  return !lookup || (lookup === lookups[0] && lookup.words.length === 1 && !mayBeClipped(terms[0]?.text ?? ''));
}

/** Past the typos, a full name's matches are few and take many scans, so they are not read twice to sort them by city. */
const sortsByCity = ({ tier, words }: Lookup) => words.length === 1 || !isNear(tier) || tier === 'typo';

export function scansFor(lookups: Lookup[], ownCity: City | undefined, region: RegionRecord | undefined): Scan[] {
  const byCity = ownCityFirst(ownCity, region);
  const scans: Scan[] = [];
  for (const lookup of lookups) {
    (sortsByCity(lookup) ? byCity : [{ region }]).forEach((area, at) => {
      scans.push(...scansInArea(lookup, area, `${TIERS.indexOf(lookup.tier)}${at}`));
    });
  }
  return scans.sort((a, b) => (a.name < b.name ? -1 : Number(a.name > b.name)));
}

/** The scans that list everyone in a region, by name. */
export function scansForListing(ownCity: City | undefined, region: RegionRecord): Scan[] {
  return ownCityFirst(ownCity, region).map((area, at) => ({
    name: String(at),
    keys: startingWith(listKey(area.region?.id ?? WORLD, '')),
    filter: filterFor(area, [], 0),
    area,
    lookup: undefined,
    terms: [],
  }));
}
