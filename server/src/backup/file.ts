// A backup is gzipped JSON, one value a line: a header, the entries, and the SHA-256 of all before it.
import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream, existsSync, renameSync, rmSync } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';

import type { Migrations } from '../db/migrate';
import { OperatorError } from '../settings';

const FORMAT = 'jiu-jitsu-social backup';
const VERSION = 1;
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

export interface Header {
  createdAt: string;
  migrations: string[];
}

/** Values are in PostgreSQL's text form, which both engines read back exactly. */
export type Entry =
  { table: string; columns: string[]; rows: (string | null)[][] } | { sequences: Record<string, string> };

const isSystemError = (error: unknown): error is NodeJS.ErrnoException => error instanceof Error && 'syscall' in error;

/** The file appears whole or not at all, and only its owner may read it. */
export async function writeBackupFile(file: string, header: Header, entries: AsyncIterable<Entry>): Promise<void> {
  if (existsSync(file)) throw new OperatorError(`${file} exists already. Name a new file.`);

  async function* lines() {
    const hash = createHash('sha256');
    const hashed = (value: object) => {
      const line = JSON.stringify(value);
      hash.update(line);
      return `${line}\n`;
    };
    yield hashed({ format: FORMAT, version: VERSION, ...header });
    for await (const entry of entries) yield hashed(entry);
    yield `${JSON.stringify({ sha256: hash.digest('hex') })}\n`;
  }

  const draft = `${file}.${process.pid}.partial`;
  // The listener is gone when the signal is raised again, so the process then ends as it would have.
  const interrupt = (signal: NodeJS.Signals) => {
    rmSync(draft, { force: true });
    process.off(signal, interrupt).kill(process.pid, signal);
  };
  for (const signal of STOP_SIGNALS) process.on(signal, interrupt);
  try {
    await pipeline(lines, createGzip(), createWriteStream(draft, { mode: 0o600, flags: 'wx', flush: true }));
    renameSync(draft, file);
  } catch (error) {
    if (existsSync(draft)) rmSync(draft);
    throw isSystemError(error) ? new OperatorError(`The backup was not written: ${error.message}`) : error;
  } finally {
    for (const signal of STOP_SIGNALS) process.off(signal, interrupt);
  }
}

async function* linesOf(file: string): AsyncGenerator<string> {
  const text = createGunzip().setEncoding('utf8');
  // A failure of either stream reaches the loop below.
  pipeline(createReadStream(file), text).catch(() => {});
  let line = '';
  for await (const chunk of text as AsyncIterable<string>) {
    const [end, ...starts] = chunk.split('\n');
    line += end;
    for (const start of starts) {
      yield line;
      line = start;
    }
  }
  if (line) yield line;
}

/** Gives the header, then the entries. It throws at the very end if anything it gave was damaged. */
async function* readValues(file: string): AsyncGenerator<unknown> {
  const hash = createHash('sha256');
  let state: 'header' | 'entries' | 'ended' = 'header';
  try {
    for await (const line of linesOf(file)) {
      const value = JSON.parse(line) as { format?: string; version?: number; sha256?: string };
      if (state === 'ended') throw new Error('it goes on after its end');
      if (state === 'header') {
        if (value.format !== FORMAT) throw new Error('it has no header');
        if (value.version !== VERSION) throw fromNewerRelease(file, `format ${value.version}`);
      }
      state = value.sha256 ? 'ended' : 'entries';
      if (value.sha256 && value.sha256 !== hash.digest('hex')) throw new Error('its checksum does not match');
      if (value.sha256) continue;
      hash.update(line);
      yield value;
    }
    if (state !== 'ended') throw new Error('it is cut short');
  } catch (error) {
    if (error instanceof OperatorError) throw error;
    if (isSystemError(error)) throw new OperatorError(`The backup cannot be read: ${error.message}`);
    // A parser's message would quote the file.
    const cause = error instanceof SyntaxError ? 'a line is not JSON' : (error as Error).message;
    throw new OperatorError(`${file} is damaged, or is not a backup (${cause}). Nothing was changed.`);
  }
}

function fromNewerRelease(file: string, sign: string): OperatorError {
  return new OperatorError(`${file} is from a newer release (${sign}). Upgrade to restore it. Nothing was changed.`);
}

export async function openBackupFile(file: string, migrations: Migrations) {
  const values = readValues(file);
  const header = (await values.next()).value as Header;
  const unknown = header.migrations.find((name) => !Object.hasOwn(migrations, name));
  if (unknown) throw fromNewerRelease(file, `migration ${unknown}`);
  return { header, entries: values as AsyncGenerator<Entry> };
}

/** Reads the whole file, and throws if it is damaged or from a release that has more than `migrations`. */
export async function checkBackup(file: string, migrations: Migrations): Promise<void> {
  const { entries } = await openBackupFile(file, migrations);
  while (!(await entries.next()).done);
}
