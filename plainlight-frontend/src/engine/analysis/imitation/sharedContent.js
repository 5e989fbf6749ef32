// Two views of a scene hold the same things in different amounts, and matching their whole palettes would turn that
// difference into a color cast. So pixels are sorted into cells by appearance, and each cell keeps only the mass
// that both pictures have in it (a histogram intersection). Several shifted grids smooth the cell boundaries.
import range from 'lodash/range';
import { computeLuma } from '../luma';

const GRID_COUNT = 3;
/** Features are whole numbers, in 1/256ths of a cell. */
const CELL_BITS = 8;
const CELL_SIZE = 2 ** CELL_BITS;
/** Context is the luma this many pixels away, relative to the pixel's own. */
const CONTEXT_RADIUS = 3;
const HEIGHT_CELL_COUNT = 3;
const TEXTURE_NOISE_LEVEL = 4;
/** For each sum of the luma differences to the four neighbors. */
const TEXTURE_FEATURES = Int16Array.from(range(4 * 255 + 1), (sum) => CELL_SIZE * Math.log(TEXTURE_NOISE_LEVEL + sum));
const HASH_COUNT = 2 ** 16;
/** The weight of a pixel that is fully shared in one grid. */
const GRID_WEIGHT = 80;
export const FULL_WEIGHT = GRID_COUNT * GRID_WEIGHT;

/**
 * Returns `{cells, counts}`. `cells` holds GRID_COUNT entries for each pixel of a sample: its hashed cell in each grid,
 * as an index into `counts`, the number of pixels in each cell. A cell spans 32 levels of luma, 16 of chroma and 51 of
 * what lies above, below and beside the pixel.
 */
export function describeContent({ pixels, width, height }) {
    const luma = new Uint8Array(computeLuma(pixels));
    const cells = new Int32Array(GRID_COUNT * luma.length);
    const counts = new Uint16Array(GRID_COUNT * HASH_COUNT);
    // Locals, because an interpreter looks a module's constant up on every use.
    const [bits, radius, hashCount, hashMask] = [CELL_BITS, CONTEXT_RADIUS, HASH_COUNT, HASH_COUNT - 1];
    const gridsEnd = counts.length;
    for (let y = 0, index = 0, entryIndex = 0; y < height; y++) {
        const nearUp = Math.min(1, y) * width;
        const farUp = Math.min(radius, y) * width;
        const nearDown = Math.min(1, height - 1 - y) * width;
        const farDown = Math.min(radius, height - 1 - y) * width;
        const rowFeature = Math.round((CELL_SIZE * HEIGHT_CELL_COUNT * y) / height);
        for (let x = 0, rightCount = width - 1; x < width; x++, rightCount--, index++) {
            const level = luma[index];
            const left = luma[index - (x < radius ? x : radius)];
            const right = luma[index + (rightCount < radius ? rightCount : radius)];
            const differenceSum =
                Math.abs(luma[index - nearUp] - level) +
                Math.abs(luma[index + nearDown] - level) +
                Math.abs(luma[x > 0 ? index - 1 : index] - level) +
                Math.abs(luma[rightCount > 0 ? index + 1 : index] - level);
            let tone = 8 * level;
            let redness = 16 * (pixels[4 * index] - level);
            let blueness = 16 * (pixels[4 * index + 2] - level);
            let texture = TEXTURE_FEATURES[differenceSum];
            let row = rowFeature;
            let above = 5 * (luma[index - farUp] - level);
            let below = 5 * (luma[index + farDown] - level);
            let beside = 5 * (((left + right) >> 1) - level);
            for (let gridStart = 0; gridStart < gridsEnd; gridStart += hashCount) {
                // Each grid is shifted by the fractional parts of √2, √3, √5 and so on, so no two share a boundary.
                tone += 106;
                redness += 187;
                blueness += 60;
                texture += 165;
                row += 81;
                above += 155;
                below += 32;
                beside += 92;
                // The factors are arbitrary, and spread the cells over the hashes.
                const hash =
                    (tone >> bits) * 40503 +
                    (redness >> bits) * 27145 +
                    (blueness >> bits) * 47975 +
                    (texture >> bits) * 42319 +
                    (row >> bits) * 20749 +
                    (above >> bits) * 39685 +
                    (below >> bits) * 8067 +
                    (beside >> bits) * 23521;
                const cell = gridStart + (hash & hashMask);
                cells[entryIndex++] = cell;
                counts[cell]++;
            }
        }
    }
    return { cells, counts };
}

/**
 * Returns a whole weight for each pixel of the first content: `baseWeight`, plus FULL_WEIGHT times the fraction of its
 * cell's mass that the second content also has.
 */
export function computeSharedWeights({ cells, counts }, { cells: otherCells, counts: otherCounts }, baseWeight) {
    const [gridCount, maxWeight] = [GRID_COUNT, GRID_WEIGHT];
    const pixelCount = cells.length / gridCount;
    const weights = new Uint16Array(pixelCount);
    const scale = Math.round((maxWeight * cells.length) / otherCells.length);
    for (let index = 0, entryIndex = 0; index < pixelCount; index++) {
        let weight = baseWeight;
        for (const entryEnd = entryIndex + gridCount; entryIndex < entryEnd; entryIndex++) {
            const cell = cells[entryIndex];
            const otherCount = otherCounts[cell];
            if (otherCount > 0) {
                const gridWeight = ((scale * otherCount) / counts[cell]) | 0;
                weight += gridWeight < maxWeight ? gridWeight : maxWeight;
            }
        }
        weights[index] = weight;
    }
    return weights;
}
