// Channel gains, as a camera applies them, normalized so that gray keeps its luminance.
import sum from 'lodash/sum';
import { APPROXIMATE_GAMMA, LUMA_WEIGHTS } from '../shaderLibrary';

const TEMPERATURE_STOPS = [0.6, 0, -1.2];
const TINT_STOPS = [0, -0.7, 0.1];

function getChannelGains({ temperature, tint }) {
    const gains = TEMPERATURE_STOPS.map(
        (stops, channel) => 2 ** ((stops * temperature + TINT_STOPS[channel] * tint) / 100),
    );
    const luminance = sum(gains.map((gain, channel) => gain * LUMA_WEIGHTS[channel]));
    return gains.map((gain) => (gain / luminance) ** (1 / APPROXIMATE_GAMMA));
}

export const whiteBalance = {
    name: 'whiteBalance',
    isActive: ({ params }) => params.temperature !== 0 || params.tint !== 0,
    getInputs: ({ params }) => ({ whiteBalanceGains: getChannelGains(params) }),
    declarations: 'uniform float3 whiteBalanceGains;',
    // A raised channel rolls off toward white. A blown highlight has no cast to correct, so it stays white.
    body: `
        float3 gains = whiteBalanceGains - max(whiteBalanceGains - 1, 0) * color * color * color;
        float whiteness = saturate((getChannelRange(color).x - 0.8) * 5);
        color = min(color * mix(gains, float3(1), whiteness * whiteness), 1);`,
};
