import { MEMBER_LIMITS } from '@jiu-jitsu/domain/members';

import type { AcademyRow } from '../academies/tables';
import type { AthleteRow } from '../athletes/tables';
import type { Db } from '../db/database';
import { newId } from '../db/ids';
import { ApiError } from '../http/errors';
import type { Context } from '../services';
import { dateIn } from '../timeZones';
import type { MemberRow } from './tables';

export const todayAt = ({ now }: Context, academy: Pick<AcademyRow, 'timeZone'>) => dateIn(academy.timeZone, now);

/** An active record that holds only a name. */
export function blankRecord(academyId: string, name: string, id = newId()): MemberRow {
  return {
    id,
    academyId,
    athleteId: null,
    status: 'active',
    isAccepted: false,
    role: 'student',
    name,
    nameSource: 'staff',
    belt: null,
    stripes: 0,
    isBeltFromAccount: false,
    birthDate: null,
    email: null,
    phone: null,
    guardian: null,
    joinedOn: null,
    leftOn: null,
    note: '',
    formerIds: [],
  };
}

export type Account = Pick<AthleteRow, 'id' | 'displayName' | 'belt' | 'stripes'>;

/** A visitor's record, which takes only the name and belt from the account. */
export function recordFromAccount(academyId: string, athlete: Account, id = newId()): MemberRow {
  return {
    ...blankRecord(academyId, athlete.displayName, id),
    athleteId: athlete.id,
    status: 'visitor',
    nameSource: 'account',
    belt: athlete.belt,
    stripes: athlete.stripes,
    isBeltFromAccount: true,
  };
}

export function updateRecord(db: Db, id: string, columns: Partial<MemberRow>): Promise<MemberRow> {
  return db.updateTable('members').set(columns).where('id', '=', id).returningAll().executeTakeFirstOrThrow();
}

/** Refuses `count` more active records if the roster has no room for them. */
export async function requireRoom(db: Db, academyId: string, count: number): Promise<void> {
  if (count === 0) return;
  const { active } = await db
    .selectFrom('members')
    .select((row) => row.fn.countAll<number>().as('active'))
    .where((row) => row.and({ academyId, status: 'active' }))
    .executeTakeFirstOrThrow();
  const limit = MEMBER_LIMITS.members;
  if (active + count > limit) {
    throw new ApiError(422, 'too_many_members', `An academy may have ${limit} members.`, { values: { limit } });
  }
}
