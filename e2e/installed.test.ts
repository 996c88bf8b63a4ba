import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { chromium } from 'playwright-core';
import { expect, onTestFinished, test } from 'vitest';

import { readWebVersion } from '../server/src/http/webApp';
import { scratchFolder } from '../server/test/support/serverProcess';
import { serverForTests } from '../server/test/support/testServer';
import { browserForTests, chromiumOptions, PHONE, seeText, signedInStorage } from './support/browser';

const server = serverForTests();
const browser = browserForTests(server);
const press = (page, name) => page.getByRole('button', { name, exact: true }).click();
const sessionsOf = async (athlete) => (await athlete.get('/training-sessions')).body.items;
const keptVersions = (page) => page.evaluate(() => caches.keys());
const versionOf = (page) => page.locator('meta[name=app-version]').getAttribute('content');
const untilKept = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

/**
 * Stands between the browser and the server, since Playwright's offline switch does not reach a service worker.
 * `isDown` cuts every connection, and `version` passes the server off as another release.
 */
async function startNetwork() {
  const network = { isDown: false, version: readWebVersion(), paths: [], url: '' };
  const proxy = createServer(async (request, response) => {
    if (network.isDown || request.headers.upgrade) return void request.destroy();
    const { method, url, headers } = request;
    network.paths.push(url);
    const { 'accept-encoding': _packed, 'if-none-match': _tag, 'if-modified-since': _time, ...plain } = headers;
    const reply = await server.app.inject({ method, url, headers: plain, body: await buffer(request) });
    const asRelease = (text) => String(text).replaceAll(readWebVersion(), network.version);
    const replyHeaders = Object.entries(reply.headers).map(([name, value]) => [name, asRelease(value)]);
    response.writeHead(reply.statusCode, Object.fromEntries(replyHeaders));
    response.end(Buffer.from(asRelease(reply.rawPayload.toString('latin1')), 'latin1'));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void proxy.close().closeAllConnections());
  return Object.assign(network, { url: `http://127.0.0.1:${proxy.address().port}` });
}

async function logSession(page, notes) {
  await press(page, 'Log a session');
  await page.getByLabel('Notes').fill(notes);
  await press(page, 'Save');
  await page.getByTestId('session').filter({ hasText: notes }).getByText('Waiting to send').waitFor();
}

test('acceptance check 12 also passes with the browser closed and reopened while offline', async () => {
  const [rita, network, profile] = [await server.athlete(), await startNetwork(), scratchFolder()];
  async function openBrowser(path) {
    const context = await chromium.launchPersistentContext(profile, {
      ...chromiumOptions(),
      viewport: PHONE,
      locale: 'en-US',
    });
    onTestFinished(() => context.close());
    await context.clock.setSystemTime(server.clock.now());
    const [page] = context.pages();
    await page.goto(network.url + path);
    return page;
  }

  let page = await openBrowser('/training');
  await page.getByTestId('welcome-email').waitFor();
  const devtools = await page.context().newCDPSession(page);
  expect((await devtools.send('Page.getInstallabilityErrors')).installabilityErrors).toEqual([]);
  expect(network.paths).not.toContain('/service-worker.js');

  const [{ localStorage: entries }] = signedInStorage(network.url, rita).origins;
  await page.evaluate((all) => all.forEach(({ name, value }) => localStorage.setItem(name, value)), entries);
  await page.reload();
  await untilKept(page);
  const kept = await page.evaluate(
    async (version) => (await (await caches.open(version)).keys()).map(({ url }) => url),
    network.version,
  );
  expect(kept.filter((url) => url.includes('/api/'))).toEqual([]);
  await page.context().close();

  network.isDown = true;
  page = await openBrowser('/training');
  await logSession(page, 'Basement mat, no signal');
  await page.context().close();

  page = await openBrowser('/training');
  await seeText(page, 'Basement mat, no signal');
  expect(await sessionsOf(rita)).toEqual([]);
  network.isDown = false;
  await page.getByText('Waiting to send').waitFor({ state: 'detached' });
  expect(await sessionsOf(rita)).toMatchObject([{ notes: 'Basement mat, no signal' }]);
});

test('a tab left open through an upgrade moves to the new version, after its form, with its queue and drafts whole', async () => {
  const [rita, network] = [await server.athlete(), await startNetwork()];
  const page = await browser.open(null, '/training', {
    baseURL: network.url,
    storageState: signedInStorage(network.url, rita),
    serviceWorkers: 'allow',
  });
  await untilKept(page);
  const [before, after] = [network.version, 'a'.repeat(12)];
  const draft = `draft:${rita.id}:chat:someone`;
  await page.evaluate((key) => localStorage.setItem(key, '"See you at"'), draft);

  network.isDown = true;
  await logSession(page, 'Logged during the upgrade');
  await press(page, 'Log a session');
  await page.getByLabel('Notes').fill('Still being typed');
  Object.assign(network, { isDown: false, version: after });
  await expect.poll(() => keptVersions(page)).toEqual([before, after]);
  await expect.poll(() => sessionsOf(rita)).toHaveLength(1);
  expect([await versionOf(page), await page.getByLabel('Notes').inputValue()]).toEqual([before, 'Still being typed']);

  await Promise.all([page.waitForEvent('load'), press(page, 'Save')]);
  await expect.poll(() => sessionsOf(rita)).toHaveLength(2);
  network.isDown = true;
  await page.reload();
  await seeText(page, 'Log a session');
  expect(await versionOf(page)).toBe(after);
  expect(await page.evaluate((key) => localStorage.getItem(key), draft)).toBe('"See you at"');
});

test('a page that asks for a script of an earlier release reloads itself, once', async () => {
  const page = await browser.open(null);
  const askForOldScript = () => page.addScriptTag({ url: '/_expo/static/js/web/SignedInApp-0123.js' });
  await Promise.all([page.waitForEvent('load'), askForOldScript().catch(() => {})]);

  await page.evaluate(() => addEventListener('beforeunload', () => sessionStorage.setItem('left', 'yes')));
  await askForOldScript();
  expect(await page.evaluate(() => sessionStorage.getItem('left'))).toBeNull();
});
