// A cubic S-curve about mid gray. It fixes black and white, and is monotone for strengths from −2 to 1.
export const contrast = {
    name: 'contrast',
    isActive: ({ isAdjusted }) => isAdjusted('contrast'),
    body: `
        float strength = scaleBySign(amounts.contrast, 0.8, 0.95);
        float2 range = getChannelRange(color);
        float2 changes = strength * range * (1 - range) * (2 * range - 1);
        // Lowering contrast pulls the channels together. Sharing their changes keeps skin from turning gray.
        changes = mix(changes, changes.yx, step(strength, 0) * 0.3 * (1 - range.y + range.x));
        color = remapChannels(color, range, saturate(range + changes));`,
};
