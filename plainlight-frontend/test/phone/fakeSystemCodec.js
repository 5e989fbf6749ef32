// Stands in for the system's codecs behind expo-image-manipulator, expo-image and the local module image-pixels.
import { File, Paths } from 'expo-file-system';
import uniqueId from 'lodash/uniqueId';
import sharp from 'sharp';

const SHARP_PROFILE_NAMES = { srgb: 'srgb', 'display-p3': 'p3' };

/** The native images that hold memory. */
export const unreleasedImages = new Set();

/** Returns a native image: upright, and tagged with the profile of its file. */
async function createImage(bytes, { maxWidth, maxHeight } = {}) {
    const { data: pngBytes, info } = await sharp(bytes)
        .autoOrient()
        .resize(maxWidth, maxHeight, { fit: 'inside', withoutEnlargement: true })
        .keepIccProfile()
        .png({ compressionLevel: 0 })
        .toBuffer({ resolveWithObject: true });
    const image = {
        pngBytes,
        width: info.width,
        height: info.height,
        release: () => unreleasedImages.delete(image),
        async saveAsync({ format, compress }) {
            const file = new File(Paths.cache, uniqueId('manipulated-'));
            const options = format === 'jpeg' ? { quality: compress * 100 } : {};
            file.write(new Uint8Array(await sharp(pngBytes).keepIccProfile().toFormat(format, options).toBuffer()));
            return { uri: file.uri };
        },
    };
    unreleasedImages.add(image);
    return image;
}

export async function loadImage({ uri }, sizeLimit) {
    return createImage(await new File(uri).bytes(), sizeLimit);
}

export const ImageManipulator = {
    manipulate: (source) => ({
        renderAsync: () => (typeof source === 'string' ? loadImage({ uri: source }) : createImage(source.pngBytes)),
        release() {},
    }),
};

export const imagePixelsModule = {
    readRowsAsync: ({ pngBytes, width }, firstRow, rowCount, colorSpace) =>
        sharp(pngBytes)
            .extract({ left: 0, top: firstRow, width, height: rowCount })
            .withIccProfile(SHARP_PROFILE_NAMES[colorSpace])
            .ensureAlpha()
            .raw()
            .toBuffer(),
};
