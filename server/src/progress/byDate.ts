import { CalendarDate, Id } from '@jiu-jitsu/domain/schemas/common';
import { sql, type SelectQueryBuilder } from 'kysely';
import Type from 'typebox';

import { keysetPaging } from '../http/paging';

const paging = keysetPaging(Type.Object({ date: CalendarDate, id: Id }));

/** Pages dated rows, latest first. */
export const byDate = {
  from(table: string, cursor: string | undefined) {
    const after = paging.read(cursor);
    const [date, id] = [sql.ref(`${table}.date`), sql.ref(`${table}.id`)];
    return <Tables, Table extends keyof Tables, Row>(rows: SelectQueryBuilder<Tables, Table, Row>) =>
      (after ? rows.where(sql<boolean>`(${date}, ${id}) < (${after.date}, ${after.id})`) : rows)
        .orderBy(date, 'desc')
        .orderBy(id, 'desc')
        .limit(paging.limit);
  },

  page: <Row extends { date: string; id: string }, Item>(rows: Row[], present: (row: Row) => Item) =>
    paging.page(rows, ({ date, id }) => ({ date, id }), present),
};
