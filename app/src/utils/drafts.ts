import AsyncStorage from '@react-native-async-storage/async-storage';

const PREFIX = 'draft:';

const drafts = new Map<string, unknown>();

// A draft that the device has no room for still lasts until the app closes.
const keepInMemory = (error: unknown) => console.warn('A draft could not be stored', error);

/** Reads the stored drafts once, at start, so that a screen has its own from its first frame. */
export async function loadDrafts(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
  for (const [key, json] of await AsyncStorage.multiGet(keys)) {
    if (json) drafts.set(key.slice(PREFIX.length), JSON.parse(json));
  }
}

export const readDraft = <Value>(key: string) => drafts.get(key) as Value | undefined;

export function storeDraft(key: string, value: unknown): void {
  drafts.set(key, value);
  AsyncStorage.setItem(PREFIX + key, JSON.stringify(value)).catch(keepInMemory);
}

export function removeDraft(key: string): void {
  drafts.delete(key);
  AsyncStorage.removeItem(PREFIX + key).catch(keepInMemory);
}

export async function forgetDrafts(): Promise<void> {
  const keys = [...drafts.keys()].map((key) => PREFIX + key);
  drafts.clear();
  await AsyncStorage.multiRemove(keys);
}
