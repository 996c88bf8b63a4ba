import { sql } from 'kysely';

import { OperatorError } from '../settings';
import type { Db } from './database';
import { lockName } from './transaction';

/** Says how many of a long job's items are done. */
export type ReportProgress = (done: number, total: number) => void;

/** A table that is worked out from others, such as the search index. */
export interface DerivedTable {
  name: string;
  rebuild(db: Db, report: ReportProgress): Promise<void>;
}

interface MigrationSteps {
  sql?: string;
  /** Runs after `sql`. It sees the tables as they were at this migration, so it must not call a feature's queries. */
  run?(tx: Db, now: Date): Promise<void>;
  /** Filled again by today's code, once, after the last migration. */
  rebuild?: readonly DerivedTable[];
}

/** A text is plain SQL. */
export type Migration = string | MigrationSteps;
export type Migrations = Record<string, Migration>;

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

/**
 * Applies the migrations not yet applied, and gives the tables that they outdate. Kysely's own migrator needs a
 * column that 0.1.0's ledger lacks, and cannot run inside the transaction of a restore.
 */
export async function migrateTables(tx: Db, migrations: Migrations, now: Date): Promise<Set<DerivedTable>> {
  await lockMigrations(tx);
  const applied = await appliedMigrations(tx);
  const unknown = applied.find((name) => !Object.hasOwn(migrations, name));
  if (unknown) {
    throw new OperatorError(`This database is from a newer release (it has migration ${unknown}). Upgrade to use it.`);
  }

  await sql`create table if not exists ${table} (name text collate "C" primary key)`.execute(tx);
  const outdated = new Set<DerivedTable>();
  for (const [name, migration] of Object.entries(migrations)) {
    if (applied.includes(name)) continue;
    const steps = typeof migration === 'string' ? { sql: migration } : migration;
    if (steps.sql) await sql.raw(steps.sql).execute(tx);
    await steps.run?.(tx, now);
    for (const derived of steps.rebuild ?? []) outdated.add(derived);
    await sql`insert into ${table} values (${name})`.execute(tx);
  }
  return outdated;
}

/** Prints a line for each further tenth, on standard error, since scripts read the server's standard output. */
function progressPrinter(name: string): ReportProgress {
  let printedTenths = -1;
  return (done, total) => {
    const tenths = Math.floor((done * 10) / total);
    if (tenths > printedTenths) console.error(`Rebuilding ${name}: ${done} of ${total}`);
    printedTenths = tenths;
  };
}

/** Brings the database up to date. `tx` is a transaction, so it is all of the migrations or none. */
export async function migrate(tx: Db, migrations: Migrations, now = new Date()): Promise<void> {
  for (const derived of await migrateTables(tx, migrations, now)) {
    await derived.rebuild(tx, progressPrinter(derived.name));
  }
}
