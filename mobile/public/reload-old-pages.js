// Part of the service worker. The pages of release 0.1 cannot update themselves, so the worker that
// replaces theirs loads them again. Their marks and drafts are on disk by then.
self.addEventListener('activate', (event) => {
  event.waitUntil(
    caches.delete(`workbox-precache-v2-${self.registration.scope}`).then(async (wasThere) => {
      if (!wasThere) return;
      await self.clients.claim();
      // Not awaited: the load waits for this event to end.
      for (const page of await self.clients.matchAll()) page.navigate(page.url).catch(() => {});
    }),
  );
});
