import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const NOT_SOURCE = /^(\..*|node_modules|test|ios|android|.*\.tsbuildinfo)$/;

function filesUnder(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => !NOT_SOURCE.test(name))
    .flatMap((name) => filesUnder(join(path, name)));
}

/** Runs `build` unless its last finished run saw the same `sources`. */
export async function whenStale(name: string, sources: string[], build: () => void | Promise<void>): Promise<void> {
  const hash = createHash('sha256');
  for (const file of sources.flatMap(filesUnder)) hash.update(file).update(readFileSync(file));
  const fingerprint = hash.digest('hex');

  const stamp = `dist/.${name}.stamp`;
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return;
  mkdirSync('dist', { recursive: true });
  rmSync(stamp, { force: true });
  await build();
  writeFileSync(stamp, fingerprint);
}
