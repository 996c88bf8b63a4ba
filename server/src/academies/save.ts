import { ACADEMY_LIMITS, checkTitle } from '@jiu-jitsu/domain/academy';
import type { AcademyChanges, AcademyInput } from '@jiu-jitsu/domain/schemas/academies';
import { tidyLine } from '@jiu-jitsu/domain/text';

import { lockAthletes, requireVisibleAthlete } from '../athletes/lookup';
import { bulkInsert } from '../db/bulkInsert';
import { ApiError, invalidInput, refuseProblems } from '../http/errors';
import type { RequestContext } from '../http/route';
import { claimPhoto, deletePhotos } from '../photos/store';
import { findCity } from '../regions/gazetteer';
import { releaseClassesOfFormerInstructors } from '../classes/classes';
import { nameWordsOf } from './nameWords';
import { photoIdsOf } from './present';
import type { AcademyRow } from './tables';

function columnsOf({ name, description = '', location, region }: AcademyInput) {
  refuseProblems({ name: checkTitle(name) });
  const city = findCity(region);
  if (!city) throw invalidInput({ region: { code: 'not_a_city' } });
  return {
    name: tidyLine(name),
    nameWords: nameWordsOf(name),
    description: description.trim(),
    ...location,
    cityId: city.id,
    timeZone: city.timeZone,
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

async function setInstructors(context: RequestContext, academy: AcademyRow, ids: string[]): Promise<void> {
  const { db, viewer } = context;
  const after = [...new Set(ids)];
  await lockAthletes(db, [viewer.id, ...after]);
  for (const id of after) await requireVisibleAthlete(context, id);
  await db.deleteFrom('academyInstructors').where('academyId', '=', academy.id).execute();
  await bulkInsert(
    db,
    'academyInstructors',
    after.map((athleteId, position) => ({ academyId: academy.id, athleteId, position })),
  );
  await releaseClassesOfFormerInstructors(context, academy);
}

async function setLists(context: RequestContext, academy: AcademyRow, lists: AcademyChanges): Promise<void> {
  if (lists.photoIds) await setPhotos(context, academy.id, lists.photoIds);
  if (lists.instructorIds) await setInstructors(context, academy, lists.instructorIds);
}

export async function createAcademy(context: RequestContext, id: string, input: AcademyInput): Promise<AcademyRow> {
  const { db, viewer, now } = context;
  const academy = { id, ownerId: viewer.id, createdAt: now, ...columnsOf(input) };
  await lockAthletes(db, [viewer.id]);
  const owned = await db.selectFrom('academies').select('id').where('ownerId', '=', viewer.id).execute();
  const limit = ACADEMY_LIMITS.ownedByOne;
  if (owned.length >= limit) {
    throw new ApiError(422, 'too_many_academies', `One athlete may own ${limit} academies.`, { values: { limit } });
  }
  await db.insertInto('academies').values(academy).execute();
  await setLists(context, academy, input);
  return academy;
}

export async function changeAcademy(
  context: RequestContext,
  before: AcademyRow,
  changes: AcademyChanges,
): Promise<AcademyRow> {
  const { name, description, lat, lng, cityId } = before;
  const columns = columnsOf({ name, description, location: { lat, lng }, region: cityId, ...changes });
  await context.db.updateTable('academies').set(columns).where('id', '=', before.id).execute();
  const academy = { ...before, ...columns };
  await setLists(context, academy, changes);
  return academy;
}

export async function deleteAcademy({ db }: RequestContext, { id }: AcademyRow): Promise<void> {
  await deletePhotos(db, await photoIdsOf(db, id));
  await db.deleteFrom('academies').where('id', '=', id).execute();
}
