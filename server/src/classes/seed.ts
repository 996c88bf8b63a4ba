import { windowPhase } from '@jiu-jitsu/domain/attendance';
import { isoWeekday, shiftDays } from '@jiu-jitsu/domain/calendar';
import { datesFrom, lessonOn, timeLesson } from '@jiu-jitsu/domain/timetable';
import { sql } from 'kysely';

import { academiesWithHistory } from '../academies/seed';
import type { AcademyRow } from '../academies/tables';
import { bulkInsert } from '../db/bulkInsert';
import type { World } from '../seed/world';
import { dateIn, zoneNamed } from '../timeZones';
import type { AttendanceRow, ClassRow, LessonRow } from './tables';

type Seeding = Pick<World, 'db' | 'now' | 'random'>;

const TIMETABLE = [
  { weekday: 1, startTime: '19:00', durationMin: 90, title: 'Fundamentals', kind: 'gi' },
  { weekday: 2, startTime: '07:00', durationMin: 60, title: 'Morning drills', kind: 'gi' },
  { weekday: 2, startTime: '19:30', durationMin: 90, title: 'No-gi', kind: 'no_gi' },
  { weekday: 3, startTime: '17:30', durationMin: 45, title: 'Kids', kind: 'children' },
  { weekday: 3, startTime: '19:00', durationMin: 90, title: 'Fundamentals', kind: 'gi' },
  { weekday: 4, startTime: '18:15', durationMin: 60, title: 'Women’s class', kind: 'women_only' },
  { weekday: 4, startTime: '19:30', durationMin: 90, title: 'Advanced gi', kind: 'gi' },
  { weekday: 5, startTime: '18:30', durationMin: 60, title: 'Competition rounds', kind: 'no_gi' },
  { weekday: 6, startTime: '10:00', durationMin: 120, title: 'Open mat', kind: 'open_mat' },
] as const;
const MAT_HOLDS = 50;
const ATTENDANCE_DAYS = 28;
const HOLIDAY_IN_DAYS = 17;

export function madeUpClasses({ random }: Seeding, academyId: string, instructorIds: string[]): ClassRow[] {
  return TIMETABLE.map((slot) => ({
    ...slot,
    id: random.id(),
    academyId,
    welcomesVisitors: slot.kind !== 'children' && random.chance(0.8),
    instructorId: random.pick(instructorIds),
    removedAt: null,
  }));
}

/** The last `days` of attendance, and confirmations for the coming week. Each class has its regulars. */
export async function seedAttendance(
  { db, now, random }: Seeding,
  academy: AcademyRow,
  classes: ClassRow[],
  memberIds: string[],
  days: number,
): Promise<void> {
  const lessons: LessonRow[] = [];
  const attendance: AttendanceRow[] = [];
  const dates = datesFrom(shiftDays(dateIn(academy.timeZone, now), -days), days + 7);
  const share = Math.min(0.2, MAT_HOLDS / memberIds.length);
  for (const weekly of classes) {
    const regulars = memberIds.filter(() => random.chance(share));
    for (const date of dates.filter((each) => isoWeekday(each) === weekly.weekday)) {
      const lesson = timeLesson(lessonOn(weekly, date), [], zoneNamed(academy.timeZone));
      const isOver = windowPhase(lesson, now) === 'closed';
      lessons.push({ ...lessonOn(weekly, date), academyId: academy.id });
      for (const memberId of regulars.filter(() => random.chance(0.8))) {
        const checkedInAt = isOver && random.chance(0.9) ? new Date(lesson.startAt) : null;
        attendance.push({
          classId: weekly.id,
          date,
          memberId,
          hasConfirmed: true,
          checkedInAt,
          isOwnVisit: false,
          loggedFor: null,
        });
      }
    }
  }
  await bulkInsert(db, 'lessons', lessons);
  await bulkInsert(db, 'attendance', attendance);
}

export async function seedClasses(world: World): Promise<void> {
  const { db, now, random } = world;
  const teaching = await db
    .selectFrom('academyInstructors')
    .select(['academyId', sql<string[]>`array_agg(athlete_id order by position)`.as('instructorIds')])
    .where('isAccepted', '=', true)
    .groupBy('academyId')
    .orderBy('academyId')
    .execute();
  const classes = teaching.flatMap(({ academyId, instructorIds }) => madeUpClasses(world, academyId, instructorIds));
  await bulkInsert(db, 'classes', classes);

  for (const { academy, memberIds } of await academiesWithHistory(world)) {
    const ownClasses = classes.filter(({ academyId }) => academyId === academy.id);
    await seedAttendance(world, academy, ownClasses, memberIds, ATTENDANCE_DAYS);
    const firstDate = shiftDays(dateIn(academy.timeZone, now), HOLIDAY_IN_DAYS);
    const holiday = { firstDate, fromTime: '00:00', lastDate: shiftDays(firstDate, 2), note: 'A made-up holiday' };
    await db
      .insertInto('closures')
      .values({ id: random.id(), academyId: academy.id, ...holiday })
      .execute();
  }
  // The training logs are seeded from this.
  await sql`
    update attendance set logged_for = athlete_id from members
    where members.id = member_id and checked_in_at is not null`.execute(db);
}
