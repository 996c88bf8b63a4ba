import { LIMITS } from '@jiu-jitsu/domain/limits';
import {
  mayWinBy,
  otherSide,
  resultDeadline,
  SIDES,
  statusAfter,
  type MeetupStatus,
  type Verdict,
} from '@jiu-jitsu/domain/meetups';
import type { NotificationKind } from '@jiu-jitsu/domain/notifications';
import { checkText } from '@jiu-jitsu/domain/problems';
import type { ResultInput } from '@jiu-jitsu/domain/schemas/meetups';
import { tidyLine } from '@jiu-jitsu/domain/text';

import { invalidInput, refuseProblems } from '../http/errors';
import type { RequestContext } from '../http/route';
import { announce, publishUpdate } from '../meetups/announce';
import { partyOn } from '../meetups/lookup';
import { beginMove } from '../meetups/moves';
import { changeMeetup } from '../meetups/store';
import type { MeetupRow } from '../meetups/tables';
import { recordChallengeResult } from '../progress/challengeResults';

function verdictFor(challenge: MeetupRow, { winnerId, notHeld }: ResultInput): Verdict {
  if (winnerId === null) return notHeld ? 'not_held' : 'draw';
  const winner = SIDES.find((side) => partyOn(challenge, side) === winnerId);
  if (!winner || notHeld) throw invalidInput({ winnerId: { code: 'unknown_choice' } });
  return winner;
}

function methodFor({ format }: MeetupRow, verdict: Verdict, input: ResultInput): string {
  const method = verdict === 'not_held' ? '' : tidyLine(input.method ?? '');
  if (input.winnerId === null) return method;
  refuseProblems({
    method: mayWinBy(format, method) ? checkText(method, LIMITS.shortText) : { code: 'no_points_win' },
  });
  return method;
}

const NEWS: Partial<Record<MeetupStatus, NotificationKind>> = {
  completed: 'challenge_completed',
  disputed: 'challenge_disputed',
  cancelled: 'challenge_not_held',
};

/** Stores the viewer's result. If the other party's agrees, the challenge completes and both records change. */
export async function submitResult(context: RequestContext, id: string, input: ResultInput): Promise<void> {
  const { meetup, parties } = await beginMove(context, 'challenge', id, 'result');
  const verdict = verdictFor(meetup, input);
  const [method, note] = [methodFor(meetup, verdict, input), input.note?.trim() ?? ''];

  const claim =
    meetup.side === 'from'
      ? { fromVerdict: verdict, fromMethod: method, fromNote: note }
      : { toVerdict: verdict, toMethod: method, toNote: note };
  const status = statusAfter({ ...meetup, ...claim }, 'result');
  const completedAt = status === 'completed' ? context.now : null;
  const remindAt = context.now < resultDeadline(meetup) ? resultDeadline(meetup) : meetup.remindAt;
  const challenge = await changeMeetup(context, meetup, { ...claim, status, completedAt, remindAt });

  if (status === 'completed') {
    await recordChallengeResult(context, {
      challengeId: id,
      startAt: challenge.startAt,
      winnerId: input.winnerId,
      parties: [
        { id: parties.sender.id, method: challenge.fromMethod },
        { id: parties.recipient.id, method: challenge.toMethod },
      ],
    });
  }
  // A mended method or note is not worth an alert.
  if (verdict === meetup[`${meetup.side}Verdict`]) return publishUpdate(context, challenge);
  await announce(context, challenge, NEWS[status] ?? 'challenge_result_submitted', [otherSide(meetup.side)]);
}
