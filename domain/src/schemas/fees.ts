import Type, { type Static } from 'typebox';

import { ACADEMY_LIMITS } from '../academy';
import { FEE_STATUSES, PERIOD_PATTERN } from '../fees';
import { AthleteSummary } from './athletes';
import { CalendarDate, Currency, Id, Instant, Money, Nullable, OneOf, Page, Whole } from './common';

export const Period = Type.String({ pattern: PERIOD_PATTERN, description: 'YYYY-MM.' });
export const FeeStatus = OneOf(FEE_STATUSES);

const terms = { amount: Money, currency: Currency, dueDay: Whole(ACADEMY_LIMITS.dueDay) };

/** What one member owes for one month. */
export const Fee = Type.Object({
  id: Id,
  academyId: Id,
  memberId: Id,
  period: Period,
  ...terms,
  dueDate: CalendarDate,
  status: FeeStatus,
  paidAt: Nullable(Instant),
  isLast: Type.Boolean({ description: 'Whether the fee has been ended, and this is its last month.' }),
});
export type Fee = Static<typeof Fee>;

export const MemberFee = Type.Object({ ...Fee.properties, member: AthleteSummary });
export type MemberFee = Static<typeof MemberFee>;

export const FeeTotal = Type.Object({
  currency: Currency,
  paid: Type.Number(),
  due: Type.Number(),
  overdue: Type.Number(),
});
export type FeeTotal = Static<typeof FeeTotal>;

export const MonthOfFees = Type.Object({
  ...Page(MemberFee).properties,
  period: Period,
  totals: Type.Array(FeeTotal, { description: 'Of the whole month, whatever the filter.' }),
});
export type MonthOfFees = Static<typeof MonthOfFees>;

export const FeeInput = Type.Object({
  memberIds: Type.Array(Id, { minItems: 1, maxItems: ACADEMY_LIMITS.membersAtOnce }),
  ...terms,
  from: Type.Optional(Period),
});
export type FeeInput = Static<typeof FeeInput>;
