import { hasRole, type Role } from '@jiu-jitsu/domain/members';
import { sql, type RawBuilder } from 'kysely';

import { requireAcademy } from '../academies/lookup';
import type { AcademyRow } from '../academies/tables';
import type { Db } from '../db/database';
import { notFound } from '../http/errors';
import type { RequestContext } from '../http/route';

type Owned = Pick<AcademyRow, 'id' | 'ownerId'>;

/** An academy, with the viewer's role in it. */
export type AcademyWithRole = AcademyRow & { role: Role };

/** The athlete's role in the `academies` row of a query. */
export function roleOf(athleteId: string): RawBuilder<Role> {
  return sql<Role>`case when academies.owner_id = ${athleteId} then 'owner' else coalesce((
    select case role when 'coach' then 'coach' else 'member' end from members
    where academy_id = academies.id and athlete_id = ${athleteId} and is_accepted), 'visitor') end`;
}

export async function roleIn(db: Db, academy: Owned, athleteId: string): Promise<Role> {
  if (academy.ownerId === athleteId) return 'owner';
  const query = db.selectFrom('academies').select(roleOf(athleteId).as('role')).where('id', '=', academy.id);
  return (await query.executeTakeFirst())?.role ?? 'visitor';
}

/** An academy that a write holds until its commit, so that changes to its roster take turns. */
export async function lockAcademy(db: Db, id: string): Promise<AcademyRow> {
  const academy = await db
    .selectFrom('academies')
    .selectAll()
    .where('id', '=', id)
    .$if(db.isTransaction, (query) => query.forNoKeyUpdate())
    .executeTakeFirst();
  if (!academy) throw notFound();
  return academy;
}

/**
 * The one permission check: the viewer holds at least the role `least`, or gets the 404 of an unknown academy.
 * A write by staff locks the academy, so call this before locking a class or an athlete.
 */
export async function requireRole(context: RequestContext, id: string, least: Role): Promise<AcademyWithRole> {
  const { db, viewer } = context;
  const academy = hasRole(least, 'coach') ? await lockAcademy(db, id) : await requireAcademy(context, id);
  const role = await roleIn(db, academy, viewer.id);
  if (!hasRole(role, least)) throw notFound();
  return { ...academy, role };
}

/** The athlete ids of the owner and the coaches. */
export async function staffIds(db: Db, academy: Owned): Promise<string[]> {
  const coaches = await db
    .selectFrom('members')
    .select('athleteId')
    .where((row) => row.and({ academyId: academy.id, role: 'coach' }))
    .execute();
  return [...new Set([academy.ownerId, ...coaches.flatMap(({ athleteId }) => athleteId ?? [])])];
}
