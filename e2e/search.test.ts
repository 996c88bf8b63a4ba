import { beforeAll, expect, test } from 'vitest';

import { academyHelpers } from '../server/test/support/academies';
import { CITIES, serverForTests } from '../server/test/support/testServer';
import { browserForTests, checkScreen, seeText } from './support/browser';

const server = serverForTests();
const browser = browserForTests(server);

const press = (page, name) => page.getByRole('button', { name, exact: true }).filter({ visible: true }).click();
const rows = (page) => page.getByTestId('search-result').filter({ visible: true });
const seeRow = (page, name) => rows(page).filter({ hasText: name }).waitFor();
const isFocused = (field) => field.evaluate((input) => input === document.activeElement);
const storedText = (page) =>
  page.evaluate(() =>
    JSON.stringify(Object.entries(localStorage).filter(([key]) => !/^(outbox|cache\/\/blocks)/.test(key))),
  );
const searchFor = (q) => new RegExp(`/api/v1/search\\?q=${q.replace(' ', '(\\+|%20)')}$`);

let rita;
beforeAll(async () => {
  rita = await server.athlete({ displayName: 'Rita Prado', belt: 'blue' });
  await Promise.all([
    server.athlete({ displayName: 'Marta Souza', belt: 'purple', stripes: 3 }),
    server.athlete({ displayName: 'Mateus Lima', belt: 'black', region: CITIES.rio }),
    server.athlete({ displayName: 'Ana Márquez de Albuquerque e Vasconcelos', belt: 'white', stripes: 4 }),
    server.athlete({ displayName: 'Marte Berg', belt: 'brown', region: CITIES.munich }),
    server.athlete({ displayName: '田中 太郎', region: CITIES.tokyo }),
    ...Array.from({ length: 45 }, (_, index) =>
      server.athlete({ displayName: `Silva N${10 + index}`, region: CITIES.newYork }),
    ),
  ]);
});

test('acceptance check 4: two letters are searched for as soon as typing pauses, and blocked users are absent', async () => {
  const [viewer, blocked, blocker] = await Promise.all(
    ['Vera Dias', 'Otto Blocked', 'Otávio Blocker', 'Otília Reis'].map((displayName) =>
      server.athlete({ displayName }),
    ),
  );
  await viewer.put(`/blocks/${blocked.id}`);
  await blocker.put(`/blocks/${viewer.id}`);
  const page = await browser.open(viewer, '/search');
  await page.getByTestId('search-name').fill('o');
  await seeText(page, 'Use at least 2 characters.');

  // A test can hold the app to its 300 ms debounce. How long the answer then takes is the benchmark's to measure.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  const request = page.waitForRequest((each) => new URL(each.url()).searchParams.get('q') === 'ot');
  await page.getByTestId('search-name').pressSequentially('t');
  await page.clock.runFor(350);
  await request;
  await page.clock.resume();
  await seeRow(page, 'Otília Reis');
  expect(await rows(page).count()).toBe(1);
});

test('results show the match, the region narrows and widens them, and the address and recent searches repeat them', async () => {
  const page = await browser.open(rita, '/search');
  const [name, region] = [page.getByTestId('search-name'), page.getByTestId('search-region')];
  await seeText(page, 'Find someone from the mat');
  await checkScreen(page, 'search-start');
  await name.fill('marta');
  await name.press('Enter');
  await seeRow(page, 'Marte Berg');
  expect(await rows(page).allInnerTexts()).toEqual([
    expect.stringMatching(/Marta Souza\s+Purple belt, 3 stripes\s+70 kg\s+São Paulo(?!.*near match)/is),
    expect.stringMatching(/Marte Berg.*near match/is),
  ]);
  expect(await page.getByTestId('search-count').innerText()).toBe('2 athletes');

  await name.fill('ma');
  await seeRow(page, 'Mateus Lima');
  expect((await page.getByTestId('name-mark').allInnerTexts()).sort()).toEqual(['Ma', 'Ma', 'Ma', 'Má']);
  await checkScreen(page, 'search-results');

  await region.fill('sao paulo');
  await page.getByTestId('region-suggestion').nth(1).waitFor();
  await region.press('ArrowDown');
  await checkScreen(page, 'search-region');
  await region.press('ArrowUp');
  await region.press('Enter');
  await name.fill('mateus');
  await seeText(page, 'No athletes found');
  expect(new URL(page.url()).search).toBe(`?q=mateus&region=${CITIES.saoPaulo}`);
  await page.reload();
  await seeText(page, 'Widen to: Brazil');
  expect([await name.inputValue(), await region.inputValue()]).toEqual([
    'mateus',
    expect.stringContaining('São Paulo'),
  ]);
  await checkScreen(page, 'search-no-match');
  await press(page, 'Widen to: Brazil');
  await seeRow(page, 'Mateus Lima');
  await name.press('Enter');

  await press(page, 'Clear: Name');
  await page.getByRole('checkbox', { name: 'My city' }).click();
  await seeRow(page, 'Rita Prado');
  await expect.poll(() => rows(page).filter({ hasText: 'Mateus' }).count()).toBe(0);
  await press(page, 'Clear: Region');
  await seeText(page, 'Recent searches');
  await checkScreen(page, 'search-recent');
  await page.getByTestId('recent-search').first().click();
  await seeRow(page, 'Mateus Lima');
  expect(await region.inputValue()).toBe('Brazil');
  await page.goto('/search?region=nowhere');
  await press(page, 'Clear recent searches');
  await seeText(page, 'Find someone from the mat');
});

test('a half-remembered name, the challenge filter, and academies in Search and on their own screen', async () => {
  const { openAcademy } = academyHelpers(server);
  await Promise.all([
    server.athlete({ displayName: 'Νίκος Παππάς', belt: 'purple', weightKg: 82.5, region: CITIES.munich }),
    server.athlete({ displayName: 'Nikos Pappas', alsoKnownAs: 'Heron', acceptsChallenges: 'nobody' }),
    server.athlete({ displayName: 'Nikos Papas', belt: 'brown', stripes: 4, acceptsChallenges: 'confirmed' }),
    openAcademy({ name: 'Heron Jiu-Jitsu' }),
    openAcademy({ name: 'Heron Grappling Tokyo', region: CITIES.tokyo }),
  ]);
  const page = await browser.open(rita, '/search?q=nikos pappas');
  const academies = page.getByTestId('academy-result').filter({ visible: true });
  await seeText(page, '3 athletes');
  expect(await rows(page).allInnerTexts()).toEqual([
    expect.stringMatching(/Nikos Pappas\s+Heron.*Not taking challenges/s),
    expect.stringMatching(/Nikos Papas\s+Near match.*Confirmed belts only/s),
    expect.stringMatching(/Νίκος Παππάς\s+Near match.*82.5 kg.*Open to challenge/s),
  ]);
  await checkScreen(page, 'search-near');
  await page.getByRole('checkbox', { name: 'Open to challenge' }).click();
  await seeText(page, '1 athlete');
  await page.getByTestId('search-name').fill('heron');
  await press(page, 'Show everyone');
  await seeRow(page, 'Nikos Pappas');
  await academies.nth(1).waitFor();
  await checkScreen(page, 'search-academies');

  await press(page, 'See all');
  await page.getByTestId('academy-search-region').fill('japan');
  await page.getByTestId('region-suggestion').first().click();
  await expect.poll(() => academies.allInnerTexts()).toEqual([expect.stringContaining('Heron Grappling Tokyo')]);
  await checkScreen(page, 'academies-search');
  await page.getByTestId('academy-search-name').fill('herron jiu');
  await seeText(page, 'No academies found');
  await press(page, 'Search anywhere');
  await academies.filter({ hasText: 'Near match' }).click();
  await page.getByRole('heading', { name: 'Heron Jiu-Jitsu' }).first().waitFor();
});

test('after the only result is blocked and unblocked, it and later searches are listed', async () => {
  const page = await browser.open(await server.athlete({ displayName: 'Dora Vale' }), '/search?q=berg');
  await rows(page).click();
  await press(page, 'Block');
  await page.getByTestId('confirm').click();
  await press(page, 'Unblock');
  await page.getByRole('heading', { name: 'Marte Berg' }).waitFor();
  await press(page, 'Back');
  await seeRow(page, 'Marte Berg');
  await page.getByTestId('search-name').fill('mateus');
  await seeRow(page, 'Mateus Lima');
});

test('a late reply, a failure or an input method never costs the field its text, its focus or its newest results', async () => {
  const page = await browser.open(rita, '/search?q=souza');
  const name = page.getByTestId('search-name');
  await seeRow(page, 'Marta Souza');

  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(searchFor('ma'), (route) => released.then(() => route.continue()));
  const [slow] = await Promise.all([page.waitForRequest(searchFor('ma')), name.fill('ma')]);
  expect(await rows(page).allInnerTexts()).toEqual([expect.stringContaining('Marta Souza')]);
  const cancelled = page.waitForEvent('requestfailed', (request) => request === slow);
  await page.keyboard.type('rta');
  await seeRow(page, 'Marte Berg');
  await cancelled;
  release();
  expect(await rows(page).count()).toBe(2);

  const error = { code: 'server_error', message: '' };
  await page.route(searchFor('marta so'), (route) => route.fulfill({ status: 500, json: { error } }), { times: 1 });
  await page.keyboard.type(' so');
  await seeText(page, 'This did not load');
  expect([await name.inputValue(), await isFocused(name)]).toEqual(['marta so', true]);
  await checkScreen(page, 'search-error');
  await press(page, 'Retry');
  await seeRow(page, 'Marta Souza');

  await press(page, 'Clear: Name');
  await name.evaluate((input) => input.addEventListener('compositionstart', () => (input.dataset.starts += '+')));
  await name.evaluate((input) => (input.dataset.starts = ''));
  const keyboard = await page.context().newCDPSession(page);
  const compose = (text) =>
    keyboard.send('Input.imeSetComposition', { text, selectionStart: text.length, selectionEnd: text.length });
  await compose('たなか');
  await seeText(page, 'No athletes found');
  await compose('田中');
  await seeRow(page, '田中 太郎');
  await keyboard.send('Input.insertText', { text: '田中' });
  expect([await name.inputValue(), await name.getAttribute('data-starts'), await isFocused(name)]).toEqual([
    '田中',
    '+',
    true,
  ]);
});

/** Equally good matches come in the order of their ids, which are random. */
async function namesFor(q, cursor = '') {
  const { items, nextCursor } = (await rita.get(`/search?${new URLSearchParams({ q, cursor })}`)).body;
  return [...items.map(({ displayName }) => displayName), ...(nextCursor ? await namesFor(q, nextCursor) : [])];
}

test('more load on scroll, and Back or a change of tab returns to the same query and scroll position', async () => {
  const page = await browser.open(rita, '/search?q=silva');
  await seeText(page, 'More than 20 athletes');
  await rows(page).first().hover();
  await expect
    .poll(
      async () => {
        await page.mouse.wheel(0, 600);
        return page.getByTestId('search-count').innerText();
      },
      { timeout: 20_000 },
    )
    .toBe('45 athletes');
  // At its very end a list stays in place merely by being unable to scroll further.
  await page.mouse.wheel(0, -600);
  // The wheel's scroll is animated, and has ended once the list stands still for some frames.
  await page.getByTestId('search-results').evaluate(async (list) => {
    for (let still = 0; still < 10;) {
      const top = list.scrollTop;
      await new Promise(requestAnimationFrame);
      still = list.scrollTop === top ? still + 1 : 0;
    }
  });

  const inView = () =>
    page.evaluate(
      () =>
        document.elementFromPoint(200, 500).closest('[data-testid=search-results]') &&
        [...document.querySelectorAll('[data-testid=search-result]')]
          .map((row) => ({
            top: Math.round(row.getBoundingClientRect().top),
            name: row.innerText.match(/Silva N\d+/)[0],
          }))
          .filter(({ top }) => top > 380 && top < 680)
          .sort((a, b) => a.top - b.top),
    );
  const before = await inView();
  expect(before.length).toBeGreaterThan(1);
  // Each turn opens another row, since Playwright scrolls the list while it waits to tap the same spot again.
  for (const [turn, goBack] of [() => page.goBack(), () => press(page, 'Back')].entries()) {
    await rows(page).filter({ hasText: before[turn].name }).click();
    await page.getByRole('heading', { name: before[turn].name }).waitFor();
    await goBack();
    await expect.poll(inView, { timeout: 10_000 }).toEqual(before);
    expect([await page.getByTestId('search-name').inputValue(), new URL(page.url()).search]).toEqual([
      'silva',
      '?q=silva',
    ]);
  }

  const openTab = (name) => page.getByTestId('main-navigation').getByRole('button', { name }).click();
  await Promise.all([page.waitForResponse('**/inbox?*'), openTab('Invites')]);
  await Promise.all([page.waitForResponse(/cursor=/), openTab('Search')]);
  expect([await inView(), await page.getByTestId('search-count').innerText()]).toEqual([before, '45 athletes']);

  await page.getByTestId('search-results').evaluate((list) => (list.scrollTop = list.scrollHeight));
  await seeRow(page, (await namesFor('silva')).at(-1));
  const nextPages = [];
  page.on('request', (request) => request.url().includes('cursor=') && nextPages.push(request.url()));
  await page.getByTestId('search-name').fill('silva n');
  await page.getByTestId('name-mark').getByText('N', { exact: true }).first().waitFor();
  await expect.poll(() => page.getByTestId('search-results').evaluate((list) => list.scrollTop)).toBe(0);
  await seeRow(page, (await namesFor('silva n'))[0]);
  expect(nextPages).toEqual([]);
});

test('after Bia blocks Rui offline, neither finds the other again, in cached or recent results either', async () => {
  const [bia, rui] = await Promise.all(
    ['Bia Kessler', 'Rui Kessler', 'Leo Kessler'].map((displayName) => server.athlete({ displayName })),
  );
  const [biasPage, ruisPage] = await Promise.all([
    browser.open(bia, '/search?q=kessler'),
    browser.open(rui, '/search?q=kessler'),
  ]);
  await seeRow(ruisPage, 'Bia Kessler');
  await rows(biasPage).filter({ hasText: 'Rui' }).click();
  await biasPage.getByRole('heading', { name: 'Rui Kessler' }).waitFor();

  await biasPage.route('**/api/**', (route) => route.abort());
  await press(biasPage, 'Block');
  await seeText(biasPage, 'Block Rui Kessler?');
  await biasPage.getByTestId('confirm').click();
  await seeText(biasPage, 'Waiting to send');
  await checkScreen(biasPage, 'profile-blocked');
  await press(biasPage, 'Back');
  await seeRow(biasPage, 'Leo Kessler');
  expect(await rows(biasPage).filter({ hasText: 'Rui' }).count()).toBe(0);
  expect(await storedText(biasPage)).not.toMatch(new RegExp(`Rui|${rui.id}`));

  await biasPage.goto(`/athletes/${rui.id}`);
  await seeText(biasPage, 'You blocked this person');
  await biasPage.goto('/search');
  await seeText(biasPage, 'Find someone from the mat');
  await biasPage.unrouteAll();
  await biasPage.getByTestId('search-name').fill('kessler');
  await expect.poll(async () => (await rui.get(`/users/${bia.id}`)).status, { timeout: 20_000 }).toBe(404);
  await seeRow(biasPage, 'Leo Kessler');
  expect(await rows(biasPage).filter({ hasText: 'Rui' }).count()).toBe(0);

  await rows(ruisPage).filter({ hasText: 'Bia' }).click();
  await seeText(ruisPage, 'Not available');
  await ruisPage.getByRole('button', { name: 'Block', exact: true }).waitFor();
  await press(ruisPage, 'Back');
  await seeText(ruisPage, '2 athletes');
  await ruisPage.route('**/api/**', (route) => route.abort());
  await ruisPage.reload();
  await ruisPage.getByTestId('offline-banner').waitFor();
  await seeRow(ruisPage, 'Leo Kessler');
  expect(await storedText(ruisPage)).not.toMatch(new RegExp(`Bia|${bia.id}`));
  await checkScreen(ruisPage, 'search-offline');
});
