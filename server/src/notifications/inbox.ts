import type { Language } from '@jiu-jitsu/domain/languages';
import { subjectTypeOf } from '@jiu-jitsu/domain/notifications';
import type { Notification, ReadMark, UnreadNotifications } from '@jiu-jitsu/domain/schemas/notifications';

import { summarize, SUMMARY_COLUMNS, type SummaryRow } from '../athletes/summary';
import { visibleTo } from '../athletes/visibility';
import type { Db } from '../db/database';
import type { RequestContext } from '../http/route';
import { publish } from '../realtime/publish';

const MOST_UNREAD = 99;

/** Newest first, without those from anyone whom the athlete may no longer see. */
export function notificationsOf(db: Db, athleteId: string) {
  return db
    .selectFrom('notifications')
    .leftJoin('athletes', 'athletes.id', 'actorId')
    .select([...SUMMARY_COLUMNS, 'position', 'kind', 'subjectId', 'details', 'isRead', 'notifications.createdAt'])
    .where('athleteId', '=', athleteId)
    .where((row) => row.or([row('actorId', 'is', null), visibleTo(athleteId)]))
    .orderBy('position', 'desc');
}

type NotificationRow = Awaited<ReturnType<ReturnType<typeof notificationsOf>['executeTakeFirstOrThrow']>>;

export function presentNotification(row: NotificationRow, language: Language): Notification {
  const { position, kind, subjectId, details, isRead, createdAt } = row;
  return {
    id: String(position),
    position,
    kind,
    subjectType: subjectTypeOf(kind),
    subjectId,
    actor: row.id === null ? null : summarize(row as SummaryRow, language),
    details,
    isRead,
    createdAt: createdAt.toISOString(),
  };
}

export async function unreadNotifications({ db, viewer, language }: RequestContext): Promise<UnreadNotifications> {
  const rows = await notificationsOf(db, viewer.id)
    .where((row) => row.not(row.ref('isRead')))
    .limit(MOST_UNREAD)
    .execute();
  return { items: rows.map((row) => presentNotification(row, language)) };
}

/** Stops at `upTo`, so that a mark made offline leaves unread what has arrived since. */
export async function markRead(context: RequestContext, { upTo, subjectId, kinds }: ReadMark): Promise<void> {
  let update = context.db
    .updateTable('notifications')
    .set({ isRead: true, mailAt: null })
    .where('athleteId', '=', context.viewer.id)
    .where((row) => row.not(row.ref('isRead')))
    .where('position', '<=', upTo);
  if (subjectId) update = update.where('subjectId', '=', subjectId);
  if (kinds) update = update.where('kind', 'in', kinds);

  const { numUpdatedRows } = await update.executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) await publish(context, [context.viewer.id], { type: 'notification:update' });
}
