export const saturation = {
    name: 'saturation',
    isActive: ({ params }) => params.saturation !== 0,
    getInputs: ({ params }) => ({ saturationAmount: params.saturation / 100 }),
    declarations: 'uniform float saturationAmount;',
    body: 'color = changeChroma(color, saturationAmount);',
};
