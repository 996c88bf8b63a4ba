// Chooses the name under which each region is shown in each language.
import { LANGUAGES, type Language } from '@jiu-jitsu/domain/languages';
import { fold } from '@jiu-jitsu/domain/names/fold';
import anyAscii from 'any-ascii';
import { distance } from 'fastest-levenshtein';

import { readPackageFile, type SourceRegion } from './sources';

/** Every character of a national character set, which tells simplified Chinese and Japanese from traditional. */
function charactersOf(encoding: string, firstBytes: [number, number], secondBytes: [number, number]): Set<string> {
  const decoder = new TextDecoder(encoding);
  const characters = new Set<string>();
  for (let first = firstBytes[0]; first <= firstBytes[1]; first++) {
    for (let second = secondBytes[0]; second <= secondBytes[1]; second++) {
      characters.add(decoder.decode(Uint8Array.of(first, second)));
    }
  }
  return characters;
}

const SIMPLIFIED = charactersOf('gb2312', [0xb0, 0xf7], [0xa1, 0xfe]);
const JAPANESE = charactersOf('euc-jp', [0xa1, 0xf4], [0xa1, 0xfe]);
const isAllIn = (characters: Set<string>, name: string) => [...name].every((each) => characters.has(each));

/** The languages whose names can be told by their script. */
const IS_WRITTEN_IN: Partial<Record<Language, (name: string, city: SourceRegion) => boolean>> = {
  ru: (name) => /^[А-ЯЁ][А-яЁё -]+$/.test(name),
  ar: (name) => /^[\u0621-\u064A]+( [\u0621-\u064A]+)*$/.test(name),
  ko: (name) => /^[가-힣 ]+$/.test(name),
  ja: (name, { countryId }) => (countryId === 'JP' ? isAllIn(JAPANESE, name) : /^[ァ-ー]+$/.test(name)),
  'zh-Hans': (name) => isAllIn(SIMPLIFIED, name),
};

/** Tells a Russian name from the Bulgarian or Serbian one. */
const LOOKS_RUSSIAN = /[-ыэё]|ь(?!о)/;

/** The one that sounds most like the main name, since the others may be nicknames or old names. */
function closestInSound(names: string[], { name: mainName }: SourceRegion): string | undefined {
  const main = fold(anyAscii(mainName));
  const distanceOf = (name: string) => {
    const latin = fold(anyAscii(name));
    return distance(main, latin) / Math.max(main.length, latin.length) - (LOOKS_RUSSIAN.test(name) ? 0.1 : 0);
  };
  return names.filter((name) => distanceOf(name) < 0.75).sort((a, b) => distanceOf(a) - distanceOf(b))[0];
}

/** Kanji have no one sound. A town's official name ends in its kind, and is shown without it where the source has both. */
function japaneseName(names: string[]): string | undefined {
  const inKanji = names.filter((name) => /\p{sc=Han}/u.test(name));
  const official = inKanji.find((name) => /.[市町村区]$/.test(name));
  return inKanji.find((name) => name === official?.slice(0, -1)) ?? official ?? inKanji[0];
}

function translateByScript(city: SourceRegion): void {
  const otherNames = city.otherNames.filter((name) => name > '\u03FF' && name !== '日本語');
  for (const [language, isWrittenIn] of Object.entries(IS_WRITTEN_IN)) {
    const names = otherNames.filter((name) => isWrittenIn(name, city));
    if (names.length === 0) continue;
    const isKanji = city.countryId === 'JP' && (language === 'ja' || language === 'zh-Hans');
    const name = isKanji ? japaneseName(names) : closestInSound(names, city);
    if (name) city.translations[language as Language] = name.replace(/ 시$/, '');
  }
}

type ZoneTree = { exemplarCity?: string } & { [part: string]: ZoneTree | undefined };

/** Unicode's CLDR names the city of each time zone, some 400 large ones, in every language. */
function translateZoneCities(cities: SourceRegion[]): void {
  const zonesIn = (language: Language): ZoneTree => {
    const locale = language === 'pt-BR' ? 'pt' : language;
    const { main } = JSON.parse(readPackageFile(`cldr-dates-full/main/${locale}/timeZoneNames.json`));
    return main[locale].dates.timeZoneNames.zone;
  };
  const zoneTrees = LANGUAGES.map((language) => [language, zonesIn(language)] as const);
  const translatedZones = new Set<string | null>();
  for (const city of cities) {
    const { timeZone, name } = city;
    const zoneCity = fold(timeZone?.split('/').at(-1) ?? '');
    if (translatedZones.has(timeZone) || ![zoneCity, `${zoneCity}city`].includes(fold(name))) continue;
    translatedZones.add(timeZone);
    // CLDR keeps a zone's first id, which is also the one that Intl gives.
    const path = new Intl.DateTimeFormat('en', { timeZone: timeZone ?? 'UTC' }).resolvedOptions().timeZone.split('/');
    for (const [language, tree] of zoneTrees) {
      const translated = path.reduce<ZoneTree | undefined>((branch, part) => branch?.[part], tree)?.exemplarCity;
      if (translated && language !== 'en') city.translations[language] = translated.replace(/\s*[,，、،(（].*/, '');
    }
  }
}

/** By GeoNames' number, from 1. No source has them in Japanese. */
const JAPANESE_PREFECTURES = (
  '愛知県 秋田県 青森県 千葉県 愛媛県 福井県 福岡県 福島県 岐阜県 群馬県 広島県 北海道 兵庫県 茨城県 石川県 岩手県 ' +
  '香川県 鹿児島県 神奈川県 高知県 熊本県 京都府 三重県 宮城県 宮崎県 長野県 長崎県 奈良県 新潟県 大分県 岡山県 大阪府 ' +
  '佐賀県 埼玉県 滋賀県 島根県 静岡県 栃木県 徳島県 東京都 鳥取県 富山県 和歌山県 山形県 山口県 山梨県 沖縄県'
).split(' ');

/** A state that has no name in a language takes that of its namesake city. */
function translateState(state: SourceRegion, namesake: SourceRegion | undefined): void {
  state.translations = { ...namesake?.translations, ...state.translations };
  if (state.countryId === 'JP') state.translations.ja = JAPANESE_PREFECTURES[Number(state.id.slice(3)) - 1];
}

export function translateRegions(cities: SourceRegion[], states: SourceRegion[]): void {
  cities.forEach(translateByScript);
  translateZoneCities(cities);
  const citiesById = new Map(cities.map((city) => [city.id, city]));
  for (const state of states) translateState(state, citiesById.get(state.namesakeId ?? ''));
}

/** Where regions of one state or country would go by the same name in a language, the smaller keep their own names there. */
function dropClashingTranslations(regions: SourceRegion[]): void {
  for (const language of LANGUAGES) {
    const taken = new Set<string>();
    for (const { translations, name, kind, stateId, countryId } of regions) {
      const labelOf = (each: string) => `${kind} ${each} ${stateId ?? countryId}`;
      const translated = translations[language];
      if (!translated) continue;
      if (translated === name || taken.has(labelOf(translated))) delete translations[language];
      taken.add(labelOf(translated));
    }
  }
}

/** Of cities that share a name and a state, the smaller ones get their county, or else their position. */
export function tellNamesakesApart(cities: SourceRegion[], states: SourceRegion[]): void {
  const taken = new Set<string>();
  for (const city of cities) {
    const { name, county, location, stateId, countryId } = city;
    const labelOf = (each: string) => `${each}, ${stateId ?? countryId}`;
    const hints = [
      county && county !== name ? county : [],
      `${location.lat.toFixed(2)} ${location.lng.toFixed(2)}`,
    ].flat();
    city.name = [name, ...hints.map((hint) => `${name} (${hint})`)].find((each) => !taken.has(labelOf(each))) ?? name;
    taken.add(labelOf(city.name));
  }
  dropClashingTranslations([...states, ...cities]);
}
