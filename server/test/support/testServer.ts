import { afterAll, beforeAll, expect, inject } from 'vitest';

import { newId } from '../../src/db/ids';
import { openServices, startServer, sweep } from '../../src/server';
import { readSettings } from '../../src/settings';
import { apiClient } from './apiClient';
import { createDatabase } from './postgresCluster';

export const CITIES = {
  saoPaulo: '3448439',
  rio: '3451190',
  newYork: '5128581',
  losAngeles: '5368361',
  tokyo: '1850147',
  munich: '2867714',
};

export const PROFILE = {
  displayName: 'Rita Prado',
  belt: 'white',
  stripes: 0,
  weightKg: 70,
  birthDate: '1995-05-20',
  style: 'both',
  region: CITIES.saoPaulo,
};

/** The sign-in code in a mail's text. */
export const codeIn = (text) => /^.*?\b(\d{6})\n/.exec(text)?.[1];

/** Stands still where it was last set; with `start` null it follows real time until then. */
function settableClock(start) {
  let fixed = start && new Date(start);
  const now = () => new Date(fixed ?? Date.now());
  return {
    now,
    set: (instant) => void (fixed = new Date(instant)),
    advance: (ms) => void (fixed = new Date(now().getTime() + ms)),
  };
}

/** The real server for one test file: on an in-memory database, or on PostgreSQL under `test:postgres`. */
export function serverForTests({ now = '2027-01-06T15:00:00Z', env = {}, dataDir = null } = {}) {
  const mails = [];
  let running;

  const server = {
    clock: settableClock(now),
    /** What was mailed, oldest first, unless `env` names a mail server. */
    mails,
    lastCode: (email) => mails.map(({ to, text }) => to === email && codeIn(text)).findLast(Boolean),
    /** Runs the timed work now. */
    sweep: () => sweep(server.services, (error) => expect.fail(String(error))),

    async signIn(email = `${newId()}@example.com`) {
      // An address each, so that many sign-ins do not meet one network's limit.
      await server.api.post('/auth/code', { email }, { 'x-forwarded-for': newId() });
      const { status, body } = await server.api.post('/auth/verify', { email, code: server.lastCode(email) });
      expect(status, JSON.stringify(body)).toBe(200);
      return { ...apiClient(server.url, body.token), id: body.accountId, email };
    },

    /** A signed-in, onboarded athlete, who is also an API client. */
    async athlete(profile = {}) {
      const client = await server.signIn();
      const { status, body } = await client.put('/me', { ...PROFILE, ...profile });
      expect(status, JSON.stringify(body)).toBe(200);
      return { ...client, profile: body };
    },
  };

  beforeAll(async () => {
    const clusterUrl = inject('clusterUrl');
    const databaseUrl = clusterUrl && (await createDatabase(clusterUrl));
    const settings = {
      ...readSettings({ PORT: '0', TRUST_PROXY: '1', DATABASE_URL: databaseUrl, ...env }),
      dataDir,
      // Some tests send a thousand requests at once.
      requestTimeoutMs: 100_000,
    };
    const services = await openServices(settings, server.clock);
    services.mailer ??= { send: async (mail) => void mails.push(mail) };
    running = await startServer(services, settings);
    Object.assign(server, {
      services,
      databaseUrl,
      db: services.database.db,
      app: running.app,
      url: running.url,
      api: apiClient(running.url),
    });
  });

  afterAll(async () => {
    const stopping = running?.stop();
    running?.app.server.closeAllConnections();
    await stopping;
    await server.services?.database.close();
  });

  return server;
}
