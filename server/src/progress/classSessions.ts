import type { CalendarDate } from '@jiu-jitsu/domain/calendar';
import { sql } from 'kysely';

import { lockAthletes } from '../athletes/lookup';
import { newId } from '../db/ids';
import type { Context } from '../services';
import { recountStreaks } from './totals';

interface ClassVisit {
  classId: string;
  /** The class's own date, wherever the student lives. */
  date: CalendarDate;
}

/** Logs the sessions of check-ins, once for each class and date. */
export async function logClassSessions(
  { db }: Context,
  athleteId: string,
  visits: (ClassVisit & { durationMin: number })[],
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

/** Takes back the sessions of check-ins, but for those on which the athlete has written notes. */
export async function unlogClassSessions({ db }: Context, athleteId: string, visits: ClassVisit[]): Promise<void> {
  await lockAthletes(db, [athleteId]);
  await sql`
    delete from training_sessions
    using json_to_recordset(${JSON.stringify(visits)}::text::json) as visit ("classId" text, date date)
    where athlete_id = ${athleteId} and class_id = "classId" and class_date = visit.date and notes = ''`.execute(db);
  await recountStreaks(db, athleteId);
}
