import type { Promotion } from '@jiu-jitsu/domain/schemas/belts';

import { defineRead, unnameItems } from './defineRead';
import { defineWrite, type WriteSubject } from './defineWrite';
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
