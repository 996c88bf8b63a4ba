import { subMonths } from 'date-fns/subMonths';
import { sql, type Expression, type RawBuilder } from 'kysely';

import type { Context } from '../services';

/** One liar can force a dispute, so disputes count only once an athlete has them with this many people. */
const DISPUTED_OPPONENTS = 3;

/**
 * With how many different opponents the athlete left a challenge unsettled in the last 12 months, as a subquery.
 * A challenge counts from its `settleBy`: if it is disputed, or the athlete gave no result and either blocked the
 * opponent or, with nothing to keep them from it, left the opponent's result unanswered.
 */
export function unsettledOf(athleteId: string | Expression<string>, now: Date): RawBuilder<number> {
  // The first two conditions are those of the indexes `meetups_unsettled_from` and `meetups_unsettled_to`.
  const asSide = (own: 'from' | 'to', other: 'from' | 'to') => sql`
    select ${sql.ref(`${other}_id`)} as opponent_id, status = 'disputed' as is_disputed,
      ${sql.ref(`${own}_verdict`)} is null and ${sql.ref(`${other}_verdict`)} is distinct from 'not_held'
        and coalesce(interrupted_by, ${sql.lit(own)}) = ${sql.lit(own)} as is_unanswered
    from meetups
    where status not in ('completed', 'cancelled')
      and (from_verdict is not null or to_verdict is not null or interrupted_by is not null)
      and ${sql.ref(`${own}_id`)} = ${athleteId} and settle_by <= ${now} and start_at > ${subMonths(now, 12)}`;
  return sql<number>`(
    select case when count(distinct opponent_id) filter (where is_disputed) >= ${sql.lit(DISPUTED_OPPONENTS)}
      then count(distinct opponent_id) filter (where is_disputed or is_unanswered)
      else count(distinct opponent_id) filter (where is_unanswered) end::int
    from (${asSide('from', 'to')} union all ${asSide('to', 'from')}) as unsettled)`;
}

export async function countUnsettled({ db, now }: Context, athleteId: string): Promise<number> {
  const { count } = await db.selectNoFrom(unsettledOf(athleteId, now).as('count')).executeTakeFirstOrThrow();
  return count;
}
