import { subjectAddress } from '@jiu-jitsu/domain/notifications';
import type { Notification } from '@jiu-jitsu/domain/schemas/notifications';
import { useEffect, useRef, useState } from 'react';

import { markRead } from '@/api/notifications';
import { cachedReply, cacheReply } from '@/api/readCache';
import { showToast } from '@/components/Toasts';
import { i18n } from '@/i18n';
import { navigationRef } from '@/navigation/navigationRef';
import { useStoreDispatch } from '@/store/hooks';
import { submitWrite } from '@/store/outbox/submit';

import { wordsOf } from './notificationWords';
import { useSubjectScreens } from './useSubjectScreens';
import { useUnread } from './useUnreadCount';

/** The newest position that this device has alerted for. As part of the cache, it goes at sign-out. */
const ALERTED_UP_TO = 'alerted-up-to';

const LIST_ADDRESS = '/notifications';

function alertFor(fresh: Notification[], { open, isShown }: ReturnType<typeof useSubjectScreens>): void {
  const [newest] = fresh;
  if (!newest) return;
  if (fresh.length === 1) return showToast({ text: wordsOf(newest).text, onPress: () => open(subjectAddress(newest)) });
  if (isShown(LIST_ADDRESS)) return;
  showToast({ text: i18n.t('notifications.several', { count: fresh.length }), onPress: () => open(LIST_ADDRESS) });
}

/** Shows each unread notification once, and marks it read when its subject is on screen. */
export function useAlerts(): void {
  const dispatch = useStoreDispatch();
  const unread = useUnread();
  const screens = useSubjectScreens();
  const marked = useRef(new Set<string>());
  const [navigations, setNavigations] = useState(0);
  useEffect(() => navigationRef.addListener('state', () => setNavigations((count) => count + 1)), []);

  useEffect(() => {
    const isOnScreen = (notification: Notification) => screens.isShown(subjectAddress(notification));

    const alertedUpTo = cachedReply<number>(ALERTED_UP_TO) ?? 0;
    const fresh = unread.filter(({ position }) => position > alertedUpTo);
    if (fresh[0]) cacheReply(ALERTED_UP_TO, fresh[0].position);
    // An open chat shows its new message itself.
    alertFor(
      fresh.filter((each) => each.kind !== 'message' || !isOnScreen(each)),
      screens,
    );

    // One subject is marked at a time. The mark changes `unread`, which brings the next one's turn.
    const shown = unread.filter((each) => isOnScreen(each) && !marked.current.has(each.id));
    const seen = shown.filter(({ subjectId }) => subjectId === shown[0]?.subjectId);
    if (!seen[0]) return;
    for (const { id } of seen) marked.current.add(id);
    const kinds = [...new Set(seen.map(({ kind }) => kind))];
    void dispatch(submitWrite(markRead, { upTo: seen[0].position, subjectId: seen[0].subjectId, kinds }));
  }, [dispatch, unread, navigations, screens]);
}
