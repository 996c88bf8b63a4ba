import { checkMemberFields, tidyMemberFields } from '@jiu-jitsu/domain/members';
import type { MemberChanges, MemberFields, NewMember } from '@jiu-jitsu/domain/schemas/members';

import type { AcademyRow } from '../academies/tables';
import { tell } from '../academies/tell';
import { isMinor, requireVisibleAthlete } from '../athletes/lookup';
import { ApiError, refuseProblems } from '../http/errors';
import type { RequestContext } from '../http/route';
import { admit, requireCandidate } from './admit';
import { findOwnRecord } from './lookup';
import { endMembership, unlink } from './membership';
import { mergeRecords, refuseAdultOnChild } from './merge';
import { blankRecord, recordFromAccount, requireRoom, todayAt, updateRecord } from './records';
import type { AcademyWithRole } from './roles';
import type { MemberRow } from './tables';

function requireOwner({ role }: AcademyWithRole): void {
  if (role !== 'owner') throw new ApiError(403, 'owner_only', 'Only the academy’s owner can do this.');
}

/** The record with tidy `fields` laid over it. What staff change no longer comes from the account. */
export function withFields(record: MemberRow, fields: MemberFields): MemberRow {
  const changed = { ...record, ...fields };
  if (changed.belt !== record.belt) changed.stripes = fields.stripes ?? 0;
  if (changed.name !== record.name) changed.nameSource = 'staff';
  if (changed.belt !== record.belt || changed.stripes !== record.stripes) changed.isBeltFromAccount = false;
  return changed;
}

async function checkedRecord(context: RequestContext, academy: AcademyRow, record: MemberRow, fields: MemberFields) {
  refuseProblems(checkMemberFields(fields, todayAt(context, academy)));
  const changed = withFields(record, tidyMemberFields(fields));
  if (fields.birthDate) await refuseAdultOnChild(context, academy, changed);
  return changed;
}

/** Adds a record by hand, or admits an athlete. One who has visited or left before keeps their record. */
export async function addMember(context: RequestContext, academy: AcademyRow, input: NewMember): Promise<MemberRow> {
  const { db } = context;
  const { id, athleteId, ...fields } = input;
  if (!athleteId) {
    const blank = { ...blankRecord(academy.id, '', id), joinedOn: todayAt(context, academy) };
    const record = await checkedRecord(context, academy, blank, { name: '', ...fields });
    await requireRoom(db, academy.id, 1);
    return db.insertInto('members').values(record).returningAll().executeTakeFirstOrThrow();
  }

  const known = await findOwnRecord(db, academy.id, athleteId);
  // A second coach may admit someone whom the first just has.
  const athlete = await (known?.isAccepted
    ? requireVisibleAthlete(context, athleteId)
    : requireCandidate(context, academy.id, athleteId));
  const record = await checkedRecord(context, academy, known ?? recordFromAccount(academy.id, athlete, id), fields);
  if (known) await updateRecord(db, known.id, { ...record, formerIds: [...known.formerIds, ...(id ? [id] : [])] });
  else await db.insertInto('members').values(record).execute();
  return admit(context, academy, record);
}

/** Puts a record back on the roster. Its athlete is asked again, unless a block stands in the way. */
async function readmit(context: RequestContext, academy: AcademyRow, record: MemberRow): Promise<MemberRow> {
  if (record.athleteId) await requireVisibleAthlete(context, record.athleteId);
  return admit(context, academy, record);
}

async function link(context: RequestContext, academy: AcademyWithRole, record: MemberRow, athleteId: string) {
  if (record.athleteId === athleteId) return readmit(context, academy, record);
  const athlete = await requireCandidate(context, academy.id, athleteId);
  const own = await findOwnRecord(context.db, academy.id, athleteId);
  // Where the athlete has been on the roster, this merges two histories.
  if (own && own.status !== 'visitor') requireOwner(academy);
  const merged = await mergeRecords(context, academy, record, own ?? recordFromAccount(academy.id, athlete));
  return admit(context, academy, merged);
}

/** Only a member with an account, from the age of 18, can coach or own an academy. */
export async function requireAdultMember(context: RequestContext, { athleteId, isAccepted }: MemberRow) {
  const athlete = athleteId && isAccepted ? await requireVisibleAthlete(context, athleteId) : null;
  if (!athlete || isMinor(athlete, context.now)) {
    throw new ApiError(422, 'adult_member_needed', 'This takes a member of 18 or more who has joined in the app.');
  }
  return athlete;
}

async function setRole(context: RequestContext, academy: AcademyWithRole, member: MemberRow, role: MemberRow['role']) {
  const isSteppingDown = role === 'student' && member.athleteId === context.viewer.id;
  if (!isSteppingDown) requireOwner(academy);
  if (role === member.role || member.athleteId === academy.ownerId) return member;
  if (role === 'coach') await tell(context, academy, [(await requireAdultMember(context, member)).id], 'coach_named');
  return updateRecord(context.db, member.id, { role });
}

export async function changeMember(
  context: RequestContext,
  academy: AcademyWithRole,
  before: MemberRow,
  { athleteId, role, status, ...fields }: MemberChanges,
): Promise<MemberRow> {
  let member = await updateRecord(context.db, before.id, await checkedRecord(context, academy, before, fields));
  // Either of these would take a coach's role away.
  if ((athleteId === null || status === 'left') && member.role === 'coach') requireOwner(academy);

  if (athleteId) member = await link(context, academy, member, athleteId);
  else if (athleteId === null && member.athleteId) member = await unlink(context, academy, member);

  if (status === 'active' && member.status !== 'active') member = await readmit(context, academy, member);
  else if (status === 'left' && member.status === 'active') {
    if (member.athleteId && member.isAccepted) await tell(context, academy, [member.athleteId], 'membership_ended');
    member = await endMembership(context, academy, member);
  }
  return role ? setRole(context, academy, member, role) : member;
}
