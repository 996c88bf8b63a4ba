import { DAY_MS, type CalendarDate } from '@jiu-jitsu/domain/calendar';
import { timeLesson } from '@jiu-jitsu/domain/timetable';
import { sql } from 'kysely';

import type { Db } from '../db/database';
import { dateIn, zoneNamed } from '../timeZones';
import { attendedLessons } from './history';

/** The lessons that the athlete has confirmed and that start from `from` up to `to`, by time. */
export async function confirmedLessons(db: Db, athleteId: string, { from, to }: { from: Date; to: Date }) {
  // No zone is more than a day from UTC.
  const dateNear = (instant: Date, days: number): CalendarDate =>
    dateIn('UTC', new Date(instant.getTime() + days * DAY_MS));
  const [first, last] = [dateNear(from, -1), dateNear(to, 1)];
  const stored = await attendedLessons(db)
    .innerJoin('members', 'members.id', 'memberId')
    .innerJoin('academies', 'academies.id', 'lessons.academyId')
    .selectAll('lessons')
    .select(['academies.name', 'lat', 'lng', 'timeZone'])
    .where((row) => row.and({ athleteId, hasConfirmed: true }))
    .where((row) => row.between('attendance.date', first, last))
    .execute();
  if (stored.length === 0) return [];

  const closures = await db
    .selectFrom('closures')
    .selectAll()
    .where(sql<boolean>`academy_id = any(${[...new Set(stored.map(({ academyId }) => academyId))]})`)
    .where('lastDate', '>=', first)
    .execute();
  return stored
    .map(({ academyId, name, lat, lng, timeZone, ...row }) => {
      const closed = closures.filter((closure) => closure.academyId === academyId);
      const lesson = timeLesson(row, closed, zoneNamed(timeZone));
      const academy = { id: academyId, name, lat, lng, timeZone };
      return { ...lesson, isCancelled: lesson.isCancelled || lesson.isDropped, academy };
    })
    .filter(({ startAt }) => new Date(startAt) >= from && new Date(startAt) < to)
    .sort((earlier, later) => Date.parse(earlier.startAt) - Date.parse(later.startAt));
}
