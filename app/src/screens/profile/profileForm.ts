import type { Belt } from '@jiu-jitsu/domain/belts';
import type { Language } from '@jiu-jitsu/domain/languages';
import { dateAt } from '@jiu-jitsu/domain/localTime';
import { parseDecimal } from '@jiu-jitsu/domain/numbers';
import { checkPresent } from '@jiu-jitsu/domain/problems';
import { checkBirthDate, checkDisplayName, checkWeight, type Style } from '@jiu-jitsu/domain/profile';
import type { ProfileInput, StoredPhoto } from '@jiu-jitsu/domain/schemas/athletes';
import type { Region } from '@jiu-jitsu/domain/schemas/regions';
import { tidyLine } from '@jiu-jitsu/domain/text';

export interface ProfileValues {
  displayName: string;
  photo: StoredPhoto | null;
  belt: Belt;
  stripes: number;
  weightKg: string;
  style: Style;
  isInstructor: boolean;
  birthDate: string;
  region: Region | null;
}

export function todayAt(region: Region | null): string {
  return dateAt(region, new Date());
}

/** The form's problems, by the group of fields that shows them. */
export function checkProfile(values: ProfileValues, language: Language, storedBirthDate?: string) {
  return {
    identity: { displayName: checkDisplayName(values.displayName) },
    rank: { weightKg: checkPresent(values.weightKg) ?? checkWeight(parseDecimal(values.weightKg, language)) },
    home: {
      region: values.region ? undefined : { code: 'not_a_city' },
      birthDate: checkBirthDate(values.birthDate, todayAt(values.region), storedBirthDate),
    },
  };
}

/** Call it on values that passed `checkProfile`. */
export function toProfileInput(
  { photo, region, weightKg, displayName, ...rest }: ProfileValues,
  language: Language,
): ProfileInput {
  return {
    ...rest,
    displayName: tidyLine(displayName),
    photoId: photo?.id ?? null,
    region: region?.id ?? '',
    weightKg: parseDecimal(weightKg, language) ?? 0,
  };
}
