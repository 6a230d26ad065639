/* global release */
// Keeps the whole web build on the device. The build puts `release` above this line.
self.addEventListener('install', (event) => {
    event.waitUntil(caches.open(release.version).then((cache) => cache.addAll(release.paths)));
});

// A new version takes over only after every tab of the old one has closed.
self.addEventListener('activate', (event) => {
    const dropOld = (names) =>
        Promise.all(names.filter((name) => name !== release.version).map((name) => caches.delete(name)));
    event.waitUntil(
        caches
            .keys()
            .then(dropOld)
            .then(() => self.clients.claim()),
    );
});

self.addEventListener('fetch', (event) => {
    const kept = caches.match(event.request, { cacheName: release.version, ignoreSearch: true });
    event.respondWith(kept.then((response) => response ?? fetch(event.request)));
});
