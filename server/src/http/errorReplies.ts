import { LIMITS } from '@jiu-jitsu/domain/limits';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { ApiError, diskFull } from './errors';

const UNIQUE_VIOLATION = '23505';
const FOREIGN_KEY_VIOLATION = '23503';
const DISK_FULL = '53100';
// Socket errors, PostgreSQL's connection, shutdown and timeout codes, and what `pg` says without a code.
const UNREACHABLE_CODE = /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|08|57|53300|55P03|25P03)/;
const UNREACHABLE_MESSAGE = /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered)/;

const DEFAULT_RETRY_MS: Record<number, number | undefined> = { 429: 60_000, 503: 5000 };

function asApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new ApiError(413, 'body_too_large', `A request body may hold at most ${LIMITS.jsonBytes / 1024} kB.`);
  }
  if (error.statusCode && error.statusCode < 500) return new ApiError(error.statusCode, 'bad_request', error.message);
  if (error.code === UNIQUE_VIOLATION)
    return new ApiError(409, 'already_exists', 'This record, or its id, exists already.');
  if (error.code === FOREIGN_KEY_VIOLATION) return new ApiError(404, 'not_found', 'This is not available.');
  if (error.code === DISK_FULL) return diskFull();
  if (UNREACHABLE_CODE.test(error.code ?? '') || UNREACHABLE_MESSAGE.test(error.message)) {
    return new ApiError(503, 'database_unavailable', 'The database cannot be reached. Try again shortly.');
  }
  return new ApiError(500, 'server_error', 'Something failed on the server.');
}

export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, detail, retryAfterMs = DEFAULT_RETRY_MS[status] } = asApiError(error);
  if (retryAfterMs) void reply.header('retry-after', Math.ceil(retryAfterMs / 1000));
  // The route's pattern and the stack only: addresses and database details can hold positions and names.
  const { stack } = error.cause instanceof Error ? error.cause : error;
  if (status >= 500) request.log.error({ route: request.routeOptions.url, stack }, detail.code);
  void reply.status(status).send({ error: detail });
}
