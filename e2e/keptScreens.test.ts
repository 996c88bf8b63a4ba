import { expect, test } from 'vitest';

import { serverForTests } from '../server/test/support/testServer';
import { browserForTests, seeText } from './support/browser';

const server = serverForTests();
const browser = browserForTests(server);
const button = (page, name) => page.getByRole('button', { name, exact: true });
const seeHeading = (page, name) => page.getByRole('heading', { name, exact: true }).first().waitFor();

async function openFromMenu(page, name) {
  await button(page, 'Menu').click();
  await button(page.getByRole('dialog'), name).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await seeHeading(page, name);
}

async function openLogAndLeave() {
  const me = await server.athlete();
  const log = (notes) => me.post('/training-sessions', { date: '2027-01-04', durationMin: 60, type: 'class', notes });
  await log('Half guard');
  const page = await browser.open(me, '/search');
  await openFromMenu(page, 'Training log');
  const row = await page.getByText('Half guard').first().elementHandle();
  await button(page, 'Back').click();
  await seeHeading(page, 'Search');
  return { me, log, page, isRowMounted: () => row.evaluate((node) => node.isConnected) };
}

test('a closed screen asks for nothing when the app returns to the front', async () => {
  const page = await browser.open(await server.athlete(), '/search');
  const returnToFront = () => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await Promise.all([page.waitForResponse('**/ranking*'), openFromMenu(page, 'Ranking')]);
  await page.getByRole('progressbar').waitFor({ state: 'detached' });
  await Promise.all([page.waitForResponse('**/ranking*'), page.waitForResponse('**/me'), returnToFront()]);

  await button(page, 'Back').click();
  await expect.poll(() => page.title()).toMatch(/^Search · /);
  const asked = [];
  page.on('request', (request) => asked.push(request.url()));
  await Promise.all([page.waitForResponse('**/me'), returnToFront()]);
  expect(asked.filter((url) => url.includes('ranking'))).toEqual([]);
});

test('a screen that is opened again is the same one, refreshed, but a form starts afresh', async () => {
  const { log, page, isRowMounted } = await openLogAndLeave();
  await expect.poll(() => page.title()).toMatch(/^Search · /);
  await log('Logged on another device');
  await openFromMenu(page, 'Training log');
  await seeText(page, 'Logged on another device');
  expect(await isRowMounted()).toBe(true);
  await expect.poll(() => page.title()).toMatch(/^Training log · /);

  await button(page, 'Log a session').click();
  await page.getByLabel('Notes', { exact: true }).fill('Never saved');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await button(page, 'Log a session').click();
  expect(await page.getByLabel('Notes', { exact: true }).inputValue()).toBe('');
});

test('a closed screen goes when anything changes, or with the sheet that was open on it', async () => {
  const { me, page, isRowMounted } = await openLogAndLeave();
  await me.patch('/me', { belt: 'blue' });
  await expect.poll(isRowMounted).toBe(false);

  await openFromMenu(page, 'Settings');
  await page.getByRole('button', { name: /^Language/ }).click();
  await page.getByRole('dialog').waitFor();
  await page.goBack();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await page.goForward();
  await seeHeading(page, 'Settings');
  expect(await page.getByRole('dialog').count()).toBe(0);
});
