import { awaitedSides, resultDeadline, SIDES } from '@jiu-jitsu/domain/meetups';

import { inTransaction } from '../db/transaction';
import type { Context } from '../services';
import { announce, publishUpdate } from './announce';
import { atMoment } from './status';
import { changeMeetup } from './store';
import type { MeetupRow } from './tables';

const BATCH_SIZE = 50;
const BATCHES_PER_SWEEP = 20;

async function settle(context: Context, stored: MeetupRow): Promise<void> {
  const current = atMoment(stored, context.now);
  const { kind, status } = current;
  const isReminderDue = ['awaiting_result', 'disputed'].includes(status) && resultDeadline(current) <= context.now;
  const meetup = await changeMeetup(context, current, { reminded: isReminderDue });

  if (isReminderDue) await announce(context, meetup, 'challenge_result_reminder', awaitedSides(meetup));
  else if (status === 'expired' || status === 'completed') await announce(context, meetup, `${kind}_${status}`, SIDES);
  else await publishUpdate(context, meetup);
}

/** Stores what time has done and tells the parties. Each server takes rows that no other holds. */
export async function settleDueMeetups(context: Context): Promise<void> {
  for (let batch = 0; batch < BATCHES_PER_SWEEP; batch++) {
    const settled = await inTransaction(context.db, async (db) => {
      const due = await db
        .selectFrom('meetups')
        .selectAll()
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
