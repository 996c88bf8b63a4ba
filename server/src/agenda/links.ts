import { randomBytes } from 'node:crypto';

import { MINUTE_MS } from '@jiu-jitsu/domain/calendar';
import { sql } from 'kysely';

import { digest } from '../auth/sessions';
import { notFound } from '../http/errors';
import type { RequestContext } from '../http/route';
import type { Context } from '../services';

declare module '../db/database' {
  interface Tables {
    /** An athlete has at most two: their feed, and the link to the single entry that they last asked for. */
    calendarLinks: { tokenHash: string; athleteId: string; entryId: string | null; createdAt: Date };
  }
}

const ENTRY_LINK_MINUTES = 10;

/** Makes the secret of a feed, or of one entry, and ends the last of its kind. */
export async function createLink({ db, viewer, now }: RequestContext, entryId: string | null): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const link = { tokenHash: digest(token), athleteId: viewer.id, entryId, createdAt: now };
  await db
    .insertInto('calendarLinks')
    .values(link)
    .onConflict((conflict) => conflict.expression(sql`athlete_id, (entry_id is null)`).doUpdateSet(link))
    .execute();
  return token;
}

export async function hasFeed({ db, viewer }: RequestContext): Promise<boolean> {
  const feed = await db
    .selectFrom('calendarLinks')
    .select('tokenHash')
    .where('athleteId', '=', viewer.id)
    .where('entryId', 'is', null)
    .executeTakeFirst();
  return feed !== undefined;
}

export async function endLinks({ db, viewer }: RequestContext): Promise<void> {
  await db.deleteFrom('calendarLinks').where('athleteId', '=', viewer.id).execute();
}

export async function requireLink({ db, now }: Context, token: string) {
  const oldest = new Date(now.getTime() - ENTRY_LINK_MINUTES * MINUTE_MS);
  const link = await db
    .selectFrom('calendarLinks')
    .innerJoin('accounts', 'accounts.id', 'athleteId')
    .innerJoin('athletes', 'athletes.id', 'athleteId')
    .select(['athleteId', 'entryId', 'language'])
    .where((row) => row.and({ tokenHash: digest(token), suspended: false }))
    .where((row) => row('entryId', 'is', null).or('calendarLinks.createdAt', '>', oldest))
    .executeTakeFirst();
  if (!link) throw notFound();
  return link;
}
