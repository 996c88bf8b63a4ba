import { sql } from 'kysely';

import { OperatorError } from '../settings';
import type { Db } from './database';
import { lockName } from './transaction';

export const MIGRATIONS_TABLE = 'migrations';
const table = sql.table(MIGRATIONS_TABLE);

export async function appliedMigrations(db: Db): Promise<string[]> {
  const { rows: found } = await sql`
    select from pg_tables where schemaname = current_schema() and tablename = ${MIGRATIONS_TABLE}`.execute(db);
  if (found.length === 0) return [];
  const { rows } = await sql<{ name: string }>`select name from ${table} order by name`.execute(db);
  return rows.map(({ name }) => name);
}

/** Makes other servers wait to migrate until the transaction ends. */
export const lockMigrations = (tx: Db) => lockName(tx, MIGRATIONS_TABLE);

/** Applies the scripts not yet applied. `tx` is a transaction, so it is all of them or none. */
export async function migrate(tx: Db, scripts: Record<string, string>): Promise<void> {
  await lockMigrations(tx);
  const applied = await appliedMigrations(tx);
  const unknown = applied.find((name) => !Object.hasOwn(scripts, name));
  if (unknown) {
    throw new OperatorError(`This database is from a newer release (it has migration ${unknown}). Upgrade to use it.`);
  }

  await sql`create table if not exists ${table} (name text collate "C" primary key)`.execute(tx);
  for (const [name, script] of Object.entries(scripts)) {
    if (applied.includes(name)) continue;
    await sql.raw(script).execute(tx);
    await sql`insert into ${table} values (${name})`.execute(tx);
  }
}
