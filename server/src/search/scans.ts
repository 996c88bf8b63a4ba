// Turns lookups into ranges of the athletes' index, in the order of the results.
import type { Term } from '@jiu-jitsu/domain/names/match';

import { isCity, type City, type RegionRecord } from '../regions/gazetteer';
import { clip, LAST, listKey, mayBeClipped, pairKey, pairStart, regionPath, WORLD, wordKey } from './keys';
import { distanceOf, isNear, TIERS, type Lookup, type Match } from './lookups';

/** Whose athletes a scan reads. */
export interface Area {
  region: RegionRecord | undefined;
  /** The searcher's city, when an earlier scan has read it. */
  except?: City;
}

/** From one key to another, both included. */
interface KeyRange {
  from: string;
  to: string;
  keyLike?: string;
}

export interface Scan extends KeyRange {
  /** Results come in the order of their scans' names. A cursor holds one, so it tells nothing of other scans. */
  name: string;
  inPath: string;
  exceptPath: string | undefined;
  /** For each typed word that the keys leave out, the LIKE patterns of which the entry's other words must fit one. */
  otherWordsLike: string[][];
  minSize: number;
  /** Whether this scan, and no other, lists the match, and under this key. A region's list has no matches. */
  lists?(match: Match, key: string): boolean;
}

const LARGE_CITY = 2_000_000;
/** From this length on, few words start with the typed one. */
const SELECTIVE_LETTERS = 4;

const exactly = (key: string): KeyRange => ({ from: key, to: key });
const startingWith = (key: string): KeyRange => ({ from: key, to: key + LAST });
/** Without the word itself: `!` sorts after the space that ends a word, and before any letter. */
const longerThan = (key: string, keyLike?: string): KeyRange => ({ from: `${key}!`, to: key + LAST, keyLike });

/** The searcher's own city, if it lies in the region, then the rest of the region or of the world. */
function ownCityFirst(ownCity: City | undefined, region: RegionRecord | undefined): Area[] {
  const isInside = ownCity && !isCity(region) && regionPath(ownCity).startsWith(region ? regionPath(region) : '');
  return isInside ? [{ region: ownCity }, { region, except: ownCity }] : [{ region }];
}

function pathsOf({ region, except }: Area) {
  return { inPath: region ? regionPath(region) : '', exceptPath: except && regionPath(except) };
}

/** Pair keys span the world. In a city, it is often quicker to read one word's own keys and check the others. */
function prefersWordKeys({ tier, words }: Lookup, { region }: Area): boolean {
  if (isNear(tier) || !isCity(region)) return false;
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

/** `terms` has one term of the lookup's first word, and for pair keys one of its second. */
function scansForTerms(lookup: Lookup, area: Area, areaName: string, terms: Term[]): Scan[] {
  const regionId = area.region?.id ?? WORLD;
  // A word that is known in full leads its pair, which makes the range exact.
  const isSwapped = terms[0]?.isPrefix && terms[1]?.isPrefix === false;
  const inKeyOrder = <Item>(items: Item[]) => (isSwapped ? items.slice(0, 2).reverse() : items) as [Item, Item?];
  const [first, second] = inKeyOrder(terms);
  const otherWords = lookup.words.toSpliced(isSwapped ? 1 : 0, 1);
  const texts = terms.map(({ text, isPrefix }) => (isPrefix ? `${text}!` : text)).join(' ');

  const shared = {
    name: `${areaName} ${String(distanceOf(terms)).padStart(3, '0')} ${lookup.label} ${texts}`,
    ...pathsOf(area),
    otherWordsLike: lookup.words.slice(terms.length, terms.length + 2).map((word) => likePatterns(word, otherWords)),
    minSize: lookup.words.length,
    lists(match: Match, key: string) {
      const claims = match.claims.slice(0, terms.length);
      if (match.lookup !== lookup || claims.some(({ term }, at) => term !== terms[at])) return false;
      const [word, otherWord] = inKeyOrder(claims.map(({ spelling }) => spelling.text));
      return key === (otherWord ? pairKey(word, otherWord) : wordKey(regionId, word));
    },
  };
  const ranges = second ? pairRanges(first, second) : [wordRange(lookup, regionId, first)];
  return ranges.map((range) => Object.assign(range, shared));
}

/** Past the typos, a full name's matches are few and take many scans, so they are not read twice to sort them by city. */
const sortsByCity = ({ tier, words }: Lookup) => words.length === 1 || !isNear(tier) || tier === 'typo';

export function scansFor(lookups: Lookup[], ownCity: City | undefined, region: RegionRecord | undefined): Scan[] {
  const byCity = ownCityFirst(ownCity, region);
  const scans: Scan[] = [];
  for (const lookup of lookups) {
    const [firstWord = [], secondWord] = lookup.words;
    (sortsByCity(lookup) ? byCity : [{ region }]).forEach((area, at) => {
      const areaName = `${TIERS.indexOf(lookup.tier)}${at}`;
      const termsOfKeys =
        secondWord && !prefersWordKeys(lookup, area)
          ? firstWord.flatMap((first) => secondWord.map((second) => [first, second]))
          : firstWord.map((term) => [term]);
      for (const terms of termsOfKeys) scans.push(...scansForTerms(lookup, area, areaName, terms));
    });
  }
  return scans.sort((a, b) => Number(a.name > b.name) - Number(a.name < b.name));
}

/** The scans that list everyone in a region, by name. */
export function scansForListing(ownCity: City | undefined, region: RegionRecord): Scan[] {
  return ownCityFirst(ownCity, region).map((area, at) => ({
    name: String(at),
    ...startingWith(listKey(area.region?.id ?? WORLD, '')),
    ...pathsOf(area),
    otherWordsLike: [],
    minSize: 0,
  }));
}
