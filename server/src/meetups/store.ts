import type { Context } from '../services';
import { dueAtOf } from './status';
import type { MeetupRow } from './tables';

/** The one way that a meetup changes, so that its status, completion and due time always agree. */
export async function changeMeetup<Row extends MeetupRow>(
  { db }: Context,
  meetup: Row,
  changes: Partial<MeetupRow> = {},
): Promise<Row> {
  const changed = { ...meetup, ...changes };
  const dueAt = dueAtOf(changed);
  await db
    .updateTable('meetups')
    .set({ ...changes, status: changed.status, completedAt: changed.completedAt, dueAt })
    .where('id', '=', meetup.id)
    .execute();
  return { ...changed, dueAt };
}
