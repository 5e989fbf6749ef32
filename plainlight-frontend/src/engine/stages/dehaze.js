// Inverts the haze model, color = mix(scene, airlight, haze). The estimate blends the photo's overall haze with the
// local dark channel, which alone would also darken skin and white walls. A negative amount adds haze.
import { loadSceneMap } from '../maps/sceneMap';

// A dark scene shows no true airlight, and removing a dim one would blow out everything that is brighter.
const MIN_REMOVED_AIRLIGHT = 0.88;

function getInputs({ params }, { airlight, darkFloor }) {
    const amount = params.dehaze / 100;
    if (amount < 0) {
        return { airlight, globalHaze: 0.4 * amount, localHaze: 0.7 * amount };
    }
    const airlightOffset = Math.max(0, MIN_REMOVED_AIRLIGHT - Math.max(...airlight));
    return {
        airlight: airlight.map((value) => value + airlightOffset),
        globalHaze: (0.08 + 0.5 * darkFloor) * amount,
        localHaze: 0.34 * amount,
    };
}

export const dehaze = {
    name: 'dehaze',
    isActive: ({ params }) => params.dehaze !== 0,
    loadMap: loadSceneMap,
    getInputs,
    declarations: `
        uniform float3 airlight;
        uniform float globalHaze;
        uniform float localHaze;`,
    body: `
        float haze = globalHaze + localHaze * mix(leftGridTexel.b, rightGridTexel.b, gridPoint.z);
        // No pixel holds more haze than its darkest channel.
        // The smooth limit is tighter in shadows, to keep their detail.
        float darkChannel = max(mix(getChannelRange(color).x, getLuma(color), 0.15), 0.002);
        float excess = max(haze, 0) / (darkChannel * (0.76 + 0.6 * darkChannel));
        haze *= inversesqrt(sqrt(1 + excess * excess * excess * excess));
        float inverseTransmission = 1 / (1 - haze);
        color = saturate((color - airlight * haze) * inverseTransmission);
        baseLuma = (baseLuma - airlight.g * haze) * inverseTransmission;`,
};
