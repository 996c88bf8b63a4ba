import type { Belt } from '@jiu-jitsu/domain/belts';
import type { CalendarDate } from '@jiu-jitsu/domain/calendar';
import type { Standing } from '@jiu-jitsu/domain/challengeRule';
import type { Style, Visibility } from '@jiu-jitsu/domain/profile';
import type { WeightUnit } from '@jiu-jitsu/domain/weight';

export interface AthleteRow extends Standing {
  id: string;
  displayName: string;
  /** A second name or a nickname. It is empty if there is none. */
  alsoKnownAs: string;
  bio: string;
  belt: Belt;
  stripes: number;
  /** The highest belt under which they sent or accepted a challenge, or which a coach confirmed. */
  provenBelt: Belt | null;
  heldUntil: Date | null;
  weightKg: number;
  weightUnit: WeightUnit;
  birthDate: CalendarDate;
  /** When the 18th birthday starts in the athlete's city. */
  adultAt: Date;
  style: Style;
  cityId: string;
  stateId: string | null;
  countryId: string;
  timeZone: string;
  photoId: string | null;
  /** The position that the athlete gave. It is for their own eyes only. */
  lat: number | null;
  lng: number | null;
  /** The position that others may observe; null while hidden. */
  shownLat: number | null;
  shownLng: number | null;
  locationVisibility: Visibility;
  isInstructor: boolean;
  lessonRate: number | null;
  lessonCurrency: string | null;
  /** "Women training with women". It is for their own eyes only. */
  womenTraining: boolean;
  suspended: boolean;
  createdAt: Date;
}

declare module '../db/database' {
  interface Tables {
    athletes: AthleteRow;
  }
}
