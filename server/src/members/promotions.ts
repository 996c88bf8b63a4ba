import type { CalendarDate } from '@jiu-jitsu/domain/calendar';
import type { RosterBelt } from '@jiu-jitsu/domain/members';

import type { RequestContext } from '../http/route';
import { updateRecord } from './records';
import type { MemberRow } from './tables';

interface Promotion {
  member: Pick<MemberRow, 'id'>;
  belt: RosterBelt;
  stripes: number;
}

/** Gives each record its new rank, from the viewer. A second promotion on one date corrects the first. */
export async function promoteRecords(
  { db, viewer }: RequestContext,
  promotions: Promotion[],
  date: CalendarDate,
): Promise<void> {
  for (const { member, belt, stripes } of promotions) {
    const rank = { belt, stripes, promotedBy: viewer.id };
    await updateRecord(db, member.id, { belt, stripes, isBeltFromAccount: false });
    await db
      .insertInto('memberPromotions')
      .values({ memberId: member.id, date, ...rank })
      .onConflict((conflict) => conflict.columns(['memberId', 'date']).doUpdateSet(rank))
      .execute();
  }
}
