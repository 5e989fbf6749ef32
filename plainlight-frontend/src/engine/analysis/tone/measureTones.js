import mapValues from 'lodash/mapValues';
import sum from 'lodash/sum';
import { findQuantile } from 'plainlight-params';
import { computeLuma } from '../luma';

const LEVEL_COUNT = 256;
const TONE_QUANTILES = { black: 0.005, shadow: 0.15, median: 0.5, highlight: 0.85, white: 0.995 };
const FLOOR_QUANTILE = 0.003;
const PEAK_QUANTILE = 0.999;
const BRIGHT_FRACTION_OF_PEAK = 0.62;
const CLIPPED_LEVEL = 250;

/** Returns the fraction of `levels` at each whole level. Counting is much faster than sorting on Hermes. */
function computeDistribution(levels) {
    const distribution = new Array(LEVEL_COUNT).fill(0);
    for (let index = 0; index < levels.length; index++) {
        distribution[Math.round(levels[index])] += 1 / levels.length;
    }
    return distribution;
}

function findQuantileLevel(distribution, quantile) {
    const { binIndex: level, binFraction } = findQuantile(distribution, quantile);
    // Interpolating inside the level gives the solver a smooth function. Clipped pixels are exactly at their level.
    const isClipped = level === 0 || level === LEVEL_COUNT - 1;
    return isClipped ? level : level - 0.5 + binFraction;
}

/** Returns the luma (0..255) of `sample` at five quantiles: `{black, shadow, median, highlight, white}`. */
export function measureTones({ pixels }) {
    const distribution = computeDistribution(computeLuma(pixels));
    return mapValues(TONE_QUANTILES, (quantile) => findQuantileLevel(distribution, quantile));
}

/**
 * Returns the lowest and highest channel levels of `sample`, ignoring outliers, and the fractions of it that are bright
 * and clipped. A night scene has a high peak and almost no bright area; an underexposed photo has a low peak.
 */
export function measureExtremes({ pixels }) {
    const luma = computeLuma(pixels);
    const computeChannelDistribution = (selectChannel) =>
        computeDistribution(
            luma.map((_, index) => selectChannel(pixels[4 * index], pixels[4 * index + 1], pixels[4 * index + 2])),
        );
    const maxChannelDistribution = computeChannelDistribution(Math.max);
    const peakLevel = findQuantileLevel(maxChannelDistribution, PEAK_QUANTILE);
    return {
        floorLevel: findQuantileLevel(computeChannelDistribution(Math.min), FLOOR_QUANTILE),
        peakLevel,
        brightFraction: sum(computeDistribution(luma).slice(Math.round(BRIGHT_FRACTION_OF_PEAK * peakLevel))),
        clippedFraction: sum(maxChannelDistribution.slice(CLIPPED_LEVEL)),
    };
}
