import { DAY_MS } from '@jiu-jitsu/domain/calendar';
import { expect, test } from 'vitest';

import { setSuspended } from '../src/moderation/suspension';
import { chatBetween, openSocket } from './support/socket';
import { serverForTests } from './support/testServer';

const server = serverForTests();
const newChat = () => chatBetween(server, server.clock.now());

test('a message sent as a frame and again over REST is stored once, and a long one arrives whole', async () => {
  const { rita, bia, threadId, messages } = await newChat();
  const [sender, reader] = [await openSocket(server.url, rita), await openSocket(server.url, bia)];
  const input = { id: 'long', body: '👍🏽'.repeat(2000) };
  sender.send({ type: 'message:send', key: 'k', threadId, ...input });
  const [reply] = await sender.heard('reply');
  expect(await rita.post(messages, input, { 'idempotency-key': 'k' })).toEqual({ status: 201, body: reply.body });
  await rita.post(messages, { body: 'Oss' });

  const arrived = (await reader.heard('message:new', 2)).map(({ message }) => message);
  expect(arrived.map(({ body }) => body)).toEqual([input.body, 'Oss']);
  expect((await bia.get(messages)).body.items).toEqual(arrived.toReversed());
});

test('only the two parties use a chat, and a block closes it', async () => {
  const { rita, bia, threadId, messages } = await newChat();
  const stranger = await server.athlete();
  const [outside, inside] = [await openSocket(server.url, stranger), await openSocket(server.url, bia)];
  outside.send({ type: 'message:send', threadId, body: 'Hi' });
  outside.send({ type: 'message:send', body: 'Hi' });
  expect((await outside.heard('reply', 2)).map(({ status }) => status)).toEqual([404, 422]);
  expect((await stranger.get(messages)).status).toBe(404);

  await rita.put(`/blocks/${bia.id}`);
  expect(await inside.heard('resync')).toEqual([{ type: 'resync' }]);
  expect((await bia.post(messages, { body: 'Hi' })).status).toBe(404);
  expect((await bia.get('/notifications')).body.items).toEqual([]);
});

test('a switched-off kind is listed but does not alert, and reading clears the rest', async () => {
  const { rita, bia, messages } = await newChat();
  await bia.patch('/notifications/switches', { messages: false });
  for (const body of ['One', 'Two']) await rita.post(messages, { body });
  const itemsOf = async (path) => (await bia.get(path)).body.items;
  expect(await itemsOf('/notifications')).toMatchObject([{ kind: 'message' }, { kind: 'invite_received' }]);
  const unread = await itemsOf('/notifications/unread');
  expect(unread).toMatchObject([{ kind: 'invite_received' }]);
  await bia.post('/notifications/read', { upTo: unread[0].position });
  expect(await itemsOf('/notifications/unread')).toEqual([]);
});

test.each([
  ['sign-out', (rita) => rita.post('/auth/sign-out')],
  ['deletion', (rita) => rita.delete('/me')],
  ['suspension', (rita) => setSuspended(server.services, rita.id, true)],
  ['expiry', () => (server.clock.advance(31 * DAY_MS), server.sweep())],
])('a socket ends at its token’s %s', async (_cause, end) => {
  const rita = await server.athlete();
  const socket = await openSocket(server.url, rita);
  await end(rita);
  expect(await socket.closed).toBe(4401);
});
