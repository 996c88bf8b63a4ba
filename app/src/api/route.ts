import type { Routes } from '@/generated/routes';

/** A request as it is sent, and as a queued write stores it. */
export interface PlainRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  params?: object;
  data?: object;
}

declare const replyType: unique symbol;

/** A request that was checked against its route. Only `route()` makes one. */
export interface RouteRequest<Reply> extends PlainRequest {
  readonly [replyType]: Reply;
}

type RouteName = keyof Routes;

/** Where a name may be one of several routes, the input has to fit them all. */
type InputOf<Name extends RouteName> = {
  [Each in Name]: (input: Routes[Each]['input']) => void;
}[Name] extends (input: infer Input) => void
  ? Input
  : never;

type KeyOf<Union> = Union extends object ? keyof Union : never;
type FieldOf<Union, Key> = Union extends object ? (Key extends keyof Union ? Union[Key] : never) : never;

/** TypeScript refuses an unknown field only in a literal, and the server would drop it unseen. This refuses it anywhere. */
type NoExtraFields<Given, Wanted> = Given extends FormData
  ? Given
  : Given extends readonly (infer Item)[]
    ? readonly NoExtraFields<Item, FieldOf<Wanted, number>>[]
    : Given extends object
      ? { [Key in keyof Given]: Key extends KeyOf<Wanted> ? NoExtraFields<Given[Key], FieldOf<Wanted, Key>> : never }
      : Given;

/** A request to one of the server's routes, such as `route('GET /users/:id', { params: { id } })`. */
export function route<Name extends RouteName, Given extends InputOf<Name>>(
  name: Name,
  ...[input]: object extends InputOf<Name>
    ? [input?: Given & NoExtraFields<Given, InputOf<Name>>]
    : [input: Given & NoExtraFields<Given, InputOf<Name>>]
): RouteRequest<Routes[Name]['reply']> {
  const [method, path] = name.split(' ') as [PlainRequest['method'], string];
  const {
    params = {},
    query,
    body,
  } = (input ?? {}) as { params?: Record<string, string>; query?: object; body?: object };
  const url = path.replace(/:(\w+)/g, (_match, key: string) => encodeURIComponent(params[key] ?? ''));
  const request: PlainRequest = { method, url, ...(query && { params: query }), ...(body && { data: body }) };
  return request as RouteRequest<Routes[Name]['reply']>;
}
