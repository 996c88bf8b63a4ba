import { spawn } from 'node:child_process';
import { chmodSync, existsSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { sql } from 'kysely';
import { expect, inject, onTestFinished, test } from 'vitest';

import { openPostgres } from '../src/db/postgres';
import { runCommand, spawnCommand } from './support/command';
import { createDatabase, freePort, startCluster } from './support/postgresCluster';
import { scratchFolder, startServerProcess } from './support/serverProcess';

const PGBOUNCER = '/usr/sbin/pgbouncer';

function connectTo(url) {
  const { db, close } = openPostgres(url);
  onTestFinished(close);
  return db;
}

const waitingForLocks = async (db) =>
  (await sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`.execute(db))
    .rows.length;

test('while PostgreSQL is paused requests get a 503, and SIGTERM still ends the server', async () => {
  const cluster = await startCluster();
  onTestFinished(() => cluster.remove());
  const [staying, leaving] = await Promise.all([1, 2].map(() => startServerProcess({ DATABASE_URL: cluster.url })));
  const rita = await staying.athlete();

  const { rows } = await sql`
    select pid from pg_stat_activity where backend_type = 'client backend'
    union select split_part(pg_read_file('postmaster.pid'), e'\n', 1)::int`.execute(connectTo(cluster.url));
  const signalAll = (signal) => rows.forEach(({ pid }) => process.kill(pid, signal));
  signalAll('SIGSTOP');
  try {
    const [ended, ...replies] = await Promise.all([
      leaving.kill('SIGTERM'),
      staying.api.get('/health'),
      rita.get('/me'),
      rita.patch('/me', { stripes: 2 }),
    ]);
    expect(ended.code).toBe(0);
    expect(replies.map(({ status, body }) => `${status} ${body.error.code}`)).toEqual(
      Array(3).fill('503 database_unavailable'),
    );
  } finally {
    signalAll('SIGCONT');
  }
  expect((await rita.get('/me')).body.stripes).toBe(0);
});

test("a server frozen in the middle of a write holds up nobody else, and its athlete's retries get through", async () => {
  const env = { DATABASE_URL: await createDatabase(inject('clusterUrl')) };
  const [frozen, other] = await Promise.all([startServerProcess(env), startServerProcess(env)]);
  const [rita, bystander] = [await frozen.athlete(), await other.athlete()];
  const change = (server) => server.as(rita).patch('/me', { stripes: 2 }, { 'idempotency-key': 'stripes' });

  const db = connectTo(env.DATABASE_URL);
  await db.transaction().execute(async (tx) => {
    await sql`select from athletes where id = ${rita.id} for update`.execute(tx);
    change(frozen).catch(() => {});
    await expect.poll(() => waitingForLocks(db)).toBe(1);
    process.kill(frozen.pid, 'SIGSTOP');
  });

  const retries = Array.from({ length: 15 }, () => change(other));
  await expect.poll(() => waitingForLocks(db)).toBe(4);
  expect((await bystander.patch('/me', { stripes: 1 })).status).toBe(200);
  expect(await waitingForLocks(db)).toBe(4);
  expect((await Promise.race(retries)).body.stripes).toBe(2);
  await Promise.all(retries);
});

test.skipIf(!existsSync(PGBOUNCER))('the server works behind PgBouncer in session mode', async () => {
  const direct = new URL(await createDatabase(inject('clusterUrl')));
  const [folder, port] = [scratchFolder(), await freePort()];
  chmodSync(folder, 0o755);
  const settings = `[databases]
club = host=127.0.0.1 port=${direct.port} user=postgres dbname=${direct.pathname.slice(1)}
[pgbouncer]
listen_addr = 127.0.0.1
listen_port = ${port}
unix_socket_dir =
auth_type = any
pool_mode = session`;
  writeFileSync(join(folder, 'pgbouncer.ini'), settings);
  const user = process.getuid() === 0 ? ['-u', 'postgres'] : [];
  const pooler = spawn(PGBOUNCER, [...user, join(folder, 'pgbouncer.ini')], { stdio: 'ignore' });
  onTestFinished(() => void pooler.kill('SIGKILL'));

  const env = { DATABASE_URL: `postgres://postgres@127.0.0.1:${port}/club` };
  const db = connectTo(env.DATABASE_URL);
  await expect.poll(async () => (await sql`show jit`.execute(db)).rows).toEqual([{ jit: 'off' }]);
  const rita = await (await startServerProcess(env)).athlete();
  expect((await rita.get('/search?q=rita')).status).toBe(200);
  expect(await runCommand(['backup', join(folder, 'club.backup')], env)).toMatchObject({ code: 0 });
});

test('Ctrl-C during a backup leaves no file', async () => {
  const env = { DATABASE_URL: await createDatabase(inject('clusterUrl')) };
  await (await startServerProcess(env)).kill('SIGTERM');
  const folder = scratchFolder();
  await connectTo(env.DATABASE_URL)
    .transaction()
    .execute(async (tx) => {
      await sql`lock table sessions`.execute(tx);
      const backup = spawnCommand(['backup', join(folder, 'club.backup')], env);
      await expect.poll(() => readdirSync(folder)).toHaveLength(1);
      expect((await backup.kill('SIGINT')).signal).toBe('SIGINT');
    });
  expect(readdirSync(folder)).toEqual([]);
});
