import websocket from '@fastify/websocket';
import { LIMITS } from '@jiu-jitsu/domain/limits';
import { SOCKET_PATH } from '@jiu-jitsu/domain/realtime';
import type { FastifyInstance } from 'fastify';
import type { WebSocket } from 'ws';

import type { Account, Viewer } from '../http/route';
import type { Feature, Services } from '../services';
import { hearSignals, type Signal } from './channel';
import { serveSocket, type Endpoint, type SocketWrites } from './connection';
import { Hub } from './hub';
import { recheckSockets } from './publish';

interface RealtimeOptions {
  authenticate(services: Services, token: string): Promise<Account | Viewer | null>;
  liveTokens(services: Services, tokenHashes: string[]): Promise<Set<string>>;
  writes: SocketWrites;
}

const REAP_MS = 30_000;

/** Drops the peers that vanished without closing. Browsers answer these pings even in a sleeping tab. */
function reapDeadSockets(api: FastifyInstance): void {
  const unanswered = new WeakSet<WebSocket>();
  const timer = setInterval(() => {
    for (const socket of api.websocketServer.clients) {
      if (unanswered.has(socket)) socket.terminate();
      else {
        unanswered.add(socket);
        socket.once('pong', () => unanswered.delete(socket)).ping();
      }
    }
  }, REAP_MS).unref();
  api.addHook('onClose', async () => clearInterval(timer));
}

/** The hooks that serve the socket. */
export function realtime({ authenticate, liveTokens, writes }: RealtimeOptions): Omit<Feature, 'routes'> {
  const hubs = new WeakMap<Services, Hub>();
  return {
    async attach(api, services) {
      const hub = new Hub((tokenHashes) => liveTokens(services, tokenHashes));
      hubs.set(services, hub);
      // If this fails, the next sweep does the same work and reports it.
      const recheck = (accountIds?: string[]) => void hub.recheck(accountIds).catch(() => {});
      const onSignal = (signal: Signal) =>
        'recheck' in signal ? recheck([signal.recheck]) : hub.send(signal.event, signal.to);
      await hearSignals(services.database, onSignal, () => {
        recheck();
        hub.send({ type: 'resync' });
      });

      await api.register(websocket, {
        options: { maxPayload: LIMITS.jsonBytes },
        // `ws` has already begun to close, with the code that names the peer's fault.
        errorHandler: () => {},
        // A closing handshake with a stalled phone would hold up the shutdown.
        preClose: async () => api.websocketServer.clients.forEach((socket) => socket.terminate()),
      });
      const endpoint: Endpoint = {
        api,
        hub,
        writes,
        async authenticate(token) {
          const account = await authenticate(services, token);
          return account && 'belt' in account ? account : null;
        },
      };
      api.get(SOCKET_PATH, { websocket: true }, (socket) => serveSocket(endpoint, socket));
      reapDeadSockets(api);
    },

    // Nothing announces a token that ends by lying unused.
    sweep: async ({ services }) => hubs.get(services)?.recheck(),
    onSessionsEnded: recheckSockets,
  };
}
