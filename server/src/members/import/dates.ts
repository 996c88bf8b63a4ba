import { isCalendarDate, shiftDays, type CalendarDate } from '@jiu-jitsu/domain/calendar';
import { LANGUAGES } from '@jiu-jitsu/domain/languages';
import type { DateOrder } from '@jiu-jitsu/domain/members';
import { fold } from '@jiu-jitsu/domain/names/fold';
import { asciiDigits } from '@jiu-jitsu/domain/text';

import { ApiError } from '../../http/errors';

const MONTH_BY_NAME = new Map<string, number>();
for (const language of LANGUAGES) {
  for (const month of ['long', 'short'] as const) {
    const format = new Intl.DateTimeFormat(language, { day: 'numeric', month, calendar: 'gregory', timeZone: 'UTC' });
    for (let number = 1; number <= 12; number++) {
      const name = format.formatToParts(Date.UTC(2000, number - 1)).find(({ type }) => type === 'month')?.value ?? '';
      if (!/\d/.test(name)) MONTH_BY_NAME.set(fold(name), number);
    }
  }
}
MONTH_BY_NAME.set('sep', 9);

/** Day 0 of the numbers that a spreadsheet shows for a date whose cell has no date format. */
const SPREADSHEET_EPOCH = '1899-12-30';
const TIME_OF_DAY = /[T\s,]\s*\d{1,2}:\d\d.*$/s;

/** What a cell means if the day comes first, and if the month does. Null where it is then no date. */
export function readDate(cell: string, today: CalendarDate): Record<DateOrder, CalendarDate | null> {
  const text = asciiDigits(cell.slice(0, 60)).replace(TIME_OF_DAY, '');
  const either = (date: CalendarDate | null) => ({ dmy: date, mdy: date });
  if (/^\d{5}$/.test(text)) return either(shiftDays(SPREADSHEET_EPOCH, Number(text)));

  function dateOf(year = '', month = '', day = ''): CalendarDate | null {
    // A year of two digits is the latest that is not in the future.
    const fullYear = year.length === 2 ? `${year > today.slice(2, 4) ? 19 : 20}${year}` : year;
    const date = `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
    return isCalendarDate(date) ? date : null;
  }

  const numbers = /^(\d{4})(\d\d)(\d\d)$/.exec(text)?.slice(1) ?? text.match(/\d+/g) ?? [];
  const [first, second, third] = numbers;
  const isYearFirst = first?.length === 4;
  if (numbers.length === 3) {
    if (isYearFirst) return either(dateOf(first, second, third));
    return { dmy: dateOf(third, second, first), mdy: dateOf(third, first, second) };
  }
  // The last such word, since `mar` in front is a Tuesday.
  const month = (text.match(/[\p{L}\p{M}]+/gu) ?? []).flatMap((word) => MONTH_BY_NAME.get(fold(word)) ?? []).at(-1);
  if (numbers.length !== 2 || !month) return either(null);
  return either(isYearFirst ? dateOf(first, `${month}`, second) : dateOf(second, `${month}`, first));
}

/** The order that a file's own dates prove. One that leaves a date in doubt is refused, and never guessed at. */
export function findDateOrder(cells: { row: number; value: string }[], today: CalendarDate): DateOrder {
  const readings = cells.map((cell) => ({ cell, ...readDate(cell.value, today) }));
  const isDayFirst = readings.some(({ dmy, mdy }) => dmy && !mdy);
  const isMonthFirst = readings.some(({ dmy, mdy }) => mdy && !dmy);
  if (isDayFirst !== isMonthFirst) return isDayFirst ? 'dmy' : 'mdy';

  const doubtful = readings.find(({ dmy, mdy }) => dmy !== mdy)?.cell;
  if (!doubtful) return 'dmy';
  const message = `Row ${doubtful.row} has the date ${doubtful.value}. Say whether the day or the month comes first, with dateOrder=dmy or mdy.`;
  throw new ApiError(422, 'ambiguous_dates', message, { values: doubtful });
}
