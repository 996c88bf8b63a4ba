import { beltRank, type Belt } from './belts';
import type { CalendarDate } from './calendar';
import { LIMITS } from './limits';
import type { Problems } from './problems';
import { checkPastDate, type Lifetime } from './training';

interface Step {
  id: string;
  belt: Belt;
  stripes: number;
  date: CalendarDate;
  /** The step to the rank that the profile shows. */
  isCurrent?: boolean;
}

const rankOf = ({ belt, stripes }: Step) => beltRank(belt) * (LIMITS.stripes.max + 1) + stripes;

/** Oldest first. The current rank is last, even if a move to another time zone gave it an earlier date. */
export function inJourneyOrder<Item extends Step>(steps: readonly Item[]): Item[] {
  const last = (step: Step) => Number(step.isCurrent ?? false);
  return [...steps].sort((a, b) => last(a) - last(b) || a.date.localeCompare(b.date) || rankOf(a) - rankOf(b));
}

/** Whether `step` may be added to `journey`, or given a new date if it is already there. */
export function checkPromotion(step: Step, journey: readonly Step[], lifetime: Lifetime): Problems<'belt' | 'date'> {
  const others = journey.filter(({ id }) => id !== step.id);
  const rank = rankOf(step);
  if (others.length === journey.length) {
    if (others.some((other) => rankOf(other) === rank)) return { belt: { code: 'rank_listed' } };
    if (others.some((other) => other.isCurrent && rankOf(other) < rank)) return { belt: { code: 'rank_not_reached' } };
  }
  const isOutOfOrder = others.some((other) =>
    other.date < step.date ? rankOf(other) > rank : other.date > step.date && rankOf(other) < rank,
  );
  return { date: checkPastDate(step.date, lifetime) ?? (isOutOfOrder ? { code: 'rank_out_of_order' } : undefined) };
}

function wholeMonths(from: CalendarDate, to: CalendarDate): number {
  const monthOf = (date: CalendarDate) => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));
  return Math.max(0, monthOf(to) - monthOf(from) - Number(to.slice(8) < from.slice(8)));
}

interface BeltPeriod<Item> {
  belt: Belt;
  steps: Item[];
  /** Until the next belt, or until today. */
  months: number;
}

export function beltPeriods<Item extends Step>(steps: readonly Item[], today: CalendarDate): BeltPeriod<Item>[] {
  const periods: { belt: Belt; since: CalendarDate; steps: Item[] }[] = [];
  for (const step of inJourneyOrder(steps)) {
    const period = periods.at(-1);
    if (period?.belt === step.belt) period.steps.push(step);
    else periods.push({ belt: step.belt, since: step.date, steps: [step] });
  }
  return periods.map(({ since, ...period }, index) => ({
    ...period,
    months: wholeMonths(since, periods[index + 1]?.since ?? today),
  }));
}
