import { isAccountBelt, isRankAbove } from '@jiu-jitsu/domain/coaching';
import { rankOf, type Rank } from '@jiu-jitsu/domain/journey';
import type { MemberPromotions, PromotionOffer } from '@jiu-jitsu/domain/schemas/belts';

import { lockViewer } from '../athletes/lookup';
import { visibleTo } from '../athletes/visibility';
import type { Db } from '../db/database';
import { newId } from '../db/ids';
import { ApiError, invalidInput, notFound } from '../http/errors';
import type { RequestContext } from '../http/route';
import { isMembership } from '../members/fellows';
import { findMembers } from '../members/lookup';
import { promoteRecords } from '../members/promotions';
import { todayAt } from '../members/records';
import { requireRole } from '../members/roles';
import { pushService } from '../notifications/pushService';
import { publish } from '../realtime/publish';
import { accountIdOf, refuseUnlessMayVouch, writeConfirmed } from './confirmation';
import { applyRankChange } from './rankChange';

/** The offers that stand: the membership goes on, and staff have not since given the record another rank. */
export const standingOffers = (db: Db) =>
  db
    .selectFrom('promotionOffers as offers')
    .innerJoin('members', 'members.id', 'offers.memberId')
    .whereRef('members.athleteId', '=', 'offers.athleteId')
    .whereRef('members.belt', '=', 'offers.belt')
    .whereRef('members.stripes', '=', 'offers.stripes')
    .where(isMembership());

/** Accepting must never lower an athlete who has since moved past the offer. */
export const isOpenTo = (offer: Rank, athlete: Rank) => rankOf(offer) >= rankOf(athlete);

async function checkedPromotions(context: RequestContext, academyId: string, { promotions }: MemberPromotions) {
  const ids = promotions.map(({ memberId }) => memberId);
  const members = await findMembers(context.db, academyId, ids);
  const checked = promotions.map(({ memberId, ...rank }) => {
    const member = members.get(memberId);
    if (member?.status !== 'active') throw notFound();
    refuseUnlessMayVouch(context, member, rank.belt);
    if (!isRankAbove(rank, member)) {
      const values = { name: member.name };
      throw new ApiError(422, 'not_a_promotion', `${member.name} already holds that rank or a higher one.`, { values });
    }
    return { member, ...rank };
  });
  // A member who is named twice gets the last rank given.
  return [...new Map(checked.map((promotion) => [promotion.member.id, promotion])).values()];
}

/** Promotes the records at once, all or none, and offers the new rank to those with an account. */
export async function promoteMembers(context: RequestContext, academyId: string, input: MemberPromotions) {
  const { db, viewer } = context;
  const academy = await requireRole(context, academyId, 'coach');
  const today = todayAt(context, academy);
  const { date = today } = input;
  if (date > today) throw invalidInput({ date: { code: 'date_in_future' } });
  const promotions = await checkedPromotions(context, academyId, input);
  await promoteRecords(context, promotions, date);

  const offers = promotions.flatMap(({ member, belt, stripes }) => {
    const athleteId = accountIdOf(member);
    // An account has no youth belt, so that stays on the record alone.
    if (!athleteId || !isAccountBelt(belt)) return [];
    return { id: newId(), memberId: member.id, athleteId, coachId: viewer.id, belt, stripes, date };
  });
  if (offers.length === 0) return;
  await db
    .deleteFrom('promotionOffers')
    .where(
      'memberId',
      'in',
      offers.map(({ memberId }) => memberId),
    )
    .execute();
  await db.insertInto('promotionOffers').values(offers).execute();

  const athleteIds = offers.map(({ athleteId }) => athleteId);
  const athletes = await db
    .selectFrom('athletes')
    .select(['id', 'belt', 'stripes'])
    .where('id', 'in', athleteIds)
    .execute();
  const told = athletes.filter((athlete) =>
    offers.some((offer) => offer.athleteId === athlete.id && isOpenTo(offer, athlete)),
  );
  const notice = { kind: 'promotion_offered', actorId: viewer.id, details: { academy: academy.name } } as const;
  await pushService(context).notifyMany(told.map(({ id }) => ({ ...notice, userId: id, subjectId: id })));
  await publish(context, athleteIds, { type: 'profile:update' });
}

export async function ownOffers({ db, viewer }: RequestContext): Promise<PromotionOffer[]> {
  const offers = await standingOffers(db)
    .innerJoin('athletes as own', 'own.id', 'offers.athleteId')
    .innerJoin('academies', 'academies.id', 'members.academyId')
    .leftJoin('athletes', (join) => join.onRef('athletes.id', '=', 'offers.coachId').on(visibleTo(viewer.id)))
    .select(['offers.id', 'offers.belt', 'offers.stripes', 'offers.date', 'academies.name as academyName'])
    .select(['athletes.id as coachId', 'athletes.displayName as coachName', 'own.stripes as ownStripes'])
    .where('offers.athleteId', '=', viewer.id)
    .orderBy('offers.date')
    .execute();
  return offers.filter((offer) => isOpenTo(offer, { belt: viewer.belt, stripes: offer.ownStripes }));
}

export async function acceptOffer(context: RequestContext, id: string): Promise<void> {
  const { db } = context;
  const before = await lockViewer(context);
  const offer = await standingOffers(db)
    .selectAll('offers')
    .select('members.academyId')
    .where('offers.id', '=', id)
    .where('offers.athleteId', '=', before.id)
    .executeTakeFirst();
  if (!offer || !isOpenTo(offer, before)) throw notFound();

  const { belt, stripes, coachId, academyId, date } = offer;
  const promoted = await applyRankChange(context, { ...before, belt, stripes }, before, date);
  await writeConfirmed(context, promoted, before, { coachId, academyId, date });
  await db
    .updateTable('promotions')
    .set({ coachId, academyId })
    .where((step) => step.and({ athleteId: before.id, isCurrent: true }))
    .execute();
  await db.deleteFrom('promotionOffers').where('id', '=', id).execute();
}

/** The academy's record keeps the promotion. */
export async function declineOffer({ db, viewer }: RequestContext, id: string): Promise<void> {
  await db
    .deleteFrom('promotionOffers')
    .where((offer) => offer.and({ id, athleteId: viewer.id }))
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
}
