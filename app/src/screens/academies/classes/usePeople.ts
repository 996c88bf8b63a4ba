import type { LinkedMember, Member } from '@jiu-jitsu/domain/schemas/members';
import { useMemo } from 'react';

import { followersRead } from '@/api/academies';
import { useItems } from '@/components/PagedList';
import { useEveryPage, usePagedRead } from '@/hooks/useRead';

import { useRoster } from '../members/useRoster';

/** Someone whom staff can tick or give a fee. A follower has no record, so their `id` is their athlete's. */
export interface Person extends Pick<
  Member,
  'id' | 'athleteId' | 'name' | 'isDeleted' | 'belt' | 'stripes' | 'isChild'
> {
  isOnRoster: boolean;
}

const NOBODY: LinkedMember[] = [];

/** The roster, then `guests`, then the followers who are neither. All are kept for a gym with no signal. */
export function usePeople(academyId: string, guests = NOBODY) {
  const { query, members } = useRoster(academyId);
  const followersQuery = usePagedRead(followersRead, academyId);
  useEveryPage(followersQuery);
  const followers = useItems(followersQuery);

  const people = useMemo((): Person[] => {
    const onRoster = new Set(members.map(({ id }) => id));
    const known = new Set([...members, ...guests].map(({ athleteId }) => athleteId));
    const outsider = { isOnRoster: false, isChild: false };
    return [
      ...members.map((member) => ({ ...member, isOnRoster: true })),
      ...guests.filter(({ id }) => !onRoster.has(id)).map((guest) => ({ ...guest, ...outsider })),
      ...followers
        .filter(({ id }) => !known.has(id))
        .map(({ id, displayName: name, belt, stripes }) => ({
          id,
          athleteId: id,
          name,
          belt,
          stripes,
          isDeleted: false,
          ...outsider,
        })),
    ];
  }, [members, guests, followers]);

  return { query, people };
}
