// Lets the web app start with no connection. The build fills in self.PRECACHED with its own files.
import { cleanupOutdatedCaches, matchPrecache, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

const SERVER_WAIT_MS = 4000;

/** The server's page while it answers, so that a new release shows at once; else the stored one. */
async function openPage({ request }) {
  const tooSlow = new Promise((resolve) => setTimeout(resolve, SERVER_WAIT_MS, null));
  const response = await Promise.race([fetch(request).catch(() => null), tooSlow]);
  return response && response.status < 500 ? response : matchPrecache('/index.html');
}

registerRoute(new NavigationRoute(openPage, { denylist: [/^\/api\//] }));
precacheAndRoute(self.PRECACHED);
cleanupOutdatedCaches();

self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));
