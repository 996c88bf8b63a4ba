import Type, { type Static } from 'typebox';

import { PROMOTIONS_AT_ONCE } from '../coaching';
import { LIMITS } from '../limits';
import { ROSTER_BELTS } from '../members';
import { Voucher } from './athletes';
import { Belt, CalendarDate, Id, NewId, Nullable, OneOf, Whole } from './common';

export const Promotion = Type.Object({
  id: Id,
  belt: Belt,
  stripes: Type.Integer(),
  date: CalendarDate,
  isCurrent: Type.Boolean(),
  sequence: Type.Integer({ description: 'Orders the steps of one day.' }),
  isJoinedAs: Type.Boolean({ description: 'The rank at onboarding. `date` is then the day of joining.' }),
  loweredFrom: Nullable(Belt),
  heldUntil: Nullable(
    Type.String({ format: 'date-time', description: 'The step is part of a lowering, and stays until then.' }),
  ),
  promotedBy: Nullable(Voucher),
});
export type Promotion = Static<typeof Promotion>;

export const PromotionInput = Type.Object({
  id: Type.Optional(NewId),
  belt: Belt,
  stripes: Whole(LIMITS.stripes),
  date: CalendarDate,
});
export type PromotionInput = Static<typeof PromotionInput>;

const Rank = Type.Object({ belt: Belt, stripes: Type.Integer() });

export const MemberBelt = Type.Object({
  account: Nullable(
    Type.Object(
      { ...Rank.properties, beltConfirmed: Type.Boolean() },
      { description: 'The rank on the member’s own profile. Null without a linked account.' },
    ),
  ),
  offered: Nullable(Type.Object(Rank.properties, { description: 'A promotion that they have yet to accept.' })),
});
export type MemberBelt = Static<typeof MemberBelt>;

export const SeenBelt = Type.Object({
  belt: Type.Optional(
    Type.Unsafe<Static<typeof Belt>>({
      ...Belt,
      description: 'The belt that was seen. If it has changed since, nothing is confirmed.',
    }),
  ),
});

export const MemberPromotions = Type.Object({
  date: Type.Optional(CalendarDate),
  promotions: Type.Array(Type.Object({ memberId: Id, belt: OneOf(ROSTER_BELTS), stripes: Whole(LIMITS.stripes) }), {
    minItems: PROMOTIONS_AT_ONCE.min,
    maxItems: PROMOTIONS_AT_ONCE.max,
  }),
});
export type MemberPromotions = Static<typeof MemberPromotions>;

/** A coach's promotion, which takes effect when the athlete accepts it. */
export const PromotionOffer = Type.Object({
  id: Id,
  ...Rank.properties,
  date: CalendarDate,
  academyName: Type.String(),
  coachId: Nullable(Id),
  coachName: Nullable(Type.String()),
});
export type PromotionOffer = Static<typeof PromotionOffer>;
