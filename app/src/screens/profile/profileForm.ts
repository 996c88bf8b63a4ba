import type { Belt } from '@jiu-jitsu/domain/belts';
import type { ChallengePreference } from '@jiu-jitsu/domain/challengeRule';
import type { Language } from '@jiu-jitsu/domain/languages';
import { dateAt } from '@jiu-jitsu/domain/localTime';
import { checkPrice, parsePrice } from '@jiu-jitsu/domain/money';
import { checkText } from '@jiu-jitsu/domain/problems';
import { BIO_LENGTH, checkAlsoKnownAs, checkBirthDate, checkDisplayName, type Style } from '@jiu-jitsu/domain/profile';
import type { OwnProfile, ProfileInput, StoredPhoto } from '@jiu-jitsu/domain/schemas/athletes';
import type { Region } from '@jiu-jitsu/domain/schemas/regions';
import { tidyLine } from '@jiu-jitsu/domain/text';

import { checkTypedWeight, kilogramsOf, typedWeight, type TypedWeight } from '@/components/form/WeightField';
import { formatFor } from '@/i18n/format';

export interface ProfileValues {
  displayName: string;
  alsoKnownAs: string;
  bio: string;
  photo: StoredPhoto | null;
  belt: Belt;
  stripes: number;
  weightKg: TypedWeight;
  style: Style;
  isInstructor: boolean;
  lessonRate: string;
  lessonCurrency: string;
  acceptsChallenges: ChallengePreference;
  womenTraining: boolean;
  birthDate: string;
  region: Region | null;
}

export const BLANK_PROFILE: ProfileValues = {
  displayName: '',
  alsoKnownAs: '',
  bio: '',
  photo: null,
  belt: 'white',
  stripes: 0,
  weightKg: { text: '', unit: 'kg' },
  style: 'both',
  isInstructor: false,
  lessonRate: '',
  lessonCurrency: '',
  acceptsChallenges: 'anyone',
  womenTraining: false,
  birthDate: '',
  region: null,
};

export function valuesOf(profile: OwnProfile, language: Language, homeCurrency: string): ProfileValues {
  const { photoId, photoUrl, lessonRate, weightUnit } = profile;
  return {
    displayName: profile.displayName,
    alsoKnownAs: profile.alsoKnownAs,
    bio: profile.bio,
    photo: photoId && photoUrl ? { id: photoId, url: photoUrl } : null,
    belt: profile.belt,
    stripes: profile.stripes,
    weightKg: typedWeight(profile.weightKg, weightUnit, language),
    style: profile.style,
    isInstructor: profile.isInstructor,
    lessonRate: lessonRate ? formatFor(language).typedNumber(lessonRate.amount) : '',
    lessonCurrency: lessonRate?.currency ?? homeCurrency,
    acceptsChallenges: profile.acceptsChallenges,
    womenTraining: profile.womenTraining,
    birthDate: profile.birthDate,
    region: profile.regions[0] ?? null,
  };
}

export function todayAt(region: Region | null): string {
  return dateAt(region, new Date());
}

/** The form's problems, by the group of fields that shows them. */
export function checkProfile(values: ProfileValues, language: Language, storedBirthDate?: string) {
  return {
    identity: {
      displayName: checkDisplayName(values.displayName),
      alsoKnownAs: checkAlsoKnownAs(values.alsoKnownAs),
      bio: checkText(values.bio, BIO_LENGTH),
    },
    home: {
      region: values.region ? undefined : { code: 'not_a_city' },
      birthDate: checkBirthDate(values.birthDate, todayAt(values.region), storedBirthDate),
    },
    rank: {
      weightKg: checkTypedWeight(values.weightKg, language),
      lessonRate: checkPrice(parsePrice(values.lessonRate, language)),
    },
  };
}

/** Call it on values that passed `checkProfile`. */
export function toProfileInput(values: ProfileValues, language: Language): ProfileInput {
  const { photo, region, weightKg, lessonRate, lessonCurrency: currency, ...rest } = values;
  return {
    ...rest,
    displayName: tidyLine(rest.displayName),
    alsoKnownAs: tidyLine(rest.alsoKnownAs),
    bio: rest.bio.trim(),
    photoId: photo?.id ?? null,
    region: region?.id ?? '',
    weightKg: kilogramsOf(weightKg, language) ?? 0,
    weightUnit: weightKg.unit,
    lessonRate: lessonRate.trim() ? { amount: parsePrice(lessonRate, language) ?? 0, currency } : null,
  };
}
