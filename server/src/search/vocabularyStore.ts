import { sql, type Expression } from 'kysely';

import type { Db } from '../db/database';
import { LAST } from './keys';
import type { VocabularyRow, VocabularyTable } from './tables';
import { MAX_COMPLETIONS, vocabularyRows } from './vocabulary';

// Keys and words hold no white space. Delimited text is the quickest form for PostgreSQL to read and write.
const BATCH_WORDS = 5000;

/** The rows of these vocabulary words, as a subquery. */
function rowsOfWords(words: string[]) {
  const lines = vocabularyRows(words).map(({ key, word }) => `${key} ${word}`);
  return sql`(
    select split_part(line, ' ', 1) as key, split_part(line, ' ', 2) as word
    from string_to_table(${lines.join('\n')}, e'\\n') as line)`;
}

export async function addToVocabulary(db: Db, table: VocabularyTable, words: string[]): Promise<void> {
  for (let first = 0; first < words.length; first += BATCH_WORDS) {
    await sql`
      insert into ${sql.table(table)} (key, word)
      select * from ${rowsOfWords(words.slice(first, first + BATCH_WORDS))} as given order by key, word
      on conflict do nothing`.execute(db);
  }
}

export async function removeFromVocabulary(db: Db, table: VocabularyTable, words: string[]): Promise<void> {
  if (words.length === 0) return;
  await sql`
    delete from ${sql.table(table)} as stored using ${rowsOfWords(words)} as unused
    where stored.key = unused.key and stored.word = unused.word`.execute(db);
}

/** Reads a `VocabularyQuery`. `parseRows` reads the result. */
export function readVocabulary(table: VocabularyTable, keys: Expression<string>, keyStarts: Expression<string>) {
  return sql<string>`array_to_string(array(
    select key || ' ' || word from ${sql.table(table)} where key = any (string_to_array(${keys}, ' '))
    union all
    select key || ' ' || word from string_to_table(${keyStarts}, ' ') as start
    cross join lateral (
      select key, word from ${sql.table(table)} where key > start and key < start || ${sql.lit(LAST)}
      order by key limit ${sql.lit(MAX_COMPLETIONS)}) as completion), e'\\n')`;
}

export function parseRows(lines: string): VocabularyRow[] {
  return (lines ? lines.split('\n') : []).map((line) => {
    const [key = '', word = ''] = line.split(' ');
    return { key, word };
  });
}
