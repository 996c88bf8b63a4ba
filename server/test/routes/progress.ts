import { aboutSomeone } from './accounts';
import { forAnyone, forOwner, forUnblocked } from './example';
import { PRIVATE_TEXT } from './scene';

const SESSION = { date: '2020-01-06', durationMin: 60, type: 'class', notes: PRIVATE_TEXT };
const FIGHT = { opponentName: 'A visitor', date: '2020-01-06', result: 'win', method: 'points' };

const kept = (path, record) => async (scene) => ({
  params: { id: await scene.once(path, () => scene.create(path, record)) },
});
const changed = (path, record, body) => async (scene) => ({ ...(await kept(path, record)(scene)), body });
const fresh = (path, record) => async (scene) => ({ params: { id: await scene.create(path, record) } });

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

  'GET /users/{id}/activity': forUnblocked(aboutSomeone),
  'GET /users/{id}/skills': forUnblocked(aboutSomeone),
  'GET /users/{id}/fights': forUnblocked(aboutSomeone),
  'GET /rankings': forAnyone(() => ({ query: { region: 'BR', by: 'oss' } })),
};
