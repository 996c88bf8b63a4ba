import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { version } from '../package.json';

const file = `server/test/fixtures/${version}.backup`;
const folder = mkdtempSync(join(tmpdir(), 'jiu-jitsu-'));
const run = (...args: string[]) =>
  execFileSync(process.execPath, ['dist/cli.js', ...args], {
    env: { ...process.env, DATA_DIR: folder, DATABASE_URL: '' },
    stdio: 'inherit',
  });

try {
  run('seed', '--athletes', '20');
  mkdirSync(dirname(file), { recursive: true });
  rmSync(file, { force: true });
  run('backup', file);
} finally {
  rmSync(folder, { recursive: true });
}
