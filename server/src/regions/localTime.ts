import { TZDate } from '@date-fns/tz';
import type { CalendarDate } from '@jiu-jitsu/domain/calendar';

/** The instant at which clocks in `timeZone` show `time` (`HH:mm`) on `date`. */
export function instantAt(timeZone: string, date: CalendarDate, time = '00:00'): Date {
  const [year = 0, month = 1, day = 1, hours = 0, minutes = 0] = `${date}-${time}`.split(/[-:]/).map(Number);
  return new Date(new TZDate(year, month - 1, day, hours, minutes, timeZone).getTime());
}
