import AsyncStorage from '@react-native-async-storage/async-storage';

import { REPLIES_SHAPE } from '@/generated/routes';

import type { Tag } from './baseApi';

/** How to fetch a reply again, and the tags that outdate it. */
export interface Source {
  read: { url: string; params?: object };
  tags: readonly Tag[];
}
type Entry<Reply = unknown> = [storedAt: number, reply: Reply, source?: Source | null, shape?: string];

const PREFIX = 'cache/';
// Android gives AsyncStorage 6 MB in all and 2 MB an entry, and the queue must always find room.
const TOTAL_CHARACTERS = 1_200_000;
const ENTRY_CHARACTERS = 200_000;

/** Storage keys and their text, the least recently stored first. */
const entries = new Map<string, string>();
let total = 0;

function drop(key: string): Promise<void> {
  total -= entries.has(key) ? key.length + (entries.get(key)?.length ?? 0) : 0;
  entries.delete(key);
  return AsyncStorage.removeItem(key).catch(() => {});
}

function keep(key: string, text: string): void {
  entries.set(key, text);
  total += key.length + text.length;
}

/** Screens cannot read the replies of a release whose API was different. Entries under other names are the app's own notes. */
const isReadable = (key: string, text: string) => !key.startsWith(`${PREFIX}/`) || text.endsWith(`"${REPLIES_SHAPE}"]`);

// An entry starts with its time, so its text sorts by age.
export async function loadReadCache(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX) && !entries.has(key));
  const stored = keys.length > 0 ? [...(await AsyncStorage.multiGet(keys))] : [];
  for (const [key, text] of stored.sort((a, b) => ((a[1] ?? '') < (b[1] ?? '') ? -1 : 1))) {
    if (text && isReadable(key, text)) keep(key, text);
    else void drop(key);
  }
}

/** With `since`, only a reply that was stored after that instant. */
export function cachedReply<Reply>(address: string, since = -Infinity): Reply | undefined {
  const text = entries.get(PREFIX + address);
  if (text === undefined) return undefined;
  const [storedAt, reply] = JSON.parse(text) as Entry<Reply>;
  return storedAt > since ? reply : undefined;
}

/** The sources of the replies stored by `instant`, newest first. */
export function copiesStoredBy(instant: number): Source[] {
  return [...entries.values()].reverse().flatMap((text) => {
    const [storedAt, , source] = JSON.parse(text) as Entry;
    return source && storedAt <= instant ? [source] : [];
  });
}

export function cacheReply(address: string, reply: unknown, source?: Source): void {
  const key = PREFIX + address;
  const text = JSON.stringify([Date.now(), reply, source, REPLIES_SHAPE]);
  void drop(key);
  if (text.length > ENTRY_CHARACTERS) return;
  keep(key, text);
  for (const oldest of entries.keys()) {
    if (total <= TOTAL_CHARACTERS) break;
    void drop(oldest);
  }
  // A full disk costs only this offline copy.
  AsyncStorage.setItem(key, text).catch(() => {});
}

export function rewriteReplies<Reply>(addressStart: string, rewrite: (reply: Reply) => Reply): void {
  for (const [key, text] of [...entries].filter(([key]) => key.startsWith(PREFIX + addressStart))) {
    cacheReply(key.slice(PREFIX.length), rewrite((JSON.parse(text) as Entry<Reply>)[1]));
  }
}

/** Forgets the replies that `matches` picks by their address and JSON text, or all of them. */
export async function forgetReplies(matches: (address: string, json: string) => boolean = () => true): Promise<void> {
  await Promise.all(
    [...entries].filter(([key, text]) => matches(key.slice(PREFIX.length), text)).map(([key]) => drop(key)),
  );
}
