import { sql } from 'kysely';

import { OperatorError, type Settings } from '../settings';
import type { Database, Db } from './database';
import { openDatabase } from './open';

const OLDEST_POSTGRES = 15;

async function checkPostgres(db: Db): Promise<void> {
  const { rows } = await sql<{ version: number; encoding: string; writable: boolean | null }>`
    select current_setting('server_version_num')::int / 10000 as version,
           current_setting('server_encoding') as encoding,
           has_schema_privilege(current_schema(), 'create') as writable`.execute(db);
  for (const { version, encoding, writable } of rows) {
    if (version < OLDEST_POSTGRES)
      throw new Error(`it is version ${version}, and ${OLDEST_POSTGRES} is the oldest supported`);
    if (encoding !== 'UTF8') throw new Error(`its encoding is ${encoding}, not UTF8`);
    if (!writable) throw new Error('its user may not create tables; make that user the owner');
  }
}

/** Opens the configured database, and names the setting if it cannot be used. */
export async function connect(settings: Settings): Promise<Database> {
  const database = await openDatabase(settings);
  try {
    if (settings.databaseUrl) await checkPostgres(database.db);
    return database;
  } catch (error) {
    await database.close();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new OperatorError(`The database in DATABASE_URL cannot be used: ${message || code}`);
  }
}
