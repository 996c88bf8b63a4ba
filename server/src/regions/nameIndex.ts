import { readBuiltJson } from '../paths';
import { REGION_NAMES_FILE, type RegionNames } from './nameList';

function load() {
  const list = readBuiltJson<RegionNames[]>(REGION_NAMES_FILE);
  const byStart = new Map<string, RegionNames[]>();
  for (const names of list) {
    // The first letter and the first two of each name, which follows its mark.
    const starts = names.line.split(' ').flatMap((name) => [name.slice(1, 2), name.slice(1, 3)]);
    for (const start of new Set(starts)) {
      const sharing = byStart.get(start);
      if (sharing) sharing.push(names);
      else byStart.set(start, [names]);
    }
  }
  return { byId: new Map(list.map((names) => [names.id, names])), byStart };
}

let index: ReturnType<typeof load> | undefined;

export const namesOf = (regionId: string) => (index ??= load()).byId.get(regionId);

/** Every region with a name that starts with `key`, and some more. */
export const namesThatMayStartWith = (key: string) => (index ??= load()).byStart.get(key.slice(0, 2)) ?? [];
