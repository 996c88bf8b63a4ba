import { addPromotion, deletePromotion, redatePromotion, useJourneyQuery, type PromotionEntry } from '@/api/record';
import { useMe } from '@/hooks/useMe';
import { useWithQueuedWrites } from '@/hooks/useWrite';

import { entryOverlays } from '../entries';

export type Step = PromotionEntry & { isCurrent?: boolean };

const OVERLAYS = entryOverlays<PromotionEntry, Step>([addPromotion, redatePromotion], deletePromotion);

export function useJourney(athleteId: string) {
  const query = useJourneyQuery(athleteId);
  const read: (Step & { isWaiting?: boolean })[] = query.currentData?.items ?? [];
  return { query, steps: useWithQueuedWrites(read, athleteId === useMe().id ? OVERLAYS : []) };
}
