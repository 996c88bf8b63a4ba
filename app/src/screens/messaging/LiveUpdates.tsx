import type { LiveEvent } from '@jiu-jitsu/domain/realtime';
import { useEffect } from 'react';

import { invalidate, type Tag } from '@/api/baseApi';
import { showArrived } from '@/api/chat';
import { probe, send } from '@/api/client';
import { route } from '@/api/route';
import { keepSocketOpen } from '@/api/socket';
import { useIsOnline, useStoreDispatch } from '@/store/hooks';

import { useAlerts } from './useAlerts';

const MEETUP_TAGS: Tag[] = ['Meetups', 'Ratings', 'Record', 'Me', 'Athletes'];
const MISSABLE: Tag[] = ['Me', 'Meetups', 'Messages', 'Notifications', 'Classes', 'Attendance'];

const OUTDATED_BY: Record<LiveEvent['type'], readonly Tag[]> = {
  'message:new': ['Messages'],
  'invite:update': MEETUP_TAGS,
  'challenge:update': MEETUP_TAGS,
  'timetable:update': ['Classes', 'Meetups', 'Training'],
  'attendance:update': ['Attendance'],
  'notification:update': ['Notifications'],
  'profile:update': ['Me', 'Athletes', 'Record', 'Ratings'],
  'academy:update': ['Academies', 'Members', 'Training'],
  resync: ['All'],
};

/** Keeps what is on screen current while the app is online, and shows the alerts. */
export function LiveUpdates() {
  const dispatch = useStoreDispatch();
  const isOnline = useIsOnline();
  useAlerts();

  useEffect(() => {
    if (!isOnline) return;
    // A newer server may send events that this app does not know.
    const refetch = (tags: readonly Tag[] = []) => void dispatch(invalidate(tags));
    return keepSocketOpen({
      onReady: () => refetch(MISSABLE),
      onEvent(event) {
        if (event.type === 'message:new') dispatch(showArrived(event.message));
        refetch(OUTDATED_BY[event.type]);
      },
      // A request decides whether the app is signed out or offline, as it does everywhere else.
      onLost: (isTokenRefused) => void (isTokenRefused ? send(dispatch, route('GET /me')) : probe(dispatch)),
    });
  }, [dispatch, isOnline]);

  return null;
}
