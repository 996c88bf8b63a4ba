import Type, { type Static } from 'typebox';

import { LIMITS } from '../limits';
import { Voucher } from './athletes';
import { Belt, CalendarDate, Id, NewId, Nullable, Whole } from './common';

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
