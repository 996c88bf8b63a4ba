import { expect, test } from 'vitest';

import { serverForTests } from '../server/test/support/testServer';
import { browserForTests, checkScreen, seeText } from './support/browser';

const server = serverForTests({ env: { PUBLIC_URL: 'https://mats.example.com' } });
const browser = browserForTests(server);

const addressOf = (page) => page.url().slice(server.url.length);
const lastLink = (email) =>
  /^https:\/\/mats\.example\.com(\S+)/m.exec(server.mails.findLast(({ to }) => to === email).text)[1];

async function askForCode(page, email) {
  await page.getByTestId('welcome-email').fill(email);
  await page.getByTestId('welcome-send').click();
  await page.getByTestId('welcome-code').waitFor();
}

test('the code field waits through a reload, a new code gives a sign, and signing in ends at the address opened', async () => {
  const { email } = await server.athlete();
  const page = await browser.open(null, '/search?q=ri');
  await askForCode(page, ` ${email.toUpperCase()} `);
  await page.reload();
  await page.getByTestId('welcome-code').waitFor();
  expect(await page.getByTestId('welcome-email').inputValue()).toBe(email);

  await page.getByTestId('welcome-send').click();
  await seeText(page, 'A new code is on its way');
  await checkScreen(page, 'welcome-resent');
  await page.getByTestId('welcome-code').fill(server.lastCode(email).replace(/.../, '$& '));
  await page.getByTestId('welcome-verify').click();
  await page.getByTestId('search-name').waitFor();
  expect(addressOf(page)).toBe('/search?q=ri');
  expect(await page.evaluate(() => Object.keys(localStorage).filter((key) => key.endsWith('signIn')))).toEqual([]);
});

test('the mailed link needs a tap, leads where the code was asked for, signs that tab in too, and works once', async () => {
  const { email } = await server.athlete();
  const asking = await browser.open(null, '/inbox');
  await askForCode(asking, email);
  const link = lastLink(email);
  const scanner = await browser.open(null, link);
  await seeText(scanner, `Continue as ${email}?`);
  await checkScreen(scanner, 'welcome-link');

  const page = await asking.context().newPage();
  await page.goto(link);
  await page.getByTestId('welcome-verify').waitFor();
  await page.reload();
  await page.getByTestId('welcome-verify').click();
  for (const tab of [page, asking]) {
    await tab.getByTestId('main-navigation').waitFor();
    expect(addressOf(tab)).toMatch(/^\/inbox/);
  }

  await scanner.getByTestId('welcome-verify').click();
  await seeText(scanner, 'This link has expired or was already used');
  expect(await scanner.getByTestId('welcome-email').inputValue()).toBe(email);
});

test('a link never switches accounts, and can be pasted once the code is throttled', async () => {
  const [{ email }, rui] = [await server.athlete(), await server.athlete()];
  for (let round = 0; round < 4; round++) {
    await server.api.post('/auth/code', { email });
    for (let tries = 0; tries < 5; tries++) await server.api.post('/auth/verify', { email, code: 'wrong' });
  }
  const page = await browser.open(null, '/deck');
  await askForCode(page, email);
  await page.getByTestId('welcome-code').fill(server.lastCode(email));
  await page.getByTestId('welcome-verify').click();
  await seeText(page, 'The limit of 20 wrong codes a day is reached');

  const ruisPage = await browser.open(rui, lastLink(email));
  await seeText(ruisPage, `To sign in as ${email}, sign out first`);
  expect(addressOf(ruisPage)).toBe('/deck');

  await page.getByTestId('welcome-code').fill(`https://mats.example.com${lastLink(email)}`);
  await page.getByTestId('welcome-verify').click();
  await page.getByTestId('main-navigation').waitFor();
});
