import { DAY_MS, shiftDays } from '@jiu-jitsu/domain/calendar';
import { distanceKm } from '@jiu-jitsu/domain/geo';
import { boxHolds } from '@jiu-jitsu/domain/mapFrame';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';

import { recountCells } from '../src/discovery/cells';
import { setSuspended } from '../src/moderation';
import { seedAthletes } from '../src/seed/athletes';
import { Random } from '../src/seed/random';
import { dateIn } from '../src/timeZones';
import { GYM } from './support/academies';
import { CITIES, serverForTests } from './support/testServer';

const server = serverForTests();
const WORLD = { west: -180, south: -90, east: 180, north: 90 };

const around = ({ lat, lng }, reach) => ({
  west: lng - reach,
  south: lat - reach,
  east: lng + reach,
  north: lat + reach,
});
const address = (path, query) => `${path}?${new URLSearchParams(query)}`;
const idsOf = (items) => items.map(({ id }) => id);
const headCount = (pins) => pins.reduce((sum, { count = 1 }) => sum + count, 0);
const at = (lat, lng, profile = {}) => server.athlete({ location: { lat, lng }, ...profile });

async function items(viewer, path, query = {}) {
  const { status, body } = await viewer.get(address(path, query));
  expect(status, JSON.stringify(body)).toBe(200);
  return body.items;
}

async function allPages(viewer, path, query) {
  const found = [];
  for (let cursor = ''; cursor !== null;) {
    const { body } = await viewer.get(`${address(path, query)}&cursor=${cursor}`);
    found.push(...body.items);
    cursor = body.nextCursor;
  }
  return found;
}

/** The pin is moved behind the API's back, since these tests keep their scenes apart in the open sea. */
async function academy(owner, name, location) {
  const { body } = await owner.post('/academies', { name, location: GYM, region: CITIES.saoPaulo });
  await server.db.updateTable('academies').set(location).where('id', '=', body.id).execute();
  await recountCells(server.db);
  return { ...body, location };
}

// Enough of a crowd that wide views are counted by cell. The tests' own athletes stand at sea, away from it.
beforeAll(async () => {
  await seedAthletes({ db: server.db, now: server.clock.now(), random: new Random(6), athletes: [] }, 900);
  await recountCells(server.db);
});

const onMap = () =>
  server.db
    .selectFrom('athletes')
    .selectAll()
    .where('shownLat', 'is not', null)
    .where('suspended', '=', false)
    .execute();

describe('the map', () => {
  test('shows exact and approximate athletes and academies, and neither the hidden nor the viewer', async () => {
    const viewer = await at(-40, -20.04);
    const exact = await at(-40.0123, -20.0123, { locationVisibility: 'exact', belt: 'blue' });
    const approximate = await at(-39.9712, -19.9688);
    await at(-40.03, -19.97, { locationVisibility: 'hidden' });
    await at(-40.03, -19.97, { birthDate: '2011-01-01' });
    const gym = await academy(exact, 'Mar Aberto', { lat: -40.04, lng: -20 });
    const box = around({ lat: -40, lng: -20 }, 0.05);

    expect(await items(viewer, '/map', box)).toMatchObject([
      { kind: 'athlete', id: approximate.id, location: { lat: -39.97, lng: -19.97 } },
      { kind: 'athlete', id: exact.id, belt: 'blue', location: { lat: -40.0123, lng: -20.0123 } },
      { kind: 'academy', id: gym.id, name: 'Mar Aberto' },
    ]);
    expect(idsOf(await items(viewer, '/map', { ...box, only: 'academies' }))).toEqual([gym.id]);
    expect(idsOf(await items(viewer, '/map', { ...box, only: 'athletes', belt: 'blue' }))).toEqual([exact.id]);
    expect(await items(viewer, '/map', around({ lat: -39.9712, lng: -19.9688 }, 0.0005))).toEqual([]);
    expect(await items(viewer, '/map', around({ lat: -40, lng: -20 }, 3))).toMatchObject([
      { kind: 'cluster', count: 3, academyCount: 1 },
    ]);
  });

  test('in a city, academies keep their own pins among a crowd, and the list holds all that is in view', async () => {
    const centre = { lat: -42, lng: -110 };
    const viewer = await at(centre.lat, centre.lng);
    const crowd = await Promise.all(Array.from({ length: 21 }, () => at(-42.01, -110)));
    const [far] = [await at(-42.05, -110, { belt: 'blue' }), await at(-42.2, -110)];
    const gyms = [await academy(viewer, 'Perto', { lat: -42.01, lng: -110 })];
    gyms.push(await academy(viewer, 'Ao Lado', { lat: -42.0101, lng: -110 }));
    const box = { ...around(centre, 0.1), columns: 8 };

    const pins = await items(viewer, '/map', box);
    expect(idsOf(pins.filter(({ kind }) => kind === 'academy')).sort()).toEqual(idsOf(gyms).sort());
    expect(pins).toContainEqual(expect.objectContaining({ count: 21, academyCount: 0 }));

    const listed = await allPages(viewer, '/map/list', box);
    expect(idsOf(listed)).toEqual([...idsOf(gyms), ...idsOf(crowd).sort(), far.id]);
    expect(listed.at(-1)).toMatchObject({ kind: 'athlete', belt: 'blue', distanceKm: 5.6 });
    expect(idsOf(await items(viewer, '/map/list', { ...box, only: 'athletes', belt: 'blue' }))).toEqual([far.id]);
  });

  test('counts a world of academies by cell, names one that stands alone, and lists each once', async () => {
    const owner = await server.athlete();
    const alone = await academy(owner, 'Ilha', { lat: -62.1234567, lng: 100.7654321 });
    const row = await server.db.selectFrom('academies').selectAll().where('id', '=', alone.id).executeTakeFirst();
    const copies = Array.from({ length: 320 }, (_, at) => ({
      ...row,
      id: `copy${at}`,
      lat: 70 + at / 50,
      lng: at / 9,
    }));
    await server.db.insertInto('academies').values(copies).execute();
    await recountCells(server.db);
    const all = await server.db.selectFrom('academies').select('id').execute();

    const pins = await items(owner, '/map', { ...WORLD, only: 'academies' });
    expect(headCount(pins)).toBe(all.length);
    expect(pins).toContainEqual({ kind: 'academy', id: alone.id, name: 'Ilha', location: alone.location });
    const listed = await allPages(owner, '/map/list', { ...WORLD, only: 'academies' });
    expect(idsOf(listed).sort()).toEqual(idsOf(all).sort());
  });

  test('has pins on both sides of the 180th meridian', async () => {
    const viewer = await at(-16.8, 179.99);
    const sides = [await at(-16.8, -179.5), await at(-16.8, 179.3)];
    const pins = await items(viewer, '/map', { west: 178, south: -18, east: -178, north: -15 });
    expect(idsOf(pins)).toEqual(idsOf(sides));
    expect(idsOf((await items(viewer, '/deck')).slice(0, 2))).toEqual(idsOf(sides));
  });

  test('counts everyone once in a small reply, and each cluster opens onto its people', async () => {
    const viewer = await server.athlete({ locationVisibility: 'hidden' });
    const shown = await onMap();
    const pins = await items(viewer, '/map', { ...WORLD, only: 'athletes' });
    expect(headCount(pins)).toBe(shown.length);
    expect(JSON.stringify(pins).length).toBeLessThan(50_000);
    const purple = await items(viewer, '/map', { ...WORLD, only: 'athletes', belt: 'purple' });
    expect(headCount(purple)).toBe(shown.filter(({ belt }) => belt === 'purple').length);

    for (const { bounds, count } of pins.filter(({ kind }) => kind === 'cluster')) {
      const inside = shown.filter(({ shownLat, shownLng }) => boxHolds(bounds, { lat: shownLat, lng: shownLng }));
      expect(inside.length).toBeGreaterThanOrEqual(count);
    }
  });

  test('names someone who stands alone, also in a crowded view', async () => {
    const alone = await at(-60.1234567, -120.7654321, { locationVisibility: 'exact' });
    expect(await items(await server.athlete(), '/map', WORLD)).toContainEqual(
      expect.objectContaining({ kind: 'athlete', id: alone.id, location: { lat: -60.1234567, lng: -120.7654321 } }),
    );
  });

  test('lists those who share a spot, a page at a time', async () => {
    const viewer = await at(-45, 10);
    const crowd = await Promise.all(Array.from({ length: 22 }, () => at(-45.001, 10.001)));
    await viewer.put(`/blocks/${crowd[0].id}`);
    const [{ bounds, count }] = await items(viewer, '/map', around({ lat: -45, lng: 10 }, 0.001));
    expect(count).toBe(21);
    expect(idsOf(await allPages(viewer, '/map/spot', bounds))).toEqual(idsOf(crowd.slice(1)).sort());
    expect((await viewer.get(address('/map/spot', WORLD))).status).toBe(422);
  });

  test.each([
    [{ ...WORLD, north: 91 }, 'north'],
    [{ ...WORLD, west: -181 }, 'west'],
    [{ ...WORLD, east: 'NaN' }, 'east'],
    [{ ...WORLD, south: 10, north: 5 }, 'south'],
    [{ west: 0, south: 0, east: 1 }, 'north'],
  ])('refuses the box %o by naming %s', async (box, field) => {
    const { status, body } = await (await server.athlete()).get(address('/map', box));
    expect([status, Object.keys(body.error.fields)]).toEqual([422, [field]]);
  });

  test('answers any possible box, with pins inside it only', async () => {
    const viewer = await server.athlete();
    const degrees = (most) =>
      fc.oneof(fc.double({ min: -most, max: most, noNaN: true }), fc.integer({ min: -most, max: most }));
    await fc.assert(
      fc.asyncProperty(degrees(180), degrees(180), degrees(90), degrees(90), async (west, east, one, other) => {
        const box = { west, east, south: Math.min(one, other), north: Math.max(one, other) };
        for (const { location } of await items(viewer, '/map', box)) expect(boxHolds(box, location)).toBe(true);
        const backdrop = await viewer.get(address('/map/backdrop', box));
        expect(backdrop.status).toBe(200);
      }),
      { seed: 6, numRuns: 40 },
    );
  });
});

describe('privacy', () => {
  const views = (centre) => [
    address('/map', WORLD),
    ...[30, 0.1, 0.004].map((reach) => address('/map', around(centre, reach))),
    address('/map/spot', around(centre, 0.0009)),
    address('/map/list', around(centre, 0.02)),
    '/deck',
  ];
  const replies = (viewer, paths) => Promise.all(paths.map(async (path) => JSON.stringify(await viewer.get(path))));

  test('moving within one grid cell changes no byte of what anyone else gets', async () => {
    const centre = { lat: -50, lng: 40 };
    const viewer = await at(-50.0031, 40.0042, { locationVisibility: 'exact' });
    const mover = await at(centre.lat, centre.lng, { displayName: 'Zuleica Andarilha', weightKg: 222 });
    const paths = [
      ...views(centre),
      `/deck?region=${CITIES.tokyo}&minWeightKg=222`,
      `/users/${mover.id}`,
      '/search?q=zuleica',
      `/search?region=${CITIES.saoPaulo}`,
    ];
    const before = await replies(viewer, paths);
    expect(before.filter((reply) => reply.includes(mover.id)).length).toBeGreaterThanOrEqual(9);

    const shift = fc.double({ min: -0.00499, max: 0.00499, noNaN: true });
    await fc.assert(
      fc.asyncProperty(shift, shift, async (north, east) => {
        const moved = await mover.patch('/me', { location: { lat: centre.lat + north, lng: centre.lng + east } });
        expect(moved.status).toBe(200);
        expect(await replies(viewer, paths)).toEqual(before);
      }),
      { seed: 6, numRuns: 12 },
    );
  });

  test.each([
    ['is blocked', (viewer, other) => viewer.put(`/blocks/${other.id}`)],
    ['blocks the viewer', (viewer, other) => other.put(`/blocks/${viewer.id}`)],
    ['hides', (_viewer, other) => other.patch('/me', { locationVisibility: 'hidden' })],
    ['is suspended', (_viewer, other) => setSuspended(server.services, other.id, true)],
    ['leaves', (_viewer, other) => other.delete('/me')],
  ])('someone who %s leaves no trace in a pin, a card or a count', async (_how, vanish) => {
    const centre = { lat: -55, lng: 80 };
    const viewer = await at(centre.lat, centre.lng);
    const before = await replies(viewer, views(centre));
    const other = await at(-55.0004, 80.0003, { locationVisibility: 'exact' });
    const during = await replies(viewer, views(centre));
    during.forEach((reply, view) => expect(reply).not.toBe(before[view]));
    await vanish(viewer, other);
    expect(await replies(viewer, views(centre))).toEqual(before);
  });

  test('the cell counts stay what a recount gives while people and academies come, move and go', async () => {
    const movers = await Promise.all([0, 1, 2, 3].map((each) => at(-30, -100 + each * 20)));
    await Promise.all(
      movers.map((mover, each) => mover.patch('/me', { belt: 'blue', location: { lat: -30, lng: -40 - each * 20 } })),
    );
    const gym = { name: 'Nômade', location: GYM, region: CITIES.saoPaulo };
    const gyms = await Promise.all(movers.map(async (owner) => (await owner.post('/academies', gym)).body));
    const changes = await Promise.all([
      movers[0].patch(`/academies/${gyms[0].id}`, { location: { lat: GYM.lat + 0.05, lng: GYM.lng } }),
      movers[1].delete(`/academies/${gyms[1].id}`),
      movers[2].delete('/me'),
    ]);
    expect(changes.map(({ status }) => status)).toEqual([200, 204, 204]);
    const cells = () =>
      server.db.selectFrom('mapCells').selectAll().orderBy('level').orderBy('x').orderBy('y').orderBy('kind').execute();
    const kept = await cells();
    await recountCells(server.db);
    expect(kept).toEqual(await cells());
  });
});

describe('the deck', () => {
  test('deals every match once, nearest first', async () => {
    const home = { lat: 64, lng: -170 };
    const viewer = await at(home.lat, home.lng);
    const query = [
      ['belt', 'purple'],
      ['belt', 'black'],
      ['minWeightKg', 70],
      ['maxWeightKg', 95.5],
      ['style', 'gi'],
    ];
    const cards = await allPages(viewer, '/deck', query);
    const km = ({ shownLat, shownLng }) => distanceKm(home, { lat: shownLat, lng: shownLng });
    const expected = (await onMap())
      .filter(({ belt, style }) => ['purple', 'black'].includes(belt) && style !== 'no_gi')
      .filter(({ weightKg }) => weightKg >= 70 && weightKg <= 95.5)
      .sort((a, b) => km(a) - km(b) || (a.id < b.id ? -1 : 1));
    expect(cards.length).toBeGreaterThan(40);
    expect(idsOf(cards)).toEqual(idsOf(expected));
    expect(Math.abs(cards[0].distanceKm - km(expected[0]))).toBeLessThan(0.06);
  });

  test('takes ages from each athlete’s own city, and treats under 18 as one band', async () => {
    const viewer = await server.athlete();
    const born = (birthDate, region) =>
      server.athlete({ weightKg: 201, birthDate, region, locationVisibility: 'approximate' });
    // It is already 7 January in Tokyo.
    const thirty = await born('1997-01-07', CITIES.tokyo);
    const twentyNine = await born('1997-01-07', CITIES.rio);
    const fourteen = await born('2012-06-01', CITIES.saoPaulo);
    const aged = (range) => items(viewer, '/deck', { minWeightKg: 201, maxWeightKg: 201, ...range });

    expect(await aged({ minAge: 30 })).toMatchObject([{ id: thirty.id, age: 30 }]);
    expect(idsOf(await aged({ minAge: 18, maxAge: 29 }))).toEqual([twentyNine.id]);
    for (const age of [13, 14, 17]) {
      expect(await aged({ minAge: age, maxAge: age })).toMatchObject([{ id: fourteen.id, age: null }]);
    }
  });

  test('a skip holds for 7 days, on every device, and for the skipper only', async () => {
    const [viewer, other] = [await at(-58, -30), await at(-58.01, -30)];
    const first = async (who) => (await items(who, '/deck'))[0].id;
    expect((await viewer.put(`/deck/skips/${other.id}`)).status).toBe(204);
    const secondPhone = await server.signIn(viewer.email);
    server.clock.advance(7 * DAY_MS - 1);
    await server.sweep();
    expect(await first(secondPhone)).not.toBe(other.id);
    expect(await first(other)).toBe(viewer.id);
    server.clock.advance(1);
    expect(await first(secondPhone)).toBe(other.id);
    expect((await viewer.put('/deck/skips/nobody')).status).toBe(404);

    await viewer.put(`/deck/skips/${other.id}`);
    expect((await viewer.delete(`/deck/skips/${other.id}`)).status).toBe(204);
    expect(await first(secondPhone)).toBe(other.id);
  });

  test('looks in another city from its centre, and leaves the viewer where they were', async () => {
    const weight = { minWeightKg: 203, maxWeightKg: 203 };
    const viewer = await server.athlete({ weightKg: 203 });
    const neighbour = await server.athlete({ weightKg: 203 });
    const local = await server.athlete({ weightKg: 203, region: CITIES.tokyo });
    const seenAtHome = await items(neighbour, '/deck', weight);

    const cards = await items(viewer, '/deck', { ...weight, region: CITIES.tokyo });
    expect(idsOf(cards)).toEqual([local.id, neighbour.id]);
    expect(cards[0].distanceKm).toBeLessThan(1);
    expect(await items(neighbour, '/deck', weight)).toEqual(seenAtHome);
  });

  test('keeps only those whom the viewer may challenge', async () => {
    const viewer = await server.athlete();
    const open = await server.athlete({ weightKg: 204, belt: 'purple' });
    await server.athlete({ weightKg: 204, belt: 'black' });
    await (await server.athlete({ weightKg: 204 })).patch('/me', { acceptsChallenges: 'nobody' });
    const weight = { minWeightKg: 204, maxWeightKg: 204 };
    expect(await items(viewer, '/deck', { ...weight, challengeable: false })).toHaveLength(3);
    expect(idsOf(await items(viewer, '/deck', { ...weight, challengeable: true }))).toEqual([open.id]);
  });

  test('the women’s filter is for those who are in it, and the setting changes nothing that others get', async () => {
    const [ana, bia, rui] = [await at(-57, 150), await at(-57.01, 150), await at(-57.02, 150)];
    const child = await at(-57, 150, { birthDate: '2012-01-01', locationVisibility: 'approximate' });
    const seenByRui = () =>
      Promise.all(
        ['/deck', '/deck?womenOnly=true', `/users/${bia.id}`].map(async (path) => (await rui.get(path)).body),
      );
    const before = await seenByRui();
    expect(before[1].error.code).toBe('women_training_needed');

    for (const woman of [ana, bia]) await woman.patch('/me', { womenTraining: true });
    expect((await child.patch('/me', { womenTraining: true })).status).toBe(422);
    expect(await seenByRui()).toEqual(before);
    const found = idsOf(await allPages(ana, '/deck', { womenOnly: true }));
    const women = (await onMap()).filter(({ id, womenTraining }) => womenTraining && id !== ana.id);
    expect([found[0], [...found].sort()]).toEqual([bia.id, idsOf(women).sort()]);
  });

  test('a card has the academy unless under 18, the last 30 days’ training, and a mark for an open invite', async () => {
    const viewer = await at(-56, 120);
    const adult = await at(-56.01, 120);
    const child = await at(-56.02, 120, { birthDate: '2012-01-01', locationVisibility: 'approximate' });
    const gym = await academy(await server.athlete(), 'Maré Alta', GYM);
    for (const follower of [adult, child]) await follower.put(`/academies/${gym.id}/follow`);
    const today = dateIn('America/Sao_Paulo', server.clock.now());
    for (const daysAgo of [0, 29, 30]) {
      await adult.post('/training-sessions', { date: shiftDays(today, -daysAgo), durationMin: 60, type: 'class' });
    }
    const startAt = new Date(server.clock.now().getTime() + DAY_MS).toISOString();
    const terms = { place: { ...GYM, label: 'Park' }, startAt, durationMin: 60, price: 0, currency: 'BRL', note: '' };
    await viewer.post('/invites', { ...terms, toId: adult.id });

    expect((await items(viewer, '/deck')).slice(0, 2)).toMatchObject([
      { id: adult.id, academyName: 'Maré Alta', recentSessions: 2, wins: 0, planned: 'invite' },
      { id: child.id, academyName: null, recentSessions: 0, planned: null },
    ]);
  });

  test.each([
    ['minWeightKg=80&maxWeightKg=70', 'maxWeightKg'],
    ['minAge=1e9', 'minAge'],
    ['maxAge=20.5', 'maxAge'],
    ['style=karate', 'style'],
    ['region=BR', 'region'],
    ['cursor=abc', 'cursor'],
  ])('refuses %s by naming %s', async (query, field) => {
    const { status, body } = await (await server.athlete()).get(`/deck?${query}`);
    expect([status, Object.keys(body.error.fields)]).toEqual([422, [field]]);
  });
});

describe('places', () => {
  test('search finds academies whatever the case, accents and word order, and regions after them', async () => {
    const viewer = await server.athlete();
    const gym = await academy(viewer, 'União São Paulo 100%', { lat: -23.5, lng: -46.6 });
    expect(idsOf(await items(viewer, '/places', { q: ' PAULO  uniao ' }))[0]).toBe(gym.id);
    expect(idsOf(await items(viewer, '/places', { q: 'são pa' })).slice(0, 2)).toEqual([gym.id, CITIES.saoPaulo]);
    expect(await items(viewer, '/places', { q: '%%' })).toEqual([]);
  });

  test('search folds academies’ names as it does athletes’, follows a rename, and puts the followed first', async () => {
    const viewer = await at(50, 20);
    const owner = await server.athlete();
    const near = await academy(owner, 'Łódź Jiu-Jitsu', { lat: 51, lng: 19 });
    const far = await academy(owner, 'Борьба O’Dea Jiu Jitsu Łódź', { lat: 10, lng: 10 });
    const found = async (q) => idsOf((await items(viewer, '/places', { q })).filter(({ kind }) => kind === 'academy'));
    expect(await found('lodz jitsu')).toEqual([near.id, far.id]);
    expect(await found('jiujitsu lod')).toEqual([near.id]);
    expect(await found("borba o'dea")).toEqual([far.id]);
    expect(await found('lodz:* | !(a) & \\ ŉ ъ')).toEqual([]);

    await viewer.put(`/academies/${far.id}/follow`);
    expect(await found('lodz')).toEqual([far.id, near.id]);
    await owner.patch(`/academies/${far.id}`, { name: '東京柔術' });
    expect([await found('lodz'), await found('柔術')]).toEqual([[near.id], [far.id]]);
  });

  test('followed academies are the asker’s own, and tell nothing of a partner’s', async () => {
    const [viewer, partner] = [await server.athlete(), await server.athlete()];
    const gyms = [await academy(viewer, 'Alfa', { lat: 1, lng: 1 }), await academy(viewer, 'Beta', { lat: 1, lng: 1 })];
    for (const { id } of gyms) await viewer.put(`/academies/${id}/follow`);
    await partner.put(`/academies/${gyms[1].id}/follow`);
    expect(idsOf(await items(viewer, '/places/followed'))).toEqual(idsOf(gyms));
    expect(idsOf(await items(partner, '/places/followed'))).toEqual([gyms[1].id]);
  });

  test('a country’s bounds hold its mainland and little else', async () => {
    const viewer = await server.athlete();
    const boundsOf = async (q) => (await items(viewer, '/places', { q })).find(({ kind }) => kind === 'country').bounds;
    const states = await boundsOf('united states');
    const [seattle, miami, honolulu] = [
      { lat: 47.6, lng: -122.3 },
      { lat: 25.8, lng: -80.2 },
      { lat: 21.3, lng: -157.9 },
    ];
    expect([seattle, miami, honolulu].map((city) => boxHolds(states, city))).toEqual([true, true, false]);
    const [{ bounds: singapore }] = await items(viewer, '/places', { q: 'singapore' });
    const [jurong, tampines] = [
      { lat: 1.34, lng: 103.72 },
      { lat: 1.35, lng: 103.95 },
    ];
    expect([boxHolds(singapore, jurong), boxHolds(singapore, tampines)]).toEqual([true, true]);
    expect(singapore.east - singapore.west).toBeLessThan(0.6);
  });

  test('a point has a nearest city, a distance and a bearing', async () => {
    const viewer = await at(0, 179.5);
    expect((await viewer.get('/places/nearest-city?lat=48.14&lng=11.58')).body.id).toBe(CITIES.munich);
    expect((await viewer.get('/places/directions?lat=0&lng=-179.5')).body).toEqual({ distanceKm: 111.2, bearing: 90 });
    expect((await viewer.get('/places/directions?lat=95&lng=0')).body.error.fields).toHaveProperty('lat');
  });
});
