import { LIMITS } from './limits';
import { checkText, type Problem } from './problems';
import { tidyLine } from './text';

export const ACADEMY_LIMITS = {
  photos: 10,
  instructors: 30,
  classes: 200,
  ownedByOne: 20,
  membersAtOnce: 2000,
  dueDay: { min: 1, max: 31 },
  weekday: { min: 1, max: 7 },
  confirmDaysAhead: 366,
} as const;

/** Monday to Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** An academy's name or a class's title. */
export function checkTitle(title: string): Problem | undefined {
  return checkText(tidyLine(title), LIMITS.shortText);
}
