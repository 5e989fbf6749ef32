import { acquireDatabaseLock } from './acquireDatabaseLock';
import { premultiplyRasterSurfaces } from './premultiplyRasterSurfaces';
import { widenTenBitImages } from './widenTenBitImages';

// Skia tags its canvas as Display P3 although it draws sRGB values, which oversaturates every photo.
function pinCanvasColorSpace() {
    Object.defineProperty(WebGL2RenderingContext.prototype, 'drawingBufferColorSpace', {
        get: () => 'srgb',
        set: () => {},
    });
}

async function startFileServer() {
    const { serviceWorker } = navigator;
    await serviceWorker.register('/fileServer.js');
    const registration = await serviceWorker.ready;
    if (!serviceWorker.controller) {
        await new Promise((resolve) => {
            serviceWorker.addEventListener('controllerchange', resolve, { once: true });
            registration.active.postMessage('claim');
        });
    }
}

export async function startBrowser() {
    pinCanvasColorSpace();
    [globalThis.CanvasKit] = await Promise.all([globalThis.CanvasKitInit(), startFileServer(), acquireDatabaseLock()]);
    premultiplyRasterSurfaces();
    widenTenBitImages();

    // Required lazily, because Skia reads the CanvasKit global on import.
    if (new URLSearchParams(location.search).has('lab')) {
        globalThis.runLabJob = require('../lab/runLabJob').runLabJob;
    } else {
        require('./registerBrowserApp').registerBrowserApp();
    }
}
