import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { LANGUAGES } from '@jiu-jitsu/domain/languages';
import { expect, test } from 'vitest';

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
const textsOf = (language) =>
  new Map(flatten(JSON.parse(readFileSync(`app/src/generated/locales/${language}.json`, 'utf8'))));
const sourceOf = (folder) =>
  readdirSync(folder, { recursive: true })
    .filter((name) => /\.tsx?$/.test(name))
    .map((name) => readFileSync(join(folder, name), 'utf8'))
    .join('\n');

const english = textsOf('en');
const PLURAL = /_(one|other)$/;

/** "One" and "two" may be written as words. */
function placeholders(key, text) {
  const found = [...new Set(text.match(/{{.*?}}/g))].sort();
  return /_(zero|one|two)$/.test(key) ? found.filter((name) => name !== '{{count}}') : found;
}

test.each(LANGUAGES)('%s has every key and plural form, no others, and the same placeholders', (language) => {
  const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
  const expected = [...english]
    .filter(([key]) => !key.endsWith('_one'))
    .flatMap(([key, text]) =>
      english.has(key.replace(/_other$/, '_one')) && PLURAL.test(key)
        ? forms.map((form) => [key.replace(/other$/, form), text])
        : [[key, text]],
    );
  const shapeOf = (entries) => Object.fromEntries([...entries].map(([key, text]) => [key, placeholders(key, text)]));
  expect(shapeOf(textsOf(language))).toEqual(shapeOf(expected));
});

test('every key is used', () => {
  const app = sourceOf('app/src');
  const everything = app + sourceOf('domain/src') + sourceOf('server/src');
  // A key is written out, or built by a template such as `belts.${belt}`.
  const namedIn = (source, template) => {
    const patterns = [...source.matchAll(template)].map(
      ([, text]) => new RegExp(`^${text.replace(/\$\{.*?\}/g, '[\\w.]+')}$`),
    );
    return (name) =>
      source.includes(`'${name}'`) || source.includes(`"${name}"`) || patterns.some((pattern) => pattern.test(name));
  };
  const isKey = namedIn(everything, /`((?!errors\.\$|problems\.\$)[a-z]\w*\.[\w.]*\$\{[^`]*)`/g);
  const isCode = namedIn(everything, /`([a-z]+_\$\{[\w.]+\})`/g);
  const isUsed = (key) => isKey(key) || (/^(errors|problems)\./.test(key) && isCode(key.split('.')[1]));
  expect([...english.keys()].filter((key) => !isUsed(key) && !isUsed(key.replace(PLURAL, '')))).toEqual([]);
});

test('every error code of the server has a text', () => {
  // A refusal that lists reasons is worded by those.
  const codes = [...sourceOf('server/src').matchAll(/new ApiError\(\s*\d+,\s*'(\w+)'(?![^;]*\breasons\b)/g)].map(
    ([, code]) => code,
  );
  expect(codes).toContain('not_found');
  expect(codes.filter((code) => !english.has(`errors.${code}`))).toEqual([]);
});
