import { DAY_MS } from '@jiu-jitsu/domain/calendar';
import { beltPeriods } from '@jiu-jitsu/domain/journey';
import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';

import { mayBeChallengedBy } from '../src/athletes/standing';
import { academyHelpers } from './support/academies';
import { BELTS, expectedReason, giveResult, HOUR, meetupHelpers } from './support/meetups';
import { bodyOf, meetupsOn, rate } from './support/progress';
import { CITIES, serverForTests } from './support/testServer';

const START = '2027-01-06T15:00:00Z';
const server = serverForTests({ now: START });
const { challenge, invite, inHours } = meetupHelpers(server);
const { beat } = meetupsOn(server);
const { openAcademy, member } = academyHelpers(server);
beforeEach(() => server.clock.set(START));

const withBelts = (...belts) => Promise.all(belts.map((belt) => server.athlete({ belt })));
const me = (athlete) => bodyOf(athlete.get('/me'));
const profile = (viewer, athlete) => bodyOf(viewer.get(`/users/${athlete.id}`));
const setRank = (athlete, belt, stripes = 0, more = {}) => bodyOf(athlete.patch('/me', { belt, stripes, ...more }));
const reasons = async (from, to) => (await bodyOf(from.get(`/users/${to.id}/eligibility`))).reasons;
const codes = async (from, to) => (await reasons(from, to)).map(({ code }) => code);
const errorCode = async (request) => (await request).body.error?.code;
const journey = async (athlete, viewer = athlete) =>
  (await bodyOf(viewer.get(`/users/${athlete.id}/promotions`))).items;
const steps = async (athlete) =>
  (await journey(athlete)).map(({ belt, stripes, date }) => `${belt} ${stripes} ${date}`);

/** Moves the clock on, and uses each token often enough that it does not end. */
async function passDays(days, athletes) {
  for (let left = days; left > 0; left -= 25) {
    server.clock.advance(Math.min(left, 25) * DAY_MS);
    await Promise.all(athletes.map(me));
  }
}

describe('lowering a belt', () => {
  test('holds the proven belt for 90 days, in both directions, and cannot be deleted', async () => {
    const [rui, black, white, purple] = await withBelts('black', 'black', 'white', 'purple');
    await bodyOf(challenge(rui, black));
    await setRank(rui, 'blue');

    const until = '2027-04-06T15:00:00.000Z';
    const held = { code: 'belt_recently_lowered', earlierBelt: 'black', until };
    expect(await reasons(rui, white)).toEqual([{ ...held, loweredParty: 'challenger' }]);
    expect(await reasons(white, rui)).toEqual([{ ...held, loweredParty: 'opponent' }]);
    expect(await codes(purple, rui)).toEqual([]);
    expect((await challenge(rui, white)).body.error.reasons).toEqual(await reasons(rui, white));
    expect((await invite(rui, white)).status).toBe(201);
    expect(await profile(white, rui)).toMatchObject({ heldBelt: 'black', heldUntil: until });

    await setRank(rui, 'blue', 2);
    await setRank(rui, 'blue', 0);
    await setRank(rui, 'purple');
    const [before, lowering] = await journey(rui, white);
    expect(lowering).toMatchObject({ belt: 'blue', loweredFrom: 'black', heldUntil: until });
    for (const { id } of [before, lowering])
      expect(await errorCode(rui.delete(`/promotions/${id}`))).toBe('step_is_held');
    expect(await errorCode(rui.patch(`/promotions/${lowering.id}`, { date: '2027-01-06' }))).toBe('step_is_held');

    await passDays(89, [rui, white, purple]);
    expect(await codes(rui, purple)).toEqual(['belt_recently_lowered']);
    await passDays(1, []);
    expect(await codes(rui, purple)).toEqual([]);
    expect(await profile(white, rui)).toMatchObject({ heldBelt: null, heldUntil: null });
    expect((await rui.delete(`/promotions/${lowering.id}`)).status).toBe(204);
  });

  test('a challenge that was only received proves nothing, and one that was accepted does', async () => {
    const [sender, idle, keen] = await withBelts('brown', 'brown', 'brown');
    await bodyOf(challenge(sender, idle));
    await bodyOf(keen.post(`/challenges/${(await bodyOf(challenge(sender, keen))).id}/accept`));
    expect([(await setRank(idle, 'white')).heldBelt, (await setRank(keen, 'white')).heldBelt]).toEqual([null, 'brown']);
  });

  test('going back up after a challenge makes a correction a lowering, and cancels what then fails', async () => {
    const [rui, white, brown] = await withBelts('black', 'white', 'brown');
    await setRank(rui, 'black', 2);
    await setRank(rui, 'blue');
    expect(await steps(rui)).toEqual(['blue 0 2027-01-06']);
    const [unfair, fair] = [await bodyOf(challenge(rui, white)), await bodyOf(challenge(rui, brown))];
    await bodyOf(white.post(`/challenges/${unfair.id}/accept`));

    await setRank(rui, 'purple');
    await setRank(rui, 'black');
    const shown = await journey(rui, white);
    expect(shown.map(({ belt, loweredFrom }) => [belt, loweredFrom])).toEqual([
      ['black', null],
      ['black', null],
      ['blue', 'black'],
      ['black', null],
    ]);
    for (const { id } of shown.slice(1)) expect((await rui.delete(`/promotions/${id}`)).status).toBe(403);
    const statuses = await Promise.all([unfair, fair].map(({ id }) => bodyOf(rui.get(`/challenges/${id}`))));
    expect(statuses.map(({ status }) => status)).toEqual(['cancelled', 'pending']);
    await setRank(rui, 'blue');
    expect(await codes(rui, white)).toEqual(['belt_recently_lowered']);
  });
});

describe('the journey', () => {
  test('a mistaken belt, up or down, leaves no step and costs no date', async () => {
    const rita = await server.athlete({ belt: 'purple', stripes: 1 });
    await bodyOf(rita.post('/promotions', { belt: 'blue', stripes: 0, date: '2020-03-01' }));
    await bodyOf(rita.patch(`/promotions/${(await journey(rita))[1].id}`, { date: '2024-05-01' }));
    const truth = await journey(rita);

    for (const mistakes of [['brown'], ['white'], ['blue', 'white'], ['black', 'brown']]) {
      for (const belt of mistakes) await setRank(rita, belt);
      await setRank(rita, 'purple', 1);
      expect(await journey(rita), mistakes.join()).toEqual(truth);
    }

    await passDays(20, [rita]);
    await setRank(rita, 'brown');
    expect((await steps(rita)).at(-1)).toBe('brown 0 2027-01-26');
  });

  test('time at a belt is given only where both of its ends are known', async () => {
    const veteran = await server.athlete({ belt: 'black' });
    const months = async () => beltPeriods(await journey(veteran), '2027-01-06').map((period) => period.months);
    const [joined] = await journey(veteran);
    expect([joined.isJoinedAs, await months()]).toEqual([true, [null]]);
    await bodyOf(veteran.post('/promotions', { belt: 'white', stripes: 0, date: '2010-01-06' }));
    await bodyOf(veteran.patch(`/promotions/${joined.id}`, { date: '2021-01-06' }));
    expect(await months()).toEqual([null, 72]);
    await bodyOf(veteran.post('/promotions', { belt: 'brown', stripes: 0, date: '2019-01-06' }));
    expect(await months()).toEqual([null, 24, 72]);
  });

  test('a change made offline keeps its day, between the last step and today', async () => {
    const rita = await server.athlete();
    await passDays(10, [rita]);
    await setRank(rita, 'white', 1, { changedOn: '2027-01-09' });
    await setRank(rita, 'white', 2, { changedOn: '2020-01-01' });
    await setRank(rita, 'white', 3, { changedOn: '2030-01-01' });
    expect((await steps(rita)).slice(1)).toEqual(['white 1 2027-01-09', 'white 2 2027-01-09', 'white 3 2027-01-16']);
  });
});

describe('a coach’s word', () => {
  const confirm = (gym, coach, { memberId }, query = '') =>
    coach.post(`${gym.path}/members/${memberId}/confirm-belt${query}`);

  test('confirming needs a higher belt, opens “confirmed only”, and ends with the colour', async () => {
    const gym = await openAcademy();
    const [coach, blue, purple] = [
      await member(gym, { belt: 'purple', displayName: 'Carla Dias' }, 'coach'),
      await member(gym, { belt: 'blue' }),
      await member(gym, { belt: 'purple' }),
    ];
    const [picky, closed] = await Promise.all(
      ['confirmed', 'nobody'].map((each) => server.athlete({ acceptsChallenges: each })),
    );
    expect([await codes(blue, picky), await codes(purple, closed), await codes(closed, closed)]).toEqual([
      ['belt_not_confirmed'],
      ['belt_too_far_below', 'not_taking_challenges'],
      ['self'],
    ]);
    expect([(await challenge(blue, picky)).status, (await invite(blue, closed)).status]).toEqual([422, 201]);

    expect(await errorCode(confirm(gym, coach, purple))).toBe('belt_not_higher');
    expect(await errorCode(confirm(gym, coach, coach))).toBe('own_belt');
    expect(await errorCode(confirm(gym, purple, blue))).toBe('not_found');
    expect(await errorCode(confirm(gym, coach, blue, '?belt=white'))).toBe('belt_changed');
    await bodyOf(confirm(gym, coach, { memberId: blue.id }));
    const confirmedBy = {
      coachId: coach.id,
      coachName: 'Carla Dias',
      academyName: 'Heron Jiu-Jitsu',
      date: '2027-01-06',
    };
    expect(await profile(picky, blue)).toMatchObject({ beltConfirmed: true, confirmedBy });
    expect((await bodyOf(blue.get('/notifications'))).items[0].kind).toBe('belt_confirmed');
    expect((await challenge(blue, picky)).status).toBe(201);

    await bodyOf(coach.put(`/blocks/${picky.id}`));
    expect(await profile(picky, blue)).toMatchObject({ beltConfirmed: true, confirmedBy: null });
    await bodyOf(coach.delete('/me'));
    expect(await setRank(blue, 'blue', 1)).toMatchObject({ beltConfirmed: true, confirmedBy: null });
    expect((await setRank(blue, 'purple')).beltConfirmed).toBe(false);

    await bodyOf(confirm(gym, gym.owner, purple));
    await bodyOf(purple.delete('/me/belt-confirmation'));
    expect((await me(purple)).beltConfirmed).toBe(false);
    expect((await setRank(purple, 'white')).heldBelt).toBe('purple');
  });

  test('a class is promoted at once, and each athlete’s profile follows when they accept', async () => {
    const gym = await openAcademy();
    const [adult, shy, teen] = [await member(gym), await member(gym), await member(gym, { birthDate: '2010-06-01' })];
    const child = await bodyOf(gym.owner.post(`${gym.path}/members`, { name: 'Luna Reis', belt: 'grey' }));
    const promote = (...promotions) => gym.owner.post(`${gym.path}/promotions`, { promotions });
    const toBlue = ({ memberId }) => ({ memberId, belt: 'blue', stripes: 0 });
    const recordBelt = async (memberId) => (await bodyOf(gym.owner.get(`${gym.path}/members/${memberId}`))).belt;
    const offersOf = async (athlete) => (await bodyOf(athlete.get('/promotion-offers'))).items;

    expect(await errorCode(confirm(gym, gym.owner, { memberId: child.id }))).toBe('member_has_no_account');
    expect(await errorCode(promote(toBlue(adult), { memberId: child.id, belt: 'white', stripes: 4 }))).toBe(
      'not_a_promotion',
    );
    expect(await recordBelt(adult.memberId)).toBe('white');
    await bodyOf(promote(...[adult, shy, teen].map(toBlue), { memberId: child.id, belt: 'yellow_white', stripes: 0 }));
    expect([await recordBelt(child.id), await recordBelt(adult.memberId), (await me(adult)).belt]).toEqual([
      'yellow_white',
      'blue',
      'white',
    ]);
    expect((await bodyOf(adult.get('/notifications'))).items[0].kind).toBe('promotion_offered');

    await passDays(3, [adult]);
    for (const athlete of [adult, teen])
      await bodyOf(athlete.post(`/promotion-offers/${(await offersOf(athlete))[0].id}/accept`));
    await bodyOf(shy.post(`/promotion-offers/${(await offersOf(shy))[0].id}/decline`));
    expect([await offersOf(adult), await offersOf(shy), (await me(shy)).belt]).toEqual([[], [], 'white']);
    expect(await profile(shy, adult)).toMatchObject({ belt: 'blue', beltConfirmed: true });
    expect((await journey(adult, shy)).at(-1)).toMatchObject({
      date: '2027-01-06',
      promotedBy: { coachId: gym.owner.id },
    });

    // Only the child is told their own coach and academy.
    expect(await profile(shy, teen)).toMatchObject({ beltConfirmed: true, confirmedBy: null });
    expect((await journey(teen, shy)).at(-1).promotedBy).toBeNull();
    expect((await journey(teen)).at(-1).promotedBy.academyName).toBe('Heron Jiu-Jitsu');

    await bodyOf(promote({ ...toBlue(shy), stripes: 1 }));
    const [outgrown] = await offersOf(shy);
    await setRank(shy, 'purple');
    expect((await shy.post(`/promotion-offers/${outgrown.id}/accept`)).status).toBe(404);
  });
});

test('a ranking counts one win and one Oss a month from each person, and can be narrowed to a belt', async () => {
  const people = ['white', 'white', 'blue', 'blue'].map((belt) => server.athlete({ belt, region: CITIES.munich }));
  const [farmer, sock, honest, rival] = await Promise.all(people);
  const scores = async (query) =>
    (await bodyOf(rival.get(`/rankings?${query}`))).items.map(({ id, score }) => [id, score]);
  const winWithOss = async (winner, loser) => bodyOf(rate(loser, await beat(winner, loser), { oss: true }));
  for (const loser of [sock, sock, sock]) await winWithOss(farmer, loser);
  for (const loser of [sock, rival]) await winWithOss(honest, loser);

  const ranked = [
    [honest.id, 2],
    [farmer.id, 1],
  ];
  expect([await scores('by=wins'), await scores('by=oss')]).toEqual([ranked, ranked]);
  expect(await scores('by=wins&belt=white')).toEqual([[farmer.id, 1]]);
  expect(await me(farmer)).toMatchObject({ wins: 3, beatenCount: 1, opponentCount: 1, ossCount: 3, ossGiverCount: 1 });
  expect(await bodyOf(rival.get(`/users/${farmer.id}/skills`))).toMatchObject({ ratingCount: 3, raterCount: 1 });

  server.clock.set('2027-01-31T22:30:00Z');
  await winWithOss(farmer, sock);
  await bodyOf(sock.delete('/me'));
  await setRank(farmer, 'blue');
  expect(await scores('by=wins&belt=blue')).toEqual([
    [honest.id, 2],
    [farmer.id, 2],
  ]);
  expect(await me(farmer)).toMatchObject({ wins: 4, beatenCount: 1, ossCount: 0 });
});

/** The rules for one athlete's belt, written out apart from the product's own. Belts are ranks from 0 to 4. */
function modelAthlete(belt) {
  const model = { belt, proven: -1, hold: null, corrections: [] };
  const hold = (held, until, now) => {
    const earlier = model.hold?.until > now ? model.hold : { belt: 0, until: 0 };
    model.hold = { belt: Math.max(held, earlier.belt), until: Math.max(until, earlier.until) };
  };
  return Object.assign(model, {
    beltsAt: (now) => [model.belt, ...(model.hold?.until > now ? [model.hold.belt] : [])],
    enterChallenge() {
      model.proven = Math.max(model.proven, model.belt);
      for (const correction of model.corrections) correction.isUsed ||= model.belt < correction.belt;
    },
    /** Gives true if a correction has just become a lowering. */
    change(to, now) {
      const from = model.belt;
      model.belt = to;
      const until = now + 90 * DAY_MS;
      if (to < from && to < model.proven) hold(model.proven, until, now);
      else if (to < from) model.corrections.push({ belt: from, until, isUsed: false });
      const regained = model.corrections.filter((each) => each.belt > from && each.belt <= to);
      model.corrections = model.corrections.filter((each) => !regained.includes(each));
      const [dodged] = regained.filter((each) => each.isUsed && each.until > now).sort((a, b) => b.belt - a.belt);
      if (!dodged) return false;
      hold(dodged.belt, dodged.until, now);
      model.proven = Math.max(model.proven, dodged.belt);
      return true;
    },
  });
}

test('under random belt changes, challenges, blocks and time, no held belt is dodged and records equal a recount', async () => {
  const ACTIONS = { belt: 7, send: 8, accept: 7, result: 5, hour: 2, days: 2, block: 1, join: 1 };
  const actions = fc.oneof(
    ...Object.entries(ACTIONS).map(([name, weight]) => ({ weight, arbitrary: fc.constant(name) })),
  );
  const moves = fc.sample(fc.tuple(actions, fc.noBias(fc.nat(999)), fc.noBias(fc.nat(999))), {
    seed: 18,
    numRuns: 400,
  });
  const newPerson = async (belt) => ({
    ...(await server.athlete({ belt: BELTS[belt], region: CITIES.tokyo })),
    model: modelAthlete(belt),
  });
  const everyone = await Promise.all([4, 1, 0, 2].map(newPerson));
  const challenges = [];
  const seen = { refusedByHold: 0, loweredAfterAll: 0 };
  const now = () => server.clock.now().getTime();
  const passes = (own, theirs) => own.every((a) => theirs.every((b) => !expectedReason(BELTS[a], BELTS[b])));
  const isAllowed = ([from, to]) => passes(from.model.beltsAt(now()), to.model.beltsAt(now()));
  const read = ({ id, parties }) => bodyOf(parties[0].get(`/challenges/${id}`));

  for (const [action, x, y] of moves) {
    const people = everyone.slice(-4);
    const [actor, other] = [people[x % 4], people[(x + 1 + (y % 3)) % 4]];
    const unstarted = challenges.filter((each) => each.start > now() && !each.isOff);
    if (action === 'hour') server.clock.advance(HOUR);
    else if (action === 'days') await passDays(25, everyone);
    else if (action === 'join') everyone.push(await newPerson(2 + (y % 3)));
    else if (action === 'block') {
      await bodyOf(actor.put(`/blocks/${other.id}`));
      await bodyOf(actor.delete(`/blocks/${other.id}`));
      for (const each of unstarted) each.isOff = each.parties.includes(actor) && each.parties.includes(other);
    } else if (action === 'belt') {
      const { heldBelt } = await setRank(actor, BELTS[y % 5], x % 3);
      const isAfterAll = actor.model.change(y % 5, now());
      const own = actor.model.beltsAt(now());
      expect(heldBelt).toBe(BELTS[own[1]] ?? null);
      seen.loweredAfterAll += isAfterAll;
      for (const each of unstarted.filter(({ parties }) => isAfterAll && parties.includes(actor))) {
        each.isOff = !passes(...each.parties.map((party, side) => (party === actor ? own : [each.belts[side]])));
        expect((await read(each)).status === 'cancelled').toBe(each.isOff);
      }
    } else if (action === 'send') {
      const parties = [actor, other];
      const { status, body } = await challenge(actor, other, { startAt: inHours(1 - challenges.length / HOUR) });
      expect(status).toBe(isAllowed(parties) ? 201 : 422);
      const asked = server.db.selectFrom('athletes').select('id').where('id', '=', other.id);
      expect(await asked.where(mayBeChallengedBy(await me(actor), server.clock.now())).execute()).toHaveLength(
        status === 201 ? 1 : 0,
      );
      seen.refusedByHold += body.error?.reasons[0].code === 'belt_recently_lowered';
      if (status !== 201) continue;
      actor.model.enterChallenge();
      challenges.push({
        id: body.id,
        parties,
        belts: parties.map(({ model }) => model.belt),
        start: Date.parse(body.startAt),
      });
    } else if (action === 'accept') {
      const chosen = unstarted.find(({ isAccepted }) => !isAccepted);
      if (!chosen) continue;
      const { id, parties } = chosen;
      const { status } = await parties[1].post(`/challenges/${id}/accept`);
      expect(status).toBe(isAllowed(parties) ? 200 : 422);
      if (status !== 200) continue;
      parties[1].model.enterChallenge();
      Object.assign(chosen, { isAccepted: true, belts: parties.map(({ model }) => model.belt) });
    } else {
      const chosen = unstarted.find(({ isAccepted }) => isAccepted);
      if (!chosen) continue;
      server.clock.advance(HOUR);
      for (const each of [chosen, ...unstarted.filter((rest) => rest !== chosen && rest.isAccepted)]) {
        each.winner = [...each.parties, null][y % 3];
        each.month = server.clock.now().toISOString().slice(0, 7);
        for (const party of each.parties) await bodyOf(giveResult(party, each.id, each.winner));
      }
    }
  }

  const { items: ranking } = await bodyOf(everyone[0].get('/rankings?by=wins'));
  for (const person of everyone) {
    const fought = challenges.filter(({ parties, month }) => month && parties.includes(person));
    const won = fought.filter(({ winner }) => winner === person);
    const draws = fought.filter(({ winner }) => winner === null).length;
    const opponentIn = ({ parties }) => parties.find((party) => party !== person).id;
    expect(await me(person)).toMatchObject({
      wins: won.length,
      losses: fought.length - won.length - draws,
      draws,
      beatenCount: new Set(won.map(opponentIn)).size,
      opponentCount: new Set(fought.map(opponentIn)).size,
    });
    const score = new Set(won.map((each) => opponentIn(each) + each.month)).size;
    expect(ranking.find(({ id }) => id === person.id)?.score ?? 0).toBe(score);
    expect((await journey(person)).at(-1)).toMatchObject({ belt: BELTS[person.model.belt], isCurrent: true });
  }
  expect(Math.min(seen.refusedByHold, seen.loweredAfterAll, ranking.length), JSON.stringify(seen)).toBeGreaterThan(1);
}, 120_000);
