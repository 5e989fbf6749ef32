import { Skia } from '@shopify/react-native-skia';
import { totalMemory } from 'expo-device';
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { createId } from '../utilities/createId';
import { PHOTO_FORMATS } from '../utilities/photoFormats';
import { runInBackground } from './runInBackground';

// MakeImageFromEncoded only reads the header. This call decodes the pixels, into an image that any thread can use.
function rasterizeImage(deferredImage) {
    'worklet';
    return deferredImage.makeNonTextureImage();
}

/** Decodes a file in one of `decodableFormats` to a raster image, off the JavaScript thread. */
async function decodeImage({ bytes, format }) {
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

async function saveImage(uriOrImage, { format, quality = 100 }) {
    const context = ImageManipulator.manipulate(uriOrImage);
    const rendered = await context.renderAsync().finally(() => context.release());
    const { uri } = await rendered.saveAsync({ format, compress: quality / 100 }).finally(() => rendered.release());
    const file = new File(uri);
    return file.bytes().finally(() => file.delete());
}

// The manipulator's own resize decodes the whole photo first, and aliases on Android.
// expo-image subsamples in the codec.
async function loadAndSaveImage(uri, options) {
    const sizeLimit = options.longEdge ? { maxWidth: options.longEdge, maxHeight: options.longEdge } : {};
    const image = await Image.loadAsync({ uri }, sizeLimit);
    try {
        return await saveImage(image, options);
    } finally {
        image.release();
        // loadAsync always caches its result on disk, where it would outlive a deleted photo.
        await Image.clearDiskCache();
    }
}

/**
 * Re-encodes a file of any format with the system's codecs. The result is an upright JPEG or PNG, as `options.format`
 * says, no larger than `options.longEdge`, and tagged with the profile that its values are in.
 */
async function transcodeImage({ bytes, format }, options) {
    // expo-image's iOS loader uses the extension as a format hint, without which a DNG can pass for a plain TIFF.
    const file = new File(Paths.cache, `${createId()}.${PHOTO_FORMATS[format].extension}`);
    file.create();
    try {
        file.write(bytes);
        // The manipulator's iOS loader passes no format hint, so it can return a DNG's thumbnail.
        const needsExpoImage = options.longEdge || format === 'raw';
        return await (needsExpoImage ? loadAndSaveImage(file.uri, options) : saveImage(file.uri, options));
    } finally {
        file.delete();
    }
}

export const imageCodec = {
    decodableFormats: ['jpeg', 'png', 'webp'],
    memoryByteCount: totalMemory,
    prefersRawPreview: Platform.OS === 'android',
    decodeImage,
    transcodeImage,
};
