// The stages in this directory work in ProPhoto primaries, as Lightroom's color tools do. Their constants are fitted to
// its renders; docs/lightroom.md gives the method.
import { invertMatrix } from '../../../utilities/matrices';
import { transposeMatrix } from '../../gpu/passes';

/** Row-major matrices from the linear light of each source color space to ProPhoto's. */
export const WIDE_GAMUT_MATRICES = {
    srgb: [0.529346, 0.330073, 0.140581, 0.098374, 0.873461, 0.028165, 0.016883, 0.117672, 0.865445],
    'display-p3': [0.631775, 0.213829, 0.154396, 0.083214, 0.885853, 0.030933, -0.001264, 0.050768, 0.950496],
};

export const WIDE_GAMUT_SKSL = `
    uniform float3x3 toWideGamut;
    uniform float3x3 fromWideGamut;

    const float TONE_CURVE_SHOULDER = 0.96;
    const float TONE_CURVE_EXPONENT = 1.61;

    // Calibration, vibrance and HSL act on the light that a camera's tone curve would have turned into this color.
    float3 undoToneCurve(float3 light) {
        float2 range = getChannelRange(light);
        float2 values = saturate(range);
        values *= (1 - TONE_CURVE_SHOULDER) / (1 - TONE_CURVE_SHOULDER * values);
        return remapChannels(light, range, pow(values, float2(1 / TONE_CURVE_EXPONENT)));
    }

    float3 redoToneCurve(float3 sceneLight) {
        float3 light = max(sceneLight, 0);
        float2 range = getChannelRange(light);
        float2 values = pow(min(range, 1), float2(TONE_CURVE_EXPONENT));
        return remapChannels(light, range, values / (1 - TONE_CURVE_SHOULDER * (1 - values)));
    }`;

/** The linear light that did not fit the source's gamut after calibration. */
export const CLIPPED_LIGHT_VARIABLE = 'float3 clippedLight = float3(0);';

export function getWideGamutInputs({ source }) {
    const matrix = WIDE_GAMUT_MATRICES[source.colorSpace];
    return { toWideGamut: transposeMatrix(matrix), fromWideGamut: transposeMatrix(invertMatrix(matrix)) };
}

/** Returns `stages` between the two that convert `color` to ProPhoto primaries, in the same encoding, and back. */
export function wrapInWideGamut(stages) {
    const conversion = {
        isSlowerThanTable: true,
        isActive: (context) => stages.some((stage) => stage.isActive(context)),
        getInputs: getWideGamutInputs,
        declarations: WIDE_GAMUT_SKSL,
    };
    const enterWideGamut = {
        ...conversion,
        name: 'enterWideGamut',
        variables: CLIPPED_LIGHT_VARIABLE,
        body: `
            float3 light = decodeTransfer(saturate(color));
            // A color that was desaturated since it was clipped gets less of the clipped light back.
            float2 range = getChannelRange(light);
            light += clippedLight * ((range.y - range.x) / max(range.y, EPSILON));
            color = encodeTransfer(saturate(toWideGamut * light));`,
    };
    const leaveWideGamut = {
        ...conversion,
        name: 'leaveWideGamut',
        body: 'color = encodeTransfer(saturate(fromWideGamut * decodeTransfer(color)));',
    };
    return [enterWideGamut, ...stages, leaveWideGamut];
}
