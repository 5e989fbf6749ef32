import once from 'lodash/once';
import { createProgram } from './createProgram';
import { createImageFromPixels, getPixelInfo } from './rasterImages';
import { BlendMode } from './skiaEnums';

export const MAX_TILE_EDGE = 1024;
const MAX_PROGRAM_COUNT = 32;

/**
 * Holds the compiled programs and the one offscreen surface. GPU contexts are per thread, so the surface is used
 * only on the JavaScript thread, and only pixels leave it.
 */
export function createGpu(Skia) {
    const programs = new Map();
    let readPendingTile = null;

    const getFallbackImage = once(() =>
        createImageFromPixels(Skia, { pixels: new Uint8Array(16), width: 2, height: 2 }),
    );

    const getSurface = once(() => {
        const surface = Skia.Surface.MakeOffscreen(MAX_TILE_EDGE, MAX_TILE_EDGE);
        if (!surface) {
            throw new Error(`Could not allocate a ${MAX_TILE_EDGE}×${MAX_TILE_EDGE} offscreen surface`);
        }
        return surface;
    });

    // A Map iterates in insertion order, so reinserting on each use makes its first key the least recently used.
    function getProgram(sksl) {
        const program = programs.get(sksl) ?? createProgram(Skia, sksl, getFallbackImage());
        programs.delete(sksl);
        programs.set(sksl, program);
        if (programs.size > MAX_PROGRAM_COUNT) {
            const [oldestSksl] = programs.keys();
            programs.get(oldestSksl).dispose();
            programs.delete(oldestSksl);
        }
        return program;
    }

    /** Draws the part `rect` of the shader's coordinate space at the origin of `canvas`. */
    function drawShader(canvas, { sksl, inputs }, rect) {
        const shader = getProgram(sksl).createShader(inputs);
        const paint = Skia.Paint();
        paint.setAntiAlias(false);
        paint.setBlendMode(BlendMode.Src);
        paint.setShader(shader);
        canvas.save();
        canvas.translate(-rect.x, -rect.y);
        canvas.drawRect(rect, paint);
        canvas.restore();
        paint.dispose();
        shader.dispose();
    }

    /** Starts rendering `rect` on the GPU. Returns a function that waits for its RGBA8 pixels. */
    function submitTile(shading, rect) {
        // Another render may be suspended between its submit and its read.
        readPendingTile?.();
        const surface = getSurface();
        const canvas = surface.getCanvas();
        drawShader(canvas, shading, rect);
        surface.flush();
        readPendingTile = once(() => canvas.readPixels(0, 0, getPixelInfo(rect)));
        return readPendingTile;
    }

    /** Returns an SkImage that stays on the GPU, where only this surface's later draws can read it. */
    function renderTexture(shading, { width, height }) {
        readPendingTile?.();
        const rect = { x: 0, y: 0, width, height };
        drawShader(getSurface().getCanvas(), shading, rect);
        return getSurface().makeImageSnapshot(rect);
    }

    return { Skia, drawShader, renderTexture, submitTile };
}
