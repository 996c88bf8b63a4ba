import type { Period } from '@jiu-jitsu/domain/fees';
import type { FeeTerms } from '@jiu-jitsu/domain/schemas/fees';

import { defineRead, keepAll } from './defineRead';
import { defineWrite } from './defineWrite';
import { route } from './route';

declare module './baseApi' {
  interface Tags {
    Fees: true;
  }
}

export const feeAccountsRead = defineRead({
  request: ({ academyId, ...query }: { academyId: string; period?: Period; memberId?: string }) =>
    route('GET /academies/:id/fee-accounts', { params: { id: academyId }, query }),
  tags: ['Fees', 'Members'],
  withoutBlocked: keepAll,
});

export const ownFeesRead = defineRead({
  request: (id: string) => route('GET /academies/:id/my-fees', { params: { id } }),
  tags: ['Fees', 'Notifications'],
  withoutBlocked: keepAll,
});

export const feesFile = (id: string, period: Period) =>
  route('GET /academies/:id/fees.csv', { params: { id }, query: { period } });

export interface FeeSetting extends FeeTerms {
  academyId: string;
  from: Period;
  /** Each id is a member's record's, or an athlete's. */
  members: { id: string; displayName: string }[];
}

/** One member's fee for one month. */
export interface NamedFee {
  academyId: string;
  memberId: string;
  period: Period;
  member: { displayName: string };
}

const aboutFees = (id: string, members: NamedFee['member'][]) =>
  ({ name: members.map(({ displayName }) => displayName).join(', '), link: { name: 'Fees', params: { id } } }) as const;
const aboutFee = ({ fee }: { fee: NamedFee }) => aboutFees(fee.academyId, [fee.member]);
const monthParams = ({ academyId, memberId, period }: NamedFee) => ({ id: academyId, memberId, period });

export const setFee = defineWrite({
  kind: 'fee.set',
  label: 'fees.change',
  request: ({ academyId, members, ...terms }: FeeSetting) =>
    route('POST /academies/:id/fees', {
      params: { id: academyId },
      body: { ...terms, memberIds: members.map(({ id }) => id) },
    }),
  invalidates: ['Fees', 'Members'],
  about: ({ academyId, members }) => aboutFees(academyId, members),
  typedText: ({ amount, currency }) => `${amount} ${currency}`,
  reopen: ({ academyId }) => ({ name: 'FeeEditor', params: { id: academyId } }),
});

export const changeFee = defineWrite({
  kind: 'fee.change',
  label: 'fees.change',
  request: ({ fee: { academyId, memberId, period }, changes }: { fee: NamedFee; changes: Partial<FeeTerms> }) =>
    route('PATCH /academies/:id/fees/:memberId', {
      params: { id: academyId, memberId },
      body: { ...changes, from: period },
    }),
  invalidates: ['Fees'],
  about: aboutFee,
  typedText: ({ changes }) => Object.values(changes).join(' · '),
});

export const endFee = defineWrite({
  kind: 'fee.end',
  label: 'fees.end',
  request: ({ fee: { academyId, memberId }, from }: { fee: NamedFee; from: Period }) =>
    route('POST /academies/:id/fees/:memberId/end', { params: { id: academyId, memberId }, body: { from } }),
  invalidates: ['Fees'],
  about: aboutFee,
});

export const setPaid = defineWrite({
  kind: 'fee.pay',
  label: 'fees.change',
  request: ({ fee, isPaid }: { fee: NamedFee; isPaid: boolean }) =>
    route(`${isPaid ? 'PUT' : 'DELETE'} /academies/:id/fees/:memberId/payments/:period`, { params: monthParams(fee) }),
  invalidates: ['Fees'],
  about: (input) => ({ ...aboutFee(input), details: [input.isPaid ? 'fees.markPaid' : 'fees.undo'] }),
});

export const setWaived = defineWrite({
  kind: 'fee.waive',
  label: 'fees.change',
  request: ({ fee, isWaived }: { fee: NamedFee; isWaived: boolean }) =>
    route(`${isWaived ? 'PUT' : 'DELETE'} /academies/:id/fees/:memberId/waivers/:period`, { params: monthParams(fee) }),
  invalidates: ['Fees'],
  about: (input) => ({ ...aboutFee(input), details: [input.isWaived ? 'fees.waive' : 'fees.unwaive'] }),
});
