// A gain that depends on the edge-aware base, so detail inside a dark area keeps its contrast, and black stays black.
export const shadows = {
    name: 'shadows',
    isActive: ({ isAdjusted }) => isAdjusted('shadows'),
    body: `
        float darkness = saturate(1 - 1.46 * baseLuma * baseExposure);
        gainStops += scaleBySign(amounts.shadows, 2.6, 3) * darkness * darkness;`,
};
