import { attendanceStatus, CORRECTION_DAYS, windowPhase } from '@jiu-jitsu/domain/attendance';
import { shiftDays, type CalendarDate } from '@jiu-jitsu/domain/calendar';
import { hasRole } from '@jiu-jitsu/domain/members';
import type { ScheduledLesson, Timetable, WeeklyClass } from '@jiu-jitsu/domain/schemas/classes';
import { datesFrom, lessonsOn, RECENT_DAYS, SPILL_OVER_DAYS, TIMETABLE_LIMITS } from '@jiu-jitsu/domain/timetable';
import { sql } from 'kysely';

import { mayBeNamed } from '../academies/lookup';
import type { AcademyRow } from '../academies/tables';
import type { RequestContext } from '../http/route';
import type { AcademyWithRole } from '../members/roles';
import { dateIn, zoneNamed } from '../timeZones';
import { instructorsOf, weeklyClasses } from './classes';
import { closuresFrom, HAS_CHECK_INS } from './lessons';
import type { ClassRow } from './tables';

export interface DateRange {
  first: CalendarDate;
  last: CalendarDate;
}
type Taught = Pick<ClassRow, 'instructorId'>;

/** The week that starts on `from`, or else the recent days and all that can be planned. */
export function rangeFrom({ now }: RequestContext, academy: AcademyRow, from: CalendarDate | undefined): DateRange {
  if (from) return { first: from, last: shiftDays(from, 6) };
  const today = dateIn(academy.timeZone, now);
  return { first: shiftDays(today, -RECENT_DAYS), last: shiftDays(today, TIMETABLE_LIMITS.daysAhead) };
}

/** What the athlete has done about the `lessons` row. */
export const ownAttendance = (athleteId: string) =>
  sql<'confirmed' | 'checked_in' | null>`(
    select case when checked_in_at is null then 'confirmed' else 'checked_in' end
    from members join attendance on member_id = members.id
    where (members.academy_id, members.athlete_id) = (lessons.academy_id, ${athleteId})
      and (attendance.class_id, attendance.date) = (lessons.class_id, lessons.date))`.as('own');

/** Those who may teach, and those who teach any of `taught`, unless the viewer may not see them. */
function namedInstructors(context: RequestContext, academy: AcademyRow, taught: Taught[]) {
  const ids = [...new Set([academy.ownerId, ...taught.flatMap(({ instructorId }) => instructorId ?? [])])];
  return context.db
    .selectFrom('athletes')
    .select(['id', 'displayName'])
    .where(sql<boolean>`id = any (${ids}::text[] || array${instructorsOf(context.db, academy.id)})`)
    .where(mayBeNamed(context, academy))
    .orderBy('displayName')
    .execute();
}

function withInstructor<Each extends Taught>(taught: Each, instructors: Timetable['instructors']) {
  const instructor = instructors.find(({ id }) => id === taught.instructorId);
  return { ...taught, instructorId: instructor?.id ?? null, instructorName: instructor?.displayName ?? null };
}

export async function presentClasses(context: RequestContext, academy: AcademyRow, classes: ClassRow[]) {
  const instructors = await namedInstructors(context, academy, classes);
  return classes.map((weekly): WeeklyClass => withInstructor(weekly, instructors));
}

export async function loadTimetable(
  context: RequestContext,
  academy: AcademyRow,
  range: DateRange,
): Promise<Timetable> {
  const { db, viewer } = context;
  const [classes, closures, lessons] = await Promise.all([
    weeklyClasses(db, academy.id),
    closuresFrom(db, academy.id, range.first),
    db
      .selectFrom('lessons')
      .selectAll()
      .select([HAS_CHECK_INS.as('hasCheckIns'), ownAttendance(viewer.id)])
      .where('academyId', '=', academy.id)
      .where((row) => row.between('date', range.first, range.last))
      .execute(),
  ]);
  const instructors = await namedInstructors(context, academy, [...classes, ...lessons]);
  return {
    classes: classes.map((weekly) => withInstructor(weekly, instructors)),
    closures,
    lessons: lessons.map((lesson) => withInstructor(lesson, instructors)),
    instructors,
  };
}

/** Seven days of lessons. Without `from` they start today, after any whose check-in is still open. */
export async function weekOfLessons(
  context: RequestContext,
  academy: AcademyWithRole,
  from: CalendarDate | undefined,
): Promise<ScheduledLesson[]> {
  const { now } = context;
  const today = dateIn(academy.timeZone, now);
  const spillOver = from ? 0 : SPILL_OVER_DAYS;
  const first = shiftDays(from ?? today, -spillOver);
  const timetable = await loadTimetable(context, academy, { first, last: shiftDays(from ?? today, 6) });
  const promisedFrom = shiftDays(today, hasRole(academy.role, 'coach') ? -CORRECTION_DAYS : -SPILL_OVER_DAYS);

  return lessonsOn(timetable, datesFrom(first, spillOver + 7), zoneNamed(academy.timeZone), promisedFrom)
    .filter((lesson) => from || lesson.date >= today || windowPhase(lesson, now) === 'open')
    .map((lesson) => ({
      ...withInstructor(lesson, timetable.instructors),
      ownStatus: lesson.own && attendanceStatus(lesson.own === 'checked_in', lesson, now),
    }));
}
