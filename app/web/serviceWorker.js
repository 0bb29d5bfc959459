// Lets the browser build open without a connection. It stores the page and its assets, and never
// an API response. vite.config.mts prepends `BUILD`.
/* global BUILD, caches, self */

const CACHE_NAME = `app-shell-${BUILD.version}`;
const PAGE_PATH = '/';
const SERVER_PATH_PATTERN = /^\/(api|health|socket\.io)(\/|$)/;
const NAVIGATION_TIMEOUT_MS = 5000;

/** `addAll` is atomic: after a failed download, the previous worker and its cache stay in use. */
async function storeAppShell() {
  const cache = await caches.open(CACHE_NAME);
  await cache.addAll([PAGE_PATH, ...BUILD.assetPaths]);
  await self.skipWaiting();
}

async function replacePreviousWorker() {
  await self.clients.claim();
  const previousNames = (await caches.keys()).filter(name => name !== CACHE_NAME);
  await Promise.all(previousNames.map(name => caches.delete(name)));
}

const findStoredResponse = path => caches.match(path, { cacheName: CACHE_NAME, ignoreVary: true });

/** Uses the stored page only when the request fails, times out or gets a 5xx status from a proxy. */
async function loadPage(request) {
  const networkRequest = fetch(request);
  const response = await Promise.race([
    networkRequest.catch(() => undefined),
    new Promise(resolve => setTimeout(resolve, NAVIGATION_TIMEOUT_MS)),
  ]);
  if (response && response.status < 500) return response;
  return (await findStoredResponse(PAGE_PATH)) ?? networkRequest;
}

/** An asset's path contains the hash of its content, so a stored copy is never stale. */
async function loadAsset(request) {
  return (await findStoredResponse(request.url)) ?? fetch(request);
}

async function forwardNotificationPress(notification) {
  notification.close();
  const [client] = await self.clients.matchAll({ type: 'window' });
  const target = await (client ? client.focus() : self.clients.openWindow(PAGE_PATH));
  target?.postMessage(notification.data);
}

self.addEventListener('install', event => event.waitUntil(storeAppShell()));
self.addEventListener('activate', event => event.waitUntil(replacePreviousWorker()));
self.addEventListener('notificationclick', event =>
  event.waitUntil(forwardNotificationPress(event.notification)),
);

self.addEventListener('fetch', event => {
  const { request } = event;
  const { pathname } = new URL(request.url);
  if (BUILD.assetPaths.includes(pathname)) event.respondWith(loadAsset(request));
  else if (request.mode === 'navigate' && !SERVER_PATH_PATTERN.test(pathname))
    event.respondWith(loadPage(request));
});
