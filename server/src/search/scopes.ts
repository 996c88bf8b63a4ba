import { isCity, type City, type RegionRecord } from '../regions/gazetteer';
import { placeOf, WORLD } from './keys';

/** Where a scan looks. */
export interface Scope {
  rank: number;
  shelf: string;
  /** Only for a city. */
  cityPopulation?: number;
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
    cityPopulation: isCity(region) ? region.population : undefined,
    place: region ? placeOf(region) : '',
  };
  const ownPlace = ownCity && placeOf(ownCity);
  if (!ownCity || isCity(region) || !ownPlace?.startsWith(all.place)) return [all];
  return [
    { rank: 0, shelf: ownCity.id, cityPopulation: ownCity.population, place: ownPlace },
    { ...all, exceptPlace: ownPlace },
  ];
}
