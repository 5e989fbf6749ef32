// A browser has no worklet runtimes, so its own encoder stands in for Skia's.
import { getPixelInfo } from 'plainlight-frontend/src/engine/gpu/rasterImages';

const STRIP_ROW_COUNT = 256;

function createTarget(size) {
    const canvas = new OffscreenCanvas(size.width, size.height);
    // `willReadFrequently` keeps the bitmap in main memory, where no texture size limit applies.
    const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
    return {
        writeTile({ pixels, x, y, width, height }) {
            const data = new Uint8ClampedArray(pixels.buffer, pixels.byteOffset, pixels.length);
            context.putImageData(new ImageData(data, width, height), x, y);
        },
        async encode({ format, quality = 100 }) {
            const blob = await canvas.convertToBlob({ type: `image/${format}`, quality: quality / 100 });
            return new Uint8Array(await blob.arrayBuffer());
        },
        dispose() {
            canvas.width = 0;
        },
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
