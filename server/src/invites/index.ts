import { IdParams } from '@jiu-jitsu/domain/schemas/common';
import { Invite, InviteInput, SeenVersion, StartInput } from '@jiu-jitsu/domain/schemas/meetups';

import { route } from '../http/route';
import { kindRoutes, readMeetup } from '../meetups/kindRoutes';
import { sendMeetup } from '../meetups/send';
import type { Feature } from '../services';
import { keepAgreedTime, proposeTime } from './reschedule';

const MOVE = { method: 'POST', params: IdParams, query: SeenVersion, reply: Invite } as const;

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
        ...MOVE,
        url: '/invites/:id/reschedule',
        summary: 'Propose a new time, which the other party then answers',
        body: StartInput,
      },
      async (context, { params, query, body }) => {
        await proposeTime(context, params.id, body, query);
        return readMeetup(context, 'invite', params.id);
      },
    ),
    route(
      { ...MOVE, url: '/invites/:id/keep', summary: 'Drop a proposed time, and keep the agreed one' },
      async (context, { params, query }) => {
        await keepAgreedTime(context, params.id, query);
        return readMeetup(context, 'invite', params.id);
      },
    ),
  ],
};
