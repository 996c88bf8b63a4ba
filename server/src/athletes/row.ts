import { ADULT_AGE } from '@jiu-jitsu/domain/age';
import { shiftYears } from '@jiu-jitsu/domain/calendar';
import type { Point } from '@jiu-jitsu/domain/geo';
import { shownPosition, type Visibility } from '@jiu-jitsu/domain/profile';

import type { City } from '../regions/gazetteer';
import { instantAt } from '../timeZones';
import type { AthleteRow } from './tables';

/** The columns that a new athlete starts with, unless their profile sets them. */
export const STARTING_ATHLETE = {
  alsoKnownAs: '',
  bio: '',
  photoId: null,
  isInstructor: false,
  lessonRate: null,
  lessonCurrency: null,
  womenTraining: false,
  acceptsChallenges: 'anyone',
  beltConfirmed: false,
  provenBelt: null,
  heldBelt: null,
  heldUntil: null,
  suspended: false,
} as const satisfies Partial<AthleteRow>;

export function lessonRateOf({ lessonRate: amount, lessonCurrency: currency }: AthleteRow) {
  return amount === null || currency === null ? null : { amount, currency };
}

export function givenPosition({ lat, lng }: AthleteRow): Point | null {
  return lat === null || lng === null ? null : { lat, lng };
}

export const adultAtIn = (timeZone: string, birthDate: string) => instantAt(timeZone, shiftYears(birthDate, ADULT_AGE));

/** The columns that follow from where an athlete is and when they were born. */
export function derivedColumns(city: City, position: Point | null, locationVisibility: Visibility, birthDate: string) {
  const shown = shownPosition(locationVisibility, position ?? city.location);
  return {
    birthDate,
    adultAt: adultAtIn(city.timeZone, birthDate),
    cityId: city.id,
    stateId: city.stateId,
    countryId: city.countryId,
    timeZone: city.timeZone,
    locationVisibility,
    lat: position?.lat ?? null,
    lng: position?.lng ?? null,
    shownLat: shown?.lat ?? null,
    shownLng: shown?.lng ?? null,
  } satisfies Partial<AthleteRow>;
}
