// A Hough transform with signed votes: the edges of foliage and waves alternate in polarity and cancel, while a
// horizon or a wall keeps one polarity along its length, even where something hides part of it.

/** About 20°: the largest tilt, plus as much again for verticals that converge. */
const MAX_SLOPE = 0.36;
const SLOPE_STEP = 0.008;
const SLOPE_COUNT = Math.round((2 * MAX_SLOPE) / SLOPE_STEP) + 1;
/** The largest difference between the slope of a line and the local slope of its points. */
export const SLOPE_TOLERANCE = 0.16;
const MIN_VOTE = 4;
const MAX_PEAK_COUNT = 120;

function accumulateVotes(points, offsetCount) {
    const votes = new Float32Array(SLOPE_COUNT * offsetCount);
    for (const { along, across, slope, polarity, weight } of points) {
        const firstRow = Math.max(0, Math.ceil((slope - SLOPE_TOLERANCE + MAX_SLOPE) / SLOPE_STEP));
        const endRow = Math.min(SLOPE_COUNT, Math.ceil((slope + SLOPE_TOLERANCE + MAX_SLOPE) / SLOPE_STEP));
        const vote = polarity * weight;
        // The cell's index is linear in the row. Adding 0.5 makes the truncation below round to nearest.
        const indexAtFirstSlope = across + MAX_SLOPE * along + offsetCount / 2 + 0.5;
        const indexPerRow = offsetCount - SLOPE_STEP * along;
        for (let row = firstRow; row < endRow; row++) {
            votes[(indexAtFirstSlope + row * indexPerRow) | 0] += vote;
        }
    }
    return votes;
}

function isLocalExtremum(votes, index, neighborSteps) {
    return neighborSteps.every((step) => votes[index + step] / votes[index] <= 1);
}

/** Returns candidate lines through `points` as `{slope, offset, polarity}`, strongest first. */
export function findHoughPeaks(points, { alongSize, acrossSize }) {
    const offsetCount = 2 * Math.ceil((acrossSize + MAX_SLOPE * alongSize) / 2);
    const votes = accumulateVotes(points, offsetCount);
    const neighborSteps = [1, offsetCount - 1, offsetCount, offsetCount + 1].flatMap((step) => [step, -step]);
    const peaks = [];
    for (let index = offsetCount + 1, end = votes.length - offsetCount - 1; index < end; index++) {
        const vote = votes[index];
        const isStrong = vote >= MIN_VOTE || vote <= -MIN_VOTE;
        if (isStrong && isLocalExtremum(votes, index, neighborSteps)) {
            peaks.push({
                slope: Math.floor(index / offsetCount) * SLOPE_STEP - MAX_SLOPE,
                offset: (index % offsetCount) - offsetCount / 2,
                polarity: Math.sign(vote),
                strength: Math.abs(vote),
            });
        }
    }
    return peaks.sort((first, second) => second.strength - first.strength).slice(0, MAX_PEAK_COUNT);
}
