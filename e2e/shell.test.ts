import { statSync } from 'node:fs';

import { expect, test } from 'vitest';

import { academyHelpers } from '../server/test/support/academies';
import { meetupHelpers } from '../server/test/support/meetups';
import { photoForm } from '../server/test/support/photo';
import { serverForTests } from '../server/test/support/testServer';
import { browserForTests, checkScreen, seeText } from './support/browser';

const server = serverForTests({ env: { CONTACT_EMAIL: 'help@example.com', TERMS_URL: 'https://example.com/terms' } });
const browser = browserForTests(server);
const button = (page, name) => page.getByRole('button', { name, exact: true });
const openTab = (page, name) =>
  page
    .getByTestId('main-navigation')
    .getByRole('button', { name: new RegExp(`^${name}`) })
    .click();
const pathOf = (page) => new URL(page.url()).pathname;

/** Two taps on one spot, whatever lies there by the second. Afterwards, waits until the spot takes taps again. */
async function doubleTap(target, gapMs) {
  const page = target.page();
  await target.click({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  const devtools = await page.context().newCDPSession(page);
  const tap = (at) =>
    ['mousePressed', 'mouseReleased'].map((type) =>
      devtools.send('Input.dispatchMouseEvent', { type, ...at, button: 'left', clickCount: 1 }),
    );
  // The second is sent on time even if the page is still busy with the first.
  const taps = tap({ x: x + width / 2, y: y + height / 2 });
  await new Promise((resolve) => setTimeout(resolve, gapMs));
  await Promise.all([...taps, ...tap({ x: x + width / 2 + 4, y: y + height / 2 - 3 })]);
  await page.waitForFunction(() => document.getAnimations().length === 0);
}

/** Holds back the requests that match until the function that it gives is called. */
async function holdBack(page, method, pattern) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(pattern, async (route) => {
    if (route.request().method() === method) await released;
    await route.continue();
  });
  return release;
}

test('a double tap on Accept, Skip, Follow, Remove photo or Save acts once', async () => {
  const academy = await academyHelpers(server).openAcademy();
  const me = await server.athlete();
  const { invite, inHours } = meetupHelpers(server);
  for (const [index, displayName] of ['Ana Lima', 'Bia Rocha', 'Caio Reis'].entries()) {
    await invite(await server.athlete({ displayName }), me, { startAt: inHours(24 * (index + 1)) });
  }
  const countOf = async (path) => (await me.get(path)).body.items.length;

  const page = await browser.open(me, '/inbox');
  await doubleTap(page.getByTestId('meetup-accept').first(), 120);
  await expect.poll(() => countOf('/inbox?tab=upcoming')).toBe(1);
  await expect.poll(() => page.getByTestId('meetup-accept').count()).toBe(2);
  expect(pathOf(page)).toBe('/inbox');

  const cards = await countOf('/deck');
  await openTab(page, 'Deck');
  await doubleTap(page.getByRole('button', { name: /^Skip/ }), 300);
  await expect.poll(() => countOf('/deck')).toBe(cards - 1);

  await page.goto(academy.path);
  await doubleTap(button(page, 'Follow'), 250);
  await expect.poll(async () => (await me.get(academy.path)).body.isFollowing).toBe(true);

  await page.goto('/training');
  await button(page, 'Log a session').click();
  await doubleTap(button(page, 'Save'), 350);
  await expect.poll(() => countOf('/training-sessions')).toBe(1);
  await expect.poll(() => pathOf(page)).toBe('/training');

  // By now a second write would have arrived, since the queue keeps its order.
  expect([await countOf('/inbox?tab=upcoming'), await countOf('/deck')]).toEqual([1, cards - 1]);
  expect((await me.get(academy.path)).body.isFollowing).toBe(true);

  const upload = async () => (await academy.owner.post('/photos', await photoForm())).body.id;
  await academy.owner.patch(academy.path, { photoIds: [await upload(), await upload(), await upload()] });
  const editor = await browser.open(academy.owner, `${academy.path}/edit`);
  await doubleTap(button(editor, 'Remove photo 1'), 200);
  expect(await editor.getByRole('button', { name: /^Remove photo/ }).count()).toBe(2);
});

test('leaving asks during an upload and at Sign out, but not during a Save, whose late reply goes nowhere', async () => {
  const me = await server.athlete();
  const page = await browser.open(me, '/training');
  const finishSaving = await holdBack(page, 'POST', '**/training-sessions');
  await button(page, 'Log a session').click();
  await page.getByLabel('Notes', { exact: true }).fill('Half guard');
  await Promise.all([page.waitForRequest((request) => request.method() === 'POST'), button(page, 'Save').click()]);
  await button(page, 'Back').click();
  await expect.poll(() => pathOf(page)).toBe('/training');
  await openTab(page, 'Search');
  await Promise.all([page.waitForResponse((reply) => reply.status() === 201), finishSaving()]);
  await page.getByTestId('search-name').fill('still here');
  expect(pathOf(page)).toBe('/search');

  await page.goto('/profile/edit');
  const finishUpload = await holdBack(page, 'POST', '**/photos');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Add a photo').click()]);
  const buffer = Buffer.from(await (await photoForm()).get('photo').arrayBuffer());
  await Promise.all([
    page.waitForRequest('**/photos'),
    chooser.setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer }),
  ]);
  await button(page, 'Back').click();
  await seeText(page, 'Discard what you entered?');
  await button(page, 'Cancel').click();
  finishUpload();
  await button(page, 'Change photo').waitFor();

  await button(page, 'Menu').click();
  await button(page, 'Sign out').click();
  await seeText(page, 'Discard what you entered?');
  await button(page, 'Cancel').click();
  await button(page, 'Change photo').waitFor();
});

test('tabs keep their state, rest while hidden, drop someone blocked, and leave nothing to the next account', async () => {
  const [me, zelda] = [await server.athlete(), await server.athlete({ displayName: 'Zelda Quintas' })];
  const page = await browser.open(me, '/search?q=zelda', { hasIdleTime: true });
  await page.getByTestId('search-result').waitFor();
  await page.getByTestId('deck-card').first().waitFor({ state: 'attached' });
  for (const tab of ['Map', 'Deck', 'Invites', 'Profile']) await openTab(page, tab);
  // The title changes once the last tab is asleep. A tab that was just loaded ahead makes no request to wait for.
  await expect.poll(() => page.title()).toMatch(/^Profile · /);

  // Coming back to the app refreshes what is on show, and nothing else.
  const asked = [];
  page.on('request', (request) => asked.push(new URL(request.url()).pathname));
  await expect
    .poll(async () => {
      await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
      return asked.join();
    })
    .toMatch(/\/activity/);
  expect(asked.filter((path) => /\/(map|deck|search|inbox)$/.test(path))).toEqual([]);

  await openTab(page, 'Search');
  expect(await page.getByTestId('search-name').inputValue()).toBe('zelda');
  await page.getByTestId('search-result').click();
  await expect.poll(() => pathOf(page)).toBe(`/athletes/${zelda.id}`);
  await button(page, 'Block').click();
  await page.getByTestId('confirm').click();
  await openTab(page, 'Profile');
  await expect.poll(() => page.locator('[aria-hidden=true]', { hasText: 'Zelda Quintas' }).count()).toBe(0);

  await openTab(page, 'Search');
  await button(page, 'Menu').click();
  await meetupHelpers(server).invite(await server.athlete(), me);
  await page.getByTestId('toast').filter({ hasText: 'invited you' }).waitFor();
  await button(page, 'Sign out').click();
  await page.getByTestId('welcome-email').fill(zelda.email);
  expect(await page.getByTestId('toast').count()).toBe(0);
  await page.getByTestId('welcome-send').click();
  await page.getByTestId('welcome-code').waitFor();
  await page.getByTestId('welcome-code').fill(server.lastCode(zelda.email));
  await page.getByTestId('welcome-verify').click();
  await page.getByRole('heading', { name: 'Map' }).waitFor();
  expect(new URL(page.url()).search).toBe('');
  await openTab(page, 'Search');
  expect(await page.getByTestId('search-name').inputValue()).toBe('');
});

test('the privacy notice opens signed out, the sign-in page stays small, and signing in ends at the link', async () => {
  const me = await server.athlete();
  const page = await browser.open(null, '/settings');
  await page.getByTestId('welcome-email').waitFor();
  const scripts = new Set();
  page.on('request', (request) => request.url().endsWith('.js') && scripts.add(new URL(request.url()).pathname));
  await page.reload();
  await page.getByTestId('welcome-email').fill(me.email);
  const sizes = [...scripts].map((path) => statSync(`dist/web${path}.gz`).size);
  expect(sizes.length).toBeGreaterThan(1);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(295_000);

  await page.getByTestId('terms-link').click();
  await seeText(page, 'Rules of conduct');
  await seeText(page, 'help@example.com');
  await checkScreen(page, 'terms-signed-out');
  await button(page, 'Close').click();
  await page.getByTestId('welcome-send').click();
  await page.getByTestId('welcome-code').waitFor();
  await page.getByTestId('welcome-code').fill(server.lastCode(me.email));
  await page.getByTestId('welcome-verify').click();

  await page.getByTestId('settings-language').waitFor();
  await checkScreen(page, 'settings');
  await button(page, 'Privacy and terms').click();
  await seeText(page, 'https://example.com/terms');
  await checkScreen(page, 'terms');
  await seeText(await browser.open(null, '/terms'), 'What is stored');
});
