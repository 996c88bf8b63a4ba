import { expect, test } from 'vitest';

import { checkPrice, currencyOf, parsePrice } from '../src/money';

test.each([
  ['49,90', 'en', 49.9],
  ['49,90', 'pt-BR', 49.9],
  ['1,250', 'en', 1250],
  ['1,250', 'de', 1.25],
  [' ', 'en', 0],
  ['99999', 'en', 99_999],
])('the price "%s" in %s is %d', (typed, language, price) => {
  expect(parsePrice(typed, language)).toBe(price);
  expect(checkPrice(price)).toBeUndefined();
});

test.each([
  ['ten', 'not_a_number'],
  ['-5', 'not_a_number'],
  ['99999.01', 'too_large'],
  ['0.125', 'too_many_decimals'],
])('the price "%s" is refused as %s', (typed, code) => {
  expect(checkPrice(parsePrice(typed, 'en'))?.code).toBe(code);
});

test('a form starts in the currency of the athlete’s country', () => {
  expect(['BR', 'DE', 'JP', 'GB', 'EC'].map(currencyOf)).toEqual(['BRL', 'EUR', 'JPY', 'GBP', 'USD']);
});
