// Bounds on how long a request waits, and on how many do the same costly thing at once.
import pLimit, { type LimitFunction } from 'p-limit';

import { ApiError } from './errors';

export const serverBusy = () => new ApiError(503, 'server_busy', 'The server is busy. Try again shortly.');

/** Settles as `work` does, or rejects with `refusal()` after `ms`. The work itself is not stopped. */
export function withTimeout<Result>(work: Promise<Result>, ms: number, refusal: () => Error): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(refusal()), ms);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Runs at most `atOnce` jobs of one key at a time. A job whose turn has not come in `maxWaitMs` is refused unstarted. */
export function createQueues(atOnce: number, maxWaitMs: number) {
  const queues = new Map<string, { limit: LimitFunction; jobs: number }>();
  return <Result>(key: string, job: () => Promise<Result>) =>
    new Promise<Result>((resolve, reject) => {
      const queue = queues.get(key) ?? { limit: pLimit(atOnce), jobs: 0 };
      queues.set(key, queue);
      queue.jobs++;
      let isRefused = false;
      const timer = setTimeout(() => {
        isRefused = true;
        reject(serverBusy());
      }, maxWaitMs);
      queue
        .limit(async () => {
          clearTimeout(timer);
          if (!isRefused) resolve(await job());
        })
        .catch(reject)
        .finally(() => --queue.jobs === 0 && queues.delete(key));
    });
}
