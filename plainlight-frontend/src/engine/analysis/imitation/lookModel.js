// A look is the vector that the solver moves: the fitted sliders, then the output level of each curve point.
import mapValues from 'lodash/mapValues';
import { CURVE_LIMITS, DEFAULT_PARAMS, HUE_BANDS } from 'plainlight-params';
import { buildSliderParams, defineSliderVariable } from '../fitLeastSquares';

const SLIDER_PATHS = [
    'temperature',
    'tint',
    'vibrance',
    'saturation',
    ...Object.keys(HUE_BANDS).map((band) => `hsl.${band}.l`),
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
const MONOCHROME_SATURATION = -100;
/** Smaller changes are invisible and would only lengthen the plan. */
const MIN_SLIDER_VALUE = 2;
const MIN_CURVE_OFFSET = 1;

/** Returns the solver's variables, starting from no adjustment. `isMonochrome` pins saturation to −100. */
export function defineLookVariables({ isMonochrome }) {
    const sliderVariables = SLIDER_PATHS.map((path) =>
        isMonochrome && path === 'saturation'
            ? { initialValue: MONOCHROME_SATURATION, min: MONOCHROME_SATURATION, max: MONOCHROME_SATURATION, delta: 1 }
            : defineSliderVariable(path),
    );
    const curveVariables = CURVE_POINTS.map(({ inputLevel }) => ({
        initialValue: inputLevel,
        min: 0,
        max: CURVE_LIMITS.maxLevel,
        delta: CURVE_DELTA,
    }));
    return [...sliderVariables, ...curveVariables];
}

/** Returns the partial Params of `look`, with unrounded curves. */
export function buildLookParams(look) {
    const curves = mapValues(CURVE_INPUT_LEVELS, () => []);
    CURVE_POINTS.forEach(({ channel, inputLevel }, index) => {
        curves[channel].push([inputLevel, look[SLIDER_PATHS.length + index]]);
    });
    return { ...buildSliderParams(SLIDER_PATHS, look), curves };
}

function finalizeCurve(points, channel) {
    if (points.every(([x, y]) => Math.abs(y - x) < MIN_CURVE_OFFSET)) {
        return DEFAULT_PARAMS.curves[channel];
    }
    const outputLevels = points.map(([, y]) => Math.round(y));
    return points.map(([x], index) => [x, Math.max(...outputLevels.slice(0, index + 1))]);
}

/** Returns the partial Params of `look` as a user would set them: whole numbers, and curves that never descend. */
export function buildFinalParams(look) {
    const sliderValues = look.map((value) => (Math.abs(value) < MIN_SLIDER_VALUE ? 0 : value));
    return {
        ...buildSliderParams(SLIDER_PATHS, sliderValues),
        curves: mapValues(buildLookParams(look).curves, finalizeCurve),
    };
}
