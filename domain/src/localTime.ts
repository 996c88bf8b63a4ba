import { DAY_MS, MINUTE_MS, type CalendarDate } from './calendar';
import type { UtcOffsets } from './schemas/common';

/** How many minutes a place's clocks are ahead of UTC at an instant, given in milliseconds. */
export type Zone = (instant: number) => number;

/**
 * The zone that the server described. A device's own rules can be old or lack the zone's name, so they serve only
 * for a record that was stored without offsets.
 */
export function zoneFrom(offsets: UtcOffsets | undefined): Zone {
  return (instant) => {
    const current = offsets?.filter(({ from }, index) => index === 0 || Date.parse(from) <= instant).pop();
    return current?.minutes ?? -new Date(instant).getTimezoneOffset();
  };
}

/** The date and the time (`HH:mm`) that the zone's clocks show at `instant`. */
export function wallClock(zone: Zone, instant: Date): { date: CalendarDate; time: string } {
  const shown = new Date(instant.getTime() + zone(instant.getTime()) * MINUTE_MS).toISOString();
  return { date: shown.slice(0, 10), time: shown.slice(11, 16) };
}

/**
 * The instant at which the zone's clocks show `time` (`HH:mm`) on `date`.
 * A time that a change of clocks skips or repeats is read by the clocks as they were before it.
 */
export function instantIn(zone: Zone, date: CalendarDate, time: string): Date {
  const shown = Date.parse(`${date}T${time}:00Z`);
  const [before, after] = [zone(shown - DAY_MS), zone(shown + DAY_MS)];
  const holds = (offset: number) => zone(shown - offset * MINUTE_MS) === offset;
  return new Date(shown - (!holds(before) && holds(after) ? after : before) * MINUTE_MS);
}

/** The date at a place whose offsets the server sent, such as an academy or the athlete's own city. */
export function dateAt(place: { utcOffsets?: UtcOffsets } | null, instant: Date): CalendarDate {
  return wallClock(zoneFrom(place?.utcOffsets), instant).date;
}
