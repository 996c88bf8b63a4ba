import type { Notification } from '@jiu-jitsu/domain/schemas/notifications';
import { useEffect, useRef, useState } from 'react';

import { markRead } from '@/api/notifications';
import { cachedReply, cacheReply } from '@/api/readCache';
import { showToast } from '@/components/Toasts';
import { i18n } from '@/i18n';
import { navigationRef, openLink } from '@/navigation/navigationRef';
import { useStoreDispatch } from '@/store/hooks';
import { submitWrite } from '@/store/outbox/submit';

import { linkOf, wordsOf } from './subject';
import { useUnread } from './useUnreadCount';

/** The newest position that this device has alerted for. As part of the cache, it goes at sign-out. */
const ALERTED_UP_TO = 'alerted-up-to';

function isOnScreen(notification: Notification): boolean {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  const openId = (route?.params as { id?: string } | undefined)?.id;
  return route?.name === linkOf(notification).name && openId === notification.subjectId;
}

function alertFor(fresh: Notification[]): void {
  const [newest] = fresh;
  if (!newest) return;
  if (fresh.length === 1) return showToast({ text: wordsOf(newest), onPress: () => openLink(linkOf(newest)) });
  showToast({
    text: i18n.t('notifications.several', { count: fresh.length }),
    onPress: () => openLink({ name: 'Notifications' }),
  });
}

/** Shows each unread notification once, and marks it read when its subject is on screen. */
export function useAlerts(): void {
  const dispatch = useStoreDispatch();
  const unread = useUnread();
  const marked = useRef(new Set<string>());
  const [navigations, setNavigations] = useState(0);
  useEffect(() => navigationRef.addListener('state', () => setNavigations((count) => count + 1)), []);

  useEffect(() => {
    const alertedUpTo = cachedReply<number>(ALERTED_UP_TO) ?? 0;
    const fresh = unread.filter(({ position }) => position > alertedUpTo);
    if (fresh[0]) cacheReply(ALERTED_UP_TO, fresh[0].position);
    // An open chat shows its new message itself.
    alertFor(fresh.filter((each) => each.kind !== 'message' || !isOnScreen(each)));

    const seen = unread.filter((each) => isOnScreen(each) && !marked.current.has(each.id));
    if (!seen[0]) return;
    for (const { id } of seen) marked.current.add(id);
    const kinds = [...new Set(seen.map(({ kind }) => kind))];
    void dispatch(submitWrite(markRead, { upTo: seen[0].position, subjectId: seen[0].subjectId, kinds }));
  }, [dispatch, unread, navigations]);
}
