import type { Language } from '@jiu-jitsu/domain/languages';
import type { Notification, ReadMark } from '@jiu-jitsu/domain/schemas/notifications';

import { summarize, SUMMARY_COLUMNS } from '../athletes/summary';
import { visibleTo } from '../athletes/visibility';
import type { Db } from '../db/database';
import type { RequestContext } from '../http/route';
import { publish } from '../realtime/publish';

/** Newest first, without those from anyone whom the athlete may no longer see. */
export function notificationsOf(db: Db, athleteId: string) {
  return db
    .selectFrom('notifications')
    .innerJoin('athletes', 'athletes.id', 'actorId')
    .select([...SUMMARY_COLUMNS, 'position', 'kind', 'subjectId', 'isRead', 'notifications.createdAt'])
    .where('athleteId', '=', athleteId)
    .where(visibleTo(athleteId))
    .orderBy('position', 'desc');
}

type NotificationRow = Awaited<ReturnType<ReturnType<typeof notificationsOf>['executeTakeFirstOrThrow']>>;

export function presentNotification(row: NotificationRow, language: Language): Notification {
  const { position, kind, subjectId, isRead, createdAt } = row;
  const actor = summarize(row, language);
  return { id: String(position), position, kind, subjectId, actor, isRead, createdAt: createdAt.toISOString() };
}

/** Stops at `upTo`, so that a mark made offline leaves unread what has arrived since. */
export async function markRead(context: RequestContext, { upTo, subjectId, kinds }: ReadMark): Promise<void> {
  let update = context.db
    .updateTable('notifications')
    .set({ isRead: true })
    .where('athleteId', '=', context.viewer.id)
    .where((row) => row.not(row.ref('isRead')))
    .where('position', '<=', upTo);
  if (subjectId) update = update.where('subjectId', '=', subjectId);
  if (kinds) update = update.where('kind', 'in', kinds);

  const { numUpdatedRows } = await update.executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) await publish(context, [context.viewer.id], { type: 'notification:update' });
}
