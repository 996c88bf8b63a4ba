import { TIERS, type NameMatch, type Readings, type Tier } from '@jiu-jitsu/domain/names/match';

import { clip, LAST, pairKey, pairShelf, wordKey } from './keys';
import type { Scope } from './scopes';

/** A range of the index, with what rows in it must also fit. It may let through more than matches, never less. */
export interface Range {
  from: string;
  to: string;
  keyLike?: string;
  restLike?: string[];
  restMatches?: string[];
  minSize?: number;
  leadsOnly?: boolean;
}

export interface Scan extends Range {
  /** Results come in the order of their scans' names. A cursor holds one, so it tells nothing of other scans. */
  name: string;
  scope: Scope;
  /** The one key under which this scan takes a match, so that nobody is listed twice. Null if it is another's. */
  keyFor(match: NameMatch): string | null;
}

/** The indexed words that are one typo away from each typed word, and do not start with it. */
export type Corrections = Map<string, string[]>;

/** A word to look up: as it is, or as the start of one. */
interface Term {
  text: string;
  isWhole: boolean;
}

/** From this length on, few words start with the typed one. */
const SELECTIVE_LETTERS = 4;

/** The word to look up, then its partner. The last word is the likeliest to be unfinished. */
function chooseLookups(words: string[]): number[] {
  const weight = (at: number) => (words[at]?.length ?? 0) + (at < words.length - 1 ? 0 : -0.5);
  const [longest = 0, second] = words.map((_, at) => at).sort((a, b) => weight(b) - weight(a));
  if (second === undefined) return [longest];
  const isFinished = longest === words.length - 1 && weight(second) >= 3;
  return isFinished ? [second, longest] : [longest, second];
}

/** What the rest of a name must hold. Words that share a start need as many words of the name. */
function restFilter(words: string[], tier: Tier, corrections?: Corrections): Partial<Range> {
  const correctionsOf = (word: string) => corrections?.get(word) ?? [];
  const plain = words.filter((word) => correctionsOf(word).length === 0).map(clip);
  const pattern = (word: string) =>
    tier === 'whole' ? `% ${word} %` : `${`% ${word}`.repeat(plain.filter((each) => each.startsWith(word)).length)}%`;
  const repeated = plain.filter((word, at) => tier === 'whole' && plain.indexOf(word) < at);
  return {
    restLike: [...new Set([...plain.map(pattern), ...repeated.map((word) => `% ${word} %${word} %`)])],
    restMatches: words
      .filter((word) => correctionsOf(word).length > 0)
      .map((word) => ` (${clip(word)}|${correctionsOf(word).join(' |')} )`),
  };
}

function wordRange(shelf: string, { text, isWhole }: Term): Range {
  const key = wordKey(shelf, text);
  return { from: key, to: isWhole ? key : key + LAST };
}

/** The range for the word itself is exact. The one for longer words has to pick the partner out. */
function pairRanges(word: Term, partner: Term): Range[] {
  const key = pairKey(word.text, partner.text);
  const itself = { from: key, to: partner.isWhole ? key : key + LAST };
  if (word.isWhole) return [itself];
  const { from, to } = wordRange(pairShelf(partner.text), word);
  return [itself, { from: `${from}!`, to, keyLike: `% % ${partner.text}${partner.isWhole ? '' : '%'}` }];
}

function planReading(words: string[], reading: number, tier: Tier, scope: Scope, corrections?: Corrections): Scan[] {
  const [wordAt = 0, partnerAt] = chooseLookups(words);
  const [word = '', partner = ''] = [words[wordAt], words[partnerAt ?? -1]];
  const others = words.filter((_, at) => at !== wordAt);
  const asTyped = (typed: string): Term => ({ text: clip(typed), isWhole: tier === 'whole' });
  const termsFor = (typed: string) => [
    asTyped(typed),
    ...(corrections?.get(typed) ?? []).map((text) => ({ text, isWhole: true })),
  ];

  // A city's own shelf is the shorter read when very many words start with the typed one.
  const usesPairs = partner !== '' && !(scope.isCity && tier === 'prefix' && word.length < SELECTIVE_LETTERS);
  const filter = words.length > (usesPairs ? 2 : 1) && {
    ...restFilter(others, tier, corrections),
    minSize: words.length,
  };
  const keyFor = (match: NameMatch) => {
    if (match.tier !== tier || match.reading !== reading) return null;
    const claimed = (at = 0) => clip(match.claims[at]?.spelling.text ?? '');
    return usesPairs ? pairKey(claimed(wordAt), claimed(partnerAt)) : wordKey(scope.shelf, claimed(wordAt));
  };
  const hasTypoElsewhere = words.some(
    (each, at) => at !== wordAt && at !== partnerAt && corrections?.get(each)?.length,
  );

  const scans: Scan[] = [];
  for (const wordTerm of termsFor(word)) {
    for (const partnerTerm of termsFor(partner)) {
      if (tier === 'typo' && !wordTerm.isWhole && !partnerTerm.isWhole && !hasTypoElsewhere) continue;
      const ranges = usesPairs ? pairRanges(wordTerm, partnerTerm) : [wordRange(scope.shelf, wordTerm)];
      const corrected = [wordTerm, partnerTerm].map(({ text, isWhole }) => (tier === 'typo' && isWhole ? text : ''));
      for (const [at, range] of ranges.entries()) {
        // The whole tier has had the word itself.
        if (tier === 'prefix' && !partner && word === wordTerm.text && clip(`${word}_`) !== word) range.from += '!';
        const name = `${TIERS.indexOf(tier)}${scope.rank}${reading} ${corrected.join(' ')} ${at}`;
        scans.push({ ...range, ...filter, name, scope, keyFor });
      }
    }
  }
  return scans;
}

/** The scans that find a tier's matches, in the order of the results. */
export function planTier(readings: Readings, tier: Tier, scopes: Scope[], corrections?: Corrections): Scan[] {
  return scopes
    .flatMap((scope) => readings.flatMap((words, reading) => planReading(words, reading, tier, scope, corrections)))
    .sort((a, b) => (a.name < b.name ? -1 : 1));
}

/** The scans that list everyone, by name. */
export function planListing(scopes: Scope[]): Scan[] {
  return scopes.map((scope) => ({
    ...wordRange(scope.shelf, { text: '', isWhole: false }),
    leadsOnly: true,
    name: String(scope.rank),
    scope,
    keyFor: () => null,
  }));
}
