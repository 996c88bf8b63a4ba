import { aboutSomeone } from './accounts';
import { forAnyone, forOwner, forUnblocked } from './example';
import { PRIVATE_TEXT } from './scene';

const SESSION = { date: '2020-01-06', durationMin: 60, type: 'class', notes: PRIVATE_TEXT };
const FIGHT = { opponentName: 'A visitor', date: '2020-01-06', result: 'win', method: 'points' };
const PROMOTION = { belt: 'blue', stripes: 0, date: '2015-01-06' };

const kept = (path, record) => async (scene) => ({
  params: { id: await scene.once(path, () => scene.create(path, record)) },
});
const changed = (path, record, body) => async (scene) => ({ ...(await kept(path, record)(scene)), body });
const fresh = (path, record) => async (scene) => ({ params: { id: await scene.create(path, record) } });

/** A rank can be reached once, so each promotion needs an athlete of its own. */
async function promoted(scene) {
  const by = await scene.newcomer();
  return { by, params: { id: (await by.post('/promotions', PROMOTION)).body.id } };
}

export const PROGRESS_EXAMPLES = {
  'GET /training-sessions': forAnyone(async (scene) => ({
    ...(await kept('/training-sessions', SESSION)(scene)),
    params: {},
  })),
  'POST /training-sessions': forAnyone(() => ({ body: SESSION })),
  'GET /training-sessions/{id}': forOwner(kept('/training-sessions', SESSION)),
  'PATCH /training-sessions/{id}': forOwner(changed('/training-sessions', SESSION, { durationMin: 90 })),
  'DELETE /training-sessions/{id}': forOwner(fresh('/training-sessions', SESSION)),

  'POST /fights': forAnyone(() => ({ body: FIGHT })),
  'GET /fights/{id}': forOwner(kept('/fights', FIGHT)),
  'PATCH /fights/{id}': forOwner(changed('/fights', FIGHT, { result: 'draw' })),
  'DELETE /fights/{id}': forOwner(fresh('/fights', FIGHT)),

  'POST /promotions': forAnyone(async (scene) => ({ by: await scene.newcomer(), body: PROMOTION })),
  'PATCH /promotions/{id}': forOwner(async (scene) => ({ ...(await promoted(scene)), body: { date: '2016-01-06' } })),
  'DELETE /promotions/{id}': forOwner(promoted),

  'GET /users/{id}/activity': forUnblocked(aboutSomeone),
  'GET /users/{id}/skills': forUnblocked(aboutSomeone),
  'GET /users/{id}/fights': forUnblocked(aboutSomeone),
  'GET /users/{id}/promotions': forUnblocked(aboutSomeone),
  'GET /rankings': forAnyone(() => ({ query: { region: 'BR', by: 'oss' } })),
};
