import { sql, type Expression, type RawBuilder } from 'kysely';

/** The ids that `viewer` has blocked or is blocked by, as a subquery. */
export function blockedWith(viewer: string | Expression<string>): RawBuilder<string> {
  return sql<string>`(
    select blocked_id from blocks where blocker_id = ${viewer}
    union all select blocker_id from blocks where blocked_id = ${viewer})`;
}

/** Whether `viewer` may see the athlete row called `alias`. Every query for people goes through this. */
export function visibleTo(viewer: string | Expression<string>, alias = 'athletes'): RawBuilder<boolean> {
  const athlete = sql.table(alias);
  return sql<boolean>`(not ${athlete}.suspended and ${athlete}.id not in ${blockedWith(viewer)})`;
}

/** Whether the row is a hidden athlete under 18, whom only their whole name finds and no ranking lists. */
export function isHiddenMinor(now: Date | Expression<Date>, alias = 'athletes'): RawBuilder<boolean> {
  const athlete = sql.table(alias);
  return sql<boolean>`(${athlete}.location_visibility = 'hidden' and ${athlete}.adult_at > ${now})`;
}
