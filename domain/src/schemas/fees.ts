import Type, { type Static } from 'typebox';

import { ACADEMY_LIMITS } from '../academy';
import { FEE_AMOUNT, FEE_STATUSES, PERIOD_PATTERN } from '../fees';
import { CalendarDate, Currency, Id, Instant, Nullable, OneOf, Page, Whole } from './common';
import { LinkedMember, ListedMember } from './members';

export const Period = Type.String({ pattern: PERIOD_PATTERN, description: 'YYYY-MM.' });
export const FeeStatus = OneOf(FEE_STATUSES);

const Amount = Type.Number({
  minimum: FEE_AMOUNT.min,
  maximum: FEE_AMOUNT.max,
  description: 'With at most the decimals that ISO 4217 gives its currency.',
});

export const FeeTerms = Type.Object({ amount: Amount, currency: Currency, dueDay: Whole(ACADEMY_LIMITS.dueDay) });
export type FeeTerms = Static<typeof FeeTerms>;

export const FeeMonth = Type.Object({
  period: Period,
  ...FeeTerms.properties,
  paidAt: Nullable(Instant),
  isWaived: Type.Boolean(),
  isLast: Type.Boolean({ description: 'Whether the fee has been ended, and this is its last month.' }),
});
export type FeeMonth = Static<typeof FeeMonth>;

/** What one member owes for one month. */
export const Fee = Type.Object({
  id: Id,
  academyId: Id,
  memberId: ListedMember.properties.id,
  ...FeeMonth.properties,
  dueDate: CalendarDate,
  status: FeeStatus,
});
export type Fee = Static<typeof Fee>;

const sum = Type.Number();
export const FeeTotal = Type.Object({ currency: Currency, paid: sum, due: sum, overdue: sum, waived: sum });
export type FeeTotal = Static<typeof FeeTotal>;

export const MonthOfFees = Type.Object({
  ...Page(Type.Object({ ...Fee.properties, member: ListedMember })).properties,
  period: Period,
  totals: Type.Array(Type.Omit(FeeTotal, ['waived']), { description: 'Of the whole month, whatever the filter.' }),
  earlierDebts: Type.Array(Type.Object({ currency: Currency, overdue: sum }), {
    description: 'What is still overdue from the months before.',
  }),
});
export type MonthOfFees = Static<typeof MonthOfFees>;

export const FeeAccount = Type.Object({
  ...LinkedMember.properties,
  months: Type.Array(FeeMonth, { description: 'In order. The newest recurs unless it `isLast`.' }),
});
export type FeeAccount = Static<typeof FeeAccount>;

export const FeeInput = Type.Object({
  memberIds: Type.Array(Id, { minItems: 1, maxItems: ACADEMY_LIMITS.membersAtOnce }),
  ...FeeTerms.properties,
  from: Type.Optional(Period),
});
export type FeeInput = Static<typeof FeeInput>;

export const FeeChanges = Type.Partial(Type.Object({ ...FeeTerms.properties, from: Period }));
export type FeeChanges = Static<typeof FeeChanges>;
