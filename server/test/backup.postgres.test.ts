import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';

import { sql } from 'kysely';
import { expect, inject, onTestFinished, test } from 'vitest';

import { listTables } from '../src/backup/catalog';
import { restoreBackup } from '../src/backup/restore';
import { writeBackup } from '../src/backup/write';
import { appliedMigrations, migrate } from '../src/db/migrate';
import { openPostgres } from '../src/db/postgres';
import { MIGRATIONS } from '../src/migrations';
import { runCommand } from './support/command';
import { photoForm } from './support/photo';
import { createDatabase } from './support/postgresCluster';
import { scratchFolder, startServerProcess } from './support/serverProcess';

// What a backup must cope with, whether or not today's tables have it.
const AWKWARD = {
  '001': `
    create table teams (id bigint generated always as identity primary key, captain text, size int not null default 0);
    create table people (
      name text primary key, team bigint references teams, shout text generated always as (upper(name)) stored,
      facts jsonb, tags text[], bytes bytea, exact float8, huge numeric, seen timestamptz);
    alter table teams add foreign key (captain) references people;
    create function count_in() returns trigger language plpgsql as
      'begin update teams set size = size + 1 where id = new.team; return new; end';
    create trigger count_in after insert on people for each row execute function count_in();
    insert into teams default values`,
};
const AWKWARD_ROWS = sql`
  insert into people (name, team, facts, tags, bytes, exact, huge, seen) values
    (${'a\n"b"\\ \u2028 🥋 \'); --'}, 1, 'null', '{NULL,"NULL","a,b"}', '\\x00ff', 0.1::float8 + 0.2, 9007199254740993.5,
     '2027-01-06 12:00:00.123456Z'),
    ('', null, null, '{}', '', 'NaN', null, 'infinity');`;

async function newDatabase(scripts) {
  const url = await createDatabase(inject('clusterUrl'));
  const { db, close } = openPostgres(url);
  onTestFinished(close);
  if (scripts) await db.transaction().execute((tx) => migrate(tx, scripts));
  return { db, env: { DATABASE_URL: url } };
}

async function contentsOf(db) {
  const contents = {};
  for (const { name } of await listTables(db)) {
    const { rows } = await sql`select t::text as row from ${sql.id(name)} t order by 1`.execute(db);
    contents[name] = rows.map(({ row }) => row);
  }
  return contents;
}

async function awkwardBackup() {
  const { db } = await newDatabase(AWKWARD);
  await AWKWARD_ROWS.execute(db);
  await sql`update teams set captain = ''`.execute(db);
  const file = join(scratchFolder(), 'backup');
  await writeBackup(db, file);
  return { db, file };
}

test('a backup of the embedded database restores into PostgreSQL, and people carry on', async () => {
  const folder = scratchFolder();
  const [embedded, file] = [{ DATA_DIR: join(folder, 'data') }, join(folder, 'backup')];
  expect(await runCommand(['seed', '--athletes', '40'], embedded)).toMatchObject({ code: 0 });
  const before = await startServerProcess(embedded);
  const first = await before.signIn('athlete1@example.com');
  const { body: photo } = await first.post('/photos', await photoForm());
  const read = async (server) => [
    ...(await Promise.all(['/me', '/training-sessions', '/search?q=ma'].map((path) => server.as(first).get(path)))),
    Buffer.from(await (await fetch(new URL(photo.url, server.url))).arrayBuffer()),
  ];
  const expected = await read(before);
  await before.kill('SIGTERM');

  const backup = await runCommand(['backup', file], embedded);
  expect(statSync(file).mode & 0o077).toBe(0);
  const { db, env } = await newDatabase();
  expect(await runCommand(['restore', file], env)).toMatchObject({ code: 0 });
  const rows = Object.values(await contentsOf(db)).flat().length;
  expect(backup.stdout).toContain(`Backed up ${rows} rows`);

  const after = await startServerProcess(env);
  expect(await read(after)).toEqual(expected);
  expect((await after.signIn('athlete1@example.com')).id).toBe(first.id);
});

test('values, keys, triggers and sequences come back exactly', async () => {
  const { db: source, file } = await awkwardBackup();
  const { db } = await newDatabase();
  await restoreBackup(db, file, AWKWARD);
  expect(await contentsOf(db)).toEqual(await contentsOf(source));

  await sql`insert into teams default values; insert into people (name, team) values ('new', 2)`.execute(db);
  expect((await sql`select size from teams where id = 2`.execute(db)).rows).toEqual([{ size: 1 }]);
  await expect(sql`update people set team = 9`.execute(db)).rejects.toMatchObject({ code: '23503' });
});

test('an older backup is migrated forward, or else changes nothing', async () => {
  const { file } = await awkwardBackup();
  const { db } = await newDatabase();
  await expect(restoreBackup(db, file, { ...AWKWARD, '002': 'select 1 / 0' })).rejects.toThrow(/division/);
  expect(await listTables(db)).toEqual([]);

  const later = 'alter table teams rename size to members; update teams set members = members + 10';
  await restoreBackup(db, file, { ...AWKWARD, '002': later });
  expect((await sql`select members from teams`.execute(db)).rows).toEqual([{ members: 11 }]);
  expect(await appliedMigrations(db)).toEqual(['001', '002']);
});

test('a backup is one moment, while writes go on', async () => {
  const scripts = { '001': 'create table a (n int primary key); create table z (n int references a)' };
  const { db } = await newDatabase(scripts);
  const file = join(scratchFolder(), 'backup');
  let backup;
  // The backup reads a, then waits at z until this has added a row to both.
  await db.transaction().execute(async (tx) => {
    await sql`lock table z`.execute(tx);
    backup = writeBackup(db, file);
    const waiting = sql`select from pg_locks where not granted and relation = 'z'::regclass`;
    await expect.poll(async () => (await waiting.execute(db)).rows).toHaveLength(1);
    await sql`insert into a values (1); insert into z values (1)`.execute(tx);
  });
  expect(await backup).toBe(0);
});

test('neither a database that holds data nor an existing file is overwritten', async () => {
  const { db, file } = await awkwardBackup();
  const [contents, bytes] = [await contentsOf(db), readFileSync(file)];
  await expect(restoreBackup(db, file, AWKWARD)).rejects.toThrow(/holds data already/);
  await expect(writeBackup(db, file)).rejects.toThrow(/exists already/);
  await expect(writeBackup(db, join(`${file}-missing`, 'backup'))).rejects.toThrow(/was not written/);
  expect([await contentsOf(db), readFileSync(file)]).toEqual([contents, bytes]);
  expect(readdirSync(join(file, '..'))).toEqual(['backup']);
});

test('a damaged or newer backup is refused before anything is made', async () => {
  const folder = scratchFolder();
  const { db } = await newDatabase(MIGRATIONS);
  await sql`insert into accounts values ('1', 'rita@example.com', 'en', false, '2027-01-06')`.execute(db);
  await writeBackup(db, join(folder, 'good'));
  const good = readFileSync(join(folder, 'good'));
  const edited = (from, to) => gzipSync(gunzipSync(good).toString().replace(from, to));

  const DATA_DIR = join(folder, 'data');
  const refuses = async ([bytes, cause], index) => {
    writeFileSync(join(folder, `bad${index}`), bytes);
    const { code, stderr } = await runCommand(['restore', join(folder, `bad${index}`)], { DATA_DIR });
    expect({ code, stderr }).toEqual({ code: 1, stderr: expect.stringMatching(cause) });
  };
  await Promise.all(
    [
      ['', /damaged/],
      [good.subarray(0, -20), /damaged/],
      [good.map((byte, at) => (at === 200 ? ~byte : byte)), /damaged/],
      [edited('rita@', 'rota@'), /checksum/],
      [edited(/\{"sha256.*\n/, ''), /cut short/],
      [edited('"version":1', '"version":2'), /newer release/],
      [edited('"migrations":[', '"migrations":["999_later",'), /newer release/],
    ].map(refuses),
  );
  expect(existsSync(DATA_DIR)).toBe(false);
});
