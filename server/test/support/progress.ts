import { HOUR_MS } from '@jiu-jitsu/domain/calendar';
import { bySkill } from '@jiu-jitsu/domain/ratings';
import { expect } from 'vitest';

export async function bodyOf(request) {
  const { status, body } = await request;
  expect(status, JSON.stringify(body)).toBeLessThan(300);
  return body;
}

export const logSession = (athlete, date, fields = {}) =>
  athlete.post('/training-sessions', { date, durationMin: 60, type: 'class', notes: '', ...fields });

export const rate = (athlete, source, { oss = false, ...scores } = {}) =>
  athlete.post('/ratings', { ...source, oss, scores: { ...bySkill(() => 5), ...scores } });

/** Meetups made through the API. Each that completes moves the server's clock on by two hours. */
export function meetupsOn(server) {
  async function accepted(sourceType, from, to, terms) {
    const { id } = await bodyOf(
      from.post(`/${sourceType}s`, {
        place: { lat: -23.55, lng: -46.63, label: 'The mat' },
        startAt: new Date(server.clock.now().getTime() + HOUR_MS).toISOString(),
        price: 0,
        currency: 'BRL',
        ...terms,
      }),
    );
    await bodyOf(to.post(`/${sourceType}s/${id}/accept`, {}));
    return { sourceType, sourceId: id };
  }
  const acceptedInvite = (from, to) => accepted('invite', from, to, { toId: to.id, durationMin: 45, note: '' });

  return {
    acceptedInvite,
    async trained(from, to) {
      const source = await acceptedInvite(from, to);
      server.clock.advance(2 * HOUR_MS);
      return source;
    },
    async beat(winner, loser) {
      const rules = { timeLimitMin: 5, attire: 'gi', format: 'points' };
      const source = await accepted('challenge', winner, loser, { opponentId: loser.id, rules });
      server.clock.advance(2 * HOUR_MS);
      for (const [party, method] of [
        [winner, 'submission'],
        [loser, 'points'],
      ]) {
        await bodyOf(party.put(`/challenges/${source.sourceId}/result`, { winnerId: winner.id, method }));
      }
      return source;
    },
  };
}
