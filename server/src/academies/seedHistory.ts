import { windowPhase } from '@jiu-jitsu/domain/attendance';
import { dateIn, isoWeekday, shiftDays } from '@jiu-jitsu/domain/calendar';
import { dueDate, periodOf, shiftMonths } from '@jiu-jitsu/domain/fees';
import { currencyOf } from '@jiu-jitsu/domain/money';

import { bulkInsert } from '../db/bulkInsert';
import type { Tables } from '../db/database';
import { findCity } from '../regions/gazetteer';
import type { World } from '../seed/world';
import { lessonOn, timeLesson } from './lessons';
import type { AcademyRow, AttendanceRow, ClassRow, FeeTermsRow, LessonRow } from './tables';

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
const AMOUNTS = [89.9, 120, 149.9];
const DUE_DAYS = [1, 5, 10, 15, 31];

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

/** Fees for the last `months`, raised once a year and mostly paid. */
export async function seedFees(
  { db, now, random }: Seeding,
  academy: AcademyRow,
  memberIds: string[],
  months: number,
): Promise<void> {
  const today = dateIn(academy.timeZone, now);
  const ago = (count: number) => shiftMonths(periodOf(today), -count);
  const currency = currencyOf(findCity(academy.cityId)?.countryId ?? '');
  const terms: FeeTermsRow[] = [];
  const payments: Tables['feePayments'][] = [];

  for (const memberId of memberIds) {
    const member = { academyId: academy.id, memberId };
    const dueDay = random.pick(DUE_DAYS);
    for (let since = months; since > 0; since -= 12) {
      const endsBefore = since > 12 ? ago(since - 12) : null;
      terms.push({ ...member, startsIn: ago(since), endsBefore, amount: random.pick(AMOUNTS), currency, dueDay });
    }
    for (let count = months; count >= 0; count--) {
      const due = dueDate(ago(count), dueDay);
      if (!random.chance(count > 0 ? 0.97 : 0.5)) continue;
      payments.push({ ...member, period: ago(count), paidAt: due < today ? new Date(due) : now });
    }
  }
  await bulkInsert(db, 'feeTerms', terms);
  await bulkInsert(db, 'feePayments', payments);
}
