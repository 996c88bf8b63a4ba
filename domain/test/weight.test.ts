import fc from 'fast-check';
import { expect, test } from 'vitest';

import { checkWeight, fromKg, toKg } from '../src/weight';

test('every allowed weight in pounds is stored as allowed kilograms, and reads back as it was typed', () => {
  fc.assert(
    fc.property(fc.integer({ min: 662, max: 5511 }), (tenths) => {
      const [pounds, kg] = [tenths / 10, toKg(tenths / 10, 'lb')];
      expect([checkWeight(pounds, 'lb'), checkWeight(kg, 'kg'), fromKg(kg, 'lb')]).toEqual([
        undefined,
        undefined,
        pounds,
      ]);
    }),
    { seed: 23, numRuns: 500, examples: [[662], [5511]] },
  );
});

test('a limit is named in the unit that was typed', () => {
  expect([checkWeight(60, 'lb'), checkWeight(251, 'kg')]).toEqual([
    { code: 'too_small', limit: 66.2 },
    { code: 'too_large', limit: 250 },
  ]);
});
