import { Page } from '@jiu-jitsu/domain/schemas/common';
import { AwaitingCounts, InboxQuery, Meetup } from '@jiu-jitsu/domain/schemas/meetups';

import { route } from '../http/route';
import type { Feature } from '../services';
import { countAwaiting, listInbox } from './inbox';
import { partAfterBlock, partAtDeletion } from './partings';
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
  ],
  sweep: settleDueMeetups,
  onBlocked: partAfterBlock,
  onAthleteDeleting: partAtDeletion,
};
