import { isOneTypoApart } from './typos';
import { spellingsOf, splitIntoParts, wordsOf, type Part, type Spelling } from './words';

/** How well a name matches as it is written, best first. */
const WRITTEN_TIERS = ['whole', 'prefix', 'typo'] as const;

/** The ways to divide typed text into words: at every gap, and with what may belong together as one (`o dea`, `odea`). */
export type Readings = string[][];

/** A word to look for in names: all of it, or any word that starts with it. */
export interface Term {
  text: string;
  isPrefix: boolean;
}

/** The parts of a name that one typed word matches, and by which of its terms. */
export interface Claim {
  term: Term;
  spelling: Spelling;
  lastPart: number;
}

export interface NameMatch {
  tier: (typeof WRITTEN_TIERS)[number];
  /** One for each typed word. */
  claims: Claim[];
  parts: Part[];
}

/** Keeps a name and a query that repeat one word many times from taking exponential time. */
const MAX_TRIES = 2000;

export function readQuery(query: string): Readings {
  const parts = splitIntoParts(query);
  if (parts.length === 0) return [];
  const [split, joined] = [wordsOf(parts, 'continues'), wordsOf(parts, 'joins')];
  return split.length === joined.length ? [split] : [split, joined];
}

function claimsFor(terms: Term[], spellings: Spelling[]): Claim[] {
  const claims: Claim[] = [];
  for (const term of terms) {
    for (const spelling of spellings) {
      const { text, firstPart, ends } = spelling;
      if (term.isPrefix ? !text.startsWith(term.text) : text !== term.text) continue;
      claims.push({ term, spelling, lastPart: firstPart + ends.findIndex((end) => end >= term.text.length) });
    }
  }
  return claims;
}

const overlap = (a: Claim, b: Claim) => a.spelling.firstPart <= b.lastPart && b.spelling.firstPart <= a.lastPart;

/** Adds one of each further word's options to `chosen`, so that none overlap. Says whether that can be done. */
function choose(options: Claim[][], chosen: Claim[], budget: { tries: number }): boolean {
  const next = options[chosen.length];
  if (!next) return true;
  for (const claim of next) {
    if (--budget.tries < 0) return false;
    if (chosen.some((other) => overlap(claim, other))) continue;
    chosen.push(claim);
    if (choose(options, chosen, budget)) return true;
    chosen.pop();
  }
  return false;
}

/**
 * Gives each typed word, by one of its terms, parts of the name that no other word has. Null if that cannot be done.
 * Earlier terms and spellings are preferred, so the same input always gives the same claims.
 */
export function claimParts(termsOfEachWord: Term[][], spellings: Spelling[]): Claim[] | null {
  const options: Claim[][] = [];
  for (const terms of termsOfEachWord) {
    const claims = claimsFor(terms, spellings);
    if (claims.length === 0) return null;
    options.push(claims);
  }
  const chosen: Claim[] = [];
  return choose(options, chosen, { tries: MAX_TRIES }) ? chosen : null;
}

/** The best way in which a name matches as it is written. Only the server knows the looser matches. */
export function matchName(name: string, readings: Readings): NameMatch | null {
  const parts = splitIntoParts(name);
  const spellings = spellingsOf(parts);
  for (const tier of WRITTEN_TIERS) {
    const termsOf = (typed: string): Term[] => [
      { text: typed, isPrefix: tier !== 'whole' },
      ...spellings
        .filter(({ text }) => tier === 'typo' && isOneTypoApart(typed, text))
        .map(({ text }) => ({ text, isPrefix: false })),
    ];
    for (const words of readings) {
      const claims = claimParts(words.map(termsOf), spellings);
      if (claims) return { tier, claims, parts };
    }
  }
  return null;
}

/** Whether the name has two words or more, or is an unspaced East Asian one, and all of it was typed as written. */
export function isWholeName(name: string, query: string): boolean {
  const spacedWords = name.split(/\s/).filter((word) => splitIntoParts(word).length > 0);
  if (spacedWords.length < 2 && !splitIntoParts(name).some(({ continues }) => continues)) return false;
  const inAnyOrder = (text: string) => readQuery(text).map((words) => words.sort().join(' '));
  return inAnyOrder(name).some((words) => inAnyOrder(query).includes(words));
}
