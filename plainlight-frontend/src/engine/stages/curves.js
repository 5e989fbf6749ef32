// The RGB curve and each channel's curve are composed into one table, which is read with linear interpolation.
import range from 'lodash/range';
import { createCurveFunction, CURVE_LIMITS, isIdentityCurve } from 'plainlight-params';
import { getLatestImage } from '../createSource';
import { createImageFromPixels } from '../gpu/rasterImages';

const LEVEL_COUNT = CURVE_LIMITS.maxLevel + 1;

function applyCurve(points, levels) {
    return isIdentityCurve(points) ? levels : levels.map(createCurveFunction(points));
}

function createTable(Skia, { rgb, r, g, b }) {
    const pixels = new Uint8Array(LEVEL_COUNT * 4).fill(255);
    const rgbLevels = applyCurve(rgb, range(LEVEL_COUNT));
    [r, g, b].forEach((points, channel) => {
        applyCurve(points, rgbLevels).forEach((level, index) => {
            pixels[index * 4 + channel] = Math.round(level);
        });
    });
    return createImageFromPixels(Skia, { pixels, width: LEVEL_COUNT, height: 1 });
}

export const curves = {
    name: 'curves',
    isSlowerThanTable: true,
    isActive: ({ params }) => !params.lightroomStyle.curves && !Object.values(params.curves).every(isIdentityCurve),
    getInputs: ({ gpu, analysisSource, params }) => ({
        curveTable: {
            image: getLatestImage(analysisSource, 'curve table', params.curves, () =>
                createTable(gpu.Skia, params.curves),
            ),
        },
    }),
    declarations: 'uniform shader curveTable;',
    body: `
        float3 columns = color * ${CURVE_LIMITS.maxLevel} + 0.5;
        color = float3(
            curveTable.eval(float2(columns.r, 0.5)).r,
            curveTable.eval(float2(columns.g, 0.5)).g,
            curveTable.eval(float2(columns.b, 0.5)).b);`,
};
