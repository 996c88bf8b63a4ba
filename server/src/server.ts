import type { FastifyInstance } from 'fastify';

import { createMailer } from './auth/mailer';
import { authenticate } from './auth/sessions';
import { migrate } from './db/migrate';
import { openDatabase } from './db/open';
import { FEATURES } from './features';
import { buildApp } from './http/app';
import { MIGRATIONS } from './migrations';
import type { Services } from './services';
import type { Settings } from './settings';

const SWEEP_MS = 10_000;

export interface RunningServer {
  app: FastifyInstance;
  url: string;
  /** Finishes the requests under way. The database stays open. */
  stop(): Promise<void>;
}

/** Opens and migrates the configured database. The caller closes it. */
export async function openServices(settings: Settings): Promise<Services> {
  const database = await openDatabase(settings);
  try {
    await migrate(database.db, MIGRATIONS);
  } catch (error) {
    await database.close();
    throw error;
  }
  return { database, clock: { now: () => new Date() }, mailer: createMailer(settings), features: FEATURES };
}

export async function sweep(services: Services, onFailure: (error: unknown) => void): Promise<void> {
  for (const feature of services.features) {
    await feature.sweep?.({ db: services.database.db, now: services.clock.now(), services }).catch(onFailure);
  }
}

export async function startServer(services: Services, settings: Settings): Promise<RunningServer> {
  const app = await buildApp(services, settings, authenticate);
  const url = await app.listen({ port: settings.port, host: settings.host });

  let sweeping: Promise<void> | null = null;
  const timer = setInterval(() => {
    sweeping ??= sweep(services, (error) => app.log.error({ err: error }, 'Timed work failed')).finally(
      () => (sweeping = null),
    );
  }, SWEEP_MS);

  return {
    app,
    url,
    async stop() {
      clearInterval(timer);
      await Promise.all([app.close(), sweeping]);
    },
  };
}
