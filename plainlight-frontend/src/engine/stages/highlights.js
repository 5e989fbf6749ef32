// A gain that depends on the edge-aware base, so detail inside a bright area keeps its contrast.
import { APPROXIMATE_GAMMA } from '../shaderLibrary';

// Sensor data holds detail until its last channel clips, about a stop above its white.
const SENSOR_CLIPPED_LUMA = 1.3;

export const highlights = {
    name: 'highlights',
    isActive: ({ isAdjusted }) => isAdjusted('highlights'),
    getInputs: ({ source, rendering: { highlightRecovery } }) => ({
        clippedLuma: source.sensor ? SENSOR_CLIPPED_LUMA : 1,
        recoveryStops: highlightRecovery.stops,
        highlightZoneEnd: highlightRecovery.zoneEnd,
        whiteProtection: highlightRecovery.whiteProtection,
        recoveryChromaGain: highlightRecovery.chromaGain,
        overexposureFraction: highlightRecovery.overexposureFraction,
    }),
    constantNames: [
        'clippedLuma',
        'recoveryStops',
        'highlightZoneEnd',
        'whiteProtection',
        'recoveryChromaGain',
        'overexposureFraction',
    ],
    declarations: `
        uniform float clippedLuma;
        uniform float recoveryStops;
        uniform float highlightZoneEnd;
        uniform float whiteProtection;
        uniform float recoveryChromaGain;
        uniform float overexposureFraction;`,
    body: `
        float exposedBase = baseLuma * baseExposure;
        float zoneWeight = smoothstep(0.4, highlightZoneEnd, exposedBase);
        gainStops += 1.1 * max(amounts.highlights, 0) * zoneWeight;

        float recovery = max(-amounts.highlights, 0);
        float zoneStops = recovery * recoveryStops * zoneWeight;
        // A clipped area holds nothing to recover and would only turn gray, so darkening eases off toward white.
        float whiteness = saturate((baseLuma / clippedLuma - 0.75) * 4);
        gainStops -= zoneStops * (1 - whiteProtection * whiteness * whiteness);
        gainStops -= recovery * overexposureFraction * ${APPROXIMATE_GAMMA} * log2(max(exposedBase, 1));
        // The camera's own shoulder bleached these colors. Darkening alone would leave them muddy.
        color -= recoveryChromaGain * zoneStops * min(getChannelRange(color).y - color, 1) * color;`,
};
