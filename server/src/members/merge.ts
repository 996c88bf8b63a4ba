import { isChild } from '@jiu-jitsu/domain/members';
import { sql } from 'kysely';

import type { AcademyRow } from '../academies/tables';
import { findAthlete, isMinor } from '../athletes/lookup';
import { ApiError } from '../http/errors';
import type { Context } from '../services';
import { acceptMembership } from './membership';
import { todayAt, updateRecord } from './records';
import type { MemberRow } from './tables';

/** Refuses a record that would be both a child's and an adult athlete's. */
export async function refuseAdultOnChild(context: Context, academy: AcademyRow, record: MemberRow): Promise<void> {
  if (!record.athleteId || !isChild(record, todayAt(context, academy))) return;
  const athlete = await findAthlete(context.db, record.athleteId);
  if (athlete && !isMinor(athlete, context.now)) {
    throw new ApiError(422, 'adult_on_child_record', 'An adult’s account cannot be linked to a child’s record.');
  }
}

/** One record from two. `kept` wins where both say something, and the account comes with whichever has it. */
function combine(kept: MemberRow, removed: MemberRow): MemberRow {
  const linked = kept.athleteId ? kept : removed;
  const named = kept.nameSource === 'deleted' ? removed : kept;
  const ranked = kept.belt ? kept : removed;
  const standing = removed.status === 'active' || kept.status === 'visitor' ? removed : kept;
  return {
    ...kept,
    athleteId: linked.athleteId,
    isAccepted: linked.isAccepted,
    role: linked.role,
    name: named.name,
    nameSource: named.nameSource,
    belt: ranked.belt,
    stripes: ranked.stripes,
    isBeltFromAccount: ranked.isBeltFromAccount,
    status: standing.status,
    leftOn: standing.leftOn,
    birthDate: kept.birthDate ?? removed.birthDate,
    email: kept.email ?? removed.email,
    phone: kept.phone ?? removed.phone,
    guardian: kept.guardian ?? removed.guardian,
    joinedOn: [kept.joinedOn, removed.joinedOn].filter((date) => date !== null).sort()[0] ?? null,
    note: [...new Set([kept.note, removed.note])].join('\n').trim(),
    formerIds: [...kept.formerIds, removed.id, ...removed.formerIds],
  };
}

/** Makes one record of two that are the same person's, with the history of both. */
export async function mergeRecords(
  context: Context,
  academy: AcademyRow,
  kept: MemberRow,
  removed: MemberRow,
): Promise<MemberRow> {
  const { db, services } = context;
  if (kept.id === removed.id) return kept;
  if (kept.athleteId && removed.athleteId) {
    throw new ApiError(422, 'already_linked', 'A record can be linked to only one account.');
  }
  const combined = combine(kept, removed);
  await refuseAdultOnChild(context, academy, combined);

  await sql`
    insert into member_promotions (member_id, date, belt, stripes, promoted_by)
    select ${kept.id}, date, belt, stripes, promoted_by from member_promotions where member_id = ${removed.id}
    on conflict do nothing`.execute(db);
  for (const feature of services.features) await feature.onMembersMerged?.(context, kept, removed);
  await db.deleteFrom('members').where('id', '=', removed.id).execute();

  const member = await updateRecord(db, kept.id, combined);
  return member.isAccepted ? acceptMembership(context, member) : member;
}
