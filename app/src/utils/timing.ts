const FIRST_DELAY_MS = 500;
const LONGEST_DELAY_MS = 10_000;

export function sleep(milliseconds: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, milliseconds));
}

/** A delay that doubles with each attempt, with jitter so that devices do not return all at once. */
export function backoffMs(attempt: number): number {
  return Math.min(LONGEST_DELAY_MS, FIRST_DELAY_MS * 2 ** attempt) * (0.75 + Math.random() / 2);
}

/** Runs `work` after a pause, when the device has nothing else to do. Gives a function that calls it off. */
export function whenIdle(pauseMs: number, work: () => void): () => void {
  let request: number | undefined;
  const timer = setTimeout(() => {
    // Safari has no idle callbacks.
    if (typeof requestIdleCallback === 'undefined') work();
    else request = requestIdleCallback(work);
  }, pauseMs);
  return () => {
    clearTimeout(timer);
    if (request !== undefined) cancelIdleCallback(request);
  };
}

/** Runs `work` once what has been rendered is on screen. Gives a function that calls it off. */
export function afterPaint(work: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const frame = requestAnimationFrame(() => (timer = setTimeout(work)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}
