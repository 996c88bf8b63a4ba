import type { LiveEvent } from '@jiu-jitsu/domain/realtime';

import type { Context } from '../services';
import { broadcast } from './channel';

/** Sends `event` to the athletes' open sockets, on any server, once the context's transaction commits. */
export async function publish(
  { db }: Context,
  athleteIds: readonly (string | null)[],
  event: LiveEvent,
): Promise<void> {
  const to = [...new Set(athleteIds)].filter((id) => id !== null);
  if (to.length > 0) await broadcast(db, { to, event });
}

/** Has every server close those of the account's sockets whose token has ended. */
export function recheckSockets({ db }: Context, accountId: string): Promise<void> {
  return broadcast(db, { recheck: accountId });
}
