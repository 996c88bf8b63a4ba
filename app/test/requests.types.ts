// The compiler is this file's test: `npm run types` fails if a line marked as an error is accepted.
import { send, type Dispatch } from '@/api/client';
import { defineRead, keepAll } from '@/api/defineRead';
import { defineWrite } from '@/api/defineWrite';
import { route } from '@/api/route';

const params = { id: 'a' };
const report = { targetId: 'a', reason: 'Spam' };
const misspelt = { notes: 'Guard', duration: 60 };
const moved = { location: { lat: 1, lng: 2, altitude: 3 } };

route('GET /me');
route('POST /reports', { body: report });
route('PATCH /training-sessions/:id', { params, body: { notes: 'Guard' } });

// @ts-expect-error No route has this path.
route('GET /user/:id', { params });
// @ts-expect-error The path has no such method.
route('PATCH /reports', { body: report });
// @ts-expect-error The path's parameter is missing.
route('GET /users/:id');
// @ts-expect-error The parameter has another name.
route('PUT /blocks/:userId', { params });
// @ts-expect-error The query has no such field.
route('GET /search', { query: { q: 'an', city: 'x' } });
// @ts-expect-error The value is not one of the choices.
route('GET /inbox', { query: { tab: 'archived' } });
// @ts-expect-error A required field is missing.
route('POST /reports', { body: { targetId: 'a' } });
// @ts-expect-error An optional field is misspelt, in a variable.
route('PATCH /training-sessions/:id', { params, body: misspelt });
// @ts-expect-error A spread brings an extra field.
route('POST /reports', { body: { ...report, ...misspelt } });
// @ts-expect-error A nested object has an extra field.
route('PATCH /me', { body: moved });
// @ts-expect-error The route takes no body.
route('DELETE /me', { body: report });

export async function readsTheReply(dispatch: Dispatch) {
  const { data } = await send(dispatch, route('GET /users/:id', { params }));
  // @ts-expect-error Another athlete's profile has no email.
  return [data?.displayName, data?.email];
}

// @ts-expect-error A read has to say what becomes of blocked people.
defineRead({ request: () => route('GET /deck'), tags: [] });
// @ts-expect-error No module declares this tag.
defineRead({ request: () => route('GET /me'), tags: ['Mee'], withoutBlocked: keepAll });
// @ts-expect-error An address has to come from `route()`.
defineRead({ request: () => ({ method: 'GET', url: '/me' }), tags: [], withoutBlocked: keepAll });
// @ts-expect-error A queued write has to say what it is about.
defineWrite({ kind: 'x', label: 'safety.report', request: () => route('DELETE /me'), invalidates: [] });
