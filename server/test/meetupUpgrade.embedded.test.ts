import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { connect } from '../src/db/connect';
import { migrateTables } from '../src/db/migrate';
import { atMoment } from '../src/meetups/status';
import { MIGRATIONS } from '../src/migrations';
import { readSettings } from '../src/settings';

const UPGRADE = new Date('2027-01-06T15:00:00Z');
const hoursLater = (hours) => new Date(UPGRADE.getTime() + hours * 3_600_000);
const upTo = (last) => Object.fromEntries(Object.entries(MIGRATIONS).filter(([name]) => name.slice(0, 3) <= last));

test('0.1.0’s challenges get their zone and reminder, no belts, and 14 days from the upgrade', async () => {
  const database = await connect({ ...readSettings({}), dataDir: null });
  onTestFinished(() => database.close());
  const migrateTo = (last) => database.db.transaction().execute((tx) => migrateTables(tx, upTo(last), UPGRADE));
  await migrateTo('008');
  for (const [id, status, hours, verdict, dueAt] of [
    ['accepted', 'accepted', 24, null, hoursLater(24)],
    ['one result', 'awaiting_result', -1000, 'from', null],
  ]) {
    await sql`
      insert into meetups values (${id}, 'challenge', null, null, ${status}, 'to', 38.72, -9.14, 'Alfama', null,
        ${hoursLater(hours)}, 5, 0, 'EUR', '', false, false, 'gi', 'points', null, ${verdict}, '', '', null, '', '',
        ${verdict !== null}, null, ${dueAt}, ${hoursLater(-2000)})`.execute(database.db);
  }
  await migrateTo('012');

  const [accepted, waiting] = await database.db.selectFrom('meetups').selectAll().orderBy('id').execute();
  expect(accepted).toMatchObject({
    timeZone: 'Europe/Lisbon',
    agreedStartAt: hoursLater(24),
    dueAt: hoursLater(22),
    settleBy: hoursLater(24 + 14 * 24),
    fromBelt: null,
    toWeightKg: null,
  });
  expect(waiting).toMatchObject({ remindAt: null, dueAt: hoursLater(14 * 24) });
  const statuses = [14 * 24 - 1, 14 * 24].map((hours) => atMoment(waiting, hoursLater(hours)).status);
  expect(statuses).toEqual(['awaiting_result', 'expired']);
});
