import { acceptingReasons } from '@jiu-jitsu/domain/challengeRule';
import {
  isSamePlace,
  moveRefusal,
  otherSide,
  statusAfter,
  type MeetupKind,
  type Move,
  type MoveRefusal,
} from '@jiu-jitsu/domain/meetups';
import { NOTIFICATION_KINDS, type NotificationKind } from '@jiu-jitsu/domain/notifications';
import type { SeenVersion } from '@jiu-jitsu/domain/schemas/meetups';

import { noteChallengeEntered } from '../athletes/standing';
import { keptColumns } from '../challenges/contenders';
import { ApiError, notFound } from '../http/errors';
import type { RequestContext } from '../http/route';
import { markRead } from '../notifications/inbox';
import { announce } from './announce';
import { requireMeetup, type OwnMeetup } from './lookup';
import { enforce, lockParties, type Parties } from './reasons';
import { agreedColumns } from './status';
import { changeMeetup } from './store';
import type { MeetupRow } from './tables';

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

const NEWS_KINDS = NOTIFICATION_KINDS.filter((kind) => kind !== 'message');

function refuseMove(meetup: OwnMeetup, move: Move): void {
  const refusal = moveRefusal(meetup, meetup.side, move);
  if (refusal) throw new ApiError(refusal.startsWith('is_') ? 409 : 403, refusal, CAUSES[refusal]);
}

/** Keeps a move that was made offline, or on a stale screen, from answering terms that its maker never saw. */
function refuseChanged({ status, startAt, placeLat, placeLng }: OwnMeetup, seen: SeenVersion): void {
  // Any other status is refused under its own name.
  if (status !== 'pending' && status !== 'accepted') return;
  if (seen.startAt && Date.parse(seen.startAt) !== startAt.getTime()) {
    throw new ApiError(409, 'time_changed', 'The time has changed since you saw it.');
  }
  if (seen.status === 'pending' && status === 'accepted') {
    throw new ApiError(409, 'accepted_since', 'It was accepted since you saw it.');
  }
  const [lat, lng] = [placeLat ?? 0, placeLng ?? 0];
  if (!isSamePlace({ lat, lng }, { lat: seen.lat ?? lat, lng: seen.lng ?? lng })) {
    throw new ApiError(409, 'place_changed', 'The academy has moved since you saw it.');
  }
}

/** Locks the meetup and its parties, and throws unless the viewer may make `move` now. */
export async function beginMove(
  context: RequestContext,
  kind: MeetupKind,
  id: string,
  move: Move,
  version: SeenVersion = {},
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
  refuseChanged(meetup, version);
  refuseMove(meetup, move);
  // Whoever answers has seen the news, also from an inbox row, so it is neither counted nor mailed any more.
  await markRead(context, { upTo: Number.MAX_SAFE_INTEGER, subjectId: id, kinds: NEWS_KINDS });
  return { meetup, parties };
}

export type Answer = Extract<Move, 'accept' | 'decline' | 'cancel'>;

/** What the other party is told. It depends on what was answered, and on whether the two had agreed before. */
function newsOf({ kind, side, rescheduled, agreedStartAt }: OwnMeetup, answer: Answer): NotificationKind {
  if (answer === 'accept') return rescheduled ? 'invite_time_accepted' : `${kind}_accepted`;
  if (agreedStartAt) return `${kind}_cancelled`;
  if (answer === 'decline' && rescheduled) return 'invite_time_declined';
  return side === 'from' ? `${kind}_withdrawn` : `${kind}_declined`;
}

export async function answerMeetup(
  context: RequestContext,
  kind: MeetupKind,
  id: string,
  answer: Answer,
  version: SeenVersion,
): Promise<void> {
  const { meetup, parties } = await beginMove(context, kind, id, answer, version);
  const changes: Partial<MeetupRow> = { status: statusAfter(meetup, answer), rescheduled: false };
  if (answer === 'accept') {
    await enforce(context, acceptingReasons, parties, meetup);
    Object.assign(changes, agreedColumns(meetup.startAt, context.now));
    if (kind === 'challenge') {
      Object.assign(changes, keptColumns(parties));
      await noteChallengeEntered(context, parties.recipient);
    }
  }
  await announce(context, await changeMeetup(context, meetup, changes), newsOf(meetup, answer), [
    otherSide(meetup.side),
  ]);
}
