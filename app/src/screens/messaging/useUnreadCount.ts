import type { Notification, ReadMark } from '@jiu-jitsu/domain/schemas/notifications';
import { useMemo } from 'react';

import { markRead, useUnreadNotificationsQuery } from '@/api/notifications';
import { useIsBlocked } from '@/hooks/useIsBlocked';
import { useWithQueuedWrites } from '@/hooks/useWrite';
import { overlay } from '@/store/outbox/defineWrite';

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

/** With the queued read marks and blocks applied. */
export function useShownNotifications(items: Notification[]): Notification[] {
  const marked = useWithQueuedWrites(items, OVERLAYS);
  const isBlocked = useIsBlocked();
  return useMemo(() => marked.filter(({ actor }) => !actor || !isBlocked(actor.id)), [marked, isBlocked]);
}

export function useUnread(): Notification[] {
  // The socket keeps it fresh.
  const { data } = useUnreadNotificationsQuery(undefined, { refetchOnMountOrArgChange: false });
  const shown = useShownNotifications(data?.items ?? NONE);
  return useMemo(() => shown.filter(({ isRead }) => !isRead), [shown]);
}

export function useUnreadCount(): number {
  return useUnread().length;
}
