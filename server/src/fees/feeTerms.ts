import { changeablePeriods, shiftMonths, type Period } from '@jiu-jitsu/domain/fees';
import type { FeeInput } from '@jiu-jitsu/domain/schemas/fees';
import { sql } from 'kysely';

import type { AcademyRow } from '../academies/tables';
import { visibleTo } from '../athletes/visibility';
import { bulkInsert } from '../db/bulkInsert';
import type { Db } from '../db/database';
import { notFound, refuseProblems } from '../http/errors';
import type { RequestContext } from '../http/route';
import type { Context } from '../services';
import { dateIn } from '../timeZones';

/** The terms that hold in `period`, one for each member. */
export function termsIn(db: Db, academyId: string, period: Period) {
  return db
    .selectFrom('feeTerms')
    .where('feeTerms.academyId', '=', academyId)
    .where('startsIn', '<=', period)
    .where(({ or, eb }) => or([eb('endsBefore', 'is', null), eb('endsBefore', '>', period)]));
}

function requireChangeable({ now }: Context, academy: AcademyRow, from: Period | undefined): Period {
  const periods = changeablePeriods(dateIn(academy.timeZone, now));
  refuseProblems({ from: !from || periods.includes(from) ? undefined : { code: 'this_or_next_month' } });
  return from ?? periods[0];
}

/** Ends the members' terms before `from`, or after a member's last paid month if that is later. Gives each new start. */
async function closeTerms(db: Db, academyId: string, memberIds: string[], from: Period) {
  const paid = await db
    .selectFrom('feePayments')
    .select(['memberId', 'period'])
    .where('academyId', '=', academyId)
    .where('period', '>=', from)
    .orderBy('period')
    .execute();
  const afterLastPaid = new Map(paid.map(({ memberId, period }) => [memberId, shiftMonths(period, 1)]));
  const starts = memberIds.map((memberId) => ({ memberId, startsIn: afterLastPaid.get(memberId) ?? from }));

  for (const month of new Set(starts.map(({ startsIn }) => startsIn))) {
    const ids = starts.filter(({ startsIn }) => startsIn === month).map(({ memberId }) => memberId);
    const theirs = sql<boolean>`academy_id = ${academyId} and member_id = any(${ids})`;
    await db.deleteFrom('feeTerms').where(theirs).where('startsIn', '>=', month).execute();
    await db
      .updateTable('feeTerms')
      .set({ endsBefore: month })
      .where(theirs)
      .where(({ or, eb }) => or([eb('endsBefore', 'is', null), eb('endsBefore', '>', month)]))
      .execute();
  }
  return starts;
}

/** Each must be a follower whom the admin can see, or a member already, who may have unfollowed or blocked since. */
async function requireEligible({ db, viewer }: RequestContext, academyId: string, ids: string[], from: Period) {
  const followers = db
    .selectFrom('follows')
    .innerJoin('athletes', 'athletes.id', 'athleteId')
    .select('athleteId as id')
    .where('academyId', '=', academyId)
    .where(sql<boolean>`athlete_id = any(${ids})`)
    .where(visibleTo(viewer.id));
  const members = db
    .selectFrom('feeTerms')
    .select('memberId as id')
    .where('academyId', '=', academyId)
    .where(sql<boolean>`member_id = any(${ids})`)
    .where(({ or, eb }) => or([eb('endsBefore', 'is', null), eb('endsBefore', '>=', from)]));
  if ((await followers.union(members).execute()).length < ids.length) throw notFound();
}

/** Gives the members a fee, or changes the one that they have. */
export async function setFee(context: RequestContext, academy: AcademyRow, input: FeeInput): Promise<void> {
  const from = requireChangeable(context, academy, input.from);
  const memberIds = [...new Set(input.memberIds)];
  await requireEligible(context, academy.id, memberIds, from);
  const { amount, dueDay } = input;
  const terms = { academyId: academy.id, amount, dueDay, currency: input.currency.toUpperCase() };
  const starts = await closeTerms(context.db, academy.id, memberIds, from);
  await bulkInsert(
    context.db,
    'feeTerms',
    starts.map((start) => ({ ...terms, ...start })),
  );
}

export async function endFee(context: Context, academy: AcademyRow, memberId: string, from?: Period): Promise<void> {
  await closeTerms(context.db, academy.id, [memberId], requireChangeable(context, academy, from));
}

export async function markPaid({ db, now }: Context, academy: AcademyRow, memberId: string, period: Period) {
  const [, nextMonth] = changeablePeriods(dateIn(academy.timeZone, now));
  refuseProblems({ period: period > nextMonth ? { code: 'beyond_next_month' } : undefined });
  const owed = termsIn(db, academy.id, period).select('memberId').where('memberId', '=', memberId);
  if (!(await owed.executeTakeFirst())) throw notFound();
  await db
    .insertInto('feePayments')
    .values({ academyId: academy.id, memberId, period, paidAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
