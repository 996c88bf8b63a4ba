import { sql } from 'kysely';

import type { Db } from './database';

const DEADLOCK = '40P01';
const ATTEMPTS = 3;

/** Runs `work` in a transaction, again if PostgreSQL ended it to break a deadlock. */
export async function inTransaction<Result>(db: Db, work: (tx: Db) => Promise<Result>): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await db.transaction().execute(work);
    } catch (error) {
      if ((error as { code?: string }).code !== DEADLOCK || attempt === ATTEMPTS) throw error;
    }
  }
}

/** Makes transactions that name the same thing wait for each other, across servers. */
export async function lockName(tx: Db, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(tx);
}
