// A release's folder in fixtures/ holds what that release wrote for one made-up academy owner.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';

import { afterAll, beforeAll } from 'vitest';

import { apiClient } from './apiClient';
import { serverForTests } from './testServer';

const FIXTURES = join(import.meta.dirname, '../fixtures');

export const RELEASES = readdirSync(FIXTURES).filter((name) => /^[\d.]+$/.test(name));

/** Today's server on the release's data folder, at the moment when that was written. */
export function upgradedFrom(release) {
  const bytesOf = (name) => readFileSync(join(FIXTURES, release, name));
  const read = (name) => JSON.parse(gunzipSync(bytesOf(`${name}.json.gz`)).toString());
  const { now, token, replies } = read('replies');
  const { screens, storage } = read('device');

  const dataDir = mkdtempSync(join(tmpdir(), 'jiu-jitsu-'));
  beforeAll(
    () => void execFileSync('tar', ['-x', '-C', dataDir], { input: brotliDecompressSync(bytesOf('data.tar.br')) }),
  );
  afterAll(() => rmSync(dataDir, { recursive: true }));
  const server = serverForTests({ now, dataDir });

  return {
    server,
    /** The owner, with the token that the release gave them. */
    owner: () => apiClient(server.url, token),
    /** By address, what the release answered the owner. */
    replies,
    openapi: read('openapi'),
    /** The owner's browser storage, with the cache of these `screens` and a queue of unsent writes. */
    storage,
    screens,
    queue: Object.keys(storage)
      .filter((key) => key.startsWith('outbox/'))
      .sort()
      .map((key) => JSON.parse(storage[key])),
  };
}
