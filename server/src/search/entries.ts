import { typoKeys } from '@jiu-jitsu/domain/names/typos';
import { spellingsOf, splitIntoParts, wordsOf } from '@jiu-jitsu/domain/names/words';
import { sql } from 'kysely';

import type { AthleteRow } from '../athletes/tables';
import type { Db } from '../db/database';
import { cityPlace, clip, listKey, pairKey, WORLD, wordKey } from './keys';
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

/** An athlete's entries as lines of `keys;size;id;place;rest`. The keys of one line share its other columns. */
function entryLines(athlete: Indexed): string[] {
  const parts = splitIntoParts(athlete.displayName);
  const spellings = spellingsOf(parts).map(({ text, firstPart }) => ({ text: clip(text), firstPart }));
  const regions = [athlete.countryId, athlete.stateId, athlete.cityId].filter((region) => region !== null);
  const shared = `${parts.length};${athlete.id};${cityPlace(athlete)}`;
  const line = (keys: string[], rest = '') => `${keys.join(',')};${shared};${rest}`;

  const wordLines = [...new Set(spellings.map(({ text }) => text))].map((word) => {
    const others = spellings
      .filter((other) => spellings.some(({ text, firstPart }) => text === word && firstPart !== other.firstPart))
      .map(({ text }) => text);
    const wordKeys = [WORLD, ...regions].map((shelf) => wordKey(shelf, word));
    const pairKeys = new Set(others.map((other) => pairKey(word, other)));
    const rest = ` ${others.join(' ')} `;
    return line([...wordKeys, ...pairKeys], rest.length > MAX_REST_LENGTH ? '' : rest);
  });
  const name = clip(wordsOf(parts, 'continues').join(' '));
  return [...wordLines, line(regions.map((region) => listKey(region, name)))];
}

/** The athletes' entries as a subquery. They travel as delimited text, the quickest form for PostgreSQL to read. */
function entryRows(athletes: Indexed[]) {
  return sql`(
    select string_to_table(field[1], ',') as key, field[2]::smallint as size, field[3] as athlete_id,
           field[4] as place, nullif(field[5], '') as rest
    from string_to_table(${athletes.flatMap(entryLines).join('|')}, '|') as line, string_to_array(line, ';') as field)`;
}

export async function addEntries(db: Db, athletes: Indexed[]): Promise<void> {
  await sql`
    insert into search_entries (key, size, athlete_id, place, rest)
    select * from ${entryRows(athletes)} as entry`.execute(db);
}

export async function removeEntries(db: Db, athlete: Indexed): Promise<void> {
  const size = splitIntoParts(athlete.displayName).length;
  await sql`
    delete from search_entries
    where key = any(array(select key from ${entryRows([athlete])} as entry))
      and size = ${size} and athlete_id = ${athlete.id}`.execute(db);
}
