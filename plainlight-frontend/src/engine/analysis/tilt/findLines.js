import meanBy from 'lodash/meanBy';
import sumBy from 'lodash/sumBy';
import { POINT_SPACING } from './findEdgePoints';
import { findHoughPeaks, SLOPE_TOLERANCE } from './findHoughPeaks';

/** The largest distance from a line to its points, in pixels. */
const DISTANCE_TOLERANCE = 0.8;
/** Water and buildings are straight to within this many pixels; hills, snow and hedges are not. */
const STRAIGHTNESS_SCALE = 0.3;
/** Runs of fewer adjacent points line up by chance in any texture. */
const MIN_RUN_POINT_COUNT = 4;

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
export function findLines(points, axis) {
    const crossSections = indexCrossSections(points);
    const usedPoints = new Set();
    const findSupport = (line) =>
        dropShortRuns(findInliers(crossSections, line).filter((point) => !usedPoints.has(point)));
    const lines = [];
    for (const peak of findHoughPeaks(points, axis)) {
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
