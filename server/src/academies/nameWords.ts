import { readQuery } from '@jiu-jitsu/domain/names/match';
import { sql, type RawBuilder } from 'kysely';

import { wordsIn } from '../search/entries';
import { clip } from '../search/keys';

// Folded words hold only letters, digits and marks, so they need no quoting here.

/** An academy's `nameWords`, as PostgreSQL reads a `tsvector`. */
export const nameWordsOf = (name: string) => wordsIn(name).map(clip).join(' ');

/** Whether each typed word starts a word of the academy's name. Null if nothing typed is a word. */
export function isNamedLike(typed: string): RawBuilder<boolean> | null {
  const readings = readQuery(typed).map((words) => words.map((word) => `${clip(word)}:*`).join(' & '));
  return readings.length > 0 ? sql<boolean>`name_words @@ ${readings.join(' | ')}::text::tsquery` : null;
}
