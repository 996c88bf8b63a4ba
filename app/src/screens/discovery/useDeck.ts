import type { DeckFilters } from '@jiu-jitsu/domain/deck';
import type { DeckCard } from '@jiu-jitsu/domain/schemas/discovery';
import { useState } from 'react';

import { deckRead, skipAthlete } from '@/api/discovery';
import { cachedReply, cacheReply } from '@/api/readCache';
import { useItems } from '@/components/PagedList';
import { showFailure } from '@/components/Toasts';
import { useEveryPage, usePagedRead } from '@/hooks/useRead';
import { useWithQueuedWrites, useWrite } from '@/hooks/useWrite';
import { overlay, withoutId } from '@/store/outbox/overlays';

const CARDS_IN_HAND = 6;
const OVERLAYS = [overlay(skipAthlete, (cards: DeckCard[], { id }) => withoutId(cards, id))];

// Kept with the read cache, so that they leave the device with the account.
const FILTERS_ADDRESS = 'deck-filters';

/** The filters last chosen on this device. */
export function useDeckFilters(): [DeckFilters, (filters: DeckFilters) => void] {
  const [filters, setFilters] = useState(() => cachedReply<DeckFilters>(FILTERS_ADDRESS) ?? {});
  function choose(next: DeckFilters): void {
    cacheReply(FILTERS_ADDRESS, next);
    setFilters(next);
  }
  return [filters, choose];
}

export function useDeck(filters: DeckFilters) {
  const query = usePagedRead(deckRead, filters);
  const { submit } = useWrite(skipAthlete);
  // Those dealt with on this visit. Someone who was met, unlike someone skipped, is there again the next time.
  const [doneIds, setDoneIds] = useState<readonly string[]>([]);
  const cards = useWithQueuedWrites(useItems(query), OVERLAYS).filter(({ id }) => !doneIds.includes(id));

  useEveryPage(query, cards.length < CARDS_IN_HAND);

  const putAway = (id: string) => setDoneIds((ids) => [...ids, id]);

  async function skip({ id, displayName }: DeckCard): Promise<void> {
    putAway(id);
    const outcome = await submit({ id, displayName });
    if (outcome.state !== 'refused' || outcome.failure.status === 404) return;
    showFailure(outcome.failure);
    setDoneIds((ids) => ids.filter((each) => each !== id));
  }

  return { query, cards, skip, putAway };
}
