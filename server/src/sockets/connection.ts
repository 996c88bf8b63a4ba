import { CLOSE_CODES } from '@jiu-jitsu/domain/realtime';
import type { FastifyInstance } from 'fastify';
import Type, { type Static } from 'typebox';
import type { RawData, WebSocket } from 'ws';

import { authenticate } from '../auth/sessions';
import { ApiError, invalidInput } from '../http/errors';
import { compileCheck } from '../http/validation';
import { pushService } from '../notifications/pushService';
import { sendFrame } from '../realtime/hub';
import type { Services } from '../services';

interface Endpoint {
  api: FastifyInstance;
  services: Services;
}

const SIGN_IN_MS = 10_000;
const UNANSWERED_FRAMES = 100;

const HeaderText = Type.String({ pattern: '^[!-~]{1,200}$' });
const Envelope = Type.Object({ type: Type.String(), key: Type.Optional(HeaderText), token: Type.Optional(HeaderText) });
type Frame = Static<typeof Envelope> & Record<string, unknown>;
const checkEnvelope = compileCheck(Envelope);

/** Throws a 422 that says what is wrong. */
function readFrame(data: RawData): Frame {
  let frame: Frame;
  try {
    frame = JSON.parse(String(data)) as Frame;
  } catch {
    throw invalidInput({ frame: { code: 'not_json' } });
  }
  // On a copy, since the check drops the fields that it does not know.
  checkEnvelope({ ...frame });
  return frame;
}

/** Runs the frame through its REST route, so both ways share their checks, limits and idempotency. */
async function answerWrite({ api, services }: Endpoint, token: string, { type, key, ...fields }: Frame) {
  try {
    const write = services.features.flatMap((feature) => feature.socketWrites ?? []).find((each) => each.type === type);
    if (!write) throw invalidInput({ type: { code: 'unknown_choice' } });
    const { url, payload } = write.toRequest(fields);
    const response = await api.inject({
      method: 'POST',
      url: api.prefix + url,
      payload,
      headers: { authorization: `Bearer ${token}`, ...(key && { 'idempotency-key': key }) },
    });
    return { status: response.statusCode, body: response.json<unknown>() };
  } catch (error) {
    if (error instanceof ApiError) return { status: error.status, body: { error: error.detail } };
    throw error;
  }
}

/** Serves one socket: its first frame signs it in, and the rest are answered in the order that they came. */
export function serveSocket(endpoint: Endpoint, socket: WebSocket): void {
  const { services } = endpoint;
  const isOpen = () => socket.readyState === socket.OPEN;
  const deadline = setTimeout(() => socket.close(CLOSE_CODES.silent, 'No auth frame came.'), SIGN_IN_MS);
  let token: string | undefined;
  let unanswered = 0;
  let turn = Promise.resolve();

  async function signIn(frame: Frame): Promise<void> {
    const account = frame.type === 'auth' && frame.token ? await authenticate(services, frame.token) : null;
    clearTimeout(deadline);
    if (!account || !('belt' in account))
      return socket.close(CLOSE_CODES.signedOut, "Start with an auth frame that holds an athlete's token.");
    const push = pushService({ db: services.database.db, now: services.clock.now(), services });
    if (!isOpen() || !push.register(account, socket)) return;
    token = frame.token;
    sendFrame(socket, { type: 'ready' });
  }

  async function answer(data: RawData): Promise<void> {
    if (!isOpen()) return;
    const frame = readFrame(data);
    if (!token) return signIn(frame);
    if (frame.type === 'ping') return sendFrame(socket, { type: 'pong' });
    sendFrame(socket, { type: 'reply', key: frame.key, ...(await answerWrite(endpoint, token, frame)) });
  }

  function fail(error: Error): void {
    if (error instanceof ApiError) return socket.close(CLOSE_CODES.badFrame, error.message);
    endpoint.api.log.error({ stack: error.stack }, 'A socket frame failed');
    socket.close(CLOSE_CODES.unavailable, 'Try again shortly.');
  }

  socket.once('close', () => clearTimeout(deadline));
  socket.on('message', (data) => {
    if (unanswered >= UNANSWERED_FRAMES) {
      return socket.close(CLOSE_CODES.tooMany, `At most ${UNANSWERED_FRAMES} frames may await an answer.`);
    }
    unanswered++;
    turn = turn
      .then(() => answer(data))
      .catch(fail)
      .finally(() => unanswered--);
  });
}
