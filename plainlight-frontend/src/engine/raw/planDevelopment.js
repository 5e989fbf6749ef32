// Assembles the shaders that develop one negative.
import { transposeMatrix } from '../gpu/passes';
import { SENSOR_PACKING_SKSL, SENSOR_VALUE_RANGE } from '../gpu/sensorImages';
import { COLOR_MATH_SKSL } from '../shaderLibrary';
import { listCalibrationModules } from './calibration';
import { getColorMatrix } from './cameraColor';
import { CLIPPED_HIGHLIGHTS_SKSL } from './clippedHighlights';
import { BAYER_PIXEL_SKSL, PAIR_PASSES } from './demosaic';
import { defineGainTable } from './gainTable';

const HEADER_SKSL = `${COLOR_MATH_SKSL}
    ${SENSOR_PACKING_SKSL}
    uniform shader previousPass;
    // The position of the tile's first sample in the active area.
    uniform float2 tileOrigin;

    // Returns the two little-endian 16-bit numbers in a texel. Rounding undoes the half precision of a texture read.
    float2 unpackCodes(float4 texel) {
        float4 bytes = floor(texel * 255 + 0.5);
        return bytes.xz + 256 * bytes.yw;
    }

    // Noise below black stays negative, so that averaging it does not lift the shadows.
    float3 encodeLevels(float3 light) {
        float3 values = encodeTransfer(light) + 12.92 * min(light, 0);
        return (values - (${SENSOR_VALUE_RANGE.min})) * ${1 / SENSOR_VALUE_RANGE.span};
    }

    float3 decodeLevels(float3 levels) {
        return decodeTransfer(saturate(levels) * ${SENSOR_VALUE_RANGE.span} + (${SENSOR_VALUE_RANGE.min}));
    }`;

// A pixel's three samples take one and a half texels.
const LINEAR_PIXEL_SKSL = `${CLIPPED_HIGHLIGHTS_SKSL}
    uniform float rebuildsHighlights;

    float3 readPixelLevels(float2 point) {
        float2 texelPoint = float2(floor(1.5 * floor(point.x)) + 0.5, point.y);
        float4 codes = float4(
            unpackCodes(previousPass.eval(texelPoint)), unpackCodes(previousPass.eval(texelPoint + float2(1, 0))));
        float3 rgb = mod(floor(point.x), 2) < 0.5 ? codes.xyz : codes.yzw;
        float2 pixel = tileOrigin + floor(point);
        float3 fractions = float3(
            normalizeSample(rgb.r, float4(1, 0, 0, 0), pixel),
            normalizeSample(rgb.g, float4(0, 1, 0, 0), pixel),
            normalizeSample(rgb.b, float4(0, 0, 0, 1), pixel));
        float3 gains = getChannelGains(pixel).xyw;
        return encodeLevels(fractions * gains + rebuildsHighlights * estimateClippedLight(fractions, gains));
    }`;

const FULL_SIZE_MAIN_SKSL = `
    half4 main(float2 point) {
        return packOutput(applyGainTable(readPixelLevels(point), tileOrigin + floor(point)), 0.5);
    }`;

const SENSOR_OUTPUT_SKSL = `
    half4 packOutput(float3 levels, float threshold) {
        return packSensorPixel(levels, threshold);
    }`;

// A DNG that was made from a finished picture becomes an ordinary sRGB image.
const RENDERED_OUTPUT_SKSL = `
    uniform float3x3 outputMatrix;

    half4 packOutput(float3 levels, float threshold) {
        return half4(encodeTransfer(saturate(outputMatrix * decodeLevels(levels))), 1);
    }`;

// An exact area average. It removes the noise that would hide the output's steps, so it dithers.
function buildReductionMain(scale) {
    const tapCount = Math.ceil(Math.max(...scale)) + 1;
    return `
        uniform float2 reductionScale;
        uniform float2 cropOrigin;

        half4 main(float2 point) {
            float2 start = floor(point) * reductionScale + (cropOrigin - tileOrigin);
            float3 sum = float3(0);
            for (float row = 0; row < ${tapCount}; row++) {
                for (float column = 0; column < ${tapCount}; column++) {
                    float2 corner = floor(start) + float2(column, row);
                    float2 coverage = saturate(min(corner + 1, start + reductionScale) - max(corner, start));
                    sum += coverage.x * coverage.y * unpackSensorPixel(previousPass.eval(corner + 0.5));
                }
            }
            float threshold = fract(dot(point, float2(0.7548777, 0.5698403)));
            return packOutput(sum / (reductionScale.x * reductionScale.y), threshold);
        }`;
}

/**
 * Returns `{passes, inputs, bitmaps}`. A pass is `{sksl, samplesPerTexel}`, and all passes share `inputs` and the child
 * shaders in `bitmaps`. With `reductionScale`, the `[x, y]` sensor pixels for each output pixel, the last pass reduces.
 */
export function planDevelopment(negative, reductionScale) {
    const { cameraProfile, crop, redPosition } = negative;
    const calibrationModules = listCalibrationModules(negative);
    const gainTable = defineGainTable(negative);
    const modules = [...calibrationModules, gainTable];
    const calibrationSksl = calibrationModules.map(({ sksl }) => sksl).join('\n');
    const outputSksl = cameraProfile.isRendered ? RENDERED_OUTPUT_SKSL : SENSOR_OUTPUT_SKSL;
    const definePass = (parts, samplesPerTexel = 1) => ({ sksl: [HEADER_SKSL, ...parts].join('\n'), samplesPerTexel });

    const pairPasses = PAIR_PASSES.map((sksl, index) => definePass(index === 0 ? [calibrationSksl, sksl] : [sksl], 2));
    const pixelPass = definePass([
        ...(redPosition ? [BAYER_PIXEL_SKSL] : [calibrationSksl, LINEAR_PIXEL_SKSL]),
        gainTable.sksl,
        reductionScale ? SENSOR_OUTPUT_SKSL : outputSksl,
        FULL_SIZE_MAIN_SKSL,
    ]);
    return {
        passes: [
            ...(redPosition ? pairPasses : []),
            pixelPass,
            ...(reductionScale ? [definePass([outputSksl, buildReductionMain(reductionScale)])] : []),
        ],
        bitmaps: Object.assign({}, ...modules.map(({ bitmaps }) => bitmaps)),
        inputs: {
            ...Object.assign({}, ...modules.map(({ inputs }) => inputs)),
            reductionScale,
            cropOrigin: [crop.x, crop.y],
            rebuildsHighlights: cameraProfile.isRendered ? 0 : 1,
            outputMatrix: transposeMatrix(getColorMatrix(cameraProfile)),
        },
    };
}
