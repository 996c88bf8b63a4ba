import { describe, expect, test } from 'vitest';

import { ageOn } from '../src/age';
import { shiftYears } from '../src/calendar';
import { closestLanguage } from '../src/languages';
import { LIMITS } from '../src/limits';
import { parseDecimal } from '../src/numbers';
import { checkText } from '../src/problems';
import { normalizeCode, normalizeEmail } from '../src/signIn';
import { tidyLine } from '../src/text';

describe('numbers', () => {
  test.each([
    ['72,5', 'en', 72.5],
    ['72.5', 'de', 72.5],
    ['49,90', 'en', 49.9],
    ['1,250', 'en', 1250],
    ['1,250', 'de', 1.25],
    ['1.250', 'de', 1250],
    ['1.250', 'en', 1.25],
    ['0,250', 'en', 0.25],
    ['1.250,50', 'en', 1250.5],
    ['1,250.50', 'pt-BR', 1250.5],
    ['1\u202f250,5', 'fr', 1250.5],
    ['٧٢', 'en', 72],
    ['٧٢٫٥', 'ar', 72.5],
    ['۷۲', 'ar', 72],
    ['７２．５', 'ja', 72.5],
    [' 72 ', 'en', 72],
    [',5', 'fr', 0.5],
  ])('%s in %s is %d', (typed, language, value) => expect(parseDecimal(typed, language)).toBe(value));

  test.each(['', ',', 'abc', '7 2', '1,2,3', '1e3', '-5', '1.250.5'])('"%s" is no number', (typed) =>
    expect(parseDecimal(typed, 'en')).toBeNull(),
  );
});

describe('text', () => {
  test.each(['🥋', '👍🏽', '🇧🇷', '👨‍👩‍👧‍👦', '❤️', 'e\u0301'])('140 of %s fit a prize and 141 do not', (character) => {
    expect(checkText(character.repeat(140), LIMITS.prize)).toBeUndefined();
    expect(checkText(character.repeat(141), LIMITS.prize)).toEqual({ code: 'too_long', limit: 140 });
  });

  test('a character may have 32 code points, and a text 16 kB', () => {
    const overlong = { code: 'character_too_long', limit: 32 };
    expect(checkText(`x${'\u0301'.repeat(31)}`, { min: 1, max: 1 })).toBeUndefined();
    expect(checkText(`x${'\u0301'.repeat(32)}`, LIMITS.longText)).toEqual(overlong);
    expect(checkText(`x${'\u0301\u200B'.repeat(32)}`, LIMITS.longText)).toEqual(overlong);
    expect(checkText(`👨${'\u200D👩'.repeat(16)}`, LIMITS.longText)).toEqual(overlong);
    expect(checkText('👍🏽'.repeat(2000), LIMITS.longText)).toBeUndefined();
    expect(checkText('👨‍👩‍👧‍👦'.repeat(700), LIMITS.longText)).toEqual({ code: 'too_many_kilobytes', limit: 16 });
  });

  test.each(['\u200B', '\u200D\u2060 \uFEFF', '\u3164', '\u2800\n', '\uFE0F'])('%j counts as empty', (text) => {
    expect(checkText(text, LIMITS.shortText)).toEqual({ code: 'required' });
  });

  test('a line loses stray spaces, controls and direction overrides, and nothing else', () => {
    expect(tidyLine(' \u202e<b>Joa\u0303o</b>\u3000\n Li ')).toBe('<b>João</b> Li');
  });

  test('an email has one spelling, and cannot carry a second recipient or a header', () => {
    expect(normalizeEmail(' Rita@Example.COM ')).toBe('rita@example.com');
    expect(normalizeEmail('ｒｉｔａ＠example.com')).toBe('rita@example.com');
    expect(['rita', 'a@b', 'a@example.com,b@example.com', 'a@example.com\nBcc: b'].map(normalizeEmail)).toEqual([
      null,
      null,
      null,
      null,
    ]);
  });

  test.each(['123 456', '123-456', '１２３４５６', '١٢٣٤٥٦'])('the code %s is 123456', (typed) =>
    expect(normalizeCode(typed)).toBe('123456'),
  );
});

describe('age', () => {
  test('someone born on 29 February is a year older on 1 March of a common year', () => {
    expect(['2026-02-28', '2026-03-01', '2028-02-29'].map((today) => ageOn('2008-02-29', today))).toEqual([17, 18, 20]);
    expect(shiftYears('2008-02-29', 18)).toBe('2026-03-01');
  });
});

test('a device locale picks the closest language', () => {
  expect(['pt-PT', 'zh_CN', 'de-CH,en;q=0.8', 'sv', undefined].map(closestLanguage)).toEqual([
    'pt-BR',
    'zh-Hans',
    'de',
    'en',
    'en',
  ]);
});
