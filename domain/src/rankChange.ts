import { beltRank, type Belt } from './belts';
import { DAY_MS, type CalendarDate } from './calendar';
import { inJourneyOrder, rankOf, type Rank, type Step } from './journey';

/** How long a lowering is held against an athlete, and how long a correction is remembered. */
export const HOLD_DAYS = 90;

export const holdEnd = (now: Date) => new Date(now.getTime() + HOLD_DAYS * DAY_MS);

interface Holder extends Rank {
  /** The highest belt under which they sent or accepted a challenge, or which a coach confirmed. */
  provenBelt: Belt | null;
}

/** What taking a lower belt would count as. Any other change is neither. */
export function judgeLowerBelt({ belt, provenBelt }: Holder, newBelt: Belt): 'lowering' | 'correction' | undefined {
  if (beltRank(newBelt) >= beltRank(belt)) return undefined;
  return provenBelt && beltRank(newBelt) < beltRank(provenBelt) ? 'lowering' : 'correction';
}

export interface KeptStep extends Step {
  /** A step that is shown cannot be deleted until then, and a corrected one is remembered until then. */
  heldUntil?: string | null;
  /** When a correction took the step out of the journey. Nobody sees such a step. */
  correctedOn?: CalendarDate | null;
  /** The lowest belt under which the athlete has sent or accepted a challenge since the correction. */
  challengedUnder?: Belt | null;
}

export interface RankChange extends Rank {
  /** The day on which it was made, which for a change made offline is before `now`. */
  date: CalendarDate;
  now: Date;
  newId(): string;
}

interface Outcome {
  shown: KeptStep[];
  corrected: KeptStep[];
  /** The belt that the change holds against the athlete. `isAfterAll` marks a correction that became a lowering. */
  hold?: { belt: Belt; until: string; isAfterAll: boolean };
}

export const isHeld = ({ heldUntil }: KeptStep, now: Date) => Boolean(heldUntil && new Date(heldUntil) > now);

/** The journey with a step at its end, dated no earlier than the one before it. */
function withStep(shown: KeptStep[], change: RankChange, more: Partial<KeptStep> = {}): KeptStep[] {
  const { belt, stripes, date } = { ...change, ...more };
  const earliest = shown.at(-1)?.date ?? date;
  return [...shown, { ...more, id: change.newId(), belt, stripes, date: date < earliest ? earliest : date }];
}

/** The step before a lowering is held too, so that the journey shows what was given up. */
function withLowering(shown: KeptStep[], change: RankChange, lowering: Partial<KeptStep>): KeptStep[] {
  const before = shown.map((step) => (step === shown.at(-1) ? { ...step, heldUntil: lowering.heldUntil } : step));
  return withStep(before, change, lowering);
}

/** Takes the mistaken steps out. If the right rank was not listed, it takes the first mistake's date. */
function correct({ shown, corrected }: Outcome, change: RankChange): Outcome {
  const { belt, stripes, date, now } = change;
  const kept = [...shown];
  const mistakes: KeptStep[] = [];
  for (let last = kept.at(-1); last && rankOf(last) > rankOf(change); last = kept.at(-1)) {
    // A held step stays, and only its stripes are put right.
    if (last.belt === belt && isHeld(last, now)) break;
    // What came before an old lowering is history, and no part of this mistake.
    if (mistakes[0] && rankOf(last) > rankOf(mistakes[0])) break;
    mistakes.unshift(...kept.splice(-1));
  }
  const [first] = mistakes;
  const last = kept.at(-1);
  if (!first) return { shown: kept.map((step) => (step === last ? { ...step, stripes } : step)), corrected };

  const heldUntil = holdEnd(now).toISOString();
  const isListed = last && rankOf(last) === rankOf(change);
  return {
    shown: isListed ? kept : withStep(kept, change, { date: first.date, isJoinedAs: first.isJoinedAs }),
    corrected: [...corrected, ...mistakes.map((step) => ({ ...step, correctedOn: date, heldUntil }))],
  };
}

/** Puts corrected steps back, in place of the lower ones that stood in for them. */
function restore(shown: KeptStep[], steps: KeptStep[]): KeptStep[] {
  const restored = steps.map((step) => ({ ...step, correctedOn: null, challengedUnder: null, heldUntil: null }));
  let highest = -1;
  return inJourneyOrder<KeptStep>([...shown, ...restored]).filter((step) => {
    if (rankOf(step) <= highest) return Boolean(step.loweredFrom);
    if (restored.some(({ id }) => id === step.id)) highest = rankOf(step);
    return true;
  });
}

/** Of a step and its correction, the one that stood longer is taken for the truth. */
function outlastedCorrection({ date, correctedOn }: KeptStep, today: CalendarDate): boolean {
  const corrected = Date.parse(correctedOn ?? today);
  return corrected - Date.parse(date) >= Date.parse(today) - corrected;
}

function raise({ shown, corrected }: Outcome, from: Rank, change: RankChange): Outcome {
  const regained = corrected.filter((step) => rankOf(step) > rankOf(from) && rankOf(step) <= rankOf(change));
  const remembered = corrected.filter((step) => !regained.includes(step));
  const [dodged] = regained
    .filter(({ belt, challengedUnder }) => challengedUnder && beltRank(challengedUnder) < beltRank(belt))
    .sort((a, b) => rankOf(b) - rankOf(a));

  if (dodged?.challengedUnder && dodged.correctedOn && dodged.heldUntil) {
    const { belt: loweredFrom, challengedUnder: belt, correctedOn: date, heldUntil } = dodged;
    const lowering = { belt, stripes: belt === from.belt ? from.stripes : 0, date, loweredFrom, heldUntil };
    return {
      shown: withStep(withLowering(restore(shown, regained), change, lowering), change, { heldUntil }),
      corrected: remembered,
      hold: { belt: loweredFrom, until: heldUntil, isAfterAll: true },
    };
  }

  const trueSteps = regained.filter((step) => outlastedCorrection(step, change.date));
  const steps = trueSteps.length > 0 ? restore(shown, trueSteps) : shown;
  const isListed = rankOf(steps.at(-1) ?? from) === rankOf(change);
  return { shown: isListed ? steps : withStep(steps, change), corrected: remembered };
}

/** A belt that is taken back is the same belt with any stripes, so its stripes are restored and then corrected. */
function raiseOrReturn(journey: Outcome, from: Rank, change: RankChange): Outcome {
  const sameBelt = journey.corrected.filter(({ belt }) => belt === change.belt && belt !== from.belt);
  const stripes = Math.max(change.stripes, ...sameBelt.map((step) => step.stripes));
  const raised = raise(journey, from, { ...change, stripes });
  return stripes > change.stripes ? { ...raised, ...correct(raised, change) } : raised;
}

function outcomeOf(journey: Outcome, athlete: Holder, change: RankChange): Outcome {
  if (rankOf(change) > rankOf(athlete)) return raiseOrReturn(journey, athlete, change);
  const { provenBelt } = athlete;
  if (!provenBelt || judgeLowerBelt(athlete, change.belt) !== 'lowering') return correct(journey, change);
  const until = holdEnd(change.now).toISOString();
  return {
    shown: withLowering(journey.shown, change, { loweredFrom: provenBelt, heldUntil: until }),
    corrected: journey.corrected,
    hold: { belt: provenBelt, until, isAfterAll: false },
  };
}

/** An athlete's steps after a change of belt or stripes, and what the change holds against them. */
export function changeRank(stored: readonly KeptStep[], athlete: Holder, change: RankChange): Outcome {
  const steps = inJourneyOrder(stored).map((step) => ({ ...step, isCurrent: false }));
  const journey = {
    shown: steps.filter(({ correctedOn }) => !correctedOn),
    corrected: steps.filter((step) => step.correctedOn && isHeld(step, change.now)),
  };
  const outcome = outcomeOf(journey, athlete, change);
  let latest = Math.max(0, ...steps.map(({ sequence }) => sequence ?? 0));
  const shown = outcome.shown.map((step, at, all) => ({
    ...step,
    sequence: step.sequence ?? ++latest,
    isCurrent: at === all.length - 1,
  }));
  return { ...outcome, shown };
}
