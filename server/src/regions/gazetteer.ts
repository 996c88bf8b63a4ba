import type { Point } from '@jiu-jitsu/domain/geo';
import { LANGUAGES, type Language } from '@jiu-jitsu/domain/languages';
import type { Region } from '@jiu-jitsu/domain/schemas/regions';

import { readBuiltJson } from '../paths';

/** A country (`BR`), state (`BR.27`) or city (`3448439`), under its GeoNames code. */
export interface RegionRecord {
  id: string;
  kind: Region['kind'];
  name: string;
  /** A state's name by two-letter language code. */
  translations: Record<string, string>;
  population: number;
  location: Point;
  timeZone: string | null;
  stateId: string | null;
  countryId: string;
}

export interface City extends RegionRecord {
  timeZone: string;
}

const countryNames = new Map(
  LANGUAGES.map((language) => [language, new Intl.DisplayNames(language, { type: 'region' })]),
);
const labels = new Map(LANGUAGES.map((language) => [language, new Map<string, string>()]));
let regionsById: Map<string, RegionRecord> | undefined;

/** The bundled list, which never changes while the server runs: areas, then cities from the largest down. */
export function allRegions(): ReadonlyMap<string, RegionRecord> {
  if (!regionsById) {
    const records = readBuiltJson<RegionRecord[]>('regions.json.gz');
    regionsById = new Map(records.map((record) => [record.id, record]));
  }
  return regionsById;
}

export const findRegion = (id: string): RegionRecord | undefined => allRegions().get(id);

export const isCity = (region: RegionRecord | undefined): region is City => region?.kind === 'city';

export function findCity(id: string): City | undefined {
  const region = allRegions().get(id);
  return isCity(region) ? region : undefined;
}

/** The region, then those that hold it. */
export function regionChain(id: string): RegionRecord[] {
  const region = allRegions().get(id);
  const ids = new Set([id, region?.stateId, region?.countryId]);
  return [...ids].flatMap((each) => allRegions().get(each ?? '') ?? []);
}

function regionName(region: RegionRecord, language: Language): string {
  if (region.kind === 'country') return countryNames.get(language)?.of(region.id) ?? region.id;
  return region.translations[language.slice(0, 2)] ?? region.name;
}

export function regionLabel(id: string, language: Language): string {
  const known = labels.get(language);
  let label = known?.get(id);
  if (label === undefined) {
    const names = regionChain(id).map((region) => regionName(region, language));
    // The mark keeps an Arabic label right to left, though its city is in Latin letters.
    label = language === 'ar' ? `\u200F${names.join('\u200F، ')}` : names.join(', ');
    known?.set(id, label);
  }
  return label;
}

export function presentRegion(region: RegionRecord, language: Language): Region {
  const { id, kind, location, timeZone } = region;
  return { id, kind, location, timeZone, name: regionName(region, language), label: regionLabel(id, language) };
}
