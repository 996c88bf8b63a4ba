import type { DeckFilters } from '@jiu-jitsu/domain/deck';
import type { DeckCard } from '@jiu-jitsu/domain/schemas/discovery';
import type { Meetup } from '@jiu-jitsu/domain/schemas/meetups';
import type { Region } from '@jiu-jitsu/domain/schemas/regions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { deckRead, skipAthlete, unskipAthlete } from '@/api/discovery';
import { sendChallenge, sendInvite } from '@/api/meetups';
import { cachedReply, cacheReply } from '@/api/readCache';
import { useItems } from '@/components/PagedList';
import { showFailure, showToast } from '@/components/Toasts';
import { useMe } from '@/hooks/useMe';
import { useEveryPage, usePagedRead } from '@/hooks/useRead';
import { useWithQueuedWrites, useWrite } from '@/hooks/useWrite';
import { overlay, patchById } from '@/store/outbox/overlays';

export type DeckCity = Pick<Region, 'id' | 'name'>;
type Card = DeckCard & { isSkipped?: boolean };

const CARDS_IN_HAND = 6;
const markPlanned = (cards: Card[], { other, kind }: Meetup) => patchById(cards, other?.id ?? '', { planned: kind });
const OVERLAYS = [
  overlay(skipAthlete, (cards: Card[], { id }) => patchById(cards, id, { isSkipped: true })),
  overlay(unskipAthlete, (cards: Card[], { id }) => patchById(cards, id, { isSkipped: false })),
  overlay(sendInvite, markPlanned),
  overlay(sendChallenge, markPlanned),
];

/** State that is kept with the read cache, so that it outlives a restart and leaves the device with the account. */
function useKept<Value>(name: string, initial: Value): [Value, (value: Value) => void] {
  const [value, setValue] = useState(() => cachedReply<Value>(name) ?? initial);
  function keep(next: Value): void {
    cacheReply(name, next);
    setValue(next);
  }
  return [value, keep];
}

/** The filters and the city last chosen on this device. */
export function useDeckChoices() {
  const { womenTraining } = useMe();
  const [kept, setFilters] = useKept<DeckFilters>('deck-filters', {});
  const [city, setCity] = useKept<DeckCity | null>('deck-city', null);
  return { filters: womenTraining ? kept : { ...kept, womenOnly: undefined }, setFilters, city, setCity };
}

export function useDeck(filters: DeckFilters, city: DeckCity | null) {
  const { t } = useTranslation();
  const query = usePagedRead(deckRead, { ...filters, region: city?.id });
  const skipping = useWrite(skipAthlete);
  const unskipping = useWrite(unskipAthlete);
  // A card leaves at the tap, before its skip is stored.
  const [leavingIds, setLeavingIds] = useState<readonly string[]>([]);
  const left = useWithQueuedWrites<Card[]>(useItems(query), OVERLAYS).filter(
    ({ id, isSkipped }) => !isSkipped && !leavingIds.includes(id),
  );
  const unmet = left.filter(({ planned }) => !planned);
  useEveryPage(query, unmet.length < CARDS_IN_HAND);

  const bringBack = (id: string) => setLeavingIds((ids) => ids.filter((each) => each !== id));

  async function skip({ id, displayName }: DeckCard): Promise<void> {
    setLeavingIds((ids) => [...ids, id]);
    showToast({
      text: t('deck.skipped', { name: displayName }),
      onUndo: async () => (await unskipping.run({ id, displayName })) && bringBack(id),
    });
    const outcome = await skipping.submit({ id, displayName });
    if (outcome.state !== 'refused' || outcome.failure.status === 404) return;
    showFailure(outcome.failure);
    bringBack(id);
  }

  // Whoever the reader already has plans with comes last.
  return { query, cards: [...unmet, ...left.filter(({ planned }) => planned)], skip };
}
