// Sky and Area are found on a grid of cells, `{width, height, colors, lightest, darkest, luma, detail, slope}`. The
// three color planes are RGBA8: a cell's mean, and its lightest and darkest pixel. A selection gives each cell a label.

export const OUTSIDE = 0;
export const INSIDE = 1;
/** Only the lightest pixels of such a cell are selected, as where the sky shows between twigs. */
export const POROUS = 2;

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

/** Visits cells breadth first from `startIndexes`, entering those for which `enterCell(index, fromIndex)` is true. */
export function floodCells(cells, startIndexes, enterCell) {
    const queue = [...startIndexes];
    for (let head = 0; head < queue.length; head++) {
        const neighbors = listNeighbors(cells, queue[head]);
        for (let side = 0; side < 4; side++) {
            if (enterCell(neighbors[side], queue[head])) {
                queue.push(neighbors[side]);
            }
        }
    }
    return queue;
}

/** Returns the indexes of the cells that are porous, or beside a cell of another label. */
export function listBoundaryCells({ width, height }, labels) {
    const indexes = [];
    for (let y = 0, index = 0; y < height; y++) {
        for (let x = 0; x < width; x++, index++) {
            const label = labels[index];
            if (
                label === POROUS ||
                (x > 0 && labels[index - 1] !== label) ||
                (x < width - 1 && labels[index + 1] !== label) ||
                (y > 0 && labels[index - width] !== label) ||
                (y < height - 1 && labels[index + width] !== label)
            ) {
                indexes.push(index);
            }
        }
    }
    return indexes;
}

/** Returns the connected regions of at most `maxCellCount` unselected cells that border on the selection. */
export function listHoles(cells, labels, maxCellCount, canInclude = () => true) {
    const holes = [];
    const holeNumbers = new Int32Array(labels.length);
    for (const startIndex of listBoundaryCells(cells, labels)) {
        const holeNumber = startIndex + 1;
        let cellCount = 0;
        const includeCell = (index) => {
            if (
                labels[index] !== OUTSIDE ||
                holeNumbers[index] === holeNumber ||
                cellCount > maxCellCount ||
                !canInclude(index)
            ) {
                return false;
            }
            // An earlier flood that did not reach `startIndex` gave up, so its region is too large.
            cellCount += holeNumbers[index] ? Infinity : 1;
            holeNumbers[index] = holeNumber;
            return true;
        };
        if (!holeNumbers[startIndex] && includeCell(startIndex)) {
            const indexes = floodCells(cells, [startIndex], includeCell);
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
