import { createHash } from 'node:crypto';

import { HOUR_MS } from '@jiu-jitsu/domain/calendar';
import { strFromU8, unzipSync } from 'fflate';
import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { newId } from '../src/db/ids';
import { NOT_EXPORTED, OWN_DATA } from '../src/export/ownData';
import { listReports } from '../src/moderation';
import { academyHelpers, GYM, metresNorth } from './support/academies';
import { photoForm } from './support/photo';
import { CITIES, serverForTests } from './support/testServer';

const server = serverForTests();
const { openAcademy, addClass } = academyHelpers(server);

// A Wednesday, at 15:00 in São Paulo: four hours before the academies' class.
const START = '2027-01-06T18:00:00Z';
const TODAY = '2027-01-06';
const SKILLS = ['technique', 'guard', 'sweeps', 'takedowns', 'submissions', 'passing', 'escapes', 'conditioning'];
const messagesOf = (id) => `/threads/${id}/messages`;

/** Makes a write as the app does, with a key, so that its reply is stored too. */
async function write(athlete, method, path, body?) {
  const reply = await athlete[method](path, body, { 'idempotency-key': newId() });
  expect(reply.status, `${method} ${path}: ${JSON.stringify(reply.body)}`).toBeLessThan(300);
  return reply.body;
}

/** Two athletes who have used every feature together. Whatever the first one types holds `secret`. */
async function shareEverything(displayName, secret) {
  server.clock.set(START);
  const [one, other] = await Promise.all([
    server.athlete({ displayName }),
    server.athlete({ displayName: 'Rui Matos' }),
  ]);
  const [portrait, gymPhoto] = [
    await write(one, 'post', '/photos', await photoForm()),
    await write(one, 'post', '/photos', await photoForm()),
  ];
  await write(one, 'patch', '/me', { photoId: portrait.id, location: metresNorth(-3000) });
  await write(other, 'patch', '/me', { location: metresNorth(5000) });

  const meeting = (hours) => ({
    place: { ...GYM, label: 'The mat' },
    startAt: new Date(Date.parse(START) + hours * HOUR_MS).toISOString(),
    price: 0,
    currency: 'BRL',
  });
  const rules = { timeLimitMin: 5, attire: 'gi', format: 'points' };
  const invite = (hours) =>
    write(one, 'post', '/invites', { ...meeting(hours), toId: other.id, durationMin: 60, note: secret });
  const challenge = (from, to, hours) =>
    write(from, 'post', '/challenges', { ...meeting(hours), opponentId: to.id, rules });
  const [trained, upcoming] = [await invite(1), await invite(48)];
  const fights = [await challenge(one, other, 1), await challenge(one, other, 2)];
  const pending = await challenge(other, one, 72);
  for (const { id } of [trained, upcoming]) await write(other, 'post', `/invites/${id}/accept`);
  for (const { id } of fights) await write(other, 'post', `/challenges/${id}/accept`);
  await write(one, 'post', messagesOf(upcoming.id), { body: secret });
  await write(other, 'post', messagesOf(upcoming.id), { body: 'See you there' });

  server.clock.advance(4 * HOUR_MS);
  await server.sweep();
  for (const [index, winner] of [one, other].entries()) {
    const result = { winnerId: winner.id, method: 'points' };
    await write(one, 'put', `/challenges/${fights[index].id}/result`, { ...result, note: secret });
    await write(other, 'put', `/challenges/${fights[index].id}/result`, result);
  }
  const scores = Object.fromEntries(SKILLS.map((skill) => [skill, 7]));
  for (const rater of [one, other]) {
    await write(rater, 'post', '/ratings', { sourceType: 'invite', sourceId: trained.id, scores, oss: true });
  }
  await write(one, 'post', '/training-sessions', { date: TODAY, durationMin: 60, type: 'open_mat', notes: secret });
  await write(one, 'post', '/fights', { opponentName: secret, date: TODAY, result: 'win', method: 'points' });

  const gym = await openAcademy();
  const own = await write(one, 'post', '/academies', {
    name: secret,
    location: GYM,
    region: CITIES.saoPaulo,
    photoIds: [gymPhoto.id],
  });
  await write(gym.owner, 'patch', gym.path, { instructorIds: [one.id, other.id] });
  for (const instructor of [one, other]) await write(instructor, 'put', `${gym.path}/teaching`);
  const lesson = await addClass(gym, { instructorId: one.id });
  await write(other, 'put', `/academies/${own.id}/follow`);
  for (const student of [one, other]) {
    await write(student, 'put', `${gym.path}/follow`);
    await write(student, 'post', `${lesson}/confirm`, { date: TODAY });
    await write(student, 'post', `${lesson}/check-in`, { date: TODAY, location: GYM });
  }
  await write(gym.owner, 'post', `${gym.path}/fees`, { memberIds: [one.id], amount: 200, currency: 'BRL', dueDay: 5 });
  return { one, other, gym, upcoming, pending, photoIds: [portrait.id, gymPhoto.id] };
}

/** The tables in which any row holds `text`, in any column and any case. */
async function tablesHolding(text) {
  const { rows: tables } =
    await sql`select tablename as name from pg_tables where schemaname = 'public' order by 1`.execute(server.db);
  const holding = [];
  for (const { name } of tables) {
    const { rows } =
      await sql`select 1 from ${sql.table(name)} each where strpos(lower(each::text), lower(${text})) > 0 limit 1`.execute(
        server.db,
      );
    if (rows.length > 0) holding.push(name);
  }
  return holding;
}

test('a block hides the pair from each other on every route that shows people', async () => {
  const { one: bia, other: rui, gym, upcoming, pending } = await shareEverything('Bia Matos', 'Oss');
  const lists = [
    '/search?q=matos',
    `/search?region=${CITIES.saoPaulo}`,
    '/map?west=-46.7&south=-23.6&east=-46.6&north=-23.5',
    '/deck',
    '/rankings?by=oss',
    '/rankings?by=wins',
    '/inbox?tab=upcoming',
    '/notifications',
    gym.path,
  ];
  const directions = [
    [bia, rui],
    [rui, bia],
  ];
  const listsShowing = async (viewer, person) => {
    const replies = await Promise.all(lists.map((path) => viewer.get(path)));
    expect(replies.map(({ status }) => status)).toEqual(lists.map(() => 200));
    const shows = (json) => json.includes(person.id) || json.includes(person.profile.displayName);
    return lists.filter((_path, index) => shows(JSON.stringify(replies[index].body)));
  };
  for (const [viewer, person] of directions) expect(await listsShowing(viewer, person)).toEqual(lists);

  await write(bia, 'put', `/blocks/${rui.id}`);
  for (const [viewer, person] of directions) {
    expect(await listsShowing(viewer, person)).toEqual([]);
    const nobody = await viewer.get('/users/nobody');
    const pages = ['', '/eligibility', '/skills', '/activity', '/promotions', '/fights', '/academies'];
    const paths = [
      ...pages.map((page) => `/users/${person.id}${page}`),
      `/challenges/${pending.id}`,
      messagesOf(upcoming.id),
    ];
    for (const path of paths) expect(await viewer.get(path), path).toEqual(nobody);
    expect(await viewer.post(messagesOf(upcoming.id), { body: 'Hello?' })).toEqual(nobody);
    expect((await viewer.get('/me')).body).toMatchObject({ wins: 1, losses: 1 });
  }

  await write(bia, 'delete', `/blocks/${rui.id}`);
  expect((await bia.get(`/challenges/${pending.id}`)).body.status).toBe('cancelled');
});

test('after an account that used every feature is deleted, no table holds its data and its opponent’s record is whole', async () => {
  const { one: zed, other: rui, pending, photoIds } = await shareEverything('Zebedeu Quixabeira', 'Xyloglyph');
  const stranger = await server.athlete();
  await write(stranger, 'put', `/blocks/${zed.id}`);
  await write(zed, 'put', `/blocks/${stranger.id}`);
  const report = await write(rui, 'post', '/reports', {
    targetId: zed.id,
    reason: `Zebedeu (${zed.email}) came late.`,
  });

  await server.api.post('/auth/code', { email: zed.email });
  const emailHash = createHash('sha256').update(zed.email).digest('base64url');
  const traces = [zed.email, emailHash, 'Zebedeu', 'Quixabeira', 'Xyloglyph', ...photoIds];
  for (const trace of traces) expect(await tablesHolding(trace), trace).not.toEqual([]);

  await write(zed, 'delete', '/me');
  for (const trace of traces) expect.soft(await tablesHolding(trace), trace).toEqual([]);
  expect.soft(await tablesHolding(zed.id)).toEqual(['reports']);
  expect((await zed.get('/me')).status).toBe(401);

  expect((await rui.get('/me')).body).toMatchObject({ wins: 1, losses: 1, ossCount: 0 });
  const { items: record } = (await rui.get(`/users/${rui.id}/fights`)).body;
  expect(record.map(({ result }) => result).sort()).toEqual(['loss', 'win']);
  expect((await rui.get(`/challenges/${pending.id}`)).body.status).toBe('cancelled');
  expect((await listReports(server.db)).find(({ id }) => id === report.id).reason).toBe(
    '[deleted] ([deleted]) came late.',
  );
});

async function exportOf({ token }) {
  const reply = await fetch(`${server.url}/api/v1/me/export`, { headers: { authorization: `Bearer ${token}` } });
  const files = Object.entries(unzipSync(new Uint8Array(await reply.arrayBuffer())));
  return Object.fromEntries(files.map(([name, bytes]) => [name, strFromU8(bytes)]));
}

test('the export holds all that the athlete gave, as text in a spreadsheet, and nothing hidden from them', async () => {
  const { one: bia, other: rui, photoIds } = await shareEverything('Bia Quixabeira', '=Xyloglyph');
  const files = await exportOf(bia);
  const holding = (text) => Object.keys(files).filter((name) => files[name].includes(text));
  expect(holding('Xyloglyph').sort()).toEqual([
    'academies.json',
    'fights.csv',
    'fights.json',
    'meetups.json',
    'members.json',
    'messages.json',
    'training-sessions.csv',
    'training-sessions.json',
  ]);
  expect(files['training-sessions.csv']).toContain(`${TODAY},60,open_mat,,"'=Xyloglyph"`);
  expect(holding(bia.email)).toEqual(['accounts.json']);
  expect(Object.keys(files)).toEqual(expect.arrayContaining(photoIds.map((id) => `photos/${id}.jpg`)));
  expect(JSON.parse(files['fees.json'])).toContainEqual(expect.objectContaining({ amount: 200 }));
  expect([...holding(rui.email), ...holding('See you there')]).toEqual([]);

  await write(bia, 'put', `/blocks/${rui.id}`);
  const ofBlocked = Object.values(await exportOf(rui)).join();
  expect(ofBlocked).toContain('See you there');
  expect(ofBlocked).not.toMatch(new RegExp(`Quixabeira|${bia.id}`));
  expect(JSON.parse((await exportOf(rui))['meetups.json']).map(({ note }) => note)).toEqual(['']);
});

test('every table is exported, or says why it is not', async () => {
  const { rows } = await sql`select tablename as name from pg_tables where schemaname = 'public'`.execute(server.db);
  const tables = rows.map(({ name }) => name.replace(/_(.)/g, (_match, letter) => letter.toUpperCase()));
  expect([...Object.keys(OWN_DATA), ...Object.keys(NOT_EXPORTED)].sort()).toEqual(tables.sort());
});

test('a deletion reaches every column that holds an id by its foreign key, except those listed here', async () => {
  const { rows } = await sql`
    select attrelid::regclass || '.' || attname as name
    from pg_attribute join pg_class on pg_class.oid = attrelid
    where relnamespace = 'public'::regnamespace and relkind = 'r' and attname ~ '_(id|by)$' and attname !~ '^(city|state|country)_'
      and atttypid = 'text'::regtype
      and not exists (select from pg_constraint where conrelid = attrelid and contype = 'f' and attnum = any (conkey))
    order by 1`.execute(server.db);
  const erasedByAHook = ['blocks.blocked_id', 'search_entries.athlete_id'];
  const keptOnPurpose = ['reports.target_id'];
  const namingNoAccount = [
    'calendar_links.entry_id',
    'fights.challenge_id',
    'lessons.academy_id',
    'meetups.interrupted_by',
    'notifications.subject_id',
    'ratings.source_id',
    'training_sessions.class_id',
    'training_sessions.invite_id',
  ];
  expect(rows.map(({ name }) => name).sort()).toEqual([...erasedByAHook, ...keptOnPurpose, ...namingNoAccount].sort());
});
