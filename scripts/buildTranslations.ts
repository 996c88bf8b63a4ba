import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { LANGUAGES } from '@jiu-jitsu/domain/languages';

export const TRANSLATION_SOURCES = 'app/src/i18n/locales';
const JOINED = 'app/src/generated/locales';
const JOINED_FOR_SIGN_IN = 'app/src/generated/signInLocales';
const SIGN_IN_AREAS = ['common', 'faults', 'welcome'];

interface Texts {
  [key: string]: string | Texts;
}

function addTexts(joined: Texts, added: Texts, place: string): void {
  for (const [key, value] of Object.entries(added)) {
    const present = joined[key];
    if (present === undefined) joined[key] = value;
    else if (typeof present === 'object' && typeof value === 'object') addTexts(present, value, `${place}.${key}`);
    else throw new Error(`${place}.${key} is translated in another area too`);
  }
}

function writeJoined(folder: string, areas: string[], language: string): Texts {
  const joined: Texts = {};
  for (const area of areas) {
    const file = join(TRANSLATION_SOURCES, area, `${language}.json`);
    addTexts(joined, JSON.parse(readFileSync(file, 'utf8')) as Texts, file);
  }
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, `${language}.json`), JSON.stringify(joined));
  return joined;
}

/** Each area keeps its own texts. The app and the server's mail read them joined, one file a language. */
export function buildTranslations(): void {
  const languages = LANGUAGES.map((language) => {
    writeJoined(JOINED_FOR_SIGN_IN, SIGN_IN_AREAS, language);
    return [language, writeJoined(JOINED, readdirSync(TRANSLATION_SOURCES), language)];
  });
  writeFileSync('dist/translations.json.gz', gzipSync(JSON.stringify(Object.fromEntries(languages))));
}
