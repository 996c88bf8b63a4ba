import { sql, type Expression, type RawBuilder } from 'kysely';

type AthleteId = string | Expression<string>;

/** Whether the `members` row called `alias` is an athlete's membership, to which both sides have agreed. */
export function isMembership(alias = 'members'): RawBuilder<boolean> {
  return sql<boolean>`${sql.table(alias)}.is_accepted`;
}

/** The ids of the academies where the athlete is a member, as a subquery. */
export function academiesOf(athleteId: AthleteId): RawBuilder<string> {
  return sql<string>`(
    select own.academy_id from members as own where own.athlete_id = ${athleteId} and ${isMembership('own')})`;
}

/** Whether the two athletes are members of one academy. */
export function areFellowMembers(athleteId: AthleteId, otherId: AthleteId): RawBuilder<boolean> {
  // Without the offset, PostgreSQL may read every member of a large academy.
  return sql<boolean>`exists (
    select from members as fellow
    where fellow.athlete_id = ${otherId} and fellow.academy_id in ${academiesOf(athleteId)} and ${isMembership('fellow')}
    offset 0)`;
}
