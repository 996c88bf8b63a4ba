import type { Message } from './schemas/chat';

/** What the server tells an athlete's open sockets. All but `message:new` only say what to fetch again. */
export type LiveEvent =
  | { type: 'message:new'; message: Message }
  | { type: 'invite:update' | 'challenge:update'; id: string; status?: string }
  | { type: 'timetable:update' | 'attendance:update' }
  | { type: 'notification:update' }
  /** The athlete's own profile, belt or ratings. */
  | { type: 'profile:update' }
  /** The athlete's standing at an academy, or the roster of one where they are staff. */
  | { type: 'academy:update' }
  /** Anything may have changed. It names no cause, so it tells nobody of a block. */
  | { type: 'resync' };

/** The answer to a write that was sent as a frame: what its REST route would have given. */
export interface ReplyFrame {
  type: 'reply';
  key?: string;
  status: number;
  body: unknown;
}

export type ServerFrame = LiveEvent | ReplyFrame | { type: 'ready' } | { type: 'pong' };

export const SOCKET_PATH = '/socket';
export const HEARTBEAT_MS = 10_000;

export const CLOSE_CODES = { badFrame: 4400, signedOut: 4401, silent: 4408, tooMany: 4429, unavailable: 1013 } as const;
