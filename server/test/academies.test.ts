import { DAY_MS } from '@jiu-jitsu/domain/calendar';
import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';

import { seed } from '../src/seed';
import { academyHelpers, EVENING, GYM, metresNorth } from './support/academies';
import { CITIES, serverForTests } from './support/testServer';

const server = serverForTests();
const { openAcademy, addClass, follower } = academyHelpers(server);
const codeOf = ({ status, body }) => [status, body?.error?.code];

// Noon on Wednesday in São Paulo, where the evening class runs from 22:00 to 23:00 UTC.
const TODAY = '2027-01-06';
const NEXT_WEEK = '2027-01-13';
const at = (time) => server.clock.set(`${TODAY}T${time}Z`);
beforeEach(() => at('15:00:00'));

/** Moves the clock in steps that keep the clients' tokens alive. */
async function travelTo(instant, ...clients) {
  while (server.clock.now() < new Date(instant)) {
    server.clock.advance(Math.min(20 * DAY_MS, new Date(instant) - server.clock.now()));
    for (const client of clients) await client.get('/me');
  }
}

async function uploadPhoto(athlete) {
  const bytes = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
  const form = new FormData();
  form.append('photo', new Blob([bytes]), 'mat.jpg');
  return (await athlete.post('/photos', form)).body;
}
const photoStatus = async ({ url }) => (await fetch(server.url + url)).status;

describe('the academy page', () => {
  test('shows tidied details, instructors and followers, and appears on a follower’s profile', async () => {
    const coach = await server.athlete({ displayName: 'Caio Lopes' });
    const gym = await openAcademy({ name: '  <b>Heron</b>   BJJ ', instructorIds: [coach.id, coach.id] });
    const student = await follower(gym);
    await student.put(`${gym.path}/follow`);
    expect((await student.get(gym.path)).body).toMatchObject({
      name: '<b>Heron</b> BJJ',
      location: GYM,
      instructors: [{ displayName: 'Caio Lopes' }],
      followerCount: 1,
      isFollowing: true,
    });
    expect((await coach.get(`/users/${student.id}/academies`)).body.items).toMatchObject([{ id: gym.id }]);
    expect((await gym.owner.get('/me/academies')).body.items).toMatchObject([{ id: gym.id }]);
    await student.delete(`${gym.path}/follow`);
    expect((await student.get(gym.path)).body).toMatchObject({ followerCount: 0, isFollowing: false });
  });

  test.each([
    [{ name: ' \u200B ' }, { name: { code: 'required' } }],
    [{ region: 'BR' }, { region: { code: 'not_a_city' } }],
    [{ photoIds: ['nope'] }, { photoIds: { code: 'unknown_photo' } }],
    [{ photoIds: [...'abcdefghijk'] }, { photoIds: { code: 'too_many', limit: 10 } }],
  ])('refuses %j by field', async (change, fields) => {
    const gym = await openAcademy();
    expect((await gym.owner.patch(gym.path, change)).body.error.fields).toEqual(fields);
  });

  test('keeps photos in order, and erases those removed and those of a deleted academy', async () => {
    const gym = await openAcademy();
    const [first, second] = [await uploadPhoto(gym.owner), await uploadPhoto(gym.owner)];
    const saved = await gym.owner.patch(gym.path, { photoIds: [second.id, first.id] });
    expect(saved.body.photos).toEqual([second.url, first.url]);
    await gym.owner.patch(gym.path, { photoIds: [first.id] });
    expect([await photoStatus(first), await photoStatus(second)]).toEqual([200, 404]);
    await gym.owner.delete(gym.path);
    expect([await photoStatus(first), (await gym.owner.get(gym.path)).status]).toEqual([404, 404]);
  });

  test('does not tell others where an athlete under 18 trains', async () => {
    const gym = await openAcademy();
    const [teen, adult] = [await follower(gym, { birthDate: '2011-03-03' }), await server.athlete()];
    await gym.owner.patch(gym.path, { instructorIds: [teen.id] });
    expect((await adult.get(`/users/${teen.id}/academies`)).body.items).toEqual([]);
    expect((await adult.get(gym.path)).body.instructors).toEqual([]);
    expect((await teen.get(`/users/${teen.id}/academies`)).body.items).toHaveLength(1);
  });

  test('the 21st academy of one athlete, and the 201st class of one academy, are refused', async () => {
    const gym = await openAcademy();
    const another = () => gym.owner.post('/academies', { name: 'Annex', location: GYM, region: CITIES.saoPaulo });
    for (let owned = 1; owned < 20; owned++) expect((await another()).status).toBe(201);
    expect((await another()).body.error).toMatchObject({ code: 'too_many_academies', values: { limit: 20 } });

    const classes = Array.from({ length: 199 }, (_, at) => ({ ...EVENING, id: `${gym.id}${at}`, academyId: gym.id }));
    await server.db.insertInto('classes').values(classes).execute();
    const last = await addClass(gym);
    const { error } = (await gym.owner.post(`${gym.path}/classes`, EVENING)).body;
    expect(error).toMatchObject({ code: 'too_many_classes', values: { limit: 200 } });
    await gym.owner.delete(last);
    await addClass(gym);
  });

  test('nobody but the owner edits it, ticks its list or sees another person’s fee', async () => {
    const coach = await server.athlete();
    const gym = await openAcademy({ instructorIds: [coach.id] });
    const [lesson, member] = [await addClass(gym), await follower(gym)];
    const fee = { memberIds: [member.id], amount: 100, currency: 'BRL', dueDay: 5 };
    await gym.owner.post(`${gym.path}/fees`, fee);
    at('22:00:00');
    for (const other of [coach, member]) {
      const replies = [
        await other.patch(gym.path, { name: 'Mine' }),
        await other.delete(gym.path),
        await other.get(`${gym.path}/followers`),
        await other.post(`${gym.path}/classes`, EVENING),
        await other.put(lesson, EVENING),
        await other.delete(lesson),
        await other.get(`${lesson}/attendance?date=${TODAY}`),
        await other.put(`${lesson}/attendance/${member.id}`, { date: TODAY, isPresent: true }),
        await other.get(`${gym.path}/fees`),
        await other.post(`${gym.path}/fees`, fee),
        await other.post(`${gym.path}/fees/${member.id}/end`, {}),
        await other.put(`${gym.path}/fees/${member.id}/payments/2027-01`),
        await other.delete(`${gym.path}/fees/${member.id}/payments/2027-01`),
      ];
      expect(replies.map(({ status }) => status)).toEqual(replies.map(() => 404));
    }
    expect((await coach.get(`${gym.path}/my-fees`)).body.items).toEqual([]);
    expect((await member.get(`${gym.path}/my-fees`)).body.items).toMatchObject([{ amount: 100, status: 'due' }]);
  });
});

describe('classes and check-in', () => {
  async function evening(details) {
    const gym = await openAcademy();
    const [lesson, student] = [await addClass(gym, details), await follower(gym)];
    return {
      gym,
      lesson,
      student,
      checkIn: (location = GYM, date = TODAY) => student.post(`${lesson}/check-in`, { date, location }),
      tick: (athlete, body) =>
        gym.owner.put(`${lesson}/attendance/${athlete.id}`, { date: TODAY, isPresent: true, ...body }),
      roster: async (date = TODAY) => (await gym.owner.get(`${lesson}/attendance?date=${date}`)).body.items,
      week: async (query = '') => (await student.get(`${gym.path}/schedule${query}`)).body.items,
      sessions: async () => (await student.get('/training-sessions')).body.items,
    };
  }

  test('Mondays 19:00 in New York stay at 19:00 local across the change of clocks', async () => {
    const gym = await openAcademy({ region: CITIES.newYork });
    await addClass(gym, { weekday: 1 });
    const weekOf = async (from) => (await gym.owner.get(`${gym.path}/schedule?from=${from}`)).body.items;
    expect(await weekOf('2027-03-08')).toMatchObject([{ startTime: '19:00', startAt: '2027-03-09T00:00:00.000Z' }]);
    expect(await weekOf('2027-03-15')).toMatchObject([{ startTime: '19:00', startAt: '2027-03-15T23:00:00.000Z' }]);
  });

  test.each([
    ['21:29:59.999', [422, 'too_early']],
    ['21:30:00', [200, undefined]],
    ['23:30:00', [200, undefined]],
    ['23:30:00.001', [422, 'too_late']],
  ])('a check-in and a tick at %s UTC give %j', async (time, answer) => {
    const { checkIn, tick, student } = await evening();
    at(time);
    expect(codeOf(await checkIn())).toEqual(answer);
    expect(codeOf(await tick(student))[1]).toBe(answer[1]);
  });

  test('a student checks in within 100 m, and is told the distance beyond it', async () => {
    const { checkIn, sessions } = await evening();
    at('22:00:00');
    expect(codeOf(await checkIn(null))).toEqual([422, 'location_needed']);
    expect((await checkIn(metresNorth(100.1))).body.error).toMatchObject({
      code: 'too_far_away',
      values: { metres: 101, limit: 100 },
    });
    expect(await sessions()).toEqual([]);
    expect((await checkIn(metresNorth(100))).body.status).toBe('checked_in');
  });

  test.each([TODAY, '2027-01-07'])(
    'a check-in at 00:45 to a 23:30 class, sent as %s, counts for the day the class began',
    async (sentDate) => {
      const { checkIn, sessions, week } = await evening({ startTime: '23:30' });
      server.clock.set('2027-01-07T00:45:00-03:00');
      expect((await week()).map(({ date }) => date)).toEqual([TODAY, NEXT_WEEK]);
      expect((await checkIn(GYM, sentDate)).body).toMatchObject({ date: TODAY, status: 'checked_in' });
      expect(await sessions()).toMatchObject([{ date: TODAY, type: 'class', durationMin: 60 }]);
    },
  );

  test('checking in twice and being ticked at once logs one session', async () => {
    const { checkIn, tick, student, sessions, lesson } = await evening();
    at('22:00:00');
    const replies = await Promise.all([checkIn(), checkIn(), tick(student)]);
    expect(replies.map(({ status }) => status)).toEqual([200, 200, 204]);
    expect(await sessions()).toHaveLength(1);
    expect((await student.post(`${lesson}/confirm`, { date: TODAY })).body.status).toBe('checked_in');
    expect(codeOf(await student.post(`${lesson}/withdraw`, { date: TODAY }))).toEqual([422, 'already_checked_in']);
  });

  test('a student confirms for a class date, can withdraw, and is absent once the window closes', async () => {
    const { student, lesson, roster, week } = await evening();
    const confirm = (date) => student.post(`${lesson}/confirm`, { date });
    expect(codeOf(await confirm('2027-01-07'))).toEqual([422, 'no_class_that_day']);
    expect(codeOf(await confirm('2026-12-30'))).toEqual([422, 'class_over']);
    expect(codeOf(await confirm('2028-01-12'))).toEqual([422, 'too_far_ahead']);
    await confirm(TODAY);
    await student.post(`${lesson}/withdraw`, { date: TODAY });
    expect(await roster()).toEqual([]);
    expect((await confirm(TODAY)).body).toMatchObject({ userId: student.id, status: 'confirmed' });
    at('23:30:01');
    expect(await roster()).toMatchObject([{ status: 'absent' }]);
    expect(await week()).toMatchObject([{ ownStatus: 'absent' }]);
    expect(codeOf(await student.post(`${lesson}/withdraw`, { date: TODAY }))).toEqual([422, 'class_over']);
  });

  test('a queued tick is judged by when it was made, which cannot be in the future', async () => {
    const { tick, student, roster } = await evening();
    const during = { tickedAt: `${TODAY}T22:10:00Z` };
    expect(codeOf(await tick(student, during))).toEqual([422, 'too_early']);
    server.clock.advance(2 * DAY_MS);
    expect(codeOf(await tick(student, { tickedAt: `${TODAY}T23:31:00Z` }))).toEqual([422, 'too_late']);
    await tick(student, during);
    expect(await roster()).toMatchObject([{ id: student.id, status: 'checked_in' }]);
  });

  test('the admin adds only followers as walk-ins, and unticking takes back the session', async () => {
    const { gym, lesson, tick, student, roster, sessions } = await evening();
    const [walkIn, stranger] = [await follower(gym), await server.athlete()];
    await student.post(`${lesson}/confirm`, { date: TODAY });
    at('22:00:00');
    expect((await tick(stranger)).status).toBe(404);
    for (const athlete of [student, walkIn]) await tick(athlete);
    expect((await roster()).map(({ status }) => status)).toEqual(['checked_in', 'checked_in']);
    for (const athlete of [student, walkIn]) await tick(athlete, { isPresent: false });
    expect(await roster()).toMatchObject([{ id: student.id, status: 'confirmed' }]);
    expect(await sessions()).toEqual([]);
  });

  test('editing and removing a class change its coming dates and keep past attendance', async () => {
    const { gym, lesson, student, checkIn, roster, week } = await evening();
    await student.post(`${lesson}/confirm`, { date: NEXT_WEEK });
    at('22:00:00');
    await checkIn();
    server.clock.advance(DAY_MS);

    await gym.owner.put(lesson, { ...EVENING, title: 'Late', startTime: '20:00' });
    expect(await week()).toMatchObject([{ date: NEXT_WEEK, startTime: '20:00', ownStatus: 'confirmed' }]);
    await gym.owner.put(lesson, { ...EVENING, weekday: 5 });
    expect(await week()).toMatchObject([{ date: '2027-01-08', ownStatus: null }]);
    await gym.owner.delete(lesson);
    expect(await week()).toEqual([]);
    expect(codeOf(await student.post(`${lesson}/confirm`, { date: '2027-01-08' }))).toEqual([422, 'no_class_that_day']);

    expect(await week('?from=2027-01-04')).toMatchObject([{ date: TODAY, title: EVENING.title, startTime: '19:00' }]);
    expect(await roster()).toMatchObject([{ id: student.id, status: 'checked_in' }]);
  });

  test('a class is taught by the owner or a listed instructor, until they leave the list', async () => {
    const [gym, coach] = [await openAcademy(), await server.athlete()];
    const add = (instructorId) => gym.owner.post(`${gym.path}/classes`, { ...EVENING, instructorId });
    expect((await add('unknown')).status).toBe(404);
    expect((await add(coach.id)).body.error.fields).toEqual({ instructorId: { code: 'not_an_instructor' } });
    await gym.owner.patch(gym.path, { instructorIds: [coach.id] });
    expect((await add(coach.id)).body.instructorId).toBe(coach.id);
    await add(gym.owner.id);
    await gym.owner.patch(gym.path, { instructorIds: [] });
    const { items } = (await coach.get(`${gym.path}/classes`)).body;
    expect(new Set(items.map(({ instructorId }) => instructorId))).toEqual(new Set([gym.owner.id, null]));
  });

  test('a block ends an instructorship and leaves the pickers, but not the check-in and fee lists', async () => {
    const { gym, lesson, student, tick, roster } = await evening();
    const fee = { memberIds: [student.id], amount: 90, currency: 'BRL', dueDay: 5 };
    await gym.owner.patch(gym.path, { instructorIds: [student.id] });
    await gym.owner.post(`${gym.path}/fees`, fee);
    await student.post(`${lesson}/confirm`, { date: TODAY });
    await student.put(`/blocks/${gym.owner.id}`);

    expect((await (await server.athlete()).get(gym.path)).body.instructors).toEqual([]);
    expect((await student.get(gym.path)).body.ownerId).toBeNull();
    expect((await gym.owner.get(`${gym.path}/followers`)).body.items).toEqual([]);
    at('22:00:00');
    await tick(student);
    await gym.owner.post(`${gym.path}/fees`, { ...fee, amount: 95 });
    expect(await roster()).toMatchObject([{ id: student.id, status: 'checked_in' }]);
    expect((await gym.owner.get(`${gym.path}/fees`)).body.items).toMatchObject([{ memberId: student.id, amount: 95 }]);
  });

  test('deleting an account takes its attendance and fees, or its academies; students keep their logs', async () => {
    const { gym, lesson, student, checkIn, tick, roster, sessions } = await evening();
    const leaver = await follower(gym);
    await gym.owner.post(`${gym.path}/fees`, { memberIds: [leaver.id], amount: 90, currency: 'BRL', dueDay: 5 });
    await gym.owner.put(`${gym.path}/fees/${leaver.id}/payments/2027-01`);
    await gym.owner.patch(gym.path, { instructorIds: [leaver.id] });
    await gym.owner.put(lesson, { ...EVENING, instructorId: leaver.id });
    at('22:00:00');
    await Promise.all([checkIn(), tick(leaver)]);

    await leaver.delete('/me');
    expect(await roster()).toMatchObject([{ id: student.id }]);
    expect((await gym.owner.get(`${gym.path}/fees`)).body).toMatchObject({ items: [], totals: [] });
    await gym.owner.delete('/me');
    expect((await student.get(gym.path)).status).toBe(404);
    expect(await sessions()).toHaveLength(1);
  });
});

describe('fees', () => {
  async function books() {
    const gym = await openAcademy();
    const member = await follower(gym);
    const url = `${gym.path}/fees`;
    return {
      gym,
      member,
      set: (terms) =>
        gym.owner.post(url, { memberIds: [member.id], amount: 100, currency: 'BRL', dueDay: 5, ...terms }),
      month: async (period, more = '') => (await gym.owner.get(`${url}?period=${period}${more}`)).body,
      pay: (period, method = 'put', id = member.id) => gym.owner[method](`${url}/${id}/payments/${period}`),
      end: (from) => gym.owner.post(`${url}/${member.id}/end`, { from }),
      own: async () => (await member.get(`${gym.path}/my-fees`)).body.items.map((fee) => [fee.period, fee.amount]),
      travel: (instant) => travelTo(instant, gym.owner, member),
    };
  }

  test('due day 31 in February 2027 is due 02-28, overdue from 03-05 at the academy, and next due 03-31', async () => {
    const { set, month, travel } = await books();
    await set({ dueDay: 31 });
    await travel('2027-03-04T23:59:59-03:00');
    expect((await month('2027-02')).items).toMatchObject([{ dueDate: '2027-02-28', status: 'due' }]);
    expect((await month('2027-02', '&status=overdue')).items).toEqual([]);
    await travel('2027-03-05T00:00:00-03:00');
    expect((await month('2027-02', '&status=overdue')).items).toMatchObject([{ status: 'overdue' }]);
    expect((await month('2027-03')).items).toMatchObject([{ dueDate: '2027-03-31', status: 'due' }]);
  });

  test('one action gives many a fee, with exact totals for each currency, and a mark can be undone', async () => {
    const { gym, member, set, month, pay } = await books();
    const others = [];
    for (const displayName of ['Zé Luz', 'álvaro Reis', 'Bia Rocha']) others.push(await follower(gym, { displayName }));
    await set({ memberIds: others.map(({ id }) => id), amount: 0.1, dueDay: 1 });
    await set({ amount: 49.9, currency: 'usd', dueDay: 2 });
    await pay('2027-01');
    const { items, totals } = await month('2027-01', '&status=overdue');
    expect(items.map((fee) => fee.member.displayName)).toEqual(['álvaro Reis', 'Bia Rocha', 'Zé Luz']);
    expect(totals).toEqual([
      { currency: 'BRL', paid: 0, due: 0, overdue: 0.3 },
      { currency: 'USD', paid: 49.9, due: 0, overdue: 0 },
    ]);
    await pay('2027-01', 'delete');
    expect((await month('2027-01', '&status=due')).items).toMatchObject([{ memberId: member.id, paidAt: null }]);
  });

  test('a changed amount leaves earlier and paid months alone, and an ended fee stops recurring', async () => {
    const { set, month, pay, end, own, travel } = await books();
    await set({ amount: 90 });
    await set({ amount: 100 });
    await travel('2027-02-10T15:00:00Z');
    await set({ amount: 110 });
    await pay('2027-02');
    await set({ amount: 120 });
    expect((await set({ from: '2027-01' })).body.error.fields).toEqual({ from: { code: 'this_or_next_month' } });
    await travel('2027-03-10T15:00:00Z');
    await end('2027-04');
    expect((await month('2027-02')).items).toMatchObject([{ amount: 110, status: 'paid', isLast: false }]);
    expect((await month('2027-03')).items).toMatchObject([{ amount: 120, isLast: true }]);
    await travel('2027-04-10T15:00:00Z');
    expect((await month('2027-04')).items).toEqual([]);
    expect((await pay('2027-04')).status).toBe(404);
    expect(await own()).toEqual([
      ['2027-03', 120],
      ['2027-02', 110],
      ['2027-01', 100],
    ]);
  });

  test('a fee goes only to followers, in whole cents, and one given by mistake leaves no trace', async () => {
    const { member, set, end, own, pay } = await books();
    expect((await set({ memberIds: [member.id, (await server.athlete()).id] })).status).toBe(404);
    expect((await set({ amount: 1.005 })).body.error.fields).toEqual({
      amount: { code: 'too_many_decimals', limit: 2 },
    });
    expect(await own()).toEqual([]);
    await set();
    expect((await pay('2027-03')).body.error.fields).toEqual({ period: { code: 'beyond_next_month' } });
    await end();
    expect(await own()).toEqual([]);
  });
});

// Seeding replaces the whole database, so it has a server of its own.
describe('the made-up academy', () => {
  const seeded = serverForTests();

  test('gives the first athlete 120 members to page through, with classes and attendance', async () => {
    await seed(seeded.services, 200);
    const owner = await seeded.signIn('athlete1@example.com');
    const path = `/academies/${(await owner.get('/me/academies')).body.items[0].id}`;
    const memberIds = [];
    for (let cursor = ''; cursor !== null;) {
      const { body } = await owner.get(`${path}/fees?cursor=${cursor}`);
      memberIds.push(...body.items.map(({ memberId }) => memberId));
      cursor = body.nextCursor;
    }
    expect([memberIds.length, new Set(memberIds).size]).toEqual([120, 120]);
    const [{ classId, date }] = (await owner.get(`${path}/schedule?from=2026-12-28`)).body.items;
    const { items } = (await owner.get(`/classes/${classId}/attendance?date=${date}`)).body;
    expect(items.map(({ status }) => status)).toContain('checked_in');
    const logged = await seeded.db
      .selectFrom('trainingSessions')
      .select('id')
      .where('classId', 'is not', null)
      .execute();
    const visits = await seeded.db
      .selectFrom('attendance')
      .select('date')
      .where('checkedInAt', 'is not', null)
      .execute();
    expect(logged).toHaveLength(visits.length);
  });
});
