import { DAY_MS } from '@jiu-jitsu/domain/calendar';
import { beforeEach, describe, expect, test } from 'vitest';

import { academyHelpers, EVENING, GYM, metresNorth } from './support/academies';
import { CITIES, serverForTests } from './support/testServer';

const server = serverForTests();
const { openAcademy, addClass, follower, member } = academyHelpers(server);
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

/** What the athlete was told about lessons or fees, oldest first. */
async function told(athlete, subjectType) {
  const { items } = (await athlete.get('/notifications')).body;
  return items.filter((each) => each.subjectType === subjectType).reverse();
}
const kindsTold = async (...args) => (await told(...args)).map(({ kind }) => kind);

const addRecord = async ({ owner, path }, name) => (await owner.post(`${path}/members`, { name })).body;

async function csvOf(client, path) {
  const response = await fetch(`${server.url}/api/v1${path}`, { headers: { authorization: `Bearer ${client.token}` } });
  return (await response.text()).trimEnd().split('\r\n');
}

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

describe('classes and check-in', () => {
  test('19:00 in Vancouver is at UTC−7 in January 2027', async () => {
    const gym = await openAcademy({ region: '6173331' });
    await addClass(gym, { weekday: 5 });
    const { items } = (await gym.owner.get(`${gym.path}/schedule?from=2027-01-15`)).body;
    expect(items).toMatchObject([{ startAt: '2027-01-16T02:00:00.000Z', opensAt: '2027-01-16T01:30:00.000Z' }]);
  });

  test('Mondays 19:00 in New York stay at 19:00 local across the change of clocks', async () => {
    const gym = await openAcademy({ region: CITIES.newYork });
    await addClass(gym, { weekday: 1 });
    const weekOf = async (from) => (await gym.owner.get(`${gym.path}/schedule?from=${from}`)).body.items;
    expect(await weekOf('2027-03-08')).toMatchObject([{ startTime: '19:00', startAt: '2027-03-09T00:00:00.000Z' }]);
    expect(await weekOf('2027-03-15')).toMatchObject([{ startTime: '19:00', startAt: '2027-03-15T23:00:00.000Z' }]);
  });

  test.each([
    ['21:29:59.999', [422, 'too_early'], 'too_early'],
    ['21:30:00', [200, undefined], undefined],
    ['23:30:00', [200, undefined], undefined],
    ['23:30:00.001', [422, 'too_late'], undefined],
  ])('a check-in at %s UTC gives %j, and a tick %s', async (time, answer, tickRefusal) => {
    const { checkIn, tick, student } = await evening();
    at(time);
    expect(codeOf(await checkIn())).toEqual(answer);
    expect(codeOf(await tick(student))[1]).toBe(tickRefusal);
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
    server.clock.advance(15 * DAY_MS);
    expect(codeOf(await tick(student))).toEqual([422, 'too_late_to_correct']);
    await tick(student, during);
    expect(await roster()).toMatchObject([{ id: student.id, status: 'checked_in' }]);
  });

  test('an untick that waited for a signal leaves a later check-in alone', async () => {
    const { tick, student, checkIn, sessions } = await evening();
    at('22:10:00');
    await checkIn();
    await tick(student, { isPresent: false, tickedAt: `${TODAY}T21:50:00Z` });
    expect(await sessions()).toHaveLength(1);
    await tick(student, { isPresent: false, tickedAt: `${TODAY}T22:09:30Z` });
    expect(await sessions()).toEqual([]);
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
    expect((await add(coach.id)).status).toBe(422);
    await coach.put(`${gym.path}/teaching`);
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
    await student.put(`${gym.path}/teaching`);
    await gym.owner.post(`${gym.path}/fees`, fee);
    await student.post(`${lesson}/confirm`, { date: TODAY });
    await student.put(`/blocks/${gym.owner.id}`);

    expect((await (await server.athlete()).get(gym.path)).body.instructors).toEqual([]);
    expect((await student.get(gym.path)).body.ownerId).toBeNull();
    expect((await gym.owner.get(`${gym.path}/followers`)).body.items).toEqual([]);
    at('22:00:00');
    await tick(student);
    expect((await gym.owner.post(`${gym.path}/fees`, { ...fee, amount: 95 })).status).toBe(404);
    expect(await roster()).toMatchObject([{ id: student.id, status: 'checked_in' }]);
    expect((await gym.owner.get(`${gym.path}/fees`)).body.items).toMatchObject([{ memberId: student.id, amount: 90 }]);
  });

  test('deleting an account takes its attendance or its academies; payments and students’ logs stay', async () => {
    const { gym, lesson, student, checkIn, tick, roster, sessions } = await evening();
    const leaver = await follower(gym);
    await gym.owner.post(`${gym.path}/fees`, { memberIds: [leaver.id], amount: 90, currency: 'BRL', dueDay: 5 });
    await gym.owner.put(`${gym.path}/fees/${leaver.id}/payments/2027-01`);
    await gym.owner.patch(gym.path, { instructorIds: [leaver.id] });
    await leaver.put(`${gym.path}/teaching`);
    await gym.owner.put(lesson, { ...EVENING, instructorId: leaver.id });
    at('22:00:00');
    await Promise.all([checkIn(), tick(leaver)]);

    await leaver.delete('/me');
    expect(await roster()).toMatchObject([{ id: student.id }]);
    expect((await gym.owner.get(`${gym.path}/fees`)).body).toMatchObject({
      items: [{ member: { displayName: 'Deleted athlete' }, isLast: true }],
      totals: [{ paid: 90 }],
    });
    await gym.owner.delete('/me');
    expect((await student.get(gym.path)).status).toBe(404);
    expect(await sessions()).toHaveLength(1);
  });
});

describe('changes to the timetable', () => {
  test.each([
    ['a time that is over', { startTime: '07:00' }],
    ['a time that has begun', { startTime: '11:45' }],
    ['another weekday', { weekday: 4 }],
  ])('saving %s by mistake and correcting it keeps tonight’s confirmations', async (_, slip) => {
    const { gym, lesson, student, roster, week } = await evening();
    await student.post(`${lesson}/confirm`, { date: TODAY });
    await gym.owner.patch(lesson, slip);
    await gym.owner.patch(lesson, { startTime: '20:00', weekday: 3 });
    expect(await week()).toMatchObject([{ date: TODAY, startTime: '20:00', ownStatus: 'confirmed' }]);
    expect(await roster()).toMatchObject([{ id: student.id }]);
    expect((await told(student, 'lesson')).at(-1).details).toMatchObject({ date: TODAY, time: '20:00' });
  });

  test('an edit changes only what it sends, and whoever confirmed is told of each change', async () => {
    const { gym, lesson, student } = await evening({ kind: 'no_gi', welcomesVisitors: true });
    const bystander = await follower(gym);
    await student.post(`${lesson}/confirm`, { date: NEXT_WEEK });
    await gym.owner.patch(lesson, { startTime: '19:30' });
    await gym.owner.patch(lesson, {});
    expect((await gym.owner.patch(lesson, { durationMin: 90 })).body).toMatchObject({
      startTime: '19:30',
      kind: 'no_gi',
      welcomesVisitors: true,
      instructorId: gym.owner.id,
    });
    await gym.owner.put(`${lesson}/instructor`, { date: NEXT_WEEK, instructorId: null });
    await gym.owner.delete(lesson);
    expect(await kindsTold(student, 'lesson')).toEqual([
      'lesson_moved',
      'lesson_changed',
      'lesson_instructor_changed',
      'lesson_cancelled',
    ]);
    expect(await told(bystander, 'lesson')).toEqual([]);
  });

  test('an identical class is refused, whether added or made by an edit', async () => {
    const { gym } = await evening();
    const twin = { ...EVENING, title: ' fundamentals ', instructorId: gym.owner.id };
    expect(codeOf(await gym.owner.post(`${gym.path}/classes`, twin))).toEqual([422, 'duplicate_class']);
    const thursday = await addClass(gym, { weekday: 4 });
    expect(codeOf(await gym.owner.patch(thursday, { weekday: 3 }))).toEqual([422, 'duplicate_class']);
  });

  test('a holiday cancels one date: they are told, nobody can confirm or check in, and next week’s stands', async () => {
    const { gym, lesson, student, checkIn, tick, week } = await evening();
    const coach = await member(gym, {}, 'coach');
    await student.post(`${lesson}/confirm`, { date: TODAY });
    expect((await coach.post(`${lesson}/cancel`, { date: TODAY, note: 'Epiphany' })).status).toBe(204);
    expect(await told(student, 'lesson')).toMatchObject([
      { kind: 'lesson_cancelled_with_note', details: { note: 'Epiphany', date: TODAY, time: '19:00' } },
    ]);
    at('22:00:00');
    for (const reply of [
      await coach.post(`${lesson}/confirm`, { date: TODAY }),
      await checkIn(),
      await tick(student),
    ]) {
      expect(codeOf(reply)).toEqual([422, 'lesson_cancelled']);
    }
    expect(await week(`?from=${NEXT_WEEK}`)).toMatchObject([{ isCancelled: false }]);

    await coach.post(`${lesson}/restore`, { date: TODAY });
    expect(await week()).toMatchObject([{ isCancelled: false, ownStatus: 'confirmed' }]);
    expect((await kindsTold(student, 'lesson')).at(-1)).toBe('lesson_restored');
    await checkIn();
    expect(codeOf(await coach.post(`${lesson}/cancel`, { date: TODAY }))).toEqual([422, 'lesson_has_check_ins']);
  });

  test('a closure covers classes added later, spares those that began, and its past days stay closed', async () => {
    const { gym, lesson, student, week } = await evening();
    await addClass(gym, { title: 'Morning', startTime: '07:00' });
    await student.post(`${lesson}/confirm`, { date: TODAY });
    const close = (range) => gym.owner.post(`${gym.path}/closures`, { firstDate: TODAY, ...range });
    expect((await close({ lastDate: '2027-01-05' })).body.error.fields.lastDate.code).toBe('before_first_day');
    const { id } = (await close({ lastDate: '2027-01-12' })).body;
    await addClass(gym, { title: 'Friday', weekday: 5 });
    const cancelled = async () => (await week(`?from=${TODAY}`)).map(({ isCancelled }) => isCancelled);
    expect(await cancelled()).toEqual([false, true, true]);
    expect(await kindsTold(student, 'lesson')).toEqual(['lesson_cancelled']);
    expect(codeOf(await gym.owner.post(`${lesson}/restore`, { date: TODAY }))).toEqual([422, 'academy_closed']);

    server.clock.advance(DAY_MS);
    await gym.owner.delete(`${gym.path}/closures/${id}`);
    expect(await cancelled()).toEqual([false, true, false]);
    expect((await week(`?from=${TODAY}`))[1].ownStatus).toBe('confirmed');
  });

  test('one date’s instructor outlasts an edit of the class, and deleting the academy tells visitors', async () => {
    const { gym, lesson, week } = await evening({ instructorId: null });
    const visitor = await server.athlete();
    await visitor.post(`${lesson}/confirm`, { date: NEXT_WEEK });
    await gym.owner.put(`${lesson}/instructor`, { date: TODAY, instructorId: gym.owner.id });
    await gym.owner.patch(lesson, { title: 'Basics' });
    expect(await week()).toMatchObject([{ title: 'Basics', instructorName: 'Otávio Brandão' }]);
    expect(await week(`?from=${NEXT_WEEK}`)).toMatchObject([{ instructorId: null }]);
    await gym.owner.delete(gym.path);
    expect((await kindsTold(visitor, 'lesson')).at(-1)).toBe('lesson_cancelled');
  });
});

describe('attendance on the roster', () => {
  test('a coach corrects a list for 14 days, the owner included, and it shows in history, regulars and CSV', async () => {
    const { gym, lesson } = await evening({ title: '=Fundamentals' });
    const [coach, child] = [await member(gym, {}, 'coach'), await addRecord(gym, 'Luna Reis')];
    const tick = (id) => coach.put(`${lesson}/attendance/${id}`, { date: TODAY, isPresent: true });
    server.clock.set('2027-01-20T23:30:00Z');
    expect([(await tick(child.id)).status, (await tick(gym.owner.id)).status]).toEqual([204, 204]);
    expect((await gym.owner.get('/training-sessions')).body.items).toMatchObject([{ date: TODAY }]);
    server.clock.advance(1);
    expect(codeOf(await tick(coach.id))).toEqual([422, 'too_late_to_correct']);

    const record = `${gym.path}/members/${child.id}`;
    expect((await coach.get(record)).body.lastAttendedOn).toBe(TODAY);
    expect((await coach.get(`${record}/attendance?since=${TODAY}`)).body).toMatchObject({ total: 1, totalSince: 0 });
    expect((await coach.get(`${gym.path}/regulars`)).body.items[0].memberIds).toContain(child.id);
    expect((await coach.get(`${gym.path}/attendance?from=${TODAY}`)).body.lists[0].present).toHaveLength(2);
    expect((await csvOf(coach, `${gym.path}/attendance.csv`)).slice(1)).toEqual([
      `2027-01-06,19:00,"'=Fundamentals",Luna Reis,,Member,Checked in`,
      `2027-01-06,19:00,"'=Fundamentals",Otávio Brandão,Black,Member,Checked in`,
    ]);
  });

  test('linking and merging bring a record’s attendance into the log, but not a session that was deleted', async () => {
    const { gym, lesson, student, checkIn, sessions } = await evening();
    const [record, twin] = [await addRecord(gym, 'Rita Prado'), await addRecord(gym, 'Rita P.')];
    at('22:00:00');
    await checkIn();
    await student.delete(`/training-sessions/${(await sessions())[0].id}`);
    for (const [{ id }, date] of [
      [record, TODAY],
      [record, '2026-12-30'],
      [twin, '2026-12-23'],
    ]) {
      expect((await gym.owner.put(`${lesson}/attendance/${id}`, { date, isPresent: true })).status).toBe(204);
    }
    await student.post(`${gym.path}/join`);
    await gym.owner.patch(`${gym.path}/members/${record.id}`, { athleteId: student.id });
    expect(await sessions()).toMatchObject([{ date: '2026-12-30' }]);
    await gym.owner.post(`${gym.path}/members/${record.id}/merge`, { otherId: twin.id });
    expect(await sessions()).toMatchObject([{ date: '2026-12-30' }, { date: '2026-12-23' }]);
    expect((await gym.owner.get(`${gym.path}/members/${twin.id}/attendance`)).body.total).toBe(3);
  });
});

describe('classes near a place', () => {
  const MUNICH = { lat: 48.13743, lng: 11.57549 };
  const FREISING = '2925034';
  const TUESDAY = '2027-01-12';

  test('lists one day within 25 km, by time and then distance, filtered, and without what is cancelled', async () => {
    const north = (km) => ({ ...MUNICH, lat: MUNICH.lat + km / 111.195 });
    const open = (name, km) => openAcademy({ name, region: km > 20 ? FREISING : CITIES.munich, location: north(km) });
    const [centre, suburb, far, shut] = [
      await open('Centre', 1),
      await open('Suburb', 24),
      await open('Far', 26),
      await open('Shut', 2),
    ];
    for (const gym of [suburb, far, shut]) await addClass(gym, { weekday: 2, kind: 'gi' });
    const evening = await addClass(centre, { weekday: 2, kind: 'no_gi', welcomesVisitors: true });
    await addClass(centre, { weekday: 2, startTime: '07:00', kind: 'women_only' });
    await centre.owner.post(`${await addClass(centre, { weekday: 2, startTime: '12:00' })}/cancel`, { date: TUESDAY });
    await shut.owner.post(`${shut.path}/closures`, { firstDate: TUESDAY, lastDate: TUESDAY });
    const traveller = await server.athlete();
    await traveller.post(`${evening}/confirm`, { date: TUESDAY });

    const find = async (query) => (await traveller.get(`/lessons?date=${TUESDAY}&${query}`)).body;
    const inMunich = async (more) => (await find(`region=${CITIES.munich}&${more}`)).items.map(({ kind }) => kind);
    expect((await find(`lat=${MUNICH.lat}&lng=${MUNICH.lng}`)).items).toMatchObject([
      { startTime: '07:00', startAt: '2027-01-12T06:00:00.000Z', ownStatus: null },
      { academy: { name: 'Centre' }, distanceKm: 1, ownStatus: 'confirmed' },
      { academy: { name: 'Suburb' }, distanceKm: 24 },
    ]);
    expect(await inMunich('kind=gi&kind=women_only')).toEqual(['women_only', 'gi']);
    expect(await inMunich('part=evening')).toEqual(['no_gi', 'gi']);
    expect(await inMunich('welcomesVisitors=true')).toEqual(['no_gi']);
    // A country has no centre, so its distances are from the traveller in São Paulo.
    const inGermany = (await find('region=DE&kind=gi')).items;
    expect(inGermany.map(({ academy }) => academy.name)).toEqual(['Suburb', 'Far']);
    expect(inGermany[0].distanceKm).toBeCloseTo(9860, -2);
    expect((await find('region=nowhere')).error.fields).toEqual({ region: { code: 'not_a_city' } });
  });

  test('pages through classes that start together, each once', async () => {
    const gym = await openAcademy({ region: CITIES.tokyo });
    const classes = Array.from({ length: 45 }, (_, n) => ({ ...EVENING, id: `${gym.id}${n}`, academyId: gym.id }));
    await server.db.insertInto('classes').values(classes).execute();
    const ids = [];
    for (let cursor = ''; cursor !== null;) {
      const { body } = await gym.owner.get(`/lessons?region=${CITIES.tokyo}&date=${NEXT_WEEK}&cursor=${cursor}`);
      ids.push(...body.items.map(({ classId }) => classId));
      cursor = body.nextCursor;
    }
    expect(ids).toEqual(classes.map(({ id }) => id).sort());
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
    await set({ dueDay: 31, from: '2027-02' });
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

  test.each([
    [150_000, 'KRW', undefined],
    [1_500_000, 'IDR', undefined],
    [25.505, 'KWD', undefined],
    [999_999_999, 'VND', undefined],
    [1000.5, 'JPY', { code: 'not_whole' }],
    [1_000_000_000, 'VND', { code: 'too_large', limit: 999_999_999 }],
  ])('a fee of %d %s', async (amount, currency, problem) => {
    const { set, own } = await books();
    expect((await set({ amount, currency })).body?.error.fields.amount).toEqual(problem);
    expect(await own()).toEqual(problem ? [] : [['2027-01', amount]]);
  });

  test.each([false, true])('a debt stays overdue in later months until paid or waived (swept: %s)', async (isSwept) => {
    const { gym, member, set, month, pay, travel } = await books();
    await set();
    await travel('2027-03-01T15:00:00Z');
    if (isSwept) await server.sweep();
    const overdue = async () => (await gym.owner.get(`${gym.path}/fees?status=overdue`)).body;
    expect(await overdue()).toMatchObject({
      items: [{ period: '2027-01' }, { period: '2027-02' }],
      totals: [{ due: 100, overdue: 0 }],
      earlierDebts: [{ currency: 'BRL', overdue: 200 }],
    });
    const waiver = (period) => `${gym.path}/fees/${member.id}/waivers/${period}`;
    await pay('2027-02');
    expect(codeOf(await gym.owner.put(waiver('2027-02')))).toEqual([422, 'fee_is_paid']);
    expect((await csvOf(gym.owner, `${gym.path}/fees.csv`)).slice(1)).toEqual([
      '2027-01,Rita Prado,100,BRL,2027-01-05,Overdue,',
      '2027-03,Rita Prado,100,BRL,2027-03-05,Due,',
    ]);
    await gym.owner.put(waiver('2027-01'));
    expect(await overdue()).toMatchObject({ items: [], earlierDebts: [] });
    expect((await month('2027-01')).items).toMatchObject([{ status: 'waived' }]);
    const held = async (query = '') =>
      (await gym.owner.get(`${gym.path}/fee-accounts${query}`)).body.items[0].months.map(({ period }) => period);
    expect([(await held())[0], (await held(`?memberId=${member.id}`))[0]]).toEqual(['2027-02', '2027-01']);
    await gym.owner.delete(waiver('2027-01'));
    expect((await held())[0]).toBe('2027-01');
    expect((await overdue()).items).toHaveLength(1);
  });

  test('changing the due day keeps a rise set for next month, and ending the fee keeps an overdue month', async () => {
    const { gym, member, set, month, end, own } = await books();
    await set();
    await set({ amount: 120, from: '2027-02' });
    await gym.owner.patch(`${gym.path}/fees/${member.id}`, { dueDay: 2 });
    await set({ dueDay: 1 });
    expect((await month('2027-02')).items).toMatchObject([{ amount: 120, dueDay: 1 }]);
    expect(await own()).toEqual([
      ['2027-02', 120],
      ['2027-01', 100],
    ]);
    await end();
    expect((await month('2027-01')).items).toMatchObject([{ status: 'overdue', isLast: true }]);
    expect((await month('2027-02')).items).toEqual([]);
  });

  test('a member is told of a new or changed fee, and once when it is overdue at the academy', async () => {
    const { member, set, travel } = await books();
    await set();
    await set();
    await set({ amount: 120, from: '2027-02' });
    await travel('2027-01-09T23:59:00-03:00');
    await server.sweep();
    expect(await kindsTold(member, 'fee')).toEqual(['fee_set', 'fee_changed']);
    await travel('2027-01-10T00:00:00-03:00');
    await server.sweep();
    const notices = await told(member, 'fee');
    expect(notices.at(-1)).toMatchObject({ kind: 'fee_overdue', details: { period: '2027-01', amount: 100 } });
    await set({ dueDay: 5 });
    await server.sweep();
    expect(await told(member, 'fee')).toEqual(notices);
  });

  test('leaving makes this month the last, and nobody can raise the fee of someone who left', async () => {
    const { gym, member, set, month, own } = await books();
    await set();
    await member.delete(`${gym.path}/join`);
    await member.delete(`${gym.path}/follow`);
    expect(codeOf(await set({ amount: 500 }))).toEqual([422, 'member_has_left']);
    expect(codeOf(await gym.owner.patch(`${gym.path}/fees/${member.id}`, { amount: 500 }))).toEqual([
      422,
      'member_has_left',
    ]);
    expect(await own()).toEqual([['2027-01', 100]]);
    expect((await month('2027-02')).items).toEqual([]);
  });

  test('merging two records keeps every payment, and leaves one fee running', async () => {
    const { gym, set, month, pay, travel } = await books();
    const [kept, twin] = [await addRecord(gym, 'Luna Reis'), await addRecord(gym, 'Luna R.')];
    await set({ memberIds: [kept.id] });
    await set({ memberIds: [twin.id], amount: 80 });
    await travel('2027-02-02T15:00:00Z');
    for (const [period, { id }] of [
      ['2027-01', kept],
      ['2027-01', twin],
      ['2027-02', twin],
    ])
      await pay(period, 'put', id);
    await gym.owner.post(`${gym.path}/members/${kept.id}/merge`, { otherId: twin.id });
    const shown = await Promise.all(['2027-01', '2027-02', '2027-03', '2027-09'].map((period) => month(period)));
    expect(shown.map(({ items }) => items.map(({ amount, status }) => `${amount} ${status}`))).toEqual([
      ['180 paid'],
      ['80 paid'],
      ['100 due'],
      ['100 due'],
    ]);
  });
});
