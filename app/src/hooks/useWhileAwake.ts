import { createContext, useContext, useEffect } from 'react';

/** Starts some work, and gives the function that stops it. */
type Job = () => () => void;

/** The ongoing work of one screen: its reads and its timers. It is no React state, so hiding the screen renders nothing. */
export function createScreenWork() {
  const jobs = new Map<Job, (() => void) | undefined>();
  let isAwake = true;
  return {
    add(job: Job): () => void {
      jobs.set(job, isAwake ? job() : undefined);
      return () => {
        jobs.get(job)?.();
        jobs.delete(job);
      };
    },
    setAwake(next: boolean): void {
      if (next === isAwake) return;
      isAwake = next;
      for (const [job, stop] of jobs) {
        stop?.();
        jobs.set(job, isAwake ? job() : undefined);
      }
    },
  };
}

/** Whatever is on no screen is always awake. */
export const ScreenWorkContext = createContext(createScreenWork());

/** An effect that stops while its tab is hidden or its screen closed, and starts again when that is shown. Keep `job` in a `useCallback`. */
export function useWhileAwake(job: Job): void {
  const work = useContext(ScreenWorkContext);
  useEffect(() => work.add(job), [work, job]);
}
