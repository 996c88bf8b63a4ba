import type { Contender } from '@jiu-jitsu/domain/schemas/meetups';
import { sql } from 'kysely';

import type { Parties } from '../meetups/reasons';
import type { Context } from '../services';
import { unsettledOf } from './unsettled';

/** The belts and weights that a challenge keeps. */
export function keptColumns({ sender, recipient }: Parties) {
  return {
    fromBelt: sender.belt,
    fromWeightKg: sender.weightKg,
    toBelt: recipient.belt,
    toWeightKg: recipient.weightKg,
  };
}

/** What the parties to a pending challenge see of each other before it is accepted, by athlete. */
export async function contendersToday({ db, now }: Context, ids: (string | null)[]) {
  const contenders = new Map<string | null, Contender>();
  if (ids.length === 0) return contenders;
  const rows = await db
    .selectFrom('athletes')
    .leftJoin('progressTotals', 'progressTotals.athleteId', 'athletes.id')
    .select(['athletes.id', 'athletes.belt', 'weightKg', 'beltConfirmed'])
    .select(({ fn, lit }) =>
      (['wins', 'losses', 'draws', 'opponentCount'] as const).map((total) => fn.coalesce(total, lit(0)).as(total)),
    )
    .select(unsettledOf(sql.ref('athletes.id'), now).as('unsettled'))
    .where('athletes.id', 'in', ids)
    .execute();
  for (const { id, belt, weightKg, ...background } of rows) contenders.set(id, { belt, weightKg, background });
  return contenders;
}
