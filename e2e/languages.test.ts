import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { serverForTests } from '../server/test/support/testServer';
import { browserForTests, seeText } from './support/browser';

const server = serverForTests();
const browser = browserForTests(server);
const textsOf = (language) => JSON.parse(readFileSync(`app/src/generated/locales/${language}.json`, 'utf8'));

test('the app starts in the device’s language, switches at once, remembers, and outlasts a failed download', async () => {
  const page = await browser.open(null, '/', { locale: 'pt-PT' });
  await seeText(page, textsOf('pt-BR').welcome.send);
  await page.getByTestId('welcome-language-ko').click();
  await seeText(page, textsOf('ko').welcome.send);
  await page.reload();
  await seeText(page, textsOf('ko').welcome.send);
  expect(await page.locator('html').getAttribute('lang')).toBe('ko');

  await page.route('**/ko-*.js', (route) => route.abort());
  await page.reload();
  await seeText(page, 'Send code');
  await page.route('**/en-*.js', (route) => route.abort());
  await Promise.all([page.waitForEvent('requestfailed', (request) => request.url().includes('/en-')), page.reload()]);
  await page.getByTestId('splash').waitFor();
  expect(await page.locator('#root').innerText()).toBe('');
  await page.unrouteAll();
  await seeText(page, textsOf('ko').welcome.send);
});

test.each(['de', 'ja', 'ar'])('the main screens at 360 px run in the direction of %s', async (language) => {
  const me = await server.athlete({ belt: 'black', stripes: 2 });
  const rui = await server.athlete({ displayName: 'Rui Vilela', belt: 'blue' });
  const page = await browser.open(me, '/', { locale: language, viewport: { width: 360, height: 740 } });
  const screens = {
    map: '/',
    deck: '/deck',
    search: '/search?q=ru',
    challenge: `/athletes/${rui.id}/challenge`,
    profile: '/profile',
    settings: '/settings',
  };

  for (const [name, path] of Object.entries(screens)) {
    await page.goto(path);
    const tabs = page.getByTestId('main-navigation').getByRole('button');
    const [first, last] = [await tabs.first().boundingBox(), await tabs.last().boundingBox()];
    expect(first.x > last.x, name).toBe(language === 'ar');
    await page.waitForTimeout(400);
    await page.screenshot({ path: `e2e/screenshots/${language}-${name}.png` });
  }
});
