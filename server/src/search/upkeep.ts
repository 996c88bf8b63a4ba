import { sql } from 'kysely';

import type { AthleteRow } from '../athletes/tables';
import type { Db } from '../db/database';
import { addEntries, entryLines, removeEntries, typoRows, wordsIn } from './entries';
import { WORLD, wordKey } from './keys';
import type { SearchTypoRow } from './tables';

const asTable = (rows: SearchTypoRow[]) =>
  sql`json_to_recordset(${JSON.stringify(rows)}::text::json) as given (key text, word text)`;

/** Or one athlete could drop a word's typos just as another, not yet committed, takes the word up. */
async function lockWords(tx: Db, words: string[]): Promise<void> {
  await sql`
    select pg_advisory_xact_lock(hashtextextended('search word ' || word, 0))
    from unnest(${[...new Set(words)].sort()}::text[]) as word`.execute(tx);
}

async function updateTypos(tx: Db, before: string[], after: string[]): Promise<void> {
  const dropped = typoRows(before.filter((word) => !after.includes(word)));
  const added = typoRows(after.filter((word) => !before.includes(word)));
  if (dropped.length + added.length === 0) return;

  await lockWords(
    tx,
    [...dropped, ...added].map(({ word }) => word),
  );
  await sql`
    with added as (insert into search_typos (key, word) select * from ${asTable(added)} on conflict do nothing)
    delete from search_typos using ${asTable(dropped)}
    where search_typos.key = given.key and search_typos.word = given.word
      and (select true from search_entries where key = ${wordKey(WORLD, '')} || given.word order by key, size limit 1) is null
  `.execute(tx);
}

const indexedWords = (athlete: AthleteRow | null) =>
  athlete && !athlete.suspended ? wordsIn(athlete.displayName) : [];

/** Keeps the index true, in the transaction that saves or deletes the athlete. Null stands for no athlete. */
export async function reindex(tx: Db, before: AthleteRow | null, after: AthleteRow | null): Promise<void> {
  const [was, is] = [before, after].map((athlete) => (athlete ? entryLines(athlete).join() : ''));
  if (was === is) return;
  if (before) await removeEntries(tx, before);
  if (after) await addEntries(tx, [after]);
  await updateTypos(tx, indexedWords(before), indexedWords(after));
}
