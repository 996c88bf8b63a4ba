import { Migrator, sql } from 'kysely';

import type { Db } from './database';

/** Applies, in one transaction and under a lock that other servers respect, the scripts not yet applied. */
export async function migrate(db: Db, scripts: Record<string, string>): Promise<void> {
  const migrations = Object.fromEntries(
    Object.entries(scripts).map(([name, script]) => [
      name,
      { up: async (tx: Db) => void (await sql.raw(script).execute(tx)) },
    ]),
  );
  const migrator = new Migrator({ db: db.withoutPlugins(), provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
