/** The distance between two samples of one edge, in pixels. */
export const POINT_SPACING = 3;
/** Scanner borders and resampling leave perfectly level edges this close to the frame, in pixels. */
const MARGIN = 6;
const MIN_GRADIENT = 2;
/** The gradient, in levels, at which a point has half weight. A line counts by its length more than its contrast. */
const HALF_WEIGHT_GRADIENT = 4;
/** The local slope of a line's point may exceed the steepest line's by this much. */
const SLOPE_MARGIN = 0.14;

/**
 * Returns the gradient at each pixel of one cross-section, averaged over five pixels so that faint edges exceed noise.
 */
function computeCrossGradients(luma, along, { alongStride, acrossSize, acrossStride }) {
    const means = new Float32Array(acrossSize);
    for (let across = 0, index = along * alongStride; across < acrossSize; across++, index += acrossStride) {
        const nearSum = luma[index - alongStride] + luma[index] + luma[index + alongStride];
        means[across] = (luma[index - 2 * alongStride] + nearSum + luma[index + 2 * alongStride]) / 5;
    }
    const gradients = new Float32Array(acrossSize);
    for (let across = 1; across < acrossSize - 1; across++) {
        gradients[across] = means[across + 1] - means[across - 1];
    }
    return gradients;
}

function computeAlongGradient(luma, index, { alongStride, acrossStride }) {
    const after = index + 2 * alongStride;
    const before = index - 2 * alongStride;
    const afterSum = luma[after - acrossStride] + 2 * luma[after] + luma[after + acrossStride];
    const beforeSum = luma[before - acrossStride] + 2 * luma[before] + luma[before + acrossStride];
    return (afterSum - beforeSum) / 8;
}

function findCrossSectionPoints(luma, along, axis) {
    const { alongSize, alongStride, acrossSize, acrossStride, maxSlope } = axis;
    const gradients = computeCrossGradients(luma, along, axis);
    const points = [];
    for (let across = MARGIN; across < acrossSize - MARGIN; across++) {
        const gradient = gradients[across];
        if (gradient < MIN_GRADIENT && gradient > -MIN_GRADIENT) {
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
        const slope = -computeAlongGradient(luma, index, axis) / gradient;
        if (Math.abs(slope) <= maxSlope + SLOPE_MARGIN) {
            const subPixelOffset = (next - previous) / (2 * (2 * magnitude - previous - next));
            points.push({
                along: along - alongSize / 2,
                across: across + subPixelOffset - acrossSize / 2,
                slope,
                polarity,
                weight: magnitude / (magnitude + HALF_WEIGHT_GRADIENT),
            });
        }
    }
    return points;
}

/**
 * Returns the cross-sections of `axis` as `{along, points}`. A point is `{along, across, slope, polarity, weight}`, on
 * an edge that runs roughly along the axis. Coordinates are sub-pixel and relative to the image center.
 */
export async function findEdgePoints(luma, axis, yieldIfDue) {
    const crossSections = [];
    for (let along = MARGIN; along < axis.alongSize - MARGIN; along += POINT_SPACING) {
        crossSections.push({ along: along - axis.alongSize / 2, points: findCrossSectionPoints(luma, along, axis) });
        await yieldIfDue();
    }
    return crossSections;
}
