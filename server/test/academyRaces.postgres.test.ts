import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { academyHelpers, GYM } from './support/academies';
import { serverForTests } from './support/testServer';

const server = serverForTests();
const { openAcademy, addClass } = academyHelpers(server);

test('removing an instructor holds no athlete while it waits for a class, as a check-in would deadlock with', async () => {
  const [staying, leaving] = [await server.athlete(), await server.athlete()];
  const gym = await openAcademy({ instructorIds: [staying.id, leaving.id] });
  await leaving.put(`${gym.path}/teaching`);
  const classId = (await addClass(gym, { instructorId: leaving.id })).split('/').at(-1);

  let removal;
  // A check-in holds its class, and then its athlete.
  await server.db.transaction().execute(async (tx) => {
    await sql`select from classes where id = ${classId} for no key update`.execute(tx);
    removal = gym.owner.patch(gym.path, { instructorIds: [staying.id] });
    const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    await expect.poll(async () => (await waiting.execute(server.db)).rows.length).toBe(1);
    await sql`select from athletes for no key update nowait`.execute(tx);
  });
  expect((await removal).status).toBe(200);
});

test('an athlete who asks, checks in and is admitted all at once gets one record', async () => {
  server.clock.set('2027-01-06T22:00:00Z');
  const gym = await openAcademy();
  const lesson = await addClass(gym);
  for (let round = 0; round < 8; round++) {
    const athlete = await server.athlete();
    await athlete.put(`${gym.path}/follow`);
    const replies = await Promise.all([
      athlete.post(`${lesson}/check-in`, { date: '2027-01-06', location: GYM }),
      gym.owner.post(`${gym.path}/members`, { athleteId: athlete.id }),
      athlete.post(`${gym.path}/join`),
    ]);
    expect(replies.map(({ status }) => status)).toEqual([200, 201, 200]);
    expect((await athlete.get(gym.path)).body.membership).toBe('member');
  }
  expect((await gym.owner.get(`${gym.path}/members`)).body.items).toHaveLength(9);
});
