// What staff change for some dates only: a cancelled lesson, a substitute, or a closure.
import { shiftDays, type CalendarDate } from '@jiu-jitsu/domain/calendar';
import type { Closure, NewClosure, StoredLesson } from '@jiu-jitsu/domain/schemas/classes';
import { tidyLine } from '@jiu-jitsu/domain/text';
import { checkClosure, closureStart, TIMETABLE_LIMITS } from '@jiu-jitsu/domain/timetable';

import type { AcademyRow } from '../academies/tables';
import { newId } from '../db/ids';
import { ApiError, refuseProblems } from '../http/errors';
import type { RequestContext } from '../http/route';
import type { Context } from '../services';
import { dateIn, zoneNamed } from '../timeZones';
import { changeTimetable } from './announce';
import { requireInstructor } from './classes';
import {
  closuresFrom,
  HAS_CHECK_INS,
  isLesson,
  requireComingLesson,
  storeLesson,
  type ClassAtAcademy,
} from './lessons';

function changeLesson(context: Context, weekly: ClassAtAcademy, date: CalendarDate, changes: Partial<StoredLesson>) {
  return changeTimetable(context, weekly.academy, () => storeLesson(context.db, weekly, date, changes));
}

export async function cancelLesson(context: Context, weekly: ClassAtAcademy, date: CalendarDate, note = '') {
  const lesson = await requireComingLesson(context, weekly, date);
  const attended = context.db.selectFrom('lessons').select('date').where(isLesson(lesson)).where(HAS_CHECK_INS);
  if (await attended.executeTakeFirst()) {
    throw new ApiError(422, 'lesson_has_check_ins', 'Somebody has checked in. Untick them before cancelling.');
  }
  await changeLesson(context, weekly, date, { cancelNote: tidyLine(note) });
}

export async function restoreLesson(context: Context, weekly: ClassAtAcademy, date: CalendarDate): Promise<void> {
  const { closureId } = await requireComingLesson(context, weekly, date);
  if (closureId) throw new ApiError(422, 'academy_closed', 'The academy is closed on that date. Reopen it first.');
  await changeLesson(context, weekly, date, { cancelNote: null });
}

export async function substitute(
  context: RequestContext,
  weekly: ClassAtAcademy,
  date: CalendarDate,
  instructorId: string | null,
): Promise<void> {
  await requireComingLesson(context, weekly, date);
  await requireInstructor(context, weekly.academy, instructorId);
  await changeLesson(context, weekly, date, { instructorId, hasSubstitute: instructorId !== weekly.instructorId });
}

export async function closeAcademy(context: Context, academy: AcademyRow, input: NewClosure): Promise<Closure> {
  const { db, now } = context;
  const today = dateIn(academy.timeZone, now);
  refuseProblems({ lastDate: checkClosure(input, today) });
  const limit = TIMETABLE_LIMITS.closures;
  if ((await closuresFrom(db, academy.id, today)).length >= limit) {
    throw new ApiError(422, 'too_many_closures', `An academy may plan ${limit} closures.`, { values: { limit } });
  }
  const closure = {
    id: input.id ?? newId(),
    academyId: academy.id,
    ...closureStart(input.firstDate, zoneNamed(academy.timeZone), now),
    lastDate: input.lastDate,
    note: tidyLine(input.note ?? ''),
  };
  await changeTimetable(context, academy, () => db.insertInto('closures').values(closure).execute());
  return closure;
}

/** Undoes a closure from today on. The days that have passed stay closed. */
export async function reopenAcademy(context: Context, academy: AcademyRow, closureId: string): Promise<void> {
  const { db, now } = context;
  const today = dateIn(academy.timeZone, now);
  const closure = (await closuresFrom(db, academy.id, today)).find(({ id }) => id === closureId);
  if (!closure) return;
  await changeTimetable(context, academy, async () => {
    if (closure.firstDate >= today) await db.deleteFrom('closures').where('id', '=', closureId).execute();
    else await db.updateTable('closures').set('lastDate', shiftDays(today, -1)).where('id', '=', closureId).execute();
  });
}
