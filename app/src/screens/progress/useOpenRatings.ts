import type { OpenRating } from '@jiu-jitsu/domain/schemas/ratings';

import { openRatingsRead, ratePartner } from '@/api/ratings';
import { useRead } from '@/hooks/useRead';
import { useWithQueuedWrites } from '@/hooks/useWrite';
import { overlay, type Shown } from '@/store/outbox/overlays';

const OVERLAYS = [
  overlay(ratePartner, (ratings: Shown<OpenRating>[], { sourceId }, isWaiting) =>
    ratings.flatMap((rating) => {
      if (rating.sourceId !== sourceId) return rating;
      return isWaiting ? { ...rating, isWaiting } : [];
    }),
  ),
];

/** The meetups whose partner may be rated now. One whose rating is queued stays, marked as waiting. */
export function useOpenRatings() {
  const query = useRead(openRatingsRead);
  const ratings = useWithQueuedWrites<Shown<OpenRating>[] | undefined>(query.currentData?.items, OVERLAYS) ?? [];
  // The device's copy can be days old.
  const now = new Date().toISOString();
  return { query, ratings: ratings.filter(({ closesAt }) => closesAt >= now) };
}
