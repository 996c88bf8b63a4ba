import { windowPhase } from '@jiu-jitsu/domain/attendance';
import { shiftDays } from '@jiu-jitsu/domain/calendar';
import type { NotificationKind } from '@jiu-jitsu/domain/notifications';
import { SPILL_OVER_DAYS, timeLesson, type Lesson } from '@jiu-jitsu/domain/timetable';
import { sql } from 'kysely';

import type { AcademyRow } from '../academies/tables';
import { staffIds } from '../members/roles';
import { pushService } from '../notifications/pushService';
import { publish } from '../realtime/publish';
import type { Context } from '../services';
import { dateIn, zoneNamed } from '../timeZones';
import { closuresFrom } from './lessons';

type AwaitedLesson = Lesson & { athleteIds: string[] };

/** The lessons that are not over, each with the athletes who have confirmed it and are yet to check in. */
async function awaitedLessons({ db, now }: Context, academy: AcademyRow): Promise<AwaitedLesson[]> {
  const from = shiftDays(dateIn(academy.timeZone, now), -SPILL_OVER_DAYS);
  const closures = await closuresFrom(db, academy.id, from);
  const stored = await db
    .selectFrom('lessons')
    .selectAll()
    .select(
      sql<string[]>`array(
        select athlete_id from attendance join members on members.id = member_id
        where (attendance.class_id, attendance.date) = (lessons.class_id, lessons.date)
          and checked_in_at is null and athlete_id is not null)`.as('athleteIds'),
    )
    .where('academyId', '=', academy.id)
    .where('date', '>=', from)
    .execute();
  return stored
    .filter(({ athleteIds }) => athleteIds.length > 0)
    .map((lesson) => timeLesson(lesson, closures, zoneNamed(academy.timeZone)))
    .filter((lesson) => windowPhase(lesson, now) !== 'closed');
}

const isOff = ({ isCancelled, isDropped }: Lesson) => isCancelled || isDropped;

function changeBetween(before: Lesson, after: Lesson): NotificationKind | null {
  if (isOff(before)) return isOff(after) ? null : 'lesson_restored';
  if (isOff(after)) return after.cancelNote ? 'lesson_cancelled_with_note' : 'lesson_cancelled';
  if (before.startTime !== after.startTime) return 'lesson_moved';
  if (before.instructorId !== after.instructorId) return 'lesson_instructor_changed';
  const details = ['title', 'durationMin', 'kind', 'welcomesVisitors'] as const;
  return details.some((detail) => before[detail] !== after[detail]) ? 'lesson_changed' : null;
}

/** Tells whoever confirmed what became of their lessons, and has open timetables fetched again. */
async function announce(
  context: Context,
  academy: AcademyRow,
  before: AwaitedLesson[],
  after: Lesson[],
): Promise<void> {
  const afterById = new Map(after.map((lesson) => [lesson.id, lesson]));
  const notices = before.flatMap((old) => {
    const lesson = afterById.get(old.id) ?? { ...old, isDropped: true };
    const kind = changeBetween(old, lesson);
    const { classId, title, date, startTime: time, cancelNote } = lesson;
    const place = { academyId: academy.id, academy: academy.name, timeZone: academy.timeZone };
    const details = { ...place, title, date, time, note: cancelNote ?? undefined };
    return kind ? old.athleteIds.map((userId) => ({ userId, kind, subjectId: classId, details })) : [];
  });
  await pushService(context).notifyMany(notices);
  const watching = [...(await staffIds(context.db, academy)), ...notices.map(({ userId }) => userId)];
  await publish(context, watching, { type: 'timetable:update' });
}

/** Every change to a timetable runs through this, so that nobody who confirmed goes untold. */
export async function changeTimetable<Result>(context: Context, academy: AcademyRow, change: () => Promise<Result>) {
  const before = await awaitedLessons(context, academy);
  const result = await change();
  await announce(context, academy, before, await awaitedLessons(context, academy));
  return result;
}

export async function announceLastLessons(context: Context, academy: AcademyRow): Promise<void> {
  await announce(context, academy, await awaitedLessons(context, academy), []);
}
