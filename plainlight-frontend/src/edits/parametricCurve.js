// A tone curve of four regions. Shadows and Highlights act on their side of the midtone split, and Darks and Lights on
// the whole range. The constants are fitted to Lightroom's renders, whose curve is smooth in a gamma of 2.2.
import { convertLrgbToRgb, convertRgbToLrgb } from 'culori';
import clamp from 'lodash/clamp';
import range from 'lodash/range';
import { CURVE_LIMITS } from 'plainlight-params';

const { maxLevel } = CURVE_LIMITS;
const GAMMA = 2.2;
const LEVELS = range(maxLevel + 1);
const GAMMA_VALUES = LEVELS.map((level) => convertRgbToLrgb({ r: level / maxLevel }).r ** (1 / GAMMA));
// Darks and Lights are stronger toward black and white than toward the midtones.
const OUTWARD_GAIN = 1.27;

function convertToStrength(amount) {
    return (amount / 100) * (1 + 0.15 * Math.abs(amount / 100));
}

// Keeps 0 and 1, and moves `split` toward 0.5: all the way if `exponent` is 1.
function centerSplit(position, split, exponent) {
    const bias = ((1 - split) / split) ** exponent;
    return Math.min(1, (position * bias) / (1 + position * (bias - 1)));
}

// These two functions describe the dark half. The light half is their mirror image.
function getOuterOffset(value, amount, outerSplit, midtoneSplit) {
    const split = clamp(outerSplit / midtoneSplit, 0.1, 0.9);
    const position = centerSplit(Math.min(1, value / midtoneSplit), split, 0.45);
    return 6.6 * convertToStrength(amount) * midtoneSplit * split * (1 - split) * position * (1 - position) ** 2;
}

function getInnerOffset(value, amount, midtoneSplit) {
    const position = centerSplit(value, midtoneSplit, 0.27);
    const strength = convertToStrength(amount) * (amount < 0 ? OUTWARD_GAIN : 1);
    return 3.06 * strength * midtoneSplit * position * (1 - position) ** 2.4;
}

function applyRegions(value, { shadows, darks, lights, highlights, shadowSplit, midtoneSplit, highlightSplit }) {
    const middle = midtoneSplit / 100;
    const shadowOffset = getOuterOffset(value, shadows, shadowSplit / 100, middle);
    const highlightOffset = -getOuterOffset(1 - value, -highlights, 1 - highlightSplit / 100, 1 - middle);
    const shaped = clamp(value + shadowOffset + highlightOffset, 0, 1);
    return clamp(
        shaped + getInnerOffset(shaped, darks, middle) - getInnerOffset(1 - shaped, -lights, 1 - middle),
        0,
        1,
    );
}

export function hasParametricCurve({ shadows, darks, lights, highlights }) {
    return [shadows, darks, lights, highlights].some((amount) => amount !== 0);
}

/** Returns the output level of each input level. The levels never decrease. */
export function computeParametricLevels(parametricCurve) {
    if (!hasParametricCurve(parametricCurve)) {
        return LEVELS;
    }
    let highestValue = 0;
    return GAMMA_VALUES.map((value) => {
        highestValue = Math.max(highestValue, applyRegions(value, parametricCurve));
        return maxLevel * convertLrgbToRgb({ r: highestValue ** GAMMA }).r;
    });
}
