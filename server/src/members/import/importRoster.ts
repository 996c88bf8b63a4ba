import { checkFeeAmount } from '@jiu-jitsu/domain/fees';
import { isChild } from '@jiu-jitsu/domain/members';
import { currencyOf, decimalsOf } from '@jiu-jitsu/domain/money';
import { parseDecimal } from '@jiu-jitsu/domain/numbers';
import type { ImportOptions, ImportProblem, ImportResult } from '@jiu-jitsu/domain/schemas/members';
import { asciiDigits } from '@jiu-jitsu/domain/text';
import { sql } from 'kysely';

import type { AcademyRow } from '../../academies/tables';
import { visibleTo } from '../../athletes/visibility';
import { bulkInsert } from '../../db/bulkInsert';
import type { Db } from '../../db/database';
import { setFees } from '../../fees/changes';
import { currentFees } from '../../fees/months';
import type { RequestContext } from '../../http/route';
import { findCity } from '../../regions/gazetteer';
import { summarizeMember } from '../lookup';
import { blankRecord, requireRoom, todayAt } from '../records';
import { withFields } from '../save';
import type { MemberRow } from '../tables';
import { readTable } from './columns';
import { matchEntries } from './match';
import type { SheetRow } from './readSheet';
import { excerpt, problemAt, readEntries } from './rows';

const DEFAULT_DUE_DAY = 10;
const FIRST_ROWS = 3;

/** `1.250` is a thousand and more in most currencies, and one and a quarter in those with three decimals. */
function readAmount(typed: string, currency: string): number | null {
  const digits = /^[^\d(−-]*(\d[\d.,'’ ٫٬]*?)[.,]?-?\D*$/.exec(asciiDigits(typed.slice(0, 60)))?.[1] ?? '';
  const readings = (['en', 'de'] as const).flatMap((language) => parseDecimal(digits, language) ?? []);
  if (readings.length === 0) return null;
  return decimalsOf(currency) === 3 ? Math.min(...readings) : Math.max(...readings);
}

/** Writes what an import can change, in one statement. */
async function updateRecords(db: Db, records: MemberRow[]): Promise<void> {
  await sql`
    update members
    set (belt, stripes, is_belt_from_account, birth_date, email, phone, guardian, joined_on, note) = (
      given.belt, given.stripes, "isBeltFromAccount", "birthDate", given.email, given.phone, given.guardian, "joinedOn",
      given.note)
    from json_to_recordset(${JSON.stringify(records)}::text::json) as given (
      id text, belt text, stripes smallint, "isBeltFromAccount" boolean, "birthDate" date, email text, phone text,
      guardian text, "joinedOn" date, note text)
    where members.id = given.id`.execute(db);
}

/** The roster and those who left, with what limits a row's effect on each. */
async function readRoster({ db, viewer, now }: RequestContext, academyId: string) {
  const records = db.selectFrom('members').where('academyId', '=', academyId).where('status', '<>', 'visitor');
  const linked = await records
    .innerJoin('athletes', 'athletes.id', 'athleteId')
    .select(['members.id', 'adultAt', sql<boolean>`is_accepted or ${visibleTo(viewer.id)}`.as('mayBeCharged')])
    .execute();
  return {
    records: await records.selectAll().where('nameSource', '<>', 'deleted').execute(),
    adults: new Set(linked.filter(({ adultAt }) => adultAt <= now).map(({ id }) => id)),
    blockedOffers: new Set(linked.filter(({ mayBeCharged }) => !mayBeCharged).map(({ id }) => id)),
  };
}

/** Adds and updates records from a sheet. A bad row is named and left out, and the rest go in. */
export async function importRoster(
  context: RequestContext,
  academy: AcademyRow,
  sheet: SheetRow[],
  options: ImportOptions,
): Promise<ImportResult> {
  const { db, now } = context;
  const today = todayAt(context, academy);
  const table = readTable(sheet, options);
  const { entries, problems } = readEntries(table, options.dateOrder, today);
  const { records, adults, blockedOffers } = await readRoster(context, academy.id);
  const matches = matchEntries(entries, records);
  const oldFees = await currentFees(db, academy, now);
  const defaults = {
    currency: options.currency?.toUpperCase() ?? currencyOf(findCity(academy.cityId)?.countryId ?? ''),
    dueDay: options.dueDay ?? DEFAULT_DUE_DAY,
  };

  /** What one row does. */
  function plan(entry: (typeof entries)[number]) {
    const { row, fields } = entry;
    const match = matches.get(entry) ?? 'new';
    if (match === 'repeated_row' || match === 'doubtful_row') return problemAt(row, { code: match }, fields.name);
    const before = match === 'new' ? blankRecord(academy.id, fields.name) : match;
    // The name only finds the record, which keeps its own spelling.
    const record = withFields(before, { ...fields, name: before.name });
    const isAdultMadeChild = adults.has(record.id) && isChild({ ...record, guardian: null }, today);
    if (isAdultMadeChild) return problemAt(row, { code: 'doubtful_row' }, fields.name);
    const change = { record, isNew: match === 'new', isChanged: JSON.stringify(record) !== JSON.stringify(before) };
    if (!entry.fee || record.status !== 'active' || blockedOffers.has(record.id)) return change;

    const old = oldFees.get(record.id);
    const { typed, currency = (old ?? defaults).currency, dueDay = (old ?? defaults).dueDay } = entry.fee;
    const amount = readAmount(typed, currency);
    const problem = checkFeeAmount(amount, currency);
    if (problem || amount === null) return problemAt(row, problem ?? { code: 'not_a_number' }, typed, 'fee');
    const isSame = old ? old.amount === amount && old.currency === currency && old.dueDay === dueDay : amount === 0;
    const usesDefaults = !old && !(entry.fee.currency && entry.fee.dueDay);
    return isSame ? change : { ...change, usesDefaults, fee: { memberId: record.id, amount, currency, dueDay } };
  }

  const planned = entries.map(plan);
  const changes = planned.filter((each) => 'record' in each);
  const added = changes.filter(({ isNew }) => isNew).map(({ record }) => record);
  const updated = changes
    .filter((each) => !each.isNew && (each.isChanged || 'fee' in each))
    .map(({ record }) => record);
  await requireRoom(db, academy.id, added.length);
  if (!options.preview) {
    await bulkInsert(db, 'members', added);
    await updateRecords(db, updated);
    await setFees(
      context,
      academy,
      changes.flatMap((each) => ('fee' in each ? each.fee : [])),
    );
  }

  const width = Math.max(table.headings.length, ...table.rows.map(({ cells }) => cells.length));
  return {
    added: added.length,
    updated: updated.length,
    unchanged: changes.length - added.length - updated.length,
    problems: [...problems, ...planned.filter((each): each is ImportProblem => 'code' in each)].sort(
      (a, b) => a.row - b.row,
    ),
    columns: Array.from({ length: width }, (_, at) => ({
      heading: excerpt(table.headings[at]),
      example: excerpt(table.rows.find(({ cells }) => cells[at])?.cells[at]),
      field: table.fields[at] ?? null,
    })),
    firstRows: changes
      .slice(0, FIRST_ROWS)
      .map(({ record }) => ({ ...summarizeMember(record), birthDate: record.birthDate })),
    feeDefaults: changes.some((each) => 'usesDefaults' in each && each.usesDefaults) ? defaults : null,
  };
}
