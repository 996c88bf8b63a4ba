import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { delimiter, join } from 'node:path';

import { chromium } from 'playwright-core';
import { afterAll, afterEach, beforeAll, expect } from 'vitest';

import { PROFILE_SHAPE } from '../../app/src/generated/routes';

export const PHONE = { width: 390, height: 844 };
export const DESKTOP = { width: 1280, height: 800 };

const AXE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');

const FULL_BROWSERS = ['chromium', 'chromium-browser', 'google-chrome'];
// The shell is the same engine without the browser's own window, which a full browser builds for every context.
const LIGHTEST_FIRST = ['chromium-headless-shell', ...FULL_BROWSERS];

export function chromiumOptions(programs = FULL_BROWSERS) {
  const executablePath = programs
    .flatMap((name) => process.env.PATH.split(delimiter).map((folder) => join(folder, name)))
    .find(existsSync);
  if (!executablePath) throw new Error('The browser tests need Chromium on PATH');
  const loopbackOnly = '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1';
  return { executablePath, args: ['--disable-gpu', '--disable-quic', loopbackOnly] };
}

export const launchChromium = () => chromium.launch(chromiumOptions());

/** A browser's storage as it is after `athlete` has signed in. */
export function signedInStorage(origin, { token, id, profile }) {
  const localStorage = [
    { name: 'token', value: token },
    { name: 'session', value: JSON.stringify({ accountId: id, user: profile, profileShape: PROFILE_SHAPE }) },
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
}

/** Chromium for one test file. A test fails if any of its pages threw. */
export function browserForTests(server) {
  let browser;
  const crashes = [];
  beforeAll(async () => void (browser = await chromium.launch(chromiumOptions(LIGHTEST_FIRST))));
  afterEach(async () => {
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(crashes.splice(0)).toEqual([]);
  });
  afterAll(() => browser?.close());

  return {
    /** Opens `path` on a new phone, signed in as `athlete` unless that is null. `options` go to Playwright's context. */
    async open(athlete, path = '/', { hasIdleTime = false, ...options } = {}) {
      const context = await browser.newContext({
        baseURL: server.url,
        viewport: PHONE,
        locale: 'en-US',
        timezoneId: 'America/Sao_Paulo',
        // A service worker would answer in place of the tests' routes.
        serviceWorkers: 'block',
        storageState: athlete ? signedInStorage(server.url, athlete) : undefined,
        ...options,
      });
      context.setDefaultTimeout(20_000);
      // The page's clock starts where the server's is, so that no test depends on the day it runs.
      await context.clock.setSystemTime(server.clock.now());
      // Tabs that mount in idle time would put a second copy of a name in the page at no fixed moment.
      if (!hasIdleTime) await context.addInitScript('globalThis.requestIdleCallback = () => 0');
      const page = await context.newPage();
      page.on('pageerror', (error) => crashes.push(error.stack));
      await page.goto(path);
      return page;
    },
  };
}

/** Waits until `text` is on screen. Screens lower in the stack stay in the page, hidden. */
export function seeText(page, text) {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** At phone and desktop size: saves a picture under e2e/screenshots, and fails on serious accessibility faults. */
export async function checkScreen(page, name) {
  const original = page.viewportSize();
  if (!(await page.evaluate(() => 'axe' in globalThis))) await page.evaluate(AXE);
  for (const [size, viewport] of Object.entries({ phone: PHONE, desktop: DESKTOP })) {
    await page.setViewportSize(viewport);
    // Lets the new layout and any fade finish.
    await page.waitForTimeout(350);
    await page.screenshot({ path: `e2e/screenshots/${name}.${size}.png` });
    // The rest of the report stays in the page, since it is slow to copy out.
    const violations = await page.evaluate(
      async () => (await globalThis.axe.run({ resultTypes: ['violations'] })).violations,
    );
    const faults = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
    expect.soft(faults, `${name} at ${size} size`).toEqual([]);
  }
  await page.setViewportSize(original);
}
