// A cubic S-curve about mid grey. It fixes black and white, and is monotone for amounts from −2 to 1.
export const contrast = {
    name: 'contrast',
    isActive: ({ params }) => params.contrast !== 0,
    getInputs: ({ params }) => ({ contrastAmount: (params.contrast / 100) * (params.contrast > 0 ? 0.95 : 0.8) }),
    declarations: 'uniform float contrastAmount;',
    body: `
        float2 range = getChannelRange(color);
        color = remapChannels(color, range, range + contrastAmount * range * (1 - range) * (2 * range - 1));`,
};
