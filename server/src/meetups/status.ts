import {
  endOf,
  isOpen,
  nextLapse,
  OPEN_STATUSES,
  RESULT_WINDOW_HOURS,
  REMINDER_HOURS,
  statusAt,
  type MeetupStatus,
} from '@jiu-jitsu/domain/meetups';
import { subHours } from 'date-fns/subHours';
import { sql, type RawBuilder } from 'kysely';

import type { MeetupRow } from './tables';

/** The row with the `status` and `completedAt` that are true at `now`. */
export function atMoment<Row extends MeetupRow>(meetup: Row, now: Date): Row {
  const status = statusAt(meetup, now);
  return { ...meetup, status, completedAt: status === 'completed' ? (meetup.completedAt ?? endOf(meetup)) : null };
}

/** The domain's `statusAt`, for filtering rows of `meetups`. */
export function statusAtSql(now: Date): RawBuilder<MeetupStatus> {
  return sql<MeetupStatus>`(case
    when meetups.start_at > ${now} then meetups.status
    when meetups.status = 'pending' then 'expired'
    when meetups.status not in ('accepted', 'awaiting_result') then meetups.status
    when meetups.kind = 'invite' then
      case when meetups.start_at + meetups.duration_min * interval '1 minute' <= ${now} then 'completed' else 'accepted' end
    when coalesce(meetups.from_verdict, meetups.to_verdict, 'not_held') = 'not_held'
      and meetups.start_at + ${sql.lit(RESULT_WINDOW_HOURS)} * interval '1 hour' <= ${now} then 'expired'
    when meetups.settle_by <= ${now} then 'expired'
    else 'awaiting_result' end)`;
}

/** Whether a row of `meetups` is under way or still to come. A dispute is so until its days are over. */
export function isCurrentSql(now: Date): RawBuilder<boolean> {
  const open = sql.join(OPEN_STATUSES.map((status) => sql.lit(status)));
  return sql<boolean>`(meetups.status in (${open}) and ${statusAtSql(now)} in (${open})
    and (meetups.settle_by is null or meetups.settle_by > ${now}))`;
}

/** The next lapse or reminder. */
export function dueAtOf(meetup: MeetupRow): Date | null {
  const lapseAt = nextLapse(meetup)?.at ?? null;
  const remindAt = isOpen(meetup.status) ? meetup.remindAt : null;
  return remindAt && (!lapseAt || remindAt < lapseAt) ? remindAt : lapseAt;
}

/** The columns of a meetup whose start both agree to at `now`. One agreed at short notice needs no reminder. */
export function agreedColumns(startAt: Date, now: Date) {
  const remindAt = subHours(startAt, REMINDER_HOURS);
  return { startAt, agreedStartAt: startAt, remindAt: remindAt > now ? remindAt : null, rescheduled: false };
}

/** Whether a row of `meetups` is pending or accepted, and has not started. */
export function isUnstartedSql(now: Date): RawBuilder<boolean> {
  return sql<boolean>`(meetups.status in ('pending', 'accepted') and meetups.start_at > ${now})`;
}
