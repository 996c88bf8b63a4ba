import type { Belt } from '@jiu-jitsu/domain/belts';
import type { Standing } from '@jiu-jitsu/domain/challengeRule';
import type { Language } from '@jiu-jitsu/domain/languages';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Static, TSchema } from 'typebox';

import type { Context } from '../services';

/** Whoever holds the request's token. An athlete's id is their account's. */
export interface Account {
  id: string;
  tokenHash: string;
  /** Only in a route that `confirmsViewer`, until it has. */
  isUnconfirmed?: boolean;
}

/** A signed-in athlete, as they were when the request arrived. A rule that must hold at the write re-reads its rows. */
export interface Viewer extends Account, Standing {
  belt: Belt;
  cityId: string;
  timeZone: string;
  /** Of the athlete's row. */
  version: string;
}

interface ViewerByAccess {
  public: null;
  account: Account;
  athlete: Viewer;
}
type Access = keyof ViewerByAccess;

export interface RequestContext<Who = Viewer> extends Context {
  viewer: Who;
  language: Language;
}

interface RouteSpec<Who extends Access, Params, Query, Body, Reply, Upload = unknown> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  summary: string;
  /** `athlete` unless given. `account` also admits those who have not onboarded. */
  access?: Who;
  /** For a read that checks the token in its own query (auth/recentViewers.ts). If it does not, it is run again. */
  confirmsViewer?: boolean;
  params?: Params;
  query?: Query;
  body?: Body;
  /** Reads a file, through `withUploadedFile`, before the transaction opens. Its result is the handler's `upload`. */
  readUpload?: (request: FastifyRequest) => Promise<Upload>;
  /** Without one the route answers 204, unless its handler sends bytes. */
  reply?: Reply;
  status?: 201;
}

interface RouteInput<Params, Query, Body, Upload = unknown> {
  params: Params;
  query: Query;
  body: Body;
  upload: Upload;
  request: FastifyRequest;
  response: FastifyReply;
}

export interface Route extends RouteSpec<Access, TSchema, TSchema, TSchema, TSchema> {
  handle(context: RequestContext<Account | null>, input: RouteInput<unknown, unknown, unknown>): Promise<unknown>;
}

/** Declares a route. A signed-in write runs in one transaction, together with its Idempotency-Key. */
export function route<
  Params extends TSchema,
  Query extends TSchema,
  Body extends TSchema,
  Reply extends TSchema,
  Who extends Access = 'athlete',
  Upload = undefined,
>(
  spec: RouteSpec<Who, Params, Query, Body, Reply, Upload>,
  handle: (
    context: RequestContext<ViewerByAccess[Who]>,
    input: RouteInput<Static<Params>, Static<Query>, Static<Body>, Upload>,
  ) => Promise<NoInfer<Static<Reply>>>,
): Route {
  return { ...spec, handle: handle as Route['handle'] };
}
