import type { CalendarDate } from '@jiu-jitsu/domain/calendar';

import { lockAthletes } from '../athletes/lookup';
import { newId } from '../db/ids';
import type { Context } from '../services';
import { recountStreaks } from './totals';

interface ClassVisit {
  athleteId: string;
  classId: string;
  /** The class's own date, wherever the student lives. */
  date: CalendarDate;
}

/** Logs the session of a check-in, once for each class and date. */
export async function logClassSession(
  { db }: Context,
  { athleteId, classId, date, durationMin }: ClassVisit & { durationMin: number },
): Promise<void> {
  await lockAthletes(db, [athleteId]);
  await db
    .insertInto('trainingSessions')
    .values({ id: newId(), athleteId, classId, classDate: date, date, durationMin, type: 'class', notes: '' })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await recountStreaks(db, athleteId);
}

/** Takes back a check-in's session, unless the athlete has written notes on it. */
export async function unlogClassSession({ db }: Context, { athleteId, classId, date }: ClassVisit): Promise<void> {
  await lockAthletes(db, [athleteId]);
  await db
    .deleteFrom('trainingSessions')
    .where((row) => row.and({ athleteId, classId, classDate: date, notes: '' }))
    .execute();
  await recountStreaks(db, athleteId);
}
