import { addMinutes } from 'date-fns/addMinutes';

import { DAY_MS } from './calendar';
import { distanceKm, type Point } from './geo';

export const ATTENDANCE_STATUSES = ['confirmed', 'checked_in', 'absent'] as const;
export type AttendanceStatus = (typeof ATTENDANCE_STATUSES)[number];

export const CHECK_IN_MARGIN_MIN = 30;
export const CHECK_IN_RADIUS_M = 100;
export const CORRECTION_DAYS = 14;

/** Both instants are inside the window. */
export interface CheckInWindow {
  opensAt: string;
  closesAt: string;
}

export function checkInWindow(start: Date, durationMin: number): CheckInWindow {
  const after = (minutes: number) => addMinutes(start, minutes).toISOString();
  return { opensAt: after(-CHECK_IN_MARGIN_MIN), closesAt: after(durationMin + CHECK_IN_MARGIN_MIN) };
}

type WindowPhase = 'early' | 'open' | 'closed';

export function windowPhase({ opensAt, closesAt }: CheckInWindow, now: Date): WindowPhase {
  if (now < new Date(opensAt)) return 'early';
  return now > new Date(closesAt) ? 'closed' : 'open';
}

/** Check-in stays open for a while after this. */
export function hasEnded({ startAt, durationMin }: { startAt: string; durationMin: number }, now: Date): boolean {
  return now >= addMinutes(startAt, durationMin);
}

/** When staff may tick a class's list: through its check-in, and then to correct it. */
export function correctionWindow({ opensAt, closesAt }: CheckInWindow): CheckInWindow {
  return { opensAt, closesAt: new Date(Date.parse(closesAt) + CORRECTION_DAYS * DAY_MS).toISOString() };
}

/** The status of someone on a lesson's list. Nobody is absent from a lesson that was cancelled. */
export function attendanceStatus(
  isCheckedIn: boolean,
  lesson: CheckInWindow & { isCancelled: boolean },
  now: Date,
): AttendanceStatus {
  if (isCheckedIn) return 'checked_in';
  return windowPhase(lesson, now) === 'closed' && !lesson.isCancelled ? 'absent' : 'confirmed';
}

/** How many whole metres away a student is, if that is too far to check in. */
export function metresTooFar(student: Point, academy: Point): number | null {
  // To the millimetre first, so that rounding error does not refuse exactly 100 m.
  const metres = Math.ceil(Math.round(distanceKm(student, academy) * 1e6) / 1000);
  return metres > CHECK_IN_RADIUS_M ? metres : null;
}
