import type { CalendarDate } from '@jiu-jitsu/domain/calendar';
import type { Language } from '@jiu-jitsu/domain/languages';
import { decimalsOf, MOST_DECIMALS } from '@jiu-jitsu/domain/money';

import { useLanguage } from '.';

export const WHOLE_DATE: Intl.DateTimeFormatOptions = { day: 'numeric', month: 'short', year: 'numeric' };

function createFormat(language: Language) {
  const numbers = new Intl.NumberFormat(language, { maximumFractionDigits: 2 });
  const dateFormats = new Map<string, Intl.DateTimeFormat>();
  function formatDate(value: string | Date, options: Intl.DateTimeFormatOptions): string {
    const key = JSON.stringify(options);
    const known = dateFormats.get(key) ?? new Intl.DateTimeFormat(language, { calendar: 'gregory', ...options });
    dateFormats.set(key, known);
    return known.format(new Date(value));
  }
  const clock = { hour: 'numeric', minute: '2-digit' } as const;
  function partsOf(instant: string | Date): Intl.DateTimeFormatOptions {
    const isThisYear = new Date(instant).getFullYear() === new Date().getFullYear();
    return { weekday: 'short', day: 'numeric', month: 'short', ...(!isThisYear && { year: 'numeric' }), ...clock };
  }

  return {
    number: (value: number) => numbers.format(value),
    /** For a field's starting text: what `parseDecimal` reads back. */
    typedNumber: (value: number) =>
      value.toLocaleString(language, { useGrouping: false, maximumFractionDigits: MOST_DECIMALS }),
    money: (amount: number, currency: string) =>
      amount.toLocaleString(language, {
        style: 'currency',
        currency,
        minimumFractionDigits: Number.isInteger(amount) ? 0 : decimalsOf(currency),
        maximumFractionDigits: MOST_DECIMALS,
      }),
    /** A calendar date never shifts with the device's time zone. */
    date: (date: CalendarDate, parts = WHOLE_DATE) => formatDate(date, { ...parts, timeZone: 'UTC' }),
    /** A wall-clock time, `HH:mm`. */
    timeOfDay: (time: string) => formatDate(`2000-01-01T${time}:00Z`, { ...clock, timeZone: 'UTC' }),
    /** An instant, in the device's time zone unless `parts` names another. */
    instant: (instant: string | Date, parts = partsOf(instant)) => formatDate(instant, parts),
  };
}

export type Format = ReturnType<typeof createFormat>;
const formats = new Map<Language, Format>();

export function formatFor(language: Language): Format {
  const format = formats.get(language) ?? createFormat(language);
  formats.set(language, format);
  return format;
}

export function useFormat(): Format {
  return formatFor(useLanguage());
}
