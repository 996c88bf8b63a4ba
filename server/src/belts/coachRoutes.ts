import { MemberBelt, MemberPromotions, PromotionOffer, SeenBelt } from '@jiu-jitsu/domain/schemas/belts';
import { Id, IdParams, Page } from '@jiu-jitsu/domain/schemas/common';
import Type from 'typebox';

import { findAthlete } from '../athletes/lookup';
import { route } from '../http/route';
import { requireMember } from '../members/lookup';
import { requireRole } from '../members/roles';
import { accountIdOf, confirmBelt, removeConfirmation } from './confirmation';
import { acceptOffer, declineOffer, isOpenTo, ownOffers, promoteMembers, standingOffers } from './offers';

const MemberParams = Type.Object({ id: Id, memberId: Id });

/** A coach's word on a belt, and the athlete's answers to it. */
export const coachRoutes = [
  route(
    {
      method: 'GET',
      url: '/academies/:id/members/:memberId/belt',
      summary: 'The belt on a member’s own profile. Staff only',
      params: MemberParams,
      reply: MemberBelt,
    },
    async (context, { params }) => {
      const academy = await requireRole(context, params.id, 'coach');
      const member = await requireMember(context.db, academy.id, params.memberId);
      const accountId = accountIdOf(member);
      const account = accountId && (await findAthlete(context.db, accountId));
      if (!account) return { account: null, offered: null };
      const offer = await standingOffers(context.db)
        .selectAll('offers')
        .where('memberId', '=', member.id)
        .executeTakeFirst();
      return { account, offered: offer && isOpenTo(offer, account) ? offer : null };
    },
  ),
  route(
    {
      method: 'POST',
      url: '/academies/:id/members/:memberId/confirm-belt',
      summary: 'Confirm the belt on a member’s profile. Staff only',
      params: MemberParams,
      query: SeenBelt,
    },
    (context, { params, query }) => confirmBelt(context, params.id, params.memberId, query.belt),
  ),
  route(
    {
      method: 'POST',
      url: '/academies/:id/promotions',
      summary: 'Promote members, all or none. Staff only',
      params: IdParams,
      body: MemberPromotions,
    },
    (context, { params, body }) => promoteMembers(context, params.id, body),
  ),
  route(
    {
      method: 'GET',
      url: '/promotion-offers',
      summary: 'The promotions that await your answer',
      reply: Page(PromotionOffer),
    },
    async (context) => ({ items: await ownOffers(context), nextCursor: null }),
  ),
  route(
    {
      method: 'POST',
      url: '/promotion-offers/:id/accept',
      summary: 'Accept a promotion, which confirms your belt',
      params: IdParams,
    },
    (context, { params }) => acceptOffer(context, params.id),
  ),
  route(
    { method: 'POST', url: '/promotion-offers/:id/decline', summary: 'Decline a promotion', params: IdParams },
    (context, { params }) => declineOffer(context, params.id),
  ),
  route(
    { method: 'DELETE', url: '/me/belt-confirmation', summary: 'Remove your belt’s confirmation' },
    removeConfirmation,
  ),
];
