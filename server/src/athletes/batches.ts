import type { Db } from '../db/database';
import type { ReportProgress } from '../db/migrate';
import type { AthleteRow } from './tables';

const BATCH_ATHLETES = 5000;

/** Every athlete in order of id, a batch at a time, so that a rebuild's memory does not grow with their number. */
export async function* athleteBatches(db: Db, report: ReportProgress): AsyncGenerator<AthleteRow[]> {
  const athletes = db.selectFrom('athletes');
  const { total } = await athletes.select((row) => row.fn.countAll<number>().as('total')).executeTakeFirstOrThrow();
  for (let done = 0, after = ''; ;) {
    const batch = await athletes.selectAll().where('id', '>', after).orderBy('id').limit(BATCH_ATHLETES).execute();
    const last = batch.at(-1);
    if (!last) return;
    yield batch;
    after = last.id;
    done += batch.length;
    report(done, total);
  }
}
