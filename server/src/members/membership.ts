import type { AcademyRow } from '../academies/tables';
import type { Context } from '../services';
import { todayAt, updateRecord } from './records';
import type { MemberRow } from './tables';

/** Both sides have agreed, so the athlete is now a member. */
export async function acceptMembership(context: Context, offered: MemberRow): Promise<MemberRow> {
  const member = await updateRecord(context.db, offered.id, { isAccepted: true });
  for (const feature of context.services.features) await feature.onMemberLinked?.(context, member);
  return member;
}

/** Ends a membership or an offer. The record stays, with its history. */
export async function endMembership(context: Context, academy: AcademyRow, active: MemberRow): Promise<MemberRow> {
  const { db } = context;
  const member = await updateRecord(db, active.id, {
    status: 'left',
    isAccepted: false,
    role: 'student',
    leftOn: todayAt(context, academy),
  });
  if (member.athleteId && member.athleteId === academy.nextOwnerId) {
    await db.updateTable('academies').set({ nextOwnerId: null }).where('id', '=', academy.id).execute();
  }
  for (const feature of context.services.features) await feature.onMembershipEnded?.(context, member);
  return member;
}
