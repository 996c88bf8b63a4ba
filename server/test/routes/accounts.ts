import { newId } from '../../src/db/ids';
import { photoForm } from '../support/photo';
import { forAnyone, forPublic, forUnblocked } from './example';
import { CITY, GYM, made, PERSON, PRIVATE_TEXT } from './scene';

export const aboutSomeone = ({ lookedAt }) => ({ params: { id: lookedAt.id } });
const byNewcomer = async (scene) => ({ by: await scene.newcomer() });

export const ACCOUNT_EXAMPLES = {
  'GET /health': forPublic(),
  'GET /openapi.json': forPublic(),
  'GET /operator': forPublic(),
  'POST /auth/code': forPublic(() => ({
    body: { email: `${newId()}@example.com` },
    headers: { 'x-forwarded-for': newId() },
  })),
  'POST /auth/verify': forPublic(async (scene) => {
    const email = `${newId()}@example.com`;
    return { body: { email, code: await scene.mailedCode(email) } };
  }),
  'POST /auth/sign-out': forAnyone(byNewcomer),

  'GET /me': forAnyone(),
  'PUT /me': forAnyone(async (scene) => ({ by: await scene.newcomer(null), body: { ...PERSON, location: GYM } })),
  'PATCH /me': forAnyone(() => ({ body: { weightKg: 71.5, location: { lat: -23.5, lng: -46.6 } } })),
  'GET /me/export': forAnyone(),
  'DELETE /me': forAnyone(byNewcomer),
  'GET /users/{id}': forUnblocked(aboutSomeone),

  'POST /photos': forAnyone(async () => ({ body: await photoForm() })),
  'GET /photos/{id}': forPublic(async (scene) => ({ params: { id: await scene.once('photo', scene.uploadPhoto) } })),

  'GET /regions': forAnyone(() => ({ query: { q: 'sao pa' } })),
  'GET /regions/{id}': forAnyone(() => ({ params: { id: CITY } })),
  'GET /search': forAnyone(() => ({ query: { q: 'zuleika', region: 'BR' } })),

  'GET /blocks': forAnyone(),
  'PUT /blocks/{userId}': forAnyone(async (scene) => ({ params: { userId: (await scene.newcomer()).id } })),
  'DELETE /blocks/{userId}': forAnyone(async (scene) => {
    const { id } = await scene.newcomer();
    await made(scene.owner.put(`/blocks/${id}`));
    return { params: { userId: id } };
  }),
  'POST /reports': forAnyone(({ partner }) => ({ body: { targetId: partner.id, reason: PRIVATE_TEXT } })),

  'GET /notifications': forAnyone(),
  'GET /notifications/unread': forAnyone(),
  'POST /notifications/read': forAnyone(() => ({ body: { upTo: 1_000_000 } })),
  'GET /notifications/switches': forAnyone(),
  'PATCH /notifications/switches': forAnyone(() => ({ body: { messages: true } })),
};
