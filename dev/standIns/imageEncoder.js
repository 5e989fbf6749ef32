// A browser has no worklet runtimes, so its own encoder, in a web worker, stands in for Skia's.
import { getPixelInfo } from 'plainlight-frontend/src/engine/gpu/rasterImages';
import { createWorkerPool, waitForReply } from './workers';

const STRIP_ROW_COUNT = 256;

const { acquireWorker, releaseWorker } = createWorkerPool('/imageEncoderWorker.js');

function createTarget(size) {
    const worker = acquireWorker();
    const firstReply = waitForReply(worker);
    let isEncoded = false;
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
            isEncoded = true;
            return new Uint8Array(buffer);
        },
        dispose: () => (isEncoded ? releaseWorker(worker) : worker.terminate()),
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
