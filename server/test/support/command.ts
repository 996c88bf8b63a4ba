import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { builtFile } from '../../src/paths';

const SETTINGS = /^(PORT|HOST|DATA_DIR|DATABASE_URL|SMTP_URL|MAIL_FROM|PUBLIC_URL|TRUST_PROXY|NODE_ENV)$/;
const running = new Set();
process.once('exit', () => running.forEach((child) => child.kill('SIGKILL')));

/** Starts the built command. Its settings come from `env` alone, never from the caller's shell. */
export function spawnCommand(args, env, nodeArgs = [], file = builtFile('cli.js')) {
  const inherited = Object.entries(process.env).filter(([name]) => !SETTINGS.test(name));
  const child = spawn(process.execPath, [...nodeArgs, file, ...args], {
    env: { ...Object.fromEntries(inherited), PORT: '0', ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  running.add(child);
  const output = { stdout: '', stderr: '' };
  for (const name of ['stdout', 'stderr']) child[name].setEncoding('utf8').on('data', (text) => (output[name] += text));
  const ended = once(child, 'close').then(([code, signal]) => {
    running.delete(child);
    return { code, signal, ...output };
  });

  return {
    pid: child.pid,
    output,
    ended,
    /** Resolves with how the process ended. */
    kill(signal = 'SIGKILL') {
      child.kill(signal);
      return ended;
    },
    /** Waits until `find` makes something of standard output. */
    async printed(find) {
      for (;;) {
        const found = find(output.stdout);
        if (found) return found;
        if (!running.has(child)) throw new Error(`The command ended early:\n${output.stdout}${output.stderr}`);
        await Promise.race([once(child.stdout, 'data'), ended]);
      }
    },
  };
}

/** Runs a command to its end, and gives `{ code, stdout, stderr }`. */
export const runCommand = (args, env) => spawnCommand(args, env).ended;

export async function spawnServer(env, nodeArgs, file) {
  const command = spawnCommand([], env, nodeArgs, file);
  return { ...command, url: await command.printed((text) => /(http:\/\/\S+)\s/.exec(text)?.[1]) };
}
