// The whitest surfaces show the color of the light better than the photo's mean does, which a lawn or a sky decides.
// A cast is `[warmth, magenta]`, as `measureCast` gives it.
import clamp from 'lodash/clamp';
import sum from 'lodash/sum';
import { yieldToEventLoop } from '../../utilities/abort';
import { computeLuma } from './luma';
import { fitWhiteBalance, MAX_MEASURABLE_LEVEL, measureCast, MIN_MEASURABLE_LEVEL } from './pickWhiteBalance';
import { removeAdjustments, renderSample } from './renderSample';

const SAMPLE_LONG_EDGE = 80;
const WHITENESS_EXPONENT = 20;
const BRIGHTNESS_EXPONENT = 4;
/** Pixels with less than this share of the mean weight are left out, which makes each step of the fit quick. */
const MIN_RELATIVE_WEIGHT = 0.1;
/**
 * For each axis: how far real light strays from neutral, the share of a cast to remove, the smallest correction worth
 * making, and the largest. Some warmth is often the subject's own, such as skin, and pink is often dusk.
 */
const CAST_AXES = [
    { spread: 0.35, share: 0.7, threshold: 0.03, min: -0.3, max: 0.6 },
    { spread: 0.1, share: 0.9, threshold: 0.015, min: -0.2, max: 0.04 },
];
/** A cast tints everything alike. Where the bright area is this much warmer than the dark one, it is a glow. */
const GLOW_WARMTH = { start: 0.25, full: 0.4 };

/** Returns `{offset, cast, whiteness, brightness}` for each pixel that is neither noise nor clipped. */
function listUsablePixels({ pixels }) {
    const luma = computeLuma(pixels);
    const usablePixels = [];
    for (let offset = 0; offset < pixels.length; offset += 4) {
        const red = pixels[offset];
        const green = pixels[offset + 1];
        const blue = pixels[offset + 2];
        const maxLevel = Math.max(red, green, blue);
        if (maxLevel >= MIN_MEASURABLE_LEVEL && maxLevel <= MAX_MEASURABLE_LEVEL) {
            usablePixels.push({
                offset,
                cast: measureCast(red, green, blue),
                whiteness: (Math.min(red, green, blue) + 1) / 256,
                brightness: luma[offset / 4] / 255,
            });
        }
    }
    return usablePixels;
}

function getWhiteWeight({ cast, whiteness }) {
    const distance = Math.hypot(cast[0] / CAST_AXES[0].spread, cast[1] / CAST_AXES[1].spread);
    return whiteness ** WHITENESS_EXPONENT * Math.exp(-(distance ** 2) / 2);
}

/** Returns the `offsets` and `weights` of the pixels that matter. The weights add up to 1. */
function selectWeightedArea(usablePixels, getWeight) {
    const allWeights = usablePixels.map(getWeight);
    const minWeight = (MIN_RELATIVE_WEIGHT * sum(allWeights)) / allWeights.length;
    const offsets = [];
    const weights = [];
    for (let index = 0; index < allWeights.length; index++) {
        if (allWeights[index] > minWeight) {
            offsets.push(usablePixels[index].offset);
            weights.push(allWeights[index]);
        }
    }
    const totalWeight = sum(weights);
    return { offsets, weights: weights.map((weight) => weight / totalWeight) };
}

function measureAreaCast({ pixels }, { offsets, weights }) {
    let red = 0;
    let green = 0;
    let blue = 0;
    for (let index = 0, count = offsets.length; index < count; index++) {
        const offset = offsets[index];
        const weight = weights[index];
        red += weight * pixels[offset];
        green += weight * pixels[offset + 1];
        blue += weight * pixels[offset + 2];
    }
    return measureCast(red, green, blue);
}

/** Returns the part of the white area's cast that the whole bright area shares. */
function estimateCast({ whiteCast, brightCast, darkCast }) {
    const glowWarmth = brightCast[0] - darkCast[0];
    const confidence = clamp((GLOW_WARMTH.full - glowWarmth) / (GLOW_WARMTH.full - GLOW_WARMTH.start), 0, 1);
    return CAST_AXES.map(({ share, threshold, min, max }, axis) => {
        const sharedCast = clamp(whiteCast[axis], Math.min(0, brightCast[axis]), Math.max(0, brightCast[axis]));
        const cast = clamp(sharedCast * share * confidence, min, max);
        return Math.abs(cast) < threshold ? 0 : cast;
    });
}

/**
 * Returns the `{temperature, tint}` that removes a color cast from the cropped photo. It reads no adjustment of `edit`,
 * so that it does not cancel a preset's look, and a second call returns the same values.
 */
export async function suggestWhiteBalance(engine, source, edit, { signal } = {}) {
    const baseEdit = removeAdjustments(edit);
    const renderParams = (params) => renderSample(engine, source, baseEdit, { params, longEdge: SAMPLE_LONG_EDGE });
    const sample = renderParams({});
    const usablePixels = listUsablePixels(sample);
    await yieldToEventLoop(signal);
    const measurePhotoCast = (getWeight) => measureAreaCast(sample, selectWeightedArea(usablePixels, getWeight));
    const cast = estimateCast({
        whiteCast: measurePhotoCast(getWhiteWeight),
        brightCast: measurePhotoCast(({ brightness }) => brightness ** BRIGHTNESS_EXPONENT),
        darkCast: measurePhotoCast(({ brightness }) => (1 - brightness) ** BRIGHTNESS_EXPONENT),
    });
    await yieldToEventLoop(signal);

    // The sliders spare the highlights, so a fit to those would overcorrect everything else.
    const midtoneArea = selectWeightedArea(usablePixels, ({ brightness }) => brightness * (1 - brightness) ** 2);
    const targetCast = measureAreaCast(sample, midtoneArea).map((value, axis) => value - cast[axis]);
    const measureErrors = (params) =>
        measureAreaCast(renderParams(params), midtoneArea).map((value, axis) => value - targetCast[axis]);
    return fitWhiteBalance(measureErrors, { signal });
}
