import type { Page } from '@jiu-jitsu/domain/schemas/common';
import type { OpenRating, Rating, RatingInput, Skills } from '@jiu-jitsu/domain/schemas/ratings';

import { defineWrite } from '@/store/outbox/defineWrite';

import { baseApi } from './baseApi';

export const { useSkillsQuery, useOpenRatingsQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    skills: build.query<Skills, string>({
      query: (athleteId) => ({ url: `/users/${encodeURIComponent(athleteId)}/skills` }),
      providesTags: ['Ratings', 'Athletes'],
    }),
    openRatings: build.query<Page<OpenRating>, void>({
      query: () => ({ url: '/ratings/open' }),
      providesTags: ['Ratings', 'Meetups'],
    }),
  }),
});

export const ratePartner = defineWrite<RatingInput, Rating>({
  kind: 'rating.give',
  label: 'rating.title',
  request: (data) => ({ method: 'POST', url: '/ratings', data }),
  invalidates: ['Ratings', 'Athletes'],
});
