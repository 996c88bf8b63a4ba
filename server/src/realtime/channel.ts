import type { LiveEvent } from '@jiu-jitsu/domain/realtime';
import { sql } from 'kysely';

import type { Database, Db } from '../db/database';
import { newId } from '../db/ids';

/** What one server tells all servers, itself included. */
export type Signal = { to: string[]; event: LiveEvent } | { recheck: string };

const CHANNEL = 'realtime';
// PostgreSQL refuses a payload of 8,000 bytes, so a longer signal travels in parts.
const PART_LENGTH = 7900;

/** Inside a transaction, the signal leaves with the commit or not at all. */
export async function broadcast(db: Db, signal: Signal): Promise<void> {
  const text = Buffer.from(JSON.stringify(signal)).toString('base64');
  const count = Math.ceil(text.length / PART_LENGTH);
  // The id also keeps PostgreSQL from folding equal payloads into one.
  const id = newId();
  const calls = Array.from({ length: count }, (_, index) => {
    const part = text.slice(index * PART_LENGTH, (index + 1) * PART_LENGTH);
    return sql`pg_notify(${CHANNEL}, ${`${id} ${count - index - 1} ${part}`})`;
  });
  await sql`select ${sql.join(calls)}`.execute(db);
}

/** Signals arrive in the order of their commits. `onGap` is called when some may have been missed. */
export function hearSignals(database: Database, onSignal: (signal: Signal) => void, onGap: () => void): Promise<void> {
  // One statement sends all of a signal's parts, so they arrive together and in order.
  let unfinished = { id: '', text: '' };
  function onPart(payload: string): void {
    const [id = '', partsLeft, part = ''] = payload.split(' ');
    unfinished = { id, text: (unfinished.id === id ? unfinished.text : '') + part };
    if (partsLeft === '0') onSignal(JSON.parse(Buffer.from(unfinished.text, 'base64').toString()) as Signal);
  }
  return database.listen(CHANNEL, onPart, onGap);
}
