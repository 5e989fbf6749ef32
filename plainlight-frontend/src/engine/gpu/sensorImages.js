// A sensor image holds a developed RAW photo: camera RGB in the sRGB transfer function, from just below black, where
// noise reaches, to three stops above the sensor's white. It stores the square root of that in 10 bits a channel, which
// makes every step smaller than the sensor's noise. Unlike a half-float image it is no larger than a rendered photo,
// and an 8-bit surface can produce it in one pass, as the four bytes of each pixel.
import noop from 'lodash/noop';
import { getLongEdge } from '../../utilities/sizes';
import { createImageFromPixels, MAX_TEXTURE_EDGE } from './rasterImages';
import { ColorType } from './skiaEnums';

export const SENSOR_VALUE_RANGE = { min: -0.025, span: 2.5 };

/** A level is a value as a fraction of SENSOR_VALUE_RANGE. */
export const SENSOR_PACKING_SKSL = `
    // The threshold is 0.5 to round, or noise in 0..1 to dither.
    half4 packSensorPixel(float3 levels, float threshold) {
        float3 exactCodes = sqrt(saturate(levels)) * 1023;
        // Red and blue share green's rounding error, because the color matrix amplifies any difference between them.
        float3 codes = clamp(floor(exactCodes.g + threshold) + floor(exactCodes - exactCodes.g + 0.5), 0, 1023);
        float3 highBits = floor(codes * float3(1.0 / 256, 1.0 / 64, 1.0 / 16));
        float3 lowBits = codes - highBits * float3(256, 64, 16);
        return half4((float4(lowBits * float3(1, 4, 16), 192) + float4(0, highBits)) * (1.0 / 255));
    }

    float3 unpackSensorPixel(float4 texel) {
        float4 bytes = floor(texel * 255 + 0.5);
        float4 lowBits = floor(bytes * float4(1, 1.0 / 4, 1.0 / 16, 1.0 / 64));
        float3 highBits = bytes.gba - lowBits.gba * float3(4, 16, 64);
        float3 roots = (lowBits.rgb + highBits * float3(256, 64, 16)) * (1.0 / 1023);
        return roots * roots;
    }`;

function copyPixels(bitmap, { x, y, width, height }) {
    const pixels = new Uint8Array(width * height * 4);
    for (let row = 0; row < height; row++) {
        const start = ((y + row) * bitmap.width + x) * 4;
        pixels.set(bitmap.pixels.subarray(start, start + width * 4), row * width * 4);
    }
    return { pixels, width, height };
}

/**
 * `bitmap` is `{pixels, width, height}`, with the bytes that `packSensorPixel` returns. One that exceeds a texture is
 * read only in subsets, which a raster surface would cut to 8 bits, so it stays outside Skia and has a `copyRect`.
 */
export function createSensorImage(Skia, bitmap) {
    const colorType = ColorType.RGBA_1010102;
    if (getLongEdge(bitmap) <= MAX_TEXTURE_EDGE) {
        return createImageFromPixels(Skia, bitmap, colorType);
    }
    return {
        width: () => bitmap.width,
        height: () => bitmap.height,
        getImageInfo: () => ({ colorType }),
        copyRect: (rect) => createImageFromPixels(Skia, copyPixels(bitmap, rect), colorType),
        dispose: noop,
    };
}

export function isSensorImage(image) {
    return image.getImageInfo().colorType === ColorType.RGBA_1010102;
}
