import isEqual from 'lodash/isEqual';
import { getImageSize } from './gpu/rasterImages';
import { getUprightSize } from './orientation';

/**
 * Wraps a decoded photo and takes ownership of `image`, a raster SkImage that Skia treats as sRGB while its values
 * are in `colorSpace`, and that the EXIF `orientation` makes upright. All sizes of a source are upright. `fullWidth`
 * and `fullHeight` are the size of the original, which may be larger. Sources with the same `contentHash` have the
 * same pixels.
 *
 * With `sensor`, `image` holds sensor data: camera RGB, balanced as shot, in the sRGB transfer function.
 * `sensor.exposureStops` is its baseline exposure, `sensor.toneCurve` comes from raw/toneCurve.js, and
 * `sensor.getColorMatrix({temperature, tint})` returns the column-major matrix to the linear values of `colorSpace`.
 */
export function createSource({
    image,
    orientation = 1,
    colorSpace = 'srgb',
    fullWidth,
    fullHeight,
    sensor,
    contentHash,
}) {
    const { width, height } = getUprightSize(getImageSize(image), orientation);
    const source = {
        image,
        orientation,
        width,
        height,
        colorSpace,
        sensor,
        contentHash,
        fullWidth: fullWidth ?? width,
        fullHeight: fullHeight ?? height,
        maps: new Map(),
        isDisposed: false,
        dispose() {
            if (!source.isDisposed) {
                source.isDisposed = true;
                source.maps.forEach((map) => map.image?.dispose());
                image.dispose();
            }
        },
    };
    return source;
}

/** Returns the map `name` of `source`, an `{image?, ...}` that the generator function `buildMap` derives once. */
export function* loadMap(source, name, buildMap) {
    if (!source.maps.has(name)) {
        // A caller that only checks for missing maps stops here, before any work has started.
        yield;
        const map = yield* buildMap();
        // While `buildMap` was suspended, another render may have built the same map.
        if (source.maps.has(name) || source.isDisposed) {
            map.image?.dispose();
        } else {
            source.maps.set(name, map);
        }
    }
    if (source.isDisposed) {
        throw new Error(`The source was disposed before its map "${name}" was read`);
    }
    return source.maps.get(name);
}

/** Returns the image that `source` caches under `name`, replacing it by `createImage()` whenever `key` changes. */
export function getLatestImage(source, name, key, createImage) {
    const cachedMap = source.maps.get(name);
    if (!isEqual(cachedMap?.key, key)) {
        source.maps.set(name, { key, image: createImage() });
        cachedMap?.image.dispose();
    }
    return source.maps.get(name).image;
}
