import sharp from 'sharp';
import { expect, test } from 'vitest';

import { academyHelpers } from '../server/test/support/academies';
import { madeUpRoster } from '../server/test/support/rosters';
import { serverForTests } from '../server/test/support/testServer';
import { browserForTests, checkScreen, seeText } from './support/browser';

const server = serverForTests();
const browser = browserForTests(server);
const { openAcademy, addClass, member } = academyHelpers(server);
const onServer = (read) => expect.poll(read, { timeout: 20_000 });
const press = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' }).click();

test('an athlete creates an academy with a photo, a pin and an instructor, then deletes it', async () => {
  const [owner] = [await server.athlete(), await server.athlete({ displayName: 'Caio Lopes', belt: 'black' })];
  const page = await browser.open(owner, '/academies');
  await press(page, 'Create an academy');
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Mangrove BJJ');
  await page.getByLabel('Description').fill('Gi and no-gi for every belt.');
  await press(page, 'Save');
  await seeText(page, 'Put the pin on the map.');
  await page.getByLabel('Street address').fill('Rua Augusta, 100');
  await page.getByLabel('Website or social link').fill('instagram.com/mangrove');
  await page.getByLabel('Drop-in class').fill('49,90');
  await page.getByTestId('point-field').click();
  await page.getByTestId('place-confirm').click();

  const buffer = await sharp({ create: { width: 60, height: 40, channels: 3, background: '#1E56B0' } })
    .png()
    .toBuffer();
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Add a photo');
  await (await chooser).setFiles({ name: 'mat.png', mimeType: 'image/png', buffer });
  await seeText(page, '1 of 10');
  await press(page, 'Add an instructor');
  await page.getByTestId('picker-name').fill('caio');
  await page.getByTestId('picker-result').filter({ hasText: 'Caio Lopes' }).click();
  await checkScreen(page, 'academy-editor');
  await press(page, 'Save');

  await seeText(page, 'instagram.com/mangrove');
  await seeText(page, 'km from the centre of São Paulo');
  expect(await page.getByRole('button', { name: 'Follow', exact: true }).count()).toBe(0);
  await checkScreen(page, 'academy');
  const city = owner.profile.regions[0].location;
  const [{ id }] = (await owner.get('/me/academies')).body.items;
  expect((await owner.get(`/academies/${id}`)).body).toMatchObject({
    location: { lat: expect.closeTo(city.lat), lng: expect.closeTo(city.lng) },
    photos: [expect.any(String)],
    dropIn: { price: 49.9, currency: 'BRL' },
    instructors: [],
    askedInstructors: [{ displayName: 'Caio Lopes' }],
  });

  // What another device changes while the form is open is not undone by saving it.
  await press(page, 'Edit');
  await page.getByLabel('Note for visitors').fill('Bring a gi.');
  await owner.patch(`/academies/${id}`, { name: 'Mangrove BJJ Club' });
  await press(page, 'Save');
  await seeText(page, 'Mangrove BJJ Club');
  await seeText(page, 'Bring a gi.');
  await press(page, 'Back');
  await seeText(page, 'Your academies');
  await checkScreen(page, 'academies');

  await page
    .getByRole('button', { name: /Mangrove BJJ/ })
    .first()
    .click();
  await press(page, 'Edit');
  await press(page, 'Delete academy');
  await seeText(page, 'classes, attendance and fee records go for good');
  await page.getByTestId('confirm').click();
  await seeText(page, 'You follow no academy yet');
  await expect.poll(async () => (await owner.get(`/academies/${id}`)).status).toBe(404);
});

test('a gym moves in: 120 members imported, a children’s class ticked offline, a student linked and confirmed', async () => {
  server.clock.set('2027-01-06T18:45:00-03:00');
  const owner = await server.athlete({ displayName: 'Otávio Brandão', belt: 'black' });
  const page = await browser.open(owner);
  await page.evaluate(() => addEventListener('click', () => (globalThis.taps = (globalThis.taps ?? 0) + 1), true));
  await press(page, 'Menu');
  await press(page, 'Academies');
  await press(page, 'Create an academy');
  await page.getByRole('textbox', { name: 'Name', exact: true }).click();
  await page.keyboard.type('Heron Jiu-Jitsu');
  await page.getByTestId('point-field').click();
  await page.getByTestId('place-confirm').click();
  await press(page, 'Save');
  await press(page, 'Members');
  await press(page, 'Import members');
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Choose a CSV or Excel file');
  const buffer = Buffer.from(`${madeUpRoster(120)}\n,,Blue,,nobody@example.com,`);
  await (await chooser).setFiles({ name: 'members.csv', mimeType: 'text/csv', buffer });
  await seeText(page, 'Row 122');
  await checkScreen(page, 'roster-import');
  await press(page, 'Import');
  await seeText(page, 'The import is done.');
  await press(page, 'Done');
  await seeText(page, '121 members');
  expect(await page.evaluate(() => globalThis.taps)).toBeLessThan(15);

  const [{ id }] = (await owner.get('/me/academies')).body.items;
  const gym = { id, path: `/academies/${id}`, owner };
  const coach = await member(gym, { displayName: 'Zeca Lopes', belt: 'brown' });
  await page.getByRole('checkbox', { name: 'Children' }).click();
  await seeText(page, '40 members');
  await page.getByRole('checkbox', { name: 'Children' }).click();
  await page.reload();
  await page.getByLabel('Find a member', { exact: true }).fill('zeca');
  await press(page, /Zeca Lopes/);
  await page.getByRole('switch', { name: 'Coach' }).click();
  await onServer(async () => (await coach.get(gym.path)).body.role).toBe('coach');

  const lesson = await addClass(gym, { title: 'Kids', kind: 'children' });
  const coachPage = await browser.open(coach, gym.path);
  for (const text of ['Caio Alves', '/regulars', '/attendance']) {
    await coachPage.waitForFunction((part) => Object.entries(localStorage).join().includes(part), text);
  }
  await coachPage.context().setOffline(true);
  await press(coachPage, /^Check-in list/);
  for (const name of [/Caio Alves/, /Caio Borges/]) await coachPage.getByRole('checkbox', { name }).click();
  await coachPage.context().setOffline(false);
  await onServer(async () => (await owner.get(`${lesson}/attendance?date=2027-01-06`)).body.items.length).toBe(2);

  // Bruno has trained here without the app. He scans the sheet on the wall.
  const [record] = (await owner.get(`${gym.path}/members?q=bruno alves`)).body.items;
  await owner.put(`${lesson}/attendance/${record.id}`, { date: '2026-12-30', isPresent: true });
  await page.goto(`${gym.path}/join-sheet`);
  const url = await page.getByRole('img', { name: /\/join$/ }).getAttribute('aria-label');
  await checkScreen(page, 'join-sheet');
  await page.evaluate('print = () => {}');
  await press(page, 'Print');
  await page.emulateMedia({ media: 'print' });
  expect(await page.getByRole('heading').allInnerTexts()).toEqual(['Heron Jiu-Jitsu', 'Join us in the app']);

  const student = await browser.open(null, url);
  await student.getByTestId('welcome-email').fill('bruno@example.com');
  await student.getByTestId('welcome-send').click();
  await student.getByTestId('welcome-code').waitFor();
  await student.getByTestId('welcome-code').fill(server.lastCode('bruno@example.com'));
  await student.getByTestId('welcome-verify').click();
  await student.getByLabel('Display name').fill('Bruno Alves');
  await press(student, 'Continue');
  await student.getByLabel('Birth date').fill('1992-08-23');
  await student.getByLabel('City', { exact: true }).fill('sao pau');
  await student.getByTestId('region-suggestion').first().click();
  await press(student, 'Continue');
  await student.getByLabel('Weight (kg)').fill('80');
  await press(student, 'Continue');
  await press(student, 'Use my city instead');
  await seeText(student, 'Do you train at Heron Jiu-Jitsu?');
  await checkScreen(student, 'join');
  await press(student, 'Ask to join');
  await seeText(student, 'Request sent');

  await coachPage.goto(gym.path);
  await press(coachPage, /Requests to join/);
  await seeText(coachPage, '122 members');
  await checkScreen(coachPage, 'roster');
  await coachPage
    .getByRole('button', { name: /Bruno Alves/ })
    .first()
    .click();
  expect(await coachPage.getByRole('radio', { checked: true }).count()).toBe(0);
  await coachPage.getByRole('radio', { name: /Bruno Alves/ }).click();
  await checkScreen(coachPage, 'admit');
  await press(coachPage, 'Link to Bruno Alves');
  await seeText(student, 'You are a member');
  const bruno = await server.signIn('bruno@example.com');
  expect((await bruno.get('/training-sessions')).body.items).toMatchObject([{ date: '2026-12-30' }]);
  await press(student, 'Open the academy’s page');
  await seeText(student, 'Kids');
  await checkScreen(student, 'academy-for-member');

  await coachPage.goto(`${gym.path}/members/${record.id}`);
  await press(coachPage, 'Confirm belt');
  await coachPage.getByTestId('confirm').click();
  await onServer(async () => (await owner.get(`/users/${bruno.id}`)).body.beltConfirmed).toBe(true);
  await page.emulateMedia({ media: 'screen' });
  await page.goto(`${gym.path}/members/${record.id}`);
  await seeText(page, 'member1@example.com');
  await checkScreen(page, 'member');
}, 180_000);

test('an owner pastes a list with doubtful dates, edits offline, and hands over before deleting the account', async () => {
  const gym = await openAcademy();
  const heir = await member(gym, { displayName: 'Caio Lopes' });
  const page = await browser.open(gym.owner, `${gym.path}/import`);
  await page.getByLabel('Pasted cells').fill('Quem\tQuando\nLia Conceição\t05/06/2012');
  await press(page, 'Preview');
  await page.getByRole('switch', { name: 'The list has a row of headings' }).click();
  await page.getByLabel('Quando').selectOption({ label: 'Birth date' });
  await seeText(page, 'Say whether the day or the month comes first.');
  await page.getByRole('radio', { name: '3 April' }).click();
  await seeText(page, 'Jun 5, 2012');
  await press(page, 'Import');
  await seeText(page, 'The import is done.');

  await page.goto(`${gym.path}/members`);
  await press(page, /Lia Conceição/);
  await page.context().setOffline(true);
  await press(page, 'Edit member');
  await page.getByLabel('Guardian').fill('Marta Conceição');
  await checkScreen(page, 'member-editor');
  const [lia] = (await gym.owner.get(`${gym.path}/members?q=lia`)).body.items;
  await gym.owner.patch(`${gym.path}/members/${lia.id}`, { belt: 'yellow' });
  await press(page, 'Save');
  await seeText(page, 'Waiting to send');
  await page.context().setOffline(false);
  await onServer(async () => (await gym.owner.get(`${gym.path}/members/${lia.id}`)).body).toMatchObject({
    guardian: 'Marta Conceição',
    belt: 'yellow',
  });

  await page.goto('/settings');
  await press(page, 'Delete account');
  await seeText(page, 'The academies that you own are deleted too');
  await checkScreen(page, 'delete-as-owner');
  await press(page, /Heron Jiu-Jitsu/);
  await press(page, /Caio Lopes/);
  await page.getByTestId('confirm').click();
  await seeText(page, 'Waiting for Caio Lopes to accept.');
  const heirPage = await browser.open(heir, gym.path);
  await press(heirPage, 'Accept');
  await heirPage.getByRole('button', { name: 'Fees', exact: true }).waitFor();
  await checkScreen(heirPage, 'academy-without-photos');
});
