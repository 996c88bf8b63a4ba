import { expect } from 'vitest';

import { findCity } from '../../src/regions/gazetteer';
import { CITIES } from './testServer';

export const GYM = { lat: -23.5614, lng: -46.6559 };
export const EVENING = { title: 'Fundamentals', weekday: 3, startTime: '19:00', durationMin: 60 };

const METRES_PER_DEGREE = (6_371_008.8 * Math.PI) / 180;
export const metresNorth = (metres) => ({ ...GYM, lat: GYM.lat + metres / METRES_PER_DEGREE });

export function academyHelpers(server) {
  return {
    /** An academy in São Paulo with a new owner. `path` is its address, in the API and in the app. */
    async openAcademy(details = {}) {
      const owner = await server.athlete({ displayName: 'Otávio Brandão', belt: 'black' });
      const location = details.region ? findCity(details.region).location : GYM;
      const academy = { name: 'Heron Jiu-Jitsu', description: '', location, region: CITIES.saoPaulo, ...details };
      const { status, body } = await owner.post('/academies', academy);
      expect(status, JSON.stringify(body)).toBe(201);
      return { id: body.id, path: `/academies/${body.id}`, owner };
    },

    /** Gives the new class's address. */
    async addClass({ path, owner }, details = {}) {
      const { status, body } = await owner.post(`${path}/classes`, { ...EVENING, instructorId: owner.id, ...details });
      expect(status, JSON.stringify(body)).toBe(201);
      return `/classes/${body.id}`;
    },

    async follower({ path }, profile = {}) {
      const athlete = await server.athlete(profile);
      await athlete.put(`${path}/follow`);
      return athlete;
    },

    /** An athlete who asked to join and was admitted. `memberId` is their record's. */
    async member({ path, owner }, profile = {}, role = 'student') {
      const athlete = await server.athlete(profile);
      await athlete.post(`${path}/join`);
      const { status, body } = await owner.post(`${path}/members`, { athleteId: athlete.id });
      expect(status, JSON.stringify(body)).toBe(201);
      if (role === 'coach') expect((await owner.patch(`${path}/members/${body.id}`, { role })).status).toBe(200);
      return { ...athlete, memberId: body.id };
    },
  };
}
