import ICAL from 'ical.js';
import { describe, expect, test } from 'vitest';

import { bulkInsert } from '../src/db/bulkInsert';
import { setSuspended } from '../src/moderation/suspension';
import { academyHelpers, GYM, metresNorth } from './support/academies';
import { giveResult, HOUR, meetupHelpers, recordOf } from './support/meetups';
import { openSocket } from './support/socket';
import { serverForTests } from './support/testServer';

const server = serverForTests();
const { challenge, invite, foughtChallenge, inHours } = meetupHelpers(server);
const { openAcademy, addClass, member, follower } = academyHelpers(server);
const DAY = 24 * HOUR;
const MINOR = { birthDate: '2012-03-01' };
const LISBON = { lat: 38.72, lng: -9.14, label: 'Alfama mats' };

const people = (count) => Promise.all(Array.from({ length: count }, () => server.athlete()));
const notices = async (athlete) => (await athlete.get('/notifications')).body.items;
const lastNotice = async (athlete) => (await notices(athlete))[0];
const noticeCount = async (athlete, kind) => (await notices(athlete)).filter((each) => each.kind === kind).length;
const read = async (athlete, path) => (await athlete.get(path)).body;
const unsettled = async (athlete) => (await read(athlete, '/me')).unsettled;
const errorOf = ({ body }) => body.error?.reasons?.[0].code ?? body.error?.code;
const sayNotHeld = (party, id) => party.put(`/challenges/${id}/result`, { winnerId: null, notHeld: true });

/** An accepted invite, with its address. */
async function agreed(from, to, terms = {}) {
  const { body } = await invite(from, to, { startAt: inHours(48), ...terms });
  const path = `/invites/${body.id}`;
  expect((await to.post(`${path}/accept`)).status).toBe(200);
  return { ...body, path };
}

describe('results', () => {
  test('a challenge shows today’s facts until it is accepted, and then keeps both belts and weights', async () => {
    const [rui, bia] = [await server.athlete({ weightKg: 120 }), await server.athlete({ weightKg: 76 })];
    const first = await foughtChallenge(rui, bia);
    for (const party of [rui, bia]) await giveResult(party, first, rui);
    const path = `/challenges/${(await challenge(rui, bia)).body.id}`;
    await rui.patch('/me', { weightKg: 118.5 });
    expect((await read(bia, '/inbox')).items[0].challenger).toEqual({
      belt: 'white',
      weightKg: 118.5,
      background: { beltConfirmed: false, wins: 1, losses: 0, draws: 0, opponentCount: 1, unsettled: 0 },
    });
    await bia.post(`${path}/accept`);
    await rui.patch('/me', { weightKg: 80, belt: 'blue' });
    expect(await read(bia, path)).toMatchObject({
      challenger: { belt: 'white', weightKg: 118.5, background: null },
      opponent: { belt: 'white', weightKg: 76 },
    });
  });

  test('“did not take place” cancels when both say it, lapses alone after 72 hours, and disputes a winner', async () => {
    const [rui, bia] = await people(2);
    const [both, alone, denied] = [
      await foughtChallenge(rui, bia),
      await foughtChallenge(rui, bia),
      await foughtChallenge(rui, bia),
    ];
    for (const id of [both, alone, denied]) await sayNotHeld(rui, id);
    expect((await sayNotHeld(bia, both)).body.status).toBe('cancelled');
    expect((await lastNotice(rui)).kind).toBe('challenge_not_held');
    expect((await giveResult(bia, denied, bia)).body.status).toBe('disputed');
    server.clock.advance(72 * HOUR);
    expect((await read(bia, `/challenges/${alone}`)).status).toBe('expired');
    server.clock.advance(14 * DAY);
    expect([await unsettled(bia), await recordOf(bia)]).toEqual([0, [0, 0, 0]]);
  });

  test('a draw needs no method, a win does, and a submission-only match is not won on points', async () => {
    const [rui, bia] = await people(2);
    const rules = { timeLimitMin: 5, attire: 'gi', format: 'submission_only' };
    const { id } = (await challenge(rui, bia, { rules })).body;
    await bia.post(`/challenges/${id}/accept`);
    server.clock.advance(HOUR);
    const problem = async (method) => (await giveResult(rui, id, rui, method)).body.error.fields.method.code;
    expect([await problem(' Points'), await problem('')]).toEqual(['no_points_win', 'required']);
    for (const party of [rui, bia]) await party.put(`/challenges/${id}/result`, { winnerId: null });
    expect(await recordOf(rui)).toEqual([0, 0, 1]);
  });

  test('an unanswered result expires on day 14, and counts once an opponent, for a year', async () => {
    const [silent, rui] = await people(2);
    const ids = [await foughtChallenge(rui, silent), await foughtChallenge(rui, silent)];
    for (const id of ids) await giveResult(rui, id, rui);
    server.clock.set(Date.parse((await read(rui, `/challenges/${ids[0]}`)).settleBy) - 1);
    expect([(await read(rui, `/challenges/${ids[0]}`)).status, await unsettled(silent)]).toEqual([
      'awaiting_result',
      0,
    ]);
    server.clock.advance(2 * HOUR);
    expect(errorOf(await giveResult(silent, ids[0], rui))).toBe('is_expired');
    expect((await read(rui, '/inbox?tab=upcoming')).items).toEqual([]);
    expect([(await read(rui, `/users/${silent.id}`)).unsettled, await unsettled(rui)]).toEqual([1, 0]);
    server.clock.advance(365 * DAY);
    expect((await read(await server.signIn(silent.email), '/me')).unsettled).toBe(0);
  });

  test('disputes move to Past on day 14, stay open, and count only with three different people', async () => {
    const [rui, ...others] = await people(4);
    async function dispute(other) {
      const id = await foughtChallenge(rui, other);
      for (const party of [rui, other]) await giveResult(party, id, party);
      return id;
    }
    const first = await dispute(others[0]);
    for (const other of [others[1], others[1]]) await dispute(other);
    server.clock.advance(14 * DAY);
    expect([await unsettled(rui), await read(rui, '/inbox/awaiting')]).toEqual([0, { answers: 0, results: 0 }]);
    expect((await read(rui, '/inbox?tab=past')).items).toHaveLength(3);
    await dispute(others[2]);
    server.clock.advance(14 * DAY);
    expect([await unsettled(rui), await unsettled(others[0])]).toEqual([3, 0]);
    expect((await giveResult(others[0], first, rui)).body.status).toBe('completed');
    expect(await unsettled(rui)).toBe(0);
  });

  test('blocking after the start is no escape, and never counts against the one who could not answer', async () => {
    const [loser, winner, claimer, keptOut, suspended, waiting] = await people(6);
    await foughtChallenge(winner, loser);
    await loser.put(`/blocks/${winner.id}`);
    await giveResult(claimer, await foughtChallenge(claimer, keptOut), claimer);
    await claimer.put(`/blocks/${keptOut.id}`);
    await keptOut.put(`/blocks/${claimer.id}`);
    await giveResult(suspended, await foughtChallenge(suspended, waiting), suspended);
    await setSuspended(server.services, suspended.id, true);

    const socket = await openSocket(server.url, keptOut);
    for (const days of [4, 10]) {
      server.clock.advance(days * DAY);
      await server.sweep();
    }
    expect(await Promise.all([loser, winner, claimer, keptOut, waiting].map(unsettled))).toEqual([1, 0, 0, 0, 0]);
    for (const tab of ['upcoming', 'past']) expect((await read(winner, `/inbox?tab=${tab}`)).items).toEqual([]);
    // A later event shows that nothing else was on its way.
    await invite(winner, keptOut);
    await socket.heard('invite:update');
    expect([socket.all('challenge:update'), socket.all('resync')]).toEqual([[], []]);
  });
});

describe('times', () => {
  test('a start is read by the clocks of its place, and one that they skip is refused', async () => {
    const [rui, bia] = await people(2);
    const at = (localStart, place = LISBON) => invite(rui, bia, { startAt: undefined, localStart, place });
    const { body } = await at('2031-07-10T19:00');
    expect(body).toMatchObject({ startAt: '2031-07-10T18:00:00.000Z', timeZone: 'Europe/Lisbon' });
    expect(body.utcOffsets[0].minutes).toBe(60);
    expect((await lastNotice(bia)).details).toEqual({ date: '2031-07-10', time: '19:00', timeZone: 'Europe/Lisbon' });
    const vancouver = { lat: 49.28, lng: -123.12, label: 'Gastown' };
    expect((await at('2031-01-15T19:00', vancouver)).body.startAt).toBe('2031-01-16T02:00:00.000Z');
    expect((await at('2031-03-30T01:30')).body.error.fields).toEqual({ localStart: { code: 'time_skipped' } });
    expect((await at('2031-02-30T10:00')).body.error.fields).toEqual({ localStart: { code: 'invalid_date' } });
    expect((await at(undefined)).body.error.fields).toEqual({ startAt: { code: 'required' } });
  });

  test('a proposal keeps the agreed time on show, either party can go back to it, and the words fit', async () => {
    const [rui, bia] = await people(2);
    const { path, startAt } = await agreed(rui, bia);
    expect(await lastNotice(bia)).toMatchObject({ kind: 'invite_received', isRead: true });
    const propose = (party, hours) => party.post(`${path}/reschedule`, { startAt: inHours(hours) });
    expect((await propose(bia, 50)).body).toMatchObject({ status: 'pending', agreedStartAt: startAt });
    expect((await read(rui, '/agenda')).meetups).toMatchObject([{ agreedStartAt: startAt }]);
    expect((await rui.post(`${path}/keep`)).body).toMatchObject({ status: 'accepted', startAt, agreedStartAt: null });
    expect((await lastNotice(bia)).kind).toBe('invite_time_kept');
    await propose(bia, 51);
    expect((await propose(bia, 48)).body).toMatchObject({ status: 'accepted', startAt });
    await propose(bia, 52);
    await rui.post(`${path}/accept`);
    expect((await lastNotice(bia)).kind).toBe('invite_time_accepted');

    const unanswered = `/invites/${(await invite(rui, bia)).body.id}`;
    expect(errorOf(await bia.post(`${unanswered}/keep`))).toBe('no_agreed_time');
    await rui.post(`${unanswered}/cancel`);
    expect((await lastNotice(bia)).kind).toBe('invite_withdrawn');
  });

  test('a move that names an older version is refused with what changed, and one that names none is judged', async () => {
    const [rui, bia] = await people(2);
    const { id, startAt } = (await invite(rui, bia)).body;
    const [path, newer] = [`/invites/${id}`, inHours(5)];
    await rui.post(`${path}/reschedule`, { startAt: newer });
    for (const move of ['accept', 'decline', 'reschedule']) {
      expect(errorOf(await bia.post(`${path}/${move}?startAt=${startAt}`, { startAt: inHours(6) }))).toBe(
        'time_changed',
      );
    }
    expect(errorOf(await bia.post(`${path}/accept?lat=0&lng=0`))).toBe('place_changed');
    await bia.post(`${path}/accept`);
    expect(errorOf(await rui.post(`${path}/cancel?status=pending&startAt=${newer}`))).toBe('accepted_since');
    expect((await rui.post(`${path}/cancel`)).body.status).toBe('cancelled');
  });

  test('ten new times a day are taken, the same time changes nothing, and a duplicate is refused', async () => {
    const [rui, bia] = await people(2);
    const { path } = await agreed(rui, bia);
    const propose = (hours) => rui.post(`${path}/reschedule`, { startAt: inHours(hours) });
    expect((await propose(48)).body.status).toBe('accepted');
    for (let hours = 60; hours < 70; hours++) expect((await propose(hours)).status).toBe(200);
    expect(await propose(70)).toMatchObject({ status: 429, body: { error: { values: { limit: 10 } } } });
    server.clock.advance(DAY);
    expect((await propose(70)).status).toBe(200);

    const startAt = inHours(70);
    expect(errorOf(await invite(rui, bia, { startAt }))).toBe('duplicate_meetup');
    expect((await challenge(rui, bia, { startAt })).status).toBe(201);
    await rui.post(`${path}/cancel`);
    expect((await invite(rui, bia, { startAt })).status).toBe(201);
  });

  test('both are reminded once, two hours before, and only of what still stands', async () => {
    const [rui, bia] = await people(2);
    const [kept, cancelled] = [await agreed(rui, bia), await agreed(bia, rui)];
    await rui.post(`${cancelled.path}/cancel`);
    await challenge(rui, bia, { startAt: kept.startAt });
    const counts = [];
    for (const ms of [46 * HOUR - 1, 1, HOUR]) {
      server.clock.advance(ms);
      await server.sweep();
      counts.push([await noticeCount(rui, 'invite_reminder'), await noticeCount(bia, 'invite_reminder')]);
      if (ms === 1) await rui.post('/notifications/read', { upTo: (await lastNotice(rui)).position });
    }
    expect(counts.flat()).toEqual([0, 0, 1, 1, 1, 1]);
    expect(await lastNotice(rui)).toMatchObject({ kind: 'invite_reminder', subjectId: kept.id, isRead: true });
  });
});

describe('places', () => {
  test('an adult meets someone under 18 only where both are members, and a follow tells them nothing', async () => {
    const [gym, other] = [await openAcademy(), await openAcademy()];
    const [adult, minor] = [await member(gym), await member(gym, MINOR)];
    const stranger = await follower(gym);
    await stranger.put(`${other.path}/follow`);
    const [atTheirs, elsewhere] = await Promise.all(
      [gym, other].map(({ id }) => invite(stranger, minor, { academyId: id })),
    );
    expect([errorOf(atTheirs), atTheirs]).toEqual(['academy_required', elsewhere]);
    expect((await read(gym.owner, '/places/followed')).items).toMatchObject([{ id: gym.id, isMember: true }]);

    const { path } = await agreed(adult, minor, { academyId: gym.id });
    const pending = (await invite(adult, minor, { academyId: gym.id })).body;
    expect((await adult.delete(`${gym.path}/join`)).status).toBeLessThan(300);
    expect(errorOf(await minor.post(`/invites/${pending.id}/accept`))).toBe('academy_required');
    expect(errorOf(await adult.post(`${path}/reschedule`, { startAt: inHours(9) }))).toBe('academy_required');
    expect((await read(minor, path)).status).toBe('accepted');
  });

  test('a meetup follows its academy until it starts, and small moves add up to a notice', async () => {
    const gym = await openAcademy();
    const [rui, bia, minor] = [await member(gym), await member(gym), await member(gym, MINOR)];
    const started = await agreed(rui, bia, { academyId: gym.id, startAt: inHours(1), durationMin: 120 });
    const [adults, mixed] = [
      await agreed(rui, bia, { academyId: gym.id }),
      await agreed(rui, minor, { academyId: gym.id }),
    ];
    server.clock.advance(HOUR);

    await gym.owner.patch(gym.path, { name: 'Crane BJJ', location: metresNorth(90) });
    expect(await read(minor, mixed.path)).toMatchObject({ status: 'accepted', place: { label: 'Crane BJJ' } });
    expect(await noticeCount(bia, 'invite_place_moved')).toBe(0);
    await gym.owner.patch(gym.path, { location: metresNorth(180) });
    expect(await read(bia, adults.path)).toMatchObject({ status: 'accepted', place: metresNorth(180) });
    expect([await noticeCount(rui, 'invite_place_moved'), await noticeCount(bia, 'invite_place_moved')]).toEqual([
      1, 1,
    ]);
    expect([(await read(minor, mixed.path)).status, (await lastNotice(minor)).kind]).toEqual([
      'cancelled',
      'invite_place_lost',
    ]);

    await gym.owner.delete(gym.path);
    expect((await read(bia, adults.path)).status).toBe('cancelled');
    expect([await noticeCount(rui, 'invite_place_lost'), await noticeCount(bia, 'invite_place_lost')]).toEqual([2, 1]);
    expect(await read(bia, started.path)).toMatchObject({
      status: 'accepted',
      place: { ...GYM, label: 'Heron Jiu-Jitsu' },
    });
  });
});

describe('when the other party is gone', () => {
  test('a block, a suspension and a deletion give one and the same notice, with no name', async () => {
    const endings = [
      (leaver, other) => leaver.put(`/blocks/${other.id}`),
      (leaver) => setSuspended(server.services, leaver.id, true),
      (leaver) => leaver.delete('/me'),
    ];
    const told = [];
    for (const end of endings) {
      const [leaver, other] = await people(2);
      await agreed(leaver, other, { startAt: undefined, localStart: '2031-07-10T19:00' });
      await end(leaver, other);
      told.push((await notices(other)).map(({ kind, actor, details }) => ({ kind, actor, details })));
    }
    const details = { date: '2031-07-10', time: '19:00', timeZone: 'America/Sao_Paulo' };
    expect(told).toEqual(endings.map(() => [{ kind: 'invite_called_off', actor: null, details }]));
  });

  test('an unanswered invite ends in silence at a block, and with a notice at a deletion', async () => {
    const [rui, bia, teo] = await people(3);
    for (const other of [bia, teo]) await invite(other, rui);
    await rui.put(`/blocks/${bia.id}`);
    await rui.delete('/me');
    expect([await notices(bia), await noticeCount(teo, 'invite_called_off')]).toEqual([[], 1]);
  });

  test('a deletion cancels 5,000 open invites', async () => {
    const [rui, bia] = await people(2);
    const { id } = (await invite(rui, bia)).body;
    const row = await server.db.selectFrom('meetups').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
    const copies = Array.from({ length: 4999 }, (_, index) => ({ ...row, id: `${id}-${index}` }));
    await bulkInsert(server.db, 'meetups', copies);
    expect((await rui.delete('/me')).status).toBe(204);
    const left = await server.db.selectFrom('meetups').select('status').where('toId', '=', bia.id).execute();
    expect(left.filter(({ status }) => status === 'cancelled')).toHaveLength(5000);
  });
});

describe('calendars', () => {
  async function eventsAt(url) {
    const response = await fetch(url);
    expect(response.headers.get('content-type')).toBe('text/calendar; charset=utf-8');
    const text = await response.text();
    for (const line of text.split('\r\n')) expect(Buffer.byteLength(line)).toBeLessThanOrEqual(75);
    return new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent').map((component) => {
      const { uid, sequence, summary, location, startDate, endDate } = new ICAL.Event(component);
      const [start, end] = [startDate, endDate].map((time) => time.toJSDate().toISOString());
      return { uid, sequence, summary, location, start, end, status: component.getFirstPropertyValue('status') };
    });
  }
  const newFeed = async (athlete) => (await athlete.post('/me/calendar')).body.url;

  test('a feed carries a meetup through a move and a cancellation under one id, with its text as text', async () => {
    server.clock.set('2029-05-01T12:00:00Z');
    const name = 'Zé; "O Rei", \\n END:VEVENT 柔術家柔術家柔術家柔術家柔術家柔術家🥋🥋🥋🥋';
    const [rui, ze] = [await server.athlete({ language: 'pt-BR' }), await server.athlete({ displayName: name })];
    const label = 'Mat 2, "upstairs"; ring:twice \\ BEGIN:VALARM';
    const url = await newFeed(rui);
    await invite(rui, ze);
    const { path, startAt } = await agreed(rui, ze, { place: { ...GYM, label } });
    const [first, ...others] = await eventsAt(url);
    expect([first, others]).toMatchObject([
      { summary: `Treino com ${name}`, location: label, start: startAt, end: inHours(49), status: 'CONFIRMED' },
      [],
    ]);

    await ze.post(`${path}/reschedule`, { startAt: inHours(72) });
    expect(await eventsAt(url)).toMatchObject([{ uid: first.uid, start: startAt, status: 'TENTATIVE' }]);
    await rui.post(`${path}/accept`);
    const [moved] = await eventsAt(url);
    expect(moved).toMatchObject({ uid: first.uid, start: inHours(72), status: 'CONFIRMED' });
    expect(moved.sequence).toBeGreaterThan(first.sequence);
    await ze.post(`${path}/cancel`);
    expect(await eventsAt(url)).toMatchObject([{ uid: first.uid, status: 'CANCELLED' }]);
    await ze.put(`/blocks/${rui.id}`);
    expect(await eventsAt(url)).toEqual([]);
  });

  test('a confirmed class is in the agenda and the feed, and its cancellation carries through', async () => {
    server.clock.set('2029-06-04T12:00:00Z');
    const [gym, rui] = [await openAcademy(), await server.athlete()];
    const [path, date, start] = [await addClass(gym), '2029-06-06', '2029-06-06T22:00:00.000Z'];
    await rui.post(`${path}/confirm`, { date });
    expect((await read(rui, '/agenda')).lessons).toMatchObject([{ startAt: start, academyName: 'Heron Jiu-Jitsu' }]);
    const url = await newFeed(rui);
    const [event] = await eventsAt(url);
    expect(event).toMatchObject({ summary: 'Fundamentals', location: 'Heron Jiu-Jitsu', start, status: 'CONFIRMED' });
    await gym.owner.post(`${path}/cancel`, { date });
    expect(await eventsAt(url)).toMatchObject([{ uid: event.uid, status: 'CANCELLED' }]);
    expect((await read(rui, '/agenda')).lessons).toEqual([]);
  });

  test('a new feed ends the last, and the link to one entry holds only that, for ten minutes', async () => {
    const [rui, bia] = await people(2);
    const [one] = [await agreed(rui, bia), await agreed(bia, rui)];
    const [old, feed] = [await newFeed(rui), await newFeed(rui)];
    const entry = (await rui.post(`/agenda/${one.id}/calendar`)).body.url;
    const [only, ...others] = await eventsAt(entry);
    expect(others).toEqual([]);
    expect(await eventsAt(feed)).toContainEqual(only);
    server.clock.advance(HOUR / 6);
    const statuses = () => Promise.all([old, entry, feed].map(async (url) => (await fetch(url)).status));
    expect(await statuses()).toEqual([404, 404, 200]);
    await rui.delete('/me/calendar');
    expect(await statuses()).toEqual([404, 404, 404]);
  });
});
