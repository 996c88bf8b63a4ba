import { TIERS, type NameMatch, type Readings, type Tier } from '@jiu-jitsu/domain/names/match';

import { clip, LAST, listKey, mayBeClipped, pairKey, pairShelf, wordKey } from './keys';
import { restFilter, type Corrections, type RestFilter } from './restFilter';
import type { Scope } from './scopes';

/** The matches that a scan is for, and which of the typed words make its keys. */
interface Lookup {
  tier: Tier;
  reading: number;
  word: number;
  /** With one, the keys are pairs. Without, they lie on `shelf`. */
  partner: number | undefined;
  shelf: string;
  /** Whether the key alone proves the match: one word, typed in full. */
  isProof: boolean;
}

interface KeyRange {
  from: string;
  to: string;
  like?: string;
}

/** One stretch of the index. */
export interface Scan {
  /** Results come in the order of their scans' names. A cursor holds one, so it tells nothing of other scans. */
  name: string;
  scope: Scope;
  keys: KeyRange;
  rest?: RestFilter;
  /** A region's list has none. */
  lookup?: Lookup;
}

const LARGE_CITY = 2_000_000;
/** From this length on, few words start with the typed one. */
const SELECTIVE_LETTERS = 4;

const exactly = (key: string): KeyRange => ({ from: key, to: key });
const startingWith = (key: string): KeyRange => ({ from: key, to: key + LAST });
/** Without the word itself: `!` sorts after the space that ends a word, and before any letter. */
const longerThan = (key: string, like?: string): KeyRange => ({ from: `${key}!`, to: key + LAST, like });

/** The one key under which a lookup takes a match, so that nobody is listed twice. Null if the match is another's. */
export function keyOf(match: NameMatch, { tier, reading, word, partner, shelf }: Lookup): string | null {
  if (match.tier !== tier || match.reading !== reading) return null;
  const claimed = (at: number) => clip(match.claims[at]?.spelling.text ?? '');
  return partner === undefined ? wordKey(shelf, claimed(word)) : pairKey(claimed(word), claimed(partner));
}

/** The two longest words. The last one typed is the likeliest to be unfinished, so it goes second if it can. */
function chooseWords(words: string[]): [word: number, partner: number | undefined] {
  const lengthAt = (at: number) => words[at]?.length ?? 0;
  const [longest = 0, second] = words.map((_, at) => at).sort((a, b) => lengthAt(b) - lengthAt(a));
  const isBetterSecond = second !== undefined && longest === words.length - 1 && lengthAt(second) >= 3;
  return isBetterSecond ? [second, longest] : [longest, second];
}

/** A scan before it has a scope. `label` orders it among those of its tier and reading. */
interface Stretch {
  label: string;
  keys: KeyRange;
  /** The word and the partner of its lookup. */
  by: [number, number | undefined];
}

function wordStretches(words: string[], at: number, tier: Tier, shelf: string, corrections?: Corrections): Stretch[] {
  const typed = words[at] ?? '';
  const key = wordKey(shelf, clip(typed));
  const stretch = (keys: KeyRange, label = ''): Stretch => ({ label, keys, by: [at, undefined] });
  if (tier === 'whole') return [stretch(exactly(key))];
  if (tier === 'typo')
    return (corrections?.get(typed) ?? []).map((word) => stretch(exactly(wordKey(shelf, word)), word));
  // A lone word's own key was the whole tier's, unless longer words are clipped to it.
  const isCovered = words.length === 1 && !mayBeClipped(typed);
  return [stretch(isCovered ? longerThan(key) : startingWith(key))];
}

function pairStretches(words: string[], by: [number, number], tier: Tier, corrections?: Corrections): Stretch[] {
  const [word, partner] = [clip(words[by[0]] ?? ''), clip(words[by[1]] ?? '')];
  if (tier === 'whole') return [{ label: '', keys: exactly(pairKey(word, partner)), by }];

  const stretches: Stretch[] = [];
  const correctionsAt = (at: number) => corrections?.get(words[at] ?? '') ?? [];
  if (tier === 'prefix' || words.some((_, at) => !by.includes(at) && correctionsAt(at).length > 0)) {
    stretches.push(
      { label: '1', keys: startingWith(pairKey(word, partner)), by },
      { label: '2', keys: longerThan(wordKey(pairShelf(partner), word), `% % ${partner}%`), by },
    );
  }
  // A corrected word is known in full, so it leads the key, which makes the stretch exact.
  for (const corrected of correctionsAt(by[1])) {
    stretches.push({ label: `3 ${corrected}`, keys: startingWith(pairKey(corrected, word)), by: [by[1], by[0]] });
  }
  for (const corrected of correctionsAt(by[0])) {
    stretches.push({ label: `4 ${corrected}`, keys: startingWith(pairKey(corrected, partner)), by });
    for (const other of correctionsAt(by[1])) {
      stretches.push({ label: `5 ${corrected} ${other}`, keys: exactly(pairKey(corrected, other)), by });
    }
  }
  return stretches;
}

/** Whether a word on the scope's own shelf is likely a shorter read than its pairs, which span the whole world. */
function isShelfShort({ cityPopulation }: Scope, word: string, tier: Tier): boolean {
  if (cityPopulation === undefined) return false;
  return cityPopulation < LARGE_CITY || (tier === 'prefix' && word.length < SELECTIVE_LETTERS);
}

function planReading(words: string[], reading: number, tier: Tier, scope: Scope, corrections?: Corrections): Scan[] {
  const [first, second] = chooseWords(words);
  const prefersShelf = tier !== 'typo' && isShelfShort(scope, words[first] ?? '', tier);
  const stretches =
    second === undefined || prefersShelf
      ? wordStretches(words, first, tier, scope.shelf, corrections)
      : pairStretches(words, [first, second], tier, corrections);

  const isProof = tier === 'whole' && reading === 0 && words.length === 1 && !mayBeClipped(words[0] ?? '');
  const filters: (RestFilter | undefined)[] = [];
  const filterWithout = (word: number) => (filters[word] ??= restFilter(words.toSpliced(word, 1), tier, corrections));
  return stretches.map(({ label, keys, by: [word, partner] }) => ({
    name: `${TIERS.indexOf(tier)}${scope.rank}${reading} ${label}`,
    scope,
    keys,
    rest: words.length > (partner === undefined ? 1 : 2) ? filterWithout(word) : undefined,
    lookup: { tier, reading, word, partner, shelf: scope.shelf, isProof },
  }));
}

/** The scans that find the matches of these tiers, in the order of the results. */
export function planSearch(readings: Readings, tiers: Tier[], scopes: Scope[], corrections?: Corrections): Scan[] {
  const scans: Scan[] = [];
  for (const tier of tiers) {
    for (const scope of scopes) {
      readings.forEach((words, reading) => scans.push(...planReading(words, reading, tier, scope, corrections)));
    }
  }
  return scans.sort((a, b) => (a.name < b.name ? -1 : 1));
}

/** The scans that list everyone, by name. */
export function planListing(scopes: Scope[]): Scan[] {
  return scopes.map((scope) => ({ name: String(scope.rank), scope, keys: startingWith(listKey(scope.shelf, '')) }));
}
