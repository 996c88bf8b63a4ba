import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date, `YYYY-MM-DD`. It belongs to no time zone and sorts as text. */
export type CalendarDate = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const toCalendarDate = (utc: Date) => utc.toISOString().slice(0, 10);

export function isCalendarDate(text: string): boolean {
  const parsed = new Date(text);
  return /^[12]\d{3}-\d\d-\d\d$/.test(text) && !Number.isNaN(parsed.getTime()) && toCalendarDate(parsed) === text;
}

export function shiftDays(date: CalendarDate, days: number): CalendarDate {
  return toCalendarDate(new Date(Date.parse(date) + days * DAY_MS));
}

/** 29 February lands on 1 March of a common year. */
export function shiftYears(date: CalendarDate, years: number): CalendarDate {
  const shifted = new Date(date);
  shifted.setUTCFullYear(shifted.getUTCFullYear() + years);
  return toCalendarDate(shifted);
}

/** 1 for Monday to 7 for Sunday. */
export function isoWeekday(date: CalendarDate): number {
  return getISODay(parseISO(date));
}
