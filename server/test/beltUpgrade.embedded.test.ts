import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { connect } from '../src/db/connect';
import { migrate } from '../src/db/migrate';
import { MIGRATIONS } from '../src/migrations';
import { readSettings } from '../src/settings';

const RELEASED = Object.fromEntries(Object.entries(MIGRATIONS).filter(([name]) => name < '009'));

const STORED_BY_0_1_0 = `
insert into accounts (id, email, language, created_at)
select id, id || '@example.com', 'en', '2026-01-01' from unnest(array['lowered', 'promoted', 'idle']) id;

insert into athletes (id, display_name, belt, stripes, weight_kg, birth_date, adult_at, style, city_id, country_id,
  time_zone, location_visibility, created_at)
select id, id, belt, 0, 70, '1990-01-01', '2008-01-01', 'both', city, country, 'UTC', 'hidden', '2026-01-01 12:00Z'
from (values ('lowered', 'blue', '5128581', 'US'), ('promoted', 'brown', '3448439', 'BR'),
  ('idle', 'white', '3448439', 'BR')) each_one (id, belt, city, country);

insert into promotions values
  ('a', 'lowered', 'black', 0, '2026-01-01', false), ('b', 'lowered', 'blue', 0, '2026-12-01', true),
  ('c', 'promoted', 'purple', 0, '2025-03-01', false), ('d', 'promoted', 'brown', 0, '2026-09-01', true),
  ('e', 'idle', 'white', 0, '2026-01-01', true);

insert into meetups
select id, 'challenge', from_id, to_id, status, 'to', 0, 0, 'The mat', null, '2026-06-02', 5, 0, 'EUR', '', false, false,
  'gi', 'points', null, 'from', '', '', 'to', '', '', true, null, null, '2026-06-01'
from (values ('1', 'lowered', 'promoted', 'disputed'), ('2', 'promoted', 'idle', 'declined')) each_one (id, from_id, to_id, status);

insert into fights (id, athlete_id, challenge_id, opponent_id, date, result, method, created_at)
select day, 'promoted', day, 'idle', day::date, 'win', 'points', (day || ' 12:00Z')::timestamptz
from unnest(array['2026-05-01', '2026-05-31', '2026-06-01']) day;
insert into progress_totals (athlete_id, wins, best_streak) values ('promoted', 3, 7);`;

test('0.1.0’s challenges prove the belt of their date, no lowering is held, and rankings are recounted', async () => {
  const { db, close } = await connect({ ...readSettings({}), dataDir: null });
  onTestFinished(() => close());
  await db.transaction().execute(async (tx) => {
    await migrate(tx, RELEASED);
    await sql.raw(STORED_BY_0_1_0).execute(tx);
  });
  await db.transaction().execute((tx) => migrate(tx, MIGRATIONS));

  const rowsOf = (table) =>
    db
      .selectFrom(table)
      .selectAll()
      .orderBy(sql`1`)
      .execute();
  expect(await rowsOf('athletes')).toMatchObject([
    { id: 'idle', provenBelt: null, weightUnit: 'kg', acceptsChallenges: 'anyone' },
    { id: 'lowered', provenBelt: 'blue', heldBelt: null, weightUnit: 'lb' },
    { id: 'promoted', provenBelt: 'purple' },
  ]);
  expect((await rowsOf('promotions')).filter((step) => step.isJoinedAs).map(({ id }) => id)).toEqual(['a', 'e']);
  expect(await rowsOf('progressTotals')).toMatchObject([
    { wins: 3, winsScore: 2, beatenCount: 1, bestStreak: 7, belt: 'brown', winsAt: new Date('2026-06-01T12:00:00Z') },
  ]);
});
