import type { Notification, ReadMark } from '@jiu-jitsu/domain/schemas/notifications';
import { useMemo } from 'react';

import { markRead, unreadNotificationsRead } from '@/api/notifications';
import { useRead } from '@/hooks/useRead';
import { useWithQueuedWrites } from '@/hooks/useWrite';
import { overlay } from '@/store/outbox/overlays';

const NONE: Notification[] = [];

const covers = ({ upTo, subjectId, kinds }: ReadMark, notification: Notification) =>
  notification.position <= upTo &&
  (!subjectId || subjectId === notification.subjectId) &&
  (!kinds || kinds.includes(notification.kind));

const OVERLAYS = [
  overlay<Notification[], ReadMark>(markRead, (items, mark) =>
    items.map((item) => (covers(mark, item) ? { ...item, isRead: true } : item)),
  ),
];

/** With the queued read marks applied. */
export function useShownNotifications(items: Notification[]): Notification[] {
  return useWithQueuedWrites(items, OVERLAYS);
}

export function useUnread(): Notification[] {
  // The socket keeps it fresh.
  const { data } = useRead(unreadNotificationsRead, undefined, { refetchOnMountOrArgChange: false });
  const shown = useShownNotifications(data?.items ?? NONE);
  return useMemo(() => shown.filter(({ isRead }) => !isRead), [shown]);
}

export function useUnreadCount(): number {
  return useUnread().length;
}
