import AsyncStorage from '@react-native-async-storage/async-storage';

import type { QueuedWrite } from './slice';

// An entry a write, apart from the cache: one tab or one failed store can never overwrite the others.
const prefixOf = (accountId: string) => `outbox/${accountId}/`;
const storageKey = ({ accountId, key }: QueuedWrite) => prefixOf(accountId) + key;

export async function loadWrites(accountId: string): Promise<QueuedWrite[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefixOf(accountId))).sort();
  const texts = await Promise.all(keys.map((key) => AsyncStorage.getItem(key)));
  return texts.flatMap((text) => (text ? [JSON.parse(text) as QueuedWrite] : []));
}

export function saveWrite(write: QueuedWrite): Promise<void> {
  return AsyncStorage.setItem(storageKey(write), JSON.stringify(write));
}

/** Oldest first: if the app is closed midway, no write is left to hide a later one's effect. */
export async function removeWrites(writes: QueuedWrite[]): Promise<void> {
  for (const write of writes) await AsyncStorage.removeItem(storageKey(write));
}
