import { beforeAll, describe, expect, test } from 'vitest';

import { CASES, NAMES } from './support/nameCases';
import { serverForTests } from './support/testServer';

const server = serverForTests();
const search = (viewer, query) => viewer.get(`/search?${new URLSearchParams(query)}`);
const namesFound = async (viewer, query) => (await search(viewer, query)).body.items.map((item) => item.displayName);

describe('matching', () => {
  let viewer;
  const stored = (name) => name.replace(/ +/g, ' ');
  beforeAll(async () => {
    viewer = await server.athlete({ displayName: 'Viewer Wyx' });
    for (const displayName of NAMES) await server.athlete({ displayName });
  });

  test.each(CASES)('$type', async ({ type, first, finds, not, empty }) => {
    const names = await namesFound(viewer, { q: type });
    if (first) expect(names[0]).toBe(stored(first));
    if (finds) expect(names).toContain(stored(finds));
    if (not) expect(names).not.toContain(stored(not));
    if (empty) expect(names).toEqual([]);
  });
});
