// One table for both curve stages, because a program has no sampler to spare. It is read with linear interpolation.
// Row 0 is the tone curve, and rows 1 to 3 are the channels' curves. Red holds the levels of `wideCurves`, and green
// their fractions, as leaving ProPhoto amplifies rounding. Blue holds those of `curves`, with the RGB curve composed in.
import pick from 'lodash/pick';
import range from 'lodash/range';
import {
    createCurveFunction,
    createNaturalCurveFunction,
    CURVE_LIMITS,
    DEFAULT_PARAMS,
    isIdentityCurve,
} from 'plainlight-params';
import { computeParametricLevels } from '../../edits/parametricCurve';
import { getLatestImage } from '../createSource';
import { createImageFromPixels } from '../gpu/rasterImages';

const LEVELS = range(CURVE_LIMITS.maxLevel + 1);

export const CURVE_TABLE_SKSL = `
    uniform shader curveTable;

    float3 readCurveTable(float value, float row) {
        return curveTable.eval(float2(value * ${CURVE_LIMITS.maxLevel}, row) + 0.5).rgb;
    }`;

export function getWidePointCurves(params) {
    return params.lightroomStyle.curves ? params.curves : DEFAULT_PARAMS.curves;
}

export function getPointCurves(params) {
    return params.lightroomStyle.curves ? DEFAULT_PARAMS.curves : params.curves;
}

function applyCurve(points, levels, createFunction) {
    return isIdentityCurve(points) ? levels : levels.map(createFunction(points));
}

function computeWideRows(params) {
    const { rgb, r, g, b } = getWidePointCurves(params);
    return [
        applyCurve(rgb, computeParametricLevels(params.parametricCurve), createNaturalCurveFunction),
        ...[r, g, b].map((points) => applyCurve(points, LEVELS, createNaturalCurveFunction)),
    ];
}

function computeComposedRows(params) {
    const { rgb, r, g, b } = getPointCurves(params);
    const rgbLevels = applyCurve(rgb, LEVELS, createCurveFunction);
    return [rgbLevels, ...[r, g, b].map((points) => applyCurve(points, rgbLevels, createCurveFunction))];
}

function createTable(Skia, params) {
    const wideRows = computeWideRows(params);
    const composedLevels = computeComposedRows(params).flat();
    const pixels = new Uint8Array(composedLevels.length * 4).fill(255);
    wideRows.flat().forEach((level, index) => {
        pixels[index * 4] = Math.floor(level);
        pixels[index * 4 + 1] = Math.round((level % 1) * 255);
        pixels[index * 4 + 2] = Math.round(composedLevels[index]);
    });
    return createImageFromPixels(Skia, { pixels, width: LEVELS.length, height: wideRows.length });
}

export function getCurveTableInputs({ gpu, analysisSource, params }) {
    const key = pick(params, ['curves', 'parametricCurve', 'lightroomStyle']);
    const image = getLatestImage(analysisSource, 'curve table', key, () => createTable(gpu.Skia, params));
    return { curveTable: { image } };
}
