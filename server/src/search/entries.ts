import { typoKeys } from '@jiu-jitsu/domain/names/typos';
import { spellingsOf, splitIntoParts, wordsOf } from '@jiu-jitsu/domain/names/words';
import { sql } from 'kysely';

import type { AthleteRow } from '../athletes/tables';
import type { Db } from '../db/database';
import { writeCard } from './card';
import { cityPlace, clip, listKey, pairKey, WORLD, wordKey } from './keys';
import type { SearchTypoRow } from './tables';

/** An index row may hold 2,700 bytes. */
const MAX_REST_LENGTH = 300;
// Control characters, which no name holds.
const [NEXT_FIELD, NEXT_LINE] = ['\x1f', '\n'];

export function wordsIn(displayName: string): string[] {
  return spellingsOf(splitIntoParts(displayName)).map(({ text }) => text);
}

export function typoRows(words: Iterable<string>): SearchTypoRow[] {
  return [...new Set(words)].flatMap((word) => typoKeys(word).map((key) => ({ key, word })));
}

/** An athlete's entries as lines of delimited text. The keys of one line share its other columns. */
export function entryLines(athlete: AthleteRow): string[] {
  if (athlete.suspended) return [];
  const parts = splitIntoParts(athlete.displayName);
  const spellings = spellingsOf(parts).map(({ text, firstPart }) => ({ text: clip(text), firstPart }));
  const regions = [athlete.countryId, athlete.stateId, athlete.cityId].filter((region) => region !== null);
  const hiddenUntil = athlete.locationVisibility === 'hidden' ? athlete.adultAt.toISOString() : '';
  const shared = [parts.length, athlete.id, cityPlace(athlete), writeCard(athlete), hiddenUntil].join(NEXT_FIELD);
  const line = (keys: string[], rest = '') => [keys.join(','), rest, shared].join(NEXT_FIELD);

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

/** The athletes' entries as a subquery. Delimited text is the quickest form for PostgreSQL to read. */
function entryRows(athletes: AthleteRow[]) {
  return sql`(
    select string_to_table(field[1], ',') as key, field[2] as rest, field[3]::smallint as size, field[4] as athlete_id,
           field[5] as place, field[6] as card, field[7]::timestamptz as hidden_until
    from string_to_table(${athletes.flatMap(entryLines).join(NEXT_LINE)}, ${NEXT_LINE}) as line,
         string_to_array(line, ${NEXT_FIELD}, '') as field)`;
}

export async function addEntries(db: Db, athletes: AthleteRow[]): Promise<void> {
  await sql`
    insert into search_entries (key, rest, size, athlete_id, place, card, hidden_until)
    select * from ${entryRows(athletes)} as entry`.execute(db);
}

export async function removeEntries(db: Db, athlete: AthleteRow): Promise<void> {
  const size = splitIntoParts(athlete.displayName).length;
  await sql`
    delete from search_entries
    where key = any(array(select key from ${entryRows([athlete])} as entry))
      and size = ${size} and athlete_id = ${athlete.id}`.execute(db);
}
