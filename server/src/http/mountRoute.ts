import { closestLanguage } from '@jiu-jitsu/domain/languages';
import { ErrorReply } from '@jiu-jitsu/domain/schemas/common';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import Type from 'typebox';

import type { Db } from '../db/database';
import { inTransaction } from '../db/transaction';
import type { Services } from '../services';
import { createDailyAllowance } from './dailyAllowance';
import { ApiError, diskFull, refuseProblems } from './errors';
import { writeOnce } from './idempotency';
import type { Account, Route } from './route';
import { createQueues, withTimeout } from './waiting';
import { readWebVersion } from './webApp';

declare module 'fastify' {
  interface FastifyRequest {
    account: Account | null;
    admittedAfterMs: number;
  }
}

const KEY_LENGTH = 200;
const WRITES_AT_ONCE = 4;

function schemaOf(route: Route, status: number): FastifySchema {
  const { summary, params, query, body, reply, access, readUpload } = route;
  return {
    summary,
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(readUpload && { consumes: ['multipart/form-data'] }),
    security: access === 'public' ? [] : [{ bearer: [] }],
    response: { [status]: reply ?? Type.Null(), '4xx': ErrorReply },
  };
}

const timedOut = () =>
  new ApiError(503, 'database_unavailable', 'The database did not answer in time. Try again shortly.');

/** Gives the function that mounts a route. `admit` sets `request.account` or throws, before the body is read. */
export function routeMounter(
  api: FastifyInstance,
  services: Services,
  timeoutMs: number,
  admit: (request: FastifyRequest, route: Route) => Promise<void>,
): (route: Route) => void {
  // Otherwise one athlete's retries, all waiting for one lock, would take every connection.
  const inAccountsTurn = createQueues(WRITES_AT_ONCE, timeoutMs);
  const withinAllowance = createDailyAllowance();
  const webVersion = readWebVersion();
  api.decorateRequest('account', null).decorateRequest('admittedAfterMs', 0);

  async function admitInTime(request: FastifyRequest, route: Route): Promise<void> {
    const start = performance.now();
    await withTimeout(admit(request, route), timeoutMs, timedOut);
    request.admittedAfterMs = Math.round(performance.now() - start);
  }

  async function answer(route: Route, request: FastifyRequest, response: FastifyReply, upload: unknown) {
    const { account, params, query, body, headers } = request;
    const language = closestLanguage(headers['accept-language']);
    const contextOn = (db: Db) => ({ db, now: services.clock.now(), services, viewer: account, language });
    const input = { params, query, body, upload, request, response };
    if (route.method === 'GET' || !account) return route.handle(contextOn(services.database.db), input);

    if ((headers['idempotency-key']?.length ?? 0) > KEY_LENGTH) {
      refuseProblems({ 'Idempotency-Key': { code: 'too_long', limit: KEY_LENGTH } });
    }
    const write = () =>
      inTransaction(services.database.db, async (tx) => {
        // A write that timed out while it waited is not begun.
        if (response.sent) throw timedOut();
        const context = contextOn(tx);
        return writeOnce(context, account.id, input, route.reply, () => route.handle(context, input));
      });
    // Signing out and deleting the account, which need no profile and have no body, are always open.
    const isLeaving = route.access === 'account' && !route.body && !route.readUpload;
    return inAccountsTurn(
      account.id,
      isLeaving ? write : () => withinAllowance(account.id, services.clock.now(), route.body && body, write),
    );
  }

  /** What was read for a viewer who is still unconfirmed is dropped, and read again after a full check of the token. */
  async function answerConfirmed(route: Route, request: FastifyRequest, response: FastifyReply, upload: unknown) {
    const reply = await answer(route, request, response, upload);
    if (!request.account?.isUnconfirmed) return reply;
    await admit(request, { ...route, confirmsViewer: false });
    return answer(route, request, response, upload);
  }

  return (route) => {
    const status = route.status ?? (route.reply ? 200 : 204);
    api.route({
      method: route.method,
      url: route.url,
      schema: schemaOf(route, status),
      onRequest: route.access === 'public' ? [] : (request) => admitInTime(request, route),
      async handler(request, response) {
        if (route.method !== 'GET' && !services.database.hasRoom()) throw diskFull();
        const upload = route.readUpload && (await route.readUpload(request));
        response.status(status).header('cache-control', 'no-store');
        // An open page reloads itself when this is not its own version.
        if (webVersion) response.header('app-version', webVersion);
        return withTimeout(
          answerConfirmed(route, request, response, upload),
          timeoutMs - request.admittedAfterMs,
          timedOut,
        );
      },
    });
  };
}
