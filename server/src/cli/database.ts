import { existsSync } from 'node:fs';

import { connect } from '../db/connect';
import type { Database } from '../db/database';
import { embeddedFolder } from '../db/embedded/open';
import { openServices } from '../server';
import type { Services } from '../services';
import { OperatorError, type Settings } from '../settings';

/** For commands that only make sense on existing data, where a mistyped folder must not become a new database. */
export function existing(settings: Settings): Settings {
  const { databaseUrl, dataDir } = settings;
  if (databaseUrl || (dataDir && existsSync(embeddedFolder(dataDir)))) return settings;
  throw new OperatorError(`There is no database in DATA_DIR (${dataDir}), and DATABASE_URL is not set.`);
}

/** The database as it is, without migrating it. */
export async function withDatabase(settings: Settings, work: (database: Database) => Promise<void>): Promise<void> {
  const database = await connect(settings);
  await work(database).finally(() => database.close());
}

export async function withServices(settings: Settings, work: (services: Services) => Promise<void>): Promise<void> {
  const services = await openServices(settings);
  await work(services).finally(() => services.database.close());
}
