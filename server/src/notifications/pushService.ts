import { topicOf, type NotificationKind } from '@jiu-jitsu/domain/notifications';
import type { NotificationDetails } from '@jiu-jitsu/domain/schemas/notifications';
import { sql } from 'kysely';
import type { WebSocket } from 'ws';

import type { Account } from '../http/route';
import { hubOf } from '../realtime/hub';
import { publish } from '../realtime/publish';
import type { Context } from '../services';
import { canMail, MAIL_DELAY_MS } from './mailQueue';

/** It holds no sentence: the reader's device or mail words it, in their language. */
export interface PushPayload {
  kind: NotificationKind;
  /** The id of what `kind` is about. */
  subjectId: string;
  /** The athlete whom it names. It is hidden while the reader may not see them, and goes with their account. */
  actorId?: string | null;
  details?: NotificationDetails;
}

export interface PushService {
  /** Has the account's alerts sent to this device until it leaves. Gives false if the account has too many devices. */
  register(account: Account, device: WebSocket): boolean;
  notify(userId: string, payload: PushPayload): Promise<void>;
  /** Takes two statements, however many there are. */
  notifyMany(notifications: readonly (PushPayload & { userId: string })[]): Promise<void>;
}

/** The local service, with no vendor: it records in the context's transaction, and open apps show the alert. */
export function pushService(context: Context): PushService {
  const { db, now, services } = context;

  const notifyMany: PushService['notifyMany'] = async (notifications) => {
    if (notifications.length === 0) return;
    const rows = notifications.map(({ userId, kind, subjectId, actorId, details = {} }) => ({
      athlete_id: userId,
      kind,
      topic: topicOf(kind),
      subject_id: subjectId,
      actor_id: actorId,
      details,
    }));
    const mailAt = canMail(services) ? new Date(now.getTime() + MAIL_DELAY_MS) : null;
    // A repeat replaces the earlier one, so a chat keeps one line however many messages it has.
    // It keeps the earlier one's turn for mail, or a steady talker would put that off for ever.
    // What is switched off is listed as read, so it neither alerts nor counts.
    await sql`
      with sent as (
        select * from json_to_recordset(${JSON.stringify(rows)}::text::json)
          as sent (athlete_id text, kind text, topic text, subject_id text, actor_id text, details jsonb)
      ), replaced as (
        delete from notifications old using sent
        where (old.subject_id, old.athlete_id, old.kind) = (sent.subject_id, sent.athlete_id, sent.kind)
          and old.subject_id = any (array(select subject_id from sent))
          and old.athlete_id = any (array(select athlete_id from sent))
          and (old.actor_id, old.details -> 'date', old.details -> 'period')
            is not distinct from (sent.actor_id, sent.details -> 'date', sent.details -> 'period')
        returning old.athlete_id, old.subject_id, old.mail_at
      )
      insert into notifications (athlete_id, kind, subject_id, actor_id, details, is_read, created_at, mail_at)
      select athlete_id, kind, subject_id, actor_id, details, muted.topic is not null, ${now},
             case when muted.topic is null then least(earlier.mail_at, ${mailAt}::timestamptz) end
      from sent
      left join muted_topics muted using (athlete_id, topic)
      left join (select athlete_id, subject_id, min(mail_at) as mail_at from replaced group by 1, 2) earlier
        using (athlete_id, subject_id)`.execute(db);
    const readers = notifications.map(({ userId }) => userId);
    await publish(context, readers, { type: 'notification:update' });
  };

  return {
    register: (account, device) => hubOf(services).join(account, device),
    notify: (userId, payload) => notifyMany([{ userId, ...payload }]),
    notifyMany,
  };
}
