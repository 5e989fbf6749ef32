// The tone curve of sensor data, as the terms of the shader's `applySensorToneCurve`. Linear light `x` becomes
// `s = gain · x^0.625`, a `toe` deepens the shadows, and `compression` eases the upper tones. The shoulder then takes
// `1 + headroom` to white.
import clamp from 'lodash/clamp';

const CONTRAST_EXPONENT = 0.625;
// Between Lightroom's default, which is brighter, and a phone's JPEG. It takes 18% gray to level 139.
const DEFAULT_TERMS = { gain: 2.05, toe: 0.045, compression: 0.3 };
// Lens shading and rebuilt highlights hold detail above the sensor's white, so the curve ends a little beyond it.
const MAX_WHITE_LIGHT = 1.5;
const FITTED_LIGHTS = [1 / 16, 1 / 4];
const GAIN_RANGE = { min: 1.2, max: 2.5 };
const MAX_TOE = 0.2;

function completeCurve({ gain, toe, compression }, whiteLight) {
    const steepened = gain * whiteLight ** CONTRAST_EXPONENT;
    const white = steepened ** 2 / (steepened + toe) / (1 + compression * steepened);
    return { gain, toe, compression, headroom: white - 1 };
}

/** `clippedLight` is the value of an area in which every channel clips. That area has to be white. */
export function createDefaultToneCurve(clippedLight) {
    return completeCurve(DEFAULT_TERMS, Math.min(clippedLight, MAX_WHITE_LIGHT));
}

/** Returns the curve that meets `getEncodedValue(light)`, a DNG's own tone curve, in the shadows and the midtones. */
export function fitToneCurve(getEncodedValue) {
    // With u = x^0.625, the curve satisfies u / value = 1 / gain + (toe / gain²) / u, which is linear in 1 / u.
    const [shadow, midtone] = FITTED_LIGHTS.map((light) => ({
        x: light ** -CONTRAST_EXPONENT,
        y: light ** CONTRAST_EXPONENT / clamp(getEncodedValue(light), light, 1),
    }));
    const slope = Math.max(0, (shadow.y - midtone.y) / (shadow.x - midtone.x));
    const gain = 1 / clamp(midtone.y - slope * midtone.x, 1 / GAIN_RANGE.max, 1 / GAIN_RANGE.min);
    return completeCurve({ gain, toe: Math.min(slope * gain ** 2, MAX_TOE), compression: 0 }, 1);
}
