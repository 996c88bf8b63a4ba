import { HOUR_MS } from '@jiu-jitsu/domain/calendar';
import type { Language } from '@jiu-jitsu/domain/languages';
import { endOf, timeToKeep } from '@jiu-jitsu/domain/meetups';
import ical, { ICalEventStatus } from 'ical-generator';

import { confirmedLessons } from '../classes/confirmed';
import { meetupsOf } from '../meetups/lookup';
import { atMoment } from '../meetups/status';
import type { Context } from '../services';
import { translate } from '../translations';
import { daysAround } from './agenda';

const PAST_DAYS = 90;
const MOST_MEETUPS = 2000;

export interface CalendarEntry {
  /** It stays the same through moves and cancellations. */
  id: string;
  revision: number;
  title: string;
  startAt: Date;
  durationMin: number;
  place: { label: string; lat: number; lng: number } | null;
  status: ICalEventStatus;
}

/** Meetups that were ever agreed, each at its last agreed time. Those with someone since blocked are left out. */
async function meetupEntries({ db, now }: Context, athleteId: string, language: Language): Promise<CalendarEntry[]> {
  const rows = await meetupsOf(db, athleteId)
    .selectAll('meetups')
    .select('athletes.displayName')
    .where('agreedStartAt', '>=', daysAround(now, PAST_DAYS).from)
    .orderBy('agreedStartAt', 'desc')
    .limit(MOST_MEETUPS)
    .execute();
  return rows.map((row) => {
    const meetup = atMoment(row, now);
    const { id, kind, status, revision, durationMin, placeLabel: label, placeLat: lat, placeLng: lng } = meetup;
    // A challenge can expire after it was fought. An invite expires only when a new time goes unanswered.
    const isOff = ['cancelled', 'declined', 'pending'].includes(status) || (kind === 'invite' && status === 'expired');
    const standing = isOff ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED;
    const name = meetup.displayName ?? translate(language, 'record.deletedAthlete');
    return {
      id,
      revision,
      title: translate(language, `calendar.entries.${kind}`, { name }),
      startAt: meetup.agreedStartAt ?? meetup.startAt,
      durationMin,
      place: lat === null || lng === null ? null : { label, lat, lng },
      status: timeToKeep(meetup, now) ? ICalEventStatus.TENTATIVE : standing,
    };
  });
}

async function lessonEntries({ db, now }: Context, athleteId: string): Promise<CalendarEntry[]> {
  const lessons = await confirmedLessons(db, athleteId, daysAround(now, PAST_DAYS));
  return lessons.map(({ id, title, startAt, durationMin, isCancelled, academy: { name, lat, lng } }) => ({
    id,
    revision: Number(isCancelled),
    title,
    startAt: new Date(startAt),
    durationMin,
    place: { label: name, lat, lng },
    status: isCancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
  }));
}

export async function calendarEntries(context: Context, athleteId: string, language: Language) {
  return [...(await meetupEntries(context, athleteId, language)), ...(await lessonEntries(context, athleteId))];
}

/** As iCalendar text. Times are in UTC, so that no calendar's own zone rules can shift them. */
export function writeCalendar(entries: CalendarEntry[], now: Date, feedName?: string): string {
  const calendar = ical({
    prodId: { company: 'Jiu Jitsu Social', product: 'Agenda' },
    // A named file would open as a calendar of its own, and a single entry should join the athlete's.
    ...(feedName && { name: feedName, ttl: HOUR_MS / 1000 }),
  });
  for (const entry of entries) {
    const { id, revision, title, startAt, place, status } = entry;
    calendar.createEvent({
      id: `${id}@jiu-jitsu-social`,
      sequence: revision,
      stamp: now,
      start: startAt,
      end: endOf(entry),
      summary: title,
      location: place && { title: place.label, geo: { lat: place.lat, lon: place.lng } },
      status,
    });
  }
  return `${calendar.toString()}\r\n`;
}
