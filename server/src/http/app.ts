import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { MINUTE_MS } from '@jiu-jitsu/domain/calendar';
import { LIMITS } from '@jiu-jitsu/domain/limits';
import Fastify, { type FastifyInstance, type FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import Type from 'typebox';

import type { Services } from '../services';
import type { Settings } from '../settings';
import { replyWithError } from './errorReplies';
import { ApiError, notFound, tooMany } from './errors';
import { routeMounter } from './mountRoute';
import { route, type Account, type Route, type Viewer } from './route';
import { UPLOAD_LIMITS } from './uploads';
import { validatorCompiler } from './validation';
import { serveWebApp } from './webApp';

const API_PREFIX = '/api/v1';

interface Tokens {
  authenticate(services: Services, token: string): Promise<Account | Viewer | null>;
  endedByDeletion(services: Services, token: string): Promise<boolean>;
  /** Who last used the token here, unchecked. */
  recall(token: string): Viewer | undefined;
}

const serviceRoutes = [
  route(
    {
      method: 'GET',
      url: '/health',
      summary: 'Whether the server is ready',
      access: 'public',
      reply: Type.Object({ ready: Type.Boolean() }),
    },
    async ({ db }) => {
      await sql`select 1`.execute(db);
      return { ready: true };
    },
  ),
  route(
    { method: 'GET', url: '/openapi.json', summary: 'This document', access: 'public', reply: Type.Unknown() },
    async (_context, { request }) => request.server.swagger(),
  ),
];

async function serveApi(api: FastifyInstance, services: Services, settings: Settings, tokens: Tokens): Promise<void> {
  // Tokens travel in a header and never in a cookie, so another origin gains nothing by calling.
  await api.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], exposedHeaders: ['retry-after'] });
  await api.register(multipart);
  await api.register(rateLimit, { global: false });
  const countRequest = api.createRateLimit({
    max: LIMITS.requestsPerMinute,
    timeWindow: MINUTE_MS,
    keyGenerator: (request) => `${request.account?.id} ${Math.floor(services.clock.now().getTime() / MINUTE_MS)}`,
  });

  async function admit(request: FastifyRequest, { access = 'athlete', confirmsViewer }: Route): Promise<void> {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const account = token && ((confirmsViewer && tokens.recall(token)) || (await tokens.authenticate(services, token)));
    if (!account) {
      const cause = token && (await tokens.endedByDeletion(services, token)) ? { values: { cause: 'deleted' } } : {};
      throw new ApiError(401, 'signed_out', 'Sign in, and send the token as a bearer header.', cause);
    }
    request.account = account;

    const count = await countRequest(request);
    if (!count.isAllowed && count.isExceeded) {
      const limit = LIMITS.requestsPerMinute;
      const restOfMinute = MINUTE_MS - (services.clock.now().getTime() % MINUTE_MS);
      throw tooMany('too_many_requests', `At most ${limit} requests a minute.`, limit, restOfMinute);
    }
    if (access === 'athlete' && !('belt' in account)) {
      throw new ApiError(403, 'onboarding_required', 'Create your profile with PUT /me first.');
    }
  }

  api.setNotFoundHandler(() => Promise.reject(notFound()));
  const mount = routeMounter(api, services, settings.requestTimeoutMs, admit);
  for (const each of [...serviceRoutes, ...services.features.flatMap((feature) => feature.routes)]) mount(each);
  for (const feature of services.features) await feature.attach?.(api, services);
}

export async function buildApp(services: Services, settings: Settings, tokens: Tokens): Promise<FastifyInstance> {
  const { trustProxy } = settings;
  const app = Fastify({
    bodyLimit: LIMITS.jsonBytes,
    // These end a request that arrives too slowly, and a connection on which nothing moves.
    requestTimeout: UPLOAD_LIMITS.totalMs,
    connectionTimeout: UPLOAD_LIMITS.totalMs,
    trustProxy: typeof trustProxy === 'number' ? (_address, hop) => hop < trustProxy : trustProxy,
    logger: { level: 'warn' },
    frameworkErrors: replyWithError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(replyWithError);

  // Many clients label every request as JSON, also those with no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) => {
    if (text === '') done(null, undefined);
    else void parseJson(request, text, done);
  });

  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Jiu Jitsu Social API',
        version: '1',
        description: 'Every signed-in write takes an optional Idempotency-Key header.',
      },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
  });
  await app.register((api) => serveApi(api, services, settings, tokens), { prefix: API_PREFIX });
  await app.register((web) => serveWebApp(web, services));
  return app;
}
