import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { giveResult, meetupHelpers, recordOf } from './support/meetups';
import { serverForTests } from './support/testServer';

const server = serverForTests();
const { challenge, foughtChallenge } = meetupHelpers(server);
const ROUNDS = 8;
const pair = () => Promise.all([server.athlete(), server.athlete()]);
const successes = (replies) => replies.filter(({ status }) => status === 200).map(({ body }) => body.status);

test('racing accepts and cancels each count once', async () => {
  const [rui, bia] = await pair();
  for (let round = 0; round < ROUNDS; round++) {
    const path = `/challenges/${(await challenge(rui, bia)).body.id}`;
    const race = [0, 1, 2].flatMap(() => [bia.post(`${path}/accept`), rui.post(`${path}/cancel`)]);
    expect([['cancelled'], ['accepted', 'cancelled']]).toContainEqual(successes(await Promise.all(race)).sort());
    expect((await rui.get(path)).body.status).toBe('cancelled');
  }
});

test('racing results, beside the timed work, change each record once', async () => {
  const [rui, bia] = await pair();
  for (let round = 0; round < ROUNDS; round++) {
    const id = await foughtChallenge(rui, bia);
    const race = [rui, bia, rui, bia, rui, bia].map((party) => giveResult(party, id, rui));
    const [replies] = await Promise.all([Promise.all(race), server.sweep()]);
    expect(successes(replies).filter((status) => status === 'completed')).toHaveLength(1);
  }
  expect([await recordOf(rui), await recordOf(bia)]).toEqual([
    [ROUNDS, 0, 0],
    [0, ROUNDS, 0],
  ]);
});

test('a belt change that commits while a send and an accept wait refuses both', async () => {
  const [rui, bia] = await pair();
  const { id } = (await challenge(rui, bia)).body;
  const { waiting } = await server.db.transaction().execute(async (tx) => {
    await tx.updateTable('athletes').set({ belt: 'black' }).where('id', '=', rui.id).execute();
    const requests = [challenge(rui, bia), bia.post(`/challenges/${id}/accept`)];
    const blocked = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    await expect.poll(async () => (await blocked.execute(server.db)).rows.length, { timeout: 20_000 }).toBe(2);
    return { waiting: requests };
  });
  for (const { body } of await Promise.all(waiting)) expect(body.error.reasons[0].code).toBe('belt_too_far_below');
});

test('a send that races a block leaves nothing open', async () => {
  const [rui, bia] = await pair();
  for (let round = 0; round < ROUNDS; round++) {
    const [sent] = await Promise.all([challenge(rui, bia), bia.put(`/blocks/${rui.id}`)]);
    expect([201, 404]).toContain(sent.status);
    await bia.delete(`/blocks/${rui.id}`);
    expect((await bia.get('/inbox?tab=incoming')).body.items).toEqual([]);
  }
});
