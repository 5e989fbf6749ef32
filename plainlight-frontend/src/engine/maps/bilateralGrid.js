// A bilateral grid (Chen, Paris and Durand, 2007) holds an edge-aware blur at a tiny size, and a shader reads it at
// any resolution by position and luma. The blurs are unnormalized (Aubry et al., 2014): where few neighbors are
// similar, as on an edge, the result tends to the pixel itself, which avoids halos and gradient reversals.
import range from 'lodash/range';
import { LUMA_WEIGHTS } from '../shaderLibrary';

export const LEVEL_COUNT = 13;
/** The offsets are stored as `128 + OFFSET_SCALE * offset`. */
export const OFFSET_SCALE = 1000;
const LAYER_COUNT = 2;
// About 20 ms of work without a JIT.
const CELLS_PER_STEP = 192;

const BASE_RANGE_SIGMA = 0.16;
// Quantizing luma to the levels flattens the kernel's center. This restores its slope to about 1.
const BASE_SLOPE = 1.2;
const CLARITY_RANGE_SIGMA = 0.19;

// Returns weights indexed by `neighborLevel - level + LEVEL_COUNT - 1`.
function createRangeKernel(sigma, getValue) {
    return range(1 - LEVEL_COUNT, LEVEL_COUNT).map((levelDifference) => {
        const difference = levelDifference / (LEVEL_COUNT - 1);
        return getValue(difference) * Math.exp(-(difference ** 2) / (2 * sigma ** 2));
    });
}

const BASE_KERNEL = createRangeKernel(BASE_RANGE_SIGMA, (difference) => BASE_SLOPE * difference);
const CLARITY_KERNEL = createRangeKernel(CLARITY_RANGE_SIGMA, (difference) => difference);
const HAZE_KERNEL = createRangeKernel(CLARITY_RANGE_SIGMA, () => 1);

// Returns each cell's luma histogram, and the same histogram weighted by the pixels' lowest channel.
function accumulateHistograms({ pixels, width, height }, gridSize) {
    const counts = new Float32Array(gridSize.width * gridSize.height * LEVEL_COUNT);
    const darkSums = new Float32Array(counts.length);
    const [redWeight, greenWeight, blueWeight] = LUMA_WEIGHTS.map((weight) => (weight * (LEVEL_COUNT - 1)) / 255);
    for (let y = 0, offset = 0; y < height; y++) {
        const rowStart = Math.floor((y * gridSize.height) / height) * gridSize.width;
        for (let x = 0; x < width; x++, offset += 4) {
            const red = pixels[offset];
            const green = pixels[offset + 1];
            const blue = pixels[offset + 2];
            const level = red * redWeight + green * greenWeight + blue * blueWeight;
            const lowerLevel = Math.min(Math.floor(level), LEVEL_COUNT - 2);
            const upperFraction = level - lowerLevel;
            const dark = Math.min(red, green, blue);
            const index = (rowStart + Math.floor((x * gridSize.width) / width)) * LEVEL_COUNT + lowerLevel;
            counts[index] += 1 - upperFraction;
            counts[index + 1] += upperFraction;
            darkSums[index] += dark * (1 - upperFraction);
            darkSums[index + 1] += dark * upperFraction;
        }
    }
    return { counts, darkSums };
}

// Averages each value with those `distance` cells away along the axis that has `length` cells `stride` values apart.
function blurAxis(values, length, stride, distance) {
    const blurred = new Float32Array(values.length);
    for (let start = 0; start < values.length; start += stride) {
        const position = (start / stride) % length;
        const before = Math.min(distance, position) * stride;
        const after = Math.min(distance, length - 1 - position) * stride;
        for (let index = start; index < start + stride; index++) {
            blurred[index] = 0.4 * values[index] + 0.3 * (values[index - before] + values[index + after]);
        }
    }
    return blurred;
}

function blurCells(values, { width, height }, distance) {
    return blurAxis(blurAxis(values, width, LEVEL_COUNT, distance), height, width * LEVEL_COUNT, distance);
}

/**
 * Returns the grid of `thumbnail` as RGBA8 pixels, with one slice of `gridSize` per luma level, stacked vertically.
 * Each slice has two layers side by side, which hold a level's values together with the next level's, so that a
 * bilinear read interpolates on all three axes:
 * - Left: the offset from a pixel's luma to its large-scale base (red, green for the next level).
 * - Right: the offset to the base of Clarity (red, green for the next level).
 * - Blue: the mean dark channel of similar pixels nearby (left, right for the next level).
 */
export function* computeBilateralGrid(thumbnail, gridSize) {
    const { counts, darkSums } = accumulateHistograms(thumbnail, gridSize);
    yield;
    const nearCounts = blurCells(counts, gridSize, 1);
    const wideCounts = blurCells(nearCounts, gridSize, 2);
    const wideDarkSums = blurCells(blurCells(darkSums, gridSize, 1), gridSize, 2);

    const cellCount = gridSize.width * gridSize.height;
    const width = gridSize.width * LAYER_COUNT;
    const sliceByteCount = cellCount * LAYER_COUNT * 4;
    const pixels = new Uint8ClampedArray(sliceByteCount * LEVEL_COUNT).fill(255);

    function writeValues(cell, level, baseOffset, clarityOffset, darkChannel) {
        const left = level * sliceByteCount + (Math.floor(cell / gridSize.width) * width + (cell % gridSize.width)) * 4;
        const right = left + gridSize.width * 4;
        pixels[left] = 128 + OFFSET_SCALE * baseOffset;
        pixels[right] = 128 + OFFSET_SCALE * clarityOffset;
        pixels[left + 2] = darkChannel;
        if (level > 0) {
            pixels[left - sliceByteCount + 1] = pixels[left];
            pixels[right - sliceByteCount + 1] = pixels[right];
            pixels[right - sliceByteCount + 2] = darkChannel;
        }
    }

    function writeCell(cell) {
        const start = cell * LEVEL_COUNT;
        let nearTotal = 0;
        let wideTotal = 0;
        for (let index = start; index < start + LEVEL_COUNT; index++) {
            nearTotal += nearCounts[index];
            wideTotal += wideCounts[index];
        }
        for (let level = 0; level < LEVEL_COUNT; level++) {
            let baseSum = 0;
            let claritySum = 0;
            let darkSum = 0;
            let darkWeight = 0;
            for (let index = start, tap = LEVEL_COUNT - 1 - level; index < start + LEVEL_COUNT; index++, tap++) {
                baseSum += wideCounts[index] * BASE_KERNEL[tap];
                claritySum += nearCounts[index] * CLARITY_KERNEL[tap];
                darkSum += wideDarkSums[index] * HAZE_KERNEL[tap];
                darkWeight += wideCounts[index] * HAZE_KERNEL[tap];
            }
            writeValues(cell, level, baseSum / wideTotal, claritySum / nearTotal, darkSum / darkWeight);
        }
    }

    for (let cell = 0; cell < cellCount; cell++) {
        if (cell % CELLS_PER_STEP === 0) {
            yield;
        }
        writeCell(cell);
    }
    return { pixels: new Uint8Array(pixels.buffer), width, height: gridSize.height * LEVEL_COUNT };
}
