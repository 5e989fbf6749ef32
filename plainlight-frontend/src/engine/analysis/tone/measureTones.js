import mapValues from 'lodash/mapValues';
import sum from 'lodash/sum';
import { findQuantile } from 'plainlight-params';
import { computeScaledLuma } from '../luma';

const LEVEL_COUNT = 256;
const TONE_QUANTILES = { black: 0.005, shadow: 0.15, median: 0.5, highlight: 0.85, white: 0.995 };
const FLOOR_QUANTILE = 0.003;
const PEAK_QUANTILE = 0.999;
const BRIGHT_FRACTION_OF_PEAK = 0.62;
const CLIPPED_LEVEL = 250;

/** Returns the count of pixels at each whole luma level. Counting is much faster than sorting on Hermes. */
function countLumaLevels(pixels) {
    const scaledLuma = computeScaledLuma(pixels);
    const counts = new Uint32Array(LEVEL_COUNT);
    for (let index = 0, pixelCount = scaledLuma.length; index < pixelCount; index++) {
        counts[(scaledLuma[index] + 128) >> 8]++;
    }
    return counts;
}

/** Returns the counts of pixels by the level of their lowest channel, and by that of their highest. */
function countChannelExtremes(pixels) {
    const minCounts = new Uint32Array(LEVEL_COUNT);
    const maxCounts = new Uint32Array(LEVEL_COUNT);
    for (let offset = 0, byteCount = pixels.length; offset < byteCount; offset += 4) {
        const red = pixels[offset];
        const green = pixels[offset + 1];
        const blue = pixels[offset + 2];
        const lower = red < green ? red : green;
        const higher = red < green ? green : red;
        minCounts[blue < lower ? blue : lower]++;
        maxCounts[blue > higher ? blue : higher]++;
    }
    return { minCounts, maxCounts };
}

function findQuantileLevel(counts, quantile) {
    const { binIndex: level, binFraction } = findQuantile(counts, quantile);
    // Interpolating inside the level gives the solver a smooth function. Clipped pixels are exactly at their level.
    const isClipped = level === 0 || level === LEVEL_COUNT - 1;
    return isClipped ? level : level - 0.5 + binFraction;
}

/** Returns the luma (0..255) of `sample` at five quantiles: `{black, shadow, median, highlight, white}`. */
export function measureTones({ pixels }) {
    const counts = countLumaLevels(pixels);
    return mapValues(TONE_QUANTILES, (quantile) => findQuantileLevel(counts, quantile));
}

/**
 * Returns the lowest and highest channel levels of `sample`, ignoring outliers, and the fractions of it that are bright
 * and clipped. A night scene has a high peak and almost no bright area; an underexposed photo has a low peak.
 */
export function measureExtremes({ pixels }) {
    const { minCounts, maxCounts } = countChannelExtremes(pixels);
    const peakLevel = findQuantileLevel(maxCounts, PEAK_QUANTILE);
    const measureFractionFrom = (counts, level) => sum(counts.subarray(level)) / (pixels.length / 4);
    return {
        floorLevel: findQuantileLevel(minCounts, FLOOR_QUANTILE),
        peakLevel,
        brightFraction: measureFractionFrom(countLumaLevels(pixels), Math.round(BRIGHT_FRACTION_OF_PEAK * peakLevel)),
        clippedFraction: measureFractionFrom(maxCounts, CLIPPED_LEVEL),
    };
}
