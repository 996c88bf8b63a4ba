import { expect, test } from 'vitest';

import { scratchFolder, startServerProcess } from '../server/test/support/serverProcess';
import { serverForTests } from '../server/test/support/testServer';
import { browserForTests, checkScreen, seeText, signedInStorage } from './support/browser';

const server = serverForTests();
const browser = browserForTests(server);
const press = (page, name) => page.getByRole('button', { name, exact: true }).click();

test('acceptance check 1: a new user signs in by code and onboards, then sees a white belt, 0 fights and an empty heatmap', async () => {
  const page = await browser.open(null);
  await page.getByTestId('welcome-email').fill(' Rita@Example.COM ');
  await checkScreen(page, 'welcome');
  await page.getByTestId('welcome-send').click();
  await page.getByTestId('welcome-code').fill('0');
  await page.getByTestId('welcome-verify').click();
  await seeText(page, 'That is not the code we sent');
  await checkScreen(page, 'welcome-code');
  await page.getByTestId('welcome-code').fill(server.lastCode('rita@example.com').replace(/.../, '$& '));
  await page.getByTestId('welcome-verify').click();

  await page.getByLabel('Display name').fill('<b>Rita</b> Prado');
  await checkScreen(page, 'onboarding-identity');
  await press(page, 'Continue');
  await page.getByLabel('Birth date').fill('1995-05-20');
  await page.getByLabel('City', { exact: true }).fill('sao pau');
  await page.getByTestId('region-suggestion').first().waitFor();
  await checkScreen(page, 'onboarding-home');
  await page.getByTestId('region-suggestion').first().click();
  await press(page, 'Continue');
  await page.getByLabel('Weight (kg)').fill('20');
  await press(page, 'Continue');
  await seeText(page, 'The lowest allowed is 30.');
  await checkScreen(page, 'onboarding-rank');
  await page.getByLabel('Weight (kg)').fill('72,5');
  await press(page, 'Continue');
  await checkScreen(page, 'onboarding-location');
  await press(page, 'Use my city instead');

  await press(page, 'Profile');
  await page.reload();
  await seeText(page, '<b>Rita</b> Prado');
  await seeText(page, 'White belt');
  await seeText(page, '72.5 kg');
  await seeText(page, /^0 fights$/);
  const heatmap = page.getByRole('img', { name: '0 sessions in the last 52 weeks', exact: true });
  await heatmap.getByTestId('heat-0').first().waitFor();
  expect(await heatmap.getByTestId(/heat-[123]/).count()).toBe(0);
  expect(new URL(page.url()).pathname).toBe('/profile');
  await checkScreen(page, 'profile-new');
});

test('a challenge to someone found by two letters is still there after the server and the app restart', async () => {
  const DATA_DIR = scratchFolder();
  const first = await startServerProcess({ DATA_DIR });
  const [rita] = [await first.athlete(), await first.athlete({ displayName: 'Zeca Lima' })];
  const page = await browser.open(null, '/search', {
    baseURL: first.url,
    storageState: signedInStorage(first.url, rita),
  });
  await page.getByTestId('search-name').fill('ze');
  await page.getByTestId('search-result').click();
  await press(page, 'Challenge');
  await page.getByTestId('place-field').click();
  await page.getByTestId('place-option').first().click();
  await page.getByLabel('Date', { exact: true }).fill('2099-01-20');
  await page.getByLabel('Start time').fill('19:00');
  await page.getByTestId('challenge-send').click();
  await page.getByTestId('inbox-item').waitFor();
  const outgoing = page.url();

  await first.kill();
  // Without its offline copies, the app can show only what the server kept.
  const { origins } = await page.context().storageState();
  const localStorage = origins[0].localStorage.filter(({ name }) => ['token', 'session'].includes(name));
  await page.close();
  const second = await startServerProcess({ DATA_DIR });
  const reopened = await browser.open(null, outgoing.replace(first.url, second.url), {
    storageState: { cookies: [], origins: [{ origin: second.url, localStorage }] },
  });
  await reopened.getByTestId('inbox-item').filter({ hasText: 'Zeca Lima' }).waitFor();
});

test('a profile edit made offline shows at once and arrives on reconnecting, and one that is stuck can be discarded', async () => {
  const rita = await server.athlete();
  const page = await browser.open(rita, '/profile');
  await press(page, 'Edit profile');
  await checkScreen(page, 'profile-edit');
  await page.context().setOffline(true);
  await page.getByLabel('Display name').fill('Rita Vilela');
  await press(page, 'Save');
  await seeText(page, 'Rita Vilela');
  await seeText(page, 'Waiting to send');
  await page.getByTestId('offline-banner').click();
  await checkScreen(page, 'unsent-changes');

  await page.context().setOffline(false);
  await seeText(page, 'Everything is sent');
  expect((await rita.get('/me')).body.displayName).toBe('Rita Vilela');

  const failing = { status: 500, json: { error: { code: 'server_error', message: '' } } };
  await page.route('**/api/v1/me', (route) =>
    route.request().method() === 'PATCH' ? route.fulfill(failing) : route.continue(),
  );
  await press(page, 'Back');
  await press(page, 'Edit profile');
  await page.getByLabel('Display name').fill('Rita Stuck');
  await press(page, 'Save');
  await page.getByRole('heading', { name: 'Rita Stuck' }).waitFor();
  await press(page, 'A change could not be sent yet. See why.');
  await seeText(page, 'Something went wrong on our side.');
  await press(page, 'Discard');
  await page.getByTestId('confirm').click();
  await seeText(page, 'Everything is sent');
  await press(page, 'Back');
  await page.getByRole('heading', { name: 'Rita Vilela' }).waitFor();
});

test('signing out ends the token and leaves nothing on the device', async () => {
  const rita = await server.athlete();
  const page = await browser.open(rita, '/profile');
  await press(page, 'Menu');
  await checkScreen(page, 'drawer');
  await press(page, 'Sign out');
  await page.getByTestId('welcome-email').waitFor();
  await expect.poll(async () => (await rita.get('/me')).status).toBe(401);
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});
