import { CalendarDate, Whole } from '@jiu-jitsu/domain/schemas/common';
import { sql, type SelectQueryBuilder } from 'kysely';
import Type from 'typebox';

import { keysetPaging } from '../http/paging';

const paging = keysetPaging(
  Type.Object({ date: CalendarDate, sequence: Whole({ min: 0, max: Number.MAX_SAFE_INTEGER }) }),
);

/** Pages dated rows, latest first, and those of one day by when they were logged. */
export const byDate = {
  limit: paging.limit,

  from(table: string, cursor: string | undefined) {
    const after = paging.read(cursor);
    const [date, sequence] = [sql.ref(`${table}.date`), sql.ref(`${table}.sequence`)];
    return <Tables, Table extends keyof Tables, Row>(rows: SelectQueryBuilder<Tables, Table, Row>) =>
      (after ? rows.where(sql<boolean>`(${date}, ${sequence}) < (${after.date}, ${after.sequence})`) : rows)
        .orderBy(date, 'desc')
        .orderBy(sequence, 'desc')
        .limit(paging.limit);
  },

  page: <Row extends { date: string; sequence: number }, Item>(rows: Row[], present: (row: Row) => Item) =>
    paging.page(rows, ({ date, sequence }) => ({ date, sequence }), present),
};
