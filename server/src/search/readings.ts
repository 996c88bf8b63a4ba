import { PARTICLES, splitIntoParts, wordsOf, type Part } from '@jiu-jitsu/domain/names/words';

/** A typed word, folded. `source` keeps the marks that tell how it sounds. */
export interface TypedWord {
  text: string;
  source: string;
  /** Only the last word can be half typed. */
  isLast: boolean;
}

/** One way to divide what was typed into words. */
export type Reading = TypedWord[];

export interface Readings {
  /** Split at every gap, and where it differs, with what may belong together as one: `o dea` and `odea`. */
  asTyped: Reading[];
  /** For names whose script puts spaces elsewhere: `kim minjun` as one word, and `김민준` as two or three. */
  respaced: Reading[];
  /** Without a word that the name may lack, the likeliest first. */
  shortened: Reading[];
}

const TITLES = new Set('coach dr filho jr junior master mestre mr mrs ms neto prof professor sensei sr'.split(' '));
/** Longer text would take many lookups, so its words are not tried by sound, or left out in turn. */
export const MAX_LOOSE_WORDS = 5;
const MAX_SHORTENED_WORDS = 9;

function readWords(parts: Part[], link: 'continues' | 'joins'): Reading {
  const sources = wordsOf(
    parts.map((part) => ({ ...part, folded: part.source })),
    link,
  );
  return wordsOf(parts, link).map((text, at) => ({
    text,
    source: sources[at] ?? text,
    isLast: at === sources.length - 1,
  }));
}

function asOneWord(words: Reading, isLast: boolean): TypedWord {
  return { text: words.map(({ text }) => text).join(''), source: words.map(({ source }) => source).join(''), isLast };
}

function respace(words: Reading, parts: Part[]): Reading[] {
  if (words.length === 2 || words.length === 3) {
    const familyNameFirst = [...words.slice(-1), ...words.slice(0, -1)];
    return [[asOneWord(words, true)], [asOneWord(familyNameFirst, false)]];
  }
  if (words.length > 1 || parts.length < 2 || parts.length > 3) return [];
  const syllables = parts.map(({ folded, source }) => ({ text: folded, source, isLast: false }));
  return [[...syllables.slice(0, 1), asOneWord(syllables.slice(1), false)], syllables];
}

function shorten(words: Reading): Reading[] {
  if (words.length < 3 || words.length > MAX_SHORTENED_WORDS) return [];
  const withoutFillers = words.filter(({ text }) => !PARTICLES.has(text) && !TITLES.has(text));
  const middleFirst = [...words.slice(1, -1), words[0], words.at(-1)];
  const withoutOne = middleFirst.map((extra) => words.filter((word) => word !== extra));
  const hasFillers = withoutFillers.length >= 2 && withoutFillers.length < words.length;
  return hasFillers ? [withoutFillers, ...withoutOne] : withoutOne;
}

/** The readings, without those that an earlier one or one of `known` repeats. */
function distinct(readings: Reading[], known: Reading[] = []): Reading[] {
  const textOf = (words: Reading) => words.map(({ text }) => text).join(' ');
  const seen = new Set(known.map(textOf));
  return readings.filter((words) => !seen.has(textOf(words)) && seen.add(textOf(words)));
}

/** Null if nothing typed is a word. */
export function readTyped(typed: string): Readings | null {
  const parts = splitIntoParts(typed);
  if (parts.length === 0) return null;
  const words = readWords(parts, 'continues');
  const asTyped = distinct([words, readWords(parts, 'joins')]);
  return { asTyped, respaced: distinct(respace(words, parts), asTyped), shortened: distinct(shorten(words)) };
}
