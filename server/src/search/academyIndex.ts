// Academies are few beside athletes, so PostgreSQL's own text index serves them.
import { sql } from 'kysely';

import type { AcademyRow } from '../academies/tables';
import type { Db } from '../db/database';
import type { DerivedTable } from '../db/migrate';
import { lockName } from '../db/transaction';
import { regionChain } from '../regions/gazetteer';
import { wordsIn } from './entries';
import { clip } from './keys';
import { UNFINISHED, vocabularyWords } from './vocabulary';
import { addToVocabulary, removeFromVocabulary } from './vocabularyStore';

const BATCH_ACADEMIES = 5000;

/** The columns by which an academy is searched. Folded words need no quoting in a `tsvector`. */
export function searchColumnsOf(name: string, cityId: string): Pick<AcademyRow, 'nameWords' | 'regionIds'> {
  return { nameWords: wordsIn(name).map(clip).join(' '), regionIds: regionChain(cityId).map(({ id }) => id) };
}

const vocabularyOf = (names: string[]) => [...new Set(names.flatMap(wordsIn).flatMap(vocabularyWords))];

/** Without this lock, a word could be removed as unused while an uncommitted change gives it to another academy. */
const lockVocabulary = (tx: Db) => lockName(tx, 'academy vocabulary');

export async function addAcademyWords(tx: Db, names: string[]): Promise<void> {
  await lockVocabulary(tx);
  await addToVocabulary(tx, 'academyVocabulary', vocabularyOf(names));
}

/** Removes those of the academy's words that no other academy has. */
export async function removeAcademyWords(tx: Db, { id, name }: AcademyRow): Promise<void> {
  await lockVocabulary(tx);
  const { rows } = await sql<{ word: string }>`
    select word from unnest(${vocabularyOf([name])}::text[]) as word
    where not exists (
      select from academies where id <> ${id} and name_words @@ replace(word, ${UNFINISHED}, ':*')::tsquery)`.execute(
    tx,
  );
  await removeFromVocabulary(
    tx,
    'academyVocabulary',
    rows.map(({ word }) => word),
  );
}

export const academySearchIndex: DerivedTable = {
  name: 'the academies’ search index',
  async rebuild(db, report) {
    await sql`truncate academy_vocabulary`.execute(db);
    const academies = await db.selectFrom('academies').select(['id', 'name', 'cityId']).execute();
    for (let first = 0; first < academies.length; first += BATCH_ACADEMIES) {
      const batch = academies.slice(first, first + BATCH_ACADEMIES);
      const columns = batch.map(({ id, name, cityId }) => ({ id, ...searchColumnsOf(name, cityId) }));
      await sql`
        update academies set name_words = given."nameWords", region_ids = given."regionIds"
        from json_to_recordset(${JSON.stringify(columns)}::text::json)
          as given (id text, "nameWords" tsvector, "regionIds" text[])
        where academies.id = given.id`.execute(db);
      await addAcademyWords(
        db,
        batch.map(({ name }) => name),
      );
      report(first + batch.length, academies.length);
    }
  },
};
