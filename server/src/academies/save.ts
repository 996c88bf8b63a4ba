import { ACADEMY_LIMITS, checkLink, checkPhone, checkPin, checkTitle, tidyLink } from '@jiu-jitsu/domain/academy';
import type { AcademyChanges, AcademyInput } from '@jiu-jitsu/domain/schemas/academies';
import { tidyLine } from '@jiu-jitsu/domain/text';

import { lockAthletes } from '../athletes/lookup';
import { bulkInsert } from '../db/bulkInsert';
import { ApiError, invalidInput, notFound, refuseProblems } from '../http/errors';
import type { RequestContext } from '../http/route';
import { recordFromAccount, todayAt } from '../members/records';
import { claimPhoto, deletePhotos } from '../photos/store';
import { findCity } from '../regions/gazetteer';
import { addAcademyWords, searchColumnsOf } from '../search/academyIndex';
import type { Context } from '../services';
import { setInstructors } from './instructors';
import { dropInOf, photoIdsOf } from './present';
import type { AcademyRow } from './tables';

function columnsOf(input: AcademyInput, before?: AcademyRow) {
  const { name, location, description = '', address = '', phone = '', link = '', dropIn, visitorNote = '' } = input;
  const city = findCity(input.region);
  if (!city) throw invalidInput({ region: { code: 'not_a_city' } });
  const hasMoved = before?.cityId !== city.id || before.lat !== location.lat || before.lng !== location.lng;
  refuseProblems({
    name: checkTitle(name),
    location: hasMoved ? checkPin(location, city.location) : undefined,
    phone: checkPhone(phone),
    link: checkLink(link),
  });
  return {
    name: tidyLine(name),
    ...searchColumnsOf(name, city.id),
    description: description.trim(),
    ...location,
    cityId: city.id,
    timeZone: city.timeZone,
    address: tidyLine(address),
    phone: tidyLine(phone),
    link: tidyLink(link),
    dropInPrice: dropIn?.price ?? null,
    dropInCurrency: dropIn?.currency.toUpperCase() ?? null,
    visitorNote: visitorNote.trim(),
    isPublished: input.isPublished ?? false,
  };
}

async function setPhotos({ db, viewer }: RequestContext, academyId: string, ids: string[]): Promise<void> {
  const before = await photoIdsOf(db, academyId);
  const after = [...new Set(ids)];
  for (const id of after) if (!before.includes(id)) await claimPhoto(db, viewer.id, id, 'photoIds');
  await db.deleteFrom('academyPhotos').where('academyId', '=', academyId).execute();
  await bulkInsert(
    db,
    'academyPhotos',
    after.map((photoId, position) => ({ academyId, photoId, position })),
  );
  await deletePhotos(
    db,
    before.filter((id) => !after.includes(id)),
  );
}

async function setLists(context: RequestContext, academy: AcademyRow, lists: AcademyChanges): Promise<void> {
  if (lists.photoIds) await setPhotos(context, academy.id, lists.photoIds);
  if (lists.instructorIds) await setInstructors(context, academy, lists.instructorIds);
}

export async function requireRoomToOwn({ db, viewer }: RequestContext): Promise<void> {
  const owned = await db.selectFrom('academies').select('id').where('ownerId', '=', viewer.id).execute();
  const limit = ACADEMY_LIMITS.ownedByOne;
  if (owned.length >= limit) {
    throw new ApiError(422, 'too_many_academies', `One athlete may own ${limit} academies.`, { values: { limit } });
  }
}

export async function createAcademy(context: RequestContext, id: string, input: AcademyInput): Promise<AcademyRow> {
  const { db, viewer, now } = context;
  const academy = { id, ownerId: viewer.id, nextOwnerId: null, createdAt: now, ...columnsOf(input) };
  const [owner] = await lockAthletes(db, [viewer.id]);
  if (!owner) throw notFound();
  await requireRoomToOwn(context);
  await db.insertInto('academies').values(academy).execute();
  await addAcademyWords(db, [academy.name]);
  await db
    .insertInto('members')
    .values({
      ...recordFromAccount(id, owner),
      status: 'active',
      isAccepted: true,
      joinedOn: todayAt(context, academy),
    })
    .execute();
  await setLists(context, academy, input);
  for (const feature of context.services.features) await feature.onAcademyCreated?.(context, academy);
  return academy;
}

/** The one way that an academy's row is changed, so that every feature hears of it. */
export async function writeAcademy(context: Context, before: AcademyRow, columns: Partial<AcademyRow>) {
  const academy = await context.db
    .updateTable('academies')
    .set(columns)
    .where('id', '=', before.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  for (const feature of context.services.features) await feature.onAcademyChanged?.(context, academy, before);
  return academy;
}

export async function changeAcademy(
  context: RequestContext,
  before: AcademyRow,
  changes: AcademyChanges,
): Promise<AcademyRow> {
  const { lat, lng, cityId } = before;
  const stored = { ...before, location: { lat, lng }, region: cityId, dropIn: dropInOf(before) };
  const academy = await writeAcademy(context, before, columnsOf({ ...stored, ...changes }, before));
  await setLists(context, academy, changes);
  return academy;
}

export async function deleteAcademy(context: Context, academy: AcademyRow): Promise<void> {
  const { db, services } = context;
  for (const feature of services.features) await feature.onAcademyDeleting?.(context, academy);
  await deletePhotos(db, await photoIdsOf(db, academy.id));
  await db.deleteFrom('academies').where('id', '=', academy.id).execute();
}
