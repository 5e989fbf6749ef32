// Two views of a scene hold the same things in different amounts, and matching their whole palettes would turn that
// difference into a color cast. So pixels are sorted into cells by appearance, and each cell keeps only the mass
// that both pictures have in it (a histogram intersection). Several shifted grids smooth the cell boundaries.
import range from 'lodash/range';
import { computeLuma } from '../luma';

const GRID_COUNT = 5;
/** Features are whole numbers, in 1/256ths of a cell. */
const CELL_BITS = 8;
const CELL_SIZE = 2 ** CELL_BITS;
/** Context is the luma this many pixels away, relative to the pixel's own. */
const CONTEXT_RADIUS = 3;
const HEIGHT_CELL_COUNT = 3;
const TEXTURE_NOISE_LEVEL = 4;
/** For each sum of the luma differences to the four neighbors. */
const TEXTURE_FEATURES = Int16Array.from(range(4 * 255 + 1), (sum) => CELL_SIZE * Math.log(TEXTURE_NOISE_LEVEL + sum));
/** For each grid, a shift for each feature. The steps are irrational, so that no two grids share a boundary. */
const GRID_SHIFTS = range(1, GRID_COUNT + 1).map((gridNumber) =>
    [2, 3, 5, 7, 11, 13, 17, 19].map((prime) => Math.round(CELL_SIZE * Math.sqrt(prime) * gridNumber) % CELL_SIZE),
);
const HASH_COUNT = 2 ** 16;
/** The weight of a pixel that is fully shared in one grid. */
const GRID_WEIGHT = 50;
export const FULL_WEIGHT = GRID_COUNT * GRID_WEIGHT;

/**
 * Returns, for each grid, the hashed cell of each pixel of `sample` and the number of pixels in each cell. A cell spans
 * 32 levels of luma, 16 of chroma and 51 of what lies above, below and beside the pixel.
 */
export function describeContent({ pixels, width, height }) {
    const luma = new Uint8Array(computeLuma(pixels));
    const grids = GRID_SHIFTS.map((shifts) => ({
        shifts,
        cells: new Uint16Array(luma.length),
        counts: new Uint16Array(HASH_COUNT),
    }));
    // Locals, because an interpreter looks a module's constant up on every use.
    const [gridCount, bits, radius, hashMask] = [GRID_COUNT, CELL_BITS, CONTEXT_RADIUS, HASH_COUNT - 1];
    for (let y = 0, index = 0; y < height; y++) {
        const [nearUp, farUp] = [1, radius].map((distance) => Math.min(distance, y) * width);
        const [nearDown, farDown] = [1, radius].map((distance) => Math.min(distance, height - 1 - y) * width);
        const row = Math.round((CELL_SIZE * HEIGHT_CELL_COUNT * y) / height);
        for (let x = 0, rightCount = width - 1; x < width; x++, rightCount--, index++) {
            const level = luma[index];
            const tone = 8 * level;
            const redness = 16 * (pixels[4 * index] - level);
            const blueness = 16 * (pixels[4 * index + 2] - level);
            const texture =
                TEXTURE_FEATURES[
                    Math.abs(luma[index - nearUp] - level) +
                        Math.abs(luma[index + nearDown] - level) +
                        Math.abs(luma[x > 0 ? index - 1 : index] - level) +
                        Math.abs(luma[rightCount > 0 ? index + 1 : index] - level)
                ];
            const above = 5 * (luma[index - farUp] - level);
            const below = 5 * (luma[index + farDown] - level);
            const left = luma[index - (x < radius ? x : radius)];
            const right = luma[index + (rightCount < radius ? rightCount : radius)];
            const beside = 5 * (((left + right) >> 1) - level);
            for (let gridIndex = 0; gridIndex < gridCount; gridIndex++) {
                const { shifts, cells, counts } = grids[gridIndex];
                // The factors are arbitrary, and spread the cells over the hashes.
                const cell =
                    (((tone + shifts[0]) >> bits) * 40503 +
                        ((redness + shifts[1]) >> bits) * 27145 +
                        ((blueness + shifts[2]) >> bits) * 47975 +
                        ((texture + shifts[3]) >> bits) * 42319 +
                        ((row + shifts[4]) >> bits) * 20749 +
                        ((above + shifts[5]) >> bits) * 39685 +
                        ((below + shifts[6]) >> bits) * 8067 +
                        ((beside + shifts[7]) >> bits) * 23521) &
                    hashMask;
                cells[index] = cell;
                counts[cell]++;
            }
        }
    }
    return grids;
}

/**
 * Returns a whole weight for each pixel of `content`: `baseWeight`, plus FULL_WEIGHT times the fraction of its cell's
 * mass that `otherContent` also has.
 */
export function computeSharedWeights(content, otherContent, baseWeight) {
    const pixelCount = content[0].cells.length;
    const weights = new Uint16Array(pixelCount).fill(baseWeight);
    const maxWeight = GRID_WEIGHT;
    const scale = Math.round((maxWeight * pixelCount) / otherContent[0].cells.length);
    for (const [gridIndex, { cells, counts }] of content.entries()) {
        const otherCounts = otherContent[gridIndex].counts;
        for (let index = 0; index < pixelCount; index++) {
            const cell = cells[index];
            const weight = (scale * otherCounts[cell]) / counts[cell];
            weights[index] += weight < maxWeight ? weight : maxWeight;
        }
    }
    return weights;
}
