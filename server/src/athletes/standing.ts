import { BELTS, higherBelt } from '@jiu-jitsu/domain/belts';
import { beltsOpenTo, heldBeltAt, type Ranked, type Standing } from '@jiu-jitsu/domain/challengeRule';
import type * as Schemas from '@jiu-jitsu/domain/schemas/athletes';
import { sql, type RawBuilder } from 'kysely';

import type { Context } from '../services';
import type { AthleteRow } from './tables';

export const STANDING_COLUMNS = [
  'athletes.acceptsChallenges',
  'athletes.beltConfirmed',
  'athletes.heldBelt',
  'athletes.heldUntil',
] as const;

/** A row's standing as replies give it. A lowering whose days are over is not shown. */
export function standingOf(athlete: Standing, now: Date): Schemas.Standing {
  const held = heldBeltAt(athlete, now);
  return {
    acceptsChallenges: athlete.acceptsChallenges,
    beltConfirmed: athlete.beltConfirmed,
    heldBelt: held?.belt ?? null,
    heldUntil: held?.until.toISOString() ?? null,
  };
}

/** The domain's `eligibility`, for filtering the athlete rows called `alias`. */
export function mayBeChallengedBy(challenger: Ranked, now: Date, alias = 'athletes'): RawBuilder<boolean> {
  const athlete = sql.table(alias);
  const belts = sql`${beltsOpenTo(challenger, now)}::text[]`;
  return sql<boolean>`(${athlete}.id <> ${challenger.id} and ${athlete}.belt = any(${belts})
    and (${athlete}.held_belt is null or ${athlete}.held_until <= ${now} or ${athlete}.held_belt = any(${belts}))
    and ${athlete}.accepts_challenges ${challenger.beltConfirmed ? sql`<> 'nobody'` : sql`= 'anyone'`})`;
}

/** Notes that an athlete, whom the caller has locked, sent or accepted a challenge under today's belt. */
export async function noteChallengeEntered({ db }: Context, { id, belt, provenBelt }: AthleteRow): Promise<void> {
  if (higherBelt(belt, provenBelt) !== provenBelt) {
    await db.updateTable('athletes').set({ provenBelt: belt }).where('id', '=', id).execute();
  }
  await db
    .updateTable('promotions')
    .set({ challengedUnder: belt })
    .where('athleteId', '=', id)
    .where('correctedOn', 'is not', null)
    .where((step) => step('challengedUnder', 'is', null).or('challengedUnder', 'in', BELTS.slice(BELTS.indexOf(belt))))
    .execute();
}
