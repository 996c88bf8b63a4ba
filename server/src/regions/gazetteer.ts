import { LANGUAGES, type Language } from '@jiu-jitsu/domain/languages';
import { fold } from '@jiu-jitsu/domain/names/fold';
import type { Region } from '@jiu-jitsu/domain/schemas/regions';

import { regionFromCells, REGIONS_FILE, type RegionRecord } from './files';
import { openSortedLines } from './sortedLines';

export type { RegionRecord };

export interface City extends RegionRecord {
  timeZone: string;
}

const regionLines = openSortedLines(REGIONS_FILE);
/** The bundled list never changes while the server runs. */
const regionsInUse = new Map<string, RegionRecord>();

export function findRegion(id: string): RegionRecord | undefined {
  if (!regionsInUse.has(id)) {
    const [cells] = regionLines(`${id}\t`);
    if (cells?.[0] === id) regionsInUse.set(id, regionFromCells(cells));
  }
  return regionsInUse.get(id);
}

export const isCity = (region: RegionRecord | undefined): region is City => region?.kind === 'city';

export function findCity(id: string): City | undefined {
  const region = findRegion(id);
  return isCity(region) ? region : undefined;
}

/** From the largest down. It reads the whole list, which is too slow for a request. */
export function citiesOfAtLeast(population: number): City[] {
  const cities: City[] = [];
  for (const cells of regionLines('')) {
    const region = regionFromCells(cells);
    if (isCity(region) && region.population >= population) cities.push(region);
  }
  return cities.sort((a, b) => b.population - a.population);
}

/** The region, then those that hold it. */
export function regionChain(id: string): RegionRecord[] {
  const region = findRegion(id);
  const ids = new Set([id, region?.stateId, region?.countryId]);
  return [...ids].flatMap((each) => (each && findRegion(each)) || []);
}

const countryNames = new Map(
  LANGUAGES.map((language) => [language, new Intl.DisplayNames(language, { type: 'region' })]),
);

export function regionName(region: RegionRecord, language: Language): string {
  if (region.kind === 'country') return countryNames.get(language)?.of(region.id) ?? region.id;
  return region.translations[language] ?? region.name;
}

/** Tells a state from the city of its name. */
const STATE_WORDS: Record<Language, string> = {
  en: 'region',
  'pt-BR': 'região',
  es: 'región',
  fr: 'région',
  de: 'Region',
  it: 'regione',
  ru: 'регион',
  ja: '地域',
  ko: '지역',
  'zh-Hans': '地区',
  ar: 'منطقة',
};

function repeatsName(holder: RegionRecord, region: RegionRecord, language: Language): boolean {
  return holder.namesakeId === region.id || fold(regionName(holder, language)) === fold(regionName(region, language));
}

/** The region's name and those of its holders, none twice. `note` goes in brackets after the name. */
function writeLabel(id: string, language: Language, note?: string): string {
  const [region, ...holders] = regionChain(id);
  if (!region) return '';
  const country = holders.at(-1);
  const shown = holders.filter(
    (holder) =>
      !repeatsName(holder, region, language) &&
      !(country && holder !== country && repeatsName(country, holder, language)),
  );
  const name = regionName(region, language);
  const namesake = findRegion(region.namesakeId ?? region.countryId);
  const isAmbiguous = region.kind === 'state' && namesake && fold(regionName(namesake, language)) === fold(name);
  const notes = [note, isAmbiguous && STATE_WORDS[language]].filter(Boolean).map((each) => ` (${each})`);
  const names = [name + notes.join(''), ...shown.map((holder) => regionName(holder, language))];
  // The mark keeps an Arabic label right to left, though its city may be in Latin letters.
  return language === 'ar' ? `\u200F${names.join('\u200F، ')}` : names.join(', ');
}

const labels = new Map(LANGUAGES.map((language) => [language, new Map<string, string>()]));

export function regionLabel(id: string, language: Language): string {
  const known = labels.get(language);
  let label = known?.get(id);
  if (label === undefined) known?.set(id, (label = writeLabel(id, language)));
  return label ?? '';
}

/** `alias` is another name by which the region was found. The label shows it, or the match would look like a mistake. */
export function presentRegion(region: RegionRecord, language: Language, alias?: string): Region {
  const { id, kind, location, timeZone } = region;
  const name = regionName(region, language);
  const label = alias && fold(alias) !== fold(name) ? writeLabel(id, language, alias) : regionLabel(id, language);
  return { id, kind, location, timeZone, name, label };
}
