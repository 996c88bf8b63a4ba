import type { Point } from '@jiu-jitsu/domain/geo';
import { wallClock, zoneFrom } from '@jiu-jitsu/domain/localTime';
import type { InboxTab, MeetupKind, Move } from '@jiu-jitsu/domain/meetups';
import type { Challenge, Invite, Meetup, ResultInput } from '@jiu-jitsu/domain/schemas/meetups';

import { defineRead, dropItems, keepAll } from './defineRead';
import { defineWrite } from './defineWrite';
import { route, type RouteRequest } from './route';

declare module './baseApi' {
  interface Tags {
    Meetups: true;
  }
}

export interface MeetupAddress {
  kind: MeetupKind;
  id: string;
}

export const inboxRead = defineRead({
  request: (tab: InboxTab) => route('GET /inbox', { query: { tab } }),
  tags: ['Meetups'],
  withoutBlocked: dropItems(({ other }) => other?.id),
});

export const awaitingCountsRead = defineRead({
  request: () => route('GET /inbox/awaiting'),
  tags: ['Meetups'],
  withoutBlocked: keepAll,
});

export const meetupRead = defineRead({
  request: ({ kind, id }: MeetupAddress) => route(`GET /${kind}s/:id`, { params: { id } }),
  tags: ['Meetups'],
  withoutBlocked: (meetup, isBlocked) => (isBlocked(meetup.other?.id) ? null : meetup),
});

export const placeZoneRead = defineRead({
  request: (query: Point & { academyId?: string }) => route('GET /places/time-zone', { query }),
  tags: ['Academies'],
  withoutBlocked: keepAll,
});

/** The start as it was typed. The server places it, since the device may not have known the zone. */
function localStartOf({ utcOffsets }: Meetup, startAt: string): string {
  const { date, time } = wallClock(zoneFrom(utcOffsets), new Date(startAt));
  return `${date}T${time}`;
}

const aboutMeetup = ({ kind, id, other }: Meetup) =>
  ({ name: other?.displayName, link: { name: kind === 'invite' ? 'Invite' : 'Challenge', params: { id } } }) as const;

// A send's input is the meetup as it shows until the server has it, so it has a place and a recipient.
function termsOf(meetup: Meetup) {
  const { id, place, academyId, startAt, price, currency } = meetup;
  return { id, place: place!, academyId, localStart: localStartOf(meetup, startAt), price, currency };
}
// A refusal can mean that either belt has changed, so both profiles are read again.
const SEND_INVALIDATES = ['Meetups', 'Athletes', 'Me'] as const;

export const sendInvite = defineWrite({
  kind: 'invite.send',
  label: 'meetup.kinds.invite',
  request: (invite: Invite) =>
    route('POST /invites', {
      body: { ...termsOf(invite), toId: invite.toId ?? '', durationMin: invite.durationMin, note: invite.note },
    }),
  invalidates: SEND_INVALIDATES,
  about: aboutMeetup,
  typedText: ({ note, place }) => note || place?.label,
  reopen: ({ toId }) => ({ name: 'InviteEditor', params: { id: toId ?? '' } }),
});

export const sendChallenge = defineWrite({
  kind: 'challenge.send',
  label: 'meetup.kinds.challenge',
  request: (challenge: Challenge) =>
    route('POST /challenges', {
      body: {
        ...termsOf(challenge),
        opponentId: challenge.opponentId ?? '',
        rules: challenge.rules,
        prize: challenge.prize,
      },
    }),
  invalidates: SEND_INVALIDATES,
  about: aboutMeetup,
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

/** Every move names the version that was seen, so that it is refused if the meetup has changed since. */
function moveRequest({ meetup, move, startAt = meetup.startAt }: MoveInput): RouteRequest<Meetup> {
  const { id, status, place } = meetup;
  const target = { params: { id }, query: { startAt: meetup.startAt, status, lat: place?.lat, lng: place?.lng } };
  if (move === 'reschedule')
    return route('POST /invites/:id/reschedule', { ...target, body: { localStart: localStartOf(meetup, startAt) } });
  if (move === 'keep') return route('POST /invites/:id/keep', target);
  return route(`POST /${meetup.kind}s/:id/${move}`, target);
}

function moveLabel({ meetup, move }: MoveInput) {
  if (move === 'cancel') return `meetup.cancel.${meetup.kind}` as const;
  return move === 'reschedule' ? 'meetup.proposeTime' : (`meetup.${move}` as const);
}

export const moveMeetup = defineWrite({
  kind: 'meetup.move',
  label: 'meetup.answer',
  request: moveRequest,
  invalidates: ['Meetups'],
  about: (input) => ({ ...aboutMeetup(input.meetup), details: [moveLabel(input)] }),
});

export const submitResult = defineWrite({
  kind: 'challenge.result',
  label: 'result.title',
  needsConnection: true,
  request: ({ id, ...body }: ResultInput & { id: string }) =>
    route('PUT /challenges/:id/result', { params: { id }, body }),
  invalidates: ['Meetups', 'Me', 'Athletes', 'Record', 'Ratings'],
});
