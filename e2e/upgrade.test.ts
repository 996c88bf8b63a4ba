import { describe, expect, test } from 'vitest';

import { RELEASES, upgradedFrom } from '../server/test/support/releases';
import { browserForTests, seeText } from './support/browser';

describe.each(RELEASES)('a browser that last ran %s', (release) => {
  const { server, owner, storage, screens } = upgradedFrom(release);
  const browser = browserForTests(server);

  test('says that it needs a signal once, opens every screen while its queue waits, then sends its whole queue', async () => {
    const localStorage = Object.entries(storage).map(([name, value]) => ({ name, value }));
    const storageState = { cookies: [], origins: [{ origin: server.url, localStorage }] };
    const page = await browser.open(null, 'about:blank', { storageState, serviceWorkers: 'block' });
    const errors = [];
    page.on('console', (message) => /TypeError|RangeError/.test(message.text()) && errors.push(message.text()));
    await page.route('**/api/v1/**', (route) => route.abort());
    await page.routeWebSocket('**/socket', (socket) => socket.close());
    await page.goto('/');
    await seeText(page, 'Connect once to finish the update.');

    const failing = { status: 503, json: { error: { code: 'server_error', message: '' } } };
    await page.route('**/api/v1/**', (route) =>
      route.request().method() === 'GET' ? route.continue() : route.fulfill(failing),
    );
    for (const address of [...screens, '/unsent']) {
      await page.goto(address, { waitUntil: 'networkidle' });
      await page
        .getByTestId(address === '/unsent' ? 'unsent-write' : 'refused-banner')
        .filter({ visible: true })
        .first()
        .waitFor();
      expect(errors, address).toEqual([]);
    }
    await seeText(page, 'Guard retention, then rounds');
    // A text key that the release stored must not show as it is.
    expect(await page.locator('body').innerText()).not.toMatch(/^[a-z]+\.[a-zA-Z.]+$/m);

    await page.unrouteAll();
    await page.reload();
    const unsent = () =>
      page.evaluate(() => Object.keys(globalThis.localStorage).filter((key) => /^outbox\//.test(key)));
    await expect.poll(unsent, { timeout: 60_000 }).toEqual([]);
    expect((await owner().get('/training-sessions/queued-session')).body.notes).toBe('Guard retention, then rounds');
    expect((await owner().get('/me')).body.weightKg).toBe(68);
  });
});
