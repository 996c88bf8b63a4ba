import type { FeeStatus, Period } from '@jiu-jitsu/domain/fees';
import type { AthleteSummary } from '@jiu-jitsu/domain/schemas/athletes';
import type { Page } from '@jiu-jitsu/domain/schemas/common';
import type { Fee, FeeInput, MemberFee, MonthOfFees } from '@jiu-jitsu/domain/schemas/fees';

import { defineWrite } from '@/store/outbox/defineWrite';

import { academyPath } from './academies';
import { baseApi, BY_CURSOR } from './baseApi';

export interface FeeFilter {
  academyId: string;
  period: Period;
  status?: FeeStatus;
}

export const { useMonthOfFeesInfiniteQuery, useOwnFeesInfiniteQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    monthOfFees: build.infiniteQuery<MonthOfFees, FeeFilter, string>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg: { academyId, ...filter }, pageParam }) => ({
        url: `${academyPath(academyId)}/fees`,
        params: { ...filter, cursor: pageParam },
      }),
      providesTags: ['Fees'],
    }),
    ownFees: build.infiniteQuery<Page<Fee>, string, string>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg, pageParam }) => ({ url: `${academyPath(queryArg)}/my-fees`, params: { cursor: pageParam } }),
      providesTags: ['Fees'],
    }),
  }),
});

export interface FeeSetting extends Required<Omit<FeeInput, 'memberIds'>> {
  academyId: string;
  members: AthleteSummary[];
}

export const setFee = defineWrite<FeeSetting>({
  kind: 'fee.set',
  label: 'fees.change',
  request: ({ academyId, members, ...terms }) => ({
    method: 'POST',
    url: `${academyPath(academyId)}/fees`,
    data: { ...terms, memberIds: members.map(({ id }) => id) },
  }),
  invalidates: ['Fees'],
  typedText: ({ amount, currency }) => `${amount} ${currency}`,
  reopen: ({ academyId }) => ({ name: 'FeeEditor', params: { id: academyId } }),
});

const onOneFee = {
  label: 'fees.change',
  invalidates: ['Fees'],
  typedText: ({ fee }: { fee: MemberFee }) => fee.member.displayName,
} as const;
const memberPath = ({ academyId, memberId }: Fee) => `${academyPath(academyId)}/fees/${memberId}`;

export const endFee = defineWrite<{ fee: MemberFee; from: Period }>({
  ...onOneFee,
  kind: 'fee.end',
  request: ({ fee, from }) => ({ method: 'POST', url: `${memberPath(fee)}/end`, data: { from } }),
});

export const setPaid = defineWrite<{ fee: MemberFee; isPaid: boolean }>({
  ...onOneFee,
  kind: 'fee.pay',
  request: ({ fee, isPaid }) => ({
    method: isPaid ? 'PUT' : 'DELETE',
    url: `${memberPath(fee)}/payments/${fee.period}`,
  }),
});
