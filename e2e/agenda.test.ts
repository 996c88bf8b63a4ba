import { readFile } from 'node:fs/promises';

import { expect, test } from 'vitest';

import { academyHelpers } from '../server/test/support/academies';
import { giveResult, HOUR, meetupHelpers } from '../server/test/support/meetups';
import { serverForTests } from '../server/test/support/testServer';
import { browserForTests, checkScreen, seeText } from './support/browser';

const server = serverForTests();
const browser = browserForTests(server);
const { challenge, invite, foughtChallenge, inHours } = meetupHelpers(server);
const { openAcademy, addClass } = academyHelpers(server);
const LISBON = '2267057';

const shown = (locator) => locator.filter({ visible: true });
const press = (page, name) => shown(page.getByRole('button', { name, exact: true })).click();
const openTab = (page, name) => page.getByRole('tab', { name }).click();
const field = (page, label) => shown(page.getByLabel(label, { exact: true }));
const rows = (page) => shown(page.getByTestId('inbox-item'));
const named = (displayName, profile = {}) => server.athlete({ displayName, ...profile });

test('19:00 typed in New York for one’s own gym in Lisbon is 19:00 there, and an agreed time can be kept', async () => {
  const { owner } = await openAcademy({ name: 'Tagus BJJ', region: LISBON });
  const bia = await named('Bia');
  const page = await browser.open(owner, `/athletes/${bia.id}/invite`, { timezoneId: 'America/New_York' });
  await page.getByTestId('place-field').click();
  await page.getByTestId('place-option').filter({ hasText: 'Tagus BJJ' }).click();
  await seeText(page, 'In Lisbon time, which is not your device’s.');
  await field(page, 'Date').fill('2027-03-28');
  await field(page, 'Start time').fill('01:30');
  await page.getByTestId('invite-send').click();
  await seeText(page, 'skip this time');
  await field(page, 'Start time').fill('19:00');
  await page.getByTestId('invite-send').click();
  await seeText(page, /Sun, Mar 28 · 7:00\sPM \(Lisbon time\)/);
  const [{ id, startAt }] = (await bia.get('/inbox')).body.items;
  expect(startAt).toBe('2027-03-28T18:00:00.000Z');

  await bia.post(`/invites/${id}/accept`);
  await bia.post(`/invites/${id}/reschedule`, { localStart: '2027-03-29T20:00' });
  await openTab(page, 'Incoming');
  await seeText(page, /Agreed before: Sun, Mar 28 · 7:00\sPM/);
  await press(page, 'More actions: Bia');
  await checkScreen(page, 'inbox-menu');
  await press(page, 'Cancel invite');
  await seeText(page, 'This also ends the session agreed for Sun, Mar 28');
  await press(page, 'Back');

  // An answer given offline must not override the newer proposal.
  await page.context().setOffline(true);
  await press(page, 'Keep the agreed time');
  await bia.post(`/invites/${id}/reschedule`, { localStart: '2027-03-30T20:00' });
  await page.context().setOffline(false);
  await seeText(page, 'Tue, Mar 30');
  await press(page, 'Keep the agreed time');
  await expect.poll(async () => (await bia.get(`/invites/${id}`)).body).toMatchObject({ status: 'accepted', startAt });
  await shown(page.getByText('1 change was not saved.')).click();
  await seeText(page, 'The time was changed in the meantime.');
});

test('a second invite at the same hour is pointed out first, and Upcoming, the Map and calendars show the plans', async () => {
  const [rui, bia, teo] = [await named('Rui'), await named('Bia Lopes'), await named('Teo Matos', { belt: 'black' })];
  const gym = await openAcademy();
  await rui.post(`${await addClass(gym, { weekday: 5 })}/confirm`, { date: '2027-01-08' });
  const note = `See https://example.com/${'x'.repeat(200)}`;
  await invite(bia, rui, { startAt: inHours(30), note });
  await invite(teo, rui, { startAt: inHours(30.5), price: 500 });
  await challenge(bia, rui, { startAt: inHours(80), prize: 'g'.repeat(140) });
  await invite(teo, rui, { startAt: inHours(100) });

  const page = await browser.open(rui, '/inbox');
  await expect.poll(() => page.getByRole('img', { name: 'Unread news' }).count()).toBe(4);
  await checkScreen(page, 'inbox');
  for (const text of ['example.com', 'gggg']) {
    const { x, width } = await page.getByText(text).boundingBox();
    expect(x + width).toBeLessThan(390);
  }
  await page.getByTestId('meetup-accept').first().click();
  await expect.poll(() => rows(page).count()).toBe(3);
  await page.getByTestId('meetup-accept').first().click();
  await seeText(page, 'It overlaps “Training with Bia Lopes”');
  await checkScreen(page, 'overlap');
  expect((await rui.get('/inbox?tab=upcoming')).body.items).toHaveLength(1);
  await press(page, 'Accept anyway');

  await openTab(page, 'Upcoming');
  await expect
    .poll(() => rows(page).allTextContents())
    .toEqual(['Bia Lopes', 'Teo Matos', 'Fundamentals'].map((title) => expect.stringContaining(title)));
  await seeText(page, 'Friday, January 8');
  await checkScreen(page, 'inbox-upcoming');
  const download = page.waitForEvent('download');
  await press(page, 'Add to calendar');
  expect(await readFile(await (await download).path(), 'utf8')).toContain('SUMMARY:Fundamentals');

  await press(page, 'Calendar subscription');
  await press(page, 'Create a secret link');
  const feed = await (await fetch(await page.getByTestId('calendar-url').textContent())).text();
  expect(feed.match(/BEGIN:VEVENT/g)).toHaveLength(3);
  await checkScreen(page, 'calendar');

  await page.goto('/');
  await seeText(page, 'Next: Training with Bia Lopes');
  await checkScreen(page, 'map-next-up');
  await page.getByTestId('next-up').click();
  await seeText(page, 'Thursday, January 7');
});

test('sending, proposing a time and confirming a class point out an overlap, and a class confirmed offline is in Upcoming', async () => {
  const [rui, bia, gym] = [await named('Rui'), await named('Bia'), await openAcademy()];
  await addClass(gym, { weekday: 5 });
  for (const startAt of ['2027-01-08T22:30:00Z', '2027-01-09T22:00:00Z']) {
    await rui.post(`/invites/${(await invite(bia, rui, { startAt })).body.id}/accept`);
  }
  const friday = /It overlaps “Training with Bia”.*Fri, Jan 8 · 7:30\sPM/;

  const page = await browser.open(rui, `/athletes/${gym.owner.id}/invite`);
  await page.getByTestId('place-field').click();
  await page.getByTestId('place-option').first().click();
  await field(page, 'Date').fill('2027-01-08');
  await field(page, 'Start time').fill('20:00');
  await page.getByTestId('invite-send').click();
  await seeText(page, friday);
  expect((await gym.owner.get('/inbox')).body.items).toEqual([]);
  await press(page, 'Send anyway');
  await expect.poll(async () => (await gym.owner.get('/inbox')).body.items).toHaveLength(1);

  await openTab(page, 'Upcoming');
  await rows(page).filter({ hasText: '7:00' }).click();
  await press(page, 'Propose a new time');
  await field(page, 'Date').fill('2027-01-08');
  await seeText(page, friday);
  await field(page, 'Start time').fill('20:30');
  await page.getByText(friday).waitFor({ state: 'hidden' });

  await page.goto(`${gym.path}/schedule?date=2027-01-08`);
  await seeText(page, 'Fundamentals');
  await page.waitForLoadState('networkidle');
  await page.context().setOffline(true);
  await press(page, 'Confirm attendance');
  await seeText(page, friday);
  await press(page, 'Confirm anyway');
  await page
    .getByTestId('main-navigation')
    .getByRole('button', { name: /^Invites/ })
    .click();
  await openTab(page, 'Upcoming');
  await expect
    .poll(() => rows(page).allTextContents())
    .toEqual(['Fundamentals', 'Bia', 'Bia'].map((title) => expect.stringContaining(title)));
  await page.context().setOffline(false);
  await expect.poll(async () => (await rui.get('/agenda')).body.lessons).toHaveLength(1);
  await rows(page).first().click();
  await page.waitForURL(`${gym.path}/schedule?date=2027-01-08`);
});

test('a loser who stays silent or blocks is shown as unsettled, and the match leaves Upcoming', async () => {
  const [rui, bia, loser, next] = await Promise.all(['Rui', 'Bia', 'Leo', 'Teo'].map((name) => named(name)));
  for (const winner of [rui, bia]) await giveResult(winner, await foughtChallenge(winner, loser), winner);
  await loser.put(`/blocks/${bia.id}`);
  const waiting = await browser.open(rui, '/inbox?tab=upcoming');
  await rows(waiting).click();
  await seeText(waiting, 'It expires unless the second result is given by Wed, Jan 20');
  await checkScreen(waiting, 'challenge-one-result');

  server.clock.advance(14 * 24 * HOUR);
  const page = await browser.open(rui, '/inbox?tab=upcoming');
  await seeText(page, 'Nothing is planned yet');
  await openTab(page, 'Past');
  await seeText(page, 'Only one result was given, so no record changed.');
  await challenge(loser, next);
  await seeText(await browser.open(next, '/inbox'), '2 unsettled challenges');
});

test('a 76 kg athlete sees the weight of a 120 kg challenger, and both can say that it did not take place', async () => {
  const [rui, bia] = [await named('Rui', { weightKg: 120 }), await named('Bia', { weightKg: 76 })];
  await seeText(await browser.open(rui, `/athletes/${bia.id}/challenge`), 'Bia is 44 kg lighter than you.');
  const { id } = (await challenge(rui, bia)).body;
  const page = await browser.open(bia, '/inbox');
  await seeText(page, 'White belt · self-declared · 120 kg');
  await seeText(page, 'Rui is 44 kg heavier than you.');
  await rows(page).click();
  expect(await page.getByTestId('matchup').textContent()).toMatch(/76 kg.*0 opponents.*120 kg/);
  await checkScreen(page, 'challenge-matchup');
  await press(page, 'Accept');
  await seeText(page, 'Accepted');
  // The page says so before the server knows, and a challenge that is still pending expires at its start.
  await expect.poll(async () => (await rui.get(`/challenges/${id}`)).body.status).toBe('accepted');

  server.clock.advance(HOUR);
  await rui.put(`/challenges/${id}/result`, { winnerId: null, notHeld: true });
  await press(page, 'Give the result');
  await shown(page.getByRole('radio', { name: 'Did not take place' })).click();
  await press(page, 'Submit result');
  await seeText(page, 'You both said that it did not take place.');
});
