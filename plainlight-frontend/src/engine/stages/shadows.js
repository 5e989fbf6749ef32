// A gain that depends on the edge-aware base, so detail inside a dark area keeps its contrast, and black stays black.
export const shadows = {
    name: 'shadows',
    isActive: ({ params }) => params.shadows !== 0,
    getInputs: ({ params }) => ({ shadowStops: (params.shadows / 100) * (params.shadows > 0 ? 3 : 2.6) }),
    declarations: 'uniform float shadowStops;',
    body: `
        float darkness = saturate(1 - 1.46 * baseLuma * baseExposure);
        gainStops += shadowStops * darkness * darkness;`,
};
