// The parametric curve, and Lightroom-style point curves. The table's first row is the tone curve, which preserves hue,
// and the others are the channels' curves. Leaving ProPhoto amplifies rounding, so green holds a level's fraction.
import isEqual from 'lodash/isEqual';
import range from 'lodash/range';
import { createNaturalCurveFunction, CURVE_LIMITS, DEFAULT_PARAMS, isIdentityCurve } from 'plainlight-params';
import { computeParametricLevels, hasParametricCurve } from '../../../edits/parametricCurve';
import { getLatestImage } from '../../createSource';
import { createImageFromPixels } from '../../gpu/rasterImages';

const LEVELS = range(CURVE_LIMITS.maxLevel + 1);

function getPointCurves(params) {
    return params.lightroomStyle.curves ? params.curves : DEFAULT_PARAMS.curves;
}

function applyCurve(points, levels) {
    return isIdentityCurve(points) ? levels : levels.map(createNaturalCurveFunction(points));
}

function createTable(Skia, { parametricCurve, rgb, r, g, b }) {
    const rows = [
        applyCurve(rgb, computeParametricLevels(parametricCurve)),
        ...[r, g, b].map((points) => applyCurve(points, LEVELS)),
    ];
    const pixels = new Uint8Array(rows.length * LEVELS.length * 4).fill(255);
    rows.flat().forEach((level, index) => {
        pixels[index * 4] = Math.floor(level);
        pixels[index * 4 + 1] = Math.round((level % 1) * 255);
    });
    return createImageFromPixels(Skia, { pixels, width: LEVELS.length, height: rows.length });
}

export const wideCurves = {
    name: 'wideCurves',
    isActive: ({ params }) =>
        hasParametricCurve(params.parametricCurve) || !isEqual(getPointCurves(params), DEFAULT_PARAMS.curves),
    getInputs({ gpu, analysisSource, params }) {
        const curves = { parametricCurve: params.parametricCurve, ...getPointCurves(params) };
        const image = getLatestImage(analysisSource, 'wide curve table', curves, () => createTable(gpu.Skia, curves));
        return { wideCurveTable: { image } };
    },
    declarations: `
        uniform shader wideCurveTable;

        float readWideCurve(float value, float row) {
            float2 texel = wideCurveTable.eval(float2(value * ${CURVE_LIMITS.maxLevel}, row) + 0.5).rg;
            return texel.x + texel.y * (1.0 / 255);
        }`,
    body: `
        float2 range = getChannelRange(color);
        color = remapChannels(color, range, float2(readWideCurve(range.x, 0), readWideCurve(range.y, 0)));
        color = float3(readWideCurve(color.r, 1), readWideCurve(color.g, 2), readWideCurve(color.b, 3));`,
};
