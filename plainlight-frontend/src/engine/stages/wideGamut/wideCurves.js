// The parametric curve, and Lightroom-style point curves. Their tone curve preserves hue.
import isEqual from 'lodash/isEqual';
import { DEFAULT_PARAMS } from 'plainlight-params';
import { hasParametricCurve } from '../../../edits/parametricCurve';
import { CURVE_TABLE_SKSL, getCurveTableInputs, getWidePointCurves } from '../curveTable';

export const wideCurves = {
    name: 'wideCurves',
    isActive: ({ params }) =>
        hasParametricCurve(params.parametricCurve) || !isEqual(getWidePointCurves(params), DEFAULT_PARAMS.curves),
    getInputs: getCurveTableInputs,
    declarations: [
        CURVE_TABLE_SKSL,
        `
        float readWideCurve(float value, float row) {
            float3 texel = readCurveTable(value, row);
            return texel.r + texel.g * (1.0 / 255);
        }`,
    ],
    body: `
        float2 range = getChannelRange(color);
        color = remapChannels(color, range, float2(readWideCurve(range.x, 0), readWideCurve(range.y, 0)));
        color = float3(readWideCurve(color.r, 1), readWideCurve(color.g, 2), readWideCurve(color.b, 3));`,
};
