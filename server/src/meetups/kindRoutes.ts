import type { MeetupKind } from '@jiu-jitsu/domain/meetups';
import { IdParams } from '@jiu-jitsu/domain/schemas/common';
import { Challenge, Invite, SeenVersion, type Meetup } from '@jiu-jitsu/domain/schemas/meetups';

import { notFound } from '../http/errors';
import { route, type RequestContext, type Route } from '../http/route';
import { requireMeetup } from './lookup';
import { answerMeetup, type Answer } from './moves';
import { presenterFor } from './present';

export async function readMeetup<Kind extends MeetupKind>(context: RequestContext, kind: Kind, id: string) {
  const meetup = await requireMeetup(context, id);
  if (meetup.kind !== kind) throw notFound();
  return (await presenterFor(context, [meetup]))(meetup) as Extract<Meetup, { kind: Kind }>;
}

/** The routes that invites and challenges have alike: read, accept, decline and cancel. */
export function kindRoutes(kind: MeetupKind): Route[] {
  const url = `/${kind}s/:id`;
  const schemas = { params: IdParams, reply: kind === 'invite' ? Invite : Challenge };
  const answer = (move: Answer, summary: string) =>
    route(
      { method: 'POST', url: `${url}/${move}`, summary, ...schemas, query: SeenVersion },
      async (context, { params, query }) => {
        await answerMeetup(context, kind, params.id, move, query);
        return readMeetup(context, kind, params.id);
      },
    );
  return [
    route({ method: 'GET', url, summary: `One of your ${kind}s`, ...schemas }, (context, { params }) =>
      readMeetup(context, kind, params.id),
    ),
    answer('accept', `Accept a pending ${kind}`),
    answer('decline', `Decline a pending ${kind}`),
    answer('cancel', `Withdraw a pending ${kind}, or call off an accepted one`),
  ];
}
