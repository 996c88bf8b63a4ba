import { DAY_MS } from '@jiu-jitsu/domain/calendar';
import { reschedulingReasons } from '@jiu-jitsu/domain/challengeRule';
import { otherSide, PROPOSALS_PER_DAY, statusAfter, timeToKeep } from '@jiu-jitsu/domain/meetups';
import type { SeenVersion, StartInput } from '@jiu-jitsu/domain/schemas/meetups';

import { ApiError, tooMany } from '../http/errors';
import type { RequestContext } from '../http/route';
import { announce } from '../meetups/announce';
import type { OwnMeetup } from '../meetups/lookup';
import { beginMove } from '../meetups/moves';
import { readStart } from '../meetups/place';
import { enforce } from '../meetups/reasons';
import { refuseDuplicate } from '../meetups/send';
import { agreedColumns } from '../meetups/status';
import { changeMeetup } from '../meetups/store';

/** The columns that count one more proposal. It throws past the day's limit. */
function countProposal({ proposals, proposalsSince }: OwnMeetup, now: Date) {
  const waitMs = proposalsSince ? proposalsSince.getTime() + DAY_MS - now.getTime() : 0;
  if (waitMs <= 0) return { proposals: 1, proposalsSince: now };
  const limit = PROPOSALS_PER_DAY;
  const message = `At most ${limit} new times a day for one invite.`;
  if (proposals >= limit) throw tooMany('too_many_proposals', message, limit, waitMs);
  return { proposals: proposals + 1 };
}

async function returnTo(context: RequestContext, invite: OwnMeetup, agreedStartAt: Date): Promise<void> {
  const changes = { status: statusAfter(invite, 'keep'), ...agreedColumns(agreedStartAt, context.now) };
  await announce(context, await changeMeetup(context, invite, changes), 'invite_time_kept', [otherSide(invite.side)]);
}

export async function keepAgreedTime(context: RequestContext, id: string, version: SeenVersion): Promise<void> {
  const { meetup } = await beginMove(context, 'invite', id, 'keep', version);
  const agreedStartAt = timeToKeep(meetup, context.now);
  if (!agreedStartAt) throw new ApiError(409, 'no_agreed_time', 'No time was agreed, or the agreed one has passed.');
  await returnTo(context, meetup, agreedStartAt);
}

/** Proposing the time that it already has changes nothing, and proposing the agreed one keeps it. */
export async function proposeTime(
  context: RequestContext,
  id: string,
  input: StartInput,
  version: SeenVersion,
): Promise<void> {
  const { meetup, parties } = await beginMove(context, 'invite', id, 'reschedule', version);
  const startAt = readStart(input, meetup.timeZone);
  if (startAt.getTime() === meetup.startAt.getTime()) return;
  if (startAt.getTime() === timeToKeep(meetup, context.now)?.getTime()) return returnTo(context, meetup, startAt);

  const proposed = { ...meetup, startAt };
  await enforce(context, reschedulingReasons, parties, proposed);
  await refuseDuplicate(context, proposed);
  const turn = otherSide(meetup.side);
  const changes = {
    ...countProposal(meetup, context.now),
    status: statusAfter(meetup, 'reschedule'),
    startAt,
    turn,
    rescheduled: true,
    remindAt: null,
  };
  await announce(context, await changeMeetup(context, meetup, changes), 'invite_rescheduled', [turn]);
}
