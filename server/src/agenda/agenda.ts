import { DAY_MS } from '@jiu-jitsu/domain/calendar';
import { endOf } from '@jiu-jitsu/domain/meetups';
import type { Agenda, PlannedLesson } from '@jiu-jitsu/domain/schemas/agenda';
import { sql } from 'kysely';

import { confirmedLessons } from '../classes/confirmed';
import type { RequestContext } from '../http/route';
import { asOwn, meetupsOf } from '../meetups/lookup';
import { presenterFor } from '../meetups/present';
import { isCurrentSql } from '../meetups/status';
import { utcOffsetsOf } from '../timeZones';

const MOST_MEETUPS = 500;

/** From `daysBack` days ago to a year ahead. */
export const daysAround = (now: Date, daysBack: number) => ({
  from: new Date(now.getTime() - daysBack * DAY_MS),
  to: new Date(now.getTime() + 366 * DAY_MS),
});

async function plannedLessons({ db, viewer, now }: RequestContext): Promise<PlannedLesson[]> {
  const confirmed = await confirmedLessons(db, viewer.id, daysAround(now, 1));
  return confirmed
    .filter((lesson) => !lesson.isCancelled && endOf({ ...lesson, startAt: new Date(lesson.startAt) }) > now)
    .map(({ academy, ...lesson }) => ({
      ...lesson,
      academyId: academy.id,
      academyName: academy.name,
      timeZone: academy.timeZone,
      utcOffsets: utcOffsetsOf(academy.timeZone, now),
    }));
}

export async function readAgenda(context: RequestContext): Promise<Agenda> {
  const { db, viewer, now } = context;
  const rows = await meetupsOf(db, viewer.id)
    .selectAll('meetups')
    .where(isCurrentSql(now))
    .where(sql<boolean>`(meetups.status <> 'pending' or meetups.agreed_start_at > ${now})`)
    .orderBy('meetups.agreedStartAt')
    .limit(MOST_MEETUPS)
    .execute();
  const meetups = rows.map((row) => asOwn(context, row));
  return { meetups: meetups.map(await presenterFor(context, meetups)), lessons: await plannedLessons(context) };
}
