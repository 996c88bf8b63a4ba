import { spellingsOf, splitIntoParts, wordsOf, type Part } from '@jiu-jitsu/domain/names/words';
import { sql } from 'kysely';

import type { AthleteRow } from '../athletes/tables';
import type { Db } from '../db/database';
import { writeCard } from './card';
import { cityPath, clip, listKey, pairKey, WORLD, wordKey } from './keys';

type Names = Pick<AthleteRow, 'displayName' | 'alsoKnownAs'>;

/** An index row may hold 2,700 bytes. */
const MAX_OTHER_WORDS_LENGTH = 300;
// Control characters, which no name holds.
const [NEXT_FIELD, NEXT_LINE] = ['\x1f', '\n'];

/** Every word under which a name is found. */
export const wordsIn = (name: string) => spellingsOf(splitIntoParts(name)).map(({ text }) => text);

/** Both names are searched as one, so that a nickname can be typed with the family name. */
export function searchedParts({ displayName, alsoKnownAs }: Names): Part[] {
  const parts = splitIntoParts(displayName);
  return alsoKnownAs ? [...parts, ...splitIntoParts(alsoKnownAs)] : parts;
}

/** An athlete's entries as lines of delimited text. The keys of one line share its other columns. */
export function entryLines(athlete: AthleteRow): string[] {
  if (athlete.suspended) return [];
  const parts = searchedParts(athlete);
  const spellings = spellingsOf(parts).map(({ text, firstPart }) => ({ text: clip(text), firstPart }));
  const regionIds = [athlete.countryId, athlete.stateId, athlete.cityId].filter((id) => id !== null);
  const hiddenUntil = athlete.locationVisibility === 'hidden' ? athlete.adultAt.toISOString() : '';
  const shared = [parts.length, athlete.id, cityPath(athlete), writeCard(athlete), hiddenUntil].join(NEXT_FIELD);
  const line = (keys: string[], otherWords = '') => [keys.join(','), otherWords, shared].join(NEXT_FIELD);

  const wordLines = [...new Set(spellings.map(({ text }) => text))].map((word) => {
    const others = spellings
      .filter((other) => spellings.some(({ text, firstPart }) => text === word && firstPart !== other.firstPart))
      .map(({ text }) => text);
    const wordKeys = [WORLD, ...regionIds].map((id) => wordKey(id, word));
    const pairKeys = new Set(others.map((other) => pairKey(word, other)));
    const otherWords = ` ${others.join(' ')} `;
    return line([...wordKeys, ...pairKeys], otherWords.length > MAX_OTHER_WORDS_LENGTH ? '' : otherWords);
  });
  const name = wordsOf(parts, 'continues').join(' ');
  return [...wordLines, line(regionIds.map((id) => listKey(id, name)))];
}

/** The athletes' entries as a subquery. Delimited text is the quickest form for PostgreSQL to read. */
function entryRows(athletes: AthleteRow[]) {
  return sql`(
    select string_to_table(field[1], ',') as key, field[2] as other_words, field[3]::smallint as size,
           field[4] as athlete_id, field[5] as city_path, field[6] as card, field[7]::timestamptz as hidden_until
    from string_to_table(${athletes.flatMap(entryLines).join(NEXT_LINE)}, ${NEXT_LINE}) as line,
         string_to_array(line, ${NEXT_FIELD}, '') as field)`;
}

export async function addEntries(db: Db, athletes: AthleteRow[]): Promise<void> {
  await sql`
    insert into search_entries (key, other_words, size, athlete_id, city_path, card, hidden_until)
    select * from ${entryRows(athletes)} as entry`.execute(db);
}

export async function removeEntries(db: Db, athlete: AthleteRow): Promise<void> {
  await sql`
    delete from search_entries
    where key = any(array(select key from ${entryRows([athlete])} as entry))
      and size = ${searchedParts(athlete).length} and athlete_id = ${athlete.id}`.execute(db);
}
