import { expect } from 'vitest';

export const HOUR = 3_600_000;
export const BELTS = ['white', 'blue', 'purple', 'brown', 'black'];

const [YES, ABOVE, BELOW] = [null, 'belt_too_far_above', 'belt_too_far_below'];
/** Written out apart from the rule's own table. Rows challenge; columns are opponents, white to black. */
const EXPECTED = {
  white: [YES, YES, YES, ABOVE, ABOVE],
  blue: [YES, YES, YES, YES, YES],
  purple: [BELOW, YES, YES, YES, YES],
  brown: [BELOW, BELOW, YES, YES, YES],
  black: [BELOW, BELOW, BELOW, YES, YES],
};
export const expectedReason = (challenger, opponent) => EXPECTED[challenger][BELTS.indexOf(opponent)];

/** Sends invites and challenges that start in an hour, on `server`'s clock. */
export function meetupHelpers(server) {
  const inHours = (hours) => new Date(server.clock.now().getTime() + Math.round(hours * HOUR)).toISOString();
  // Each starts a millisecond before the last, since a second one for the same start is refused.
  let sent = 0;
  const terms = () => ({
    place: { lat: -23.55, lng: -46.63, label: 'Ibirapuera mats' },
    startAt: inHours(1 - sent++ / HOUR),
    price: 0,
    currency: 'BRL',
  });
  const rules = { timeLimitMin: 5, attire: 'gi', format: 'points' };
  const challenge = (from, to, more = {}) =>
    from.post('/challenges', { ...terms(), opponentId: to.id, rules, ...more });
  const invite = (from, to, more = {}) =>
    from.post('/invites', { ...terms(), toId: to.id, durationMin: 60, note: '', ...more });

  return {
    inHours,
    challenge,
    invite,
    /** Gives the id of a challenge that awaits its result. It moves the clock on by an hour. */
    async foughtChallenge(from, to) {
      const { id } = (await challenge(from, to)).body;
      expect((await to.post(`/challenges/${id}/accept`)).status).toBe(200);
      server.clock.advance(HOUR);
      return id;
    },
  };
}

export const giveResult = (party, id, winner, method = 'points') =>
  party.put(`/challenges/${id}/result`, { winnerId: winner?.id ?? null, method });

/** Wins, losses and draws. */
export async function recordOf(athlete) {
  const { wins, losses, draws } = (await athlete.get('/me')).body;
  return [wins, losses, draws];
}
