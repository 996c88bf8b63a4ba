import { blockPerson, blocksRead } from '@/api/safety';
import { useEveryPage, usePagedRead } from '@/hooks/useRead';
import { useWrite } from '@/hooks/useWrite';
import { selectBlockedPeople } from '@/store/blocked';
import { useStoreSelector } from '@/store/hooks';

import { forgetPerson } from './forgetPerson';

/** The reader's own block of someone. Only a profile that is unavailable can have one, on any page of the list. */
export function useOwnBlock(id: string, isUnavailable: boolean) {
  const blocked = useStoreSelector((state) => selectBlockedPeople(state).find((person) => person.id === id));
  const isWanted = isUnavailable && !blocked;
  const query = usePagedRead(blocksRead, undefined, { skip: !isUnavailable });
  useEveryPage(query, isWanted);
  return { blocked, isLooking: isWanted && !query.error && (query.hasNextPage || !query.currentData) };
}

/** Blocks someone and forgets them on this device. The function gives false if the block was refused. */
export function useBlock(): (id: string, name?: string) => Promise<boolean> {
  const { run } = useWrite(blockPerson);
  return (id, name) => {
    const displayName = name ?? null;
    void forgetPerson(id, displayName);
    return run({ id, displayName, createdAt: new Date().toISOString() });
  };
}
