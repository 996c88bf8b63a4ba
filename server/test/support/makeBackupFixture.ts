import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { version } from '../../../package.json';
import { apiClient } from './apiClient';
import { runCommand, spawnServer } from './command';
import { photoForm } from './photo';

const file = `server/test/fixtures/${version}.backup`;
const env = { DATA_DIR: mkdtempSync(join(tmpdir(), 'jiu-jitsu-')) };

async function run(...args) {
  const { code, stderr } = await runCommand(args, env);
  if (code !== 0) throw new Error(stderr);
}

/** The seed makes no photos. */
async function givePhotoTo(email) {
  const server = await spawnServer(env);
  await apiClient(server.url).post('/auth/code', { email });
  const code = await server.printed((text) => /: (\d{6})$/m.exec(text)?.[1]);
  const athlete = apiClient(server.url, (await apiClient(server.url).post('/auth/verify', { email, code })).body.token);
  await athlete.patch('/me', { photoId: (await athlete.post('/photos', await photoForm())).body.id });
  await athlete.post('/auth/sign-out');
  await server.kill('SIGTERM');
}

try {
  await run('seed', '--athletes', '20');
  await givePhotoTo('athlete1@example.com');
  rmSync(file, { force: true });
  await run('backup', file);
} finally {
  rmSync(env.DATA_DIR, { recursive: true });
}
