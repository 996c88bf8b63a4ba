import { distanceKm, type Point } from '@jiu-jitsu/domain/geo';

import { readBuiltJson } from '../paths';
import { POSITIONS_FILE, type Positions } from './files';
import { findCity, type City } from './gazetteer';

const KM_PER_DEGREE_AT_LEAST = 111;
const MAX_RADIUS_KM = 15;

/** Roughly how far a city reaches from its centre: 4 km for a million people. */
const radiusKm = (population: number) => Math.min(Math.sqrt(population) / 250, MAX_RADIUS_KM);

let positions: Positions | undefined;

/** The index of the first latitude that is not south of `lat`, or of the last. */
function indexAt(lats: number[], lat: number): number {
  let [low, high] = [0, lats.length - 1];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((lats[middle] ?? lat) < lat) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * The city whose edge is nearest, so that the outskirts of a large one do not go to a village beside it.
 * It looks north and south from the point's latitude, until the latitude alone is too far.
 */
export function nearestCity(point: Point): City {
  const { ids, lats, lngs, populations } = (positions ??= readBuiltJson<Positions>(POSITIONS_FILE));
  const start = indexAt(lats, point.lat);
  let [nearest, nearestKm] = [start, Infinity];
  for (const step of [1, -1]) {
    for (let at = start; ; at += step) {
      const lat = lats[at];
      if (lat === undefined || Math.abs(lat - point.lat) * KM_PER_DEGREE_AT_LEAST - MAX_RADIUS_KM > nearestKm) break;
      const km = distanceKm(point, { lat, lng: lngs[at] ?? 0 }) - radiusKm(populations[at] ?? 0);
      if (km < nearestKm) [nearest, nearestKm] = [at, km];
    }
  }
  const city = findCity(String(ids[nearest]));
  if (!city) throw new Error('The region list has no cities');
  return city;
}
