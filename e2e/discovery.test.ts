import { expect, test } from 'vitest';

import { academyHelpers } from '../server/test/support/academies';
import { CITIES, serverForTests } from '../server/test/support/testServer';
import { browserForTests, checkScreen, DESKTOP, seeText } from './support/browser';

const server = serverForTests();
const browser = browserForTests(server);
const { openAcademy, addClass } = academyHelpers(server);
const button = (page, name) => page.getByRole('button', { name, exact: true });
const topCard = (page) => page.getByTestId('deck-card').innerText();

async function drag(page, target, across) {
  const { x, y, width, height } = await target.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + across, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

test('acceptance check 3: with purple and 70–80 kg, the deck shows only matching cards, then the empty message', async () => {
  const near = (displayName, belt, weightKg, north) =>
    server.athlete({
      displayName,
      belt,
      weightKg,
      region: CITIES.tokyo,
      location: { lat: 35.69 + north, lng: 139.69 },
    });
  const rita = await near('Rita Prado', 'blue', 60, 0);
  await near('Bia Azul', 'blue', 75, 0.01);
  await near('Paulo Pesado', 'purple', 80.5, 0.02);
  await near('Marta Roxa', 'purple', 70, 0.03);
  const kenji = await near('Kenji Mori', 'purple', 80, 0.04);

  const page = await browser.open(rita, '/deck');
  await expect.poll(() => topCard(page)).toContain('Bia Azul');
  await page.getByTestId('deck-filters').click();
  await page.getByRole('checkbox', { name: 'Purple belt' }).click();
  await page.getByLabel('Weight from (kg)').fill('70');
  await page.getByLabel('Weight up to (kg)').fill('60');
  await button(page, 'Show athletes').click();
  await seeText(page, 'The lowest allowed is 70.');
  await checkScreen(page, 'deck-filters');
  await button(page, 'Close').click();
  await button(page, 'Filters (1)').click();
  expect(await page.getByRole('checkbox', { name: 'Purple belt' }).isChecked()).toBe(true);
  await page.getByLabel('Weight from (kg)').fill('70');
  await page.getByLabel('Weight up to (kg)').fill('80,0');
  await button(page, 'Show athletes').click();
  await expect.poll(() => topCard(page)).toContain('Marta Roxa');
  await checkScreen(page, 'deck');

  await drag(page, page.getByTestId('deck-card'), -170);
  await expect.poll(() => topCard(page)).toContain('Kenji Mori');
  await expect
    .poll(async () => (await rita.get('/deck?belt=purple&maxWeightKg=80')).body.items.map(({ id }) => id))
    .toEqual([kenji.id]);

  await drag(page, page.getByTestId('deck-card'), 170);
  await button(page, 'Invite to train').waitFor();
  await checkScreen(page, 'deck-meet');
  await button(page, 'Challenge').click();
  await page.waitForURL(`**/athletes/${kenji.id}/challenge`);
  await button(page, 'Back').click();
  await page.getByTestId('deck-skip').click();
  await seeText(page, 'No athletes match — widen filters.');
  await checkScreen(page, 'deck-empty');
  await page.reload();
  await button(page, 'Filters (2)').waitFor();
});

test('a traveller’s deck: another city, women who train with women, Undo, and an invited athlete marked and last', async () => {
  const lisbon = '2267057';
  const local = (displayName, north, profile) =>
    server.athlete({ displayName, region: lisbon, location: { lat: 38.73 + north, lng: -9.15 }, ...profile });
  const rita = await server.athlete({ womenTraining: true });
  const tiago = await local('Tiago Mota', 0, { belt: 'black' });
  const ines = await local('Inês Faria', 0.01, {
    belt: 'purple',
    stripes: 2,
    womenTraining: true,
    bio: 'Guard player.',
  });
  await local('Sara Melo', 0.02, { womenTraining: true });
  const location = { lat: 38.72, lng: -9.14 };
  const gym = (await tiago.post('/academies', { name: 'Tejo Jiu-Jitsu', location, region: lisbon })).body;
  await ines.put(`/academies/${gym.id}/follow`);

  const page = await browser.open(rita, '/deck');
  await page.getByTestId('deck-origin').click();
  await page.getByTestId('deck-city').fill('lisbon');
  await page
    .getByRole('option', { name: /Portugal/ })
    .first()
    .click();
  await expect.poll(() => topCard(page)).toMatch(/Tiago Mota.*km from the centre of Lisbon/s);
  await page.getByTestId('deck-filters').click();
  await page.getByRole('switch', { name: 'Women training with women' }).click();
  await button(page, 'Show athletes').click();
  await expect.poll(() => topCard(page)).toMatch(/Inês Faria.*Tejo Jiu-Jitsu/s);
  await checkScreen(page, 'deck-travelling');

  await page.getByTestId('deck-skip').dblclick({ delay: 80 });
  await expect.poll(() => topCard(page)).toContain('Sara Melo');
  await page.getByTestId('toast-undo').click();
  await expect.poll(() => topCard(page)).toContain('Inês Faria');
  const dealt = async () => (await rita.get(`/deck?region=${lisbon}&womenOnly=true`)).body.items.length;
  await expect.poll(dealt).toBe(2);

  const startAt = new Date(server.clock.now().getTime() + 86_400_000).toISOString();
  const terms = {
    place: { ...location, label: 'Park' },
    startAt,
    durationMin: 60,
    price: 0,
    currency: 'EUR',
    note: '',
  };
  await rita.post('/invites', { ...terms, toId: ines.id });
  await expect.poll(() => topCard(page)).toContain('Sara Melo');
  await page.getByTestId('deck-skip').click();
  await expect.poll(() => topCard(page)).toMatch(/Inês Faria.*You two have an open invite/s);
});

test('the map opens on the chosen city, moves by mouse and keyboard, opens pins, and keeps them offline, less whoever is blocked there', async () => {
  const at = (displayName, belt, lat, lng) => server.athlete({ displayName, belt, location: { lat, lng } });
  const rita = await server.athlete();
  const rui = await at('Rui Costa', 'brown', -23.5, -46.66);
  await at('Ana Lima', 'blue', -23.6, -46.6);
  await at('Caio Reis', 'white', -23.601, -46.601);
  await rui.post('/academies', {
    name: 'Tatame Paulista',
    description: '',
    location: { lat: -23.57, lng: -46.68 },
    region: CITIES.saoPaulo,
  });

  const page = await browser.open(rita);
  const ruiPin = button(page, 'Rui Costa, Brown belt');
  const academyPin = button(page, 'Academy: Tatame Paulista');
  await ruiPin.waitFor();
  await seeText(page, 'São Paulo');
  await checkScreen(page, 'map');
  await page.getByTestId('map-list-switch').click();
  await page.getByTestId('map-entry').filter({ hasText: 'Caio Reis' }).waitFor();
  expect(await page.getByTestId('map-entry').first().innerText()).toContain('Tatame Paulista');
  await checkScreen(page, 'map-list');
  await page.getByTestId('map-list-switch').click();

  await button(page, 'Group of 2. Athletes: 2. Academies: 0.').click();
  await seeText(page, 'Caio Reis');
  await checkScreen(page, 'map-spot');
  await button(page, 'Close').click();
  await page.getByRole('checkbox', { name: 'Academies' }).click();
  await ruiPin.waitFor({ state: 'detached' });
  await academyPin.waitFor();
  await page.getByRole('checkbox', { name: 'Academies' }).click();
  await ruiPin.waitFor();

  const ruiX = async () => Math.round((await ruiPin.boundingBox()).x);
  const start = await ruiX();
  await drag(page, ruiPin, 60);
  await expect.poll(ruiX).toBe(start + 60);
  await page.getByTestId('drawn-map').press('ArrowRight');
  await expect.poll(ruiX).toBe(start - 20);
  expect(new URL(page.url()).pathname).toBe('/');
  const scale = await page.getByTestId('map-scale').innerText();
  await page.mouse.wheel(0, 300);
  await expect.poll(() => page.getByTestId('map-scale').innerText()).not.toBe(scale);
  await ruiPin.press('Enter');
  await page.waitForURL(`**/athletes/${rui.id}`);

  await page.route('**/api/**', (route) => route.abort());
  // A reply that arrives as the page closes is stored, and never listed among the saved views.
  await page.evaluate(() => {
    const [, copy] = Object.entries(localStorage).find(
      ([key, text]) => key.startsWith('cache//map#') && text.includes('"count"'),
    );
    localStorage.setItem('cache//map#unlisted', copy);
  });
  await page.goto('/');
  await page.getByTestId('offline-banner').waitFor();
  await ruiPin.waitFor();
  await academyPin.waitFor();
  await checkScreen(page, 'map-offline');

  await button(page, 'Group of 2. Athletes: 2. Academies: 0.').click();
  await page.getByRole('button', { name: /Caio Reis/ }).click();
  await button(page, 'Block').click();
  await page.getByTestId('confirm').click();
  await button(page, 'Back').click();
  await button(page, 'Group').click();
  await page.getByRole('dialog').waitFor();
  expect(await page.getByRole('dialog').innerText()).not.toContain('Caio');
  await page.reload();
  await ruiPin.waitFor();
  await button(page, 'Group').waitFor();
  const saved = await page.evaluate(() =>
    Object.entries(localStorage).filter(([key]) => key.startsWith('cache//map#')),
  );
  expect(saved.join()).toContain(rui.id);
  expect(saved.join()).not.toContain('"count"');
  await page.unrouteAll();
  await button(page, 'Ana Lima, Blue belt').waitFor();
});

test('the map centres on the device, finds places, and shows both sides of the 180th meridian', async () => {
  const rita = await server.athlete();
  await server.athlete({ displayName: 'West Side', location: { lat: -16.8, lng: 179.96 } });
  await server.athlete({ displayName: 'East Side', location: { lat: -16.8, lng: -179.96 } });
  const page = await browser.open(rita, '/', {
    permissions: ['geolocation'],
    geolocation: { latitude: -16.8, longitude: 179.999 },
  });
  const west = await button(page, 'West Side, White belt').boundingBox();
  const east = await button(page, 'East Side, White belt').boundingBox();
  expect(east.x - west.x).toBeGreaterThan(100);

  await page.getByTestId('map-search').click();
  await page.keyboard.type('reykjavik');
  await page.getByTestId('place-option').filter({ hasText: 'Iceland' }).first().waitFor();
  await checkScreen(page, 'map-find');
  await page.getByTestId('place-option').first().click();
  await seeText(page, 'No one here yet.');
  await seeText(page, 'Kópavogur');
  await button(page, 'Add your academy').waitFor();
  await checkScreen(page, 'map-empty');
  const scale = await page.getByTestId('map-scale').innerText();
  await button(page, 'Widen the search').click();
  await expect.poll(() => page.getByTestId('map-scale').innerText()).not.toBe(scale);
});

test('from the Map, a Tuesday class in another city is confirmed in five taps', async () => {
  const gym = await openAcademy({ name: 'Shibuya Mats', region: CITIES.tokyo });
  await addClass(gym, { weekday: 2 });
  const traveller = await server.athlete();
  const page = await browser.open(traveller, '/', { viewport: DESKTOP });

  await page.getByTestId('map-search').click();
  await page.keyboard.type('tokyo');
  await page.getByTestId('place-option').filter({ hasText: 'Tokyo' }).first().click();
  await page.getByTestId('map-entry').filter({ hasText: 'Shibuya Mats' }).waitFor();
  await page.screenshot({ path: 'e2e/screenshots/map-beside-list.png' });
  await page.getByTestId('map-classes').click();
  await page.getByTestId('day-2027-01-12').click();
  await button(page, 'Confirm attendance').click();
  await expect
    .poll(async () => (await traveller.get(`${gym.path}/schedule`)).body.items)
    .toMatchObject([{ ownStatus: 'confirmed' }]);
});

test('offline, the areas viewed stay through a tab change, a count is right or absent, and an unsaved area says so', async () => {
  const porto = { region: '2735943', location: { lat: 41.15, lng: -8.61 } };
  const rita = await server.athlete({ location: { lat: -30.03, lng: -51.23 } });
  await server.athlete({ displayName: 'Rui Perto', location: { lat: -30.05, lng: -51.2 } });
  const [owner] = await Promise.all(['black', 'blue', 'blue'].map((belt) => server.athlete({ ...porto, belt })));
  await owner.post('/academies', { ...porto, name: 'Douro BJJ' });
  const page = await browser.open(rita);
  const [neighbour, group] = [button(page, 'Rui Perto, White belt'), button(page, /^Group of 3\./)];
  const chip = (name) => page.getByRole('checkbox', { name });
  const search = page.getByTestId('map-search');
  const goTo = async (place) => page.getByTestId('place-option').filter({ hasText: place }).first().click();
  await neighbour.waitFor();
  await search.fill('porto portugal');
  await goTo('Portugal');
  await group.waitFor();
  for (const direction of ['Left', 'Right', 'Up', 'Down', 'Right', 'Left', 'Down', 'Up', 'Left']) {
    const loaded = page.waitForResponse(/\/map\?/);
    await page.getByTestId('drawn-map').press(`Arrow${direction}`);
    await loaded;
  }

  await page.route('**/api/**', (route) => route.abort());
  await page.getByTestId('drawn-map').press('+');
  await page.getByTestId('offline-banner').waitFor();
  await page.getByTestId('drawn-map').press('-');
  await chip('Black belt').click();
  await button(page, 'Group').waitFor();
  await page.getByTestId('main-navigation').getByRole('button', { name: 'Deck' }).click();
  await page.getByTestId('main-navigation').getByRole('button', { name: 'Map' }).click();
  await button(page, 'Group').waitFor();
  await chip('Black belt').click();
  await group.waitFor();
  await button(page, 'Academy: Douro BJJ').waitFor();
  await checkScreen(page, 'map-saved');

  await button(page, 'Go to my location').click();
  await neighbour.waitFor();
  await button(page, 'Zoom out').click();
  await seeText(page, 'Only part of this area is saved on this device.');
  await search.click();
  await goTo('São Paulo');
  await seeText(page, 'This area will load when you are back online.');
});

test('two fingers zoom the map, and a tap on a cluster parts it', async () => {
  const region = CITIES.munich;
  const rita = await server.athlete({ region });
  const at = (displayName, lng) => server.athlete({ displayName, region, location: { lat: 48.14, lng } });
  await Promise.all([at('Uwe West', 11.57), at('Eva Ost', 11.58)]);
  const page = await browser.open(rita, '/', { hasTouch: true });
  await button(page, 'Group of 2. Athletes: 2. Academies: 0.').tap();
  const [west, east] = [button(page, 'Uwe West, White belt'), button(page, 'Eva Ost, White belt')];
  const gap = async () => (await east.boundingBox()).x - (await west.boundingBox()).x;
  const before = await gap();

  const screen = await page.context().newCDPSession(page);
  const touch = (type, ...xs) =>
    screen.send('Input.dispatchTouchEvent', { type, touchPoints: xs.map((x, id) => ({ x, y: 300, id })) });
  await touch('touchStart', 95, 295);
  for (const step of [20, 35, 50]) await touch('touchMove', 95 + step, 295 - step);
  await touch('touchEnd');
  await expect.poll(gap).toBeCloseTo(before / 2, 0);
});

test('a click in the point picker brings what was clicked under the pin', async () => {
  const page = await browser.open(await server.athlete(), '/academies/new');
  await page.getByTestId('point-field').click();
  const map = page.getByRole('dialog').getByTestId('drawn-map');
  const townX = async () => (await map.getByText('São Paulo').last().boundingBox()).x;
  const before = await townX();
  const { width, height } = await map.boundingBox();
  await map.click({ position: { x: width / 2 - 40, y: height / 2 + 30 } });
  await expect.poll(async () => Math.abs((await townX()) - before - 40)).toBeLessThan(3);
});
