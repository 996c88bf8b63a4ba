import type { FeeStatus, Period } from '@jiu-jitsu/domain/fees';
import type { AthleteSummary } from '@jiu-jitsu/domain/schemas/athletes';
import type { FeeInput, MemberFee } from '@jiu-jitsu/domain/schemas/fees';

import { defineRead, keepAll } from './defineRead';
import { defineWrite } from './defineWrite';
import { route } from './route';

declare module './baseApi' {
  interface Tags {
    Fees: true;
  }
}

export interface FeeFilter {
  academyId: string;
  period: Period;
  status?: FeeStatus;
}

export const monthOfFeesRead = defineRead({
  request: ({ academyId, ...query }: FeeFilter) =>
    route('GET /academies/:id/fees', { params: { id: academyId }, query }),
  tags: ['Fees'],
  withoutBlocked: keepAll,
});

export const ownFeesRead = defineRead({
  request: (id: string) => route('GET /academies/:id/my-fees', { params: { id } }),
  tags: ['Fees'],
  withoutBlocked: keepAll,
});

export interface FeeSetting extends Required<Omit<FeeInput, 'memberIds'>> {
  academyId: string;
  members: AthleteSummary[];
}

const aboutFees = (id: string, members: AthleteSummary[]) =>
  ({ name: members.map(({ displayName }) => displayName).join(', '), link: { name: 'Fees', params: { id } } }) as const;

export const setFee = defineWrite({
  kind: 'fee.set',
  label: 'fees.change',
  request: ({ academyId, members, ...terms }: FeeSetting) =>
    route('POST /academies/:id/fees', {
      params: { id: academyId },
      body: { ...terms, memberIds: members.map(({ id }) => id) },
    }),
  invalidates: ['Fees'],
  about: ({ academyId, members }) => aboutFees(academyId, members),
  typedText: ({ amount, currency }) => `${amount} ${currency}`,
  reopen: ({ academyId }) => ({ name: 'FeeEditor', params: { id: academyId } }),
});

export const endFee = defineWrite({
  kind: 'fee.end',
  label: 'fees.end',
  request: ({ fee: { academyId, memberId }, from }: { fee: MemberFee; from: Period }) =>
    route('POST /academies/:id/fees/:memberId/end', { params: { id: academyId, memberId }, body: { from } }),
  invalidates: ['Fees'],
  about: ({ fee }) => aboutFees(fee.academyId, [fee.member]),
});

export const setPaid = defineWrite({
  kind: 'fee.pay',
  label: 'fees.change',
  request: ({ fee: { academyId, memberId, period }, isPaid }: { fee: MemberFee; isPaid: boolean }) =>
    route(`${isPaid ? 'PUT' : 'DELETE'} /academies/:id/fees/:memberId/payments/:period`, {
      params: { id: academyId, memberId, period },
    }),
  invalidates: ['Fees'],
  about: ({ fee, isPaid }) => ({
    ...aboutFees(fee.academyId, [fee.member]),
    details: [isPaid ? 'fees.markPaid' : 'fees.undo'],
  }),
});
