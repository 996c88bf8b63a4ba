import { sql } from 'kysely';

import type { Db } from '../db/database';
import { appliedMigrations, lockMigrations, migrate, migrateTables, type Migrations } from '../db/migrate';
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
export async function restoreBackup(db: Db, file: string, migrations: Migrations): Promise<number> {
  const { header, entries } = await openBackupFile(file, migrations);
  const ofBackup = Object.entries(migrations).filter(([name]) => header.migrations.includes(name));
  const now = new Date();
  let count = 0;
  await db.transaction().execute(async (tx) => {
    // A backup has the tables' and columns' own names, which the plugins would rewrite.
    const plain = tx.withoutPlugins();
    await lockMigrations(tx);
    await refuseUsedDatabase(plain, header);
    await migrateTables(tx, Object.fromEntries(ofBackup), now);
    await withoutKeysAndTriggers(plain, async () => void (count = await load(plain, entries)));
    await migrate(tx, migrations, now);
  });
  await sql`vacuum analyze`.execute(db);
  return count;
}
