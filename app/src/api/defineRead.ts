import type { ReadCall, Tag } from './baseApi';
import type { RouteRequest } from './route';

export type IsBlocked = (athleteId: string | null | undefined) => boolean;
export type BlockFilter<Reply> = (reply: Reply, isBlocked: IsBlocked) => Reply | null;

export interface Read<Arg, Reply> {
  id: number;
  /** For a paged list, its first page: `usePagedRead` adds the cursor. */
  request(arg: Arg): RouteRequest<Reply>;
  tags: readonly Tag[];
  /**
   * A reply that was read before a block, without the blocked person, or null if all of it is theirs.
   * A read under `/users/:id` is unavailable while that athlete is blocked, whatever this says.
   */
  withoutBlocked: BlockFilter<Reply>;
  /** Where the offline copy is kept, if not under the request's own address. */
  cacheAs?(arg: Arg): string;
  /** Dropped from memory as soon as no mounted screen has it, which also cancels its request. */
  isBrief?: true;
}

let readCount = 0;

export function defineRead<Reply, Arg = void>(read: Omit<Read<Arg, Reply>, 'id'>): Read<Arg, Reply> {
  return { ...read, id: ++readCount };
}

export function callOf<Arg, Reply>(read: Read<Arg, Reply>, arg: Arg): ReadCall {
  const { url, params } = read.request(arg);
  return { readId: read.id, url, params, tags: read.tags, cacheAs: read.cacheAs?.(arg) };
}

/** For a reply that names no other athlete, and for an academy's own lists, where staff still see a blocked member. */
export const keepAll = <Reply>(reply: Reply) => reply;

/** For a list: drops the items whose athlete is blocked. */
export function dropItems<Reply extends { items: unknown[] }>(
  athleteIdOf: (item: Reply['items'][number]) => string | null | undefined,
): BlockFilter<Reply> {
  return (reply, isBlocked) => ({ ...reply, items: reply.items.filter((item) => !isBlocked(athleteIdOf(item))) });
}

/** For a list: keeps the items whose athlete is blocked, with `blank` laid over what names them. */
export function unnameItems<Reply extends { items: object[] }>(
  athleteIdOf: (item: Reply['items'][number]) => string | null | undefined,
  blank: Partial<Reply['items'][number]>,
): BlockFilter<Reply> {
  return (reply, isBlocked) => ({
    ...reply,
    items: reply.items.map((item) => (isBlocked(athleteIdOf(item)) ? { ...item, ...blank } : item)),
  });
}
