import { sql } from 'kysely';

import { meetupsOf, type PartyContext } from '../meetups/lookup';
import { statusAtSql } from '../meetups/status';

const MOST_MEETUPS = 200;

/** An invite has no stored `completed_at` until the timed work has reached it. */
export const completedAtSql = sql<Date>`coalesce(
  meetups.completed_at, meetups.start_at + meetups.duration_min * interval '1 minute')`;

/** The viewer's latest completed meetups, with the partner joined as `athletes`. */
export function completedMeetups({ db, viewer, now }: PartyContext) {
  return meetupsOf(db, viewer.id)
    .where(statusAtSql(now), '=', 'completed')
    .orderBy(completedAtSql, 'desc')
    .limit(MOST_MEETUPS);
}
