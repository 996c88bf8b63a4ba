import type { BlockedPerson } from '@jiu-jitsu/domain/schemas/safety';
import { useMemo } from 'react';

import { blockPerson, unblockPerson, useBlocksInfiniteQuery } from '@/api/safety';
import { useItems } from '@/components/PagedList';
import { overlay, upsertById, type Shown } from '@/store/outbox/defineWrite';

import { useWithQueuedWrites } from './useWrite';

const FRESH_FOR_SECONDS = 60;

type People = Shown<BlockedPerson>[];
const OVERLAYS = [
  overlay<People, BlockedPerson>(blockPerson, (people, person, isWaiting) =>
    upsertById(people, { ...person, isWaiting }),
  ),
  overlay<People, { id: string }>(unblockPerson, (people, { id }) => people.filter((person) => person.id !== id)),
];

/** The blocked list as far as it is loaded, with the blocks and unblocks that are still queued. */
export function useBlockedPeople(refetchOnMountOrArgChange: true | number = true) {
  const query = useBlocksInfiniteQuery(undefined, { refetchOnMountOrArgChange });
  return { query, people: useWithQueuedWrites<People>(useItems(query), OVERLAYS) };
}

/**
 * For dropping people from data that was read before they were blocked. The server leaves them out of
 * all that is read later, so the newest page of blocks is enough.
 */
export function useIsBlocked(): (athleteId: string) => boolean {
  const { people } = useBlockedPeople(FRESH_FOR_SECONDS);
  // The function stays the same while the ids do, so that lists filtered by it are not rebuilt.
  const idsJson = JSON.stringify(people.map(({ id }) => id).sort());
  return useMemo(() => {
    const ids = new Set(JSON.parse(idsJson) as string[]);
    return (athleteId) => ids.has(athleteId);
  }, [idsJson]);
}
