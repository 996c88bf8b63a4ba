import { EventEmitter } from 'node:events';
import { resolve } from 'node:path';
import { Worker } from 'node:worker_threads';

import { CompiledQuery, sql } from 'kysely';

import { builtFile } from '../../paths';
import { OperatorError } from '../../settings';
import { createDb, type Database, type Statement } from '../database';
import { embeddedDialect } from './dialect';
import { lockFolder } from './folderLock';
import { tidyEmbedded } from './upkeep';
import type { WorkerMessage, WorkerRequest, WorkerRows } from './worker';

const UPKEEP_MS = 15_000;

export const embeddedFolder = (dataDir: string) => resolve(dataDir, 'postgres');

export async function openEmbedded(dataDir: string | null): Promise<Database> {
  const unlock = dataDir === null ? () => {} : lockFolder(dataDir);
  const worker = new Worker(builtFile('embedded-worker.js'), {
    workerData: dataDir === null ? null : embeddedFolder(dataDir),
    execArgv: [],
  });

  const channels = new EventEmitter();
  const awaited: { resolve(rows: WorkerRows): void; reject(error: Error): void }[] = [];
  const nextReply = () => new Promise<WorkerRows>((resolve, reject) => awaited.push({ resolve, reject }));
  const send = (request: WorkerRequest) => {
    worker.postMessage(request);
    return nextReply();
  };
  worker.on('message', (message: WorkerMessage) => {
    if ('channel' in message) channels.emit(message.channel, message.payload);
    else if ('result' in message) awaited.shift()?.resolve(message.result);
    else awaited.shift()?.reject(Object.assign(new Error(), message.failure));
  });

  // After the start a worker's error goes unheard on purpose: a server without its database must end.
  const failStart = (error: Error) => {
    unlock();
    awaited
      .shift()
      ?.reject(new OperatorError(`The database in DATA_DIR (${dataDir}) cannot be opened: ${error.message}`));
  };
  worker.once('error', failStart);
  await nextReply();
  worker.off('error', failStart);

  const db = createDb(
    embeddedDialect(send, async () => {
      await send('close');
      await worker.terminate();
      unlock();
    }),
  );
  const plainDb = db.withoutPlugins();
  // Kysely closes only a driver that it has used.
  await sql`select`.execute(db);

  let upkeep = Promise.resolve();
  const upkeepTimer = setInterval(() => {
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
    async close() {
      clearInterval(upkeepTimer);
      await upkeep;
      await db.destroy();
    },
  };
}
