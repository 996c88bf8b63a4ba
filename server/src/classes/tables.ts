import type { CalendarDate } from '@jiu-jitsu/domain/calendar';

interface ClassDetails {
  academyId: string;
  title: string;
  startTime: string;
  durationMin: number;
  instructorId: string | null;
}

export interface ClassRow extends ClassDetails {
  id: string;
  weekday: number;
  removedAt: Date | null;
}

export interface LessonRow extends ClassDetails {
  classId: string;
  date: CalendarDate;
}

export interface AttendanceRow {
  classId: string;
  date: CalendarDate;
  athleteId: string;
  hasConfirmed: boolean;
  checkedInAt: Date | null;
}

declare module '../db/database' {
  interface Tables {
    classes: ClassRow;
    lessons: LessonRow;
    attendance: AttendanceRow;
  }
}
