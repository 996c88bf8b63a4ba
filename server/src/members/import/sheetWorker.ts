// The thread that turns a roster's bytes into rows. `readSheet` starts it, and bounds its time and memory.
import { parentPort, workerData } from 'node:worker_threads';

import { LIMITS } from '@jiu-jitsu/domain/limits';
import { MEMBER_LIMITS } from '@jiu-jitsu/domain/members';
import chardet from 'chardet';
import { unzipSync } from 'fflate';
import iconv from 'iconv-lite';
import Papa from 'papaparse';

import { unescapeCell } from '../../csv';
import { ApiError } from '../../http/errors';
import { refuseDoubtfulLetters } from './letters';
import {
  isWorkbook,
  refusal,
  TITLE_ROWS,
  tooManyRows,
  UNPACKED_MB,
  unreadable,
  workbookTooLarge,
  type SheetAnswer,
  type SheetRow,
} from './readSheet';

const ENCODING_SAMPLE_BYTES = 32 * 1024;

function addRow(rows: SheetRow[], number: number, cells: string[]): void {
  const width = cells.findLastIndex((cell) => cell.trim() !== '') + 1;
  if (width === 0) return;
  const limit = MEMBER_LIMITS.fileColumns;
  if (width > limit) throw refusal('too_many_columns', `A roster file may have ${limit} columns.`, limit);
  if (rows.length > MEMBER_LIMITS.fileRows + TITLE_ROWS) throw tooManyRows();
  // No field takes a text this long, so its row is still refused, only sooner.
  const clipped = cells.slice(0, width).map((cell) => cell.trim().slice(0, LIMITS.textBytes + 1));
  rows.push({ number, cells: clipped.map(unescapeCell) });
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
  if (!encoding.startsWith('UTF')) refuseDoubtfulLetters(rows);
  return rows;
}

async function readWorkbook(bytes: Buffer): Promise<SheetRow[]> {
  let unpacked = 0;
  unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (/\.(xml|rels)$/.test(name)) unpacked += originalSize;
      return false;
    },
  });
  if (unpacked > UNPACKED_MB * 2 ** 20) throw workbookTooLarge();

  const { readSheet } = await import('read-excel-file/universal');
  const textOf = (cell: unknown) => (cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? ''));
  const rows: SheetRow[] = [];
  (await readSheet(new Uint8Array(bytes).buffer)).forEach((cells, at) => addRow(rows, at + 1, cells.map(textOf)));
  return rows;
}

async function answer(bytes: Buffer): Promise<SheetAnswer> {
  try {
    return { rows: isWorkbook(bytes) ? await readWorkbook(bytes) : readText(bytes) };
  } catch (error) {
    return { refused: (error instanceof ApiError ? error : unreadable()).detail };
  }
}

parentPort?.postMessage(await answer(Buffer.from(workerData as Uint8Array)));
