// An unsharp mask on luma with a radius in original pixels. It ignores differences as small as the noise, or as
// Masking sets, and limits how far a pixel overshoots its neighbors, which is what shows as a halo.
const GAIN_AT_100 = 2;

function getRenderedRadius({ params, originalPixelsPerPixel }) {
    return params.sharpenRadius / Math.max(1, originalPixelsPerPixel);
}

function getInputs(context) {
    const { params } = context;
    const reduction = Math.max(1, 1 / getRenderedRadius(context));
    const maskingThreshold = 0.1 * (params.sharpenMasking / 100) ** 1.5;
    const noiseThreshold = (0.004 + 0.04 * (params.noiseReduction / 100) + maskingThreshold) / reduction;
    return {
        // A reduced render shows only the part of the effect that survives reducing the full-size result.
        sharpenGain: (GAIN_AT_100 * params.sharpen) / 100 / reduction ** 1.5,
        noiseVariance: noiseThreshold ** 2,
    };
}

export const sharpen = {
    name: 'sharpen',
    isActive: ({ params }) => params.sharpen !== 0,
    getInputs,
    declarations: `
        uniform float sharpenGain;
        uniform float noiseVariance;
        const float OVERSHOOT_FRACTION = 0.4;`,
    body: `
        float luma = getLuma(color);
        float4 lumas = float4(getLuma(left), getLuma(right), getLuma(above), getLuma(below));
        float2 lows = min(lumas.xy, lumas.zw);
        float2 highs = max(lumas.xy, lumas.zw);
        float detail = luma - dot(lumas, float4(0.25));
        float change = sharpenGain * detail * detail * detail / (detail * detail + noiseVariance);
        float boundedChange = clamp(change, min(min(lows.x, lows.y) - luma, 0), max(max(highs.x, highs.y) - luma, 0));
        color = clampToSourceRange(color + mix(boundedChange, change, OVERSHOOT_FRACTION));`,
};

/** Replaces the adjacent pixels by a ring of eight, once noise reduction has read them. */
export const sharpenRing = {
    name: 'sharpenRing',
    isActive: (context) => sharpen.isActive(context) && getRenderedRadius(context) > 1,
    getInputs: (context) => ({ sharpenRingRadius: getRenderedRadius(context) }),
    declarations: `
        uniform float sharpenRingRadius;

        // Averages the pixel at the offset with a nearer one on the next diagonal.
        float3 readRingSector(float2 point, float2 offset) {
            float2 diagonal = 0.5 * (offset + float2(-offset.y, offset.x));
            return 0.5 * (readImage(point + offset) + readImage(point + diagonal));
        }`,
    body: `
        float radius = sharpenRingRadius * neighborDistance;
        left = readRingSector(imagePoint, float2(-radius, 0));
        right = readRingSector(imagePoint, float2(radius, 0));
        above = readRingSector(imagePoint, float2(0, -radius));
        below = readRingSector(imagePoint, float2(0, radius));`,
};
