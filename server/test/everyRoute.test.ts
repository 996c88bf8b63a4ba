import { MINUTE_MS } from '@jiu-jitsu/domain/calendar';
import { LIMITS } from '@jiu-jitsu/domain/limits';
import { CLOSE_CODES } from '@jiu-jitsu/domain/realtime';
import { beforeAll, describe, expect, test, vi } from 'vitest';

import { notFound } from '../src/http/errors';
import { recordFromAccount } from '../src/members/records';
import { Random } from '../src/seed/random';
import { EXAMPLES } from './routes';
import { operationsOf, pathOf } from './routes/example';
import { malformations, spoilers, toJson } from './routes/malformed';
import { createScene, made, newcomer, PERSON, PRIVATE_TEXT, ROSTER_TEXT } from './routes/scene';
import { apiClient } from './support/apiClient';
import { chatBetween, openSocket } from './support/socket';
import { serverForTests } from './support/testServer';

// The OpenAPI document calls a cursor a string. This learns what each route expects inside it.
const cursors = vi.hoisted(() => ({ lastSchema: undefined }));
vi.mock('../src/http/paging', async (original) => {
  const real = await original();
  function keysetPaging(schema, size) {
    const paging = real.keysetPaging(schema, size);
    return { ...paging, read: (cursor) => ((cursors.lastSchema = schema), paging.read(cursor)) };
  }
  return { ...real, keysetPaging };
});

const START = Date.parse('2027-01-06T15:00:00Z');
const STRANGER = { displayName: 'Someone Else', birthDate: '1980-01-01', location: { lat: -23.56, lng: -46.65 } };

const server = serverForTests();
const host = {
  get services() {
    return server.services;
  },
  now: server.clock.now,
  client: (token) => apiClient(server.url, token),
};

let operations;
beforeAll(async () => void (operations = operationsOf((await server.api.get('/openapi.json')).body)));

/** In process, and with no client in between that would tidy a bad request. */
async function send(route, request, { token }) {
  const { body, bytes, headers } = request;
  const isJson = bytes !== undefined || (body !== undefined && !(body instanceof FormData));
  const reply = await server.app.inject({
    method: route.split(' ')[0],
    url: `/api/v1${pathOf(route, request)}`,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(isJson && { 'content-type': 'application/json' }),
      ...headers,
    },
    payload: bytes ?? (isJson ? toJson(body) : body),
  });
  return { status: reply.statusCode, text: reply.body };
}

/** A reply may repeat what its own request said. */
function expectNoneOf(secrets, { text }, request) {
  const said = JSON.stringify([request.params, request.query, request.body]);
  expect(secrets.filter((secret) => text.includes(secret) && !said.includes(secret))).toEqual([]);
}

/** Four people at the academy, or at the class's academy. Staff have written a note about each who has a record. */
async function peopleOfEachRole(id) {
  const weekly = await server.db.selectFrom('classes').select('academyId').where('id', '=', id).executeTakeFirst();
  const people = { visitor: await newcomer(host, STRANGER) };
  for (const [role, standing] of Object.entries({
    former: { status: 'left' },
    member: { status: 'active', isAccepted: true },
    coach: { status: 'active', isAccepted: true, role: 'coach' },
  })) {
    people[role] = await newcomer(host, STRANGER);
    const record = recordFromAccount(weekly?.academyId ?? id, people[role]);
    await server.db
      .insertInto('members')
      .values({ ...record, ...standing, note: ROSTER_TEXT })
      .execute();
  }
  return people;
}

test('every route in the OpenAPI document has an example in server/test/routes', () => {
  expect(Object.keys(EXAMPLES).sort()).toEqual(Object.keys(operations).sort());
});

describe.each(Object.entries(EXAMPLES))('%s', (route, { audience, make }) => {
  test('answers the signed out, strangers and the blocked with no more than is theirs', async () => {
    server.clock.set(START);
    const scene = await createScene(host);
    const { owner, partner } = scene;
    const request = await make(scene);
    expect(operations[route].security).toHaveLength(audience === 'public' ? 0 : 1);

    if (audience !== 'public') {
      for (const token of [undefined, 'unknown']) expect((await send(route, request, { token })).status).toBe(401);
      expect((await send(route, request, await newcomer(host, null))).status).toBeLessThan(500);

      const [stranger, blocked] = [await newcomer(host, STRANGER), await newcomer(host, STRANGER)];
      for (const blocker of [owner, partner]) await made(blocker.put(`/blocks/${blocked.id}`));
      const [toBlocked, toStranger] = [await send(route, request, blocked), await send(route, request, stranger)];

      const { lat, lng } = PERSON.location;
      const secrets = [owner.email, partner.email, PERSON.birthDate, `${lat}`, `${lng}`, PRIVATE_TEXT, ROSTER_TEXT];
      expectNoneOf(secrets, toStranger, request);
      expectNoneOf([...secrets, owner.id, partner.id], toBlocked, request);

      const refused = { status: 404, text: JSON.stringify({ error: notFound().detail }) };
      if (audience === 'owner') expect([403, 404], toStranger.text).toContain(toStranger.status);
      else expect(toStranger.status, toStranger.text).toBeLessThan(300);
      if (audience === 'owner') expect(toBlocked).toEqual(toStranger);
      else if (audience === 'unblocked') expect(toBlocked).toEqual(refused);
      else expect(toBlocked.status, toBlocked.text).toBeLessThan(300);
    }

    const own = await send(route, request, audience === 'public' ? {} : (request.by ?? owner));
    expect(own.status, own.text).toBeLessThan(300);
    if (!request.by) expectNoneOf([partner.email], own, request);
  });

  test.runIf(/ \/(academies|classes)\/\{id\}/.test(route) && audience !== 'public')(
    'gives a visitor, a former member, a member and a coach only what their role allows',
    async () => {
      server.clock.set(START);
      const scene = await createScene(host);
      const request = await make(scene);
      const people = await peopleOfEachRole(request.params.id);
      // A route's summary says whom it is for, and this holds it to its word.
      const { summary } = operations[route];
      const allowed = /Staff only/.test(summary)
        ? ['coach']
        : /you are a member/.test(summary)
          ? ['member', 'coach']
          : [];

      for (const [role, person] of Object.entries(people)) {
        const reply = await send(route, request, person);
        const said = `${role}: ${reply.text}`;
        if (audience !== 'owner' || allowed.includes(role)) expect(reply.status, said).toBeLessThan(300);
        else expect([403, 404], said).toContain(reply.status);
        if (role !== 'coach' || !/Staff only/.test(summary)) expectNoneOf([ROSTER_TEXT], reply, request);
      }
    },
  );

  test('never fails on malformed input', async () => {
    server.clock.set(START + MINUTE_MS);
    let scene = await createScene(host);
    let valid = await make(scene);
    cursors.lastSchema = undefined;
    if (route.startsWith('GET')) await send(route, valid, valid.by ?? scene.owner);

    const failures = [];
    let accepted = 0;
    for (const { label, apply } of malformations(route, operations[route], cursors.lastSchema, new Random(10))) {
      const { status, text } = await send(route, apply(valid), valid.by ?? scene.owner);
      const code = status >= 400 ? JSON.parse(text).error?.code : 'accepted';
      // Past a limit, the input would never be looked at.
      if (status >= 500 || !code || code.startsWith('too_many_')) failures.push(`${label}: ${status} ${code}`);
      if (status >= 300 || route.startsWith('GET')) continue;
      // An accepted write may have used up its record, and several may reach one athlete's limit.
      if (++accepted % 8 === 0) scene = await createScene(host);
      valid = await make(scene);
    }
    expect(failures).toEqual([]);
  });
});

describe('the socket', () => {
  test('answers a malformed frame with a refusal, or closes with the code for one', async () => {
    const { rita, threadId } = await chatBetween(server, server.clock.now());
    const text = { type: 'string' };
    const schema = { type: 'object', properties: { type: text, key: text, threadId: text, id: text, body: text } };
    const valid = { type: 'message:send', threadId, body: 'Oss' };
    const frames = spoilers(schema, new Random(10)).map(({ spoil }) => toJson(spoil(valid)));

    const failures = [];
    for (const frame of [...frames, '', '{"type":', '[]', '{"type":"constructor"}']) {
      const socket = await openSocket(server.url, rita);
      const { status, closed } = await socket.answerTo(frame);
      if (!(status < 500) && closed !== CLOSE_CODES.badFrame)
        failures.push(`${frame.slice(0, 80)}: ${status ?? closed}`);
      await socket.close();
    }
    expect(failures).toEqual([]);
  });

  test('closes on an oversize frame, and on anything but an athlete’s token first', async () => {
    const signedIn = await openSocket(server.url, await newcomer(host));
    expect(await signedIn.answerTo('x'.repeat(LIMITS.jsonBytes + 1))).toEqual({ closed: 1009 });

    const notOnboarded = await newcomer(host, null);
    const firstFrames = [
      { type: 'ping' },
      ...[undefined, 'unknown', notOnboarded.token].map((token) => ({ type: 'auth', token })),
    ];
    for (const frame of firstFrames) {
      const socket = await openSocket(server.url, null);
      expect(await socket.answerTo(JSON.stringify(frame))).toEqual({ closed: CLOSE_CODES.signedOut });
    }
  });
});
