import type { Language } from '@jiu-jitsu/domain/languages';
import { topicOf, type NotificationKind } from '@jiu-jitsu/domain/notifications';
import type { UnreadNotifications } from '@jiu-jitsu/domain/schemas/notifications';

import { publish } from '../realtime/publish';
import type { Context } from '../services';
import { notificationsOf, presentNotification } from './inbox';

/** Ids only: the reader's device words it, in its own language and with today's names. */
export interface PushPayload {
  kind: NotificationKind;
  /** The invite or challenge. */
  subjectId: string;
  /** Its other party. */
  actorId: string;
}

export interface PushService {
  /** A device asks for the athlete's alerts, and gets those that are waiting. */
  register(userId: string, language: Language): Promise<UnreadNotifications>;
  notify(userId: string, payload: PushPayload): Promise<void>;
}

const MOST_UNREAD = 99;

/** The local service, with no vendor: it records in the context's transaction, and open apps show the alert. */
export function pushService(context: Context): PushService {
  const { db, now } = context;
  return {
    async register(userId, language) {
      const rows = await notificationsOf(db, userId)
        .where((row) => row.not(row.ref('isRead')))
        .limit(MOST_UNREAD)
        .execute();
      return { items: rows.map((row) => presentNotification(row, language)) };
    },

    async notify(athleteId, { kind, subjectId, actorId }) {
      const isMuted = db
        .selectFrom('mutedTopics')
        .select('topic')
        .where((row) => row.and({ athleteId, topic: topicOf(kind) }));
      // A chat keeps one line in the inbox, however many messages it has.
      const inbox =
        kind === 'message'
          ? db.with('replaced', (query) =>
              query.deleteFrom('notifications').where((row) => row.and({ athleteId, subjectId, kind })),
            )
          : db;
      await inbox
        .insertInto('notifications')
        // What is switched off is listed as read, so it neither alerts nor counts.
        .values(({ exists }) => ({
          athleteId,
          kind,
          subjectId,
          actorId,
          isRead: exists(isMuted).$castTo<boolean>(),
          createdAt: now,
        }))
        .execute();
      await publish(context, [athleteId], { type: 'notification:update' });
    },
  };
}
