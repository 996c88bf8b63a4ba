import type { Ties } from '@jiu-jitsu/domain/schemas/academies';
import { sql, type RawBuilder } from 'kysely';

import { roleOf } from '../members/roles';

/** How the athlete stands to the `academies` row of a query. */
export function tieColumns(athleteId: string) {
  const own = sql`academy_id = academies.id and athlete_id = ${athleteId}`;
  return [
    roleOf(athleteId).as('role'),
    sql<Ties['membership']>`coalesce(
      (select case when is_accepted then 'member' else 'offered' end from members where ${own} and status = 'active'),
      (select 'requested' from join_requests where ${own}), 'none')`.as('membership'),
    sql<Ties['teaching']>`coalesce(
      (select case when is_accepted then 'listed' else 'asked' end from academy_instructors where ${own}), 'none')`.as(
      'teaching',
    ),
    sql<boolean>`academies.next_owner_id is not distinct from ${athleteId}`.as('isOfferedOwnership'),
  ] as const;
}

/** The ids of the academies where any of those ties holds, or where the athlete has had fees, as a subquery. */
export function academiesTiedTo(athleteId: string): RawBuilder<string> {
  return sql<string>`(
    select academy_id from members
    where athlete_id = ${athleteId} and (status = 'active' or exists (select from fees where member_id = members.id))
    union all select academy_id from join_requests where athlete_id = ${athleteId}
    union all select academy_id from academy_instructors where athlete_id = ${athleteId})`;
}
