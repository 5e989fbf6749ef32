// The gradient filter is a 5×3 Prewitt kernel, long in the direction of the edge, so faint horizons rise above noise.
const KERNEL_RADIUS = 2;
const KERNEL_LENGTH = 2 * KERNEL_RADIUS + 1;
/** Scanner borders and resampling leave perfectly level edges this close to the frame, in pixels. */
const MARGIN = 5;
const MIN_GRADIENT = 2;
/** The gradient, in levels, at which a point has half weight. A line counts by its length more than its contrast. */
const HALF_WEIGHT_GRADIENT = 6;
const MAX_SLOPE = 0.5;

function computeCrossGradients(luma, alongStride, acrossStride) {
    const gradients = new Float32Array(luma.length);
    const sums = new Float32Array(luma.length);
    const reach = KERNEL_RADIUS * alongStride;
    for (let index = reach, end = luma.length - reach; index < end; index++) {
        sums[index] =
            luma[index - reach] +
            luma[index - alongStride] +
            luma[index] +
            luma[index + alongStride] +
            luma[index + reach];
    }
    for (let index = acrossStride, end = luma.length - acrossStride; index < end; index++) {
        gradients[index] = (sums[index + acrossStride] - sums[index - acrossStride]) / KERNEL_LENGTH;
    }
    return gradients;
}

/**
 * Returns the points of the edges that run roughly along one axis of `luma`, as `{along, across, slope, weight}`.
 * Coordinates are sub-pixel and relative to the image centre. The sign of `weight` is the edge's polarity.
 */
export function findEdgePoints(luma, { alongSize, alongStride, acrossSize, acrossStride }) {
    const gradients = computeCrossGradients(luma, alongStride, acrossStride);
    const points = [];
    for (let across = MARGIN; across < acrossSize - MARGIN; across++) {
        for (let along = MARGIN; along < alongSize - MARGIN; along += 3) {
            const index = across * acrossStride + along * alongStride;
            const polarity = gradients[index] < 0 ? -1 : 1;
            const gradient = polarity * gradients[index];
            const previous = polarity * gradients[index - acrossStride];
            const next = polarity * gradients[index + acrossStride];
            if (gradient < MIN_GRADIENT || gradient <= previous || gradient < next) {
                continue;
            }
            const after = index + 2 * alongStride;
            const before = index - 2 * alongStride;
            const alongGradient =
                (luma[after - acrossStride] +
                    2 * luma[after] +
                    luma[after + acrossStride] -
                    luma[before - acrossStride] -
                    2 * luma[before] -
                    luma[before + acrossStride]) /
                8;
            const slope = -alongGradient / gradients[index];
            if (Math.abs(slope) <= MAX_SLOPE) {
                points.push({
                    along: along - alongSize / 2,
                    across: across - acrossSize / 2 + (next - previous) / (2 * (2 * gradient - previous - next)),
                    slope,
                    weight: (3 * polarity * gradient) / (gradient + HALF_WEIGHT_GRADIENT),
                });
            }
        }
    }
    return points;
}
