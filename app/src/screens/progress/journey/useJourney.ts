import { addPromotion, deletePromotion, journeyRead, redatePromotion, type PromotionEntry } from '@/api/belts';
import { useMe } from '@/hooks/useMe';
import { useRead } from '@/hooks/useRead';
import { useWithQueuedWrites } from '@/hooks/useWrite';
import { recordOverlays } from '@/store/outbox/overlays';

export type Step = PromotionEntry & { isCurrent?: boolean };

const OVERLAYS = recordOverlays<PromotionEntry, Step>({
  add: addPromotion,
  edit: redatePromotion,
  remove: deletePromotion,
});

export function useJourney(athleteId: string) {
  const query = useRead(journeyRead, athleteId);
  const read: (Step & { isWaiting?: boolean })[] = query.currentData?.items ?? [];
  return { query, steps: useWithQueuedWrites(read, athleteId === useMe().id ? OVERLAYS : []) };
}
