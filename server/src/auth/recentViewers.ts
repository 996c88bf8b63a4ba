// Search saves a round trip by starting as the token's last known holder, and checking the token in its own read.
import { MINUTE_MS } from '@jiu-jitsu/domain/calendar';
import { sql, type Expression, type RawBuilder } from 'kysely';

import type { Viewer } from '../http/route';

/** A token's use is noted at most this often, or each read would become a write. */
export const NOTE_USE_MS = 10 * MINUTE_MS;
const MAX_REMEMBERED = 20_000;

const byTokenHash = new Map<string, Viewer>();

/** Null forgets the token. */
export function rememberViewer(tokenHash: string, viewer: Viewer | null): void {
  if (byTokenHash.size >= MAX_REMEMBERED) byTokenHash.clear();
  if (viewer) byTokenHash.set(tokenHash, viewer);
  else byTokenHash.delete(tokenHash);
}

/** No reply goes to this viewer until `confirmViewer` has cleared `isUnconfirmed`. */
export function recallViewer(tokenHash: string): Viewer | undefined {
  const viewer = byTokenHash.get(tokenHash);
  return viewer && { ...viewer, isUnconfirmed: true };
}

/**
 * The version of the token's athlete row, which any change to it replaces, a suspension too.
 * It is null if the token has ended, or if its use is due to be noted.
 */
export function currentVersion(tokenHash: Expression<string>, now: Expression<Date>): RawBuilder<string | null> {
  // A join may be planned as a walk through the athletes in order.
  return sql`(
    select xmin::text from athletes where id = (
      select account_id from sessions
      where token_hash = ${tokenHash} and last_used_at > ${now} - ${sql.lit(`${NOTE_USE_MS} ms`)}::interval))`;
}

export function confirmViewer(viewer: Viewer, version: string | null | undefined): void {
  if (version === viewer.version) viewer.isUnconfirmed = false;
}
