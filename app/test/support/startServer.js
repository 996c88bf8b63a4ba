const { spawn } = require('node:child_process');
const { mkdtempSync, openSync, readFileSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');
const { setTimeout: sleep } = require('node:timers/promises');

/** The screens are tested against the real server. It prints its address and the sign-in codes to a file. */
module.exports = async function startServer({ rootDir }) {
  const folder = mkdtempSync(join(tmpdir(), 'jiu-jitsu-jest-'));
  const output = join(folder, 'output');
  const child = spawn(process.execPath, [join(rootDir, '../dist/cli.js')], {
    env: { PORT: '0', DATA_DIR: folder, TRUST_PROXY: '1' },
    stdio: ['ignore', openSync(output, 'a'), 'inherit'],
  });
  globalThis.testServer = { child, folder };

  let url;
  while (!(url = /http:\S+/.exec(readFileSync(output, 'utf8'))?.[0])) {
    if (child.exitCode !== null) throw new Error('The server did not start');
    await sleep(100);
  }
  Object.assign(process.env, { EXPO_PUBLIC_API_URL: url, SERVER_OUTPUT: output });
};
