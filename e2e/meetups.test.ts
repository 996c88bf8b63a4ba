import { expect, test } from 'vitest';

import { academyHelpers } from '../server/test/support/academies';
import { BELTS, expectedReason, meetupHelpers, recordOf } from '../server/test/support/meetups';
import { serverForTests } from '../server/test/support/testServer';
import { browserForTests, checkScreen, seeText } from './support/browser';

const server = serverForTests();
const browser = browserForTests(server);
const { challenge, foughtChallenge } = meetupHelpers(server);
const { openAcademy, member } = academyHelpers(server);

const shown = (locator) => locator.filter({ visible: true });
const press = (page, name) => shown(page.getByRole('button', { name, exact: true })).click();
const choose = (page, name) => shown(page.getByRole('radio', { name, exact: true })).click();
const openTab = (page, name) => page.getByRole('tab', { name }).click();
const field = (page, label) => shown(page.getByLabel(label, { exact: true }));
const pair = (rui = {}, bia = {}) =>
  Promise.all([server.athlete({ displayName: 'Rui', ...rui }), server.athlete({ displayName: 'Bia', ...bia })]);
const outgoing = async (athlete) => (await athlete.get('/inbox?tab=outgoing')).body.items;

async function fillTerms(page, date = '2027-01-20') {
  await page.getByTestId('place-field').click();
  await page.getByTestId('place-option').first().click();
  await field(page, 'Date').fill(date);
  await field(page, 'Start time').fill('19:00');
}

async function submitResult(page, winner, opener = 'Give the result') {
  await press(page, opener);
  await choose(page, winner);
  await choose(page, 'Submission');
  await press(page, 'Submit result');
}

test('acceptance check 2: blue may challenge black and white; black against blue is blocked, with the reason', async () => {
  const [blue, black] = await pair({ belt: 'blue' }, { belt: 'black' });
  const white = await server.athlete();
  const page = await browser.open(blue);
  for (const opponent of [black, white]) {
    await page.goto(`/athletes/${opponent.id}/challenge`);
    expect(await page.getByTestId('challenge-send').isEnabled()).toBe(true);
  }
  await checkScreen(page, 'challenge-editor');

  const other = await browser.open(black, `/athletes/${blue.id}`);
  await seeText(other, 'Belt too far below');
  await checkScreen(other, 'profile-belt-too-far');
  await press(other, 'Challenge');
  expect(await other.getByTestId('challenge-send').isDisabled()).toBe(true);
  expect(await other.getByTestId('challenge-reason').allTextContents()).toEqual([
    'As a black belt you can challenge brown and black belts. Rui is a blue belt.',
  ]);
  await seeText(other, 'Rui can challenge you instead.');
  await checkScreen(other, 'challenge-editor-blocked');

  await fillTerms(other);
  await field(other, 'Price').fill('1,250');
  await press(other, 'Invite to train');
  await seeText(other, 'New invite');
  await checkScreen(other, 'invite-editor');
  await other.getByTestId('invite-send').click();
  await seeText(other, 'R$1,250');
  expect(await outgoing(black)).toMatchObject([
    { kind: 'invite', startAt: '2027-01-20T22:00:00.000Z', price: 1250, currency: 'BRL' },
  ]);
});

test('a belt that changes under the open editor shows the new reason, and the form keeps its values', async () => {
  const [rui, bia] = await pair();
  const page = await browser.open(rui, `/athletes/${bia.id}/challenge`);
  await fillTerms(page, '2027-01-02');
  await field(page, 'Prize (optional)').fill('Açaí');
  await page.getByTestId('challenge-send').click();
  expect(await page.getByTestId('challenge-reason').textContent()).toContain('This time has passed.');
  await field(page, 'Date').fill('2027-01-20');
  await bia.patch('/me', { belt: 'brown' });
  await page.getByTestId('challenge-send').click();
  // Once on the ladder's card, and once beside Send, where the athlete is looking.
  await expect.poll(() => page.getByText('Bia is a brown belt.').count()).toBe(2);
  expect(await page.getByTestId('unlocking-belt').textContent()).toContain('Blue belt');
  expect(await field(page, 'Prize (optional)').inputValue()).toBe('Açaí');
  expect(await page.getByTestId('challenge-send').isDisabled()).toBe(true);
});

test('a challenge written offline, to someone seen in a search row, shows at once and arrives once', async () => {
  const [rui, zelia] = await pair({ isInstructor: true }, { displayName: 'Zelia Matos' });
  const page = await browser.open(rui, `/athletes/${(await server.athlete()).id}/challenge`);
  await page.getByTestId('place-field').waitFor();
  await press(page, 'Search');
  await page.getByTestId('search-name').fill('zelia');
  await page.getByTestId('search-result').waitFor();
  await page.context().setOffline(true);
  await page.evaluate((path) => {
    history.pushState(null, '', path);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/athletes/${zelia.id}/challenge`);
  await fillTerms(page);
  await field(page, 'Price').fill('49,90');
  await page.getByTestId('challenge-send').click();
  await page.getByTestId('inbox-item').getByText('Zelia Matos').waitFor();
  await seeText(page, 'Waiting to send');
  await page.context().setOffline(false);
  await expect.poll(() => outgoing(rui), { timeout: 20_000 }).toMatchObject([{ kind: 'challenge', price: 49.9 }]);
});

test('acceptance check 5: the invitee accepts, both Upcoming tabs list it, and the sender is alerted with no reload', async () => {
  const [rui, bia] = await pair();
  const [sender, invitee] = await Promise.all([
    browser.open(rui, `/athletes/${bia.id}/invite`),
    browser.open(bia, '/inbox'),
  ]);
  await seeText(invitee, 'Nothing is waiting for your answer');
  await fillTerms(sender);
  await sender.getByTestId('invite-send').click();
  await openTab(sender, 'Upcoming');
  await seeText(sender, 'Nothing is planned yet');
  await press(invitee, 'Accept');
  await seeText(sender, 'Bia accepted your invite.');
  await openTab(invitee, 'Upcoming');
  for (const page of [sender, invitee]) await page.getByTestId('inbox-item').getByText('Accepted').waitFor();

  await invitee.getByTestId('inbox-item').click();
  await checkScreen(invitee, 'invite');
  await press(invitee, 'Propose a new time');
  await field(invitee, 'Start time').fill('20:30');
  await checkScreen(invitee, 'invite-new-time');
  await press(invitee, 'Close');
  await seeText(invitee, 'Discard what you entered?');
  await press(invitee, 'Close');
  expect(await field(invitee, 'Start time').inputValue()).toBe('20:30');
  await press(invitee, 'Propose');
  await seeText(invitee, 'Rescheduled');
  await openTab(sender, 'Incoming');
  await seeText(sender, 'Rescheduled');
  await bia.put(`/blocks/${rui.id}`);
  await seeText(sender, 'Nothing is waiting for your answer');
});

test('an adult picks among their own academies for someone under 18, and mends a refused draft', async () => {
  const [own, shared] = [await openAcademy({ name: 'Anchor BJJ' }), await openAcademy({ name: 'Heron BJJ' })];
  const [rui, teo] = [await member(own), await member(shared, { displayName: 'Teo', birthDate: '2011-03-03' })];
  await rui.post(`${shared.path}/join`);
  await shared.owner.post(`${shared.path}/members`, { athleteId: rui.id });
  await rui.put(`${(await openAcademy({ name: 'Only Followed BJJ' })).path}/follow`);
  const page = await browser.open(rui, `/athletes/${teo.id}/invite`);
  await seeText(page, 'you meet at an academy where you are both members');
  await page.getByTestId('place-field').click();
  await expect.poll(() => page.getByTestId('place-option').count()).toBe(2);
  await press(page, 'Close');
  await fillTerms(page);
  await field(page, 'Note (optional)').fill('Guard drills');
  await page.context().setOffline(true);
  await page.getByTestId('invite-send').click();
  await seeText(page, 'Waiting to send');
  await page.context().setOffline(false);

  await shown(page.getByText('1 change was not saved.')).click();
  await seeText(page, 'the place must be an academy where you are both members');
  await press(page, 'Edit');
  await shown(page.getByTestId('place-field')).click();
  await page.getByTestId('place-option').filter({ hasText: 'Heron BJJ' }).click();
  await shown(page.getByTestId('invite-send')).click();
  await expect
    .poll(() => outgoing(rui))
    .toMatchObject([{ academyId: shared.id, note: 'Guard drills', startAt: '2027-01-20T22:00:00.000Z' }]);
  await page.getByText('1 change was not saved.').waitFor({ state: 'detached' });
});

test('offline, a saved challenge expires at its start', async () => {
  const [rui, bia] = await pair();
  const { id, startAt } = (await challenge(rui, bia)).body;
  const page = await browser.open(bia, `/challenges/${id}`);
  await seeText(page, 'Pending');
  await page.context().setOffline(true);
  await page.getByTestId('offline-banner').waitFor();
  await page.clock.fastForward(Date.parse(startAt) - server.clock.now().getTime());
  await seeText(page, 'Expired');
  expect(await page.getByRole('button', { name: 'Accept' }).count()).toBe(0);
});

test('a pending challenge that a promotion closed says so to both, live', async () => {
  const [rui, bia] = await pair({ belt: 'blue' });
  const { id } = (await challenge(rui, bia, { prize: 'A new rash guard' })).body;
  const pages = await Promise.all([rui, bia].map((party) => browser.open(party, `/challenges/${id}`)));
  for (const page of pages) await seeText(page, 'Pending');
  await rui.patch('/me', { belt: 'purple' });
  for (const page of pages) await seeText(page, 'A belt has changed');
  expect(await pages[1].getByRole('button', { name: 'Accept' }).isDisabled()).toBe(true);
  await checkScreen(pages[1], 'challenge-belt-changed');
});

async function foughtAndOpened() {
  const [rui, bia] = await pair();
  const id = await foughtChallenge(rui, bia);
  const [ruis, bias] = await Promise.all([rui, bia].map((party) => browser.open(party, `/challenges/${id}`)));
  return { rui, bia, ruis, bias };
}

test('acceptance check 6: both name the same winner, so it completes and the counts change', async () => {
  const { rui, bia, ruis, bias } = await foughtAndOpened();
  await seeText(ruis, 'It is your turn to give the result.');
  await ruis.context().setOffline(true);
  await submitResult(ruis, 'You');
  await seeText(ruis, 'This needs a connection.');
  await checkScreen(ruis, 'challenge-result');
  await ruis.context().setOffline(false);
  await press(ruis, 'Submit result');
  await seeText(ruis, 'Waiting for Bia to give the result.');
  await submitResult(bias, 'Rui');
  await seeText(bias, 'You lost this challenge.');
  await ruis.reload();
  await seeText(ruis, 'You won this challenge.');
  expect([await recordOf(rui), await recordOf(bia)]).toEqual([
    [1, 0, 0],
    [0, 1, 0],
  ]);
});

test('acceptance check 7: different winners dispute it and no record changes, until one amends', async () => {
  const { rui, bia, ruis, bias } = await foughtAndOpened();
  await submitResult(bias, 'You');
  await seeText(bias, 'Waiting for Rui to give the result.');
  await submitResult(ruis, 'You');
  await seeText(ruis, 'Your results differ.');
  await seeText(ruis, 'Bia won · Submission');
  await checkScreen(ruis, 'challenge-disputed');
  expect([await recordOf(rui), await recordOf(bia)]).toEqual([
    [0, 0, 0],
    [0, 0, 0],
  ]);
  await submitResult(ruis, 'Bia', 'Amend your result');
  await seeText(ruis, 'You lost this challenge.');
  expect(await recordOf(bia)).toEqual([1, 0, 0]);
});

test('the editor agrees with the table on all 25 pairings', async () => {
  const opponents = await Promise.all(BELTS.map((belt) => server.athlete({ belt, displayName: `Rui ${belt}` })));
  for (const belt of BELTS) {
    const page = await browser.open(await server.athlete({ belt }), '/inbox');
    for (const { id, profile } of opponents) {
      await page.goto(`/athletes/${id}/challenge`);
      const isAllowed = !expectedReason(belt, profile.belt);
      expect(await page.getByTestId('challenge-send').isEnabled(), `${belt} against ${profile.belt}`).toBe(isAllowed);
      const sentence = new RegExp(`^As a ${belt} belt you can .* is a ${profile.belt} belt\\.$`);
      expect(await page.getByTestId('challenge-reason').allTextContents()).toEqual(
        isAllowed ? [] : [expect.stringMatching(sentence)],
      );
    }
    await page.close();
  }
});

test('an invite written offline arrives once, after a lost reply and a restart', async () => {
  const [rui, bia] = await pair();
  const page = await browser.open(rui, `/athletes/${bia.id}/invite`);
  await fillTerms(page);
  await page.context().setOffline(true);
  await page.getByTestId('invite-send').click();
  await seeText(page, 'Waiting to send');
  expect(await outgoing(rui)).toEqual([]);

  await page.route('**/api/v1/invites', (route) => route.fetch().then(() => route.abort()));
  await page.context().setOffline(false);
  await expect.poll(() => outgoing(rui)).toHaveLength(1);
  await page.unrouteAll({ behavior: 'ignoreErrors' });

  await page.goto('/unsent');
  await seeText(page, 'Everything is sent');
  expect(await outgoing(rui)).toHaveLength(1);
});
