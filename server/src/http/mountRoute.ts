import { closestLanguage } from '@jiu-jitsu/domain/languages';
import { ErrorReply } from '@jiu-jitsu/domain/schemas/common';
import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import Type from 'typebox';

import type { Db } from '../db/database';
import { inTransaction } from '../db/transaction';
import type { Services } from '../services';
import { refuseProblems } from './errors';
import { writeOnce } from './idempotency';
import type { Account, Route } from './route';

declare module 'fastify' {
  interface FastifyRequest {
    account: Account | null;
  }
}

const KEY_LENGTH = 200;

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

/** `admit` sets `request.account` or throws, before the body is read. */
export function mountRoute(
  api: FastifyInstance,
  services: Services,
  route: Route,
  admit: (request: FastifyRequest, route: Route) => Promise<void>,
): void {
  const status = route.status ?? (route.reply ? 200 : 204);
  api.route({
    method: route.method,
    url: route.url,
    schema: schemaOf(route, status),
    onRequest: route.access === 'public' ? [] : (request) => admit(request, route),
    async handler(request, response) {
      const { account, params, query, body, headers } = request;
      const upload = (await route.readUpload?.(request)) ?? [];
      const language = closestLanguage(headers['accept-language']);
      const contextOn = (db: Db) => ({ db, now: services.clock.now(), services, viewer: account, language });
      const input = { params, query, body, upload, request, response };

      response.status(status).header('cache-control', 'no-store');
      if (route.method === 'GET' || !account) return route.handle(contextOn(services.database.db), input);

      if ((headers['idempotency-key']?.length ?? 0) > KEY_LENGTH) {
        refuseProblems({ 'Idempotency-Key': { code: 'too_long', limit: KEY_LENGTH } });
      }
      return inTransaction(services.database.db, (tx) => {
        const context = contextOn(tx);
        return writeOnce(context, account.id, request, () => route.handle(context, input));
      });
    },
  });
}
