import { once } from 'node:events';

import { expect, onTestFinished } from 'vitest';
import WebSocket from 'ws';

/** A socket that keeps every frame that it gets. It signs in, unless `athlete` is null. */
export async function openSocket(url, athlete) {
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
  /** Sends `text` as it stands, and gives the next reply, or `{ closed }` with the close code. */
  function answerTo(text) {
    socket.send(text);
    return new Promise((resolve) => {
      socket.on('message', () => frames.at(-1).type === 'reply' && resolve(frames.at(-1)));
      void closed.then((code) => resolve({ closed: code }));
    });
  }

  await once(socket, 'open');
  if (athlete) {
    send({ type: 'auth', token: athlete.token });
    await Promise.race([once(socket, 'message'), closed]);
    expect(frames[0]).toEqual({ type: 'ready' });
  }
  return { send, answerTo, all, heard, closed, close: () => (socket.close(), closed) };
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
