import type { AlertSwitch, NotificationKind } from '@jiu-jitsu/domain/notifications';
import type { NotificationDetails } from '@jiu-jitsu/domain/schemas/notifications';
import type { Generated, JSONColumnType } from 'kysely';

declare module '../db/database' {
  interface Tables {
    notifications: {
      position: Generated<number>;
      athleteId: string;
      kind: NotificationKind;
      subjectId: string;
      actorId: string | null;
      details: Generated<NotificationDetails>;
      /** When it is mailed if still unread, or tried again. Null if it needs no mail. */
      mailAt: Date | null;
      isRead: boolean;
      createdAt: Date;
    };
    mutedTopics: { athleteId: string; topic: AlertSwitch };
    /** `recentMails` holds the times of the last day's mails, in milliseconds. */
    mailReaders: { athleteId: string; unsubscribeToken: string; recentMails: JSONColumnType<number[]> };
  }
}
