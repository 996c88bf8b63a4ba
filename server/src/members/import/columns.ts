import { IMPORT_FIELDS, MEMBER_LIMITS, type ImportField } from '@jiu-jitsu/domain/members';
import type { ImportOptions } from '@jiu-jitsu/domain/schemas/members';

import { ApiError, invalidInput } from '../../http/errors';
import { TITLE_ROWS, tooManyRows, type SheetRow } from './readSheet';
import { fieldOfHeading, isTotalsLabel } from './vocabulary';

/** A sheet below its headings, with what each column is taken for. Null is a column that is not used. */
export interface Table {
  headings: string[];
  fields: (ImportField | null)[];
  rows: SheetRow[];
}

/** Where the headings are: the row near the top that names the most fields, or else the first. */
function findHeadings(sheet: SheetRow[]): number {
  // Of two rows that name as many, such as the title `Students` and the heading `Name`, the wider one wins.
  const scores = sheet.slice(0, TITLE_ROWS).map(({ cells }) => {
    const named = new Set(cells.map(fieldOfHeading).filter(Boolean)).size;
    return named && named * MEMBER_LIMITS.fileColumns + cells.length;
  });
  return scores.indexOf(Math.max(...scores));
}

/** Of two columns with the same heading, the first is used. */
function guessFields(headings: string[]): Table['fields'] {
  const fields = headings.map(fieldOfHeading).map((field, at, all) => (all.indexOf(field) === at ? field : null));
  // `Nom` beside `Prénom` is the family name, and `Nome` beside `Sobrenome` the given one.
  const missingHalf = (['firstName', 'lastName'] as const).filter((half) => !fields.includes(half));
  return fields.map((field) => (field === 'name' && missingHalf.length === 1 ? (missingHalf[0] ?? field) : field));
}

function chosenFields(columns: string): Table['fields'] {
  const fields = columns.split(',').map((choice) => {
    const field = IMPORT_FIELDS.find((each) => each === choice) ?? null;
    if (choice && !field) throw invalidInput({ columns: { code: 'unknown_choice' } });
    return field;
  });
  const isRepeated = fields.some((field, at) => field && fields.indexOf(field) !== at);
  if (isRepeated) throw invalidInput({ columns: { code: 'wrong_format' } });
  return fields;
}

export function readTable(sheet: SheetRow[], { columns, hasHeadings = true }: ImportOptions): Table {
  if (sheet.length === 0) throw new ApiError(422, 'empty_file', 'This file has no rows.');
  const at = hasHeadings ? findHeadings(sheet) : -1;
  const headings = sheet[at]?.cells ?? [];
  const fields = columns === undefined ? guessFields(headings) : chosenFields(columns);
  if (!fields.some((field) => field === 'name' || field === 'firstName' || field === 'lastName')) {
    throw new ApiError(422, 'no_name_column', 'No column has a heading that means Name. Give one, or pass `columns`.');
  }

  // Printed lists repeat their headings on each page, and end in a line of totals.
  const isHeadings = ({ cells }: SheetRow) =>
    cells.length === headings.length && cells.every((cell, column) => cell === headings[column]);
  const rows = sheet.slice(at + 1).filter((row) => !isHeadings(row) && !isTotalsLabel(row.cells.find(Boolean) ?? ''));
  if (rows.length > MEMBER_LIMITS.fileRows) throw tooManyRows();
  return { headings, fields, rows };
}
