import { otherSide, statusAfter } from '@jiu-jitsu/domain/meetups';
import { IdParams } from '@jiu-jitsu/domain/schemas/common';
import { Invite, InviteInput, NewTime } from '@jiu-jitsu/domain/schemas/meetups';

import { route, type RequestContext } from '../http/route';
import { announce } from '../meetups/announce';
import { kindRoutes, readMeetup } from '../meetups/kindRoutes';
import { beginMove } from '../meetups/moves';
import { refuseReasons } from '../meetups/reasons';
import { sendMeetup } from '../meetups/send';
import { changeMeetup } from '../meetups/store';
import type { Feature } from '../services';

async function proposeTime(context: RequestContext, id: string, startAt: Date): Promise<void> {
  const { meetup } = await beginMove(context, 'invite', id, 'reschedule');
  if (startAt <= context.now) refuseReasons([{ code: 'start_in_past' }]);
  const turn = otherSide(meetup.side);
  const changes = { status: statusAfter(meetup, 'reschedule'), startAt, turn, rescheduled: true };
  await announce(context, await changeMeetup(context, meetup, changes), 'invite_rescheduled', [turn]);
}

export const invites: Feature = {
  routes: [
    route(
      { method: 'POST', url: '/invites', summary: 'Invite to train', body: InviteInput, reply: Invite, status: 201 },
      async (context, { body }) => {
        const details = { kind: 'invite', durationMin: body.durationMin, note: body.note?.trim() ?? '' } as const;
        return readMeetup(context, 'invite', await sendMeetup(context, body.toId, body, details));
      },
    ),
    ...kindRoutes('invite'),
    route(
      {
        method: 'POST',
        url: '/invites/:id/reschedule',
        summary: 'Propose a new time, which the other party then answers',
        params: IdParams,
        body: NewTime,
        reply: Invite,
      },
      async (context, { params, body }) => {
        await proposeTime(context, params.id, new Date(body.startAt));
        return readMeetup(context, 'invite', params.id);
      },
    ),
  ],
};
