import { matchName, readQuery, TIERS } from '@jiu-jitsu/domain/names/match';

/** Searches a list in memory by the rules of Search. Closer matches come first, and equal ones keep their order. */
export function searchList<Item>(items: readonly Item[], typed: string, nameOf: (item: Item) => string): Item[] {
  const readings = readQuery(typed);
  const tiers = items.map((item) => matchName(nameOf(item), readings)?.tier);
  return TIERS.flatMap((tier) => items.filter((_, at) => tiers[at] === tier));
}
