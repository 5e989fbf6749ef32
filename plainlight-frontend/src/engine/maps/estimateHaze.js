// The dark channel prior (He, Sun and Tang, 2009): a clear scene has a near-zero channel in its darkest pixels, and
// the pixels whose lowest channel is highest show the color of the haze itself.
const FLOOR_QUANTILE = 0.01;
const AIRLIGHT_QUANTILE = 0.97;
// A strongly colored sky is not the haze alone.
const AIRLIGHT_CHROMA_FRACTION = 0.35;

function findQuantile(histogram, pixelCount, quantile) {
    let remainingCount = pixelCount * quantile;
    let level = 0;
    while (remainingCount > histogram[level]) {
        remainingCount -= histogram[level];
        level++;
    }
    return level;
}

/**
 * Returns `airlight`, the encoded RGB of the haze, and `darkFloor`, the level that it lifts black to. Both are 0..1.
 */
export function estimateHaze({ pixels, width, height }) {
    const getDarkChannel = (offset) => Math.min(pixels[offset], pixels[offset + 1], pixels[offset + 2]);
    const histogram = new Uint32Array(256);
    for (let offset = 0; offset < pixels.length; offset += 4) {
        histogram[getDarkChannel(offset)]++;
    }

    const airlightThreshold = findQuantile(histogram, width * height, AIRLIGHT_QUANTILE);
    const sums = [0, 0, 0];
    let count = 0;
    for (let offset = 0; offset < pixels.length; offset += 4) {
        if (getDarkChannel(offset) >= airlightThreshold) {
            sums[0] += pixels[offset];
            sums[1] += pixels[offset + 1];
            sums[2] += pixels[offset + 2];
            count++;
        }
    }
    const means = sums.map((sum) => sum / count / 255);
    const highestMean = Math.max(...means);
    return {
        airlight: means.map((mean) => highestMean - AIRLIGHT_CHROMA_FRACTION * (highestMean - mean)),
        darkFloor: findQuantile(histogram, width * height, FLOOR_QUANTILE) / 255,
    };
}
