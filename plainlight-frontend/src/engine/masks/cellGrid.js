// Sky and Area are found on a grid of cells, `{width, height, colors, lightest, darkest, luma, detail, slope}`. The
// three color planes are RGBA8: a cell's mean, and its lightest and darkest pixel. A selection gives each cell a label.
// Long work is a generator that yields after a few milliseconds. Its loops stay in plain functions, which run faster.

export const OUTSIDE = 0;
export const INSIDE = 1;
/** Only the lightest pixels of such a cell are selected, as where the sky shows between twigs. */
export const POROUS = 2;

const BATCH_CELL_COUNT = 1024;

/** Returns the index of the cell under `point`, which is in fractions of the photo. */
export function getCellIndex({ width, height }, { x, y }) {
    return Math.min(height - 1, Math.floor(y * height)) * width + Math.min(width - 1, Math.floor(x * width));
}

/** Returns the root mean square difference, in levels, between two cells of two color planes. */
export function measureDistance(firstPlane, firstIndex, secondPlane, secondIndex) {
    const first = firstIndex * 4;
    const second = secondIndex * 4;
    const red = firstPlane[first] - secondPlane[second];
    const green = firstPlane[first + 1] - secondPlane[second + 1];
    const blue = firstPlane[first + 2] - secondPlane[second + 2];
    return Math.sqrt((red * red + green * green + blue * blue) / 3);
}

/** Returns the indexes of the four cells beside `index`. At the grid's border, a missing one is `index` itself. */
export function listNeighbors({ width, height }, index) {
    const x = index % width;
    return [
        x > 0 ? index - 1 : index,
        x < width - 1 ? index + 1 : index,
        index >= width ? index - width : index,
        index < width * (height - 1) ? index + width : index,
    ];
}

/** Calls `processBatch(start, end)` for consecutive parts of the range from 0 to `count`, and yields after each. */
export function* forEachBatch(count, processBatch) {
    for (let start = 0; start < count; start += BATCH_CELL_COUNT) {
        processBatch(start, Math.min(count, start + BATCH_CELL_COUNT));
        yield;
    }
}

export function* filterCells(indexes, predicate) {
    const matchingIndexes = [];
    yield* forEachBatch(indexes.length, (start, end) => {
        matchingIndexes.push(...indexes.slice(start, end).filter(predicate));
    });
    return matchingIndexes;
}

/** Returns the `listNeighbors` of each of `indexes`, duplicates included. */
export function* listAllNeighbors(cells, indexes) {
    const neighbors = [];
    yield* forEachBatch(indexes.length, (start, end) => {
        for (let position = start; position < end; position++) {
            neighbors.push(...listNeighbors(cells, indexes[position]));
        }
    });
    return neighbors;
}

/** Processes one batch of `queue` from `head` on, and returns the next head. */
function advanceFlood({ width }, queue, head, isBlocked, enterCell) {
    const end = head + BATCH_CELL_COUNT;
    const lastRowStart = isBlocked.length - width;
    for (; head < end && head < queue.length; head++) {
        const index = queue[head];
        const x = index % width;
        if (x > 0 && !isBlocked[index - 1] && enterCell(index - 1, index)) {
            queue.push(index - 1);
        }
        if (x < width - 1 && !isBlocked[index + 1] && enterCell(index + 1, index)) {
            queue.push(index + 1);
        }
        if (index >= width && !isBlocked[index - width] && enterCell(index - width, index)) {
            queue.push(index - width);
        }
        if (index < lastRowStart && !isBlocked[index + width] && enterCell(index + width, index)) {
            queue.push(index + width);
        }
    }
    return head;
}

/**
 * Visits cells breadth first from `startIndexes`, and returns them in that order. It enters a cell that is 0 in the
 * plane `isBlocked`, and for which `enterCell(index, fromIndex)` is true. `enterCell` may write to `isBlocked`.
 */
export function* floodCells(cells, startIndexes, isBlocked, enterCell) {
    const queue = startIndexes.slice();
    let head = 0;
    while (head < queue.length) {
        head = advanceFlood(cells, queue, head, isBlocked, enterCell);
        yield;
    }
    return queue;
}

function appendRowBoundary({ width, height }, labels, y, indexes) {
    const upStride = y > 0 ? width : 0;
    const downStride = y < height - 1 ? width : 0;
    const lastIndex = (y + 1) * width - 1;
    let label = labels[y * width];
    let leftLabel = label;
    for (let index = y * width; index <= lastIndex; index++) {
        const rightLabel = index < lastIndex ? labels[index + 1] : label;
        if (
            leftLabel !== label ||
            rightLabel !== label ||
            labels[index - upStride] !== label ||
            labels[index + downStride] !== label ||
            label === POROUS
        ) {
            indexes.push(index);
        }
        leftLabel = label;
        label = rightLabel;
    }
}

/** Returns the indexes of the cells that are porous, or beside a cell of another label. */
export function* listBoundaryCells(cells, labels) {
    const indexes = [];
    for (let y = 0; y < cells.height; y++) {
        appendRowBoundary(cells, labels, y, indexes);
        yield;
    }
    return indexes;
}

/** Returns the connected regions of at most `maxCellCount` unselected cells that border on the selection. */
export function* listHoles(cells, labels, maxCellCount, canInclude = () => true) {
    const holes = [];
    const holeNumbers = new Int32Array(labels.length);
    let holeNumber = 0;
    let cellCount = 0;

    function includeCell(index) {
        if (holeNumbers[index] === holeNumber || cellCount > maxCellCount || !canInclude(index)) {
            return false;
        }
        // An earlier flood that did not reach this one's start stopped at the limit, so their region is too large.
        cellCount += holeNumbers[index] ? Infinity : 1;
        holeNumbers[index] = holeNumber;
        return true;
    }

    const boundaryIndexes = yield* listBoundaryCells(cells, labels);
    const canStart = (index) => labels[index] === OUTSIDE && canInclude(index);
    for (const startIndex of yield* filterCells(boundaryIndexes, canStart)) {
        holeNumber++;
        cellCount = 0;
        if (!holeNumbers[startIndex] && includeCell(startIndex)) {
            const indexes = yield* floodCells(cells, [startIndex], labels, includeCell);
            if (cellCount <= maxCellCount) {
                holes.push(indexes);
            }
        }
    }
    return holes;
}

export function setCells(plane, indexes, value) {
    for (let position = 0; position < indexes.length; position++) {
        plane[indexes[position]] = value;
    }
}
