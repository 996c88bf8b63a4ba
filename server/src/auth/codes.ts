import { randomInt } from 'node:crypto';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@jiu-jitsu/domain/calendar';
import type { Language } from '@jiu-jitsu/domain/languages';
import { LIMITS } from '@jiu-jitsu/domain/limits';

import { inTransaction, lockName } from '../db/transaction';
import { ApiError } from '../http/errors';
import type { Context } from '../services';
import { digest } from './sessions';

const CODE_MS = LIMITS.codeMinutes * MINUTE_MS;
// A wrong try can come at the very end of a code's life, and must still count for a whole day.
const COUNTED_MS = DAY_MS + CODE_MS;

const ago = (now: Date, milliseconds: number) => new Date(now.getTime() - milliseconds);

async function refusePastRequestLimits({ db, now }: Context, emailHash: string, addressHash: string): Promise<void> {
  const limits = [
    { column: 'emailHash', value: emailHash, limit: LIMITS.codesPerEmailPerHour, of: 'email' },
    { column: 'addressHash', value: addressHash, limit: LIMITS.codesPerAddressPerHour, of: 'network address' },
  ] as const;
  for (const { column, value, limit, of } of limits) {
    await lockName(db, value);
    const { sent } = await db
      .selectFrom('signInCodes')
      .select((row) => row.fn.countAll<number>().as('sent'))
      .where(column, '=', value)
      .where('createdAt', '>', ago(now, HOUR_MS))
      .executeTakeFirstOrThrow();
    if (sent >= limit) {
      throw new ApiError(429, 'too_many_codes', `At most ${limit} codes an hour for one ${of}.`, { values: { limit } });
    }
  }
}

/** Mails a new code, which replaces any earlier one. */
export async function sendCode(context: Context, email: string, address: string, language: Language): Promise<void> {
  const code = String(randomInt(10 ** LIMITS.codeDigits)).padStart(LIMITS.codeDigits, '0');
  const [emailHash, addressHash] = [digest(email), digest(address)];

  const { id } = await inTransaction(context.db, async (db) => {
    await refusePastRequestLimits({ ...context, db }, emailHash, addressHash);
    return db
      .insertInto('signInCodes')
      .values({ emailHash, addressHash, codeHash: digest(`${email} ${code}`), language, createdAt: context.now })
      .returning('id')
      .executeTakeFirstOrThrow();
  });

  try {
    await context.services.mailer.sendCode(email, code, language);
  } catch (error) {
    // Mail that never left does not use up one of the hour's codes. Wrong tries at it must keep counting.
    await context.db.deleteFrom('signInCodes').where('id', '=', id).where('wrongTries', '=', 0).execute();
    throw error;
  }
}

/** Uses up the code and gives the language that it was asked in. A refusal is returned, so that its count commits. */
export async function redeemCode({ db, now }: Context, email: string, code: string): Promise<Language | ApiError> {
  const emailHash = digest(email);
  await lockName(db, emailHash);
  const recent = await db
    .selectFrom('signInCodes')
    .selectAll()
    .where('emailHash', '=', emailHash)
    .where('createdAt', '>', ago(now, COUNTED_MS))
    .orderBy('id', 'desc')
    .execute();

  if (recent.reduce((sum, { wrongTries }) => sum + wrongTries, 0) >= LIMITS.wrongTriesPerDay) {
    const limit = LIMITS.wrongTriesPerDay;
    return new ApiError(429, 'too_many_wrong_codes', `At most ${limit} wrong codes a day for one email.`, {
      values: { limit },
    });
  }
  const [latest] = recent;
  if (!latest?.codeHash || latest.createdAt <= ago(now, CODE_MS)) {
    return new ApiError(
      400,
      'code_expired',
      `A code works once, for ${LIMITS.codeMinutes} minutes. Ask for a new one.`,
    );
  }
  if (latest.wrongTries >= LIMITS.triesPerCode) {
    const limit = LIMITS.triesPerCode;
    return new ApiError(429, 'code_locked', `A code allows ${limit} tries. Ask for a new one.`, { values: { limit } });
  }

  const isRight = latest.codeHash === digest(`${email} ${code}`);
  await db
    .updateTable('signInCodes')
    .set(isRight ? { codeHash: null } : { wrongTries: latest.wrongTries + 1 })
    .where('id', '=', latest.id)
    .execute();
  return isRight ? latest.language : new ApiError(400, 'code_wrong', 'That is not the code that was sent.');
}

export async function dropOldCodes({ db, now }: Context): Promise<void> {
  await db.deleteFrom('signInCodes').where('createdAt', '<=', ago(now, COUNTED_MS)).execute();
}
