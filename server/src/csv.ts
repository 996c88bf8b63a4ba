import type { FastifyReply } from 'fastify';
import Papa from 'papaparse';

export type CsvRows = readonly (readonly (string | number | null | undefined)[])[];

/** A spreadsheet would run such a text as a formula, or drop its plus sign or leading zero. */
const NOT_READ_AS_TEXT = /^('*\s*[=+\-@＝＋－＠]|'*[\t\r]|'*0\d+$)/;

/**
 * CSV that Excel opens rightly: UTF-8 with a byte order mark, and CRLF. A text that a spreadsheet would take for
 * something else gets an apostrophe in front. Numbers are written as they are.
 */
export function writeCsv(rows: CsvRows): string {
  const cells = rows.map((row) => [...row]);
  // Excel splits at semicolons in many countries, so a cell that holds one is quoted too.
  const quotes = (cell: unknown) => typeof cell === 'string' && /[;\t]/.test(cell);
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse(cells, { escapeFormulae: NOT_READ_AS_TEXT, quotes })}\r\n`;
}

/** A cell's text as it was before `writeCsv` put an apostrophe in front. */
export function unescapeCell(cell: string): string {
  return cell.startsWith("'") && NOT_READ_AS_TEXT.test(cell.slice(1)) ? cell.slice(1) : cell;
}

/** Answers a request with a file to download. `name` is the server's own, never a user's text. */
export function sendCsv(response: FastifyReply, name: string, rows: CsvRows): FastifyReply {
  return response
    .status(200)
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${name}"`)
    .send(writeCsv(rows));
}
