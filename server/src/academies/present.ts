import type { Language } from '@jiu-jitsu/domain/languages';
import { hasRole } from '@jiu-jitsu/domain/members';
import type { Academy, AcademySummary } from '@jiu-jitsu/domain/schemas/academies';

import { summarize, SUMMARY_COLUMNS } from '../athletes/summary';
import { visibleTo } from '../athletes/visibility';
import type { Db } from '../db/database';
import { notFound } from '../http/errors';
import type { RequestContext } from '../http/route';
import { photoUrl } from '../photos/store';
import { regionLabel } from '../regions/gazetteer';
import { utcOffsetsOf } from '../timeZones';
import { mayBeNamed } from './lookup';
import type { AcademyRow } from './tables';
import { tieColumns } from './ties';

type SummaryRow = Pick<AcademyRow, 'id' | 'name' | 'lat' | 'lng' | 'cityId'> & { coverId: string | null };

export function selectSummaries(db: Db) {
  return db
    .selectFrom('academies')
    .select(['academies.id', 'name', 'lat', 'lng', 'cityId'])
    .select((row) =>
      row
        .selectFrom('academyPhotos')
        .select('photoId')
        .whereRef('academyPhotos.academyId', '=', 'academies.id')
        .orderBy('position')
        .limit(1)
        .as('coverId'),
    );
}

export function summarizeAcademy(row: SummaryRow, language: Language): AcademySummary {
  const { id, name, lat, lng, cityId, coverId } = row;
  return {
    id,
    name,
    location: { lat, lng },
    region: cityId,
    regionLabel: regionLabel(cityId, language),
    photoUrl: coverId && photoUrl(coverId),
  };
}

export async function photoIdsOf(db: Db, academyId: string): Promise<string[]> {
  const photos = await db
    .selectFrom('academyPhotos')
    .select('photoId')
    .where('academyId', '=', academyId)
    .orderBy('position')
    .execute();
  return photos.map(({ photoId }) => photoId);
}

export function dropInOf({ dropInPrice: price, dropInCurrency: currency }: AcademyRow) {
  return price === null || currency === null ? null : { price, currency };
}

export async function presentAcademy(context: RequestContext, academy: AcademyRow): Promise<Academy> {
  const { db, viewer, language } = context;
  const isOwner = academy.ownerId === viewer.id;
  const people = db.selectFrom('athletes').select(SUMMARY_COLUMNS).where(mayBeNamed(context, academy));
  const follows = db.selectFrom('follows').where('academyId', '=', academy.id);
  const ownFees = db
    .selectFrom('members')
    .innerJoin('fees', 'memberId', 'members.id')
    .where('members.academyId', '=', academy.id)
    .where('athleteId', '=', viewer.id);
  const owner = db.selectFrom('athletes').where('id', '=', academy.ownerId).where(mayBeNamed(context, academy));
  const requests = db
    .selectFrom('joinRequests')
    .innerJoin('athletes', 'athletes.id', 'athleteId')
    .where('academyId', '=', academy.id)
    .where(visibleTo(viewer.id));

  const [photoIds, listed, facts, nextOwner] = await Promise.all([
    photoIdsOf(db, academy.id),
    people
      .innerJoin('academyInstructors', 'athleteId', 'athletes.id')
      .select('isAccepted')
      .where('academyId', '=', academy.id)
      .orderBy('position')
      .execute(),
    db
      .selectFrom('academies')
      .select(tieColumns(viewer.id))
      .select(({ exists, fn }) => [
        follows.select(fn.countAll<number>().as('count')).$asScalar().$notNull().as('followerCount'),
        requests.select(fn.countAll<number>().as('count')).$asScalar().$notNull().as('requestCount'),
        exists(follows.select('athleteId').where('athleteId', '=', viewer.id))
          .$castTo<boolean>()
          .as('isFollowing'),
        exists(ownFees.select('memberId')).$castTo<boolean>().as('hasFees'),
        owner.select('id').as('ownerId'),
      ])
      .where('academies.id', '=', academy.id)
      .executeTakeFirstOrThrow(notFound),
    isOwner && academy.nextOwnerId ? people.where('id', '=', academy.nextOwnerId).executeTakeFirst() : undefined,
  ]);
  const instructors = listed.filter(({ isAccepted }) => isAccepted);
  const asked = listed.filter(({ isAccepted }) => isOwner && !isAccepted);

  return {
    ...summarizeAcademy({ ...academy, coverId: photoIds[0] ?? null }, language),
    ...facts,
    description: academy.description,
    address: academy.address,
    phone: academy.phone,
    link: academy.link,
    dropIn: dropInOf(academy),
    visitorNote: academy.visitorNote,
    isPublished: academy.isPublished,
    requestCount: hasRole(facts.role, 'coach') ? facts.requestCount : 0,
    nextOwner: nextOwner ? summarize(nextOwner, language) : null,
    askedInstructors: asked.map((instructor) => summarize(instructor, language)),
    timeZone: academy.timeZone,
    utcOffsets: utcOffsetsOf(academy.timeZone, context.now),
    photos: photoIds.map(photoUrl),
    photoFiles: photoIds.map((id) => ({ id, url: photoUrl(id) })),
    instructorIds: instructors.map(({ id }) => id),
    instructors: instructors.map((instructor) => summarize(instructor, language)),
  };
}
