import { LANGUAGES } from '@jiu-jitsu/domain/languages';
import { fold } from '@jiu-jitsu/domain/names/fold';

import type { RegionRecord } from '../server/src/regions/gazetteer';
import { hanReading, MARKS, type RegionNames } from '../server/src/regions/nameList';

/** A region, with what the sources call it besides. GeoNames does not say which name is in which language. */
export interface SourceRegion extends RegionRecord {
  otherNames: string[];
  codes: string[];
}

// Names in other scripts cannot be typed in any of the app's languages, but may be the local spelling.
const TYPEABLE = /^[\p{scx=Latn}\p{scx=Cyrl}\p{scx=Arab}\p{scx=Hani}\p{scx=Hira}\p{scx=Kana}\p{scx=Hang}\P{L}]+$/u;
// GeoNames' machine transliterations, which nobody types, are all in lower case.
const TRANSLITERATION = /^[a-z\P{L}]+$/u;
// Street addresses, and the name of a language, have slipped into the source.
const NOT_A_NAME = /\p{N}|^日本語$/u;
const AIRPORT_CODE = /^[A-Z]{2,3}$/;
const KIND_OF_PLACE = /\b(city|state|province|prefecture|region|oblast|governorate|department|district|county|of)\b/gi;
/** From this size on, a city also comes before a state of its name that it does not lie in: Washington. */
const WELL_KNOWN_POPULATION = 500_000;

const bare = (name: string) => fold(name.replace(KIND_OF_PLACE, ''));
const isLatin = (name: string) => /\p{sc=Latn}/u.test(name);

function countryNames(id: string): string[] {
  const localLanguage = new Intl.Locale(`und-${id}`).maximize().language;
  return [...LANGUAGES, localLanguage, 'pt-PT', 'zh-Hant'].flatMap((language) =>
    (['long', 'short'] as const).flatMap(
      (style) => new Intl.DisplayNames([language, 'en'], { type: 'region', style }).of(id) ?? [],
    ),
  );
}

function tailsOf(name: string): string[] {
  const words = name.split(/[\s-]+/);
  return words.slice(1).map((_, at) => words.slice(at + 1).join(''));
}

function lineFor(region: SourceRegion, namesake: SourceRegion | undefined): string {
  const own =
    region.kind === 'country' ? countryNames(region.id) : [region.name, ...Object.values(region.translations)];
  // The sources translate a city and its state into different languages, so each lends the other its names.
  const borrowed = namesake ? [...Object.values(namesake.translations), ...namesake.otherNames] : [];
  const others = [...region.otherNames, ...borrowed].filter(
    (name) => !TRANSLITERATION.test(name) && !NOT_A_NAME.test(name),
  );
  const isUsable = (name: string) => region.population >= WELL_KNOWN_POPULATION || TYPEABLE.test(name);
  const names = [...own, ...others.filter((name) => !isLatin(name) && isUsable(name))];

  const marks = new Map<string, string>();
  function add(mark: string, keys: (string | undefined)[]) {
    for (const key of keys) if (key && !marks.has(key)) marks.set(key, mark);
  }
  add(MARKS.name, [...names.map(fold), ...names.map(hanReading)]);
  add(MARKS.code, [...region.codes, ...region.otherNames.filter((name) => AIRPORT_CODE.test(name))].map(fold));
  add(MARKS.alias, others.filter((name) => isLatin(name) && !AIRPORT_CODE.test(name)).map(fold));
  add(MARKS.tail, own.flatMap(tailsOf).map(fold));
  return [...marks].map(([key, mark]) => `${mark}${key} `).join('');
}

/** Pairs each state with the largest city of its name. */
function pairNamesakes(regions: SourceRegion[]): Map<SourceRegion, SourceRegion> {
  const namesakes = new Map<SourceRegion, SourceRegion>();
  const cities = regions.filter(({ kind }) => kind === 'city').map((city) => ({ city, name: bare(city.name) }));
  for (const state of regions.filter(({ kind }) => kind === 'state')) {
    const names = [state.name, state.translations.en ?? state.name].map(bare);
    const candidates = cities.filter(({ city, name }) => city.countryId === state.countryId && names.includes(name));
    const { city } =
      candidates.find(({ city }) => city.stateId === state.id) ??
      candidates.find(({ city }) => city.population >= WELL_KNOWN_POPULATION) ??
      {};
    if (city) namesakes.set(state, city);
  }
  return namesakes;
}

/** `regions` holds the areas, then the cities from the largest down. */
export function listRegionNames(regions: SourceRegion[]): RegionNames[] {
  const cityOf = pairNamesakes(regions);
  const ownStateOf = new Map(
    [...cityOf].filter(([state, city]) => city.stateId === state.id).map(([state, city]) => [city, state]),
  );
  return regions.map((region) => ({
    id: region.id,
    line: lineFor(region, cityOf.get(region) ?? ownStateOf.get(region)),
    namesake: cityOf.get(region)?.id,
  }));
}
