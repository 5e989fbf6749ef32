import { INTEGER_LUMA_WEIGHTS } from './luma';

// About 4,800 pixels: enough for 64 bins, and few enough to count during a slider drag without a JIT.
const SAMPLE_LONG_EDGE = 80;
/** The options of a preview that reads the same maps as the histogram. */
export const HISTOGRAM_PREVIEW_OPTIONS = { width: SAMPLE_LONG_EDGE, height: SAMPLE_LONG_EDGE };
const BIN_COUNT = 64;
const LEVEL_TO_BIN_SHIFT = 2;
const BLACK_LEVEL = 1;
const WHITE_LEVEL = 254;

/**
 * Returns `{r, g, b, luma}`, 64 counts each, of `source` rendered with `edit`. `clipping.shadows` is the fraction of
 * pixels with every channel at black, and `clipping.highlights` the fraction with any channel at white.
 */
export function computeHistogram(engine, source, edit) {
    const { pixels } = engine.renderPixels(source, edit, { longEdge: SAMPLE_LONG_EDGE });
    const [r, g, b, luma] = Array.from({ length: 4 }, () => new Array(BIN_COUNT).fill(0));
    const [redWeight, greenWeight, blueWeight] = INTEGER_LUMA_WEIGHTS;
    const byteCount = pixels.length;
    let blackCount = 0;
    let whiteCount = 0;
    for (let offset = 0; offset < byteCount; offset += 4) {
        const red = pixels[offset];
        const green = pixels[offset + 1];
        const blue = pixels[offset + 2];
        const lumaLevel = (redWeight * red + greenWeight * green + blueWeight * blue) >> 8;
        r[red >> LEVEL_TO_BIN_SHIFT]++;
        g[green >> LEVEL_TO_BIN_SHIFT]++;
        b[blue >> LEVEL_TO_BIN_SHIFT]++;
        luma[lumaLevel >> LEVEL_TO_BIN_SHIFT]++;
        if (red >= WHITE_LEVEL || green >= WHITE_LEVEL || blue >= WHITE_LEVEL) {
            whiteCount++;
        } else if (red <= BLACK_LEVEL && green <= BLACK_LEVEL && blue <= BLACK_LEVEL) {
            blackCount++;
        }
    }
    const pixelCount = byteCount / 4;
    return { r, g, b, luma, clipping: { shadows: blackCount / pixelCount, highlights: whiteCount / pixelCount } };
}
