// Calibration, and the Lightroom style of white balance and vibrance.
import chunk from 'lodash/chunk';
import isEqual from 'lodash/isEqual';
import sum from 'lodash/sum';
import { DEFAULT_PARAMS, PRIMARY_HUES } from 'plainlight-params';
import { chainMatrices, createDiagonalMatrix, invertMatrix } from '../../../utilities/matrices';
import { transposeMatrix } from '../../gpu/passes';
import { HUE_SKSL } from '../hueBands';
import { getWhiteBalanceGains } from '../whiteBalance';
import { CLIPPED_LIGHT_VARIABLE, getWideGamutInputs, WIDE_GAMUT_MATRICES, WIDE_GAMUT_SKSL } from './conversions';

// The share of a primary that its sliders at 100 move into the other two channels.
const PRIMARY_HUE_SHARE = 0.33;
const PRIMARY_SATURATION_SHARE = 0.4;
// At 1, white balance would darken no channel.
const WHITE_BALANCE_BRIGHTENING = 0.7;

function transformWhite(matrix) {
    return chunk(matrix, 3).map(sum);
}

// Each row sums to 1, so gray stays gray.
function getCalibrationMatrix(calibration) {
    const matrix = createDiagonalMatrix([1, 1, 1]);
    Object.keys(PRIMARY_HUES).forEach((primary, column) => {
        const hueShare = (PRIMARY_HUE_SHARE * calibration[primary].h) / 100;
        const saturationShare = (PRIMARY_SATURATION_SHARE * calibration[primary].s) / 100;
        [hueShare - saturationShare, -hueShare - saturationShare].forEach((share, offset) => {
            const row = (column + 1 + offset) % 3;
            matrix[3 * row + column] += share;
            matrix[3 * row + row] -= share;
        });
    });
    return matrix;
}

// Replaces the gains of the whiteBalance stage by the ProPhoto gains that give gray the same color, so the picker and
// Auto hold in either style.
function getWhiteBalanceCorrection(params, colorSpace) {
    const balanceMatrix = chainMatrices(
        createDiagonalMatrix(getWhiteBalanceGains(params)),
        WIDE_GAMUT_MATRICES[colorSpace],
    );
    const wideGains = transformWhite(balanceMatrix);
    const correction = chainMatrices(
        invertMatrix(balanceMatrix),
        WIDE_GAMUT_MATRICES[colorSpace],
        createDiagonalMatrix(wideGains),
    );
    const brightening = Math.min(...wideGains) ** -WHITE_BALANCE_BRIGHTENING;
    return chainMatrices(
        correction,
        createDiagonalMatrix(transformWhite(correction).map((gain) => brightening / gain)),
    );
}

function getLightroomStyleValues({ params, source }) {
    const { temperature, tint, vibrance } = params.lightroomStyle.color ? params : DEFAULT_PARAMS;
    // Sensor data is balanced by its color matrix.
    return source.sensor ? { temperature: 0, tint: 0, vibrance } : { temperature, tint, vibrance };
}

function getInputs(context) {
    const { params, source } = context;
    const values = getLightroomStyleValues(context);
    const shadowTint = params.calibration.shadowTint / 100;
    const matrix = chainMatrices(
        getWhiteBalanceCorrection(values, source.colorSpace),
        getCalibrationMatrix(params.calibration),
    );
    return {
        ...getWideGamutInputs(context),
        calibrationMatrix: transposeMatrix(matrix),
        shadowAbsorption: [Math.max(0, -shadowTint), Math.max(0, shadowTint), Math.abs(shadowTint) / 2],
        wideVibrance: values.vibrance / 100,
    };
}

export const wideColor = {
    name: 'wideColor',
    isSlowerThanTable: true,
    isActive: (context) =>
        !isEqual(context.params.calibration, DEFAULT_PARAMS.calibration) ||
        Object.values(getLightroomStyleValues(context)).some((value) => value !== 0),
    getInputs,
    declarations: [
        HUE_SKSL,
        WIDE_GAMUT_SKSL,
        `
        uniform float3x3 calibrationMatrix;
        uniform float3 shadowAbsorption;
        uniform float wideVibrance;

        // Changes the ratio of the lowest channel to the highest. An increase spares the hues of skin.
        float3 applyWideVibrance(float3 light) {
            float2 range = getChannelRange(light);
            float ratio = (range.x + EPSILON) / (range.y + EPSILON);
            float skinDistance = abs(mod(getHue(light, range) + 2.8, 6) - 3);
            float increase = (0.14 + 0.335 * wideVibrance) * (1 + smoothstep(0, 1, skinDistance));
            float newRatio = wideVibrance > 0
                ? pow(ratio, 1 + wideVibrance * increase)
                : ratio - wideVibrance * 0.5 * (1 - ratio * ratio);
            float value = range.y * exp2(scaleBySign(ratio - newRatio, 1.44, 0.74));
            return remapChannels(light, range, value * float2(newRatio, 1));
        }`,
    ],
    variables: CLIPPED_LIGHT_VARIABLE,
    body: `
        float3 light = max(calibrationMatrix * undoToneCurve(toWideGamut * decodeTransfer(saturate(color))), 0);
        light *= 1 - 0.3 * shadowAbsorption / (1 + 58 * light);
        light = fromWideGamut * redoToneCurve(applyWideVibrance(light));
        clippedLight = light - saturate(light);
        color = encodeTransfer(saturate(light));`,
};
