import fc from 'fast-check';
import { expect, test } from 'vitest';

import { DAY_MS, isoWeekday, shiftDays } from '../src/calendar';
import { beltPeriods } from '../src/journey';
import { heatLevel, heatmapStart, streaksOn, weekRuns } from '../src/training';

/** Walks the calendar, and closes a week on each Sunday. */
function countDayByDay(dates, today) {
  let [run, bestStreak, hasTrained] = [0, 0, false];
  for (let day = shiftDays(today, -120); day <= today; day = shiftDays(day, 1)) {
    if (dates.includes(day) && !hasTrained) [run, hasTrained] = [run + 1, true];
    bestStreak = Math.max(bestStreak, run);
    if (isoWeekday(day) === 7 && day < today) [run, hasTrained] = [hasTrained ? run : 0, false];
  }
  return { currentStreak: run, bestStreak };
}

test('streaks match a day-by-day count across year ends and time zones', () => {
  const zones = fc.constantFrom(
    'Pacific/Kiritimati',
    'Asia/Kolkata',
    'UTC',
    'America/Los_Angeles',
    'Pacific/Pago_Pago',
  );
  const dateIn = (timeZone, instant) => new Date(instant).toLocaleDateString('sv', { timeZone });
  const msAgo = fc
    .array(fc.integer({ min: 0, max: 2400 }), { maxLength: 30, size: 'max' })
    .map((hours) => hours.map((each) => (each * DAY_MS) / 24));
  fc.assert(
    fc.property(
      fc.integer({ min: 2015, max: 2040 }),
      fc.integer({ min: -200, max: 1500 }),
      zones,
      msAgo,
      (year, hour, zone, ago) => {
        const now = Date.UTC(year, 0, 1, hour);
        const today = dateIn(zone, now);
        const dates = ago.map((ms) => dateIn(zone, now - ms));
        expect(streaksOn(weekRuns(dates), today)).toEqual(countDayByDay(dates, today));
      },
    ),
    { seed: 7, numRuns: 500 },
  );
});

test('the heatmap has 52 whole weeks and four levels', () => {
  expect(heatmapStart('2027-01-10')).toBe('2026-01-12');
  expect([0, 1, 2, 3, 9].map(heatLevel)).toEqual([0, 1, 2, 3, 3]);
});

test('the time at a belt runs to the next belt, or to today', () => {
  const steps = [
    { id: 'c', belt: 'blue', stripes: 0, date: '2025-03-09', isCurrent: true },
    { id: 'a', belt: 'white', stripes: 0, date: '2023-01-10' },
    { id: 'b', belt: 'white', stripes: 2, date: '2024-01-10' },
  ];
  expect(beltPeriods(steps, '2027-01-09')).toMatchObject([
    { belt: 'white', months: 25 },
    { belt: 'blue', months: 22 },
  ]);
});
