import { hasProblems, type Problem, type Problems } from '@jiu-jitsu/domain/problems';
import type { ErrorDetail } from '@jiu-jitsu/domain/schemas/common';

/** A refusal. The app words it by `code`; `message` is for people who call the API themselves. */
export class ApiError extends Error {
  readonly detail: ErrorDetail;
  /** Sent as Retry-After. */
  retryAfterMs?: number;

  constructor(
    readonly status: number,
    code: string,
    message: string,
    extra: Omit<ErrorDetail, 'code' | 'message'> = {},
  ) {
    super(message);
    this.detail = { code, message, ...extra };
  }
}

/** The one answer for whatever is unknown, blocked or someone else's, so that none can be told apart. */
export function notFound(): ApiError {
  return new ApiError(404, 'not_found', 'This is not available.');
}

export function diskFull(): ApiError {
  return new ApiError(
    503,
    'disk_full',
    "The server's disk is full, so nothing can be saved until its operator frees some.",
  );
}

/** The refusal past a limit that lifts after `retryAfterMs`. */
export function tooMany(code: string, message: string, limit: number, retryAfterMs: number): ApiError {
  return Object.assign(new ApiError(429, code, message, { values: { limit } }), { retryAfterMs });
}

/** How long until fewer than `limit` of `times`, newest first, lie within the last `windowMs`. Zero if that is so now. */
export function waitUnderLimit(
  times: readonly { createdAt: Date }[],
  limit: number,
  windowMs: number,
  now: Date,
): number {
  const last = times[limit - 1];
  return last ? Math.max(0, last.createdAt.getTime() + windowMs - now.getTime()) : 0;
}

export function invalidInput(problems: Problems): ApiError {
  const found = Object.entries(problems).filter((entry): entry is [string, Problem] => entry[1] !== undefined);
  const causes = found.map(
    ([field, { code, limit }]) =>
      `${field}: ${code.replaceAll('_', ' ')}${limit === undefined ? '' : ` (the limit is ${limit})`}`,
  );
  return new ApiError(422, 'invalid_input', causes.join('; '), { fields: Object.fromEntries(found) });
}

export function refuseProblems(problems: Problems): void {
  if (hasProblems(problems)) throw invalidInput(problems);
}
