import { randomBytes } from 'node:crypto';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@jiu-jitsu/domain/calendar';
import { topicOf } from '@jiu-jitsu/domain/notifications';
import { sql } from 'kysely';

import type { Db } from '../db/database';
import { inTransaction } from '../db/transaction';
import { MailError, type Mail } from '../mail/mailer';
import type { Context, Services } from '../services';
import { notificationsOf, presentNotification } from './inbox';
import { writeMail } from './mailText';
import { alertSwitches } from './switches';

export const MAIL_DELAY_MS = 2 * MINUTE_MS;
/** Longer than a send can take, so that no other server sends the same mail meanwhile. */
const RETRY_MS = MINUTE_MS;
const MAIL_LIMITS = [
  { most: 4, withinMs: HOUR_MS },
  { most: 20, withinMs: DAY_MS },
];
const MAILS_AT_ONCE = 10;
/** No new mails start after this, so that other timed work and a shutdown wait for one send at most. */
const TURN_MS = 1000;

export const canMail = ({ mailer, publicUrl }: Services): boolean => mailer !== null && publicUrl !== null;

const queueOf = (db: Db, athleteId: string) =>
  db.updateTable('notifications').where('athleteId', '=', athleteId).where('mailAt', 'is not', null);

/** The earliest time at which one more mail keeps within the limits. */
function nextAllowedMs(recentMails: number[]): number {
  return Math.max(...MAIL_LIMITS.map(({ most, withinMs }) => (recentMails.at(-most) ?? -Infinity) + withinMs));
}

/** Locks the athlete's row of `mailReaders`, which makes servers take turns. */
function lockReader(tx: Db, athleteId: string) {
  return tx
    .insertInto('mailReaders')
    .values({ athleteId, unsubscribeToken: randomBytes(16).toString('base64url'), recentMails: '[]' })
    .onConflict((conflict) => conflict.column('athleteId').doUpdateSet({ athleteId }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

async function noteMails(tx: Db, athleteId: string, times: number[]): Promise<void> {
  await tx
    .updateTable('mailReaders')
    .set({ recentMails: JSON.stringify(times) })
    .where('athleteId', '=', athleteId)
    .execute();
}

/** Puts all that waits for the athlete into one mail, and keeps other servers off it until `RETRY_MS` has passed. */
async function claimMail(context: Context, athleteId: string): Promise<{ mail: Mail; positions: number[] } | null> {
  const { db, now, services } = context;
  const athlete = await db
    .selectFrom('athletes')
    .innerJoin('accounts', 'accounts.id', 'athletes.id')
    .select(['email', 'language', 'timeZone', 'suspended'])
    .where('athletes.id', '=', athleteId)
    .forKeyShare()
    .executeTakeFirst();
  if (!athlete) return null;
  const { unsubscribeToken, recentMails } = await lockReader(db, athleteId);
  const queue = db.selectFrom('notifications').select('position').where('athleteId', '=', athleteId);
  if (!(await queue.where('mailAt', '<=', now).limit(1).executeTakeFirst())) return null;

  const queued = (await queue.where('mailAt', 'is not', null).execute()).map(({ position }) => position);
  const switches = await alertSwitches(db, athleteId);
  const visible = await notificationsOf(db, athleteId).where(isOneOf(queued)).execute();
  const wanted = switches.mail && !athlete.suspended ? visible.filter(({ kind }) => switches[topicOf(kind)]) : [];
  const positions = wanted.map(({ position }) => position);

  const allowedMs = nextAllowedMs(recentMails);
  const isAllowed = allowedMs <= now.getTime();
  const nextTry = new Date(isAllowed ? now.getTime() + RETRY_MS : allowedMs);
  await queueOf(db, athleteId)
    .set({ mailAt: sql`case when ${isOneOf(positions)} then ${nextTry}::timestamptz end` })
    .where(isOneOf(queued))
    .execute();
  if (wanted.length === 0 || !isAllowed) return null;

  await noteMails(db, athleteId, [...recentMails.filter((ms) => ms > now.getTime() - DAY_MS), now.getTime()]);
  const notifications = wanted.map((row) => presentNotification(row, athlete.language));
  return { mail: writeMail({ ...athlete, unsubscribeToken }, notifications, services.publicUrl ?? ''), positions };
}

const isOneOf = (positions: number[]) => sql<boolean>`position = any (${positions}::bigint[])`;

async function mailAthlete(context: Context, athleteId: string): Promise<void> {
  const { db, now, services } = context;
  const claimed = await inTransaction(db, (tx) => claimMail({ ...context, db: tx }, athleteId));
  if (!claimed) return;
  try {
    await services.mailer?.send(claimed.mail);
  } catch (error) {
    // Trying again cannot mend an address that does not exist.
    if (!(error instanceof MailError && error.kind === 'address')) {
      await inTransaction(db, async (tx) => {
        const { recentMails } = await lockReader(tx, athleteId);
        await noteMails(
          tx,
          athleteId,
          recentMails.filter((ms) => ms !== now.getTime()),
        );
      });
      throw error;
    }
  }
  await queueOf(db, athleteId).set({ mailAt: null }).where(isOneOf(claimed.positions)).execute();
}

/** Mails what has stayed unread. It throws if the mail server fails, and those mails are tried again later. */
export async function mailUnread(context: Context): Promise<void> {
  if (!canMail(context.services)) return;
  for (const startedAt = performance.now(); performance.now() - startedAt < TURN_MS;) {
    const due = await context.db
      .selectFrom('notifications')
      .select('athleteId')
      .where('mailAt', '<=', context.now)
      .orderBy('mailAt')
      .limit(MAILS_AT_ONCE)
      .execute();
    if (due.length === 0) return;
    const athleteIds = [...new Set(due.map(({ athleteId }) => athleteId))];
    const outcomes = await Promise.allSettled(athleteIds.map((athleteId) => mailAthlete(context, athleteId)));
    for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;
  }
}
