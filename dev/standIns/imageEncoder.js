// A browser has no worklet runtimes, so its own encoder, in a web worker, stands in for Skia's.
import { getPixelInfo } from 'plainlight-frontend/src/engine/gpu/rasterImages';

const STRIP_ROW_COUNT = 256;

// A worker that starts from a blob URL needs no connection, so encoding also works offline.
let workerUrl = '/imageEncoderWorker.js';
fetch(workerUrl).then(async (response) => {
    workerUrl = URL.createObjectURL(await response.blob());
});

function createTarget(size) {
    const worker = new Worker(workerUrl);
    const firstReply = new Promise((resolve) => {
        worker.onmessage = ({ data }) => resolve(data);
        worker.onerror = (event) => resolve({ error: event.message ?? 'Could not load imageEncoderWorker.js' });
    });
    worker.postMessage({ size });

    return {
        writeTile({ pixels: { buffer }, ...rect }) {
            worker.postMessage({ tile: { buffer, ...rect } }, [buffer]);
        },
        async encode({ format, quality = 100 }) {
            worker.postMessage({ encodeOptions: { type: `image/${format}`, quality: quality / 100 } });
            const { buffer, error } = await firstReply;
            if (error) {
                throw new Error(error);
            }
            return new Uint8Array(buffer);
        },
        dispose: () => worker.terminate(),
    };
}

async function encodeImage(image, options) {
    const width = image.width();
    const target = createTarget({ width, height: image.height() });
    try {
        for (let y = 0; y < image.height(); y += STRIP_ROW_COUNT) {
            const strip = { x: 0, y, width, height: Math.min(STRIP_ROW_COUNT, image.height() - y) };
            target.writeTile({ ...strip, pixels: image.readPixels(0, y, getPixelInfo(strip)) });
        }
        return await target.encode(options);
    } finally {
        target.dispose();
    }
}

export const imageEncoder = { createTarget, encodeImage };
