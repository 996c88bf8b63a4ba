import { attendanceStatus } from '@jiu-jitsu/domain/attendance';
import { shiftDays, type CalendarDate } from '@jiu-jitsu/domain/calendar';
import { checkExportRange, lessonId, timeLesson, TIMETABLE_LIMITS } from '@jiu-jitsu/domain/timetable';

import type { AcademyRow } from '../academies/tables';
import type { CsvRows } from '../csv';
import { refuseProblems } from '../http/errors';
import type { RequestContext } from '../http/route';
import { beltName } from '../members/import/vocabulary';
import { inNameOrder } from '../members/lookup';
import { dateIn, zoneNamed } from '../timeZones';
import { textOf } from '../translations';
import { entriesIn } from './classLists';
import { closuresFrom } from './lessons';

const HEADINGS = [
  'attendance.columns.date',
  'classes.startTime',
  'attendance.columns.class',
  'members.fields.name',
  'members.fields.belt',
  'attendance.columns.membership',
  'attendance.history',
];
const MEMBERSHIPS = { active: 'members.roles.member', visitor: 'attendance.visitor', left: 'attendance.formerMember' };

/** A line for each person at each lesson that was held. Without dates it covers the last 30 days. */
export async function attendanceCsv(
  context: RequestContext,
  academy: AcademyRow,
  { from, to }: { from?: CalendarDate; to?: CalendarDate },
): Promise<CsvRows> {
  const { db, now, language } = context;
  const last = to ?? dateIn(academy.timeZone, now);
  const first = from ?? shiftDays(last, -TIMETABLE_LIMITS.usualCsvDays);
  refuseProblems({ to: checkExportRange(first, last) });

  const closures = await closuresFrom(db, academy.id, first);
  const stored = await db
    .selectFrom('lessons')
    .selectAll()
    .where('academyId', '=', academy.id)
    .where((row) => row.between('date', first, last))
    .execute();
  const lessons = new Map(stored.map((row) => [lessonId(row), timeLesson(row, closures, zoneNamed(academy.timeZone))]));
  const entries = entriesIn(context, academy.id, { first, last })
    .innerJoin('members', 'members.id', 'memberId')
    .select(['lessons.classId', 'lessons.date', 'checkedInAt', 'name', 'belt', 'status'])
    .orderBy('lessons.date')
    .orderBy('startTime')
    .orderBy('lessons.classId');

  const text = (key: string) => textOf(language, key);
  const lines = (await inNameOrder(entries, null).execute()).flatMap((entry) => {
    const lesson = lessons.get(lessonId(entry));
    if (!lesson || (lesson.isCancelled && !entry.checkedInAt)) return [];
    const attendance = attendanceStatus(entry.checkedInAt !== null, lesson, now);
    const belt = entry.belt && beltName(entry.belt, language);
    const statuses = [MEMBERSHIPS[entry.status], `attendance.status.${attendance}`].map(text);
    return [[lesson.date, lesson.startTime, lesson.title, entry.name, belt, ...statuses]];
  });
  return [HEADINGS.map(text), ...lines];
}
