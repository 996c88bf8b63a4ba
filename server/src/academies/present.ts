import type { Language } from '@jiu-jitsu/domain/languages';
import type { Academy, AcademySummary } from '@jiu-jitsu/domain/schemas/academies';

import { summarize, SUMMARY_COLUMNS } from '../athletes/summary';
import type { Db } from '../db/database';
import type { RequestContext } from '../http/route';
import { roleIn } from '../members/roles';
import { photoUrl } from '../photos/store';
import { regionLabel } from '../regions/gazetteer';
import { utcOffsetsOf } from '../timeZones';
import { mayBeNamed } from './lookup';
import type { AcademyRow } from './tables';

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
  const photoIds = await photoIdsOf(db, academy.id);
  const instructors = await db
    .selectFrom('academyInstructors')
    .innerJoin('athletes', 'athletes.id', 'athleteId')
    .select(SUMMARY_COLUMNS)
    .where('academyId', '=', academy.id)
    .where(mayBeNamed(context, academy))
    .orderBy('position')
    .execute();

  const follows = db.selectFrom('follows').where('academyId', '=', academy.id);
  const ownFees = db.selectFrom('feeTerms').where((row) => row.and({ academyId: academy.id, memberId: viewer.id }));
  const owner = db.selectFrom('athletes').where('id', '=', academy.ownerId).where(mayBeNamed(context, academy));
  const facts = await db
    .selectNoFrom(({ exists, fn }) => [
      follows.select(fn.countAll<number>().as('count')).$asScalar().$notNull().as('followerCount'),
      exists(follows.select('athleteId').where('athleteId', '=', viewer.id))
        .$castTo<boolean>()
        .as('isFollowing'),
      exists(ownFees.select('memberId')).$castTo<boolean>().as('hasFees'),
      owner.select('id').as('ownerId'),
    ])
    .executeTakeFirstOrThrow();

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
    role: await roleIn(db, academy, viewer.id),
    timeZone: academy.timeZone,
    utcOffsets: utcOffsetsOf(academy.timeZone, context.now),
    photos: photoIds.map(photoUrl),
    photoFiles: photoIds.map((id) => ({ id, url: photoUrl(id) })),
    instructorIds: instructors.map(({ id }) => id),
    instructors: instructors.map((instructor) => summarize(instructor, language)),
  };
}
