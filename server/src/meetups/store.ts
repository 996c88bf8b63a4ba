import type { Expression, SqlBool } from 'kysely';

import type { Context } from '../services';
import { dueAtOf } from './status';
import type { MeetupRow } from './tables';

/** Changes one meetup so that its status, completion and due time always agree. */
export async function changeMeetup<Row extends MeetupRow>(
  { db }: Context,
  meetup: Row,
  changes: Partial<MeetupRow> = {},
): Promise<Row> {
  const changed = { ...meetup, ...changes };
  const [dueAt, revision] = [dueAtOf(changed), meetup.revision + 1];
  await db
    .updateTable('meetups')
    .set({ ...changes, status: changed.status, completedAt: changed.completedAt, dueAt, revision })
    .where('id', '=', meetup.id)
    .execute();
  return { ...changed, dueAt, revision };
}

/** Cancels the meetups that meet `condition`, in one statement, and gives them. */
export function cancelMeetups({ db }: Context, condition: Expression<SqlBool>): Promise<MeetupRow[]> {
  return db
    .updateTable('meetups')
    .set((row) => ({ status: 'cancelled', dueAt: null, revision: row('revision', '+', 1) }))
    .where(condition)
    .returningAll()
    .execute();
}
