// Channel gains, as a camera applies them, normalized so that gray keeps its luminance.
import { APPROXIMATE_GAMMA } from '../shaderLibrary';

export const whiteBalance = {
    name: 'whiteBalance',
    isActive: ({ source, isMasked, isAdjusted }) => ['temperature', 'tint'].some(source.sensor ? isMasked : isAdjusted),
    declarations: `
        const float3 TEMPERATURE_STOPS = float3(0.6, 0, -1.2);
        const float3 TINT_STOPS = float3(0, -0.7, 0.1);`,
    body: `
        float3 stops = amounts.temperature * TEMPERATURE_STOPS + amounts.tint * TINT_STOPS;
        stops -= log2(getLuma(exp2(stops)));
        float3 gains = exp2(stops * ${1 / APPROXIMATE_GAMMA});
        // A raised channel rolls off toward white. A blown highlight has no cast to correct, so it stays white.
        float3 levels = min(color * (1 / sceneWhite), 1);
        gains -= max(gains - 1, 0) * levels * levels * levels;
        float whiteness = saturate((getChannelRange(levels).x - 0.8) * 5);
        color = min(color * mix(gains, float3(1), whiteness * whiteness), max(color, sceneWhite));`,
};
