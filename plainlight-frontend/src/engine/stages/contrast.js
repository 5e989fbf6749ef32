// A cubic S-curve about mid gray. It fixes black and white, and is monotone for amounts from −2 to 1.
export const contrast = {
    name: 'contrast',
    isActive: ({ params }) => params.contrast !== 0,
    getInputs: ({ params }) => ({ contrastAmount: (params.contrast / 100) * (params.contrast > 0 ? 0.95 : 0.8) }),
    declarations: 'uniform float contrastAmount;',
    body: `
        float2 range = getChannelRange(color);
        float2 changes = contrastAmount * range * (1 - range) * (2 * range - 1);
        // Lowering contrast pulls the channels together. Sharing their changes keeps skin from turning gray.
        changes = mix(changes, changes.yx, step(contrastAmount, 0) * 0.3 * (1 - range.y + range.x));
        color = remapChannels(color, range, saturate(range + changes));`,
};
