import { useMemo } from 'react';

import { inboxRead, meetupRead, type MeetupAddress } from '@/api/meetups';
import { useListedItem, useRead } from '@/hooks/useRead';

import type { ShownMeetup } from './meetupState';
import { useShownMeetups } from './useShownMeetups';

/** One meetup with its queued writes, as a query for `Loaded`. */
export function useMeetup(address: MeetupAddress) {
  const { currentData, error, refetch } = useRead(meetupRead, address);
  const seen = useListedItem(inboxRead, address.id);
  const read = error?.status === 404 ? undefined : (currentData ?? seen);
  const stored = useMemo((): ShownMeetup[] => (read ? [read] : []), [read]);
  const meetup = useShownMeetups(stored).find(({ id }) => id === address.id);
  return { currentData: meetup, error: meetup ? undefined : error, refetch };
}
