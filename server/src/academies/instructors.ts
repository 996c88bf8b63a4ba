import { IdParams } from '@jiu-jitsu/domain/schemas/common';
import { sql } from 'kysely';

import { lockAthletes, requireVisibleAthlete } from '../athletes/lookup';
import { releaseClassesOfFormerInstructors } from '../classes/classes';
import { notFound } from '../http/errors';
import { route, type RequestContext } from '../http/route';
import { lockAcademy } from '../members/roles';
import type { Context } from '../services';
import type { AcademyRow } from './tables';
import { tell } from './tell';

/** Takes them off the list, or withdraws the question, and leaves their classes without an instructor. */
export async function removeInstructors(context: Context, academy: AcademyRow, ids: string[]): Promise<void> {
  const removed = await context.db
    .deleteFrom('academyInstructors')
    .where('academyId', '=', academy.id)
    .where(sql<boolean>`athlete_id = any(${ids})`)
    .returning('athleteId')
    .execute();
  if (removed.length > 0) await releaseClassesOfFormerInstructors(context, academy);
}

/** Whoever is new to the list is asked first, except the owner. */
export async function setInstructors(context: RequestContext, academy: AcademyRow, ids: string[]): Promise<void> {
  const { db, viewer } = context;
  const listed = await db
    .selectFrom('academyInstructors')
    .select('athleteId')
    .where('academyId', '=', academy.id)
    .execute();
  const before = listed.map(({ athleteId }) => athleteId);
  const after = [...new Set(ids)];
  const added = after.filter((id) => !before.includes(id));

  // A check-in locks its class and then its athlete, so the classes are released before any athlete is locked.
  await removeInstructors(
    context,
    academy,
    before.filter((id) => !after.includes(id)),
  );
  if (added.length > 0) await lockAthletes(db, added);
  for (const id of added) await requireVisibleAthlete(context, id);

  for (const [position, athleteId] of after.entries()) {
    await db
      .insertInto('academyInstructors')
      .values({ academyId: academy.id, athleteId, position, isAccepted: athleteId === viewer.id })
      .onConflict((conflict) => conflict.columns(['academyId', 'athleteId']).doUpdateSet({ position }))
      .execute();
  }
  await tell(
    context,
    academy,
    added.filter((id) => id !== viewer.id),
    'instructor_asked',
    viewer.id,
  );
}

/** An owner teaches without being listed. One who hands the academy over is listed, to keep their classes. */
export async function keepFormerOwnerListed({ db }: Context, { id, ownerId }: AcademyRow): Promise<void> {
  await sql`
    insert into academy_instructors (academy_id, athlete_id, position, is_accepted)
    select ${id}, ${ownerId}, 0, true
    where exists (select from classes where academy_id = ${id} and instructor_id = ${ownerId} and removed_at is null)
    on conflict do nothing`.execute(db);
}

const teaching = { url: '/academies/:id/teaching', params: IdParams };

export const instructorRoutes = [
  route(
    { method: 'PUT', ...teaching, summary: 'Accept to be shown as an instructor of an academy that has asked you' },
    async ({ db, viewer }, { params }) => {
      await db
        .updateTable('academyInstructors')
        .set({ isAccepted: true })
        .where((row) => row.and({ academyId: params.id, athleteId: viewer.id }))
        .returning('athleteId')
        .executeTakeFirstOrThrow(notFound);
    },
  ),
  route(
    { method: 'DELETE', ...teaching, summary: 'Decline to be an instructor of an academy, or step down' },
    async (context, { params }) =>
      removeInstructors(context, await lockAcademy(context.db, params.id), [context.viewer.id]),
  ),
];
