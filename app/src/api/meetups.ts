import type { InboxTab, MeetupKind, Move } from '@jiu-jitsu/domain/meetups';
import type { Page } from '@jiu-jitsu/domain/schemas/common';
import type { AwaitingCounts, Challenge, Invite, Meetup, ResultInput } from '@jiu-jitsu/domain/schemas/meetups';

import { defineWrite } from '@/store/outbox/defineWrite';

import { baseApi, BY_CURSOR } from './baseApi';

export interface MeetupAddress {
  kind: MeetupKind;
  id: string;
}

const urlOf = ({ kind, id }: MeetupAddress) => `/${kind}s/${encodeURIComponent(id)}`;

const meetupsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    inbox: build.infiniteQuery<Page<Meetup>, InboxTab, string>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg: tab, pageParam }) => ({ url: '/inbox', params: { tab, cursor: pageParam || undefined } }),
      providesTags: ['Meetups'],
    }),
    awaitingCounts: build.query<AwaitingCounts, void>({
      query: () => ({ url: '/inbox/awaiting' }),
      providesTags: ['Meetups'],
    }),
    meetup: build.query<Meetup, MeetupAddress>({
      query: (address) => ({ url: urlOf(address) }),
      providesTags: ['Meetups'],
    }),
  }),
});

export const { useInboxInfiniteQuery, useAwaitingCountsQuery, useMeetupQuery } = meetupsApi;

// A send's input is the meetup as it shows until the server has it.
const termsOf = ({ id, place, academyId, startAt, price, currency }: Meetup) => ({
  id,
  place,
  academyId,
  startAt,
  price,
  currency,
});
// A refusal can mean that either belt has changed, so both profiles are read again.
const SEND_INVALIDATES = ['Meetups', 'Athletes', 'Me'] as const;

export const sendInvite = defineWrite<Invite, Invite>({
  kind: 'invite.send',
  label: 'meetup.kinds.invite',
  request: (invite) => ({
    method: 'POST',
    url: '/invites',
    data: { ...termsOf(invite), toId: invite.toId, durationMin: invite.durationMin, note: invite.note },
  }),
  invalidates: SEND_INVALIDATES,
  typedText: ({ note, place }) => note || place?.label,
  reopen: ({ toId }) => ({ name: 'InviteEditor', params: { id: toId ?? '' } }),
});

export const sendChallenge = defineWrite<Challenge, Challenge>({
  kind: 'challenge.send',
  label: 'meetup.kinds.challenge',
  request: (challenge) => ({
    method: 'POST',
    url: '/challenges',
    data: { ...termsOf(challenge), opponentId: challenge.opponentId, rules: challenge.rules, prize: challenge.prize },
  }),
  invalidates: SEND_INVALIDATES,
  typedText: ({ prize, place }) => prize ?? place?.label,
  reopen: ({ opponentId }) => ({ name: 'ChallengeEditor', params: { id: opponentId ?? '' } }),
});

export interface MoveInput {
  /** As it stood when the move was made. */
  meetup: Meetup;
  move: Exclude<Move, 'result'>;
  /** The proposed time. */
  startAt?: string;
}

export const moveMeetup = defineWrite<MoveInput, Meetup>({
  kind: 'meetup.move',
  label: 'meetup.answer',
  request: ({ meetup, move, startAt }) => ({
    method: 'POST',
    url: `${urlOf(meetup)}/${move}${move === 'accept' ? `?startAt=${encodeURIComponent(meetup.startAt)}` : ''}`,
    data: { startAt },
  }),
  invalidates: ['Meetups'],
});

export const submitResult = defineWrite<ResultInput & { id: string }, Challenge>({
  kind: 'challenge.result',
  label: 'result.title',
  needsConnection: true,
  request: ({ id, ...data }) => ({ method: 'PUT', url: `${urlOf({ kind: 'challenge', id })}/result`, data }),
  invalidates: ['Meetups', 'Me', 'Athletes', 'Record', 'Ratings'],
});
