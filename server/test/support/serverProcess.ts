import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, onTestFinished } from 'vitest';

import { newId } from '../../src/db/ids';
import { apiClient } from './apiClient';
import { spawnServer } from './command';
import { PROFILE } from './testServer';

/** A folder that is removed when the test ends. */
export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'jiu-jitsu-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** The built server as a process of its own, on real time. `env` names its database. Killed when the test ends. */
export async function startServerProcess(env, nodeArgs) {
  const child = await spawnServer(env, nodeArgs);
  onTestFinished(() => child.kill());
  const api = apiClient(child.url);

  /** Asks for a code, and reads it from standard output. */
  async function requestCode(email) {
    const start = child.output.stdout.length;
    expect((await api.post('/auth/code', { email })).status).toBe(204);
    return child.printed((text) => /^\d{6}/.exec(text.slice(start).split(`code for ${email}: `)[1] ?? '')?.[0]);
  }

  async function signIn(email = `${newId()}@example.com`) {
    const { status, body } = await api.post('/auth/verify', { email, code: await requestCode(email) });
    expect(status, JSON.stringify(body)).toBe(200);
    return { ...apiClient(child.url, body.token), id: body.accountId, email };
  }

  async function athlete(profile = {}) {
    const client = await signIn();
    const { status, body } = await client.put('/me', { ...PROFILE, ...profile });
    expect(status, JSON.stringify(body)).toBe(200);
    return { ...client, profile: body };
  }

  /** Someone who signed in at another server on the same database, as a client of this one. */
  const as = (client) => ({ ...client, ...apiClient(child.url, client.token) });

  return { ...child, api, requestCode, signIn, athlete, as };
}
