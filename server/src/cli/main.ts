#!/usr/bin/env node
import { parseArgs } from 'node:util';

import { version } from '../../../package.json';
import { OperatorError, readSettings } from '../settings';
import { COMMANDS } from './commands';
import { HELP, usageOf } from './help';

async function run(args: string[]): Promise<void> {
  if (args[0] === 'help' || args.includes('--help') || args.includes('-h')) return console.log(HELP);
  if (args[0] === '--version') return console.log(version);

  const [name = 'serve', ...rest] = args;
  const command = Object.hasOwn(COMMANDS, name) ? COMMANDS[name] : undefined;
  if (!command) throw new OperatorError(`Unknown command "${name}". See jiu-jitsu-social --help.`);

  const options = Object.fromEntries(command.options?.map((option) => [option, { type: 'string' as const }]) ?? []);
  const { positionals, values } = parseArgs({ args: rest, options, allowPositionals: true, strict: false });
  const isKnownOption = ([option, value]: [string, unknown]) => option in options && typeof value === 'string';
  if (positionals.length !== (command.argument ? 1 : 0) || !Object.entries(values).every(isKnownOption)) {
    throw new OperatorError(`Usage: jiu-jitsu-social ${usageOf(name)}`);
  }
  await command.run(readSettings(process.env), positionals[0] ?? '', values as Record<string, string>);
}

// A reader that goes away, such as `head`, must not end the process.
process.stdout.on('error', () => {});

try {
  await run(process.argv.slice(2));
} catch (error) {
  // The stack only: a database error's other fields can hold a whole row.
  console.error(error instanceof OperatorError ? error.message : (error as Error).stack);
  process.exitCode = 1;
}
