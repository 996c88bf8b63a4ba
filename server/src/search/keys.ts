import type { RegionRecord } from '../regions/gazetteer';

/** The shelf that holds everyone. A country, a state and a city each have one too, named by their id. */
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

export const wordKey = (shelf: string, word: string) => `${shelf} ${word}`;

/** Leading with the partner's initial keeps the range short when neither word is typed in full. */
export const pairShelf = (partner: string) => `+${String.fromCodePoint(partner.codePointAt(0) ?? 0)}`;
export const pairKey = (word: string, partner: string) => `${pairShelf(partner)} ${word} ${partner}`;

/** A region's list of its athletes is in the order of their names. */
export const listKey = (shelf: string, name: string) => `@${shelf} ${name}`;

/** A region as a path, which starts with the path of each region that holds it: `BR.27.3448439.` */
export function placeOf({ id, kind, stateId, countryId }: RegionRecord): string {
  return kind === 'city' ? cityPlace({ cityId: id, stateId, countryId }) : `${id}.`;
}

export function cityPlace(city: { cityId: string; stateId: string | null; countryId: string }): string {
  return `${city.stateId ?? city.countryId}.${city.cityId}.`;
}

export const cityIdIn = (place: string) => place.slice(place.lastIndexOf('.', place.length - 2) + 1, -1);
