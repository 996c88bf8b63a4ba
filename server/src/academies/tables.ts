import type { CalendarDate } from '@jiu-jitsu/domain/calendar';
import type { Period } from '@jiu-jitsu/domain/fees';

export interface AcademyRow {
  id: string;
  ownerId: string;
  name: string;
  /** See `nameWordsOf`. */
  nameWords: string;
  description: string;
  lat: number;
  lng: number;
  cityId: string;
  timeZone: string;
  createdAt: Date;
}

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

export interface FeeTermsRow {
  academyId: string;
  memberId: string;
  startsIn: Period;
  endsBefore: Period | null;
  amount: number;
  currency: string;
  dueDay: number;
}

declare module '../db/database' {
  interface Tables {
    academies: AcademyRow;
    follows: { academyId: string; athleteId: string; createdAt: Date };
    academyPhotos: { photoId: string; academyId: string; position: number };
    academyInstructors: { academyId: string; athleteId: string; position: number };
    classes: ClassRow;
    lessons: LessonRow;
    attendance: AttendanceRow;
    feeTerms: FeeTermsRow;
    feePayments: { academyId: string; period: Period; memberId: string; paidAt: Date };
  }
}
