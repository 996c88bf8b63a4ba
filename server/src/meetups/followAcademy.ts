import { isSamePlace, SIDES } from '@jiu-jitsu/domain/meetups';
import { sql } from 'kysely';

import type { AcademyRow } from '../academies/tables';
import { pushService } from '../notifications/pushService';
import type { Context } from '../services';
import { noticesFor, refreshParties } from './announce';
import { isUnstartedSql } from './status';
import { cancelMeetups } from './store';
import type { MeetupRow } from './tables';

const unstartedAt = (academyId: string, now: Date) =>
  sql<boolean>`(meetups.academy_id = ${academyId} and ${isUnstartedSql(now)})`;

const isAdultWithMinor = (now: Date) =>
  sql<boolean>`(select count(*) = 1 from athletes where athletes.id in (from_id, to_id) and adult_at > ${now})`;

function tellBoth(context: Context, meetups: MeetupRow[], news: 'place_moved' | 'place_lost'): Promise<void> {
  return pushService(context).notifyMany(
    meetups.flatMap((meetup) => noticesFor(meetup, `${meetup.kind}_${news}`, SIDES, { academy: meetup.placeLabel })),
  );
}

/**
 * Gives unstarted meetups their academy's new name and pin. A move of over 100 m is announced, and cancels those
 * between an adult and someone under 18.
 */
export async function followAcademy(context: Context, academy: AcademyRow, before: AcademyRow): Promise<void> {
  const { db, now } = context;
  if ((['name', 'lat', 'lng', 'timeZone'] as const).every((column) => academy[column] === before[column])) return;
  const { name, lat, lng, timeZone } = academy;
  const updated = await db
    .updateTable('meetups')
    .set((row) => ({ placeLabel: name, placeLat: lat, placeLng: lng, timeZone, revision: row('revision', '+', 1) }))
    .where(unstartedAt(academy.id, now))
    .returningAll()
    .execute();
  await refreshParties(context, updated);

  const moved = updated.filter(
    ({ announcedLat, announcedLng }) => !isSamePlace({ lat: announcedLat ?? lat, lng: announcedLng ?? lng }, academy),
  );
  const isMoved = sql<boolean>`meetups.id = any(${moved.map(({ id }) => id)}::text[])`;
  await tellBoth(context, await cancelMeetups(context, sql`${isMoved} and ${isAdultWithMinor(now)}`), 'place_lost');
  const standing = await db
    .updateTable('meetups')
    .set({ announcedLat: lat, announcedLng: lng })
    .where(isMoved)
    .where(isUnstartedSql(now))
    .returningAll()
    .execute();
  await tellBoth(context, standing, 'place_moved');
}

export async function cancelMeetupsAt(context: Context, academy: AcademyRow): Promise<void> {
  const cancelled = await cancelMeetups(context, unstartedAt(academy.id, context.now));
  await tellBoth(context, cancelled, 'place_lost');
  await refreshParties(context, cancelled);
}
