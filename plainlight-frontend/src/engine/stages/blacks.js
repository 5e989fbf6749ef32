// A negative amount moves the black point and clips. A positive one opens the darkest tones and lifts pure black
// only slightly, since a matte black is the job of the curves.
export const blacks = {
    name: 'blacks',
    isActive: ({ params }) => params.blacks !== 0,
    getInputs: ({ params }) => ({
        blackOffset: (params.blacks / 100) * (params.blacks > 0 ? 0.04 : 0.2),
        blackSlope: (params.blacks / 100) * (params.blacks > 0 ? 0.75 : 0.2),
    }),
    declarations: `
        uniform float blackOffset;
        uniform float blackSlope;`,
    body: `
        float2 range = getChannelRange(color);
        float2 darkness = (1 - range) * (1 - range);
        color = remapChannels(color, range, max(range + (blackOffset + blackSlope * range) * darkness * darkness, 0));`,
};
