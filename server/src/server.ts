import type { FastifyInstance } from 'fastify';

import { authenticate, endedByDeletion, recall } from './auth/sessions';
import { connect } from './db/connect';
import { migrate } from './db/migrate';
import { FEATURES } from './features';
import { buildApp } from './http/app';
import { createMailer } from './mail/mailer';
import { MIGRATIONS } from './migrations';
import type { Clock, Services } from './services';
import { OperatorError, type Settings } from './settings';

const SWEEP_MS = 10_000;
const GRACE_MS = 9000;

export interface RunningServer {
  app: FastifyInstance;
  url: string;
  /** Finishes the requests under way. The database stays open. */
  stop(): Promise<void>;
}

/** Opens and migrates the configured database. The caller closes it. */
export async function openServices(settings: Settings, clock: Clock = { now: () => new Date() }): Promise<Services> {
  const database = await connect(settings);
  try {
    await database.db.transaction().execute((tx) => migrate(tx, MIGRATIONS, clock.now()));
  } catch (error) {
    await database.close();
    throw error;
  }
  return {
    database,
    clock,
    mailer: createMailer(settings),
    publicUrl: settings.publicUrl,
    operator: settings.operator,
    features: FEATURES,
  };
}

export async function sweep(services: Services, onFailure: (error: unknown) => void): Promise<void> {
  for (const feature of services.features) {
    await feature.sweep?.({ db: services.database.db, now: services.clock.now(), services }).catch(onFailure);
  }
}

async function listen(app: FastifyInstance, { port, host }: Settings): Promise<string> {
  try {
    return await app.listen({ port, host });
  } catch (error) {
    await app.close();
    const { code, syscall } = error as NodeJS.ErrnoException;
    if (syscall !== 'listen' && syscall !== 'getaddrinfo') throw error;
    if (code === 'EADDRINUSE') throw new OperatorError(`PORT ${port} is in use. Set PORT to another number.`);
    if (code === 'EACCES') throw new OperatorError(`PORT ${port} needs privileges. Set PORT to a number above 1023.`);
    throw new OperatorError(`HOST must be an address of this machine, not "${host}" (${code})`);
  }
}

async function finishRequests(app: FastifyInstance): Promise<void> {
  // A kept-alive connection would stay open long after its last reply.
  const closeIdle = setInterval(() => app.server.closeIdleConnections(), 50);
  const giveUp = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
  try {
    await app.close();
  } finally {
    clearInterval(closeIdle);
    clearTimeout(giveUp);
  }
}

export async function startServer(services: Services, settings: Settings): Promise<RunningServer> {
  const app = await buildApp(services, settings, { authenticate, endedByDeletion, recall });
  const url = await listen(app, settings);
  // The stack only: a database error's other fields can hold a whole row.
  const logFailure = (error: unknown) => app.log.error({ stack: (error as Error).stack }, 'Timed work failed');

  let sweeping: Promise<void> | null = null;
  const timer = setInterval(() => {
    if (!services.database.hasRoom()) return;
    sweeping ??= sweep(services, logFailure).finally(() => (sweeping = null));
  }, SWEEP_MS);

  return {
    app,
    url,
    async stop() {
      clearInterval(timer);
      await Promise.all([finishRequests(app), sweeping]);
    },
  };
}
