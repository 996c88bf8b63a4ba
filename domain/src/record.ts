import type { CalendarDate } from './calendar';
import { LIMITS } from './limits';
import { checkText, type Problems } from './problems';
import { tidyLine } from './text';
import { checkPastDate, type Lifetime } from './training';

export const FIGHT_RESULTS = ['win', 'loss', 'draw'] as const;
export type FightResult = (typeof FIGHT_RESULTS)[number];

export const RANKING_METRICS = ['oss', 'wins'] as const;
export type RankingMetric = (typeof RANKING_METRICS)[number];
export const RANKING_SIZE = 50;

/** `winnerId` is null for a draw. */
export function resultFor(athleteId: string, winnerId: string | null): FightResult {
  if (winnerId === null) return 'draw';
  return winnerId === athleteId ? 'win' : 'loss';
}

interface TypedFight {
  opponentName: string;
  date: CalendarDate;
  method: string;
  event?: string | null;
}

/** A self-logged fight as it is stored. */
export function tidyFight<Fight extends TypedFight>(fight: Fight) {
  const { opponentName, method, event } = fight;
  return {
    ...fight,
    opponentName: tidyLine(opponentName),
    method: tidyLine(method),
    event: tidyLine(event ?? '') || null,
  };
}

export function checkFight(typed: TypedFight, lifetime: Lifetime): Problems<keyof TypedFight> {
  const { opponentName, date, method, event } = tidyFight(typed);
  return {
    opponentName: checkText(opponentName, LIMITS.shortText),
    date: checkPastDate(date, lifetime),
    method: checkText(method, LIMITS.shortText),
    event: event === null ? undefined : checkText(event, LIMITS.shortText),
  };
}
