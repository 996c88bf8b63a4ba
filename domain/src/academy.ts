import { distanceKm, type Point } from './geo';
import { LIMITS } from './limits';
import { checkText, type Problem } from './problems';
import { asciiDigits, tidyLine } from './text';

export const ACADEMY_LIMITS = {
  photos: 10,
  instructors: 30,
  classes: 200,
  ownedByOne: 20,
  membersAtOnce: 2000,
  dueDay: { min: 1, max: 31 },
  weekday: { min: 1, max: 7 },
  pinFromCityKm: 200,
  address: { min: 0, max: 300 },
  link: { min: 0, max: 300 },
} as const;

/** Monday to Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** An academy's name or a class's title. */
export function checkTitle(title: string): Problem | undefined {
  return checkText(tidyLine(title), LIMITS.shortText);
}

/** The city gives an academy its time zone and its place in searches, so its pin must be near it. */
export function checkPin(pin: Point, city: Point): Problem | undefined {
  const limit = ACADEMY_LIMITS.pinFromCityKm;
  return distanceKm(pin, city) > limit ? { code: 'pin_far_from_city', limit } : undefined;
}

/** What a phone dials for a number as it was typed. */
export const dialled = (phone: string) => asciiDigits(phone).replace(/[^\d+]/g, '');

export function checkPhone(typed: string): Problem | undefined {
  const phone = asciiDigits(tidyLine(typed));
  const isNumber = /^[\d\s+()./\p{Pd}ー]{0,40}$/u.test(phone) && /^\+?\d{3,20}$/.test(dialled(phone));
  return phone === '' || isNumber ? undefined : { code: 'not_a_phone' };
}

/** A link as it is stored. One typed with no scheme, such as `instagram.com/gym`, is https. */
export function tidyLink(typed: string): string {
  const link = tidyLine(typed).replace(/^https?:/i, (scheme) => scheme.toLowerCase());
  return link === '' || /^[a-z][a-z\d+-]*:/i.test(link) ? link : `https://${link}`;
}

export function checkLink(typed: string): Problem | undefined {
  const link = tidyLink(typed);
  const isWebLink = /^https?:\/\/[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+(:\d{1,5})?([/?#]\S*)?$/u.test(link);
  return checkText(link, ACADEMY_LIMITS.link) ?? (link === '' || isWebLink ? undefined : { code: 'not_a_web_link' });
}
