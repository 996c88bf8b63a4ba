import { CLOSE_CODES, type ServerFrame } from '@jiu-jitsu/domain/realtime';
import type { WebSocket } from 'ws';

import type { Account } from '../http/route';
import type { Services } from '../services';

const SOCKETS_PER_ACCOUNT = 20;
const UNSENT_BYTES = 1024 * 1024;

export function sendFrame(socket: WebSocket, frame: ServerFrame): void {
  // A peer that has stopped reading must not fill the memory. It catches up when it reconnects.
  if (socket.bufferedAmount > UNSENT_BYTES) socket.terminate();
  else socket.send(JSON.stringify(frame));
}

/** This server's signed-in sockets. */
export class Hub {
  /** By account, each socket with the hash of its token. */
  private readonly accounts = new Map<string, Map<WebSocket, string>>();

  /** Gives false, and closes the socket, if the account has too many. */
  join({ id, tokenHash }: Account, socket: WebSocket): boolean {
    const sockets = this.accounts.get(id) ?? new Map<WebSocket, string>();
    if (sockets.size >= SOCKETS_PER_ACCOUNT) {
      socket.close(CLOSE_CODES.tooMany, `At most ${SOCKETS_PER_ACCOUNT} sockets for one account.`);
      return false;
    }
    this.accounts.set(id, sockets.set(socket, tokenHash));
    socket.once('close', () => {
      sockets.delete(socket);
      if (sockets.size === 0) this.accounts.delete(id);
    });
    return true;
  }

  /** To everyone, unless `accountIds` is given. */
  send(frame: ServerFrame, accountIds?: string[]): void {
    for (const [socket] of this.socketsOf(accountIds)) sendFrame(socket, frame);
  }

  /** Closes the sockets whose token has ended. */
  async recheck(liveTokens: (tokenHashes: string[]) => Promise<Set<string>>, accountIds?: string[]): Promise<void> {
    const sockets = this.socketsOf(accountIds);
    if (sockets.length === 0) return;
    const live = await liveTokens(sockets.map(([, tokenHash]) => tokenHash));
    for (const [socket, tokenHash] of sockets) {
      if (!live.has(tokenHash)) socket.close(CLOSE_CODES.signedOut, 'The token has ended.');
    }
  }

  private socketsOf(accountIds = [...this.accounts.keys()]): [WebSocket, string][] {
    return accountIds.flatMap((id) => [...(this.accounts.get(id) ?? [])]);
  }
}

const hubs = new WeakMap<Services, Hub>();

/** Tests run several servers in one process, so a hub belongs to its server's services. */
export function hubOf(services: Services): Hub {
  const hub = hubs.get(services) ?? new Hub();
  hubs.set(services, hub);
  return hub;
}
