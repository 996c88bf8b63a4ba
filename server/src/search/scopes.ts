import type { City, RegionRecord } from '../regions/gazetteer';
import { placeOf, WORLD } from './keys';

/** Where a scan looks. */
export interface Scope {
  rank: number;
  shelf: string;
  isCity: boolean;
  /** What the place of its athletes starts with. */
  place: string;
  /** The city that an earlier scope has covered. */
  exceptPlace?: string;
}

/** The searcher's own city, if it lies in the region, then the rest of the region or of the world. */
export function scopesFor(ownCity: City | undefined, region: RegionRecord | undefined): Scope[] {
  const all: Scope = {
    rank: 1,
    shelf: region?.id ?? WORLD,
    isCity: region?.kind === 'city',
    place: region ? placeOf(region) : '',
  };
  const ownPlace = ownCity && placeOf(ownCity);
  if (!ownCity || all.isCity || !ownPlace?.startsWith(all.place)) return [all];
  return [
    { rank: 0, shelf: ownCity.id, isCity: true, place: ownPlace },
    { ...all, exceptPlace: ownPlace },
  ];
}
