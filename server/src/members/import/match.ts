import { fold } from '@jiu-jitsu/domain/names/fold';

import type { MemberRow } from '../tables';
import type { Entry } from './rows';

/** A row's record, a new one, or the reason why it can be neither. */
export type Match = MemberRow | 'new' | 'repeated_row' | 'doubtful_row';

/** Birth dates further apart than this are a parent's and a child's, and not a slip. */
const GENERATION_YEARS = 12;

/** `Müller, Jörg` and `jorg muller` have the same key. */
const nameKey = (name: string) => fold(name.replace(/^([^,]+),([^,]+)$/, '$2 $1')) || name;

function groupBy<Item>(items: Iterable<Item>, keyOf: (item: Item) => string | null | undefined): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (!key) continue;
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key)?.push(item);
  }
  return groups;
}

/** The rows of one name that nothing in them tells from another of the file. */
function repeatsAmong(rows: Entry[]): Entry[] {
  const byEmail = groupBy(rows, ({ fields }) => fields.email);
  const seen = new Set<string>();
  return rows.filter((row) => {
    const { birthDate, email } = row.fields;
    if (!birthDate) return row !== (email ? byEmail.get(email)?.[0] : rows[0]);
    return seen.size === seen.add(birthDate).size;
  });
}

const yearsApart = (first?: string | null, second?: string | null) =>
  first && second ? Math.abs(parseInt(first) - parseInt(second)) : 0;

/** Matches the rows and records that share a name: by birth date, then by email, then by the name alone. */
function matchNamesakes(rows: Entry[], records: MemberRow[], matches: Map<Entry, Match>): void {
  for (const row of repeatsAmong(rows)) matches.set(row, 'repeated_row');
  const unmatched = () => rows.filter((row) => !matches.has(row));
  const free = new Set(records);

  for (const field of ['birthDate', 'email'] as const) {
    const candidates = groupBy(free, (record) => record[field]);
    for (const [value, [row, ...rivals]] of groupBy(unmatched(), ({ fields }) => fields[field])) {
      const [record, ...others] = candidates.get(value) ?? [];
      if (!row || !record || rivals.length > 0 || others.length > 0) continue;
      if (yearsApart(record.birthDate, row.fields.birthDate) > GENERATION_YEARS) continue;
      matches.set(row, record);
      free.delete(record);
    }
  }

  const [[only], left] = [free, unmatched()];
  for (const row of left) {
    const { birthDate } = row.fields;
    const isOnlyPair = free.size === 1 && left.length === 1 && !(birthDate && only?.birthDate);
    matches.set(row, !only ? 'new' : isOnlyPair ? only : 'doubtful_row');
  }
}

/** No two rows get the same record. A row of an export names its own by id. */
export function matchEntries(entries: Entry[], records: MemberRow[]): Map<Entry, Match> {
  const matches = new Map<Entry, Match>();
  const free = new Map(records.map((record) => [record.id, record]));
  for (const entry of entries) {
    const record = free.get(entry.recordId ?? '');
    // A row that was copied to make another keeps the id, so the name must agree too.
    if (!record || nameKey(record.name) !== nameKey(entry.fields.name)) continue;
    matches.set(entry, record);
    free.delete(record.id);
  }

  const recordsByName = groupBy(free.values(), ({ name }) => nameKey(name));
  const unmatched = entries.filter((entry) => !matches.has(entry));
  for (const [name, rows] of groupBy(unmatched, ({ fields }) => nameKey(fields.name))) {
    matchNamesakes(rows, recordsByName.get(name) ?? [], matches);
  }

  // A row whose name is new but whose id is known is either a renaming or a copy.
  for (const entry of unmatched) {
    if (matches.get(entry) === 'new' && free.has(entry.recordId ?? '')) matches.set(entry, 'doubtful_row');
  }
  return matches;
}
