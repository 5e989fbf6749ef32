// A negative amount moves the black point and clips. A positive one opens the darkest tones and lifts pure black
// only slightly, since a matte black is the job of the curves.
export const blacks = {
    name: 'blacks',
    isActive: ({ isAdjusted }) => isAdjusted('blacks'),
    body: `
        float offset = scaleBySign(amounts.blacks, 0.2, 0.04);
        float slope = scaleBySign(amounts.blacks, 0.2, 0.75);
        float2 range = getChannelRange(color);
        float2 darkness = (1 - range) * (1 - range);
        color = remapChannels(color, range, max(range + (offset + slope * range) * darkness * darkness, 0));`,
};
