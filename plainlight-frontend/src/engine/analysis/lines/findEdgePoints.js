import { LUMA_SCALE } from '../luma';

/** The distance between two samples of one edge, in pixels. */
export const POINT_SPACING = 3;
/** Scanner borders and resampling leave perfectly level edges this close to the frame, in pixels. */
const MARGIN = 6;
const MIN_GRADIENT = 2;
/** The gradient, in levels, at which a point has half weight. A line counts by its length more than its contrast. */
const HALF_WEIGHT_GRADIENT = 4;
/** The local slope of a line's point may exceed the steepest line's by this much. */
const SLOPE_MARGIN = 0.14;
const CROSS_GRADIENT_SCALE = 5 * LUMA_SCALE;

/**
 * Returns the gradient at each pixel of one cross-section, summed over five pixels so that faint edges exceed noise.
 * Dividing it by CROSS_GRADIENT_SCALE gives levels.
 */
function computeCrossGradients(luma, along, { alongStride, acrossSize, acrossStride }) {
    const gradients = new Int32Array(acrossSize);
    const farStride = 2 * alongStride;
    let previousSum = 0;
    let currentSum = 0;
    // Each sum completes the gradient of the pixel before it. The first ones are incomplete, and within MARGIN.
    for (
        let across = 1, index = along * alongStride + acrossStride;
        across < acrossSize;
        across++, index += acrossStride
    ) {
        const nearSum = luma[index - alongStride] + luma[index] + luma[index + alongStride];
        const nextSum = luma[index - farStride] + nearSum + luma[index + farStride];
        gradients[across - 1] = nextSum - previousSum;
        previousSum = currentSum;
        currentSum = nextSum;
    }
    return gradients;
}

function computeAlongGradient(luma, index, { alongStride, acrossStride }) {
    const after = index + 2 * alongStride;
    const before = index - 2 * alongStride;
    const afterSum = luma[after - acrossStride] + 2 * luma[after] + luma[after + acrossStride];
    const beforeSum = luma[before - acrossStride] + 2 * luma[before] + luma[before + acrossStride];
    return (afterSum - beforeSum) / (8 * LUMA_SCALE);
}

function findCrossSectionPoints(luma, along, axis) {
    const { alongSize, alongStride, acrossSize, acrossStride, maxSlope } = axis;
    const gradients = computeCrossGradients(luma, along, axis);
    const points = [];
    const minGradient = MIN_GRADIENT * CROSS_GRADIENT_SCALE;
    for (let across = MARGIN, end = acrossSize - MARGIN; across < end; across++) {
        const gradient = gradients[across];
        if (gradient < minGradient && gradient > -minGradient) {
            continue;
        }
        const polarity = gradient < 0 ? -1 : 1;
        const magnitude = polarity * gradient;
        const previous = polarity * gradients[across - 1];
        const next = polarity * gradients[across + 1];
        if (magnitude <= previous || magnitude < next) {
            continue;
        }
        const index = across * acrossStride + along * alongStride;
        const slope = -computeAlongGradient(luma, index, axis) / (gradient / CROSS_GRADIENT_SCALE);
        if (Math.abs(slope) <= maxSlope + SLOPE_MARGIN) {
            const subPixelOffset = (next - previous) / (2 * (2 * magnitude - previous - next));
            points.push({
                along: along - alongSize / 2,
                across: across + subPixelOffset - acrossSize / 2,
                slope,
                polarity,
                weight: magnitude / (magnitude + HALF_WEIGHT_GRADIENT * CROSS_GRADIENT_SCALE),
            });
        }
    }
    return points;
}

/**
 * Returns the cross-sections of `axis` as `{along, points}`. A point is `{along, across, slope, polarity, weight}`, on
 * an edge that runs roughly along the axis. Coordinates are sub-pixel and relative to the image center. `luma` is in
 * 1/LUMA_SCALE of a level.
 */
export async function findEdgePoints(luma, axis, yieldIfDue) {
    const crossSections = [];
    for (let along = MARGIN; along < axis.alongSize - MARGIN; along += POINT_SPACING) {
        crossSections.push({ along: along - axis.alongSize / 2, points: findCrossSectionPoints(luma, along, axis) });
        await yieldIfDue();
    }
    return crossSections;
}
