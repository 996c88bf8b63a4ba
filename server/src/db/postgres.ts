import { PostgresDialect } from 'kysely';
import pg from 'pg';

import { createDb, type Database } from './database';
import { parserFor, runPrepared } from './preparedRead';

const RELISTEN_MS = 500;

export function openPostgres(connectionString: string): Database {
  const config: pg.ClientConfig = {
    connectionString,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    // Compiling a plan takes longer than any of our queries runs.
    options: '-c jit=off -c timezone=UTC',
    types: { getTypeParser: parserFor } as pg.CustomTypesConfig,
  };
  const pool = new pg.Pool({ ...config, max: 10, idleTimeoutMillis: 600_000 });
  // A dropped connection fails its own query; unheard, the event would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));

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
    db: createDb(new PostgresDialect({ pool })),
    runPrepared: (statement, values) => runPrepared(pool, statement, values),
    listen,
    async close() {
      closed = true;
      await Promise.all([pool.end(), ...[...listeners].map((client) => client.end())]);
    },
  };
}
