// Moving the median to mid gray would brighten a night scene and darken snow. So each rule corrects one fault that
// the photo gives evidence of, and returns a photo without that fault unchanged. Levels are sRGB-encoded, 0..255.
import clamp from 'lodash/clamp';
import mapValues from 'lodash/mapValues';

const TARGET_PEAK_LEVEL = 244;
const TARGET_FLOOR_LEVEL = 8;
const TARGET_MEDIAN = 115;
const TARGET_SPREAD = 85;
const TARGET_SHADOW_LEVEL = 55;
const TARGET_HIGHLIGHT_LEVEL = 215;

/** About −0.8 and +2.5 stops. */
const MIN_GAIN = 0.78;
const MAX_GAIN = 2.2;
/** Below 1, so that a photo that is dark or soft on purpose keeps some of that character. */
const CORRECTION_STRENGTH = 0.85;
const MAX_BRIGHTENED_MEDIAN = 200;
const MAX_BLACK_SHIFT = 60;
const MAX_SPREAD_GAIN = 1.3;
const MEDIAN_LIFT_FRACTION = 0.3;

// Over each range, the evidence for a fault goes from none to certain.
const CLIPPED_FRACTION_RANGE = [0.04, 0.2];
const BRIGHT_FRACTION_RANGE = [0.05, 0.2];
const DAYLIGHT_HIGHLIGHT_RANGE = [85, 130];

/** Returns where `value` lies in the range, from 0 to 1. */
function normalizeValue(value, [min, max]) {
    return clamp((value - min) / Math.max(max - min, Number.EPSILON), 0, 1);
}

/** Moves the median by `shift`, and the other tones by less the nearer they are to black or white. */
function shiftMidtones(tones, shift) {
    const { black, median, white } = tones;
    return mapValues(tones, (level) => {
        const weight =
            level < median ? normalizeValue(level, [black, median]) : 1 - normalizeValue(level, [median, white]);
        return level + weight * shift;
    });
}

/** Evidence: nothing in the photo comes near white. */
function correctUnderexposure(tones, { peakLevel }) {
    const peakGain = (TARGET_PEAK_LEVEL / peakLevel) ** CORRECTION_STRENGTH;
    const gain = clamp(Math.min(peakGain, MAX_BRIGHTENED_MEDIAN / tones.median), 1, MAX_GAIN);
    return mapValues(tones, (level) => level * gain);
}

/** Evidence: no channel comes near black, as in haze or flare. The shift is limited, so that fog stays fog. */
function correctRaisedBlacks(tones, { floorLevel }) {
    const { black, white } = tones;
    const maxShift = Math.min(MAX_BLACK_SHIFT, (white - black) / 2);
    const shift = clamp(CORRECTION_STRENGTH * (floorLevel - TARGET_FLOOR_LEVEL), 0, maxShift);
    return mapValues(tones, (level) => level - shift * (1 - normalizeValue(level, [black, white])) ** 2);
}

/** Evidence: a bright median together with clipping. Well exposed snow has only the first. */
function correctOverexposure(tones, { clippedFraction }) {
    const gain = clamp(TARGET_MEDIAN / tones.median, MIN_GAIN, 1);
    // A clipped median is a white backdrop, which holds no detail and would only turn gray.
    const fullShift = Math.min((1 - gain) * tones.median, tones.white - tones.median);
    const shift = fullShift * normalizeValue(clippedFraction, CLIPPED_FRACTION_RANGE);
    // Half of the shift is a plain gain, because no slider darkens bright midtones without moving white.
    const darkenedTones = mapValues(tones, (level) => level * (1 - shift / 2 / Math.max(tones.white, 1)));
    return shiftMidtones(darkenedTones, -shift / 2);
}

/** Evidence: most of the photo lies in a narrow band of tones. */
function correctLowContrast(tones) {
    const { black, shadow, median, highlight, white } = tones;
    const gain = clamp(TARGET_SPREAD / (highlight - shadow), 1, MAX_SPREAD_GAIN);
    return {
        ...tones,
        shadow: Math.max(median + gain * (shadow - median), (black + shadow) / 2),
        highlight: Math.min(median + gain * (highlight - median), (highlight + white) / 2),
    };
}

/** Evidence: a dark median although much of the photo is well lit. Most of a night scene is not. */
function correctDarkMidtones(tones) {
    const fullShift = clamp(TARGET_MEDIAN - tones.median, 0, tones.median) * MEDIAN_LIFT_FRACTION;
    return shiftMidtones(tones, fullShift * normalizeValue(tones.highlight, DAYLIGHT_HIGHLIGHT_RANGE));
}

/** Evidence: deep shadows or glaring highlights with a large bright area, as against the light. */
function correctHarshLight(tones, { brightFraction }) {
    const { shadow, highlight, white } = tones;
    const strength = normalizeValue(brightFraction, BRIGHT_FRACTION_RANGE) / 2;
    return {
        ...tones,
        shadow: shadow + strength * clamp(TARGET_SHADOW_LEVEL - shadow, 0, shadow),
        highlight: highlight - strength * clamp(highlight - TARGET_HIGHLIGHT_LEVEL, 0, white - highlight),
    };
}

const CORRECTIONS = [
    correctUnderexposure,
    correctRaisedBlacks,
    correctOverexposure,
    correctLowContrast,
    correctDarkMidtones,
    correctHarshLight,
];

/** Returns the tones that a photo should have, from the results of `measureTones` and `measureExtremes`. */
export function computeTargetTones(tones, extremes) {
    return CORRECTIONS.reduce((correctedTones, correct) => correct(correctedTones, extremes), tones);
}
