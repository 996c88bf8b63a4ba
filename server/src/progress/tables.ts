import type { Belt } from '@jiu-jitsu/domain/belts';
import type { CalendarDate } from '@jiu-jitsu/domain/calendar';
import type { Attire } from '@jiu-jitsu/domain/meetups';
import type { BySkill } from '@jiu-jitsu/domain/ratings';
import type { FightResult } from '@jiu-jitsu/domain/record';
import type { SessionType, WeekRuns } from '@jiu-jitsu/domain/training';
import type { Generated } from 'kysely';

export interface SessionRow {
  id: string;
  athleteId: string;
  date: CalendarDate;
  durationMin: number;
  type: SessionType;
  attire: Attire | null;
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

interface TotalsTable extends WeekRuns {
  athleteId: string;
  ossCount: Generated<number>;
  ossGiverCount: Generated<number>;
  /** What rankings count: at most one a month from each other person. */
  ossScore: Generated<number>;
  /** When the score was reached, which settles ties. */
  ossAt: Date | null;
  opponentCount: Generated<number>;
  wins: Generated<number>;
  beatenCount: Generated<number>;
  winsScore: Generated<number>;
  winsAt: Date | null;
  losses: Generated<number>;
  draws: Generated<number>;
  belt: Belt | null;
  cityId: string | null;
  stateId: string | null;
  countryId: string | null;
  /** From when other people's rankings list the athlete: the 18th birthday while hidden, never while suspended. */
  listedFrom: Date | null;
}

/** Orders the entries of one day. */
interface InLoggedOrder {
  sequence: Generated<number>;
}

declare module '../db/database' {
  interface Tables {
    trainingSessions: SessionRow & InLoggedOrder;
    ratings: RatingRow;
    /** `deletedOpponentKey` is random. It keeps a deleted opponent's fights counted as one person's. */
    fights: FightRow & InLoggedOrder & { deletedOpponentKey: string | null };
    progressTotals: TotalsTable;
  }
}
