import sharp from 'sharp';
import { expect, test } from 'vitest';

import { serverForTests } from '../server/test/support/testServer';
import { browserForTests, checkScreen, seeText } from './support/browser';

const server = serverForTests();
const browser = browserForTests(server);
const press = (page, name) => page.getByRole('button', { name, exact: true }).click();

test('an athlete creates an academy with a photo, a pin and an instructor, then deletes it', async () => {
  const [owner] = [await server.athlete(), await server.athlete({ displayName: 'Caio Lopes', belt: 'black' })];
  const page = await browser.open(owner, '/academies');
  await press(page, 'Create an academy');
  await page.getByLabel('Name', { exact: true }).fill('Mangrove BJJ');
  await page.getByLabel('Description').fill('Gi and no-gi for every belt.');
  await press(page, 'Save');
  await seeText(page, 'Put the pin on the map.');
  await page.getByTestId('point-field').click();
  await page.getByTestId('place-confirm').click();

  const buffer = await sharp({ create: { width: 60, height: 40, channels: 3, background: '#1E56B0' } })
    .png()
    .toBuffer();
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Add a photo');
  await (await chooser).setFiles({ name: 'mat.png', mimeType: 'image/png', buffer });
  await seeText(page, '1 of 10');
  await press(page, 'Add an instructor');
  await page.getByTestId('picker-name').fill('caio');
  await page.getByTestId('picker-result').filter({ hasText: 'Caio Lopes' }).click();
  await checkScreen(page, 'academy-editor');
  await press(page, 'Save');

  await press(page, 'Follow');
  await seeText(page, '1 follower');
  await checkScreen(page, 'academy');
  const city = owner.profile.regions[0].location;
  const [{ id }] = (await owner.get('/me/academies')).body.items;
  expect((await owner.get(`/academies/${id}`)).body).toMatchObject({
    location: { lat: expect.closeTo(city.lat), lng: expect.closeTo(city.lng) },
    photos: [expect.any(String)],
    instructors: [{ displayName: 'Caio Lopes' }],
  });
  await press(page, 'Back');
  await seeText(page, 'Academies you run');
  await checkScreen(page, 'academies');

  await page
    .getByRole('button', { name: /Mangrove BJJ/ })
    .first()
    .click();
  await press(page, 'Edit academy');
  await press(page, 'Delete academy');
  await seeText(page, 'classes, attendance and fee records go for good');
  await page.getByTestId('confirm').click();
  await seeText(page, 'You follow no academy yet');
  await expect.poll(async () => (await owner.get(`/academies/${id}`)).status).toBe(404);
});
