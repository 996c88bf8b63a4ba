import type { ErrorDetail } from '@jiu-jitsu/domain/schemas/common';

/** Why a request failed. Status 0 means that the server never answered. */
export interface Failure extends Omit<ErrorDetail, 'message'> {
  status: number;
  /** The server's Retry-After. */
  retryAfterSeconds?: number;
}

export type Answer<Reply> = { data: Reply; error?: undefined } | { error: Failure; data?: undefined };

/** What the server answers for anything unknown, blocked or someone else's. */
export const NOT_AVAILABLE: Failure = { status: 404, code: 'not_found' };

export const NEEDS_CONNECTION: Failure = { status: 0, code: 'needs_connection' };

/** The app itself failed, which says nothing about the connection or the server. */
export const APP_ERROR: Failure = { status: -1, code: 'app_error' };

export const isUnreachable = (failure: Failure) => failure.status === 0;

/** Whether the same request may succeed later, unchanged. */
export function isTemporary({ status, code }: Failure): boolean {
  // A daily limit is a 429 too, but waiting for it would hold up the whole queue.
  return [0, 401, 408].includes(status) || status >= 500 || code === 'too_many_requests';
}

/** Narrows the `error` of a query, which may also be something that was thrown. */
export function asFailure(error: unknown): Failure | undefined {
  if (!error) return undefined;
  return typeof error === 'object' && 'status' in error ? (error as Failure) : APP_ERROR;
}
