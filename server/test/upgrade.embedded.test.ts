import { describe, expect, test } from 'vitest';

import { RELEASES, upgradedFrom } from './support/releases';

/** Names of places are not stored: they come from the bundled list. */
const NOT_STORED = new Set(['regionLabel', 'regions', 'nextCursor']);

/** The places where `now` lacks or contradicts something in `before`. It may hold more, in any order. */
function losses(before, now, place) {
  if (before === null || typeof before !== 'object') {
    return before === now ? [] : [`${place}: ${JSON.stringify(before)} became ${JSON.stringify(now)}`];
  }
  if (now === null || typeof now !== 'object') return [`${place} is gone`];
  return Object.entries(before).flatMap(([key, value]) => {
    if (NOT_STORED.has(key)) return [];
    const kept = Array.isArray(now) && value?.id ? now.find(({ id }) => id === value.id) : now[key];
    return losses(value, kept, `${place} ${key}`);
  });
}

async function allPages(client, address) {
  const { body } = await client.get(address);
  for (let page = body, left = 3; page.nextCursor && left > 0; left--) {
    const cursor = encodeURIComponent(page.nextCursor);
    page = (await client.get(`${address}${address.includes('?') ? '&' : '?'}cursor=${cursor}`)).body;
    body.items.push(...page.items);
  }
  return body;
}

/** Every route, parameter and field that an OpenAPI document names, and apart from those what a request must give. */
function surfaceOf({ paths }) {
  const [names, required] = [[], []];
  function walk(schema, place, isInput) {
    for (const variant of schema?.anyOf ?? []) walk(variant, place, isInput);
    if (schema?.items) walk(schema.items, place, isInput);
    for (const [name, field] of Object.entries(schema?.properties ?? {})) {
      names.push(`${place} ${name}`);
      if (isInput && schema.required?.includes(name)) required.push({ place, name });
      walk(field, `${place} ${name}`, isInput);
    }
  }
  for (const [path, operations] of Object.entries(paths)) {
    for (const [method, { parameters = [], requestBody, responses }] of Object.entries(operations)) {
      const route = `${method} ${path.replace(/{\w+}/g, '{}')}`;
      names.push(route);
      for (const { name, required: isRequired } of parameters.filter((each) => each.in === 'query')) {
        names.push(`${route} ?${name}`);
        if (isRequired) required.push({ place: route, name: `?${name}` });
      }
      if (requestBody) names.push(`${route} body`);
      walk(requestBody?.content['application/json']?.schema, `${route} body`, true);
      for (const [status, { content }] of Object.entries(responses)) {
        names.push(`${route} ${status}`);
        walk(content?.['application/json'].schema, `${route} ${status}`, false);
      }
    }
  }
  return { names, required };
}

describe.each(RELEASES)('after an upgrade from %s', (release) => {
  const { server, owner, replies, openapi, queue } = upgradedFrom(release);

  test('the data folder opens, and its owner reads all that they read before', async () => {
    const lost = [];
    for (const [address, before] of Object.entries(replies)) {
      lost.push(...losses(before, await allPages(owner(), address), address));
    }
    // A blocked member stays on the list of fees, but their account's city is no longer shown there.
    expect(lost.filter((loss) => !/fees\S* items 1 member region: .* became ""$/.test(loss))).toEqual([]);
    expect((await fetch(new URL(replies['/me'].photoUrl, server.url))).status).toBe(200);
  });

  test('the API keeps every route and field, and requires nothing new of them', async () => {
    const [before, now] = [surfaceOf(openapi), surfaceOf((await server.api.get('/openapi.json')).body)];
    expect(before.names.filter((name) => !now.names.includes(name))).toEqual([]);
    const ofOldRequests = now.required.filter(({ place }) => before.names.includes(place));
    expect(before.required).toEqual(expect.arrayContaining(ofOldRequests));
  });

  test('every write in a device’s queue is accepted', async () => {
    const refused = [];
    for (const { kind, key, request } of queue) {
      const send = owner()[request.method.toLowerCase()];
      const { status, body } = await send(request.url, request.data, { 'idempotency-key': key });
      if (status >= 300) refused.push({ kind, ...body });
    }
    expect(queue.length).toBeGreaterThan(20);
    expect(refused).toEqual([]);
  });
});
