// An area is a priority flood from the tapped cell. A cell's cost is its difference from the tapped color plus the
// edge that leads into it. Shading counts less than hue, so that a face keeps its shadows.
import maxBy from 'lodash/maxBy';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import {
    filterCells,
    floodCells,
    getCellIndex,
    INSIDE,
    listAllNeighbors,
    listBoundaryCells,
    listHoles,
    listNeighbors,
    OUTSIDE,
    setCells,
} from './cellGrid';

/** Colors are compared by the logarithms of their levels plus this, so that the noise of dark ones does not count. */
export const DARK_LEVEL_OFFSET = 20;
export const SHADING_WEIGHT = 0.3;

// Costs are in percent of a channel's value.
const LOG_LEVELS = Float32Array.from({ length: 256 }, (_, level) => 100 * Math.log(level + DARK_LEVEL_OFFSET));
const EDGE_WEIGHT = 0.5;
// At tolerance 50, the threshold is the cost in this range at which the area's boundary best follows edges.
const THRESHOLDS = { min: 9, typical: 21, max: 36 };
const SCORE_WEIGHTS = {
    edgeFraction: 1,
    logSize: 0.022,
    logPerimeterRatio: -0.15,
    thresholdDeviation: -0.12,
    photoFraction: -0.5,
};
const TOLERANCE_PER_DOUBLING = 30;
// The step between two cells, in the same percent, that counts as half an edge.
const HALF_EDGE_STEP = 12;
const MAX_SAMPLE_COUNT = 500;
// In cells.
const CLOSING_RADIUS = 2;
const MAX_SUBJECT_AREA = 0.3;
const MAX_HOLE_FRACTIONS = { subject: 0.15, background: 0.01 };

export function getToleranceScale(tolerance) {
    return 2 ** ((tolerance - 50) / TOLERANCE_PER_DOUBLING);
}

/** `concat` copies whole arrays natively, and is many times faster than `flat`. */
function concatLists(lists) {
    return [].concat(...lists);
}

/** Returns the median of each channel's logarithm, over a sample of the cells `indexes`. */
function sampleColor({ colors }, indexes) {
    const positions = range(0, indexes.length, Math.ceil(indexes.length / MAX_SAMPLE_COUNT));
    return range(3).map((channel) => {
        const levels = Uint8Array.from(positions, (position) => colors[indexes[position] * 4 + channel]).sort();
        return LOG_LEVELS[levels[levels.length >> 1]];
    });
}

/**
 * Floods up to `maxCost`. For each cost, `buckets` lists the cells that join the area at it, and `boundaryChanges`
 * and `edgeChanges` hold how the boundary's length and its length along edges change there.
 */
function* floodByCost(cells, seedIndex, [seedRed, seedGreen, seedBlue], maxCost) {
    const { colors, luma } = cells;
    const buckets = range(maxCost + 1).map(() => []);
    const boundaryChanges = new Int32Array(maxCost + 1);
    const edgeChanges = new Float64Array(maxCost + 1);
    // A queued cell's difference from the seed color, plus 1.
    const differences = new Float32Array(luma.length);
    let currentCost = 0;

    function enterCell(index, fromIndex) {
        const offset = index * 4;
        const greenShift = LOG_LEVELS[colors[offset + 1]] - seedGreen;
        const redShift = LOG_LEVELS[colors[offset]] - seedRed - greenShift;
        const blueShift = LOG_LEVELS[colors[offset + 2]] - seedBlue - greenShift;
        const shading = SHADING_WEIGHT * greenShift;
        const difference = Math.sqrt(shading * shading + redShift * redShift + blueShift * blueShift) + 1;
        const lumaStep = Math.abs(LOG_LEVELS[luma[index]] - LOG_LEVELS[luma[fromIndex]]);
        const cost = Math.floor(difference + EDGE_WEIGHT * lumaStep);
        if (cost <= currentCost) {
            differences[index] = difference;
            return true;
        }
        const step = lumaStep + Math.abs(difference - differences[fromIndex]);
        const edge = step / (step + HALF_EDGE_STEP);
        boundaryChanges[currentCost]++;
        edgeChanges[currentCost] += edge;
        if (cost <= maxCost) {
            buckets[cost].push(index);
            differences[index] = difference;
            boundaryChanges[cost]--;
            edgeChanges[cost] -= edge;
        }
        return false;
    }

    buckets[0].push(seedIndex);
    differences[seedIndex] = 1;
    for (; currentCost <= maxCost; currentCost++) {
        buckets[currentCost] = yield* floodCells(cells, buckets[currentCost], differences, enterCell);
    }
    return { buckets, boundaryChanges, edgeChanges };
}

/** Prefers a compact area whose boundary lies along edges, and that has not leaked over the whole photo. */
function chooseThreshold({ buckets, boundaryChanges, edgeChanges }, totalCellCount) {
    let [cellCount, boundaryLength, edgeLength] = [0, 1, 0];
    const scores = range(THRESHOLDS.max + 1).map((cost) => {
        cellCount += buckets[cost].length;
        boundaryLength += boundaryChanges[cost];
        edgeLength += edgeChanges[cost];
        const measures = {
            edgeFraction: edgeLength / boundaryLength,
            logSize: Math.log(cellCount),
            logPerimeterRatio: Math.log(boundaryLength / Math.sqrt(cellCount) + 4),
            thresholdDeviation: Math.abs(Math.log(cost / THRESHOLDS.typical)),
            photoFraction: cellCount / totalCellCount,
        };
        return sumBy(Object.keys(measures), (name) => SCORE_WEIGHTS[name] * measures[name]);
    });
    return maxBy(range(THRESHOLDS.min, THRESHOLDS.max + 1), (cost) => scores[cost]);
}

/** Returns the cells of the area under `point`, and the `similarIndexes` that twice the threshold would add. */
function* floodFromPoint(cells, point, tolerance) {
    const seedIndex = getCellIndex(cells, point);
    const tappedIndexes = listNeighbors(cells, seedIndex).flatMap((index) => [index, ...listNeighbors(cells, index)]);
    // A tap may land on a highlight, so a first flood finds the color that is typical of the area.
    const tappedColor = sampleColor(cells, uniq(tappedIndexes));
    const firstFlood = yield* floodByCost(cells, seedIndex, tappedColor, THRESHOLDS.typical);
    const typicalColor = sampleColor(cells, concatLists(firstFlood.buckets));
    const scale = getToleranceScale(tolerance);
    const flood = yield* floodByCost(cells, seedIndex, typicalColor, Math.ceil(THRESHOLDS.max * Math.max(1, scale)));
    const bucketCount = Math.round(chooseThreshold(flood, cells.luma.length) * scale) + 1;
    return {
        indexes: concatLists(flood.buckets.slice(0, bucketCount)),
        similarIndexes: concatLists(flood.buckets.slice(bucketCount, 2 * bucketCount)),
    };
}

/** Gives `label` to every cell within CLOSING_RADIUS of one that has it. */
function* dilateLabel(cells, labels, label) {
    let addedIndexes = null;
    for (let distance = 0; distance < CLOSING_RADIUS; distance++) {
        const frontier = yield* addedIndexes ? listAllNeighbors(cells, addedIndexes) : listBoundaryCells(cells, labels);
        addedIndexes = yield* filterCells(frontier, (index) => labels[index] !== label);
        setCells(labels, addedIndexes, label);
    }
}

/** Selects the cells among `similarIndexes` that lie in a narrow gap, such as the shadow beside an eye. */
function* closeNarrowGaps(cells, labels, similarIndexes) {
    const closedLabels = labels.slice();
    yield* dilateLabel(cells, closedLabels, INSIDE);
    yield* dilateLabel(cells, closedLabels, OUTSIDE);
    setCells(labels, yield* filterCells(similarIndexes, (index) => closedLabels[index] === INSIDE), INSIDE);
}

/** Returns the label of each cell for an Area component. */
export function* selectArea(cells, { points, tolerance }) {
    const labels = new Uint8Array(cells.luma.length);
    const floods = [];
    for (const point of points) {
        const flood = yield* floodFromPoint(cells, point, tolerance);
        setCells(labels, flood.indexes, INSIDE);
        floods.push(flood);
    }
    yield* closeNarrowGaps(cells, labels, concatLists(floods.map((flood) => flood.similarIndexes)));
    // A face includes its eyes, but the sea does not include its boats.
    const cellCount = sumBy(floods, (flood) => flood.indexes.length);
    const isBackground = cellCount > MAX_SUBJECT_AREA * labels.length;
    const maxHoleSize = cellCount * (isBackground ? MAX_HOLE_FRACTIONS.background : MAX_HOLE_FRACTIONS.subject);
    for (const hole of yield* listHoles(cells, labels, maxHoleSize)) {
        setCells(labels, hole, INSIDE);
    }
    return labels;
}
