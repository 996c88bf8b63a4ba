import { aboutSomeone } from './accounts';
import { forAnyone, forOwner, forUnblocked } from './example';
import { CITY, GYM, made } from './scene';

const PROMOTION = { belt: 'blue', stripes: 0, date: '2015-01-06' };

/** A rank can be reached once, so each promotion needs an athlete of its own. */
async function promoted(scene) {
  const by = await scene.newcomer();
  return { by, params: { id: (await by.post('/promotions', PROMOTION)).body.id } };
}

/** A new white belt who is a member of an academy that a black belt owns. */
async function student(scene) {
  const coach = scene.owner.belt === 'black' ? scene.owner : await scene.once('coach', () => scene.newcomer());
  const academy = { name: 'Tatame Verde', description: '', location: GYM, region: CITY };
  const { id } = await scene.once('grading academy', () => made(coach.post('/academies', academy)));
  const athlete = await scene.newcomer({ belt: 'white' });
  await made(athlete.post(`/academies/${id}/join`));
  const member = await made(coach.post(`/academies/${id}/members`, { athleteId: athlete.id }));
  return { by: coach, athlete, params: { id, memberId: member.id } };
}

async function grading(scene) {
  const request = await student(scene);
  return { ...request, body: { promotions: [{ memberId: request.params.memberId, belt: 'blue', stripes: 0 }] } };
}

async function offered(scene) {
  const { by: coach, athlete, params, body } = await grading(scene);
  await made(coach.post(`/academies/${params.id}/promotions`, body));
  const { items } = await made(athlete.get('/promotion-offers'));
  return { by: athlete, params: { id: items[0].id } };
}

export const BELT_EXAMPLES = {
  'GET /users/{id}/promotions': forUnblocked(aboutSomeone),
  'POST /promotions': forAnyone(async (scene) => ({ by: await scene.newcomer(), body: PROMOTION })),
  'PATCH /promotions/{id}': forOwner(async (scene) => ({ ...(await promoted(scene)), body: { date: '2016-01-06' } })),
  'DELETE /promotions/{id}': forOwner(promoted),

  'GET /academies/{id}/members/{memberId}/belt': forOwner(student),
  'POST /academies/{id}/members/{memberId}/confirm-belt': forOwner(async (scene) => ({
    ...(await student(scene)),
    query: { belt: 'white' },
  })),
  'POST /academies/{id}/promotions': forOwner(grading),
  'GET /promotion-offers': forAnyone(),
  'POST /promotion-offers/{id}/accept': forOwner(offered),
  'POST /promotion-offers/{id}/decline': forOwner(offered),
  'DELETE /me/belt-confirmation': forAnyone(),
};
