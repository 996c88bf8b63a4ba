import { distanceKm, type Point } from '@jiu-jitsu/domain/geo';

import { allRegions, isCity, type City } from '../regions/gazetteer';

const KM_PER_DEGREE_AT_LEAST = 111;

let southToNorth: City[] | undefined;

/** The index of the first city that is not south of `lat`, or of the last. */
function indexAt(cities: City[], lat: number): number {
  let [low, high] = [0, cities.length - 1];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((cities[middle]?.location.lat ?? lat) < lat) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Looks north and south from the point's latitude, until the latitude alone is too far. */
export function nearestCity(point: Point): City {
  southToNorth ??= [...allRegions().values()].filter(isCity).sort((a, b) => a.location.lat - b.location.lat);
  const start = indexAt(southToNorth, point.lat);
  let nearest: City | undefined;
  let nearestKm = Infinity;
  for (const step of [1, -1]) {
    for (let index = start; ; index += step) {
      const city = southToNorth[index];
      if (!city || Math.abs(city.location.lat - point.lat) * KM_PER_DEGREE_AT_LEAST > nearestKm) break;
      const km = distanceKm(point, city.location);
      if (km < nearestKm) [nearest, nearestKm] = [city, km];
    }
  }
  if (!nearest) throw new Error('The region list has no cities');
  return nearest;
}
