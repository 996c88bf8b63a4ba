import { readFileSync } from 'node:fs';

import { beforeEach, expect, test } from 'vitest';

import { academyHelpers, metresNorth } from '../server/test/support/academies';
import { CITIES, serverForTests } from '../server/test/support/testServer';
import { browserForTests, checkScreen, DESKTOP, seeText } from './support/browser';

const server = serverForTests();
const browser = browserForTests(server);
const { openAcademy, addClass, follower, member } = academyHelpers(server);
const press = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' }).click();
const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();
const tick = (page, name) => page.getByRole('checkbox', { name }).click();
const showDay = (page, date) => page.getByTestId(`day-${date}`).click();
const standingAt = ({ lat, lng }) => ({ permissions: ['geolocation'], geolocation: { latitude: lat, longitude: lng } });
const untilStored = (page, text) =>
  page.waitForFunction((part) => Object.entries(localStorage).join().includes(part), text);
const onServer = (read) => expect.poll(read, { timeout: 20_000 });

async function addRecords({ owner, path }, ...names) {
  const ids = [];
  for (const name of names) ids.push((await owner.post(`${path}/members`, { name, belt: 'blue' })).body.id);
  return ids;
}

// Wednesday 6 January at the academy, a quarter of an hour before the evening class.
beforeEach(() => server.clock.set('2027-01-06T18:45:00-03:00'));

test('acceptance check 10: an admin creates a class, and a student confirms and checks in within the window', async () => {
  const gym = await openAcademy();
  const admin = await browser.open(gym.owner, `${gym.path}/schedule`);
  await press(admin, 'Add a class');
  await choose(admin, 'Gi');
  await admin.getByLabel('Title').fill('Fundamentals');
  for (const day of ['Mon', 'Wed', 'Fri']) await tick(admin, day);
  await admin.getByLabel('Start time').fill('19:00');
  await checkScreen(admin, 'class-editor');
  await press(admin, 'Save');
  await seeText(admin, 'Gi · 60 min · Otávio Brandão');
  await press(admin, /^Check-in list/);

  const rita = await server.athlete();
  const student = await browser.open(rita, `${gym.path}/schedule`, standingAt(metresNorth(250)));
  await press(student, 'Confirm attendance');
  await seeText(student, 'Confirmed');
  await press(student, 'Check in');
  await seeText(student, 'You are 250 m from the academy.');
  await checkScreen(student, 'class-schedule');
  await student.context().setGeolocation(standingAt(metresNorth(40)).geolocation);
  await press(student, 'Check in');
  await seeText(student, 'Checked in');

  // The admin's list has been open all along.
  await admin.getByRole('checkbox', { name: /Rita Prado/, checked: true }).waitFor();
  expect((await rita.get(`${gym.path}/schedule`)).body.items).toMatchObject([
    { ownStatus: 'checked_in' },
    { date: '2027-01-08' },
    { date: '2027-01-11' },
  ]);
});

test('acceptance check 11: a fee unpaid 5 days past its due day shows overdue, and the admin marks it paid', async () => {
  const gym = await openAcademy();
  const rita = await member(gym);
  const [discounted] = await addRecords(gym, 'Álvaro Reis', 'Bia Rocha');
  await gym.owner.post(`${gym.path}/fees`, { memberIds: [discounted], amount: 50, currency: 'BRL', dueDay: 10 });
  const admin = await browser.open(gym.owner, `${gym.path}/fees`);
  await press(admin, 'Set a fee');
  await admin.getByLabel('Monthly amount').fill('149,90');
  await admin.getByLabel('Due day of the month').fill('1');
  await admin.getByRole('radio', { name: 'February 2027', checked: true }).waitFor();
  await choose(admin, 'January 2027');
  await seeText(admin, 'may be overdue at once');
  await press(admin, 'Choose all without a fee');
  await checkScreen(admin, 'fee-editor');
  await press(admin, 'Save');

  const ritasFee = admin.getByTestId('fee').filter({ hasText: 'Rita Prado' });
  await ritasFee.getByText('Overdue').waitFor();
  await press(admin, 'Mark paid: Rita Prado, January 2027');
  await ritasFee.getByText('Paid').waitFor();
  await expect.poll(() => admin.getByTestId('fee-totals').textContent()).toBe('PaidR$149.90DueR$50OverdueR$149.90');
  await checkScreen(admin, 'fees');

  const student = await browser.open(rita, `${gym.path}/my-fees`);
  await seeText(student, /^Paid$/);
  await checkScreen(student, 'fees-own');
});

test('a holiday week: a date is cancelled and the academy closes, also with no signal, and a student is told', async () => {
  const gym = await openAcademy();
  const [thursday, friday] = [
    await addClass(gym, { weekday: 4, title: 'No-gi', kind: 'no_gi' }),
    await addClass(gym, { weekday: 5, title: 'Sparring', kind: 'gi' }),
  ];
  await addClass(gym, { weekday: 4, title: 'Kids', kind: 'children', startTime: '17:30' });
  await addClass(gym, { weekday: 4, title: 'Morning drills', kind: 'gi', startTime: '07:00' });
  await addClass(gym, { weekday: 6, title: 'Open mat', kind: 'open_mat', startTime: '10:00' });
  const rita = await member(gym);
  await rita.post(`${thursday}/confirm`, { date: '2027-01-07' });
  await rita.post(`${friday}/confirm`, { date: '2027-01-08' });

  const admin = await browser.open(gym.owner, `${gym.path}/schedule?date=2027-01-07`);
  await press(admin, /7:00\sPM.*No-gi/);
  await checkScreen(admin, 'lesson');
  await press(admin, 'Cancel this date');
  await admin.getByLabel('Note (optional)').fill('Mats are being cleaned');
  await press(admin, 'Cancel this date');
  await seeText(admin, 'Cancelled: No-gi');
  await onServer(async () => (await rita.get(`${gym.path}/schedule`)).body.items[2].isCancelled).toBe(true);

  await admin.context().setOffline(true);
  await press(admin, /5:30\sPM.*Kids/);
  await press(admin, /^Edit class/);
  await admin.getByLabel('Start time').fill('17:00');
  await press(admin, 'Save');
  await seeText(admin, '5:00 PM');
  await press(admin, 'Close for some days');
  await admin.getByLabel('First day').fill('2027-01-08');
  await admin.getByLabel('Last day').fill('2027-01-10');
  await admin.getByLabel('Note (optional)').fill('Long weekend');
  await press(admin, 'Save');
  await seeText(admin, /^Long weekend$/);
  await admin.context().setOffline(false);
  const week = async (from) => (await rita.get(`${gym.path}/schedule?from=${from}`)).body.items;
  await onServer(async () =>
    (await week('2027-01-07')).map(({ startTime, cancelNote }) => [startTime, cancelNote]),
  ).toEqual([
    ['07:00', null],
    ['17:00', null],
    ['19:00', 'Mats are being cleaned'],
    ['19:00', 'Long weekend'],
    ['10:00', 'Long weekend'],
  ]);
  expect((await week('2027-01-14')).filter(({ isCancelled }) => isCancelled)).toEqual([]);
  await checkScreen(admin, 'holiday-week');

  const student = await browser.open(rita, '/notifications');
  await seeText(student, /No-gi at Heron Jiu-Jitsu is cancelled.*Mats are being cleaned/);
  await student.getByText(/Sparring at Heron Jiu-Jitsu is cancelled/).click();
  await student.getByRole('group', { name: 'Sparring, Friday, Jan 8' }).getByText('Cancelled').waitFor();
  await press(admin, 'Reopen');
  await student.getByRole('group', { name: 'Sparring, Friday, Jan 8' }).getByText('Confirmed').waitFor();
});

test('a coach with no signal takes today’s class and corrects Monday’s, regulars first, with a walk-in', async () => {
  const gym = await openAcademy();
  const [lesson, monday] = [await addClass(gym), await addClass(gym, { weekday: 1 })];
  const coach = await member(gym, { displayName: 'Caio Lopes', belt: 'brown' }, 'coach');
  const [, regular] = await addRecords(gym, 'Bia Rocha', 'Zé Luz');
  await gym.owner.put(`${lesson}/attendance/${regular}`, { date: '2026-12-30', isPresent: true });
  await (await member(gym)).post(`${lesson}/confirm`, { date: '2027-01-06' });
  await follower(gym, { displayName: 'Álvaro Reis' });
  const page = await browser.open(coach, gym.path);
  await page.getByRole('button', { name: 'Check-in list: 0/1' }).waitFor();
  await checkScreen(page, 'staff-today');
  for (const text of ['Álvaro Reis', 'Bia Rocha', 'memberIds']) await untilStored(page, text);

  await page.context().setOffline(true);
  await press(page, /^Check-in list/);
  const names = () =>
    page
      .getByRole('checkbox')
      .evaluateAll((rows) =>
        rows
          .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
          .map((row) => /\p{Lu}\p{Ll}+/u.exec(row.innerText)[0]),
      );
  await expect.poll(names).toEqual(['Rita', 'Zé', 'Bia', 'Caio', 'Otávio']);
  await tick(page, /Zé Luz/);
  await page.getByLabel('Find by name', { exact: true }).fill('alv');
  await tick(page, /Álvaro Reis/);
  await seeText(page, 'Checked in: 2 of 3');
  await press(page, /^Clear/);
  await checkScreen(page, 'check-in');
  await press(page, 'Back');
  await press(page, /schedule/i);
  await showDay(page, '2027-01-04');
  await press(page, /^Check-in list/);
  await tick(page, /Bia Rocha/);

  server.clock.set('2027-01-06T23:00:00-03:00');
  await page.context().setOffline(false);
  const listOf = async (path, date) =>
    (await coach.get(`${path}/attendance?date=${date}`)).body.items.map((each) => `${each.displayName} ${each.status}`);
  await onServer(() => listOf(monday, '2027-01-04')).toEqual(['Bia Rocha checked_in']);
  expect(await listOf(lesson, '2027-01-06')).toEqual([
    'Álvaro Reis checked_in',
    'Rita Prado absent',
    'Zé Luz checked_in',
  ]);
});

test.each([
  // Three members owe `amount` a month from January, and one has paid January.
  {
    currency: 'KRW',
    amount: 150_000,
    rise: '160,000',
    sums: ['₩0', '₩450,000', '₩300,000'],
    after: ['₩150,000', '₩310,000', '₩0'],
  },
  {
    currency: 'KWD',
    amount: 25.505,
    rise: '26.125',
    sums: ['KWD 0', 'KWD 76.515', 'KWD 51.010'],
    after: ['KWD 25.505', 'KWD 51.630', 'KWD 0'],
  },
])('the turn of a month in $currency, with changes made offline', async ({ currency, amount, rise, sums, after }) => {
  const gym = await openAcademy();
  const memberIds = await addRecords(gym, 'Álvaro Reis', 'Bia Rocha', 'Zé Luz');
  await gym.owner.post(`${gym.path}/fees`, { memberIds, amount, currency, dueDay: 10 });
  await gym.owner.put(`${gym.path}/fees/${memberIds[2]}/payments/2027-01`);
  server.clock.set('2027-02-01T09:00:00-03:00');
  const page = await browser.open(gym.owner, `${gym.path}/fees?status=overdue`);
  const totals = async () => (await page.getByTestId('fee-totals').textContent()).replace(/\s/g, ' ');
  const expectTotals = ([paid, due, overdue]) => expect.poll(totals).toContain(`Paid${paid}Due${due}Overdue${overdue}`);
  await page.getByTestId('fee-totals').waitFor();
  await expectTotals(sums);

  await page.context().setOffline(true);
  const markPaid = page.getByTestId('fee-mark-paid');
  await markPaid.first().dblclick({ delay: 60 });
  await expect.poll(() => markPaid.count()).toBe(1);
  await page.getByTestId('toast-undo').click();
  await expect.poll(() => markPaid.count()).toBe(2);
  await press(page, 'Mark paid: Álvaro Reis, January 2027');
  await press(page, /^Bia Rocha/);
  await press(page, 'Waive: January 2027');
  await press(page, 'Change or end the fee');
  await page.getByLabel('Monthly amount').fill(rise);
  await press(page, 'Save');
  await checkScreen(page, `member-fees-${currency}`);
  await press(page, 'Back');
  await choose(page, 'Due');
  await press(page, 'Mark paid: Zé Luz, February 2027');
  await expectTotals(after);

  await page.context().setOffline(false);
  const month = async (period) => (await gym.owner.get(`${gym.path}/fees?period=${period}`)).body.items;
  const raised = Number(rise.replace(',', ''));
  await onServer(() => month('2027-02')).toMatchObject([{ amount }, { amount: raised }, { status: 'paid' }]);
  expect((await month('2027-01')).map(({ status }) => status)).toEqual(['paid', 'waived', 'paid']);
  await expectTotals(after);
  await page.setViewportSize(DESKTOP);
  const download = page.waitForEvent('download');
  await press(page, 'Export this month as CSV');
  expect(readFileSync(await (await download).path(), 'utf8')).toContain(`2027-02,Bia Rocha,${raised},${currency}`);
});

test('a traveller in New York confirms a Tuesday class in Lisbon from the Map, in five taps', async () => {
  const LISBON = '2267057';
  const open = (name, lat) => openAcademy({ name, region: LISBON, location: { lat, lng: -9.15 } });
  const [alfama, loures] = [await open('Alfama BJJ', 38.72), await open('Loures Grappling', 38.83)];
  await addClass(alfama, { weekday: 2, title: 'Women’s class', kind: 'women_only', welcomesVisitors: true });
  await addClass(loures, { weekday: 2, title: 'Morning drills', kind: 'no_gi', startTime: '07:00' });
  await loures.owner.post(`${await addClass(loures, { weekday: 2, title: 'Called off' })}/cancel`, {
    date: '2027-01-12',
  });
  const traveller = await server.athlete({ region: CITIES.newYork });
  const page = await browser.open(traveller, '/', { timezoneId: 'America/New_York' });

  await press(page, 'Classes nearby');
  await page.getByTestId('nearby-city').click();
  await page.keyboard.type('lisbon');
  await page
    .getByRole('option', { name: /Lisbon/ })
    .first()
    .click();
  await showDay(page, '2027-01-12');
  const hers = page.getByRole('group', { name: 'Women’s class, Alfama BJJ' });
  await hers.getByRole('button', { name: 'Confirm attendance' }).click();

  await hers.getByText('Confirmed').waitFor();
  await hers.getByText('7:00 PM').waitFor();
  await checkScreen(page, 'classes-nearby');
  expect(await page.getByText('Called off').count()).toBe(0);
  await tick(page, 'Women only');
  await page.getByText('Morning drills').waitFor({ state: 'hidden' });
  expect((await traveller.get(`${alfama.path}/schedule`)).body.items).toMatchObject([
    { startAt: '2027-01-12T19:00:00.000Z', ownStatus: 'confirmed' },
  ]);
});
