import { Page } from '@jiu-jitsu/domain/schemas/common';
import { AwaitingCounts, InboxQuery, Meetup, PlaceZone, TimeZoneQuery } from '@jiu-jitsu/domain/schemas/meetups';

import { route } from '../http/route';
import type { Feature } from '../services';
import { utcOffsetsOf } from '../timeZones';
import { endMeetupsAtBlock, endMeetupsAtDeletion, endMeetupsAtSuspension } from './callOff';
import { cancelMeetupsAt, followAcademy } from './followAcademy';
import { countAwaiting, listInbox } from './inbox';
import { timeZoneAt } from './place';
import { settleDueMeetups } from './timedWork';

export const meetups: Feature = {
  routes: [
    route(
      { method: 'GET', url: '/inbox', summary: 'Your invites and challenges', query: InboxQuery, reply: Page(Meetup) },
      (context, { query }) => listInbox(context, query.tab ?? 'incoming', query.cursor),
    ),
    route(
      { method: 'GET', url: '/inbox/awaiting', summary: 'How many wait for you', reply: AwaitingCounts },
      countAwaiting,
    ),
    route(
      {
        method: 'GET',
        url: '/places/time-zone',
        summary: 'The zone in which a meetup at this place is timed',
        query: TimeZoneQuery,
        reply: PlaceZone,
      },
      async (context, { query }) => {
        const timeZone = await timeZoneAt(context, query, query.academyId);
        return { timeZone, utcOffsets: utcOffsetsOf(timeZone, context.now) };
      },
    ),
  ],
  sweep: settleDueMeetups,
  onAcademyChanged: followAcademy,
  onAcademyDeleting: cancelMeetupsAt,
  onBlocked: endMeetupsAtBlock,
  onAthleteDeleting: endMeetupsAtDeletion,

  async onAthleteSaved(context, athlete, before) {
    if (athlete.suspended && !before?.suspended) await endMeetupsAtSuspension(context, athlete.id);
  },
};
