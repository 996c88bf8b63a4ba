import { sql, type RawBuilder } from 'kysely';

import { isHiddenMinor, visibleTo } from '../athletes/visibility';
import { notFound } from '../http/errors';
import type { RequestContext } from '../http/route';
import type { Context } from '../services';
import type { AcademyRow } from './tables';

export async function requireAcademy({ db }: Context, id: string): Promise<AcademyRow> {
  const academy = await db.selectFrom('academies').selectAll().where('id', '=', id).executeTakeFirst();
  if (!academy) throw notFound();
  return academy;
}

/** Whether an academy's public pages may name the `athletes` row. They do not tell where a hidden minor trains. */
export function mayBeNamed({ viewer, now }: RequestContext, academy: AcademyRow): RawBuilder<boolean> {
  if (academy.ownerId === viewer.id) return visibleTo(viewer.id);
  return sql<boolean>`(${visibleTo(viewer.id)} and (athletes.id = ${viewer.id} or not ${isHiddenMinor(now)}))`;
}
