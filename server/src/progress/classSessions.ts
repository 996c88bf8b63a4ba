import type { CalendarDate } from '@jiu-jitsu/domain/calendar';
import { sql } from 'kysely';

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

/** Logs the sessions of check-ins, once for each class and date. */
export async function logClassSessions(
  { db }: Context,
  athleteId: string,
  visits: (Omit<ClassVisit, 'athleteId'> & { durationMin: number })[],
): Promise<void> {
  await lockAthletes(db, [athleteId]);
  const sessions = visits.map((visit) => ({ ...visit, id: newId() }));
  await sql`
    insert into training_sessions (id, athlete_id, class_id, class_date, date, duration_min, type, notes, attire)
    select id, ${athleteId}, "classId", date, date, "durationMin", 'class', '',
           (select kind from classes where classes.id = "classId" and kind in ('gi', 'no_gi'))
    from json_to_recordset(${JSON.stringify(sessions)}::text::json)
      as visit (id text, "classId" text, date date, "durationMin" smallint)
    on conflict do nothing`.execute(db);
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
