import type { Settings } from '../settings';
import type { Database } from './database';
import { openEmbedded } from './embedded/open';
import { openPostgres } from './postgres';

export async function openDatabase({
  databaseUrl,
  dataDir,
}: Pick<Settings, 'databaseUrl' | 'dataDir'>): Promise<Database> {
  return databaseUrl ? openPostgres(databaseUrl) : openEmbedded(dataDir);
}
