import type { Lifetime } from '@jiu-jitsu/domain/training';
import type { Expression } from 'kysely';

import type { Db } from '../db/database';
import { notFound } from '../http/errors';
import type { RequestContext } from '../http/route';
import { dateIn } from '../timeZones';
import type { AthleteRow } from './tables';
import { visibleTo } from './visibility';

/** Whoever asks. For anything that a user names, use `requireVisibleAthlete`. */
export function findAthlete(db: Db, id: string): Promise<AthleteRow | undefined> {
  return db.selectFrom('athletes').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function requireVisibleAthlete({ db, viewer }: RequestContext, id: string): Promise<AthleteRow> {
  const athlete = await db
    .selectFrom('athletes')
    .selectAll()
    .where('id', '=', id)
    .where(visibleTo(viewer.id))
    .executeTakeFirst();
  if (!athlete) throw notFound();
  return athlete;
}

/**
 * Holds the athletes until the transaction ends. Profile changes, blocks and deletions take this
 * lock too, so whatever is read after it stays true until the commit.
 */
export function lockAthletes(tx: Db, ids: string[] | Expression<string>): Promise<AthleteRow[]> {
  return tx.selectFrom('athletes').selectAll().where('id', 'in', ids).orderBy('id').forNoKeyUpdate().execute();
}

/** Locks the viewer, so that their writes take turns. */
export async function lockViewer({ db, viewer }: RequestContext): Promise<AthleteRow> {
  const [athlete] = await lockAthletes(db, [viewer.id]);
  if (!athlete) throw notFound();
  return athlete;
}

/** The dates that an athlete's past can have. */
export function lifetimeOf({ birthDate, timeZone }: AthleteRow, now: Date): Lifetime {
  return { birthDate, today: dateIn(timeZone, now) };
}

export async function lockLifetime(context: RequestContext): Promise<Lifetime> {
  return lifetimeOf(await lockViewer(context), context.now);
}

export function isMinor({ adultAt }: Pick<AthleteRow, 'adultAt'>, now: Date): boolean {
  return adultAt > now;
}
