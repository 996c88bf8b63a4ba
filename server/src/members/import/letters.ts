import { ApiError } from '../../http/errors';
import { TITLE_ROWS, type SheetRow } from './readSheet';
import { excerpt } from './rows';
import { fieldOfHeading } from './vocabulary';

/** Western European text leaves ASCII for only one or two letters at a time, or for one sign. */
const WESTERN = /^([“’]?[À-ÏÑ-ÖØ-Üß-ïñ-öø-üœ]{1,2}[”\xa0]?|[\xa0€£°ºª´‘’“”«»–—…])$/;

const isWestern = (cell: string) => (cell.match(/\P{ASCII}+/gu) ?? []).every((run) => WESTERN.test(run));
const isHeadingInOtherScript = (cell: string) =>
  !/^\P{L}*\p{Script=Latin}/u.test(cell) && fieldOfHeading(cell) !== null;

/**
 * For a file whose encoding is only a guess, since a wrong one would store wrong names. A heading that we know in
 * another script bears the guess out, and so does ordinary Western text.
 */
export function refuseDoubtfulLetters(rows: SheetRow[]): void {
  if (rows.slice(0, TITLE_ROWS).some(({ cells }) => cells.some(isHeadingInOtherScript))) return;
  for (const { number: row, cells } of rows) {
    const value = excerpt(cells.find((cell) => !isWestern(cell)));
    if (!value) continue;
    const message = `Row ${row} reads “${value}”, and the file’s text encoding is not clear. Save it as .xlsx or CSV UTF-8.`;
    throw new ApiError(422, 'unclear_encoding', message, { values: { row, value } });
  }
}
