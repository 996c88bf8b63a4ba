/** What a switch in Settings covers. */
export const NOTIFICATION_TOPICS = ['invites', 'challenges', 'messages'] as const;
export type NotificationTopic = (typeof NOTIFICATION_TOPICS)[number];

const TOPIC_BY_KIND = {
  invite_received: 'invites',
  invite_accepted: 'invites',
  invite_declined: 'invites',
  invite_rescheduled: 'invites',
  invite_cancelled: 'invites',
  invite_completed: 'invites',
  invite_expired: 'invites',
  challenge_received: 'challenges',
  challenge_accepted: 'challenges',
  challenge_declined: 'challenges',
  challenge_cancelled: 'challenges',
  challenge_result_submitted: 'challenges',
  challenge_result_reminder: 'challenges',
  challenge_disputed: 'challenges',
  challenge_completed: 'challenges',
  challenge_expired: 'challenges',
  message: 'messages',
} as const satisfies Record<string, NotificationTopic>;

export type NotificationKind = keyof typeof TOPIC_BY_KIND;
export const NOTIFICATION_KINDS = Object.keys(TOPIC_BY_KIND) as NotificationKind[];

export function topicOf(kind: NotificationKind): NotificationTopic {
  return TOPIC_BY_KIND[kind];
}
