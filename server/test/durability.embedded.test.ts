import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync, fstatSync, fsyncSync, mkdtempSync, readdirSync, rmSync, statfsSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { sql } from 'kysely';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

import { startEngine } from '../src/db/embedded/engine';
import { embeddedFolder, openEmbedded } from '../src/db/embedded/open';
import { tidyEmbedded } from '../src/db/embedded/upkeep';
import { Random } from '../src/seed/random';
import { openServices, startServer } from '../src/server';
import { readSettings } from '../src/settings';
import { apiClient } from './support/apiClient';
import { spawnCommand } from './support/command';
import { startServerProcess } from './support/serverProcess';

vi.mock('node:fs', async (original) => {
  const real = await original();
  return { ...real, fsyncSync: vi.fn(real.fsyncSync), statfsSync: vi.fn(real.statfsSync) };
});

// Making a database takes seconds, so the tests share the one that the first leaves behind.
const DATA_DIR = mkdtempSync(join(tmpdir(), 'jiu-jitsu-'));
afterAll(() => rmSync(DATA_DIR, { recursive: true }));

async function openFolder() {
  const database = await openEmbedded(DATA_DIR);
  onTestFinished(() => database.close());
  return database.db;
}

test('a kill during the first start leaves nothing half made', async () => {
  const first = spawnCommand([], { DATA_DIR });
  const isHalfMade = () => existsSync(join(`${embeddedFolder(DATA_DIR)}.new`, 'PG_VERSION'));
  await vi.waitUntil(isHalfMade, { interval: 5, timeout: 100_000 });
  await first.kill();

  const server = await startServerProcess({ DATA_DIR });
  expect((await server.athlete()).profile.belt).toBe('white');
});

test('kill -9 during writes, 20 times, loses nothing acknowledged and doubles nothing', async () => {
  const random = new Random(9);
  const acknowledged = [];
  let unanswered = [];
  let sent = 0;
  // Each server is killed before V8's optimising of PostgreSQL's code could pay off, so that is turned off.
  const start = () => startServerProcess({ DATA_DIR }, ['--liftoff-only']);
  let server = await start();
  const rita = await server.athlete();

  // Resolves as false once the server is gone.
  async function log(notes) {
    const session = { date: '2020-01-06', durationMin: 60, type: 'class', notes };
    const headers = { 'idempotency-key': notes };
    const reply = await server
      .as(rita)
      .post('/training-sessions', session, headers)
      .catch(() => null);
    if (reply) expect(reply.status).toBe(201);
    (reply ? acknowledged : unanswered).push(notes);
    return reply !== null;
  }

  for (let kill = 0; kill < 20; kill++) {
    const before = acknowledged.length;
    const writers = Array.from({ length: 4 }, async () => {
      while (await log(`session ${sent++}`));
    });
    await vi.waitUntil(() => acknowledged.length > before, { interval: 2, timeout: 15_000 });
    await sleep(random.between(0, 60));
    await server.kill('SIGKILL');
    await Promise.all(writers);

    server = await start();
    // As a phone does with a write whose reply never came.
    const again = unanswered;
    unanswered = [];
    for (const notes of again) await log(notes);
  }

  const stored = [];
  for (let cursor = ''; cursor !== null;) {
    const { body } = await server.as(rita).get(`/training-sessions?cursor=${cursor}`);
    stored.push(...body.items.map(({ notes }) => notes));
    cursor = body.nextCursor;
  }
  expect(acknowledged).toHaveLength(sent);
  expect(stored.sort()).toEqual(acknowledged.sort());
}, 300_000);

test('on a nearly full disk writes get a clear 503 and reads go on, until there is room again', async () => {
  const settings = readSettings({ PORT: '0', DATA_DIR });
  const services = await openServices(settings);
  const running = await startServer({ ...services, mailer: { send: async () => {} } }, settings);
  onTestFinished(() => running.stop().then(() => services.database.close()));
  const api = apiClient(running.url);
  const write = () => api.post('/auth/code', { email: 'rita@example.com' });

  vi.mocked(statfsSync).mockReturnValue({ blocks: 40_000, bsize: 4096, bavail: 100 });
  const replies = [await write(), await api.get('/health')];
  vi.mocked(statfsSync).mockReset();
  expect(replies).toMatchObject([{ status: 503, body: { error: { code: 'disk_full' } } }, { status: 200 }]);
  expect((await write()).status).toBe(204);
});

test.skipIf(spawnSync('prlimit').error)(
  'a write that the disk refuses ends the server, with nothing lost',
  async () => {
    const server = await startServerProcess({ DATA_DIR });
    const rita = await server.athlete({ stripes: 1 });
    execFileSync('prlimit', [`--pid=${server.pid}`, '--fsize=0']);
    expect((await rita.patch('/me', { stripes: 2 })).body.error.code).toBe('disk_full');
    expect(await server.ended).toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/^The disk of DATA_DIR .* is full/m),
    });

    const restarted = await startServerProcess({ DATA_DIR });
    expect((await restarted.as(rita).get('/me')).body.stripes).toBe(1);
  },
);

test('a commit is synced to the disk before it is answered', async () => {
  const engine = await startEngine(embeddedFolder(DATA_DIR), expect.unreachable);
  onTestFinished(() => engine.close());
  await engine.exec('create table synced (id int)');

  vi.mocked(fsyncSync).mockClear();
  await engine.exec('insert into synced values (1)');
  const logFolder = join(embeddedFolder(DATA_DIR), 'pg_wal');
  const logFiles = readdirSync(logFolder).map((name) => statSync(join(logFolder, name)).ino);
  expect(logFiles).toContain(fstatSync(vi.mocked(fsyncSync).mock.lastCall[0]).ino);
});

test('a second opener is refused, and one caller’s rollback or error takes no other’s write', async () => {
  const db = await openFolder();
  await expect(openEmbedded(DATA_DIR)).rejects.toThrow(/in use/);
  await sql`create table turns (who text primary key)`.execute(db);
  const add = (on, who) => sql`insert into turns values (${who})`.execute(on);

  let other;
  const rolledBack = db.transaction().execute(async (tx) => {
    await add(tx, 'rolled back');
    other = add(db, 'kept');
    await sleep(50);
    await add(tx, 'rolled back');
  });
  await expect(rolledBack).rejects.toMatchObject({ code: '23505' });
  await other;
  // Each error unwinds the engine's stack by hand, so a leak there shows only after thousands.
  for (let error = 0; error < 5000; error++) await expect(add(db, 'kept')).rejects.toMatchObject({ code: '23505' });
  expect((await sql`select who from turns`.execute(db)).rows).toEqual([{ who: 'kept' }]);
});

test('upkeep keeps a table that is rewritten again and again from growing, and moves the checkpoint on', async () => {
  const db = await openFolder();
  await sql`create table churn as select n, repeat('x', 500) as text from generate_series(1, 2000) n`.execute(db);
  const measure = async () =>
    (
      await sql`select pg_total_relation_size('churn') as bytes,
                       pg_current_wal_insert_lsn() - redo_lsn as unsettled from pg_control_checkpoint()`.execute(db)
    ).rows[0];

  const start = await measure();
  for (let round = 0; round < 12; round++) {
    await sql`update churn set n = n + 1`.execute(db);
    await tidyEmbedded(db);
  }
  const end = await measure();
  expect(end.bytes).toBeLessThan(3 * start.bytes);
  expect(end.unsettled).toBeLessThan(start.bytes / 10);
});
