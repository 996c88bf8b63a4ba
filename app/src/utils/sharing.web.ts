import type { FileToSave } from './sharing';

export const canSaveFile = () => true;

export async function saveToDevice({ name, type, bytes }: FileToSave): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // Safari reads the address some time after the click.
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

export async function shareOrCopy(url: string, title?: string): Promise<boolean> {
  if (!navigator.share) {
    await navigator.clipboard.writeText(url);
    return true;
  }
  await navigator.share({ url, title }).catch((error: Error) => {
    // The person closed the sheet.
    if (error.name !== 'AbortError') throw error;
  });
  return false;
}

export function pickFile(accept: string): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.onchange = input.oncancel = () => resolve(input.files?.[0] ?? null);
    input.click();
  });
}

/** A new window would be blocked once the tap is over. The server marks the file as a download, so the page stays. */
export async function openFileAt(href: string): Promise<void> {
  Object.assign(document.createElement('a'), { href, download: '' }).click();
}
