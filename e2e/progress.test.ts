import { expect, test } from 'vitest';

import { bodyOf, logSession, meetupsOn, rate } from '../server/test/support/progress';
import { serverForTests } from '../server/test/support/testServer';
import { browserForTests, checkScreen, seeText } from './support/browser';

const server = serverForTests();
const browser = browserForTests(server);
const { trained, beat } = meetupsOn(server);
const press = (page, name) => page.getByRole('button', { name, exact: true }).click();
const seeFigure = (page, name) => page.getByRole('group', { name, exact: true }).waitFor();

async function withThreeWeeks() {
  const rita = await server.athlete();
  for (const date of ['2026-12-16', '2026-12-23', '2026-12-30']) await bodyOf(logSession(rita, date));
  return rita;
}

test('acceptance check 9: three weeks in a row make a streak of 3, and a session this week makes it 4', async () => {
  const page = await browser.open(await withThreeWeeks(), '/training');
  await seeFigure(page, 'Current streak: 3 weeks');
  await press(page, 'Log a session');
  await page.getByLabel('Date', { exact: true }).fill('2027-01-07');
  await press(page, 'Save');
  await seeText(page, 'Choose today or an earlier date.');
  await checkScreen(page, 'session-form');
  await page.getByLabel('Date', { exact: true }).fill('2027-01-05');
  await press(page, 'Save');
  await seeFigure(page, 'Current streak: 4 weeks');
  await checkScreen(page, 'training-log');
});

test('acceptance check 12: a session logged offline appears at once, and syncs on reconnecting', async () => {
  const rita = await withThreeWeeks();
  const page = await browser.open(rita, '/record');
  await seeText(page, 'No fights yet');
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.includes('/activity')));
  await page.context().setOffline(true);
  await press(page, 'Menu');
  await press(page, 'Training log');
  await press(page, 'Log a session');
  await page.getByLabel('Notes').fill('Basement mat, no signal');
  await press(page, 'Save');
  const row = page.getByTestId('session').filter({ hasText: 'Basement mat, no signal' });
  await row.getByText('Waiting to send').waitFor();
  await seeFigure(page, 'Current streak: 4 weeks');
  await seeText(page, '4 sessions in the last 52 weeks');

  await page.context().setOffline(false);
  await row.getByText('Waiting to send').waitFor({ state: 'detached' });
  expect((await bodyOf(rita.get('/training-sessions'))).items).toHaveLength(4);
  await seeText(page, '4 sessions in the last 52 weeks');
  expect(await row.count()).toBe(1);
});

test('a usual session is repeated in two taps, found by its notes and its heatmap day, and adds to the hours', async () => {
  const rita = await server.athlete({ belt: 'purple', stripes: 2, bio: 'Half guard, mornings.' });
  const usual = { type: 'open_mat', attire: 'no_gi', durationMin: 90 };
  for (const date of ['2026-12-23', '2026-12-30']) await bodyOf(rita.post('/training-sessions', { ...usual, date }));
  const { id } = await bodyOf(
    rita.post('/training-sessions', { date: '2027-01-04', type: 'class', durationMin: 30, notes: 'Leão sweep' }),
  );
  const page = await browser.open(rita, '/profile');
  await seeFigure(page, 'Current streak: 3 weeks');
  await checkScreen(page, 'profile-with-log');
  await press(page, 'Log a session');
  await press(page, 'Save');
  await seeText(page, '4 sessions in the last 52 weeks');
  await expect
    .poll(async () => (await rita.get('/training-sessions')).body.items[0])
    .toMatchObject({ ...usual, date: '2027-01-06' });

  // This week's Monday is the top square of the lower band's last column.
  const heatmap = page.getByTestId('heatmap').filter({ visible: true });
  const { width, height } = await heatmap.boundingBox();
  await heatmap.click({ position: { x: width - 6, y: height * 0.6 } });
  await page.waitForURL('/training?date=2027-01-04');
  const rows = page.getByTestId('session');
  await expect.poll(() => rows.allInnerTexts()).toEqual([expect.stringContaining('Leão sweep')]);
  await press(page, 'Show all sessions');
  await page.getByRole('radio', { name: 'Mat hours' }).click();
  await seeFigure(page, 'This year: 2 h');
  await page.getByTestId('mat-hours').click({ position: { x: width * 0.87, y: 40 } });
  await seeFigure(page, 'Dec 2026: 3 h');
  await checkScreen(page, 'mat-hours');

  await page.getByTestId('notes-search').fill('LEAO');
  await expect.poll(() => rows.filter({ visible: true }).count()).toBe(1);
  await rows.filter({ hasText: 'Leão sweep' }).click();
  await bodyOf(rita.patch(`/training-sessions/${id}`, { notes: 'Leão sweep, from another device' }));
  await page.getByLabel('Duration (minutes)').fill('45');
  await press(page, 'Save');
  await expect
    .poll(async () => (await rita.get(`/training-sessions/${id}`)).body)
    .toMatchObject({ durationMin: 45, notes: 'Leão sweep, from another device' });
});

test('acceptance check 8: a third rating puts the mean of the three on the radar', async () => {
  const [rita, rui] = [await server.athlete(), await server.athlete({ displayName: 'Rui Vale' })];
  for (const guard of [4, 8]) await bodyOf(rate(rui, await trained(rita, rui), { guard }));
  await trained(rita, rui);
  const page = await browser.open(rui, `/athletes/${rita.id}`);
  await page.getByRole('img', { name: /Guard not enough ratings/ }).waitFor();

  await press(page, 'Rate');
  const guard = page.getByRole('slider', { name: 'Guard' });
  const end = { x: (await guard.boundingBox()).width - 10, y: 20 };
  await guard.click({ position: { x: 10, y: 20 } });
  expect(await guard.getAttribute('aria-valuenow')).toBe('1');
  await page.mouse.down();
  await guard.hover({ position: end });
  await expect.poll(() => guard.getAttribute('aria-valuenow')).toBe('10');
  await page.mouse.up();
  await seeText(page, 'may work out your scores');
  await guard.press('ArrowLeft');
  await page.getByRole('switch', { name: 'Give Oss' }).click();
  await checkScreen(page, 'rate');
  await press(page, 'Send rating');
  await page.getByRole('img', { name: /Guard 7,/ }).waitFor();
  await seeFigure(page, 'Oss: 1');
  expect(await page.getByRole('button', { name: 'Rate', exact: true }).count()).toBe(0);

  await press(page, 'Open Card 360');
  await press(page, 'Compare with another athlete');
  await page.getByTestId('picker-name').fill('rui');
  await page.getByTestId('picker-result').filter({ hasText: 'Rui Vale' }).click();
  await page.getByRole('img', { name: /Guard 7,.*Rui Vale: Technique not enough/ }).waitFor();
  await page.getByRole('img', { name: /^Guard\. / }).click();
  await seeText(page, 'Jan 2027 · 7 / —');
  await checkScreen(page, 'card-360');
});

test('a completed invite, dated with its year under Past, fills in a log entry, which is then edited', async () => {
  const [rita, rui] = [await server.athlete(), await server.athlete()];
  const now = server.clock.now();
  server.clock.set('2026-12-29T15:00:00Z');
  const { sourceId } = await trained(rita, rui);
  server.clock.set(now);
  const logged = async () => (await rita.get('/training-sessions')).body.items;
  const page = await browser.open(rita, '/inbox?tab=past');
  await seeText(page, 'Dec 29, 2026');
  await press(page, 'Log this session');
  await press(page, 'Save');
  await expect.poll(logged).toMatchObject([{ date: '2026-12-29', durationMin: 45, inviteId: sourceId }]);

  await page.waitForURL('/inbox?tab=past');
  await page.goto('/training');
  await page.getByTestId('session').click();
  await page.getByLabel('Notes').fill('Knee cuts');
  await press(page, 'Save');
  await page.getByTestId('session').getByText('Knee cuts').waitFor();
  await expect.poll(logged).toMatchObject([{ notes: 'Knee cuts', inviteId: sourceId }]);
});

test('a long log keeps its place through an edit', async () => {
  const rita = await server.athlete();
  const logged = Array.from({ length: 45 }, (_, index) => {
    const date = new Date(Date.UTC(2026, 10, 1 + index)).toISOString().slice(0, 10);
    return rita.post('/training-sessions', { date, durationMin: 60, type: 'class', notes: `Drill ${index}.` });
  });
  await Promise.all(logged);
  const page = await browser.open(rita, '/training');
  await page.getByTestId('session').first().hover();
  const old = page.getByTestId('session').filter({ hasText: 'Drill 5.' });
  await expect.poll(() => page.mouse.wheel(0, 600).then(() => old.count()), { interval: 100 }).toBe(1);
  await old.click({ trial: true });
  const { y } = await old.boundingBox();

  await old.click();
  await page.getByLabel('Notes', { exact: true }).fill('Drill 5. Again');
  await press(page, 'Save');
  await expect.poll(async () => (await rita.get('/training-sessions?q=again')).body.items).toHaveLength(1);
  await old.getByText('Again').waitFor();
  await page.waitForLoadState('networkidle');
  expect((await old.boundingBox()).y).toBeCloseTo(y, -1);
});

test('a win shows in the record and the ranking; fights and promotions are added and changed', async () => {
  const [rita, rui] = [await server.athlete({ belt: 'blue' }), await server.athlete({ displayName: 'Rui Vale' })];
  await beat(rita, rui);
  const page = await browser.open(rita, '/record');
  await press(page, 'Log a fight');
  await page.getByLabel('Opponent').fill('Ana Luz');
  await page.getByLabel('Method').fill('Armbar');
  await checkScreen(page, 'fight-form');
  await press(page, 'Save');
  const logged = page.getByTestId('fight').filter({ hasText: 'Ana Luz' });
  await logged.waitFor();
  await seeText(page, 'Rui Vale');
  await checkScreen(page, 'record');
  // The edit is made from an old copy, and keeps the event that another device has since given.
  const fight = `/fights/${(await rita.get(`/users/${rita.id}/fights`)).body.items.find((each) => !each.challengeId).id}`;
  await logged.click();
  await page.getByLabel('Method').fill('Triangle');
  await rita.patch(fight, { event: 'Winter Open' });
  await press(page, 'Save');
  await expect
    .poll(async () => (await rita.get(fight)).body)
    .toMatchObject({ method: 'Triangle', event: 'Winter Open' });
  await logged.filter({ hasText: 'Triangle' }).click();
  await press(page, 'Delete fight');
  await page.getByTestId('confirm').click();
  await expect.poll(async () => (await rita.get(`/users/${rita.id}/fights`)).body.items).toHaveLength(1);

  await page.waitForURL('/record');
  await page.goto('/ranking');
  await page.getByRole('radio', { name: 'Wins' }).click();
  await seeText(page, 'Your position: 1');

  await page.goto(`/athletes/${rita.id}/journey`);
  await press(page, 'Add an earlier promotion');
  await page.getByLabel('Date', { exact: true }).fill('2024-11-01');
  await checkScreen(page, 'promotion-form');
  await press(page, 'Save');
  await seeText(page, 'Nov 1, 2024');
  await page.getByText('Add the date on which you got it').click();
  await page.getByLabel('Date', { exact: true }).fill('2026-12-01');
  await press(page, 'Save');
  await seeText(page, '2 years · 1 month');
  await checkScreen(page, 'belt-journey');
});
