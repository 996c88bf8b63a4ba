import type { Box } from '@jiu-jitsu/domain/mapFrame';

import { readBuiltJson } from '../paths';
import type { RegionRecord } from '../regions/gazetteer';

/** By the id of a country or a state. */
export type RegionBoxes = Record<string, Box>;

/** A country this many degrees wide, about 55 km, is all within reach of its cities. */
const CITY_STATE_DEGREES = 0.5;

let boxes: RegionBoxes | undefined;

/** The box that holds most of a country's or a state's towns. A city has one only in a city state such as Singapore. */
export function boxOfRegion({ id, kind, countryId }: RegionRecord): Box | undefined {
  boxes ??= readBuiltJson<RegionBoxes>('region-boxes.json.gz');
  if (kind !== 'city') return boxes[id];
  const country = boxes[countryId];
  return country && Math.abs(country.east - country.west) <= CITY_STATE_DEGREES ? country : undefined;
}
