import { DAY_MS } from '@jiu-jitsu/domain/calendar';
import { LIMITS } from '@jiu-jitsu/domain/limits';
import { sql } from 'kysely';

import type { Services } from '../services';

/** Those of `tokenHashes` that still admit an athlete. Asking does not count as using them. */
export async function liveTokens({ database, clock }: Services, tokenHashes: string[]): Promise<Set<string>> {
  const rows = await database.db
    .selectFrom('sessions')
    .innerJoin('athletes', 'athletes.id', 'accountId')
    .select('tokenHash')
    .where('tokenHash', '=', sql<string>`any(${tokenHashes}::text[])`)
    .where('lastUsedAt', '>', new Date(clock.now().getTime() - LIMITS.tokenIdleDays * DAY_MS))
    .where('suspended', '=', false)
    .execute();
  return new Set(rows.map((row) => row.tokenHash));
}
