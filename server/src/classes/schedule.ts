import { attendanceStatus, windowPhase } from '@jiu-jitsu/domain/attendance';
import { isoWeekday, shiftDays, type CalendarDate } from '@jiu-jitsu/domain/calendar';
import type { ScheduledLesson } from '@jiu-jitsu/domain/schemas/classes';

import { mayBeNamed } from '../academies/lookup';
import type { AcademyRow } from '../academies/tables';
import type { RequestContext } from '../http/route';
import { dateIn } from '../timeZones';
import { weeklyClasses } from './classes';
import { lessonOn, timeLesson } from './lessons';
import type { LessonRow } from './tables';

const WEEK = [0, 1, 2, 3, 4, 5, 6];
// A class of the longest duration that starts late can still be open two dates later.
const SPILLING_OVER = [-2, -1];

const idOf = ({ classId, date }: Pick<LessonRow, 'classId' | 'date'>) => `${classId}:${date}`;

/** Adds each instructor's name, and leaves out an instructor whom the viewer may not see. */
export async function withInstructors<Taught extends { instructorId: string | null }>(
  context: RequestContext,
  academy: AcademyRow,
  taught: Taught[],
): Promise<(Taught & { instructorName: string | null })[]> {
  const ids = new Set(taught.map(({ instructorId }) => instructorId ?? academy.ownerId));
  const instructors = await context.db
    .selectFrom('athletes')
    .select(['id', 'displayName'])
    .where('id', 'in', [academy.ownerId, ...ids])
    .where(mayBeNamed(context, academy))
    .execute();
  return taught.map((each) => {
    const instructor = instructors.find(({ id }) => id === each.instructorId);
    return { ...each, instructorId: instructor?.id ?? null, instructorName: instructor?.displayName ?? null };
  });
}

/**
 * Seven days of lessons. Without `from` they start today, after any whose check-in is still open.
 * Past days hold only the lessons that somebody confirmed or attended.
 */
export async function weekOfLessons(
  context: RequestContext,
  academy: AcademyRow,
  from: CalendarDate | undefined,
): Promise<ScheduledLesson[]> {
  const { db, viewer, now } = context;
  const today = dateIn(academy.timeZone, now);
  const dates = (from ? WEEK : [...SPILLING_OVER, ...WEEK]).map((days) => shiftDays(from ?? today, days));

  const stored = await db
    .selectFrom('lessons')
    .leftJoin('attendance', (join) =>
      join
        .onRef('attendance.classId', '=', 'lessons.classId')
        .onRef('attendance.date', '=', 'lessons.date')
        .on('athleteId', '=', viewer.id),
    )
    .selectAll('lessons')
    .select(['athleteId', 'checkedInAt'])
    .where('academyId', '=', academy.id)
    .where('lessons.date', 'in', dates)
    .execute();
  const storedById = new Map(stored.map((lesson) => [idOf(lesson), lesson]));

  const classes = await weeklyClasses(db, academy.id);
  const promised = dates.flatMap((date) => {
    const weekday = isoWeekday(date);
    return classes.filter((weekly) => weekly.weekday === weekday).map((weekly) => lessonOn(weekly, date));
  });

  const lessons = [...stored, ...promised.filter((lesson) => !storedById.has(idOf(lesson)))]
    .map((row) => {
      const lesson = timeLesson(row, academy.timeZone);
      const own = storedById.get(idOf(row));
      const ownStatus = own?.athleteId ? attendanceStatus(own.checkedInAt !== null, lesson, now) : null;
      return { ...lesson, id: idOf(row), ownStatus };
    })
    .filter((each) => each.date >= today || windowPhase(each, now) === 'open' || (from && storedById.has(each.id)))
    .sort((first, second) => (first.startAt + first.id < second.startAt + second.id ? -1 : 1));
  return withInstructors(context, academy, lessons);
}
