import { EventEmitter } from 'node:events';
import { resolve } from 'node:path';

import { CompiledQuery, sql } from 'kysely';

import { createDb, type Database, type Statement } from '../database';
import { embeddedDialect } from './dialect';
import { hasRoomIn } from './diskSpace';
import { lockFolder } from './folderLock';
import { startThread } from './thread';
import { tidyEmbedded } from './upkeep';

const UPKEEP_MS = 15_000;

export const embeddedFolder = (dataDir: string) => resolve(dataDir, 'postgres');

export async function openEmbedded(dataDir: string | null): Promise<Database> {
  const unlock = dataDir === null ? () => {} : lockFolder(dataDir);
  const hasRoom = () => dataDir === null || hasRoomIn(dataDir);
  const channels = new EventEmitter();
  const thread = await startThread(dataDir, dataDir && embeddedFolder(dataDir), (channel, payload) =>
    channels.emit(channel, payload),
  ).catch((error: unknown) => {
    unlock();
    throw error;
  });

  const db = createDb(embeddedDialect(thread.send, () => thread.stop().finally(unlock)));
  const plainDb = db.withoutPlugins();
  // Kysely closes only a driver that it has used.
  await sql`select`.execute(db);

  let upkeep = Promise.resolve();
  const upkeepTimer = setInterval(() => {
    if (!hasRoom()) return;
    upkeep = upkeep.then(() => tidyEmbedded(plainDb)).catch((error) => console.error('Database upkeep failed:', error));
  }, UPKEEP_MS).unref();

  return {
    db,
    runPrepared: async <Row>({ text }: Statement, values: unknown[]) =>
      (await plainDb.executeQuery<Row>(CompiledQuery.raw(text, values))).rows,
    async listen(channel, onPayload) {
      channels.on(channel, onPayload);
      await sql`listen ${sql.id(channel)}`.execute(plainDb);
    },
    // It has one connection, so nothing waits for a lock, and it ignores `statement_timeout`.
    boundWaits: async () => {},
    hasRoom,
    failed: thread.failed,
    async close() {
      clearInterval(upkeepTimer);
      await upkeep;
      await db.destroy();
    },
  };
}
