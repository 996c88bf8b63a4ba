import { splitIntoParts, wordsOf } from '@jiu-jitsu/domain/names/words';

import { allRegions, regionChain, type RegionRecord } from './gazetteer';
import { namesOf, namesThatMayStartWith } from './nameIndex';
import { hanReading, MARKS } from './nameList';

const SUGGESTIONS = 10;
const MAX_NAME_WORDS = 8;
/** Shorter Latin text is more likely the start of a large place than the whole name of a small one. */
const MAY_BE_WHOLE = /.{4}|\P{ASCII}/u;
/** Suggestions go by population, times this for how the text matched. */
const WEIGHTS = { wholeName: 50, wholeAlias: 5, name: 1, code: 1, alias: 0.05, tail: 0.02, bySound: 0.1 };

interface Suggestion {
  region: RegionRecord;
  weight: number;
}

/** What a line holds if `key` matches it, with the weight of each. */
function waysToMatch(key: string, mustBeWhole: boolean): [text: string, weight: number][] {
  const countsAsWhole = mustBeWhole || MAY_BE_WHOLE.test(key);
  const whole: [string, number][] = [
    [`${MARKS.name}${key} `, countsAsWhole ? WEIGHTS.wholeName : WEIGHTS.name],
    [`${MARKS.alias}${key} `, countsAsWhole ? WEIGHTS.wholeAlias : WEIGHTS.name],
    [`${MARKS.code}${key} `, WEIGHTS.code],
  ];
  if (mustBeWhole) return whole;
  return [
    ...whole,
    [MARKS.name + key, WEIGHTS.name],
    [MARKS.alias + key, WEIGHTS.alias],
    [MARKS.tail + key, WEIGHTS.tail],
  ];
}

/** Whether `words` name these regions in turn. Any may be left out, and the last may be unfinished. */
function areNamedBy(words: string[], [holder, ...wider]: RegionRecord[]): boolean {
  if (words.length === 0) return true;
  if (!holder) return false;
  const line = namesOf(holder.id)?.line ?? '';
  const namesHolder = (count: number) => {
    const key = words.slice(0, count).join('');
    const ending = count < words.length ? ' ' : '';
    return [MARKS.name, MARKS.alias, MARKS.code].some((mark) => line.includes(mark + key + ending));
  };
  return (
    areNamedBy(words, wider) || words.some((_, at) => namesHolder(at + 1) && areNamedBy(words.slice(at + 1), wider))
  );
}

/** The regions called `name` that lie in what `holders` names: `portland` and `or`, `usa`. */
function suggestionsFor(name: string, holders: string[]): Suggestion[] {
  const reading = hanReading(name);
  const isPlaced = holders.length > 0;
  const ways = waysToMatch(name, isPlaced);
  if (reading) for (const [text, weight] of waysToMatch(reading, isPlaced)) ways.push([text, weight * WEIGHTS.bySound]);

  const found = new Map<string, Suggestion>();
  for (const { id, line } of [name, reading].flatMap((key) => (key ? namesThatMayStartWith(key) : []))) {
    if (!line.includes(name) && !(reading && line.includes(reading))) continue;
    const [, weight] = ways.find(([text]) => line.includes(text)) ?? [];
    const region = allRegions().get(id);
    if (!weight || !region || (isPlaced && !areNamedBy(holders, regionChain(id).slice(1)))) continue;
    found.set(id, { region, weight: weight * region.population });
  }

  for (const state of found.values()) {
    const city = found.get(namesOf(state.region.id)?.namesake ?? '');
    if (city) city.weight = Math.max(city.weight, state.weight + 1);
  }
  return [...found.values()].sort((a, b) => b.weight - a.weight);
}

export function suggestRegions(typed: string, kind?: 'city'): RegionRecord[] {
  const words = wordsOf(splitIntoParts(typed), 'continues');
  const regions = new Set<RegionRecord>();
  // All the words may be the name. Failing that, the last ones say where it lies.
  for (let count = Math.min(words.length, MAX_NAME_WORDS); count > 0 && regions.size < SUGGESTIONS; count--) {
    for (const { region } of suggestionsFor(words.slice(0, count).join(''), words.slice(count))) {
      if (!kind || region.kind === kind) regions.add(region);
    }
  }
  return [...regions].slice(0, SUGGESTIONS);
}
