import { blockPerson } from '@/api/safety';
import { useWrite } from '@/hooks/useWrite';

import { forgetPerson } from './forgetPerson';

/** Blocks someone and forgets them on this device. The function gives false if the block was refused. */
export function useBlock(): (id: string, name?: string) => Promise<boolean> {
  const { run } = useWrite(blockPerson);
  return (id, name) => {
    const displayName = name ?? null;
    void forgetPerson(id, displayName);
    return run({ id, displayName, createdAt: new Date().toISOString() });
  };
}
