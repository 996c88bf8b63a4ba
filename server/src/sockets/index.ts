import websocket from '@fastify/websocket';
import { LIMITS } from '@jiu-jitsu/domain/limits';
import { SOCKET_PATH } from '@jiu-jitsu/domain/realtime';
import type { FastifyInstance } from 'fastify';
import type { WebSocket } from 'ws';

import { liveTokens } from '../auth/liveTokens';
import { hearSignals, type Signal } from '../realtime/channel';
import { hubOf } from '../realtime/hub';
import { recheckSockets } from '../realtime/publish';
import type { Feature, Services } from '../services';
import { serveSocket } from './connection';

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

const closeSignedOutSockets = (services: Services, accountIds?: string[]) =>
  hubOf(services).recheck((tokenHashes) => liveTokens(services, tokenHashes), accountIds);

/** The WebSocket, which carries every feature's live events. */
export const sockets: Feature = {
  routes: [],

  async attach(api, services) {
    const hub = hubOf(services);
    // If this fails, the next sweep does the same work and reports it.
    const recheck = (accountIds?: string[]) => void closeSignedOutSockets(services, accountIds).catch(() => {});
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
    api.get(SOCKET_PATH, { websocket: true }, (socket) => serveSocket({ api, services }, socket));
    reapDeadSockets(api);
  },

  // Nothing announces a token that ends by lying unused.
  sweep: ({ services }) => closeSignedOutSockets(services),
  onSessionsEnded: recheckSockets,
};
