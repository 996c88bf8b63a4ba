import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';

import { academyHelpers, metresNorth } from '../server/test/support/academies';
import { serverForTests } from '../server/test/support/testServer';
import { browserForTests, checkScreen, seeText } from './support/browser';

const server = serverForTests();
const browser = browserForTests(server);
const { openAcademy, addClass, follower } = academyHelpers(server);
const press = (page, name) => page.getByRole('button', { name, exact: true }).click();
const standingAt = ({ lat, lng }) => ({ permissions: ['geolocation'], geolocation: { latitude: lat, longitude: lng } });

// Wednesday 6 January at the academy, a quarter of an hour before the evening class.
beforeEach(() => server.clock.set('2027-01-06T18:45:00-03:00'));

test('acceptance check 10: an admin creates a class, and a student confirms and checks in within the window', async () => {
  const gym = await openAcademy();
  const admin = await browser.open(gym.owner, gym.path);
  await press(admin, 'Class schedule');
  await press(admin, 'Add a class');
  await admin.getByLabel('Title').fill('Fundamentals');
  await admin.getByLabel('Day of the week').selectOption({ label: 'Wednesday' });
  await admin.getByLabel('Start time').fill('19:00');
  await checkScreen(admin, 'class-editor');
  await press(admin, 'Save');
  await seeText(admin, '7:00 PM · 60 min · Otávio Brandão');
  await checkScreen(admin, 'classes-weekly');

  const rita = await server.athlete();
  const student = await browser.open(rita, gym.path, standingAt(metresNorth(250)));
  await press(student, 'Follow');
  await seeText(student, '1 follower');
  await press(student, 'Class schedule');
  await press(student, 'Confirm attendance');
  await seeText(student, 'Confirmed');
  await press(student, 'Check in');
  await seeText(student, 'You are 250 m from the academy.');
  await checkScreen(student, 'class-schedule');
  await student.context().setGeolocation(standingAt(metresNorth(40)).geolocation);
  await press(student, 'Check in');
  await seeText(student, 'Checked in');

  await admin.getByRole('radio', { name: 'By date' }).click();
  await press(admin, 'Check-in list');
  await admin.getByRole('checkbox', { name: /Rita Prado/, checked: true }).waitFor();
  expect((await rita.get(`${gym.path}/schedule`)).body.items).toMatchObject([{ ownStatus: 'checked_in' }]);
});

test('acceptance check 11: a fee unpaid 5 days past its due day shows overdue, and the admin marks it paid', async () => {
  const gym = await openAcademy();
  const rita = await follower(gym);
  for (const displayName of ['Álvaro Reis', 'Bia Rocha']) await follower(gym, { displayName });
  const admin = await browser.open(gym.owner, `${gym.path}/fees`);
  await press(admin, 'Add members');
  await admin.getByLabel('Monthly amount').fill('149,90');
  await admin.getByLabel('Due day of the month').fill('1');
  await press(admin, 'Choose all');
  await checkScreen(admin, 'fee-editor');
  await press(admin, 'Save');

  const ritasFee = admin.getByTestId('fee').filter({ hasText: 'Rita Prado' });
  await ritasFee.getByText('Overdue').waitFor();
  await press(admin, 'Mark paid: Rita Prado');
  await ritasFee.getByText('Paid', { exact: true }).waitFor();
  await press(admin, 'Change fee: Bia Rocha');
  await admin.getByLabel('Due day of the month').fill('2');
  await checkScreen(admin, 'fee-change');
  await press(admin, 'Save');
  await expect.poll(() => admin.getByTestId('fee-totals').textContent()).toBe('PaidR$149.90DueR$149.90OverdueR$149.90');
  await checkScreen(admin, 'fees');

  const member = await browser.open(rita, gym.path);
  await press(member, 'My fees');
  await seeText(member, /^Paid$/);
  await checkScreen(member, 'fees-own');
});

test('an admin with no signal ticks a student and adds a walk-in, which count after the window has closed', async () => {
  const gym = await openAcademy();
  const lesson = await addClass(gym);
  for (const displayName of ['Rita Prado', 'Bia Rocha']) {
    await (await follower(gym, { displayName })).post(`${lesson}/confirm`, { date: '2027-01-06' });
  }
  await follower(gym, { displayName: 'Álvaro Reis' });
  const admin = await browser.open(gym.owner, gym.path);
  await seeText(admin, 'Checked in: 0 of 2');
  await admin.waitForFunction(() => Object.values(localStorage).some((saved) => saved.includes('Álvaro Reis')));

  await admin.context().setOffline(true);
  await press(admin, 'Check-in list');
  await admin.getByRole('checkbox', { name: /Rita Prado/ }).click();
  await press(admin, 'Add a walk-in');
  await admin.getByLabel('Find a follower').fill('alv');
  await admin.getByRole('button', { name: /Álvaro Reis/ }).click();
  await seeText(admin, 'Checked in: 2 of 3');
  await checkScreen(admin, 'check-in');

  server.clock.set('2027-01-06T23:00:00-03:00');
  await admin.context().setOffline(false);
  const statuses = async () =>
    (await gym.owner.get(`${lesson}/attendance?date=2027-01-06`)).body.items.map(({ status }) => status);
  await expect.poll(statuses, { timeout: 20_000 }).toEqual(['checked_in', 'absent', 'checked_in']);
});

test('classes added, moved and removed with no signal show by date at once, and then arrive', async () => {
  const gym = await openAcademy();
  await addClass(gym);
  await addClass(gym, { title: 'Open mat', weekday: 6 });
  const admin = await browser.open(gym.owner, `${gym.path}/schedule`);
  const show = (name) => admin.getByRole('radio', { name }).click();
  const edit = (name) => admin.getByRole('button', { name }).click();
  await seeText(admin, 'Saturday, Jan 9');
  await show('Weekly classes');
  await edit(/Fundamentals/);
  await admin.context().setOffline(true);
  await admin.getByLabel('Day of the week').selectOption({ label: 'Friday' });
  await press(admin, 'Save');
  await edit(/Open mat/);
  await press(admin, 'Remove class');
  await admin.getByTestId('confirm').click();
  await press(admin, 'Add a class');
  await admin.getByLabel('Title').fill('No-gi');
  await admin.getByLabel('Start time').fill('20:30');
  await press(admin, 'Save');

  await show('By date');
  const lessons = () => admin.getByRole('group').evaluateAll((cards) => cards.map((card) => card.ariaLabel));
  await expect.poll(lessons).toEqual(['No-gi, Wednesday, Jan 6', 'Fundamentals, Friday, Jan 8']);
  await admin.context().setOffline(false);
  await expect
    .poll(async () => (await gym.owner.get(`${gym.path}/schedule`)).body.items, { timeout: 20_000 })
    .toMatchObject([
      { title: 'No-gi', startAt: '2027-01-06T23:30:00.000Z' },
      { title: 'Fundamentals', date: '2027-01-08' },
    ]);
});

test('an athlete creates an academy with a photo, a pin and an instructor, then deletes it', async () => {
  const [owner] = [await server.athlete(), await server.athlete({ displayName: 'Caio Lopes', belt: 'black' })];
  const page = await browser.open(owner, '/academies');
  await press(page, 'Create an academy');
  await page.getByLabel('Name', { exact: true }).fill('Mangrove BJJ');
  await page.getByLabel('Description').fill('Gi and no-gi for every belt.');
  await press(page, 'Save');
  await seeText(page, 'Put the pin on the map.');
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

  await press(page, 'Follow');
  await seeText(page, '1 follower');
  await checkScreen(page, 'academy');
  const city = owner.profile.regions[0].location;
  const [{ id }] = (await owner.get('/me/academies')).body.items;
  expect((await owner.get(`/academies/${id}`)).body).toMatchObject({
    location: { lat: expect.closeTo(city.lat), lng: expect.closeTo(city.lng) },
    photos: [expect.any(String)],
    instructors: [{ displayName: 'Caio Lopes' }],
  });
  await press(page, 'Back');
  await seeText(page, 'Academies you run');
  await checkScreen(page, 'academies');

  await page
    .getByRole('button', { name: /Mangrove BJJ/ })
    .first()
    .click();
  await press(page, 'Edit academy');
  await press(page, 'Delete academy');
  await seeText(page, 'classes, attendance and fee records go for good');
  await page.getByTestId('confirm').click();
  await seeText(page, 'You follow no academy yet');
  await expect.poll(async () => (await owner.get(`/academies/${id}`)).status).toBe(404);
});
