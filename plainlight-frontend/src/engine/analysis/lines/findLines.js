import meanBy from 'lodash/meanBy';
import sumBy from 'lodash/sumBy';
import { computeScaledLuma } from '../luma';
import { findEdgePoints, POINT_SPACING } from './findEdgePoints';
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
    for (let index = 0; index < crossSections.length; index++) {
        const { along, pointsByPosition } = crossSections[index];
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

function indexCrossSection({ along, points }) {
    const pointsByPosition = new Map();
    points.forEach((point) => pointsByPosition.set(Math.round(point.across), point));
    return { along, pointsByPosition };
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

/** Returns `{luma, width, height}` for the `{pixels, width, height}` of a render, as `computeScaledLuma` does. */
export async function createLumaImage({ pixels, width, height }, yieldIfDue) {
    const luma = new Uint16Array(width * height);
    for (let rowStart = 0; rowStart < luma.length; rowStart += width) {
        luma.set(computeScaledLuma(pixels.subarray(4 * rowStart, 4 * (rowStart + width))), rowStart);
        await yieldIfDue();
    }
    return { luma, width, height };
}

/** An axis gives the size and array stride of both directions, so that the same code serves either kind of line. */
function createAxis({ width, height }, { direction, maxSlope }) {
    return direction === 'horizontal'
        ? { alongSize: width, alongStride: 1, acrossSize: height, acrossStride: width, maxSlope }
        : { alongSize: height, alongStride: width, acrossSize: width, acrossStride: 1, maxSlope };
}

/**
 * Returns the straight lines that are within `search.maxSlope` of `search.direction`, 'horizontal' or 'vertical'. A
 * line is `{slope, offset, length}`, where across = offset + slope × along, in pixels from the image center. `length`
 * counts the visible pixels only, and less where the edge is faint.
 */
export async function findLines(lumaImage, search, yieldIfDue) {
    const axis = createAxis(lumaImage, search);
    const crossSections = await findEdgePoints(lumaImage.luma, axis, yieldIfDue);
    const indexedSections = [];
    for (const crossSection of crossSections) {
        indexedSections.push(indexCrossSection(crossSection));
        await yieldIfDue();
    }
    const usedPoints = new Set();
    const findSupport = (line) =>
        dropShortRuns(findInliers(indexedSections, line).filter((point) => !usedPoints.has(point)));
    const lines = [];
    for (const peak of await findHoughPeaks(crossSections, axis, yieldIfDue)) {
        const coarseSupport = findSupport(peak);
        const support = coarseSupport.length > 0 ? findSupport(fitLine(coarseSupport)) : [];
        if (support.length > 0) {
            support.forEach((point) => usedPoints.add(point));
            const line = fitLine(support);
            lines.push({ ...line, length: measureLength(line, support) });
        }
        await yieldIfDue();
    }
    return lines;
}
