// Applies `channelGains` and `gainStops` together in linear light, so that Highlights recovers what Exposure raises.
import { exposure } from './exposure';
import { highlights } from './highlights';
import { shadows } from './shadows';
import { whiteBalance } from './whiteBalance';

export const linearGain = {
    name: 'linearGain',
    isActive: (context) => [whiteBalance, exposure, highlights, shadows].some((stage) => stage.isActive(context)),
    declarations: `
        const float SHOULDER_START = 0.3;

        // Compresses SHOULDER_START..white into SHOULDER_START..1. It is the identity where white is at most 1.
        float2 applyShoulder(float2 values, float white) {
            float curvature = 1 / (1 - SHOULDER_START) - 1 / (max(white, 1) - SHOULDER_START);
            float2 excess = max(values - SHOULDER_START, 0);
            return values - excess + excess / (1 + curvature * excess);
        }`,
    body: `
        float gain = exp2(gainStops);
        float3 light = decodeTransfer(color) * channelGains;
        float2 range = getChannelRange(light);
        color = encodeTransfer(remapChannels(light, range, min(applyShoulder(range * gain, gain), 1)));`,
};
