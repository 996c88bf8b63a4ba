import { HOUR_MS } from '@jiu-jitsu/domain/calendar';
import { LIMITS } from '@jiu-jitsu/domain/limits';
import { sql } from 'kysely';
import { expect, inject, onTestFinished, test } from 'vitest';

import { appliedMigrations, lockMigrations } from '../src/db/migrate';
import { openPostgres } from '../src/db/postgres';
import { MIGRATIONS } from '../src/migrations';
import { photoForm } from './support/photo';
import { createDatabase } from './support/postgresCluster';
import { startServerProcess } from './support/serverProcess';

/** Holds `lock` until both servers wait for it, so that they are sure to race. */
function atTheSameMoment(db, lock) {
  const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  return db.transaction().execute(async (tx) => {
    await lock(tx);
    await expect.poll(async () => (await waiting.execute(db)).rows, { timeout: 60_000 }).toHaveLength(2);
  });
}

/** Two servers that migrate one empty database at the same moment. */
async function twoServers() {
  const DATABASE_URL = await createDatabase(inject('clusterUrl'));
  const { db, close } = openPostgres(DATABASE_URL);
  onTestFinished(close);
  let starting;
  await atTheSameMoment(db, async (tx) => {
    await lockMigrations(tx);
    starting = Promise.all([1, 2].map(() => startServerProcess({ DATABASE_URL })));
  });
  return { db, servers: await starting };
}

test('two servers share migrations, codes, sign-in limits, tokens, keys and photos', async () => {
  const { db, servers } = await twoServers();
  const [a, b] = servers;
  expect(await appliedMigrations(db)).toEqual(Object.keys(MIGRATIONS));

  const statusesAtOnce = async (count, path, body) => {
    const replies = Array.from({ length: count }, (_, index) => servers[index % 2].api.post(path, body));
    return (await Promise.all(replies)).map(({ status }) => status);
  };
  const asked = await statusesAtOnce(12, '/auth/code', { email: 'eager@example.com' });
  expect(asked.filter((status) => status === 204)).toHaveLength(LIMITS.codesPerEmailPerHour);
  const guessed = await statusesAtOnce(12, '/auth/verify', { email: 'eager@example.com', code: 'wrong' });
  expect(guessed.filter((status) => status === 400)).toHaveLength(LIMITS.triesPerCode);
  const email = 'rita@example.com';
  const used = await statusesAtOnce(6, '/auth/verify', { email, code: await a.requestCode(email) });
  expect(used.filter((status) => status === 200)).toHaveLength(1);

  const rui = await a.athlete();
  const { body: photo } = await rui.post('/photos', await photoForm());
  expect((await fetch(new URL(photo.url, b.url))).headers.get('content-type')).toBe('image/jpeg');

  const session = { date: '2020-01-06', durationMin: 60, type: 'class' };
  await Promise.all(
    servers.map((each) => each.as(rui).post('/training-sessions', session, { 'idempotency-key': 'a' })),
  );
  expect((await rui.get('/training-sessions')).body.items).toHaveLength(1);

  await b.as(rui).post('/auth/sign-out');
  expect((await rui.get('/me')).status).toBe(401);
});

test('when both servers sweep at once, a challenge expires and one reminder is sent', async () => {
  const { db, servers } = await twoServers();
  const [rita, rui] = [await servers[0].athlete(), await servers[1].athlete()];
  async function acceptedChallenge() {
    const { body } = await rita.post('/challenges', {
      opponentId: rui.id,
      rules: { timeLimitMin: 5, attire: 'gi', format: 'points' },
      place: { lat: -23.56, lng: -46.65, label: 'The park' },
      startAt: new Date(Date.now() + HOUR_MS),
      price: 0,
      currency: 'BRL',
    });
    expect((await rui.post(`/challenges/${body.id}/accept`)).status).toBe(200);
    return body.id;
  }
  const passHours = (on, hours) =>
    sql`update meetups set start_at = start_at - ${hours} * interval '1 hour', due_at = due_at - ${hours} * interval '1 hour',
      remind_at = remind_at - ${hours} * interval '1 hour'`.execute(on);

  const [unanswered, halfAnswered] = [await acceptedChallenge(), await acceptedChallenge()];
  await passHours(db, 2);
  expect((await rita.put(`/challenges/${halfAnswered}/result`, { winnerId: rita.id, method: 'points' })).status).toBe(
    200,
  );
  await atTheSameMoment(db, async (tx) => {
    await sql`lock table meetups`.execute(tx);
    await passHours(tx, 72);
  });
  // A server finishes its sweep before it ends.
  for (const { stdout } of await Promise.all(servers.map((each) => each.kill('SIGTERM')))) {
    expect(stdout).not.toContain('Timed work failed');
  }

  const meetups = await db.selectFrom('meetups').select(['id', 'status']).execute();
  expect(meetups).toContainEqual({ id: unanswered, status: 'expired' });
  const reminders = db
    .selectFrom('notifications')
    .select(['athleteId', 'subjectId'])
    .where('kind', '=', 'challenge_result_reminder');
  expect(await reminders.execute()).toEqual([{ athleteId: rui.id, subjectId: halfAnswered }]);
});
