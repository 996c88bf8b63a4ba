import { currencyOf } from '@jiu-jitsu/domain/money';
import type { ImportOptions, ImportResult } from '@jiu-jitsu/domain/schemas/members';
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
import { requireRoom, todayAt } from '../records';
import type { MemberRow } from '../tables';
import { readTable } from './columns';
import { matchEntries } from './match';
import { planRow } from './plan';
import type { SheetRow } from './readSheet';
import { excerpt, readEntries } from './rows';

const DEFAULT_DUE_DAY = 10;
const FIRST_ROWS = 3;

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
  const { records, ...links } = await readRoster(context, academy.id);
  const feeDefaults = {
    currency: options.currency?.toUpperCase() ?? currencyOf(findCity(academy.cityId)?.countryId ?? ''),
    dueDay: options.dueDay ?? DEFAULT_DUE_DAY,
  };
  const roster = { ...links, academyId: academy.id, today, feeDefaults, fees: await currentFees(db, academy, now) };
  const matches = matchEntries(entries, records);
  const planned = entries.map((entry) => planRow(entry, matches.get(entry) ?? 'new', roster));

  const changes = planned.filter((each) => 'record' in each);
  const added = changes.flatMap(({ outcome, record }) => (outcome === 'added' ? record : []));
  const updated = changes.flatMap(({ outcome, record }) => (outcome === 'updated' ? record : []));
  const fees = changes.flatMap(({ record, fee }) => (fee ? { memberId: record.id, ...fee } : []));
  await requireRoom(db, academy.id, added.length);
  if (!options.preview) {
    await bulkInsert(db, 'members', added);
    await updateRecords(db, updated);
    await setFees(context, academy, fees);
  }

  const width = Math.max(table.headings.length, ...table.rows.map(({ cells }) => cells.length));
  return {
    added: added.length,
    updated: updated.length,
    unchanged: changes.length - added.length - updated.length,
    problems: [...problems, ...planned.filter((each) => 'code' in each)].sort((a, b) => a.row - b.row),
    columns: Array.from({ length: width }, (_, at) => ({
      heading: excerpt(table.headings[at]),
      example: excerpt(table.rows.find(({ cells }) => cells[at])?.cells[at]),
      field: table.fields[at] ?? null,
    })),
    firstRows: changes
      .slice(0, FIRST_ROWS)
      .map(({ record }) => ({ ...summarizeMember(record), birthDate: record.birthDate })),
    feeDefaults: changes.some(({ usesFeeDefaults }) => usesFeeDefaults) ? feeDefaults : null,
  };
}
