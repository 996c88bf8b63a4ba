import anyAscii from 'any-ascii';

import { allRegions, regionName, type RegionRecord } from './gazetteer';

const SUGGESTIONS = 10;
const fold = (text: string) => anyAscii(text).toLowerCase().trim();

export function suggestRegions(typed: string, kind?: 'city'): RegionRecord[] {
  const start = fold(typed);
  return [...allRegions().values()]
    .filter((region) => (!kind || region.kind === kind) && fold(regionName(region, 'en')).startsWith(start))
    .sort((a, b) => b.population - a.population)
    .slice(0, SUGGESTIONS);
}
