import { isOpen, OPEN_STATUSES } from '@jiu-jitsu/domain/meetups';

import type { AthleteRow } from '../athletes/tables';
import { publish } from '../realtime/publish';
import type { Context } from '../services';
import { atMoment } from './status';
import { changeMeetup } from './store';

/**
 * Cancels the athlete's unfinished meetups, or only those with `otherId`, and gives their parties.
 * It notifies nobody, since any word of it would give a block away.
 */
async function cancelUnfinished(context: Context, athleteId: string, otherId?: string): Promise<(string | null)[]> {
  let query = context.db.selectFrom('meetups').selectAll().where('status', 'in', OPEN_STATUSES);
  for (const id of otherId ? [athleteId, otherId] : [athleteId]) {
    query = query.where((row) => row('fromId', '=', id).or('toId', '=', id));
  }
  const stored = await query.orderBy('id').forNoKeyUpdate().execute();
  for (const row of stored) {
    // One that time has already finished keeps that ending.
    const meetup = atMoment(row, context.now);
    await changeMeetup(context, meetup, isOpen(meetup.status) ? { status: 'cancelled' } : {});
  }
  return [...new Set(stored.flatMap(({ fromId, toId }) => [fromId, toId]))];
}

export async function partAfterBlock(context: Context, blockerId: string, blockedId: string): Promise<void> {
  if (blockerId === blockedId) return;
  await cancelUnfinished(context, blockerId, blockedId);
  const met = await context.db
    .selectFrom('meetups')
    .select('id')
    .where((row) =>
      row.or([row.and({ fromId: blockerId, toId: blockedId }), row.and({ fromId: blockedId, toId: blockerId })]),
    )
    .limit(1)
    .executeTakeFirst();
  // Only for a pair that has met: to a stranger, even a bare event would be a sign.
  if (met) await publish(context, [blockerId, blockedId], { type: 'resync' });
}

/** Erases what the athlete wrote and the places that they chose. The other party keeps the rest. */
export async function partAtDeletion(context: Context, { id }: AthleteRow): Promise<void> {
  const { db } = context;
  await publish(context, await cancelUnfinished(context, id), { type: 'resync' });
  await db
    .deleteFrom('meetups')
    .where((row) =>
      row.or([row('fromId', '=', id).and('toId', 'is', null), row('toId', '=', id).and('fromId', 'is', null)]),
    )
    .execute();
  await db
    .updateTable('meetups')
    .set({ placeLat: null, placeLng: null, placeLabel: '', note: '', prize: null, fromMethod: '', fromNote: '' })
    .where('fromId', '=', id)
    .execute();
  await db.updateTable('meetups').set({ toMethod: '', toNote: '' }).where('toId', '=', id).execute();
}
