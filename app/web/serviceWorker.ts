// Keeps the app's own files, so that it opens with no signal. The API's replies never pass through here.
export {};

declare const self: ServiceWorkerGlobalScope;
/** Filled in by scripts/buildInstallable.ts. */
declare const VERSION: string;
declare const FILES: string[];

interface InstallEvent extends ExtendableEvent {
  addRoutes?(rule: { condition: { urlPattern: string }; source: 'network' }): Promise<void>;
}

const PAGE = '/';
const PAGE_WAIT_MS = 2000;

/** During an upgrade, a server of another version may answer. Nothing is kept then, and the browser tries again. */
async function download(path: string): Promise<[string, Response]> {
  const response = await fetch(path, { cache: path === PAGE ? 'no-cache' : 'default' });
  // An unread body would hold its connection.
  const body = await response.clone().blob();
  const isOurs =
    path === PAGE ? (await body.text()).includes(VERSION) : response.headers.get('cache-control') !== 'no-store';
  if (!response.ok || !isOurs) throw new Error(`${path} is not of version ${VERSION}`);
  return [path, response];
}

async function keepFiles(): Promise<void> {
  // One at a time, so that the app's own requests are not held up.
  const files = [];
  for (const path of [PAGE, ...FILES]) files.push(await download(path));
  const cache = await caches.open(VERSION);
  await Promise.all(files.map(([path, response]) => cache.put(path, response)));
  await self.skipWaiting();
}

/** The version before this one stays, for the tabs that still run it. */
async function dropOldVersions(): Promise<void> {
  const older = (await caches.keys()).filter((version) => version !== VERSION);
  await Promise.all(older.slice(0, -1).map((version) => caches.delete(version)));
  await self.clients.claim();
}

/** The server's page, which may be newer, unless it fails or is slow. */
async function openPage(request: Request): Promise<Response> {
  const fresh = fetch(request);
  const waited = new Promise<null>((resolve) => setTimeout(resolve, PAGE_WAIT_MS, null));
  const response = await Promise.race([fresh.catch(() => null), waited]);
  if (response && response.status < 500) return response;
  return (await caches.match(PAGE, { cacheName: VERSION, ignoreVary: true })) ?? fresh;
}

self.addEventListener('install', (event: InstallEvent) => {
  // Where the browser can, API requests then do not even wake this worker.
  event.addRoutes?.({ condition: { urlPattern: '/api/*' }, source: 'network' }).catch(() => {});
  event.waitUntil(keepFiles());
});

self.addEventListener('activate', (event) => event.waitUntil(dropOldVersions()));

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== location.origin || pathname.startsWith('/api/')) return;
  event.respondWith(
    request.mode === 'navigate'
      ? openPage(request)
      : caches.match(request, { ignoreVary: true }).then((kept) => kept ?? fetch(request)),
  );
});
