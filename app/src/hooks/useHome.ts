import type { Point } from '@jiu-jitsu/domain/geo';
import type { Region } from '@jiu-jitsu/domain/schemas/regions';

import { useMe } from './useMe';

/** The reader's city, and where they stand: at their saved position, or else at the city's centre. */
export function useHome(): { city: Region; position: Point } {
  const { location, regions } = useMe();
  const city = regions[0] as Region;
  return { city, position: location ?? city.location };
}
