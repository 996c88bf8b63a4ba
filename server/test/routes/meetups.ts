import { HOUR_MS } from '@jiu-jitsu/domain/calendar';
import { SKILLS } from '@jiu-jitsu/domain/ratings';

import { aboutSomeone } from './accounts';
import { forAnyone, forOwner, forPublic, forUnblocked } from './example';
import { GYM, made, PRIVATE_TEXT } from './scene';

// Each has a start of its own, since a duplicate is refused.
let sentCount = 0;
const terms = (scene) => ({
  place: { ...GYM, label: PRIVATE_TEXT },
  startAt: new Date(Date.parse(scene.inDays(2)) + sentCount++).toISOString(),
  price: 0,
  currency: 'BRL',
});
const invite = (scene) => ({ ...terms(scene), toId: scene.partner.id, durationMin: 60, note: PRIVATE_TEXT });
const challenge = (scene) => ({
  ...terms(scene),
  opponentId: scene.partner.id,
  rules: { timeLimitMin: 5, attire: 'gi', format: 'points' },
});
const INPUTS = { '/invites': invite, '/challenges': challenge };

const sent = (scene, path) => scene.create(path, INPUTS[path](scene));
const kept = (path) => async (scene) => ({ params: { id: await scene.once(path, () => sent(scene, path)) } });
const asSender = (path) => async (scene) => ({ params: { id: await sent(scene, path) } });
const asReceiver = (path) => async (scene) => ({ params: { id: await sent(scene, path) }, by: scene.partner });

/** Accepted, then moved to two hours ago. */
async function held(scene, path) {
  const id = await sent(scene, path);
  await made(scene.partner.post(`${path}/${id}/accept`));
  const startAt = new Date(scene.now().getTime() - 2 * HOUR_MS);
  await scene.db.updateTable('meetups').set({ startAt }).where('id', '=', id).execute();
  return id;
}

const SCORES = Object.fromEntries(SKILLS.map((skill) => [skill, 7]));

async function afterTraining(scene) {
  await scene.once('training', () => held(scene, '/invites'));
  return {};
}

const thread = (scene) =>
  scene.once('thread', async () => {
    const id = await sent(scene, '/invites');
    await made(scene.partner.post(`/threads/${id}/messages`, { body: PRIVATE_TEXT }));
    return { params: { id } };
  });

const answers = (path) => ({
  [`POST ${path}`]: forUnblocked((scene) => ({ body: INPUTS[path](scene) })),
  [`GET ${path}/{id}`]: forOwner(kept(path)),
  [`POST ${path}/{id}/accept`]: forOwner(asReceiver(path)),
  [`POST ${path}/{id}/decline`]: forOwner(asReceiver(path)),
  [`POST ${path}/{id}/cancel`]: forOwner(asSender(path)),
});

export const MEETUP_EXAMPLES = {
  'GET /inbox': forAnyone(async (scene) => {
    await kept('/invites')(scene);
    return { query: { tab: 'outgoing' } };
  }),
  'GET /inbox/awaiting': forAnyone(),
  'GET /users/{id}/eligibility': forUnblocked(aboutSomeone),
  ...answers('/invites'),
  ...answers('/challenges'),
  'POST /invites/{id}/reschedule': forOwner(async (scene) => ({
    ...(await asReceiver('/invites')(scene)),
    body: { startAt: scene.inDays(3 + sentCount) },
  })),
  'POST /invites/{id}/keep': forOwner(async (scene) => {
    const id = await sent(scene, '/invites');
    await made(scene.partner.post(`/invites/${id}/accept`));
    await made(scene.partner.post(`/invites/${id}/reschedule`, { startAt: scene.inDays(4 + sentCount) }));
    return { params: { id } };
  }),
  'GET /places/time-zone': forAnyone(() => ({ query: GYM })),
  'PUT /challenges/{id}/result': forOwner(async (scene) => ({
    params: { id: await held(scene, '/challenges') },
    body: { winnerId: scene.owner.id, method: 'points' },
  })),
  'GET /agenda': forAnyone(afterTraining),
  'POST /agenda/{id}/calendar': forOwner(async (scene) => ({ params: { id: await held(scene, '/invites') } })),
  'GET /me/calendar': forAnyone(),
  'POST /me/calendar': forAnyone(),
  'DELETE /me/calendar': forAnyone(),
  'GET /calendars/{token}/training.ics': forPublic(async (scene) => {
    const { url } = (await scene.owner.post('/me/calendar')).body;
    return { params: { token: url.split('/').at(-2) } };
  }),
  'GET /suggested-sessions': forAnyone(afterTraining),
  'GET /ratings/open': forAnyone(afterTraining),
  'POST /ratings': forOwner(async (scene) => ({
    body: { sourceType: 'invite', sourceId: await held(scene, '/invites'), scores: SCORES, oss: true },
  })),
  'GET /threads/{id}': forOwner(thread),
  'GET /threads/{id}/messages': forOwner(thread),
  'POST /threads/{id}/messages': forOwner(async (scene) => ({ ...(await thread(scene)), body: { body: 'Oss!' } })),
};
