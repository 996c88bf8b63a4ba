import { closeSync, mkdirSync, openSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import { OperatorError } from '../../settings';

const { tryLock } = createRequire(import.meta.url)('fs-native-extensions') as { tryLock(descriptor: number): boolean };

function openLockFile(folder: string): number {
  try {
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    return openSync(join(folder, 'lock'), 'a');
  } catch (error) {
    throw new OperatorError(`DATA_DIR must be a folder that can be written to: ${(error as Error).message}`);
  }
}

/** Two engines on one folder lose writes silently. The system releases this lock if the process dies. */
export function lockFolder(folder: string): () => void {
  const descriptor = openLockFile(folder);
  if (tryLock(descriptor)) return () => closeSync(descriptor);
  closeSync(descriptor);
  throw new OperatorError(`The embedded database in ${folder} is in use. Stop the server first, then try again.`);
}
