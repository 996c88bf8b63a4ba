import { Id } from '@jiu-jitsu/domain/schemas/common';
import type { MemberSummary } from '@jiu-jitsu/domain/schemas/members';
import { sql, type SelectQueryBuilder } from 'kysely';
import Type, { type Static } from 'typebox';

import type { Db } from '../db/database';
import { notFound } from '../http/errors';
import type { MemberRow } from './tables';

/** The records that the ids name, by those ids. Each is a record's own, its athlete's, or one from before a merge. */
export async function findMembers(db: Db, academyId: string, ids: string[]): Promise<Map<string, MemberRow>> {
  const records = db.selectFrom('members').selectAll().where('academyId', '=', academyId);
  const found = new Map<string, MemberRow>();
  for (const member of await records.where(sql<boolean>`(id = any(${ids}) or athlete_id = any(${ids}))`).execute()) {
    if (member.athleteId) found.set(member.athleteId, member);
    found.set(member.id, member);
  }
  const missing = ids.filter((id) => !found.has(id));
  if (missing.length > 0) {
    for (const member of await records.where(sql<boolean>`former_ids && ${missing}::text[]`).execute()) {
      for (const id of member.formerIds) found.set(id, member);
    }
  }
  return found;
}

export async function findMember(db: Db, academyId: string, id: string): Promise<MemberRow | undefined> {
  return (await findMembers(db, academyId, [id])).get(id);
}

export async function requireMember(db: Db, academyId: string, id: string): Promise<MemberRow> {
  const member = await findMember(db, academyId, id);
  if (!member) throw notFound();
  return member;
}

/** The athlete's own record, whatever its status. */
export function findOwnRecord(db: Db, academyId: string, athleteId: string): Promise<MemberRow | undefined> {
  return db
    .selectFrom('members')
    .selectAll()
    .where((row) => row.and({ academyId, athleteId }))
    .executeTakeFirst();
}

/** The members who have an account, and those who hold an offer. */
export async function athleteIdsOnRoster(db: Db, academyId: string): Promise<string[]> {
  const active = await db
    .selectFrom('members')
    .select('athleteId')
    .where((row) => row.and({ academyId, status: 'active' }))
    .execute();
  return active.flatMap(({ athleteId }) => athleteId ?? []);
}

export const MEMBER_COLUMNS = [
  'members.id',
  'members.name',
  'members.nameSource',
  'members.belt',
  'members.stripes',
  'members.status',
] as const;

type SummaryRow = Pick<MemberRow, 'id' | 'name' | 'nameSource' | 'belt' | 'stripes' | 'status'>;

export function summarizeMember({ id, name, nameSource, belt, stripes, status }: SummaryRow): MemberSummary {
  return { id, name, isDeleted: nameSource === 'deleted', belt, stripes, status };
}

/** A cursor into a list that is ordered by name, then by id. */
export const NamePosition = Type.Tuple([Type.String(), Id]);

// Accented letters sort beside their plain ones, and alike on both databases.
export const SORT_NAME = sql<string>`lower(normalize(members.name, nfd) collate "C")`;

/** Orders a query that joins `members` by name, from past `after`. Each row gains its `sortName`. */
export function inNameOrder<Schema, Joined extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Joined, Row>,
  after: Static<typeof NamePosition> | null,
) {
  const rest = after ? query.where(sql<boolean>`(${SORT_NAME}, members.id) > (${after[0]}, ${after[1]})`) : query;
  return rest
    .select(SORT_NAME.as('sortName'))
    .orderBy(SORT_NAME)
    .orderBy(sql`members.id`);
}
