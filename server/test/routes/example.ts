// An example is one valid request to a route, with who else may make it. `make(scene)` gives
// `{ params?, query?, body?, by? }`, sent by the scene's owner unless `by` names someone else.

const example =
  (audience) =>
  (make = () => ({})) => ({ audience, make });

/** Needs no token. */
export const forPublic = example('public');
/** Any athlete may send it, and gets an answer of their own. */
export const forAnyone = example('anyone');
/** It names a person: strangers may send it, and the blocked get what an unknown id gets. */
export const forUnblocked = example('unblocked');
/** It names a private record: strangers and the blocked are refused. */
export const forOwner = example('owner');

export function pathOf(route, { params = {}, query = {} }) {
  const path = route
    .split(' ')[1]
    .replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(String(params[name]).toWellFormed()));
  const pairs = Object.entries(query).flatMap(([name, value]) => [value].flat().map((each) => [name, each]));
  return pairs.length ? `${path}?${new URLSearchParams(pairs)}` : path;
}

/** Sends `request` to a route such as `GET /users/{id}`. */
export function sendExample(client, route, request) {
  return client[route.split(' ')[0].toLowerCase()](pathOf(route, request), request.body, request.headers);
}

/** The operations of an OpenAPI document, by route. */
export function operationsOf({ paths }) {
  return Object.fromEntries(
    Object.entries(paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, operation]) => [
        `${method.toUpperCase()} ${path.replace('/api/v1', '')}`,
        operation,
      ]),
    ),
  );
}
