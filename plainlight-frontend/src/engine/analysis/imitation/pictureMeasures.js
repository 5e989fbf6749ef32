// What an imitation measures on a sample besides its palette. All values are in levels.
import range from 'lodash/range';
import { computeLuma } from '../luma';

/** A picture's white and black are the levels that this fraction of its pixels lies beyond. */
const END_FRACTION = 0.005;
const COLORFUL_QUANTILE = 0.9;
/** Only the mean color of a region matters, so it is measured on at most this many of its pixels. */
const MAX_REGION_PIXEL_COUNT = 48;
/** A region that covers this fraction of the picture has a presence of 1. */
const FULL_PRESENCE_AREA = 0.03;
/** A prime, so that the measured pixels do not line up in columns. */
const DISTORTION_PIXEL_STRIDE = 11;
/** It allows for compression noise and dither. */
const MAX_MONOCHROME_DIFFERENCE = 5;
const MAX_COLORED_FRACTION = 0.01;
/** The bounds of the regions. `splitLevel` divides one into a dark and a light part. */
const BLACKS = { levelRange: 20 };
const GRAYS = { baseChroma: 10, maxSaturation: 0.15, splitLevel: 90 };
const WHITES = { minLevel: 170, minFractionOfWhite: 0.8 };
const SKIN = { minValue: 50, maxSaturation: 0.7, splitLevel: 120 };
const SKY = { minValue: 115 };

/** Tells whether a sample is black and white, plain or toned: pixels of equal luma then have equal color. */
export function isMonochromeSample({ pixels }) {
    const luma = computeLuma(pixels);
    const indices = range(luma.length).sort((first, second) => luma[first] - luma[second]);
    const getChroma = (index, channel) => pixels[4 * index + channel] - luma[index];
    const isColored = (index, previousIndex, channel) =>
        Math.abs(getChroma(index, channel) - getChroma(previousIndex, channel)) > MAX_MONOCHROME_DIFFERENCE;
    const coloredIndices = indices
        .slice(1)
        .filter((index, rank) => isColored(index, indices[rank], 0) || isColored(index, indices[rank], 2));
    return coloredIndices.length <= MAX_COLORED_FRACTION * indices.length;
}

/** Returns the mean color of the pixels at `indices`. The vector `(redness, yellowness)` points toward its hue. */
export function measureColor({ pixels }, indices) {
    let [red, green, blue] = [0, 0, 0];
    const count = indices.length;
    for (let position = 0; position < count; position++) {
        const offset = 4 * indices[position];
        red += pixels[offset];
        green += pixels[offset + 1];
        blue += pixels[offset + 2];
    }
    return {
        level: (red + 2 * green + blue) / 4 / count,
        warmth: (red - blue) / count,
        greenness: (green - (red + blue) / 2) / count,
        redness: (red - (green + blue) / 2) / count,
        yellowness: ((Math.sqrt(3) / 2) * (green - blue)) / count,
    };
}

/** Returns a picture's mean greenness, its white and black levels, and the chroma of its more colorful parts. */
export function measurePicture(sample) {
    const { pixels } = sample;
    const sortedLuma = computeLuma(pixels).sort();
    const pixelCount = sortedLuma.length;
    const chromas = new Uint8Array(pixelCount);
    for (let index = 0, offset = 0; index < pixelCount; index++, offset += 4) {
        chromas[index] =
            Math.max(pixels[offset], pixels[offset + 1], pixels[offset + 2]) -
            Math.min(pixels[offset], pixels[offset + 1], pixels[offset + 2]);
    }
    const endIndex = Math.floor(END_FRACTION * pixelCount);
    return {
        greenness: measureColor(sample, range(pixelCount)).greenness,
        black: sortedLuma[endIndex],
        white: sortedLuma[pixelCount - 1 - endIndex],
        chroma: chromas.sort()[Math.floor(COLORFUL_QUANTILE * pixelCount)],
    };
}

/** Returns the name of a pixel's region, or null for a color that viewers have no expectation of. */
function classifyPixel(red, green, blue, { black, white }) {
    const level = (red + 2 * green + blue) / 4;
    const max = Math.max(red, green, blue);
    const chroma = max - Math.min(red, green, blue);
    if (level < black + BLACKS.levelRange) {
        return 'blacks';
    }
    if (chroma < GRAYS.baseChroma + GRAYS.maxSaturation * max) {
        const grayName = level < GRAYS.splitLevel ? 'darkGrays' : 'lightGrays';
        return level > Math.max(WHITES.minLevel, WHITES.minFractionOfWhite * white) ? 'whites' : grayName;
    }
    // Skin has a hue of 5° to 45°, and sky one of 195° to 240°.
    const hasSkinHue = max === red && green - blue > chroma / 12 && green - blue < 0.75 * chroma;
    const hasSkyHue = max === blue && green > red && green - red < 0.75 * chroma;
    if (hasSkinHue && max > SKIN.minValue && chroma < SKIN.maxSaturation * max) {
        return level < SKIN.splitLevel ? 'darkSkin' : 'lightSkin';
    }
    return hasSkyHue && max > SKY.minValue ? 'sky' : null;
}

/** Returns `{name, indices, color, presence}` for each region that a sample has. `picture` is its `measurePicture`. */
export function findRegions(sample, picture) {
    const { pixels } = sample;
    const pixelCount = pixels.length / 4;
    const indicesByName = {};
    for (let index = 0, offset = 0; index < pixelCount; index++, offset += 4) {
        const name = classifyPixel(pixels[offset], pixels[offset + 1], pixels[offset + 2], picture);
        if (name) {
            indicesByName[name] ??= [];
            indicesByName[name].push(index);
        }
    }
    return Object.entries(indicesByName).map(([name, allIndices]) => {
        const stride = Math.ceil(allIndices.length / MAX_REGION_PIXEL_COUNT);
        const indices = range(0, allIndices.length, stride).map((position) => allIndices[position]);
        const presence = Math.min(1, Math.sqrt(allIndices.length / pixelCount / FULL_PRESENCE_AREA));
        return { name, indices, color: measureColor(sample, indices), presence };
    });
}

/**
 * Returns the share (0..1) of the contrast of an edited sample that is not a linear function of the original's. It
 * rises as an edit crushes one part of the tonal range or reorders the brightness of colors.
 */
export function measureToneDistortion({ pixels: originalPixels }, { pixels }) {
    let [count, sumX, sumY, sumXX, sumYY, sumXY] = [0, 0, 0, 0, 0, 0];
    for (let offset = 0; offset < pixels.length; offset += 4 * DISTORTION_PIXEL_STRIDE) {
        // Red and green make up nearly all of the luma, and its scale does not matter here.
        const x = originalPixels[offset] + 3 * originalPixels[offset + 1];
        const y = pixels[offset] + 3 * pixels[offset + 1];
        count++;
        sumX += x;
        sumY += y;
        sumXX += x * x;
        sumYY += y * y;
        sumXY += x * y;
    }
    const varianceProduct = (count * sumXX - sumX * sumX) * (count * sumYY - sumY * sumY);
    const squaredCorrelation = varianceProduct > 0 ? (count * sumXY - sumX * sumY) ** 2 / varianceProduct : 1;
    return Math.sqrt(Math.max(0, 1 - squaredCorrelation));
}
