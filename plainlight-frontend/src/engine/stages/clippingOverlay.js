// Marks pixels with a clipped channel in red, and pure black in blue.
export const clippingOverlay = {
    name: 'clippingOverlay',
    isActive: ({ showClipping }) => showClipping,
    body: `
        float highestLevel = getChannelRange(color).y * 255;
        color = highestLevel >= 254.5 ? float3(1, 0.1, 0.1) : highestLevel < 0.5 ? float3(0.1, 0.35, 1) : color;`,
};
