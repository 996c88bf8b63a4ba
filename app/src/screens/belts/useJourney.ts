import { rankOf, type Step } from '@jiu-jitsu/domain/journey';
import { dateAt } from '@jiu-jitsu/domain/localTime';
import { changeRank } from '@jiu-jitsu/domain/rankChange';
import type { OwnProfile, ProfileChanges } from '@jiu-jitsu/domain/schemas/athletes';
import type { Promotion } from '@jiu-jitsu/domain/schemas/belts';
import { useMemo } from 'react';

import { changeProfile } from '@/api/athletes';
import { addPromotion, deletePromotion, journeyRead, redatePromotion } from '@/api/belts';
import { useMe } from '@/hooks/useMe';
import { useRead } from '@/hooks/useRead';
import { useWithQueuedWrites } from '@/hooks/useWrite';
import { overlay, patchById, upsertById, withoutId, type Overlay, type Shown } from '@/store/outbox/overlays';

/** `isPreview` marks a step that a queued profile change will make. It has no id on the server yet. */
export type JourneyStep = Shown<Step & Partial<Pick<Promotion, 'heldUntil' | 'promotedBy'>> & { isPreview?: boolean }>;

function withRankChange(steps: JourneyStep[], changes: ProfileChanges, me: OwnProfile, isWaiting: boolean) {
  const current = steps.find(({ isCurrent }) => isCurrent);
  if (!current) return steps;
  const now = new Date();
  const { belt = current.belt, stripes = current.stripes, changedOn: date = dateAt(me, now) } = changes;
  if (rankOf({ belt, stripes }) === rankOf(current)) return steps;

  const id = `preview-${steps.length}-${belt}-${stripes}`;
  const athlete = { ...current, provenBelt: me.provenBelt };
  const { shown } = changeRank(steps, athlete, { belt, stripes, date, now, newId: () => id });
  return patchById<JourneyStep>(shown, id, { isPreview: true, isWaiting });
}

const overlaysFor = (me: OwnProfile): Overlay<JourneyStep[]>[] => [
  overlay(addPromotion, (steps, step, isWaiting) => upsertById(steps, { ...step, isWaiting })),
  overlay(redatePromotion, (steps, { id, date }, isWaiting) =>
    patchById(steps, id, { date, isJoinedAs: false, isWaiting }),
  ),
  overlay(deletePromotion, (steps, { id }) => withoutId(steps, id)),
  overlay(changeProfile, (steps, { changes }, isWaiting) => withRankChange(steps, changes, me, isWaiting)),
];

const NO_STEPS: JourneyStep[] = [];

export function useJourney(athleteId: string) {
  const me = useMe();
  const query = useRead(journeyRead, athleteId);
  const overlays = useMemo(() => (athleteId === me.id ? overlaysFor(me) : []), [athleteId, me]);
  return { query, steps: useWithQueuedWrites<JourneyStep[]>(query.currentData?.items ?? NO_STEPS, overlays) };
}
