import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { connect } from '../src/db/connect';
import { migrateTables } from '../src/db/migrate';
import { MIGRATIONS } from '../src/migrations';
import { readSettings } from '../src/settings';

const UPGRADE = new Date('2027-01-06T15:00:00Z');
const upTo = (last) => Object.fromEntries(Object.entries(MIGRATIONS).filter(([name]) => name.slice(0, 3) <= last));

test('0.1.0’s people get records, its fees keep their amounts, payments and ends, and its debts raise no notice', async () => {
  const database = await connect({ ...readSettings({}), dataDir: null });
  onTestFinished(() => database.close());
  const migrateTo = (last) => database.db.transaction().execute((tx) => migrateTables(tx, upTo(last), UPGRADE));
  await migrateTo('008');
  await sql
    .raw(
      `insert into accounts select id, id, 'en', false, now() from unnest('{owner,rita,bia,caio}'::text[]) as id;
      insert into athletes (id, display_name, belt, stripes, weight_kg, birth_date, adult_at, style, city_id,
                            country_id, time_zone, location_visibility, created_at)
      select id, id, 'white', 0, 70, '1990-01-01', '2008-01-01', 'gi', '1850147', 'JP', 'Asia/Tokyo', 'hidden', now()
      from accounts;
      insert into academies values ('gym', 'owner', 'Heron', '', '', 35.7, 139.7, '1850147', 'Asia/Tokyo', now());
      insert into academy_instructors values ('gym', 'owner', 0), ('gym', 'caio', 1);
      insert into fee_terms values
        ('gym', 'rita', '2026-11', '2027-01', 1000.50, 'JPY', 1), ('gym', 'rita', '2027-01', null, 1200, 'JPY', 10),
        ('gym', 'bia', '2026-10', '2026-12', 99999, 'JPY', 31);
      insert into fee_payments values ('gym', '2026-11', 'rita', now()), ('gym', '2027-02', 'rita', now());`,
    )
    .execute(database.db);
  await migrateTo('014');

  const read = async (query) =>
    (await sql.raw(query).execute(database.db)).rows.map((row) => Object.values(row).join(' '));
  // The owner is a member, those with a fee hold an offer, and an instructor stays listed, is told, and has no rights.
  expect(await read('select athlete_id, status, is_accepted, role from members order by 1')).toEqual([
    'bia active false student',
    'owner active true student',
    'rita active false student',
  ]);
  expect(await read('select athlete_id from academy_instructors where is_accepted order by 1')).toEqual([
    'caio',
    'owner',
  ]);
  expect(await read('select athlete_id, kind from notifications')).toEqual(['caio instructor_listed']);

  const fees = await database.db
    .selectFrom('fees')
    .innerJoin('members', 'members.id', 'memberId')
    .selectAll('fees')
    .select('athleteId')
    .orderBy('athleteId')
    .orderBy('period')
    .execute();
  const flagsOf = (fee) => ['paidAt', 'isOverdueTold', 'isLast', 'recurs'].filter((flag) => fee[flag]);
  expect(fees.map((fee) => [fee.athleteId, fee.period, fee.amount, ...flagsOf(fee)].join(' '))).toEqual([
    'bia 2026-10 99999 isOverdueTold',
    'bia 2026-11 99999 isOverdueTold isLast',
    'rita 2026-11 1000.5 paidAt isOverdueTold',
    'rita 2026-12 1000.5 isOverdueTold',
    'rita 2027-01 1200',
    'rita 2027-02 1200 paidAt recurs',
  ]);
});
