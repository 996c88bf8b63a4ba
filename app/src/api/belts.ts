import type { Belt } from '@jiu-jitsu/domain/belts';
import type { MemberPromotions, Promotion, PromotionOffer } from '@jiu-jitsu/domain/schemas/belts';

import { defineRead, keepAll, unnameItems } from './defineRead';
import { defineWrite, type WriteSubject } from './defineWrite';
import type { MemberKey } from './members';
import { route } from './route';

export const journeyRead = defineRead({
  request: (id: string) => route('GET /users/:id/promotions', { params: { id } }),
  tags: ['Record'],
  withoutBlocked: unnameItems(({ promotedBy }) => promotedBy?.coachId ?? null, { promotedBy: null }),
});

export type PromotionEntry = Pick<Promotion, 'id' | 'belt' | 'stripes' | 'date'>;

const onPromotion = {
  invalidates: ['Record'],
  about: ({ belt, date }: PromotionEntry): WriteSubject => ({ details: [`belts.${belt}`], date, link: { name: 'Me' } }),
} as const;

export const addPromotion = defineWrite({
  ...onPromotion,
  kind: 'promotion.add',
  label: 'journey.add',
  request: (body: PromotionEntry) => route('POST /promotions', { body }),
  reopen: () => ({ name: 'NewPromotion' }),
});

export const redatePromotion = defineWrite({
  ...onPromotion,
  kind: 'promotion.redate',
  label: 'journey.edit',
  request: ({ id, date }: PromotionEntry) => route('PATCH /promotions/:id', { params: { id }, body: { date } }),
  reopen: ({ id }) => ({ name: 'EditPromotion', params: { id } }),
});

export const deletePromotion = defineWrite({
  ...onPromotion,
  kind: 'promotion.delete',
  label: 'journey.delete',
  request: ({ id }: PromotionEntry) => route('DELETE /promotions/:id', { params: { id } }),
});

export const offersRead = defineRead({
  request: () => route('GET /promotion-offers'),
  tags: ['Record'],
  withoutBlocked: unnameItems(({ coachId }) => coachId, { coachId: null, coachName: null }),
});

const onOffer = {
  invalidates: ['All'],
  about: ({ academyName, belt }: PromotionOffer): WriteSubject => ({
    name: academyName,
    details: [`belts.${belt}`],
    link: { name: 'Me' },
  }),
} as const;

export const acceptOffer = defineWrite({
  ...onOffer,
  kind: 'promotion.accept',
  label: 'offer.accept',
  request: ({ id }: PromotionOffer) => route('POST /promotion-offers/:id/accept', { params: { id } }),
});

export const declineOffer = defineWrite({
  ...onOffer,
  kind: 'promotion.decline',
  label: 'offer.decline',
  request: ({ id }: PromotionOffer) => route('POST /promotion-offers/:id/decline', { params: { id } }),
});

export const removeConfirmation = defineWrite({
  kind: 'belt.unconfirm',
  label: 'confirmation.remove',
  request: () => route('DELETE /me/belt-confirmation'),
  invalidates: ['Me', 'Athletes', 'Record'],
  about: () => ({ link: { name: 'Me' } }),
});

export const memberBeltRead = defineRead({
  request: (params: MemberKey) => route('GET /academies/:id/members/:memberId/belt', { params }),
  tags: ['Members'],
  withoutBlocked: keepAll,
});

export const confirmBelt = defineWrite({
  kind: 'belt.confirm',
  label: 'confirmation.confirm',
  request: ({ id, memberId, belt }: MemberKey & { name: string; belt: Belt }) =>
    route('POST /academies/:id/members/:memberId/confirm-belt', { params: { id, memberId }, query: { belt } }),
  invalidates: ['Members', 'Athletes'],
  about: ({ id, name, belt }) => ({ name, details: [`belts.${belt}`], link: { name: 'Academy', params: { id } } }),
});

export const promoteMembers = defineWrite({
  kind: 'members.promote',
  label: 'promote.title',
  request: ({ id, date, promotions }: Required<MemberPromotions> & { id: string; academyName: string }) =>
    route('POST /academies/:id/promotions', { params: { id }, body: { date, promotions } }),
  invalidates: ['Members', 'Classes'],
  about: ({ id, academyName, date }) => ({ name: academyName, date, link: { name: 'Academy', params: { id } } }),
  reopen: ({ id }) => ({ name: 'Promote', params: { id } }),
});
