// The keys of the athletes' index. docs/search.md shows one athlete's.
import type { RegionRecord } from '../regions/gazetteer';

/** Stands in a key for the region that holds everyone. */
export const WORLD = '*';
/** Sorts after any text that a key can hold. */
export const LAST = '\u{10FFFF}';

const KEY_LETTERS = 24;

/** As much of a word as the index keeps. */
export function clip(word: string): string {
  return word.length <= KEY_LETTERS ? word : [...word].slice(0, KEY_LETTERS).join('');
}

/** Whether longer words can share this one's key. */
export const mayBeClipped = (word: string) => word.length >= KEY_LETTERS;

export const wordKey = (regionId: string, word: string) => `${regionId} ${clip(word)}`;

/** What the keys of a word's pairs start with. The second word's initial keeps the range short while both are half typed. */
export const pairStart = (first: string, second: string) =>
  `+${String.fromCodePoint(second.codePointAt(0) ?? 0)} ${clip(first)}`;
export const pairKey = (first: string, second: string) => `${pairStart(first, second)} ${clip(second)}`;

/** A region's list of its athletes is in the order of their names. */
export const listKey = (regionId: string, name: string) => `@${regionId} ${clip(name)}`;

/** A region as a path, which starts with the path of each region that holds it: `BR.27.3448439.` */
export function regionPath({ id, kind, stateId, countryId }: RegionRecord): string {
  return kind === 'city' ? cityPath({ cityId: id, stateId, countryId }) : `${id}.`;
}

export function cityPath(city: { cityId: string; stateId: string | null; countryId: string }): string {
  return `${city.stateId ?? city.countryId}.${city.cityId}.`;
}
