import { DAY_MS } from '@jiu-jitsu/domain/calendar';
import { isWholeName, matchName, readQuery, TIERS } from '@jiu-jitsu/domain/names/match';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';

import { findAthlete } from '../src/athletes/lookup';
import { writeAthlete } from '../src/athletes/save';
import { bruteForceMatch } from './support/bruteForce';
import { CASES, NAMES } from './support/nameCases';
import { buildSearchWorld, REGIONS, storeAthletes, typedFrom } from './support/searchWorld';
import { CITIES, serverForTests } from './support/testServer';

const server = serverForTests();
const search = (viewer, query) => viewer.get(`/search?${new URLSearchParams(query)}`);
const namesFound = async (viewer, query) => (await search(viewer, query)).body.items.map((item) => item.displayName);
const many = (count, prefix, person) => Array.from({ length: count }, (_, at) => ({ id: prefix + at, ...person }));

let viewer;
beforeAll(async () => {
  viewer = await server.athlete({ displayName: 'Viewer Wyx' });
});

describe('matching', () => {
  const stored = (name) => name.replace(/ +/g, ' ');
  beforeAll(() =>
    storeAthletes(
      server,
      NAMES.map((name, at) => ({ id: `named${at}`, displayName: stored(name) })),
    ),
  );

  test.each(CASES)('$type', async ({ type, first, finds, not, empty }) => {
    const names = await namesFound(viewer, { q: type });
    if (first) expect(names[0]).toBe(stored(first));
    if (finds) expect(names).toContain(stored(finds));
    if (not) expect(names).not.toContain(stored(not));
    if (empty) expect(names).toEqual([]);
  });

  test.each([
    ['the longest name in Han', Array.from({ length: 80 }, (_, at) => String.fromCodePoint(0x20000 + at)).join('')],
    ['the longest name in Hangul', Array.from({ length: 80 }, (_, at) => String.fromCharCode(0xad00 + at)).join('')],
    ['a name heaped with accents', `Z${'\u0316\u0317\u0318\u0319\u031c\u031d'.repeat(2)}`.repeat(60)],
    ['forty words', 'й '.repeat(40).trim()],
    ['ligatures that unfold', 'ﷺ'.repeat(80)],
  ])('%s is stored and found', async (_, displayName) => {
    const athlete = await server.athlete({ displayName });
    expect(await namesFound(viewer, { q: displayName })).toEqual([displayName]);
    expect((await search(viewer, { q: `${displayName} й й` })).body.items).toEqual([]);
    expect((await athlete.patch('/me', { displayName: 'Short Again' })).status).toBe(200);
  });
});

describe('results', () => {
  test('whole words, then prefixes, then typos; in each, the own city and then the shorter name first', async () => {
    const inOrder = [
      ['Kaleo Nui', CITIES.saoPaulo],
      ['Ari Kaleo Nui', CITIES.saoPaulo],
      ['Kaleo Far', CITIES.tokyo],
      ['Kaleoni Nui', CITIES.saoPaulo],
      ['Kaleoa Far', CITIES.rio],
      ['Kalep Nui', CITIES.saoPaulo],
      ['Kalea Far', CITIES.rio],
    ];
    for (const [displayName, region] of inOrder.toReversed()) await server.athlete({ displayName, region });
    const { items } = (await search(viewer, { q: 'kaleo' })).body;
    expect(items.map((item) => item.displayName)).toEqual(inOrder.map(([name]) => name));
    expect(items.map((item) => item.nearMatch)).toEqual([false, false, false, false, false, true, true]);
  });

  test('a row says whether the searcher may challenge, and holds nothing private', async () => {
    const { id } = await server.athlete({ displayName: 'Octavia Preta', belt: 'black', stripes: 2 });
    expect((await search(viewer, { q: 'octavia' })).body).toEqual({
      items: [
        {
          id,
          displayName: 'Octavia Preta',
          belt: 'black',
          stripes: 2,
          photoUrl: null,
          region: CITIES.saoPaulo,
          regionLabel: 'São Paulo, São Paulo, Brazil',
          challenge: { allowed: false, reasons: [expect.objectContaining({ code: 'belt_too_far_above' })] },
          nearMatch: false,
        },
      ],
      nextCursor: null,
    });
    expect((await search(viewer, { q: 'wyx' })).body.items[0].challenge.reasons).toEqual([{ code: 'self' }]);
  });

  test('a rename and a move show in the very next search', async () => {
    const athlete = await server.athlete({ displayName: 'Gaspar Oldname' });
    await athlete.patch('/me', { displayName: 'Gaspar Newname', region: CITIES.munich });
    expect(await namesFound(viewer, { q: 'oldname' })).toEqual([]);
    expect(await namesFound(viewer, { q: 'newnaem' })).toEqual(['Gaspar Newname']);
    expect(await namesFound(viewer, { q: 'gaspar', region: 'BR' })).toEqual([]);
    expect(await namesFound(viewer, { region: 'DE.02' })).toEqual(['Gaspar Newname']);
  });

  test('so do a promotion, hiding, a suspension and its end', async () => {
    const athlete = await server.athlete({ displayName: 'Iara Quelé', birthDate: '2011-03-01' });
    const found = async () => (await search(viewer, { q: 'quele' })).body.items;
    await athlete.patch('/me', { belt: 'blue', stripes: 3, locationVisibility: 'approximate' });
    expect(await found()).toMatchObject([{ belt: 'blue', stripes: 3 }]);

    const context = { db: server.db, now: server.clock.now(), services: server.services };
    const row = await findAthlete(server.db, athlete.id);
    await writeAthlete(context, { ...row, suspended: true }, row);
    expect(await found()).toEqual([]);
    await writeAthlete(context, row, { ...row, suspended: true });
    expect(await found()).toHaveLength(1);

    await athlete.patch('/me', { locationVisibility: 'hidden' });
    expect(await found()).toEqual([]);
  });

  test('a word leaves the index with its last bearer', async () => {
    const rowsWith = async (table) =>
      JSON.stringify(await server.db.selectFrom(table).selectAll().execute()).match(/zebedeu/g) ?? [];
    const [one, other] = await Promise.all([1, 2].map(() => server.athlete({ displayName: 'Zebedeu Zebedeu-Ito' })));
    await one.patch('/me', { displayName: 'Someone Else' });
    expect(await namesFound(viewer, { q: 'zebdeeu' })).toHaveLength(1);
    expect((await other.delete('/me')).status).toBe(204);
    expect([await rowsWith('searchEntries'), await rowsWith('searchTypos')]).toEqual([[], []]);
  });

  test('a hidden minor is found only by the whole name, until the 18th birthday starts', async () => {
    await server.athlete({ displayName: 'Téo Yamagishi', birthDate: '2009-01-07', region: CITIES.losAngeles });
    const partly = [{ q: 'yamagishi' }, { q: 'teo yamag' }, { q: 'teo yamagishy' }, { region: CITIES.losAngeles }];
    for (const query of partly) expect(await namesFound(viewer, query)).toEqual([]);
    expect(await namesFound(viewer, { q: 'YAMAGISHI teo' })).toEqual(['Téo Yamagishi']);
    server.clock.advance(DAY_MS);
    for (const query of partly) expect(await namesFound(viewer, query)).toEqual(['Téo Yamagishi']);
  });

  test('replies and cursors are the same whether or not unseen people exist', async () => {
    const everyPage = async () => {
      const first = await search(viewer, { q: 'xavante' });
      return [first, await search(viewer, { q: 'xavante', cursor: first.body.nextCursor })];
    };
    await storeAthletes(server, many(40, 'seen', { displayName: 'Xavanti Um' }));
    const before = await everyPage();
    expect(before.map(({ body }) => [body.items.length, body.nextCursor !== null])).toEqual([
      [20, true],
      [20, false],
    ]);

    const blocked = many(150, 'blocked', { displayName: 'Xavante Dois' });
    await storeAthletes(server, [
      ...blocked,
      ...many(30, 'suspended', { displayName: 'Xavanta Tres', suspended: true }),
      ...many(30, 'young', { displayName: 'Xavantu Quatro', birthDate: '2012-01-01' }),
    ]);
    const blocks = blocked.map(({ id }) => ({ blockerId: id, blockedId: viewer.id, createdAt: server.clock.now() }));
    await server.db.insertInto('blocks').values(blocks).execute();
    expect(await everyPage()).toEqual(before);
  });

  const cursorOf = (position) => Buffer.from(JSON.stringify(position)).toString('base64url');
  test.each([
    [{ q: 'a' }, { q: { code: 'too_short', limit: 2 } }],
    [{ q: 'a'.repeat(101) }, { q: { code: 'too_long', limit: 100 } }],
    [{ q: 'ana\0' }, { q: { code: 'invalid_characters' } }],
    [{ region: 'Atlantis' }, { region: { code: 'unknown_choice' } }],
    [{ q: 'ana', cursor: 'nonsense' }, { cursor: { code: 'wrong_format' } }],
    [{ q: 'ana', cursor: cursorOf(['0', 'ana', 1e9, 'id']) }, { cursor: { code: 'wrong_format' } }],
  ])('refuses %j', async (query, fields) => {
    expect(await search(viewer, query)).toMatchObject({ status: 422, body: { error: { fields } } });
  });

  test('with nothing to search for, nobody is listed', async () => {
    for (const query of [{}, { q: ' ', region: '' }, { q: '%%', region: 'BR' }]) {
      expect((await search(viewer, query)).body).toEqual({ items: [], nextCursor: null });
    }
  });
});

describe('region suggestions', () => {
  const suggest = async (q, more) => (await viewer.get(`/regions?${new URLSearchParams({ q, ...more })}`)).body.items;

  test.each([
    ...['sao paulo', 'Sao Paulo, Brazil', 'são pa', 'サンパウロ', '圣保罗'].map((q) => [q, [CITIES.saoPaulo, 'BR.27']]),
    ...['Munich', 'München', 'Munique', 'Мюнхен', '뮌헨'].map((q) => [q, [CITIES.munich]]),
    ...['Tokyo', '東京', 'طوكيو'].map((q) => [q, [CITIES.tokyo, 'JP.40']]),
    ['Brasil', ['BR']],
    ['Alemanha', ['DE']],
    ['日本', ['JP']],
    ['Polska', ['PL']],
    ['usa', ['US']],
    ['Bayern', ['DE.02']],
    ['minas', ['BR.15']],
    ['new york', [CITIES.newYork, 'US.NY']],
    ['nyc', [CITIES.newYork]],
    ['janeiro', [CITIES.rio]],
    ['São Paulo, São Paulo, Brazil', [CITIES.saoPaulo]],
  ])('%s', async (q, ids) => {
    expect((await suggest(q)).slice(0, ids.length).map(({ id }) => id)).toEqual(ids);
  });

  test('namesakes come largest first, and their labels tell them apart', async () => {
    const labels = async (q) => (await suggest(q)).map(({ label }) => label);
    const [oregon, maine] = ['Portland, Oregon, United States', 'Portland, Maine, United States'];
    expect((await labels('Portland')).slice(0, 2)).toEqual([oregon, maine]);
    expect(await labels('portland me')).toEqual([maine]);
    const inOneState = await labels('Udaipur, India');
    expect(inOneState.length).toBeGreaterThan(1);
    expect(new Set(inOneState).size).toBe(inOneState.length);
  });

  test('labels follow the language, and run right to left in Arabic', async () => {
    const label = async (language) =>
      (await viewer.get('/regions?q=munich', undefined, { 'accept-language': language })).body.items[0].label;
    expect(await label('de')).toBe('Munich, Bayern, Deutschland');
    expect(await label('ar')).toMatch(/^\u200FMunich\u200F، .+، ألمانيا$/);
  });

  test('can be kept to cities, and gives none for no letters', async () => {
    expect(new Set((await suggest('bra', { kind: 'city' })).map(({ kind }) => kind))).toEqual(new Set(['city']));
    expect(await suggest(' , ')).toEqual([]);
  });
});

const PLAIN = 'Maria Silva Marta Mário Mar Ma Silvia Mariana Sílvio Ana Anna Marina Sá Salva Martha'.split(' ');
const MIXED = "Ana-Luz Дмитрий 田中太郎 de O'Dea Ana Luz Dea 田中 Dmitri 김민준 T.J. Deana المنصوري 太郎".split(' ');

function productMatch(name, query) {
  const match = matchName(name, readQuery(query));
  return match && { tier: match.tier, isWholeName: isWholeName(match) };
}

describe.each([
  ['a brute-force matcher', PLAIN, PLAIN, bruteForceMatch],
  ['the matcher run over everyone', MIXED, [...MIXED, 'analuz', 'dmitry', 'odea', '中太', '민준'], productMatch],
])('paging to the end agrees with %s', (_, nameWords, typedWords, match) => {
  let world;
  beforeAll(async () => {
    world = await buildSearchWorld(server, nameWords, 250);
  });

  /** By id, the rank of each athlete who must be found: by tier, then by city. */
  function expectedRanks({ id: viewerId, profile }, { q, region }) {
    const blocked = new Set(world.blocks.filter((pair) => pair.includes(viewerId)).flat());
    const ranks = new Map();
    for (const { id, displayName, cityId, stateId, countryId, suspended, ...athlete } of world.athletes) {
      const found = q ? match(displayName, q) : { tier: 'whole' };
      const isHiddenMinor = athlete.locationVisibility === 'hidden' && athlete.birthDate > '2010';
      if (!found || suspended || (blocked.has(id) && id !== viewerId) || (isHiddenMinor && !found.isWholeName))
        continue;
      if (region && ![cityId, stateId, countryId].includes(region)) continue;
      ranks.set(id, TIERS.indexOf(found.tier) * 2 + Number(cityId !== profile.region));
    }
    return ranks;
  }

  async function pageToTheEnd(searcher, query, cursor = '') {
    const { items, nextCursor } = (await search(searcher, { ...query, cursor })).body;
    if (nextCursor) expect(items).toHaveLength(20);
    if (cursor) expect(items).not.toHaveLength(0);
    return nextCursor ? [...items, ...(await pageToTheEnd(searcher, query, nextCursor))] : items;
  }

  test('for random queries, regions and blocks', async () => {
    const [q, region] = [typedFrom(typedWords), fc.constantFrom(...REGIONS)];
    const queries = fc.oneof(
      { weight: 6, arbitrary: fc.record({ q }) },
      { weight: 3, arbitrary: fc.record({ q, region }) },
      { weight: 1, arbitrary: fc.record({ region }) },
    );
    let pagedQueries = 0;
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(0, 1, 2, 3), queries, async (who, query) => {
        const ranks = expectedRanks(world.viewers[who], query);
        const items = await pageToTheEnd(world.viewers[who], query);
        expect(items.map(({ id }) => id).sort()).toEqual([...ranks.keys()].sort());
        expect(items.map(({ id }) => ranks.get(id))).toEqual([...ranks.values()].sort());
        expect(items.map(({ nearMatch }) => nearMatch)).toEqual(items.map(({ id }) => ranks.get(id) >= 4));
        if (items.length > 20) pagedQueries++;
      }),
      { seed: 2027, numRuns: 150 },
    );
    expect(pagedQueries).toBeGreaterThan(10);
  });
});
