import { Skia } from '@shopify/react-native-skia';
import { totalMemory } from 'expo-device';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { readImageRows } from '../../modules/image-pixels';
import { selectWorkingColorSpace } from '../engine/color/colorProfiles';
import { createRasterTarget } from '../engine/gpu/rasterImages';
import { SYSTEM_DECODED_FORMATS } from '../photos/decoding/codecInput';
import { throwIfAborted } from '../utilities/abort';
import { createId } from '../utilities/createId';
import { PHOTO_FORMATS } from '../utilities/photoFormats';
import { cacheFiles, externalFiles } from './files';
import { runInBackground } from './runInBackground';

// A strip crosses Android's Java heap, which can be as small as 192 MB.
const STRIP_PIXEL_COUNT = 4e6;

// MakeImageFromEncoded only reads the header. This call decodes the pixels, into an image that any thread can use.
function rasterizeImage(deferredImage) {
    'worklet';
    return deferredImage.makeNonTextureImage();
}

async function decodeWithSkia({ bytes, format }) {
    const data = Skia.Data.fromBytes(bytes);
    const deferredImage = Skia.Image.MakeImageFromEncoded(data);
    try {
        const image = deferredImage && (await runInBackground(rasterizeImage, deferredImage));
        if (!image) {
            throw new Error(`Skia could not decode ${bytes.length} bytes of ${format}`);
        }
        return image;
    } finally {
        deferredImage?.dispose();
        data.dispose();
    }
}

function renderUpright(uriOrImage) {
    const context = ImageManipulator.manipulate(uriOrImage);
    return context.renderAsync().finally(() => context.release());
}

// The manipulator's own resize decodes the whole photo first, and aliases on Android.
// expo-image subsamples in the codec.
async function loadAndRenderUpright(uri, longEdge) {
    const image = await Image.loadAsync({ uri }, longEdge ? { maxWidth: longEdge, maxHeight: longEdge } : {});
    try {
        return await renderUpright(image);
    } finally {
        image.release();
        // loadAsync always caches its result on disk, where it would outlive a deleted photo.
        await Image.clearDiskCache();
    }
}

/** Decodes a file with the system's codecs, into an upright native image that the caller releases. */
async function loadSystemImage({ bytes, format }, longEdge) {
    // expo-image's iOS loader uses the extension as a format hint, without which a DNG can pass for a plain TIFF.
    const path = `${createId()}.${PHOTO_FORMATS[format].extension}`;
    const uri = cacheFiles.getUri(path);
    try {
        await cacheFiles.writeBytes(path, bytes);
        // The manipulator's iOS loader passes no format hint, so it can return a DNG's thumbnail.
        const needsExpoImage = longEdge || format === 'raw';
        return await (needsExpoImage ? loadAndRenderUpright(uri, longEdge) : renderUpright(uri));
    } finally {
        await cacheFiles.remove(path);
    }
}

async function copyToSkiaImage(systemImage, { colorSpace, signal }) {
    const { width, height } = systemImage;
    const stripRowCount = Math.ceil(STRIP_PIXEL_COUNT / width);
    const target = createRasterTarget(Skia, { width, height });
    try {
        for (let firstRow = 0; firstRow < height; firstRow += stripRowCount) {
            throwIfAborted(signal);
            const rowCount = Math.min(stripRowCount, height - firstRow);
            const pixels = await readImageRows(systemImage, { firstRow, rowCount, colorSpace });
            target.writeTile({ pixels, x: 0, y: firstRow, width, height: rowCount });
        }
        return target.takeSnapshot();
    } finally {
        target.dispose();
    }
}

async function decodeWithSystem(input, signal) {
    const colorSpace = selectWorkingColorSpace(input.profile);
    const systemImage = await loadSystemImage(input);
    return copyToSkiaImage(systemImage, { colorSpace, signal }).finally(() => systemImage.release());
}

/** Decodes an input that `canDecodeDirectly` accepts to a raster image, off the JavaScript thread. */
function decodeImage(input, { signal } = {}) {
    return SYSTEM_DECODED_FORMATS.includes(input.format) ? decodeWithSystem(input, signal) : decodeWithSkia(input);
}

/**
 * Re-encodes a file of any format with the system's codecs. The result is an upright JPEG or PNG, as `format` says,
 * no larger than `longEdge`, and tagged with the profile that its values are in.
 */
async function transcodeImage(input, { format, quality = 100, longEdge }) {
    const image = await loadSystemImage(input, longEdge);
    const { uri } = await image.saveAsync({ format, compress: quality / 100 }).finally(() => image.release());
    return externalFiles.readBytes(uri).finally(() => externalFiles.release(uri));
}

export const imageCodec = {
    memoryByteCount: totalMemory,
    prefersRawPreview: Platform.OS === 'android',
    decodeImage,
    transcodeImage,
};
