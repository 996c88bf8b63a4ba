import type { Socket } from 'node:net';

import { PostgresDialect } from 'kysely';
import pg from 'pg';

import { createDb, type Database } from './database';
import { parserFor, runPrepared } from './preparedRead';

const RELISTEN_MS = 500;

// These are statements and not start-up options, which PgBouncer refuses. Compiling a plan takes longer than our queries.
const SESSION_SETTINGS = `set jit = off; set timezone = 'UTC';`;
// The last of these frees the locks of a server that froze in the middle of a write.
const SERVING_SETTINGS = `
  set statement_timeout = '30s'; set lock_timeout = '8s'; set idle_in_transaction_session_timeout = '5s';`;
/** Longer than any statement may run, so only a database that has stopped or vanished is silent for this long. */
const SILENCE_MS = 35_000;

const socketOf = (client: pg.ClientBase) => (client as pg.Client).connection.stream as Socket;

function createPool(config: pg.ClientConfig, isServing: boolean): pg.Pool {
  const silenceMs = isServing ? SILENCE_MS : 0;
  const pool = new pg.Pool({
    ...config,
    max: 10,
    idleTimeoutMillis: 600_000,
    async onConnect(client) {
      // A dropped connection fails its own query; unheard, the event would end the process.
      client.on('error', () => {});
      const socket = socketOf(client).setTimeout(silenceMs);
      socket.on('timeout', () => socket.destroy());
      await client.query(SESSION_SETTINGS + (isServing ? SERVING_SETTINGS : ''));
    },
  });
  return pool
    .on('error', () => {})
    .on('acquire', (client) => socketOf(client).setTimeout(silenceMs))
    .on('release', (_error, client) => socketOf(client).setTimeout(0));
}

export function openPostgres(connectionString: string): Database {
  const config: pg.ClientConfig = {
    connectionString,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    // The system's default is two hours, for which a dead LISTEN connection would go unnoticed.
    keepAliveInitialDelayMillis: 10_000,
    types: { getTypeParser: parserFor } as pg.CustomTypesConfig,
  };
  let pool = createPool(config, false);

  const listeners = new Set<pg.Client>();
  let closed = false;

  async function listen(channel: string, onPayload: (payload: string) => void, onGap: () => void): Promise<void> {
    if (closed) return;
    const client = new pg.Client(config);
    listeners.add(client);
    client.on('error', () => {});
    client.on('notification', ({ payload }) => onPayload(payload ?? ''));
    client.once('end', () => {
      listeners.delete(client);
      // A failed attempt ends its client too, which schedules the next one.
      setTimeout(() => listen(channel, onPayload, onGap).then(onGap, () => {}), RELISTEN_MS).unref();
    });
    await client.connect();
    await client.query(`listen ${client.escapeIdentifier(channel)}`);
  }

  return {
    db: createDb(new PostgresDialect({ pool: { connect: () => pool.connect(), end: () => pool.end() } })),
    runPrepared: (statement, values) => runPrepared(pool, statement, values),
    listen,
    async boundWaits() {
      const unbounded = pool;
      pool = createPool(config, true);
      await unbounded.end();
    },
    hasRoom: () => true,
    // PostgreSQL recovers by itself, and the pool connects again.
    failed: new Promise(() => {}),
    async close() {
      closed = true;
      await Promise.all([pool.end(), ...[...listeners].map((client) => client.end())]);
    },
  };
}
