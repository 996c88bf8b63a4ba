import { acceptingReasons } from '@jiu-jitsu/domain/challengeRule';
import {
  moveRefusal,
  otherSide,
  statusAfter,
  type MeetupKind,
  type Move,
  type MoveRefusal,
} from '@jiu-jitsu/domain/meetups';

import { noteChallengeEntered } from '../athletes/standing';
import { ApiError, notFound } from '../http/errors';
import type { RequestContext } from '../http/route';
import { announce } from './announce';
import { requireMeetup, type OwnMeetup } from './lookup';
import { enforce, lockParties, type Parties } from './reasons';
import { changeMeetup } from './store';

const CAUSES: Record<MoveRefusal, string> = {
  is_pending: 'It has not been accepted yet.',
  is_accepted: 'It is accepted and has not taken place yet.',
  is_awaiting_result: 'It has started, and only a result can end it.',
  is_disputed: 'It is disputed, and only matching results can end it.',
  is_declined: 'It was declined.',
  is_cancelled: 'It was cancelled.',
  is_completed: 'It is completed, which is final.',
  is_expired: 'It has expired.',
  not_your_turn: 'The other party answers this one.',
  decline_instead: 'It waits for your answer, so decline it instead.',
};

function refuseMove(meetup: OwnMeetup, move: Move): void {
  const refusal = moveRefusal(meetup, meetup.side, move);
  if (refusal) throw new ApiError(refusal.startsWith('is_') ? 409 : 403, refusal, CAUSES[refusal]);
}

/** Locks the meetup and its parties, and throws unless the viewer may make `move` now. */
export async function beginMove(
  context: RequestContext,
  kind: MeetupKind,
  id: string,
  move: Move,
): Promise<{ meetup: OwnMeetup; parties: Parties }> {
  const seen = await requireMeetup(context, id);
  if (seen.kind !== kind) throw notFound();
  if (!seen.fromId || !seen.toId) {
    // A deletion has closed it, so no move is left.
    refuseMove(seen, move);
    throw notFound();
  }

  const parties = await lockParties(context, seen.fromId, seen.toId);
  // The timed work takes only this lock.
  await context.db.selectFrom('meetups').select('id').where('id', '=', id).forNoKeyUpdate().execute();
  const meetup = await requireMeetup(context, id);
  refuseMove(meetup, move);
  return { meetup, parties };
}

const ANSWERS = { accept: 'accepted', decline: 'declined', cancel: 'cancelled' } as const;

/** `seenStartAt` keeps an acceptance that was queued offline from agreeing to a time proposed since. */
export async function answerMeetup(
  context: RequestContext,
  kind: MeetupKind,
  id: string,
  move: keyof typeof ANSWERS,
  seenStartAt?: string,
): Promise<void> {
  const { meetup, parties } = await beginMove(context, kind, id, move);
  if (move === 'accept') {
    if (seenStartAt && Date.parse(seenStartAt) !== meetup.startAt.getTime()) {
      throw new ApiError(409, 'time_changed', 'A new time was proposed since you saw it.');
    }
    await enforce(context, acceptingReasons, parties, meetup);
    if (kind === 'challenge') await noteChallengeEntered(context, parties.recipient);
  }
  const answered = await changeMeetup(context, meetup, { status: statusAfter(meetup, move), rescheduled: false });
  await announce(context, answered, `${kind}_${ANSWERS[move]}`, [otherSide(meetup.side)]);
}
