// A Hough transform with signed votes: the edges of foliage and waves alternate in polarity and cancel, while a
// horizon or a wall keeps one polarity along its length, even where something hides part of it.
import meanBy from 'lodash/meanBy';
import sumBy from 'lodash/sumBy';
import { POINT_SPACING } from './findEdgePoints';

/** About 20°: the largest tilt, plus as much again for verticals that converge. */
const MAX_SLOPE = 0.36;
const SLOPE_STEP = 0.008;
const SLOPE_COUNT = Math.round((2 * MAX_SLOPE) / SLOPE_STEP) + 1;
/** The largest difference between the slope of a line and the local slope of its points. */
const SLOPE_TOLERANCE = 0.16;
/** The largest distance from a line to its points, in pixels. */
const DISTANCE_TOLERANCE = 0.8;
/** Water and buildings are straight to within this many pixels; hills, snow and hedges are not. */
const STRAIGHTNESS_SCALE = 0.3;
const MIN_VOTE = 4;
const MAX_PEAK_COUNT = 120;
/** Runs of fewer adjacent points line up by chance in any texture. */
const MIN_RUN_POINT_COUNT = 4;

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

function findPeaks(votes, offsetCount) {
    const neighbourSteps = [1, offsetCount - 1, offsetCount, offsetCount + 1].flatMap((step) => [step, -step]);
    const peaks = [];
    for (let index = offsetCount + 1, end = votes.length - offsetCount - 1; index < end; index++) {
        const vote = votes[index];
        const isStrong = vote >= MIN_VOTE || vote <= -MIN_VOTE;
        if (isStrong && isLocalExtremum(votes, index, neighbourSteps)) {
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

function isLocalExtremum(votes, index, neighbourSteps) {
    return neighbourSteps.every((step) => votes[index + step] / votes[index] <= 1);
}

/** Returns at most one point of each cross-section: the one on `line`. */
function findInliers(crossSections, { slope, offset, polarity }) {
    const inliers = [];
    for (const { along, pointsByPosition } of crossSections) {
        const across = offset + slope * along;
        const point = pointsByPosition.get(Math.floor(across)) ?? pointsByPosition.get(Math.ceil(across));
        if (
            point?.polarity === polarity &&
            Math.abs(point.across - across) <= DISTANCE_TOLERANCE &&
            Math.abs(point.slope - slope) <= SLOPE_TOLERANCE
        ) {
            inliers.push(point);
        }
    }
    return inliers;
}

function indexCrossSections(points) {
    const crossSections = [];
    for (const point of points) {
        if (crossSections.at(-1)?.along !== point.along) {
            crossSections.push({ along: point.along, pointsByPosition: new Map() });
        }
        crossSections.at(-1).pointsByPosition.set(Math.round(point.across), point);
    }
    return crossSections;
}

function dropShortRuns(points) {
    const runs = [];
    points.forEach((point, index) => {
        if (index === 0 || point.along - points[index - 1].along > 2 * POINT_SPACING) {
            runs.push([]);
        }
        runs.at(-1).push(point);
    });
    return runs.filter((run) => run.length >= MIN_RUN_POINT_COUNT).flat();
}

function fitLine(points) {
    const meanAlong = meanBy(points, 'along');
    const meanAcross = meanBy(points, 'across');
    const covariance = sumBy(points, ({ along, across }) => (along - meanAlong) * (across - meanAcross));
    const slope = covariance / sumBy(points, ({ along }) => (along - meanAlong) ** 2);
    return { slope, offset: meanAcross - slope * meanAlong, polarity: points[0].polarity };
}

function measureLength({ slope, offset }, points) {
    return sumBy(points, ({ along, across, weight }) => {
        const distance = across - offset - slope * along;
        return POINT_SPACING * weight * Math.exp(-((distance / STRAIGHTNESS_SCALE) ** 2));
    });
}

/**
 * Returns the straight lines through `points` as `{slope, offset, length}`, where across = offset + slope × along.
 * `length` counts the visible pixels only, and less where the edge is faint.
 */
export function findLines(points, { alongSize, acrossSize }) {
    const offsetCount = 2 * Math.ceil((acrossSize + MAX_SLOPE * alongSize) / 2);
    const crossSections = indexCrossSections(points);
    const usedPoints = new Set();
    const findSupport = (line) =>
        dropShortRuns(findInliers(crossSections, line).filter((point) => !usedPoints.has(point)));
    const lines = [];
    for (const peak of findPeaks(accumulateVotes(points, offsetCount), offsetCount)) {
        const coarseSupport = findSupport(peak);
        const support = coarseSupport.length > 0 ? findSupport(fitLine(coarseSupport)) : [];
        if (support.length > 0) {
            support.forEach((point) => usedPoints.add(point));
            const line = fitLine(support);
            lines.push({ ...line, length: measureLength(line, support) });
        }
    }
    return lines;
}
