import { dateAt, instantIn, wallClock, zoneFrom } from '@jiu-jitsu/domain/localTime';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { dateIn, instantAt, utcOffsetsOf, zoneNamed } from '../src/timeZones';

test.each([
  ['America/Vancouver', '2027-01-15', '19:00', '2027-01-16T02:00:00.000Z'],
  ['America/Edmonton', '2027-01-15', '19:00', '2027-01-16T01:00:00.000Z'],
  ['Africa/Casablanca', '2027-01-15', '19:00', '2027-01-15T19:00:00.000Z'],
  ['America/New_York', '2027-03-08', '19:00', '2027-03-09T00:00:00.000Z'],
  ['America/New_York', '2027-03-15', '19:00', '2027-03-15T23:00:00.000Z'],
  ['America/New_York', '2027-03-14', '02:30', '2027-03-14T07:30:00.000Z'],
  ['America/New_York', '2027-11-07', '01:30', '2027-11-07T05:30:00.000Z'],
])('in %s, %s at %s is %s', (zone, date, time, instant) => {
  expect(instantAt(zone, date, time).toISOString()).toBe(instant);
});

test('today depends on the time zone', () => {
  const instant = new Date('2027-01-11T04:00:00Z');
  expect(['America/Los_Angeles', 'Asia/Tokyo'].map((zone) => dateIn(zone, instant))).toEqual([
    '2027-01-10',
    '2027-01-11',
  ]);
});

test('from the offsets alone, a device reads the same clocks as the server', () => {
  const now = new Date('2027-01-06T12:00:00Z');
  const zones = fc.constantFrom('Europe/Kyiv', 'America/Vancouver', 'Australia/Lord_Howe', 'Asia/Kathmandu');
  fc.assert(
    fc.property(zones, fc.integer({ min: -50 * 48, max: 700 * 48 }), (name, halfHours) => {
      const instant = new Date(now.getTime() + halfHours * 1_800_000);
      const utcOffsets = utcOffsetsOf(name, now);
      const { date, time } = wallClock(zoneNamed(name), instant);
      expect(wallClock(zoneFrom(utcOffsets), instant)).toEqual({ date, time });
      expect(dateAt({ utcOffsets }, instant)).toBe(date);
      expect(instantIn(zoneFrom(utcOffsets), date, time)).toEqual(instantAt(name, date, time));
    }),
    { seed: 14, numRuns: 500 },
  );
});
