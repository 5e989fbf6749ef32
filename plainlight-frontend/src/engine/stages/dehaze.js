// Inverts the haze model, color = mix(scene, airlight, haze). The estimate blends the photo's overall haze with the
// local dark channel, which alone would also darken skin and white walls. A negative amount adds haze.
import { loadSceneMap } from '../maps/sceneMap';

// A dark scene shows no true airlight, and removing a dim one would blow out everything that is brighter.
const MIN_REMOVED_AIRLIGHT = 0.88;

export const dehaze = {
    name: 'dehaze',
    isActive: ({ isAdjusted }) => isAdjusted('dehaze'),
    *loadInputs({ gpu, analysisSource }) {
        const { airlight, darkFloor } = yield* loadSceneMap(gpu, analysisSource);
        const airlightOffset = Math.max(0, MIN_REMOVED_AIRLIGHT - Math.max(...airlight));
        return {
            addedAirlight: airlight,
            removedAirlight: airlight.map((value) => value + airlightOffset),
            overallHaze: 0.08 + 0.5 * darkFloor,
        };
    },
    declarations: `
        uniform float3 addedAirlight;
        uniform float3 removedAirlight;
        uniform float overallHaze;`,
    body: `
        float localHaze = mix(leftGridTexel.b, rightGridTexel.b, gridPoint.z);
        float haze = scaleBySign(amounts.dehaze, 0.4 + 0.7 * localHaze, overallHaze + 0.34 * localHaze);
        float3 airlight = amounts.dehaze > 0 ? removedAirlight : addedAirlight;
        // No pixel holds more haze than its darkest channel.
        // The smooth limit is tighter in shadows, to keep their detail.
        float darkChannel = max(mix(getChannelRange(color).x, getLuma(color), 0.15), 0.002);
        float excess = max(haze, 0) / (darkChannel * (0.76 + 0.6 * darkChannel));
        haze *= inversesqrt(sqrt(1 + excess * excess * excess * excess));
        float inverseTransmission = 1 / (1 - haze);
        color = clampToSourceRange((color - airlight * haze) * inverseTransmission);
        baseLuma = (baseLuma - airlight.g * haze) * inverseTransmission;`,
};
