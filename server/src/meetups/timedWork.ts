import { awaitedSides, resultDeadline, SIDES } from '@jiu-jitsu/domain/meetups';
import { sql } from 'kysely';

import { visibleTo } from '../athletes/visibility';
import { inTransaction } from '../db/transaction';
import type { Context } from '../services';
import { announce, publishUpdate } from './announce';
import { atMoment } from './status';
import { changeMeetup } from './store';
import type { MeetupRow } from './tables';

const BATCH_SIZE = 50;
const BATCHES_PER_SWEEP = 20;

/** Whether neither party is blocked by the other, suspended or deleted. */
const partiesSeeEachOther = sql<boolean>`(
  select count(*) = 2 from athletes
  where athletes.id in (meetups.from_id, meetups.to_id) and ${visibleTo(sql.ref('meetups.from_id'))})`;

async function settle(context: Context, stored: MeetupRow & { isSeen: boolean }): Promise<void> {
  const { now } = context;
  const isReminderDue = stored.remindAt !== null && stored.remindAt <= now;
  const meetup = await changeMeetup(context, atMoment(stored, now), isReminderDue ? { remindAt: null } : {});
  const { kind, status } = meetup;
  if (!stored.isSeen) return;

  if (status === 'expired' || status === 'completed') await announce(context, meetup, `${kind}_${status}`, SIDES);
  else if (isReminderDue && now < meetup.startAt) await announce(context, meetup, `${kind}_reminder`, SIDES);
  else if (isReminderDue && now >= resultDeadline(meetup)) {
    await announce(context, meetup, 'challenge_result_reminder', awaitedSides(meetup));
  } else await publishUpdate(context, meetup);
}

/** Stores what time has done and tells the parties. Each server takes rows that no other holds. */
export async function settleDueMeetups(context: Context): Promise<void> {
  for (let batch = 0; batch < BATCHES_PER_SWEEP; batch++) {
    const settled = await inTransaction(context.db, async (db) => {
      const due = await db
        .selectFrom('meetups')
        .selectAll()
        .select(partiesSeeEachOther.as('isSeen'))
        .where('dueAt', '<=', context.now)
        .orderBy('dueAt')
        .limit(BATCH_SIZE)
        .forNoKeyUpdate()
        .skipLocked()
        .execute();
      for (const meetup of due) await settle({ ...context, db }, meetup);
      return due.length;
    });
    if (settled < BATCH_SIZE) return;
  }
}
