import { MIN_TYPO_LETTERS } from '@jiu-jitsu/domain/names/typos';
import { splitIntoParts, wordsOf } from '@jiu-jitsu/domain/names/words';

import { hanReading, NAME_KINDS, NAMES_FILE, SIZES } from './files';
import { findRegion, regionChain, type RegionRecord } from './gazetteer';
import { openSortedLines } from './sortedLines';

const SUGGESTIONS = 10;
const MAX_NAME_WORDS = 8;
/** Shorter Latin text is more likely the start of a large place than the whole name of a small one. */
const MAY_BE_WHOLE = /.{4}|\P{ASCII}/u;
const MAY_BE_SMALL_PLACE = /.{3}|\p{sc=Han}|\P{ASCII}{2}/u;
/** Suggestions go by population, times this for how the text matched. */
const WEIGHTS = { wholeName: 50, wholeAlias: 5, name: 1, code: 1, alias: 0.05, tail: 0.02, bySound: 0.1 };
const ALPHABETS = ['abcdefghijklmnopqrstuvwxyz', 'абвгдежзиклмнопрстуфхцчшщыьэюя'];
const MAX_TYPO_LETTERS = 30;

const nameLines = openSortedLines(NAMES_FILE);

interface NameMatch {
  id: string;
  weight: number;
  isWhole: boolean;
  /** As it is written, if the match is by an alias. */
  alias: string | undefined;
}

export interface Suggestion {
  region: RegionRecord;
  alias: string | undefined;
}

function weightOf(kind: string | undefined, isWhole: boolean, key: string): number {
  const countsAsWhole = isWhole && MAY_BE_WHOLE.test(key);
  if (kind === NAME_KINDS.name) return countsAsWhole ? WEIGHTS.wholeName : WEIGHTS.name;
  if (kind === NAME_KINDS.code) return isWhole ? WEIGHTS.code : 0;
  if (kind === NAME_KINDS.tail) return WEIGHTS.tail;
  return countsAsWhole ? WEIGHTS.wholeAlias : isWhole ? WEIGHTS.name : WEIGHTS.alias;
}

/** The names that are `key`, or with `mayBeUnfinished` start with it. */
function matchNames(key: string, mayBeUnfinished: boolean): NameMatch[] {
  const sizes = !mayBeUnfinished || MAY_BE_SMALL_PLACE.test(key) ? Object.values(SIZES) : [SIZES.large];
  const matches: NameMatch[] = [];
  for (const size of sizes) {
    for (const [name = '', kind, id = '', population, alias] of nameLines(size + key + (mayBeUnfinished ? '' : '\t'))) {
      // Most of an alias must be typed, or São Paulo would suggest Luanda, once São Paulo de Loanda.
      if (alias && key.length * 2 < name.length) continue;
      const isWhole = name === size + key;
      const weight = weightOf(kind, isWhole, key) * (Number(population) + 1);
      if (weight > 0) matches.push({ id, weight, isWhole: isWhole && kind !== NAME_KINDS.tail, alias });
    }
  }
  return matches;
}

function matchAsTyped(key: string, mayBeUnfinished: boolean): NameMatch[] {
  const reading = hanReading(key);
  const bySound = reading ? matchNames(reading, mayBeUnfinished) : [];
  return [
    ...matchNames(key, mayBeUnfinished),
    ...bySound.map((match) => ({ ...match, weight: match.weight * WEIGHTS.bySound })),
  ];
}

function matchWithTypo(key: string, mayBeUnfinished: boolean): NameMatch[] {
  if (key.length < MIN_TYPO_LETTERS - 1 || key.length > MAX_TYPO_LETTERS) return [];
  const letters = [...(ALPHABETS.find((alphabet) => alphabet.includes(key.charAt(0))) ?? '')];
  const corrections = new Set<string>();
  for (let at = 0; at <= key.length; at++) {
    const [start, letter, rest] = [key.slice(0, at), key.charAt(at), key.slice(at + 1)];
    corrections.add(start + rest).add(start + rest.charAt(0) + letter + rest.slice(1));
    for (const other of letters) corrections.add(start + other + rest).add(start + other + letter + rest);
  }
  return [...corrections]
    .flatMap((meant) => matchNames(meant, mayBeUnfinished && key.length > MIN_TYPO_LETTERS))
    .filter(({ isWhole, alias }) => isWhole || !alias);
}

/** Says whether `words` name the regions in turn. Any may be left out, and the last may be unfinished. */
function holderCheck() {
  const idsByKey = new Map<string, Set<string>>();
  function isNamed({ id }: RegionRecord, words: string[], mayBeUnfinished: boolean): boolean {
    const key = words.join('');
    const cacheKey = `${key} ${mayBeUnfinished}`;
    if (!idsByKey.has(cacheKey))
      idsByKey.set(cacheKey, new Set(matchNames(key, mayBeUnfinished).map((each) => each.id)));
    return idsByKey.get(cacheKey)?.has(id) ?? false;
  }

  return function areNamedBy(words: string[], [holder, ...wider]: RegionRecord[]): boolean {
    if (words.length === 0) return true;
    if (!holder) return false;
    const namesHolder = (count: number) => isNamed(holder, words.slice(0, count), count === words.length);
    return (
      areNamedBy(words, wider) || words.some((_, at) => namesHolder(at + 1) && areNamedBy(words.slice(at + 1), wider))
    );
  };
}

/** Each region once, the weightiest first, but a city before the state of its name. */
function* inOrder(matches: NameMatch[]): Generator<Suggestion> {
  const best = new Map<string, NameMatch>();
  for (const match of matches.sort((a, b) => b.weight - a.weight)) {
    const known = best.get(match.id);
    if (!known) best.set(match.id, match);
    else if (!match.alias) known.alias = undefined;
  }
  for (const { id } of best.values()) {
    for (const match of [best.get(findRegion(id)?.namesakeId ?? ''), best.get(id)]) {
      const region = match && findRegion(match.id);
      if (region) yield { region, alias: match.alias };
    }
  }
}

export function suggestRegions(typed: string, kind?: 'city'): Suggestion[] {
  const words = wordsOf(splitIntoParts(typed), 'continues');
  const areNamedBy = holderCheck();
  const suggestions = new Map<string, Suggestion>();
  let wasSpeltRightly = false;

  for (const match of [matchAsTyped, matchWithTypo]) {
    if (wasSpeltRightly) break;
    // All the words may be the name. Failing that, the last ones say where it lies: `portland or`.
    for (let count = Math.min(words.length, MAX_NAME_WORDS); count > 0 && suggestions.size < SUGGESTIONS; count--) {
      const holders = words.slice(count);
      const matches = match(words.slice(0, count).join(''), holders.length === 0).filter(
        ({ id, isWhole }) => holders.length === 0 || (isWhole && areNamedBy(holders, regionChain(id).slice(1))),
      );
      wasSpeltRightly ||= matches.some(({ isWhole }) => isWhole);
      for (const suggestion of inOrder(matches)) {
        const { id, kind: itsKind } = suggestion.region;
        if ((!kind || itsKind === kind) && !suggestions.has(id)) suggestions.set(id, suggestion);
        if (suggestions.size === SUGGESTIONS) break;
      }
    }
  }
  return [...suggestions.values()];
}
