// A bilateral filter on chroma alone, so it costs no detail. Demosaicing spreads a sample's noise over several pixels,
// so its rings are wider than those of noiseReduction. Each tap reads between pixels, and so averages four.
import clamp from 'lodash/clamp';
import { APPROXIMATE_GAMMA } from '../shaderLibrary';

// The inner ring is at full strength from this amount, and the outer rings from twice that.
const INNER_RING_AMOUNT = 25;
const CHROMA_TOLERANCE_AT_100 = 0.32;
// Reducing a photo averages its color noise away, so the filter fades out between these original pixels per pixel.
const FADE_RANGE = { start: 2, end: 3 };

function getStrength({ params, originalPixelsPerPixel }, startAmount) {
    const visibility = clamp((FADE_RANGE.end - originalPixelsPerPixel) / (FADE_RANGE.end - FADE_RANGE.start), 0, 1);
    return visibility * clamp((params.colorNoiseReduction - startAmount) / INNER_RING_AMOUNT, 0, 1);
}

function getInputs(context) {
    const { params, source, imagePixelsPerPixel, originalPixelsPerPixel } = context;
    // The tolerance is in displayed values. Otherwise no edge of an underexposed shot would exceed it.
    const exposureGain = 2 ** (Math.max(0, params.exposure + (source.sensor?.exposureStops ?? 0)) / APPROXIMATE_GAMMA);
    const amount = Math.max(params.colorNoiseReduction, INNER_RING_AMOUNT) / 100;
    const tolerance = (CHROMA_TOLERANCE_AT_100 * amount) / (exposureGain * Math.max(1, originalPixelsPerPixel));
    return {
        innerChromaStrength: getStrength(context, 0),
        inverseChromaTolerance: 1 / tolerance,
        originalPixelSize: imagePixelsPerPixel / originalPixelsPerPixel,
    };
}

export const colorNoiseReduction = {
    name: 'colorNoiseReduction',
    isActive: (context) => getStrength(context, 0) > 0,
    getInputs,
    declarations: `
        uniform float innerChromaStrength;
        uniform float inverseChromaTolerance;
        uniform float originalPixelSize;

        // Scales the tap to the luma of center. Returns their weighted difference, and its weight.
        float4 weighChroma(float3 center, float2 point) {
            float3 tap = max(readImage(point), 0);
            float tapLuma = getLuma(tap);
            float lumaDifference = tapLuma - getLuma(center);
            float3 difference = tap - center - (tap + 0.005) * (lumaDifference / (tapLuma + 0.005));
            float4 scaled = float4(difference, 1.4 * lumaDifference) * inverseChromaTolerance;
            return max(1 - dot(scaled, scaled), 0) * float4(difference, 1);
        }

        float3 getChromaChange(float3 center, float centerWeight, float2 point, float2 originalOffset) {
            float2 offset = originalOffset * originalPixelSize;
            float2 normal = float2(-offset.y, offset.x);
            float4 sum = weighChroma(center, point + offset) + weighChroma(center, point - offset) +
                weighChroma(center, point + normal) + weighChroma(center, point - normal);
            return sum.rgb / (centerWeight + sum.a);
        }`,
    body: `
        float3 change = getChromaChange(color, 0.5, imagePoint, float2(3.5, 1.5));
        color = clampToSourceRange(color + innerChromaStrength * change);`,
};

export const coarseColorNoiseReduction = {
    name: 'coarseColorNoiseReduction',
    isActive: (context) => getStrength(context, INNER_RING_AMOUNT) > 0,
    getInputs: (context) => ({ outerChromaStrength: getStrength(context, INNER_RING_AMOUNT) }),
    declarations: 'uniform float outerChromaStrength;',
    body: `
        color += outerChromaStrength * getChromaChange(color, 3, imagePoint, float2(6.5, -1.5));
        color += outerChromaStrength * getChromaChange(color, 6, imagePoint, float2(8.5, 5.5));
        color = clampToSourceRange(color);`,
};
