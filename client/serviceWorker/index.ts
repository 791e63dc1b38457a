import {PrecacheController} from 'workbox-precaching';
import {NavigationRoute, registerRoute} from 'workbox-routing';

import type {TappedNotification} from '../src/device/notifications/notificationTypes';

declare const self: ServiceWorkerGlobalScope;
/** Written in by the build. Each file has a hash of its content in its name. */
declare const RELEASE: {id: string; page: string; files: string[]};

const screenAddress = /^\/(app(\/[^.?]*)?)?(\?|$)/;
const cachePrefix = 'release-';
const cacheName = cachePrefix + RELEASE.id;
/** A page that is still open may yet ask for a part of its own release, which the server has lost. */
const earlierReleasesKept = 2;

const precache = new PrecacheController({cacheName});
precache.precache([RELEASE.page, ...RELEASE.files]);

// Nothing else is answered here, and nothing is stored after the install: calls go to the network.
registerRoute(
  new NavigationRoute(precache.createHandlerBoundToURL(RELEASE.page), {allowlist: [screenAddress]}),
);
registerRoute(
  ({sameOrigin, url}) => sameOrigin && url.pathname.startsWith('/app/static/'),
  async ({request}) => (await caches.match(request, {ignoreVary: true})) ?? fetch(request),
);

async function dropOldReleases(): Promise<void> {
  const oldestFirst = await caches.keys();
  const others = oldestFirst.filter(name => name.startsWith(cachePrefix) && name !== cacheName);
  await Promise.all(others.slice(0, -earlierReleasesKept).map(name => caches.delete(name)));
}

// No page is reloaded. One that is open carries on, and the next to open is the new release.
self.addEventListener('install', () => void self.skipWaiting());
self.addEventListener('activate', event => {
  event.waitUntil(Promise.all([self.clients.claim(), dropOldReleases()]));
});

async function openRequest(tapped: TappedNotification): Promise<unknown> {
  const windows = await self.clients.matchAll({type: 'window', includeUncontrolled: true});
  const app = windows.find(({url}) => screenAddress.test(new URL(url).pathname));
  const {entityType, entityId} = tapped.target;
  if (!app) return self.clients.openWindow(`/app/requests/${entityType}/${entityId}`);
  app.postMessage(tapped);
  return app.focus();
}

self.addEventListener('notificationclick', event => {
  event.notification.close();
  event.waitUntil(openRequest(event.notification.data));
});
