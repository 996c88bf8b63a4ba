import { sql, type Insertable } from 'kysely';

import type { Db, Tables } from './database';

const BATCH_ROWS = 5000;

/** Inserts any number of rows that all have the same keys, a batch in one parameter. */
export async function bulkInsert<Name extends keyof Tables>(
  db: Db,
  table: Name,
  rows: Iterable<Insertable<Tables[Name]>>,
): Promise<void> {
  let batch: object[] = [];
  async function flush() {
    const keys = Object.keys(batch[0] ?? {});
    if (keys.length === 0) return;
    const columns = keys.map((key) => key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`));
    const records = batch.map((row) => Object.fromEntries(keys.map((key, at) => [columns[at], Reflect.get(row, key)])));
    batch = [];
    const list = sql.join(columns.map((column) => sql.id(column)));
    await sql`
      insert into ${sql.table(table)} (${list})
      select ${list} from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(records)}::text::json)`.execute(
      db,
    );
  }
  for (const row of rows) if (batch.push(row) === BATCH_ROWS) await flush();
  await flush();
}
