import type { Tier } from '@jiu-jitsu/domain/names/match';

import { clip } from './keys';

/** The indexed words that are one typo away from each typed word, and do not start with it. */
export type Corrections = Map<string, string[]>;

/** What an entry's `rest` must fit. It may let through more than matches, never less. */
export interface RestFilter {
  like: string[];
  /** Regular expressions, for the words that have corrections. */
  matches: string[];
  minSize: number;
}

/** Typed words that share a start need as many words of the name. */
function patternsFor(words: string[], tier: Tier): string[] {
  if (tier === 'whole')
    return words.map((word, at) => (words.indexOf(word) < at ? `% ${word} %${word} %` : `% ${word} %`));
  return words.map((word) => `${`% ${word}`.repeat(words.filter((each) => each.startsWith(word)).length)}%`);
}

/** `words` are the typed words but the one that is looked up. Being folded, they need no escaping. */
export function restFilter(words: string[], tier: Tier, corrections?: Corrections): RestFilter {
  const plain: string[] = [];
  const matches: string[] = [];
  for (const word of words) {
    const corrected = corrections?.get(word) ?? [];
    if (corrected.length > 0) matches.push(` (${clip(word)}|${corrected.join(' |')} )`);
    else plain.push(clip(word));
  }
  return { like: patternsFor(plain, tier), matches, minSize: words.length + 1 };
}
