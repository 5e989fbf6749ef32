// Moves the white point, with an effect that fades toward the shadows. A positive amount clips, as it is meant to.
export const whites = {
    name: 'whites',
    isActive: ({ isAdjusted }) => isAdjusted('whites'),
    body: `
        float offset = scaleBySign(amounts.whites, 0.15, 0.36);
        float2 range = getChannelRange(color);
        color = remapChannels(color, range, min(range + offset * range * range * range, 1));`,
};
