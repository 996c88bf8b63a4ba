import { expect, test } from 'vitest';

import { academyHelpers } from '../server/test/support/academies';
import { photoForm } from '../server/test/support/photo';
import { serverForTests } from '../server/test/support/testServer';
import { browserForTests, checkScreen, seeText } from './support/browser';

const server = serverForTests({ env: { PUBLIC_URL: 'https://mats.example.com' } });
const browser = browserForTests(server);
const { openAcademy, addClass } = academyHelpers(server);
const htmlAt = async (path, headers = {}) => (await fetch(server.url + path, { headers })).text();

test('only a published academy’s link shows anything signed out, with a preview, its text as typed and no person', async () => {
  const name = '<b>Heron</b> & $& "Sons"';
  const gym = await openAcademy({ name, address: 'Rua Augusta 100', description: 'Run by Otávio.' });
  await addClass(gym, { instructorId: gym.owner.id });
  const signInPage = await htmlAt('/');
  expect([await htmlAt(gym.path), await htmlAt('/academies/unknown')]).toEqual([signInPage, signInPage]);

  const photo = (await gym.owner.post('/photos', await photoForm())).body;
  await gym.owner.patch(gym.path, { isPublished: true, photoIds: [photo.id] });
  const html = await htmlAt(`${gym.path}?fbclid=1`);
  expect(html).not.toMatch(new RegExp(`Otávio|${gym.owner.id}`));
  const page = await browser.open(null, gym.path);
  const preview = (tag) => page.locator(`meta[property="og:${tag}"]`).getAttribute('content');
  expect(await page.getByRole('heading', { level: 1 }).innerText()).toBe(name);
  expect([await preview('title'), await preview('image')]).toEqual([name, `https://mats.example.com${photo.url}`]);
  expect(await preview('description')).toContain('Rua Augusta 100');
  await checkScreen(page, 'public-page-photo');
  expect(await htmlAt(gym.path, { 'accept-language': 'ar' })).toContain('dir="rtl"');

  await gym.owner.patch(gym.path, { isPublished: false });
  expect(await htmlAt(gym.path)).toBe(signInPage);
});

test('a shared link opens without the app’s scripts, and signing in from it ends at the academy', async () => {
  const details = { address: 'Rua Augusta 100', phone: '+55 11 5555 0100', link: 'example.com/heron' };
  const gym = await openAcademy({ ...details, dropIn: { price: 50, currency: 'BRL' }, isPublished: true });
  await addClass(gym, { kind: 'gi', welcomesVisitors: true });
  const friday = await addClass(gym, { weekday: 5, title: 'Open mat' });
  await gym.owner.post(`${friday}/cancel`, { date: '2027-01-08' });

  const owner = await browser.open(gym.owner, gym.path, { permissions: ['clipboard-read', 'clipboard-write'] });
  await owner.getByRole('button', { name: 'Share' }).click();
  await seeText(owner, 'Link copied');
  await checkScreen(owner, 'academy-share');
  const link = await owner.evaluate(() => navigator.clipboard.readText());

  const page = await browser.open(null, link);
  expect(await page.getByRole('main').innerText()).toMatch(/R\$50.*7:00.PM\s+Fundamentals.*Open mat\s+Cancelled/s);
  expect(await page.getByRole('link', { name: details.phone }).getAttribute('href')).toBe('tel:+551155550100');
  expect(await page.locator('script[src]').count()).toBe(0);
  await checkScreen(page, 'public-page');

  const signIn = page.getByRole('button', { name: 'Sign in to confirm a class' });
  await signIn.click();
  await page.getByTestId('welcome-email').waitFor();
  await page.goBack();
  await signIn.click();
  const visitor = await server.athlete();
  await page.getByTestId('welcome-email').fill(visitor.email);
  await page.getByTestId('welcome-send').click();
  await page.getByTestId('welcome-code').waitFor();
  await page.reload();
  await page.getByTestId('welcome-code').fill(server.lastCode(visitor.email));
  await page.getByTestId('welcome-verify').click();
  await page.getByRole('button', { name: 'Follow', exact: true }).waitFor();
  expect(page.url()).toBe(link);
});
