import type { NotificationKind, NotificationTopic } from '@jiu-jitsu/domain/notifications';
import type { NotificationDetails } from '@jiu-jitsu/domain/schemas/notifications';
import type { Generated } from 'kysely';

declare module '../db/database' {
  interface Tables {
    notifications: {
      position: Generated<number>;
      athleteId: string;
      kind: NotificationKind;
      subjectId: string;
      actorId: string | null;
      details: Generated<NotificationDetails>;
      isRead: boolean;
      createdAt: Date;
    };
    mutedTopics: { athleteId: string; topic: NotificationTopic };
  }
}
