import { DAY_MS, type CalendarDate } from './calendar';

const clocks = new Map<string, Intl.DateTimeFormat>();

/** How far clocks in `timeZone` are ahead of UTC at `instant`. Both are in milliseconds. */
function offsetAt(timeZone: string, instant: number): number {
  let clock = clocks.get(timeZone);
  if (!clock) {
    const date = { year: 'numeric', month: 'numeric', day: 'numeric' } as const;
    const time = { hour: 'numeric', minute: 'numeric', second: 'numeric', hour12: false } as const;
    clocks.set(timeZone, (clock = new Intl.DateTimeFormat('en-US', { timeZone, ...date, ...time })));
  }
  const [month = 1, day, year = 0, hours = 0, minutes, seconds] = clock.format(instant).split(/\D+/).map(Number);
  // Some engines write midnight as 24.
  return Date.UTC(year, month - 1, day, hours % 24, minutes, seconds) - instant;
}

/**
 * The instant at which clocks in `timeZone` show `time` (`HH:mm`) on `date`.
 * A time that a change of clocks skips or repeats is read by the clocks as they were before it.
 */
export function instantAt(timeZone: string, date: CalendarDate, time = '00:00'): Date {
  const shown = Date.parse(`${date}T${time}:00Z`);
  const [before, after] = [offsetAt(timeZone, shown - DAY_MS), offsetAt(timeZone, shown + DAY_MS)];
  const holds = (offset: number) => offsetAt(timeZone, shown - offset) === offset;
  return new Date(shown - (before !== after && !holds(before) && holds(after) ? after : before));
}
