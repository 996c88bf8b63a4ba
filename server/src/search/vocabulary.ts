// The vocabulary files each word of the stored names under keys that the words near it share.
import type { Term } from '@jiu-jitsu/domain/names/match';
import { hasCyrillic } from '@jiu-jitsu/domain/names/romanize';
import { isOneTypoApart, mayHoldTypo, MIN_TYPO_LETTERS } from '@jiu-jitsu/domain/names/typos';
import anyAscii from 'any-ascii';
import { distance } from 'fastest-levenshtein';

import { clip } from './keys';
import { MAX_LOOSE_WORDS, type Readings, type TypedWord } from './readings';
import { consonantsOf, hasHan, inLatinLetters, isLatin, omitsVowels, soundsOf, withVowelsAlike } from './sounds';
import type { VocabularyRow } from './tables';

/** How a stored word can be near a typed one, closest first. docs/search.md has an example of each. */
export const NEARNESSES = [
  'typo',
  'otherAlphabet',
  'sound',
  'shortTypo',
  'unfinishedTypo',
  'unfinishedAlphabet',
  'roughSound',
] as const;
export type Nearness = (typeof NEARNESSES)[number];

export interface NearTerm extends Term {
  nearness: Nearness;
  /** From 1 up. Within a tier, the matches whose terms add up to least come first. */
  distance: number;
}

/** What the vocabulary says of one typed word. */
export interface Findings {
  nearTerms: NearTerm[];
  /** True only where it is certain that no stored word starts with it. */
  isUnknown: boolean;
}

/** Ends a vocabulary word that is only the start of stored ones. */
export const UNFINISHED = '…';
export const SHORT_WORD_LETTERS = 4;
const MAX_UNFINISHED_LETTERS = 12;
/** Some sounds are shared by thousands of words, of which the closest are tried. */
const MAX_TERMS = 40;
/** How many words in other alphabets are tried for one that is half typed in Latin letters. */
export const MAX_COMPLETIONS = 40;

/** A key's first character says what kind it is. Typo keys have none. */
const KEY = {
  latinLetters: '=',
  sound: '~',
  vowels: '*',
  consonants: { vowelsOmitted: '#', vowelsWritten: '%' },
  soundTypo: { latin: '^', other: '&' },
};

/** The word, and the word without each of its letters. Words one typo apart share one of these. */
function typoKeys(word: string, minLetters = SHORT_WORD_LETTERS): string[] {
  const letters = [...word];
  if (letters.length < minLetters - 1 || !mayHoldTypo(word)) return [];
  if (letters.length < minLetters) return [word];
  let at = 0;
  return [word, ...letters.map(({ length }) => word.slice(0, at) + word.slice((at += length)))];
}

/** A typed word asks for the keys of the other kind of script. Within one kind, they would find mostly noise. */
function roughSoundKeys(word: string, sounds: string[], side: 'stored' | 'typed', withTypos = true): string[] {
  if (hasHan(word)) return [];
  const isOwnKind = side === 'stored';
  const consonants = KEY.consonants[omitsVowels(word) === isOwnKind ? 'vowelsOmitted' : 'vowelsWritten'];
  const soundTypo = KEY.soundTypo[isLatin(word) === isOwnKind ? 'latin' : 'other'];
  return [
    ...sounds.filter(({ length }) => length >= MIN_TYPO_LETTERS).map((sound) => KEY.vowels + withVowelsAlike(sound)),
    ...sounds.map((sound) => consonants + consonantsOf(sound)),
    ...sounds
      .slice(0, withTypos ? 2 : 0)
      .flatMap((sound) => typoKeys(sound, MIN_TYPO_LETTERS).map((key) => soundTypo + key)),
  ];
}

/** The word, and the starts of it in which a typo is forgiven. */
export function vocabularyWords(word: string): string[] {
  const letters = [...word].slice(0, -1).slice(0, MAX_UNFINISHED_LETTERS);
  if (hasHan(word) || !mayHoldTypo(letters.join(''))) return [word];
  const starts = letters.map((_, at) => letters.slice(0, at + 1).join('') + UNFINISHED);
  return [word, ...starts.slice(SHORT_WORD_LETTERS - 1)];
}

function storedKeys(word: string): string[] {
  if (word.endsWith(UNFINISHED)) return typoKeys(word.slice(0, -1), MIN_TYPO_LETTERS);
  if (clip(word) !== word) return [];
  // A Cyrillic name is also stored in Latin letters, and those words carry its sound.
  if (hasCyrillic(word)) return typoKeys(word);
  const latin = inLatinLetters(word);
  const sounds = soundsOf(latin);
  return [
    ...typoKeys(word),
    ...(isLatin(word) ? [] : latin.map((each) => KEY.latinLetters + each)),
    ...sounds.map((sound) => KEY.sound + sound),
    ...roughSoundKeys(word, sounds, 'stored'),
  ];
}

/** The rows for some of `vocabularyWords`. */
export function vocabularyRows(words: Iterable<string>): VocabularyRow[] {
  return [...words].flatMap((word) => [...new Set(storedKeys(word))].map((key) => ({ key, word })));
}

/** What to read from the vocabulary for one search, and how to understand the answer. */
export interface VocabularyQuery {
  /** Both lists have spaces between their items. */
  keys: string;
  /** Of the keys that start with one of these, the first `MAX_COMPLETIONS` are read. */
  keyStarts: string;
  findings(rows: VocabularyRow[]): (word: TypedWord) => Findings;
}

function typoNearness({ text, isLast }: TypedWord, word: string): Nearness | undefined {
  if (word.endsWith(UNFINISHED)) {
    const isForgiven = isLast && text.length >= MIN_TYPO_LETTERS && isOneTypoApart(text, word.slice(0, -1));
    return isForgiven ? 'unfinishedTypo' : undefined;
  }
  if (isOneTypoApart(text, word)) return 'typo';
  return !hasHan(word) && isOneTypoApart(text, word, SHORT_WORD_LETTERS) ? 'shortTypo' : undefined;
}

/** Keeps each word under its closest nearness, and of each nearness the closest words. */
function closestTerms(typed: TypedWord, usualLatin: string, found: [word: string, Nearness][]): NearTerm[] {
  const taken = new Set<string>();
  return NEARNESSES.flatMap((nearness) => {
    const terms: NearTerm[] = [];
    for (const [word, each] of found) {
      // A word that starts with the typed one matches without being near.
      if (each !== nearness || word.startsWith(typed.text) || taken.has(word)) continue;
      taken.add(word);
      const isPrefix = word.endsWith(UNFINISHED);
      const text = isPrefix ? word.slice(0, -1) : word;
      const isRanked = nearness === 'sound' || nearness === 'roughSound';
      terms.push({
        text,
        isPrefix,
        nearness,
        distance: 1 + (isRanked ? distance(usualLatin, fromAnyScript(text)) : 0),
      });
    }
    terms.sort((a, b) => a.distance - b.distance || (a.text < b.text ? -1 : 1));
    return nearness === 'typo' ? terms : terms.slice(0, MAX_TERMS);
  });
}

const fromAnyScript = (word: string) => (isLatin(word) ? word : anyAscii(word).toLowerCase());

type Forgiven = Record<'typos' | 'sounds' | 'soundTypos', boolean>;

function askAbout(typed: TypedWord, forgives: Forgiven) {
  const { text, source, isLast } = typed;
  const latin = forgives.sounds ? inLatinLetters(isLatin(text) ? text : source) : [];
  const sounds = soundsOf(latin);
  const keys = new Map<string, Nearness>();
  for (const key of forgives.typos ? typoKeys(text) : []) keys.set(key, 'typo');
  for (const each of latin) keys.set(KEY.latinLetters + each, 'otherAlphabet');
  for (const sound of sounds) keys.set(KEY.sound + sound, 'sound');
  for (const key of roughSoundKeys(text, sounds, 'typed', forgives.soundTypos)) keys.set(key, 'roughSound');
  const mayBeUnfinished = isLast && forgives.sounds && (latin[0]?.length ?? 0) >= SHORT_WORD_LETTERS - 1;
  const keyStart = mayBeUnfinished && isLatin(text) ? KEY.latinLetters + text : undefined;

  // Only such a word is filed under its own key, also as the start of a longer one.
  const canBeUnknown =
    keys.has(text) && isLatin(text) && text.length >= SHORT_WORD_LETTERS && text.length <= MAX_UNFINISHED_LETTERS;

  function findings(rows: VocabularyRow[]): Findings {
    // The Latin spellings of a word in another alphabet are looked up as they are.
    const found: [string, Nearness][] = isLatin(text) ? [] : latin.map((each) => [each, 'otherAlphabet']);
    if (mayBeUnfinished && !isLatin(text) && !hasHan(text)) found.push([latin[0] + UNFINISHED, 'unfinishedAlphabet']);
    for (const { key, word } of rows) {
      const asked = keys.get(key) ?? (keyStart && key.startsWith(keyStart) ? 'unfinishedAlphabet' : undefined);
      const nearness = asked === 'typo' ? typoNearness(typed, word) : asked;
      if (nearness) found.push([word, nearness]);
    }
    return {
      nearTerms: found.length > 0 ? closestTerms(typed, latin[0] ?? text, found) : [],
      isUnknown: canBeUnknown && !rows.some(({ word }) => word.startsWith(text)),
    };
  }
  return { keys: [...keys.keys()].join(' '), keyStart, findings };
}

// While a name is typed, its earlier words come again with every letter.
const recentQuestions = new Map<string, ReturnType<typeof askAbout>>();
const MAX_RECENT_QUESTIONS = 2000;

function askOnce(typed: TypedWord, forgives: Forgiven) {
  const id = [typed.text, typed.source, typed.isLast, forgives.typos, forgives.sounds, forgives.soundTypos].join();
  const question = recentQuestions.get(id) ?? askAbout(typed, forgives);
  if (recentQuestions.size >= MAX_RECENT_QUESTIONS) recentQuestions.clear();
  recentQuestions.set(id, question);
  return question;
}

export function vocabularyQuery({ asTyped, respaced }: Readings): VocabularyQuery {
  const questions = new Map<TypedWord, ReturnType<typeof askAbout>>();
  for (const words of [...asTyped, ...respaced]) {
    const typos = asTyped.includes(words);
    const forgives = { typos, sounds: words.length <= MAX_LOOSE_WORDS, soundTypos: typos || words.length > 1 };
    for (const word of words) questions.set(word, askOnce(word, forgives));
  }
  const asked = [...questions.values()];
  return {
    keys: asked.map(({ keys }) => keys).join(' '),
    keyStarts: asked.flatMap(({ keyStart }) => keyStart ?? []).join(' '),
    findings(rows) {
      const byWord = new Map([...questions].map(([word, question]) => [word, question.findings(rows)]));
      return (word) => byWord.get(word) ?? { nearTerms: [], isUnknown: false };
    },
  };
}
