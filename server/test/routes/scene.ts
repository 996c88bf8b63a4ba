import { DAY_MS } from '@jiu-jitsu/domain/calendar';

import { sendCode } from '../../src/auth/codes';
import { startSession } from '../../src/auth/sessions';
import { newId } from '../../src/db/ids';
import { photoForm } from '../support/photo';
import { codeIn } from '../support/testServer';

/** Stands in every text that only its writer, or the two who meet, may read. */
export const PRIVATE_TEXT = 'for-our-eyes-only';
/** Stands in the details of a roster's record. */
export const ROSTER_TEXT = 'for-staff-only';
export const CITY = '3448439';
export const GYM = { lat: -23.56, lng: -46.65 };

export const PERSON = {
  displayName: 'Zuleika Quaresma',
  belt: 'black',
  stripes: 1,
  weightKg: 70,
  birthDate: '1991-07-23',
  style: 'both',
  region: CITY,
  location: { lat: -23.561937, lng: -46.657193 },
};

/** The body of a reply that must have succeeded. */
export async function made(request) {
  const { status, body } = await request;
  if (status >= 300) throw new Error(`Setting the scene gave ${status}: ${JSON.stringify(body)}`);
  return body;
}

/**
 * A new athlete, signed in without mail. `host` is the server under test or under the benchmark:
 * `{ services, now(), client(token) }`.
 */
export async function newcomer(host, profile = {}) {
  const context = { db: host.services.database.db, now: host.now() };
  const id = newId();
  const email = `${id}@example.com`;
  await context.db.insertInto('accounts').values({ id, email, language: 'en', createdAt: context.now }).execute();
  const client = { ...host.client(await startSession(context, id)), id, email };
  return profile ? { ...client, ...(await made(client.put('/me', { ...PERSON, ...profile }))) } : client;
}

/** An athlete, their training partner, and ways to make the records that requests name. */
export async function createScene(host, owner) {
  owner ??= await newcomer(host);
  const partner = await newcomer(host, { belt: owner.belt, displayName: 'Zuleika Xavante' });
  const { db } = host.services.database;
  const kept = new Map();

  return {
    owner,
    partner,
    /** Whose profile the examples read. */
    lookedAt: partner,
    db,
    now: host.now,
    inDays: (days) => new Date(host.now().getTime() + days * DAY_MS).toISOString(),
    newcomer: (profile) => newcomer(host, profile),

    /** Makes a record the first time only: for reads, and for what a limit allows few of. */
    once(name, make) {
      if (!kept.has(name)) kept.set(name, make());
      return kept.get(name);
    },

    /** Creates a record as the owner, and gives its id. */
    create: async (path, body) => (await made(owner.post(path, body))).id,
    uploadPhoto: async () => (await made(owner.post('/photos', await photoForm()))).id,

    async mailedCode(email) {
      let mailed;
      const services = { mailer: { send: async ({ text }) => void (mailed = codeIn(text)) } };
      await sendCode({ db, now: host.now(), services }, { email, address: newId(), language: 'en' });
      return mailed;
    },
  };
}
