// A service worker that serves the origin private file system under /opfs/, so a stored file has a URI as on a phone.
const URL_PREFIX = '/opfs/';

async function respondWithFile(pathname) {
    const segments = pathname.slice(URL_PREFIX.length).split('/').map(decodeURIComponent);
    const fileName = segments.pop();
    let directory = await navigator.storage.getDirectory();
    for (const segment of segments) {
        directory = await directory.getDirectoryHandle(segment);
    }
    const file = await (await directory.getFileHandle(fileName)).getFile();
    // With the File as the body, this worker allocates too little to collect garbage, and retains 35 kB a request.
    return new Response(await file.arrayBuffer(), { headers: { 'content-type': file.type } });
}

self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));
self.addEventListener('fetch', (event) => {
    const { pathname } = new URL(event.request.url);
    if (pathname.startsWith(URL_PREFIX)) {
        event.respondWith(respondWithFile(pathname).catch(() => new Response(null, { status: 404 })));
    }
});
