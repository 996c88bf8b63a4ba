import { expect, test } from 'vitest';

import { CITIES, PROFILE, serverForTests } from './support/testServer';

const server = serverForTests();

test('a new athlete has no profile until onboarding, then a white belt and no fights', async () => {
  const client = await server.signIn();
  expect((await client.get('/me')).body.error.code).toBe('onboarding_required');
  await client.put('/me', { ...PROFILE, displayName: '  <b>Rui</b>  ' });
  expect((await client.get('/me')).body).toMatchObject({
    displayName: '<b>Rui</b>',
    belt: 'white',
    wins: 0,
    locationVisibility: 'approximate',
    regionLabel: 'São Paulo, Brazil',
  });
});

test('others get the age, never the email, birth date or position', async () => {
  const [rita, rui] = [await server.athlete({ location: { lat: -23.51234, lng: -46.6 } }), await server.athlete()];
  const { body } = await rui.get(`/users/${rita.id}`);
  expect(body.age).toBe(31);
  expect(JSON.stringify(body)).not.toMatch(/example\.com|1995|23\.51/);
});

test.each([
  [{ weightKg: 29.9 }, { weightKg: { code: 'too_small', limit: 30 } }],
  [{ weightKg: 250.5 }, { weightKg: { code: 'too_large', limit: 250 } }],
  [{ weightKg: null }, { weightKg: { code: 'wrong_type' } }],
  [{ displayName: ' R ' }, { displayName: { code: 'too_short', limit: 2 } }],
  [{ displayName: 'Ru\0i' }, { displayName: { code: 'invalid_characters' } }],
  [{ birthDate: '2014-01-07' }, { birthDate: { code: 'too_young', limit: 13 } }],
  [{ birthDate: '2001-02-29' }, { birthDate: { code: 'invalid_date' } }],
  [{ region: 'BR' }, { region: { code: 'not_a_city' } }],
])('onboarding with %j is refused by field', async (change, fields) => {
  const { status, body } = await (await server.signIn()).put('/me', { ...PROFILE, ...change });
  expect([status, body.error.fields]).toEqual([422, fields]);
});

test('a birthday counts from midnight where the athlete lives', async () => {
  // The clock stands at 15:00 UTC on 6 January, which is the first minute of the 7th in Tokyo.
  const inCity = async (region, birthDate) => (await server.athlete({ region, birthDate })).profile;
  expect(await inCity(CITIES.tokyo, '2014-01-07')).toMatchObject({ age: 13 });
  expect(await inCity(CITIES.tokyo, '2009-01-07')).toMatchObject({ age: 18, isMinor: false });
  expect(await inCity(CITIES.munich, '2009-01-07')).toMatchObject({ age: 17, isMinor: true });
});

test('an athlete under 18 starts hidden, cannot be exact, and cannot correct their way past 18', async () => {
  const teen = await server.athlete({ birthDate: '2011-03-03' });
  expect(teen.profile.locationVisibility).toBe('hidden');
  expect((await teen.patch('/me', { locationVisibility: 'exact' })).status).toBe(422);
  expect((await teen.patch('/me', { birthDate: '2000-03-03' })).body.error.fields.birthDate.code).toBe('crosses_18');
  expect((await teen.put('/me', PROFILE)).status).toBe(422);
  expect((await teen.patch('/me', { birthDate: '2010-03-03' })).status).toBe(200);
  expect((await (await server.athlete()).get(`/users/${teen.id}`)).body).toMatchObject({ age: null, isMinor: true });
});

test('a repeated Idempotency-Key gets the first reply and changes nothing', async () => {
  const rita = await server.athlete();
  const key = { 'idempotency-key': 'one' };
  const first = await rita.patch('/me', { weightKg: 71 }, key);
  await rita.patch('/me', { weightKg: 72 });
  expect(await rita.patch('/me', { weightKg: 71 }, key)).toEqual(first);
  expect((await rita.get('/me')).body.weightKg).toBe(72);
  expect((await rita.patch('/me', { weightKg: 99 }, key)).body.error.code).toBe('idempotency_key_reused');
});

test('the OpenAPI document lists the routes', async () => {
  expect(Object.keys((await server.api.get('/openapi.json')).body.paths)).toContain('/api/v1/users/{id}');
});

test('the optional fields are kept through other edits, and the private ones go only to their owner', async () => {
  const fields = { alsoKnownAs: 'Coruja', bio: 'Half guard.', lessonRate: { amount: 80, currency: 'USD' } };
  const rita = await server.athlete({ ...fields, region: CITIES.newYork, isInstructor: true, womenTraining: true });
  const { body: own } = await rita.patch('/me', { stripes: 1 });
  expect(own).toMatchObject({ ...fields, weightUnit: 'lb', womenTraining: true, acceptsChallenges: 'anyone' });

  const rui = await server.athlete();
  const { body: seen } = await rui.get(`/users/${rita.id}`);
  expect(seen).toMatchObject(fields);
  expect(Object.keys(seen).filter((name) => /women|proven|weightUnit/i.test(name))).toEqual([]);
  expect((await rita.patch('/me', { isInstructor: false })).body.lessonRate).toBeNull();

  const refusal = async (athlete, changes) => Object.values((await athlete.patch('/me', changes)).body.error.fields);
  const teen = await server.athlete({ birthDate: '2011-03-03', isInstructor: true });
  expect(await refusal(rui, { lessonRate: fields.lessonRate })).toEqual([{ code: 'price_needs_instructor' }]);
  expect(await refusal(teen, { lessonRate: fields.lessonRate })).toEqual([{ code: 'price_under_18' }]);
  expect(await refusal(teen, { womenTraining: true })).toEqual([{ code: 'adults_only' }]);
  expect(await refusal(rui, { bio: 'a'.repeat(301) })).toEqual([{ code: 'too_long', limit: 300 }]);
});
