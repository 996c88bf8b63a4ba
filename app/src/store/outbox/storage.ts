import AsyncStorage from '@react-native-async-storage/async-storage';

import { forgetReplies } from '@/api/readCache';

import type { QueuedWrite } from './slice';

// Each write has its own entry, so neither another tab nor a failed save can overwrite the others.
const prefixOf = (accountId: string) => `outbox/${accountId}/`;
const storageKey = ({ accountId, key }: QueuedWrite) => prefixOf(accountId) + key;

let lastTurn: Promise<unknown> = Promise.resolve();

/** Changes to the stored queue take turns, or a later write could be stored, and so sent, before an earlier one. */
export function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  const turn = lastTurn.then(work);
  lastTurn = turn.catch(() => {});
  return turn;
}

/** Stores what cannot be fetched again. On a full device, the offline copies make room for it. */
export async function storeMakingRoom(key: string, value: object): Promise<void> {
  const text = JSON.stringify(value);
  try {
    await AsyncStorage.setItem(key, text);
  } catch {
    await forgetReplies();
    await AsyncStorage.setItem(key, text);
  }
}

export async function loadWrites(accountId: string): Promise<QueuedWrite[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefixOf(accountId))).sort();
  const texts = await Promise.all(keys.map((key) => AsyncStorage.getItem(key)));
  return texts.flatMap((text) => (text ? [JSON.parse(text) as QueuedWrite] : []));
}

export const saveWrite = (write: QueuedWrite) => storeMakingRoom(storageKey(write), write);

/** Oldest first: if the app is closed midway, no write is left to hide a later one's effect. */
export async function removeWrites(writes: QueuedWrite[]): Promise<void> {
  for (const write of writes) await AsyncStorage.removeItem(storageKey(write));
}
