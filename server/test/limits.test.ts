import { DAY_MS, HOUR_MS } from '@jiu-jitsu/domain/calendar';
import { LIMITS } from '@jiu-jitsu/domain/limits';
import { expect, onTestFinished, test, vi } from 'vitest';

import { serverForTests } from './support/testServer';

const server = serverForTests();
const SESSION = { date: '2027-01-05', durationMin: 60, type: 'class' };

async function refusalOf(athlete, url, body) {
  const headers = { authorization: `Bearer ${athlete.token}` };
  const reply = await server.app.inject({ method: 'POST', url: `/api/v1${url}`, body, headers });
  return [reply.statusCode, reply.json().error?.code, Number(reply.headers['retry-after']) * 1000];
}

test('piled accents are refused in any field, without being normalised', async () => {
  const rita = await server.athlete();
  const piled = (count) => `a${'\u0301'.repeat(count)}${'\u0323'.repeat(count)}`;
  const normalize = vi.spyOn(String.prototype, 'normalize');
  onTestFinished(() => normalize.mockRestore());

  const replies = {
    notes: await rita.post('/training-sessions', { ...SESSION, notes: piled(16_000) }),
    displayName: await rita.patch('/me', { displayName: piled(900) }),
    q: await rita.get(`/search?q=${piled(1000)}`),
    email: await server.api.post('/auth/code', { email: `${piled(100)}@example.com` }),
  };
  for (const [field, { body }] of Object.entries(replies)) {
    expect(body.error.fields).toEqual({ [field]: { code: 'character_too_long', limit: 32 } });
  }
  expect(normalize.mock.contexts.filter((text) => text.includes(piled(0) + '\u0301'.repeat(32)))).toEqual([]);
});

test('an athlete sends 50 reports a day, also when they come at once', async () => {
  const rita = await server.athlete();
  const report = { targetId: 'someone', reason: 'Spam' };
  const replies = await Promise.all(Array.from({ length: 55 }, () => rita.post('/reports', report)));
  expect(replies.filter(({ status }) => status === 201)).toHaveLength(50);

  server.clock.advance(HOUR_MS);
  expect(await refusalOf(rita, '/reports', report)).toEqual([429, 'too_many_reports', DAY_MS - HOUR_MS]);
  server.clock.advance(DAY_MS - HOUR_MS);
  expect((await rita.post('/reports', report)).status).toBe(201);
});

test('what one account saves in a day is bounded, and it can still be deleted', async () => {
  const { megabytesSavedPerDay } = LIMITS;
  onTestFinished(() => void Object.assign(LIMITS, { megabytesSavedPerDay }));
  LIMITS.megabytesSavedPerDay = 0.1;
  server.clock.set('2027-01-10T23:00:00Z');
  const [rita, rui, bystander] = [await server.athlete(), await server.athlete(), await server.athlete()];
  const long = { ...SESSION, notes: '👍🏽'.repeat(2000) };
  for (const athlete of [rita, rui]) {
    for (let count = 0; count < 4; count++) expect((await athlete.post('/training-sessions', long)).status).toBe(201);
    expect(await refusalOf(athlete, '/training-sessions', long)).toEqual([429, 'too_much_saved', HOUR_MS]);
  }
  expect((await bystander.post('/training-sessions', long)).status).toBe(201);
  expect((await rui.delete('/me')).status).toBe(204);
  server.clock.advance(HOUR_MS);
  expect((await rita.post('/training-sessions', long)).status).toBe(201);
});

test('a repeated write gets a reply that an earlier release stored, without the fields that it lacks or should hide', async () => {
  const rita = await server.athlete();
  const change = () => rita.patch('/me', { stripes: 2 }, { 'idempotency-key': 'before the upgrade' });
  const { body } = await change();
  expect((await change()).body).toEqual(body);

  const { acceptsChallenges: _added, ...earlier } = body;
  const reply = JSON.stringify({ ...earlier, internal: 'hidden' });
  await server.db.updateTable('storedReplies').set({ reply }).where('accountId', '=', rita.id).execute();
  expect(await change()).toEqual({ status: 200, body: earlier });
});

test('the HSTS header claims no subdomains', async () => {
  expect((await server.app.inject('/')).headers['strict-transport-security']).toMatch(/^max-age=\d+$/);
});
