import pg from 'pg';
import { expect, inject, test } from 'vitest';

import { createDatabase } from './support/postgresCluster';
import { startServerProcess } from './support/serverProcess';
import { chatBetween, openSocket } from './support/socket';

test('events and sign-outs reach a socket on another server, also after its listener was dropped', async () => {
  const env = { DATABASE_URL: await createDatabase(inject('clusterUrl')) };
  const [one, two] = await Promise.all([startServerProcess(env), startServerProcess(env)]);
  const { rita, bia, messages } = await chatBetween(one);
  const socket = await openSocket(two.url, bia);
  const long = '柔'.repeat(2000);
  await rita.post(messages, { body: long });
  await socket.heard('message:new');

  const admin = new pg.Client(env.DATABASE_URL);
  await admin.connect();
  await admin.query(
    `select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query like 'listen %'`,
  );
  await admin.end();
  await socket.heard('resync');
  await rita.post(messages, { body: 'Oss' });
  expect((await socket.heard('message:new', 2)).map(({ message }) => message.body)).toEqual([long, 'Oss']);

  await bia.post('/auth/sign-out');
  expect(await socket.closed).toBe(4401);
});
