import { isChild, MEMBER_LIMITS } from '@jiu-jitsu/domain/members';
import type { JoinRequest } from '@jiu-jitsu/domain/schemas/members';
import { sql } from 'kysely';

import { wordsIn } from '../search/entries';
import type { AcademyRow } from '../academies/tables';
import { tell } from '../academies/tell';
import { isMinor } from '../athletes/lookup';
import { summarize, SUMMARY_COLUMNS } from '../athletes/summary';
import { visibleTo } from '../athletes/visibility';
import { ApiError } from '../http/errors';
import type { RequestContext } from '../http/route';
import { findOwnRecord } from './lookup';
import { acceptMembership, endMembership, unlink } from './membership';
import { memberPresenter, selectMembers } from './present';
import { todayAt } from './records';
import { staffIds } from './roles';

const MOST_REQUESTS_LISTED = 200;
const MOST_SUGGESTED = 3;

/** The athlete's side of joining: it accepts the academy's offer, or else asks. */
export async function join(context: RequestContext, academy: AcademyRow): Promise<void> {
  const { db, viewer, now } = context;
  const own = await findOwnRecord(db, academy.id, viewer.id);
  if (own?.isAccepted) return;
  const staff = await staffIds(db, academy);
  if (own?.status === 'active') {
    await acceptMembership(context, own);
    return tell(context, academy, staff, 'member_joined', viewer.id);
  }

  const asked = await db.selectFrom('joinRequests').select('academyId').where('athleteId', '=', viewer.id).execute();
  if (asked.some(({ academyId }) => academyId === academy.id)) return;
  const limit = MEMBER_LIMITS.openRequests;
  if (asked.length >= limit) {
    throw new ApiError(422, 'too_many_join_requests', `You may be waiting on ${limit} academies.`, {
      values: { limit },
    });
  }
  await db.insertInto('joinRequests').values({ academyId: academy.id, athleteId: viewer.id, createdAt: now }).execute();
  await tell(context, academy, staff, 'join_requested', viewer.id);
}

export async function dropRequest({ db }: RequestContext, academyId: string, athleteId: string): Promise<void> {
  await db
    .deleteFrom('joinRequests')
    .where((row) => row.and({ academyId, athleteId }))
    .execute();
}

/** Withdraws a request, declines an offer or ends a membership. */
export async function leave(context: RequestContext, academy: AcademyRow): Promise<void> {
  const { db, viewer } = context;
  await dropRequest(context, academy.id, viewer.id);
  const own = await findOwnRecord(db, academy.id, viewer.id);
  if (own?.status !== 'active') return;
  // Staff may have offered someone else's record, whose membership and fee must not end.
  if (!own.isAccepted && own.nameSource === 'staff') await unlink(context, academy, own);
  else await endMembership(context, academy, own);
  const staff = (await staffIds(db, academy)).filter((id) => id !== viewer.id);
  await tell(context, academy, staff, own.isAccepted ? 'member_left' : 'offer_declined', viewer.id);
}

/**
 * Those who wait to be admitted, oldest first. Records are suggested by the words that they share with the athlete's
 * name. Staff may not learn an account's email or birth date, so those play no part.
 */
export async function listRequests(context: RequestContext, academy: AcademyRow): Promise<JoinRequest[]> {
  const { db, viewer, now, language } = context;
  const requests = await db
    .selectFrom('joinRequests')
    .innerJoin('athletes', 'athletes.id', 'athleteId')
    .select([...SUMMARY_COLUMNS, 'adultAt', 'joinRequests.createdAt'])
    .where('academyId', '=', academy.id)
    .where(visibleTo(viewer.id))
    .orderBy('joinRequests.createdAt')
    .orderBy('athleteId')
    .limit(MOST_REQUESTS_LISTED)
    .execute();
  if (requests.length === 0) return [];

  const today = todayAt(context, academy);
  const unlinked = await db
    .selectFrom('members')
    .select(['id', 'name', 'birthDate', 'belt', 'guardian'])
    .where((row) => row.and({ academyId: academy.id, nameSource: 'staff' }))
    .where('athleteId', 'is', null)
    .orderBy('name')
    .execute();
  const records = unlinked.map((row) => ({ id: row.id, words: wordsIn(row.name), isChild: isChild(row, today) }));

  const suggested = requests.map((request) => {
    const words = new Set(wordsIn(request.displayName));
    const scored = records
      .filter((record) => !record.isChild || isMinor(request, now))
      .map((record) => ({ id: record.id, shared: record.words.filter((word) => words.has(word)).length }));
    const best = Math.max(1, ...scored.map(({ shared }) => shared));
    return scored.flatMap(({ id, shared }) => (shared === best ? id : [])).slice(0, MOST_SUGGESTED);
  });
  const rows = await selectMembers(context, academy.id)
    .where(sql<boolean>`members.id = any(${suggested.flat()})`)
    .orderBy('name')
    .execute();
  const members = rows.map(memberPresenter(context, academy));
  return requests.map((request, at) => ({
    athlete: summarize(request, language),
    createdAt: request.createdAt.toISOString(),
    suggestions: members.filter(({ id }) => suggested[at]?.includes(id)),
  }));
}
