import type { CalendarDate } from '@jiu-jitsu/domain/calendar';
import type { Closure, StoredLesson, TimetableClass } from '@jiu-jitsu/domain/schemas/classes';

export interface ClassRow extends TimetableClass {
  academyId: string;
  removedAt: Date | null;
}

export interface LessonRow extends StoredLesson {
  academyId: string;
}

export interface AttendanceRow {
  classId: string;
  date: CalendarDate;
  memberId: string;
  hasConfirmed: boolean;
  /** When the latest check-in or tick was made. */
  checkedInAt: Date | null;
  /** The athlete checked in, or was ticked under their account's name. So they came, even if a link is wrong. */
  isOwnVisit: boolean;
  /** The athlete whose log it has entered. It does so once, so a session that they deleted stays deleted. */
  loggedFor: string | null;
}

declare module '../db/database' {
  interface Tables {
    classes: ClassRow;
    lessons: LessonRow;
    closures: Closure & { academyId: string };
    attendance: AttendanceRow;
    unticks: Pick<AttendanceRow, 'classId' | 'date' | 'memberId'> & { untickedAt: Date };
  }
}
