// A matte turns a selection of cells into coverage at any resolution. In a band along the selection's boundary it
// holds the local colors of both sides, and the shader places each pixel between the two. Enlarging the selection
// itself would leave a halo as wide as a cell.
import {
    filterCells,
    floodCells,
    forEachBatch,
    INSIDE,
    listAllNeighbors,
    listBoundaryCells,
    listNeighbors,
    measureDistance,
    OUTSIDE,
    POROUS,
    setCells,
} from './cellGrid';

// In cells. Small gaps in a tree lie well inside the ones that the grid shows.
const BAND_DEPTHS = { solid: 2, porous: 4 };
// In levels. An uncertain cell whose mean is this near the inside color cannot stand for the outside.
const MIN_SIDE_CONTRAST = 30;
// In levels. A boundary cell with less contrast than this holds only one of the two sides.
const MIN_EDGE_CONTRAST = 14;
// In levels. A twig with less contrast than this is finer than a pixel, so most of its pixels' light is the inside's.
const OPAQUE_TWIG_CONTRAST = 130;
// Where no edge ends the selection, as in fog, coverage fades out over this many cells, levels or levels of detail.
const FADE_LENGTHS = { cells: 36, levels: 80, detail: 14 };
const MAX_GRAIN_DETAIL = 6;
// A cell is not visited again for a smaller, invisible increase of its coverage.
const MIN_FADE_INCREASE = 0.02;

/**
 * Returns the `indexes` of the cells along the boundary, and each cell's depth in that band, which is 0 outside it.
 * `edgeIndexes` hold the boundary itself, and `uncertainIndexes` may hold some of either side.
 */
function* findBand(cells, labels) {
    const { lightest, darkest } = cells;
    const boundaryIndexes = yield* listBoundaryCells(cells, labels);
    const depths = new Uint8Array(labels.length);
    for (const index of boundaryIndexes) {
        depths[index] = labels[index] === POROUS ? BAND_DEPTHS.porous : BAND_DEPTHS.solid;
    }
    const indexes = yield* floodCells(cells, boundaryIndexes, depths, (index, fromIndex) => {
        depths[index] = depths[fromIndex] - 1;
        return depths[index] > 0;
    });
    const isRough = (index) => measureDistance(lightest, index, darkest, index) >= MIN_EDGE_CONTRAST;
    const innerIndexes = yield* filterCells(indexes, (index) => depths[index] > 1);
    const roughRimIndexes = yield* filterCells(indexes, (index) => depths[index] === 1 && isRough(index));
    return {
        indexes,
        depths,
        edgeIndexes: yield* filterCells(innerIndexes, isRough),
        uncertainIndexes: innerIndexes.concat(roughRimIndexes),
    };
}

/** Returns, for each cell, whether it has `label` and holds no edge, so that its mean is the color of that side. */
function findPureCells(labels, label, { edgeIndexes }) {
    const isPure = new Uint8Array(labels.length);
    for (let index = 0, cellCount = labels.length; index < cellCount; index++) {
        if (labels[index] === label) {
            isPure[index] = 1;
        }
    }
    setCells(isPure, edgeIndexes, 0);
    return isPure;
}

/** Gives each unknown cell of the band the mean color of its known neighbors, working away from the known cells. */
function* extendColors(cells, band, plane, isKnown) {
    function fillCell(index) {
        if (!band.depths[index]) {
            return false;
        }
        const neighbors = listNeighbors(cells, index);
        let red = 0;
        let green = 0;
        let blue = 0;
        let count = 0;
        for (let side = 0; side < 4; side++) {
            if (isKnown[neighbors[side]]) {
                const offset = neighbors[side] * 4;
                red += plane[offset];
                green += plane[offset + 1];
                blue += plane[offset + 2];
                count++;
            }
        }
        plane[index * 4] = red / count;
        plane[index * 4 + 1] = green / count;
        plane[index * 4 + 2] = blue / count;
        isKnown[index] = 1;
        return true;
    }
    const knownIndexes = yield* filterCells(band.indexes, (index) => isKnown[index]);
    yield* floodCells(cells, knownIndexes, isKnown, fillCell);
}

/** A twig or a wire fills no cell, so its color comes from the cell's pixel that is farthest from the inside color. */
function writeTwigColor({ lightest, darkest }, inside, outside, index) {
    const lightContrast = measureDistance(lightest, index, inside, index);
    const darkContrast = measureDistance(darkest, index, inside, index);
    const twig = lightContrast > darkContrast ? lightest : darkest;
    const scale = Math.max(1, OPAQUE_TWIG_CONTRAST / Math.max(lightContrast, darkContrast, 1));
    for (let offset = index * 4; offset < index * 4 + 3; offset++) {
        outside[offset] = inside[offset] + (twig[offset] - inside[offset]) * scale;
    }
}

/** Writes the band's outside colors, given its `inside` ones. */
function* writeOutsideColors(cells, labels, band, { inside, outside }) {
    const isKnown = findPureCells(labels, OUTSIDE, band);
    const paleIndexes = yield* filterCells(
        band.uncertainIndexes,
        (index) => measureDistance(cells.colors, index, inside, index) < MIN_SIDE_CONTRAST,
    );
    setCells(isKnown, paleIndexes, 0);
    const isCellKnown = (index) => isKnown[index];
    const twigIndexes = yield* filterCells(
        band.edgeIndexes.concat(paleIndexes),
        (index) => labels[index] !== INSIDE && !listNeighbors(cells, index).some(isCellKnown),
    );
    yield* forEachBatch(twigIndexes.length, (start, end) => {
        twigIndexes.slice(start, end).forEach((index) => writeTwigColor(cells, inside, outside, index));
    });
    setCells(isKnown, twigIndexes, 1);
    yield* extendColors(cells, band, outside, isKnown);
}

/** Returns each cell's least coverage, from 0 to 1. It is 1 where `isInterior`, and falls to 0 before any sharp edge. */
function* computeFade(cells, labels, band, isInterior) {
    const { colors, detail } = cells;
    const fade = new Float32Array(isInterior);
    const insideIndexes = yield* filterCells(band.indexes, (index) => labels[index] === INSIDE);
    const neighbors = yield* listAllNeighbors(cells, insideIndexes);
    const startIndexes = yield* filterCells(neighbors, (index) => isInterior[index]);
    yield* floodCells(cells, startIndexes, isInterior, (index, fromIndex) => {
        const fadeAfterStep = fade[fromIndex] - 1 / FADE_LENGTHS.cells;
        if (fadeAfterStep <= fade[index]) {
            return false;
        }
        const sides = listNeighbors(cells, index);
        const nearbyDetail = Math.max(
            MAX_GRAIN_DETAIL,
            detail[sides[0]],
            detail[sides[1]],
            detail[sides[2]],
            detail[sides[3]],
        );
        const value =
            fadeAfterStep -
            measureDistance(colors, index, colors, fromIndex) / FADE_LENGTHS.levels -
            (nearbyDetail - MAX_GRAIN_DETAIL) / FADE_LENGTHS.detail;
        const isImproved = value > fade[index] + MIN_FADE_INCREASE;
        if (isImproved) {
            fade[index] = value;
        }
        return isImproved;
    });
    return fade;
}

function writeCoverages({ inside, outside }, fade, isInBand, start, end) {
    for (let index = start, offset = 4 * start + 3; index < end; index++, offset += 4) {
        const value = fade[index];
        outside[offset] = 255 * value * value * (3 - 2 * value);
        inside[offset] = isInBand[index] ? 255 : outside[offset];
    }
}

/**
 * Returns two RGBA8 planes of the grid's size, one after the other. The first holds the inside color and the highest
 * coverage, and the second the outside color and the lowest coverage.
 */
export function* computeMatte(cells, labels) {
    const { colors } = cells;
    const pixels = new Uint8Array(2 * colors.length);
    const inside = new Uint8ClampedArray(pixels.buffer, 0, colors.length);
    const outside = new Uint8ClampedArray(pixels.buffer, colors.length);
    inside.set(colors);
    outside.set(colors);

    const band = yield* findBand(cells, labels);
    const isPureInside = findPureCells(labels, INSIDE, band);
    const isInterior = isPureInside.slice();
    setCells(isInterior, band.indexes, 0);
    yield* extendColors(cells, band, inside, isPureInside);
    yield* writeOutsideColors(cells, labels, band, { inside, outside });
    const fade = yield* computeFade(cells, labels, band, isInterior);
    yield* forEachBatch(fade.length, (start, end) =>
        writeCoverages({ inside, outside }, fade, band.depths, start, end),
    );
    return pixels;
}
