// The palette of an unrelated reference is mostly its content: a forest is green and dark whatever its look. These
// limits let a photo move toward that palette only as far as it stays believable. Viewers notice first when whites
// turn gray, blacks turn milky, grays turn green, or skin and sky change hue.
import clamp from 'lodash/clamp';
import mapValues from 'lodash/mapValues';
import { findRegions, measureColor, measurePicture, measureToneDistortion } from './pictureMeasures';

const NO_SAFEGUARDS = { listExcesses: () => [], referenceShift: [0, 0, 0], boundsByKind: { bandSaturation: [0, 0] } };

/** In levels. Light varies far more between warm and cool than between magenta and green. */
const CAST_RANGES = { warmth: [-22, 40], greenness: [-7, 4], referenceGreenness: [-14, 8] };
/** Whites darken as the reference's white does, and no further than to this fraction. */
const MIN_WHITE_RATIO = 0.8;
const MIN_LIGHT_GRAY_RATIO = 0.6;
/** In levels. A small sample averages away much of the reference's highlights and some of its blacks. */
const SAMPLING_MARGINS = { white: 40, black: 8 };
const WHITE_TOLERANCE = 4;
const MAX_BLACK_LIFT = 40;
const CHROMA_TOLERANCE = 10;
/** As fractions of a color's chroma. */
const HUE_TOLERANCE = 0.08;
const MAX_CHROMA_RATIO = 1.4;
const SKIN = { minChromaRatio: 0.85, weight: 5 };
const SKY = { minChromaRatio: 0.5, weight: 0.8 };
const MAX_TONE_DISTORTION = 0.24;
/** Each converts an excess to levels of palette error. */
const WEIGHTS = { whites: 8, level: 2, greenness: 5, warmth: 2.5, toneDistortion: 200 };

/** Returns the range of a cast that starts at `value`. Removing a cast is always allowed. */
function getCastRange(value, [minCast, maxCast]) {
    return [Math.min(value, 0) + minCast, Math.max(value, 0) + maxCast];
}

function listRangeExcesses(value, [min, max], weight) {
    return [weight * (min - value), weight * (value - max)];
}

function listCastExcesses(before, after) {
    return ['greenness', 'warmth'].flatMap((axis) =>
        listRangeExcesses(after[axis], getCastRange(before[axis], CAST_RANGES[axis]), WEIGHTS[axis]),
    );
}

function listHueExcesses(before, after, { chromaRatio }, { minChromaRatio, weight }) {
    const chroma = Math.hypot(before.redness, before.yellowness);
    const alongHue = (after.redness * before.redness + after.yellowness * before.yellowness) / chroma;
    const acrossHue = (after.yellowness * before.redness - after.redness * before.yellowness) / chroma;
    const maxChroma = MAX_CHROMA_RATIO * Math.max(1, after.level / before.level) * chroma + CHROMA_TOLERANCE;
    return [
        ...listRangeExcesses(acrossHue, [-HUE_TOLERANCE * chroma, HUE_TOLERANCE * chroma], weight),
        ...listRangeExcesses(alongHue, [minChromaRatio * chromaRatio * chroma, maxChroma], weight),
    ];
}

/** For each region, the excesses of its mean color `after` an edit, given how the reference differs from the photo. */
const REGION_LIMITS = {
    blacks: (before, after, { blackLift }) => [
        WEIGHTS.level * (after.level - before.level - blackLift),
        ...listCastExcesses(before, after),
    ],
    darkGrays: listCastExcesses,
    lightGrays: (before, after) => [
        WEIGHTS.level * (MIN_LIGHT_GRAY_RATIO * before.level - after.level),
        ...listCastExcesses(before, after),
    ],
    whites: (before, after, { whiteRatio }) => [
        WEIGHTS.whites * (whiteRatio * before.level - WHITE_TOLERANCE - after.level),
        ...listCastExcesses(before, after),
    ],
    darkSkin: (before, after, difference) => listHueExcesses(before, after, difference, SKIN),
    lightSkin: (before, after, difference) => listHueExcesses(before, after, difference, SKIN),
    sky: (before, after, difference) => listHueExcesses(before, after, difference, SKY),
};

// Only a reference that is more muted than the photo may take much of its color.
function getSliderBounds({ chromaRatio }, strength) {
    const saturation = [Math.max(-100, 100 * (chromaRatio - 1) - 10), 35];
    const fullBounds = { temperature: [-30, 40], tint: [-18, 18], saturation, vibrance: saturation };
    return {
        ...mapValues(fullBounds, ([min, max]) => [-100 + strength * (min + 100), 100 + strength * (max - 100)]),
        bandSaturation: [-30 * strength, 30 * strength],
    };
}

/**
 * Returns the limits, at `strength` 0..1, on a photo that starts as `initialSample`. `listExcesses(sample)` tells by
 * how much an edited sample exceeds each, and is negative within it. `referenceShift` is the `[red, green, blue]` that
 * brings the reference's own greenness within its range. `boundsByKind` holds the ranges of the sliders.
 */
export function createSafeguards(initialSample, referenceSample, strength) {
    if (strength === 0) {
        return NO_SAFEGUARDS;
    }
    const [photo, reference] = [initialSample, referenceSample].map(measurePicture);
    const regions = findRegions(initialSample, photo);
    const difference = {
        whiteRatio: clamp((reference.white + SAMPLING_MARGINS.white) / photo.white, MIN_WHITE_RATIO, 1),
        blackLift: clamp(reference.black - photo.black, 0, MAX_BLACK_LIFT) + SAMPLING_MARGINS.black,
        chromaRatio: Math.min(1, (reference.chroma + 1) / (photo.chroma + 1)),
    };

    function listExcesses(sample) {
        const regionExcesses = regions.flatMap(({ name, indices, color, presence }) =>
            REGION_LIMITS[name](color, measureColor(sample, indices), difference).map((excess) => presence * excess),
        );
        const distortionExcess = measureToneDistortion(initialSample, sample) - MAX_TONE_DISTORTION;
        return [...regionExcesses, WEIGHTS.toneDistortion * distortionExcess].map((excess) => strength * excess);
    }

    const greennessRange = getCastRange(photo.greenness, CAST_RANGES.referenceGreenness);
    const greennessShift = strength * (clamp(reference.greenness, ...greennessRange) - reference.greenness);
    return {
        listExcesses,
        // These proportions keep the luma.
        referenceShift: [-0.7, 0.3, -0.7].map((proportion) => proportion * greennessShift),
        boundsByKind: getSliderBounds(difference, strength),
    };
}
