// Keeps the athletes' entries and vocabulary true: one athlete at a time, or all at once.
import { spellingsOf } from '@jiu-jitsu/domain/names/words';
import { sql } from 'kysely';

import { athleteBatches } from '../athletes/batches';
import type { AthleteRow } from '../athletes/tables';
import type { Db } from '../db/database';
import type { DerivedTable } from '../db/migrate';
import { addEntries, entryLines, removeEntries, searchedParts } from './entries';
import { LAST, WORLD, wordKey } from './keys';
import { SHORT_WORD_LETTERS, UNFINISHED, vocabularyWords } from './vocabulary';
import { addToVocabulary, removeFromVocabulary } from './vocabularyStore';

const wordsOfAthlete = (athlete: AthleteRow) =>
  spellingsOf(athlete.suspended ? [] : searchedParts(athlete)).map(({ text }) => text);
const vocabularyOf = (athlete: AthleteRow | null) =>
  new Set(athlete ? wordsOfAthlete(athlete).flatMap(vocabularyWords) : []);

/** Without this lock, a word could be removed as unused while an uncommitted change gives it to another athlete. */
async function lockWords(tx: Db, words: string[]): Promise<void> {
  const starts = new Set(words.map((word) => [...word].slice(0, SHORT_WORD_LETTERS).join('')));
  await sql`
    select pg_advisory_xact_lock(hashtextextended('search word ' || start, 0))
    from unnest(${[...starts].sort()}::text[]) as start`.execute(tx);
}

/** Removes those of the words that no name has any longer. */
async function removeUnusedWords(tx: Db, words: string[]): Promise<void> {
  const { rows } = await sql<{ word: string }>`
    select word from unnest(${words}::text[]) as word, concat(${wordKey(WORLD, '')}::text, word) as own
    where (select true from search_entries
           where key between replace(own, ${UNFINISHED}, '!') and replace(own, ${UNFINISHED}, ${LAST})
           order by key limit 1) is null`.execute(tx);
  await removeFromVocabulary(
    tx,
    'athleteVocabulary',
    rows.map(({ word }) => word),
  );
}

/** Runs in the transaction that saves or deletes the athlete. Null stands for no athlete. */
export async function reindexAthlete(tx: Db, before: AthleteRow | null, after: AthleteRow | null): Promise<void> {
  const [was, is] = [before, after].map((athlete) => (athlete ? entryLines(athlete).join() : ''));
  if (was === is) return;
  if (before) await removeEntries(tx, before);
  if (after) await addEntries(tx, [after]);

  const [oldWords, newWords] = [vocabularyOf(before), vocabularyOf(after)];
  const dropped = [...oldWords].filter((word) => !newWords.has(word));
  const added = [...newWords].filter((word) => !oldWords.has(word));
  if (dropped.length + added.length === 0) return;
  await lockWords(tx, [...dropped, ...added]);
  await addToVocabulary(tx, 'athleteVocabulary', added);
  if (dropped.length > 0) await removeUnusedWords(tx, dropped);
}

const ENTRIES_INDEX = 'search_entries_in_order';

export const athleteSearchIndex: DerivedTable = {
  name: 'the search index',
  async rebuild(db, report) {
    // Sorting once is many times quicker than keeping the index up row by row.
    const { rows: indexes } = await sql<{ definition: string }>`
      select pg_get_indexdef(${sql.lit(ENTRIES_INDEX)}::regclass) as definition`.execute(db);
    await sql`truncate search_entries, athlete_vocabulary; drop index ${sql.id(ENTRIES_INDEX)}`.execute(db);

    const words = new Set<string>();
    for await (const athletes of athleteBatches(db, report)) {
      const storing = addEntries(db, athletes);
      for (const word of athletes.flatMap(wordsOfAthlete)) words.add(word);
      await storing;
    }
    await addToVocabulary(db, 'athleteVocabulary', [...new Set([...words].flatMap(vocabularyWords))]);
    for (const { definition } of indexes) await sql.raw(definition).execute(db);
    await sql`analyze search_entries, athlete_vocabulary`.execute(db);
  },
};
