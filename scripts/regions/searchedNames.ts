// Lists the names under which each region is found.
import { LANGUAGES } from '@jiu-jitsu/domain/languages';
import { fold } from '@jiu-jitsu/domain/names/fold';

import { hanReading, NAME_KINDS, SIZES } from '../../server/src/regions/files';
import type { SourceRegion } from './sources';

// Names in other scripts cannot be typed in any of the app's languages, but may be the local spelling.
const TYPEABLE = /^[\p{scx=Latn}\p{scx=Cyrl}\p{scx=Arab}\p{scx=Hani}\p{scx=Hira}\p{scx=Kana}\p{scx=Hang}\P{L}]+$/u;
// GeoNames' machine transliterations, which nobody types, are all in lower case.
const TRANSLITERATION = /^[a-z\P{L}]+$/u;
// Street addresses, and the name of a language, have slipped into the source.
const NOT_A_NAME = /\p{N}|^日本語$/u;
const AIRPORT_CODE = /^[A-Z]{2,3}$/;
const KIND_OF_PLACE = /\b(state|province|prefecture|region|oblast|governorate|department|district|county|city|of)\b/gi;
/** From this size on, a city also comes before a state of its name that it does not lie in: Washington. */
const WELL_KNOWN_POPULATION = 500_000;
const LARGE_POPULATION = 100_000;
/** A smaller town is found by its own names only, and not by nicknames, later words or sound. */
const CITY_POPULATION = 15_000;

const bare = (name: string) => fold(name.replace(KIND_OF_PLACE, ''));
const isLatin = (name: string) => /\p{sc=Latn}/u.test(name);

/** Pairs each state with the largest city of its name. `cities` come from the largest down. */
export function pairNamesakes(cities: SourceRegion[], states: SourceRegion[]): void {
  const byName = new Map<string, SourceRegion[]>();
  for (const city of cities.filter(({ population }) => population >= CITY_POPULATION)) {
    const key = `${city.countryId} ${bare(city.name)}`;
    byName.set(key, [...(byName.get(key) ?? []), city]);
  }
  for (const state of states) {
    const names = [state.name, state.translations.en ?? state.name];
    const candidates = names.flatMap((name) => byName.get(`${state.countryId} ${bare(name)}`) ?? []);
    const city =
      candidates.find(({ stateId }) => stateId === state.id) ??
      candidates.find(({ population }) => population >= WELL_KNOWN_POPULATION);
    state.namesakeId = city?.id ?? null;
  }
}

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

function rowsFor(region: SourceRegion, namesake: SourceRegion | undefined): (string | number)[][] {
  const { id, kind, population } = region;
  const own = kind === 'country' ? countryNames(id) : [region.name, ...Object.values(region.translations)];
  // The sources translate a city and its state into different languages, so each lends the other its names.
  const borrowed = namesake ? [...Object.values(namesake.translations), ...namesake.otherNames] : [];
  const others = [...region.otherNames, ...borrowed.filter((name) => kind === 'city' || !isLatin(name))].filter(
    (name) => !TRANSLITERATION.test(name) && !NOT_A_NAME.test(name),
  );
  const isUsable = (name: string) => population >= WELL_KNOWN_POPULATION || TYPEABLE.test(name);
  const names = [...own, ...others.filter((name) => !isLatin(name) && isUsable(name))];

  const size = kind !== 'city' || population >= LARGE_POPULATION ? SIZES.large : SIZES.small;
  const rows = new Map<string, (string | number)[]>();
  function add(nameKind: string, key: string | undefined, ...alias: string[]) {
    if (key && !rows.has(key)) rows.set(key, [size + key, nameKind, id, population, ...alias]);
  }
  for (const name of names) add(NAME_KINDS.name, fold(name));
  if (kind === 'city' && population < CITY_POPULATION) return [...rows.values()];

  for (const name of names) add(NAME_KINDS.name, hanReading(name));
  const codes = [...region.codes, ...region.otherNames.filter((name) => AIRPORT_CODE.test(name))];
  for (const code of codes) add(NAME_KINDS.code, fold(code));
  // Of two spellings that fold alike, the one with its accents is listed later, and is the one to show.
  for (const alias of others.filter((name) => isLatin(name) && !AIRPORT_CODE.test(name)).reverse()) {
    add(NAME_KINDS.alias, fold(alias), alias);
  }
  for (const tail of own.flatMap(tailsOf)) add(NAME_KINDS.tail, fold(tail));
  return [...rows.values()];
}

export function searchedNameRows(regions: SourceRegion[]): (string | number)[][] {
  const byId = new Map(regions.map((region) => [region.id, region]));
  return regions.flatMap((region) => {
    const state = byId.get(region.stateId ?? '');
    return rowsFor(region, state?.namesakeId === region.id ? state : byId.get(region.namesakeId ?? ''));
  });
}
