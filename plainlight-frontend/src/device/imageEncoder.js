import { ImageFormat, Skia } from '@shopify/react-native-skia';
import { createRasterTarget } from '../engine/gpu/rasterImages';
import { runInBackground } from './runInBackground';

// `image` is a raster image, so encoding needs no GPU context on the worklet's thread.
function encodeToBuffer(image, imageFormat, quality) {
    'worklet';
    const bytes = image.encodeToBytes(imageFormat, quality);
    return bytes ? bytes.buffer : null;
}

async function encodeImage(image, { format, quality = 100 }) {
    const imageFormat = format === 'png' ? ImageFormat.PNG : ImageFormat.JPEG;
    const buffer = await runInBackground(encodeToBuffer, image, imageFormat, quality);
    if (!buffer) {
        throw new Error(`Could not encode a ${image.width()}×${image.height()} image as ${format}`);
    }
    return new Uint8Array(buffer);
}

function createTarget(size) {
    const { writeTile, takeSnapshot, dispose } = createRasterTarget(Skia, size);

    async function encode(options) {
        const image = takeSnapshot();
        try {
            return await encodeImage(image, options);
        } finally {
            image.dispose();
        }
    }

    return { writeTile, encode, dispose };
}

/** Encodes an SkImage, or the tiles written to a target, off the JavaScript thread. `quality` is 1..100. */
export const imageEncoder = { createTarget, encodeImage };
