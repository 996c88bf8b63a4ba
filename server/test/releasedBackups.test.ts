// Each release leaves a small backup in fixtures/, which every later release must restore:
//   npm run fixture:backup
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { expect, inject, test } from 'vitest';

import { runCommand } from './support/command';
import { createDatabase } from './support/postgresCluster';
import { scratchFolder, startServerProcess } from './support/serverProcess';

const FIXTURES = join(import.meta.dirname, 'fixtures');
const backups = readdirSync(FIXTURES).filter((name) => name.endsWith('.backup'));

function rowsOf(file, table) {
  const entries = gunzipSync(readFileSync(file))
    .toString()
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  return entries
    .filter((entry) => entry.table === table)
    .flatMap(({ columns, rows }) => rows.map((row) => Object.fromEntries(columns.map((name, at) => [name, row[at]]))));
}

test.each(backups)('%s restores, and its people find what they had', async (name) => {
  const file = join(FIXTURES, name);
  const clusterUrl = inject('clusterUrl');
  const env = clusterUrl ? { DATABASE_URL: await createDatabase(clusterUrl) } : { DATA_DIR: scratchFolder() };
  expect(await runCommand(['restore', file], env)).toMatchObject({ code: 0 });

  const server = await startServerProcess(env);
  const first = await server.signIn('athlete1@example.com');
  const { display_name: displayName, belt } = rowsOf(file, 'athletes').find(({ id }) => id === first.id);
  const { body: profile } = await first.get('/me');
  expect(profile).toMatchObject({ displayName, belt });

  const photo = await fetch(new URL(profile.photoUrl, server.url));
  expect(`\\x${Buffer.from(await photo.arrayBuffer()).toString('hex')}`).toBe(rowsOf(file, 'photos')[0].large);

  const session = rowsOf(file, 'training_sessions').find((row) => row.athlete_id === first.id);
  expect((await first.get(`/training-sessions/${session.id}`)).body).toMatchObject({
    date: session.date,
    notes: session.notes,
  });

  const invite = rowsOf(file, 'meetups').find((row) => row.kind === 'invite' && row.to_id === first.id);
  expect((await first.get(`/invites/${invite.id}`)).body).toMatchObject({ fromId: invite.from_id, note: invite.note });
});
