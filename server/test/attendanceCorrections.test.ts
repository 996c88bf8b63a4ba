import { beforeEach, expect, test } from 'vitest';

import { academyHelpers, GYM } from './support/academies';
import { serverForTests } from './support/testServer';

const server = serverForTests();
const { openAcademy, addClass, follower } = academyHelpers(server);

// The class runs on Wednesdays from 22:00 to 23:00 UTC.
const TODAY = '2027-01-06';
beforeEach(() => server.clock.set(`${TODAY}T22:50:00Z`));

async function evening() {
  const gym = await openAcademy();
  const [lesson, student] = [await addClass(gym), await follower(gym)];
  const members = `${gym.path}/members`;
  async function mark({ id }, fields) {
    expect((await gym.owner.put(`${lesson}/attendance/${id}`, { date: TODAY, ...fields })).status).toBe(204);
  }
  return {
    student,
    addRecord: async (name) => (await gym.owner.post(members, { name })).body,
    tickOn: (person, date) => mark(person, { isPresent: true, date }),
    tickAt: (person, time) => mark(person, { isPresent: true, tickedAt: `${TODAY}T${time}Z` }),
    untickAt: (person, time) => mark(person, { isPresent: false, tickedAt: `${TODAY}T${time}Z` }),
    checkIn: () => student.post(`${lesson}/check-in`, { date: TODAY, location: GYM }),
    merge: (kept, other) => gym.owner.post(`${members}/${kept.id}/merge`, { otherId: other.id }),
    async link({ id }) {
      await student.post(`${gym.path}/join`);
      await gym.owner.patch(`${members}/${id}`, { athleteId: student.id });
    },
    unlink: ({ id }) => gym.owner.patch(`${members}/${id}`, { athleteId: null }),
    attended: async ({ id }) => (await gym.owner.get(`${members}/${id}/attendance`)).body.total,
    sessions: async () => (await student.get('/training-sessions')).body.items,
  };
}

test('a tick that waited for a signal leaves a later untick alone', async () => {
  const { student, tickAt, untickAt, attended, sessions } = await evening();
  await tickAt(student, '22:05:00');
  await untickAt(student, '22:20:00');
  await untickAt(student, '22:06:00');
  await tickAt(student, '22:10:00');
  expect([await attended(student), await sessions()]).toEqual([0, []]);

  // This device's clock runs a little behind.
  await tickAt(student, '22:19:30');
  expect(await sessions()).toHaveLength(1);
});

test('an untick that waited for a signal leaves a second, later tick alone', async () => {
  const { student, tickAt, untickAt, attended } = await evening();
  await tickAt(student, '22:05:00');
  await tickAt(student, '22:20:00');
  await untickAt(student, '22:10:00');
  expect(await attended(student)).toBe(1);
});

test('an untick outlasts a merge', async () => {
  const { addRecord, tickAt, untickAt, merge, attended } = await evening();
  const [kept, twin] = [await addRecord('Luna Reis'), await addRecord('Luna R.')];
  await untickAt(twin, '22:20:00');
  await merge(kept, twin);
  await tickAt(twin, '22:10:00');
  expect(await attended(kept)).toBe(0);
});

test('unlinking takes the record’s attendance out of the log and the streak, and a new link brings it back', async () => {
  const { student, addRecord, tickOn, link, unlink, attended, sessions } = await evening();
  const record = await addRecord('Rita Prado');
  await tickOn(record, '2026-12-30');
  await link(record);
  await tickOn(record, TODAY);
  expect((await student.get('/me')).body.bestStreak).toBe(2);

  await unlink(record);
  expect([await sessions(), await attended(record)]).toEqual([[], 2]);
  expect((await student.get('/me')).body.bestStreak).toBe(0);
  await link(record);
  expect(await sessions()).toHaveLength(2);
});

test('unlinking leaves the athlete’s own visits, from before the link and during it', async () => {
  const { student, addRecord, tickOn, checkIn, link, unlink, sessions } = await evening();
  const record = await addRecord('Rita Prado');
  await tickOn(record, '2026-12-23');
  await tickOn(student, '2026-12-30');
  await link(record);
  await tickOn(record, TODAY);
  await checkIn();
  await unlink(record);
  expect(await sessions()).toMatchObject([{ date: TODAY }, { date: '2026-12-30' }]);
});

test('unlinking leaves a session with notes', async () => {
  const { student, addRecord, tickOn, link, unlink, sessions } = await evening();
  const record = await addRecord('Rita Prado');
  await tickOn(record, TODAY);
  await link(record);
  await student.patch(`/training-sessions/${(await sessions())[0].id}`, { notes: 'Half guard' });
  await unlink(record);
  expect(await sessions()).toMatchObject([{ notes: 'Half guard' }]);
});
