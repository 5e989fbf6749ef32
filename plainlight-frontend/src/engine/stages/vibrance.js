// Saturation weighted toward muted colors. An increase spares skin, whose channels are ordered red, green, blue.
export const vibrance = {
    name: 'vibrance',
    isActive: ({ params }) => params.vibrance !== 0 && !params.lightroomStyle.color,
    getInputs: ({ params }) => ({ vibranceAmount: params.vibrance / 100 }),
    declarations: 'uniform float vibranceAmount;',
    body: `
        float2 range = getChannelRange(color);
        float mutedness = (range.x + 0.01) / (range.y + 0.01);
        float skinOrder = min(color.r - color.g, color.g - color.b) / (range.y - range.x + 0.02);
        float skinWeight = saturate(0.6 + 2.5 * skinOrder);
        float increase = 1.3 * mutedness * (1 - 0.65 * skinWeight);
        float decrease = 0.6 + 0.4 * mutedness;
        color = changeChroma(color, vibranceAmount * (vibranceAmount > 0 ? increase : decrease));`,
};
