import { LIMITS } from '@jiu-jitsu/domain/limits';
import { otherSide, SIDES, statusAfter, type Verdict } from '@jiu-jitsu/domain/meetups';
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

function verdictFor(challenge: MeetupRow, winnerId: string | null): Verdict {
  const verdict = winnerId === null ? 'draw' : SIDES.find((side) => partyOn(challenge, side) === winnerId);
  if (!verdict) throw invalidInput({ winnerId: { code: 'unknown_choice' } });
  return verdict;
}

/** Stores the viewer's result. If the other party's agrees, the challenge completes and both records change. */
export async function submitResult(context: RequestContext, id: string, input: ResultInput): Promise<void> {
  const { meetup, parties } = await beginMove(context, 'challenge', id, 'result');
  const [verdict, method, note] = [
    verdictFor(meetup, input.winnerId),
    tidyLine(input.method),
    input.note?.trim() ?? '',
  ];
  refuseProblems({ method: checkText(method, LIMITS.shortText) });

  const claim =
    meetup.side === 'from'
      ? { fromVerdict: verdict, fromMethod: method, fromNote: note }
      : { toVerdict: verdict, toMethod: method, toNote: note };
  const status = statusAfter({ ...meetup, ...claim }, 'result');
  const completedAt = status === 'completed' ? context.now : null;
  const challenge = await changeMeetup(context, meetup, { ...claim, status, completedAt });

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
  const news = status === 'completed' || status === 'disputed' ? status : 'result_submitted';
  await announce(context, challenge, `challenge_${news}`, [otherSide(meetup.side)]);
}
