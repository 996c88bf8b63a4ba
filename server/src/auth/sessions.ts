import { hash, randomBytes } from 'node:crypto';

import { DAY_MS } from '@jiu-jitsu/domain/calendar';
import { LIMITS } from '@jiu-jitsu/domain/limits';

import type { Account, Viewer } from '../http/route';
import type { Context, Services } from '../services';
import { NOTE_USE_MS, recallViewer, rememberViewer } from './recentViewers';

const IDLE_MS = LIMITS.tokenIdleDays * DAY_MS;

const FIND_SESSION = {
  name: 'find_session',
  text: `
    select s.account_id as id, date_part('epoch', s.last_used_at) * 1000 as "lastUsedMs", a.xmin::text as version,
           a.belt, a.city_id as "cityId", a.time_zone as "timeZone", a.accepts_challenges as "acceptsChallenges",
           a.belt_confirmed as "beltConfirmed", a.held_belt as "heldBelt", to_json(a.held_until) #>> '{}' as "heldUntil"
    from sessions s left join athletes a on a.id = s.account_id
    where s.token_hash = $1 and a.suspended is not true`,
};
type SessionRow = Omit<Viewer, 'tokenHash' | 'belt'> & { belt: Viewer['belt'] | null; lastUsedMs: number };

export function digest(secret: string): string {
  return hash('sha256', secret, 'base64url');
}

export async function startSession({ db, now }: Context, accountId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ tokenHash: digest(token), accountId, lastUsedAt: now })
    .execute();
  return token;
}

export async function endSession({ db }: Context, tokenHash: string): Promise<void> {
  await db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}

export async function authenticate({ database, clock }: Services, token: string): Promise<Account | Viewer | null> {
  const tokenHash = digest(token);
  const [session] = await database.runPrepared<SessionRow>(FIND_SESSION, [tokenHash]);
  rememberViewer(tokenHash, null);
  if (!session) return null;

  const now = clock.now();
  const idleMs = now.getTime() - session.lastUsedMs;
  if (idleMs >= IDLE_MS) return null;
  if (idleMs > NOTE_USE_MS && database.hasRoom()) {
    await database.db.updateTable('sessions').set({ lastUsedAt: now }).where('tokenHash', '=', tokenHash).execute();
  }

  if (!session.belt) return { id: session.id, tokenHash };
  const viewer = Object.assign(session, { tokenHash, belt: session.belt });
  rememberViewer(tokenHash, viewer);
  return viewer;
}

export const recall = (token: string) => recallViewer(digest(token));

/** Keeps the hashes of the account's tokens, and nothing else of it, so that its devices can be told why they ended. */
export async function rememberDeletedSessions({ db }: Context, accountId: string): Promise<void> {
  const sessions = db.selectFrom('sessions').select(['tokenHash', 'lastUsedAt']).where('accountId', '=', accountId);
  await db.insertInto('deletedSessions').columns(['tokenHash', 'lastUsedAt']).expression(sessions).execute();
}

export async function endedByDeletion({ database }: Services, token: string): Promise<boolean> {
  const found = database.db.selectFrom('deletedSessions').select('tokenHash').where('tokenHash', '=', digest(token));
  return (await found.executeTakeFirst()) !== undefined;
}

export async function dropIdleSessions({ db, now }: Context): Promise<void> {
  for (const table of ['sessions', 'deletedSessions'] as const) {
    await db
      .deleteFrom(table)
      .where('lastUsedAt', '<=', new Date(now.getTime() - IDLE_MS))
      .execute();
  }
}
