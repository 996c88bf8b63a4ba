import { sql } from 'kysely';

import type { Db } from '../db/database';
import { appliedMigrations } from '../db/migrate';
import { OperatorError } from '../settings';
import { listTables, readSequences, type Table } from './catalog';
import { writeBackupFile, type Entry } from './file';

const BATCH_ROWS = 2000;
const BATCH_ROWS_WITH_BYTES = 20;

async function* batchesOf(tx: Db, { name, types }: Table) {
  const columns = Object.keys(types);
  const values = sql.join(columns.map((column) => sql`${sql.id(column)}::text`));
  const size = Object.values(types).includes('bytea') ? BATCH_ROWS_WITH_BYTES : BATCH_ROWS;
  await sql`declare backup no scroll cursor for select to_json(array[${values}]) as row from ${sql.id(name)}`.execute(
    tx,
  );
  for (;;) {
    const { rows } = await sql<{ row: (string | null)[] }>`fetch ${sql.lit(size)} from backup`.execute(tx);
    if (rows.length === 0) break;
    yield { table: name, columns, rows: rows.map(({ row }) => row) };
  }
  await sql`close backup`.execute(tx);
}

/** Writes every table as it was at one moment, while others go on writing. Gives the number of rows. */
export function writeBackup(db: Db, file: string): Promise<number> {
  return db
    .withoutPlugins()
    .transaction()
    .execute(async (tx) => {
      await sql`
        set transaction isolation level repeatable read, read only;
        set local datestyle = iso;
        set local extra_float_digits = 1`.execute(tx);
      const migrations = await appliedMigrations(tx);
      if (migrations.length === 0)
        throw new OperatorError('No server has used this database: it has nothing to back up.');

      let count = 0;
      async function* entries(): AsyncGenerator<Entry> {
        for (const table of await listTables(tx)) {
          for await (const batch of batchesOf(tx, table)) {
            count += batch.rows.length;
            yield batch;
          }
        }
        yield { sequences: await readSequences(tx) };
      }
      await writeBackupFile(file, { createdAt: new Date().toISOString(), migrations }, entries());
      return count;
    });
}
