import { createRequire } from 'node:module';
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import { MEMBER_LIMITS } from '@jiu-jitsu/domain/members';
import chardet from 'chardet';
import { unzipSync } from 'fflate';
import iconv from 'iconv-lite';
import pLimit from 'p-limit';
import Papa from 'papaparse';

import { unescapeCell } from '../../csv';
import { ApiError } from '../../http/errors';

/** A row that is not empty, with the number that a spreadsheet shows beside it. */
export interface SheetRow {
  number: number;
  cells: string[];
}

/** How many rows of titles may stand above the headings. */
export const TITLE_ROWS = 20;
const UNPACKED_MB = 30;
const WORKBOOK_HEAP_MB = 192;
const WORKBOOK_MS = 8000;
const ENCODING_SAMPLE_BYTES = 32 * 1024;

function refusal(code: string, message: string, limit?: number): ApiError {
  return new ApiError(422, code, message, limit ? { values: { limit } } : {});
}
export const unreadable = () => refusal('unreadable_file', 'This is not a CSV or .xlsx file. Save it as one of those.');
const workbookTooLarge = () =>
  refusal(
    'workbook_too_large',
    `A workbook may unpack to ${UNPACKED_MB} MB. Copy the roster into a new one.`,
    UNPACKED_MB,
  );
export const tooManyRows = (limit = MEMBER_LIMITS.fileRows) =>
  refusal('too_many_rows', `A roster file may have ${limit} rows.`, limit);

function addRow(rows: SheetRow[], number: number, cells: string[]): void {
  const width = cells.findLastIndex((cell) => cell.trim() !== '') + 1;
  if (width === 0) return;
  const limit = MEMBER_LIMITS.fileColumns;
  if (width > limit) throw refusal('too_many_columns', `A roster file may have ${limit} columns.`, limit);
  if (rows.length > MEMBER_LIMITS.fileRows + TITLE_ROWS) throw tooManyRows();
  rows.push({ number, cells: cells.slice(0, width).map((cell) => unescapeCell(cell.trim())) });
}

function readText(bytes: Buffer): SheetRow[] {
  // Plain ASCII says nothing about an encoding, so the sample starts near the first byte that does.
  const start = Math.max(0, bytes.findIndex((byte) => byte > 127) - 1024);
  const encoding = chardet.detect(bytes.subarray(start, start + ENCODING_SAMPLE_BYTES)) ?? '';
  const text = iconv.encodingExists(encoding) ? iconv.decode(bytes, encoding) : null;
  if (text === null || text.includes('\0')) throw unreadable();

  const csv = text.replace(/\r\n?/g, '\n');
  const { delimiter } = Papa.parse(csv.slice(0, ENCODING_SAMPLE_BYTES), { skipEmptyLines: 'greedy', preview: 1 }).meta;
  const rows: SheetRow[] = [];
  let row = 0;
  Papa.parse<string[]>(csv, {
    delimiter,
    step({ data, errors }) {
      row += 1;
      if (errors.some(({ code }) => code === 'MissingQuotes')) {
        throw new ApiError(422, 'unclosed_quote', `Row ${row} opens a quote and never closes it.`, { values: { row } });
      }
      addRow(rows, row, data);
    },
  });
  return rows;
}

// One stray cell far down a sheet makes the reader fill in all before it, so it runs where its memory and time end.
const WORKBOOK_READER = `
  const { parentPort, workerData: { library, bytes } } = require('node:worker_threads');
  const text = (cell) => (cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? ''));
  require(library).readSheet(bytes).then((sheet) => {
    const rows = sheet.flatMap((cells, at) => (cells.length > 0 ? [{ number: at + 1, cells: cells.map(text) }] : []));
    parentPort.postMessage(rows.filter(({ cells }) => cells.some(Boolean)));
  });`;
const oneAtATime = pLimit(1);

function requireSmallEnough(bytes: Buffer): void {
  let unpacked = 0;
  try {
    unzipSync(bytes, {
      filter: ({ name, originalSize }) => ((unpacked += /\.(xml|rels)$/.test(name) ? originalSize : 0), false),
    });
  } catch {
    throw unreadable();
  }
  if (unpacked > UNPACKED_MB * 1024 * 1024) throw workbookTooLarge();
}

async function readWorkbook(bytes: Buffer): Promise<SheetRow[]> {
  const library = createRequire(import.meta.url).resolve('read-excel-file/universal');
  const worker = new Worker(WORKBOOK_READER, {
    eval: true,
    execArgv: [],
    workerData: { library, bytes: new Uint8Array(bytes).buffer },
    resourceLimits: { maxOldGenerationSizeMb: WORKBOOK_HEAP_MB },
  });
  let found: SheetRow[];
  try {
    [found] = (await once(worker, 'message', { signal: AbortSignal.timeout(WORKBOOK_MS) })) as [SheetRow[]];
  } catch (error) {
    const { code } = error as { code?: string };
    throw code === 'ERR_WORKER_OUT_OF_MEMORY' || code === 'ABORT_ERR' ? workbookTooLarge() : unreadable();
  } finally {
    await worker.terminate();
  }
  const rows: SheetRow[] = [];
  for (const { number, cells } of found) addRow(rows, number, cells);
  return rows;
}

/** The rows of pasted cells, of a CSV file, or of a workbook's first sheet. */
export async function readSheet(bytes: Buffer): Promise<SheetRow[]> {
  const isZip = bytes.subarray(0, 4).toString('latin1') === 'PK\x03\x04';
  if (!isZip) return readText(bytes);
  requireSmallEnough(bytes);
  return oneAtATime(() => readWorkbook(bytes));
}
