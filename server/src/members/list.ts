import type { RosterBelt } from '@jiu-jitsu/domain/members';
import type { Page } from '@jiu-jitsu/domain/schemas/common';
import type { Member } from '@jiu-jitsu/domain/schemas/members';
import { sql } from 'kysely';

import type { AcademyRow } from '../academies/tables';
import { keysetPaging } from '../http/paging';
import type { RequestContext } from '../http/route';
import { searchList } from '../search/searchList';
import { inNameOrder, NamePosition } from './lookup';
import { memberPresenter, selectMembers } from './present';

// Large pages, because the app keeps the whole roster for gyms with no signal.
const paging = keysetPaging(NamePosition, 200);
const MOST_FOUND = 50;

interface Filter {
  q?: string;
  status?: 'active' | 'left';
  belt?: RosterBelt;
  cursor?: string;
}

/** The roster in order of name or, for a search, its best matches. */
export async function listMembers(context: RequestContext, academy: AcademyRow, filter: Filter): Promise<Page<Member>> {
  const { q, status = 'active', belt, cursor } = filter;
  const present = memberPresenter(context, academy);
  const isWanted = sql<boolean>`members.status = ${status} and ${belt ? sql`members.belt = ${belt}` : sql`true`}`;
  const listed = selectMembers(context, academy.id).where(isWanted);

  if (!q?.trim()) {
    const rows = await inNameOrder(listed, paging.read(cursor)).limit(paging.limit).execute();
    return paging.page(rows, ({ sortName, id }) => [sortName, id], present);
  }

  const names = context.db.selectFrom('members').select(['id', 'name']).where('academyId', '=', academy.id);
  const ids = searchList(await names.where(isWanted).orderBy('name').execute(), q, ({ name }) => name)
    .slice(0, MOST_FOUND)
    .map(({ id }) => id);
  const rows = await listed
    .where(sql<boolean>`members.id = any(${ids})`)
    .orderBy(sql`array_position(${ids}::text[], members.id)`)
    .execute();
  return { items: rows.map(present), nextCursor: null };
}
