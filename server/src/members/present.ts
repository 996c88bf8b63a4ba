import { isChild } from '@jiu-jitsu/domain/members';
import type { Member, MemberPage } from '@jiu-jitsu/domain/schemas/members';

import type { AcademyRow } from '../academies/tables';
import { isMinor } from '../athletes/lookup';
import { visibleTo } from '../athletes/visibility';
import { LAST_ATTENDED } from '../classes/history';
import type { RequestContext } from '../http/route';
import { summarizeMember } from './lookup';
import { todayAt } from './records';

/** An academy's records for its staff. A blocked member stays listed, but their account is not joined. */
export function selectMembers({ db, viewer }: RequestContext, academyId: string) {
  return db
    .selectFrom('members')
    .leftJoin('athletes', (join) => join.onRef('athletes.id', '=', 'members.athleteId').on(visibleTo(viewer.id)))
    .selectAll('members')
    .select(['athletes.id as seenId', 'athletes.adultAt', LAST_ATTENDED.as('lastAttendedOn')])
    .where('members.academyId', '=', academyId);
}

type ListedRow = Awaited<ReturnType<ReturnType<typeof selectMembers>['executeTakeFirstOrThrow']>>;

export function memberPresenter(context: RequestContext, academy: AcademyRow): (row: ListedRow) => Member {
  const today = todayAt(context, academy);
  return (row) => {
    const { email, phone, birthDate, guardian, joinedOn, leftOn, note, lastAttendedOn, adultAt } = row;
    return {
      ...summarizeMember(row),
      email,
      phone,
      birthDate,
      guardian,
      joinedOn,
      leftOn,
      note,
      lastAttendedOn,
      role: row.athleteId === academy.ownerId ? 'owner' : row.role,
      athleteId: row.seenId,
      isOffer: row.status === 'active' && row.athleteId !== null && !row.isAccepted,
      isChild: adultAt ? isMinor({ adultAt }, context.now) : isChild(row, today),
    };
  };
}

export async function memberPage(context: RequestContext, academy: AcademyRow, id: string): Promise<MemberPage> {
  const { db, viewer } = context;
  const row = await selectMembers(context, academy.id).where('members.id', '=', id).executeTakeFirstOrThrow();
  const promotions = await db
    .selectFrom('memberPromotions')
    .leftJoin('athletes', (join) => join.onRef('athletes.id', '=', 'promotedBy').on(visibleTo(viewer.id)))
    .select(['date', 'memberPromotions.belt', 'memberPromotions.stripes', 'displayName as by'])
    .where('memberId', '=', id)
    .orderBy('date', 'desc')
    .execute();
  return {
    ...memberPresenter(context, academy)(row),
    promotions,
    canUnlink: row.athleteId !== null && row.nameSource === 'staff',
  };
}
