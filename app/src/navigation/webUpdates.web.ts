// Keeps the app's files for offline use, and moves an open page to the server's version.
import { client } from '@/api/client';
import { isAnyFormActive } from '@/hooks/useFormActivity';
import { logError } from '@/utils/logError';
import { sleep } from '@/utils/timing';

const RELOADED_FOR_KEY = 'reloaded-for-version';
const KEEP_FILES_AFTER_MS = 1000;
const BUSY_CHECK_MS = 1000;

// Pages on plain HTTP have no service worker.
const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;

/** Resolves once the server's version is on the device, so that a signal which then fades cannot leave a blank page. */
async function keepServersFiles(): Promise<void> {
  const registration = await workers?.register('/service-worker.js');
  if (registration?.active) await registration.update();
  const worker = registration?.installing ?? registration?.waiting;
  while (worker && worker.state !== 'activated' && worker.state !== 'redundant') {
    await new Promise((resolve) => worker.addEventListener('statechange', resolve, { once: true }));
  }
}

const tryKeepingFiles = () =>
  keepServersFiles().catch((error) => logError('The app could not be kept for offline use', error));

/** The queue and drafts are stored. A form, an open sheet and a field that is being typed in are not. */
function wouldLoseInput(): boolean {
  const isTyping = !document.hidden && document.activeElement?.matches('input, textarea');
  return isAnyFormActive() || Boolean(isTyping) || document.querySelector('[aria-modal="true"]') !== null;
}

async function moveToVersion(version: string): Promise<void> {
  // Once for each version, or servers of two versions behind one address would reload the page without end.
  if (sessionStorage.getItem(RELOADED_FOR_KEY) === version) return;
  await tryKeepingFiles();
  while (wouldLoseInput() || !navigator.onLine) await sleep(BUSY_CHECK_MS);
  sessionStorage.setItem(RELOADED_FOR_KEY, version);
  location.reload();
}

let isStarted = false;

/** Call it after sign-in, so that the sign-in page downloads nothing for it. */
export function startWebUpdates(): void {
  const ownVersion = document.querySelector<HTMLMetaElement>('meta[name="app-version"]')?.content;
  // Expo's development server has neither a version nor a service worker.
  if (isStarted || !ownVersion) return;
  isStarted = true;
  setTimeout(tryKeepingFiles, KEEP_FILES_AFTER_MS);
  addEventListener('online', tryKeepingFiles);

  let moving: Promise<void> | undefined;
  client.interceptors.response.use((reply) => {
    const version = reply.headers['app-version'] as string | undefined;
    if (version && version !== ownVersion) moving ??= moveToVersion(version);
    return reply;
  });
}
