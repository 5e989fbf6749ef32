// Channel gains, as a camera applies them, normalized so that gray keeps its luminance.
import sum from 'lodash/sum';
import { APPROXIMATE_GAMMA, LUMA_WEIGHTS } from '../shaderLibrary';

const PARAM_PATHS = ['temperature', 'tint'];
const TEMPERATURE_STOPS = [0.6, 0, -1.2];
const TINT_STOPS = [0, -0.7, 0.1];

/** Returns the gains in linear light that the stage applies to the midtones outside every mask. */
export function getWhiteBalanceGains({ temperature, tint }) {
    const gains = TEMPERATURE_STOPS.map(
        (stops, channel) => 2 ** ((temperature * stops + tint * TINT_STOPS[channel]) / 100),
    );
    const luminance = sum(gains.map((gain, channel) => gain * LUMA_WEIGHTS[channel]));
    return gains.map((gain) => gain / luminance);
}

export const whiteBalance = {
    name: 'whiteBalance',
    isActive: ({ source, isMasked, isAdjusted }) => PARAM_PATHS.some(source.sensor ? isMasked : isAdjusted),
    getInputs: ({ params, isMasked }) => ({
        unmaskedGains: getWhiteBalanceGains(params).map((gain) => gain ** (1 / APPROXIMATE_GAMMA)),
        isWhiteBalanceMasked: Number(PARAM_PATHS.some(isMasked)),
    }),
    constantNames: ['isWhiteBalanceMasked'],
    declarations: `
        uniform float3 unmaskedGains;
        uniform float isWhiteBalanceMasked;
        const float3 TEMPERATURE_STOPS = float3(${TEMPERATURE_STOPS.join(', ')});
        const float3 TINT_STOPS = float3(${TINT_STOPS.join(', ')});`,
    body: `
        float3 gains = unmaskedGains;
        if (isWhiteBalanceMasked > 0) {
            float3 stops = amounts.temperature * TEMPERATURE_STOPS + amounts.tint * TINT_STOPS;
            stops -= log2(getLuma(exp2(stops)));
            gains = exp2(stops * ${1 / APPROXIMATE_GAMMA});
        }
        // A raised channel rolls off toward white. A blown highlight has no cast to correct, so it stays white.
        float3 levels = min(color * (1 / sceneWhite), 1);
        gains -= max(gains - 1, 0) * levels * levels * levels;
        float whiteness = saturate((getChannelRange(levels).x - 0.8) * 5);
        color = min(color * mix(gains, float3(1), whiteness * whiteness), max(color, sceneWhite));`,
};
