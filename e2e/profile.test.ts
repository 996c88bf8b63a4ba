import sharp from 'sharp';
import { expect, test } from 'vitest';

import { serverForTests } from '../server/test/support/testServer';
import { browserForTests, seeText } from './support/browser';

const server = serverForTests();
const browser = browserForTests(server);
const press = (page, name) => page.getByRole('button', { name, exact: true }).click();

test('an unreachable server stays on Welcome, and Retry goes on', async () => {
  const page = await browser.open(null);
  await page.getByTestId('welcome-email').fill('rita@example.com');
  await page.route('**/api/**', (route) => route.abort());
  await page.getByTestId('welcome-send').click();
  await seeText(page, 'The server cannot be reached');
  await page.unrouteAll();
  await press(page, 'Retry');
  await seeText(page, 'Enter the code we sent to rita@example.com.');
  expect(server.lastCode('rita@example.com')).toMatch(/^\d{6}$/);
});

test('a file that is no photo is refused, the form keeps its values, and a real one is saved', async () => {
  const rita = await server.athlete();
  const page = await browser.open(rita, '/profile/edit');
  async function choose(buffer) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Add a photo')]);
    await chooser.setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer });
  }

  await page.getByLabel('Display name').fill('Rita Vilela');
  await choose(Buffer.from('not a picture'));
  await seeText(page, 'This file is not a photo');
  await choose(
    await sharp({ create: { width: 90, height: 90, channels: 3, background: 'teal' } })
      .jpeg()
      .toBuffer(),
  );
  await seeText(page, 'Change photo');
  await press(page, 'Save');
  await expect
    .poll(async () => (await rita.get('/me')).body)
    .toMatchObject({ displayName: 'Rita Vilela', photoUrl: expect.any(String) });
});

test('a form scrolls to the field at fault, and leaving it with unsaved input asks first', async () => {
  const page = await browser.open(await server.athlete(), '/profile/edit');
  await page.getByLabel('Weight (kg)').fill('8');
  await page.getByLabel('Display name').focus();
  await press(page, 'Save');
  const problem = page.getByText('The lowest allowed is 30.');
  const saveTop = (await page.getByRole('button', { name: 'Save' }).boundingBox()).y;
  await expect.poll(async () => (await problem.boundingBox()).y).toBeLessThan(saveTop);

  await page.getByLabel('Weight (kg)').fill('81');
  await press(page, 'Search');
  await press(page, 'Cancel');
  expect(await page.getByLabel('Weight (kg)').inputValue()).toBe('81');
  await press(page, 'Search');
  await press(page, 'Discard');
  await page.waitForURL('**/search');
});

test('an unknown address opens the app, and the fonts really load', async () => {
  const page = await browser.open(await server.athlete(), '/no/such/screen');
  await page.getByTestId('main-navigation').waitFor();
  const loadedFonts = () => [...document.fonts].filter(({ status }) => status === 'loaded').map(({ family }) => family);
  await expect
    .poll(() => page.evaluate(loadedFonts))
    .toEqual(expect.arrayContaining(['Inter_600SemiBold', 'Montserrat_700Bold', 'Feather']));
});

test('Block is not offered where a loading profile is about to appear', async () => {
  const [viewer, other] = [await server.athlete(), await server.athlete()];
  const page = await browser.open(viewer, '/settings/credits');
  await page.route(`**/users/${other.id}`, () => {});
  await page.goto(`/athletes/${other.id}`);
  await page.getByRole('main').getByRole('progressbar').waitFor();
  expect(await page.getByRole('button', { name: 'Block', exact: true }).count()).toBe(0);
});
