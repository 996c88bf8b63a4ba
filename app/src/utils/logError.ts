/** Logs a fault that the app carries on from. Only its stack is logged, since an error object can hold the token. */
export function logError(what: string, error: unknown): void {
  console.error(`${what}:`, error instanceof Error ? (error.stack ?? error.message) : String(error));
}
