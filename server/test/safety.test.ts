import { describe, expect, test } from 'vitest';

import { notFound } from '../src/http/errors';
import { listReports, setSuspended } from '../src/moderation';
import { redact } from '../src/moderation/redact';
import { serverForTests } from './support/testServer';

const server = serverForTests();
const pair = () =>
  Promise.all([server.athlete({ displayName: 'Bia Torres' }), server.athlete({ displayName: 'Rui Matos' })]);
const blockedBy = async (athlete) => (await athlete.get('/blocks')).body.items;

describe('blocks', () => {
  test('a block works both ways, and only its maker can lift it', async () => {
    const [bia, rui] = await pair();
    const statuses = async () => [
      (await bia.get(`/users/${rui.id}`)).status,
      (await rui.get(`/users/${bia.id}`)).status,
    ];
    expect((await bia.put(`/blocks/${rui.id}`)).status).toBe(204);
    expect((await bia.put(`/blocks/${rui.id}`)).status).toBe(204);
    expect(await statuses()).toEqual([404, 404]);
    expect(await blockedBy(bia)).toMatchObject([{ id: rui.id, displayName: 'Rui Matos' }]);
    expect(await blockedBy(rui)).toEqual([]);

    expect((await rui.delete(`/blocks/${bia.id}`)).status).toBe(204);
    expect(await statuses()).toEqual([404, 404]);
    await bia.delete(`/blocks/${rui.id}`);
    expect(await statuses()).toEqual([200, 200]);
    expect(await blockedBy(bia)).toEqual([]);
  });

  test('blocking first is no shield, and neither list shows that the other blocked', async () => {
    const [bia, rui] = await pair();
    await bia.put(`/blocks/${rui.id}`);
    const biasList = await blockedBy(bia);

    expect(await rui.put(`/blocks/${bia.id}`)).toEqual(await rui.put('/blocks/nobody'));
    const [first, second] = await blockedBy(rui);
    expect([first.id, second.id].sort()).toEqual([bia.id, 'nobody'].sort());
    expect({ ...first, id: '' }).toEqual({ ...second, id: '', displayName: null });
    expect(await blockedBy(bia)).toEqual(biasList);

    await bia.delete(`/blocks/${rui.id}`);
    expect((await bia.get(`/users/${rui.id}`)).status).toBe(404);
  });

  test('blocking oneself changes nothing, and two people can block each other at the same moment', async () => {
    const [bia, rui] = await pair();
    expect((await bia.put(`/blocks/${bia.id}`)).status).toBe(204);
    expect(await blockedBy(bia)).toEqual([]);
    const replies = await Promise.all([bia.put(`/blocks/${rui.id}`), rui.put(`/blocks/${bia.id}`)]);
    expect(replies.map(({ status }) => status)).toEqual([204, 204]);
  });

  test('the list is paged, newest first, with no repeats or gaps', async () => {
    const bia = await server.athlete();
    const ids = Array.from({ length: 45 }, (_, index) => `person-${String(index).padStart(2, '0')}`);
    for (const [index, id] of ids.entries()) {
      if (index % 7 === 0) server.clock.advance(1000);
      await bia.put(`/blocks/${id}`);
    }
    const pages = [(await bia.get('/blocks')).body];
    while (pages.at(-1).nextCursor) pages.push((await bia.get(`/blocks?cursor=${pages.at(-1).nextCursor}`)).body);
    expect(pages.map(({ items }) => items.length)).toEqual([20, 20, 5]);
    expect(pages.flatMap(({ items }) => items.map(({ id }) => id))).toEqual(ids.reverse());
    expect((await bia.get('/blocks?cursor=junk')).body.error.fields).toEqual({ cursor: { code: 'wrong_format' } });
  });
});

describe('reports and suspension', () => {
  test('a report reaches the operator, and answers alike for someone who blocked the reporter and for nobody', async () => {
    const [bia, rui] = await pair();
    await rui.put(`/blocks/${bia.id}`);
    const known = await bia.post('/reports', { targetId: rui.id, reason: ' Ignored my tap. ' });
    const unknown = await bia.post('/reports', { targetId: 'nobody', reason: 'Ignored my tap.' });
    expect(known.status).toBe(201);
    expect({ ...known.body, id: '', targetId: '' }).toEqual({ ...unknown.body, id: '', targetId: '' });

    expect((await listReports(server.db)).find(({ id }) => id === known.body.id)).toMatchObject({
      reason: 'Ignored my tap.',
      reporterName: 'Bia Torres',
      targetName: 'Rui Matos',
      targetEmail: rui.email,
      isTargetSuspended: false,
    });
  });

  test.each([
    ['  ', { code: 'required' }],
    ['x'.repeat(2001), { code: 'too_long', limit: 2000 }],
  ])('a blank or overlong reason is refused (%#)', async (reason, problem) => {
    const { status, body } = await (await server.athlete()).post('/reports', { targetId: 'nobody', reason });
    expect([status, body.error.fields]).toEqual([422, { reason: problem }]);
  });

  test('a suspended athlete is signed out, cannot sign in and is seen by nobody, until restored', async () => {
    const [bia, rui] = await pair();
    const searchForRui = async () => (await bia.get('/search?q=rui+matos')).body.items.map(({ id }) => id);
    expect(await setSuspended(server.services, ` ${rui.email.toUpperCase()}`, true)).toMatchObject({ id: rui.id });
    expect((await rui.get('/me')).status).toBe(401);
    expect((await bia.get(`/users/${rui.id}`)).status).toBe(404);
    expect(await searchForRui()).not.toContain(rui.id);
    await server.api.post('/auth/code', { email: rui.email });
    const refusal = await server.api.post('/auth/verify', { email: rui.email, code: server.lastCode(rui.email) });
    expect(refusal.body.error.code).toBe('account_suspended');

    await setSuspended(server.services, rui.id, false);
    expect((await rui.get('/me')).status).toBe(401);
    expect((await (await server.signIn(rui.email)).get('/me')).status).toBe(200);
    expect(await searchForRui()).toContain(rui.id);
    expect(await setSuspended(server.services, 'nobody', true)).toBeNull();
  });

  test.each([
    [
      'João da Silva',
      'JOAO DA SILVA, or joão, hurt Silvana da Costa',
      '[deleted], or [deleted], hurt Silvana da Costa',
    ],
    ['Rui (Tank)', 'Write to Rui@Example.com about Rui (Tank)', 'Write to [deleted] about [deleted]'],
    ['田中 太郎', '田中太郎さんが来た', '[deleted]さんが来た'],
    ['김민수', '김민수가 왔다', '[deleted]가 왔다'],
  ])('the name %s is taken out of a report’s text', (displayName, text, redacted) => {
    expect(redact(text, { displayName, email: 'rui@example.com' })).toBe(redacted);
  });
});

describe('account deletion', () => {
  test('works before onboarding, and the email can then start afresh', async () => {
    const account = await server.signIn();
    expect((await account.delete('/me', undefined, { 'idempotency-key': 'once' })).status).toBe(204);
    expect((await account.delete('/me')).status).toBe(401);
    expect((await server.signIn(account.email)).id).not.toBe(account.id);
  });

  test('changes nothing if any part of it fails', async () => {
    const [bia, rui] = await pair();
    await bia.put(`/blocks/${rui.id}`);
    const { features } = server.services;
    server.services.features = [...features, { routes: [], onSessionsEnded: () => Promise.reject(notFound()) }];
    const { status } = await rui.delete('/me').finally(() => (server.services.features = features));
    expect(status).toBe(404);
    expect((await rui.get('/me')).status).toBe(200);
    expect(await blockedBy(bia)).toHaveLength(1);
  });
});
