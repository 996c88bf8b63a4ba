const FIRST_DELAY_MS = 500;
const LONGEST_DELAY_MS = 10_000;

export function sleep(milliseconds: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, milliseconds));
}

/** A delay that doubles with each attempt, with jitter so that devices do not return all at once. */
export function backoffMs(attempt: number): number {
  return Math.min(LONGEST_DELAY_MS, FIRST_DELAY_MS * 2 ** attempt) * (0.75 + Math.random() / 2);
}
