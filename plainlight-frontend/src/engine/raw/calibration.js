// From stored samples to linear camera values. A negative's shaders hold only the corrections that its file has. Each
// is a module, `{sksl, inputs?, bitmaps?}`, whose `bitmaps` become child shaders.
// In the SkSL a `channel` is a one-hot float4 of red, green in red rows, green in blue rows and blue, and a `pixel` is
// a whole position in the active area.
import clamp from 'lodash/clamp';
import range from 'lodash/range';
import { ColorType } from '../gpu/skiaEnums';
import { getCameraNeutral } from './cameraColor';
import { defineFloatTable } from './floatTable';

const IDENTITY_POLYNOMIAL = [0, 1];
const SHADING_GAIN_RANGE = { min: 2 ** -14, max: 2 ** 15 };

/** Declares `float functionName(float index)`, which clamps its index to `values`, or returns `fallbackSksl` for none. */
function defineLookup(functionName, values, fallbackSksl) {
    if (values.length === 0) {
        return { sksl: `float ${functionName}(float index) { return ${fallbackSksl}; }` };
    }
    const table = defineFloatTable(`${functionName}Table`, new Uint8Array(Float32Array.from(values).buffer));
    return {
        bitmaps: table.bitmaps,
        inputs: { [`${functionName}LastIndex`]: values.length - 1 },
        sksl: `${table.sksl}
            uniform float ${functionName}LastIndex;

            float ${functionName}(float index) {
                return ${table.readerName}(clamp(index, 0, ${functionName}LastIndex));
            }`,
    };
}

function definePolynomial(polynomials) {
    if (!polynomials.some(Boolean)) {
        return { sksl: 'float applyPolynomial(float value, float4 channel) { return value; }' };
    }
    const channelTerms = polynomials.map((terms) => terms ?? IDENTITY_POLYNOMIAL);
    const termCount = Math.max(...channelTerms.map((terms) => terms.length));
    return {
        inputs: { coefficients: range(termCount).flatMap((power) => channelTerms.map((terms) => terms[power] ?? 0)) },
        sksl: `
            uniform float4 coefficients[${termCount}];

            float applyPolynomial(float value, float4 channel) {
                float result = 0;
                for (int power = ${termCount - 1}; power >= 0; power--) {
                    result = result * value + dot(coefficients[power], channel);
                }
                return result;
            }`,
    };
}

function encodeHalfFloat(positiveValue) {
    const exponent = Math.floor(Math.log2(positiveValue));
    return (exponent + 14) * 1024 + Math.round((positiveValue / 2 ** exponent) * 1024);
}

/** The map is half-float because the GPU has to interpolate it. */
function defineShading({ shadingMap, activeArea }) {
    if (!shadingMap) {
        return { sksl: 'float4 getShadingGains(float2 pixel) { return float4(1); }' };
    }
    const { width, height, gains } = shadingMap;
    const halfFloats = Uint16Array.from(gains, (gain) =>
        encodeHalfFloat(clamp(gain, SHADING_GAIN_RANGE.min, SHADING_GAIN_RANGE.max)),
    );
    const pixels = new Uint8Array(halfFloats.buffer);
    return {
        bitmaps: { shadingMap: { pixels, width, height, colorType: ColorType.RGBA_F16, filter: 'linear' } },
        inputs: { shadingMapScale: [(width - 1) / activeArea.width, (height - 1) / activeArea.height] },
        sksl: `
            uniform shader shadingMap;
            uniform float2 shadingMapScale;

            float4 getShadingGains(float2 pixel) {
                return shadingMap.eval((pixel + 0.5) * shadingMapScale + 0.5);
            }`,
    };
}

/**
 * Returns the modules that declare `normalizeSample`, whose result is 1 where the sensor clips, and `getChannelGains`,
 * the factors for lens shading and the as-shot white balance. Unlike the specification, they do not clip the product.
 */
export function listCalibrationModules(negative) {
    const { calibrations, asShotWhiteBalance } = negative.cameraProfile;
    const [red, green, blue] = getCameraNeutral(calibrations, asShotWhiteBalance);
    const normalization = {
        inputs: {
            blackLevels: negative.blackLevels,
            levelScales: negative.levelRanges.map((levelRange) => 1 / levelRange),
            whiteBalanceGains: [red, green, green, blue].map((value) => 1 / value),
        },
        sksl: `
            uniform float4 blackLevels;
            uniform float4 levelScales;
            uniform float4 whiteBalanceGains;

            float normalizeSample(float code, float4 channel, float2 pixel) {
                float blackLevel = dot(blackLevels, channel) + getColumnBlackDelta(pixel.x) + getRowBlackDelta(pixel.y);
                return applyPolynomial(min((linearizeCode(code) - blackLevel) * dot(levelScales, channel), 1), channel);
            }

            float4 getChannelGains(float2 pixel) {
                return whiteBalanceGains * getShadingGains(pixel);
            }`,
    };
    return [
        defineLookup('linearizeCode', negative.linearization, 'index'),
        defineLookup('getColumnBlackDelta', negative.columnBlackDeltas, '0'),
        defineLookup('getRowBlackDelta', negative.rowBlackDeltas, '0'),
        definePolynomial(negative.polynomials),
        defineShading(negative),
        normalization,
    ];
}
