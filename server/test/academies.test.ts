import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';

import { seed } from '../src/seed';
import { academyHelpers, EVENING, GYM } from './support/academies';
import { CITIES, serverForTests } from './support/testServer';

const server = serverForTests();
const { openAcademy, addClass, follower, member } = academyHelpers(server);

// Noon on Wednesday in São Paulo, where the evening class runs from 22:00 to 23:00 UTC.
const TODAY = '2027-01-06';
const at = (time) => server.clock.set(`${TODAY}T${time}Z`);
beforeEach(() => at('15:00:00'));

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
    await coach.put(`${gym.path}/teaching`);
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
    [{ region: CITIES.newYork }, { location: { code: 'pin_far_from_city', limit: 200 } }],
    [{ location: { lat: 38.7, lng: -9.1 } }, { location: { code: 'pin_far_from_city', limit: 200 } }],
    [{ link: 'JavaScript:alert(1)' }, { link: { code: 'not_a_web_link' } }],
    [{ link: 'https://bank.example@elsewhere.example' }, { link: { code: 'not_a_web_link' } }],
    [{ phone: 'call us' }, { phone: { code: 'not_a_phone' } }],
    [{ photoIds: ['nope'] }, { photoIds: { code: 'unknown_photo' } }],
    [{ photoIds: [...'abcdefghijk'] }, { photoIds: { code: 'too_many', limit: 10 } }],
  ])('refuses %j by field', async (change, fields) => {
    const gym = await openAcademy();
    expect((await gym.owner.patch(gym.path, change)).body.error.fields).toEqual(fields);
  });

  test('keeps what visitors need, and a change leaves the other details alone', async () => {
    const details = { address: 'Rua Augusta, 100', phone: '+55 (11) 5555-0100', visitorNote: 'Bring a gi.' };
    const gym = await openAcademy({
      ...details,
      link: ' instagram.com/heron ',
      dropIn: { price: 49.9, currency: 'brl' },
    });
    const kept = { ...details, link: 'https://instagram.com/heron' };
    expect((await gym.owner.get(gym.path)).body).toMatchObject({ ...kept, isPublished: false });
    const published = await gym.owner.patch(gym.path, { isPublished: true });
    expect(published.body).toMatchObject({ ...kept, isPublished: true, dropIn: { price: 49.9, currency: 'BRL' } });
    expect((await gym.owner.patch(gym.path, { dropIn: null })).body).toMatchObject({ isPublished: true, dropIn: null });
  });

  test('an instructor is asked first, is shown once they accept, and can step down', async () => {
    const [coach, stranger] = [await server.athlete(), await server.athlete()];
    const gym = await openAcademy({ instructorIds: [coach.id] });
    expect((await stranger.get(gym.path)).body).toMatchObject({ instructors: [], askedInstructors: [] });
    expect((await coach.get('/notifications')).body.items).toMatchObject([{ kind: 'instructor_asked' }]);
    expect((await gym.owner.post(`${gym.path}/classes`, { ...EVENING, instructorId: coach.id })).status).toBe(422);
    expect((await stranger.put(`${gym.path}/teaching`)).status).toBe(404);

    await coach.put(`${gym.path}/teaching`);
    await gym.owner.patch(gym.path, { instructorIds: [gym.owner.id, coach.id] });
    expect((await stranger.get(gym.path)).body.instructorIds).toEqual([gym.owner.id, coach.id]);
    await addClass(gym, { instructorId: coach.id });
    await coach.delete(`${gym.path}/teaching`);
    expect((await stranger.get(gym.path)).body.instructorIds).toEqual([gym.owner.id]);
    expect((await stranger.get(`${gym.path}/classes`)).body.items).toMatchObject([{ instructorId: null }]);
  });

  test('an academy that was handed over outlives its first owner’s account, with its photos', async () => {
    const gym = await openAcademy();
    const photo = await uploadPhoto(gym.owner);
    await gym.owner.patch(gym.path, { photoIds: [photo.id] });
    const [heir, teen] = [await member(gym), await member(gym, { birthDate: '2011-03-03' })];
    const offer = ({ memberId }) => gym.owner.put(`${gym.path}/handover`, { memberId });
    expect((await offer(teen)).body.error.code).toBe('adult_member_needed');

    await offer(heir);
    await heir.delete(`${gym.path}/handover`);
    expect((await heir.post(`${gym.path}/handover/accept`)).status).toBe(404);
    await offer(heir);
    expect((await heir.get(gym.path)).body).toMatchObject({ role: 'member', isOfferedOwnership: true });
    expect((await heir.post(`${gym.path}/handover/accept`)).body).toMatchObject({ role: 'owner', ownerId: heir.id });
    expect((await gym.owner.get(gym.path)).body.role).toBe('member');

    await gym.owner.delete('/me');
    expect([(await heir.get(gym.path)).status, await photoStatus(photo)]).toEqual([200, 200]);
    await heir.delete('/me');
    expect((await teen.get(gym.path)).status).toBe(404);
    expect((await teen.get('/notifications')).body.items[0]).toMatchObject({
      kind: 'academy_deleted',
      details: { academy: 'Heron Jiu-Jitsu' },
    });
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
    await teen.put(`${gym.path}/teaching`);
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
    const last = await addClass(gym, { title: 'The last' });
    const { error } = (await gym.owner.post(`${gym.path}/classes`, EVENING)).body;
    expect(error).toMatchObject({ code: 'too_many_classes', values: { limit: 200 } });
    await gym.owner.delete(last);
    await addClass(gym, { title: 'The last' });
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

// Seeding replaces the whole database, so it has a server of its own.
describe('the made-up academy', () => {
  const seeded = serverForTests();

  test('gives the first athlete 161 members to page through, with classes and attendance', async () => {
    await seed(seeded.services, 200);
    const owner = await seeded.signIn('athlete1@example.com');
    const path = `/academies/${(await owner.get('/me/academies')).body.items[0].id}`;
    const memberIds = [];
    for (let cursor = ''; cursor !== null;) {
      const { body } = await owner.get(`${path}/fees?cursor=${cursor}`);
      memberIds.push(...body.items.map(({ memberId }) => memberId));
      cursor = body.nextCursor;
    }
    expect([memberIds.length, new Set(memberIds).size]).toEqual([161, 161]);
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
      .innerJoin('members', 'members.id', 'memberId')
      .select('date')
      .where('isAccepted', '=', true)
      .where('checkedInAt', 'is not', null)
      .execute();
    expect(logged).toHaveLength(visits.length);
  });
});
