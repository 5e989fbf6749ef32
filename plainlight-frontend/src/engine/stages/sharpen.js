// An unsharp mask on luma with a radius of one original pixel. It ignores differences as small as the noise, and
// limits how far a pixel overshoots its neighbors, which is what shows as a halo.
const GAIN_AT_100 = 2;

function getInputs({ params, originalPixelsPerPixel }) {
    const reduction = Math.max(1, originalPixelsPerPixel);
    const noiseThreshold = (0.004 + 0.04 * (params.noiseReduction / 100)) / reduction;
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
