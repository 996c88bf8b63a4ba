import { typoKeys } from '@jiu-jitsu/domain/names/typos';
import { spellingsOf, splitIntoParts } from '@jiu-jitsu/domain/names/words';
import { sql } from 'kysely';

import type { AthleteRow } from '../athletes/tables';
import type { Db } from '../db/database';
import { cityPlace, clip, pairKey, WORLD, wordKey } from './keys';
import type { SearchTypoRow } from './tables';

export type Indexed = Pick<AthleteRow, 'id' | 'displayName' | 'cityId' | 'stateId' | 'countryId'>;

/** An index row may hold 2,700 bytes. */
const MAX_REST_LENGTH = 400;

export function wordsIn(displayName: string): string[] {
  return spellingsOf(splitIntoParts(displayName)).map(({ text }) => text);
}

export function typoRows(words: Iterable<string>): SearchTypoRow[] {
  return [...new Set(words)].flatMap((word) => typoKeys(word).map((key) => ({ key, word })));
}

/** An athlete's entries, a word at a time: its keys share all the other columns. */
function entriesOf(athlete: Indexed) {
  const parts = splitIntoParts(athlete.displayName);
  const spellings = spellingsOf(parts).map(({ text, firstPart }) => ({ text: clip(text), firstPart }));
  const shelves = [WORLD, athlete.countryId, athlete.stateId, athlete.cityId].filter((shelf) => shelf !== null);
  // A name with nothing to type still belongs in its region's list.
  const words = spellings.length > 0 ? new Set(spellings.map(({ text }) => text)) : [''];

  return [...words].map((word, at) => {
    const others = spellings
      .filter((other) => spellings.some(({ text, firstPart }) => text === word && firstPart !== other.firstPart))
      .map(({ text }) => text);
    const rest = ` ${others.join(' ')} `;
    const keys = [...shelves.map((shelf) => wordKey(shelf, word)), ...new Set(others.map((o) => pairKey(word, o)))];
    return [
      keys.join(','),
      parts.length,
      athlete.id,
      cityPlace(athlete),
      at === 0,
      rest.length > MAX_REST_LENGTH ? '' : rest,
    ].join(';');
  });
}

/** The athletes' entries as a subquery. They travel as delimited text, the quickest form for PostgreSQL to read. */
function entryRows(athletes: Indexed[]) {
  return sql`(
    select string_to_table(field[1], ',') as key, field[2]::smallint as size, field[3] as athlete_id,
           field[4] as place, field[5]::boolean as leads, nullif(field[6], '') as rest
    from string_to_table(${athletes.flatMap(entriesOf).join('|')}, '|') as line, string_to_array(line, ';') as field)`;
}

export async function addEntries(db: Db, athletes: Indexed[]): Promise<void> {
  await sql`
    insert into search_entries (key, size, athlete_id, place, leads, rest)
    select * from ${entryRows(athletes)} as entry`.execute(db);
}

export async function removeEntries(db: Db, athlete: Indexed): Promise<void> {
  const size = splitIntoParts(athlete.displayName).length;
  await sql`
    delete from search_entries
    where key = any(array(select key from ${entryRows([athlete])} as entry))
      and size = ${size} and athlete_id = ${athlete.id}`.execute(db);
}
