import { DAY_MS, shiftDays } from '@jiu-jitsu/domain/calendar';
import { RANKING_SIZE } from '@jiu-jitsu/domain/record';
import { matHours } from '@jiu-jitsu/domain/training';
import { beforeEach, expect, test } from 'vitest';

import { newId } from '../src/db/ids';
import { setSuspended } from '../src/moderation';
import { logClassSessions, unlogClassSessions } from '../src/progress/classSessions';
import { recountScores } from '../src/progress/totals';
import { bodyOf, logSession, meetupsOn, rate } from './support/progress';
import { CITIES, serverForTests } from './support/testServer';

const server = serverForTests();
const { acceptedInvite, trained, beat } = meetupsOn(server);
beforeEach(() => server.clock.set('2027-01-06T15:00:00Z'));

const me = (athlete) => bodyOf(athlete.get('/me'));
const athletes = (count, profile = {}) => Promise.all(Array.from({ length: count }, () => server.athlete(profile)));
const errorOf = async (request) => (await request).body.error;
const ranking = (viewer, query) => bodyOf(viewer.get(`/rankings?${query}`));
const rankedIds = async (viewer, query) => (await ranking(viewer, query)).items.map(({ id }) => id);

/** A win on the record, without the challenge behind it. */
async function giveWin(athleteId) {
  const fight = { id: newId(), challengeId: newId(), date: '2027-01-01', result: 'win', method: 'points' };
  await server.db
    .insertInto('fights')
    .values({ ...fight, athleteId, deletedOpponentKey: newId(), createdAt: server.clock.now() })
    .execute();
  await recountScores(server.db, [athleteId]);
  server.clock.advance(1000);
}

test('a streak runs through week 53, and breaks without it', async () => {
  const rita = await server.athlete();
  await logSession(rita, '2026-12-21');
  const middle = await bodyOf(logSession(rita, '2027-01-01'));
  await logSession(rita, '2027-01-04');
  expect(await me(rita)).toMatchObject({ currentStreak: 3, bestStreak: 3 });
  await rita.delete(`/training-sessions/${middle.id}`);
  expect(await me(rita)).toMatchObject({ currentStreak: 1, bestStreak: 1 });
});

test('Sunday evening in Los Angeles counts for that week, and Monday is still the future', async () => {
  server.clock.set('2027-01-10T20:00:00-08:00');
  const rita = await server.athlete({ region: CITIES.losAngeles });
  expect((await errorOf(logSession(rita, '2027-01-11'))).fields.date.code).toBe('date_in_future');
  await logSession(rita, '2027-01-03');
  await logSession(rita, '2027-01-10');
  server.clock.set('2027-01-17T23:00:00-08:00');
  expect((await me(rita)).currentStreak).toBe(2);
  server.clock.set('2027-01-18T00:00:00-08:00');
  expect(await me(rita)).toMatchObject({ currentStreak: 0, bestStreak: 2 });
});

test('the log is paged and private; others get only counts', async () => {
  const [rita, rui] = await athletes(2);
  for (let at = 0; at < 22; at++) await logSession(rita, shiftDays('2027-01-06', -(at >> 1)), { notes: 'secret' });
  await logSession(rita, '2020-01-01');
  const first = await bodyOf(rita.get('/training-sessions'));
  const rest = await bodyOf(rita.get(`/training-sessions?cursor=${first.nextCursor}`));
  expect(new Set([...first.items, ...rest.items].map(({ id }) => id)).size).toBe(23);

  const path = `/training-sessions/${first.items[0].id}`;
  for (const request of [rui.get(path), rui.patch(path, { notes: '' }), rui.delete(path)])
    expect((await request).status).toBe(404);
  expect(await bodyOf(rita.patch(path, { durationMin: 5 }))).toMatchObject({ durationMin: 5, notes: 'secret' });
  const seen = await bodyOf(rui.get(`/users/${rita.id}/activity`));
  expect([seen.days.at(-1), seen.earlierWeeks]).toEqual([
    { date: '2027-01-06', count: 2, sessionIds: [], minutes: [] },
    [],
  ]);
  expect((await bodyOf(rita.get(`/users/${rita.id}/activity`))).earlierWeeks).toEqual(['2019-12-30']);
});

test('a check-in logs one session, which is taken back with it', async () => {
  const rita = await server.athlete();
  const context = { db: server.db, now: server.clock.now(), services: server.services };
  const visit = { athleteId: rita.id, classId: 'class', date: '2027-01-05', durationMin: 60 };
  await logClassSessions(context, rita.id, [visit]);
  await logClassSessions(context, rita.id, [visit]);
  expect((await bodyOf(rita.get('/training-sessions'))).items).toHaveLength(1);
  await unlogClassSessions(context, rita.id, [visit]);
  expect((await me(rita)).currentStreak).toBe(0);
});

test('a completed invite offers its log entry once', async () => {
  const [rita, rui] = await athletes(2);
  const { sourceId: inviteId } = await trained(rita, rui);
  expect((await bodyOf(rita.get('/suggested-sessions'))).items).toEqual([
    { inviteId, date: '2027-01-06', durationMin: 45 },
  ]);
  await bodyOf(logSession(rita, '2027-01-06', { inviteId }));
  expect((await bodyOf(rita.get('/suggested-sessions'))).items).toEqual([]);
  expect((await errorOf(logSession(rita, '2027-01-06', { inviteId }))).code).toBe('already_logged');
});

test('each party rates once, after the meetup and within 14 days', async () => {
  const [rita, rui, stranger] = await athletes(3);
  const source = await acceptedInvite(rita, rui);
  const open = async (athlete) => (await bodyOf(athlete.get('/ratings/open'))).items;
  expect((await errorOf(rate(rita, source))).code).toBe('rating_not_open');
  expect(await open(rita)).toEqual([]);

  server.clock.advance(14 * DAY_MS);
  expect(await open(rita)).toMatchObject([{ ...source, partner: { id: rui.id } }]);
  expect((await rate(stranger, source)).status).toBe(404);
  expect((await rate(rita, source, { guard: 11 })).status).toBe(422);
  const both = await Promise.all([rate(rita, source, { oss: true }), rate(rita, source, { oss: true })]);
  expect(both.map(({ status }) => status).sort()).toEqual([201, 409]);
  expect([(await me(rui)).ossCount, await open(rita)]).toEqual([1, []]);

  server.clock.advance(DAY_MS);
  expect((await errorOf(rate(rui, source))).code).toBe('rating_closed');
  expect(await open(rui)).toEqual([]);
});

test('a mean needs three ratings within 12 months, and drops those of a deleted account', async () => {
  const [rita, ...raters] = await athletes(5);
  const skills = (viewer = rita) => bodyOf(viewer.get(`/users/${rita.id}/skills`));
  const means = [];
  for (const [at, guard] of [4, 6, 8, 10].entries()) {
    await bodyOf(rate(raters[at], await trained(rita, raters[at]), { guard, oss: true }));
    means.push((await skills()).means.guard);
  }
  expect(means).toEqual([null, null, 6, 7]);
  await bodyOf(raters[0].delete('/me'));
  expect([(await skills()).means.guard, (await me(rita)).ossCount]).toEqual([8, 3]);

  server.clock.set('2028-01-08T00:00:00Z');
  const later = await skills(await server.athlete());
  expect(later.history.slice(-14).map((point) => point.means.guard)).toEqual([null, ...Array(12).fill(8), null]);
  expect(later.means.guard).toBeNull();
});

test('challenge results are read-only and outlive a block or a deletion; self-logged fights count apart', async () => {
  const [rita, rui] = await athletes(2, { displayName: 'Rui Vale' });
  await beat(rita, rui);
  const record = (athlete) => bodyOf(athlete.get(`/users/${athlete.id}/fights`));
  const [won] = (await record(rita)).items;
  expect(won).toMatchObject({ result: 'win', method: 'submission', opponentName: 'Rui Vale' });
  expect((await record(rui)).items).toMatchObject([{ result: 'loss', method: 'points' }]);
  expect((await rita.patch(`/fights/${won.id}`, { result: 'draw' })).status).toBe(403);
  expect((await rita.delete(`/fights/${won.id}`)).status).toBe(403);

  const own = await bodyOf(
    rita.post('/fights', { opponentName: ' Ana  Luz', date: '2026-05-01', result: 'win', method: 'Armbar' }),
  );
  expect((await rui.delete(`/fights/${own.id}`)).status).toBe(404);
  expect(await bodyOf(rita.patch(`/fights/${own.id}`, { result: 'draw' }))).toMatchObject({ opponentName: 'Ana Luz' });
  await rui.put(`/blocks/${rita.id}`, {});
  for (const part of ['fights', 'skills', 'activity', 'promotions'])
    expect((await rita.get(`/users/${rui.id}/${part}`)).status).toBe(404);
  const whileBlocked = await record(rita);
  await bodyOf(rui.delete('/me'));
  expect(await record(rita)).toEqual(whileBlocked);
  expect(whileBlocked.items[0]).toMatchObject({ result: 'win', opponentName: 'Deleted athlete', opponentId: null });
  expect(whileBlocked.selfLogged).toEqual({ wins: 0, losses: 0, draws: 1 });
  expect(await me(rita)).toMatchObject({ wins: 1, draws: 0 });
});

test('rankings put the earlier of a tie first, and leave out the blocked, the suspended and hidden minors', async () => {
  const [early, late, loser] = await athletes(3, { region: CITIES.munich });
  const minor = await server.athlete({ region: CITIES.munich, birthDate: '2011-01-01' });
  const [first, second] = [await beat(early, loser), await beat(late, loser)];
  server.clock.advance(1000);
  await giveWin(minor.id);
  for (const source of [second, first]) {
    await bodyOf(rate(loser, source, { oss: true }));
    server.clock.advance(1000);
  }
  expect(await rankedIds(loser, 'region=DE&by=wins')).toEqual([early.id, late.id]);
  expect(await rankedIds(loser, 'by=oss')).toEqual([late.id, early.id]);
  expect((await ranking(minor, 'by=wins')).own).toEqual({ position: 3, score: 1 });

  await early.put(`/blocks/${late.id}`, {});
  expect((await ranking(late, 'by=wins')).own.position).toBe(1);
  await late.patch('/me', { region: CITIES.rio });
  await setSuspended(server.services, early.id, true);
  expect(await rankedIds(loser, 'region=DE&by=wins')).toEqual([]);
  expect((await loser.get('/rankings?region=nowhere')).status).toBe(422);
});

test('one’s own position shows from below the top list', async () => {
  const field = await athletes(RANKING_SIZE + 3, { region: CITIES.tokyo });
  for (const { id } of [...field, field.at(-1)]) await giveWin(id);
  const { items, own } = await ranking(field.at(-3), 'region=JP&by=wins');
  expect([items.length, items[0].id, own]).toEqual([
    RANKING_SIZE,
    field.at(-1).id,
    { position: RANKING_SIZE + 2, score: 1 },
  ]);
});

test('the belt journey keeps each change of rank, and takes earlier promotions in their order', async () => {
  const rita = await server.athlete({ belt: 'blue' });
  server.clock.advance(3 * DAY_MS);
  await rita.patch('/me', { weightKg: 71 });
  await rita.patch('/me', { stripes: 1 });
  const add = (belt, stripes, date) => rita.post('/promotions', { belt, stripes, date });
  await bodyOf(add('white', 0, '2024-02-01'));
  expect((await errorOf(add('black', 0, '2025-01-01'))).fields.belt.code).toBe('rank_not_reached');
  expect((await errorOf(add('white', 2, '2023-01-01'))).fields.date.code).toBe('rank_out_of_order');

  const { items } = await bodyOf(rita.get(`/users/${rita.id}/promotions`));
  expect(items.map(({ belt, stripes, date }) => `${belt} ${stripes} ${date}`)).toEqual([
    'white 0 2024-02-01',
    'blue 0 2027-01-06',
    'blue 1 2027-01-09',
  ]);
  expect((await bodyOf(rita.patch(`/promotions/${items[1].id}`, { date: '2026-03-01' }))).date).toBe('2026-03-01');
  expect((await rita.delete(`/promotions/${items[2].id}`)).status).toBe(403);
  expect((await rita.delete(`/promotions/${items[0].id}`)).status).toBe(204);
});

test('the log keeps a day’s sessions in the order of logging, and finds a date or words in the notes', async () => {
  const rita = await server.athlete();
  const log = (date, notes, more?) =>
    bodyOf(rita.post('/training-sessions', { date, durationMin: 60, type: 'class', notes, ...more }));
  const notesOf = async (query) =>
    (await bodyOf(rita.get(`/training-sessions?${query}`))).items.map(({ notes }) => notes);
  expect(await log('2020-03-01', 'Raspagem de GANCHO, pé no quadril', { attire: 'no_gi' })).toMatchObject({
    attire: 'no_gi',
  });
  const filler = Array.from({ length: 600 }, () => ({
    id: newId(),
    athleteId: rita.id,
    date: '2021-01-01',
    durationMin: 30,
    type: 'class',
    notes: 'Rounds',
  }));
  await server.db.insertInto('trainingSessions').values(filler).execute();
  const sameDay = Array.from({ length: 6 }, (_, at) => `Round ${at}`);
  for (const notes of sameDay) await log('2027-01-05', notes);

  expect(await notesOf('date=2027-01-05')).toEqual(sameDay.reverse());
  expect(await notesOf('q=PE%20ganch')).toEqual(['Raspagem de GANCHO, pé no quadril']);
  expect(await notesOf('q=gancho%20guarda')).toEqual([]);
  expect(await notesOf('q=%25%25')).toEqual([]);
});

test('mat hours add up by month, this year and since the last promotion, and are the athlete’s own', async () => {
  server.clock.set('2024-06-15T15:00:00Z');
  const rita = await server.athlete();
  await bodyOf(rita.patch('/me', { belt: 'blue' }));
  server.clock.set('2027-01-06T15:00:00Z');
  await server.db
    .updateTable('sessions')
    .set({ lastUsedAt: server.clock.now() })
    .where('accountId', '=', rita.id)
    .execute();
  const minutes = { '2024-06-14': 600, '2024-06-15': 60, '2026-02-28': 90, '2026-12-31': 30, '2027-01-02': 120 };
  for (const [date, durationMin] of Object.entries(minutes))
    await bodyOf(rita.post('/training-sessions', { date, durationMin, type: 'class' }));

  const { days, earlierMinutes, promotedOn, today } = await bodyOf(rita.get(`/users/${rita.id}/activity`));
  const recent = days.map(({ date, minutes: [durationMin] }) => ({ date, durationMin }));
  const { months, ...totals } = matHours([...earlierMinutes, ...recent], today, promotedOn);
  expect(totals).toEqual({ thisYear: 2, sincePromotion: 5 });
  expect(months.map(({ hours }) => hours)).toEqual([1.5, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0.5, 2]);
  const seen = await bodyOf((await server.athlete()).get(`/users/${rita.id}/activity`));
  expect([seen.earlierMinutes, seen.days.flatMap((day) => day.minutes)]).toEqual([[], []]);
});
