import { DAY_MS, type CalendarDate } from '@jiu-jitsu/domain/calendar';
import { instantIn, wallClock, type Zone } from '@jiu-jitsu/domain/localTime';
import type { UtcOffsets } from '@jiu-jitsu/domain/schemas/common';
import moment from 'moment-timezone';

const SENT_DAYS = { before: 60, after: 730 };

// The rules come from a package, since those in Node are as old as the installed Node.
function rulesOf(timeZone: string): moment.MomentZone {
  const rules = moment.tz.zone(timeZone);
  if (!rules) throw new Error(`Unknown time zone ${timeZone}`);
  return rules;
}

export function zoneNamed(timeZone: string): Zone {
  const rules = rulesOf(timeZone);
  // The package counts minutes behind UTC. Subtracting from 0 avoids a negative zero.
  return (instant) => 0 - rules.utcOffset(instant);
}

/** The date that a calendar on the wall shows in `timeZone` at `instant`. */
export function dateIn(timeZone: string, instant: Date): CalendarDate {
  return wallClock(zoneNamed(timeZone), instant).date;
}

/** The instant at which clocks in `timeZone` show `time` (`HH:mm`) on `date`. */
export function instantAt(timeZone: string, date: CalendarDate, time = '00:00'): Date {
  return instantIn(zoneNamed(timeZone), date, time);
}

/** The zone's offsets from two months before `around` to two years after, so that devices need no rules. */
export function utcOffsetsOf(timeZone: string, around: Date): UtcOffsets {
  const today = Math.floor(around.getTime() / DAY_MS);
  const [start, end] = [(today - SENT_DAYS.before) * DAY_MS, (today + SENT_DAYS.after) * DAY_MS];
  const zone = zoneNamed(timeZone);
  const changes = rulesOf(timeZone).untils.filter((instant) => instant > start && instant < end);
  return [start, ...changes].map((from) => ({ from: new Date(from).toISOString(), minutes: zone(from) }));
}
