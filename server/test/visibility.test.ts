// The search index, the map's counts and the rankings' totals keep their own copy of who may be seen. This holds
// them, and the deck, to the rule in athletes/visibility.ts.
import { DAY_MS } from '@jiu-jitsu/domain/calendar';
import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { derivedColumns } from '../src/athletes/row';
import { writeAthlete } from '../src/athletes/save';
import { isHiddenMinor, visibleTo } from '../src/athletes/visibility';
import { countCells, levelFor } from '../src/discovery/cells';
import { recountScores } from '../src/progress/totals';
import { findCity } from '../src/regions/gazetteer';
import { Random } from '../src/seed/random';
import { storeAthletes } from './support/searchWorld';
import { CITIES, serverForTests } from './support/testServer';

const server = serverForTests();
const random = new Random(16);
const ATHLETES = 100;
const WORLD = { west: -180, south: -80, east: 180, north: 80 };
/** Few enough to fit a ranking's top list. */
const HAS_SCORE = sql<boolean>`id < 'athlete140'`;
const [ADULT, ALMOST_18, CHILD] = ['1990-01-01', '2009-01-08', '2012-01-01'];

async function changeEveryone(viewer) {
  const { db, services, clock } = server;
  await db.deleteFrom('blocks').execute();
  for (const before of await db.selectFrom('athletes').selectAll().where('id', '<>', viewer.id).execute()) {
    const visibility = random.pick(['hidden', 'approximate', 'approximate']);
    const derived = derivedColumns(findCity(CITIES.saoPaulo), null, visibility, before.birthDate);
    await writeAthlete(
      { db, services, now: clock.now() },
      { ...before, ...derived, suspended: random.chance(0.15) },
      before,
    );
    if (!random.chance(0.2)) continue;
    const [blockerId, blockedId] = random.chance(0.5) ? [viewer.id, before.id] : [before.id, viewer.id];
    await db.insertInto('blocks').values({ blockerId, blockedId, createdAt: clock.now() }).execute();
  }
  await sql`
    update progress_totals set oss_score = 1, oss_at = ${clock.now()}
    from athletes where id = athlete_id and id <> ${viewer.id} and ${HAS_SCORE}`.execute(db);
}

async function everyId(viewer, path, cursor = '') {
  const { items, nextCursor } = (await viewer.get(`${path}&cursor=${cursor}`)).body;
  return [...items.map(({ id }) => id), ...(nextCursor ? await everyId(viewer, path, nextCursor) : [])].sort();
}

test('search, rankings, the map and the deck show exactly those whom the rule lets the viewer see', async () => {
  const viewer = await server.athlete({ displayName: 'Viewer Wyx', region: CITIES.rio, locationVisibility: 'hidden' });
  const people = await storeAthletes(
    server,
    Array.from({ length: ATHLETES }, (_, at) => ({
      id: `athlete${100 + at}`,
      displayName: 'Rafa Moura',
      birthDate: random.pick([ADULT, ADULT, ALMOST_18, CHILD]),
    })),
  );
  await recountScores(
    server.db,
    people.map(({ id }) => id),
  );

  async function seen(where) {
    const visible = server.db.selectFrom('athletes').select('id').where(visibleTo(viewer.id));
    return (await visible.where('id', '<>', viewer.id).where(where).execute()).map(({ id }) => id).sort();
  }
  async function checkEveryList() {
    const isListed = sql<boolean>`not ${isHiddenMinor(server.clock.now())}`;
    const [listed, onTheMap] = [await seen(isListed), await seen(sql`location_visibility <> 'hidden'`)];
    expect(onTheMap.length).toBeGreaterThan(30);
    expect(await everyId(viewer, '/search?q=moura')).toEqual(listed);
    expect(await everyId(viewer, '/search?q=mowra')).toEqual(listed);
    expect(await everyId(viewer, `/search?region=${CITIES.saoPaulo}`)).toEqual(listed);
    expect(await everyId(viewer, '/search?q=rafa moura')).toEqual(await seen(sql`true`));
    expect(await everyId(viewer, '/rankings?region=BR')).toEqual(await seen(sql`${isListed} and ${HAS_SCORE}`));
    expect(await everyId(viewer, '/deck?belt=white')).toEqual(onTheMap);
    const { items: pins } = (await viewer.get(`/map?${new URLSearchParams(WORLD)}`)).body;
    expect(pins.reduce((sum, { count = 1 }) => sum + count, 0)).toBe(onTheMap.length);
    // The map answers from its counts only where it has hundreds of athletes, so they are read here directly.
    const cells = await countCells({ db: server.db, viewer }, WORLD, levelFor(10), ['white']);
    expect(cells.reduce((sum, { athletes }) => sum + athletes, 0)).toBe(onTheMap.length);
  }

  for (let round = 0; round < 2; round++) {
    await changeEveryone(viewer);
    await checkEveryList();
  }
  server.clock.advance(3 * DAY_MS);
  await checkEveryList();
});
