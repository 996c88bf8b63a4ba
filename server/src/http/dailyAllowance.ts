import { DAY_MS } from '@jiu-jitsu/domain/calendar';
import { LIMITS } from '@jiu-jitsu/domain/limits';

import { tooMany } from './errors';

/** Roughly what a row, its indexes and its Idempotency-Key take beside the text. */
const BYTES_PER_WRITE = 500;

/**
 * Bounds what one account can add to the database in a day (UTC), through any route. Like the requests of a minute,
 * it is counted in this server's memory.
 */
export function createDailyAllowance() {
  let today = { day: 0, usedBytes: new Map<string, number>() };

  return async function withinAllowance(accountId: string, now: Date, body: unknown, write: () => Promise<unknown>) {
    const day = Math.floor(now.getTime() / DAY_MS);
    if (today.day !== day) today = { day, usedBytes: new Map() };
    const { usedBytes } = today;

    const limit = LIMITS.megabytesSavedPerDay;
    if ((usedBytes.get(accountId) ?? 0) >= limit * 2 ** 20) {
      const restOfDay = DAY_MS - (now.getTime() % DAY_MS);
      throw tooMany('too_much_saved', `An athlete may save at most ${limit} MB a day.`, limit, restOfDay);
    }
    const reply = await write();
    // The reply counts too, since it is kept for a repeat of the request.
    const bytes = BYTES_PER_WRITE + Buffer.byteLength(JSON.stringify([body, reply]));
    usedBytes.set(accountId, (usedBytes.get(accountId) ?? 0) + bytes);
    return reply;
  };
}
