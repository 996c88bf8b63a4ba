// What counts as a match, and in which order. Athletes, academies and lists in memory are all searched by these.
import { claimParts, type Claim, type Term } from '@jiu-jitsu/domain/names/match';
import type { Spelling } from '@jiu-jitsu/domain/names/words';

import { MAX_LOOSE_WORDS, type Reading, type Readings, type TypedWord } from './readings';
import { NEARNESSES, type Findings, type NearTerm, type Nearness } from './vocabulary';

/** The kinds of match, in the order of the results. All but the first two are near matches. */
export const TIERS = ['whole', 'prefix', ...NEARNESSES, 'extraWord'] as const;
export type Tier = (typeof TIERS)[number];

/** In a near tier one typed word matches in the tier's way. Each of the others matches in one of these ways. */
const OTHER_WORDS: Record<Nearness, Tier[]> = {
  typo: ['prefix', 'typo'],
  otherAlphabet: ['prefix', 'otherAlphabet'],
  sound: ['prefix', 'typo', 'otherAlphabet', 'sound'],
  shortTypo: ['prefix'],
  unfinishedTypo: ['whole'],
  unfinishedAlphabet: ['whole', 'otherAlphabet', 'sound'],
  roughSound: ['prefix', 'typo', 'otherAlphabet', 'sound', 'shortTypo', 'roughSound'],
};

/** One way in which a name can match: it has a word of its own for each typed word, among that word's terms. */
export interface Lookup {
  tier: Tier;
  /** Orders the lookups of one tier. It depends on the typed text alone, since cursors hold it. */
  label: string;
  /** The terms of each typed word. The words that narrow a search most come first. */
  words: (Term | NearTerm)[][];
}

export const isNear = (tier: Tier) => tier !== 'whole' && tier !== 'prefix';

export const distanceOf = (terms: (Term | NearTerm)[]) =>
  terms.reduce((sum, term) => sum + ('distance' in term ? term.distance : 0), 0);

const labelOf = (...places: number[]) => places.map((place) => String(place).padStart(2, '0')).join('');
const asTerm = ({ text }: TypedWord, isPrefix: boolean): Term => ({ text, isPrefix });

/** Longer words first. The last one typed may be unfinished, so it goes second if it can. */
function narrowestFirst(words: Reading): Reading {
  const sorted = words.toSorted((a, b) => b.text.length - a.text.length);
  const [first, second, ...rest] = sorted;
  return first?.isLast && second && second.text.length >= 3 ? [second, first, ...rest] : sorted;
}

function plainLookups(tier: Tier, readings: Reading[], isPrefix: (word: TypedWord) => boolean): Lookup[] {
  return readings.map((words, at) => ({
    tier,
    label: labelOf(at),
    words: narrowestFirst(words).map((word) => [asTerm(word, isPrefix(word))]),
  }));
}

/** The lookups for the words as they were typed. */
export function exactLookups({ asTyped }: Readings): Lookup[] {
  return [...plainLookups('whole', asTyped, () => false), ...plainLookups('prefix', asTyped, () => true)];
}

type FindingsOf = (word: TypedWord) => Findings;

/** One lookup for each word that can be the first to match in the tier's way. */
function tierLookups(tier: Nearness, words: Reading, reading: number, findingsOf: FindingsOf): Lookup[] {
  // Alone, a short word with a typo could be almost any other.
  if (tier === 'shortTypo' && words.length === 1) return [];
  if (tier !== 'typo' && words.length > MAX_LOOSE_WORDS) return [];
  function termsOf(word: TypedWord, ways: Tier[]): Term[] {
    const { nearTerms, isUnknown } = findingsOf(word);
    const near = nearTerms.filter(({ nearness }) => ways.includes(nearness));
    return isUnknown || ways.every(isNear) ? near : [asTerm(word, ways.includes('prefix')), ...near];
  }

  const lookups: Lookup[] = [];
  words.forEach((lead, at) => {
    const leadTerms = termsOf(lead, [tier]);
    if (leadTerms.length === 0) return;
    const others = narrowestFirst(words.filter((word) => word !== lead)).map((word) =>
      termsOf(word, words.indexOf(word) < at ? OTHER_WORDS[tier].filter((way) => way !== tier) : OTHER_WORDS[tier]),
    );
    if (others.every(({ length }) => length > 0))
      lookups.push({ tier, label: labelOf(reading, at), words: [leadTerms, ...others] });
  });
  return lookups;
}

/** The lookups for the near matches, which follow those of `exactLookups`. Those that no name can fit are left out. */
export function nearLookups({ asTyped, respaced, shortened }: Readings, findingsOf: FindingsOf): Lookup[] {
  const readings = [...asTyped, ...respaced];
  const lookups: Lookup[] = [];
  for (const tier of NEARNESSES)
    readings.forEach((words, at) => lookups.push(...tierLookups(tier, words, at, findingsOf)));
  const withoutAWord = plainLookups('extraWord', shortened, ({ isLast }) => isLast);
  return lookups.concat(withoutAWord.filter((_, at) => !shortened[at]?.some((word) => findingsOf(word).isUnknown)));
}

export interface Match {
  lookup: Lookup;
  claims: Claim[];
}

/** The first lookup that a name fits, which decides its one place in the results. */
export function firstMatch(spellings: Spelling[], lookups: Lookup[]): Match | undefined {
  for (const lookup of lookups) {
    const claims = claimParts(lookup.words, spellings);
    if (claims) return { lookup, claims };
  }
  return undefined;
}
