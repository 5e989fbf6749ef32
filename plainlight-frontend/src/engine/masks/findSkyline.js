// The skyline is the best path across the photo, found by dynamic programming. Unlike a flood fill, it does not leak
// into a calm sea through one faint stretch of horizon. Clouds have soft edges and land has sharp ones, so a path
// scores for each sharp edge that it follows, and pays for the sharp edges between it and the top of the photo.
import { forEachBatch, measureDistance } from './cellGrid';

export const MAX_SMOOTH_ROUGHNESS = 0.15;

// Detail and edge contrast, in levels, at which roughness and the edge score reach one half.
const HALF_ROUGHNESS_DETAIL = 14;
const HALF_SCORE_CONTRAST = 10;
const MAX_NOISE = 5;
const NOISE_SAMPLE_STRIDE = 7;
const CLIPPED_LUMA = 252;
// An edge that is out of focus has no detail, but still a sideways slope or a downward darkening.
const SLOPE_WEIGHT = 0.6;
const DARKENING_WEIGHT = 0.32;
// A line with the same smooth color this many rows above and below it, within this many levels, is a wire.
const WIRE = { radius: 3, tolerance: 4.5, maxRoughness: 0.03, minLineRoughness: 0.3 };
// The top of a cloud gets brighter downward, while most skylines get darker.
const BRIGHTENING_EDGE_WEIGHT = 0.55;
// In units of the score of one column on a strong edge.
const SCORES = { noSky: 0.3, allSky: 0.35, fullHeight: 0.4, crossedEdge: -0.35 };
const COSTS = { sidewaysCell: 0.03, verticalCell: 0.02, smoothVerticalCell: 0.5 };
// The rows that an edge measurement reads above its cell. They also skip the dark border of a scan.
const EDGE_MARGIN = 3;

// An edge between dark colors is as visible as a larger one between bright colors.
const CONTRAST_GAINS = Float32Array.from(
    { length: 256 },
    (_, luma) => 1 / (0.3 + 0.7 * Math.sqrt(Math.min(1, luma / 150))),
);

/** Returns the detail of the smoother cells in the top quarter, which is the grain of the sky if there is one. */
function estimateNoise({ luma, detail }) {
    const samples = [MAX_NOISE];
    for (let index = 0; index < detail.length / 4; index += NOISE_SAMPLE_STRIDE) {
        // A clipped cell has lost its grain.
        if (luma[index] < CLIPPED_LUMA) {
            samples.push(detail[index] * CONTRAST_GAINS[luma[index]]);
        }
    }
    return Math.min(MAX_NOISE, Float32Array.from(samples).sort()[samples.length >> 2]);
}

function* measureRoughness({ width, luma, detail, slope }, noise) {
    const roughness = new Float32Array(detail.length);
    const threshold = 1.8 * noise + 1;
    yield* forEachBatch(detail.length, (start, end) => {
        for (let index = start; index < end; index++) {
            const darkening = luma[index - width] - luma[index + width] || 0;
            const variation = Math.max(detail[index], SLOPE_WEIGHT * slope[index], DARKENING_WEIGHT * darkening);
            const excess = (variation * CONTRAST_GAINS[luma[index]] - threshold) / HALF_ROUGHNESS_DETAIL;
            if (excess > 0) {
                roughness[index] = 1 - 1 / (1 + excess * excess);
            }
        }
    });
    return roughness;
}

/** Returns `roughness` without wires, which hide no sky. */
function* removeWires({ width, colors }, roughness) {
    const barriers = roughness.slice();
    const offset = WIRE.radius * width;
    const { maxRoughness, minLineRoughness, tolerance } = WIRE;
    yield* forEachBatch(roughness.length - offset, (start, end) => {
        for (let index = Math.max(start, offset); index < end; index++) {
            if (
                roughness[index] > minLineRoughness &&
                roughness[index - offset] < maxRoughness &&
                roughness[index + offset] < maxRoughness &&
                measureDistance(colors, index - offset, colors, index + offset) < tolerance
            ) {
                for (let wireIndex = index - offset; wireIndex < index + offset; wireIndex += width) {
                    barriers[wireIndex] = 0;
                }
            }
        }
    });
    return barriers;
}

function accumulateRow({ width }, roughness, sums, y) {
    const { sidewaysCell } = COSTS;
    const rowStart = y * width;
    let sum = Infinity;
    for (let index = rowStart; index < rowStart + width; index++) {
        const above = sums[index - width];
        sum = roughness[index] + (sum + sidewaysCell < above ? sum + sidewaysCell : above);
        sums[index] = sum;
    }
    for (let index = rowStart + width - 2; index >= rowStart; index--) {
        sum += roughness[index] + sidewaysCell;
        if (sum < sums[index]) {
            sums[index] = sum;
        } else {
            sum = sums[index];
        }
    }
}

/** Returns the least roughness that a path from the top sums up on its way to each cell. It can pass around a cloud. */
function* accumulateRoughness(cells, roughness) {
    const sums = new Float32Array(roughness.length);
    for (let y = EDGE_MARGIN - 1; y < cells.height; y++) {
        accumulateRow(cells, roughness, sums, y);
        yield;
    }
    return sums;
}

/** Returns, from 0 to 1, how much a rough cell looks like a sharp horizontal edge under a smooth area. */
function scoreEdge({ width, colors, luma, detail }, index, roughness, noise) {
    const above = index - width;
    const below = index + width;
    const variation = Math.max(detail[index], 0.5 * DARKENING_WEIGHT * (luma[above] - luma[below]));
    const sharpness = 2.5 * (variation * CONTRAST_GAINS[luma[index]] - noise);
    // A gradient that continues above the cell is no edge.
    const step = measureDistance(colors, above, colors, below);
    const slopeAbove = Math.min(step, measureDistance(colors, above, colors, above - 2 * width));
    const contrast = Math.min(sharpness, (step - 0.7 * slopeAbove - 0.5 * noise) * CONTRAST_GAINS[luma[above]]);
    if (contrast <= 0) {
        return 0;
    }
    const isBrightening = luma[below] >= luma[above] + 2;
    const weight = isBrightening ? 1 - (1 - BRIGHTENING_EDGE_WEIGHT) * (1 - roughness * roughness) : 1;
    return (weight * contrast) / (contrast + HALF_SCORE_CONTRAST);
}

function* scoreEdges(cells, roughness, noise) {
    const scores = new Float32Array(roughness.length);
    yield* forEachBatch(roughness.length - cells.width, (start, end) => {
        for (let index = Math.max(start, EDGE_MARGIN * cells.width); index < end; index++) {
            if (roughness[index] > 0) {
                scores[index] = scoreEdge(cells, index, roughness[index], noise);
            }
        }
    });
    return scores;
}

/** Lets the paths in `totals` climb or fall between columns `x` − 1 and `x`. Returns the row that each came from. */
function movePathsVertically({ width, height }, roughness, totals, x) {
    const previousRows = new Int16Array(height + 1);
    const costs = new Float32Array(height);
    const { verticalCell, smoothVerticalCell } = COSTS;
    for (let y = 0, index = x; y < height; y++, index += width) {
        const left = roughness[index - 1];
        const right = roughness[index];
        costs[y] = verticalCell + smoothVerticalCell * (1 - (left > right ? left : right));
        if (totals[y] - costs[y] > totals[y + 1]) {
            totals[y + 1] = totals[y] - costs[y];
            previousRows[y + 1] = previousRows[y];
        } else {
            previousRows[y + 1] = y + 1;
        }
    }
    for (let y = height - 1; y >= 0; y--) {
        if (totals[y + 1] - costs[y] > totals[y]) {
            totals[y] = totals[y + 1] - costs[y];
            previousRows[y] = previousRows[y + 1];
        }
    }
    return previousRows;
}

/** Adds to each path in `totals` the score of crossing column `x` at its row. */
function addColumnScores({ width, height }, { edgeScores, crossedRoughness }, totals, x) {
    const rowScore = SCORES.fullHeight / height;
    const { crossedEdge } = SCORES;
    totals[0] += SCORES.noSky;
    for (let y = EDGE_MARGIN, index = y * width + x; y <= height; y++, index += width) {
        const edgeScore = y < height ? edgeScores[index] : SCORES.allSky;
        totals[y] += edgeScore + crossedEdge * crossedRoughness[index - 2 * width] + rowScore * y;
    }
}

/** Returns `{skyline, roughness}`: each column's count of rows above the skyline, and each cell's roughness (0..1). */
export function* findSkyline(cells) {
    const { width, height } = cells;
    const noise = estimateNoise(cells);
    const roughness = yield* measureRoughness(cells, noise);
    const barriers = yield* removeWires(cells, roughness);
    const crossedRoughness = yield* accumulateRoughness(cells, barriers);
    const edgeScores = yield* scoreEdges(cells, barriers, noise);

    const totals = new Float32Array(height + 1);
    const previousRows = [];
    for (let x = 0; x < width; x++) {
        previousRows.push(x > 0 ? movePathsVertically(cells, roughness, totals, x) : null);
        addColumnScores(cells, { edgeScores, crossedRoughness }, totals, x);
        yield;
    }

    const skyline = new Int16Array(width);
    skyline[width - 1] = totals.indexOf(Math.max(...totals));
    for (let x = width - 1; x > 0; x--) {
        skyline[x - 1] = previousRows[x][skyline[x]];
    }
    return { skyline, roughness };
}
