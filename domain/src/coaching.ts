import { BELTS, type Belt } from './belts';
import { LIMITS } from './limits';
import { ROSTER_BELTS, type RosterBelt } from './members';

export const PROMOTIONS_AT_ONCE = { min: 1, max: 200 };

export interface RosterRank {
  belt: RosterBelt;
  stripes: number;
}

const beltOrder = (belt: RosterBelt) => ROSTER_BELTS.indexOf(belt);

export const isAccountBelt = (belt: RosterBelt): belt is Belt => BELTS.some((each) => each === belt);

/** Whether a coach of `coachBelt` may confirm or award `belt`. */
export function mayVouchFor(coachBelt: Belt, belt: RosterBelt): boolean {
  return coachBelt === 'black' || beltOrder(coachBelt) > beltOrder(belt);
}

/** A record with no belt is below every rank. */
export function isRankAbove(rank: RosterRank, { belt, stripes }: { belt: RosterBelt | null; stripes: number }) {
  return belt === null || (beltOrder(rank.belt) - beltOrder(belt) || rank.stripes - stripes) > 0;
}

/** The usual next promotion: a stripe, or after the fourth the next belt. An adult skips the youth belts. */
export function nextRank(
  current: { belt: RosterBelt | null; stripes: number },
  isChild: boolean,
): RosterRank | undefined {
  const { belt, stripes } = current;
  if (belt === null) return { belt: 'white', stripes: 0 };
  if (stripes < LIMITS.stripes.max) return { belt, stripes: stripes + 1 };
  const next = ROSTER_BELTS.slice(beltOrder(belt) + 1).find((each) => isChild || isAccountBelt(each));
  return next && { belt: next, stripes: 0 };
}
