import chunk from 'lodash/chunk';
import { fitLeastSquares } from './fitLeastSquares';
import { NEUTRAL_EDIT, renderSample } from './renderSample';
import { buildSliderParams, defineSliderVariable } from './sliderVariables';

const SAMPLE_LONG_EDGE = 56;
const KNOT_LEVELS = [0, 64, 128, 191, 255];
const QUANTILES = [0.02, 0.1, 0.2, 0.35, 0.5, 0.65, 0.8, 0.9, 0.98];
const AXES = [
    [1, 0, 0],
    [0, 1, 0],
    [0, 0, 1],
    [1, -1, 0],
    [0, 1, -1],
    [-1, 0, 1],
];

function measurePalette(pixels) {
    return AXES.flatMap(([red, green, blue]) => {
        const levels = new Int16Array(pixels.length / 4)
            .map((_, index) => red * pixels[index * 4] + green * pixels[index * 4 + 1] + blue * pixels[index * 4 + 2])
            .sort();
        return QUANTILES.map((quantile) => levels[Math.floor(quantile * levels.length)]);
    });
}

function measureCurvature(levels) {
    return levels.slice(2).map((level, index) => (level - 2 * levels[index + 1] + levels[index]) / 2);
}

/** Returns a plan, `initialPlan` plus fitted saturation and curves, that gives `source` the colours of `reference`. */
export async function fitImitation(engine, { source, reference, edit, initialPlan = {}, signal, onProgress }) {
    const longEdge = SAMPLE_LONG_EDGE;
    const target = measurePalette(renderSample(engine, reference, NEUTRAL_EDIT, { longEdge }));
    function buildPlan([saturation, ...levels]) {
        const [r, g, b] = chunk(levels, KNOT_LEVELS.length).map((curve) =>
            curve.map((level, index) => [KNOT_LEVELS[index], Math.round(level)]),
        );
        return {
            ...initialPlan,
            ...buildSliderParams(['saturation'], [saturation]),
            curves: { ...initialPlan.curves, r, g, b },
        };
    }
    function computeResiduals(values) {
        const palette = measurePalette(renderSample(engine, source, edit, { params: buildPlan(values), longEdge }));
        return [
            ...palette.map((level, index) => level - target[index]),
            ...chunk(values.slice(1), KNOT_LEVELS.length).flatMap(measureCurvature),
        ];
    }
    const knotVariables = KNOT_LEVELS.map((initialValue) => ({ initialValue, min: 0, max: 255, delta: 12 }));
    const variables = [defineSliderVariable('saturation'), ...knotVariables, ...knotVariables, ...knotVariables];
    return buildPlan(await fitLeastSquares({ variables, computeResiduals }, { iterationCount: 5, signal, onProgress }));
}
