import { ACADEMY_LIMITS, checkTitle } from '@jiu-jitsu/domain/academy';
import { windowPhase } from '@jiu-jitsu/domain/attendance';
import { isoWeekday } from '@jiu-jitsu/domain/calendar';
import type { ClassInput } from '@jiu-jitsu/domain/schemas/classes';
import { tidyLine } from '@jiu-jitsu/domain/text';

import type { AcademyRow } from '../academies/tables';
import { requireVisibleAthlete } from '../athletes/lookup';
import type { Db } from '../db/database';
import { ApiError, refuseProblems } from '../http/errors';
import type { RequestContext } from '../http/route';
import type { Context } from '../services';
import { dateIn } from '../timeZones';
import { lessonOn, timeLesson } from './lessons';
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

const instructorsOf = (db: Db, academyId: string) =>
  db.selectFrom('academyInstructors').select('athleteId').where('academyId', '=', academyId);

async function columnsOf(context: RequestContext, academy: AcademyRow, input: ClassInput) {
  const { weekday, startTime, durationMin, title, instructorId = null } = input;
  refuseProblems({ title: checkTitle(title) });
  if (instructorId && instructorId !== academy.ownerId) {
    await requireVisibleAthlete(context, instructorId);
    const listed = await instructorsOf(context.db, academy.id).where('athleteId', '=', instructorId).executeTakeFirst();
    refuseProblems({ instructorId: listed ? undefined : { code: 'not_an_instructor' } });
  }
  return { weekday, startTime, durationMin, instructorId, title: tidyLine(title) };
}

export async function addClass(
  context: RequestContext,
  academy: AcademyRow,
  id: string,
  input: ClassInput,
): Promise<ClassRow> {
  const added = { id, academyId: academy.id, removedAt: null, ...(await columnsOf(context, academy, input)) };
  const limit = ACADEMY_LIMITS.classes;
  if ((await weeklyClasses(context.db, academy.id)).length >= limit) {
    throw new ApiError(422, 'too_many_classes', `An academy may have ${limit} weekly classes.`, { values: { limit } });
  }
  await context.db.insertInto('classes').values(added).execute();
  return added;
}

/**
 * Carries a change over to the lessons still to come. Their confirmations stay while the day does.
 * A lesson that has started, or that somebody has checked in to, stays as it was.
 */
async function rescheduleLessons({ db, now }: Context, timeZone: string, weekly: ClassRow): Promise<void> {
  const untouched = await db
    .selectFrom('lessons')
    .selectAll()
    .where('classId', '=', weekly.id)
    .where('date', '>=', dateIn(timeZone, now))
    .where('date', 'not in', (query) =>
      query
        .selectFrom('attendance')
        .select('date')
        .where('classId', '=', weekly.id)
        .where('checkedInAt', 'is not', null),
    )
    .execute();

  for (const stored of untouched) {
    if (new Date(timeLesson(stored, timeZone).startAt) <= now) continue;
    const key = { classId: weekly.id, date: stored.date };
    const moved = lessonOn(weekly, stored.date);
    const isStillHeld =
      weekly.removedAt === null &&
      weekly.weekday === isoWeekday(stored.date) &&
      windowPhase(timeLesson(moved, timeZone), now) !== 'closed';
    if (isStillHeld)
      await db
        .updateTable('lessons')
        .set(moved)
        .where((row) => row.and(key))
        .execute();
    else
      await db
        .deleteFrom('lessons')
        .where((row) => row.and(key))
        .execute();
  }
}

async function writeClass(context: Context, academy: AcademyRow, id: string, columns: Partial<ClassRow>) {
  const changed = await context.db
    .updateTable('classes')
    .set(columns)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await rescheduleLessons(context, academy.timeZone, changed);
  return changed;
}

export async function changeClass(context: RequestContext, academy: AcademyRow, id: string, input: ClassInput) {
  return writeClass(context, academy, id, await columnsOf(context, academy, input));
}

/** The row stays, because past attendance belongs to it. */
export async function removeClass(context: Context, academy: AcademyRow, id: string): Promise<void> {
  await writeClass(context, academy, id, { removedAt: context.now });
}

/** Leaves without an instructor the classes of whoever is no longer on the academy's list. */
export async function releaseClassesOfFormerInstructors(context: Context, academy: AcademyRow): Promise<void> {
  const orphaned = await context.db
    .selectFrom('classes')
    .select('id')
    .where('academyId', '=', academy.id)
    .where('instructorId', '<>', academy.ownerId)
    .where('instructorId', 'not in', instructorsOf(context.db, academy.id))
    .execute();
  for (const { id } of orphaned) await writeClass(context, academy, id, { instructorId: null });
}
