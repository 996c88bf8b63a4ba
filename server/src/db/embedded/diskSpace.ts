import { statfsSync } from 'node:fs';

import { OperatorError } from '../../settings';

/** Room for a new 16 MB log file, and for the writes that are under way. */
const RESERVED_MB = 32;

export function hasRoomIn(folder: string): boolean {
  const { bavail, bsize, blocks } = statfsSync(folder);
  // Some file systems report no size at all.
  return blocks === 0 || bavail * bsize >= RESERVED_MB * 2 ** 20;
}

/** Its code is PostgreSQL's for a full disk, so requests are answered alike on both engines. */
export function diskFault(folder: string, cause: string): OperatorError {
  const message =
    `The disk of DATA_DIR (${folder}) is full or cannot be written to (${cause}). No saved data is lost. ` +
    `Even a backup has to write there, so free ${RESERVED_MB} MB, or copy the folder to another disk and set DATA_DIR.`;
  return Object.assign(new OperatorError(message), { code: '53100' });
}
