import {
  endOf,
  isOpen,
  nextLapse,
  RESULT_WINDOW_HOURS,
  resultDeadline,
  statusAt,
  type MeetupStatus,
} from '@jiu-jitsu/domain/meetups';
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
    when meetups.from_verdict is null and meetups.to_verdict is null
      and meetups.start_at + ${sql.lit(RESULT_WINDOW_HOURS)} * interval '1 hour' <= ${now} then 'expired'
    else 'awaiting_result' end)`;
}

/** The next lapse. A challenge that holds a result never lapses, so its one reminder is due instead. */
export function dueAtOf(meetup: MeetupRow): Date | null {
  return nextLapse(meetup)?.at ?? (isOpen(meetup.status) && !meetup.reminded ? resultDeadline(meetup) : null);
}
