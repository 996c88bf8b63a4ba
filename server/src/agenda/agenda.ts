import { DAY_MS } from '@jiu-jitsu/domain/calendar';
import type { Agenda } from '@jiu-jitsu/domain/schemas/agenda';
import { sql } from 'kysely';

import type { RequestContext } from '../http/route';
import { asOwn, meetupsOf } from '../meetups/lookup';
import { presenterFor } from '../meetups/present';
import { isCurrentSql } from '../meetups/status';

const MOST_MEETUPS = 500;

/** From `daysBack` days ago to a year ahead. */
export const daysAround = (now: Date, daysBack: number) => ({
  from: new Date(now.getTime() - daysBack * DAY_MS),
  to: new Date(now.getTime() + 366 * DAY_MS),
});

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
  return { meetups: meetups.map(await presenterFor(context, meetups)), lessons: [] };
}
