import type { CalendarDate } from './calendar';

export const ADULT_AGE = 18;

export function ageOn(birthDate: CalendarDate, today: CalendarDate): number {
  const years = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return today.slice(5) < birthDate.slice(5) ? years - 1 : years;
}

export function isMinorOn(birthDate: CalendarDate, today: CalendarDate): boolean {
  return ageOn(birthDate, today) < ADULT_AGE;
}
