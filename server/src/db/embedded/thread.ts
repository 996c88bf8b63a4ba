import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { Worker } from 'node:worker_threads';

import { builtFile } from '../../paths';
import { OperatorError } from '../../settings';
import { diskFault, hasRoomIn } from './diskSpace';
import type { WorkerMessage, WorkerRequest, WorkerRows, WorkerTask } from './worker';

const startWorker = (task: WorkerTask) =>
  new Worker(builtFile('embedded-worker.js'), { workerData: task, execArgv: [] });

/** Starts the engine's thread. `folder` is null for a database in memory, and otherwise lies in `dataDir`. */
export async function startThread(
  dataDir: string | null,
  folder: string | null,
  onNotification: (channel: string, payload: string) => void,
) {
  const explain = ({ message }: Error) =>
    dataDir && !hasRoomIn(dataDir)
      ? diskFault(dataDir, message)
      : new OperatorError(`The database in DATA_DIR (${dataDir}) cannot be opened or used: ${message}`);

  // Making the folder takes hundreds of megabytes, which only the end of its thread gives back.
  if (folder && !existsSync(folder)) {
    await once(startWorker({ folder, onlyInitialises: true }), 'exit').catch((error: Error) =>
      Promise.reject(explain(error)),
    );
  }

  const worker = startWorker({ folder });
  const awaited: { resolve(rows: WorkerRows): void; reject(error: Error): void }[] = [];
  let failure: Error | undefined;
  const nextReply = () =>
    new Promise<WorkerRows>((resolve, reject) => (failure ? reject(failure) : awaited.push({ resolve, reject })));

  const failed = new Promise<Error>((resolve) => {
    function fail(error: Error): void {
      resolve((failure ??= error));
      for (const { reject } of awaited.splice(0)) reject(failure);
    }
    worker.on('message', (message: WorkerMessage) => {
      if ('channel' in message) onNotification(message.channel, message.payload);
      else if ('result' in message) awaited.shift()?.resolve(message.result);
      else if ('failure' in message) awaited.shift()?.reject(Object.assign(new Error(), message.failure));
      else fail(diskFault(String(dataDir), message.diskFault));
    });
    worker.on('error', (error) => fail(explain(error)));
  });

  function send(request: WorkerRequest): Promise<WorkerRows> {
    worker.postMessage(request);
    return nextReply();
  }

  await nextReply();
  return {
    send,
    failed,
    async stop() {
      // Closing only spares the next start a recovery, so it may fail.
      await send('close').catch(() => {});
      await worker.terminate();
    },
  };
}
