import { useMemo } from 'react';
import { useStore } from 'react-redux';

import type { RootState } from '@/store';

function findRecord(value: unknown, id: string, key: string): object | undefined {
  if (typeof value !== 'object' || value === null) return undefined;
  if (key in value && 'id' in value && value.id === id) return value;
  for (const inner of Object.values(value)) {
    const found = findRecord(inner, id, key);
    if (found) return found;
  }
  return undefined;
}

/**
 * The record with this id that has `key`, from the newest reply that showed it: a search row, a deck card,
 * an inbox row. It lets a screen open offline on something whose own address was never read.
 */
export function useSeenBefore<Seen extends { id: string }>(id: string, key: keyof Seen & string): Seen | undefined {
  const store = useStore<RootState>();
  return useMemo(() => {
    const replies = Object.values(store.getState().api.queries)
      .sort((a, b) => (b?.fulfilledTimeStamp ?? 0) - (a?.fulfilledTimeStamp ?? 0))
      .map((query) => query?.data);
    return findRecord(replies, id, key) as Seen | undefined;
  }, [store, id, key]);
}
