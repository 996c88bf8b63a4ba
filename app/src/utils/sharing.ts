import { Linking, Platform, Share } from 'react-native';

export interface FileToSave {
  name: string;
  type: string;
  bytes: ArrayBuffer;
}

/** React Native's own share sheet takes text everywhere, and other files on iOS alone. */
export const canSaveFile = (type: string): boolean => Platform.OS === 'ios' || type.startsWith('text/');

export async function saveToDevice({ name, type, bytes }: FileToSave): Promise<void> {
  if (type.startsWith('text/')) {
    await Share.share({ title: name, message: new TextDecoder().decode(bytes) });
    return;
  }
  const base64 = btoa(Array.from(new Uint8Array(bytes), (byte) => String.fromCharCode(byte)).join(''));
  await Share.share({ title: name, url: `data:${type};base64,${base64}` });
}

/** Opens the share sheet. Gives true if the link was copied instead, which only a browser does. */
export async function shareOrCopy(url: string, title?: string): Promise<boolean> {
  await Share.share(Platform.OS === 'ios' ? { title, url } : { title, message: url });
  return false;
}

/** Phones have no picker for documents here. They open the same screen in the browser, at `webAddress`. */
export async function pickFile(_accept: string, webAddress: string): Promise<File | null> {
  await Linking.openURL(webAddress);
  return null;
}

/** Hands the file at `url`, which needs no token, to the app that the system has for it. */
export async function openFileAt(url: string): Promise<void> {
  await Linking.openURL(url);
}
