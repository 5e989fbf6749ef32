// Channel gains in linear light, as a camera applies them, normalised so that grey keeps its luminance.
import sum from 'lodash/sum';
import { LUMA_WEIGHTS } from '../shaderLibrary';

const TEMPERATURE_STOPS = [0.6, 0, -1.2];
const TINT_STOPS = [0, -0.7, 0.1];

function getChannelGains({ temperature, tint }) {
    const gains = TEMPERATURE_STOPS.map(
        (stops, channel) => 2 ** ((stops * temperature + TINT_STOPS[channel] * tint) / 100),
    );
    const luminance = sum(gains.map((gain, channel) => gain * LUMA_WEIGHTS[channel]));
    return gains.map((gain) => gain / luminance);
}

export const whiteBalance = {
    name: 'whiteBalance',
    isActive: ({ params }) => params.temperature !== 0 || params.tint !== 0,
    getInputs: ({ params }) => ({ whiteBalanceGains: getChannelGains(params) }),
    declarations: 'uniform float3 whiteBalanceGains;',
    variables: 'float3 channelGains = float3(1);',
    body: 'channelGains = whiteBalanceGains;',
};
