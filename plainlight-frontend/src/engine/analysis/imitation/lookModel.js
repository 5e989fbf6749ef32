// A look is the vector that the solver moves: the fitted sliders, then the output level of each curve point.
import mapValues from 'lodash/mapValues';
import round from 'lodash/round';
import { CURVE_LIMITS, DEFAULT_PARAMS, HUE_BANDS } from 'plainlight-params';
import { buildSliderParams, defineSliderVariable } from '../fitLeastSquares';

const BAND_NAMES = Object.keys(HUE_BANDS);
const SLIDERS = [
    { path: 'temperature', kind: 'temperature' },
    { path: 'tint', kind: 'tint' },
    { path: 'vibrance', kind: 'vibrance' },
    { path: 'saturation', kind: 'saturation' },
    ...BAND_NAMES.flatMap((band) => [
        { path: `hsl.${band}.s`, kind: 'bandSaturation' },
        { path: `hsl.${band}.l`, kind: 'bandLuminance' },
    ]),
];
/** Closer together in the shadows, where tone curves bend most. */
const TONE_INPUT_LEVELS = [0, 24, 64, 112, 160, 208, 255];
const COLOR_INPUT_LEVELS = [0, 64, 128, 192, 255];
const CURVE_INPUT_LEVELS = {
    rgb: TONE_INPUT_LEVELS,
    r: COLOR_INPUT_LEVELS,
    g: COLOR_INPUT_LEVELS,
    b: COLOR_INPUT_LEVELS,
};
const CURVE_POINTS = Object.entries(CURVE_INPUT_LEVELS).flatMap(([channel, levels]) =>
    levels.map((inputLevel) => ({ channel, inputLevel })),
);
const CURVE_DELTA = 6;
/** Smaller changes are invisible and would only lengthen the plan. */
const MIN_SLIDER_VALUE = 2;
const MIN_CURVE_OFFSET = 1;

/** The solver's variable for each entry of a look, starting from no adjustment, with its `kind`. */
export const LOOK_VARIABLES = [
    ...SLIDERS.map(({ path, kind }) => ({ ...defineSliderVariable(path), kind })),
    ...CURVE_POINTS.map(({ inputLevel }) => ({
        initialValue: inputLevel,
        min: 0,
        max: CURVE_LIMITS.maxLevel,
        delta: CURVE_DELTA,
        kind: 'curve',
    })),
];

/** Returns the partial Params of `look`, unrounded. */
export function buildLookParams(look) {
    const [temperature, tint, vibrance, saturation, ...bandValues] = look;
    const bands = BAND_NAMES.map((band, index) => [band, { s: bandValues[2 * index], l: bandValues[2 * index + 1] }]);
    const curves = mapValues(CURVE_INPUT_LEVELS, () => []);
    CURVE_POINTS.forEach(({ channel, inputLevel }, index) => {
        curves[channel].push([inputLevel, look[SLIDERS.length + index]]);
    });
    return { temperature, tint, vibrance, saturation, hsl: Object.fromEntries(bands), curves };
}

function finalizeCurve(points, channel) {
    if (points.every(([x, y]) => Math.abs(y - x) < MIN_CURVE_OFFSET)) {
        return DEFAULT_PARAMS.curves[channel];
    }
    // Whole levels would add a faint cast, as each channel's curve rounds differently.
    const outputLevels = points.map(([, y]) => round(y, 1));
    return points.map(([x], index) => [x, Math.max(...outputLevels.slice(0, index + 1))]);
}

/** Returns the partial Params of `look` as a user would set them: rounded, with curves that never descend. */
export function buildFinalParams(look) {
    const paths = SLIDERS.map(({ path }) => path);
    const sliderValues = look.map((value) => (Math.abs(value) < MIN_SLIDER_VALUE ? 0 : value));
    return {
        ...buildSliderParams(paths, sliderValues),
        curves: mapValues(buildLookParams(look).curves, finalizeCurve),
    };
}
