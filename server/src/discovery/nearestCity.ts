import { distanceKm, type Point } from '@jiu-jitsu/domain/geo';

import { allRegions, isCity, type City } from '../regions/gazetteer';

const KM_PER_DEGREE_AT_LEAST = 111;

export function nearestCity(point: Point): City {
  let nearest: City | undefined;
  let nearestKm = Infinity;
  for (const region of allRegions().values()) {
    if (!isCity(region) || Math.abs(region.location.lat - point.lat) * KM_PER_DEGREE_AT_LEAST > nearestKm) continue;
    const km = distanceKm(point, region.location);
    if (km < nearestKm) [nearest, nearestKm] = [region, km];
  }
  if (!nearest) throw new Error('The region list has no cities');
  return nearest;
}
