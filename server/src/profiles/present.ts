import { ageOn } from '@jiu-jitsu/domain/age';
import { maySetPrice } from '@jiu-jitsu/domain/challengeRule';
import type { OwnProfile, PublicProfile } from '@jiu-jitsu/domain/schemas/athletes';

import { isMinor } from '../athletes/lookup';
import { givenPosition, lessonRateOf } from '../athletes/row';
import { standingOf } from '../athletes/standing';
import { summarize } from '../athletes/summary';
import type { AthleteRow } from '../athletes/tables';
import { confirmedBy } from '../belts/vouchers';
import { countUnsettled } from '../challenges/unsettled';
import type { RequestContext } from '../http/route';
import { profileTotals } from '../progress/totals';
import { presentRegion, regionChain } from '../regions/gazetteer';
import { dateIn, utcOffsetsOf } from '../timeZones';

const ageOf = ({ birthDate, timeZone }: AthleteRow, now: Date) => ageOn(birthDate, dateIn(timeZone, now));

export async function publicProfile(
  context: RequestContext<{ id: string }>,
  athlete: AthleteRow,
): Promise<PublicProfile> {
  const minor = isMinor(athlete, context.now);
  return {
    ...summarize(athlete, context.language),
    ...(await profileTotals(context, athlete)),
    ...standingOf(athlete, context.now),
    confirmedBy: await confirmedBy(context, athlete),
    alsoKnownAs: athlete.alsoKnownAs,
    bio: athlete.bio,
    lessonRate: maySetPrice({ ...athlete, isMinor: minor }) ? lessonRateOf(athlete) : null,
    unsettled: await countUnsettled(context, athlete.id),
    weightKg: athlete.weightKg,
    style: athlete.style,
    age: minor ? null : ageOf(athlete, context.now),
    isMinor: minor,
    isInstructor: athlete.isInstructor,
    createdAt: athlete.createdAt.toISOString(),
  };
}

export async function ownProfile(context: RequestContext<unknown>, athlete: AthleteRow): Promise<OwnProfile> {
  const account = await context.db
    .selectFrom('accounts')
    .select(['email', 'language'])
    .where('id', '=', athlete.id)
    .executeTakeFirstOrThrow();
  return {
    ...(await publicProfile({ ...context, viewer: athlete }, athlete)),
    ...account,
    age: ageOf(athlete, context.now),
    birthDate: athlete.birthDate,
    location: givenPosition(athlete),
    locationVisibility: athlete.locationVisibility,
    timeZone: athlete.timeZone,
    utcOffsets: utcOffsetsOf(athlete.timeZone, context.now),
    weightUnit: athlete.weightUnit,
    womenTraining: athlete.womenTraining,
    provenBelt: athlete.provenBelt,
    photoId: athlete.photoId,
    regions: regionChain(athlete.cityId).map((region) => presentRegion(region, context.language)),
  };
}
