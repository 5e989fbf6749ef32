import { DEFAULT_EDIT, mergeEdit } from '../src/edits/edit';
import { createEngine } from '../src/engine/createEngine';
import { createImageFromPixels, createRasterTarget } from '../src/engine/gpu/rasterImages';
import { createFakeGpuAccess } from './createFakeGpuAccess';
import { loadSkia } from './loadSkia';

function createSynchronousEncoder(Skia) {
    async function encodeImage(image, { format, quality = 100 }) {
        return image.encodeToBytes(global.CanvasKit.ImageFormat[format.toUpperCase()].value, quality);
    }
    function createTarget(size) {
        const target = createRasterTarget(Skia, size);
        return { ...target, encode: (options) => encodeImage(target.takeSnapshot(), options) };
    }
    return { createTarget, encodeImage };
}

/** Returns the real engine on CanvasKit's CPU backend, with functions that draw a source and read a render. */
export async function createTestEngine({ readLut } = {}) {
    const Skia = await loadSkia();
    const imageEncoder = createSynchronousEncoder(Skia);
    const gpuAccess = createFakeGpuAccess();
    const engine = createEngine({ Skia, gpuAccess, imageEncoder, readLut });

    /** `getColor(x, y)` returns a gray level, `[r, g, b]` or premultiplied `[r, g, b, a]`. */
    function drawSource({ width, height, ...sourceOptions }, getColor) {
        const pixels = new Uint8Array(width * height * 4).fill(255);
        for (let index = 0; index < width * height; index++) {
            const color = getColor(index % width, Math.floor(index / width));
            pixels.set(Uint8ClampedArray.from(Array.isArray(color) ? color : [color, color, color]), index * 4);
        }
        return engine.createSource({ image: createImageFromPixels(Skia, { pixels, width, height }), ...sourceOptions });
    }

    /** Renders the partial edit `changes`. The result's `getColor(x, y)` returns `[r, g, b]`. */
    function renderEdit(source, changes = {}, options = {}) {
        const { pixels, width, height } = engine.renderPixels(source, mergeEdit(DEFAULT_EDIT, changes), options);
        const getColor = (x, y) => Array.from(pixels.subarray((y * width + x) * 4, (y * width + x) * 4 + 3));
        return { pixels, width, height, getColor };
    }

    return { Skia, engine, gpuAccess, imageEncoder, drawSource, renderEdit };
}
