import { sql } from 'kysely';

import type { Db } from '../db/database';
import { MIGRATIONS_TABLE } from '../db/migrate';

export interface Table {
  name: string;
  /** The type of each column, but for those that the database computes. */
  types: Record<string, string>;
}

const inOurSchema = sql`c.relnamespace = (select oid from pg_namespace where nspname = current_schema())`;

/** Read from the database itself, so that a new table is in every backup without being listed anywhere. */
export async function listTables(db: Db): Promise<Table[]> {
  const { rows } = await sql<Table>`
    select c.relname as name, json_object_agg(a.attname, format_type(a.atttypid, a.atttypmod) order by a.attnum) as types
    from pg_class c join pg_attribute a on a.attrelid = c.oid
    where ${inOurSchema} and c.relkind = 'r' and c.relname <> ${MIGRATIONS_TABLE}
      and a.attnum > 0 and not a.attisdropped and a.attgenerated = ''
    group by c.relname order by c.relname`.execute(db);
  return rows;
}

/** The last value of each sequence that has been used. */
export async function readSequences(db: Db): Promise<Record<string, string>> {
  const { rows } = await sql<{ name: string; value: string }>`
    select sequencename as name, last_value::text as value from pg_sequences
    where schemaname = current_schema() and last_value is not null`.execute(db);
  return Object.fromEntries(rows.map(({ name, value }) => [name, value]));
}

/** Runs `load` with no foreign keys or triggers, so that tables may come in any order and nothing is counted twice. */
export async function withoutKeysAndTriggers(tx: Db, load: () => Promise<void>): Promise<void> {
  const { rows } = await sql<{ before: string; after: string }>`
    select format('alter table %I drop constraint %I', c.relname, k.conname) as before,
           format('alter table %I add constraint %I %s', c.relname, k.conname, pg_get_constraintdef(k.oid)) as after
    from pg_constraint k join pg_class c on c.oid = k.conrelid
    where ${inOurSchema} and k.contype = 'f'
    union all
    select format('alter table %I disable trigger user', c.relname), format('alter table %I enable trigger user', c.relname)
    from pg_class c
    where ${inOurSchema} and c.relkind = 'r'`.execute(tx);
  for (const { before } of rows) await sql.raw(before).execute(tx);
  await load();
  for (const { after } of rows) await sql.raw(after).execute(tx);
}
