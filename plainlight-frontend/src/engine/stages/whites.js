// Moves the white point, with an effect that fades toward the shadows. A positive amount clips, as it is meant to.
export const whites = {
    name: 'whites',
    isActive: ({ params }) => params.whites !== 0,
    getInputs: ({ params }) => ({ whiteOffset: (params.whites / 100) * (params.whites > 0 ? 0.36 : 0.15) }),
    declarations: 'uniform float whiteOffset;',
    body: `
        float2 range = getChannelRange(color);
        color = remapChannels(color, range, min(range + whiteOffset * range * range * range, 1));`,
};
