import { useMemo } from 'react';

import { agendaRead } from '@/api/agenda';
import { inboxRead, meetupRead, type MeetupAddress } from '@/api/meetups';
import { useListedItem, useRead } from '@/hooks/useRead';

import type { ShownMeetup } from './meetupState';
import { useShownMeetups } from './useShownMeetups';

/** One meetup with its queued writes, as a query for `Loaded`. */
export function useMeetup(address: MeetupAddress) {
  const { currentData, error, refetch } = useRead(meetupRead, address);
  // Until its own address has been read, a meetup opens on the row that led to it.
  const planned = useRead(agendaRead).currentData?.meetups.find(({ id }) => id === address.id);
  const listed = useListedItem(inboxRead, address.id);
  const read = error?.status === 404 ? undefined : (currentData ?? planned ?? listed);
  const stored = useMemo((): ShownMeetup[] => (read ? [read] : []), [read]);
  const meetup = useShownMeetups(stored).find(({ id }) => id === address.id);
  return { currentData: meetup, error: meetup ? undefined : error, refetch };
}
