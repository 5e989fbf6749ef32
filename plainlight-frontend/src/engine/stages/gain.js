// Applies `gainStops` once, so that Highlights recovers what Exposure raises. Above its toe, the sRGB transfer
// function is a power law with an offset, so a gain in linear light is an affine map of the encoded value. That
// saves the six pow() calls of decoding and encoding.
import { exposure } from './exposure';
import { toneBase } from './toneBase';

export const gain = {
    name: 'gain',
    isActive: (context) => exposure.isActive(context) || toneBase.isActive(context),
    declarations: `
        const float TRANSFER_EXPONENT = 2.4;
        const float TRANSFER_OFFSET = 0.055;
        const float SHOULDER_START = 0.6;

        // The offset fades out in the toe, where the transfer function is linear.
        float2 scaleEncodedValues(float2 values, float scale) {
            float2 scaled = values * scale;
            float2 toe = min(scaled * (0.5 / TRANSFER_OFFSET), 1);
            return scaled + (scale - 1) * TRANSFER_OFFSET * toe * (2 - toe);
        }

        // Compresses SHOULDER_START..1 + overshoot into SHOULDER_START..1. Without overshoot it is the identity.
        float2 applyShoulder(float2 values, float overshoot) {
            float curvature = overshoot / ((1 - SHOULDER_START) * (1 - SHOULDER_START + overshoot));
            float2 excess = max(values - SHOULDER_START, 0);
            return values - excess + excess / (1 + curvature * excess);
        }`,
    // Earlier stages add to this.
    variables: 'float gainStops = 0;',
    body: `
        float scale = exp2(gainStops * (1 / TRANSFER_EXPONENT));
        float whiteOvershoot = max(scale - 1, 0) * (1 + TRANSFER_OFFSET);
        // The shoulder absorbs only part of a large gain, so an overexposed photo turns white rather than gray.
        whiteOvershoot /= 1 + 0.3 * whiteOvershoot;
        float2 range = getChannelRange(color);
        color = remapChannels(color, range, min(applyShoulder(scaleEncodedValues(range, scale), whiteOvershoot), 1));`,
};
