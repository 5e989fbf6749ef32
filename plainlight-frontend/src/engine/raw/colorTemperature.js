// A white balance is `{kelvin, tint}`, as in other RAW editors: the correlated color temperature of the light, and its
// distance from the Planckian locus in the CIE 1960 UCS, positive where the light is green.
const TINTS_PER_UV = 3000;
const KELVIN_RANGE = { min: 1000, max: 50_000 };
const BISECTION_COUNT = 30;

/** Krystek's rational approximation (1985) of the Planckian locus. */
function getLocusPoint(kelvin) {
    const evaluateQuadratic = (constant, linear, quadratic) => constant + (linear + quadratic * kelvin) * kelvin;
    return {
        u:
            evaluateQuadratic(0.860117757, 1.54118254e-4, 1.28641212e-7) /
            evaluateQuadratic(1, 8.42420235e-4, 7.08145163e-7),
        v:
            evaluateQuadratic(0.317398726, 4.22806245e-5, 4.20481691e-8) /
            evaluateQuadratic(1, -2.89741816e-5, 1.61456053e-7),
    };
}

/** Returns the unit vector along the locus, toward higher temperatures. */
function getLocusTangent(kelvin) {
    const [start, end] = [kelvin - 1, kelvin + 1].map(getLocusPoint);
    const length = Math.hypot(end.u - start.u, end.v - start.v);
    return { u: (end.u - start.u) / length, v: (end.v - start.v) / length };
}

/** Returns the XYZ of the light, with Y = 1. */
export function getWhitePoint({ kelvin, tint }) {
    const point = getLocusPoint(kelvin);
    const tangent = getLocusTangent(kelvin);
    const u = point.u + (tangent.v * tint) / TINTS_PER_UV;
    const v = point.v - (tangent.u * tint) / TINTS_PER_UV;
    return [(1.5 * u) / v, 1, (4 - u - 10 * v) / (2 * v)];
}

/** The inverse of `getWhitePoint`, for an XYZ of any luminance. */
export function getWhiteBalance([x, y, z]) {
    const denominator = x + 15 * y + 3 * z;

    function measureOffset(kelvin) {
        const point = getLocusPoint(kelvin);
        const tangent = getLocusTangent(kelvin);
        const u = (4 * x) / denominator - point.u;
        const v = (6 * y) / denominator - point.v;
        return { tangential: u * tangent.u + v * tangent.v, normal: u * tangent.v - v * tangent.u };
    }

    let { min, max } = KELVIN_RANGE;
    for (let iteration = 0; iteration < BISECTION_COUNT; iteration++) {
        const middle = (min + max) / 2;
        [min, max] = measureOffset(middle).tangential > 0 ? [middle, max] : [min, middle];
    }
    return { kelvin: min, tint: measureOffset(min).normal * TINTS_PER_UV };
}
