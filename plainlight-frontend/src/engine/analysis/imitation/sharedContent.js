// Two views of a scene hold the same things in different amounts, and matching their whole palettes would turn that
// difference into a color cast. So pixels are sorted into cells by appearance, and each cell keeps only the mass
// that both pictures have in it (a histogram intersection). Several shifted grids smooth the cell boundaries.
import range from 'lodash/range';
import sum from 'lodash/sum';
import { computeLuma } from '../luma';

const GRID_COUNT = 5;
/** Cell sizes. Luma, chroma and context are in levels, and height is a fraction of the picture. */
const CELL_SIZES = { luma: 32, chroma: 16, height: 1 / 3, context: 48 };
/** Context is the luma this many pixels away, relative to the pixel's own. */
const CONTEXT_RADIUS = 3;
const TEXTURE_NOISE_LEVEL = 4;
/** Irrational steps, one for each feature, so that no two grids share a boundary. */
const GRID_SHIFTS = [2, 3, 5, 7, 11, 13, 17, 19].map(Math.sqrt);
const HASH_MULTIPLIER = 421;
const CELL_COUNT = 2 ** 16;

/** Returns the features of one pixel, in cells: color, texture, height, and what lies above, below and beside it. */
function describePixel({ pixels, width, height }, luma, index) {
    const x = index % width;
    const y = (index - x) / width;
    const level = luma[index];
    const getDifferences = (radius) => ({
        above: luma[index - Math.min(radius, y) * width] - level,
        below: luma[index + Math.min(radius, height - 1 - y) * width] - level,
        left: luma[index - Math.min(radius, x)] - level,
        right: luma[index + Math.min(radius, width - 1 - x)] - level,
    });
    const near = getDifferences(1);
    const far = getDifferences(CONTEXT_RADIUS);
    const texture = Math.abs(near.above) + Math.abs(near.below) + Math.abs(near.left) + Math.abs(near.right);
    return [
        level / CELL_SIZES.luma,
        (pixels[4 * index] - level) / CELL_SIZES.chroma,
        (pixels[4 * index + 2] - level) / CELL_SIZES.chroma,
        Math.log(TEXTURE_NOISE_LEVEL + texture),
        y / height / CELL_SIZES.height,
        far.above / CELL_SIZES.context,
        far.below / CELL_SIZES.context,
        (far.left + far.right) / 2 / CELL_SIZES.context,
    ];
}

/** Returns, for each grid, the hashed cell of each pixel of `sample` and the fraction of the pixels in each cell. */
export function describeContent(sample) {
    const luma = computeLuma(sample.pixels);
    const pixelCount = luma.length;
    const features = range(pixelCount).map((index) => describePixel(sample, luma, index));
    return range(1, GRID_COUNT + 1).map((gridNumber) => {
        const shifts = GRID_SHIFTS.map((shift) => shift * gridNumber);
        const featureCount = shifts.length;
        const cells = new Uint16Array(pixelCount);
        const masses = new Float32Array(CELL_COUNT);
        for (let index = 0; index < pixelCount; index++) {
            const pixelFeatures = features[index];
            let cell = 0;
            for (let feature = 0; feature < featureCount; feature++) {
                // Adding CELL_COUNT makes the sum positive, so the mask's truncation is a floor.
                cell =
                    (cell * HASH_MULTIPLIER + pixelFeatures[feature] + shifts[feature] + CELL_COUNT) & (CELL_COUNT - 1);
            }
            cells[index] = cell;
            masses[cell] += 1 / pixelCount;
        }
        return { cells, masses };
    });
}

/** Returns, for each pixel of `content`, the fraction (0..1) of its cell's mass that `otherContent` also has. */
export function measureSharedFractions(content, otherContent) {
    const fractions = new Float64Array(content[0].cells.length);
    content.forEach(({ cells, masses }, gridIndex) => {
        const otherMasses = otherContent[gridIndex].masses;
        for (let index = 0; index < cells.length; index++) {
            const ratio = otherMasses[cells[index]] / masses[cells[index]];
            fractions[index] += (ratio < 1 ? ratio : 1) / GRID_COUNT;
        }
    });
    return fractions;
}

/** Returns pixel weights that sum to 1, in proportion to `baseWeight` plus each pixel's shared fraction. */
export function computePixelWeights(sharedFractions, baseWeight) {
    const total = sum(sharedFractions) + baseWeight * sharedFractions.length;
    return sharedFractions.map((fraction) => (fraction + baseWeight) / total);
}
