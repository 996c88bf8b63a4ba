import { readFileSync } from 'node:fs';

import { LANGUAGES } from '@jiu-jitsu/domain/languages';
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

/** The texts in `part` that do not fit their box. */
const cutTexts = (part) =>
  part.evaluate((root) =>
    [...root.querySelectorAll('[dir=auto]')]
      .filter((text) => text.scrollWidth > text.clientWidth + 1)
      .map((text) => text.textContent),
  );

test('at 320 px no tab’s name is cut in any language, the tabs follow its direction, and the Deck’s buttons are in reach', async () => {
  const me = await server.athlete({ belt: 'black', stripes: 2 });
  await server.athlete({ displayName: 'Rui Vilela', belt: 'blue' });
  const page = await browser.open(me, '/settings', { viewport: { width: 320, height: 568 } });
  const bar = page.getByTestId('main-navigation');
  const tabs = bar.getByRole('button');

  for (const language of LANGUAGES) {
    await page.getByTestId('settings-language').click();
    await page.getByTestId(`settings-language-${language}`).click();
    await bar.getByText(textsOf(language).nav.profile).waitFor();
    expect(await cutTexts(bar), language).toEqual([]);
    const [first, last] = [await tabs.first().boundingBox(), await tabs.last().boundingBox()];
    expect(first.x > last.x, language).toBe(language === 'ar');
    if (!['de', 'ja', 'ar'].includes(language)) continue;

    await tabs.nth(1).click();
    const skip = await page.getByTestId('deck-skip').boundingBox();
    await page.screenshot({ path: `e2e/screenshots/${language}-deck.png` });
    expect(skip.y + skip.height, language).toBeLessThanOrEqual(first.y);
    await page.goto('/settings');
  }
});
