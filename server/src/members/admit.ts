import { sql } from 'kysely';

import { tell } from '../academies/tell';
import type { AcademyRow } from '../academies/tables';
import { findAthlete } from '../athletes/lookup';
import type { AthleteRow } from '../athletes/tables';
import { visibleTo } from '../athletes/visibility';
import { ApiError, notFound } from '../http/errors';
import type { RequestContext } from '../http/route';
import type { Context } from '../services';
import { findMember, findMembers, findOwnRecord } from './lookup';
import { acceptMembership } from './membership';
import { recordFromAccount, requireRoom, todayAt, updateRecord } from './records';
import type { MemberRow } from './tables';

/** The athlete's record at the academy. One who has none gets a visitor's. */
export async function recordOf({ db }: Context, academyId: string, athleteId: string): Promise<MemberRow> {
  const known = await findOwnRecord(db, academyId, athleteId);
  if (known) return known;
  const athlete = await findAthlete(db, athleteId);
  if (!athlete) throw notFound();
  return db
    .insertInto('members')
    .values(recordFromAccount(academyId, athlete))
    .onConflict((conflict) => conflict.columns(['athleteId', 'academyId']).doUpdateSet({ athleteId }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Staff may name only an athlete whom they can see, and who follows the academy or has asked to join it. */
export async function requireCandidate(
  { db, viewer }: RequestContext,
  academyId: string,
  athleteId: string,
): Promise<AthleteRow> {
  const tie = sql`academy_id = ${academyId} and athlete_id = athletes.id`;
  return db
    .selectFrom('athletes')
    .selectAll()
    .where('id', '=', athleteId)
    .where(visibleTo(viewer.id))
    .where(sql<boolean>`(exists (select from follows where ${tie}) or exists (select from join_requests where ${tie}))`)
    .executeTakeFirstOrThrow(notFound);
}

/** Whom staff mean by `memberId` when they take attendance. A follower who walks in becomes a visitor. */
export async function requireAttendee(context: RequestContext, academyId: string, id: string): Promise<MemberRow> {
  const known = await findMember(context.db, academyId, id);
  return known ?? recordOf(context, academyId, (await requireCandidate(context, academyId, id)).id);
}

/** The academy's side of joining. It makes a member of an athlete who has asked, and is an offer to any other. */
export async function admit(context: RequestContext, academy: AcademyRow, record: MemberRow): Promise<MemberRow> {
  const { db } = context;
  if (record.isAccepted) return record;
  if (record.status !== 'active') await requireRoom(db, academy.id, 1);
  const member =
    record.status === 'active'
      ? record
      : await updateRecord(db, record.id, {
          status: 'active',
          joinedOn: record.joinedOn ?? todayAt(context, academy),
          leftOn: null,
        });
  if (!member.athleteId) return member;

  const request = await db
    .deleteFrom('joinRequests')
    .where((row) => row.and({ academyId: academy.id, athleteId: member.athleteId ?? '' }))
    .returning('athleteId')
    .executeTakeFirst();
  await tell(context, academy, [member.athleteId], request ? 'member_admitted' : 'member_offered');
  return request ? acceptMembership(context, member) : member;
}

/** Refuses an offer that the athlete has answered with a block, as it would an unknown id. */
async function refuseBlockedOffers({ db, viewer }: RequestContext, members: MemberRow[]): Promise<void> {
  const ids = members.flatMap(({ athleteId, isAccepted }) => (athleteId && !isAccepted ? athleteId : []));
  const unseen = await db
    .selectFrom('athletes')
    .select('id')
    .where(sql<boolean>`id = any(${ids}) and not ${visibleTo(viewer.id)}`)
    .executeTakeFirst();
  if (unseen) throw notFound();
}

/** The active records of those who are given a fee, each once. A follower is admitted, and whoever left is refused. */
export async function enrol(context: RequestContext, academy: AcademyRow, ids: string[]): Promise<MemberRow[]> {
  const known = await findMembers(context.db, academy.id, ids);
  await refuseBlockedOffers(context, [...known.values()]);

  const enrolled = new Map<string, MemberRow>();
  for (const id of ids) {
    let member = known.get(id);
    if (member?.status === 'left') throw new ApiError(422, 'member_has_left', 'This member has left the academy.');
    if (member?.status !== 'active') {
      const athlete = await requireCandidate(context, academy.id, member?.athleteId ?? id);
      member = await admit(context, academy, await recordOf(context, academy.id, athlete.id));
    }
    enrolled.set(member.id, member);
  }
  return [...enrolled.values()];
}
