import { subjectAddress } from '@jiu-jitsu/domain/notifications';
import type { Notification } from '@jiu-jitsu/domain/schemas/notifications';
import { LinkingContext, getPathFromState, useLinkTo } from '@react-navigation/native';
import { useContext, useEffect, useRef, useState } from 'react';

import { markRead } from '@/api/notifications';
import { cachedReply, cacheReply } from '@/api/readCache';
import { showToast } from '@/components/Toasts';
import { i18n } from '@/i18n';
import { navigationRef, openLink } from '@/navigation/navigationRef';
import { useStoreDispatch } from '@/store/hooks';
import { submitWrite } from '@/store/outbox/submit';

import { wordsOf } from './notificationWords';
import { useUnread } from './useUnreadCount';

/** The newest position that this device has alerted for. As part of the cache, it goes at sign-out. */
const ALERTED_UP_TO = 'alerted-up-to';

const withoutQuery = (address: string) => address.split('?')[0];

function alertFor(fresh: Notification[], openAddress: (address: string) => void): void {
  const [newest] = fresh;
  if (!newest) return;
  if (fresh.length === 1)
    return showToast({ text: wordsOf(newest), onPress: () => openAddress(subjectAddress(newest)) });
  showToast({
    text: i18n.t('notifications.several', { count: fresh.length }),
    onPress: () => openLink({ name: 'Notifications' }),
  });
}

/** Shows each unread notification once, and marks it read when its subject is on screen. */
export function useAlerts(): void {
  const dispatch = useStoreDispatch();
  const unread = useUnread();
  const openAddress = useLinkTo();
  const screens = useContext(LinkingContext).options?.config;
  const marked = useRef(new Set<string>());
  const [navigations, setNavigations] = useState(0);
  useEffect(() => navigationRef.addListener('state', () => setNavigations((count) => count + 1)), []);

  useEffect(() => {
    const state = navigationRef.isReady() ? navigationRef.getRootState() : undefined;
    const openPath = state && withoutQuery(getPathFromState(state, screens));
    const isOnScreen = (notification: Notification) => withoutQuery(subjectAddress(notification)) === openPath;

    const alertedUpTo = cachedReply<number>(ALERTED_UP_TO) ?? 0;
    const fresh = unread.filter(({ position }) => position > alertedUpTo);
    if (fresh[0]) cacheReply(ALERTED_UP_TO, fresh[0].position);
    // An open chat shows its new message itself.
    alertFor(
      fresh.filter((each) => each.kind !== 'message' || !isOnScreen(each)),
      openAddress,
    );

    // One subject is marked at a time. The mark changes `unread`, which brings the next one's turn.
    const shown = unread.filter((each) => isOnScreen(each) && !marked.current.has(each.id));
    const seen = shown.filter(({ subjectId }) => subjectId === shown[0]?.subjectId);
    if (!seen[0]) return;
    for (const { id } of seen) marked.current.add(id);
    const kinds = [...new Set(seen.map(({ kind }) => kind))];
    void dispatch(submitWrite(markRead, { upTo: seen[0].position, subjectId: seen[0].subjectId, kinds }));
  }, [dispatch, unread, navigations, openAddress, screens]);
}
