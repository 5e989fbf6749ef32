// A matte turns a selection of cells into coverage at any resolution. In a band along the selection's boundary it
// holds the local colors of both sides, and the shader places each pixel between the two. Enlarging the selection
// itself would leave a halo as wide as a cell.
import partition from 'lodash/partition';
import {
    floodCells,
    INSIDE,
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
function findBand(cells, labels) {
    const { lightest, darkest } = cells;
    const boundaryIndexes = listBoundaryCells(cells, labels);
    const depths = new Uint8Array(labels.length);
    for (const index of boundaryIndexes) {
        depths[index] = labels[index] === POROUS ? BAND_DEPTHS.porous : BAND_DEPTHS.solid;
    }
    const indexes = floodCells(cells, boundaryIndexes, (index, fromIndex) => {
        const isEntered = depths[index] === 0 && depths[fromIndex] > 1;
        if (isEntered) {
            depths[index] = depths[fromIndex] - 1;
        }
        return isEntered;
    });
    const isRough = (index) => measureDistance(lightest, index, darkest, index) >= MIN_EDGE_CONTRAST;
    const [innerIndexes, rimIndexes] = partition(indexes, (index) => depths[index] > 1);
    return {
        indexes,
        depths,
        edgeIndexes: innerIndexes.filter(isRough),
        uncertainIndexes: [...innerIndexes, ...rimIndexes.filter(isRough)],
    };
}

/** Returns, for each cell, whether it has `label` and holds no edge, so that its mean is the color of that side. */
function findPureCells(labels, label, { edgeIndexes }) {
    const isPure = new Uint8Array(labels.length);
    for (let index = 0; index < labels.length; index++) {
        if (labels[index] === label) {
            isPure[index] = 1;
        }
    }
    setCells(isPure, edgeIndexes, 0);
    return isPure;
}

/** Gives each unknown cell of the band the mean color of its known neighbors, working away from the known cells. */
function extendColors(cells, band, plane, isKnown) {
    function fillCell(index) {
        if (isKnown[index] || !band.depths[index]) {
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
    const knownIndexes = band.indexes.filter((index) => isKnown[index]);
    floodCells(cells, knownIndexes, fillCell);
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

/** Returns each cell's least coverage, from 0 to 1. It is 1 inside the band, and falls to 0 before any sharp edge. */
function computeFade(cells, labels, band) {
    const { colors, detail } = cells;
    const fade = new Float32Array(labels.length);
    for (let index = 0; index < labels.length; index++) {
        if (labels[index] === INSIDE && !band.depths[index]) {
            fade[index] = 1;
        }
    }
    const startIndexes = band.indexes
        .filter((index) => labels[index] === INSIDE)
        .flatMap((index) => listNeighbors(cells, index).filter((neighbor) => fade[neighbor] === 1));
    floodCells(cells, startIndexes, (index, fromIndex) => {
        const fadeAfterStep = fade[fromIndex] - 1 / FADE_LENGTHS.cells;
        if (fadeAfterStep <= fade[index]) {
            return false;
        }
        const [left, right, above, below] = listNeighbors(cells, index);
        const nearbyDetail = Math.max(MAX_GRAIN_DETAIL, detail[left], detail[right], detail[above], detail[below]);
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

/**
 * Returns two RGBA8 planes of the grid's size, one after the other. The first holds the inside color and the highest
 * coverage, and the second the outside color and the lowest coverage.
 */
export function computeMatte(cells, labels) {
    const { colors } = cells;
    const pixels = new Uint8Array(2 * colors.length);
    const inside = new Uint8ClampedArray(pixels.buffer, 0, colors.length);
    const outside = new Uint8ClampedArray(pixels.buffer, colors.length);
    inside.set(colors);
    outside.set(colors);

    const band = findBand(cells, labels);
    extendColors(cells, band, inside, findPureCells(labels, INSIDE, band));
    const isOutsideKnown = findPureCells(labels, OUTSIDE, band);
    const paleIndexes = band.uncertainIndexes.filter(
        (index) => measureDistance(colors, index, inside, index) < MIN_SIDE_CONTRAST,
    );
    setCells(isOutsideKnown, paleIndexes, 0);
    const twigIndexes = [...band.edgeIndexes, ...paleIndexes].filter(
        (index) => labels[index] !== INSIDE && !listNeighbors(cells, index).some((other) => isOutsideKnown[other]),
    );
    for (const index of twigIndexes) {
        writeTwigColor(cells, inside, outside, index);
        isOutsideKnown[index] = 1;
    }
    extendColors(cells, band, outside, isOutsideKnown);

    const fade = computeFade(cells, labels, band);
    const isInBand = band.depths;
    for (let index = 0, offset = 3; index < fade.length; index++, offset += 4) {
        const value = fade[index];
        outside[offset] = 255 * value * value * (3 - 2 * value);
        inside[offset] = isInBand[index] ? 255 : outside[offset];
    }
    return pixels;
}
