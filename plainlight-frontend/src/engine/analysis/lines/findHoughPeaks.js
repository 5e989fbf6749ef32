// A Hough transform with signed votes: the edges of foliage and waves alternate in polarity and cancel, while a
// horizon or a wall keeps one polarity along its length, even where something hides part of it.

const SLOPE_STEP = 0.008;
/** The largest difference between the slope of a line and the local slope of its points. */
export const SLOPE_TOLERANCE = 0.16;
const MIN_VOTE = 4;
const MAX_PEAK_COUNT = 120;

/** The accumulator has a row for each slope, and a column for each offset. */
function createAccumulator({ alongSize, acrossSize, maxSlope }) {
    const slopeCount = Math.round((2 * maxSlope) / SLOPE_STEP) + 1;
    const offsetCount = 2 * Math.ceil((acrossSize + maxSlope * alongSize) / 2);
    return { maxSlope, slopeCount, offsetCount, votes: new Float32Array(slopeCount * offsetCount) };
}

function addVotes({ maxSlope, slopeCount, offsetCount, votes }, points) {
    for (const { along, across, slope, polarity, weight } of points) {
        const firstRow = Math.max(0, Math.ceil((slope - SLOPE_TOLERANCE + maxSlope) / SLOPE_STEP));
        const endRow = Math.min(slopeCount, Math.ceil((slope + SLOPE_TOLERANCE + maxSlope) / SLOPE_STEP));
        const vote = polarity * weight;
        // The cell's index is linear in the row. Adding 0.5 makes the truncation below round to nearest.
        const indexPerRow = offsetCount - SLOPE_STEP * along;
        let index = across + maxSlope * along + offsetCount / 2 + 0.5 + firstRow * indexPerRow;
        for (let row = firstRow; row < endRow; row++, index += indexPerRow) {
            votes[index | 0] += vote;
        }
    }
}

function isLocalExtremum(votes, index, neighborSteps) {
    return neighborSteps.every((step) => votes[index + step] / votes[index] <= 1);
}

function findRowPeaks({ maxSlope, offsetCount, votes }, row) {
    const neighborSteps = [1, offsetCount - 1, offsetCount, offsetCount + 1].flatMap((step) => [step, -step]);
    const peaks = [];
    for (let column = 0, index = row * offsetCount; column < offsetCount; column++, index++) {
        const vote = votes[index];
        const isStrong = vote >= MIN_VOTE || vote <= -MIN_VOTE;
        if (isStrong && isLocalExtremum(votes, index, neighborSteps)) {
            peaks.push({
                slope: row * SLOPE_STEP - maxSlope,
                offset: column - offsetCount / 2,
                polarity: Math.sign(vote),
                strength: Math.abs(vote),
            });
        }
    }
    return peaks;
}

/** Returns candidate lines through the points of `crossSections` as `{slope, offset, polarity}`, strongest first. */
export async function findHoughPeaks(crossSections, axis, yieldIfDue) {
    const accumulator = createAccumulator(axis);
    for (const { points } of crossSections) {
        addVotes(accumulator, points);
        await yieldIfDue();
    }
    const peaks = [];
    for (let row = 1; row < accumulator.slopeCount - 1; row++) {
        peaks.push(...findRowPeaks(accumulator, row));
        await yieldIfDue();
    }
    return peaks.sort((first, second) => second.strength - first.strength).slice(0, MAX_PEAK_COUNT);
}
