import { readFileSync } from 'node:fs';

import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';

import { listReports } from '../server/src/moderation';
import { academyHelpers } from '../server/test/support/academies';
import { serverForTests } from '../server/test/support/testServer';
import { browserForTests, checkScreen, seeText } from './support/browser';

const server = serverForTests();
const browser = browserForTests(server);
const press = (page, name) => page.getByRole('button', { name, exact: true }).filter({ visible: true }).click();

test('an athlete reports and blocks someone, then unblocks them in Settings', async () => {
  const [bia, rui] = await Promise.all([server.athlete(), server.athlete({ displayName: 'Rui Matos' })]);
  const page = await browser.open(bia, `/athletes/${rui.id}`);
  await press(page, 'Report');
  await press(page, 'Send report');
  await seeText(page, 'Fill this in.');
  await page.getByLabel('What happened?').fill('Ignored my tap.');
  await page.getByRole('switch', { name: 'Also block them' }).click();
  await checkScreen(page, 'report');
  await press(page, 'Send report');
  await expect.poll(async () => (await rui.get(`/users/${bia.id}`)).status, { timeout: 20_000 }).toBe(404);
  expect(await listReports(server.db)).toMatchObject([{ targetId: rui.id, reason: 'Ignored my tap.' }]);

  await page.goto('/settings');
  await press(page, 'Blocked people');
  await seeText(page, 'Rui Matos');
  await checkScreen(page, 'blocked-people');
  await press(page, 'Unblock: Rui Matos');
  await seeText(page, 'You have not blocked anyone');
  await expect.poll(async () => (await rui.get(`/users/${bia.id}`)).status, { timeout: 20_000 }).toBe(200);

  await press(page, 'Back');
  await press(page, 'Credits');
  await seeText(page, 'CC BY 4.0');
  await checkScreen(page, 'credits');
  await press(page, 'Back');
  await page.getByTestId('settings-language').click();
  await page.getByTestId('settings-language-de').click();
  await expect.poll(async () => (await bia.get('/me')).body.language, { timeout: 20_000 }).toBe('de');
});

test('deleting an account needs a connection, names the academies that go with it, and clears the device', async () => {
  const { owner } = await academyHelpers(server).openAcademy();
  const page = await browser.open(owner, '/settings');
  await seeText(page, owner.email);
  await checkScreen(page, 'settings');
  await page.context().setOffline(true);
  await press(page, 'Delete account');
  await seeText(page, 'This needs a connection.');
  await page.context().setOffline(false);
  await page.getByTestId('offline-banner').waitFor({ state: 'hidden' });

  await press(page, 'Delete account');
  await seeText(page, 'Heron Jiu-Jitsu');
  await checkScreen(page, 'delete-account');
  await page.getByTestId('confirm').click();
  await page.getByTestId('welcome-email').waitFor();
  expect((await owner.get('/me')).status).toBe(401);
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});

test('someone who is blocked and unblocked from a search is back in its results', async () => {
  const [rita] = await Promise.all([server.athlete(), server.athlete({ displayName: 'Zuleica Lopes' })]);
  const page = await browser.open(rita, '/search?q=zuleica');
  const result = page.getByTestId('search-results').getByText('Lopes');
  await result.click();
  await press(page, 'Block');
  await page.getByTestId('confirm').click();
  await press(page, 'Unblock');
  await seeText(page, 'Zuleica Lopes');
  await press(page, 'Back');
  await seeText(page, '1 athlete');
  await result.waitFor();
  await page.getByTestId('search-name').fill('qqqq');
  await seeText(page, 'No athletes found');
  await page.getByTestId('search-name').fill('zul');
  await result.waitFor();
});

test('Settings downloads the athlete’s data as a zip', async () => {
  const rita = await server.athlete();
  const page = await browser.open(rita, '/settings');
  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download your data' }).click();
  const files = unzipSync(readFileSync(await (await downloading).path()));
  expect(JSON.parse(strFromU8(files['accounts.json']))).toMatchObject([{ email: rita.email }]);
});
