import { spellingsOf, splitIntoParts, type Spelling } from '@jiu-jitsu/domain/names/words';

import { distanceOf, exactLookups, firstMatch, nearLookups, TIERS, type Lookup } from './lookups';
import { readTyped, type Readings } from './readings';
import { vocabularyQuery, vocabularyRows, vocabularyWords } from './vocabulary';

/** The near lookups, with a vocabulary made of these names. */
export function nearLookupsAmong(names: Spelling[][], readings: Readings): Lookup[] {
  const words = new Set(names.flat().map(({ text }) => text));
  const rows = vocabularyRows(new Set([...words].flatMap(vocabularyWords)));
  return nearLookups(readings, vocabularyQuery(readings).findings(rows));
}

/** Searches a list in memory by the rules of Search. Closer matches come first, and equal ones keep their order. */
export function searchList<Item>(items: readonly Item[], typed: string, nameOf: (item: Item) => string): Item[] {
  const readings = readTyped(typed);
  if (!readings) return [];
  const names = items.map((item) => spellingsOf(splitIntoParts(nameOf(item))));
  function matching(lookups: Lookup[]): Item[] {
    const matches = items.flatMap((item, at) => {
      const match = firstMatch(names[at] ?? [], lookups);
      if (!match) return [];
      return {
        item,
        tier: TIERS.indexOf(match.lookup.tier),
        distance: distanceOf(match.claims.map(({ term }) => term)),
      };
    });
    return matches.sort((a, b) => a.tier - b.tier || a.distance - b.distance).map(({ item }) => item);
  }

  // A list has no pages, so near matches show only when nothing matches as typed.
  const exact = matching(exactLookups(readings));
  return exact.length > 0 ? exact : matching(nearLookupsAmong(names, readings));
}
