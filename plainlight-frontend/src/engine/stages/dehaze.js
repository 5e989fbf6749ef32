// Inverts the haze model, color = mix(scene, airlight, haze). The estimate blends the photo's overall haze with the
// local dark channel, which alone would also darken skin and white walls. A negative amount adds haze.
import { loadSceneMap } from '../maps/sceneMap';

function getInputs({ params }, { airlight, darkFloor }) {
    const amount = params.dehaze / 100;
    return {
        airlight,
        globalHaze: amount * (amount > 0 ? 0.1 + 0.45 * darkFloor : 0.5),
        localHaze: amount * (amount > 0 ? 0.36 : 0.6),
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
        float haze = globalHaze + localHaze * localDarkChannel;
        // No pixel holds more haze than its darkest channel. A smooth minimum keeps the shadows from clipping.
        float excess = max(haze, 0) / max(mix(getChannelRange(color / airlight).x, getLuma(color), 0.15), 0.002);
        haze *= inversesqrt(sqrt(1 + 1.5 * excess * excess * excess * excess));
        float inverseTransmission = 1 / (1 - haze);
        color = saturate((color - airlight * haze) * inverseTransmission);
        baseLuma = (baseLuma - airlight.g * haze) * inverseTransmission;`,
};
