import { createContext, useContext, useEffect } from 'react';

/** Starts some work, and gives the function that stops it. */
type Job = () => () => void;

/** The ongoing work of one tab: its reads and its timers. It is no React state, so a change of tab renders nothing. */
export function createTabWork() {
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

/** Whatever is on no tab is always awake. */
export const TabWorkContext = createContext(createTabWork());

/** An effect that stops while its tab is hidden, and starts again when it is shown. Keep `job` in a `useCallback`. */
export function useWhileAwake(job: Job): void {
  const work = useContext(TabWorkContext);
  useEffect(() => work.add(job), [work, job]);
}
