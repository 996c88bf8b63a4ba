import { resultFor } from '@jiu-jitsu/domain/record';

import { lockAthletes } from '../athletes/lookup';
import { newId } from '../db/ids';
import type { Context } from '../services';
import { dateIn } from '../timeZones';
import { recountScores } from './totals';

interface ChallengeResult {
  challengeId: string;
  startAt: Date;
  /** Null for a draw. */
  winnerId: string | null;
  /** Both, each with the method that they gave themselves. */
  parties: readonly { id: string; method: string }[];
}

/** Puts a completed challenge on both records. A repeat changes nothing. */
export async function recordChallengeResult({ db, now }: Context, result: ChallengeResult): Promise<void> {
  const { challengeId, startAt, winnerId, parties } = result;
  const ids = parties.map(({ id }) => id);
  const athletes = await lockAthletes(db, ids);
  const fights = parties.flatMap(({ id, method }) => {
    const athlete = athletes.find((each) => each.id === id);
    if (!athlete) return [];
    return {
      id: newId(),
      athleteId: id,
      challengeId,
      opponentId: athletes.find((each) => each.id !== id)?.id,
      date: dateIn(athlete.timeZone, startAt),
      result: resultFor(id, winnerId),
      method,
      createdAt: now,
    };
  });
  await db
    .insertInto('fights')
    .values(fights)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await recountScores(db, ids);
}
