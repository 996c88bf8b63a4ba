import { SUBJECT_TYPES } from '@jiu-jitsu/domain/notifications';
import { expect, test } from 'vitest';

import { pushService } from '../server/src/notifications/pushService';
import { academyHelpers } from '../server/test/support/academies';
import { meetupHelpers } from '../server/test/support/meetups';
import { serverForTests } from '../server/test/support/testServer';
import { browserForTests, checkScreen, seeText } from './support/browser';

const server = serverForTests();
const browser = browserForTests(server);
const { challenge, invite, inHours } = meetupHelpers(server);
const { openAcademy, addClass, member } = academyHelpers(server);

test('a notification of every type opens its subject, and is read there', async () => {
  const [gym, closed] = [await openAcademy(), await openAcademy({ name: 'Egret BJJ' })];
  const me = await member(gym, {}, 'coach');
  await me.post(`${closed.path}/join`);
  await closed.owner.post(`${closed.path}/members`, { athleteId: me.id });
  const [bia, teo] = await Promise.all(
    ['Bia Lopes', 'Teo Matos'].map((displayName) => server.athlete({ displayName })),
  );
  await me.post('/notifications/read', { upTo: Number.MAX_SAFE_INTEGER });

  const lesson = await addClass(gym, { weekday: 5 });
  await me.post(`${lesson}/confirm`, { date: '2027-01-15' });
  await gym.owner.post(`${lesson}/cancel`, { date: '2027-01-15' });
  await closed.owner.delete(closed.path);
  await bia.post(`${gym.path}/join`);
  const details = { academy: 'Heron Jiu-Jitsu', period: '2027-02', amount: 250, currency: 'BRL' };
  await pushService({ db: server.db, now: server.clock.now(), services: server.services }).notifyMany([
    { userId: me.id, kind: 'fee_set', subjectId: gym.id, details },
    { userId: me.id, kind: 'instructor_asked', subjectId: gym.id, details },
    { userId: me.id, kind: 'belt_confirmed', subjectId: me.id, actorId: gym.owner.id, details },
  ]);
  server.clock.advance(24 * 3_600_000);
  await teo.post(`/invites/${(await invite(me, teo)).body.id}/accept`);
  await teo.post(`/challenges/${(await challenge(me, teo)).body.id}/accept`);
  await teo.put(`/blocks/${me.id}`);
  const tokyo = { lat: 35.69, lng: 139.69, label: 'Shinjuku mats' };
  const inviteId = (await invite(bia, me, { place: tokyo, startAt: inHours(43) })).body.id;
  const challengeId = (await challenge(bia, me)).body.id;
  await bia.post(`/threads/${inviteId}/messages`, { body: 'Bring a gi' });

  const unread = async () => (await me.get('/notifications/unread')).body.items.map(({ subjectType }) => subjectType);
  let left = await unread();
  expect(left.toSorted()).toEqual(SUBJECT_TYPES.toSorted());
  const page = await browser.open(me, '/notifications');
  await seeText(page, /Sat, Jan 9, 7:00\sPM \(Tokyo time\)/);
  await checkScreen(page, 'notifications');

  async function expectRead(...types) {
    left = left.filter((type) => !types.includes(type));
    await expect.poll(unread).toEqual(left);
  }
  await expectRead('lost_invite', 'lost_challenge');
  for (const [type, words, address, title] of [
    ['chat', 'sent you a message', `/chat/${inviteId}`, 'Bring a gi'],
    ['challenge', 'challenged you', `/challenges/${challengeId}`, 'Ibirapuera mats'],
    ['invite', 'invited you to train', `/invites/${inviteId}`, 'Shinjuku mats'],
    ['belt', 'confirmed your belt', `/athletes/${me.id}/journey`, 'Add an earlier promotion'],
    ['academy', 'show you as an instructor', gym.path, 'Heron Jiu-Jitsu'],
    ['fee', 'Your monthly fee', `${gym.path}/my-fees`, 'My fees'],
    ['roster', 'asks to join', `${gym.path}/members`, 'Requests to join'],
    ['deleted_academy', 'was deleted', '/academies', 'Heron Jiu-Jitsu'],
    ['lesson', 'is cancelled', `${gym.path}/schedule?date=2027-01-15`, 'Cancelled'],
  ]) {
    await page.getByTestId('notification').filter({ hasText: words }).click();
    await page.waitForURL(address);
    await seeText(page, title);
    await expectRead(type);
    await page.goBack();
  }
  await page.getByRole('button', { name: 'Notifications', exact: true }).waitFor();
});
