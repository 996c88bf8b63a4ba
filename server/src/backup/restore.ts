import { sql } from 'kysely';

import type { Db } from '../db/database';
import { appliedMigrations, lockMigrations, migrate } from '../db/migrate';
import { OperatorError } from '../settings';
import { listTables, withoutKeysAndTriggers } from './catalog';
import { openBackupFile, type Entry, type Header } from './file';

async function refuseUsedDatabase(tx: Db, header: Header): Promise<void> {
  const advice = 'Nothing was changed. Set DATA_DIR or DATABASE_URL to a new database.';
  for (const { name } of await listTables(tx)) {
    // Held to the end, so that a running server cannot add a row after this look.
    await sql`lock table ${sql.id(name)}`.execute(tx);
    const { rows } = await sql`select from ${sql.id(name)} limit 1`.execute(tx);
    if (rows.length > 0) throw new OperatorError(`This database holds data already, in ${name}. ${advice}`);
  }
  if ((await appliedMigrations(tx)).some((name) => !header.migrations.includes(name))) {
    throw new OperatorError(`This database was set up by a later release than the backup’s. ${advice}`);
  }
}

async function load(tx: Db, entries: AsyncIterable<Entry>): Promise<number> {
  const tables = await listTables(tx);
  // Rows that a migration adds are in the backup too.
  for (const { name } of tables) await sql`delete from ${sql.id(name)}`.execute(tx);

  let count = 0;
  for await (const entry of entries) {
    if ('sequences' in entry) {
      for (const [name, value] of Object.entries(entry.sequences)) {
        await sql`select setval(quote_ident(${name}), ${value}::text::bigint)`.execute(tx);
      }
      continue;
    }
    const types = tables.find(({ name }) => name === entry.table)?.types;
    const values = entry.columns.map((column, at) => {
      const type = types && Object.hasOwn(types, column) && types[column];
      if (!type) throw new OperatorError(`This release has no column ${entry.table}.${column}. Nothing was changed.`);
      return sql`(value ->> ${sql.lit(at)})::${sql.raw(type)}`;
    });
    await sql`
      insert into ${sql.id(entry.table)} (${sql.join(entry.columns.map((column) => sql.id(column)))})
      overriding system value
      select ${sql.join(values)} from jsonb_array_elements(${JSON.stringify(entry.rows)}::text::jsonb)`.execute(tx);
    count += entry.rows.length;
  }
  return count;
}

/** In one transaction: builds the backup's own tables, loads them, and migrates forward. Gives the number of rows. */
export async function restoreBackup(db: Db, file: string, scripts: Record<string, string>): Promise<number> {
  const { header, entries } = await openBackupFile(file, scripts);
  let count = 0;
  await db
    .withoutPlugins()
    .transaction()
    .execute(async (tx) => {
      await lockMigrations(tx);
      await refuseUsedDatabase(tx, header);
      await migrate(
        tx,
        Object.fromEntries(Object.entries(scripts).filter(([name]) => header.migrations.includes(name))),
      );
      await withoutKeysAndTriggers(tx, async () => void (count = await load(tx, entries)));
      await migrate(tx, scripts);
    });
  await sql`vacuum analyze`.execute(db);
  return count;
}
