import type { Language } from '@jiu-jitsu/domain/languages';

import { readBuiltJson } from './paths';

interface Texts {
  [key: string]: string | Texts;
}

let translations: Record<Language, Texts> | undefined;

/** The app's own text for `key`, with its `{{placeholders}}` still in it. */
export function textOf(language: Language, key: string): string {
  translations ??= readBuiltJson('translations.json.gz');
  const text = key
    .split('.')
    .reduce<Texts[string] | undefined>((texts, name) => (texts as Texts | undefined)?.[name], translations?.[language]);
  if (typeof text !== 'string') throw new Error(`There is no ${language} text for ${key}`);
  return text;
}

/** The values are put in as they are, so the result is plain text that a page must escape. */
export function translate(language: Language, key: string, values: Record<string, string | undefined> = {}): string {
  return textOf(language, key).replace(/{{(\w+)}}/g, (_placeholder, name: string) => values[name] ?? '');
}
