import { windowPhase } from '@jiu-jitsu/domain/attendance';
import { isoWeekday, shiftDays } from '@jiu-jitsu/domain/calendar';
import { sql } from 'kysely';

import { academiesWithHistory } from '../academies/seed';
import type { AcademyRow } from '../academies/tables';
import { bulkInsert } from '../db/bulkInsert';
import type { World } from '../seed/world';
import { dateIn } from '../timeZones';
import { lessonOn, timeLesson } from './lessons';
import type { AttendanceRow, ClassRow, LessonRow } from './tables';

type Seeding = Pick<World, 'db' | 'now' | 'random'>;

const TIMETABLE = [
  { weekday: 1, startTime: '19:00', durationMin: 90, title: 'Fundamentals' },
  { weekday: 2, startTime: '07:00', durationMin: 60, title: 'Morning drills' },
  { weekday: 2, startTime: '19:30', durationMin: 90, title: 'No-gi' },
  { weekday: 3, startTime: '19:00', durationMin: 90, title: 'Fundamentals' },
  { weekday: 4, startTime: '19:30', durationMin: 90, title: 'Advanced gi' },
  { weekday: 5, startTime: '18:30', durationMin: 60, title: 'Competition rounds' },
  { weekday: 6, startTime: '10:00', durationMin: 120, title: 'Open mat' },
];
const MAT_HOLDS = 50;
const ATTENDANCE_DAYS = 28;

export function madeUpClasses({ random }: Seeding, academyId: string, instructorIds: string[]): ClassRow[] {
  return TIMETABLE.map((slot) => ({
    ...slot,
    id: random.id(),
    academyId,
    instructorId: random.pick(instructorIds),
    removedAt: null,
  }));
}

/** The last `days` of attendance, and confirmations for the coming week. */
export async function seedAttendance(
  { db, now, random }: Seeding,
  academy: AcademyRow,
  classes: ClassRow[],
  studentIds: string[],
  days: number,
): Promise<void> {
  const lessons: LessonRow[] = [];
  const attendance: AttendanceRow[] = [];
  const share = Math.min(0.2, MAT_HOLDS / studentIds.length);
  for (let offset = -days; offset < 7; offset++) {
    const date = shiftDays(dateIn(academy.timeZone, now), offset);
    for (const weekly of classes.filter(({ weekday }) => weekday === isoWeekday(date))) {
      const lesson = timeLesson(lessonOn(weekly, date), academy.timeZone);
      const isOver = windowPhase(lesson, now) === 'closed';
      lessons.push(lessonOn(weekly, date));
      for (const athleteId of studentIds.filter(() => random.chance(share))) {
        const checkedInAt = isOver && random.chance(0.9) ? new Date(lesson.startAt) : null;
        attendance.push({ classId: weekly.id, date, athleteId, hasConfirmed: true, checkedInAt });
      }
    }
  }
  await bulkInsert(db, 'lessons', lessons);
  await bulkInsert(db, 'attendance', attendance);
}

export async function seedClasses(world: World): Promise<void> {
  const { db } = world;
  const teaching = await db
    .selectFrom('academyInstructors')
    .select(['academyId', sql<string[]>`array_agg(athlete_id order by position)`.as('instructorIds')])
    .groupBy('academyId')
    .orderBy('academyId')
    .execute();
  const classes = teaching.flatMap(({ academyId, instructorIds }) => madeUpClasses(world, academyId, instructorIds));
  await bulkInsert(db, 'classes', classes);

  for (const { academy, memberIds } of await academiesWithHistory(world)) {
    const ownClasses = classes.filter(({ academyId }) => academyId === academy.id);
    await seedAttendance(world, academy, ownClasses, memberIds, ATTENDANCE_DAYS);
  }
}
