import type { Meetup } from '@jiu-jitsu/domain/schemas/meetups';
import { useMemo } from 'react';

import { asFailure, NOT_AVAILABLE } from '@/api/failure';
import { useMeetupQuery, type MeetupAddress } from '@/api/meetups';
import { useIsBlocked } from '@/hooks/useIsBlocked';

import type { ShownMeetup } from './meetupState';
import { useSeenBefore } from './useSeenBefore';
import { useShownMeetups } from './useShownMeetups';

/** One meetup with its queued writes, as a query for `Loaded`. */
export function useMeetup(address: MeetupAddress) {
  const { currentData, error, refetch } = useMeetupQuery(address);
  const seen = useSeenBefore<Meetup>(address.id, 'turn');
  const read = asFailure(error)?.status === 404 ? undefined : (currentData ?? seen);
  const stored = useMemo((): ShownMeetup[] => (read ? [read] : []), [read]);
  const meetup = useShownMeetups(stored).find(({ id }) => id === address.id);
  if (useIsBlocked()(meetup?.other?.id ?? '')) return { error: NOT_AVAILABLE, refetch };
  return { currentData: meetup, error: meetup ? undefined : error, refetch };
}
