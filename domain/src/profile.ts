import { ageOn, isMinorOn } from './age';
import { isCalendarDate, type CalendarDate } from './calendar';
import { snapToGrid, type Point } from './geo';
import { LIMITS } from './limits';
import { checkText, type Problem } from './problems';
import { tidyLine } from './text';

export const STYLES = ['gi', 'no_gi', 'both'] as const;
export type Style = (typeof STYLES)[number];

export const VISIBILITIES = ['exact', 'approximate', 'hidden'] as const;
export type Visibility = (typeof VISIBILITIES)[number];

export function checkDisplayName(name: string): Problem | undefined {
  const line = tidyLine(name);
  // Without a letter or digit, nobody could search for the name.
  return checkText(line, LIMITS.displayName) ?? (/[\p{L}\p{N}]/u.test(line) ? undefined : { code: 'needs_letter' });
}

/** A second name is optional. */
export function checkAlsoKnownAs(name: string): Problem | undefined {
  return tidyLine(name) === '' ? undefined : checkDisplayName(name);
}

export const BIO_LENGTH = { min: 0, max: 300 };

/** `storedBirthDate` is the one on record, which may be corrected only on the same side of 18. */
export function checkBirthDate(
  birthDate: CalendarDate,
  today: CalendarDate,
  storedBirthDate?: CalendarDate,
): Problem | undefined {
  if (birthDate === '') return { code: 'required' };
  if (birthDate === storedBirthDate) return undefined;
  if (!isCalendarDate(birthDate)) return { code: 'invalid_date' };
  const age = ageOn(birthDate, today);
  if (age < LIMITS.age.min) return { code: 'too_young', limit: LIMITS.age.min };
  if (age > LIMITS.age.max) return { code: 'too_old', limit: LIMITS.age.max };
  if (storedBirthDate && isMinorOn(storedBirthDate, today) !== isMinorOn(birthDate, today)) {
    return { code: 'crosses_18' };
  }
  return undefined;
}

export function allowedVisibilities(isMinor: boolean): Visibility[] {
  return VISIBILITIES.filter((visibility) => !isMinor || visibility !== 'exact');
}

export function startingVisibility(isMinor: boolean): Visibility {
  return isMinor ? 'hidden' : 'approximate';
}

/** The only position that anything other people can observe may be computed from. */
export function shownPosition(visibility: Visibility, position: Point): Point | null {
  if (visibility === 'hidden') return null;
  return visibility === 'exact' ? position : snapToGrid(position);
}
