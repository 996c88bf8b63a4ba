import type { CalendarDate } from '@jiu-jitsu/domain/calendar';
import type { BySkill } from '@jiu-jitsu/domain/ratings';
import type { FightResult } from '@jiu-jitsu/domain/record';
import type { Promotion } from '@jiu-jitsu/domain/schemas/record';
import type { SessionType, WeekRuns } from '@jiu-jitsu/domain/training';
import type { Generated } from 'kysely';

export interface SessionRow {
  id: string;
  athleteId: string;
  date: CalendarDate;
  durationMin: number;
  type: SessionType;
  notes: string;
  inviteId: string | null;
  classId: string | null;
  /** The day that the class was held, which stays when the athlete edits `date`. */
  classDate: CalendarDate | null;
}

interface RatingRow extends BySkill<number> {
  id: string;
  raterId: string;
  rateeId: string;
  sourceId: string;
  oss: boolean;
  createdAt: Date;
}

export interface FightRow {
  id: string;
  athleteId: string;
  challengeId: string | null;
  opponentId: string | null;
  opponentName: string | null;
  date: CalendarDate;
  result: FightResult;
  method: string;
  event: string | null;
  createdAt: Date;
}

export type PromotionRow = Promotion & { athleteId: string };

interface TotalsTable extends WeekRuns {
  athleteId: string;
  ossCount: Generated<number>;
  /** When the count was reached, which settles ties. */
  ossAt: Date | null;
  wins: Generated<number>;
  winsAt: Date | null;
  losses: Generated<number>;
  draws: Generated<number>;
  cityId: string | null;
  stateId: string | null;
  countryId: string | null;
  /** From when other people's rankings list the athlete: the 18th birthday while hidden, never while suspended. */
  listedFrom: Date | null;
}

declare module '../db/database' {
  interface Tables {
    trainingSessions: SessionRow;
    ratings: RatingRow;
    fights: FightRow;
    promotions: PromotionRow;
    progressTotals: TotalsTable;
  }
}
