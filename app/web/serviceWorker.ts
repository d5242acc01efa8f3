// Caches the app shell only. API responses and page images match no route, so they are never cached.
import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { receiveShare } from '../src/device/browser/shareTarget';

// TypeScript's WebWorker library conflicts with the DOM library that this project is checked with.
declare const self: { __WB_MANIFEST: PrecacheEntry[]; skipWaiting(): Promise<void> };
type InstallEvent = Event & { addRoutes?(rules: object[]): Promise<void> };

// API requests bypass this worker. Each one would restart it, which stalls an update's activation.
addEventListener('install', (event: InstallEvent) => {
  // Not every browser has `addRoutes`.
  void event.addRoutes?.([
    { condition: { requestMode: 'navigate' }, source: 'fetch-event' },
    { condition: { urlPattern: '/app/*' }, source: 'fetch-event' },
    { condition: { urlPattern: '/*' }, source: 'network' },
  ]);
});

precacheAndRoute(self.__WB_MANIFEST);
registerRoute(
  new NavigationRoute(createHandlerBoundToURL('index.html'), {
    allowlist: [/^\/app\//],
    denylist: [/^\/app\/assets\//],
  }),
);
// Repeats the server's redirect, so that the bare host name also opens offline.
registerRoute(
  new NavigationRoute(async () => Response.redirect('/app/'), { allowlist: [/^\/(app)?$/] }),
);
registerRoute('/app/share-target', ({ request }) => receiveShare(request), 'POST');
clientsClaim();

// Activation deletes the chunks that open tabs run on, so an update waits for this message.
addEventListener('message', (event: MessageEvent<{ type?: string } | null>) => {
  if (event.data?.type === 'SKIP_WAITING') void self.skipWaiting();
});
