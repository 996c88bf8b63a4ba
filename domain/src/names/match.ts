import { isOneTypoApart } from './typos';
import { spellingsOf, splitIntoParts, wordsOf, type Part, type Spelling } from './words';

/** How well a name matches, best first. */
export const TIERS = ['whole', 'prefix', 'typo'] as const;
export type Tier = (typeof TIERS)[number];

/** The typed words, and where it differs, the same with what may belong together as one: `o dea` and `odea`. */
export type Readings = string[][];

/** What one typed word takes of a name. */
export interface Claim {
  spelling: Spelling;
  /** How much of the spelling's text. */
  length: number;
  lastPart: number;
}

export interface NameMatch {
  tier: Tier;
  reading: number;
  /** One for each word of the reading, in its order. */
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

function claimsFor(typed: string, spellings: Spelling[], tier: Tier): Claim[] {
  const claims: Claim[] = [];
  for (const spelling of spellings) {
    const { text, firstPart, ends } = spelling;
    const isTyped = tier === 'whole' ? text === typed : text.startsWith(typed);
    if (!isTyped && !(tier === 'typo' && isOneTypoApart(typed, text))) continue;
    const length = isTyped ? typed.length : text.length;
    claims.push({ spelling, length, lastPart: firstPart + ends.findIndex((end) => end >= length) });
  }
  // In the index's order, so that a search meets an athlete first under the word that counts.
  return claims.length > 1
    ? claims.sort((a, b) => Number(a.spelling.text > b.spelling.text) - Number(a.spelling.text < b.spelling.text))
    : claims;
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

/** Gives each typed word parts of its own, or null if there are not enough to go round. */
function shareOut(words: string[], spellings: Spelling[], tier: Tier): Claim[] | null {
  const options: Claim[][] = [];
  for (const word of words) {
    const claims = claimsFor(word, spellings, tier);
    if (claims.length === 0) return null;
    options.push(claims);
  }
  const chosen: Claim[] = [];
  return choose(options, chosen, { tries: MAX_TRIES }) ? chosen : null;
}

/** The best way in which a name matches. The same name and query always give the same claims. */
export function matchName(name: string, readings: Readings): NameMatch | null {
  const parts = splitIntoParts(name);
  const spellings = spellingsOf(parts);
  for (const tier of TIERS) {
    for (let reading = 0; reading < readings.length; reading++) {
      const claims = shareOut(readings[reading] ?? [], spellings, tier);
      if (claims) return { tier, reading, claims, parts };
    }
  }
  return null;
}

/** Whether every word of the name was typed in full. */
export function isWholeName({ tier, claims, parts }: NameMatch): boolean {
  return tier === 'whole' && claims.reduce((sum, { spelling }) => sum + spelling.ends.length, 0) === parts.length;
}
