import { once } from 'node:events';

import { expect, onTestFinished } from 'vitest';
import WebSocket from 'ws';

/** A signed-in socket that keeps every frame that it gets. */
export async function openSocket(url, { token }) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/api/v1/socket`);
  onTestFinished(() => socket.terminate());
  const frames = [];
  socket.on('message', (data) => frames.push(JSON.parse(String(data))));
  const closed = new Promise((resolve) => socket.on('close', resolve));
  const send = (frame) => socket.send(JSON.stringify(frame));
  const all = (type) => frames.filter((frame) => frame.type === type);
  async function heard(type, count = 1) {
    await expect.poll(() => all(type).length).toBeGreaterThanOrEqual(count);
    return all(type);
  }
  await once(socket, 'open');
  send({ type: 'auth', token });
  await heard('ready');
  return { send, all, heard, closed };
}

/** Two athletes with a pending invite, and the address of its messages. */
export async function chatBetween(server, now = new Date()) {
  const [rita, bia] = [await server.athlete(), await server.athlete({ displayName: 'Bia Lopes' })];
  const { body } = await rita.post('/invites', {
    toId: bia.id,
    place: { lat: -23.5, lng: -46.6, label: 'Mat room' },
    startAt: new Date(now.getTime() + 86_400_000).toISOString(),
    durationMin: 60,
    price: 0,
    currency: 'BRL',
    note: '',
  });
  return { rita, bia, threadId: body.id, messages: `/threads/${body.id}/messages` };
}
