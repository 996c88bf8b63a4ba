import { otherSide, statusAfter, type MeetupState } from '@jiu-jitsu/domain/meetups';
import type { Challenge, Meetup } from '@jiu-jitsu/domain/schemas/meetups';

import { moveMeetup, sendChallenge, sendInvite, type MoveInput } from '@/api/meetups';
import { blockPerson } from '@/api/safety';
import { overlay, upsertById, type Shown } from '@/store/outbox/overlays';

export type ShownMeetup = Shown<Meetup>;

/** A reply in the shape that the domain's rules take. */
export function stateOf(meetup: Meetup): MeetupState {
  const challenge = meetup.kind === 'challenge' ? meetup : undefined;
  return {
    ...meetup,
    startAt: new Date(meetup.startAt),
    durationMin: meetup.kind === 'invite' ? meetup.durationMin : meetup.rules.timeLimitMin,
    fromVerdict: challenge?.resultByChallenger?.verdict ?? null,
    agreedStartAt: meetup.kind === 'invite' && meetup.agreedStartAt ? new Date(meetup.agreedStartAt) : null,
    settleBy: challenge?.settleBy ? new Date(challenge.settleBy) : null,
    toVerdict: challenge?.resultByOpponent?.verdict ?? null,
  };
}

export function resultsOf({ side, resultByChallenger, resultByOpponent }: Challenge) {
  return side === 'from'
    ? { own: resultByChallenger, theirs: resultByOpponent }
    : { own: resultByOpponent, theirs: resultByChallenger };
}

function afterMove({ meetup, move, startAt = meetup.startAt }: MoveInput): Meetup {
  const status = statusAfter(stateOf(meetup), move);
  if (meetup.kind === 'challenge') return { ...meetup, status, reasons: [] };
  const agreedStartAt = meetup.status === 'accepted' ? meetup.startAt : meetup.agreedStartAt;
  if (move === 'reschedule') {
    return { ...meetup, status, startAt, agreedStartAt, rescheduled: true, turn: otherSide(meetup.side) };
  }
  const kept = move === 'keep' ? agreedStartAt : null;
  return { ...meetup, status, startAt: kept ?? startAt, agreedStartAt: null, rescheduled: false };
}

const show = (meetups: ShownMeetup[], meetup: Meetup, isWaiting: boolean) =>
  upsertById<ShownMeetup>(meetups, { ...meetup, isWaiting });

/** Adds every meetup that has a queued write, so filter the result. */
export const MEETUP_OVERLAYS = [
  overlay(sendInvite, show),
  overlay(sendChallenge, show),
  overlay<ShownMeetup[], MoveInput>(moveMeetup, (meetups, input, isWaiting) =>
    show(meetups, afterMove(input), isWaiting),
  ),
  overlay(blockPerson, (meetups: ShownMeetup[], { id }) => meetups.filter(({ other }) => other?.id !== id)),
];
