import { statusAt } from '@jiu-jitsu/domain/meetups';
import { useMemo } from 'react';

import { useNow } from '@/hooks/useNow';
import { useWithQueuedWrites } from '@/hooks/useWrite';
import { useIsOnline } from '@/store/hooks';

import { MEETUP_OVERLAYS, stateOf, type ShownMeetup } from './meetupState';

/** Meetups with their queued writes. Offline, the device's clock does to their status what the server's would. */
export function useShownMeetups(stored: ShownMeetup[]): ShownMeetup[] {
  const meetups = useWithQueuedWrites(stored, MEETUP_OVERLAYS);
  const [now, isOnline] = [useNow(), useIsOnline()];
  return useMemo(
    () => (isOnline ? meetups : meetups.map((meetup) => ({ ...meetup, status: statusAt(stateOf(meetup), now) }))),
    [meetups, isOnline, now],
  );
}
