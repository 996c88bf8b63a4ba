import { once } from 'node:events';
import { existsSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { readSettings } from '../src/settings';
import { runCommand } from './support/command';
import { freePort } from './support/postgresCluster';
import { scratchFolder, startServerProcess } from './support/serverProcess';

/** One line that names the cause, and no stack. */
function expectRefusal({ code, stderr }, cause) {
  expect({ code, lines: stderr.trim().split('\n') }).toEqual({ code: 1, lines: [expect.stringMatching(cause)] });
}

test.each([
  ['PORT', 'eighty'],
  ['PORT', '65536'],
  ['DATABASE_URL', 'mysql://user:hunter2@127.0.0.1/db'],
  ['SMTP_URL', 'user:hunter2@127.0.0.1'],
  ['SMTP_URL', 'smtp://user:hunter2@127.0.0.1:port'],
  ['MAIL_FROM', 'nobody'],
  ['PUBLIC_URL', 'mats.example.com'],
  ['PUBLIC_URL', 'https://user:hunter2@mats.example.com/app'],
  ['MAIL_FROM', 'a@example.com\r\nBcc: b@example.com'],
  ['TRUST_PROXY', 'yes'],
  ['TRUST_PROXY', '127.0.0.1/33'],
])('%s=%j is refused by name, without its password', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name} must (?!.*hunter2)`));
});

test('settings are read as people write them', () => {
  expect(
    readSettings({ PORT: ' 8080 ', MAIL_FROM: 'Mat Club <oss@example.com>', TRUST_PROXY: 'Loopback, 127.0.0.0/8' }),
  ).toMatchObject({ port: 8080, mailFrom: 'Mat Club <oss@example.com>', trustProxy: 'loopback, 127.0.0.0/8' });
});

test('help and mistakes are answered before any database is made', async () => {
  const folder = scratchFolder();
  const DATA_DIR = join(folder, 'data');
  const file = join(folder, 'file');
  writeFileSync(file, 'not a backup');

  const help = await runCommand(['--help'], { DATA_DIR, PORT: 'wrong' });
  expect(help).toMatchObject({ code: 0, stdout: expect.stringMatching(/backup FILE[^]*DATABASE_URL/) });

  const mistakes = [
    [['sreve'], {}, /Unknown command "sreve"/],
    [['seed', '--athlets', '5'], {}, /seed \[--athletes N\]/],
    [['seed', '--athletes', 'many'], {}, /--athletes must be a whole number/],
    [['backup', join(folder, 'backup')], {}, /no database in DATA_DIR/],
    [['restore', file], {}, /damaged, or is not a backup/],
    [[], { NODE_ENV: 'production' }, /SMTP_URL must be set/],
    [[], { DATA_DIR: file }, /DATA_DIR must be a folder/],
    [[], { DATABASE_URL: `postgres://u:hunter2@127.0.0.1:${await freePort()}/db` }, /DATABASE_URL(?!.*hunter2)/],
  ];
  for (const [args, env, cause] of mistakes) expectRefusal(await runCommand(args, { DATA_DIR, ...env }), cause);
  expect(existsSync(DATA_DIR)).toBe(false);
});

test('SIGTERM finishes a request under way, and the log holds no token or position', async () => {
  const env = { DATA_DIR: scratchFolder() };
  const server = await startServerProcess(env);
  const rita = await server.athlete();
  expect(server.output.stdout).toMatch(/^Serving on http:\/\/127\.0\.0\.1:\d+\n/);
  expectRefusal(await runCommand(['reports'], env), /Stop the server first/);
  await rita.get('/map?west=-46.71234&south=-23.6&east=oops&north=-23.5');

  const slow = request(`${server.url}/api/v1/me`, {
    method: 'PATCH',
    headers: { authorization: `Bearer ${rita.token}`, 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(slow, 'continue');
  const ending = server.kill('SIGTERM');
  await expect.poll(() => server.api.get('/health').then(({ status }) => status, String)).not.toBe(200);
  slow.end(JSON.stringify({ location: { lat: -23.51234, lng: -46.71234 } }));
  const [response] = await once(slow, 'response');
  expect(response.resume().statusCode).toBe(200);

  const { code, stdout, stderr } = await ending;
  expect(code).toBe(0);
  for (const secret of [rita.token, '46.71']) expect(stdout + stderr).not.toContain(secret);
});
