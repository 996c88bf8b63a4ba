import type { AcademyRow } from '../academies/tables';
import { ApiError } from '../http/errors';
import type { Context } from '../services';
import { todayAt, updateRecord } from './records';
import type { MemberRow } from './tables';

/** Both sides have agreed, so the athlete is now a member. */
export async function acceptMembership(context: Context, offered: MemberRow): Promise<MemberRow> {
  const member = await updateRecord(context.db, offered.id, { isAccepted: true });
  for (const feature of context.services.features) await feature.onMemberLinked?.(context, member);
  return member;
}

/** Takes from a record all that only a membership can hold. */
async function revoke({ db }: Context, academy: AcademyRow, member: MemberRow, columns: Partial<MemberRow>) {
  if (member.athleteId === academy.ownerId) {
    throw new ApiError(422, 'owner_cannot_leave', 'The owner stays a member until the academy is handed over.');
  }
  if (member.athleteId && member.athleteId === academy.nextOwnerId) {
    await db.updateTable('academies').set({ nextOwnerId: null }).where('id', '=', academy.id).execute();
  }
  return updateRecord(db, member.id, { ...columns, isAccepted: false, role: 'student' });
}

/** Ends a membership or an offer. The record stays, with its history. */
export async function endMembership(context: Context, academy: AcademyRow, active: MemberRow): Promise<MemberRow> {
  const member = await revoke(context, academy, active, { status: 'left', leftOn: todayAt(context, academy) });
  for (const feature of context.services.features) await feature.onMembershipEnded?.(context, member);
  return member;
}

/** The columns that take from a record the belt that came from its account. */
export const withoutAccountBelt = ({ isBeltFromAccount }: MemberRow): Partial<MemberRow> =>
  isBeltFromAccount ? { belt: null, stripes: 0, isBeltFromAccount: false } : {};

/** Parts a record from an account that was linked to it by mistake. Nothing of the account may stay behind. */
export async function unlink(context: Context, academy: AcademyRow, member: MemberRow): Promise<MemberRow> {
  if (member.nameSource === 'account') {
    throw new ApiError(422, 'record_from_account', 'This record was made from the account. Mark it as left instead.');
  }
  for (const feature of context.services.features) await feature.onMemberUnlinking?.(context, member);
  return revoke(context, academy, member, { athleteId: null, ...withoutAccountBelt(member) });
}
