import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { connect } from '../src/db/connect';
import { migrate } from '../src/db/migrate';
import { MIGRATIONS } from '../src/migrations';
import { readSettings } from '../src/settings';

const RELEASED = Object.fromEntries(Object.entries(MIGRATIONS).filter(([name]) => name < '009'));

// By the old rules Vancouver is eight hours behind UTC in winter, and by the new ones seven.
const STORED_BY_0_1_0 = `
insert into accounts (id, email, language, created_at)
select id, id || '@example.com', 'en', '2026-01-01' from unnest(array['toronto', 'vancouver']) id;

insert into athletes (id, display_name, belt, stripes, weight_kg, birth_date, adult_at, style, city_id, country_id,
  time_zone, location_visibility, created_at)
select id, id, 'white', 0, 60, '2012-01-15', adult_at::timestamptz, 'both', city, 'CA', zone, 'hidden', '2026-01-01'
from (values ('toronto', '6167865', 'America/Toronto', '2030-01-15 05:00Z'),
  ('vancouver', '6173331', 'America/Vancouver', '2030-01-15 08:00Z')) each_one (id, city, zone, adult_at);`;

test('a child from 0.1.0 comes of age at midnight by today’s zone rules, in search too', async () => {
  const { db, close } = await connect({ ...readSettings({}), dataDir: null });
  onTestFinished(() => close());
  await db.transaction().execute(async (tx) => {
    await migrate(tx, RELEASED);
    await sql.raw(STORED_BY_0_1_0).execute(tx);
  });
  await db.transaction().execute((tx) => migrate(tx, MIGRATIONS, new Date('2027-01-06')));

  const midnights = [{ at: new Date('2030-01-15T05:00Z') }, { at: new Date('2030-01-15T07:00Z') }];
  const instantsIn = (table, column) =>
    db.selectFrom(table).select(`${column} as at`).distinct().orderBy('at').execute();
  expect(await instantsIn('athletes', 'adultAt')).toEqual(midnights);
  expect(await instantsIn('searchEntries', 'hiddenUntil')).toEqual(midnights);
});
