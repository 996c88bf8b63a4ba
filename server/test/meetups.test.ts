import { eligibility } from '@jiu-jitsu/domain/challengeRule';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { BELTS, expectedReason, giveResult, HOUR, meetupHelpers, recordOf } from './support/meetups';
import { serverForTests } from './support/testServer';

const server = serverForTests();
const { challenge, invite, foughtChallenge, inHours } = meetupHelpers(server);
const MINOR = { birthDate: '2012-03-01' };

const pair = (one = {}, other = {}) => Promise.all([server.athlete(one), server.athlete(other)]);
const codes = ({ body }) => (body.error?.reasons ?? body.reasons).map(({ code }) => code);
const inbox = async (athlete, tab) => (await athlete.get(`/inbox?tab=${tab}`)).body.items.map(({ id }) => id);
const alerts = async (athlete) => (await athlete.get('/notifications')).body.items.map(({ kind }) => kind);
const statusOf = async (athlete, path) => (await athlete.get(path)).body.status;

describe('the rule', () => {
  test('all 25 pairings, through the function, the eligibility route and sending', async () => {
    const opponents = await Promise.all(BELTS.map((belt) => server.athlete({ belt })));
    for (const belt of BELTS) {
      const challenger = await server.athlete({ belt });
      for (const opponent of opponents) {
        const reason = expectedReason(belt, opponent.profile.belt);
        const verdict = eligibility(challenger.profile, opponent.profile, server.clock.now());
        expect(verdict).toMatchObject({ allowed: !reason, reasons: reason ? [{ code: reason }] : [] });
        expect((await challenger.get(`/users/${opponent.id}/eligibility`)).body).toEqual(verdict);
        const sent = await challenge(challenger, opponent);
        expect([sent.status, sent.body.error?.reasons ?? []]).toEqual([reason ? 422 : 201, verdict.reasons]);
        expect((await invite(challenger, opponent)).status).toBe(201);
      }
    }
  });

  test('a belt reason carries its offers', () => {
    const reason = (one, other) => eligibility({ id: 'a', belt: one }, { id: 'b', belt: other }).reasons[0];
    expect(reason('white', 'black')).toMatchObject({
      unlockedAtBelt: 'blue',
      allowedBelts: ['white', 'blue', 'purple'],
    });
    expect(reason('black', 'blue')).toMatchObject({ opponentMayChallenge: true });
    expect(reason('brown', 'white')).toMatchObject({ opponentMayChallenge: false });
  });

  test('every reason that applies comes, in order', async () => {
    const [minor, black] = await pair(MINOR, { belt: 'black' });
    const terms = { price: 10, prize: 'A gi', startAt: inHours(0) };
    const shared = ['price_needs_instructor', 'academy_required', 'start_in_past'];
    expect(codes(await challenge(minor, black, terms))).toEqual([
      'belt_too_far_above',
      'price_under_18',
      'prize_under_18',
      ...shared,
    ]);
    expect(codes(await invite(minor, black, terms))).toEqual(['price_under_18', ...shared]);
    expect(codes(await challenge(black, black))).toEqual(['self']);
    expect(codes(await invite(black, black))).toEqual(['self']);
  });

  test('instructors and black belts set prices, and a prize holds 140 emoji', async () => {
    const [teacher, student] = await pair({ isInstructor: true });
    expect((await invite(teacher, student, { price: 49.9 })).body).toMatchObject({ price: 49.9, fromInstructor: true });
    expect((await invite(student, teacher)).body.fromInstructor).toBe(false);
    for (const price of [-1, 100_000, 1.255])
      expect((await invite(teacher, student, { price })).body.error.fields).toHaveProperty('price');
    const prize = '👨‍👩‍👧'.repeat(140);
    expect((await challenge(student, teacher, { prize })).body.prize).toBe(prize);
    expect((await challenge(student, teacher, { prize: `${prize}🥋` })).body.error.fields).toEqual({
      prize: { code: 'too_long', limit: 140 },
    });
  });

  test('a belt change closes a pending challenge to both, and leaves an accepted one alone', async () => {
    const [rui, bia] = await pair({ belt: 'blue' });
    const [pending, accepted] = [(await challenge(rui, bia)).body.id, (await challenge(rui, bia)).body.id];
    await bia.post(`/challenges/${accepted}/accept`);
    await rui.patch('/me', { belt: 'purple' });
    for (const party of [rui, bia])
      expect(codes(await party.get(`/challenges/${pending}`))).toEqual(['belt_too_far_below']);
    expect(codes(await bia.post(`/challenges/${pending}/accept`))).toEqual(['belt_too_far_below']);
    expect((await bia.get(`/challenges/${accepted}`)).body).toMatchObject({ status: 'accepted', reasons: [] });
  });

  test('the 101st in a day is refused, and the inbox pages through the hundred', async () => {
    const [rui, bia] = await pair();
    await Promise.all(Array.from({ length: 100 }, (_, at) => (at % 2 ? invite : challenge)(rui, bia)));
    expect(await invite(rui, bia)).toMatchObject({ status: 429, body: { error: { values: { limit: 100 } } } });
    const ids = [];
    for (let cursor = ''; cursor !== null;) {
      const { body } = await bia.get(`/inbox?tab=incoming&cursor=${cursor}`);
      ids.push(...body.items.map(({ id }) => id));
      cursor = body.nextCursor;
    }
    expect([ids.length, new Set(ids).size]).toEqual([100, 100]);
    server.clock.advance(24 * HOUR);
    expect((await invite(rui, bia)).status).toBe(201);
  });
});

describe('the life of a meetup', () => {
  test('a third person can neither read nor move one, and a wrong move names its cause', async () => {
    const [[rui, bia], third] = [await pair(), await server.athlete()];
    const { id } = (await challenge(rui, bia)).body;
    const path = `/challenges/${id}`;
    const tries = [third.get(path), giveResult(third, id, third), bia.post(`/invites/${id}/accept`)];
    tries.push(...['accept', 'decline', 'cancel'].map((move) => third.post(`${path}/${move}`)));
    for (const { status } of await Promise.all(tries)) expect(status).toBe(404);
    expect((await rui.post(`${path}/accept`)).body.error.code).toBe('not_your_turn');
    expect((await bia.post(`${path}/cancel`)).body.error.code).toBe('decline_instead');
    expect((await giveResult(bia, id, bia)).body.error.code).toBe('is_pending');
    expect((await giveResult(rui, await foughtChallenge(rui, bia), third)).body.error.fields).toHaveProperty(
      'winnerId',
    );
  });

  test('a new time passes the turn, and an acceptance of the old time is refused', async () => {
    const [rui, bia] = await pair();
    const { id, startAt } = (await invite(rui, bia)).body;
    const path = `/invites/${id}`;
    await rui.post(`${path}/reschedule`, { startAt: inHours(2) });
    expect((await bia.post(`${path}/accept?startAt=${startAt}`)).body.error.code).toBe('time_changed');
    expect(codes(await bia.post(`${path}/reschedule`, { startAt: inHours(-1) }))).toEqual(['start_in_past']);
    expect((await bia.post(`${path}/reschedule`, { startAt: inHours(3) })).body).toMatchObject({
      status: 'pending',
      rescheduled: true,
    });
    expect([await inbox(rui, 'incoming'), await inbox(bia, 'outgoing')]).toEqual([[id], [id]]);
    expect((await rui.get('/inbox/awaiting')).body).toEqual({ answers: 1, results: 0 });
    await rui.post(`${path}/accept`);
    server.clock.advance(4 * HOUR - 1);
    expect([await statusOf(rui, path), await inbox(rui, 'upcoming')]).toEqual(['accepted', [id]]);
    server.clock.advance(1);
    expect([await statusOf(rui, path), await inbox(rui, 'past')]).toEqual(['completed', [id]]);
  });

  test('one result outlasts 72 hours with one reminder, and no result expires', async () => {
    const [rui, bia] = await pair();
    const [unanswered, answered] = [await foughtChallenge(rui, bia), await foughtChallenge(rui, bia)];
    await giveResult(rui, answered, rui, 'submission');
    for (let day = 0; day < 5; day++) {
      server.clock.advance(24 * HOUR);
      await server.sweep();
    }
    const reminders = async (party) => (await alerts(party)).filter((kind) => kind === 'challenge_result_reminder');
    expect([(await reminders(rui)).length, (await reminders(bia)).length]).toEqual([0, 1]);
    expect(await statusOf(bia, `/challenges/${unanswered}`)).toBe('expired');
    expect((await giveResult(bia, answered, rui, 'points')).body).toMatchObject({
      status: 'completed',
      winnerId: rui.id,
      resultByChallenger: { method: 'submission' },
      resultByOpponent: { method: 'points' },
    });
  });

  test('a block hides and cancels in silence, and keeps what time had already completed', async () => {
    const [rui, bia] = await pair();
    const trained = (await invite(rui, bia)).body.id;
    await bia.post(`/invites/${trained}/accept`);
    const pending = (await challenge(rui, bia, { startAt: inHours(9) })).body.id;
    server.clock.advance(2 * HOUR);
    await bia.put(`/blocks/${rui.id}`);
    const unknown = await challenge(rui, { id: 'nobody' });
    for (const reply of [await challenge(rui, bia), await rui.get(`/challenges/${pending}`)])
      expect(reply).toEqual(unknown);
    expect([await inbox(rui, 'outgoing'), await inbox(rui, 'past')]).toEqual([[], []]);
    await bia.delete(`/blocks/${rui.id}`);
    expect(await alerts(rui)).not.toContain('challenge_cancelled');
    expect([await statusOf(rui, `/challenges/${pending}`), await statusOf(rui, `/invites/${trained}`)]).toEqual([
      'cancelled',
      'completed',
    ]);
  });

  test('a deletion cancels what is open and erases what the athlete wrote', async () => {
    const [rui, bia] = await pair();
    const { id } = (await invite(rui, bia, { note: 'At my garage' })).body;
    await rui.delete('/me');
    expect((await bia.get(`/invites/${id}`)).body).toMatchObject({
      status: 'cancelled',
      other: null,
      place: null,
      note: '',
    });
    expect((await bia.post(`/invites/${id}/accept`)).body.error.code).toBe('is_cancelled');
  });
});

/** A second, plain statement of a challenge's life, for the server to be compared with. */
function modelStatus({ ended, isAccepted, start, claims: [one, other] }, now) {
  if (ended) return ended;
  if (!isAccepted) return now < start ? 'pending' : 'expired';
  if (now < start) return 'accepted';
  if (one !== undefined && other !== undefined) return one === other ? 'completed' : 'disputed';
  const hours = one === undefined && other === undefined ? 72 : 14 * 24;
  return now >= start + hours * HOUR ? 'expired' : 'awaiting_result';
}

test('under random moves, clock jumps and blocks, records equal the completed challenges', async () => {
  const ACTIONS = {
    send: 8,
    accept: 8,
    result: 16,
    decline: 1,
    cancel: 1,
    hour: 4,
    days: 1,
    sweep: 2,
    block: 1,
  };
  const actions = fc.oneof(
    ...Object.entries(ACTIONS).map(([name, weight]) => ({ weight, arbitrary: fc.constant(name) })),
  );
  const steps = fc.sample(fc.tuple(actions, fc.noBias(fc.nat(999)), fc.noBias(fc.nat(999))), { seed: 4, numRuns: 600 });
  const people = await Promise.all([0, 1, 2].map(() => server.athlete({ belt: 'blue' })));
  const challenges = [];
  const status = (each) => modelStatus(each, server.clock.now().getTime());
  const isOpen = (each) => ['pending', 'accepted', 'awaiting_result', 'disputed'].includes(status(each));

  for (const [action, x, y] of steps) {
    const [actor, other] = [people[x % 3], people[(x + 1 + (y % 2)) % 3]];
    const pool = x % 5 ? challenges.filter(isOpen) : challenges;
    const chosen = pool[x % pool.length];
    if (action === 'hour' || action === 'days') server.clock.advance(action === 'hour' ? HOUR : 71 * HOUR);
    else if (action === 'sweep') await server.sweep();
    else if (action === 'block') {
      await actor.put(`/blocks/${other.id}`);
      expect((await challenge(other, actor)).status).toBe(404);
      await actor.delete(`/blocks/${other.id}`);
      for (const each of challenges.filter((open) => ['pending', 'accepted'].includes(status(open))))
        if (each.parties.includes(actor) && each.parties.includes(other)) each.ended = 'cancelled';
    } else if (action === 'send') {
      const { status: code, body } = await challenge(actor, other);
      expect(code).toBe(201);
      if (code === 201)
        challenges.push({ id: body.id, parties: [actor, other], start: Date.parse(body.startAt), claims: [] });
    } else if (chosen) {
      const { id, parties } = chosen;
      const [side, before] = [action === 'accept' && y % 7 ? 1 : y % 2, status(chosen)];
      const winner = [parties[0], parties[0], parties[1], null][(y >> 1) % 4];
      const isAllowed = {
        accept: before === 'pending' && side === 1,
        decline: before === 'pending' && side === 1,
        cancel: before === 'accepted' || (before === 'pending' && side === 0),
        result: before === 'awaiting_result' || before === 'disputed',
      }[action];
      const reply = await (action === 'result'
        ? giveResult(parties[side], id, winner)
        : parties[side].post(`/challenges/${id}/${action}`));
      expect(isAllowed ? [200] : [403, 409, 422], `${action} on ${before}`).toContain(reply.status);
      if (isAllowed && action === 'accept') chosen.isAccepted = true;
      else if (isAllowed && action === 'result') chosen.claims[side] = winner;
      else if (isAllowed) chosen.ended = action === 'cancel' ? 'cancelled' : 'declined';
      expect(await statusOf(parties[side], `/challenges/${id}`)).toBe(status(chosen));

      const own = challenges.filter((each) => each.parties.includes(parties[side]));
      const winners = own.filter((each) => status(each) === 'completed').map(({ claims }) => claims[0]);
      const [wins, draws] = [parties[side], null].map((who) => winners.filter((each) => each === who).length);
      expect(await recordOf(parties[side])).toEqual([wins, winners.length - wins - draws, draws]);
      const isCurrent = (each) => isOpen(each) && server.clock.now().getTime() < each.start + 14 * 24 * HOUR;
      const upcoming = own.filter((each) => isCurrent(each) && status(each) !== 'pending').map((each) => each.id);
      expect((await inbox(parties[side], 'upcoming')).sort()).toEqual(upcoming.sort());
    }
  }
  expect(challenges.map(status)).toEqual(expect.arrayContaining(['completed', 'expired', 'cancelled', 'declined']));
}, 120_000);
