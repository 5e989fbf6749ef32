// Scales the difference between a pixel and the similar pixels around it, mostly in the midtones.
export const clarity = {
    name: 'clarity',
    isActive: ({ params }) => params.clarity !== 0,
    getInputs: ({ params }) => ({ clarityGain: (params.clarity / 100) * (params.clarity > 0 ? 1.2 : 0.8) }),
    declarations: 'uniform float clarityGain;',
    body: 'color = addDetail(color, -clarityGain * getGridOffset(rightGridTexel, gridPoint));',
};
