import { defineRead, keepAll } from './defineRead';
import { defineWrite } from './defineWrite';
import { route } from './route';

declare module './baseApi' {
  interface Tags {
    Calendar: true;
  }
}

export const agendaRead = defineRead({
  request: () => route('GET /agenda'),
  tags: ['Meetups', 'Academies'],
  withoutBlocked: (agenda, isBlocked) => ({
    ...agenda,
    meetups: agenda.meetups.filter(({ other }) => !isBlocked(other?.id)),
  }),
});

export const calendarFeedRead = defineRead({
  request: () => route('GET /me/calendar'),
  tags: ['Calendar'],
  withoutBlocked: keepAll,
});

const calendarWrite = { label: 'calendar.title', needsConnection: true, invalidates: ['Calendar'] } as const;

export const createCalendarFeed = defineWrite({
  ...calendarWrite,
  kind: 'calendar.create',
  request: () => route('POST /me/calendar'),
});

export const endCalendarFeed = defineWrite({
  ...calendarWrite,
  kind: 'calendar.end',
  request: () => route('DELETE /me/calendar'),
});

export const linkCalendarEntry = defineWrite({
  ...calendarWrite,
  kind: 'calendar.entry',
  request: (id: string) => route('POST /agenda/:id/calendar', { params: { id } }),
});
