// A palette is the quantile function of the colors along several axes. The distance between two palettes is their
// sliced Wasserstein distance, which needs no pixel of one picture to line up with a pixel of the other.

const MAX_LEVEL = 255;
/** One for each histogram of `buildHistograms`. A cast is more visible than the same error in every channel. */
const AXIS_WEIGHTS = [1, 1, 1, 2, 2, 1, 2];
/** The outer intervals are narrow, because a look shows most in its blacks and whites. */
const QUANTILE_BOUNDS = [0, 0.01, 0.04, 0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8, 0.9, 0.96, 0.99, 1];

/** Returns the weighted histograms of the three channels and of four differences between them. */
function buildHistograms(pixels, pixelWeights) {
    const histograms = AXIS_WEIGHTS.map(() => new Float64Array(2 * MAX_LEVEL + 1));
    const [reds, greens, blues, redGreens, greenBlues, blueReds, magentaGreens] = histograms;
    for (let index = 0, offset = 0, pixelCount = pixelWeights.length; index < pixelCount; index++, offset += 4) {
        const red = pixels[offset];
        const green = pixels[offset + 1];
        const blue = pixels[offset + 2];
        const weight = pixelWeights[index];
        reds[red] += weight;
        greens[green] += weight;
        blues[blue] += weight;
        redGreens[MAX_LEVEL + red - green] += weight;
        greenBlues[MAX_LEVEL + green - blue] += weight;
        blueReds[MAX_LEVEL + blue - red] += weight;
        magentaGreens[MAX_LEVEL + ((red + blue) >> 1) - green] += weight;
    }
    return histograms;
}

/**
 * Returns the mean of each quantile interval, scaled so that its square counts in proportion to the interval's mass.
 */
function measureIntervals(histogram) {
    const lastBin = histogram.length - 1;
    const values = [];
    let bin = 0;
    let binMass = histogram[0];
    for (let index = 1; index < QUANTILE_BOUNDS.length; index++) {
        const intervalMass = QUANTILE_BOUNDS[index] - QUANTILE_BOUNDS[index - 1];
        let missingMass = intervalMass;
        let moment = 0;
        while (binMass < missingMass && bin < lastBin) {
            moment += binMass * bin;
            missingMass -= binMass;
            bin++;
            binMass = histogram[bin];
        }
        binMass -= missingMass;
        values.push((moment + missingMass * bin) / Math.sqrt(intervalMass));
    }
    return values;
}

function createEqualWeights({ width, height }) {
    return new Float64Array(width * height).fill(1 / (width * height));
}

/** Returns the palette of `sample`. `pixelWeights` sums to 1. */
export function measurePalette(sample, pixelWeights = createEqualWeights(sample)) {
    return buildHistograms(sample.pixels, pixelWeights).flatMap((histogram, axis) =>
        measureIntervals(histogram).map((value) => AXIS_WEIGHTS[axis] * value),
    );
}

export function subtractPalettes(first, second) {
    return first.map((value, index) => value - second[index]);
}

export function measurePaletteDistance(first, second) {
    return Math.hypot(...subtractPalettes(first, second));
}
