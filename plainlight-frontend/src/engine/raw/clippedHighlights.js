// After white balance the channels clip at different values, green usually first, which would turn a highlight pink.
// A clipped channel is instead taken to be at least as bright as the others, so a highlight keeps the detail of its
// last unclipped channel, and fades to neutral as that one fills too.

/** `estimateClippedLight` takes each channel's fraction of its clipping point and its gain. It returns what to add. */
export const CLIPPED_HIGHLIGHTS_SKSL = `
    // Sensors stop being linear a little below their white level.
    const float CLIPPING_START = 0.92;
    const float CLIPPING_END = 0.98;
    const float FADE_START = 0.6;

    float3 estimateClippedLight(float3 fractions, float3 gains) {
        float3 light = fractions * gains;
        float3 clipping = smoothstep(CLIPPING_START, CLIPPING_END, fractions);
        // Where two channels clip, both follow the third. Where one does, it follows the mean of the other two.
        float3 followed = max(light.gbr * clipping.brg, light.brg * clipping.gbr);
        float3 estimate = mix(light, max(max(light, followed), 0.5 * (light.gbr + light.brg)), clipping);
        float whiteness = getChannelRange(clipping).y * smoothstep(FADE_START, CLIPPING_END, getChannelRange(fractions).x);
        return mix(estimate, float3(getChannelRange(estimate).y), whiteness) - light;
    }`;
