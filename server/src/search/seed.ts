import { sql } from 'kysely';

import { bulkInsert } from '../db/bulkInsert';
import type { World } from '../seed/world';
import { addEntries, typoRows, wordsIn } from './entries';

const BATCH_ATHLETES = 5000;
const INDEX = 'search_entries_in_order';

export async function seedSearch({ db, athletes }: Pick<World, 'db' | 'athletes'>): Promise<void> {
  // Sorting once is many times quicker than keeping the index up row by row.
  const { rows } = await sql<{
    definition: string;
  }>`select pg_get_indexdef(${sql.lit(INDEX)}::regclass) as definition`.execute(db);
  await sql`truncate search_entries, search_typos; drop index ${sql.id(INDEX)}`.execute(db);

  let sending = Promise.resolve();
  for (let first = 0; first < athletes.length; first += BATCH_ATHLETES) {
    // Each batch is prepared while the database stores the one before.
    const previous = sending;
    sending = addEntries(db, athletes.slice(first, first + BATCH_ATHLETES));
    sending.catch(() => {});
    await previous;
  }
  await sending;

  const names = new Set(athletes.filter(({ suspended }) => !suspended).map(({ displayName }) => displayName));
  await bulkInsert(db, 'searchTypos', typoRows([...names].flatMap(wordsIn)));
  for (const { definition } of rows) await sql.raw(definition).execute(db);
}
