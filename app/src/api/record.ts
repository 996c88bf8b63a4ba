import type { Page } from '@jiu-jitsu/domain/schemas/common';
import type { Fight, FightPage, Promotion, Ranking, RankingQuery } from '@jiu-jitsu/domain/schemas/record';

import { defineWrite } from '@/store/outbox/defineWrite';

import { baseApi, BY_CURSOR } from './baseApi';

export const { useRecordInfiniteQuery, useFightQuery, useRankingQuery, useJourneyQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    record: build.infiniteQuery<FightPage, string, string>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg, pageParam }) => ({
        url: `/users/${encodeURIComponent(queryArg)}/fights`,
        params: { cursor: pageParam },
      }),
      providesTags: ['Record', 'Athletes'],
    }),
    fight: build.query<Fight, string>({
      query: (id) => ({ url: `/fights/${encodeURIComponent(id)}` }),
      providesTags: ['Record'],
    }),
    ranking: build.query<Ranking, RankingQuery>({
      query: (params) => ({ url: '/rankings', params }),
      providesTags: ['Athletes'],
    }),
    journey: build.query<Page<Promotion>, string>({
      query: (athleteId) => ({ url: `/users/${encodeURIComponent(athleteId)}/promotions` }),
      providesTags: ['Record'],
    }),
  }),
});

export type FightEntry = Pick<Fight, 'id' | 'opponentName' | 'date' | 'result' | 'method' | 'event'>;
export type PromotionEntry = Omit<Promotion, 'isCurrent'>;

const invalidates = ['Record'] as const;
const typedText = ({ opponentName, method, event }: FightEntry) =>
  [opponentName, method, event].filter(Boolean).join('\n');

export const logFight = defineWrite<FightEntry, Fight>({
  kind: 'fight.log',
  label: 'record.add',
  request: (data) => ({ method: 'POST', url: '/fights', data }),
  invalidates,
  typedText,
  reopen: () => ({ name: 'NewFight' }),
});

export const editFight = defineWrite<FightEntry, Fight>({
  kind: 'fight.edit',
  label: 'record.edit',
  request: ({ id, ...data }) => ({ method: 'PATCH', url: `/fights/${id}`, data }),
  invalidates,
  typedText,
  reopen: ({ id }) => ({ name: 'EditFight', params: { id } }),
});

export const deleteFight = defineWrite<{ id: string }>({
  kind: 'fight.delete',
  label: 'record.delete',
  request: ({ id }) => ({ method: 'DELETE', url: `/fights/${id}` }),
  invalidates,
});

export const addPromotion = defineWrite<PromotionEntry, Promotion>({
  kind: 'promotion.add',
  label: 'journey.add',
  request: (data) => ({ method: 'POST', url: '/promotions', data }),
  invalidates,
  reopen: () => ({ name: 'NewPromotion' }),
});

export const redatePromotion = defineWrite<PromotionEntry, Promotion>({
  kind: 'promotion.redate',
  label: 'journey.edit',
  request: ({ id, date }) => ({ method: 'PATCH', url: `/promotions/${id}`, data: { date } }),
  invalidates,
  reopen: ({ id }) => ({ name: 'EditPromotion', params: { id } }),
});

export const deletePromotion = defineWrite<{ id: string }>({
  kind: 'promotion.delete',
  label: 'journey.delete',
  request: ({ id }) => ({ method: 'DELETE', url: `/promotions/${id}` }),
  invalidates,
});
