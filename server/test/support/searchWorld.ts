import { BELTS } from '@jiu-jitsu/domain/belts';
import fc from 'fast-check';
import { sql } from 'kysely';

import { derivedColumns } from '../../src/athletes/row';
import { writeAthlete } from '../../src/athletes/save';
import { bulkInsert } from '../../src/db/bulkInsert';
import { findCity } from '../../src/regions/gazetteer';
import { seedSearch } from '../../src/search/seed';
import { Random } from '../../src/seed/random';
import { CITIES } from './testServer';

// Smaller cities are searched in another way than the largest.
const CAMPINAS = '3467865';
const HOMES = [CITIES.saoPaulo, CITIES.rio, CAMPINAS, CITIES.tokyo];
export const REGIONS = ['BR', 'BR.27', 'JP', 'DE', ...HOMES];

/** An athlete's row and account, without the API. */
export async function storeAthletes({ db, clock }, people) {
  const createdAt = clock.now();
  const rows = people.map(({ cityId = CITIES.saoPaulo, visibility = 'hidden', birthDate = '1990-01-01', ...rest }) => ({
    belt: 'white',
    alsoKnownAs: '',
    stripes: 0,
    weightKg: 70,
    style: 'gi',
    photoId: null,
    isInstructor: false,
    suspended: false,
    createdAt,
    ...derivedColumns(findCity(cityId), null, visibility, birthDate),
    ...rest,
  }));
  const accounts = rows.map(({ id }) => ({ id, email: `${id}@example.com`, language: 'en', createdAt }));
  await bulkInsert(db, 'accounts', accounts);
  await bulkInsert(db, 'athletes', rows);
  await seedSearch({ db });
  return rows;
}

/** Replaces everyone with people named from `words`: some blocked, suspended, under 18, renamed or moved. */
export async function buildSearchWorld(server, words, size) {
  const { db, services } = server;
  const random = new Random(size);
  const name = () => Array.from({ length: random.pick([1, 2, 2, 3, 4]) }, () => random.pickSkewed(words)).join(' ');
  await sql`truncate accounts, search_entries cascade`.execute(db);

  const viewers = [];
  for (const region of HOMES) viewers.push(await server.athlete({ displayName: `${name()} Viewer`, region }));
  const stored = await storeAthletes(
    server,
    Array.from({ length: size }, () => ({
      id: random.id(),
      displayName: name(),
      alsoKnownAs: random.chance(0.1) ? random.pick(words) : '',
      belt: random.pick(BELTS),
      acceptsChallenges: random.pickSkewed(['anyone', 'confirmed', 'nobody']),
      cityId: random.pickSkewed(HOMES),
      suspended: random.chance(0.05),
      visibility: random.pick(['hidden', 'approximate']),
      birthDate: random.chance(0.3) ? '2012-01-01' : '1990-01-01',
    })),
  );
  for (const before of stored.slice(0, 30)) {
    const moved = derivedColumns(findCity(random.pick(HOMES)), null, before.locationVisibility, before.birthDate);
    await writeAthlete({ db, now: server.clock.now(), services }, { ...before, ...moved, displayName: name() }, before);
  }

  const blocks = viewers.flatMap((viewer, at) =>
    stored
      .filter(() => random.chance(at * 0.2))
      .map(({ id }) => (random.chance(0.5) ? [viewer.id, id] : [id, viewer.id])),
  );
  await bulkInsert(
    db,
    'blocks',
    blocks.map(([blockerId, blockedId]) => ({ blockerId, blockedId, createdAt: server.clock.now() })),
  );
  await sql`analyze`.execute(db);
  return { viewers, blocks, athletes: await db.selectFrom('athletes').selectAll().execute() };
}

/** One to four of `words`, each as it is, unfinished or mistyped. */
export function typedFrom(words) {
  const slips = [
    (word) => word,
    (word) => word,
    (word, at) => word.slice(0, at + 1),
    (word, at) => word.slice(0, at + 1),
    (word, at) => word.slice(0, at) + word.slice(at + 1),
    (word, at) => `${word.slice(0, at)}a${word.slice(at + 1)}`,
    (word, at) => word.slice(0, at) + word.charAt(at + 1) + word[at] + word.slice(at + 2),
  ];
  const typedWord = fc
    .tuple(fc.constantFrom(...words), fc.constantFrom(...slips), fc.nat())
    .map(([word, slip, at]) => slip(word, at % word.length));
  return fc
    .array(typedWord, { minLength: 1, maxLength: 4 })
    .map((typed) => typed.join(' ').trim())
    .filter((text) => text.length >= 2);
}
