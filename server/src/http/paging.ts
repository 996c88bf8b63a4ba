import { LIMITS } from '@jiu-jitsu/domain/limits';
import type { Page } from '@jiu-jitsu/domain/schemas/common';
import type { Static, TSchema } from 'typebox';

import { invalidInput } from './errors';
import { compileCheck } from './validation';

/** Keyset paging. `position` describes what a cursor holds: the sort keys of the page's last row. */
export function keysetPaging<Position extends TSchema>(position: Position, size: number = LIMITS.pageSize) {
  const check = compileCheck(position);
  return {
    /** How many rows to fetch: the one past the page shows that there are more. */
    limit: size + 1,

    read(cursor: string | undefined): Static<Position> | null {
      if (!cursor) return null;
      try {
        const decoded: unknown = JSON.parse(Buffer.from(cursor, 'base64url').toString());
        check(decoded);
        return decoded as Static<Position>;
      } catch {
        throw invalidInput({ cursor: { code: 'wrong_format' } });
      }
    },

    page<Row, Item>(rows: Row[], positionOf: (row: Row) => Static<Position>, present: (row: Row) => Item): Page<Item> {
      const last = rows.length > size ? rows[size - 1] : undefined;
      return {
        items: rows.slice(0, size).map(present),
        nextCursor: last === undefined ? null : Buffer.from(JSON.stringify(positionOf(last))).toString('base64url'),
      };
    },
  };
}
