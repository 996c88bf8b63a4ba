import fc from 'fast-check';
import { expect, test } from 'vitest';

import { shiftDays } from '../src/calendar';
import { dueDate, FEE_STATUSES, feeStatusOn, shiftMonths, totalsOf } from '../src/fees';

test('a fee falls due inside its month, and is overdue from the fifth day after', () => {
  const property = fc.property(fc.integer({ min: 0, max: 120 }), fc.integer({ min: 1, max: 31 }), (months, dueDay) => {
    const period = shiftMonths('2024-01', months);
    const lastDay = new Date(Date.UTC(2024, months + 1, 0)).getUTCDate();
    const due = dueDate(period, dueDay);
    expect(due).toBe(`${period}-${String(Math.min(dueDay, lastDay)).padStart(2, '0')}`);
    expect([4, 5].map((days) => feeStatusOn(shiftDays(due, days))({ period, dueDay }))).toEqual(['due', 'overdue']);
  });
  fc.assert(property, { seed: 1 });
});

test('totals stay exact to the cent', () => {
  const property = fc.property(
    fc.array(fc.integer({ min: 0, max: 9_999_900 }), { minLength: 1 }),
    fc.constantFrom(...FEE_STATUSES),
    (cents, status) => {
      const fees = cents.map((each) => ({ amount: each / 100, currency: 'BRL', status }));
      const sum = cents.reduce((total, each) => total + each) / 100;
      expect(totalsOf(fees)).toEqual([{ currency: 'BRL', paid: 0, due: 0, overdue: 0, waived: 0, [status]: sum }]);
    },
  );
  fc.assert(property, { seed: 1 });
});
