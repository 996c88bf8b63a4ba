import { ACADEMY_LIMITS, checkTitle } from '@jiu-jitsu/domain/academy';
import type { ClassChanges, ClassInput } from '@jiu-jitsu/domain/schemas/classes';
import { tidyLine } from '@jiu-jitsu/domain/text';
import { isSameClass, rescheduled, UNSET_DETAILS } from '@jiu-jitsu/domain/timetable';

import type { AcademyRow } from '../academies/tables';
import { requireVisibleAthlete } from '../athletes/lookup';
import type { Db } from '../db/database';
import { ApiError, refuseProblems } from '../http/errors';
import type { RequestContext } from '../http/route';
import type { Context } from '../services';
import { dateIn, zoneNamed } from '../timeZones';
import { changeTimetable } from './announce';
import { HAS_CHECK_INS, isLesson, type ClassAtAcademy } from './lessons';
import type { ClassRow } from './tables';

export function weeklyClasses(db: Db, academyId: string): Promise<ClassRow[]> {
  return db
    .selectFrom('classes')
    .selectAll()
    .where('academyId', '=', academyId)
    .where('removedAt', 'is', null)
    .orderBy('weekday')
    .orderBy('startTime')
    .orderBy('id')
    .execute();
}

export const instructorsOf = (db: Db, academyId: string) =>
  db
    .selectFrom('academyInstructors')
    .select('athleteId')
    .where('academyId', '=', academyId)
    .where('isAccepted', '=', true);

/** A class is taught by the owner, by an instructor who has accepted, or by nobody. */
export async function requireInstructor(context: RequestContext, academy: AcademyRow, id: string | null | undefined) {
  if (!id || id === academy.ownerId) return;
  await requireVisibleAthlete(context, id);
  const listed = await instructorsOf(context.db, academy.id).where('athleteId', '=', id).executeTakeFirst();
  refuseProblems({ instructorId: listed ? undefined : { code: 'not_an_instructor' } });
}

async function tidied<Input extends ClassChanges>(context: RequestContext, academy: AcademyRow, input: Input) {
  if (input.title !== undefined) refuseProblems({ title: checkTitle(input.title) });
  await requireInstructor(context, academy, input.instructorId);
  return input.title === undefined ? input : { ...input, title: tidyLine(input.title) };
}

function refuseDuplicate(classes: ClassRow[], weekly: ClassRow): void {
  if (classes.some((other) => isSameClass(other, weekly))) {
    throw new ApiError(422, 'duplicate_class', 'The timetable already has this class on that day and at that time.');
  }
}

export async function addClass(context: RequestContext, academy: AcademyRow, id: string, input: ClassInput) {
  const added = {
    ...UNSET_DETAILS,
    ...(await tidied(context, academy, input)),
    id,
    academyId: academy.id,
    removedAt: null,
  };
  const classes = await weeklyClasses(context.db, academy.id);
  const limit = ACADEMY_LIMITS.classes;
  if (classes.length >= limit) {
    throw new ApiError(422, 'too_many_classes', `An academy may have ${limit} weekly classes.`, { values: { limit } });
  }
  refuseDuplicate(classes, added);
  await changeTimetable(context, academy, () => context.db.insertInto('classes').values(added).execute());
  return added;
}

/** Stores a change to a class, and carries it over to the lessons still to come. */
async function writeClass({ db, now }: Context, academy: AcademyRow, id: string, columns: Partial<ClassRow>) {
  const weekly = await db
    .updateTable('classes')
    .set({ ...columns, id })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  const stored = await db
    .selectFrom('lessons')
    .selectAll()
    .select(HAS_CHECK_INS.as('hasCheckIns'))
    .where('classId', '=', id)
    .where('date', '>=', dateIn(academy.timeZone, now))
    .execute();
  for (const lesson of stored) {
    const { hasCheckIns, ...row } = rescheduled(
      lesson,
      weekly.removedAt ? null : weekly,
      zoneNamed(academy.timeZone),
      now,
    );
    if (!hasCheckIns) await db.updateTable('lessons').set(row).where(isLesson(row)).execute();
  }
  return weekly;
}

export async function changeClass(context: RequestContext, before: ClassAtAcademy, input: ClassChanges) {
  const { academy } = before;
  const changes = await tidied(context, academy, input);
  const changed = { ...before, ...changes };
  if (!isSameClass(before, changed)) refuseDuplicate(await weeklyClasses(context.db, academy.id), changed);
  return changeTimetable(context, academy, () => writeClass(context, academy, before.id, changes));
}

/** The row stays, because past attendance belongs to it. */
export async function removeClass(context: Context, { academy, id }: ClassAtAcademy): Promise<void> {
  await changeTimetable(context, academy, () => writeClass(context, academy, id, { removedAt: context.now }));
}

/** Takes whoever is no longer on the academy's list off its classes, and off the dates on which they stand in. */
export async function releaseClassesOfFormerInstructors(context: Context, academy: AcademyRow): Promise<void> {
  const { db, now } = context;
  const current = [academy.ownerId, ...(await instructorsOf(db, academy.id).execute()).map((each) => each.athleteId)];
  await changeTimetable(context, academy, async () => {
    await db
      .updateTable('lessons')
      .set({ instructorId: null })
      .where((row) => row.and({ academyId: academy.id, hasSubstitute: true }))
      .where('date', '>=', dateIn(academy.timeZone, now))
      .where('instructorId', 'not in', current)
      .execute();
    for (const { id, instructorId } of await weeklyClasses(db, academy.id)) {
      if (instructorId && !current.includes(instructorId))
        await writeClass(context, academy, id, { instructorId: null });
    }
  });
}
