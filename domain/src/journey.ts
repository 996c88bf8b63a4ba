import { beltRank, type Belt } from './belts';
import type { CalendarDate } from './calendar';
import { LIMITS } from './limits';
import type { Problems } from './problems';
import { checkPastDate, type Lifetime } from './training';

export interface Rank {
  belt: Belt;
  stripes: number;
}

export interface Step extends Rank {
  id: string;
  date: CalendarDate;
  /** The step to the rank that the profile shows. */
  isCurrent?: boolean;
  /** Orders the changes of one day. An earlier promotion that was added later has 0. */
  sequence?: number;
  /** The rank at onboarding, whose `date` is the day of joining until the athlete gives the real one. */
  isJoinedAs?: boolean;
  loweredFrom?: Belt | null;
}

export const rankOf = ({ belt, stripes }: Rank) => beltRank(belt) * (LIMITS.stripes.max + 1) + stripes;

/** Oldest first. The current rank is last, even if a move to another time zone gave it an earlier date. */
export function inJourneyOrder<Item extends Step>(steps: readonly Item[]): Item[] {
  const last = (step: Step) => Number(step.isCurrent ?? false);
  return [...steps].sort(
    (a, b) =>
      last(a) - last(b) ||
      a.date.localeCompare(b.date) ||
      (a.sequence ?? 0) - (b.sequence ?? 0) ||
      rankOf(a) - rankOf(b),
  );
}

function isOutOfOrder(step: Step, journey: readonly Step[]): boolean {
  const ordered = inJourneyOrder(journey);
  const at = ordered.findIndex(({ id }) => id === step.id);
  // A listed step keeps its place, since the ranks of a journey with a lowering do not only rise.
  if (at >= 0) return step.date < (ordered[at - 1] ?? step).date || step.date > (ordered[at + 1] ?? step).date;
  return journey.some((other) =>
    other.date < step.date ? rankOf(other) > rankOf(step) : other.date > step.date && rankOf(other) < rankOf(step),
  );
}

/** Whether `step` may be added to `journey`, or given a new date if it is already there. */
export function checkPromotion(step: Step, journey: readonly Step[], lifetime: Lifetime): Problems<'belt' | 'date'> {
  const rank = rankOf(step);
  if (!journey.some(({ id }) => id === step.id)) {
    if (journey.some((other) => rankOf(other) === rank)) return { belt: { code: 'rank_listed' } };
    if (journey.some((other) => other.isCurrent && rankOf(other) < rank)) return { belt: { code: 'rank_not_reached' } };
  }
  const misplaced = isOutOfOrder(step, journey) ? { code: 'rank_out_of_order' } : undefined;
  return { date: checkPastDate(step.date, lifetime) ?? misplaced };
}

function wholeMonths(from: CalendarDate, to: CalendarDate): number {
  const monthOf = (date: CalendarDate) => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));
  return Math.max(0, monthOf(to) - monthOf(from) - Number(to.slice(8) < from.slice(8)));
}

interface BeltPeriod<Item> {
  belt: Belt;
  steps: Item[];
  /** Until the next belt, or until today. It is null when either end is not known, and for a belt that was held before. */
  months: number | null;
}

export function beltPeriods<Item extends Step>(steps: readonly Item[], today: CalendarDate): BeltPeriod<Item>[] {
  const periods: { first: Item; steps: Item[] }[] = [];
  for (const step of inJourneyOrder(steps)) {
    const period = periods.at(-1);
    if (period?.first.belt === step.belt) period.steps.push(step);
    else periods.push({ first: step, steps: [step] });
  }
  return periods.map(({ first, steps: own }, index) => {
    const next = periods[index + 1]?.first;
    // When a belt is missing between the two, some of the time belongs to that one.
    const isEndKnown = !next || (!next.isJoinedAs && beltRank(next.belt) <= beltRank(first.belt) + 1);
    const isStartKnown =
      !first.isJoinedAs &&
      !periods.slice(0, index).some((earlier) => beltRank(earlier.first.belt) >= beltRank(first.belt));
    const months = isStartKnown && isEndKnown ? wholeMonths(first.date, next?.date ?? today) : null;
    return { belt: first.belt, steps: own, months };
  });
}
