import { topicOf } from '@jiu-jitsu/domain/notifications';
import type { Notification } from '@jiu-jitsu/domain/schemas/notifications';

import { i18n } from '@/i18n';
import type { ScreenLink } from '@/navigation/types';

const SCREEN_BY_TOPIC = { invites: 'Invite', challenges: 'Challenge', messages: 'Chat' } as const;

export function linkOf({ kind, subjectId }: Notification): ScreenLink {
  return { name: SCREEN_BY_TOPIC[topicOf(kind)], params: { id: subjectId } };
}

export function wordsOf({ kind, actor }: Notification): string {
  return i18n.t(`notifications.kinds.${kind}`, { name: actor.displayName });
}
