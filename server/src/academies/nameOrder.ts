import { Id } from '@jiu-jitsu/domain/schemas/common';
import { sql, type SelectQueryBuilder } from 'kysely';
import Type, { type Static } from 'typebox';

/** A cursor into a list that is ordered by name, then by id. */
export const NamePosition = Type.Tuple([Type.String(), Id]);

// Accented letters sort beside their plain ones, and alike on both databases.
const SORT_NAME = sql<string>`lower(normalize(athletes.display_name, nfd) collate "C")`;

/** Orders a query that joins `athletes` by name, from past `after`. Each row gains its `sortName`. */
export function inNameOrder<Schema, Joined extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Joined, Row>,
  after: Static<typeof NamePosition> | null,
) {
  const rest = after ? query.where(sql<boolean>`(${SORT_NAME}, athletes.id) > (${after[0]}, ${after[1]})`) : query;
  return rest
    .select(SORT_NAME.as('sortName'))
    .orderBy(SORT_NAME)
    .orderBy(sql`athletes.id`);
}
