import { Agenda, CalendarFeed, CalendarLink } from '@jiu-jitsu/domain/schemas/agenda';
import { Id, IdParams } from '@jiu-jitsu/domain/schemas/common';
import type { FastifyRequest } from 'fastify';
import Type from 'typebox';

import { notFound } from '../http/errors';
import { route, type RequestContext } from '../http/route';
import type { Feature } from '../services';
import { translate } from '../translations';
import { readAgenda } from './agenda';
import { calendarEntries, writeCalendar } from './calendar';
import { createLink, endLinks, hasFeed, requireLink } from './links';

const FEED = '/me/calendar';

/** Without `PUBLIC_URL`, the link is under the address that its owner called. It goes to nobody else. */
async function newLink(context: RequestContext, request: FastifyRequest, entryId: string | null) {
  const origin = context.services.publicUrl ?? `${request.protocol}://${request.host}`;
  return { url: `${origin}${request.server.prefix}/calendars/${await createLink(context, entryId)}/training.ics` };
}

export const agenda: Feature = {
  routes: [
    route(
      { method: 'GET', url: '/agenda', summary: 'Your agreed meetups and confirmed classes', reply: Agenda },
      readAgenda,
    ),
    route(
      {
        method: 'POST',
        url: '/agenda/:id/calendar',
        summary: 'A link to one meetup or class as a calendar file, good for 10 minutes',
        params: IdParams,
        reply: CalendarLink,
      },
      async (context, { params, request }) => {
        const entries = await calendarEntries(context, context.viewer.id, context.language);
        if (!entries.some(({ id }) => id === params.id)) throw notFound();
        return newLink(context, request, params.id);
      },
    ),
    route(
      { method: 'GET', url: FEED, summary: 'Whether you have a calendar feed', reply: CalendarFeed },
      async (context) => ({
        isOn: await hasFeed(context),
      }),
    ),
    route(
      { method: 'POST', url: FEED, summary: 'Make a secret calendar feed, which ends the last', reply: CalendarLink },
      (context, { request }) => newLink(context, request, null),
    ),
    route({ method: 'DELETE', url: FEED, summary: 'End your calendar feed' }, endLinks),
    route(
      {
        method: 'GET',
        url: '/calendars/:token/training.ics',
        summary: 'A calendar as iCalendar text. Calendar apps send no token, so the address is the key',
        access: 'public',
        params: Type.Object({ token: Id }),
        reply: Type.Unknown(),
      },
      async (context, { params, response }) => {
        const { athleteId, entryId, language } = await requireLink(context, params.token);
        const entries = await calendarEntries(context, athleteId, language);
        const chosen = entries.filter(({ id }) => entryId === null || id === entryId);
        response
          .type('text/calendar; charset=utf-8')
          .header('content-disposition', 'attachment; filename="training.ics"');
        return Buffer.from(writeCalendar(chosen, context.now, entryId ? undefined : translate(language, 'app.name')));
      },
    ),
  ],
};
