import type { Belt } from '@jiu-jitsu/domain/belts';
import type { CalendarDate } from '@jiu-jitsu/domain/calendar';
import type { Style, Visibility } from '@jiu-jitsu/domain/profile';

export interface AthleteRow {
  id: string;
  displayName: string;
  belt: Belt;
  stripes: number;
  weightKg: number;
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
  suspended: boolean;
  createdAt: Date;
}

declare module '../db/database' {
  interface Tables {
    athletes: AthleteRow;
  }
}
