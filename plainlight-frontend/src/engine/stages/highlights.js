// A gain that depends on the edge-aware base, so detail inside a bright area keeps its contrast.
export const highlights = {
    name: 'highlights',
    isActive: ({ params }) => params.highlights !== 0,
    getInputs: ({ params }) => ({
        highlightStops: (params.highlights / 100) * (params.highlights > 0 ? 1.1 : 0.85),
        // A clipped area holds nothing to recover and would only turn gray, so darkening eases off toward white.
        whiteProtection: params.highlights < 0 ? 0.75 : 0,
    }),
    declarations: `
        uniform float highlightStops;
        uniform float whiteProtection;`,
    body: `
        float whiteness = saturate((baseLuma - 0.75) * 4);
        float zoneWeight = smoothstep(0.4, 0.95, baseLuma * baseExposure);
        float stops = highlightStops * zoneWeight;
        gainStops += stops * (1 - whiteProtection * whiteness * whiteness);
        // The camera's own shoulder bleached these colors. Darkening alone would leave them muddy.
        color += 0.6 * min(stops, 0) * (getChannelRange(color).y - color) * color;`,
};
