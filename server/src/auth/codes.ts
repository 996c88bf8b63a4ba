import { randomBytes, randomInt } from 'node:crypto';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@jiu-jitsu/domain/calendar';
import type { Language } from '@jiu-jitsu/domain/languages';
import { LIMITS } from '@jiu-jitsu/domain/limits';
import { linkTokenIn, normalizeCode, signInLink } from '@jiu-jitsu/domain/signIn';

import type { Db } from '../db/database';
import { inTransaction, lockName } from '../db/transaction';
import { ApiError, tooMany } from '../http/errors';
import { MailError } from '../mail/mailer';
import type { Context } from '../services';
import { requestRefusal, tryRefusal } from './codeLimits';
import { digest } from './sessions';
import { signInMail } from './signInMail';
import type { SignInCodeRow } from './tables';

const CODE_MS = LIMITS.codeMinutes * MINUTE_MS;
const LINK_TOKEN_BYTES = 16;

/** An email, and the network address of whoever wants to sign in with it. */
export interface Asker {
  email: string;
  address: string;
}

const ago = (now: Date, milliseconds: number) => new Date(now.getTime() - milliseconds);
const secretHash = (email: string, secret: string) => digest(`${email} ${secret}`);

const expired = () =>
  new ApiError(400, 'code_expired', `A code or link works once, for ${LIMITS.codeMinutes} minutes. Ask for a new one.`);

/** Locks the email or the address against other requests, and gives its codes of the last `windowMs`, newest first. */
async function lockCodes({ db, now }: Context, column: 'emailHash' | 'addressHash', hash: string, windowMs: number) {
  await lockName(db, hash);
  return db
    .selectFrom('signInCodes')
    .selectAll()
    .where(column, '=', hash)
    .where('createdAt', '>', ago(now, windowMs))
    .orderBy('id', 'desc')
    .execute();
}

function mailRefusal(error: unknown): unknown {
  if (!(error instanceof MailError)) return error;
  const refusal = {
    address: new ApiError(422, 'email_refused', 'The mail server does not accept this address.'),
    temporary: new ApiError(503, 'mail_unavailable', 'The code could not be mailed. Try again shortly.'),
    configuration: new ApiError(503, 'mail_unavailable', "The mail server refused to send. The server's log says why."),
  }[error.kind];
  return Object.assign(refusal, { cause: error });
}

/** Mails a new code and link. The code replaces the last one that was asked for from the same network address. */
export async function sendCode(context: Context, request: Asker & { language: Language; next?: string }) {
  const { email, address, language, next } = request;
  const { now, services } = context;
  const code = String(randomInt(10 ** LIMITS.codeDigits)).padStart(LIMITS.codeDigits, '0');
  const token = randomBytes(LINK_TOKEN_BYTES).toString('hex');
  const [emailHash, addressHash] = [digest(email), digest(address)];

  const { id } = await inTransaction(context.db, async (db) => {
    const forEmail = await lockCodes({ ...context, db }, 'emailHash', emailHash, HOUR_MS);
    const forAddress = await lockCodes({ ...context, db }, 'addressHash', addressHash, HOUR_MS);
    const refusal = requestRefusal(forEmail, forAddress, addressHash, now);
    if (refusal) throw refusal;
    const secrets = { codeHash: secretHash(email, code), linkHash: secretHash(email, token) };
    return db
      .insertInto('signInCodes')
      .values({ emailHash, addressHash, ...secrets, language, createdAt: now })
      .returning('id')
      .executeTakeFirstOrThrow();
  });

  const link = services.publicUrl && signInLink(services.publicUrl, { email, token, next });
  if (!services.mailer) {
    return console.log(`Sign-in code for ${email}: ${code}\nSign-in ${link ? `link: ${link}` : `token: ${token}`}`);
  }
  try {
    await services.mailer.send({ to: email, ...signInMail(language, code, token, link) });
  } catch (error) {
    // Mail that never left does not use up one of the hour's codes.
    await context.db.deleteFrom('signInCodes').where('id', '=', id).execute();
    throw mailRefusal(error);
  }
}

/** The one of the `recent` codes that `code` is. A wrong try is counted. */
async function matchCode({ db, now }: Context, { email, address }: Asker, code: string, recent: SignInCodeRow[]) {
  const [emailHash, addressHash] = [digest(email), digest(address)];
  const wrongTries = await db
    .selectFrom('wrongCodes')
    .selectAll()
    .where('emailHash', '=', emailHash)
    .orderBy('id', 'desc')
    .execute();
  const refusal = tryRefusal(wrongTries, addressHash, now);
  if (refusal) return refusal;

  const isReplaced = (sent: SignInCodeRow) =>
    recent.some((newer) => newer.addressHash === sent.addressHash && newer.id > sent.id);
  const live = recent.filter((sent) => sent.codeHash && !isReplaced(sent));
  if (live.length === 0) return expired();

  const limit = LIMITS.triesPerCode;
  const ownTries = wrongTries.filter((wrong) => wrong.addressHash === addressHash);
  const open = live.filter(({ id }) => ownTries.filter(({ newestCodeId }) => newestCodeId >= id).length < limit);
  const [newest] = open;
  if (!newest) return tooMany('code_locked', `A code allows ${limit} tries. Ask for a new one.`, limit, 1000);

  const match = open.find(({ codeHash }) => codeHash === secretHash(email, code));
  if (match) return match;
  await db
    .insertInto('wrongCodes')
    .values({ emailHash, addressHash, newestCodeId: newest.id, createdAt: now })
    .execute();
  return new ApiError(400, 'code_wrong', 'That is not the code that was sent.');
}

/**
 * Uses up a code or a link's token, and gives the language that it was asked in. A refusal is returned and not
 * thrown, so that the count of wrong tries commits.
 */
export async function redeem(context: Context, asker: Asker, typed: string): Promise<Language | ApiError> {
  const recent = await lockCodes(context, 'emailHash', digest(asker.email), CODE_MS);
  const token = linkTokenIn(typed);
  const match = token
    ? (recent.find(({ linkHash }) => linkHash === secretHash(asker.email, token)) ?? expired())
    : await matchCode(context, asker, normalizeCode(typed), recent);
  if (match instanceof ApiError) return match;

  await context.db
    .updateTable('signInCodes')
    .set({ codeHash: null, linkHash: null })
    .where('id', '=', match.id)
    .execute();
  return match.language;
}

export async function forgetEmail(db: Db, email: string): Promise<void> {
  await db.deleteFrom('signInCodes').where('emailHash', '=', digest(email)).execute();
  await db.deleteFrom('wrongCodes').where('emailHash', '=', digest(email)).execute();
}

export async function dropOldCodes({ db, now }: Context): Promise<void> {
  await db.deleteFrom('signInCodes').where('createdAt', '<=', ago(now, HOUR_MS)).execute();
  await db.deleteFrom('wrongCodes').where('createdAt', '<=', ago(now, DAY_MS)).execute();
}
