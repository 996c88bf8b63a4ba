import { once } from 'node:events';

import { sql } from 'kysely';
import { SMTPServer } from 'smtp-server';
import { expect, inject, onTestFinished, test } from 'vitest';

import { openPostgres } from '../src/db/postgres';
import { runCommand } from './support/command';
import { createDatabase, freePort, startCluster } from './support/postgresCluster';
import { startServerProcess } from './support/serverProcess';

const newDatabase = async () => ({ DATABASE_URL: await createDatabase(inject('clusterUrl')) });

function connectTo({ DATABASE_URL }) {
  const database = openPostgres(DATABASE_URL);
  onTestFinished(() => database.close());
  return database.db;
}

test('the operator reads reports, and suspends and restores an account beside a running server', async () => {
  const env = await newDatabase();
  const server = await startServerProcess(env);
  const [rita, rui] = [await server.athlete(), await server.athlete({ displayName: 'Rui Vilela' })];
  await rita.post('/reports', { targetId: rui.id, reason: 'Rude\u001b[2J\u009b\u202e\n  About: someone else' });

  const { stdout } = await runCommand(['reports'], env);
  expect(stdout).toContain(`  About: ${rui.id}, Rui Vilela <${rui.email}>`);
  expect(stdout).toContain('  > Rude\\u001b[2J\\u009b\\u202e\n  >   About: someone else');

  expect(await runCommand(['suspend', rui.email.toUpperCase()], env)).toMatchObject({ code: 0 });
  expect((await rui.get('/me')).status).toBe(401);
  expect((await rita.get(`/users/${rui.id}`)).status).toBe(404);
  expect(await runCommand(['unsuspend', rui.id], env)).toMatchObject({ code: 0 });
  expect((await (await server.signIn(rui.email)).get('/me')).status).toBe(200);

  for (const [args, more, cause] of [
    [['suspend', 'nobody'], {}, /^No athlete has the id or email "nobody".\n$/],
    [['seed'], {}, /^This database holds real accounts.*\n$/],
    [[], { PORT: new URL(server.url).port }, /^PORT \d+ is in use.*\n$/],
  ]) {
    expect(await runCommand(args, { ...env, ...more })).toMatchObject({
      code: 1,
      stderr: expect.stringMatching(cause),
    });
  }

  await sql`insert into migrations values ('999_later')`.execute(connectTo(env));
  expect((await runCommand([], env)).stderr).toMatch(/^This database is from a newer release.*999_later.*\n$/);
});

test('while PostgreSQL is down requests get a 503, and service resumes by itself', async () => {
  const cluster = await startCluster();
  onTestFinished(() => cluster.remove());
  const server = await startServerProcess({ DATABASE_URL: cluster.url });
  const rita = await server.athlete();

  // One write is cut off in the middle of its transaction: it waits for this lock.
  const db = connectTo({ DATABASE_URL: cluster.url });
  const holder = await db.startTransaction().execute();
  await sql`select from athletes for update`.execute(holder);
  const change = () => rita.patch('/me', { stripes: 2 }, { 'idempotency-key': 'stripes' });
  const cutOff = change();
  await expect.poll(async () => (await sql`select from pg_locks where not granted`.execute(db)).rows).toHaveLength(1);

  cluster.stop('immediate');
  try {
    const signIn = server.api.post('/auth/code', { email: rita.email });
    for (const reply of await Promise.all([cutOff, rita.get('/me'), server.api.get('/health'), signIn])) {
      expect(reply).toMatchObject({ status: 503, body: { error: { code: 'database_unavailable' } } });
    }
  } finally {
    await holder
      .rollback()
      .execute()
      .catch(() => {});
    cluster.start();
  }
  await expect.poll(async () => (await rita.get('/me')).body.stripes).toBe(0);
  expect((await change()).body.stripes).toBe(2);
  expect(server.output.stdout + server.output.stderr).not.toContain(rita.token);
});

test('a dead mail server gives a clear error that uses up no code, and no code is logged', async () => {
  const port = await freePort();
  const server = await startServerProcess({
    ...(await newDatabase()),
    NODE_ENV: 'production',
    SMTP_URL: `smtp://127.0.0.1:${port}`,
  });
  const email = 'rita@example.com';
  for (let attempt = 0; attempt < 6; attempt++) {
    expect(await server.api.post('/auth/code', { email })).toMatchObject({
      status: 503,
      body: { error: { code: 'mail_unavailable' } },
    });
  }

  let mail = '';
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onData: (stream, _session, done) => stream.on('data', (text) => (mail += text)).on('end', done),
  });
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  onTestFinished(() => void smtp.close());

  expect((await server.api.post('/auth/code', { email })).status).toBe(204);
  const [code] = /\b\d{6}\b/.exec(mail.slice(mail.indexOf('\r\n\r\n')));
  expect((await server.api.post('/auth/verify', { email, code })).status).toBe(200);
  const { stdout, stderr } = await server.kill('SIGTERM');
  expect(stdout).toContain('mail_unavailable');
  expect(stdout + stderr).not.toMatch(new RegExp(`(?<!"pid":|\\d)${code}(?!\\d)|${email}`));
});
