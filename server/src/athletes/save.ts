import { isMinorOn } from '@jiu-jitsu/domain/age';
import { maySetPrice } from '@jiu-jitsu/domain/challengeRule';
import {
  allowedVisibilities,
  checkAlsoKnownAs,
  checkBirthDate,
  checkDisplayName,
  startingVisibility,
} from '@jiu-jitsu/domain/profile';
import type { ProfileChanges, ProfileInput } from '@jiu-jitsu/domain/schemas/athletes';
import { tidyLine } from '@jiu-jitsu/domain/text';
import { startingWeightUnit } from '@jiu-jitsu/domain/weight';

import { applyRankChange } from '../belts/rankChange';
import { invalidInput, refuseProblems } from '../http/errors';
import { claimPhoto, deletePhotos } from '../photos/store';
import { findCity } from '../regions/gazetteer';
import type { Context } from '../services';
import { dateIn } from '../timeZones';
import { derivedColumns, givenPosition, lessonRateOf, STARTING_ATHLETE } from './row';
import type { AthleteRow } from './tables';

/** The stored profile as an input, for changes to be laid over. */
export function asInput(athlete: AthleteRow): ProfileInput {
  return { ...athlete, region: athlete.cityId, location: givenPosition(athlete), lessonRate: lessonRateOf(athlete) };
}

/** The one way that an athlete's row is written, so that every feature hears of it. */
export async function writeAthlete(context: Context, athlete: AthleteRow, before: AthleteRow | null): Promise<void> {
  const { id, ...columns } = athlete;
  if (before) await context.db.updateTable('athletes').set(columns).where('id', '=', id).execute();
  else await context.db.insertInto('athletes').values(athlete).execute();
  for (const feature of context.services.features) await feature.onAthleteSaved?.(context, athlete, before);
}

export async function saveProfile(
  context: Context,
  id: string,
  input: ProfileInput & ProfileChanges,
  before: AthleteRow | null,
): Promise<AthleteRow> {
  const { db, now } = context;
  const city = findCity(input.region);
  if (!city) throw invalidInput({ region: { code: 'not_a_city' } });

  const today = dateIn(city.timeZone, now);
  const isMinor = isMinorOn(input.birthDate, today);
  const visibility = input.locationVisibility ?? startingVisibility(isMinor);
  const isInstructor = input.isInstructor ?? false;
  const lessonRate = input.lessonRate?.amount ?? null;
  // A rate that is already stored is kept, unseen, while its owner does not teach.
  const isRateRefused =
    lessonRate !== null &&
    lessonRate !== before?.lessonRate &&
    !maySetPrice({ id, belt: input.belt, isInstructor, isMinor });
  refuseProblems({
    alsoKnownAs: checkAlsoKnownAs(input.alsoKnownAs ?? ''),
    lessonRate: isRateRefused ? { code: isMinor ? 'price_under_18' : 'price_needs_instructor' } : undefined,
    womenTraining: input.womenTraining && isMinor ? { code: 'adults_only' } : undefined,
    displayName: checkDisplayName(input.displayName),
    birthDate: checkBirthDate(input.birthDate, today, before?.birthDate),
    locationVisibility: allowedVisibilities(isMinor).includes(visibility) ? undefined : { code: 'exact_under_18' },
  });

  const photoId = input.photoId ?? null;
  const oldPhotoId = before?.photoId ?? null;
  if (photoId && photoId !== oldPhotoId) await claimPhoto(db, id, photoId, 'photoId');

  const edited: AthleteRow = {
    ...STARTING_ATHLETE,
    ...before,
    id,
    displayName: tidyLine(input.displayName),
    alsoKnownAs: tidyLine(input.alsoKnownAs ?? ''),
    bio: input.bio?.trim() ?? '',
    belt: input.belt,
    stripes: input.stripes,
    weightKg: input.weightKg,
    weightUnit: input.weightUnit ?? startingWeightUnit(city.countryId),
    style: input.style,
    photoId,
    isInstructor,
    lessonRate,
    lessonCurrency: input.lessonRate?.currency.toUpperCase() ?? null,
    womenTraining: input.womenTraining ?? false,
    acceptsChallenges: input.acceptsChallenges ?? 'anyone',
    createdAt: before?.createdAt ?? now,
    ...derivedColumns(city, input.location ?? null, visibility, input.birthDate),
  };
  const athlete = before ? await applyRankChange(context, edited, before, input.changedOn) : edited;
  await writeAthlete(context, athlete, before);

  if (oldPhotoId && oldPhotoId !== photoId) await deletePhotos(db, [oldPhotoId]);
  if (input.language) await db.updateTable('accounts').set({ language: input.language }).where('id', '=', id).execute();
  return athlete;
}
