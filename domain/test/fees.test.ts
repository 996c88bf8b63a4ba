import currencyCodes from 'currency-codes';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { shiftDays } from '../src/calendar';
import { changeFee, changeStart, endFee, extendFee, feeIn, marked, setFee } from '../src/feeMonths';
import { periodOf, dueDate, FEE_STATUSES, feeStatusOn, shiftMonths, totalsOf } from '../src/fees';
import { CURRENCIES, decimalsOf } from '../src/money';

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

test('each currency that forms offer, or whose decimals are unusual, has those of ISO 4217', () => {
  const codes = currencyCodes.codes().filter((code) => CURRENCIES.includes(code) || decimalsOf(code) !== 2);
  expect(codes.map((code) => [code, decimalsOf(code)])).toEqual(
    codes.map((code) => [code, currencyCodes.code(code).digits]),
  );
  expect(codes).toEqual(expect.arrayContaining(CURRENCIES));
});

test('no change to a fee alters a month that is paid or past, or ends one that is overdue', () => {
  const terms = fc.record({
    amount: fc.constantFrom(90, 100),
    currency: fc.constant('BRL'),
    dueDay: fc.constantFrom(1, 20, 31),
  });
  const step = fc.record({
    action: fc.constantFrom('set', 'change', 'end', 'pay'),
    terms,
    ahead: fc.nat(1),
    days: fc.nat(25),
  });
  const property = fc.property(fc.array(step, { maxLength: 20 }), (steps) => {
    let [months, today] = [[], '2027-01-06'];
    for (const { action, terms, ahead, days } of steps) {
      today = shiftDays(today, days);
      const from = shiftMonths(periodOf(today), ahead);
      const before = extendFee(months, from);
      months = {
        set: () => setFee(months, from, terms),
        change: () => changeFee(months, from, { dueDay: terms.dueDay }),
        end: () => endFee(months, from, today),
        pay: () => before.map((month) => (month.period === from ? marked(month, 'pay', new Date(today)) : month)),
      }[action]();

      const isKept = (month) =>
        month.paidAt || month.period < from || (action === 'end' && feeStatusOn(today)(month) === 'overdue');
      for (const { isLast, ...month } of before.filter(isKept))
        expect(feeIn(months, month.period)).toMatchObject(month);
      if (action === 'change')
        expect(
          extendFee(months, from)
            .map(({ amount }) => amount)
            .slice(0, before.length),
        ).toEqual(before.map(({ amount }) => amount));
      if (action === 'set') expect(feeIn(months, changeStart(before, from))).toMatchObject(terms);
      for (const [index, month] of months.slice(0, -1).entries()) {
        expect(month.isLast).toBe(months[index + 1].period !== shiftMonths(month.period, 1));
      }
    }
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
