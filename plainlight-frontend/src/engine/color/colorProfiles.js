// A profile is `{colorants, curves}`. `colorants` holds the XYZ (D50) of red, green and blue. `curves` holds one
// function for each of those channels, from an encoded value to linear light, both in 0..1.
import range from 'lodash/range';

// Vendors round the same color space differently. Both tolerances are under one 8-bit level.
const COLORANT_TOLERANCE = 0.003;
const CURVE_TOLERANCE = 0.002;
const CURVE_SAMPLES = range(33).map((index) => index / 32);

/** Takes the parameters of an ICC parametric curve of type 4. Types 0 and 3 are prefixes of that list. */
export function createParametricCurve([gamma, a = 1, b = 0, c = 0, d = 0, e = 0, f = 0]) {
    return (value) => (value >= d ? Math.max(a * value + b, 0) ** gamma + e : c * value + f);
}

export function createProfile(colorants, curve) {
    return { colorants, curves: [curve, curve, curve] };
}

export const SRGB_CURVE_PARAMETERS = [2.4, 1 / 1.055, 0.055 / 1.055, 1 / 12.92, 0.04045];
export const SRGB_CURVE = createParametricCurve(SRGB_CURVE_PARAMETERS);

export const SRGB = createProfile(
    [
        [0.43607, 0.22249, 0.01392],
        [0.38515, 0.71687, 0.09708],
        [0.14307, 0.06061, 0.7141],
    ],
    SRGB_CURVE,
);

export const DISPLAY_P3 = createProfile(
    [
        [0.51512, 0.2412, -0.00105],
        [0.29198, 0.69225, 0.04189],
        [0.1571, 0.06657, 0.78407],
    ],
    SRGB_CURVE,
);

export const ADOBE_RGB = createProfile(
    [
        [0.60974, 0.31111, 0.01947],
        [0.20528, 0.62567, 0.06087],
        [0.14919, 0.06322, 0.74457],
    ],
    createParametricCurve([563 / 256]),
);

/** The profiles of the color spaces that the engine works in. */
export const WORKING_PROFILES = { srgb: SRGB, 'display-p3': DISPLAY_P3 };

function hasSameColorants(first, second) {
    const expected = second.colorants.flat();
    return first.colorants.flat().every((value, index) => Math.abs(value - expected[index]) < COLORANT_TOLERANCE);
}

export function isSameCurve(first, second) {
    return CURVE_SAMPLES.every((value) => Math.abs(first(value) - second(value)) < CURVE_TOLERANCE);
}

export function isSameProfile(first, second) {
    return (
        hasSameColorants(first, second) &&
        first.curves.every((curve, channel) => isSameCurve(curve, second.curves[channel]))
    );
}

/** A photo with P3 primaries is edited and exported in Display P3, and any other in sRGB. */
export function selectWorkingColorSpace(profile) {
    return profile && hasSameColorants(profile, DISPLAY_P3) ? 'display-p3' : 'srgb';
}
