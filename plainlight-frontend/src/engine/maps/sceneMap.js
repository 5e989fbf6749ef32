import { findQuantile } from 'plainlight-params';
import { limitSize } from '../../utilities/sizes';
import { loadMap } from '../createSource';
import { createReductionPass } from '../gpu/createReductionPass';
import { renderPassPixels } from '../gpu/passes';
import { createImageFromPixels } from '../gpu/rasterImages';
import { computeBilateralGrid } from './bilateralGrid';

export const THUMBNAIL_LONG_EDGE = 192;
const GRID_LONG_EDGE = 32;

// The dark channel prior (He, Sun and Tang, 2009): a clear scene has a near-zero channel in its darkest pixels, and
// the pixels whose lowest channel is highest show the color of the haze itself.
const FLOOR_QUANTILE = 0.01;
const AIRLIGHT_QUANTILE = 0.97;
// A strongly colored sky is not the haze alone.
const AIRLIGHT_CHROMA_FRACTION = 0.35;

/**
 * Returns `airlight`, the encoded RGB of the haze, and `darkFloor`, the level that it lifts black to. Both are 0..1.
 */
function estimateHaze({ pixels }) {
    const getDarkChannel = (offset) => Math.min(pixels[offset], pixels[offset + 1], pixels[offset + 2]);
    const histogram = new Uint32Array(256);
    for (let offset = 0; offset < pixels.length; offset += 4) {
        histogram[getDarkChannel(offset)]++;
    }

    const airlightThreshold = findQuantile(histogram, AIRLIGHT_QUANTILE).binIndex;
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
        darkFloor: findQuantile(histogram, FLOOR_QUANTILE).binIndex / 255,
    };
}

/** Returns `{grid, gridSize, airlight, darkFloor}` for the pixels of a photo at THUMBNAIL_LONG_EDGE. */
export function* analyzeScene(thumbnail) {
    const gridSize = limitSize(thumbnail, GRID_LONG_EDGE);
    const grid = yield* computeBilateralGrid(thumbnail, gridSize);
    return { grid, gridSize, ...estimateHaze(thumbnail) };
}

/**
 * Returns the large-scale analysis of `source`: `{image, gridSize}` of its bilateral grid, `airlight` and `darkFloor`.
 */
export function loadSceneMap(gpu, source) {
    return loadMap(source, 'scene', function* buildMap() {
        const pass = createReductionPass(source.image, THUMBNAIL_LONG_EDGE, source.orientation);
        const { grid, ...analysis } = yield* analyzeScene(yield* renderPassPixels(gpu, pass));
        return { image: createImageFromPixels(gpu.Skia, grid), ...analysis };
    });
}
