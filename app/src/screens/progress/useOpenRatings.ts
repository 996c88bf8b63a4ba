import type { OpenRating, RatingInput } from '@jiu-jitsu/domain/schemas/ratings';

import { ratePartner, useOpenRatingsQuery } from '@/api/ratings';
import { useIsBlocked } from '@/hooks/useIsBlocked';
import { useWithQueuedWrites } from '@/hooks/useWrite';
import { overlay, type Shown } from '@/store/outbox/defineWrite';

const OVERLAYS = [
  overlay<Shown<OpenRating>[], RatingInput>(ratePartner, (ratings, { sourceId }, isWaiting) =>
    ratings.flatMap((rating) => {
      if (rating.sourceId !== sourceId) return rating;
      return isWaiting ? { ...rating, isWaiting } : [];
    }),
  ),
];

/** The meetups whose partner may be rated now. One whose rating is queued stays, marked as waiting. */
export function useOpenRatings() {
  const query = useOpenRatingsQuery();
  const isBlocked = useIsBlocked();
  const ratings = useWithQueuedWrites<Shown<OpenRating>[] | undefined>(query.currentData?.items, OVERLAYS) ?? [];
  // The device's copy can be days old.
  const now = new Date().toISOString();
  return { query, ratings: ratings.filter(({ partner, closesAt }) => closesAt >= now && !isBlocked(partner.id)) };
}
