// Develops a negative tile by tile. A tile's passes stay on the GPU, and only the last one is read back.
import mapValues from 'lodash/mapValues';
import { waitForAll } from '../../utilities/abort';
import { getLongEdge, limitSize } from '../../utilities/sizes';
import { MAX_TILE_EDGE } from '../gpu/createGpu';
import { assertTileRendered, copyTile, splitIntoTiles } from '../gpu/passes';
import { createImageFromPixels } from '../gpu/rasterImages';
import { planDevelopment } from './planDevelopment';

// No pixel depends on a sample farther away than this.
const DEMOSAIC_RADIUS = 8;
// Rounding outward and aligning to the Bayer pattern add up to two more samples on each side.
const MAX_CONTENT_EDGE = MAX_TILE_EDGE - 2 * (DEMOSAIC_RADIUS + 2);

/** Returns the rectangle of the active area that the output's `rect` needs. It starts on red and has even sides. */
function getSampleRect({ crop, redPosition }, rect, [scaleX, scaleY]) {
    function getInterval(axis, length, scale) {
        const redOffset = redPosition?.[axis] ?? 0;
        const contentStart = crop[axis] + rect[axis] * scale;
        const start = 2 * Math.floor((contentStart - DEMOSAIC_RADIUS - redOffset) / 2) + redOffset;
        return [start, 2 * Math.ceil((contentStart + length * scale + DEMOSAIC_RADIUS - start) / 2)];
    }
    const [x, width] = getInterval('x', rect.width, scaleX);
    const [y, height] = getInterval('y', rect.height, scaleY);
    return { x, y, width, height };
}

/** Runs `passes` on the `samples` of `sampleRect`, and returns the pixels of `outputRect` of the last one. */
function* renderTile(gpu, { passes, inputs }, { samples, sampleRect, outputRect }) {
    const { x, y, width, height } = sampleRect;
    const sampleBitmap = { pixels: new Uint8Array(samples.buffer), width: samples.length / height / 2, height };
    const images = [createImageFromPixels(gpu.Skia, sampleBitmap)];
    const bindPass = ({ sksl }) => ({
        sksl,
        inputs: {
            ...inputs,
            tileOrigin: [x, y],
            firstPass: { image: images[1], filter: 'nearest' },
            previousPass: { image: images.at(-1), filter: 'nearest' },
        },
    });
    try {
        for (const pass of passes.slice(0, -1)) {
            images.push(gpu.renderTexture(bindPass(pass), { width: width / pass.samplesPerTexel, height }));
        }
        const readPixels = gpu.submitTile(bindPass(passes.at(-1)), outputRect);
        yield;
        return readPixels();
    } finally {
        images.forEach((image) => image.dispose());
    }
}

/**
 * Resolves to the `{pixels, width, height}` of the negative's crop within `longEdge`, before orientation. The pixels
 * are those of a sensor image, or sRGB for a rendered DNG. `readSamples(rect)` resolves to the 16-bit samples of a
 * rectangle of the active area, mirrored beyond its edges. `runTileSteps(createSteps)` runs one tile's generator.
 */
export async function developNegative({ gpu, runTileSteps }, negative, { readSamples, longEdge }) {
    const { crop } = negative;
    const size = limitSize(crop, longEdge);
    const scale = [crop.width / size.width, crop.height / size.height];
    const isReduced = getLongEdge(size) < getLongEdge(crop);
    const { passes, inputs, bitmaps } = planDevelopment(negative, isReduced ? scale : null);
    const bitmap = { ...size, pixels: new Uint8Array(size.width * size.height * 4) };
    const children = mapValues(bitmaps, ({ colorType, filter = 'nearest', ...childBitmap }) => ({
        image: createImageFromPixels(gpu.Skia, childBitmap, colorType),
        filter,
    }));
    const plan = { passes, inputs: { ...inputs, ...children } };
    const rects = splitIntoTiles(size, Math.floor(MAX_CONTENT_EDGE / Math.max(...scale)));

    async function loadTile(rect) {
        const sampleRect = getSampleRect(negative, rect, scale);
        // The reduction works in the output's coordinates, and every other pass in the tile's.
        const tileRect = { ...rect, x: crop.x + rect.x - sampleRect.x, y: crop.y + rect.y - sampleRect.y };
        return { samples: await readSamples(sampleRect), sampleRect, outputRect: isReduced ? rect : tileRect };
    }

    try {
        let tile = await loadTile(rects[0]);
        for (const [index, rect] of rects.entries()) {
            // The next tile loads while the GPU renders this one.
            const [pixels, nextTile] = await waitForAll([
                runTileSteps(() => renderTile(gpu, plan, tile)),
                rects[index + 1] && loadTile(rects[index + 1]),
            ]);
            assertTileRendered({ ...rect, pixels });
            copyTile({ ...rect, pixels }, bitmap);
            tile = nextTile;
        }
        return bitmap;
    } finally {
        Object.values(children).forEach(({ image }) => image.dispose());
    }
}
