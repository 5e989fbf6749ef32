// A palette is the quantile function of the colors along several axes. The distance between two palettes is their
// sliced Wasserstein distance, which needs no pixel of one picture to line up with a pixel of the other.
// The loops use whole numbers only, which an interpreter handles fastest.

const MAX_LEVEL = 255;
/** One for each histogram of `buildHistograms`. A cast is more visible than the same error in every channel. */
const AXIS_WEIGHTS = [1, 1, 1, 2, 2, 1, 2];
/** The outer intervals are narrow, because a look shows most in its blacks and whites. */
const QUANTILE_BOUNDS = [0, 0.01, 0.04, 0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8, 0.9, 0.96, 0.99, 1];
const INTERVAL_COUNT = QUANTILE_BOUNDS.length - 1;
const EQUAL_WEIGHT = 100;
/** For each value of a palette, the factor that makes its square count in proportion to its interval's mass. */
const VALUE_SCALES = AXIS_WEIGHTS.flatMap((weight) =>
    QUANTILE_BOUNDS.slice(1).map((bound, index) => weight * Math.sqrt(bound - QUANTILE_BOUNDS[index])),
);

/** Returns the weighted histograms of the three channels and of four differences between them. */
function buildHistograms(pixels, pixelWeights, pixelStride) {
    const histograms = AXIS_WEIGHTS.map(() => new Int32Array(2 * MAX_LEVEL + 1));
    const [reds, greens, blues, redGreens, greenBlues, blueReds, magentaGreens] = histograms;
    const zeroBin = MAX_LEVEL;
    let totalWeight = 0;
    for (let index = 0, pixelCount = pixelWeights.length; index < pixelCount; index += pixelStride) {
        const offset = 4 * index;
        const red = pixels[offset];
        const green = pixels[offset + 1];
        const blue = pixels[offset + 2];
        const weight = pixelWeights[index];
        totalWeight += weight;
        reds[red] += weight;
        greens[green] += weight;
        blues[blue] += weight;
        redGreens[zeroBin + red - green] += weight;
        greenBlues[zeroBin + green - blue] += weight;
        blueReds[zeroBin + blue - red] += weight;
        magentaGreens[zeroBin + ((red + blue) >> 1) - green] += weight;
    }
    return { histograms, totalWeight };
}

/** Appends the mean bin of each quantile interval to `means`. */
function appendIntervalMeans(means, histogram, totalWeight) {
    let bin = 0;
    let binWeight = histogram[0];
    let startWeight = 0;
    for (let index = 1; index <= INTERVAL_COUNT; index++) {
        const intervalWeight = Math.round(QUANTILE_BOUNDS[index] * totalWeight) - startWeight;
        let missingWeight = intervalWeight;
        let moment = 0;
        while (binWeight < missingWeight) {
            moment += binWeight * bin;
            missingWeight -= binWeight;
            binWeight = histogram[++bin];
        }
        binWeight -= missingWeight;
        startWeight += intervalWeight;
        means.push(intervalWeight > 0 ? (moment + missingWeight * bin) / intervalWeight : bin);
    }
}

/** Returns the palette of every `pixelStride`th pixel of a sample. `pixelWeights` are positive whole numbers. */
export function measurePalette({ pixels }, { pixelWeights, pixelStride = 1 } = {}) {
    const weights = pixelWeights ?? new Uint16Array(pixels.length / 4).fill(EQUAL_WEIGHT);
    const { histograms, totalWeight } = buildHistograms(pixels, weights, pixelStride);
    const means = [];
    histograms.forEach((histogram) => appendIntervalMeans(means, histogram, totalWeight));
    return means.map((mean, index) => VALUE_SCALES[index] * mean);
}

/** Returns the palette that results from adding `[red, green, blue]` levels to every pixel. */
export function shiftPalette(palette, [red, green, blue]) {
    const axisShifts = [red, green, blue, red - green, green - blue, blue - red, (red + blue) / 2 - green];
    return palette.map((value, index) => value + VALUE_SCALES[index] * axisShifts[Math.floor(index / INTERVAL_COUNT)]);
}

export function subtractPalettes(first, second) {
    return first.map((value, index) => value - second[index]);
}

export function measurePaletteDistance(first, second) {
    return Math.hypot(...subtractPalettes(first, second));
}
