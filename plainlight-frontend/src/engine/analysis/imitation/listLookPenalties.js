import mapValues from 'lodash/mapValues';

// Each weight converts its quantity to levels of palette error, as [at regularization 0, at regularization 1].
const WEIGHT_RANGES = {
    whiteBalance: [0.012, 0.2],
    saturation: [0.002, 0.12],
    vibrance: [0.01, 0.15],
    bandLuminance: [0.014, 0.4],
    bandSaturation: [0.05, 0.3],
    toneSlope: [0.15, 3],
    toneCurvature: [0.4, 9],
    colorSlope: [0.4, 10],
    colorCurvature: [2.5, 40],
    endPointOffset: [0.002, 0.15],
};

/** Maps a slope and its reciprocal to the same magnitude, so a flat segment costs as much as a very steep one. */
function measureSlopeDeviation(slope) {
    return (slope - 1) / Math.sqrt(Math.max(slope, 0.1));
}

function listCurvePenalties(points, { slopeWeight, curvatureWeight, endPointWeight }) {
    const slopes = points.slice(1).map(([x, y], index) => (y - points[index][1]) / (x - points[index][0]));
    return [
        ...slopes.map((slope) => slopeWeight * measureSlopeDeviation(slope)),
        ...slopes.slice(1).map((slope, index) => curvatureWeight * (slope - slopes[index])),
        ...[points[0], points.at(-1)].map(([x, y]) => endPointWeight * (y - x)),
    ];
}

/**
 * Returns the residuals that keep a look's sliders small and its curves smooth. They grow with `regularization` (0..1).
 */
export function listLookPenalties({ temperature, tint, saturation, vibrance, hsl, curves }, regularization) {
    const weights = mapValues(WEIGHT_RANGES, ([min, max]) => min * (max / min) ** regularization);
    const endPointWeight = weights.endPointOffset;
    const toneWeights = { slopeWeight: weights.toneSlope, curvatureWeight: weights.toneCurvature, endPointWeight };
    const colorWeights = { slopeWeight: weights.colorSlope, curvatureWeight: weights.colorCurvature, endPointWeight };
    return [
        weights.whiteBalance * temperature,
        weights.whiteBalance * tint,
        weights.saturation * saturation,
        weights.vibrance * vibrance,
        ...Object.values(hsl).flatMap(({ s, l }) => [weights.bandSaturation * s, weights.bandLuminance * l]),
        ...listCurvePenalties(curves.rgb, toneWeights),
        ...[curves.r, curves.g, curves.b].flatMap((points) => listCurvePenalties(points, colorWeights)),
    ];
}
