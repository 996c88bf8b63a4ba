import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import { MEMBER_LIMITS } from '@jiu-jitsu/domain/members';
import type { ErrorDetail } from '@jiu-jitsu/domain/schemas/common';

import { ApiError } from '../../http/errors';
import { createQueues } from '../../http/waiting';
import { builtFile } from '../../paths';

/** A row that is not empty, with the number that a spreadsheet shows beside it. */
export interface SheetRow {
  number: number;
  cells: string[];
}

export type SheetAnswer = { rows: SheetRow[] } | { refused: ErrorDetail };

/** How many rows of titles may stand above the headings. */
export const TITLE_ROWS = 20;
export const UNPACKED_MB = 20;
const HEAP_MB = 128;
const READING_MS = 15_000;

export function refusal(code: string, message: string, limit?: number): ApiError {
  return new ApiError(422, code, message, limit ? { values: { limit } } : {});
}
export const unreadable = () => refusal('unreadable_file', 'This is not a CSV or .xlsx file. Save it as one of those.');
export const workbookTooLarge = () =>
  refusal(
    'workbook_too_large',
    `A workbook may unpack to ${UNPACKED_MB} MB. Copy the roster into a new one.`,
    UNPACKED_MB,
  );
export const tooManyRows = (limit = MEMBER_LIMITS.fileRows) =>
  refusal('too_many_rows', `A roster file may have ${limit} rows.`, limit);

export const isWorkbook = (bytes: Buffer) => bytes.subarray(0, 4).toString('latin1') === 'PK\x03\x04';

// A small file can be costly: one stray cell far down a sheet makes the reader fill in all the cells before it.
async function readInWorker(bytes: Buffer): Promise<SheetAnswer> {
  const worker = new Worker(builtFile('sheet-worker.js'), {
    workerData: bytes,
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: HEAP_MB },
  });
  try {
    return (await once(worker, 'message', { signal: AbortSignal.timeout(READING_MS) }))[0] as SheetAnswer;
  } catch (error) {
    const { code } = error as { code?: string };
    if (code !== 'ERR_WORKER_OUT_OF_MEMORY' && code !== 'ABORT_ERR') throw error;
    throw isWorkbook(bytes) ? workbookTooLarge() : unreadable();
  } finally {
    await worker.terminate();
  }
}

const inTurn = createQueues(2, 2 * READING_MS);

/** The rows of pasted cells, of a CSV file, or of a workbook's first sheet. */
export async function readSheet(bytes: Buffer): Promise<SheetRow[]> {
  const answer = await inTurn('sheets', () => readInWorker(bytes));
  if ('rows' in answer) return answer.rows;
  const { code, message, values } = answer.refused;
  throw new ApiError(422, code, message, { values });
}
