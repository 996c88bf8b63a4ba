import { ACADEMY_LIMITS } from '@jiu-jitsu/domain/academy';
import type { CalendarDate } from '@jiu-jitsu/domain/calendar';
import { LIMITS } from '@jiu-jitsu/domain/limits';
import { checkMemberFields, tidyMemberFields, type DateOrder, type ImportField } from '@jiu-jitsu/domain/members';
import { CURRENCIES } from '@jiu-jitsu/domain/money';
import { checkNumber, type Problem, type Problems } from '@jiu-jitsu/domain/problems';
import type { ImportProblem, MemberFields } from '@jiu-jitsu/domain/schemas/members';
import { asciiDigits, tidyLine } from '@jiu-jitsu/domain/text';

import type { Table } from './columns';
import { findDateOrder, readDate } from './dates';
import { readBelt } from './vocabulary';

/** One row as it was read. It holds nothing for an empty cell, so it erases nothing. */
export interface Entry {
  row: number;
  fields: MemberFields & { name: string };
  recordId?: string;
  /** The amount is still text, since how it reads depends on the currency. */
  fee?: { typed: string; currency?: string; dueDay?: number };
}

type Cells = Partial<Record<ImportField, string>>;

const DATE_FIELDS = ['birthDate', 'joinedOn'] as const;
const MEANS_EMPTY = /^([\p{Pd}?.]*|#?n\/a|null|none)$/iu;
const UNSPACED_SCRIPT = /^[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}ー\s]+$/u;
const CURRENCY_SIGNS = { R$: 'BRL', US$: 'USD', '€': 'EUR', '£': 'GBP', '₩': 'KRW', '₽': 'RUB', 円: 'JPY', 원: 'KRW' };

/** The start of a cell, to show to the owner. */
export const excerpt = (cell = '') => tidyLine(cell.slice(0, 60).toWellFormed());

export const problemAt = (row: number, problem: Problem, cell?: string, field?: ImportField): ImportProblem => ({
  row,
  ...problem,
  ...(field && { field }),
  ...(cell && { value: excerpt(cell) }),
});

function nameIn({ name, firstName = '', lastName = '' }: Cells): string {
  const isFamilyNameFirst = UNSPACED_SCRIPT.test(lastName + firstName);
  return name ?? (isFamilyNameFirst ? `${lastName} ${firstName}` : `${firstName} ${lastName}`).trim();
}

/** The one whole number in a cell such as `2 graus` or `10th`. */
function wholeNumberIn(cell: string): number | null {
  const digits = /^[^\d-]*(\d{1,9})(?:[.,]0+)?\D*$/.exec(asciiDigits(cell.slice(0, 60)))?.[1];
  return digits ? Number(digits) : null;
}

function currencyIn(cell: string): string | undefined {
  const words: string[] = cell.toUpperCase().match(/[A-Z]+/g) ?? [];
  const sign = Object.entries(CURRENCY_SIGNS).find(([written]) => cell.includes(written));
  return words.find((word) => CURRENCIES.includes(word)) ?? sign?.[1];
}

function readEntry(row: number, cells: Cells, order: DateOrder, today: CalendarDate): Entry | ImportProblem {
  const name = nameIn(cells);
  if (!/[\p{L}\p{N}]/u.test(name)) return problemAt(row, { code: 'no_name' });

  const { email, phone, guardian, note, recordId, fee } = cells;
  const [birthDate, joinedOn] = DATE_FIELDS.map((field) => cells[field] && readDate(cells[field], today)[order]);
  const rank = cells.belt ? readBelt(cells.belt) : undefined;
  const stripes = cells.stripes ? wholeNumberIn(cells.stripes) : rank?.stripes;
  const dueDay = cells.dueDay ? wholeNumberIn(cells.dueDay) : undefined;
  const currency = currencyIn(cells.currency ?? fee ?? '') ?? cells.currency?.toUpperCase();

  const read = { name, email, phone, guardian, note, birthDate, joinedOn, belt: rank?.belt, stripes };
  const fields = Object.fromEntries(Object.entries(read).filter(([, value]) => value !== undefined)) as Entry['fields'];
  const problems: Problems<ImportField> = {
    ...checkMemberFields(fields, today),
    ...(birthDate === null && { birthDate: { code: 'invalid_date' } }),
    ...(joinedOn === null && { joinedOn: { code: 'invalid_date' } }),
    ...(rank === null && { belt: { code: 'unknown_belt' } }),
    ...(stripes !== undefined && { stripes: checkNumber(stripes, LIMITS.stripes) }),
    ...(dueDay !== undefined && { dueDay: checkNumber(dueDay, ACADEMY_LIMITS.dueDay) }),
    ...(currency && !/^[A-Z]{3}$/.test(currency) && { currency: { code: 'wrong_format' } }),
  };
  for (const [field, problem] of Object.entries(problems) as [ImportField, Problem | undefined][]) {
    if (problem) return problemAt(row, problem, cells[field] ?? name, field);
  }
  return {
    row,
    fields: tidyMemberFields(fields),
    recordId,
    ...(fee && { fee: { typed: fee, currency, dueDay: dueDay ?? undefined } }),
  };
}

export function readEntries({ rows, fields }: Table, dateOrder: DateOrder | undefined, today: CalendarDate) {
  const labelled = rows.map(({ number, cells }) => {
    const used = cells.flatMap((cell, at) => (fields[at] && !MEANS_EMPTY.test(cell) ? [[fields[at], cell]] : []));
    return { row: number, cells: Object.fromEntries(used) as Cells };
  });
  const dates = labelled.flatMap(({ row, cells }) =>
    DATE_FIELDS.flatMap((field) => (cells[field] ? { row, value: excerpt(cells[field]) } : [])),
  );
  const order = dateOrder ?? findDateOrder(dates, today);
  const read = labelled.map(({ row, cells }) => readEntry(row, cells, order, today));
  return { entries: read.filter((each) => 'fields' in each), problems: read.filter((each) => 'code' in each) };
}
