import { DAY_MS } from '@jiu-jitsu/domain/calendar';
import { expect, test } from 'vitest';

import { academyHelpers } from '../server/test/support/academies';
import { meetupHelpers } from '../server/test/support/meetups';
import { bodyOf, meetupsOn, rate } from '../server/test/support/progress';
import { CITIES, PROFILE, serverForTests } from '../server/test/support/testServer';
import { browserForTests, checkScreen, seeText } from './support/browser';

const server = serverForTests();
const browser = browserForTests(server);
const { challenge, inHours } = meetupHelpers(server);
const { beat } = meetupsOn(server);
const { openAcademy, member } = academyHelpers(server);

const press = (page, name) => page.getByRole('button', { name, exact: true }).click();
const me = (athlete) => bodyOf(athlete.get('/me'));

/** The editor starts from the profile that the device has, so this first waits until that has the belt `from`. */
async function chooseBelt(page, from, label) {
  await page.goto('/profile');
  await page.waitForFunction((belt) => JSON.parse(localStorage.session).user.belt === belt, from);
  await press(page, 'Edit profile');
  await page.getByLabel('Belt', { exact: true }).selectOption({ label });
}

test('a black belt who passes as blue for one challenge loses the match, keeps the trace, and is then held', async () => {
  const rui = await server.athlete({ displayName: 'Rui Vale', belt: 'black', stripes: 2 });
  const novice = await server.athlete({ displayName: 'Nina Paz' });
  const page = await browser.open(rui);
  await chooseBelt(page, 'black', 'Blue belt');
  await seeText(page, 'This corrects a mistake');
  await press(page, 'Save');
  await page.waitForURL('/profile');
  await expect.poll(() => me(rui)).toMatchObject({ belt: 'blue', stripes: 0 });
  const match = await bodyOf(challenge(rui, novice, { startAt: inHours(48) }));
  await bodyOf(novice.post(`/challenges/${match.id}/accept`));

  await chooseBelt(page, 'blue', 'Black belt');
  await press(page, 'Save');
  await page.waitForURL('/profile');
  await expect.poll(async () => (await novice.get(`/challenges/${match.id}`)).body.status).toBe('cancelled');
  await page.goto(`/athletes/${rui.id}/journey`);
  await seeText(page, 'Lowered from: Black belt');
  await checkScreen(page, 'journey-lowered');
  await page.getByTestId('journey-step').first().click();
  await seeText(page, 'cannot be deleted until Apr 6, 2027');
  expect(await page.getByRole('button', { name: 'Delete promotion' }).count()).toBe(0);

  await chooseBelt(page, 'black', 'Blue belt');
  await seeText(page, 'For 90 days your profile will show');
  await checkScreen(page, 'profile-editor-lowering');
  await press(page, 'Save');
  await page.getByTestId('confirm').click();
  await page.waitForURL('/profile');
  await expect.poll(() => me(rui)).toMatchObject({ belt: 'blue', heldBelt: 'black' });

  await bodyOf(novice.patch('/me', { acceptsChallenges: 'confirmed' }));
  await page.goto(`/athletes/${novice.id}/challenge`);
  await seeText(page, 'rules out a challenge with Nina Paz until Apr 6, 2027');
  expect(await page.getByTestId('challenge-reason').allInnerTexts()).toEqual([
    expect.stringContaining('You lowered your belt'),
    expect.stringContaining('only from belts that a coach has confirmed'),
  ]);
  expect(await page.getByTestId('challenge-send').isDisabled()).toBe(true);
  await checkScreen(page, 'challenge-editor-held');

  const theirs = await browser.open(novice, '/search');
  await theirs.getByTestId('search-name').fill('rui');
  await theirs.getByTestId('search-result').filter({ hasText: 'Belt recently lowered' }).click();
  await seeText(theirs, 'Rui Vale lowered their belt recently');
  await checkScreen(theirs, 'profile-lowered');
});

test('two accounts that only meet each other do not top a ranking, and the profile says so', async () => {
  const names = ['Fábio Ramos', 'Sandra Meier', 'Helena Vogt', 'Rafael Kunz', 'Tiago Brandt', 'Uta Lang'];
  const [farmer, sock, honest, ...rivals] = await Promise.all(
    names.map((displayName, at) => server.athlete({ displayName, region: CITIES.munich, belt: at ? 'blue' : 'white' })),
  );
  const page = await browser.open(farmer, '/profile');
  await seeText(page, 'Fábio Ramos');
  for (let round = 0; round < 5; round++) await bodyOf(rate(sock, await beat(farmer, sock), { oss: true }));
  for (const rival of rivals) await beat(honest, rival);
  for (const rival of rivals) await beat(rival, sock);

  await seeText(page, 'Wins against 1 person');
  await seeText(page, 'Oss from 1 person');
  await seeText(page, 'From 5 ratings in the last 12 months. Given by 1 person.');
  await page.goto('/ranking');
  await page.getByRole('radio', { name: 'Wins' }).click();
  await seeText(page, 'At most one win against each person counts in a month.');
  await expect
    .poll(async () => (await page.getByTestId('ranked').allTextContents()).slice(0, 2))
    .toEqual(['HV1Helena VogtBlue belt3Wins', 'FR2Fábio RamosWhite belt1Wins']);
  await checkScreen(page, 'ranking');
  await page.getByLabel('Belt', { exact: true }).selectOption({ label: 'White belt' });
  await seeText(page, 'Your position: 1');
  expect(await page.getByTestId('ranked').count()).toBe(1);
});

test('a coach confirms a belt and promotes a class, and a student accepts, then removes the confirmation', async () => {
  const gym = await openAcademy();
  const student = await member(gym, { displayName: 'Bia Torres', stripes: 4 });
  const child = await bodyOf(gym.owner.post(`${gym.path}/members`, { name: 'Luna Reis', belt: 'grey', stripes: 1 }));
  const coach = await browser.open(gym.owner, `${gym.path}/members/${student.memberId}`);
  await seeText(coach, 'On their profile: White belt, 4 stripes, self-declared');
  await checkScreen(coach, 'member-belt');
  await press(coach, 'Confirm belt');
  await coach.getByTestId('confirm').click();
  await expect.poll(async () => (await me(student)).beltConfirmed).toBe(true);
  await press(coach, 'Promote');
  await seeText(coach, 'Promote 1 member');
  await checkScreen(coach, 'promote-one');

  await coach.goto(`${gym.path}/promote`);
  await press(coach, 'Select everyone shown');
  await press(coach, 'Choose another rank for Luna Reis');
  await coach.getByLabel('New belt').selectOption('grey_black');
  await checkScreen(coach, 'promote');
  const page = await browser.open(student, '/profile');
  await press(coach, 'Promote 2 members');
  await seeText(coach, '2 members were promoted.');
  expect((await gym.owner.get(`${gym.path}/members/${child.id}`)).body).toMatchObject({
    belt: 'grey_black',
    stripes: 0,
  });

  await page.getByTestId('promotion-offer').waitFor();
  await checkScreen(page, 'promotion-offer');
  await press(page, 'Accept promotion');
  await seeText(page, 'Confirmed by Otávio Brandão · Heron Jiu-Jitsu');
  await page.goto(`/athletes/${student.id}/journey`);
  await seeText(page, 'Promoted by Otávio Brandão');
  await checkScreen(page, 'journey-promoted');
  await press(page, 'Remove confirmation');
  await page.getByTestId('confirm').click();
  await seeText(page, 'Self-declared belt');
  expect(await me(student)).toMatchObject({ belt: 'blue', beltConfirmed: false });
});

test('an edit sends only what changed, in pounds too, and a stripe added offline keeps its day', async () => {
  const rita = await server.athlete({ region: CITIES.newYork, belt: 'brown', isInstructor: true });
  const page = await browser.open(rita, '/profile/edit');
  expect(await page.getByLabel('Weight (lb)').inputValue()).toBe('154.3');
  await bodyOf(rita.patch('/me', { stripes: 1, weightKg: 72 }));
  await page.getByLabel('Also known as').fill('Coruja');
  await page.getByLabel('About you').fill('Half guard, mostly.');
  await page.getByLabel('Rate for a lesson').fill('80');
  await page.getByRole('switch', { name: 'Women training with women' }).click();
  await checkScreen(page, 'profile-editor');
  await press(page, 'Save');
  const saved = { alsoKnownAs: 'Coruja', lessonRate: { amount: 80, currency: 'USD' }, womenTraining: true };
  await expect.poll(() => me(rita)).toMatchObject({ ...saved, stripes: 1, weightKg: 72 });

  await page.goto('/profile');
  await seeText(page, 'Joined as: Brown belt');
  await page.context().setOffline(true);
  await press(page, 'Edit profile');
  await page.getByLabel('Weight (lb)').fill('180');
  await page.getByRole('radio', { name: '2', exact: true }).click();
  await press(page, 'Save');
  await seeText(page, '180 lb');
  await page.getByTestId('journey-step').filter({ hasText: '2 stripes', visible: true }).waitFor();
  const steps = async () => (await bodyOf(rita.get(`/users/${rita.id}/promotions`))).items;
  const { date } = (await steps()).at(-1);
  server.clock.advance(3 * DAY_MS);
  await page.context().setOffline(false);
  await expect.poll(async () => (await steps()).at(-1), { timeout: 20_000 }).toMatchObject({ stripes: 2, date });
  expect((await me(rita)).weightKg).toBe(81.65);
});

test('onboarding survives a reload, starts in pounds in the United States, and gives way to an existing profile', async () => {
  const account = await server.signIn();
  const page = await browser.open({ ...account, profile: null });
  await page.getByLabel('Display name').fill('Second Device');
  await press(page, 'Continue');
  await page.getByLabel('Birth date').fill('1990-02-03');
  await page.reload();
  await page.getByLabel('City', { exact: true }).fill('new york');
  const country = page.waitForResponse(/\/regions\/\d/);
  await page.getByTestId('region-suggestion').first().click();
  await (await country).finished();
  await press(page, 'Continue');
  await page.getByLabel('Weight (lb)').fill('165');
  await checkScreen(page, 'onboarding-pounds');
  await press(page, 'Continue');

  await bodyOf(account.put('/me', { ...PROFILE, belt: 'brown', birthDate: '2011-01-01' }));
  await press(page, 'Use my city instead');
  await page.getByTestId('main-navigation').waitFor();
  expect(await me(account)).toMatchObject({ displayName: 'Rita Prado', belt: 'brown' });

  // That profile is a child's, who is asked before leaving hidden.
  await page.goto('/settings');
  await page.getByRole('radio', { name: 'Approximate' }).click();
  await seeText(page, 'Adults you do not know will be able to find you');
  await press(page, 'Stay hidden');
  expect((await me(account)).locationVisibility).toBe('hidden');
  await page.getByRole('radio', { name: 'Approximate' }).click();
  await page.getByTestId('confirm').click();
  await expect.poll(async () => (await me(account)).locationVisibility).toBe('approximate');
});
