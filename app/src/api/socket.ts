import {
  CLOSE_CODES,
  HEARTBEAT_MS,
  SOCKET_PATH,
  type LiveEvent,
  type ReplyFrame,
  type ServerFrame,
} from '@jiu-jitsu/domain/realtime';

import { backoffMs } from '@/utils/timing';

import { currentToken, SERVER_URL } from './client';

interface SocketListener {
  /** Signed in. Whatever happened before this was missed. */
  onReady(): void;
  onEvent(event: LiveEvent): void;
  /** Closed, stalled or never opened. Another attempt follows by itself. */
  onLost(isTokenRefused: boolean): void;
}

const ADDRESS = `${SERVER_URL.replace(/^http/, 'ws')}/api/v1${SOCKET_PATH}`;
const ANSWER_MS = 5000;

type Ask = (frame: object, key: string) => Promise<ReplyFrame | null>;
let askReadySocket: Ask | null = null;

/** Sends a write as a frame. Null means that no socket answered, and the write may or may not have arrived. */
export const askOverSocket: Ask = async (frame, key) => askReadySocket?.(frame, key) ?? null;

/** One socket's life. It gives the function that ends it. */
function connect({ onReady, onEvent, onLost }: SocketListener): () => void {
  const socket = new WebSocket(ADDRESS);
  const awaited = new Map<string | undefined, (reply: ReplyFrame | null) => void>();
  let timer: ReturnType<typeof setTimeout>;

  function end(): void {
    clearTimeout(timer);
    if (askReadySocket === ask) askReadySocket = null;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    for (const resolve of awaited.values()) resolve(null);
  }

  function lose(isTokenRefused: boolean): void {
    end();
    onLost(isTokenRefused);
  }

  // A lost signal closes nothing: only silence shows it.
  function expectAnswer(): void {
    clearTimeout(timer);
    timer = setTimeout(() => lose(false), ANSWER_MS);
  }

  function send(frame: object): void {
    expectAnswer();
    socket.send(JSON.stringify(frame));
  }

  const ask: Ask = (frame, key) =>
    new Promise((resolve) => {
      awaited.set(key, resolve);
      send({ ...frame, key });
    });

  function receive(frame: ServerFrame): void {
    if (frame.type === 'ready') {
      askReadySocket = ask;
      onReady();
    } else if (frame.type === 'reply') {
      awaited.get(frame.key)?.(frame);
      awaited.delete(frame.key);
    } else if (frame.type !== 'pong') onEvent(frame);

    if (awaited.size > 0) return;
    clearTimeout(timer);
    timer = setTimeout(() => send({ type: 'ping' }), HEARTBEAT_MS);
  }

  expectAnswer();
  socket.onopen = () => send({ type: 'auth', token: currentToken() });
  socket.onmessage = ({ data }) => receive(JSON.parse(data as string) as ServerFrame);
  socket.onclose = ({ code }) => lose(code === CLOSE_CODES.signedOut);
  // A close follows every error.
  socket.onerror = () => {};
  return end;
}

/** Keeps a socket open, reconnecting with backoff, until the function that it gives is called. */
export function keepSocketOpen({ onReady, onEvent, onLost }: SocketListener): () => void {
  let failures = 0;
  let stop: () => void;

  function open(): void {
    stop = connect({
      onEvent,
      onReady() {
        failures = 0;
        onReady();
      },
      onLost(isTokenRefused) {
        const retry = setTimeout(open, backoffMs(failures++));
        stop = () => clearTimeout(retry);
        onLost(isTokenRefused);
      },
    });
  }

  open();
  return () => stop();
}
